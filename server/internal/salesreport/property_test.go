package salesreport_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"entente/server/internal/database"
	"entente/server/internal/record"
	"entente/server/internal/sale"
	"entente/server/internal/testutil"
)

const (
	seedCount         = 4
	generatedSaleSize = 80
)

var yearStart = time.Date(2026, 1, 1, 0, 0, 0, 0, time.UTC)

func drawInstant(t *rapid.T, label string) database.Instant {
	return database.NewInstant(yearStart.Add(time.Duration(rapid.IntRange(0, 180*24).Draw(t, label)) * time.Hour))
}

func drawAmount(t *rapid.T) decimal.Decimal {
	return decimal.New(rapid.Int64Range(0, 1e8).Draw(t, "cents"), -2)
}

// createGeneratedTenant returns a client of a tenant with random sales in the first half of 2026:
// in the base currency, in two currencies with a rate, and in one without.
func createGeneratedTenant(t *testing.T, seed int) *testutil.Client {
	tenant := testutil.CreateTenant(t)
	tenant.Manager.CreateRecord("exchange-rates", object{"currency": "USD", "rate": "0.9137"})
	tenant.Manager.CreateRecord("exchange-rates", object{"currency": "JPY", "rate": "0.006173"})
	organizationID := uuid.MustParse(tenant.Manager.CreateRecord("organizations", object{"name": "Kade"}).GetID())

	saleGenerator := rapid.Custom(func(t *rapid.T) sale.Sale {
		return sale.Sale{
			Title:          "Sensors",
			OrganizationID: organizationID,
			OwnerID:        rapid.SampledFrom([]uuid.UUID{tenant.Sales.User.ID, tenant.Manager.User.ID}).Draw(t, "ownerId"),
			Amount:         drawAmount(t),
			Currency:       rapid.SampledFrom([]string{"EUR", "USD", "JPY", "CHF"}).Draw(t, "currency"),
			Probability:    rapid.IntRange(0, 100).Draw(t, "probability"),
			Stage:          rapid.SampledFrom([]sale.Stage{"lead", "won", "proposal", "lost", "negotiation"}).Draw(t, "stage"),
			ExpectedClose:  database.NewDate(drawInstant(t, "expectedClose").Time),
			OpenedAt:       drawInstant(t, "openedAt"),
			ClosedAt:       new(drawInstant(t, "closedAt")),
			AmountHistory: rapid.SliceOfN(rapid.Custom(func(t *rapid.T) sale.AmountEntry {
				return sale.AmountEntry{Amount: drawAmount(t).Round(0), ReplacedAt: drawInstant(t, "replacedAt")}
			}), 0, 1).Draw(t, "amountHistory"),
		}
	})
	tenant.Write(func(tx *record.Tx) error {
		batch := record.NewBatch[sale.Sale](tx)
		for _, generated := range rapid.SliceOfN(saleGenerator, generatedSaleSize, generatedSaleSize).Example(seed) {
			require.NoError(t, batch.Create(&generated))
		}
		return batch.Flush()
	})
	return tenant.Manager
}

// sumBreakdown adds the listed values that are in currencyCode, and counts all listed sales.
func sumBreakdown(client *testutil.Client, query, currencyCode string) object {
	items := getReport(client, "breakdown", query+"&limit=2000").GetObjects("items")
	sum := decimal.Zero
	for _, item := range items {
		if item["currency"] == currencyCode {
			sum = sum.Add(decimal.RequireFromString(item.GetString("value")))
		}
	}
	return object{"count": float64(len(items)), "amount": sum.StringFixed(2)}
}

func TestCockpitFiguresEqualTheSumOfTheirSales(t *testing.T) {
	t.Parallel()
	const period = "from=2026-01-20&to=2026-03-31"
	for seed := range seedCount {
		client := createGeneratedTenant(t, seed)
		cockpit := getReport(client, "cockpit", period)
		assertFigures := func(figures object, query, currencyCode string) {
			assert.Equal(t, figures["weightedForecast"], sumBreakdown(client, "figure=forecast&"+query, currencyCode)["amount"], query)
			assert.Equal(t, figures.GetObject("won"), sumBreakdown(client, "figure=won&"+query, currencyCode), query)
		}

		require.NotEqual(t, "0.00", cockpit["weightedForecast"], "seed %d", seed)
		assertFigures(cockpit, period, "EUR")
		for _, name := range []string{"lost", "pipeline", "overdue"} {
			assert.Equal(t, cockpit.GetObject(name), sumBreakdown(client, period+"&figure="+name, "EUR"), name)
		}
		for _, month := range cockpit.GetObjects("months") {
			assertFigures(month, fmt.Sprintf("from=%s&to=%s", month["from"], month["to"]), "EUR")
		}
		for _, owner := range cockpit.GetObjects("owners") {
			assertFigures(owner, period+"&ownerId="+owner.GetString("ownerId"), "EUR")
		}
		for _, stage := range cockpit.GetObjects("stages") {
			assert.Equal(t, stage.GetObject("total"), sumBreakdown(client, "figure=pipeline&stage="+stage.GetString("stage"), "EUR"))
		}
		assertFigures(cockpit.GetObjects("unconverted")[0], period+"&currency=CHF", "CHF")
	}
}

func TestMovementAddsUpAndContinuesInTheNextPeriod(t *testing.T) {
	t.Parallel()
	for seed := range seedCount {
		client := createGeneratedTenant(t, seed)
		february := getReport(client, "movement", "from=2026-02-01&to=2026-02-28").GetObjects("movements")

		for _, movement := range february {
			getAmount := func(name string) decimal.Decimal {
				return decimal.RequireFromString(movement.GetObject(name).GetString("amount"))
			}
			actual := decimal.Sum(getAmount("opening"), getAmount("new"), getAmount("changed"), getAmount("won").Neg(), getAmount("lost").Neg())
			assert.Equal(t, getAmount("closing").String(), actual.String(), "seed %d, %s", seed, movement["currency"])
		}
		nextMovement := getReport(client, "movement", march).GetObjects("movements")[0]
		assert.Equal(t, february[0]["closing"], nextMovement["opening"], "seed %d", seed)
	}
}
