package invitation

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"entente/server/internal/apperror"
	"entente/server/internal/principal"
	"entente/server/internal/record"
	"entente/server/internal/tenant"
	"entente/server/internal/user"
)

var errInvalidCode = apperror.InvalidField("code", "This invitation isn't valid. Check the code, or ask for a new one.")

func findByCode(db *gorm.DB, code string) (*invitation, error) {
	var found invitation
	result := db.Where("code_hash = ? AND expires_at > now()", hashCode(code)).Find(&found)
	if result.Error != nil {
		return nil, fmt.Errorf("find invitation by code: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return nil, errInvalidCode
	}
	return &found, nil
}

// preview returns the invitation that code stands for, and its workspace.
func (s *Service) preview(ctx context.Context, code string) (*invitation, *tenant.Workspace, error) {
	found, err := findByCode(s.db.WithContext(ctx), code)
	if err != nil {
		return nil, nil, err
	}
	workspace, err := tenant.GetWorkspace(s.store.Read(principal.NewContext(ctx, principal.NewSystem(found.TenantID))))
	return found, workspace, err
}

// accept creates the invited user and uses the invitation up.
func (s *Service) accept(ctx context.Context, code, name, password string) (*user.User, error) {
	found, workspace, err := s.preview(ctx, code)
	if err != nil {
		return nil, err
	}
	passwordHash, err := user.HashPassword("password", password)
	if err != nil {
		return nil, err
	}

	account := &user.User{Email: found.Email, Name: name, Role: found.Role}
	err = s.store.Write(principal.NewContext(ctx, principal.NewSystem(found.TenantID)), func(tx *record.Tx) error {
		result := tx.DB().Where("code_hash = ?", found.CodeHash).Delete(&invitation{})
		if result.Error != nil {
			return fmt.Errorf("delete invitation %s: %w", found.ID, result.Error)
		}
		if result.RowsAffected == 0 {
			return errInvalidCode
		}
		if err := user.Create(tx, account, workspace.TimeZone); err != nil {
			return err
		}
		return user.SetPasswordHash(tx.DB(), found.TenantID, account.ID, passwordHash)
	})
	return account, err
}
