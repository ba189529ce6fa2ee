package importer

import (
	"fmt"
	"time"

	"github.com/google/uuid"

	"entente/server/internal/database"
	"entente/server/internal/importmap"
	"entente/server/internal/record"
)

// recordSet holds the latest version of each record that the rows of a batch can match, and queues
// their writes.
type recordSet[T record.Model] struct {
	byID map[uuid.UUID]*T
	// writes is nil in a preview.
	writes   *record.Batch[T]
	isQueued map[uuid.UUID]bool
}

// newRecordSet returns a set with the records, deleted or not, that rows name by id.
func newRecordSet[T record.Model](current *batch, rows []*rowResult) (*recordSet[T], error) {
	set := &recordSet[T]{byID: map[uuid.UUID]*T{}, isQueued: map[uuid.UUID]bool{}}
	if current.tx != nil {
		set.writes = record.NewBatch[T](current.tx)
	}
	var ids []uuid.UUID
	for _, row := range rows {
		if id, err := uuid.Parse(row.Values["id"]); err == nil {
			ids = append(ids, id)
		}
	}
	if len(ids) == 0 {
		return set, nil
	}
	var models []T
	if err := record.QueryWithDeleted[T](current.reader).Where("id = ANY(?)", database.UUIDArray(ids)).Find(&models).Error; err != nil {
		return nil, fmt.Errorf("load %d records by exported id: %w", len(ids), err)
	}
	set.addAll(models)
	return set, nil
}

func (set *recordSet[T]) addAll(models []T) {
	for index := range models {
		set.byID[record.GetBase(&models[index]).ID] = &models[index]
	}
}

// findExported returns the record whose id the row carries, or nil. It refuses the row when the
// record was deleted or edited after the export.
func (set *recordSet[T]) findExported(row *rowResult) (*T, error) {
	id, parseErr := uuid.Parse(row.Values["id"])
	found := set.byID[id]
	switch {
	case parseErr != nil || found == nil:
		// An id from another workspace names nothing here, so the row is matched like any other.
		return nil, nil //nolint:nilerr // See above.
	case record.GetBase(found).DeletedAt != nil:
		return nil, newRowError("It was deleted in Entente after this file was exported.")
	default:
		return found, checkVersion(row, record.GetBase(found).UpdatedAt.Time)
	}
}

func checkVersion(row *rowResult, updatedAt time.Time) error {
	if row.Values["version"] == "" {
		return nil
	}
	exportedVersion, err := importmap.ParseVersion(row.Values["version"])
	if err != nil {
		return newRowError("The %s cell was edited. Export the list again.", importmap.VersionHeader)
	}
	if updatedAt.After(exportedVersion) {
		return newRowError("It was changed in Entente after this file was exported, so it was not overwritten.")
	}
	return nil
}

// save queues the creation of current, or its update when previous is not nil.
func (set *recordSet[T]) save(previous, current *T) error {
	base := record.GetBase(current)
	if base.ID == uuid.Nil {
		base.ID = uuid.Must(uuid.NewV7())
	}
	if set.writes != nil {
		if err := set.queueWrite(previous, current); err != nil {
			return err
		}
	}
	set.byID[base.ID] = current
	set.isQueued[base.ID] = true
	return nil
}

func (set *recordSet[T]) queueWrite(previous, current *T) error {
	if previous == nil {
		return set.writes.Create(current)
	}
	// A record that occurs twice in a file is written twice.
	if set.isQueued[record.GetBase(previous).ID] {
		if err := set.flush(); err != nil {
			return err
		}
	}
	return set.writes.Update(previous, current)
}

func (set *recordSet[T]) flush() error {
	clear(set.isQueued)
	if set.writes == nil {
		return nil
	}
	if err := set.writes.Flush(); err != nil {
		// %v hides a refusal from forEachRow: after a failed write, the transaction must roll back.
		return fmt.Errorf("write queued records: %v", err) //nolint:errorlint // See above.
	}
	return nil
}
