// Package activity holds planned and done calls, meetings, tasks, e-mails, messages and letters.
package activity

import (
	"slices"

	"github.com/google/uuid"

	"entente/server/internal/database"
	"entente/server/internal/record"
)

// Type is a built-in kind of activity.
type Type string

// The values of Type.
const (
	TypeCall    Type = "call"
	TypeMeeting Type = "meeting"
	TypeTask    Type = "task"
	TypeEmail   Type = "email"
	TypeMessage Type = "message"
	TypeLetter  Type = "letter"
)

// Activity is something that a user did or plans to do.
type Activity struct {
	record.Base
	Type           Type             `json:"type"`
	CustomTypeID   *uuid.UUID       `json:"customTypeId"`
	Subject        string           `json:"subject"`
	Notes          string           `json:"notes"`
	StartAt        database.Instant `json:"startAt"`
	DurationMin    int              `json:"durationMin"`
	OwnerID        uuid.UUID        `json:"ownerId"`
	ContactID      *uuid.UUID       `json:"contactId"`
	OrganizationID *uuid.UUID       `json:"organizationId"`
	// SaleID is checked by package sale, which imports this one.
	SaleID *uuid.UUID `json:"saleId"`
	// AttendeeIDs are the contacts who take part besides ContactID.
	AttendeeIDs database.List[uuid.UUID] `json:"attendeeIds" gorm:"column:attendee_ids"`
	ReminderMin *int                     `json:"reminderMin"`
	Done        bool                     `json:"done"`
	DoneAt      *database.Instant        `json:"doneAt"`
}

// TableName implements record.Model.
func (Activity) TableName() string {
	return "activities"
}

// GetContactIDs returns the attendees and the contact.
func (a *Activity) GetContactIDs() []uuid.UUID {
	contactIDs := slices.Clone(a.AttendeeIDs)
	if a.ContactID != nil {
		contactIDs = append(contactIDs, *a.ContactID)
	}
	return contactIDs
}
