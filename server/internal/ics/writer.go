// Package ics reads and writes iCalendar files. It has no database access.
package ics

import (
	"fmt"
	"io"
	"strings"
	"time"

	ical "github.com/arran4/golang-ical"
)

// Method is the iTIP method of a calendar.
type Method string

// The methods: a feed, an invitation or its update, and a cancellation.
const (
	MethodPublish Method = "PUBLISH"
	MethodRequest Method = "REQUEST"
	MethodCancel  Method = "CANCEL"
)

const feedRefreshInterval = "PT1H"

// Participant is the organizer or an attendee of an event.
type Participant struct {
	Name  string
	Email string
}

// Event is one appointment.
type Event struct {
	UID         string
	Sequence    int
	ModifiedAt  time.Time
	Summary     string
	Description string
	Location    string
	URL         string
	Start       time.Time
	Duration    time.Duration
	// ReminderMinutes is the time between the alarm and Start, or nil without an alarm.
	ReminderMinutes *int
	Organizer       Participant
	Attendees       []Participant

	// Parse sets these; Write ignores them.
	IsAllDay, IsRecurring, IsCancelled bool
}

var (
	carriageReturnRemover = strings.NewReplacer("\r", "")
	// golang-ical escapes these characters in a parameter with a backslash, which RFC 5545 does not
	// define, so they are replaced.
	nameCleaner = strings.NewReplacer("'", "’", `"`, "”", ",", "", ";", "", ":", "", `\`, "", "\r", "", "\n", " ")
)

// Write writes a calendar with events. name is the title of a feed, or empty.
func Write(output io.Writer, method Method, name string, events []Event) error {
	calendar := ical.NewCalendarFor("Entente")
	calendar.SetMethod(ical.Method(method))
	if name != "" {
		calendar.SetXWRCalName(name)
		calendar.SetXPublishedTTL(feedRefreshInterval)
	}
	for _, event := range events {
		addEvent(calendar, method, event)
	}
	if err := calendar.SerializeTo(output, ical.WithNewLineWindows); err != nil {
		return fmt.Errorf("serialize calendar with %d events: %w", len(events), err)
	}
	return nil
}

func addEvent(calendar *ical.Calendar, method Method, event Event) {
	component := calendar.AddEvent(event.UID)
	component.SetDtStampTime(event.ModifiedAt)
	component.SetSequence(event.Sequence)
	component.SetStartAt(event.Start)
	if event.Duration > 0 {
		component.SetEndAt(event.Start.Add(event.Duration))
	}
	component.SetSummary(carriageReturnRemover.Replace(event.Summary))
	if event.Description != "" {
		component.SetDescription(carriageReturnRemover.Replace(event.Description))
	}
	if event.Location != "" {
		component.SetLocation(carriageReturnRemover.Replace(event.Location))
	}
	if event.URL != "" {
		component.SetURL(event.URL)
	}
	component.SetStatus(ical.ObjectStatusConfirmed)
	if method == MethodCancel {
		component.SetStatus(ical.ObjectStatusCancelled)
	}
	if event.Organizer.Email != "" {
		component.SetOrganizer("mailto:"+event.Organizer.Email, ical.WithCN(nameCleaner.Replace(event.Organizer.Name)))
	}
	for _, attendee := range event.Attendees {
		component.AddAttendee("mailto:"+attendee.Email, ical.WithCN(nameCleaner.Replace(attendee.Name)),
			ical.ParticipationRoleReqParticipant, ical.ParticipationStatusNeedsAction, ical.WithRSVP(true))
	}
	if event.ReminderMinutes != nil {
		alarm := component.AddAlarm()
		alarm.SetAction(ical.ActionDisplay)
		alarm.SetDescription(carriageReturnRemover.Replace(event.Summary))
		alarm.SetTrigger(fmt.Sprintf("-PT%dM", *event.ReminderMinutes))
	}
}
