package ics_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"entente/server/internal/ics"
)

const customZone = `BEGIN:VTIMEZONE
TZID:(UTC+01:00) Amsterdam\, Berlin
BEGIN:STANDARD
DTSTART:16011028T030000
RRULE:FREQ=YEARLY;BYDAY=-1SU;BYMONTH=10
TZOFFSETTO:+0100
END:STANDARD
BEGIN:DAYLIGHT
DTSTART:16010325T020000
RRULE:FREQ=YEARLY;BYDAY=-1SU;BYMONTH=3
TZOFFSETTO:+0200
END:DAYLIGHT
END:VTIMEZONE
`

func parseLines(lines ...string) ([]ics.Event, error) {
	text := "BEGIN:VCALENDAR\n" + customZone + "BEGIN:VEVENT\nUID:1\n" + strings.Join(lines, "\n") + "\nEND:VEVENT\nEND:VCALENDAR\n"
	return ics.Parse(text, time.FixedZone("", -5*60*60))
}

func parseEvent(t *testing.T, lines ...string) ics.Event {
	t.Helper()
	events, err := parseLines(lines...)
	require.NoError(t, err)
	require.Len(t, events, 1)
	return events[0]
}

func TestParseResolvesEveryFormOfTimeZone(t *testing.T) {
	for line, expected := range map[string]string{
		`DTSTART:20270329T090000Z`:                                     "2027-03-29T09:00:00Z",
		`DTSTART:20270329T090000`:                                      "2027-03-29T14:00:00Z",
		`DTSTART;VALUE=DATE:20270329`:                                  "2027-03-29T05:00:00Z",
		`DTSTART;TZID=Europe/Amsterdam:20270329T090000`:                "2027-03-29T07:00:00Z",
		`DTSTART;TZID="W. Europe Standard Time":20270322T090000`:       "2027-03-22T08:00:00Z",
		`DTSTART;TZID=Pacific Standard Time:20270701T090000`:           "2027-07-01T16:00:00Z",
		`DTSTART;TZID="(UTC+01:00) Amsterdam, Berlin":20270327T090000`: "2027-03-27T08:00:00Z",
		`DTSTART;TZID="(UTC+01:00) Amsterdam, Berlin":20270328T090000`: "2027-03-28T07:00:00Z",
	} {
		assert.Equal(t, expected, parseEvent(t, line).Start.UTC().Format(time.RFC3339), line)
	}
}

func TestParseRefusesAnUnknownTimeZone(t *testing.T) {
	_, err := parseLines("DTSTART;TZID=Atlantis:20270329T090000")
	var zoneError *ics.UnknownTimeZoneError
	require.ErrorAs(t, err, &zoneError)
	assert.Equal(t, "Atlantis", zoneError.Name)
}

func TestParseReadsADurationProperty(t *testing.T) {
	assert.Equal(t, 90*time.Minute, parseEvent(t, "DTSTART:20270329T090000Z", "DURATION:PT1H30M").Duration)
}

func TestParseMarksAnEventWithARuleOrFurtherDatesAsRecurring(t *testing.T) {
	for _, line := range []string{"RRULE:FREQ=WEEKLY", "RDATE:20270405T090000Z"} {
		assert.True(t, parseEvent(t, "DTSTART:20270329T090000Z", line).IsRecurring, line)
	}
}

func TestParseLeavesRoomsOutOfTheAttendees(t *testing.T) {
	event := parseEvent(t, "DTSTART:20270329T090000Z", `ATTENDEE;CN="Berg, Bo":MAILTO:Bo@kade.example`, "ATTENDEE;CUTYPE=ROOM:mailto:room@kade.example")
	assert.Equal(t, []ics.Participant{{Name: "Berg, Bo", Email: "bo@kade.example"}}, event.Attendees)
}

func TestParseReturnsTheEventThatWasWritten(t *testing.T) {
	expected := ics.Event{
		UID: "1@entente", Summary: "Review; scope, price", Description: "First\nATTENDEE:second", Location: "Kade 1, Delft",
		Start: time.Date(2027, 3, 29, 7, 0, 0, 0, time.UTC), Duration: time.Hour, ReminderMinutes: new(15),
		Organizer: ics.Participant{Name: "Sanne", Email: "sanne@kade.example"},
		Attendees: []ics.Participant{{Name: "Zoë", Email: "zoe@kade.example"}},
	}
	var output strings.Builder
	require.NoError(t, ics.Write(&output, ics.MethodRequest, "", []ics.Event{expected}))
	actual, err := ics.Parse(output.String(), time.UTC)
	require.NoError(t, err)
	assert.Equal(t, []ics.Event{expected}, actual)
}

func TestWriteMarksACancellation(t *testing.T) {
	var output strings.Builder
	require.NoError(t, ics.Write(&output, ics.MethodCancel, "", []ics.Event{{UID: "1", Sequence: 2}}))
	assert.Subset(t, strings.Split(output.String(), "\r\n"), []string{"METHOD:CANCEL", "STATUS:CANCELLED", "SEQUENCE:2"})
}
