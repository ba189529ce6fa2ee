package campaign_test

import (
	"net/http"
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"entente/server/internal/job"
	"entente/server/internal/testutil"
)

// skipDelay makes the campaign's waiting job and its deferred members due.
func (f *fixture) skipDelay() {
	f.t.Helper()
	db := f.tenant.Server.DB
	require.NoError(f.t, db.Exec("UPDATE campaign_members SET next_attempt_at = NULL WHERE tenant_id = ?", f.tenant.ID).Error)
	require.NoError(f.t, db.Exec("UPDATE jobs SET run_at = now() - interval '1 minute' WHERE tenant_id = ?", f.tenant.ID).Error)
	require.NoError(f.t, f.tenant.Server.Jobs.RunTask(f.t.Context(), job.TaskSweep))
}

func (f *fixture) skipDelaysUntilFinished() {
	f.t.Helper()
	f.waitUntil("mailing finishes", func() bool {
		f.skipDelay()
		return f.getCampaign()["mailingStatus"] == "finished"
	})
}

func TestLaunchSkipsOptedOutMemberAndMemberWithoutEmail(t *testing.T) {
	f := createFixture(t, "Berg", "Smit", "Vos")
	f.updateContact("Smit", object{"optOut": true})
	f.updateContact("Vos", object{"email": ""})

	f.sendMailing()

	assert.Equal(t, []string{"Berg sent", "Smit skipped opted_out", "Vos skipped no_email"}, f.listStatuses())
	assert.Len(t, f.mail.ListMessagesTo(f.getEmail("Berg")), 1)
	assert.Empty(t, f.mail.ListMessagesTo(f.getEmail("Smit")))
}

func TestFinishedMailingNotifiesItsSender(t *testing.T) {
	f := createFixture(t, "Berg")

	f.sendMailing()

	assert.Equal(t, []string{"1 sent, 0 failed, 0 skipped."}, testutil.PluckStrings(f.ListRecords("notifications"), "body"))
}

func TestSentMailIsArchivedWithoutItsUnsubscribeLink(t *testing.T) {
	f := createFixture(t, "Berg")
	f.updateContact("Berg", object{"city": "Delft"})

	f.sendMailing()

	memberID := f.Get(f.path + "/members").GetObject().GetObjects("items")[0].GetID()
	assert.Subset(t, f.GetRecord("correspondence", memberID),
		object{"subject": "For Berg", "body": "Hi there in Delft", "campaignId": f.id, "contactId": f.contacts["Berg"].GetID()})
}

func TestLaunchWithoutTemplateIsRefused(t *testing.T) {
	f := createFixture(t, "Berg")
	f.UpdateRecord("campaigns", f.getCampaign(), object{"templateId": nil})

	f.Post(f.path+"/launch", nil).RequireError(http.StatusUnprocessableEntity, "no_template")
}

func TestLaunchInThePastIsRefused(t *testing.T) {
	f := createFixture(t, "Berg")

	f.Post(f.path+"/launch", object{"sendAt": "2020-01-01T09:00:00Z"}).RequireFieldError("sendAt")
}

func TestScheduledMailingSendsTheTextAsItWasAtLaunch(t *testing.T) {
	f := createFixture(t, "Berg")
	f.schedule()
	f.UpdateRecord("templates", f.template, object{"subject": "Rewritten"})

	f.skipDelaysUntilFinished()

	assert.Equal(t, "For Berg", f.getHeaderValue("Berg", "Subject"))
}

func TestOptOutAfterLaunchIsHonoured(t *testing.T) {
	f := createFixture(t, "Berg")
	f.schedule()
	f.updateContact("Berg", object{"optOut": true})

	f.skipDelaysUntilFinished()

	assert.Equal(t, []string{"Berg skipped opted_out"}, f.listStatuses())
}

func TestStoppedMailingSendsNothing(t *testing.T) {
	for name, stop := range map[string]func(f *fixture){
		"paused":      func(f *fixture) { f.runAction("pause", nil) },
		"unscheduled": func(f *fixture) { f.runAction("unschedule", nil) },
		"closed":      func(f *fixture) { f.UpdateRecord("campaigns", f.getCampaign(), object{"status": "closed"}) },
		"deleted":     func(f *fixture) { f.DeleteRecord("campaigns", f.id); f.RestoreRecord("campaigns", f.id) },
	} {
		t.Run(name, func(t *testing.T) {
			f := createFixture(t, "Berg")
			f.schedule()

			stop(f)

			f.waitUntil("the scheduled job ends", func() bool {
				f.skipDelay()
				var jobCount int64
				err := f.tenant.Server.DB.Table("jobs").Where("tenant_id = ? AND finished_at IS NULL", f.tenant.ID).Count(&jobCount).Error
				return err == nil && jobCount == 0
			})
			assert.Equal(t, []string{"Berg pending"}, f.listStatuses())
		})
	}
}

func TestResumeContinuesPausedMailing(t *testing.T) {
	f := createFixture(t, "Berg")
	f.schedule()
	f.runAction("pause", nil)

	f.runAction("resume", nil)

	f.waitUntilFinished()
	assert.Equal(t, []string{"Berg sent"}, f.listStatuses())
}

func TestTemporaryRefusalIsRetried(t *testing.T) {
	f := createFixture(t, "Berg")
	f.mail.RefuseRecipient(f.getEmail("Berg"), 451)
	f.launch()
	f.waitUntil("the member is deferred", func() bool { return f.listStatuses()[0] == "Berg pending deferred" })

	f.mail.RefuseRecipient(f.getEmail("Berg"), 0)
	f.skipDelaysUntilFinished()

	assert.Equal(t, []string{"Berg sent"}, f.listStatuses())
}

func TestLastingTemporaryRefusalFailsTheMember(t *testing.T) {
	f := createFixture(t, "Berg")
	f.mail.RefuseRecipient(f.getEmail("Berg"), 451)
	f.launch()

	f.skipDelaysUntilFinished()

	assert.Equal(t, []string{"Berg failed deferred"}, f.listStatuses())
}

func TestPermanentRefusalFailsOnlyThatMember(t *testing.T) {
	f := createFixture(t, "Berg", "Smit")
	f.mail.RefuseRecipient(f.getEmail("Berg"), 550)

	f.sendMailing()

	assert.Equal(t, []string{"Berg failed address_refused", "Smit sent"}, f.listStatuses())
}

func TestRetryUsesTheCorrectedAddress(t *testing.T) {
	f := createFixture(t, "Berg")
	f.mail.RefuseRecipient(f.getEmail("Berg"), 550)
	f.sendMailing()
	f.updateContact("Berg", object{"email": f.getEmail("Corrected")})

	f.runAction("retry", object{})

	assert.Equal(t, "For Berg", f.getHeaderValue("Corrected", "Subject"))
}

func TestUnknownDeliveryIsResentOnlyForANamedMember(t *testing.T) {
	f := createFixture(t, "Berg")
	f.mail.DropConnectionAfterData(f.getEmail("Berg"))
	f.sendMailing()
	require.Equal(t, []string{"Berg failed delivery_unknown"}, f.listStatuses())

	f.Post(f.path+"/retry", object{}).RequireError(http.StatusUnprocessableEntity, "nothing_to_retry")
	f.runAction("retry", object{"contactId": f.contacts["Berg"].GetID()})

	f.waitUntilFinished()
	assert.Equal(t, []string{"Berg sent"}, f.listStatuses())
}

func TestFiveFailuresInARowPauseTheMailing(t *testing.T) {
	lastNames := []string{"Aal", "Berg", "Claes", "Dam", "Eik", "Fris"}
	f := createFixture(t, lastNames...)
	for _, lastName := range lastNames {
		f.mail.DropConnectionAfterData(f.getEmail(lastName))
	}

	f.launch()

	f.waitUntil("mailing pauses", func() bool { return f.getCampaign()["pauseReason"] == "refusals" })
	assert.Subset(t, f.getCampaign().GetObject("counts"), object{"failed": 5.0, "pending": 1.0})
}

func TestMailingFinishesOnlyWhenEverySentMailIsArchived(t *testing.T) {
	lastNames := make([]string, 101)
	for index := range lastNames {
		lastNames[index] = "Berg" + strconv.Itoa(index)
	}
	f := createFixture(t, lastNames...)
	f.schedule()
	db := f.tenant.Server.DB
	require.NoError(t, db.Exec("UPDATE campaign_members SET delivery_status = 'sent' WHERE tenant_id = ?", f.tenant.ID).Error)

	f.skipDelaysUntilFinished()

	var archivedCount int64
	require.NoError(t, db.Table("correspondence").Where("campaign_id = ?", f.id).Count(&archivedCount).Error)
	assert.EqualValues(t, len(lastNames), archivedCount)
}

func TestSentMailOfDeletedContactIsArchived(t *testing.T) {
	f := createFixture(t, "Berg")
	f.schedule()
	require.NoError(t, f.tenant.Server.DB.Exec("UPDATE campaign_members SET delivery_status = 'sent' WHERE tenant_id = ?", f.tenant.ID).Error)
	f.DeleteRecord("contacts", f.contacts["Berg"].GetID())

	f.skipDelaysUntilFinished()

	assert.Equal(t, []string{"Berg sent"}, f.listStatuses())
}
