package main

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestTwoInstancesStartTogetherOnAnEmptyDatabase(t *testing.T) {
	t.Parallel()
	system := createInstallation(t)
	system.runSQL("DROP SCHEMA public CASCADE; CREATE SCHEMA public")

	first, second := system.spawnServer(), system.spawnServer()
	first.waitUntilListening()
	second.waitUntilListening()

	created := system.createTenant(first).CreateRecord("contacts", object{"lastName": "Berg"})
	assert.Equal(t, created, system.newClient(second).GetRecord("contacts", created.GetID()))
}

func TestLiveUpdateReachesASocketOnAnotherInstance(t *testing.T) {
	t.Parallel()
	system, _, client := startInstallation(t)
	socket := system.startServer().openSocket(client)

	client.CreateRecord("contacts", object{"lastName": "Berg"})

	assert.NoError(t, readUntilAnnounced(socket, "contacts"))
}

func TestRunningJobIsNotTakenByAnotherInstance(t *testing.T) {
	t.Parallel()
	system, _, client := startInstallation(t)
	emails := listEmails(110)
	path := createCampaign(client, emails)
	system.smtp.stallAtCount.Store(5)
	launchCampaign(client, path)
	system.smtp.waitUntilStalled(t)

	launchCampaign(system.newClient(system.startServer()), path)
	close(system.smtp.resumed)

	waitForMailingStatus(t, client, path, "finished")
	assert.ElementsMatch(t, emails, system.smtp.listRecipients())
	assert.Zero(t, system.countRows("jobs WHERE attempt_count <> 1"))
}

func TestOneInstanceSkipsTheOccurrenceOfATaskThatTheOtherRuns(t *testing.T) {
	t.Parallel()
	system := createInstallation(t)

	first, second := system.spawnServer(), system.spawnServer()
	first.waitUntilListening()
	second.waitUntilListening()

	countSweeps := func(outcome string) float64 {
		series := `entente_task_occurrences_total{outcome="` + outcome + `",task="sweep-jobs"}`
		return first.getMetric(series) + second.getMetric(series)
	}
	waitUntil(t, "one sweep has run and one is skipped", func() bool { return countSweeps("success") > 0 && countSweeps("skipped") > 0 })
	assert.Zero(t, countSweeps("error"))
}
