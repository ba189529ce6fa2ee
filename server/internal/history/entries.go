package history

import (
	"encoding/json"
	"fmt"
	"maps"

	"github.com/google/uuid"

	"entente/server/internal/database"
	"entente/server/internal/record"
)

// entry is the HistoryEntry schema.
type entry struct {
	ID        int64                         `json:"id,string"`
	Entity    string                        `json:"entity"`
	Action    string                        `json:"action"`
	ChangedBy *uuid.UUID                    `json:"changedBy"`
	ChangedAt database.Instant              `json:"changedAt"`
	Fields    database.Map[json.RawMessage] `json:"fields"`
	Record    record.FieldValues            `json:"record"`
}

// buildEntries gives each change its record as it then was, so that an old amount keeps its currency
// and an employment its role.
func (h *Handler) buildEntries(scope *record.Scope, changes []change) ([]entry, error) {
	recordsByEntity, err := h.loadRecords(scope, changes)
	if err != nil {
		return nil, err
	}
	entries := make([]entry, 0, len(changes))
	for _, each := range changes {
		stored, isFound := recordsByEntity[each.Entity][each.RecordID]
		if !isFound {
			continue
		}
		values, err := encodeFields(stored)
		if err != nil {
			return nil, fmt.Errorf("encode %s %s: %w", each.Entity, each.RecordID, err)
		}
		maps.Copy(values, each.ReplacedValues)
		entries = append(entries, entry{each.ID, each.Entity, each.Action, each.ChangedBy, each.ChangedAt, each.Fields, values})
	}
	return entries, nil
}

func (h *Handler) loadRecords(scope *record.Scope, changes []change) (map[string]map[uuid.UUID]record.StoredRecord, error) {
	idsByEntity := map[string][]uuid.UUID{}
	for _, each := range changes {
		idsByEntity[each.Entity] = append(idsByEntity[each.Entity], each.RecordID)
	}
	recordsByEntity := map[string]map[uuid.UUID]record.StoredRecord{}
	for entity, ids := range idsByEntity {
		resource, err := h.getResource(entity)
		if err != nil {
			return nil, err
		}
		if recordsByEntity[entity], err = resource.LoadWithDeleted(scope, ids); err != nil {
			return nil, err
		}
	}
	return recordsByEntity, nil
}

func encodeFields(stored record.StoredRecord) (record.FieldValues, error) {
	encoded, err := json.Marshal(stored.JSON)
	if err != nil {
		return nil, err
	}
	var values record.FieldValues
	err = json.Unmarshal(encoded, &values)
	return values, err
}
