// Package salesreport computes the cockpit, the pipeline movement and the statistics, and lists
// the sales behind each of their figures.
package salesreport

import "entente/server/internal/api"

// reportedSalesSQL selects the sales that pass the report's filters. A sale is reported in the base
// currency when it has a rate, frozen or current, and otherwise in its own currency at a rate of 1.
// The placeholder takes the filters' conditions.
const reportedSalesSQL = `
	SELECT sales.*,
		CASE WHEN coalesce(exchange_rate, rates.rate) IS NULL THEN sales.currency ELSE @currency END AS report_currency,
		CASE WHEN coalesce(exchange_rate, rates.rate) IS NULL THEN fraction_digits ELSE @fractionDigits END AS report_digits,
		coalesce(exchange_rate, rates.rate, 1) AS report_rate
	FROM sales
	LEFT JOIN (SELECT currency, rate FROM exchange_rates WHERE tenant_id = @tenantID AND deleted_at IS NULL) AS rates
		ON rates.currency = sales.currency
	WHERE tenant_id = @tenantID AND deleted_at IS NULL %s`

const concernConditionSQL = `organization_id IN (
	WITH RECURSIVE concern AS (
		SELECT id FROM organizations WHERE tenant_id = @tenantID AND id = @concernID
		UNION
		SELECT child.id FROM organizations AS child JOIN concern ON child.parent_id = concern.id
		WHERE child.tenant_id = @tenantID AND child.deleted_at IS NULL
	)
	SELECT id FROM concern)`

// The values of one reported sale. Each is rounded per sale, so that a total equals the sum of the
// sales listed behind it.
var (
	amountSQL         = buildConversionSQL("amount")
	weightedAmountSQL = `round(amount * probability * 0.01 * report_rate, report_digits)`
	firstAmountSQL    = buildConversionSQL(`coalesce(CAST(amount_history -> 0 ->> 'amount' AS numeric), amount)`)
	openingAmountSQL  = buildConversionSQL(buildPastAmountSQL("@startAt"))
	closingAmountSQL  = buildConversionSQL(buildPastAmountSQL("@endAt"))
)

// The period runs from @startAt up to, and not including, @endAt.
const (
	isOpenSQL           = `closed_at IS NULL`
	isClosedInPeriodSQL = `closed_at >= @startAt AND closed_at < @endAt`
	isWonInPeriodSQL    = `stage = 'won' AND ` + isClosedInPeriodSQL
	isForecastSQL       = isOpenSQL + ` AND expected_close BETWEEN @from AND @to`
	isOpenedInPeriodSQL = `opened_at >= @startAt AND opened_at < @endAt`
	isOpenAtStartSQL    = `opened_at < @startAt AND (closed_at IS NULL OR closed_at >= @startAt)`
	isOpenAtEndSQL      = `opened_at < @endAt AND (closed_at IS NULL OR closed_at >= @endAt)`
	isMovedSQL          = `opened_at < @endAt AND (closed_at IS NULL OR closed_at >= @startAt)`
)

// changedAmountSQL is a sale's amount when the period or the sale ended, less its amount when the
// period or the sale began.
var changedAmountSQL = `(CASE WHEN closed_at < @endAt THEN ` + amountSQL + ` ELSE ` + closingAmountSQL + ` END
	- CASE WHEN opened_at >= @startAt THEN ` + firstAmountSQL + ` ELSE ` + openingAmountSQL + ` END)`

// figure defines a total: the sum of value over the reported sales that meet condition.
type figure struct {
	condition string
	value     string
}

var figures = map[api.SalesFigure]figure{
	api.SalesFigureForecast:    {isForecastSQL, weightedAmountSQL},
	api.SalesFigureProjected:   {`(` + isForecastSQL + ` OR ` + isWonInPeriodSQL + `)`, weightedAmountSQL},
	api.SalesFigurePipeline:    {isOpenSQL, amountSQL},
	api.SalesFigureOverdue:     {isOpenSQL + ` AND expected_close < @today`, amountSQL},
	api.SalesFigureWon:         {isWonInPeriodSQL, amountSQL},
	api.SalesFigureLost:        {`stage = 'lost' AND ` + isClosedInPeriodSQL, amountSQL},
	api.SalesFigureUnexplained: {`stage = 'lost' AND lost_reason = '' AND ` + isClosedInPeriodSQL, amountSQL},
	api.SalesFigureClosed:      {isClosedInPeriodSQL, amountSQL},
	api.SalesFigureReached:     {isOpenedInPeriodSQL, amountSQL},
	api.SalesFigureOpening:     {isOpenAtStartSQL, openingAmountSQL},
	api.SalesFigureNew:         {isOpenedInPeriodSQL, firstAmountSQL},
	api.SalesFigureChanged:     {isMovedSQL + ` AND amount_history <> '[]' AND ` + changedAmountSQL + ` <> 0`, changedAmountSQL},
	api.SalesFigureClosing:     {isOpenAtEndSQL, closingAmountSQL},
}

// reachedConditions tells whether a sale has reached a stage; skipping a stage counts as passing it.
var reachedConditions = map[api.SaleStage]string{
	api.SaleStageLead:        `true`,
	api.SaleStageProposal:    `(stage = 'won' OR stage_history @> '[{"stage":"proposal"}]' OR stage_history @> '[{"stage":"negotiation"}]')`,
	api.SaleStageNegotiation: `(stage = 'won' OR stage_history @> '[{"stage":"negotiation"}]')`,
	api.SaleStageWon:         `stage = 'won'`,
	api.SaleStageLost:        `stage = 'lost'`,
}

// buildConversionSQL skips the arithmetic for the base currency, whose amounts are stored rounded.
func buildConversionSQL(amount string) string {
	return `CASE WHEN currency = @currency THEN ` + amount + ` ELSE round(` + amount + ` * report_rate, report_digits) END`
}

// buildPastAmountSQL returns the amount that a sale had at instant.
func buildPastAmountSQL(instant string) string {
	return `CASE WHEN amount_history = '[]' THEN amount ELSE coalesce((
		SELECT CAST(entry ->> 'amount' AS numeric)
		FROM jsonb_array_elements(amount_history) WITH ORDINALITY AS history (entry, position)
		WHERE CAST(entry ->> 'replacedAt' AS timestamptz) >= ` + instant + ` ORDER BY position LIMIT 1
	), amount) END`
}
