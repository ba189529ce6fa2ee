package record

import (
	"encoding/json"
	"fmt"

	"github.com/google/uuid"
)

// historyEntry is a row of record_changes. The JSON names are the column names.
type historyEntry struct {
	Entity   string                 `json:"entity"`
	RecordID uuid.UUID              `json:"record_id"`
	Action   Action                 `json:"action"`
	Fields   map[string]fieldChange `json:"fields"`
}

type fieldChange struct {
	Old any `json:"old"`
	New any `json:"new"`
}

func newHistoryEntry[T Model](entityName string, pending *pendingWrite[T]) historyEntry {
	fields := map[string]fieldChange{}
	for _, changed := range pending.changedFields {
		if !changed.isDerived {
			fields[changed.jsonName] = fieldChange{
				Old: changed.getValue(pending.Previous).Interface(),
				New: changed.getValue(pending.Current).Interface(),
			}
		}
	}
	return historyEntry{entityName, GetBase(pending.Current).ID, pending.Action, fields}
}

// flushHistory inserts the transaction's history with one statement.
func (tx *Tx) flushHistory() error {
	if len(tx.state.history) == 0 {
		return nil
	}
	encoded, err := json.Marshal(tx.state.history)
	if err != nil {
		return fmt.Errorf("encode change history: %w", err)
	}
	const statement = `
		INSERT INTO record_changes (tenant_id, changed_by, changed_at, entity, record_id, action, fields)
		SELECT ?, ?, ?, entity, record_id, action, fields
		FROM jsonb_to_recordset(?) AS entry (entity text, record_id uuid, action text, fields jsonb)`
	err = tx.db.Exec(statement, tx.Principal.TenantID, tx.getAuthorID(), tx.Now, string(encoded)).Error
	if err != nil {
		return fmt.Errorf("insert change history: %w", err)
	}
	return nil
}
