package main

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"entente/server/internal/testutil"
)

// A stopped server's database is what a restore yields. e2e/restore.spec.mjs runs pg_restore itself.

func TestResetSyncEpochChangesTheEpoch(t *testing.T) {
	t.Parallel()
	system, _, client := startInstallation(t)
	previousEpoch := client.Get("/sync/status").GetObject().GetString("syncEpoch")

	system.runCommand("reset-sync-epoch")

	assert.NotEqual(t, previousEpoch, client.Get("/sync/status").RequireStatus(http.StatusOK).GetObject().GetString("syncEpoch"))
}

func TestRestoredMailingSendsNothingAndTellsItsSender(t *testing.T) {
	t.Parallel()
	system, process, client := startInstallation(t)
	path := createCampaign(client, listEmails(3))
	client.Post(path+"/launch", object{"sendAt": time.Now().Add(time.Hour).UTC().Format(time.RFC3339)}).RequireStatus(http.StatusAccepted)
	process.kill()

	output := system.runCommand("reset-sync-epoch")

	client = system.restartAndRunJobs()
	assert.Contains(t, output, `Paused the mailing of campaign "Spring"`)
	assert.Empty(t, system.smtp.listRecipients())
	assert.Subset(t, client.Get(path).GetObject(), object{"mailingStatus": "paused", "pauseReason": "restore"})
	assert.Equal(t, 1, system.countRows("notifications WHERE title = 'Spring is paused'"))
}

func TestRestoredQueuedMailFailsAsDeliveryUnknown(t *testing.T) {
	t.Parallel()
	system, process, client := startInstallation(t)
	mailID := system.queueMailDuringOutage(client, "finn@molen.example")
	process.kill()
	system.smtp.isDown.Store(false)

	system.runCommand("reset-sync-epoch")

	client = system.restartAndRunJobs()
	assert.Empty(t, system.smtp.listRecipients())
	assert.Contains(t, client.GetRecord("outgoing-mails", mailID)["failureReason"], "Delivery unknown")
}

// restartAndRunJobs starts a server and returns its client once every job has finished.
func (i *installation) restartAndRunJobs() *testutil.Client {
	i.skipJobDelays()
	client := i.newClient(i.startServer())
	waitUntil(i.t, "every job has finished", func() bool { return i.countRows("jobs WHERE finished_at IS NULL") == 0 })
	return client
}
