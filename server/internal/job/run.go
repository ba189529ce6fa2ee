package job

import (
	"context"
	"io"
	"time"

	"github.com/google/uuid"
)

const minProgressInterval = 300 * time.Millisecond

// Run is one attempt at a job. It is not safe for concurrent use.
type Run struct {
	runner           *Runner
	job              *Job
	progressStoredAt time.Time
}

// GetJobID returns the id of the job.
func (r *Run) GetJobID() uuid.UUID {
	return r.job.ID
}

// IsLastAttempt reports whether an error would fail the job for good.
func (r *Run) IsLastAttempt() bool {
	return r.job.AttemptCount >= r.runner.kinds[r.job.Kind].maxAttempts
}

// SetProgress reports progress to the job's user. It is throttled, so it can be called per item.
// Call it outside a transaction.
func (r *Run) SetProgress(ctx context.Context, completedCount, totalCount int) error {
	r.job.CompletedCount, r.job.TotalCount = completedCount, totalCount
	if time.Since(r.progressStoredAt) < minProgressInterval {
		return nil
	}
	r.progressStoredAt = time.Now()
	err := updateLeasedJob(r.runner.db.WithContext(ctx), r.job,
		map[string]any{"completed_count": completedCount, "total_count": totalCount})
	if err == nil {
		r.runner.store.Announce(ctx, r.job.TenantID, liveUpdateName)
	}
	return err
}

// SetResult sets what the finished job reports: a summary in users' words, and values for the app.
func (r *Run) SetResult(summary string, values map[string]any) {
	r.job.Message, r.job.Result = summary, values
}

// SaveFile stores what writeContent writes as the job's file, in place of an earlier attempt's.
func (r *Run) SaveFile(ctx context.Context, fileName, mimeType string, writeContent func(io.Writer) error) error {
	files := r.runner.files
	file, err := files.Write(ctx, r.job.TenantID, writeContent)
	if err != nil {
		return err
	}
	// The update fails, and the job is retried, if WithdrawFiles has marked this attempt.
	err = updateLeasedJob(r.runner.db.WithContext(ctx).Where("stale_lease_id IS DISTINCT FROM lease_id"), r.job, map[string]any{
		"file_path": file.Path, "file_name": fileName, "file_mime_type": mimeType, "file_size_bytes": file.SizeBytes,
	})
	if err != nil {
		files.Discard(ctx, file.Path)
		return err
	}
	if r.job.FilePath != "" {
		files.Discard(ctx, r.job.FilePath)
	}
	r.job.FilePath = file.Path
	return nil
}
