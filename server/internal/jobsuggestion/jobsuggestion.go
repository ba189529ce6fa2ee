// Package jobsuggestion holds the job changes that LinkedIn imports report.
package jobsuggestion

import (
	"github.com/google/uuid"

	"entente/server/internal/contact"
	"entente/server/internal/record"
)

// The values of Suggestion.Status.
const (
	StatusOpen      = "open"
	StatusAccepted  = "accepted"
	StatusDismissed = "dismissed"
)

// Suggestion is a job that differs from the contact's current employments. An accepted or dismissed
// one is kept, so that no later import suggests the same job again.
type Suggestion struct {
	record.Base
	ContactID      uuid.UUID  `json:"contactId"`
	Company        string     `json:"company"`
	Position       string     `json:"position"`
	OrganizationID *uuid.UUID `json:"organizationId"`
	// Status is derived, so that two colleagues who handle one suggestion get no conflict.
	Status string `json:"status" record:"derived"`
}

// TableName implements record.Model.
func (Suggestion) TableName() string {
	return "job_suggestions"
}

// Register adds the job-suggestions entity to store.
func Register(store *record.Store) {
	record.Register(store, record.Entity[Suggestion]{
		Name:         "job-suggestions",
		Noun:         "job change",
		Authorize:    record.AuthorizeShared[Suggestion],
		SkipsHistory: true,
	})
	record.CascadeFromParent[Suggestion, contact.Contact](store, "contact_id")
}

// Accept marks a suggestion of a contact as accepted. A missing one does not stop the job change.
func Accept(tx *record.Tx, contactID, id uuid.UUID) error {
	return record.UpdateDerived[Suggestion](tx, map[string]any{"status": StatusAccepted}, "id = ? AND contact_id = ?", id, contactID)
}
