package record

import (
	"fmt"
	"slices"

	"github.com/google/uuid"

	"entente/server/internal/apperror"
	"entente/server/internal/database"
)

// A model with this column, of type *uuid.UUID, can be merged into another record of its entity.
const mergedIntoColumn = "merged_into_id"

// ActionMerge is the history entry of a record into which another was merged. No rule sees it.
const ActionMerge Action = "merge"

// MarkMerged records that the deleted record mergedID, titled mergedTitle, lives on as keptID. The
// records that were merged into it earlier follow, so that one lookup always finds the kept record.
func MarkMerged[T Model](tx *Tx, keptID, mergedID uuid.UUID, mergedTitle string) error {
	tx.state.history = append(tx.state.history, historyEntry{
		Entity: getTable[T](tx.store).Name, RecordID: keptID, Action: ActionMerge,
		Fields: map[string]fieldChange{"mergedRecord": {Old: mergedTitle}},
	})
	return UpdateDerived[T](tx, map[string]any{mergedIntoColumn: keptID}, "(id = ? OR merged_into_id = ?)", mergedID, mergedID)
}

// ResolveMergedID returns the id of the T into which id was merged, and otherwise id.
func ResolveMergedID[T Model](tx *Tx, id uuid.UUID) (uuid.UUID, error) {
	target := getTable[T](tx.store)
	key := recordKey{target.Name, id}
	if tx.state.isLive[key] {
		return id, nil
	}
	var rows []struct {
		IsLive       bool
		MergedIntoID *uuid.UUID
	}
	err := tx.Table(target.tableName).Select("deleted_at IS NULL AS is_live, merged_into_id").Where("id = ?", id).Scan(&rows).Error
	if err != nil {
		return id, fmt.Errorf("resolve merged %s %s: %w", target.Name, id, err)
	}
	if len(rows) == 0 {
		return id, nil
	}
	// The reference check that follows then needs no query of its own.
	tx.state.isLive[key] = rows[0].IsLive
	if rows[0].MergedIntoID != nil {
		return *rows[0].MergedIntoID, nil
	}
	return id, nil
}

// FollowMerges makes every write of a T replace the id of a merged Target in column with that of the
// kept one, before any other rule. It is called during start-up.
func FollowMerges[Target, T Model](store *Store, column string) {
	source := getOrAddTable[T](store)
	referenceField, ok := source.fields.byColumn[column]
	if !ok {
		panic(fmt.Sprintf("table %s has no column %q", source.tableName, column))
	}
	source.mergeRedirects = append(source.mergeRedirects, func(tx *Tx, change Change[T]) error {
		if change.Previous != nil && !referenceField.differs(change.Previous, change.Current) {
			return nil
		}
		ids := getReferencedIDs(referenceField, change.Current)
		resolvedIDs := make(database.List[uuid.UUID], len(ids))
		for index, id := range ids {
			var err error
			if resolvedIDs[index], err = ResolveMergedID[Target](tx, id); err != nil {
				return err
			}
		}
		if !slices.Equal(ids, resolvedIDs) {
			setReferencedIDs(referenceField, change.Current, resolvedIDs)
		}
		return nil
	})
}

func setReferencedIDs(referenceField *field, model any, ids database.List[uuid.UUID]) {
	switch target := referenceField.getValue(model).Addr().Interface().(type) {
	case *uuid.UUID:
		*target = ids[0]
	case **uuid.UUID:
		*target = &ids[0]
	case *database.List[uuid.UUID]:
		*target = database.Deduplicate(ids)
	}
}

// getMergedIntoID returns nil unless model has been merged into another record.
func (t *table[T]) getMergedIntoID(model *T) *uuid.UUID {
	mergedIntoField, ok := t.fields.byColumn[mergedIntoColumn]
	if !ok {
		return nil
	}
	return mergedIntoField.getValue(model).Interface().(*uuid.UUID)
}

// getForPatch is Get, except that a merged record answers a 409 whose currentRecord is the kept one.
// The client can then offer to apply its edit there.
func (t *table[T]) getForPatch(tx *Tx, id uuid.UUID) (*T, error) {
	model, err := GetWithDeleted[T](tx, id)
	if err != nil || GetBase(model).DeletedAt == nil {
		return model, err
	}
	keptID := t.getMergedIntoID(model)
	if keptID == nil {
		return nil, apperror.NotFound(t.Noun)
	}
	kept, err := Get[T](tx, *keptID)
	if err != nil {
		return nil, err
	}
	return nil, apperror.Conflict(kept)
}

// RequireUnmerged returns a 422 for a record that has been merged into another.
func RequireUnmerged[T Model](reader Reader, model *T) error {
	source := getTable[T](reader.GetScope().store)
	keptID := source.getMergedIntoID(model)
	if keptID == nil {
		return nil
	}
	refusal := apperror.Refused("merged", "This "+source.Noun+" has been merged into another.")
	refusal.ExistingRecordID = keptID
	return refusal
}
