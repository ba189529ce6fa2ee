package job_test

import (
	"context"
	"fmt"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"entente/server/internal/job"
	"entente/server/internal/testutil"
)

// enqueueWithLostWakeUp enqueues a job on a queue that no worker reads, as if Redis had lost it.
func enqueueWithLostWakeUp(t *testing.T, tenant *testutil.Tenant) string {
	t.Helper()
	return enqueue(t, tenant, createRunner(t, job.Kind[string]{Run: succeed}), job.Request{})
}

func TestSweepRunsAJobThatRedisLost(t *testing.T) {
	tenant := testutil.CreateTenant(t)
	jobID := enqueueWithLostWakeUp(t, tenant)
	updateJob(t, jobID, "run_at = now() - interval '1 minute'")

	require.NoError(t, startRunner(t, succeed).RunTask(t.Context(), job.TaskSweep))

	assert.Equal(t, "done", tenant.Sales.WaitForJob(jobID)["status"])
}

func TestSweepRunsAJobWhoseWorkerDied(t *testing.T) {
	tenant := testutil.CreateTenant(t)
	jobID := enqueueWithLostWakeUp(t, tenant)
	updateJob(t, jobID, "status = 'running', attempt_count = 1, lease_expires_at = now() - interval '1 second'")

	require.NoError(t, startRunner(t, succeed).RunTask(t.Context(), job.TaskSweep))

	assert.Equal(t, "done", tenant.Sales.WaitForJob(jobID)["status"])
}

func TestJobThatKeepsKillingItsWorkerFails(t *testing.T) {
	tenant := testutil.CreateTenant(t)
	jobID := enqueueWithLostWakeUp(t, tenant)
	updateJob(t, jobID, "status = 'running', attempt_count = 3, lease_expires_at = now() - interval '1 second'")

	require.NoError(t, startRunner(t, succeed).RunTask(t.Context(), job.TaskSweep))

	assert.Equal(t, "failed", tenant.Sales.WaitForJob(jobID)["status"])
}

func TestJobThatIsWokenSeveralTimesRunsOnce(t *testing.T) {
	tenant := testutil.CreateTenant(t)
	var runCount atomic.Int32
	runner := createRunner(t, job.Kind[string]{Run: func(context.Context, *job.Run, string) error {
		runCount.Add(1)
		return nil
	}})
	jobID := enqueue(t, tenant, runner, job.Request{})
	updateJob(t, jobID, "run_at = now() - interval '1 minute'")
	for range 3 {
		require.NoError(t, runner.RunTask(t.Context(), job.TaskSweep))
	}

	start(t, runner)
	tenant.Sales.WaitForJob(jobID)
	runner.Stop()

	assert.EqualValues(t, 1, runCount.Load())
}

func TestStopReturnsAnInterruptedJobToPending(t *testing.T) {
	tenant := testutil.CreateTenant(t)
	started := make(chan struct{})
	runner := startRunner(t, func(ctx context.Context, _ *job.Run, _ string) error {
		close(started)
		<-ctx.Done()
		return ctx.Err()
	})
	jobID := enqueue(t, tenant, runner, job.Request{})
	<-started

	runner.Stop()

	assert.Equal(t, "pending", tenant.Sales.GetRecord("jobs", jobID)["status"])
}

func TestTaskIsSkippedWhileAnotherInstanceRunsIt(t *testing.T) {
	const taskName, schedule = "test-task", "@yearly"
	first, second := createRunner(t, job.Kind[string]{}), createRunner(t, job.Kind[string]{})
	var secondRunCount int
	second.Schedule(taskName, schedule, func(context.Context) error {
		secondRunCount++
		return nil
	})
	first.Schedule(taskName, schedule, func(ctx context.Context) error { return second.RunTask(ctx, taskName) })

	require.NoError(t, first.RunTask(t.Context(), taskName))
	assert.Zero(t, secondRunCount)

	require.NoError(t, second.RunTask(t.Context(), taskName))
	assert.Equal(t, 1, secondRunCount)
}

func TestOccurrenceOfATaskRunsOnOneInstance(t *testing.T) {
	var runCount int
	for range 2 {
		runner := createRunner(t, job.Kind[string]{})
		runner.Schedule("yearly-task", "@yearly", func(context.Context) error {
			runCount++
			return nil
		})

		require.NoError(t, runner.RunTaskIfDue(t.Context(), "yearly-task"))
	}

	assert.Equal(t, 1, runCount)
}

func TestTaskRunsAgainAtItsNextOccurrence(t *testing.T) {
	var runCount int
	runner := createRunner(t, job.Kind[string]{})
	runner.Schedule("repeated-task", "@yearly", func(context.Context) error {
		runCount++
		return nil
	})
	require.NoError(t, runner.RunTaskIfDue(t.Context(), "repeated-task"))
	require.NoError(t, testutil.GetServer(t).DB.
		Exec("UPDATE recurring_tasks SET next_run_at = next_run_at - interval '1 year' WHERE name = 'repeated-task'").Error)

	require.NoError(t, runner.RunTaskIfDue(t.Context(), "repeated-task"))

	assert.Equal(t, 2, runCount)
}

func TestMoreTasksThanConnectionsAllFinish(t *testing.T) {
	server := testutil.GetServer(t)
	runner := createRunner(t, job.Kind[string]{})
	names := make([]string, 2*server.Config.Database.MaxConnections)
	for index := range names {
		names[index] = fmt.Sprint("test-task-", index)
		runner.Schedule(names[index], "@yearly", func(ctx context.Context) error {
			return server.DB.WithContext(ctx).Exec("SELECT 1").Error
		})
	}
	ctx, cancel := context.WithTimeout(t.Context(), time.Minute)
	defer cancel()

	var group errgroup.Group
	for _, name := range names {
		group.Go(func() error { return runner.RunTask(ctx, name) })
	}

	assert.NoError(t, group.Wait())
}
