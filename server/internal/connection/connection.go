// Package connection links contacts and organizations to each other in any pairing.
package connection

import (
	"slices"
	"strings"

	"github.com/google/uuid"

	"entente/server/internal/apperror"
	"entente/server/internal/contact"
	"entente/server/internal/organization"
	"entente/server/internal/record"
	"entente/server/internal/textnorm"
)

// The values of FromType and ToType.
const (
	TypeOrganization = "org"
	TypeContact      = "contact"
)

// directedKinds read differently from each end. Every other kind is symmetric.
var directedKinds = []string{"supplier", "investor", "advisor", "member", "manager", "mentor", "introducer"}

// hasLiveEnds is the condition under which a hidden connection comes back.
const hasLiveEnds = `NOT EXISTS (
	SELECT FROM (VALUES (from_type, from_id), (to_type, to_id)) AS ends (type, id)
	WHERE CASE ends.type
		WHEN 'contact' THEN NOT EXISTS (SELECT FROM contacts
			WHERE contacts.tenant_id = connections.tenant_id AND contacts.id = ends.id AND contacts.deleted_at IS NULL)
		ELSE NOT EXISTS (SELECT FROM organizations
			WHERE organizations.tenant_id = connections.tenant_id AND organizations.id = ends.id AND organizations.deleted_at IS NULL)
	END)`

// Connection reads as "From is the Kind of To".
type Connection struct {
	record.Base
	FromType string    `json:"fromType"`
	FromID   uuid.UUID `json:"fromId"`
	ToType   string    `json:"toType"`
	ToID     uuid.UUID `json:"toId"`
	Kind     string    `json:"kind"`
	Note     string    `json:"note"`
}

// TableName implements record.Model.
func (Connection) TableName() string {
	return "connections"
}

// Register adds the connections entity to store.
func Register(store *record.Store) {
	record.Register(store, record.Entity[Connection]{
		Name:      "connections",
		Noun:      "connection",
		Authorize: record.AuthorizeShared[Connection],
		Validate:  validate,
	})
	record.AfterWrite(store, func(tx *record.Tx, change record.Change[contact.Contact]) error {
		return cascadeToConnections(tx, change.Action, TypeContact, change.Current.ID)
	})
	record.AfterWrite(store, func(tx *record.Tx, change record.Change[organization.Organization]) error {
		return cascadeToConnections(tx, change.Action, TypeOrganization, change.Current.ID)
	})
}

// FindDuplicate returns another undeleted connection that says the same as connection, or nil.
func FindDuplicate(reader record.Reader, connection *Connection) (*Connection, error) {
	return record.FindFirst[Connection](reader,
		"id <> ? AND lower(kind) = lower(?) AND ((from_id = ? AND to_id = ?) OR (? AND from_id = ? AND to_id = ?))",
		connection.ID, connection.Kind, connection.FromID, connection.ToID,
		!slices.Contains(directedKinds, connection.Kind), connection.ToID, connection.FromID)
}

func validate(tx *record.Tx, change record.Change[Connection]) error {
	connection := change.Current
	connection.Kind = textnorm.CollapseSpace(connection.Kind)
	connection.Note = strings.TrimSpace(connection.Note)

	fields := apperror.Fields{}
	fields.Check(connection.Kind != "", "kind", "Say how they are connected.")
	fields.Check(connection.FromID != connection.ToID, "toId", "Choose two different relations.")
	if err := fields.Err(); err != nil {
		return err
	}
	if change.Action != record.ActionRestore && !change.HasChanged("fromType", "fromId", "toType", "toId", "kind") {
		return nil
	}
	if err := RequireEnd(tx, "fromId", connection.FromType, connection.FromID); err != nil {
		return err
	}
	if err := RequireEnd(tx, "toId", connection.ToType, connection.ToID); err != nil {
		return err
	}
	duplicate, err := FindDuplicate(tx, connection)
	if err != nil || duplicate == nil {
		return err
	}
	return apperror.Refused("duplicate_connection", "These two are already connected in this way.")
}

// RequireEnd returns a 422 for the field jsonName unless id is an undeleted record of endType.
func RequireEnd(tx *record.Tx, jsonName, endType string, id uuid.UUID) error {
	if endType == TypeContact {
		return record.RequireReference[contact.Contact](tx, jsonName, id)
	}
	return record.RequireReference[organization.Organization](tx, jsonName, id)
}

// cascadeToConnections hides the connections of a deleted record, and restores them with it.
func cascadeToConnections(tx *record.Tx, action record.Action, endType string, id uuid.UUID) error {
	const hasEnd = "((from_type = ? AND from_id = ?) OR (to_type = ? AND to_id = ?))"
	switch action {
	case record.ActionDelete:
		return record.DeleteWithParent[Connection](tx, hasEnd, endType, id, endType, id)
	case record.ActionRestore:
		return record.RestoreWithParent[Connection](tx, hasEnd+" AND "+hasLiveEnds, endType, id, endType, id)
	default:
		return nil
	}
}
