package record

import (
	"encoding/hex"
	"encoding/json"
	"fmt"
	"strconv"
	"strings"

	"github.com/google/uuid"
)

// BatchSize is the number of records that one transaction should write at most, so that it does not
// hold the tenant's clock for long.
const BatchSize = 500

// Batch writes many records of one entity with one statement. Rules and change history apply as
// they do to Create and Update, with Change.IsBulk set.
//
// Create and Update return a refusal at once and queue nothing, so a caller can skip that record and
// continue. Queued records are invisible to queries and reference checks until Flush.
type Batch[T Model] struct {
	tx        *Tx
	table     *table[T]
	pending   []*pendingWrite[T]
	queuedIDs map[uuid.UUID]bool
}

// NewBatch returns an empty batch.
func NewBatch[T Model](tx *Tx) *Batch[T] {
	return &Batch[T]{tx: tx, table: getTable[T](tx.store), queuedIDs: map[uuid.UUID]bool{}}
}

// Create queues the insert of model and fills in its Base.
func (b *Batch[T]) Create(model *T) error {
	return b.add(newCreation(b.tx, model))
}

// Update queues the change from previous, as read in this transaction, to current. current must not
// share a modified slice or map with previous. A record can be queued once per Flush.
func (b *Batch[T]) Update(previous, current *T) error {
	*GetBase(current) = *GetBase(previous)
	return b.add(Change[T]{Action: ActionUpdate, Previous: previous, Current: current})
}

func (b *Batch[T]) add(change Change[T]) error {
	base := GetBase(change.Current)
	if base.TenantID != b.tx.Principal.TenantID || b.queuedIDs[base.ID] {
		return fmt.Errorf("%s %s is already queued or was not read in this tenant", b.table.Name, base.ID)
	}
	change.IsBulk = true
	pending, err := b.table.prepare(b.tx, change)
	if err != nil || pending == nil {
		return err
	}
	b.pending = append(b.pending, pending)
	b.queuedIDs[base.ID] = true
	return nil
}

// Flush writes the queued records, runs the rules that follow a write, and empties the batch.
func (b *Batch[T]) Flush() error {
	pending := b.pending
	b.pending = nil
	clear(b.queuedIDs)

	var created, updated []*T
	for _, write := range pending {
		if write.Action == ActionCreate {
			created = append(created, write.Current)
		} else {
			updated = append(updated, write.Current)
		}
	}
	// Updates go first, because one may release a unique value that a new record takes.
	if err := b.execute(b.table.buildBulkUpdate(), updated); err != nil {
		return fmt.Errorf("update %d %s: %w", len(updated), b.table.Name, err)
	}
	if err := b.execute(b.table.buildBulkInsert(), created); err != nil {
		return fmt.Errorf("insert %d %s: %w", len(created), b.table.Name, err)
	}
	for _, write := range pending {
		b.table.logWrite(b.tx, write)
	}
	for _, write := range pending {
		if err := runRules(b.tx, write.Change, b.table.afterWrite); err != nil {
			return err
		}
	}
	return nil
}

// execute binds models to statement as one JSON array of objects that are keyed by column name.
func (b *Batch[T]) execute(statement string, models []*T) error {
	if len(models) == 0 {
		return nil
	}
	rows := make([]map[string]any, len(models))
	for index, model := range models {
		rows[index] = make(map[string]any, len(b.table.fields.all))
		for _, column := range b.table.fields.all {
			value := column.getValue(model).Interface()
			if binary, ok := value.([]byte); ok && binary != nil {
				value = `\x` + hex.EncodeToString(binary)
			}
			rows[index][column.column] = value
		}
	}
	encoded, err := json.Marshal(rows)
	if err != nil {
		return fmt.Errorf("encode rows: %w", err)
	}
	return b.tx.db.Exec(statement, string(encoded)).Error
}

func (t *table[T]) buildBulkInsert() string {
	columns := make([]string, len(t.fields.all))
	for index, column := range t.fields.all {
		columns[index] = strconv.Quote(column.column)
	}
	return fmt.Sprintf("INSERT INTO %[1]s (%[2]s) SELECT %[2]s FROM json_populate_recordset(NULL::%[1]s, ?)",
		t.tableName, strings.Join(columns, ", "))
}

func (t *table[T]) buildBulkUpdate() string {
	assignments := make([]string, len(t.fields.all))
	for index, column := range t.fields.all {
		assignments[index] = fmt.Sprintf("%[1]q = source.%[1]q", column.column)
	}
	return fmt.Sprintf(`
		UPDATE %[1]s AS target SET %[2]s
		FROM json_populate_recordset(NULL::%[1]s, ?) AS source
		WHERE target.tenant_id = source.tenant_id AND target.id = source.id`,
		t.tableName, strings.Join(assignments, ", "))
}
