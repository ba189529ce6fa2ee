package calendar

import (
	"crypto/sha256"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"entente/server/internal/activity"
	"entente/server/internal/api"
	"entente/server/internal/contact"
	"entente/server/internal/database"
	"entente/server/internal/record"
)

const (
	invitationTableName = "meeting_invitations"
	// liveUpdateName is announced when an invitation or its delivery changes.
	liveUpdateName = "meeting-invitations"
)

// MeetingInvitation is a row of the meeting_invitations table.
type MeetingInvitation struct {
	TenantID   uuid.UUID `gorm:"primaryKey"`
	ActivityID uuid.UUID `gorm:"primaryKey"`
	// OrganizerID is the first sender. Calendar programs ignore updates from another organizer.
	OrganizerID uuid.UUID
	Location    string
	Message     string
	IsCancelled bool
	Sequence    int
	Recipients  database.List[Recipient]
}

// Recipient is an address to which an invitation was sent, or could not be sent.
type Recipient struct {
	Name  string `json:"name"`
	Email string `json:"email"`
	// Fingerprint identifies the version that was delivered, and is empty if none was.
	Fingerprint string `json:"fingerprint"`
	HasFailed   bool   `json:"hasFailed"`
}

// meeting is an activity with its attendees and its invitation, which is nil until one is sent.
type meeting struct {
	activity   *activity.Activity
	attendees  []contact.Contact
	invitation *MeetingInvitation
}

func loadMeeting(reader record.Reader, activityID uuid.UUID) (loaded *meeting, err error) {
	loaded = &meeting{}
	if loaded.activity, err = record.GetWithDeleted[activity.Activity](reader, activityID); err != nil {
		return nil, err
	}
	if loaded.attendees, err = record.FindByIDs[contact.Contact](reader, loaded.activity.GetContactIDs()); err != nil {
		return nil, err
	}
	loaded.invitation, err = findInvitation(reader, activityID)
	return loaded, err
}

func findInvitation(reader record.Reader, activityID uuid.UUID) (*MeetingInvitation, error) {
	var invitation MeetingInvitation
	result := reader.GetScope().Table(invitationTableName).Where("activity_id = ?", activityID).Find(&invitation)
	if result.Error != nil {
		return nil, fmt.Errorf("load invitation of activity %s: %w", activityID, result.Error)
	}
	if result.RowsAffected == 0 {
		return nil, nil
	}
	return &invitation, nil
}

func saveInvitation(tx *record.Tx, invitation *MeetingInvitation) error {
	if err := tx.DB().Clauses(clause.OnConflict{UpdateAll: true}).Create(invitation).Error; err != nil {
		return fmt.Errorf("save invitation of activity %s: %w", invitation.ActivityID, err)
	}
	tx.Announce(liveUpdateName)
	return nil
}

// getFingerprint changes with everything that the attendees' calendars show.
func (m *meeting) getFingerprint() string {
	text := fmt.Sprintf("%q %d %d %q %q", m.activity.Subject, m.activity.StartAt.Unix(), m.activity.DurationMin, m.invitation.Location, m.invitation.Message)
	return fmt.Sprintf("%x", sha256.Sum256([]byte(text)))
}

// listInvitees returns those who should have the meeting in their calendar now.
func (m *meeting) listInvitees() []Recipient {
	if m.invitation == nil || m.invitation.IsCancelled || m.activity.DeletedAt != nil || m.activity.Type != activity.TypeMeeting {
		return nil
	}
	var invitees []Recipient
	for _, attendee := range m.attendees {
		if attendee.Email != "" {
			invitees = append(invitees, Recipient{Name: attendee.GetFullName(), Email: attendee.Email})
		}
	}
	return invitees
}

// findRecipient returns the entry of email, or the zero Recipient.
func findRecipient(recipients []Recipient, email string) Recipient {
	if index := slices.IndexFunc(recipients, func(recipient Recipient) bool { return recipient.Email == email }); index >= 0 {
		return recipients[index]
	}
	return Recipient{}
}

func (m *meeting) toResponse() api.MeetingInvitation {
	response := api.MeetingInvitation{Status: api.MeetingInvitationStatusNotSent, Attendees: []api.MeetingAttendee{}}
	if m.invitation != nil {
		response.Status, response.Location, response.Message = api.MeetingInvitationStatusSent, m.invitation.Location, m.invitation.Message
		if m.invitation.IsCancelled {
			response.Status = api.MeetingInvitationStatusCancelled
		}
	}
	for _, attendee := range m.attendees {
		response.Attendees = append(response.Attendees, api.MeetingAttendee{
			ContactID: attendee.ID, Name: attendee.GetFullName(), Email: attendee.Email, Status: m.getAttendeeStatus(attendee.Email),
		})
	}
	return response
}

func (m *meeting) getAttendeeStatus(email string) api.MeetingAttendeeStatus {
	if email == "" {
		return api.MeetingAttendeeStatusNoEmail
	}
	if m.invitation == nil || m.invitation.IsCancelled {
		return api.MeetingAttendeeStatusNotInvited
	}
	switch recipient := findRecipient(m.invitation.Recipients, email); {
	case recipient.HasFailed:
		return api.MeetingAttendeeStatusFailed
	case recipient.Fingerprint == m.getFingerprint():
		return api.MeetingAttendeeStatusInvited
	default:
		return api.MeetingAttendeeStatusPending
	}
}
