package salesreport_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"entente/server/internal/testutil"
)

func TestMovementExplainsThePeriod(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	openedInPeriod := "2026-06-01T12:00:00Z"
	client.UpdateRecord("sales", createSale(client, object{"amount": "1000"}), object{"amount": "1300"})
	client.UpdateRecord("sales", createSale(client, object{"amount": "2000"}), object{"stage": "won"})
	client.UpdateRecord("sales", createSale(client, object{"amount": "400", "openedAt": openedInPeriod}), object{"stage": "lost"})
	createSale(client, object{"amount": "50", "openedAt": openedInPeriod})

	movement := getReport(client, "movement", "from=2026-03-01&to=2099-12-31").GetObjects("movements")[0]

	actual := map[string]any{}
	for _, name := range []string{"opening", "new", "changed", "won", "lost", "closing"} {
		actual[name] = movement.GetObject(name)["amount"]
	}
	assert.Equal(t, map[string]any{
		"opening": "3000.00", "new": "450.00", "changed": "300.00", "won": "2000.00", "lost": "400.00", "closing": "1350.00",
	}, actual)
}

func TestPastMovementUsesTheAmountOfThatTime(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	client.UpdateRecord("sales", createSale(client, object{"amount": "1000"}), object{"amount": "1300"})

	actual := getReport(client, "movement", march).GetObjects("movements")[0]

	assert.Equal(t, "1000.00", actual.GetObject("closing")["amount"])
}

func TestAveragesCoverWonSales(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	createClosedSale(client, "won", "1000")
	createSale(client, object{"stage": "won", "amount": "2001", "closedAt": "2026-03-21T12:00:00Z"})
	createClosedSale(client, "lost", "9000")

	actual := getReport(client, "statistics", march).GetObject("result")

	assert.Subset(t, actual, object{"averageAmount": "1500.50", "averageCycleDays": 65.0})
}

func TestFunnelCountsTheFurthestStage(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	createSale(client, nil)
	createSale(client, object{"stage": "proposal"})
	client.UpdateRecord("sales", createSale(client, object{"stage": "negotiation"}), object{"stage": "lost"})
	client.UpdateRecord("sales", createSale(client, nil), object{"stage": "won"})

	actual := getReport(client, "statistics", "from=2026-01-01&to=2026-01-31").GetObjects("funnel")

	assert.Equal(t, []object{
		{"stage": "lead", "count": 4.0},
		{"stage": "proposal", "count": 3.0},
		{"stage": "negotiation", "count": 2.0},
		{"stage": "won", "count": 1.0},
	}, actual)
}

func TestLostReasonsAreOrderedByCount(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	for _, reason := range []string{"Bad timing", "Price", "Price"} {
		createSale(client, object{"stage": "lost", "lostReason": reason, "closedAt": "2026-03-11T12:00:00Z"})
	}

	actual := getReport(client, "statistics", march).GetObjects("lostReasons")

	assert.Equal(t, []string{"Price", "Bad timing"}, testutil.PluckStrings(actual, "lostReason"))
}

func TestTopCustomersAreOrderedByWonAmount(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	smaller, larger := createClosedSale(client, "won", "900"), createClosedSale(client, "won", "1000")

	actual := getReport(client, "statistics", march).GetObjects("topCustomers")

	assert.Equal(t, testutil.PluckStrings([]object{larger, smaller}, "organizationId"), testutil.PluckStrings(actual, "organizationId"))
}

func TestBreakdownPagesLargestFirst(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	for _, amount := range []string{"20", "300", "1"} {
		createSale(client, object{"amount": amount})
	}

	firstPage := getReport(client, "breakdown", "figure=pipeline&limit=2")
	lastPage := getReport(client, "breakdown", "figure=pipeline&limit=2&cursor="+firstPage.GetString("nextCursor"))

	assert.Equal(t, []string{"300.00", "20.00"}, testutil.PluckStrings(firstPage.GetObjects("items"), "value"))
	assert.Equal(t, []string{"1.00"}, testutil.PluckStrings(lastPage.GetObjects("items"), "value"))
	assert.Nil(t, lastPage["nextCursor"])
}
