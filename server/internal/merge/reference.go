package merge

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"entente/server/internal/record"
)

// isPresent selects the rows that no user has deleted: those that show, and those that are hidden
// only while a record that they belong to is deleted.
const isPresent = "(deleted_at IS NULL OR is_deleted_with_parent)"

// reference is a column of a synced table that can hold the id of a contact or an organization.
type reference struct {
	table, column string
	// condition selects the rows that hold the id in its one parameter.
	condition string
	// move points those rows, deleted ones included, at the kept record. It keeps their updatedAt,
	// so that a colleague's queued edit of such a row causes no conflict.
	move func(tx *record.Tx, ids pair) error
	// followMerges redirects later writes of the merged id.
	followMerges func(store *record.Store)
}

// newReference describes a uuid column of T that holds ids of Target.
func newReference[Target, T record.Model](column string) reference {
	return buildReference[Target, T](column, column+" = ?", func(ids pair) any { return ids.keptID })
}

// newTypedReference describes a uuid column whose kind of record is named in typeColumn.
func newTypedReference[Target, T record.Model](column, typeColumn, typeName string) reference {
	condition := fmt.Sprintf("%s = '%s' AND %s = ?", typeColumn, typeName, column)
	return buildReference[Target, T](column, condition, func(ids pair) any { return ids.keptID })
}

// newListReference describes a jsonb array of ids, which keeps its order and gets no repeat.
func newListReference[Target, T record.Model](column string) reference {
	condition := fmt.Sprintf("%[1]s <> '[]' AND %[1]s @> jsonb_build_array(CAST(? AS uuid))", column)
	return buildReference[Target, T](column, condition, func(ids pair) any {
		return gorm.Expr(`(
			SELECT jsonb_agg(element ORDER BY first_index) FROM (
				SELECT replace(value, ?, ?) AS element, min(ordinality) AS first_index
				FROM jsonb_array_elements_text(`+column+`) WITH ORDINALITY GROUP BY 1
			) AS elements)`, ids.mergedID.String(), ids.keptID.String())
	})
}

func buildReference[Target, T record.Model](column, condition string, buildValue func(ids pair) any) reference {
	var model T
	return reference{
		table: model.TableName(), column: column, condition: condition,
		move: func(tx *record.Tx, ids pair) error {
			// The rows that dropRows deleted in this transaction stay with the merged record.
			return record.UpdateDerived[T](tx, map[string]any{column: buildValue(ids)},
				condition+" AND deleted_at IS DISTINCT FROM ?", ids.mergedID, tx.Now)
		},
		followMerges: func(store *record.Store) { record.FollowMerges[Target, T](store, column) },
	}
}

// dropRows deletes rows of the merged record for good: they go with a parent that is never restored.
func dropRows[T record.Model](tx *record.Tx, condition string, arguments ...any) error {
	values := map[string]any{"deleted_at": tx.Now, "is_deleted_with_parent": true}
	return record.UpdateDerived[T](tx, values, condition, arguments...)
}

// dropDoubles drops each row of the merged record that equals a row of the kept one in the SQL
// expression identity. column holds the id of either record.
func dropDoubles[T record.Model](tx *record.Tx, ids pair, column, identity string) error {
	keptRows := record.QueryWithDeleted[T](tx).Select(identity).Where(column+" = ? AND deleted_at IS NULL", ids.keptID)
	return dropRows[T](tx, column+" = ? AND deleted_at IS NULL AND ("+identity+") IN (?)", ids.mergedID, keptRows)
}

// countReferences returns, by table, the number of rows that refer to id in any of references.
func countReferences(scope *record.Scope, references []reference, id uuid.UUID) (map[string]int, error) {
	conditions := map[string]*gorm.DB{}
	for _, each := range references {
		if conditions[each.table] == nil {
			conditions[each.table] = scope.DB().Where(each.condition, id)
		} else {
			conditions[each.table] = conditions[each.table].Or(each.condition, id)
		}
	}
	counts := map[string]int{}
	for _, table := range countedTables {
		if conditions[table] == nil {
			continue
		}
		var rowCount int64
		if err := scope.Table(table).Where(isPresent).Where(conditions[table]).Count(&rowCount).Error; err != nil {
			return nil, fmt.Errorf("count %s of record %s: %w", table, id, err)
		}
		if rowCount > 0 {
			counts[table] = int(rowCount)
		}
	}
	return counts, nil
}

// countedTables are those that a preview reports. None holds rows that are private to a user.
var countedTables = []string{
	"employments", "activities", "sales", "sale_participants", "correspondence", "documents",
	"connections", "favours", "acquaintances", "feeds", "organizations",
}
