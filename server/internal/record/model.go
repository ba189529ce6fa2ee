// Package record is the write path and the sync listing that all entities share.
// docs/reference/server.md describes how to add an entity.
package record

import (
	"encoding/json"

	"github.com/google/uuid"

	"entente/server/internal/database"
)

// Base holds the columns of record_columns. Every model embeds it; only this package writes it,
// except for ID, which a caller may set before Create.
//
// A model's other fields are of three kinds:
//   - plain: a change moves updatedAt and is kept in the change history;
//   - tagged `record:"derived"`: a change moves only syncTimestamp;
//   - tagged `json:"-"`: like derived, and never sent to a client.
type Base struct {
	TenantID      uuid.UUID         `json:"-" gorm:"primaryKey"`
	ID            uuid.UUID         `json:"id" gorm:"primaryKey"`
	CreatedAt     database.Instant  `json:"createdAt" gorm:"autoCreateTime:false"`
	UpdatedAt     database.Instant  `json:"updatedAt" gorm:"autoUpdateTime:false"`
	SyncTimestamp database.Instant  `json:"syncTimestamp"`
	DeletedAt     *database.Instant `json:"deletedAt,omitempty"`
	CreatedBy     *uuid.UUID        `json:"createdBy"`
	UpdatedBy     *uuid.UUID        `json:"updatedBy"`
	// IsDeletedWithParent marks a row that DeleteWithParent deleted.
	IsDeletedWithParent bool `json:"-"`
}

// Model is a struct that embeds Base and names its table.
type Model interface {
	TableName() string
	isModel()
}

func (Base) isModel() {} //nolint:unused // It only restricts Model to structs that embed Base.

func (b *Base) getBase() *Base {
	return b
}

// GetBase returns the Base that model embeds.
func GetBase[T Model](model *T) *Base {
	return any(model).(interface{ getBase() *Base }).getBase()
}

// Tombstone stands for a record that is deleted or that the caller may no longer see.
type Tombstone struct {
	ID            uuid.UUID        `json:"id"`
	SyncTimestamp database.Instant `json:"syncTimestamp"`
	DeletedAt     database.Instant `json:"deletedAt"`
	MergedIntoID  *uuid.UUID       `json:"mergedIntoId,omitempty"`
}

func newTombstone(base *Base, mergedIntoID *uuid.UUID) Tombstone {
	tombstone := Tombstone{ID: base.ID, SyncTimestamp: base.SyncTimestamp, DeletedAt: base.SyncTimestamp, MergedIntoID: mergedIntoID}
	if base.DeletedAt != nil {
		tombstone.DeletedAt = *base.DeletedAt
	}
	return tombstone
}

// JSON is the Go type of every entity schema in package api. It is serialized as the model that it
// wraps, so a handler returns a model without mapping its fields.
type JSON struct {
	// Embedding keeps the JSON methods on the response types that are defined from JSON.
	wrappedModel
}

type wrappedModel struct {
	model any
}

// ToJSON wraps model for a response.
func ToJSON(model any) JSON {
	return JSON{wrappedModel{model}}
}

// ToJSONList wraps each of models for a response. The result is never nil.
func ToJSONList[T any](models []T) []JSON {
	list := make([]JSON, len(models))
	for index := range models {
		list[index] = ToJSON(&models[index])
	}
	return list
}

func (w wrappedModel) MarshalJSON() ([]byte, error) {
	return json.Marshal(w.model)
}

func (w *wrappedModel) UnmarshalJSON(data []byte) error {
	w.model = json.RawMessage(string(data))
	return nil
}

// ChangeSet lists every record that an action changed.
type ChangeSet struct {
	Changes []ChangedRecord `json:"changes"`
}

// ChangedRecord is one entry of a ChangeSet. PreviousUpdatedAt is nil for a new record.
type ChangedRecord struct {
	Entity            string            `json:"entity"`
	Record            JSON              `json:"record"`
	PreviousUpdatedAt *database.Instant `json:"previousUpdatedAt"`
}
