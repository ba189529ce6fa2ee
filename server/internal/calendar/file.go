package calendar

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"entente/server/internal/activity"
	"entente/server/internal/api"
	"entente/server/internal/apperror"
	"entente/server/internal/contact"
	"entente/server/internal/database"
	"entente/server/internal/ics"
	"entente/server/internal/record"
	"entente/server/internal/textdecode"
	"entente/server/internal/textnorm"
	"entente/server/internal/upload"
	"entente/server/internal/user"
)

const (
	maxFileBytes      = 5 << 20
	maxFileEventCount = 100

	// The limits of an activity's fields.
	maxSubjectLength = 300
	maxNotesLength   = 19000
	maxAttendeeCount = 100
	maxDurationMin   = 44640
)

// ReadCalendarFile serves POST /calendar-files/read.
func (s *Service) ReadCalendarFile(ctx context.Context, request api.ReadCalendarFileRequestObject) (api.ReadCalendarFileResponseObject, error) {
	_, content, err := upload.ReadFile(request.Body, maxFileBytes)
	if err != nil {
		return nil, err
	}
	scope := s.store.Read(ctx)
	preferences, err := record.Get[user.Preferences](scope, scope.Principal.UserID)
	if err != nil {
		return nil, err
	}
	events, err := parseEvents(content, user.LoadLocation(preferences.TimeZone))
	if err != nil {
		return nil, err
	}

	response := api.ReadCalendarFile200JSONResponse{TotalCount: len(events)}
	for _, event := range selectEvents(events) {
		item, err := convertEvent(scope, event)
		if err != nil {
			return nil, err
		}
		response.Items = append(response.Items, item)
	}
	return response, nil
}

func parseEvents(content []byte, defaultLocation *time.Location) ([]ics.Event, error) {
	text, _, err := textdecode.Decode(content, "")
	if err != nil {
		return nil, err
	}
	events, err := ics.Parse(strings.ReplaceAll(text, "\x00", ""), defaultLocation)
	if zoneError, isZoneError := errors.AsType[*ics.UnknownTimeZoneError](err); isZoneError {
		return nil, apperror.InvalidField("file", fmt.Sprintf("This file uses a time zone we don't know: %s.", zoneError.Name))
	}
	if err != nil {
		return nil, apperror.InvalidField("file", "This isn't a calendar file, or it is damaged.")
	}
	if len(events) == 0 {
		return nil, apperror.InvalidField("file", "This calendar file has no appointments.")
	}
	return events, nil
}

// selectEvents returns up to maxFileEventCount events by start time, upcoming ones by preference.
func selectEvents(events []ics.Event) []ics.Event {
	slices.SortStableFunc(events, func(first, second ics.Event) int { return first.Start.Compare(second.Start) })
	upcomingIndex, _ := slices.BinarySearchFunc(events, time.Now(), func(event ics.Event, now time.Time) int { return event.Start.Compare(now) })
	endIndex := min(upcomingIndex+maxFileEventCount, len(events))
	return events[max(endIndex-maxFileEventCount, 0):endIndex]
}

func convertEvent(scope *record.Scope, event ics.Event) (api.CalendarEvent, error) {
	item := api.CalendarEvent{
		Subject:          textnorm.Truncate(cmp.Or(textnorm.CollapseSpace(event.Summary), "Meeting"), maxSubjectLength),
		Notes:            textnorm.Truncate(event.Description, maxNotesLength),
		Location:         textnorm.Truncate(event.Location, maxSubjectLength),
		StartAt:          database.NewInstant(event.Start),
		DurationMin:      min(int(event.Duration.Minutes()), maxDurationMin),
		ReminderMin:      event.ReminderMinutes,
		ContactIds:       []uuid.UUID{},
		UnknownAttendees: []string{},
		IsAllDay:         event.IsAllDay,
		IsRecurring:      event.IsRecurring,
		IsCancelled:      event.IsCancelled,
	}
	existing, err := record.FindFirst[activity.Activity](scope, "start_at = ? AND subject = ? AND owner_id = ?", item.StartAt, item.Subject, scope.Principal.UserID)
	if err != nil {
		return item, err
	}
	if existing != nil {
		item.ExistingActivityID = &existing.ID
	}
	participants := append([]ics.Participant{event.Organizer}, event.Attendees...)
	return item, matchParticipants(scope, &item, participants[:min(len(participants), maxAttendeeCount)])
}

func matchParticipants(scope *record.Scope, item *api.CalendarEvent, participants []ics.Participant) error {
	var emails database.List[string]
	for _, participant := range participants {
		emails = append(emails, participant.Email)
	}
	const emailArray = "ARRAY(SELECT jsonb_array_elements_text(?::jsonb))"
	contacts, err := record.Find[contact.Contact](scope,
		"email <> '' AND email = ANY("+emailArray+") OR other_emails <> '[]' AND jsonb_exists_any(other_emails, "+emailArray+")", emails, emails)
	if err != nil {
		return err
	}
	colleagues, err := record.Find[user.User](scope, "email = ANY("+emailArray+")", emails)
	if err != nil {
		return err
	}
	for _, participant := range participants {
		contactIndex := slices.IndexFunc(contacts, func(candidate contact.Contact) bool {
			return candidate.Email == participant.Email || slices.Contains(candidate.OtherEmails, participant.Email)
		})
		isColleague := slices.ContainsFunc(colleagues, func(colleague user.User) bool { return colleague.Email == participant.Email })
		switch {
		case participant.Email == "" || isColleague:
		case contactIndex >= 0:
			item.ContactIds = append(item.ContactIds, contacts[contactIndex].ID)
		default:
			item.UnknownAttendees = append(item.UnknownAttendees, cmp.Or(participant.Name, participant.Email))
		}
	}
	// The organizer is often listed as an attendee too.
	item.ContactIds = append([]uuid.UUID{}, database.Deduplicate(item.ContactIds)...)
	item.UnknownAttendees = append([]string{}, database.Deduplicate(item.UnknownAttendees)...)
	return nil
}
