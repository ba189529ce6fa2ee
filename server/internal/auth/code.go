package auth

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"fmt"
	"log/slog"
	"math/big"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"entente/server/internal/mailer"
	"entente/server/internal/textnorm"
	"entente/server/internal/user"
)

const (
	codeValueCount      = 1_000_000
	codeLifetime        = 10 * time.Minute
	maxCodeAttemptCount = 5
	codeMailTimeout     = 30 * time.Second
)

type codePurpose string

const (
	purposeSignIn        codePurpose = "sign_in"
	purposePasswordReset codePurpose = "password_reset"
)

type oneTimeCode struct {
	UserID       uuid.UUID   `gorm:"primaryKey"`
	Purpose      codePurpose `gorm:"primaryKey"`
	TenantID     uuid.UUID
	CodeHash     []byte
	AttemptCount int
	ExpiresAt    time.Time
}

// requestCode mails a new code to the active user who has email, if there is one. All work that
// depends on the account runs after the response, which is thus the same for an unknown address.
func (s *Service) requestCode(ctx context.Context, email string, purpose codePurpose) error {
	if err := s.limiter.chargeMail(ctx, textnorm.NormalizeEmail(email)); err != nil {
		return err
	}
	s.pendingMail.Go(func() {
		mailContext, cancel := context.WithTimeout(context.Background(), codeMailTimeout)
		defer cancel()
		if err := s.sendCode(mailContext, email, purpose); err != nil {
			slog.Error("send one-time code", "purpose", purpose, "error", err)
		}
	})
	return nil
}

func (s *Service) sendCode(ctx context.Context, email string, purpose codePurpose) error {
	db := s.db.WithContext(ctx)
	account, err := user.FindByEmail(db, email)
	if err != nil || account == nil || !account.Active {
		return err
	}
	number, err := rand.Int(rand.Reader, big.NewInt(codeValueCount))
	if err != nil {
		return fmt.Errorf("generate code: %w", err)
	}
	code := fmt.Sprintf("%06d", number)

	err = db.Clauses(clause.OnConflict{UpdateAll: true}).Create(&oneTimeCode{
		UserID:    account.ID,
		Purpose:   purpose,
		TenantID:  account.TenantID,
		CodeHash:  s.hashCode(account, code),
		ExpiresAt: time.Now().Add(codeLifetime),
	}).Error
	if err != nil {
		return fmt.Errorf("store code of user %s: %w", account.ID, err)
	}
	message, err := mailer.BuildNotice(buildCodeNotice(account, purpose, code))
	if err != nil {
		return err
	}
	return s.mailer.Send(ctx, message)
}

func buildCodeNotice(account *user.User, purpose codePurpose, code string) mailer.Notice {
	notice := mailer.Notice{
		To:         mailer.Address{Name: account.Name, Address: account.Email},
		Subject:    "Your Entente sign-in code",
		Heading:    "Sign in to Entente",
		Paragraphs: []string{"Enter this code in the app. It works once, for the next ten minutes."},
		Code:       code,
		Footer:     "If you didn't ask for this code, you can ignore this message. Never share it with anyone.",
	}
	if purpose == purposePasswordReset {
		notice.Subject, notice.Heading = "Reset your Entente password", "Choose a new password"
	}
	return notice
}

func (s *Service) hashCode(account *user.User, code string) []byte {
	return s.codeKey.Hash(account.ID.String() + ":" + strings.TrimSpace(code))
}

// redeemCode returns the user whose unused code this is, and uses the code up.
func (s *Service) redeemCode(ctx context.Context, email string, purpose codePurpose, code string) (*user.User, error) {
	db := s.db.WithContext(ctx)
	account, err := user.FindByEmail(db, email)
	if err != nil {
		return nil, err
	}
	limitKey := string(purpose) + ":" + textnorm.NormalizeEmail(email)
	isValid, err := s.limiter.runAttempt(ctx, limitKey, func() (bool, error) {
		if account == nil || !account.Active {
			return false, nil
		}
		return s.consumeCode(db, account, purpose, code)
	})
	if err != nil {
		return nil, err
	}
	if !isValid {
		return nil, errWrongCode
	}
	return account, nil
}

// consumeCode counts the attempt and deletes the code in single statements, so that concurrent
// requests can neither exceed the attempt limit nor use one code twice.
func (s *Service) consumeCode(db *gorm.DB, account *user.User, purpose codePurpose, code string) (bool, error) {
	stored := oneTimeCode{UserID: account.ID, Purpose: purpose}
	err := db.Model(&stored).Clauses(clause.Returning{}).
		Where("attempt_count < ? AND expires_at > now()", maxCodeAttemptCount).
		Update("attempt_count", gorm.Expr("attempt_count + 1")).Error
	if err != nil {
		return false, fmt.Errorf("count code attempt of user %s: %w", account.ID, err)
	}
	if !hmac.Equal(stored.CodeHash, s.hashCode(account, code)) {
		return false, nil
	}
	result := db.Where("code_hash = ?", stored.CodeHash).Delete(&stored)
	if result.Error != nil {
		return false, fmt.Errorf("delete code of user %s: %w", account.ID, result.Error)
	}
	return result.RowsAffected == 1, nil
}
