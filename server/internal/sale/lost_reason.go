package sale

import (
	"entente/server/internal/apperror"
	"entente/server/internal/principal"
	"entente/server/internal/record"
	"entente/server/internal/tenant"
	"entente/server/internal/textnorm"
)

var defaultLostReasons = []string{"Price", "Chose a competitor", "No budget", "Bad timing", "No response"}

// LostReason is a choice for Sale.LostReason. A sale copies the name, so that changing the list
// leaves past results as they were reported.
type LostReason struct {
	record.Base
	Name string `json:"name"`
}

// TableName implements record.Model.
func (LostReason) TableName() string { return "lost_reasons" }

func registerLostReasons(store *record.Store) {
	record.Register(store, record.Entity[LostReason]{
		Name:      "lost-reasons",
		Noun:      "reason",
		Authorize: record.AuthorizeRoles[LostReason](principal.RoleAdmin),
		Validate:  validateLostReason,
	})
	record.AfterWrite(store, createDefaultLostReasons)
}

func validateLostReason(tx *record.Tx, change record.Change[LostReason]) error {
	current := change.Current
	current.Name = textnorm.CollapseSpace(current.Name)
	if current.Name == "" {
		return apperror.InvalidField("name", "Enter a reason.")
	}
	return record.RequireUnique(tx, current, "name", "This reason is already on the list.", "lower(name) = lower(?)", current.Name)
}

func createDefaultLostReasons(tx *record.Tx, change record.Change[tenant.Workspace]) error {
	if change.Action != record.ActionCreate {
		return nil
	}
	batch := record.NewBatch[LostReason](tx)
	for _, name := range defaultLostReasons {
		if err := batch.Create(&LostReason{Name: name}); err != nil {
			return err
		}
	}
	return batch.Flush()
}
