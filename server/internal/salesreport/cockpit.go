package salesreport

import (
	"maps"
	"slices"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"
	"github.com/shopspring/decimal"

	"entente/server/internal/api"
	"entente/server/internal/money"
	"entente/server/internal/sale"
)

const minimumCockpitMonthCount = 6

// cockpitSQL reads the whole cockpit in one pass.
var cockpitSQL = `
	SELECT stage, owner_id, report_currency,
		CASE WHEN closed_at IS NULL THEN ` + expectedMonthSQL + ` ELSE ` + closedMonthSQL + ` END AS month_number,
		` + figures[api.SalesFigureOverdue].condition + ` AS is_overdue,
		count(*) AS sale_count,
		sum(` + amountSQL + `) AS amount,
		coalesce(sum(` + weightedAmountSQL + `)
			FILTER (WHERE closed_at IS NULL AND expected_close BETWEEN @from AND @lastDay), 0) AS weighted_amount
	FROM reported_sales
	WHERE closed_at IS NULL OR (closed_at >= @startAt AND closed_at < @lastMonthEndAt)
	GROUP BY 1, 2, 3, 4, 5`

type cockpitRow struct {
	Stage          sale.Stage
	OwnerID        uuid.UUID
	ReportCurrency string
	MonthNumber    int
	IsOverdue      bool
	SaleCount      int
	Amount         decimal.Decimal
	WeightedAmount decimal.Decimal
}

// cockpitTotals sums one slice of the cockpit, such as a month or an owner.
type cockpitTotals struct {
	weightedAmount           decimal.Decimal
	open, overdue, won, lost total
}

// add counts every row, and sums only a row that is reported in currencyCode.
func (t *cockpitTotals) add(row cockpitRow, currencyCode string) {
	if row.ReportCurrency != currencyCode {
		row.Amount, row.WeightedAmount = decimal.Zero, decimal.Zero
	}
	t.weightedAmount = t.weightedAmount.Add(row.WeightedAmount)
	switch row.Stage {
	case sale.StageWon:
		t.won.add(row.SaleCount, row.Amount)
	case sale.StageLost:
		t.lost.add(row.SaleCount, row.Amount)
	default:
		t.open.add(row.SaleCount, row.Amount)
	}
	if row.IsOverdue {
		t.overdue.add(row.SaleCount, row.Amount)
	}
}

// sumRows totals the rows that isIncluded accepts.
func sumRows(rows []cockpitRow, currencyCode string, isIncluded func(cockpitRow) bool) cockpitTotals {
	var totals cockpitTotals
	for _, row := range rows {
		if isIncluded(row) {
			totals.add(row, currencyCode)
		}
	}
	return totals
}

// listCockpitMonths appends later months to a short period that ends with a month.
func listCockpitMonths(reportPeriod period) []period {
	months := reportPeriod.splitIntoMonths()
	endsWithMonth := reportPeriod.to.Equal(getMonthEnd(reportPeriod.to).Time)
	for endsWithMonth && len(months) < minimumCockpitMonthCount {
		from := months[len(months)-1].to.AddDays(1)
		months = append(months, period{from, getMonthEnd(from)})
	}
	return months
}

func (r *report) calculateCockpit() (api.SalesCockpit, error) {
	months := listCockpitMonths(r.period)
	lastDay := months[len(months)-1].to
	r.setMonths(months)
	r.parameters["lastDay"] = lastDay
	r.parameters["lastMonthEndAt"] = getDayStart(lastDay.AddDays(1), r.location)
	var rows []cockpitRow
	if err := r.selectRows(&rows, cockpitSQL); err != nil {
		return api.SalesCockpit{}, err
	}
	targets, err := r.loadTargets(period{r.period.from, lastDay})
	if err != nil {
		return api.SalesCockpit{}, err
	}

	periodMonthCount := len(r.period.splitIntoMonths())
	periodRows := slices.DeleteFunc(slices.Clone(rows), func(row cockpitRow) bool {
		return row.MonthNumber < 1 || row.MonthNumber > periodMonthCount
	})
	periodTotals := sumRows(periodRows, r.currency, func(cockpitRow) bool { return true })
	allTotals := sumRows(rows, r.currency, func(cockpitRow) bool { return true })
	return api.SalesCockpit{
		Currency:         r.currency,
		WeightedForecast: money.Encode(periodTotals.weightedAmount, r.currency),
		Won:              periodTotals.won.encode(r.currency),
		Lost:             periodTotals.lost.encode(r.currency),
		WinRate:          calculateWinRate(periodTotals.won, periodTotals.lost),
		Target:           r.encodeTarget(targets.sum(r.period, r.filters.OwnerID)),
		Pipeline:         allTotals.open.encode(r.currency),
		Overdue:          allTotals.overdue.encode(r.currency),
		Months:           r.summarizeMonths(rows, months, targets),
		Stages:           r.summarizeStages(rows),
		Owners:           r.summarizeOwners(periodRows, targets),
		Unconverted:      r.summarizeUnconverted(rows, periodRows),
	}, nil
}

func calculateWinRate(won, lost total) nullable.Nullable[float64] {
	if won.count+lost.count == 0 {
		return nullable.NewNullNullable[float64]()
	}
	return nullable.NewNullableWithValue(float64(won.count) / float64(won.count+lost.count))
}

func (r *report) summarizeMonths(rows []cockpitRow, months []period, targets targetList) []api.SalesCockpitMonth {
	summaries := make([]api.SalesCockpitMonth, len(months))
	for index, month := range months {
		totals := sumRows(rows, r.currency, func(row cockpitRow) bool { return row.MonthNumber == index+1 })
		summaries[index] = api.SalesCockpitMonth{
			From:             month.from,
			To:               month.to,
			IsInPeriod:       !month.from.After(r.period.to.Time),
			WeightedForecast: money.Encode(totals.weightedAmount, r.currency),
			Won:              totals.won.encode(r.currency),
			Target:           r.encodeTarget(targets.sum(month, r.filters.OwnerID)),
		}
	}
	return summaries
}

func (r *report) summarizeStages(rows []cockpitRow) []api.SalesCockpitStage {
	summaries := make([]api.SalesCockpitStage, len(sale.OpenStages))
	for index, stage := range sale.OpenStages {
		totals := sumRows(rows, r.currency, func(row cockpitRow) bool { return row.Stage == stage })
		summaries[index] = api.SalesCockpitStage{Stage: api.SaleStage(stage), Total: totals.open.encode(r.currency)}
	}
	return summaries
}

// summarizeOwners lists the owners with sales or a target in the period, by descending won amount.
func (r *report) summarizeOwners(periodRows []cockpitRow, targets targetList) []api.SalesCockpitOwner {
	totalsByOwner := map[uuid.UUID]*cockpitTotals{}
	for _, row := range periodRows {
		getOrAdd(totalsByOwner, row.OwnerID).add(row, r.currency)
	}
	for _, target := range targets {
		if target.UserID != nil && !target.Month.After(r.period.to.Time) {
			getOrAdd(totalsByOwner, *target.UserID)
		}
	}

	summaries := []api.SalesCockpitOwner{}
	for _, ownerID := range sortIDsByAmount(totalsByOwner, func(totals *cockpitTotals) total { return totals.won }) {
		totals := totalsByOwner[ownerID]
		summaries = append(summaries, api.SalesCockpitOwner{
			OwnerID:          ownerID,
			WeightedForecast: money.Encode(totals.weightedAmount, r.currency),
			Won:              totals.won.encode(r.currency),
			Target:           r.encodeTarget(targets.sum(r.period, &ownerID)),
		})
	}
	return summaries
}

func (r *report) summarizeUnconverted(rows, periodRows []cockpitRow) []api.SalesCockpitCurrency {
	currencyCodes := map[string]bool{}
	for _, row := range rows {
		if row.ReportCurrency != r.currency {
			currencyCodes[row.ReportCurrency] = true
		}
	}

	summaries := []api.SalesCockpitCurrency{}
	for _, currencyCode := range slices.Sorted(maps.Keys(currencyCodes)) {
		isInCurrency := func(row cockpitRow) bool { return row.ReportCurrency == currencyCode }
		periodTotals := sumRows(periodRows, currencyCode, isInCurrency)
		summaries = append(summaries, api.SalesCockpitCurrency{
			Currency:         currencyCode,
			WeightedForecast: money.Encode(periodTotals.weightedAmount, currencyCode),
			Pipeline:         sumRows(rows, currencyCode, isInCurrency).open.encode(currencyCode),
			Won:              periodTotals.won.encode(currencyCode),
			Lost:             periodTotals.lost.encode(currencyCode),
		})
	}
	return summaries
}
