package auth

import (
	"context"

	"github.com/google/uuid"

	"entente/server/internal/apperror"
	"entente/server/internal/principal"
	"entente/server/internal/textnorm"
	"entente/server/internal/user"
)

// verifyCredentials returns the active user who has email and password.
func (s *Service) verifyCredentials(ctx context.Context, email, password string) (*user.User, error) {
	db := s.db.WithContext(ctx)
	account, err := user.FindByEmail(db, email)
	if err != nil {
		return nil, err
	}
	var passwordHash string
	if account != nil && account.Active {
		if passwordHash, err = user.GetPasswordHash(db, account.TenantID, account.ID); err != nil {
			return nil, err
		}
	}
	isValid, err := s.attemptPassword(ctx, textnorm.NormalizeEmail(email), passwordHash, password)
	if err != nil {
		return nil, err
	}
	if !isValid {
		return nil, errWrongPassword
	}
	return account, nil
}

func (s *Service) attemptPassword(ctx context.Context, account, passwordHash, password string) (bool, error) {
	return s.limiter.runAttempt(ctx, "password:"+account, func() (bool, error) {
		return user.VerifyPassword(passwordHash, password)
	})
}

// resetPassword sets the password of the user whose reset code this is, and ends their sessions.
func (s *Service) resetPassword(ctx context.Context, email, code, newPassword string) (*user.User, error) {
	// Hashing comes first, so that a refused password does not use up the code.
	passwordHash, err := user.HashPassword("newPassword", newPassword)
	if err != nil {
		return nil, err
	}
	account, err := s.redeemCode(ctx, email, purposePasswordReset, code)
	if err != nil {
		return nil, err
	}
	return account, s.replacePassword(ctx, account.GetPrincipal(), passwordHash)
}

func (s *Service) changePassword(ctx context.Context, currentPassword, newPassword string) error {
	caller := principal.FromContext(ctx)
	currentHash, err := s.getPasswordHash(ctx, caller.TenantID, caller.UserID)
	if err != nil {
		return err
	}
	if currentHash != "" {
		isValid, err := s.attemptPassword(ctx, caller.UserID.String(), currentHash, currentPassword)
		if err != nil {
			return err
		}
		if !isValid {
			return apperror.InvalidField("currentPassword", "This isn't your current password.")
		}
	}
	passwordHash, err := user.HashPassword("newPassword", newPassword)
	if err != nil {
		return err
	}
	return s.replacePassword(ctx, caller, passwordHash)
}

func (s *Service) getPasswordHash(ctx context.Context, tenantID, userID uuid.UUID) (string, error) {
	return user.GetPasswordHash(s.db.WithContext(ctx), tenantID, userID)
}

// replacePassword stores passwordHash and ends every session of the user but the caller's own.
func (s *Service) replacePassword(ctx context.Context, caller principal.Principal, passwordHash string) error {
	if err := user.SetPasswordHash(s.db.WithContext(ctx), caller.TenantID, caller.UserID, passwordHash); err != nil {
		return err
	}
	return s.expireSessions(ctx, "tenant_id = ? AND user_id = ? AND id <> ?",
		caller.TenantID, caller.UserID, caller.SessionID)
}
