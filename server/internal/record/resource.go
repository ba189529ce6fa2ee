package record

import (
	"context"
	"encoding/json"
	"maps"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"entente/server/internal/apperror"
	"entente/server/internal/database"
)

// FieldValues is a request body: JSON values by field name.
type FieldValues map[string]json.RawMessage

// Resource is the standard operations of an entity, independent of its model type. Package
// httpserver serves the routes that x-entities declares with it.
type Resource interface {
	List(scope *Scope, options ListOptions) (Page, error)
	Get(scope *Scope, id uuid.UUID) (JSON, error)
	Create(tx *Tx, values FieldValues) (JSON, error)
	// Patch takes the updatedAt that the client last read from values.
	Patch(tx *Tx, id uuid.UUID, values FieldValues) (JSON, error)
	// Delete skips the conflict check if updatedAt is nil.
	Delete(tx *Tx, id uuid.UUID, updatedAt *database.Instant) error
	Restore(tx *Tx, id uuid.UUID) (JSON, error)
	QueryWithDeleted(scope *Scope) *gorm.DB
	// LoadWithDeleted returns, by id, the records among ids that the caller may see.
	LoadWithDeleted(scope *Scope, ids []uuid.UUID) (map[uuid.UUID]StoredRecord, error)

	isSearchable() bool
	loadSynced(scope *Scope, ids []uuid.UUID, records map[recordKey]any) error
	reassign(ctx context.Context, store *Store, fromUserID, toUserID uuid.UUID) (int, error)
	buildLatestTimestampQuery(scope *Scope) (query any, isSynced bool)
}

// FindResource returns the entity that is registered under name.
func (s *Store) FindResource(name string) (Resource, bool) {
	resource, ok := s.resources[name]
	return resource, ok
}

// GetSearchableResources returns the entities that have a Search rule, by name.
func (s *Store) GetSearchableResources() map[string]Resource {
	resources := maps.Clone(s.resources)
	maps.DeleteFunc(resources, func(_ string, resource Resource) bool { return !resource.isSearchable() })
	return resources
}

func (t *table[T]) isSearchable() bool {
	return t.Search != nil
}

// WriteRecordOnce is WriteOnce for a write that answers with one record.
func WriteRecordOnce[T Model](ctx context.Context, store *Store, write func(tx *Tx) (*T, error)) (JSON, error) {
	return WriteOnce(ctx, store, func(tx *Tx) (JSON, error) {
		model, err := write(tx)
		if err != nil {
			return JSON{}, err
		}
		return getTable[T](store).buildResponse(tx, model)
	})
}

func (t *table[T]) Get(scope *Scope, id uuid.UUID) (JSON, error) {
	model, err := Get[T](scope, id)
	return ToJSON(model), err
}

func (t *table[T]) Create(tx *Tx, values FieldValues) (JSON, error) {
	var model T
	if t.New != nil {
		model = t.New(tx)
	}
	if err := t.fields.apply(&model, values); err != nil {
		return JSON{}, err
	}
	if err := Create(tx, &model); err != nil {
		return JSON{}, err
	}
	return t.buildResponse(tx, &model)
}

func (t *table[T]) Patch(tx *Tx, id uuid.UUID, values FieldValues) (JSON, error) {
	model, err := t.getForPatch(tx, id)
	if err != nil {
		return JSON{}, err
	}
	var updatedAt database.Instant
	if json.Unmarshal(values["updatedAt"], &updatedAt) != nil {
		return JSON{}, apperror.InvalidField("updatedAt", "This value isn't valid.")
	}
	if err := CheckUpdatedAt(model, updatedAt); err != nil {
		return JSON{}, err
	}
	changedValues := maps.Clone(values)
	delete(changedValues, "updatedAt")
	delete(changedValues, "id")
	if err := t.fields.apply(model, changedValues); err != nil {
		return JSON{}, err
	}
	if err := Update(tx, model); err != nil {
		return JSON{}, err
	}
	return t.buildResponse(tx, model)
}

func (t *table[T]) Delete(tx *Tx, id uuid.UUID, updatedAt *database.Instant) error {
	model, err := GetWithDeleted[T](tx, id)
	if err != nil || GetBase(model).DeletedAt != nil {
		return err
	}
	if updatedAt != nil {
		if err := CheckUpdatedAt(model, *updatedAt); err != nil {
			return err
		}
	}
	return Delete[T](tx, id)
}

func (t *table[T]) Restore(tx *Tx, id uuid.UUID) (JSON, error) {
	model, err := Restore[T](tx, id)
	if err != nil {
		return JSON{}, err
	}
	return t.buildResponse(tx, model)
}

// buildResponse reads model again if a rule wrote to it a second time.
func (t *table[T]) buildResponse(tx *Tx, model *T) (JSON, error) {
	id := GetBase(model).ID
	if tx.state.writes[recordKey{t.Name, id}].writeCount <= 1 {
		return ToJSON(model), nil
	}
	reloaded, err := GetWithDeleted[T](tx.Privileged(), id)
	return ToJSON(reloaded), err
}
