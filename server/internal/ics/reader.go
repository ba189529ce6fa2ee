package ics

import (
	"fmt"
	"regexp"
	"strconv"
	"strings"
	"time"

	ical "github.com/arran4/golang-ical"
)

var (
	durationPattern = regexp.MustCompile(`^[-+]?P(?:(\d{1,4})W)?(?:(\d{1,4})D)?(?:T(?:(\d{1,5})H)?(?:(\d{1,7})M)?(?:(\d{1,9})S)?)?$`)
	// lineEndPattern matches a line end, with its trailing spaces, that does not start a folded line.
	lineEndPattern = regexp.MustCompile(`[ \t]*[\r\n]+([A-Za-z])`)
)

// Parse returns the events in text. A time without a zone, and a date, are in defaultLocation.
// A time in a zone that cannot be resolved is an *UnknownTimeZoneError.
func Parse(text string, defaultLocation *time.Location) ([]Event, error) {
	text = lineEndPattern.ReplaceAllString(strings.TrimSpace(text), "\r\n$1")
	calendar, err := ical.ParseCalendarWithOptions(strings.NewReader(text),
		ical.WithUnknownPropertyHandler(ical.AcceptUnknownPropertyHandler))
	if err != nil {
		return nil, fmt.Errorf("parse calendar: %w", err)
	}
	isCancellation := false
	for _, property := range calendar.CalendarProperties {
		isCancellation = isCancellation || property.IANAToken == string(ical.PropertyMethod) && property.Value == string(MethodCancel)
	}

	var events []Event
	for _, component := range calendar.Events() {
		event := Event{
			UID:         component.Id(),
			Summary:     getValue(&component.ComponentBase, ical.ComponentPropertySummary),
			Description: getValue(&component.ComponentBase, ical.ComponentPropertyDescription),
			Location:    getValue(&component.ComponentBase, ical.ComponentPropertyLocation),
			IsRecurring: component.HasProperty(ical.ComponentPropertyRrule) || component.HasProperty(ical.ComponentPropertyRdate),
			IsCancelled: isCancellation || getValue(&component.ComponentBase, ical.ComponentPropertyStatus) == string(ical.ObjectStatusCancelled),
		}
		if err := event.readTimes(component, timeParser{calendar, defaultLocation}); err != nil {
			return nil, fmt.Errorf("read times of event %q: %w", event.UID, err)
		}
		if organizer := component.GetProperty(ical.ComponentPropertyOrganizer); organizer != nil {
			event.Organizer = parseParticipant(organizer)
		}
		for _, attendee := range component.GetProperties(ical.ComponentPropertyAttendee) {
			if userType := getParameter(attendee, ical.ParameterCutype); userType != "ROOM" && userType != "RESOURCE" {
				event.Attendees = append(event.Attendees, parseParticipant(attendee))
			}
		}
		events = append(events, event)
	}
	return events, nil
}

func (event *Event) readTimes(component *ical.VEvent, parser timeParser) (err error) {
	start := component.GetProperty(ical.ComponentPropertyDtStart)
	if start == nil {
		return fmt.Errorf("property %s is missing", ical.ComponentPropertyDtStart)
	}
	if event.Start, err = parser.parseTime(start); err != nil {
		return err
	}
	if event.IsAllDay = len(start.Value) == len(dateLayout); event.IsAllDay {
		event.Duration = 24 * time.Hour
	}
	if duration, isValid := parseDuration(getValue(&component.ComponentBase, ical.ComponentPropertyDuration)); isValid {
		event.Duration = duration
	}
	if end := component.GetProperty(ical.ComponentPropertyDtEnd); end != nil {
		endTime, err := parser.parseTime(end)
		if err != nil {
			return err
		}
		event.Duration = max(endTime.Sub(event.Start), 0)
	}
	for _, alarm := range component.Alarms() {
		trigger := getValue(&alarm.ComponentBase, ical.ComponentPropertyTrigger)
		if offset, isValid := parseDuration(trigger); isValid && (offset == 0 || strings.HasPrefix(trigger, "-")) {
			event.ReminderMinutes = new(int(offset.Minutes()))
		}
	}
	return nil
}

// parseDuration returns the absolute value of an RFC 5545 duration.
func parseDuration(text string) (time.Duration, bool) {
	match := durationPattern.FindStringSubmatch(text)
	if match == nil {
		return 0, false
	}
	var duration time.Duration
	for index, unit := range []time.Duration{7 * 24 * time.Hour, 24 * time.Hour, time.Hour, time.Minute, time.Second} {
		// An absent unit is an empty group, which does not convert.
		if count, err := strconv.Atoi(match[index+1]); err == nil {
			duration += time.Duration(count) * unit
		}
	}
	return duration, true
}

func parseParticipant(property *ical.IANAProperty) Participant {
	return Participant{
		Name:  getParameter(property, ical.ParameterCn),
		Email: strings.TrimPrefix(strings.ToLower(strings.TrimSpace(property.Value)), "mailto:"),
	}
}

func getValue(component *ical.ComponentBase, name ical.ComponentProperty) string {
	if property := component.GetProperty(name); property != nil {
		return strings.TrimSpace(property.Value)
	}
	return ""
}

func getParameter(property *ical.IANAProperty, name ical.Parameter) string {
	return strings.Join(property.ICalParameters[string(name)], ",")
}
