package sale

import (
	"github.com/google/uuid"

	"entente/server/internal/apperror"
	"entente/server/internal/contact"
	"entente/server/internal/record"
)

// Participant is a contact's role in the decision on a sale.
type Participant struct {
	record.Base
	SaleID    uuid.UUID `json:"saleId"`
	ContactID uuid.UUID `json:"contactId"`
	Role      string    `json:"role"`
}

// TableName implements record.Model.
func (Participant) TableName() string { return "sale_participants" }

func registerParticipants(store *record.Store) {
	record.Register(store, record.Entity[Participant]{
		Name: "sale-participants",
		Noun: "person involved",
		Authorize: func(tx *record.Tx, change record.Change[Participant]) error {
			return AuthorizePart(tx, change.Current.SaleID)
		},
		Validate: validateParticipant,
	})
}

// AuthorizePart is the permission rule of a record that belongs to the sale saleID: whoever may edit
// the sale may write the record.
func AuthorizePart(tx *record.Tx, saleID uuid.UUID) error {
	stored, err := record.Get[Sale](tx, saleID)
	if apperror.IsNotFound(err) {
		return apperror.InvalidField("saleId", "This sale no longer exists.")
	}
	if err != nil {
		return err
	}
	return RequireEditor(tx.Principal, stored)
}

func validateParticipant(tx *record.Tx, change record.Change[Participant]) error {
	current := change.Current
	if err := record.CheckReference[contact.Contact](tx, change, "contactId"); err != nil {
		return err
	}
	// A merge of two contacts may leave one person with two roles, and each must stay editable.
	if change.Action == record.ActionUpdate {
		return nil
	}
	return record.RequireUnique(tx, current, "contactId", "This person is already involved in the sale.",
		"sale_id = ? AND contact_id = ?", current.SaleID, current.ContactID)
}
