package correspondence_test

import (
	"net/http"
	"testing"

	"entente/server/internal/mailparse/mailtest"
	"entente/server/internal/testutil"
)

type object = testutil.Object

const finnEmail = "finn@kade.example"

// fixture is a workspace with one contact, Finn, and its account manager as the client.
type fixture struct {
	*testutil.Client
	tenant *testutil.Tenant
	finn   object
}

func createFixture(t *testing.T) *fixture {
	t.Helper()
	tenant := testutil.CreateTenant(t)
	finn := tenant.Sales.CreateRecord("contacts", object{"firstName": "Finn", "lastName": "Berg", "email": finnEmail})
	return &fixture{Client: tenant.Sales, tenant: tenant, finn: finn}
}

func (f *fixture) uploadMail(content []byte) *testutil.Response {
	return f.Upload("/correspondence/archive", nil, "mail.eml", content)
}

func (f *fixture) archiveMail(content []byte) object {
	return f.uploadMail(content).RequireStatus(http.StatusCreated).GetObject()
}

func (f *fixture) buildMailFrom(sender, messageID string, headerLines ...string) []byte {
	return mailtest.BuildPlainMessage(sender, f.User.Email, messageID, headerLines...)
}

func (f *fixture) employFinn(organizationName string, dates object) object {
	company := f.CreateRecord("organizations", object{"name": organizationName})
	dates["contactId"], dates["organizationId"] = f.finn.GetID(), company.GetID()
	f.CreateRecord("employments", dates)
	return company
}

func (f *fixture) getLastActivityAt() any {
	return f.GetRecord("contacts", f.finn.GetID())["lastActivityAt"]
}

func (f *fixture) downloadDocument(documentID string) []byte {
	link := f.Get("/documents/" + documentID + "/download-url").RequireStatus(http.StatusOK).GetObject()
	return f.Get(link.GetString("url")).RequireStatus(http.StatusOK).Body
}

func (f *fixture) getContent(item object, query string) object {
	return f.Get("/correspondence/" + item.GetID() + "/content" + query).RequireStatus(http.StatusOK).GetObject()
}
