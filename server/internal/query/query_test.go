package query_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"entente/server/internal/query"
	"entente/server/internal/selection"
	"entente/server/internal/testutil"
)

type object = testutil.Object

type fixture struct {
	*testutil.Tenant
	label, kade object
}

// createFixture has Berg, a buyer at Kade who advises Molen; Smit, who left Kade in 2020; and Vos.
func createFixture(t *testing.T) fixture {
	t.Helper()
	tenant := testutil.CreateTenant(t)
	client := tenant.Admin
	label := client.CreateRecord("labels", object{"name": "Customer", "color": "success"})
	kade := client.CreateRecord("organizations", object{"name": "Kade", "city": "Delft", "labels": []string{label.GetID()}})
	molen := client.CreateRecord("organizations", object{"name": "Molen", "city": "Gouda", "parentId": kade.GetID()})
	berg := client.CreateRecord("contacts", object{"lastName": "Berg", "city": "Düsseldorf", "country": "DE", "email": "berg@kade.example"})
	smit := client.CreateRecord("contacts", object{"lastName": "Smit", "city": "Delft", "labels": []string{label.GetID()}, "optOut": true})
	client.CreateRecord("contacts", object{"lastName": "Vos", "city": "100% Ede"})
	for _, employment := range []object{
		{"contactId": berg.GetID(), "organizationId": kade.GetID(), "roleTitle": "Buyer", "startDate": "2021-01-01"},
		{"contactId": berg.GetID(), "organizationId": molen.GetID(), "roleTitle": "Adviser", "startDate": "2021-01-01"},
		{"contactId": smit.GetID(), "organizationId": kade.GetID(), "roleTitle": "Buyer", "startDate": "2015-01-01", "endDate": "2020-06-30"},
	} {
		client.CreateRecord("employments", employment)
	}
	client.CreateRecord("activities", object{
		"type": "call", "subject": "Call", "contactId": berg.GetID(), "organizationId": kade.GetID(), "done": true,
		"startAt": time.Now().AddDate(0, 0, -10).UTC().Format(time.RFC3339),
	})
	client.CreateRecord("sales", object{"title": "Pumps", "organizationId": kade.GetID(), "amount": "5000", "expectedClose": "2030-03-01"})
	client.CreateRecord("sales", object{"title": "Sails", "organizationId": molen.GetID(), "amount": "20", "stage": "won"})
	return fixture{tenant, label, kade}
}

func buildCriterion(field, operator string, value any) object {
	return object{"field": field, "op": operator, "value": value}
}

func TestPreviewReturnsTheRecordsThatMeetAllCriteria(t *testing.T) {
	t.Parallel()
	data := createFixture(t)
	labelIDs := []string{data.label.GetID()}
	for name, testCase := range map[string]struct {
		entity   string
		criteria []object
		expected []string
	}{
		"text ignores case and accents": {"contact", []object{buildCriterion("city", "equals", "dusseldorf")}, []string{"berg"}},
		"a percent sign is literal":     {"contact", []object{buildCriterion("city", "contains", "%")}, []string{"vos"}},
		"is one of":                     {"contact", []object{buildCriterion("city", "in", []string{"Delft", "Düsseldorf"})}, []string{"berg", "smit"}},
		"is empty":                      {"contact", []object{buildCriterion("email", "isEmpty", nil)}, []string{"smit", "vos"}},
		"is none of":                    {"contact", []object{buildCriterion("country", "notIn", []string{"DE"})}, []string{"smit", "vos"}},
		"a boolean":                     {"contact", []object{buildCriterion("optOut", "equals", false)}, []string{"berg", "vos"}},
		"a label":                       {"contact", []object{buildCriterion("labels", "containsAll", labelIDs)}, []string{"smit"}},
		"recent activity":               {"contact", []object{buildCriterion("lastActivityAt", "inLastDays", 30)}, []string{"berg"}},
		"no recent activity, or none":   {"contact", []object{buildCriterion("lastActivityAt", "notInLastDays", 30)}, []string{"smit", "vos"}},
		"the current employer's label":  {"contact", []object{buildCriterion("organizationLabels", "in", labelIDs)}, []string{"berg"}},
		"no current employer":           {"contact", []object{buildCriterion("organizationId", "isEmpty", nil)}, []string{"smit", "vos"}},
		"role and employer of one employment": {"contact", []object{
			buildCriterion("roleTitle", "equals", "Buyer"), buildCriterion("organizationCity", "equals", "Gouda"),
		}, nil},
		"employed on the end date": {"contact", []object{
			buildCriterion("employedOn", "equals", "2020-06-30"), buildCriterion("organizationId", "in", []string{data.kade.GetID()}),
		}, []string{"smit"}},
		"an organization with an open sale":   {"org", []object{buildCriterion("hasOpenSale", "equals", true)}, []string{"kade"}},
		"an organization that has no buyer":   {"org", []object{buildCriterion("roleTitle", "notContains", "buy")}, []string{"molen"}},
		"an organization's last activity":     {"org", []object{buildCriterion("lastActivityAt", "isEmpty", nil)}, []string{"molen"}},
		"a concern includes its subsidiaries": {"sale", []object{buildCriterion("concernId", "in", []string{data.kade.GetID()})}, []string{"pumps", "sails"}},
		"an amount range":                     {"sale", []object{buildCriterion("amount", "between", []string{"1000", "5000"})}, []string{"pumps"}},
		"a date bound":                        {"sale", []object{buildCriterion("expectedClose", "after", "2030-02-28")}, []string{"pumps"}},
		"an instant bound":                    {"sale", []object{buildCriterion("closedAt", "after", "2020-01-01")}, []string{"sails"}},
		"the city of a sale's organization":   {"sale", []object{buildCriterion("organizationCity", "startsWith", "go")}, []string{"sails"}},
	} {
		t.Run(name, func(t *testing.T) {
			page := data.Sales.ForTest(t).Post("/queries/preview", object{"entity": testCase.entity, "criteria": testCase.criteria}).
				RequireStatus(http.StatusOK).GetObject()
			assert.ElementsMatch(t, testCase.expected, testutil.PluckStrings(page.GetObjects("items"), "sortKey"))
			assert.EqualValues(t, len(testCase.expected), page["totalCount"])
		})
	}
}

func TestRunPagesByName(t *testing.T) {
	t.Parallel()
	client := createFixture(t).Sales
	path := "/queries/" + client.CreateRecord("queries", object{"name": "All", "entity": "contact"}).GetID() + "/run?limit=2"

	firstPage := client.Post(path, nil).RequireStatus(http.StatusOK).GetObject()
	secondPage := client.Post(path+"&cursor="+firstPage.GetString("nextCursor"), nil).RequireStatus(http.StatusOK).GetObject()

	assert.Equal(t, []string{"Berg", "Smit"}, testutil.PluckStrings(firstPage.GetObjects("items"), "lastName"))
	assert.Equal(t, []string{"Vos"}, testutil.PluckStrings(secondPage.GetObjects("items"), "lastName"))
	assert.Nil(t, secondPage["nextCursor"])
}

func TestSavingRefusesAnInvalidCriterion(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	for expected, criterion := range map[string]object{
		"Condition 1 has a field that doesn't exist.":               buildCriterion("city; --", "equals", "a"),
		"Condition 1 has a comparison that doesn't suit its field.": buildCriterion("city", "inLastDays", 3),
		"Condition 1 needs a valid value.":                          buildCriterion("ownerId", "in", []string{"Sanne"}),
	} {
		response := client.Post("/queries", object{"name": "A", "entity": "contact", "criteria": []object{criterion}})
		assert.Equal(t, expected, response.RequireFieldError("criteria"))
	}
}

func TestAPrivateQueryIsHiddenFromAnAdmin(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	saved := tenant.Sales.CreateRecord("queries", object{"name": "Mine", "entity": "org"})

	tenant.Admin.Post("/queries/"+saved.GetID()+"/run", nil).RequireStatus(http.StatusNotFound)
	assert.Empty(t, tenant.Admin.ListRecords("queries"))
}

func TestAColleagueRunsASharedQueryButCannotChangeIt(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	saved := tenant.Sales.CreateRecord("queries", object{"name": "Ours", "entity": "org", "shared": true})

	tenant.Marketing.Post("/queries/"+saved.GetID()+"/run", nil).RequireStatus(http.StatusOK)
	tenant.Marketing.PatchRecord("queries", saved, object{"name": "Mine"}).RequireStatus(http.StatusForbidden)
}

func TestASelectionOfAnotherTenantsIdsIsEmpty(t *testing.T) {
	t.Parallel()
	foreignID := createFixture(t).kade.GetID()

	page := testutil.CreateTenant(t).Admin.Post("/queries/preview", object{"entity": "org", "ids": []string{foreignID}}).GetObject()

	assert.EqualValues(t, 0, page["totalCount"])
}

func resolveSelection(t *testing.T, data fixture, selected selection.Selection) *query.Matches {
	t.Helper()
	matches, err := query.Resolve(data.Server.Store.Read(data.Sales.NewContext()), selected)
	require.NoError(t, err)
	return matches
}

func TestFindContactIDsListsEachCurrentEmployeeOnce(t *testing.T) {
	t.Parallel()
	data := createFixture(t)

	actual, err := resolveSelection(t, data, selection.Selection{Entity: selection.EntityOrganization}).FindContactIDs()

	require.NoError(t, err)
	require.Len(t, actual, 1)
	assert.Equal(t, "Berg", data.Sales.GetRecord("contacts", actual[0].String())["lastName"])
}

func TestCountByFieldReturnsTheLargestGroupsAndCountsAll(t *testing.T) {
	t.Parallel()
	contacts := resolveSelection(t, createFixture(t), selection.Selection{Entity: selection.EntityContact})

	groups, groupCount, err := contacts.CountByField("organizationCity", 1)

	require.NoError(t, err)
	assert.Equal(t, []query.Group{{Key: "", Count: 2}}, groups)
	assert.Equal(t, 3, groupCount)
}

func TestCountByFieldGroupsTheMatches(t *testing.T) {
	t.Parallel()
	data := createFixture(t)
	contacts := resolveSelection(t, data, selection.Selection{Entity: selection.EntityContact})
	for fieldName, expected := range map[string][]query.Group{
		"country":          {{Key: "", Count: 2}, {Key: "DE", Count: 1}},
		"labels":           {{Key: "", Count: 2}, {Key: data.label.GetID(), Count: 1}},
		"organizationCity": {{Key: "", Count: 2}, {Key: "Delft", Count: 1}, {Key: "Gouda", Count: 1}},
		"lastActivityAt":   {{Key: "", Count: 2}, {Key: time.Now().AddDate(0, 0, -10).UTC().Format("2006-01"), Count: 1}},
	} {
		actual, _, err := contacts.CountByField(fieldName, 10)
		require.NoError(t, err)
		assert.Equal(t, expected, actual, fieldName)
	}
}
