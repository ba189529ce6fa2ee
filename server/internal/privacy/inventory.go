package privacy

import (
	"cmp"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"

	"entente/server/internal/database"
	"entente/server/internal/record"
)

// heldRows is a holding with the keys of its rows.
type heldRows struct {
	holding
	keys database.UUIDArray
}

// inventory is what a list of holdings selects for one person.
type inventory struct {
	// sets has the holdings with at least one row, in their order.
	sets       []heldRows
	parameters map[string]any
}

func (h holding) getKeyColumn() string {
	return cmp.Or(h.keyColumn, "id")
}

func (h holding) isErased() bool {
	return h.unlink == ""
}

// getEntityName returns the name of the entity that tableName stores, if it stores one.
func getEntityName(tableName string) string {
	return strings.ReplaceAll(tableName, "_", "-")
}

func loadPersonInventory(scope *record.Scope, subject *person) (*inventory, error) {
	return loadInventory(scope, holdings, map[string]any{"contacts": subject.listContactIDs(), "emails": subject.listOwnEmails()})
}

func loadInventory(scope *record.Scope, source []holding, parameters map[string]any) (*inventory, error) {
	loaded := &inventory{parameters: parameters}
	var erasedKeys database.UUIDArray
	parameters["tenant"], parameters["erased"] = scope.Principal.TenantID, erasedKeys
	for _, each := range source {
		statement := fmt.Sprintf("SELECT %s FROM %s WHERE tenant_id = @tenant AND (%s)", each.getKeyColumn(), each.table, each.condition)
		var keys database.UUIDArray
		if err := scope.DB().Raw(statement, parameters).Scan(&keys).Error; err != nil {
			return nil, fmt.Errorf("find %s of a person: %w", each.name, err)
		}
		if each.isErased() {
			erasedKeys = append(erasedKeys, keys...)
		}
		parameters[each.name], parameters["erased"] = keys, erasedKeys
		if len(keys) > 0 {
			loaded.sets = append(loaded.sets, heldRows{each, keys})
		}
	}
	return loaded, nil
}

// getKeys returns the keys of the holding called name.
func (i *inventory) getKeys(name string) database.UUIDArray {
	return i.parameters[name].(database.UUIDArray)
}

// indexKeys returns the keys of all rows as a set.
func (i *inventory) indexKeys() map[uuid.UUID]bool {
	isHeld := map[uuid.UUID]bool{}
	for _, set := range i.sets {
		for _, key := range set.keys {
			isHeld[key] = true
		}
	}
	return isHeld
}

// listShownSets leaves out the holdings that are neither shown nor exported.
func (i *inventory) listShownSets() []heldRows {
	return slices.DeleteFunc(slices.Clone(i.sets), func(set heldRows) bool { return set.title == "" })
}

// erase unlinks the rows that stay, deletes the others, and queues the deletion of their files.
func (i *inventory) erase(tx *record.Tx) error {
	for _, set := range i.sets {
		if set.isErased() {
			continue
		}
		if err := updateRows(tx, set.table, set.unlink, set.buildKeyCondition(), i.parameters); err != nil {
			return fmt.Errorf("unlink %s: %w", set.name, err)
		}
	}
	for _, set := range slices.Backward(i.sets) {
		if !set.isErased() {
			continue
		}
		if err := i.deleteRows(tx, set); err != nil {
			return fmt.Errorf("delete %s: %w", set.name, err)
		}
	}
	return nil
}

func (h holding) buildKeyCondition() string {
	return fmt.Sprintf("%s = ANY(@%s)", h.getKeyColumn(), h.name)
}

func (i *inventory) deleteRows(tx *record.Tx, set heldRows) error {
	rows := fmt.Sprintf("%s WHERE tenant_id = @tenant AND %s", set.table, set.buildKeyCondition())
	if set.storagePaths != "" {
		var paths []string
		statement := fmt.Sprintf("SELECT jsonb_array_elements_text(%s) FROM %s", set.storagePaths, rows)
		if err := tx.DB().Raw(statement, i.parameters).Scan(&paths).Error; err != nil {
			return err
		}
		if err := enqueueFileDeletions(tx, paths); err != nil {
			return err
		}
	}
	return tx.DB().Exec("DELETE FROM "+rows, i.parameters).Error
}

// updateRows runs no rule and writes no history, which would keep the old values. It moves the
// updatedAt of an entity, so that an edit of the earlier version conflicts and cannot put them back.
func updateRows(tx *record.Tx, tableName, assignments, condition string, parameters map[string]any) error {
	parameters["tenant"], parameters["now"] = tx.Principal.TenantID, tx.Now
	if _, isEntity := tx.FindTable(getEntityName(tableName)); isEntity {
		assignments += ", updated_at = @now, sync_timestamp = @now"
		tx.Announce(getEntityName(tableName))
	}
	statement := fmt.Sprintf("UPDATE %s SET %s WHERE tenant_id = @tenant AND %s", tableName, assignments, condition)
	return tx.DB().Exec(statement, parameters).Error
}
