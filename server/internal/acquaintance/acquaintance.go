// Package acquaintance records which colleague knows which contact.
package acquaintance

import (
	"github.com/google/uuid"

	"entente/server/internal/apperror"
	"entente/server/internal/contact"
	"entente/server/internal/database"
	"entente/server/internal/principal"
	"entente/server/internal/record"
)

// The values of Acquaintance.Source.
const (
	SourceManual   = "manual"
	SourceLinkedIn = "linkedin"
)

// Acquaintance states that a user knows a contact. There is one per user and contact.
type Acquaintance struct {
	record.Base
	ContactID uuid.UUID      `json:"contactId"`
	UserID    uuid.UUID      `json:"userId"`
	Since     *database.Date `json:"since"`
	Source    string         `json:"source" record:"derived"`
}

// TableName implements record.Model.
func (Acquaintance) TableName() string {
	return "acquaintances"
}

// Register adds the acquaintances entity to store.
func Register(store *record.Store) {
	record.Register(store, record.Entity[Acquaintance]{
		Name: "acquaintances",
		Noun: "acquaintance",
		New: func(tx *record.Tx) Acquaintance {
			return Acquaintance{UserID: tx.Principal.UserID, Source: SourceManual}
		},
		Authorize: authorize,
		Validate:  validate,
	})
	record.CascadeFromParent[Acquaintance, contact.Contact](store, "contact_id")
}

func authorize(tx *record.Tx, change record.Change[Acquaintance]) error {
	caller := tx.Principal
	if change.Action == record.ActionCreate || caller.HasRole(principal.RoleAdmin) ||
		change.Previous.UserID == caller.UserID || record.IsOwnedBy(change.Previous, caller.UserID) {
		return nil
	}
	return apperror.Forbidden("Only that colleague, whoever added them or an administrator can change this.")
}

func validate(tx *record.Tx, change record.Change[Acquaintance]) error {
	current := change.Current
	if change.Action == record.ActionUpdate {
		return nil
	}
	if err := record.RequireReference[contact.Contact](tx, "contactId", current.ContactID); err != nil {
		return err
	}
	if err := record.RequireActiveUser(tx, "userId", current.UserID); err != nil || change.IsBulk {
		return err
	}
	return record.RequireUnique(tx, current, "userId", "This colleague is already listed for this contact.",
		"contact_id = ? AND user_id = ?", current.ContactID, current.UserID)
}
