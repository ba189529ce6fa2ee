package calendar_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/jhillyerd/enmime/v2"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"entente/server/internal/job"
	"entente/server/internal/testutil"
)

type object = testutil.Object

type fixture struct {
	*testutil.Tenant
	meeting object
	email   string
	path    string
}

func createMeeting(t *testing.T) fixture {
	t.Helper()
	tenant := testutil.CreateTenant(t)
	email := "ana@" + tenant.Domain
	contact := tenant.Sales.CreateRecord("contacts", object{"lastName": "Berg", "email": email})
	meeting := tenant.Sales.CreateRecord("activities", object{
		"type": "meeting", "subject": "Review", "notes": "Internal", "startAt": "2099-03-22T08:00:00Z", "contactId": contact.GetID(),
	})
	return fixture{tenant, meeting, email, "/activities/" + meeting.GetID() + "/invitation"}
}

func (f fixture) waitForAttendeeStatus(t *testing.T, expected string) {
	t.Helper()
	require.EventuallyWithT(t, func(collect *assert.CollectT) {
		assert.Equal(collect, expected, f.Sales.Get(f.path).GetObject().GetObjects("attendees")[0]["status"])
	}, time.Minute, 20*time.Millisecond)
}

func (f fixture) sendInvitation(t *testing.T) {
	t.Helper()
	f.Sales.Post(f.path, object{"location": "Delft"}).RequireStatus(http.StatusOK)
	f.waitForAttendeeStatus(t, "invited")
}

// skipUpdateDelay makes the delayed jobs of the tenant due.
func (f fixture) skipUpdateDelay(t *testing.T) {
	t.Helper()
	require.NoError(t, f.Server.DB.Exec("UPDATE jobs SET run_at = now() - interval '1 hour' WHERE tenant_id = ?", f.ID).Error)
	require.NoError(t, f.Server.Jobs.RunTask(t.Context(), job.TaskSweep))
}

// waitForCalendarLines returns the lines of the calendar in the attendee's mail with that number.
func (f fixture) waitForCalendarLines(t *testing.T, mailNumber int) []string {
	t.Helper()
	message := f.Server.Mail.WaitForMessages(t, f.email, mailNumber)[mailNumber-1]
	part := message.Root.BreadthMatchFirst(func(part *enmime.Part) bool { return part.ContentType == "text/calendar" })
	require.NotNil(t, part)
	return strings.Split(string(part.Content), "\r\n")
}

func TestAnInvitationCarriesTheMeetingWithoutItsNotes(t *testing.T) {
	t.Parallel()
	data := createMeeting(t)

	data.sendInvitation(t)

	lines := data.waitForCalendarLines(t, 1)
	assert.Subset(t, lines, []string{"METHOD:REQUEST", "SEQUENCE:0", "DTSTART:20990322T080000Z", "LOCATION:Delft"})
	assert.NotContains(t, strings.Join(lines, ""), "Internal")
}

func TestAMoveUpdatesTheSameEvent(t *testing.T) {
	t.Parallel()
	data := createMeeting(t)
	data.sendInvitation(t)

	data.Sales.UpdateRecord("activities", data.meeting, object{"startAt": "2099-03-29T07:00:00Z"})
	data.skipUpdateDelay(t)

	assert.Subset(t, data.waitForCalendarLines(t, 2), []string{"UID:" + data.meeting.GetID() + "@entente", "SEQUENCE:1", "DTSTART:20990329T070000Z"})
}

func TestTheEventIsCancelledForAnAttendeeWhoIsNoLongerExpected(t *testing.T) {
	t.Parallel()
	for name, change := range map[string]func(data fixture){
		"meeting deleted":      func(data fixture) { data.Sales.DeleteRecord("activities", data.meeting.GetID()) },
		"attendee removed":     func(data fixture) { data.Sales.UpdateRecord("activities", data.meeting, object{"contactId": nil}) },
		"invitation cancelled": func(data fixture) { data.Sales.Delete(data.path).RequireStatus(http.StatusOK) },
	} {
		t.Run(name, func(t *testing.T) {
			data := createMeeting(t)
			data.sendInvitation(t)

			change(data)
			data.skipUpdateDelay(t)

			assert.Subset(t, data.waitForCalendarLines(t, 2), []string{"METHOD:CANCEL", "UID:" + data.meeting.GetID() + "@entente", "SEQUENCE:1"})
		})
	}
}

func TestMovingAMeetingWithoutAnInvitationStartsNoJob(t *testing.T) {
	t.Parallel()
	data := createMeeting(t)

	data.Sales.UpdateRecord("activities", data.meeting, object{"startAt": "2099-03-29T07:00:00Z"})

	var jobCount int64
	require.NoError(t, data.Server.DB.Table("jobs").Where("tenant_id = ?", data.ID).Count(&jobCount).Error)
	assert.Zero(t, jobCount)
}

func TestARefusedAddressShowsAsFailed(t *testing.T) {
	t.Parallel()
	data := createMeeting(t)
	data.Server.Mail.RefuseRecipient(data.email, 550)

	data.Sales.Post(data.path, object{}).RequireStatus(http.StatusOK)

	data.waitForAttendeeStatus(t, "failed")
}

func TestAMeetingWithoutAddressesCannotBeSent(t *testing.T) {
	t.Parallel()
	data := createMeeting(t)
	data.Sales.UpdateRecord("activities", data.meeting, object{"contactId": nil})

	data.Sales.Post(data.path, object{}).RequireError(http.StatusUnprocessableEntity, "no_recipients")
}

func TestReadingAFileMatchesAttendeesToContacts(t *testing.T) {
	t.Parallel()
	data := createMeeting(t)
	content := strings.Join([]string{
		"BEGIN:VCALENDAR", "BEGIN:VEVENT", "UID:1", "SUMMARY:Pilot", "DTSTART;TZID=W. Europe Standard Time:20270329T090000", "DURATION:PT45M",
		"ORGANIZER:mailto:" + data.email, "ATTENDEE:mailto:" + data.email, "ATTENDEE:mailto:" + data.Sales.User.Email,
		"ATTENDEE;CN=Bo Vos:mailto:bo@molen.example", "END:VEVENT", "END:VCALENDAR",
	}, "\r\n")

	actual := data.Sales.Upload("/calendar-files/read", nil, "a.ics", []byte(content)).RequireStatus(http.StatusOK).GetObject().GetObjects("items")[0]

	assert.Subset(t, actual, object{"subject": "Pilot", "durationMin": 45.0, "contactIds": []any{data.meeting["contactId"]}, "unknownAttendees": []any{"Bo Vos"}})
	assert.Contains(t, actual["startAt"], "2027-03-29T07:00:00")
}

func TestReadingAnotherKindOfFileIsRefused(t *testing.T) {
	t.Parallel()
	response := testutil.CreateTenant(t).Sales.Upload("/calendar-files/read", nil, "a.ics", []byte("text"))
	assert.Contains(t, response.RequireFieldError("file"), "isn't a calendar file")
}
