package auth

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"entente/server/internal/principal"
)

const accessTokenLifetime = 15 * time.Minute

// accessClaims has no role, because each request uses the role that the user has now.
type accessClaims struct {
	jwt.RegisteredClaims
	SessionID uuid.UUID `json:"sid"`
}

func (s *Service) signAccessToken(session *session) (string, error) {
	return s.accessTokenKey.SignToken(accessClaims{
		RegisteredClaims: jwt.RegisteredClaims{
			Subject:   session.UserID.String(),
			ExpiresAt: jwt.NewNumericDate(time.Now().Add(accessTokenLifetime)),
		},
		SessionID: session.ID,
	})
}

// Authenticate returns the caller of a request. It fails with a 401 unless accessToken is valid,
// its session has not ended and its user is active.
func (s *Service) Authenticate(ctx context.Context, accessToken string) (principal.Principal, error) {
	var claims accessClaims
	if err := s.accessTokenKey.ParseToken(accessToken, &claims, time.Now()); err != nil {
		return principal.Principal{}, errInvalidToken
	}
	return s.CheckSession(ctx, principal.Principal{SessionID: claims.SessionID})
}

// CheckSession returns caller with the role that they have now. It fails with a 401 when their
// session has ended or they are deactivated.
func (s *Service) CheckSession(ctx context.Context, caller principal.Principal) (principal.Principal, error) {
	err := s.db.WithContext(ctx).Raw(`
		SELECT users.tenant_id, users.id, users.role
		FROM sessions
		JOIN users ON users.tenant_id = sessions.tenant_id AND users.id = sessions.user_id
		WHERE sessions.id = ? AND sessions.revoked_at IS NULL AND sessions.expires_at > now()
			AND users.active`, caller.SessionID).
		Row().Scan(&caller.TenantID, &caller.UserID, &caller.Role)
	if errors.Is(err, sql.ErrNoRows) {
		return principal.Principal{}, errInvalidToken
	}
	if err != nil {
		return principal.Principal{}, fmt.Errorf("load session %s: %w", caller.SessionID, err)
	}
	return caller, nil
}
