package template_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"entente/server/internal/template"
	"entente/server/internal/testutil"
)

type object = testutil.Object

func createEmployee(client *testutil.Client) (person, company object) {
	company = client.CreateRecord("organizations", object{
		"name": "O'Dell & Zn", "email": "info@odell.example", "address": "Kade 1", "postcode": "2611 AB", "city": "Delft",
	})
	person = client.CreateRecord("contacts", object{"firstName": "Finn", "lastName": "Berg"})
	client.CreateRecord("employments", object{
		"contactId": person.GetID(), "organizationId": company.GetID(), "roleTitle": "Buyer", "startDate": "2020-01-01",
	})
	return person, company
}

func mergeText(client *testutil.Client, body string, target object) object {
	target["kind"], target["subject"], target["body"] = "letter", "", body
	return client.Post("/templates/merge", target).RequireStatus(http.StatusOK).GetObject()
}

func TestUnknownTokenBlocksSaving(t *testing.T) {
	actual := testutil.CreateTenant(t).Sales.Post("/templates", object{"name": "Intro", "body": "Hi {{nickname}}"}).RequireFieldError("body")
	assert.Contains(t, actual, "{{nickname}}")
}

func TestTemplateOfAccountManagerIsPrivate(t *testing.T) {
	tenant := testutil.CreateTenant(t)
	tenant.Sales.CreateRecord("templates", object{"name": "Mine", "body": "Hi"})
	assert.Empty(t, tenant.Admin.ListRecords("templates"))
}

func TestTemplateOfMarketingIsShared(t *testing.T) {
	tenant := testutil.CreateTenant(t)
	tenant.Marketing.CreateRecord("templates", object{"name": "Ours", "body": "Hi"})
	assert.Len(t, tenant.Sales.ListRecords("templates"), 1)
}

func TestAccountManagerCannotShareTemplate(t *testing.T) {
	testutil.CreateTenant(t).Sales.Post("/templates", object{"name": "Mine", "body": "Hi", "shared": true}).RequireStatus(http.StatusForbidden)
}

func TestAccountManagerCannotEditSharedTemplate(t *testing.T) {
	tenant := testutil.CreateTenant(t)
	shared := tenant.Marketing.CreateRecord("templates", object{"name": "Ours", "body": "Hi"})
	tenant.Sales.PatchRecord("templates", shared, object{"body": "Yo"}).RequireStatus(http.StatusForbidden)
}

func TestMergeEscapesOnlyTheHTMLBody(t *testing.T) {
	client := testutil.CreateTenant(t).Sales
	person, _ := createEmployee(client)

	actual := client.Post("/templates/merge", object{
		"kind": "email", "subject": "Offer for {{organization}}", "body": "<p>{{organization}}</p>", "contactId": person.GetID(),
	}).RequireStatus(http.StatusOK).GetObject()

	assert.Equal(t, "Offer for O'Dell & Zn", actual["subject"])
	assert.Equal(t, "<p>O&#39;Dell &amp; Zn</p>", actual["body"])
}

func TestMergeUsesRoleAndAddressOfCurrentEmployer(t *testing.T) {
	client := testutil.CreateTenant(t).Sales
	person, _ := createEmployee(client)

	actual := mergeText(client, "{{fullName}}, {{roleTitle}}\n{{addressBlock}}\n{{senderName}}", object{"contactId": person.GetID()})

	assert.Equal(t, "Finn Berg, Buyer\nKade 1\n2611 AB Delft\nSam Sales", actual["body"])
}

func TestMergeDoesNotGiveContactTheEmailOfTheOrganization(t *testing.T) {
	client := testutil.CreateTenant(t).Sales
	person, _ := createEmployee(client)
	assert.Equal(t, []any{"email"}, mergeText(client, "{{email}}", object{"contactId": person.GetID()})["emptyFields"])
}

func TestMergeTakesContactAndOrganizationFromSale(t *testing.T) {
	client := testutil.CreateTenant(t).Sales
	person, company := createEmployee(client)
	deal := client.CreateRecord("sales", object{"title": "Sensors", "amount": "10", "organizationId": company.GetID(), "contactId": person.GetID()})

	actual := mergeText(client, "{{saleTitle}} for {{firstName}} of {{organization}}", object{"saleId": deal.GetID()})

	assert.Equal(t, "Sensors for Finn of O'Dell & Zn", actual["body"])
}

func TestLoadValuesReportsContactOfAnotherTenantAsMissing(t *testing.T) {
	foreignContact, _ := createEmployee(testutil.CreateTenant(t).Sales)
	tenant := testutil.CreateTenant(t)

	actual, err := template.LoadValues(tenant.Server.Store.Read(tenant.Sales.NewContext()),
		[]template.Target{{ContactID: new(uuid.MustParse(foreignContact.GetID()))}})

	require.NoError(t, err)
	assert.True(t, actual[0].IsMissing)
	assert.Empty(t, actual[0].Values["firstName"])
}
