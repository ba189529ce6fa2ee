package salesreport

import (
	"time"

	"entente/server/internal/apperror"
	"entente/server/internal/database"
)

const (
	earliestYear = 1900
	latestYear   = 2199
)

// period is a range of days, both ends included.
type period struct {
	from, to database.Date
}

func getMonthStart(date database.Date) database.Date {
	return date.AddDays(1 - date.Day())
}

func getMonthEnd(date database.Date) database.Date {
	return database.Date{Time: getMonthStart(date).AddDate(0, 1, -1)}
}

// newPeriod defaults a missing end to that end of the month of today.
func newPeriod(from, to *database.Date, today database.Date) (period, error) {
	result := period{getMonthStart(today), getMonthEnd(today)}
	if from != nil {
		result.from = *from
	}
	if to != nil {
		result.to = *to
	}
	if result.to.Before(result.from.Time) {
		return period{}, apperror.InvalidField("to", "The end date can't be before the start date.")
	}
	if result.from.Year() < earliestYear || result.to.Year() > latestYear {
		return period{}, apperror.InvalidField("to", "Choose dates from 1900 to 2199.")
	}
	return result, nil
}

// splitIntoMonths returns the calendar months of the period; the first and last may be partial.
func (p period) splitIntoMonths() []period {
	var months []period
	for from := p.from; !from.After(p.to.Time); from = getMonthEnd(from).AddDays(1) {
		month := period{from, getMonthEnd(from)}
		if month.to.After(p.to.Time) {
			month.to = p.to
		}
		months = append(months, month)
	}
	return months
}

// getDayStart returns the instant at which date begins in location.
func getDayStart(date database.Date, location *time.Location) time.Time {
	return time.Date(date.Year(), date.Month(), date.Day(), 0, 0, 0, 0, location)
}
