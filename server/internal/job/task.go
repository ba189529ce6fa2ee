package job

import (
	"context"
	"fmt"
	"log/slog"
	"runtime/debug"
	"time"

	"github.com/google/uuid"
	"github.com/robfig/cron/v3"
	"gorm.io/gorm"
)

// The recurring tasks of the Runner itself.
const (
	TaskSweep     = "sweep-jobs"
	TaskDeleteOld = "delete-old-jobs"
)

const (
	// strandedDelay is how long a due job may wait before it is woken again.
	strandedDelay  = 10 * time.Second
	jobRetention   = 7 * 24 * time.Hour
	sweepBatchSize = 500
)

type recurringTask struct {
	schedule string
	run      func(ctx context.Context) error
}

// Schedule adds a recurring task; schedule is a cron expression in UTC, or "@every 5m". The context
// of run has no principal. One instance runs each occurrence, and runs never overlap. An occurrence
// that fails or is interrupted is not repeated, so the next one must catch up. It is called during start-up.
func (r *Runner) Schedule(name, schedule string, run func(ctx context.Context) error) {
	r.tasks[name] = recurringTask{schedule: schedule, run: run}
}

func (r *Runner) startTasks() error {
	for name, task := range r.tasks {
		_, err := r.scheduler.AddJob(task.schedule, cron.FuncJob(func() {
			if err := r.RunTaskIfDue(r.runContext, name); err != nil && r.runContext.Err() == nil {
				slog.Error("run recurring task", "task", name, "error", err)
			}
		}))
		if err != nil {
			return fmt.Errorf("schedule task %s at %q: %w", name, task.schedule, err)
		}
	}
	r.scheduler.Start()
	return nil
}

// RunTaskIfDue runs a recurring task, unless an instance has already claimed its current occurrence.
func (r *Runner) RunTaskIfDue(ctx context.Context, name string) error {
	schedule, err := cron.ParseStandard(r.tasks[name].schedule)
	if err != nil {
		return fmt.Errorf("parse schedule of task %s: %w", name, err)
	}
	now := time.Now().UTC()
	claim := r.db.WithContext(ctx).Exec(`
		INSERT INTO recurring_tasks (name, schedule, next_run_at) VALUES (?, ?, ?)
		ON CONFLICT (name, schedule) DO UPDATE SET next_run_at = excluded.next_run_at
		WHERE recurring_tasks.next_run_at <= ?`, name, r.tasks[name].schedule, schedule.Next(now), now)
	if claim.Error != nil {
		return fmt.Errorf("claim task %s: %w", name, claim.Error)
	}
	if claim.RowsAffected == 0 {
		taskOccurrences.WithLabelValues(name, outcomeSkipped).Inc()
		return nil
	}
	err = r.RunTask(ctx, name)
	taskOccurrences.WithLabelValues(name, getOutcome(err)).Inc()
	return err
}

// RunTask runs a recurring task now, unless an instance is already running it.
func (r *Runner) RunTask(ctx context.Context, name string) (err error) {
	task, isScheduled := r.tasks[name]
	if !isScheduled {
		return fmt.Errorf("task %q is not scheduled", name)
	}
	if err := r.taskSlots.Acquire(ctx, 1); err != nil {
		return fmt.Errorf("wait to run task %s: %w", name, err)
	}
	defer r.taskSlots.Release(1)
	defer func() {
		if recovered := recover(); recovered != nil {
			err = fmt.Errorf("panic: %v\n%s", recovered, debug.Stack())
		}
	}()
	// The transaction only holds the lock; the task uses connections of its own.
	return r.db.WithContext(ctx).Transaction(func(db *gorm.DB) error {
		var isLocked bool
		err := db.Raw("SELECT pg_try_advisory_xact_lock(hashtextextended(?, 0))", "task:"+name).Row().Scan(&isLocked)
		if err != nil {
			return fmt.Errorf("lock task %s: %w", name, err)
		}
		if !isLocked {
			return nil
		}
		return task.run(ctx)
	})
}

// sweep wakes a worker for each job whose wake-up was lost or whose worker has died.
func (r *Runner) sweep(ctx context.Context) error {
	var jobIDs []uuid.UUID
	err := r.db.WithContext(ctx).Model(&Job{}).
		Where("finished_at IS NULL").
		Where("status = 'pending' AND run_at < ? OR status = 'running' AND lease_expires_at < now()",
			time.Now().Add(-strandedDelay)).
		Order("run_at").Limit(sweepBatchSize).Pluck("id", &jobIDs).Error
	if err != nil {
		return fmt.Errorf("find stranded jobs: %w", err)
	}
	for _, jobID := range jobIDs {
		if err := ctx.Err(); err != nil {
			return err
		}
		r.wakeWorker(jobID, time.Now())
	}
	return nil
}

func (r *Runner) deleteOldJobs(ctx context.Context) error {
	db := r.db.WithContext(ctx)
	var oldJobs []Job
	return db.Select("id", "file_path").Where("finished_at < ?", time.Now().Add(-jobRetention)).
		FindInBatches(&oldJobs, sweepBatchSize, func(*gorm.DB, int) error {
			for _, oldJob := range oldJobs {
				if oldJob.FilePath == "" {
					continue
				}
				if err := r.files.Delete(ctx, oldJob.FilePath); err != nil {
					return err
				}
			}
			return db.Delete(&oldJobs).Error
		}).Error
}
