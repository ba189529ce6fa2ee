// Package notification keeps each user's inbox.
package notification

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"entente/server/internal/database"
	"entente/server/internal/job"
	"entente/server/internal/principal"
	"entente/server/internal/record"
	"entente/server/internal/user"
)

// The kinds that this package sends. Other packages add their own.
const (
	KindAssigned    = "assigned"
	KindJobFinished = "job_finished"
	KindJobFailed   = "job_failed"
)

// TaskDeleteOld is the recurring task that removes notifications after the retention period.
const TaskDeleteOld = "delete-old-notifications"

const retention = 90 * 24 * time.Hour

// Notification is one entry in a user's inbox. No field moves updatedAt, since users edit none.
type Notification struct {
	record.Base
	UserID uuid.UUID `json:"userId" record:"derived"`
	Kind   string    `json:"kind" record:"derived"`
	Title  string    `json:"title" record:"derived"`
	Body   string    `json:"body" record:"derived"`
	// RefType is the entity name of the record that a tap opens, or "jobs".
	RefType string     `json:"refType" record:"derived"`
	RefID   *uuid.UUID `json:"refId" record:"derived"`
	// RecordCount is the number of assigned records that the notification sums up.
	RecordCount int               `json:"-"`
	ReadAt      *database.Instant `json:"readAt" record:"derived"`
}

// TableName implements record.Model.
func (Notification) TableName() string {
	return "notifications"
}

// Register adds the notifications entity, and the rules that notify of assignments and jobs.
func Register(store *record.Store, runner *job.Runner) {
	record.Register(store, record.Entity[Notification]{
		Name:      "notifications",
		Noun:      "notification",
		PrivateTo: "user_id",
		// PrivateTo already keeps everyone but the recipient from loading the record.
		Authorize: func(*record.Tx, record.Change[Notification]) error { return nil },
	})
	store.AfterOwnerChange(notifyNewOwners)
	runner.AfterFinish(notifyJobUser)
	runner.Schedule(TaskDeleteOld, "23 3 * * *", func(ctx context.Context) error { return deleteOld(ctx, store) })
}

// Send puts notification in the inbox of its UserID, unless that user has muted its Kind.
func Send(tx *record.Tx, notification Notification) error {
	preferences, err := record.Get[user.Preferences](tx.Privileged(), notification.UserID)
	if err != nil {
		return err
	}
	if slices.Contains(preferences.MutedNotificationKinds, notification.Kind) {
		return nil
	}
	return record.Create(tx.Privileged(), &notification)
}

func notifyJobUser(tx *record.Tx, finished *job.Job) error {
	if finished.UserID == nil || finished.Title == "" || (finished.IsSilent && finished.Status == job.StatusDone) {
		return nil
	}
	notification := Notification{
		UserID:  *finished.UserID,
		Kind:    KindJobFinished,
		Title:   finished.Title + " finished",
		Body:    finished.Message,
		RefType: finished.RefType,
		RefID:   finished.RefID,
	}
	if finished.Status == job.StatusFailed {
		notification.Kind, notification.Title = KindJobFailed, finished.Title+" failed"
	}
	if notification.RefID == nil {
		notification.RefType, notification.RefID = "jobs", &finished.ID
	}
	return Send(tx, notification)
}

func deleteOld(ctx context.Context, store *record.Store) error {
	const isOld = "deleted_at IS NULL AND created_at < ?"
	cutoff := time.Now().Add(-retention)
	var tenantIDs []uuid.UUID
	err := store.Read(ctx).DB().Table("notifications").Where(isOld, cutoff).Distinct().Pluck("tenant_id", &tenantIDs).Error
	if err != nil {
		return fmt.Errorf("find tenants with old notifications: %w", err)
	}
	for _, tenantID := range tenantIDs {
		err := store.Write(principal.NewContext(ctx, principal.NewSystem(tenantID)), func(tx *record.Tx) error {
			values := map[string]any{"deleted_at": tx.Now, "title": "", "body": ""}
			return record.UpdateDerived[Notification](tx, values, isOld, cutoff)
		})
		if err != nil {
			return err
		}
	}
	return nil
}
