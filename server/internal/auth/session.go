package auth

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"entente/server/internal/api"
	"entente/server/internal/record"
	"entente/server/internal/user"
)

const (
	// sessionIdleTimeout is how long a session lasts after its last refresh.
	sessionIdleTimeout = 60 * 24 * time.Hour
	// retainedGenerationCount bounds how many used refresh tokens of a session can reveal reuse.
	retainedGenerationCount = 1000
)

// session is one signed-in device. It ends by expiring, which lets the device keep its saved
// data, or by being revoked, which tells the device to delete it.
type session struct {
	ID             uuid.UUID
	TenantID       uuid.UUID
	UserID         uuid.UUID
	DeviceName     string
	UsedGeneration int
	CreatedAt      time.Time
	LastUsedAt     time.Time
	ExpiresAt      time.Time
	RevokedAt      *time.Time
}

type refreshToken struct {
	TokenHash  []byte `gorm:"primaryKey"`
	TenantID   uuid.UUID
	SessionID  uuid.UUID
	Generation int
}

// StartSession signs in a user whose identity the caller has verified.
func (s *Service) StartSession(ctx context.Context, account *user.User, deviceName string) (api.AuthSignedIn, error) {
	now := time.Now()
	newSession := &session{
		ID:         uuid.New(),
		TenantID:   account.TenantID,
		UserID:     account.ID,
		DeviceName: strings.TrimSpace(deviceName),
		LastUsedAt: now,
		ExpiresAt:  now.Add(sessionIdleTimeout),
	}
	var tokens api.AuthTokens
	err := s.db.WithContext(ctx).Transaction(func(db *gorm.DB) (err error) {
		if err = db.Create(newSession).Error; err == nil {
			tokens, err = s.issueTokens(db, newSession)
		}
		return err
	})
	if err != nil {
		return api.AuthSignedIn{}, fmt.Errorf("start session of user %s: %w", account.ID, err)
	}
	return api.AuthSignedIn{
		AccessToken:  tokens.AccessToken,
		RefreshToken: tokens.RefreshToken,
		User:         record.ToJSON(account),
	}, nil
}

// issueTokens returns an access token and the successor of the session's used generation.
func (s *Service) issueTokens(db *gorm.DB, current *session) (api.AuthTokens, error) {
	secret := rand.Text()
	err := db.Create(&refreshToken{
		TokenHash:  hashRefreshToken(secret),
		TenantID:   current.TenantID,
		SessionID:  current.ID,
		Generation: current.UsedGeneration + 1,
	}).Error
	if err != nil {
		return api.AuthTokens{}, fmt.Errorf("store refresh token: %w", err)
	}
	accessToken, err := s.signAccessToken(current)
	return api.AuthTokens{AccessToken: accessToken, RefreshToken: secret}, err
}

func hashRefreshToken(secret string) []byte {
	hash := sha256.Sum256([]byte(secret))
	return hash[:]
}

// refreshSession exchanges a refresh token for new tokens.
//
// A token stays valid until its successor is first presented, so a client that lost the response
// can retry; the retry replaces the unused successor. Presenting an older token means that two
// parties hold the session, which ends it.
func (s *Service) refreshSession(ctx context.Context, secret string) (api.AuthTokens, error) {
	var tokens api.AuthTokens
	var reusedSession *session
	err := s.db.WithContext(ctx).Transaction(func(db *gorm.DB) error {
		current, generation, err := lockSessionOfToken(db, secret)
		switch {
		case errors.Is(err, gorm.ErrRecordNotFound):
			return errSessionExpired
		case err != nil:
			return err
		case current.RevokedAt != nil:
			return errSessionRevoked
		case !current.ExpiresAt.After(time.Now()):
			return errSessionExpired
		case generation < current.UsedGeneration:
			reusedSession = current
			return errSessionExpired
		}
		if err := advanceSession(db, current, generation); err != nil {
			return err
		}
		tokens, err = s.issueTokens(db, current)
		return err
	})
	if reusedSession != nil {
		if err := s.expireSessions(ctx, "id = ?", reusedSession.ID); err != nil {
			return api.AuthTokens{}, err
		}
	}
	return tokens, err
}

func lockSessionOfToken(db *gorm.DB, secret string) (*session, int, error) {
	tokenHash := hashRefreshToken(secret)
	var current session
	err := db.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).
		Where("id = (SELECT session_id FROM refresh_tokens WHERE token_hash = ?)", tokenHash).Take(&current).Error
	if err != nil {
		return nil, 0, fmt.Errorf("lock session: %w", err)
	}
	// The token is read under the lock, since a concurrent retry may just have replaced it.
	var token refreshToken
	if err := db.Where("token_hash = ?", tokenHash).Take(&token).Error; err != nil {
		return nil, 0, fmt.Errorf("load refresh token: %w", err)
	}
	return &current, token.Generation, nil
}

func advanceSession(db *gorm.DB, current *session, generation int) error {
	err := db.Where("session_id = ? AND (generation > ? OR generation < ?)",
		current.ID, generation, generation-retainedGenerationCount).Delete(&refreshToken{}).Error
	if err != nil {
		return fmt.Errorf("delete refresh tokens of session %s: %w", current.ID, err)
	}
	now := time.Now()
	current.UsedGeneration, current.LastUsedAt, current.ExpiresAt = generation, now, now.Add(sessionIdleTimeout)
	if err := db.Select("used_generation", "last_used_at", "expires_at").Updates(current).Error; err != nil {
		return fmt.Errorf("advance session %s: %w", current.ID, err)
	}
	return nil
}

// signOut deletes the session, whose device holds no data that could be revoked later.
func (s *Service) signOut(ctx context.Context, secret string) error {
	var deleted []session
	err := s.db.WithContext(ctx).Clauses(clause.Returning{}).
		Where("id = (SELECT session_id FROM refresh_tokens WHERE token_hash = ?)", hashRefreshToken(secret)).
		Delete(&deleted).Error
	if err != nil {
		return fmt.Errorf("delete session: %w", err)
	}
	if len(deleted) > 0 {
		s.store.Announce(ctx, deleted[0].TenantID, sessionsUpdateName)
	}
	return nil
}

// expireSessions ends those running sessions of one user that match condition.
func (s *Service) expireSessions(ctx context.Context, condition string, arguments ...any) error {
	var ended []session
	err := s.db.WithContext(ctx).Model(&ended).Clauses(clause.Returning{}).
		Where(condition, arguments...).Where("expires_at > now()").Update("expires_at", gorm.Expr("now()")).Error
	if err != nil {
		return fmt.Errorf("expire sessions: %w", err)
	}
	if len(ended) > 0 {
		s.store.Announce(ctx, ended[0].TenantID, sessionsUpdateName)
	}
	return nil
}
