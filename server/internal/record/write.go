package record

import (
	"fmt"
	"slices"

	"github.com/google/uuid"

	"entente/server/internal/apperror"
	"entente/server/internal/database"
)

// pendingWrite is a change that has passed its rules and has its timestamps.
type pendingWrite[T Model] struct {
	Change[T]
	changedFields []*field
}

// Create inserts model and fills in its Base. A zero ID is replaced by a new one.
func Create[T Model](tx *Tx, model *T) error {
	return getTable[T](tx.store).write(tx, newCreation(tx, model))
}

// Update stores the fields in which model differs from the stored record, and refreshes its Base.
// model must have been read in tx, after the last write to that record.
func Update[T Model](tx *Tx, model *T) error {
	previous, err := Get[T](tx, GetBase(model).ID)
	if err != nil {
		return err
	}
	*GetBase(model) = *GetBase(previous)
	return getTable[T](tx.store).write(tx, Change[T]{Action: ActionUpdate, Previous: previous, Current: model})
}

// Delete soft-deletes a record. Deleting a deleted record does nothing.
func Delete[T Model](tx *Tx, id uuid.UUID) error {
	previous, err := GetWithDeleted[T](tx, id)
	if err != nil || GetBase(previous).DeletedAt != nil {
		return err
	}
	current := *previous
	GetBase(&current).DeletedAt = new(tx.Now)
	return getTable[T](tx.store).write(tx, Change[T]{Action: ActionDelete, Previous: previous, Current: &current})
}

// Restore undoes Delete and returns the record. Restoring an undeleted record does nothing.
func Restore[T Model](tx *Tx, id uuid.UUID) (*T, error) {
	previous, err := GetWithDeleted[T](tx, id)
	if err != nil || GetBase(previous).DeletedAt == nil {
		return previous, err
	}
	if err := RequireUnmerged(tx, previous); err != nil {
		return nil, err
	}
	current := *previous
	GetBase(&current).DeletedAt = nil
	GetBase(&current).IsDeletedWithParent = false
	change := Change[T]{Action: ActionRestore, Previous: previous, Current: &current}
	if err := getTable[T](tx.store).write(tx, change); err != nil {
		return nil, err
	}
	return &current, nil
}

// CheckUpdatedAt returns the 409 unless updatedAt, which the client last read, is that of stored.
func CheckUpdatedAt[T Model](stored *T, updatedAt database.Instant) error {
	if GetBase(stored).UpdatedAt.Equal(updatedAt.Time) {
		return nil
	}
	return apperror.Conflict(stored)
}

func newCreation[T Model](tx *Tx, model *T) Change[T] {
	base := GetBase(model)
	id := base.ID
	if id == uuid.Nil {
		// Version 7 ids are ordered by time, which keeps index inserts local.
		id = uuid.Must(uuid.NewV7())
	}
	*base = Base{
		TenantID:      tx.Principal.TenantID,
		ID:            id,
		CreatedAt:     tx.Now,
		UpdatedAt:     tx.Now,
		SyncTimestamp: tx.Now,
		CreatedBy:     tx.getAuthorID(),
		UpdatedBy:     tx.getAuthorID(),
	}
	if ownerID := getOwnerField(model); ownerID != nil && *ownerID == uuid.Nil {
		*ownerID = tx.Principal.UserID
	}
	return Change[T]{Action: ActionCreate, Current: model}
}

func (t *table[T]) write(tx *Tx, change Change[T]) error {
	pending, err := t.prepare(tx, change)
	if err != nil || pending == nil {
		return err
	}
	if change.Action == ActionCreate {
		err = tx.db.Create(change.Current).Error
	} else {
		err = t.updateRow(tx, pending)
	}
	if database.IsUniqueViolation(err, t.tableName+"_pkey") {
		return apperror.Refused("duplicate_id", "This "+t.Noun+" has already been saved.")
	}
	if err != nil {
		return fmt.Errorf("%s %s %s: %w", change.Action, t.Name, GetBase(change.Current).ID, err)
	}
	t.logWrite(tx, pending)
	return runRules(tx, change, t.afterWrite)
}

// prepare runs the rules that precede a write and sets the timestamps. It returns nil for an update
// that changes nothing.
func (t *table[T]) prepare(tx *Tx, change Change[T]) (*pendingWrite[T], error) {
	if err := t.runBeforeWrite(tx, change); err != nil {
		return nil, err
	}
	pending := &pendingWrite[T]{Change: change}
	if change.Action == ActionCreate {
		return pending, nil
	}
	pending.changedFields = t.fields.findChanged(change.Previous, change.Current)
	if change.Action == ActionUpdate && len(pending.changedFields) == 0 {
		return nil, nil
	}

	base := GetBase(change.Current)
	base.SyncTimestamp = tx.Now
	if pending.hasEditedField() {
		base.UpdatedAt = tx.Now
	}
	if pending.hasEditedField() || change.Action != ActionUpdate {
		base.UpdatedBy = tx.getAuthorID()
	}
	return pending, nil
}

func (p *pendingWrite[T]) hasEditedField() bool {
	return slices.ContainsFunc(p.changedFields, func(changed *field) bool { return !changed.isDerived })
}

func (t *table[T]) runBeforeWrite(tx *Tx, change Change[T]) error {
	if err := runRules(tx, change, t.mergeRedirects); err != nil {
		return err
	}
	if !tx.IsPrivileged() {
		if err := t.Authorize(tx, change); err != nil {
			return err
		}
	}
	if err := checkOwnerChange(tx, change); err != nil {
		return err
	}
	if t.Validate != nil && change.Action != ActionDelete {
		if err := t.Validate(tx, change); err != nil {
			return err
		}
	}
	return runRules(tx, change, t.beforeWrite)
}

func runRules[T Model](tx *Tx, change Change[T], rules []Rule[T]) error {
	for _, rule := range rules {
		if err := rule(tx, change); err != nil {
			return err
		}
	}
	return nil
}

func (t *table[T]) updateRow(tx *Tx, pending *pendingWrite[T]) error {
	base := GetBase(pending.Current)
	columns := []string{"updated_at", "updated_by", "sync_timestamp", "deleted_at", "is_deleted_with_parent"}
	for _, changed := range pending.changedFields {
		columns = append(columns, changed.column)
	}
	// Select makes GORM write zero values too. The model's primary key is (tenant_id, id).
	result := tx.db.Model(pending.Current).Select(columns).Updates(pending.Current)
	if result.Error == nil && result.RowsAffected != 1 {
		return fmt.Errorf("update of id %s affected %d rows", base.ID, result.RowsAffected)
	}
	return result.Error
}

func (t *table[T]) logWrite(tx *Tx, pending *pendingWrite[T]) {
	base := GetBase(pending.Current)
	var previousUpdatedAt *database.Instant
	if pending.Previous != nil {
		previousUpdatedAt = new(GetBase(pending.Previous).UpdatedAt)
	}
	tx.logWrite(recordKey{t.Name, base.ID}, previousUpdatedAt, base.DeletedAt == nil)
	t.logOwnerChange(tx, pending.Change)
	if t.hasHistory() && (pending.Action != ActionUpdate || pending.hasEditedField()) {
		tx.state.history = append(tx.state.history, newHistoryEntry(t.Name, pending))
	}
}
