package template

import (
	"gorm.io/gorm/clause"

	"entente/server/internal/apperror"
	"entente/server/internal/principal"
	"entente/server/internal/record"
)

// Shareable is a template of any kind. It is visible to everyone if shared, and otherwise only to
// its creator.
type Shareable interface {
	record.Model
	IsShared() bool
}

// MayShare reports whether caller may create and change shared templates.
func MayShare(caller principal.Principal) bool {
	return caller.HasRole(principal.RoleAdmin, principal.RoleManager, principal.RoleMarketing)
}

// Authorize is the permission rule of a Shareable entity.
func Authorize[T Shareable](tx *record.Tx, change record.Change[T]) error {
	wasShared, isShared := change.Previous != nil && (*change.Previous).IsShared(), (*change.Current).IsShared()
	if (wasShared || isShared) && !MayShare(tx.Principal) {
		return apperror.Forbidden("Only marketing, a sales lead or an administrator can change shared templates.")
	}
	if wasShared && !isShared && !record.IsOwnedBy(change.Previous, tx.Principal.UserID) {
		return apperror.Forbidden("Only its author can stop sharing this template.")
	}
	return record.AuthorizeShared(tx, change)
}

// BuildVisibility is the visibility rule of a Shareable entity.
func BuildVisibility[T Shareable](caller principal.Principal) clause.Expr {
	tableName := (*new(T)).TableName()
	return clause.Expr{SQL: tableName + ".shared OR " + tableName + ".created_by = ?", Vars: []any{caller.UserID}}
}
