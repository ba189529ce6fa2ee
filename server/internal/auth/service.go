// Package auth signs users in, keeps their sessions and authenticates their requests.
package auth

import (
	"sync"

	"github.com/go-redis/redis_rate/v10"
	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"entente/server/internal/apperror"
	"entente/server/internal/config"
	"entente/server/internal/mailer"
	"entente/server/internal/record"
	"entente/server/internal/signing"
)

// sessionsUpdateName is announced when a session ends, which makes every socket check its own.
const sessionsUpdateName = "sessions"

var (
	errWrongPassword   = apperror.Unauthorized("invalid_credentials", "The e-mail address or password is wrong.")
	errWrongCode       = apperror.Unauthorized("invalid_code", "This code is wrong or has expired.")
	errInvalidToken    = apperror.Unauthorized("unauthorized", "Sign in to continue.")
	errSessionExpired  = apperror.Unauthorized("session_expired", "Your session has expired. Sign in again.")
	errSessionRevoked  = apperror.Unauthorized("session_revoked", "This device has been signed out.")
	errTooManyAttempts = apperror.TooManyRequests("Too many attempts. Wait a few minutes and try again.")
)

// Dependencies holds what a Service needs.
type Dependencies struct {
	Config config.Config
	DB     *gorm.DB
	Store  *record.Store
	Redis  redis.UniversalClient
	Mailer *mailer.Mailer
}

// Service implements sign-in and sessions. It is safe for concurrent use.
type Service struct {
	db             *gorm.DB
	mailer         *mailer.Mailer
	store          *record.Store
	limiter        attemptLimiter
	accessTokenKey signing.Key
	codeKey        signing.Key
	pendingMail    sync.WaitGroup
}

// NewService returns a Service. Call Wait before closing its dependencies.
func NewService(dependencies Dependencies) *Service {
	record.AfterWrite(dependencies.Store, revokeSessionsOnDeactivation)
	secretKey := []byte(dependencies.Config.SecretKey)
	return &Service{
		db:     dependencies.DB,
		mailer: dependencies.Mailer,
		store:  dependencies.Store,
		limiter: attemptLimiter{
			limiter:   redis_rate.NewLimiter(dependencies.Redis),
			namespace: dependencies.Config.RedisNamespace,
			key:       signing.DeriveKey(secretKey, "rate-limit"),
		},
		accessTokenKey: signing.DeriveKey(secretKey, "access-token"),
		codeKey:        signing.DeriveKey(secretKey, "one-time-code"),
	}
}

// Wait blocks until every requested code has been mailed or has failed.
func (s *Service) Wait() {
	s.pendingMail.Wait()
}
