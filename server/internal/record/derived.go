package record

import (
	"fmt"
	"maps"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"entente/server/internal/database"
)

// UpdateDerived sets columns of the tenant's records, deleted or not, that meet an SQL condition.
// It is for side effects: it runs no rule, writes no history and keeps updatedAt. A value may be a
// gorm.Expr.
func UpdateDerived[T Model](tx *Tx, values map[string]any, condition string, arguments ...any) error {
	target := getTable[T](tx.store)
	assignments := maps.Clone(values)
	assignments["sync_timestamp"] = tx.Now

	var rows []struct {
		ID        uuid.UUID
		UpdatedAt database.Instant
		DeletedAt *database.Instant
	}
	returning := clause.Returning{Columns: []clause.Column{{Name: "id"}, {Name: "updated_at"}, {Name: "deleted_at"}}}
	// UpdateColumns, unlike Updates, does not touch updated_at.
	err := tx.Table(target.tableName).Model(&rows).Clauses(returning).
		Where(condition, arguments...).UpdateColumns(assignments).Error
	if err != nil {
		return fmt.Errorf("update derived columns of %s: %w", target.Name, err)
	}
	for _, row := range rows {
		tx.logWrite(recordKey{target.Name, row.ID}, &row.UpdatedAt, row.DeletedAt == nil)
	}
	return nil
}

// DeleteWithParent deletes the undeleted records that meet an SQL condition, because a record that
// they belong to is deleted. Like UpdateDerived, it runs no rule.
func DeleteWithParent[T Model](tx *Tx, condition string, arguments ...any) error {
	values := map[string]any{"deleted_at": tx.Now, "is_deleted_with_parent": true}
	return UpdateDerived[T](tx, values, "deleted_at IS NULL AND ("+condition+")", arguments...)
}

// RestoreWithParent undoes DeleteWithParent for the records that meet an SQL condition. A record
// that a user deleted stays deleted.
func RestoreWithParent[T Model](tx *Tx, condition string, arguments ...any) error {
	values := map[string]any{"deleted_at": gorm.Expr("NULL"), "is_deleted_with_parent": false}
	return UpdateDerived[T](tx, values, "is_deleted_with_parent AND ("+condition+")", arguments...)
}

// CascadeFromParent adds the rule that deletes and restores each Child together with the Parent to
// which parentColumn refers. It is called during start-up.
func CascadeFromParent[Child, Parent Model](store *Store, parentColumn string) {
	AfterWrite(store, func(tx *Tx, change Change[Parent]) error {
		switch parentID := GetBase(change.Current).ID; change.Action {
		case ActionDelete:
			return DeleteWithParent[Child](tx, parentColumn+" = ?", parentID)
		case ActionRestore:
			return RestoreWithParent[Child](tx, parentColumn+" = ?", parentID)
		default:
			return nil
		}
	})
}
