package job

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
	"github.com/robfig/cron/v3"
	"golang.org/x/sync/semaphore"
	"gorm.io/gorm"

	"entente/server/internal/config"
	"entente/server/internal/record"
	"entente/server/internal/storage"
)

const (
	taskType           = "job"
	workerCount        = 4
	connectionsPerTask = 4
	taskCheckInterval  = 100 * time.Millisecond
	wakeTimeout        = 3 * time.Second
	maxJobDuration     = 24 * time.Hour
)

// Dependencies holds what a Runner needs.
type Dependencies struct {
	Config config.Config
	DB     *gorm.DB
	Store  *record.Store
	Redis  redis.UniversalClient
	Files  *storage.Store
}

// Runner enqueues and runs jobs, and runs recurring tasks.
type Runner struct {
	db        *gorm.DB
	store     *record.Store
	files     *storage.Store
	queueName string
	client    *asynq.Client
	server    *asynq.Server
	scheduler *cron.Cron

	kinds map[string]registeredKind
	tasks map[string]recurringTask
	// taskSlots bounds the running tasks. Each holds a connection for its lock and needs others for
	// its work, so without a bound they could exhaust the pool and wait for one another.
	taskSlots   *semaphore.Weighted
	finishRules []func(tx *record.Tx, finished *Job) error

	// Stop cancels runContext, and with it all work.
	runContext context.Context
	cancelRuns context.CancelFunc
}

// NewRunner returns a Runner that can enqueue. Register kinds and tasks, then call Start.
func NewRunner(dependencies Dependencies) *Runner {
	runContext, cancelRuns := context.WithCancel(context.Background())
	runner := &Runner{
		db:         dependencies.DB,
		store:      dependencies.Store,
		files:      dependencies.Files,
		queueName:  dependencies.Config.RedisNamespace + ":" + getDatabaseName(dependencies.DB),
		client:     asynq.NewClientFromRedisClient(dependencies.Redis),
		scheduler:  cron.New(cron.WithLocation(time.UTC), cron.WithChain(cron.SkipIfStillRunning(cron.DiscardLogger))),
		kinds:      map[string]registeredKind{},
		tasks:      map[string]recurringTask{},
		taskSlots:  semaphore.NewWeighted(int64(max(1, dependencies.Config.Database.MaxConnections/connectionsPerTask))),
		runContext: runContext,
		cancelRuns: cancelRuns,
	}
	runner.server = asynq.NewServerFromRedisClient(dependencies.Redis, asynq.Config{
		Concurrency:              workerCount,
		Queues:                   map[string]int{runner.queueName: 1},
		TaskCheckInterval:        taskCheckInterval,
		DelayedTaskCheckInterval: time.Second,
		Logger:                   asynqLogger{},
		LogLevel:                 asynq.WarnLevel,
	})
	runner.Schedule(TaskSweep, "@every 15s", runner.sweep)
	runner.Schedule(TaskDeleteOld, "17 * * * *", runner.deleteOldJobs)
	return runner
}

// getDatabaseName is part of the queue name, so that servers on different databases can share Redis.
func getDatabaseName(db *gorm.DB) string {
	return db.Migrator().CurrentDatabase()
}

// AfterFinish adds a rule that runs in the transaction that marks any job as done or failed.
func (r *Runner) AfterFinish(rule func(tx *record.Tx, finished *Job) error) {
	r.finishRules = append(r.finishRules, rule)
}

// Start starts the workers and the recurring tasks.
func (r *Runner) Start() error {
	if err := r.startTasks(); err != nil {
		return err
	}
	if err := r.server.Start(asynq.HandlerFunc(r.handleTask)); err != nil {
		return fmt.Errorf("start job workers: %w", err)
	}
	return nil
}

// Stop cancels running work and waits for it. An interrupted job becomes pending again.
func (r *Runner) Stop() {
	r.server.Stop()
	r.cancelRuns()
	r.server.Shutdown()
	<-r.scheduler.Stop().Done()
}

// wakeWorker only logs a failure, because the sweep finds the job in PostgreSQL.
func (r *Runner) wakeWorker(jobID uuid.UUID, runAt time.Time) {
	ctx, cancel := context.WithTimeout(context.Background(), wakeTimeout)
	defer cancel()
	if runAt.After(time.Now()) {
		// asynq rounds down to whole seconds, and a job that is woken early is not claimed.
		runAt = runAt.Add(time.Second)
	}
	_, err := r.client.EnqueueContext(ctx, asynq.NewTask(taskType, jobID[:]),
		asynq.Queue(r.queueName), asynq.ProcessAt(runAt), asynq.MaxRetry(0), asynq.Timeout(maxJobDuration))
	if err != nil {
		slog.Error("wake job worker", "jobId", jobID, "error", err)
	}
}

// handleTask reports no error to asynq, since retries are decided in PostgreSQL.
func (r *Runner) handleTask(ctx context.Context, task *asynq.Task) error {
	// asynq stops waiting for a handler once its own ctx is cancelled, so Stop cancels only a child.
	ctx, cancel := context.WithCancel(ctx)
	defer cancel()
	detach := context.AfterFunc(r.runContext, cancel)
	defer detach()

	jobID, err := uuid.FromBytes(task.Payload())
	if err == nil {
		err = r.runJob(ctx, jobID)
	}
	if err != nil {
		slog.Error("run job", "jobId", jobID, "error", err)
	}
	return nil
}

type asynqLogger struct{}

func (asynqLogger) Debug(arguments ...any) { slog.Debug(fmt.Sprint(arguments...)) }
func (asynqLogger) Info(arguments ...any)  { slog.Info(fmt.Sprint(arguments...)) }
func (asynqLogger) Warn(arguments ...any)  { slog.Warn(fmt.Sprint(arguments...)) }
func (asynqLogger) Error(arguments ...any) { slog.Error(fmt.Sprint(arguments...)) }
func (asynqLogger) Fatal(arguments ...any) { slog.Error(fmt.Sprint(arguments...)) }
