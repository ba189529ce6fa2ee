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
	deadline := time.Now().Add(jobTimeout)
	for {
		body := c.Get(path).RequireStatus(http.StatusOK).GetObject()
		if status := body.GetString("status"); status == "done" || status == "failed" || time.Now().After(deadline) {
			require.Equal(c.t, "done", status, "status of %s, with message %q", path, body["message"])
			return body
		}
		time.Sleep(jobPollingInterval)
	}
}

// DownloadJobFile waits for a job and returns the content of its file.
func (c *Client) DownloadJobFile(jobID string) []byte {
	c.t.Helper()
	c.WaitUntilDone("/jobs/" + jobID)
	link := c.Get("/jobs/" + jobID + "/download-url").RequireStatus(http.StatusOK).GetObject()
	return c.Get(link.GetString("url")).RequireStatus(http.StatusOK).Body
}
