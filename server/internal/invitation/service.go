// Package invitation lets an admin invite a colleague, who then creates their account in the app.
package invitation

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"entente/server/internal/apperror"
	"entente/server/internal/database"
	"entente/server/internal/mailer"
	"entente/server/internal/principal"
	"entente/server/internal/record"
	"entente/server/internal/textnorm"
	"entente/server/internal/user"
)

const (
	lifetime = 7 * 24 * time.Hour
	// mailTimeout ends the request before the app's own timeout makes it retry.
	mailTimeout = 12 * time.Second
	// liveUpdateName is announced when an invitation is sent or revoked.
	liveUpdateName = "invitations"
)

type invitation struct {
	ID        uuid.UUID
	TenantID  uuid.UUID
	Email     string
	Name      string
	Role      principal.Role
	CodeHash  []byte
	InvitedBy uuid.UUID
	SentAt    database.Instant
	ExpiresAt database.Instant
}

// Service keeps and mails invitations.
type Service struct {
	db        *gorm.DB
	store     *record.Store
	mailer    *mailer.Mailer
	publicURL string
}

// NewService returns a Service whose mails name publicURL as the server address.
func NewService(db *gorm.DB, store *record.Store, sender *mailer.Mailer, publicURL string) *Service {
	record.AfterWrite(store, revokeInvitationsOfFormerAdmin)
	return &Service{db: db, store: store, mailer: sender, publicURL: publicURL}
}

// queryAsAdmin returns a query on the invitations of the caller's tenant.
func (s *Service) queryAsAdmin(ctx context.Context) (*gorm.DB, error) {
	caller := principal.FromContext(ctx)
	return s.db.WithContext(ctx).Where("tenant_id = ?", caller.TenantID), caller.RequireRole(principal.RoleAdmin)
}

func (s *Service) list(ctx context.Context) ([]invitation, error) {
	query, err := s.queryAsAdmin(ctx)
	if err != nil {
		return nil, err
	}
	var invitations []invitation
	if err := query.Order("sent_at DESC").Find(&invitations).Error; err != nil {
		return nil, fmt.Errorf("list invitations: %w", err)
	}
	return invitations, nil
}

func (s *Service) get(ctx context.Context, id uuid.UUID) (*invitation, error) {
	query, err := s.queryAsAdmin(ctx)
	if err != nil {
		return nil, err
	}
	var found invitation
	result := query.Where("id = ?", id).Find(&found)
	if result.Error != nil {
		return nil, fmt.Errorf("load invitation %s: %w", id, result.Error)
	}
	if result.RowsAffected == 0 {
		return nil, apperror.NotFound("invitation")
	}
	return &found, nil
}

func (s *Service) revoke(ctx context.Context, id uuid.UUID) error {
	found, err := s.get(ctx, id)
	if err != nil {
		return err
	}
	if err := s.db.WithContext(ctx).Delete(found).Error; err != nil {
		return fmt.Errorf("delete invitation %s: %w", id, err)
	}
	s.store.Announce(ctx, found.TenantID, liveUpdateName)
	return nil
}

// revokeInvitationsOfFormerAdmin keeps a deactivated or demoted admin from regaining access through
// an invitation that they sent to another address of their own.
func revokeInvitationsOfFormerAdmin(tx *record.Tx, change record.Change[user.User]) error {
	account := change.Current
	if change.Previous == nil || !change.Previous.IsActiveAdmin() || account.IsActiveAdmin() {
		return nil
	}
	err := tx.DB().Where("tenant_id = ? AND invited_by = ?", account.TenantID, account.ID).Delete(&invitation{}).Error
	if err != nil {
		return fmt.Errorf("delete invitations from user %s: %w", account.ID, err)
	}
	return nil
}

// send mails a new code to email and stores it in place of any earlier one. The mail goes first,
// so that a failure leaves an earlier invitation valid.
func (s *Service) send(ctx context.Context, email, name string, role principal.Role) (*invitation, error) {
	caller := principal.FromContext(ctx)
	if err := caller.RequireRole(principal.RoleAdmin); err != nil {
		return nil, err
	}
	email = textnorm.NormalizeEmail(email)
	if !user.IsValidEmail(email) {
		return nil, apperror.InvalidField("email", "Enter a valid e-mail address.")
	}
	db := s.db.WithContext(ctx)
	existingUser, err := user.FindByEmail(db, email)
	if err != nil {
		return nil, err
	}
	if existingUser != nil {
		return nil, user.NewEmailTakenError()
	}

	code, now := generateCode(), time.Now()
	created := &invitation{
		ID:        uuid.New(),
		TenantID:  caller.TenantID,
		Email:     email,
		Name:      strings.TrimSpace(name),
		Role:      role,
		CodeHash:  hashCode(code),
		InvitedBy: caller.UserID,
		SentAt:    database.NewInstant(now),
		ExpiresAt: database.NewInstant(now.Add(lifetime)),
	}
	if err := s.mailCode(ctx, created, code); err != nil {
		return nil, err
	}
	err = db.Clauses(clause.Returning{}, clause.OnConflict{
		Columns:   []clause.Column{{Name: "tenant_id"}, {Name: "email"}},
		DoUpdates: clause.AssignmentColumns([]string{"name", "role", "code_hash", "invited_by", "sent_at", "expires_at"}),
	}).Create(created).Error
	if err != nil {
		return nil, fmt.Errorf("store invitation: %w", err)
	}
	s.store.Announce(ctx, created.TenantID, liveUpdateName)
	return created, nil
}
