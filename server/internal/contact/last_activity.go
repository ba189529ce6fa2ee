package contact

import (
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"entente/server/internal/database"
	"entente/server/internal/record"
)

// LastActivity keeps lastActivityAt equal to the latest time among its sources.
type LastActivity struct {
	subqueries []string
}

// AddSource adds a constant SQL subquery that selects one timestamp, or null, for the contact
// (contacts.tenant_id, contacts.id). It is called during start-up.
func (l *LastActivity) AddSource(subquery string) {
	l.subqueries = append(l.subqueries, "("+subquery+")")
}

// Recompute updates the contacts whose lastActivityAt is out of date. A source calls it after each of
// its writes, with the contacts that the record was and is linked to.
func (l *LastActivity) Recompute(tx *record.Tx, contactIDs []uuid.UUID) error {
	if len(contactIDs) == 0 {
		return nil
	}
	latest := "GREATEST(" + strings.Join(l.subqueries, ", ") + ")"
	return record.UpdateDerived[Contact](tx, map[string]any{"last_activity_at": gorm.Expr(latest)},
		"id = ANY(?) AND last_activity_at IS DISTINCT FROM "+latest, database.UUIDArray(contactIDs))
}
