package sale_test

import (
	"maps"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"entente/server/internal/testutil"
)

type object = testutil.Object

func buildSale(client *testutil.Client, fields object) object {
	organization := client.CreateRecord("organizations", object{"name": "Kade"})
	values := object{"title": "Sensors", "organizationId": organization.GetID(), "amount": "1000"}
	maps.Copy(values, fields)
	return values
}

func createSale(client *testutil.Client, fields object) object {
	return client.CreateRecord("sales", buildSale(client, fields))
}

func listStages(sale object) []string {
	return testutil.PluckStrings(sale.GetObjects("stageHistory"), "stage")
}

func TestCreateFillsInDefaults(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)

	actual := createSale(tenant.Sales, nil)

	assert.Subset(t, actual, object{
		"stage": "lead", "probability": 10.0, "currency": "EUR", "closedAt": nil, "ownerId": tenant.Sales.GetUserID(),
	})
}

func TestCreateRefusesInvalidField(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	foreignContact := testutil.CreateTenant(t).Sales.CreateRecord("contacts", object{"lastName": "Berg"})
	cases := []struct {
		field string
		value any
	}{
		{"title", " "},
		{"amount", "-1"},
		{"probability", 101},
		{"probability", 12.5},
		{"currency", "ABC"},
		{"stage", "pending"},
		{"organizationId", foreignContact.GetID()},
		{"contactId", foreignContact.GetID()},
		{"ownerId", tenant.Marketing.GetUserID()},
	}
	for _, testCase := range cases {
		t.Run(testCase.field, func(t *testing.T) {
			client := tenant.Sales.ForTest(t)
			client.Post("/sales", buildSale(client, object{testCase.field: testCase.value})).RequireFieldError(testCase.field)
		})
	}
}

func TestAmountIsRoundedToMinorUnit(t *testing.T) {
	t.Parallel()
	actual := createSale(testutil.CreateTenant(t).Sales, object{"amount": "100.5", "currency": "JPY"})

	assert.Equal(t, "101", actual["amount"])
}

func TestClosedStageForcesProbability(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	for stage, expected := range map[string]float64{"won": 100, "lost": 0} {
		actual := client.UpdateRecord("sales", createSale(client, object{"probability": 40}), object{"stage": stage, "probability": 55})

		assert.Equal(t, expected, actual["probability"], stage)
	}
}

func TestClosingKeepsTheClientsClosedAt(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales

	actual := client.UpdateRecord("sales", createSale(client, nil), object{"stage": "won", "closedAt": "2026-03-02T11:00:00Z"})

	assert.Equal(t, "2026-03-02T11:00:00.000Z", actual["closedAt"])
}

func TestReopeningRestoresProbabilityAndClearsOutcome(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	lost := client.UpdateRecord("sales", createSale(client, object{"probability": 40}), object{"stage": "lost", "lostReason": "Price"})

	actual := client.UpdateRecord("sales", lost, object{"stage": "negotiation"})

	assert.Subset(t, actual, object{"probability": 40.0, "closedAt": nil, "lostReason": ""})
}

func TestStageHistoryRecordsTheClientsInstant(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	lead := createSale(client, object{"openedAt": "2026-01-05T09:00:00Z"})

	actual := client.UpdateRecord("sales", lead, object{"stage": "proposal", "stageChangedAt": "2026-02-01T10:00:00Z"})

	assert.Equal(t, []object{
		{"stage": "lead", "enteredAt": "2026-01-05T09:00:00.000Z"},
		{"stage": "proposal", "enteredAt": "2026-02-01T10:00:00.000Z"},
	}, actual.GetObjects("stageHistory"))
}

func TestUndoingAStageChangeRemovesItFromHistory(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	lead := createSale(client, nil)
	moved := client.UpdateRecord("sales", lead, object{"stage": "negotiation"})

	actual := client.UpdateRecord("sales", moved, object{"stage": "lead", "stageChangedAt": lead["stageChangedAt"]})

	assert.Equal(t, []string{"lead"}, listStages(actual))
}

func TestUndoingAReopeningRestoresTheFrozenRate(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Manager
	rate := client.CreateRecord("exchange-rates", object{"currency": "USD", "rate": "0.9"})
	won := client.UpdateRecord("sales", createSale(client, object{"currency": "USD"}), object{"stage": "won"})
	client.UpdateRecord("exchange-rates", rate, object{"rate": "0.5"})
	reopened := client.UpdateRecord("sales", won, object{"stage": "lead"})

	actual := client.UpdateRecord("sales", reopened, object{"stage": "won", "stageChangedAt": won["stageChangedAt"]})

	assert.Equal(t, "0.9", actual["exchangeRate"])
}

func TestProposalSentAtSetsValidUntil(t *testing.T) {
	t.Parallel()
	actual := createSale(testutil.CreateTenant(t).Sales, object{"proposalSentAt": "2027-01-12T09:00:00Z"})

	assert.Equal(t, "2027-02-11", actual["validUntil"])
}

func TestEditPermissions(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	cases := map[string]struct {
		owner, editor *testutil.Client
		expected      int
	}{
		"owner":                 {tenant.Sales, tenant.Sales, http.StatusOK},
		"manager":               {tenant.Sales, tenant.Manager, http.StatusOK},
		"other account manager": {tenant.Manager, tenant.Sales, http.StatusForbidden},
		"marketing":             {tenant.Sales, tenant.Marketing, http.StatusForbidden},
	}
	for name, testCase := range cases {
		actual := testCase.editor.PatchRecord("sales", createSale(testCase.owner, nil), object{"title": "Pumps"})

		assert.Equal(t, testCase.expected, actual.Status, name)
	}
}

func TestMarketingCannotCreate(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Marketing

	client.Post("/sales", buildSale(client, nil)).RequireError(http.StatusForbidden, "forbidden")
}

func TestManagerCannotDeleteAColleaguesSale(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)

	tenant.Manager.Delete("/sales/"+createSale(tenant.Sales, nil).GetID()).RequireError(http.StatusForbidden, "forbidden")
}

func TestOrganizationWithOpenSaleCannotBeDeleted(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	open := createSale(client, nil)

	client.Delete("/organizations/"+open.GetString("organizationId")).RequireError(http.StatusUnprocessableEntity, "has_open_sales")
}

func TestSaleOfDeletedOrganizationCannotBeReopened(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	won := createSale(client, object{"stage": "won"})
	client.DeleteRecord("organizations", won.GetString("organizationId"))

	client.PatchRecord("sales", won, object{"stage": "lead"}).RequireFieldError("organizationId")
}

func TestActivityCannotLinkAnotherTenantsSale(t *testing.T) {
	t.Parallel()
	foreignSale := createSale(testutil.CreateTenant(t).Sales, nil)

	testutil.CreateTenant(t).Sales.Post("/activities", object{
		"type": "call", "subject": "Call", "startAt": "2027-01-12T09:00:00Z", "saleId": foreignSale.GetID(),
	}).RequireFieldError("saleId")
}

func TestGlobalSearchFindsSalesWithoutAccents(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	createSale(client, object{"title": "Café refit"})
	createSale(client, object{"title": "Pumps"})

	actual := client.Get("/search?query=cafe").RequireStatus(http.StatusOK).GetObject()

	assert.Equal(t, []string{"Café refit"}, testutil.PluckStrings(actual.GetObjects("sales"), "title"))
}
