// Package query holds saved queries, and resolves a selection to its records.
package query

import (
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"entente/server/internal/apperror"
	"entente/server/internal/database"
	"entente/server/internal/principal"
	"entente/server/internal/record"
	"entente/server/internal/selection"
)

// Query is a named list of criteria that must all hold.
type Query struct {
	record.Base
	Name     string                             `json:"name"`
	Entity   selection.Entity                   `json:"entity"`
	Criteria database.List[selection.Criterion] `json:"criteria"`
	OwnerID  uuid.UUID                          `json:"ownerId"`
	Shared   bool                               `json:"shared"`
}

// TableName implements record.Model.
func (Query) TableName() string {
	return "queries"
}

// Register adds the queries entity to store.
func Register(store *record.Store) {
	record.Register(store, record.Entity[Query]{
		Name:      "queries",
		Noun:      "query",
		Authorize: authorize,
		Validate:  validate,
		Visibility: func(caller principal.Principal) clause.Expr {
			return clause.Expr{SQL: "queries.shared OR queries.owner_id = ?", Vars: []any{caller.UserID}}
		},
		// The history would show the criteria that a query had while it was private.
		SkipsHistory: true,
	})
}

func authorize(tx *record.Tx, change record.Change[Query]) error {
	if change.Previous == nil || change.Previous.OwnerID == tx.Principal.UserID || tx.Principal.HasRole(principal.RoleAdmin) {
		return nil
	}
	return apperror.Forbidden("Only the owner or an administrator can change this query. Save a copy instead.")
}

func validate(tx *record.Tx, change record.Change[Query]) error {
	query := change.Current
	if query.Name = strings.TrimSpace(query.Name); query.Name == "" {
		return apperror.InvalidField("name", "Enter a name.")
	}
	_, err := selection.Compile(query.Entity, query.Criteria, nil, selection.Environment{TenantID: tx.Principal.TenantID, Now: tx.Now.Time})
	return err
}
