package record

import (
	"fmt"
	"net/url"
	"reflect"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"entente/server/internal/principal"
)

// Action is the kind of a write.
type Action string

// The values of Action, as stored in record_changes.
const (
	ActionCreate  Action = "create"
	ActionUpdate  Action = "update"
	ActionDelete  Action = "delete"
	ActionRestore Action = "restore"
)

// Change is one write of one record.
type Change[T Model] struct {
	Action Action
	// Previous is the stored record, or nil for ActionCreate.
	Previous *T
	// Current is the record to store. Rules that run before the write may modify it.
	Current *T
	// IsBulk is true for a write through a Batch, whose caller has checked uniqueness for the whole
	// batch. A rule should then avoid a query per record.
	IsBulk bool
}

// Rule takes part in a write. An error rolls the transaction back.
type Rule[T Model] func(tx *Tx, change Change[T]) error

// Entity describes a synced table. Name, Noun and Authorize are required.
type Entity[T Model] struct {
	// Name is the URL segment, such as "activity-types".
	Name string
	// Noun is the users' word for one record, such as "activity type".
	Noun string

	// New returns the defaults to which the fields of a POST are applied.
	New func(tx *Tx) T
	// Authorize runs first for every action, unless the transaction is privileged.
	Authorize Rule[T]
	// Validate normalizes and checks change.Current for every action but ActionDelete.
	Validate Rule[T]

	// PrivateTo names the column that holds the id of the one user who sees a record. Private
	// entities have no change history.
	PrivateTo string
	// Visibility returns the condition under which the caller sees a record. A record that fails it
	// is pulled as a tombstone.
	Visibility func(caller principal.Principal) clause.Expr
	// HandoverCondition is a constant SQL condition. Rows that fail it keep their owner when that
	// user is deactivated, so that history and reports per owner stay correct.
	HandoverCondition string
	// SkipsHistory leaves the entity out of record_changes.
	SkipsHistory bool

	// SyncCondition is a constant SQL condition. Rows that fail it are never pulled.
	SyncCondition string
	// IsOnlineOnly leaves the entity out of the sync status.
	IsOnlineOnly bool
	// Filter applies the entity's own list parameters, which the OpenAPI document has validated.
	Filter func(query *gorm.DB, parameters url.Values) (*gorm.DB, error)
	// Search restricts query to the matches of a non-empty text. An entity that has it takes part
	// in GET /search, and needs a sortKey field by which the matches are ordered.
	Search func(query *gorm.DB, text string) *gorm.DB
}

// table is an entity together with what other packages have added to it.
type table[T Model] struct {
	Entity[T]
	tableName      string
	fields         *fieldSet
	mergeRedirects []Rule[T]
	beforeWrite    []Rule[T]
	afterWrite     []Rule[T]
}

// Register adds entity to store. Like BeforeWrite and AfterWrite, it is called during start-up.
func Register[T Model](store *Store, entity Entity[T]) {
	if entity.Name == "" || entity.Noun == "" || entity.Authorize == nil {
		panic(fmt.Sprintf("entity of %v lacks Name, Noun or Authorize", reflect.TypeFor[T]()))
	}
	registered := getOrAddTable[T](store)
	registered.Entity = entity
	store.resources[entity.Name] = registered
}

// BeforeWrite adds a rule that runs for every action on a T, after Validate. It may refuse the
// write or modify change.Current.
func BeforeWrite[T Model](store *Store, rule Rule[T]) {
	target := getOrAddTable[T](store)
	target.beforeWrite = append(target.beforeWrite, rule)
}

// AfterWrite adds a rule that runs in the same transaction once a T has been written. It does not
// run for a write that changes nothing.
func AfterWrite[T Model](store *Store, rule Rule[T]) {
	target := getOrAddTable[T](store)
	target.afterWrite = append(target.afterWrite, rule)
}

// getOrAddTable lets a rule be added before its entity, so that the start-up order is free.
func getOrAddTable[T Model](store *Store) *table[T] {
	modelType := reflect.TypeFor[T]()
	if store.tables[modelType] == nil {
		var model T
		store.tables[modelType] = &table[T]{tableName: model.TableName(), fields: getFields[T]()}
	}
	return store.tables[modelType].(*table[T])
}

func getTable[T Model](store *Store) *table[T] {
	found, ok := store.tables[reflect.TypeFor[T]()].(*table[T])
	if !ok || found.Name == "" {
		panic(fmt.Sprintf("model %v is not registered", reflect.TypeFor[T]()))
	}
	return found
}

func (t *table[T]) hasHistory() bool {
	return t.PrivateTo == "" && !t.SkipsHistory
}
