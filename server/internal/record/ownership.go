package record

import (
	"fmt"

	"github.com/google/uuid"

	"entente/server/internal/apperror"
	"entente/server/internal/principal"
)

// A model with the field `OwnerID uuid.UUID` is owned: the owner defaults to the caller and must be
// an active user. Any other record is owned by its creator.
const ownerJSONName = "ownerId"

// OwnerChange reports that a record was created with, or handed over to, OwnerID.
type OwnerChange struct {
	Entity   string
	Noun     string
	RecordID uuid.UUID
	OwnerID  uuid.UUID
	// Record is a pointer to the model.
	Record any
}

// AfterOwnerChange adds a rule that runs before commit, with the transaction's owner changes of all
// entities. It is called during start-up.
func (s *Store) AfterOwnerChange(rule func(tx *Tx, changes []OwnerChange) error) {
	s.ownerChangeRules = append(s.ownerChangeRules, rule)
}

// AuthorizeShared is the usual permission rule: everyone creates and edits, and only the owner or an
// admin deletes and restores.
func AuthorizeShared[T Model](tx *Tx, change Change[T]) error {
	if change.Action != ActionDelete && change.Action != ActionRestore {
		return nil
	}
	if tx.Principal.HasRole(principal.RoleAdmin) || IsOwnedBy(change.Previous, tx.Principal.UserID) {
		return nil
	}
	return apperror.Forbidden(fmt.Sprintf("Only the owner or an administrator can %s this %s.",
		change.Action, getTable[T](tx.store).Noun))
}

// AuthorizeRoles returns a permission rule that allows every action to roles and none to others.
func AuthorizeRoles[T Model](roles ...principal.Role) Rule[T] {
	return func(tx *Tx, _ Change[T]) error {
		return tx.Principal.RequireRole(roles...)
	}
}

// IsOwnedBy reports whether userID is the owner of model, or its creator if it has no owner field.
func IsOwnedBy[T Model](model *T, userID uuid.UUID) bool {
	ownerID := getOwnerField(model)
	if ownerID == nil {
		ownerID = GetBase(model).CreatedBy
	}
	return ownerID != nil && *ownerID == userID
}

// getOwnerField returns a pointer to the owner field of model, or nil if it has none.
func getOwnerField[T Model](model *T) *uuid.UUID {
	ownerField, ok := getFields[T]().byJSONName[ownerJSONName]
	if !ok {
		return nil
	}
	ownerID, _ := ownerField.getValue(model).Addr().Interface().(*uuid.UUID)
	return ownerID
}

// findNewOwner returns the owner that change sets, or nil if it sets none.
func findNewOwner[T Model](change Change[T]) *uuid.UUID {
	ownerID := getOwnerField(change.Current)
	if ownerID == nil || (change.Previous != nil && *getOwnerField(change.Previous) == *ownerID) {
		return nil
	}
	return ownerID
}

func checkOwnerChange[T Model](tx *Tx, change Change[T]) error {
	ownerID := findNewOwner(change)
	if ownerID == nil {
		return nil
	}
	mayHandOver := change.Previous == nil || tx.IsPrivileged() ||
		tx.Principal.HasRole(principal.RoleAdmin, principal.RoleManager) ||
		IsOwnedBy(change.Previous, tx.Principal.UserID)
	if !mayHandOver {
		return apperror.Forbidden("Only the owner, a sales lead or an administrator can change the owner.")
	}
	return RequireActiveUser(tx, ownerJSONName, *ownerID)
}

// RequireActiveUser returns a 422 for the field jsonName unless userID is an active user.
func RequireActiveUser(tx *Tx, jsonName string, userID uuid.UUID) error {
	key := recordKey{"active users", userID}
	if tx.state.isLive[key] || (userID == tx.Principal.UserID && !tx.Principal.IsSystem()) {
		return nil
	}
	var userCount int64
	if err := tx.Table("users").Where("id = ? AND active", userID).Count(&userCount).Error; err != nil {
		return fmt.Errorf("look up user %s: %w", userID, err)
	}
	if userCount == 0 {
		return apperror.InvalidField(jsonName, "Choose an active colleague.")
	}
	tx.state.isLive[key] = true
	return nil
}

func (t *table[T]) logOwnerChange(tx *Tx, change Change[T]) {
	if ownerID := findNewOwner(change); ownerID != nil {
		tx.state.ownerChanges = append(tx.state.ownerChanges, OwnerChange{
			Entity:   t.Name,
			Noun:     t.Noun,
			RecordID: GetBase(change.Current).ID,
			OwnerID:  *ownerID,
			Record:   change.Current,
		})
	}
}

func (tx *Tx) runOwnerChangeRules() error {
	if len(tx.state.ownerChanges) == 0 {
		return nil
	}
	for _, rule := range tx.store.ownerChangeRules {
		if err := rule(tx, tx.state.ownerChanges); err != nil {
			return err
		}
	}
	return nil
}
