package selection

import (
	"strconv"
	"time"

	"entente/server/internal/database"
)

const maxDayCount = 36500

var (
	earliestDate = database.Date{Time: time.Date(1, 1, 2, 0, 0, 0, 0, time.UTC)}
	latestDate   = database.Date{Time: time.Date(9999, 12, 30, 0, 0, 0, 0, time.UTC)}
)

// monthPeriods gives the length of each period in months, and its distance from the current one.
var monthPeriods = map[string]struct{ monthCount, offset int }{
	"lastMonth": {1, -1}, "thisMonth": {1, 0}, "nextMonth": {1, 1},
	"lastQuarter": {3, -1}, "thisQuarter": {3, 0}, "nextQuarter": {3, 1},
	"lastYear": {12, -1}, "thisYear": {12, 0}, "nextYear": {12, 1},
}

func (field field) buildDateCondition(operator string, values []string, now time.Time) (Condition, error) {
	first, last, err := resolveDateRange(operator, values, database.NewDate(now))
	if err != nil {
		return Condition{}, err
	}
	switch field.kind {
	case kindEmploymentDate:
		// As in reports, an employment counts through its end date.
		return Condition{
			"(employments.start_date IS NULL OR employments.start_date <= ?) AND (employments.end_date IS NULL OR employments.end_date >= ?)",
			[]any{last, first},
		}, nil
	case kindInstant:
		getMidnight := func(date database.Date) time.Time {
			return time.Date(date.Year(), date.Month(), date.Day(), 0, 0, 0, 0, now.Location())
		}
		// PostgreSQL stores microseconds, so this is the last instant of the day.
		lastInstant := getMidnight(last.AddDays(1)).Add(-time.Microsecond)
		return Condition{field.expression + " BETWEEN ? AND ?", []any{getMidnight(first), lastInstant}}, nil
	default:
		return Condition{field.expression + " BETWEEN ? AND ?", []any{first, last}}, nil
	}
}

// resolveDateRange returns the first and the last day that match, both included.
func resolveDateRange(operator string, values []string, today database.Date) (first, last database.Date, err error) {
	switch operator {
	case "inPeriod":
		return resolvePeriod(values[0], today)
	case "inLastDays", "inNextDays":
		dayCount, err := strconv.Atoi(values[0])
		if err != nil || dayCount < 0 || dayCount > maxDayCount {
			return first, last, errInvalidValue
		}
		if operator == "inLastDays" {
			return today.AddDays(-dayCount), today, nil
		}
		return today, today.AddDays(dayCount), nil
	}

	first, firstErr := database.ParseDate(values[0])
	last, lastErr := database.ParseDate(values[len(values)-1])
	switch {
	case firstErr != nil || lastErr != nil || first.Year() < 1000 || last.Year() > 9000:
		return first, last, errInvalidValue
	case operator == "before":
		return earliestDate, first.AddDays(-1), nil
	case operator == "after":
		return last.AddDays(1), latestDate, nil
	case operator != "equals" && operator != "between":
		return first, last, errUnsupportedOperator
	case first.After(last.Time):
		return last, first, nil
	default:
		return first, last, nil
	}
}

func resolvePeriod(name string, today database.Date) (first, last database.Date, err error) {
	monday := today.AddDays(-(int(today.Weekday()) + 6) % 7)
	switch name {
	case "past":
		return earliestDate, today.AddDays(-1), nil
	case "today":
		return today, today, nil
	case "thisWeek":
		return monday, monday.AddDays(6), nil
	case "nextWeek":
		return monday.AddDays(7), monday.AddDays(13), nil
	case "lastWeek":
		return monday.AddDays(-7), monday.AddDays(-1), nil
	}
	period, isKnown := monthPeriods[name]
	if !isKnown {
		return first, last, errInvalidValue
	}
	monthIndex := ((int(today.Month())-1)/period.monthCount + period.offset) * period.monthCount
	start := time.Date(today.Year(), time.Month(monthIndex+1), 1, 0, 0, 0, 0, time.UTC)
	return database.NewDate(start), database.NewDate(start.AddDate(0, period.monthCount, -1)), nil
}
