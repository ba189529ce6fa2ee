package main

import (
	"net/http"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestMailingFinishesOnceAfterRedisIsFlushedDuringItsJob(t *testing.T) {
	t.Parallel()
	system, _, client := startInstallation(t)
	emails := listEmails(110)
	path := createCampaign(client, emails)
	system.smtp.stallAtCount.Store(5)
	launchCampaign(client, path)
	system.smtp.waitUntilStalled(t)

	system.deleteRedisKeys()
	close(system.smtp.resumed)

	finished := waitForMailingStatus(t, client, path, "finished")
	assert.Subset(t, finished.GetObject("counts"), object{"sent": 110.0})
	assert.ElementsMatch(t, emails, system.smtp.listRecipients())
}

func TestQueuedJobRunsAfterRedisIsFlushed(t *testing.T) {
	t.Parallel()
	system, _, client := startInstallation(t)
	system.queueMailDuringOutage(client, "finn@molen.example")

	system.deleteRedisKeys()
	system.skipJobDelays()
	system.smtp.isDown.Store(false)

	waitUntil(t, "the job is done", func() bool { return system.countRows("jobs WHERE status = 'done'") == 1 })
	assert.Equal(t, []string{"finn@molen.example"}, system.smtp.listRecipients())
}

func TestImportAcceptedWhileRedisIsDownRunsWhenItIsBack(t *testing.T) {
	t.Parallel()
	system, _, client := startInstallation(t)
	uploaded := uploadContacts(client, listEmails(3))
	system.redisProxy.cut()

	path := startImport(client, uploaded)
	system.skipJobDelays()
	system.redisProxy.resume()

	assert.Subset(t, client.WaitUntilDone(path), object{"created": 3.0})
}

func TestLiveUpdatesResumeAfterRedisRestarts(t *testing.T) {
	t.Parallel()
	system, process, client := startInstallation(t)
	socket := process.openSocket(client)

	system.redisProxy.cut()
	system.deleteRedisKeys()
	client.Get("/health").RequireStatus(http.StatusServiceUnavailable)
	client.CreateRecord("contacts", object{"lastName": "Berg"})
	system.redisProxy.resume()

	// The app reconnects and pulls when its socket closes, so it finds what changed in the outage.
	closeErr := readUntilAnnounced(socket, "labels")
	require.True(t, websocket.IsCloseError(closeErr, websocket.CloseGoingAway), "read error: %v", closeErr)
	socket = process.openSocket(client)
	client.CreateRecord("labels", object{"name": "Trade fair"})
	assert.NoError(t, readUntilAnnounced(socket, "labels"))
}
