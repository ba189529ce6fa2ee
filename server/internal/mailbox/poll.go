package mailbox

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"

	"entente/server/internal/imapconn"
	"entente/server/internal/job"
	"entente/server/internal/principal"
	"entente/server/internal/record"
)

// TaskPoll is the recurring task that polls every mailbox that is due.
const TaskPoll = "poll-mailboxes"

const (
	pollJobKind = "poll-mailbox"
	// pollInterval is below the task's period, so that a mailbox is due at every run.
	pollInterval = 30 * time.Second
	// refusedLoginDelay keeps a changed password from locking the user out of their account.
	refusedLoginDelay = 30 * time.Minute
	// pollTimeout bounds one poll. A large folder is continued by the next one.
	pollTimeout     = 2 * time.Minute
	leaseDuration   = pollTimeout + time.Minute
	pollConcurrency = 4
)

// isDueCondition also leaves out the mailboxes of deactivated users.
const isDueCondition = `
	next_poll_at <= now() AND (lease_expires_at IS NULL OR lease_expires_at < now())
	AND (user_id IS NULL OR EXISTS (
		SELECT FROM users WHERE users.tenant_id = mailboxes.tenant_id AND users.id = mailboxes.user_id AND users.active))`

func (s *Service) registerPolling() {
	s.Jobs.Schedule(TaskPoll, "@every 1m", s.pollDueMailboxes)
	job.Register(s.Jobs, job.Kind[uuid.UUID]{
		Name: pollJobKind,
		Run: func(ctx context.Context, _ *job.Run, mailboxID uuid.UUID) error {
			return s.pollIfDue(ctx, mailboxID)
		},
	})
}

func (s *Service) enqueuePoll(tx *record.Tx, mailboxID uuid.UUID) error {
	_, err := s.Jobs.Enqueue(tx, job.Request{Kind: pollJobKind, Payload: mailboxID})
	return err
}

// requestPoll makes the caller's mailbox and the archive mailbox due at once.
func (s *Service) requestPoll(ctx context.Context) error {
	const statement = `
		UPDATE mailboxes SET next_poll_at = now()
		WHERE tenant_id = ? AND (user_id IS NULL OR user_id = ?) RETURNING id`
	return s.Store.Write(ctx, func(tx *record.Tx) error {
		var mailboxIDs []uuid.UUID
		if err := tx.DB().Raw(statement, tx.Principal.TenantID, tx.Principal.UserID).Scan(&mailboxIDs).Error; err != nil {
			return fmt.Errorf("make mailboxes due: %w", err)
		}
		for _, mailboxID := range mailboxIDs {
			if err := s.enqueuePoll(tx, mailboxID); err != nil {
				return err
			}
		}
		return nil
	})
}

func (s *Service) pollDueMailboxes(ctx context.Context) error {
	var mailboxIDs []uuid.UUID
	if err := s.DB.WithContext(ctx).Table("mailboxes").Where(isDueCondition).Order("next_poll_at").Pluck("id", &mailboxIDs).Error; err != nil {
		return fmt.Errorf("find due mailboxes: %w", err)
	}
	var group errgroup.Group
	group.SetLimit(pollConcurrency)
	for _, mailboxID := range mailboxIDs {
		group.Go(func() error { return s.pollIfDue(ctx, mailboxID) })
	}
	return group.Wait()
}

// pollIfDue leases the mailbox and polls it. It polls a second time if a user asked for a poll
// during the first, since their own job found the mailbox leased.
func (s *Service) pollIfDue(ctx context.Context, mailboxID uuid.UUID) error {
	const statement = `
		UPDATE mailboxes
		SET next_poll_at = now() + make_interval(secs => ?), lease_expires_at = now() + make_interval(secs => ?)
		WHERE id = ? AND ` + isDueCondition + ` RETURNING *`
	for range 2 {
		var mailbox Mailbox
		result := s.DB.WithContext(ctx).Raw(statement, pollInterval.Seconds(), leaseDuration.Seconds(), mailboxID).Scan(&mailbox)
		if result.Error != nil {
			return fmt.Errorf("lease mailbox %s: %w", mailboxID, result.Error)
		}
		if result.RowsAffected == 0 {
			return nil
		}
		pollErr := s.readMailbox(principal.NewContext(ctx, principal.NewSystem(mailbox.TenantID)), &mailbox)
		if err := s.finishPoll(ctx, &mailbox, pollErr); err != nil {
			return err
		}
	}
	return nil
}

// finishPoll releases the lease and stores the outcome that the settings screen shows.
func (s *Service) finishPoll(ctx context.Context, mailbox *Mailbox, pollErr error) error {
	values := map[string]any{"lease_expires_at": nil}
	switch {
	case pollErr == nil:
		values["last_sync_at"], values["last_error"] = time.Now(), ""
	case ctx.Err() != nil:
		// A shutdown is no fault of the mailbox.
	default:
		slog.WarnContext(ctx, "poll mailbox", "mailboxId", mailbox.ID, "error", pollErr)
		_, values["last_error"] = describeFailure(pollErr)
		if errors.Is(pollErr, imapconn.ErrAuthentication) {
			values["next_poll_at"] = time.Now().Add(refusedLoginDelay)
		}
	}
	if err := s.updateMailbox(context.WithoutCancel(ctx), mailbox, values); err != nil {
		return err
	}
	s.Store.Announce(ctx, mailbox.TenantID, liveUpdateName)
	return nil
}

func (s *Service) updateMailbox(ctx context.Context, mailbox *Mailbox, values map[string]any) error {
	if err := s.DB.WithContext(ctx).Table("mailboxes").Where("id = ?", mailbox.ID).Updates(values).Error; err != nil {
		return fmt.Errorf("update mailbox %s: %w", mailbox.ID, err)
	}
	return nil
}
