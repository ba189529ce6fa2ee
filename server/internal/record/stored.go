package record

import (
	"errors"
	"fmt"
	"net/http"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"entente/server/internal/apperror"
	"entente/server/internal/database"
)

// StoredRecord is a record, deleted or not, for code that does not know its model type.
type StoredRecord struct {
	JSON JSON
	// ListReferences returns the ids in the field jsonName, which is of a type that CheckReference takes.
	ListReferences func(jsonName string) []uuid.UUID
	// CanRestore reports whether the permission rule lets the caller restore the record. Validation
	// may still refuse the restore.
	CanRestore func() (bool, error)
}

func (t *table[T]) QueryWithDeleted(scope *Scope) *gorm.DB {
	return QueryWithDeleted[T](scope)
}

func (t *table[T]) LoadWithDeleted(scope *Scope, ids []uuid.UUID) (map[uuid.UUID]StoredRecord, error) {
	models, err := t.load(QueryWithDeleted[T](scope).Where("id = ANY(?)", database.UUIDArray(ids)).Omit("search_text", "html"))
	if err != nil {
		return nil, fmt.Errorf("load %d %s with deleted ones: %w", len(ids), t.Name, err)
	}
	records := make(map[uuid.UUID]StoredRecord, len(models))
	for _, model := range models {
		records[GetBase(model).ID] = StoredRecord{
			JSON: ToJSON(model),
			ListReferences: func(jsonName string) []uuid.UUID {
				return getReferencedIDs(t.fields.getByJSONName(jsonName), model)
			},
			CanRestore: func() (bool, error) { return t.canRestore(scope, model) },
		}
	}
	return records, nil
}

func (t *table[T]) canRestore(scope *Scope, deleted *T) (bool, error) {
	restored := *deleted
	GetBase(&restored).DeletedAt = nil
	// A permission rule only reads, so it needs neither a database transaction nor the tenant's clock.
	tx := &Tx{Scope: *scope, state: newTransactionState()}
	err := t.Authorize(tx, Change[T]{Action: ActionRestore, Previous: deleted, Current: &restored})
	if refusal, isRefusal := errors.AsType[*apperror.Error](err); isRefusal {
		return refusal.Status != http.StatusForbidden, nil
	}
	return err == nil, err
}
