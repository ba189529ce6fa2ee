package job

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"runtime/debug"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"entente/server/internal/apperror"
	"entente/server/internal/principal"
	"entente/server/internal/record"
	"entente/server/internal/user"
)

const (
	leaseDuration     = 30 * time.Second
	leaseRenewalDelay = leaseDuration / 4
	firstRetryDelay   = 5 * time.Second
	maxRetryDelay     = 15 * time.Minute
	failureMessage    = "Something went wrong on the server. Try again."
)

var errLeaseLost = errors.New("another worker holds the lease")

// runJob makes one attempt at a job, unless the job is finished, not due or held by a live worker.
func (r *Runner) runJob(ctx context.Context, jobID uuid.UUID) error {
	claimed, err := r.claimJob(ctx, jobID)
	if err != nil || claimed == nil {
		return err
	}
	if ctx, err = r.addPrincipal(ctx, claimed); err != nil {
		return err
	}
	kind, isRegistered := r.kinds[claimed.Kind]
	if !isRegistered {
		// An instance of a newer version can claim the job once the lease has expired.
		return fmt.Errorf("job kind %q is not registered", claimed.Kind)
	}
	if claimed.AttemptCount > kind.maxAttempts {
		return r.finishJob(ctx, claimed, StatusFailed, failureMessage)
	}

	startTime := time.Now()
	runErr := r.runWithLease(ctx, kind, claimed)
	attemptDuration.WithLabelValues(claimed.Kind, getOutcome(runErr)).Observe(time.Since(startTime).Seconds())
	ctx = context.WithoutCancel(ctx)
	if runErr == nil {
		return r.finishJob(ctx, claimed, StatusDone, claimed.Message)
	}
	if r.runContext.Err() != nil {
		// An attempt that a shutdown interrupted does not count.
		return r.releaseJob(ctx, claimed, claimed.AttemptCount-1, time.Now())
	}
	if refusal, isRefusal := errors.AsType[*apperror.Error](runErr); isRefusal {
		return r.finishJob(ctx, claimed, StatusFailed, refusal.Message)
	}
	slog.ErrorContext(ctx, "job attempt failed",
		"jobId", jobID, "kind", claimed.Kind, "attempt", claimed.AttemptCount, "error", runErr)
	if claimed.AttemptCount == kind.maxAttempts {
		return r.finishJob(ctx, claimed, StatusFailed, failureMessage)
	}
	return r.releaseJob(ctx, claimed, claimed.AttemptCount, time.Now().Add(calculateRetryDelay(claimed.AttemptCount)))
}

func calculateRetryDelay(attemptCount int) time.Duration {
	delay := firstRetryDelay
	for range attemptCount - 1 {
		delay = min(3*delay, maxRetryDelay)
	}
	return delay
}

func (r *Runner) claimJob(ctx context.Context, jobID uuid.UUID) (*Job, error) {
	var claimed Job
	result := r.db.WithContext(ctx).Raw(`
		UPDATE jobs
		SET status = 'running', attempt_count = attempt_count + 1, lease_id = ?,
			lease_expires_at = now() + make_interval(secs => ?)
		WHERE id = ? AND (status = 'pending' AND run_at <= ? OR status = 'running' AND lease_expires_at < now())
		RETURNING *`, uuid.New(), leaseDuration.Seconds(), jobID, time.Now()).Scan(&claimed)
	if result.Error != nil {
		return nil, fmt.Errorf("claim job: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return nil, nil
	}
	return &claimed, nil
}

// addPrincipal returns a context for the job's user, with the role that they have now.
func (r *Runner) addPrincipal(ctx context.Context, claimed *Job) (context.Context, error) {
	ctx = principal.NewContext(ctx, principal.NewSystem(claimed.TenantID))
	if claimed.UserID == nil {
		return ctx, nil
	}
	account, err := record.Get[user.User](r.store.Read(ctx), *claimed.UserID)
	if err != nil {
		return nil, err
	}
	return principal.NewContext(ctx, account.GetPrincipal()), nil
}

// runWithLease calls the kind's Run and renews the lease meanwhile. A lost lease cancels the run.
func (r *Runner) runWithLease(ctx context.Context, kind registeredKind, claimed *Job) (err error) {
	ctx, cancel := context.WithCancel(ctx)
	renewalDone := make(chan struct{})
	go func() {
		defer close(renewalDone)
		defer cancel()
		r.renewLease(ctx, claimed)
	}()
	defer func() {
		if recovered := recover(); recovered != nil {
			err = fmt.Errorf("panic: %v\n%s", recovered, debug.Stack())
		}
		cancel()
		<-renewalDone
	}()
	return kind.run(ctx, &Run{runner: r, job: claimed})
}

func (r *Runner) renewLease(ctx context.Context, claimed *Job) {
	ticker := time.NewTicker(leaseRenewalDelay)
	defer ticker.Stop()
	for {
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
		}
		expiry := gorm.Expr("now() + make_interval(secs => ?)", leaseDuration.Seconds())
		if err := updateLeasedJob(r.db.WithContext(ctx), claimed, map[string]any{"lease_expires_at": expiry}); err != nil {
			if ctx.Err() == nil {
				slog.ErrorContext(ctx, "renew job lease", "error", err)
			}
			return
		}
	}
}

// updateLeasedJob writes values unless another worker has taken the job over.
func updateLeasedJob(db *gorm.DB, claimed *Job, values map[string]any) error {
	result := db.Table("jobs").Where("id = ? AND lease_id = ?", claimed.ID, claimed.LeaseID).Updates(values)
	if result.Error == nil && result.RowsAffected == 0 {
		result.Error = errLeaseLost
	}
	if result.Error != nil {
		return fmt.Errorf("update job %s: %w", claimed.ID, result.Error)
	}
	return nil
}

func (r *Runner) releaseJob(ctx context.Context, claimed *Job, attemptCount int, runAt time.Time) error {
	err := updateLeasedJob(r.db.WithContext(ctx), claimed, map[string]any{
		"status": StatusPending, "attempt_count": attemptCount, "run_at": runAt, "lease_id": nil,
	})
	if err == nil {
		r.wakeWorker(claimed.ID, runAt)
	}
	return err
}

func (r *Runner) finishJob(ctx context.Context, claimed *Job, status Status, message string) error {
	claimed.Status, claimed.Message = status, message
	return r.store.Write(ctx, func(tx *record.Tx) error {
		err := updateLeasedJob(tx.DB(), claimed, map[string]any{
			"status":          status,
			"message":         message,
			"result":          claimed.Result,
			"completed_count": claimed.CompletedCount,
			"total_count":     claimed.TotalCount,
			"finished_at":     tx.Now,
			"lease_id":        nil,
		})
		if err != nil {
			return err
		}
		tx.Announce(liveUpdateName)
		if status == StatusFailed {
			if err := r.kinds[claimed.Kind].onFailure(tx.Privileged(), claimed); err != nil {
				return err
			}
		}
		for _, rule := range r.finishRules {
			if err := rule(tx, claimed); err != nil {
				return err
			}
		}
		return nil
	})
}
