package campaign_test

import (
	"fmt"
	"net/http"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"entente/server/internal/mailer/mailertest"
	"entente/server/internal/testutil"
)

type object = testutil.Object

// fixture is a draft campaign for every contact, seen by a marketing user.
type fixture struct {
	*testutil.Client
	t        *testing.T
	tenant   *testutil.Tenant
	mail     *mailertest.Server
	contacts map[string]object
	template object
	id       string
	path     string
}

// createFixture adds a contact with an address for each of lastNames.
func createFixture(t *testing.T, lastNames ...string) *fixture {
	t.Helper()
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	f := &fixture{Client: tenant.Marketing, t: t, tenant: tenant, mail: tenant.Server.Mail, contacts: map[string]object{}}
	for _, lastName := range lastNames {
		f.contacts[lastName] = f.CreateRecord("contacts", object{"lastName": lastName, "email": f.getEmail(lastName)})
	}
	f.template = f.CreateRecord("templates", object{"name": "News", "subject": "For {{lastName}}", "body": "<p>Hi {{firstName|there}} in {{city}}</p>"})
	savedQuery := f.CreateRecord("queries", object{"name": "Everyone", "entity": "contact"})
	f.id = f.CreateRecord("campaigns", object{"name": "Spring", "queryId": savedQuery.GetID(), "templateId": f.template.GetID()}).GetID()
	f.path = "/campaigns/" + f.id
	return f
}

func (f *fixture) getEmail(lastName string) string {
	return strings.ToLower(lastName) + "@" + f.tenant.Domain
}

func (f *fixture) getCampaign() object {
	return f.GetRecord("campaigns", f.id)
}

func (f *fixture) updateContact(lastName string, fields object) {
	f.UpdateRecord("contacts", f.GetRecord("contacts", f.contacts[lastName].GetID()), fields)
}

func (f *fixture) runAction(name string, body any) object {
	f.t.Helper()
	return f.Post(f.path+"/"+name, body).RequireStatus(http.StatusOK).GetObject()
}

func (f *fixture) launch() {
	f.t.Helper()
	f.Post(f.path+"/launch", nil).RequireStatus(http.StatusAccepted)
}

// schedule freezes the campaign without sending anything.
func (f *fixture) schedule() {
	f.t.Helper()
	f.Post(f.path+"/launch", object{"sendAt": time.Now().Add(time.Hour).UTC().Format(time.RFC3339)}).RequireStatus(http.StatusAccepted)
}

func (f *fixture) waitUntil(description string, predicate func() bool) {
	f.t.Helper()
	require.Eventually(f.t, predicate, time.Minute, 25*time.Millisecond, description)
}

func (f *fixture) waitUntilFinished() {
	f.t.Helper()
	f.waitUntil("mailing finishes", func() bool { return f.getCampaign()["mailingStatus"] == "finished" })
}

func (f *fixture) sendMailing() {
	f.t.Helper()
	f.launch()
	f.waitUntilFinished()
}

// listStatuses returns "name status reason" for each member, by name.
func (f *fixture) listStatuses() []string {
	var statuses []string
	for _, member := range f.ListAllPages("campaigns/"+f.id+"/members", url.Values{}) {
		statuses = append(statuses, strings.TrimSpace(fmt.Sprint(member["name"], " ", member["status"], " ", member["statusReason"])))
	}
	return statuses
}

func (f *fixture) setResponse(lastName, response string) *testutil.Response {
	return f.Put(f.path+"/members/"+f.contacts[lastName].GetID()+"/response", object{"response": response})
}

func (f *fixture) getMailTo(lastName string) mailertest.Message {
	f.t.Helper()
	return f.mail.WaitForMessages(f.t, f.getEmail(lastName), 1)[0]
}

func (f *fixture) getHeaderValue(lastName, headerName string) string {
	return strings.Trim(f.getMailTo(lastName).GetHeader(headerName), "<> ")
}
