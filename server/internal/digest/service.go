// Package digest mails each user who asks for it a summary of their day, in their own morning.
package digest

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"entente/server/internal/database"
	"entente/server/internal/job"
	"entente/server/internal/mailer"
	"entente/server/internal/principal"
	"entente/server/internal/record"
	"entente/server/internal/user"
)

const (
	jobKind = "digest"
	// sendWindowHours is how long after the chosen hour a digest is still sent, as after an outage.
	sendWindowHours = 3
)

type payload struct {
	Date     database.Date `json:"date"`
	TimeZone string        `json:"timeZone"`
}

type subscriber struct {
	TenantID   uuid.UUID
	UserID     uuid.UUID
	TimeZone   string
	DigestHour int
	SentOn     database.Date
}

// Service schedules and sends digests.
type Service struct {
	db     *gorm.DB
	store  *record.Store
	runner *job.Runner
	mailer *mailer.Mailer
}

// NewService registers the digest job and its recurring task with runner.
func NewService(db *gorm.DB, store *record.Store, runner *job.Runner, sender *mailer.Mailer) *Service {
	service := &Service{db: db, store: store, runner: runner, mailer: sender}
	job.Register(runner, job.Kind[payload]{Name: jobKind, Run: service.send, MaxAttempts: 6})
	// Every time zone is a whole number of quarter hours from UTC.
	runner.Schedule("enqueue-digests", "*/15 * * * *", func(ctx context.Context) error {
		return service.EnqueueDue(ctx, time.Now())
	})
	return service
}

// EnqueueDue starts a job for each user whose digest is due at now, at most once per local date.
func (s *Service) EnqueueDue(ctx context.Context, now time.Time) error {
	var subscribers []subscriber
	err := s.db.WithContext(ctx).Raw(`
		SELECT users.tenant_id, users.id AS user_id, time_zone, digest_hour, coalesce(sent_on, 'epoch') AS sent_on
		FROM preferences
		JOIN users USING (tenant_id, id)
		LEFT JOIN digest_deliveries AS deliveries
			ON deliveries.tenant_id = users.tenant_id AND deliveries.user_id = users.id
		WHERE digest_enabled AND active`).Scan(&subscribers).Error
	if err != nil {
		return fmt.Errorf("list digest subscribers: %w", err)
	}

	var errs []error
	for _, each := range subscribers {
		localTime := now.In(user.LoadLocation(each.TimeZone))
		date := database.NewDate(localTime)
		hoursLate := localTime.Hour() - each.DigestHour
		if hoursLate >= 0 && hoursLate < sendWindowHours && each.SentOn.Before(date.Time) {
			errs = append(errs, s.enqueue(ctx, each, date))
		}
	}
	return errors.Join(errs...)
}

func (s *Service) enqueue(ctx context.Context, recipient subscriber, date database.Date) error {
	ctx = principal.NewContext(ctx, principal.Principal{TenantID: recipient.TenantID, UserID: recipient.UserID})
	return s.store.Write(ctx, func(tx *record.Tx) error {
		result := tx.DB().Exec(`
			INSERT INTO digest_deliveries (tenant_id, user_id, sent_on) VALUES (?, ?, ?)
			ON CONFLICT (tenant_id, user_id) DO UPDATE SET sent_on = excluded.sent_on
			WHERE digest_deliveries.sent_on < excluded.sent_on`, recipient.TenantID, recipient.UserID, date)
		if result.Error != nil {
			return fmt.Errorf("record digest of user %s: %w", recipient.UserID, result.Error)
		}
		if result.RowsAffected == 0 {
			return nil
		}
		_, err := s.runner.Enqueue(tx, job.Request{Kind: jobKind, Payload: payload{Date: date, TimeZone: recipient.TimeZone}})
		return err
	})
}

// send mails the digest of the job's user, unless it has nothing to say.
func (s *Service) send(ctx context.Context, _ *job.Run, request payload) error {
	scope := s.store.Read(ctx)
	recipient, err := record.Get[user.User](scope, scope.Principal.UserID)
	if err != nil || !recipient.Active {
		return err
	}
	sections, err := loadSections(scope, newLocalDay(request.Date, user.LoadLocation(request.TimeZone)))
	if err != nil || len(sections) == 0 {
		return err
	}
	message, err := mailer.BuildNotice(mailer.Notice{
		To:       mailer.Address{Name: recipient.Name, Address: recipient.Email},
		Subject:  "Your day: " + request.Date.Format("Monday 2 January"),
		Heading:  "Good morning, " + recipient.Name,
		Sections: sections,
		Footer:   "You can turn this e-mail off in Entente, under More, Settings, Notifications.",
	})
	if err != nil {
		return err
	}

	err = s.mailer.Send(ctx, message)
	if err != nil && mailer.GetFailureKind(err) != mailer.FailureTemporary {
		slog.WarnContext(ctx, "send digest", "userId", recipient.ID, "error", err)
		return nil
	}
	return err
}
