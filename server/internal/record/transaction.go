package record

import (
	"fmt"
	"reflect"
	"slices"

	"github.com/google/uuid"

	"entente/server/internal/database"
)

// Tx is a write transaction of one tenant.
type Tx struct {
	Scope
	// Now is the tenant clock's value: the syncTimestamp of every record that the transaction writes.
	Now   database.Instant
	state *transactionState
}

// recordKey identifies a record within a tenant.
type recordKey struct {
	entity string
	id     uuid.UUID
}

// writeLog is what a transaction has done to one record.
type writeLog struct {
	previousUpdatedAt *database.Instant
	writeCount        int
}

// transactionState is shared by a Tx and its privileged copies.
type transactionState struct {
	writtenKeys    []recordKey
	writes         map[recordKey]writeLog
	history        []historyEntry
	ownerChanges   []OwnerChange
	announcedNames []string
	afterCommit    []func()
	// isLive caches reference checks, which stay valid because the clock excludes other writers.
	isLive map[recordKey]bool
	// loadedValues holds the results of LoadOnce.
	loadedValues map[reflect.Type]any
}

func newTransactionState() *transactionState {
	return &transactionState{writes: map[recordKey]writeLog{}, isLive: map[recordKey]bool{}, loadedValues: map[reflect.Type]any{}}
}

// LoadOnce calls load once per transaction and type V, so that a rule needs no query per record of a
// Batch. The result does not reflect later writes of tx.
func LoadOnce[V any](tx *Tx, load func() (V, error)) (V, error) {
	key := reflect.TypeFor[V]()
	if value, ok := tx.state.loadedValues[key].(V); ok {
		return value, nil
	}
	value, err := load()
	if err == nil {
		tx.state.loadedValues[key] = value
	}
	return value, err
}

// advanceClock locks the tenant's clock row until commit, so syncTimestamp follows commit order.
func (tx *Tx) advanceClock() error {
	const statement = `
		UPDATE tenant_clocks
		SET last_timestamp = GREATEST(
			date_trunc('milliseconds', clock_timestamp()), last_timestamp + interval '1 millisecond')
		WHERE tenant_id = ?
		RETURNING last_timestamp`
	if err := tx.db.Raw(statement, tx.Principal.TenantID).Row().Scan(&tx.Now); err != nil {
		return fmt.Errorf("advance clock of tenant %s: %w", tx.Principal.TenantID, err)
	}
	return nil
}

// Privileged returns the same transaction without permission rules and privacy, for the side
// effects of a write that was already authorized.
func (tx *Tx) Privileged() *Tx {
	privileged := *tx
	privileged.isPrivileged = true
	return &privileged
}

// AfterCommit runs callback once the transaction has committed, and never after a rollback.
func (tx *Tx) AfterCommit(callback func()) {
	tx.state.afterCommit = append(tx.state.afterCommit, callback)
}

// Announce publishes name after commit. A write announces its own entity.
func (tx *Tx) Announce(name string) {
	if !slices.Contains(tx.state.announcedNames, name) {
		tx.state.announcedNames = append(tx.state.announcedNames, name)
	}
}

// getAuthorID returns the value for created_by and updated_by.
func (tx *Tx) getAuthorID() *uuid.UUID {
	if tx.Principal.IsSystem() {
		return nil
	}
	return new(tx.Principal.UserID)
}

func (tx *Tx) logWrite(key recordKey, previousUpdatedAt *database.Instant, isLive bool) {
	entry, exists := tx.state.writes[key]
	if !exists {
		entry.previousUpdatedAt = previousUpdatedAt
		tx.state.writtenKeys = append(tx.state.writtenKeys, key)
	}
	entry.writeCount++
	tx.state.writes[key] = entry
	tx.state.isLive[key] = isLive
	tx.Announce(key.entity)
}

// LoadChangeSet returns the synced records that the transaction has written and the caller may see,
// in the order of their first write.
func (tx *Tx) LoadChangeSet() (ChangeSet, error) {
	idsByEntity := map[string][]uuid.UUID{}
	for _, key := range tx.state.writtenKeys {
		idsByEntity[key.entity] = append(idsByEntity[key.entity], key.id)
	}
	scope := tx.Scope
	scope.isPrivileged = false
	records := map[recordKey]any{}
	for entityName, ids := range idsByEntity {
		if err := tx.store.resources[entityName].loadSynced(&scope, ids, records); err != nil {
			return ChangeSet{}, err
		}
	}

	changes := make([]ChangedRecord, 0, len(records))
	for _, key := range tx.state.writtenKeys {
		if loaded, ok := records[key]; ok {
			changes = append(changes, ChangedRecord{
				Entity:            key.entity,
				Record:            ToJSON(loaded),
				PreviousUpdatedAt: tx.state.writes[key].previousUpdatedAt,
			})
		}
	}
	return ChangeSet{Changes: changes}, nil
}
