// Package user holds the people of a workspace, with their preferences and passwords.
package user

import (
	"errors"
	"fmt"
	"net/mail"

	"gorm.io/gorm"

	"entente/server/internal/apperror"
	"entente/server/internal/database"
	"entente/server/internal/principal"
	"entente/server/internal/record"
	"entente/server/internal/textnorm"
)

// User is a member of one workspace. A user is deactivated, never deleted.
type User struct {
	record.Base
	// Email is in lower case and unique across all tenants.
	Email  string         `json:"email"`
	Name   string         `json:"name"`
	Role   principal.Role `json:"role"`
	Active bool           `json:"active"`
}

// TableName implements record.Model.
func (User) TableName() string {
	return "users"
}

// GetPrincipal returns the principal that acts as u, outside any session.
func (u *User) GetPrincipal() principal.Principal {
	return principal.Principal{TenantID: u.TenantID, UserID: u.ID, Role: u.Role}
}

// Register adds the users and preferences entities to store.
func Register(store *record.Store) {
	record.Register(store, record.Entity[User]{
		Name:      "users",
		Noun:      "user",
		Authorize: authorizeUser,
		Validate:  validateUser,
	})
	registerPreferences(store)
}

func authorizeUser(tx *record.Tx, change record.Change[User]) error {
	isOwnProfile := change.Action == record.ActionUpdate &&
		change.Current.ID == tx.Principal.UserID &&
		change.Current.Role == change.Previous.Role &&
		change.Current.Active == change.Previous.Active
	if isOwnProfile {
		return nil
	}
	return tx.Principal.RequireRole(principal.RoleAdmin)
}

func validateUser(tx *record.Tx, change record.Change[User]) error {
	user := change.Current
	user.Name = textnorm.CollapseSpace(user.Name)
	user.Email = textnorm.NormalizeEmail(user.Email)

	fields := apperror.Fields{}
	fields.Check(user.Name != "", "name", "Enter a name.")
	fields.Check(IsValidEmail(user.Email), "email", "Enter a valid e-mail address.")
	if err := fields.Err(); err != nil {
		return err
	}
	if change.Previous != nil && change.Previous.IsActiveAdmin() && !user.IsActiveAdmin() {
		return requireAnotherAdmin(tx, user)
	}
	return nil
}

// IsActiveAdmin reports whether the user can currently act as an admin.
func (u *User) IsActiveAdmin() bool {
	return u.Active && u.Role == principal.RoleAdmin
}

func requireAnotherAdmin(tx *record.Tx, user *User) error {
	var adminCount int64
	err := record.Query[User](tx).
		Where("active AND role = ? AND id <> ?", principal.RoleAdmin, user.ID).Count(&adminCount).Error
	if err != nil {
		return fmt.Errorf("count admins: %w", err)
	}
	if adminCount == 0 {
		return apperror.Refused("last_admin", "A workspace needs an administrator. Make someone else one first.")
	}
	return nil
}

// Create stores an active user, with default preferences in timeZone.
func Create(tx *record.Tx, user *User, timeZone string) error {
	user.Active = true
	err := record.Create(tx, user)
	if database.IsUniqueViolation(err, "users_email_key") {
		return NewEmailTakenError()
	}
	if err != nil {
		return err
	}
	return record.Create(tx, newPreferences(user.ID, timeZone))
}

// NewEmailTakenError returns the refusal of a second account for one e-mail address.
func NewEmailTakenError() error {
	return apperror.InvalidField("email", "This e-mail address already has an account.")
}

// FindByEmail returns the user of any tenant who has email, or nil.
func FindByEmail(db *gorm.DB, email string) (*User, error) {
	var user User
	err := db.Where("email = ?", textnorm.NormalizeEmail(email)).Take(&user).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil, nil
	}
	if err != nil {
		return nil, fmt.Errorf("find user by e-mail address: %w", err)
	}
	return &user, nil
}

// IsValidEmail reports whether email is one bare address. Unlike a contact, an account may be at a
// host without a dot.
func IsValidEmail(email string) bool {
	address, err := mail.ParseAddress(email)
	return err == nil && address.Address == email
}
