package user

import (
	"crypto/rand"
	"fmt"
	"sync"
	"unicode/utf8"

	"github.com/google/uuid"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"entente/server/internal/apperror"
)

const (
	minPasswordLength = 10
	// maxPasswordBytes is the input limit of bcrypt.
	maxPasswordBytes = 72
)

type storedPassword struct {
	UserID       uuid.UUID `gorm:"primaryKey"`
	TenantID     uuid.UUID
	PasswordHash string
}

func (storedPassword) TableName() string {
	return "passwords"
}

// getDecoyHash returns a hash that no password matches.
var getDecoyHash = sync.OnceValues(func() ([]byte, error) {
	return bcrypt.GenerateFromPassword([]byte(rand.Text()), bcrypt.DefaultCost)
})

// HashPassword checks the length of password and hashes it. A refusal names field. It is slow, so
// call it outside a transaction.
func HashPassword(field, password string) (string, error) {
	if utf8.RuneCountInString(password) < minPasswordLength {
		return "", apperror.InvalidField(field, fmt.Sprintf("Use at least %d characters.", minPasswordLength))
	}
	if len(password) > maxPasswordBytes {
		return "", apperror.InvalidField(field, "This password is too long. Use a shorter one.")
	}
	hash, err := bcrypt.GenerateFromPassword([]byte(password), bcrypt.DefaultCost)
	if err != nil {
		return "", fmt.Errorf("hash password: %w", err)
	}
	return string(hash), nil
}

// VerifyPassword reports whether password matches passwordHash. An empty passwordHash matches
// nothing and takes as long, so that the response time does not reveal which accounts exist.
func VerifyPassword(passwordHash, password string) (bool, error) {
	hash := []byte(passwordHash)
	if passwordHash == "" {
		var err error
		if hash, err = getDecoyHash(); err != nil {
			return false, fmt.Errorf("create decoy hash: %w", err)
		}
	}
	isMatch := bcrypt.CompareHashAndPassword(hash, []byte(password)) == nil
	return isMatch && len(password) <= maxPasswordBytes, nil
}

// SetPasswordHash stores the result of HashPassword for a user.
func SetPasswordHash(db *gorm.DB, tenantID, userID uuid.UUID, passwordHash string) error {
	password := storedPassword{UserID: userID, TenantID: tenantID, PasswordHash: passwordHash}
	if err := db.Clauses(clause.OnConflict{UpdateAll: true}).Create(&password).Error; err != nil {
		return fmt.Errorf("store password of user %s: %w", userID, err)
	}
	return nil
}

// GetPasswordHash returns the user's password hash, or "" when they sign in by code only.
func GetPasswordHash(db *gorm.DB, tenantID, userID uuid.UUID) (string, error) {
	var password storedPassword
	err := db.Where("tenant_id = ? AND user_id = ?", tenantID, userID).Limit(1).Find(&password).Error
	if err != nil {
		return "", fmt.Errorf("load password of user %s: %w", userID, err)
	}
	return password.PasswordHash, nil
}
