package salesreport_test

import (
	"maps"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"entente/server/internal/testutil"
)

type object = testutil.Object

const march = "from=2026-03-01&to=2026-03-31"

// createSale creates a sale that opened in January 2026 and is expected to close in March.
func createSale(client *testutil.Client, fields object) object {
	values := object{"title": "Sensors", "amount": "1000", "openedAt": "2026-01-10T12:00:00Z", "expectedClose": "2026-03-15"}
	maps.Copy(values, fields)
	if values["organizationId"] == nil {
		values["organizationId"] = client.CreateRecord("organizations", object{"name": "Kade"}).GetID()
	}
	return client.CreateRecord("sales", values)
}

func createClosedSale(client *testutil.Client, stage, amount string) object {
	return createSale(client, object{"stage": stage, "amount": amount, "closedAt": "2026-03-11T12:00:00Z"})
}

func getReport(client *testutil.Client, name, query string) object {
	return client.Get("/reports/sales-" + name + "?" + query).RequireStatus(http.StatusOK).GetObject()
}

func TestForecastWeighsOpenSales(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	createSale(tenant.Sales, object{"amount": "10000", "probability": 50})
	createSale(tenant.Sales, object{"amount": "4000", "probability": 25})

	assert.Equal(t, "6000.00", getReport(tenant.Marketing, "cockpit", march)["weightedForecast"])
}

func TestWonRevenueIsBesideTheForecast(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	createSale(client, object{"amount": "2000", "probability": 50})
	createClosedSale(client, "won", "9000")

	actual := getReport(client, "cockpit", march)

	assert.Equal(t, "1000.00", actual["weightedForecast"])
	assert.Equal(t, object{"count": 1.0, "amount": "9000.00"}, actual.GetObject("won"))
}

func TestForecastConvertsAtTheWorkspacesRate(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Manager
	client.CreateRecord("exchange-rates", object{"currency": "JPY", "rate": "0.006"})
	createSale(client, object{"amount": "1000", "probability": 50})
	createSale(client, object{"amount": "100000", "currency": "JPY", "probability": 50})

	actual := getReport(client, "cockpit", march)

	assert.Equal(t, "800.00", actual["weightedForecast"])
	assert.Empty(t, actual["unconverted"])
}

func TestCurrencyWithoutRateIsItsOwnTotal(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Manager
	createSale(client, object{"amount": "1000", "probability": 50})
	createSale(client, object{"amount": "100000", "currency": "JPY", "probability": 50})

	actual := getReport(client, "cockpit", march)

	assert.Equal(t, "500.00", actual["weightedForecast"])
	assert.Subset(t, actual.GetObjects("unconverted")[0], object{"currency": "JPY", "weightedForecast": "50000"})
}

func TestWonRevenueUsesTheFrozenRate(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Manager
	rate := client.CreateRecord("exchange-rates", object{"currency": "USD", "rate": "0.9"})
	createSale(client, object{"currency": "USD", "stage": "won", "closedAt": "2026-03-11T12:00:00Z"})
	client.UpdateRecord("exchange-rates", rate, object{"rate": "0.5"})

	assert.Equal(t, "900.00", getReport(client, "cockpit", march).GetObject("won")["amount"])
}

func TestShortPeriodIsFollowedByLaterMonths(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	createSale(client, object{"probability": 50, "expectedClose": "2026-05-31"})

	actual := getReport(client, "cockpit", march)

	expected := []string{"0.00", "0.00", "500.00", "0.00", "0.00", "0.00"}
	assert.Equal(t, expected, testutil.PluckStrings(actual.GetObjects("months"), "weightedForecast"))
	assert.Equal(t, "0.00", actual["weightedForecast"])
}

func TestSalePastItsCloseDateStaysInItsMonthAndIsFlagged(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	createSale(client, object{"probability": 50, "expectedClose": "2020-03-15"})

	actual := getReport(client, "cockpit", "from=2020-03-01&to=2020-03-31")

	assert.Equal(t, "500.00", actual["weightedForecast"])
	assert.Equal(t, object{"count": 1.0, "amount": "1000.00"}, actual.GetObject("overdue"))
}

func TestClosingMonthFollowsTheWorkspacesTimeZone(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Admin
	client.UpdateRecord("workspaces", client.ListRecords("workspaces")[0], object{"timeZone": "Pacific/Auckland"})
	createSale(client, object{"stage": "won", "closedAt": "2026-02-28T19:00:00Z"})

	assert.Equal(t, "1000.00", getReport(client, "cockpit", march).GetObject("won")["amount"])
}

func TestWinRateCountsClosedSales(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	for _, stage := range []string{"won", "lost", "lost", "lost", "lead"} {
		createClosedSale(client, stage, "1000")
	}

	assert.InDelta(t, 0.25, getReport(client, "cockpit", march)["winRate"], 0)
}

func TestTeamTargetDefaultsToTheSumOfItsMembers(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	for _, target := range []object{
		{"month": "2026-03-01", "amount": "100", "userId": tenant.Sales.GetUserID()},
		{"month": "2026-03-01", "amount": "200", "userId": tenant.Manager.GetUserID()},
		{"month": "2026-04-01", "amount": "100", "userId": tenant.Sales.GetUserID()},
		{"month": "2026-04-01", "amount": "5000"},
	} {
		tenant.Manager.CreateRecord("sales-targets", target)
	}

	assert.Equal(t, "5300.00", getReport(tenant.Sales, "cockpit", "from=2026-03-01&to=2026-04-30")["target"])
}

func TestOwnerFilterKeepsTheirSalesAndTarget(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	tenant.Manager.CreateRecord("sales-targets", object{"month": "2026-03-01", "amount": "5000"})
	tenant.Manager.CreateRecord("sales-targets", object{"month": "2026-03-01", "amount": "700", "userId": tenant.Sales.GetUserID()})
	createSale(tenant.Sales, object{"probability": 50})
	createSale(tenant.Manager, object{"probability": 20})

	actual := getReport(tenant.Manager, "cockpit", march+"&ownerId="+tenant.Sales.GetUserID())

	assert.Subset(t, actual, object{"weightedForecast": "500.00", "target": "700.00"})
}

func TestConcernFilterKeepsDescendants(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Admin
	var parentID any
	var organizationIDs []string
	for _, amount := range []string{"1", "20", "300"} {
		organization := client.CreateRecord("organizations", object{"name": "Kade", "parentId": parentID})
		createSale(client, object{"organizationId": organization.GetID(), "amount": amount})
		parentID, organizationIDs = organization.GetID(), append(organizationIDs, organization.GetID())
	}

	actual := getReport(client, "cockpit", march+"&concernId="+organizationIDs[1])

	assert.Equal(t, "320.00", actual.GetObject("pipeline")["amount"])
}

func TestCockpitLeavesOutDeletedAndForeignSales(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	client.DeleteRecord("sales", createSale(client, nil).GetID())
	createSale(testutil.CreateTenant(t).Sales, nil)

	assert.Equal(t, object{"count": 0.0, "amount": "0.00"}, getReport(client, "cockpit", march).GetObject("pipeline"))
}

func TestReversedPeriodIsRefused(t *testing.T) {
	t.Parallel()
	testutil.CreateTenant(t).Sales.Get("/reports/sales-cockpit?from=2026-03-02&to=2026-03-01").RequireFieldError("to")
}
