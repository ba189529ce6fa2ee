package campaign_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"entente/server/internal/mailparse/mailtest"
	"entente/server/internal/testutil"
)

func (f *fixture) archiveMail(content []byte) {
	f.t.Helper()
	response := f.Upload("/correspondence/archive", nil, "mail.eml", content)
	assert.Less(f.t, response.Status, http.StatusBadRequest, "%s", response.Body)
}

func (f *fixture) archiveReply(lastName string, headerLines ...string) {
	f.t.Helper()
	headerLines = append(headerLines, "In-Reply-To: <"+f.getHeaderValue(lastName, "Message-ID")+">")
	f.archiveMail(mailtest.BuildPlainMessage(f.getEmail(lastName), f.User.Email, "reply@kade.example", headerLines...))
}

func TestArchivedReplyMarksMemberResponded(t *testing.T) {
	f := createFixture(t, "Berg", "Smit")
	f.sendMailing()

	f.archiveReply("Berg")

	assert.Equal(t, []string{"Berg responded", "Smit sent"}, f.listStatuses())
	assert.Subset(t, f.getCampaign().GetObject("counts"), object{"responded": 1.0, "sent": 1.0, "mailed": 2.0})
}

func TestAutomaticReplyIsNoResponse(t *testing.T) {
	f := createFixture(t, "Berg")
	f.sendMailing()

	f.archiveReply("Berg", "Auto-Submitted: auto-replied")

	assert.Equal(t, []string{"Berg sent"}, f.listStatuses())
}

func TestReplyKeepsARecordedDecline(t *testing.T) {
	f := createFixture(t, "Berg")
	f.sendMailing()
	f.setResponse("Berg", "declined").RequireStatus(http.StatusOK)

	f.archiveReply("Berg")

	assert.Equal(t, []string{"Berg declined"}, f.listStatuses())
}

func (f *fixture) archiveBounce(lastName string) {
	f.t.Helper()
	f.archiveMail(mailtest.BuildDeliveryReport(f.getHeaderValue(lastName, "Message-ID"), f.getEmail(lastName), "failed", "5.1.1"))
}

func TestArchivedBounceMarksMemberFailed(t *testing.T) {
	f := createFixture(t, "Berg")
	f.sendMailing()

	f.archiveBounce("Berg")

	assert.Equal(t, []string{"Berg failed bounced"}, f.listStatuses())
}

func TestRetryLeavesUncorrectedBounceFailed(t *testing.T) {
	f := createFixture(t, "Berg")
	f.sendMailing()
	f.archiveBounce("Berg")

	f.Post(f.path+"/retry", object{}).RequireError(http.StatusUnprocessableEntity, "nothing_to_retry")

	assert.Equal(t, []string{"Berg failed bounced"}, f.listStatuses())
}

func TestMailResentAfterBounceIsArchived(t *testing.T) {
	f := createFixture(t, "Berg")
	f.sendMailing()
	f.archiveBounce("Berg")
	f.updateContact("Berg", object{"email": f.getEmail("Corrected")})

	f.runAction("retry", object{})
	f.waitUntilFinished()

	memberID := f.Get(f.path + "/members").GetObject().GetObjects("items")[0].GetID()
	assert.Equal(t, []any{f.getEmail("Corrected")}, f.GetRecord("correspondence", memberID)["to"])
}

func TestAddressThatBouncedBeforeIsSkipped(t *testing.T) {
	f := createFixture(t, "Berg")
	f.archiveMail(mailtest.BuildDeliveryReport("earlier@entente.example", f.getEmail("Berg"), "failed", "5.1.1"))

	f.sendMailing()

	assert.Equal(t, []string{"Berg skipped address_bounced"}, f.listStatuses())
}

func TestClearingAResponseRestoresTheDeliveryStatus(t *testing.T) {
	f := createFixture(t, "Berg")
	f.sendMailing()
	f.setResponse("Berg", "responded").RequireStatus(http.StatusOK)

	f.setResponse("Berg", "none").RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"Berg sent"}, f.listStatuses())
}

func TestResponseOfAQueuedMemberIsRefused(t *testing.T) {
	f := createFixture(t, "Berg")
	f.schedule()

	f.setResponse("Berg", "responded").RequireError(http.StatusUnprocessableEntity, "member_pending")
}

func TestActiveCampaignWithoutMailingTakesResponses(t *testing.T) {
	f := createFixture(t, "Berg")
	f.UpdateRecord("campaigns", f.getCampaign(), object{"status": "active", "templateId": nil})

	f.setResponse("Berg", "responded").RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"Berg responded"}, f.listStatuses())
}

func TestFollowUpCallsArePlannedOnceForEachRespondent(t *testing.T) {
	f := createFixture(t, "Berg", "Smit", "Vos")
	f.sendMailing()
	f.setResponse("Berg", "responded")
	f.setResponse("Smit", "responded")

	for range 2 {
		f.runAction("follow-up-calls", object{"subject": "Call back", "startAt": "2027-03-01T09:00:00Z"})
	}

	assert.ElementsMatch(t, []string{"2027-03-01T09:00:00.000Z", "2027-03-01T09:15:00.000Z"},
		testutil.PluckStrings(f.ListRecords("activities"), "startAt"))
	assert.Subset(t, f.getCampaign().GetObject("counts"), object{"awaitingFollowUp": 0.0})
}

func TestExportListsEachMemberWithTheirResult(t *testing.T) {
	f := createFixture(t, "Berg")
	f.updateContact("Berg", object{"optOut": true})
	f.sendMailing()

	started := f.Post(f.path+"/export", object{"format": "csv"}).RequireStatus(http.StatusAccepted).GetObject()

	assert.Contains(t, string(f.DownloadJobFile(started.GetID())), "Berg,"+f.getEmail("Berg")+",Skipped,Opted out,,,")
}

func TestContactListsTheirCampaigns(t *testing.T) {
	f := createFixture(t, "Berg")

	members := f.Get("/contacts/" + f.contacts["Berg"].GetID() + "/campaigns").GetObject().GetObjects("items")

	assert.Equal(t, []string{f.id}, testutil.PluckStrings(members, "campaignId"))
}
