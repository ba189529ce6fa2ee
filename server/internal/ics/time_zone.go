package ics

import (
	"fmt"
	"regexp"
	"slices"
	"strconv"
	"strings"
	"time"

	ical "github.com/arran4/golang-ical"
)

const (
	dateLayout      = "20060102"
	localTimeLayout = "20060102T150405"
)

var (
	ruleMonthPattern   = regexp.MustCompile(`BYMONTH=(\d+)`)
	ruleWeekdayPattern = regexp.MustCompile(`BYDAY=\+?(-1|[1-4])([A-Z]{2})`)
	weekdayCodes       = []string{"SU", "MO", "TU", "WE", "TH", "FR", "SA"}
)

// UnknownTimeZoneError reports a TZID that is neither a known name nor defined in the file.
type UnknownTimeZoneError struct {
	Name string
}

func (zoneError *UnknownTimeZoneError) Error() string {
	return fmt.Sprintf("time zone %q is unknown", zoneError.Name)
}

type timeParser struct {
	calendar        *ical.Calendar
	defaultLocation *time.Location
}

func (parser timeParser) parseTime(property *ical.IANAProperty) (time.Time, error) {
	value := strings.TrimSpace(property.Value)
	zoneName := getParameter(property, ical.ParameterTzid)
	switch {
	case len(value) == len(dateLayout):
		return time.ParseInLocation(dateLayout, value, parser.defaultLocation)
	case strings.HasSuffix(value, "Z"):
		return time.Parse(localTimeLayout+"Z", value)
	case zoneName == "":
		return time.ParseInLocation(localTimeLayout, value, parser.defaultLocation)
	}
	if location := ical.WindowsTimezoneToIANA(zoneName); location != nil {
		return time.ParseInLocation(localTimeLayout, value, location)
	}
	if location, err := time.LoadLocation(zoneName); err == nil {
		return time.ParseInLocation(localTimeLayout, value, location)
	}

	// Outlook also writes names such as "Customized Time Zone", which only the file defines.
	wallClock, err := time.Parse(localTimeLayout, value)
	if err != nil {
		return time.Time{}, err
	}
	for _, zone := range parser.calendar.Timezones() {
		if getValue(&zone.ComponentBase, ical.ComponentPropertyTzid) != zoneName {
			continue
		}
		if offset := findOffset(zone, wallClock); offset != "" {
			return time.Parse(localTimeLayout+"-0700", value+offset)
		}
	}
	return time.Time{}, &UnknownTimeZoneError{Name: zoneName}
}

// findOffset returns the UTC offset, such as +0100, of the observance that began last before wallClock.
func findOffset(zone *ical.VTimezone, wallClock time.Time) string {
	var latestOnset time.Time
	offset := ""
	for _, component := range zone.Components {
		observance := &ical.ComponentBase{Properties: component.UnknownPropertiesIANAProperties()}
		for _, year := range []int{wallClock.Year() - 1, wallClock.Year()} {
			if onset := calculateOnset(observance, year); onset.After(latestOnset) && !onset.After(wallClock) {
				latestOnset, offset = onset, getValue(observance, ical.ComponentProperty(ical.PropertyTzoffsetto))
			}
		}
	}
	return offset
}

// calculateOnset returns the wall-clock time at which a yearly observance begins in year, the only
// onset of an observance without a rule, or the zero time for an invalid observance.
func calculateOnset(observance *ical.ComponentBase, year int) time.Time {
	start, err := time.Parse(localTimeLayout, getValue(observance, ical.ComponentPropertyDtStart))
	if err != nil {
		return time.Time{}
	}
	rule := getValue(observance, ical.ComponentPropertyRrule)
	monthMatch, weekdayMatch := ruleMonthPattern.FindStringSubmatch(rule), ruleWeekdayPattern.FindStringSubmatch(rule)
	if monthMatch == nil || weekdayMatch == nil {
		return start
	}
	month, monthErr := strconv.Atoi(monthMatch[1])
	week, weekErr := strconv.Atoi(weekdayMatch[1])
	if monthErr != nil || weekErr != nil {
		return time.Time{}
	}
	// The last occurrence of a weekday is the one before the first in the next month.
	if week < 0 {
		month, week = month+1, 0
	}
	firstDay := time.Date(year, time.Month(month), 1, start.Hour(), start.Minute(), 0, 0, time.UTC)
	daysToWeekday := (slices.Index(weekdayCodes, weekdayMatch[2]) - int(firstDay.Weekday()) + 7) % 7
	return firstDay.AddDate(0, 0, daysToWeekday+7*(week-1))
}
