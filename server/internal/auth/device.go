package auth

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"entente/server/internal/api"
	"entente/server/internal/apperror"
	"entente/server/internal/database"
	"entente/server/internal/principal"
	"entente/server/internal/record"
	"entente/server/internal/user"
)

const (
	maxListedDeviceCount = 100
	// endedSessionRetention is how long a lost device can still learn that it was revoked.
	endedSessionRetention = 365 * 24 * time.Hour
)

// listDevices includes expired sessions, because their devices still hold saved data.
func (s *Service) listDevices(ctx context.Context) ([]api.Device, error) {
	caller := principal.FromContext(ctx)
	var sessions []session
	err := s.db.WithContext(ctx).Raw(`
		SELECT * FROM sessions
		WHERE tenant_id = ? AND user_id = ? AND revoked_at IS NULL
		ORDER BY id = ? DESC, last_used_at DESC LIMIT ?`,
		caller.TenantID, caller.UserID, caller.SessionID, maxListedDeviceCount).Scan(&sessions).Error
	if err != nil {
		return nil, fmt.Errorf("list sessions of user %s: %w", caller.UserID, err)
	}
	devices := make([]api.Device, len(sessions))
	for index, each := range sessions {
		devices[index] = api.Device{
			ID:         each.ID,
			Name:       each.DeviceName,
			SignedInAt: database.NewInstant(each.CreatedAt),
			LastUsedAt: database.NewInstant(each.LastUsedAt),
			IsCurrent:  each.ID == caller.SessionID,
		}
	}
	return devices, nil
}

func (s *Service) revokeDevice(ctx context.Context, sessionID uuid.UUID) error {
	caller := principal.FromContext(ctx)
	result := revokeSessions(s.db.WithContext(ctx).Where("id = ?", sessionID), caller.TenantID, caller.UserID)
	if result.Error != nil {
		return fmt.Errorf("revoke session %s: %w", sessionID, result.Error)
	}
	if result.RowsAffected == 0 {
		return apperror.NotFound("device")
	}
	s.store.Announce(ctx, caller.TenantID, sessionsUpdateName)
	return nil
}

func revokeSessions(query *gorm.DB, tenantID, userID uuid.UUID) *gorm.DB {
	return query.Model(&session{}).Where("tenant_id = ? AND user_id = ?", tenantID, userID).
		Update("revoked_at", gorm.Expr("coalesce(revoked_at, now())"))
}

func revokeSessionsOnDeactivation(tx *record.Tx, change record.Change[user.User]) error {
	account := change.Current
	if change.Previous == nil || !change.Previous.Active || account.Active {
		return nil
	}
	if err := revokeSessions(tx.DB(), account.TenantID, account.ID).Error; err != nil {
		return fmt.Errorf("revoke sessions of user %s: %w", account.ID, err)
	}
	return nil
}

// DeleteEndedSessions removes sessions and one-time codes that are of no further use.
func (s *Service) DeleteEndedSessions(ctx context.Context) error {
	db := s.db.WithContext(ctx)
	if err := db.Where("expires_at < ?", time.Now().Add(-endedSessionRetention)).Delete(&session{}).Error; err != nil {
		return fmt.Errorf("delete ended sessions: %w", err)
	}
	if err := db.Where("expires_at < now()").Delete(&oneTimeCode{}).Error; err != nil {
		return fmt.Errorf("delete expired codes: %w", err)
	}
	return nil
}
