package salesreport

import (
	"cmp"
	"maps"
	"slices"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"
	"github.com/shopspring/decimal"

	"entente/server/internal/api"
	"entente/server/internal/money"
	"entente/server/internal/sale"
)

var closedSalesSQL = `
	SELECT stage, owner_id, report_currency, lost_reason, ` + closedMonthSQL + ` AS month_number,
		count(*) AS sale_count,
		sum(` + amountSQL + `) AS amount,
		date_part('epoch', sum(closed_at - opened_at)) / 86400 AS cycle_days
	FROM reported_sales WHERE ` + isClosedInPeriodSQL + `
	GROUP BY 1, 2, 3, 4, 5`

var topCustomersSQL = `
	SELECT organization_id, name, sale_count, amount
	FROM (
		SELECT organization_id, count(*) AS sale_count,
			coalesce(sum(` + amountSQL + `) FILTER (WHERE report_currency = @currency), 0) AS amount
		FROM reported_sales WHERE ` + figures[api.SalesFigureWon].condition + `
		GROUP BY 1 ORDER BY 3 DESC, 1 LIMIT 10
	) AS customers
	JOIN organizations ON organizations.tenant_id = @tenantID AND organizations.id = organization_id
	ORDER BY amount DESC, organization_id`

var funnelSQL = `
	SELECT count(*) AS lead_count,
		count(*) FILTER (WHERE ` + reachedConditions[api.SaleStageProposal] + `) AS proposal_count,
		count(*) FILTER (WHERE ` + reachedConditions[api.SaleStageNegotiation] + `) AS negotiation_count,
		count(*) FILTER (WHERE ` + reachedConditions[api.SaleStageWon] + `) AS won_count
	FROM reported_sales WHERE ` + figures[api.SalesFigureReached].condition

type closedRow struct {
	Stage          sale.Stage
	OwnerID        uuid.UUID
	ReportCurrency string
	LostReason     string
	MonthNumber    int
	SaleCount      int
	Amount         decimal.Decimal
	CycleDays      float64
}

// result sums closed sales.
type result struct {
	won, lost total
	// summedWonCount is the number of sales in won.amount, which leaves out currencies without a rate.
	summedWonCount int
	wonCycleDays   float64
}

func (r *result) add(row closedRow, currencyCode string) {
	amount, summedCount := row.Amount, row.SaleCount
	if row.ReportCurrency != currencyCode {
		amount, summedCount = decimal.Zero, 0
	}
	if row.Stage == sale.StageLost {
		r.lost.add(row.SaleCount, amount)
		return
	}
	r.won.add(row.SaleCount, amount)
	r.summedWonCount += summedCount
	r.wonCycleDays += row.CycleDays
}

func (r *result) encode(currencyCode string) api.SalesResult {
	encoded := api.SalesResult{
		Won:              r.won.encode(currencyCode),
		Lost:             r.lost.encode(currencyCode),
		WinRate:          calculateWinRate(r.won, r.lost),
		AverageAmount:    nullable.NewNullNullable[string](),
		AverageCycleDays: nullable.NewNullNullable[float64](),
	}
	if r.summedWonCount > 0 {
		encoded.AverageAmount.Set(money.Encode(r.won.amount.Div(decimal.NewFromInt(int64(r.summedWonCount))), currencyCode))
	}
	if r.won.count > 0 {
		encoded.AverageCycleDays.Set(r.wonCycleDays / float64(r.won.count))
	}
	return encoded
}

func (r *report) calculateStatistics() (api.SalesStatistics, error) {
	months := r.period.splitIntoMonths()
	r.setMonths(months)
	var rows []closedRow
	if err := r.selectRows(&rows, closedSalesSQL); err != nil {
		return api.SalesStatistics{}, err
	}
	funnel, err := r.calculateFunnel()
	if err != nil {
		return api.SalesStatistics{}, err
	}
	topCustomers, err := r.findTopCustomers()
	if err != nil {
		return api.SalesStatistics{}, err
	}

	var periodResult result
	for _, row := range rows {
		periodResult.add(row, r.currency)
	}
	return api.SalesStatistics{
		Currency:     r.currency,
		Result:       periodResult.encode(r.currency),
		Months:       r.sumWonByMonth(rows, months),
		Funnel:       funnel,
		LostReasons:  r.sumLostByReason(rows),
		TopCustomers: topCustomers,
		Owners:       r.sumResultsByOwner(rows),
		Unconverted:  r.sumUnconvertedWon(rows),
	}, nil
}

func (r *report) calculateFunnel() ([]api.SalesFunnelStep, error) {
	var counts struct{ LeadCount, ProposalCount, NegotiationCount, WonCount int }
	err := r.selectRows(&counts, funnelSQL)
	return []api.SalesFunnelStep{
		{Stage: api.SaleStageLead, Count: counts.LeadCount},
		{Stage: api.SaleStageProposal, Count: counts.ProposalCount},
		{Stage: api.SaleStageNegotiation, Count: counts.NegotiationCount},
		{Stage: api.SaleStageWon, Count: counts.WonCount},
	}, err
}

func (r *report) findTopCustomers() ([]api.SalesCustomerTotal, error) {
	var rows []struct {
		OrganizationID uuid.UUID
		Name           string
		SaleCount      int
		Amount         decimal.Decimal
	}
	err := r.selectRows(&rows, topCustomersSQL)
	customers := make([]api.SalesCustomerTotal, len(rows))
	for index, row := range rows {
		won := total{row.SaleCount, row.Amount}.encode(r.currency)
		customers[index] = api.SalesCustomerTotal{OrganizationID: row.OrganizationID, Name: row.Name, Won: won}
	}
	return customers, err
}

func (r *report) sumWonByMonth(rows []closedRow, months []period) []api.SalesStatisticsMonth {
	results := make([]result, len(months))
	for _, row := range rows {
		results[row.MonthNumber-1].add(row, r.currency)
	}
	totals := make([]api.SalesStatisticsMonth, len(months))
	for index, month := range months {
		totals[index] = api.SalesStatisticsMonth{From: month.from, To: month.to, Won: results[index].won.encode(r.currency)}
	}
	return totals
}

// sumLostByReason orders the reasons by descending count.
func (r *report) sumLostByReason(rows []closedRow) []api.SalesLostReasonTotal {
	resultsByReason := map[string]*result{}
	for _, row := range rows {
		if row.Stage == sale.StageLost {
			getOrAdd(resultsByReason, row.LostReason).add(row, r.currency)
		}
	}
	totals := []api.SalesLostReasonTotal{}
	for reason, reasonResult := range resultsByReason {
		totals = append(totals, api.SalesLostReasonTotal{LostReason: reason, Lost: reasonResult.lost.encode(r.currency)})
	}
	slices.SortFunc(totals, func(first, second api.SalesLostReasonTotal) int {
		return cmp.Or(second.Lost.Count-first.Lost.Count, cmp.Compare(first.LostReason, second.LostReason))
	})
	return totals
}

func (r *report) sumResultsByOwner(rows []closedRow) []api.SalesOwnerResult {
	resultsByOwner := map[uuid.UUID]*result{}
	for _, row := range rows {
		getOrAdd(resultsByOwner, row.OwnerID).add(row, r.currency)
	}
	results := []api.SalesOwnerResult{}
	for _, ownerID := range sortIDsByAmount(resultsByOwner, func(ownerResult *result) total { return ownerResult.won }) {
		results = append(results, api.SalesOwnerResult{OwnerID: ownerID, Result: resultsByOwner[ownerID].encode(r.currency)})
	}
	return results
}

func (r *report) sumUnconvertedWon(rows []closedRow) []api.SalesCurrencyTotal {
	totalsByCurrency := map[string]*total{}
	for _, row := range rows {
		if row.Stage == sale.StageWon && row.ReportCurrency != r.currency {
			getOrAdd(totalsByCurrency, row.ReportCurrency).add(row.SaleCount, row.Amount)
		}
	}
	totals := []api.SalesCurrencyTotal{}
	for _, currencyCode := range slices.Sorted(maps.Keys(totalsByCurrency)) {
		won := totalsByCurrency[currencyCode].encode(currencyCode)
		totals = append(totals, api.SalesCurrencyTotal{Currency: currencyCode, Count: won.Count, Amount: won.Amount})
	}
	return totals
}
