package linkedin_test

import (
	"maps"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"entente/server/internal/testutil"
)

type object = testutil.Object

const (
	movedRow   = "Ana,Berg,https://www.linkedin.com/in/ana-berg,,Molen,Director,27 Mar 2021"
	emailedRow = "Ana,Berg,https://www.linkedin.com/in/ana-berg,ana@home.example,Kade,Buyer,27 Mar 2021"
)

func reviewRows(client *testutil.Client, rows ...string) []object {
	return client.Upload("/linkedin/review", nil, "Connections.csv", buildCSV(rows...)).RequireStatus(http.StatusOK).GetObject().GetObjects("people")
}

// importRows links each row to its first candidate, and creates the others.
func importRows(client *testutil.Client, options object, rows ...string) object {
	choices := []object{}
	for _, person := range reviewRows(client, rows...) {
		choice := object{"connection": person["connection"]}
		if candidates := person.GetObjects("candidates"); len(candidates) > 0 {
			choice["contactId"] = candidates[0]["contactId"]
		}
		choices = append(choices, choice)
	}
	return importChoices(client, options, choices...)
}

func importChoices(client *testutil.Client, options object, choices ...object) object {
	body := object{"choices": choices, "emailUse": "other", "createsOrganizations": true}
	maps.Copy(body, options)
	return client.Post("/linkedin/import", body).RequireStatus(http.StatusOK).GetObject()
}

func createEmployee(client *testutil.Client, fields object, company string) object {
	person := client.CreateRecord("contacts", fields)
	employer := client.CreateRecord("organizations", object{"name": company})
	client.CreateRecord("employments", object{"contactId": person.GetID(), "organizationId": employer.GetID(), "roleTitle": "Buyer", "startDate": "2020-01-01"})
	return person
}

func getSyncStatus(client *testutil.Client) object {
	return client.Get("/sync/status").GetObject()
}

func TestReviewSortsPeopleByWhatMatches(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	client.CreateRecord("contacts", object{"lastName": "Renamed", "socialUrls": object{"linkedin": "nl.linkedin.com/in/A/"}})
	client.CreateRecord("contacts", object{"lastName": "Main", "email": "b@kade.example"})
	client.CreateRecord("contacts", object{"lastName": "Other", "otherEmails": []string{"c@kade.example"}})
	createEmployee(client, object{"firstName": "Zoe van der", "lastName": "Meer"}, "Kade B.V.")
	createEmployee(client, object{"firstName": "Finn", "lastName": "Noor"}, "Molen")
	createEmployee(client, object{"firstName": "Isa", "lastName": "Olsen", "socialUrls": object{"linkedin": "linkedin.com/in/another"}}, "Haven")

	actual := map[string]any{}
	for _, person := range reviewRows(client,
		"Al,A,https://www.linkedin.com/in/a,,,,", "Bo,B,,B@kade.example,,,", "Cy,C,,c@kade.example,,,", "Zoë,van der Meer,,,KADE,,",
		"Finn,Noor,,,Kade,,", "Isa,Olsen,https://www.linkedin.com/in/isa,,Haven,,", "Nia,Unknown,,,Kade,,") {
		actual[person.GetObject("connection").GetString("firstName")] = person["match"]
	}

	assert.Equal(t, map[string]any{"Al": "profile", "Bo": "email", "Cy": "email", "Zoë": "nameAndCompany", "Finn": "name", "Isa": "name", "Nia": "none"}, actual)
}

func TestTwoNamesakesAtOneCompanyAreOnlyPossibleMatches(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	createEmployee(client, object{"firstName": "Ana", "lastName": "Berg"}, "Kade")

	people := reviewRows(client, anaRow, "Ana,Berg,https://www.linkedin.com/in/ana-berg-2,,Kade,Welder,")

	assert.Equal(t, []string{"name", "name"}, testutil.PluckStrings(people, "match"))
}

func TestReviewStoresNothing(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	expected := getSyncStatus(client)

	reviewRows(client, anaRow)

	assert.Equal(t, expected, getSyncStatus(client))
}

func TestNewPersonBecomesAKnownContactWithAnEmployment(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales

	importRows(client, nil, anaRow)

	assert.Equal(t, object{"linkedin": "https://www.linkedin.com/in/ana-berg"}, client.ListRecords("contacts")[0].GetObject("socialUrls"))
	assert.Subset(t, client.ListRecords("employments")[0], object{"roleTitle": "Buyer", "startDate": nil, "isPrimary": true})
	assert.Subset(t, client.ListRecords("acquaintances")[0], object{"userId": client.GetUserID(), "since": "2021-03-27", "source": "linkedin"})
}

func TestEmailAddressGoesWhereTheUserChose(t *testing.T) {
	t.Parallel()
	for emailUse, expected := range map[string]object{
		"none":  {"email": "", "otherEmails": []any{}},
		"other": {"email": "", "otherEmails": []any{"ana@home.example"}},
		"main":  {"email": "ana@home.example", "otherEmails": []any{}},
	} {
		client := testutil.CreateTenant(t).Sales

		importRows(client, object{"emailUse": emailUse}, emailedRow)

		assert.Subset(t, client.ListRecords("contacts")[0], expected, emailUse)
	}
}

func TestLinkingOverwritesNothing(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	expected := object{"firstName": "ANA", "lastName": "Berg", "email": "ana@kade.example", "optOut": true, "socialUrls": map[string]any{"linkedin": "https://www.linkedin.com/in/older"}}
	person := createEmployee(client, expected, "Haven")

	importRows(client, object{"emailUse": "main"}, emailedRow)

	assert.Subset(t, client.GetRecord("contacts", person.GetID()), expected)
	assert.Len(t, client.ListRecords("employments"), 1)
}

func TestTwoRowsLinkedToOneContactBothApply(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	person := createEmployee(client, object{"firstName": "Ana", "lastName": "Berg"}, "Kade")
	people := reviewRows(client, "Ana,Berg,https://www.linkedin.com/in/ana-berg,,,,", "Anna,Berg-Vos,,ana@home.example,Molen,Director,")

	importChoices(client, nil,
		object{"connection": people[0]["connection"], "contactId": person.GetID()},
		object{"connection": people[1]["connection"], "contactId": person.GetID()})

	actual := client.GetRecord("contacts", person.GetID())
	assert.Equal(t, "https://www.linkedin.com/in/ana-berg", actual.GetObject("socialUrls")["linkedin"])
	assert.Equal(t, []any{"ana@home.example"}, actual["otherEmails"])
	assert.Equal(t, []string{"Molen"}, testutil.PluckStrings(client.ListRecords("job-suggestions"), "company"))
	assert.Len(t, client.ListRecords("acquaintances"), 1)
}

func TestSecondIdenticalImportChangesNothing(t *testing.T) {
	t.Parallel()
	for _, createsOrganizations := range []bool{true, false} {
		client := testutil.CreateTenant(t).Sales
		createEmployee(client, object{"firstName": "Finn", "lastName": "Noor"}, "Haven")
		options := object{"createsOrganizations": createsOrganizations}
		rows := []string{emailedRow, "Bo,Smit,,,Molen,Baker,", "Cy,Vos,,,,,", "Finn,Noor,,,Kade,Pilot,"}
		importRows(client, options, rows...)
		expected := getSyncStatus(client)

		importRows(client, options, rows...)

		assert.Equal(t, expected, getSyncStatus(client))
	}
}

func TestRepeatedChoiceToCreateMakesOneContact(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	choice := object{"connection": reviewRows(client, anaRow)[0]["connection"]}

	importChoices(client, nil, choice, choice)
	importChoices(client, nil, choice)

	assert.Len(t, client.ListRecords("contacts"), 1)
}

func TestContactOfAnotherTenantIsSkipped(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	foreign := testutil.CreateTenant(t).Sales.CreateRecord("contacts", object{"lastName": "Berg"})

	result := importChoices(client, nil, object{"connection": reviewRows(client, anaRow)[0]["connection"], "contactId": foreign.GetID()})

	assert.Subset(t, result, object{"skippedCount": 1.0, "acquaintanceCount": 0.0})
}

func TestWhichJobsBecomeSuggestions(t *testing.T) {
	t.Parallel()
	for job, expected := range map[string]float64{"Molen,Buyer": 1, "Kade,Director": 1, "KADE B.V.,buyer": 0, "Kade,": 0, ",Director": 0} {
		client := testutil.CreateTenant(t).Sales
		importRows(client, nil, anaRow)

		result := importRows(client, nil, "Ana,Berg,https://www.linkedin.com/in/ana-berg,,"+job+",")

		assert.Equal(t, expected, result["suggestionCount"], job)
	}
}

func TestFormerJobIsSuggestedOnlyAYearAfterItsEnd(t *testing.T) {
	t.Parallel()
	for monthsSinceEnd, expected := range map[int]float64{2: 0, 14: 1} {
		client := testutil.CreateTenant(t).Sales
		importRows(client, nil, anaRow)
		endDate := time.Now().AddDate(0, -monthsSinceEnd, 0).Format(time.DateOnly)
		client.UpdateRecord("employments", client.ListRecords("employments")[0], object{"endDate": endDate})

		result := importRows(client, nil, anaRow)

		assert.Equal(t, expected, result["suggestionCount"], endDate)
	}
}

func TestSuggestionNamesTheExistingOrganization(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	employer := client.CreateRecord("organizations", object{"name": "Molen GmbH"})
	importRows(client, nil, anaRow)

	importRows(client, nil, movedRow)

	assert.Subset(t, client.ListRecords("job-suggestions")[0], object{"company": "Molen", "position": "Director", "organizationId": employer.GetID(), "status": "open"})
}

func TestDismissedSuggestionStaysDismissedAfterAColleaguesImport(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	importRows(tenant.Sales, nil, anaRow)
	importRows(tenant.Sales, nil, movedRow)
	tenant.Sales.UpdateRecord("job-suggestions", tenant.Sales.ListRecords("job-suggestions")[0], object{"status": "dismissed"})

	importRows(tenant.Manager, nil, movedRow)

	assert.Equal(t, []string{"dismissed"}, testutil.PluckStrings(tenant.Sales.ListRecords("job-suggestions"), "status"))
}

func TestJobChangeAcceptsItsSuggestion(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	importRows(client, nil, anaRow)
	importRows(client, nil, movedRow)
	suggestion := client.ListRecords("job-suggestions")[0]
	endedEmployment := object{"id": client.ListRecords("employments")[0].GetID(), "endDate": "2026-01-01"}

	changeSet := client.Post("/contacts/"+suggestion.GetString("contactId")+"/change-job",
		object{"endedEmployment": endedEmployment, "suggestionId": suggestion.GetID()}).RequireStatus(http.StatusOK).GetObject()

	assert.Equal(t, []string{"accepted"}, testutil.PluckStrings(changeSet.GetChangedRecords("job-suggestions"), "status"))
}

func TestNewerSuggestionReplacesTheOpenOne(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	importRows(client, nil, anaRow)
	importRows(client, nil, movedRow)

	importRows(client, nil, "Ana,Berg,https://www.linkedin.com/in/ana-berg,,Haven,Owner,")

	statuses := map[string]any{}
	for _, suggestion := range client.ListRecords("job-suggestions") {
		statuses[suggestion.GetString("company")] = suggestion["status"]
	}
	require.Equal(t, map[string]any{"Molen": "dismissed", "Haven": "open"}, statuses)
}
