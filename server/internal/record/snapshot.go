package record

import (
	"context"
	"database/sql"
	"maps"
	"slices"

	"gorm.io/gorm"
)

// Table reads all rows of an entity, independent of its model type.
type Table interface {
	// QueryWithDeleted starts a query on the records that the caller may see, deleted or not.
	QueryWithDeleted(scope *Scope) *gorm.DB
	// Scan passes each record of query to visit as a pointer to its model, and holds one at a time.
	// The connection of query is busy meanwhile.
	Scan(query *gorm.DB, visit func(model any) error) error
	// IsShared reports whether every user sees every record.
	IsShared() bool
}

// ListEntityNames returns the names of the registered entities in alphabetical order.
func (s *Store) ListEntityNames() []string {
	return slices.Sorted(maps.Keys(s.resources))
}

// FindTable returns the entity that is registered under name.
func (s *Scope) FindTable(name string) (Table, bool) {
	found, ok := s.store.resources[name].(Table)
	return found, ok
}

// ReadSnapshot runs read on one consistent version of the database. It blocks no write.
func (s *Store) ReadSnapshot(ctx context.Context, read func(scope *Scope) error) error {
	scope := s.Read(ctx)
	return scope.db.Transaction(func(db *gorm.DB) error {
		scope.db = db
		return read(scope)
	}, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
}

func (t *table[T]) Scan(query *gorm.DB, visit func(model any) error) error {
	return t.scan(query, func(model *T) error { return visit(model) })
}

func (t *table[T]) IsShared() bool {
	return t.PrivateTo == "" && t.Visibility == nil
}
