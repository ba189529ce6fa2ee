package job_test

import (
	"context"
	"crypto/rand"
	"testing"

	"github.com/stretchr/testify/require"

	"entente/server/internal/job"
	"entente/server/internal/record"
	"entente/server/internal/testutil"
)

const kindName = "test"

type runFunc = func(ctx context.Context, run *job.Run, payload string) error

// createRunner returns a runner with a queue of its own that has kind registered and is not started.
func createRunner(t *testing.T, kind job.Kind[string]) *job.Runner {
	t.Helper()
	server := testutil.GetServer(t)
	settings := server.Config
	settings.RedisNamespace += rand.Text()
	runner := job.NewRunner(job.Dependencies{
		Config: settings, DB: server.DB, Store: server.Store, Redis: server.Redis, Files: server.Files,
	})
	kind.Name = kindName
	job.Register(runner, kind)
	return runner
}

func start(t *testing.T, runner *job.Runner) *job.Runner {
	t.Helper()
	require.NoError(t, runner.Start())
	t.Cleanup(runner.Stop)
	return runner
}

func startRunner(t *testing.T, run runFunc) *job.Runner {
	t.Helper()
	return start(t, createRunner(t, job.Kind[string]{Run: run}))
}

// enqueue starts a job of the sales user and returns its id.
func enqueue(t *testing.T, tenant *testutil.Tenant, runner *job.Runner, request job.Request) (jobID string) {
	t.Helper()
	request.Kind = kindName
	require.NoError(t, tenant.Server.Store.Write(tenant.Sales.NewContext(), func(tx *record.Tx) error {
		created, err := runner.Enqueue(tx, request)
		if err == nil {
			jobID = created.ID.String()
		}
		return err
	}))
	return jobID
}

func updateJob(t *testing.T, jobID, assignments string) {
	t.Helper()
	require.NoError(t, testutil.GetServer(t).DB.Exec("UPDATE jobs SET "+assignments+" WHERE id = ?", jobID).Error)
}

func succeed(context.Context, *job.Run, string) error {
	return nil
}
