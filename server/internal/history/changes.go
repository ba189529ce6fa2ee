package history

import (
	"encoding/json"
	"fmt"

	"github.com/google/uuid"

	"entente/server/internal/database"
	"entente/server/internal/record"
)

// employmentColumns names, by entity, the column of employments that refers to it.
var employmentColumns = map[string]string{"contacts": "contact_id", "organizations": "organization_id"}

// change is a row of record_changes.
type change struct {
	ID        int64
	Entity    string
	RecordID  uuid.UUID
	Action    string
	ChangedBy *uuid.UUID
	ChangedAt database.Instant
	Fields    database.Map[json.RawMessage]
	// ReplacedValues holds, for each field that has changed since, its value after this change.
	ReplacedValues database.Map[json.RawMessage]
}

// Of a repeated key, jsonb_object_agg keeps the last value: here, that of the earliest later change.
const selectChanges = `
	SELECT id, entity, record_id, action, changed_by, changed_at, fields, (
		SELECT coalesce(jsonb_object_agg(field.key, field.value -> 'old' ORDER BY later.id DESC), '{}')
		FROM record_changes AS later, jsonb_each(later.fields) AS field
		WHERE later.tenant_id = page.tenant_id AND later.record_id = page.record_id
			AND later.entity = page.entity AND later.id > page.id AND later.action <> 'merge'
	) AS replaced_values
	FROM (?) AS page
	ORDER BY id DESC`

// listChanges returns up to limit changes of a record and its employments, latest first.
func listChanges(scope *record.Scope, entity string, recordID uuid.UUID, beforeID *int64, limit int) ([]change, error) {
	sources := scope.DB().Raw("SELECT CAST(? AS text), CAST(? AS uuid)", entity, recordID)
	if column, hasEmployments := employmentColumns[entity]; hasEmployments {
		employments := scope.Table("employments").Select("'employments', id").Where(column+" = ?", recordID)
		sources = scope.DB().Raw("(?) UNION ALL (?)", sources, employments)
	}
	query := scope.Table("record_changes").Where("(entity, record_id) IN (?)", sources)
	if beforeID != nil {
		query = query.Where("id < ?", *beforeID)
	}

	var changes []change
	if err := scope.DB().Raw(selectChanges, query.Order("id DESC").Limit(limit)).Scan(&changes).Error; err != nil {
		return nil, fmt.Errorf("list changes of %s %s: %w", entity, recordID, err)
	}
	return changes, nil
}
