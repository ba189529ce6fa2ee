package campaign_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"

	"entente/server/internal/testutil"
)

func TestNewCampaignCountsWhoWillBeSkippedAndWhy(t *testing.T) {
	f := createFixture(t, "Berg", "Smit", "Vos")
	f.updateContact("Smit", object{"optOut": true})
	f.updateContact("Vos", object{"email": ""})

	actual := f.CreateRecord("campaigns", object{"name": "Second", "queryId": f.getCampaign()["queryId"], "templateId": f.template.GetID()})

	assert.Subset(t, actual.GetObject("counts"), object{"total": 3.0, "pending": 1.0, "skipped": 2.0})
	assert.Equal(t, object{"opted_out": 1.0, "no_email": 1.0}, actual.GetObject("skipCounts"))
}

func TestOrganizationQueryResolvesToCurrentEmployees(t *testing.T) {
	f := createFixture(t, "Berg", "Smit", "Vos")
	organizationID := f.CreateRecord("organizations", object{"name": "Kade"}).GetID()
	for lastName, endDate := range map[string]any{"Berg": nil, "Smit": "2021-01-01"} {
		f.CreateRecord("employments", object{
			"contactId": f.contacts[lastName].GetID(), "organizationId": organizationID, "startDate": "2020-01-01", "endDate": endDate,
		})
	}

	f.UpdateRecord("campaigns", f.getCampaign(), object{"queryId": f.CreateRecord("queries", object{"name": "All", "entity": "org"}).GetID()})

	assert.Equal(t, []string{"Berg pending"}, f.listStatuses())
}

func TestRemovedMemberIsNotAddedAgainByTheQuery(t *testing.T) {
	f := createFixture(t, "Berg", "Smit")
	f.Delete(f.path + "/members/" + f.contacts["Smit"].GetID()).RequireStatus(http.StatusOK)

	f.runAction("refresh-members", nil)

	assert.Equal(t, []string{"Berg pending"}, f.listStatuses())
}

func TestAddedMemberStaysWithoutTheQuery(t *testing.T) {
	f := createFixture(t, "Berg", "Smit")
	f.runAction("members", object{"entity": "contact", "ids": []string{f.contacts["Smit"].GetID()}})

	f.UpdateRecord("campaigns", f.getCampaign(), object{"queryId": nil})

	assert.Equal(t, []string{"Smit pending"}, f.listStatuses())
}

func TestLaunchFreezesMembers(t *testing.T) {
	f := createFixture(t, "Berg")
	f.schedule()
	f.CreateRecord("contacts", object{"lastName": "Late"})

	f.runAction("refresh-members", nil)

	f.Post(f.path+"/members", object{"entity": "contact"}).RequireError(http.StatusUnprocessableEntity, "campaign_launched")
	assert.Equal(t, []string{"Berg pending"}, f.listStatuses())
}

func TestMembersArePagedByName(t *testing.T) {
	f := createFixture(t, "Vos", "Berg", "Smit")

	members := f.ListAllPages("campaigns/"+f.id+"/members", url.Values{"limit": {"2"}})

	assert.Equal(t, []string{"Berg", "Smit", "Vos"}, testutil.PluckStrings(members, "name"))
}

func TestMembersAreFilteredBySearchAndStatus(t *testing.T) {
	f := createFixture(t, "Berg", "Bergman", "Smit")
	f.updateContact("Bergman", object{"optOut": true})
	f.runAction("refresh-members", nil)

	members := f.Get(f.path + "/members?search=berg&status=pending").GetObject().GetObjects("items")

	assert.Equal(t, []string{"Berg"}, testutil.PluckStrings(members, "name"))
}

func TestSalesUserReadsButCannotRunCampaign(t *testing.T) {
	f := createFixture(t, "Berg")
	sales := f.tenant.Sales

	sales.Get(f.path + "/members").RequireStatus(http.StatusOK)
	sales.Post("/campaigns", object{"name": "Mine"}).RequireStatus(http.StatusForbidden)
	sales.Post(f.path+"/launch", nil).RequireStatus(http.StatusForbidden)
	sales.Post(f.path+"/test-mail", object{}).RequireStatus(http.StatusForbidden)
}

func TestEndDateBeforeStartDateIsRefused(t *testing.T) {
	f := createFixture(t)

	f.Post("/campaigns", object{"name": "Late", "startDate": "2027-03-02", "endDate": "2027-03-01"}).RequireFieldError("endDate")
}

func TestLetterTemplateIsRefused(t *testing.T) {
	f := createFixture(t)
	letter := f.CreateRecord("templates", object{"kind": "letter", "name": "Letter", "body": "Dear"})

	f.PatchRecord("campaigns", f.getCampaign(), object{"templateId": letter.GetID()}).RequireFieldError("templateId")
}

func TestPreviewFillsTheChosenMemberAndNamesEmptyFields(t *testing.T) {
	f := createFixture(t, "Berg", "Smit")

	actual := f.Get(f.path + "/preview?contactId=" + f.contacts["Smit"].GetID()).RequireStatus(http.StatusOK).GetObject()

	assert.Subset(t, actual, object{"subject": "For Smit", "emptyFields": []any{"city"}})
}

func TestTestMailGoesOnlyToTheCaller(t *testing.T) {
	f := createFixture(t, "Berg")

	f.Post(f.path+"/test-mail", object{}).RequireStatus(http.StatusNoContent)

	message := f.mail.WaitForMessages(t, f.User.Email, 1)[0]
	assert.Equal(t, "[Test] For Berg", message.GetHeader("Subject"))
	assert.Contains(t, message.Text, "/unsubscribe/preview")
	assert.Empty(t, f.mail.ListMessagesTo(f.getEmail("Berg")))
}
