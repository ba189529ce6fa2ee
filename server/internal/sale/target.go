package sale

import (
	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"entente/server/internal/apperror"
	"entente/server/internal/database"
	"entente/server/internal/principal"
	"entente/server/internal/record"
	"entente/server/internal/user"
)

// Target is the revenue to win in the month that starts on Month, in the base currency. A nil
// UserID stands for the team.
type Target struct {
	record.Base
	Month  database.Date   `json:"month"`
	UserID *uuid.UUID      `json:"userId"`
	Amount decimal.Decimal `json:"amount"`
}

// TableName implements record.Model.
func (Target) TableName() string { return "sales_targets" }

func registerTargets(store *record.Store) {
	record.Register(store, record.Entity[Target]{
		Name:      "sales-targets",
		Noun:      "target",
		Authorize: record.AuthorizeRoles[Target](principal.RoleAdmin, principal.RoleManager),
		Validate:  validateTarget,
	})
}

func validateTarget(tx *record.Tx, change record.Change[Target]) error {
	current := change.Current
	if current.Month.Day() != 1 {
		return apperror.InvalidField("month", "A target starts on the first day of a month.")
	}
	if err := record.CheckReference[user.User](tx, change, "userId"); err != nil {
		return err
	}
	return record.RequireUnique(tx, current, "month", "This month already has a target.",
		"month = ? AND user_id IS NOT DISTINCT FROM ?", current.Month, current.UserID)
}
