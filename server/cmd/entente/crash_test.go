package main

import (
	"bytes"
	"io"
	"mime/multipart"
	"net/http"
	"os"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"entente/server/internal/config"
	"entente/server/internal/database"
	"entente/server/internal/orphanfile"
	"entente/server/internal/storage"
)

func TestMailingLaunchedTwiceAndKilledReachesEveryMemberOnce(t *testing.T) {
	t.Parallel()
	system, process, client := startInstallation(t)
	emails := listEmails(250)
	path := createCampaign(client, emails)
	system.smtp.stallAtCount.Store(130)
	launchCampaign(client, path)
	launchCampaign(client, path)
	system.smtp.waitUntilStalled(t)

	process.kill()
	system.skipJobDelays()
	client = system.newClient(system.startServer())

	finished := waitForMailingStatus(t, client, path, "finished")
	recipients := system.smtp.listRecipients()
	assert.ElementsMatch(t, emails, recipients)
	failedMembers := client.Get(path + "/members?status=failed").GetObject().GetObjects("items")
	require.Len(t, failedMembers, 1)
	assert.Subset(t, failedMembers[0], object{"email": recipients[129], "statusReason": "delivery_unknown"})
	assert.Subset(t, finished.GetObject("counts"), object{"sent": 249.0})
	assert.Equal(t, 249, system.countRows("correspondence"))
}

func TestImportKilledDuringACommitCreatesEveryRowOnce(t *testing.T) {
	t.Parallel()
	system, process, client := startInstallation(t)
	system.blockCommit("contacts", "NEW.email = 'person700@molen.example'")
	path := startImport(client, uploadContacts(client, listEmails(1100)))
	system.waitUntilCommitIsBlocked()

	process.kill()
	system.releaseCommit()
	system.skipJobDelays()
	client = system.newClient(system.startServer())

	assert.Subset(t, client.WaitUntilDone(path), object{"created": 1100.0, "updated": 0.0, "skipped": 0.0})
	assert.Equal(t, 1100, system.countRows("contacts"))
}

func TestUploadKilledHalfwayCanBeRepeatedAndLeavesNoFile(t *testing.T) {
	t.Parallel()
	system, process, client := startInstallation(t)
	contactID := client.CreateRecord("contacts", object{"lastName": "Berg"}).GetID()
	fields := map[string]string{"id": uuid.NewString(), "linkedType": "contact", "linkedId": contactID}
	content := bytes.Repeat([]byte("plan "), 100_000)
	body, uploadResult := system.startEndlessUpload(process, fields, content)
	waitUntil(t, "a partial file is stored", func() bool { return len(system.listFiles()) == 1 })

	process.kill()
	require.NoError(t, body.Close())
	require.Error(t, <-uploadResult)
	client = system.newClient(system.startServer())
	assert.Empty(t, client.ListRecords("documents"))
	client.Upload("/documents", fields, "plan.txt", content).RequireStatus(http.StatusCreated)
	system.deleteOrphanFilesAfterTwoDays()

	require.Len(t, system.listFiles(), 1)
	assert.Equal(t, content, downloadDocument(t, client, fields["id"]))
}

// startEndlessUpload sends a document whose request body stays open after content.
func (i *installation) startEndlessUpload(process *serverProcess, fields map[string]string, content []byte) (io.Closer, <-chan error) {
	reader, writer := io.Pipe()
	form := multipart.NewWriter(writer)
	request, err := http.NewRequestWithContext(i.t.Context(), http.MethodPost, process.url+"/documents", reader)
	require.NoError(i.t, err)
	request.Header.Set("Authorization", "Bearer "+i.accessToken)
	request.Header.Set("Content-Type", form.FormDataContentType())
	result := make(chan error, 1)
	go func() {
		response, err := http.DefaultClient.Do(request)
		if err == nil {
			err = response.Body.Close()
		}
		result <- err
	}()

	for name, value := range fields {
		require.NoError(i.t, form.WriteField(name, value))
	}
	file, err := form.CreateFormFile("file", "plan.txt")
	require.NoError(i.t, err)
	_, err = file.Write(content)
	require.NoError(i.t, err)
	return writer, result
}

// deleteOrphanFilesAfterTwoDays backdates every file and runs the daily task.
func (i *installation) deleteOrphanFilesAfterTwoDays() {
	for _, path := range i.listFiles() {
		require.NoError(i.t, os.Chtimes(path, time.Time{}, time.Now().Add(-48*time.Hour)))
	}
	db, err := database.Open(config.Database{URL: i.database.Config().ConnString(), MaxConnections: 1})
	require.NoError(i.t, err)
	defer func() { assert.NoError(i.t, database.Close(db)) }()
	files, err := storage.Open(i.t.Context(), "file://"+i.storageDirectory)
	require.NoError(i.t, err)
	defer func() { assert.NoError(i.t, files.Close()) }()
	require.NoError(i.t, orphanfile.Delete(i.t.Context(), db, files))
}
