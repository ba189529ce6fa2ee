package trash

import (
	"database/sql"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"entente/server/internal/database"
	"entente/server/internal/record"
	"entente/server/internal/relation"
)

const latestFirst = "deleted_at DESC, id DESC"

// reader reads the trash on behalf of one caller.
type reader struct {
	store *record.Store
	scope *record.Scope
}

// key identifies a record in the trash, and its position.
type key struct {
	Entity    string
	ID        uuid.UUID
	DeletedAt database.Instant
}

type filter struct {
	kinds    []kind
	words    []string
	recordID *uuid.UUID
	after    *key
}

func (r reader) getResource(entity string) record.Resource {
	resource, isRegistered := r.store.FindResource(entity)
	if !isRegistered {
		panic(fmt.Sprintf("entity %q of the trash is not registered", entity))
	}
	return resource
}

// queryKind selects the keys of one kind. Its condition is that of the tables' trash indexes.
func (r reader) queryKind(source kind) *gorm.DB {
	query := r.getResource(source.entity).QueryWithDeleted(r.scope).
		Select("CAST(? AS text) AS entity, id, deleted_at", source.entity).
		Where("deleted_at IS NOT NULL AND NOT is_deleted_with_parent")
	if source.condition != "" {
		query = query.Where(source.condition)
	}
	return query
}

// listKeys returns up to limit keys that match selected, latest first.
func (r reader) listKeys(selected filter, limit int) ([]key, error) {
	subqueries := make([]any, len(selected.kinds))
	for index, source := range selected.kinds {
		query := r.queryKind(source)
		for _, word := range selected.words {
			query = query.Where(source.searchText+" LIKE @pattern",
				sql.Named("tenantID", r.scope.Principal.TenantID), sql.Named("pattern", relation.BuildContainsPattern(word)))
		}
		if selected.recordID != nil {
			query = query.Where("id = ?", *selected.recordID)
		}
		if selected.after != nil {
			query = query.Where("(deleted_at, id) < (?, ?)", selected.after.DeletedAt, selected.after.ID)
		}
		subqueries[index] = query.Order(latestFirst).Limit(limit)
	}

	var keys []key
	statement := buildUnion(len(subqueries)) + " ORDER BY " + latestFirst + " LIMIT ?"
	if err := r.scope.DB().Raw(statement, append(subqueries, limit)...).Scan(&keys).Error; err != nil {
		return nil, fmt.Errorf("list trash: %w", err)
	}
	return keys, nil
}

// listEntities returns the entities that have a record in the trash.
func (r reader) listEntities() ([]string, error) {
	subqueries := make([]any, len(kinds))
	for index, source := range kinds {
		// Without the order, PostgreSQL may scan the live rows for the first deleted one.
		subqueries[index] = r.queryKind(source).Order(latestFirst).Limit(1)
	}
	var keys []key
	if err := r.scope.DB().Raw(buildUnion(len(subqueries)), subqueries...).Scan(&keys).Error; err != nil {
		return nil, fmt.Errorf("list entities in trash: %w", err)
	}
	entities := make([]string, len(keys))
	for index, found := range keys {
		entities[index] = found.Entity
	}
	return entities, nil
}

func buildUnion(subqueryCount int) string {
	return "SELECT * FROM (" + strings.Join(slices.Repeat([]string{"(?)"}, subqueryCount), " UNION ALL ") + ") AS trash"
}
