package campaign_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"entente/server/internal/testutil"
)

func (f *fixture) getUnsubscribeURL(lastName string) string {
	return f.getHeaderValue(lastName, "List-Unsubscribe")
}

func (f *fixture) getContact(lastName string) object {
	return f.GetRecord("contacts", f.contacts[lastName].GetID())
}

func postOneClick(t *testing.T, url string) *testutil.Response {
	t.Helper()
	return testutil.NewAnonymousClient(t).Send(http.MethodPost, url, "application/x-www-form-urlencoded", []byte("List-Unsubscribe=One-Click"))
}

func TestMailHasUnsubscribeLinkAndOneClickHeaders(t *testing.T) {
	f := createFixture(t, "Berg")

	f.sendMailing()

	message := f.getMailTo("Berg")
	assert.Equal(t, "List-Unsubscribe=One-Click", message.GetHeader("List-Unsubscribe-Post"))
	assert.Contains(t, message.Text, "Unsubscribe: "+f.getUnsubscribeURL("Berg"))
	assert.Contains(t, message.HTML, `href="`+f.getUnsubscribeURL("Berg")+`"`)
}

func TestGettingTheUnsubscribeLinkChangesNothing(t *testing.T) {
	f := createFixture(t, "Berg")
	f.sendMailing()

	page := testutil.NewAnonymousClient(t).Get(f.getUnsubscribeURL("Berg")).RequireStatus(http.StatusOK)

	assert.Contains(t, string(page.Body), "Unsubscribe from Test Workspace?")
	assert.Equal(t, f.contacts["Berg"], f.getContact("Berg"))
}

func TestPostingTheUnsubscribeLinkOptsOutAndCanBeRepeated(t *testing.T) {
	f := createFixture(t, "Berg")
	f.sendMailing()

	postOneClick(t, f.getUnsubscribeURL("Berg")).RequireStatus(http.StatusOK)
	optedOut := f.getContact("Berg")
	page := postOneClick(t, f.getUnsubscribeURL("Berg")).RequireStatus(http.StatusOK)

	assert.Contains(t, string(page.Body), "You are unsubscribed")
	assert.Subset(t, optedOut, object{"optOut": true, "optOutSource": "unsubscribe", "optOutAt": optedOut["updatedAt"]})
	assert.Equal(t, optedOut, f.getContact("Berg"))
	assert.Subset(t, f.getCampaign().GetObject("counts"), object{"unsubscribed": 1.0})
}

func TestUnsubscribeLinkWithAlteredSignatureIsRefused(t *testing.T) {
	f := createFixture(t, "Berg")
	f.sendMailing()
	url := f.getUnsubscribeURL("Berg")

	postOneClick(t, url[:len(url)-8]+strings.Repeat("A", 8)).RequireStatus(http.StatusNotFound)

	assert.Equal(t, false, f.getContact("Berg")["optOut"])
}

func TestUnsubscribeOfDeletedContactSurvivesRestore(t *testing.T) {
	f := createFixture(t, "Berg")
	f.sendMailing()
	f.DeleteRecord("contacts", f.contacts["Berg"].GetID())

	postOneClick(t, f.getUnsubscribeURL("Berg")).RequireStatus(http.StatusOK)

	assert.Equal(t, true, f.RestoreRecord("contacts", f.contacts["Berg"].GetID())["optOut"])
}

func TestOneClickAcceptsMultipartBody(t *testing.T) {
	f := createFixture(t, "Berg")
	f.sendMailing()
	body := "--b\r\nContent-Disposition: form-data; name=\"List-Unsubscribe\"\r\n\r\nOne-Click\r\n--b--\r\n"

	testutil.NewAnonymousClient(t).Send(http.MethodPost, f.getUnsubscribeURL("Berg"), "multipart/form-data; boundary=b", []byte(body)).
		RequireStatus(http.StatusOK)

	assert.Equal(t, true, f.getContact("Berg")["optOut"])
}

// recreateOptedOutContact opts a contact out, deletes it, and creates another with its address.
func (f *fixture) recreateOptedOutContact(lastName string) {
	f.updateContact(lastName, object{"optOut": true})
	f.DeleteRecord("contacts", f.contacts[lastName].GetID())
	f.contacts[lastName] = f.CreateRecord("contacts", object{"lastName": lastName, "email": f.getEmail(lastName)})
}

func TestOptOutOfDeletedContactCoversNewContactWithItsAddress(t *testing.T) {
	f := createFixture(t, "Berg")
	f.recreateOptedOutContact("Berg")

	f.sendMailing()

	assert.Equal(t, []string{"Berg skipped opted_out"}, f.listStatuses())
}

func TestOptingInAgainLiftsOptOutOfDeletedContact(t *testing.T) {
	f := createFixture(t, "Berg")
	f.recreateOptedOutContact("Berg")
	f.updateContact("Berg", object{"optOut": false})

	f.sendMailing()

	assert.Equal(t, []string{"Berg sent"}, f.listStatuses())
}
