package spreadsheet

import (
	"fmt"
	"regexp"
	"strconv"
	"strings"
	"time"

	"github.com/xuri/excelize/v2"
)

// DateOrder is the order of the day and the month in a date such as 03/04/2027.
type DateOrder string

// The date orders.
const (
	DayFirst   DateOrder = "dayFirst"
	MonthFirst DateOrder = "monthFirst"
)

// twoDigitYearPivot is the first two-digit year that belongs to the twentieth century.
const twoDigitYearPivot = 50

var (
	timeSuffixPattern  = regexp.MustCompile(`(?i)(T|,? +)\d{1,2}:\d{2}.*$`)
	dateTokenPattern   = regexp.MustCompile(`\d+|\p{L}{3,}`)
	compactDatePattern = regexp.MustCompile(`^((?:19|20)\d\d)(\d\d)(\d\d)$`)
	serialDatePattern  = regexp.MustCompile(`^[1-7]\d{4}(\.\d+)?$`)
	emptyDatePattern   = regexp.MustCompile(`^[0./-]*$`)

	// monthsByPrefix holds the English, Dutch and German month names by their first three letters.
	monthsByPrefix = map[string]int{
		"jan": 1, "jän": 1, "feb": 2, "mar": 3, "maa": 3, "mrt": 3, "mär": 3, "mrz": 3, "apr": 4,
		"may": 5, "mei": 5, "mai": 5, "jun": 6, "jul": 7, "aug": 8, "sep": 9, "oct": 10, "okt": 10,
		"nov": 11, "dec": 12, "dez": 12,
	}
)

// DetectDateOrder returns the order that the values of a column settle. Otherwise it returns a
// value whose meaning depends on the order, or nothing if no value does.
func (table *Table) DetectDateOrder(columnIndex int) (order DateOrder, ambiguousValue string) {
	hasDayFirstValue, hasMonthFirstValue := false, false
	for _, row := range table.Rows {
		if _, isNumeric := row.StoredNumbers[columnIndex]; isNumeric {
			continue
		}
		dayFirst, monthFirst := parseDateCandidates(row.Cell(columnIndex))
		hasDayFirstValue = hasDayFirstValue || !dayFirst.IsZero() && monthFirst.IsZero()
		hasMonthFirstValue = hasMonthFirstValue || dayFirst.IsZero() && !monthFirst.IsZero()
		if ambiguousValue == "" && !dayFirst.IsZero() && !monthFirst.IsZero() && !dayFirst.Equal(monthFirst) {
			ambiguousValue = row.Cell(columnIndex)
		}
	}
	switch {
	case hasDayFirstValue == hasMonthFirstValue:
		return "", ambiguousValue
	case hasDayFirstValue:
		return DayFirst, ""
	default:
		return MonthFirst, ""
	}
}

// ParseDate returns the date in a cell at midnight UTC, or the zero time for an empty date such
// as Outlook's 0/0/00. order decides only values that are valid in either order.
func (table *Table) ParseDate(row Row, columnIndex int, order DateOrder) (time.Time, error) {
	text := row.Cell(columnIndex)
	if stored, isNumeric := row.StoredNumbers[columnIndex]; isNumeric {
		text = stored
	}
	if emptyDatePattern.MatchString(text) {
		return time.Time{}, nil
	}
	if serialDatePattern.MatchString(text) {
		serial, err := strconv.ParseFloat(text, 64)
		if err != nil {
			return time.Time{}, fmt.Errorf("parse date serial %q: %w", text, err)
		}
		instant, err := excelize.ExcelDateToTime(serial, table.uses1904Dates)
		return instant.Truncate(24 * time.Hour), err
	}
	dayFirst, monthFirst := parseDateCandidates(text)
	switch {
	case !monthFirst.IsZero() && (dayFirst.IsZero() || order == MonthFirst):
		return monthFirst, nil
	case !dayFirst.IsZero():
		return dayFirst, nil
	default:
		return time.Time{}, fmt.Errorf("parse date %q: unknown spelling", text)
	}
}

// parseDateCandidates returns text read in each order, or the zero time where that is no date.
// Both are equal when the spelling fixes the order.
func parseDateCandidates(text string) (dayFirst, monthFirst time.Time) {
	text = compactDatePattern.ReplaceAllString(timeSuffixPattern.ReplaceAllString(text, ""), "$1-$2-$3")
	var numbers []int
	namedMonth := 0
	for _, token := range dateTokenPattern.FindAllString(strings.ToLower(text), -1) {
		if number, err := strconv.Atoi(token); err == nil {
			numbers = append(numbers, number)
		} else if month, isMonth := monthsByPrefix[string([]rune(token)[:3])]; isMonth {
			namedMonth = month
		}
	}

	var date time.Time
	switch {
	case namedMonth != 0 && len(numbers) == 2 && numbers[0] > 31:
		date = buildDate(numbers[0], namedMonth, numbers[1])
	case namedMonth != 0 && len(numbers) == 2:
		date = buildDate(numbers[1], namedMonth, numbers[0])
	case len(numbers) == 3 && numbers[0] > 31:
		date = buildDate(numbers[0], numbers[1], numbers[2])
	case len(numbers) == 3:
		return buildDate(numbers[2], numbers[1], numbers[0]), buildDate(numbers[2], numbers[0], numbers[1])
	}
	return date, date
}

func buildDate(year, month, day int) time.Time {
	switch {
	case year < twoDigitYearPivot:
		year += 2000
	case year < 100:
		year += 1900
	}
	date := time.Date(year, time.Month(month), day, 0, 0, 0, 0, time.UTC)
	if year < 1900 || year > 2200 || int(date.Month()) != month || date.Day() != day {
		return time.Time{}
	}
	return date
}
