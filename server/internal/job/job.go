// Package job runs background jobs and recurring tasks.
//
// PostgreSQL holds the state of every job. asynq only wakes a worker, and a sweep wakes the jobs
// that Redis has lost or whose worker has died. A job can therefore run more than once, and its
// Run function must be safe to repeat.
package job

import (
	"cmp"
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"

	"entente/server/internal/database"
	"entente/server/internal/record"
)

const (
	defaultMaxAttempts = 3
	// liveUpdateName is announced when a job's status or progress changes.
	liveUpdateName = "jobs"
)

// Status is the state of a job.
type Status string

// The values of Status.
const (
	StatusPending Status = "pending"
	StatusRunning Status = "running"
	StatusDone    Status = "done"
	StatusFailed  Status = "failed"
)

// Job is a row of the jobs table.
type Job struct {
	ID       uuid.UUID
	TenantID uuid.UUID
	// UserID is nil for a job that the system principal enqueued.
	UserID   *uuid.UUID
	Kind     string
	Title    string
	Payload  string
	RefType  string
	RefID    *uuid.UUID
	IsSilent bool

	Status         Status
	CompletedCount int
	TotalCount     int
	Result         database.Map[any]
	// Message is the summary of a finished job or the reason of a failed one, in users' words.
	Message       string
	FilePath      string
	FileName      string
	FileMimeType  string
	FileSizeBytes int64

	AttemptCount int
	RunAt        time.Time
	LeaseID      *uuid.UUID
	CreatedAt    time.Time
	FinishedAt   *time.Time
}

// Kind describes one kind of job, whose payload is a P stored as JSON.
type Kind[P any] struct {
	Name string
	// Run does the work as the principal that enqueued the job. An *apperror.Error fails the job at
	// once with its message; any other error leads to a retry after a delay.
	Run func(ctx context.Context, run *Run, payload P) error
	// MaxAttempts defaults to 3.
	MaxAttempts int
	// OnFailure is optional. It runs in the transaction that marks the job as failed for good.
	OnFailure func(tx *record.Tx, payload P, message string) error
}

// registeredKind is a Kind whose functions take the encoded payload.
type registeredKind struct {
	run         func(ctx context.Context, run *Run) error
	onFailure   func(tx *record.Tx, failed *Job) error
	maxAttempts int
}

// Register adds kind to runner. It is called during start-up.
func Register[P any](runner *Runner, kind Kind[P]) {
	decodePayload := func(source *Job) (payload P, err error) {
		if err := json.Unmarshal([]byte(source.Payload), &payload); err != nil {
			return payload, fmt.Errorf("decode payload of job %s: %w", source.ID, err)
		}
		return payload, nil
	}
	runner.kinds[kind.Name] = registeredKind{
		maxAttempts: cmp.Or(kind.MaxAttempts, defaultMaxAttempts),
		run: func(ctx context.Context, run *Run) error {
			payload, err := decodePayload(run.job)
			if err != nil {
				return err
			}
			return kind.Run(ctx, run, payload)
		},
		onFailure: func(tx *record.Tx, failed *Job) error {
			if kind.OnFailure == nil {
				return nil
			}
			payload, err := decodePayload(failed)
			if err != nil {
				return err
			}
			return kind.OnFailure(tx, payload, failed.Message)
		},
	}
}

// Request describes a job to enqueue. Only Kind is required.
type Request struct {
	Kind    string
	Payload any
	// Title names the job to its user, such as "Import of contacts.csv". A job without a title sends
	// no notification.
	Title string
	// RefType (an entity name) and RefID name the record that the job's notification opens. Without
	// them it opens the job.
	RefType string
	RefID   *uuid.UUID
	// IsSilent suppresses the notification of success, for a job that takes moments.
	IsSilent bool
	// RunAt delays the job.
	RunAt time.Time
}

// Enqueue stores a job in tx and wakes a worker once tx has committed.
func (r *Runner) Enqueue(tx *record.Tx, request Request) (*Job, error) {
	if _, isRegistered := r.kinds[request.Kind]; !isRegistered {
		return nil, fmt.Errorf("job kind %q is not registered", request.Kind)
	}
	payload, err := json.Marshal(request.Payload)
	if err != nil {
		return nil, fmt.Errorf("encode payload of %s job: %w", request.Kind, err)
	}
	created := &Job{
		ID:       uuid.New(),
		TenantID: tx.Principal.TenantID,
		Kind:     request.Kind,
		Title:    request.Title,
		Payload:  string(payload),
		RefType:  request.RefType,
		RefID:    request.RefID,
		IsSilent: request.IsSilent,
		Status:   StatusPending,
		RunAt:    request.RunAt,
	}
	if created.RunAt.IsZero() {
		created.RunAt = time.Now()
	}
	if !tx.Principal.IsSystem() {
		created.UserID = new(tx.Principal.UserID)
	}
	if err := tx.DB().Create(created).Error; err != nil {
		return nil, fmt.Errorf("store %s job: %w", request.Kind, err)
	}
	tx.AfterCommit(func() { r.wakeWorker(created.ID, created.RunAt) })
	return created, nil
}
