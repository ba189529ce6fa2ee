package testutil

import (
	"net/http"
	"time"

	"github.com/stretchr/testify/require"
)

const (
	jobTimeout         = 2 * time.Minute
	jobPollingInterval = 20 * time.Millisecond
)

// WaitUntilDone polls path until its status is done or failed, requires done, and returns the body.
func (c *Client) WaitUntilDone(path string) Object {
	c.t.Helper()
	body := c.waitUntilFinished(path)
	require.Equal(c.t, "done", body["status"], "status of %s, with message %q", path, body["message"])
	return body
}

// WaitForJob polls a job of the client's user until it is done or has failed, and returns it.
func (c *Client) WaitForJob(jobID string) Object {
	c.t.Helper()
	return c.waitUntilFinished("/jobs/" + jobID)
}

func (c *Client) waitUntilFinished(path string) Object {
	c.t.Helper()
	for deadline := time.Now().Add(jobTimeout); time.Now().Before(deadline); time.Sleep(jobPollingInterval) {
		body := c.Get(path).RequireStatus(http.StatusOK).GetObject()
		if status := body.GetString("status"); status == "done" || status == "failed" {
			return body
		}
	}
	c.t.Fatalf("%s did not finish within %s", path, jobTimeout)
	return nil
}

// DownloadJobFile waits for a job and returns the content of its file.
func (c *Client) DownloadJobFile(jobID string) []byte {
	c.t.Helper()
	c.WaitUntilDone("/jobs/" + jobID)
	link := c.Get("/jobs/" + jobID + "/download-url").RequireStatus(http.StatusOK).GetObject()
	return c.Get(link.GetString("url")).RequireStatus(http.StatusOK).Body
}

// WaitForJobs waits until the tenant has no job that is running or due.
func (tn *Tenant) WaitForJobs() {
	tn.t.Helper()
	const statement = "SELECT NOT EXISTS (SELECT FROM jobs WHERE tenant_id = ? AND finished_at IS NULL AND run_at <= now())"
	require.Eventually(tn.t, func() bool {
		var isIdle bool
		return tn.Server.DB.Raw(statement, tn.ID).Row().Scan(&isIdle) == nil && isIdle
	}, jobTimeout, jobPollingInterval, "jobs of tenant %s did not finish", tn.ID)
}
