// Package favour holds the log of what was given to and received from contacts.
package favour

import (
	"strings"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"entente/server/internal/apperror"
	"entente/server/internal/contact"
	"entente/server/internal/database"
	"entente/server/internal/record"
	"entente/server/internal/tenant"
)

// Favour is one entry of a contact's log.
type Favour struct {
	record.Base
	ContactID uuid.UUID `json:"contactId"`
	// Direction is "given" or "received", as seen from the workspace.
	Direction   string        `json:"direction"`
	Description string        `json:"description"`
	Date        database.Date `json:"date"`
	// Value is in the workspace's currency.
	Value *decimal.Decimal `json:"value"`
}

// TableName implements record.Model.
func (Favour) TableName() string {
	return "favours"
}

// Register adds the favours entity to store.
func Register(store *record.Store) {
	record.Register(store, record.Entity[Favour]{
		Name:      "favours",
		Noun:      "favour",
		Authorize: record.AuthorizeShared[Favour],
		Validate:  validate,
	})
	record.CascadeFromParent[Favour, contact.Contact](store, "contact_id")
	tenant.ProtectBaseCurrency[Favour](store, "value > 0", "the values of favours")
}

func validate(tx *record.Tx, change record.Change[Favour]) error {
	favour := change.Current
	favour.Description = strings.TrimSpace(favour.Description)
	if favour.Description == "" {
		return apperror.InvalidField("description", "Say what the favour was.")
	}
	return record.RequireReference[contact.Contact](tx, "contactId", favour.ContactID)
}
