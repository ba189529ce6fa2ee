package testutil

import (
	"net/http"
	"time"
)

const (
	jobTimeout         = 30 * time.Second
	jobPollingInterval = 20 * time.Millisecond
)

// WaitForJob polls a job of the client's user until it is done or has failed, and returns it.
func (c *Client) WaitForJob(jobID string) Object {
	c.t.Helper()
	for deadline := time.Now().Add(jobTimeout); time.Now().Before(deadline); time.Sleep(jobPollingInterval) {
		job := c.Get("/jobs/" + jobID).RequireStatus(http.StatusOK).GetObject()
		if job["finishedAt"] != nil {
			return job
		}
	}
	c.t.Fatalf("job %s did not finish within %s", jobID, jobTimeout)
	return nil
}
