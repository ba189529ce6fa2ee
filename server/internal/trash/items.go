package trash

import (
	"fmt"
	"slices"

	"github.com/google/uuid"

	"entente/server/internal/database"
	"entente/server/internal/record"
)

// deletedRecord is the TrashRecord schema.
type deletedRecord struct {
	Entity     string      `json:"entity"`
	Record     record.JSON `json:"record"`
	CanRestore bool        `json:"canRestore"`
}

// item is the TrashItem schema.
type item struct {
	deletedRecord
	Prerequisites []deletedRecord `json:"prerequisites"`
}

// loadItems keeps the order of keys. It leaves out a record that the caller can no longer see.
func (r reader) loadItems(keys []key) ([]item, error) {
	idsByEntity := map[string][]uuid.UUID{}
	for _, each := range keys {
		idsByEntity[each.Entity] = append(idsByEntity[each.Entity], each.ID)
	}
	itemsByEntity := map[string]map[uuid.UUID]item{}
	for entity, ids := range idsByEntity {
		var err error
		if itemsByEntity[entity], err = r.loadEntityItems(entity, ids); err != nil {
			return nil, err
		}
	}
	items := make([]item, 0, len(keys))
	for _, each := range keys {
		if found, isFound := itemsByEntity[each.Entity][each.ID]; isFound {
			items = append(items, found)
		}
	}
	return items, nil
}

func (r reader) loadEntityItems(entity string, ids []uuid.UUID) (map[uuid.UUID]item, error) {
	records, err := r.getResource(entity).LoadWithDeleted(r.scope, ids)
	if err != nil {
		return nil, err
	}
	prerequisites, err := r.loadPrerequisites(entity, records)
	if err != nil {
		return nil, err
	}
	items := make(map[uuid.UUID]item, len(records))
	for id, stored := range records {
		canRestore, err := stored.CanRestore()
		if err != nil {
			return nil, fmt.Errorf("authorize restore of %s %s: %w", entity, id, err)
		}
		items[id] = item{deletedRecord{entity, stored.JSON, canRestore}, append([]deletedRecord{}, prerequisites[id]...)}
	}
	return items, nil
}

// loadPrerequisites returns, by record id, the parents that are in the trash, each after its own.
func (r reader) loadPrerequisites(entity string, records map[uuid.UUID]record.StoredRecord) (map[uuid.UUID][]deletedRecord, error) {
	source, _ := findKind(entity)
	prerequisites := map[uuid.UUID][]deletedRecord{}
	for _, parent := range source.parents {
		deletedParents, err := r.loadDeletedParents(parent, records)
		if err != nil {
			return nil, err
		}
		for id, stored := range records {
			for _, parentID := range stored.ListReferences(parent.jsonName) {
				if found, isDeleted := deletedParents[parentID]; isDeleted {
					prerequisites[id] = slices.Concat(prerequisites[id], found.Prerequisites, []deletedRecord{found.deletedRecord})
				}
			}
		}
	}
	return prerequisites, nil
}

func (r reader) loadDeletedParents(parent reference, records map[uuid.UUID]record.StoredRecord) (map[uuid.UUID]item, error) {
	var parentIDs database.UUIDArray
	for _, stored := range records {
		parentIDs = append(parentIDs, stored.ListReferences(parent.jsonName)...)
	}
	parentKind, _ := findKind(parent.entity)
	var deletedIDs []uuid.UUID
	if err := r.queryKind(parentKind).Where("id = ANY(?)", parentIDs).Select("id").Scan(&deletedIDs).Error; err != nil {
		return nil, fmt.Errorf("find deleted %s: %w", parent.entity, err)
	}
	if len(deletedIDs) == 0 {
		return nil, nil
	}
	return r.loadEntityItems(parent.entity, deletedIDs)
}
