package main

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"entente/server/internal/testutil"
)

// loseCommitResponse cuts the database connection while the request of send commits an insert into
// table. The commit succeeds without the server's knowledge.
func (i *installation) loseCommitResponse(table string, send func() *testutil.Response) *testutil.Response {
	i.blockCommit(table, "true")
	waitForResponse := sendInBackground(i.t, send)
	i.waitUntilCommitIsBlocked()
	i.databaseProxy.cut()
	response := waitForResponse()
	i.releaseCommit()
	waitUntil(i.t, "the row is committed", func() bool { return i.countRows(table) == 1 })
	i.databaseProxy.resume()
	return response
}

// repeatWhileUnavailable retries as the app does; a pool finds its broken connections one by one.
func repeatWhileUnavailable(t *testing.T, send func() *testutil.Response) (response *testutil.Response) {
	t.Helper()
	waitUntil(t, "the server is available", func() bool {
		response = send()
		return response.Status != http.StatusServiceUnavailable
	})
	return response
}

func TestWriteWhoseConnectionIsTerminatedSucceedsWhenRepeated(t *testing.T) {
	t.Parallel()
	system, _, client := startInstallation(t)
	createContact := func() *testutil.Response {
		return client.WithHeader("Idempotency-Key", "key").Post("/contacts", object{"lastName": "Berg"})
	}
	system.blockCommit("contacts", "true")
	waitForResponse := sendInBackground(t, createContact)
	system.waitUntilCommitIsBlocked()

	system.terminateDatabaseConnections()

	waitForResponse().RequireStatus(http.StatusServiceUnavailable)
	system.releaseCommit()
	repeatWhileUnavailable(t, createContact).RequireStatus(http.StatusCreated)
	assert.Equal(t, 1, system.countRows("contacts"))
}

func TestWriteWhoseCommitResponseIsLostIsAppliedOnce(t *testing.T) {
	t.Parallel()
	system, _, client := startInstallation(t)
	createContact := func() *testutil.Response {
		return client.WithHeader("Idempotency-Key", "key").Post("/contacts", object{"lastName": "Berg"})
	}

	system.loseCommitResponse("contacts", createContact).RequireStatus(http.StatusServiceUnavailable)

	repeatWhileUnavailable(t, createContact).RequireStatus(http.StatusCreated)
	assert.Equal(t, 1, system.countRows("contacts"))
}

func TestUploadWhoseCommitResponseIsLostKeepsItsFile(t *testing.T) {
	t.Parallel()
	system, _, client := startInstallation(t)
	contactID := client.CreateRecord("contacts", object{"lastName": "Berg"}).GetID()
	fields := map[string]string{"id": uuid.NewString(), "linkedType": "contact", "linkedId": contactID}
	upload := func() *testutil.Response { return client.Upload("/documents", fields, "plan.txt", []byte("plan")) }

	system.loseCommitResponse("documents", upload).RequireStatus(http.StatusServiceUnavailable)

	repeatWhileUnavailable(t, upload).RequireStatus(http.StatusCreated)
	assert.Equal(t, "plan", string(downloadDocument(t, client, fields["id"])))
}

func TestImportResumesAfterItsConnectionIsTerminated(t *testing.T) {
	t.Parallel()
	system, _, client := startInstallation(t)
	system.blockCommit("contacts", "NEW.email = 'person700@molen.example'")
	path := startImport(client, uploadContacts(client, listEmails(1100)))
	system.waitUntilCommitIsBlocked()

	system.terminateDatabaseConnections()
	system.releaseCommit()

	waitUntil(t, "the job has finished", func() bool { return system.countRows("jobs WHERE finished_at IS NULL") == 0 })
	assert.Subset(t, client.WaitUntilDone(path), object{"created": 1100.0, "updated": 0.0, "skipped": 0.0})
	assert.Equal(t, 1100, system.countRows("contacts"))
}
