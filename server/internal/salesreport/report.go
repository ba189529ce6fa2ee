package salesreport

import (
	"cmp"
	"fmt"
	"maps"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"entente/server/internal/api"
	"entente/server/internal/database"
	"entente/server/internal/money"
	"entente/server/internal/organization"
	"entente/server/internal/record"
	"entente/server/internal/tenant"
)

// filters are the query parameters that every sales report accepts.
type filters struct {
	From      *database.Date
	To        *database.Date
	OwnerID   *uuid.UUID
	ConcernID *uuid.UUID
}

// report runs the statements of one request.
type report struct {
	scope    *record.Scope
	filters  filters
	period   period
	currency string
	location *time.Location
	// conditions restrict reportedSalesSQL, and parameters holds the values of every @name.
	conditions []string
	parameters map[string]any
}

func newReport(scope *record.Scope, reportFilters filters) (*report, error) {
	workspace, err := tenant.GetWorkspace(scope)
	if err != nil {
		return nil, err
	}
	today := workspace.GetDate(time.Now())
	reportPeriod, err := newPeriod(reportFilters.From, reportFilters.To, today)
	if err != nil {
		return nil, err
	}

	location := workspace.GetLocation()
	result := &report{scope: scope, filters: reportFilters, period: reportPeriod, currency: workspace.Currency, location: location}
	result.parameters = map[string]any{
		"tenantID":       scope.Principal.TenantID,
		"currency":       workspace.Currency,
		"fractionDigits": money.GetFractionDigits(workspace.Currency),
		"today":          today,
		"from":           reportPeriod.from,
		"to":             reportPeriod.to,
		"startAt":        getDayStart(reportPeriod.from, location),
		"endAt":          getDayStart(reportPeriod.to.AddDays(1), location),
	}
	if reportFilters.OwnerID != nil {
		result.addCondition("owner_id = @ownerID", "ownerID", *reportFilters.OwnerID)
	}
	if reportFilters.ConcernID != nil {
		if _, err := record.Get[organization.Organization](scope, *reportFilters.ConcernID); err != nil {
			return nil, err
		}
		result.addCondition(concernConditionSQL, "concernID", *reportFilters.ConcernID)
	}
	return result, nil
}

func (r *report) addCondition(condition, parameterName string, value any) {
	r.conditions = append(r.conditions, "AND "+condition)
	r.parameters[parameterName] = value
}

// setMonths binds the boundaries of months, in which width_bucket finds a date or an instant: 1 is
// the first month, 0 is before it and len(months)+1 is after the last.
func (r *report) setMonths(months []period) {
	var dates, instants []string
	addBoundary := func(date database.Date) {
		dates = append(dates, date.String())
		instants = append(instants, getDayStart(date, r.location).UTC().Format(time.RFC3339))
	}
	for _, month := range months {
		addBoundary(month.from)
	}
	addBoundary(months[len(months)-1].to.AddDays(1))
	r.parameters["monthDates"] = "{" + strings.Join(dates, ",") + "}"
	r.parameters["monthInstants"] = "{" + strings.Join(instants, ",") + "}"
}

const (
	expectedMonthSQL = `width_bucket(expected_close, CAST(@monthDates AS date[]))`
	closedMonthSQL   = `width_bucket(closed_at, CAST(@monthInstants AS timestamptz[]))`
)

// selectRows runs statement, which reads from reported_sales, and scans its rows into destination.
func (r *report) selectRows(destination any, statement string) error {
	reportedSales := fmt.Sprintf(reportedSalesSQL, strings.Join(r.conditions, " "))
	err := r.scope.DB().Raw("WITH reported_sales AS NOT MATERIALIZED ("+reportedSales+") "+statement, r.parameters).
		Scan(destination).Error
	if err != nil {
		return fmt.Errorf("select %T from %s to %s: %w", destination, r.period.from, r.period.to, err)
	}
	return nil
}

// total is a count of sales and the sum of those that are in the currency being totalled.
type total struct {
	count  int
	amount decimal.Decimal
}

func (t *total) add(count int, amount decimal.Decimal) {
	t.count += count
	t.amount = t.amount.Add(amount)
}

func (t total) encode(currencyCode string) api.SalesTotal {
	return api.SalesTotal{Count: t.count, Amount: money.Encode(t.amount, currencyCode)}
}

// getOrAdd returns the value of key in values, and adds a zero value when there is none.
func getOrAdd[K comparable, V any](values map[K]*V, key K) *V {
	if values[key] == nil {
		values[key] = new(V)
	}
	return values[key]
}

// sortIDsByAmount returns the keys of values by descending amount, and by id where amounts are equal.
func sortIDsByAmount[V any](values map[uuid.UUID]*V, getTotal func(*V) total) []uuid.UUID {
	return slices.SortedFunc(maps.Keys(values), func(first, second uuid.UUID) int {
		return cmp.Or(getTotal(values[second]).amount.Cmp(getTotal(values[first]).amount), slices.Compare(first[:], second[:]))
	})
}
