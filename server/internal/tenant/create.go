package tenant

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"entente/server/internal/principal"
	"entente/server/internal/record"
	"entente/server/internal/user"
)

// CreateInput describes a new tenant and its first admin.
type CreateInput struct {
	Name       string
	Currency   string
	TimeZone   string
	AdminName  string
	AdminEmail string
	// AdminPassword is empty for an admin who signs in by code.
	AdminPassword string
}

// Create stores a tenant with its workspace and first admin, and returns the admin.
func Create(ctx context.Context, store *record.Store, input CreateInput) (*user.User, error) {
	var passwordHash string
	if input.AdminPassword != "" {
		var err error
		if passwordHash, err = user.HashPassword("password", input.AdminPassword); err != nil {
			return nil, err
		}
	}

	tenantID := uuid.New()
	admin := &user.User{Name: input.AdminName, Email: input.AdminEmail, Role: principal.RoleAdmin}
	err := store.CreateTenant(ctx, tenantID, func(tx *record.Tx) error {
		if err := tx.DB().Exec("INSERT INTO tenants (id) VALUES (?)", tenantID).Error; err != nil {
			return fmt.Errorf("insert tenant %s: %w", tenantID, err)
		}
		workspace := &Workspace{
			Base: record.Base{ID: tenantID}, Name: input.Name, Currency: input.Currency, TimeZone: input.TimeZone,
		}
		if err := record.Create(tx, workspace); err != nil {
			return err
		}
		if err := user.Create(tx, admin, input.TimeZone); err != nil {
			return err
		}
		if passwordHash == "" {
			return nil
		}
		return user.SetPasswordHash(tx.DB(), tenantID, admin.ID, passwordHash)
	})
	if err != nil {
		return nil, err
	}
	return admin, nil
}
