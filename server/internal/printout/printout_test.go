package printout_test

import (
	"maps"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"entente/server/internal/correspondence"
	"entente/server/internal/pdf/pdftest"
	"entente/server/internal/record"
	"entente/server/internal/testutil"
)

type object = testutil.Object

func buildRequest(kind string, fields object) object {
	request := object{"kind": kind, "selection": object{"entity": "contact"}}
	maps.Copy(request, fields)
	return request
}

func printPages(t *testing.T, client *testutil.Client, request object) [][]string {
	t.Helper()
	started := client.Post("/printouts", request).RequireStatus(http.StatusAccepted).GetObject()
	return pdftest.ExtractPages(t, client.DownloadJobFile(started.GetID()))
}

func checkPrintout(client *testutil.Client, request object) object {
	return client.Post("/printouts/check", request).RequireStatus(http.StatusOK).GetObject()
}

func createResident(client *testutil.Client, lastName string) object {
	return client.CreateRecord("contacts", object{"lastName": lastName, "address": "Laan 2", "postcode": "2611 AB", "city": "Delft"})
}

func employAtHarbour(client *testutil.Client, contact object) {
	employer := client.CreateRecord("organizations", object{"name": "O'Dell & Zn", "address": "Kade 1", "postcode": "3011 AA", "city": "Rotterdam"})
	client.CreateRecord("employments", object{"contactId": contact.GetID(), "organizationId": employer.GetID(), "startDate": "2020-01-01"})
}

func buildLetterRequest(client *testutil.Client, body string) object {
	template := client.CreateRecord("templates", object{"kind": "letter", "name": "Invitation", "subject": "For {{lastName}}", "body": body})
	return buildRequest("letter", object{"templateId": template.GetID(), "usesOtherAddress": true})
}

func findArchived(t *testing.T, tenant *testutil.Tenant) []correspondence.Correspondence {
	t.Helper()
	var items []correspondence.Correspondence
	require.NoError(t, tenant.Server.Store.Read(tenant.NewSystemContext()).Table(correspondence.Correspondence{}.TableName()).
		Order("subject").Limit(record.BatchSize).Find(&items).Error)
	return items
}

func TestLabelHasTheWorkAddressByDefault(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	employAtHarbour(client, createResident(client, "Berg"))

	assert.Equal(t, [][]string{{"O'Dell & Zn", "Berg", "Kade 1", "3011 AA Rotterdam"}}, printPages(t, client, buildRequest("label", nil)))
}

func TestLabelWithTheOwnAddressLeavesOutTheEmployer(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	employAtHarbour(client, createResident(client, "Berg"))

	assert.Equal(t, [][]string{{"Berg", "Laan 2", "2611 AB Delft"}}, printPages(t, client, buildRequest("label", object{"addressSource": "own"})))
}

func TestOtherAddressIsUsedOnlyOnRequest(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	createResident(client, "Berg")

	assert.EqualValues(t, 0, checkPrintout(client, buildRequest("label", nil))["printableCount"])
	assert.Equal(t, []any{"Berg", "Laan 2", "2611 AB Delft"}, checkPrintout(client, buildRequest("label", object{"usesOtherAddress": true}))["sampleLines"])
}

func TestForeignOrganizationGetsItsCountrysAddressOrder(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	client.CreateRecord("organizations", object{"name": "Quay Ltd", "address": "1 Quay St", "postcode": "M3 3JE", "city": "Manchester", "country": "GB"})

	actual := printPages(t, client, object{"kind": "label", "selection": object{"entity": "org"}, "addressSource": "own"})

	assert.Equal(t, [][]string{{"Quay Ltd", "1 Quay St", "Manchester", "M3 3JE", "United Kingdom"}}, actual)
}

func TestMissingAddressAndUnsupportedScriptAreListedAndNotPrinted(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Marketing
	createResident(client, "Berg")
	client.CreateRecord("contacts", object{"lastName": "Smit", "city": "Delft"})
	createResident(client, "田中")
	request := buildRequest("label", object{"addressSource": "own"})

	skipped := checkPrintout(client, request).GetObjects("skipped")

	assert.Equal(t, []string{"Smit", "田中"}, testutil.PluckStrings(skipped, "name"))
	assert.Equal(t, []string{"no_address", "unsupported_script"}, testutil.PluckStrings(skipped, "reason"))
	assert.Equal(t, [][]string{{"Berg", "Laan 2", "2611 AB Delft"}}, printPages(t, client, request))
}

func TestStartPositionMovesLabelsToTheNextSheet(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Marketing
	createResident(client, "Berg")
	createResident(client, "Smit")

	started := client.Post("/printouts", buildRequest("label", object{"addressSource": "own", "sheet": "5163", "startPosition": 10})).GetObject()

	assert.Equal(t, "2 labels on 2 sheets", client.WaitForJob(started.GetID())["message"])
}

func TestStartPositionBeyondTheSheetIsRefused(t *testing.T) {
	t.Parallel()
	response := testutil.CreateTenant(t).Marketing.Post("/printouts", buildRequest("label", object{"sheet": "5163", "startPosition": 11}))
	assert.Equal(t, "This sheet has only 10 labels.", response.RequireFieldError("startPosition"))
}

func TestEachLetterGetsItsOwnPageAndIsArchived(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	berg := createResident(tenant.Marketing, "Berg")
	createResident(tenant.Marketing, "Smit")

	pages := printPages(t, tenant.Marketing, buildLetterRequest(tenant.Marketing, "Dear **{{lastName}}**,\n- Lunch"))

	require.Len(t, pages, 2)
	assert.Subset(t, pages[1], []string{"Test Workspace", "For Smit", "Dear ", "•", "Lunch"})
	archived := findArchived(t, tenant)
	require.Len(t, archived, 2)
	assert.Equal(t, []string{"For Berg", "Dear Berg,\n• Lunch", "letter", berg.GetID()},
		[]string{archived[0].Subject, archived[0].Body, string(archived[0].Channel), archived[0].ContactID.String()})
}

func TestValueIsNeverReadAsMarkup(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Marketing
	createResident(client, "# **Berg**")

	pages := printPages(t, client, buildLetterRequest(client, "{{lastName}} {{firstName|**}} **!"))

	assert.Equal(t, "# **Berg** ** **!", pages[0][len(pages[0])-1])
}

func TestPreviewHasOneLetterAndArchivesNothing(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	createResident(tenant.Marketing, "Berg")
	createResident(tenant.Marketing, "Smit")
	request := buildLetterRequest(tenant.Marketing, "Hello")
	request["isPreview"] = true

	assert.Len(t, printPages(t, tenant.Marketing, request), 1)
	assert.Empty(t, findArchived(t, tenant))
}

func TestTemplateInAnUnsupportedScriptIsRefused(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Marketing

	actual := client.Post("/printouts", buildLetterRequest(client, "こんにちは")).RequireError(http.StatusUnprocessableEntity, "unsupported_script")

	assert.Contains(t, actual["message"], "こんにちは")
}

func TestPrivateTemplateOfAColleagueIsNotFound(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	tenant.Marketing.Post("/printouts", buildLetterRequest(tenant.Sales, "Hello")).RequireStatus(http.StatusNotFound)
}
