package main

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestSMTPOutagePausesMailingWhichResumesByItself(t *testing.T) {
	t.Parallel()
	system, _, client := startInstallation(t)
	emails := listEmails(3)
	path := createCampaign(client, emails)
	system.smtp.isDown.Store(true)

	launchCampaign(client, path)

	paused := waitForMailingStatus(t, client, path, "paused")
	assert.Equal(t, "outage", paused["pauseReason"])
	assert.Subset(t, paused.GetObject("counts"), object{"pending": 3.0, "failed": 0.0})

	system.smtp.isDown.Store(false)
	system.skipJobDelays()

	waitForMailingStatus(t, client, path, "finished")
	assert.ElementsMatch(t, emails, system.smtp.listRecipients())
}

func TestMailIsSentOnceWhenSMTPIsBack(t *testing.T) {
	t.Parallel()
	system, _, client := startInstallation(t)
	mailID := system.queueMailDuringOutage(client, "finn@molen.example")

	system.smtp.isDown.Store(false)

	waitUntil(t, "the mail is archived", func() bool { return system.countRows("correspondence") == 1 })
	assert.Equal(t, "sent", client.GetRecord("outgoing-mails", mailID)["status"])
	assert.Equal(t, []string{"finn@molen.example"}, system.smtp.listRecipients())
}

func TestMailFailsWhenSMTPIsStillDownAtTheLastAttempt(t *testing.T) {
	t.Parallel()
	system, _, client := startInstallation(t)
	mailID := system.queueMailDuringOutage(client, "finn@molen.example")

	system.runSQL("UPDATE jobs SET attempt_count = 7")

	waitUntil(t, "the mail has failed", func() bool { return client.GetRecord("outgoing-mails", mailID)["status"] == "failed" })
	assert.Contains(t, client.GetRecord("outgoing-mails", mailID)["failureReason"], "isn't taking mail right now")
}
