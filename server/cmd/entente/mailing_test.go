package main

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"entente/server/internal/contact"
	"entente/server/internal/job"
	"entente/server/internal/record"
	"entente/server/internal/relation"
	"entente/server/internal/testutil"
)

type object = testutil.Object

const (
	waitTimeout  = 2 * time.Minute
	pollInterval = 100 * time.Millisecond
)

// createCampaign returns the path of a draft campaign with memberCount members, and their addresses.
func createCampaign(tenant *testutil.Tenant, memberCount int) (path string, emails []string) {
	tenant.Write(func(tx *record.Tx) error {
		batch := record.NewBatch[contact.Contact](tx)
		for index := range memberCount {
			emails = append(emails, fmt.Sprintf("member%d@%s", index, tenant.Domain))
			details := relation.Details{Email: emails[index], OwnerID: tenant.Marketing.User.ID}
			if err := batch.Create(&contact.Contact{LastName: "Member", Details: details}); err != nil {
				return err
			}
		}
		return batch.Flush()
	})
	client := tenant.Marketing
	created := client.CreateRecord("campaigns", object{
		"name":       "Spring",
		"queryId":    client.CreateRecord("queries", object{"name": "Everyone", "entity": "contact"}).GetID(),
		"templateId": client.CreateRecord("templates", object{"name": "News", "subject": "News", "body": "<p>Hi</p>"}).GetID(),
	})
	return "/campaigns/" + created.GetID(), emails
}

func waitForMailingStatus(t *testing.T, client *testutil.Client, path, expected string) object {
	t.Helper()
	require.Eventually(t, func() bool { return client.Get(path).GetObject()["mailingStatus"] == expected },
		waitTimeout, pollInterval, "expected mailingStatus %s", expected)
	return client.Get(path).GetObject()
}

func TestMailingLaunchedTwiceAndKilledReachesEveryMemberOnce(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	path, emails := createCampaign(tenant, 250)
	smtpServer := startFaultySMTPServer(t, 130)
	process := startServerProcess(t, smtpServer.url)
	for range 2 {
		require.Equal(t, http.StatusAccepted, process.post(t, tenant.Marketing, path+"/launch"))
	}
	select {
	case <-smtpServer.stalled:
	case <-time.After(waitTimeout):
		t.Fatalf("expected 130 messages, got %d", len(smtpServer.listRecipients()))
	}

	require.NoError(t, process.Kill())
	<-process.exited
	// The instance in the test binary takes the job over, without the wait for the lease and the sweep.
	require.NoError(t, tenant.Server.DB.Exec("UPDATE jobs SET lease_expires_at = now() WHERE tenant_id = ?", tenant.ID).Error)
	require.NoError(t, tenant.Server.Jobs.RunTask(t.Context(), job.TaskSweep))

	finished := waitForMailingStatus(t, tenant.Marketing, path, "finished")
	recipients := smtpServer.listRecipients()
	for _, message := range tenant.Server.Mail.ListMessages() {
		recipients = append(recipients, message.Recipients...)
	}
	assert.ElementsMatch(t, emails, recipients)
	failedMembers := tenant.Marketing.Get(path + "/members?status=failed").GetObject().GetObjects("items")
	require.Len(t, failedMembers, 1)
	assert.Subset(t, failedMembers[0], object{"email": recipients[129], "statusReason": "delivery_unknown"})
	assert.Subset(t, finished.GetObject("counts"), object{"sent": 249.0})
	var archivedCount int64
	require.NoError(t, tenant.Server.DB.Table("correspondence").Where("tenant_id = ?", tenant.ID).Count(&archivedCount).Error)
	assert.EqualValues(t, 249, archivedCount)
}

func TestSMTPOutagePausesMailingWithoutFailingAnyone(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	path, emails := createCampaign(tenant, 3)
	smtpServer := startFaultySMTPServer(t, 0)
	smtpServer.isDown.Store(true)
	process := startServerProcess(t, smtpServer.url)

	require.Equal(t, http.StatusAccepted, process.post(t, tenant.Marketing, path+"/launch"))

	paused := waitForMailingStatus(t, tenant.Marketing, path, "paused")
	assert.Equal(t, "outage", paused["pauseReason"])
	assert.Subset(t, paused.GetObject("counts"), object{"pending": 3.0, "failed": 0.0})

	smtpServer.isDown.Store(false)
	require.Equal(t, http.StatusOK, process.post(t, tenant.Marketing, path+"/resume"))
	waitForMailingStatus(t, tenant.Marketing, path, "finished")
	assert.ElementsMatch(t, emails, smtpServer.listRecipients())
}
