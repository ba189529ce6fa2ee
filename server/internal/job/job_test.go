package job_test

import (
	"context"
	"errors"
	"io"
	"net/http"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"entente/server/internal/apperror"
	"entente/server/internal/job"
	"entente/server/internal/principal"
	"entente/server/internal/record"
	"entente/server/internal/testutil"
)

// A sweep covers every job of the database, so the tests of this package are not parallel.

func TestJobRunsWithItsPayloadAsItsUser(t *testing.T) {
	tenant := testutil.CreateTenant(t)
	runner := startRunner(t, func(ctx context.Context, run *job.Run, payload string) error {
		run.SetResult("Greeted "+payload, map[string]any{"role": principal.FromContext(ctx).Role})
		return nil
	})

	actual := tenant.Sales.WaitForJob(enqueue(t, tenant, runner, job.Request{Payload: "Ana"}))

	assert.Subset(t, actual, testutil.Object{"status": "done", "message": "Greeted Ana", "result": map[string]any{"role": "sales"}})
}

func TestProgressIsVisibleWhileTheJobRuns(t *testing.T) {
	tenant := testutil.CreateTenant(t)
	progressErrors, release := make(chan error), make(chan struct{})
	runner := startRunner(t, func(ctx context.Context, run *job.Run, _ string) error {
		progressErrors <- run.SetProgress(ctx, 3, 10)
		<-release
		return nil
	})
	jobID := enqueue(t, tenant, runner, job.Request{})
	require.NoError(t, <-progressErrors)

	actual := tenant.Sales.GetRecord("jobs", jobID)
	close(release)

	assert.Subset(t, actual, testutil.Object{"status": "running", "completedCount": 3.0, "totalCount": 10.0})
}

func writeExport(ctx context.Context, run *job.Run, _ string) error {
	return run.SaveFile(ctx, "export.csv", "text/csv", func(writer io.Writer) error {
		_, err := io.WriteString(writer, "a,b")
		return err
	})
}

func TestFileOfAJobCanBeDownloaded(t *testing.T) {
	tenant := testutil.CreateTenant(t)
	jobID := enqueue(t, tenant, startRunner(t, writeExport), job.Request{})
	tenant.Sales.WaitForJob(jobID)

	link := tenant.Sales.Get("/jobs/" + jobID + "/download-url").RequireStatus(http.StatusOK).GetObject()

	assert.Equal(t, "a,b", string(testutil.NewAnonymousClient(t).Get(link.GetString("url")).Body))
}

func TestJobIsPrivateToItsUser(t *testing.T) {
	tenant := testutil.CreateTenant(t)
	jobID := enqueue(t, tenant, startRunner(t, writeExport), job.Request{})
	tenant.Sales.WaitForJob(jobID)

	tenant.Admin.Get("/jobs/" + jobID).RequireStatus(http.StatusNotFound)
	tenant.Admin.Get("/jobs/" + jobID + "/download-url").RequireStatus(http.StatusNotFound)
}

func TestOldJobIsDeletedWithItsFile(t *testing.T) {
	tenant := testutil.CreateTenant(t)
	runner := startRunner(t, writeExport)
	jobID := enqueue(t, tenant, runner, job.Request{})
	tenant.Sales.WaitForJob(jobID)
	link := tenant.Sales.Get("/jobs/" + jobID + "/download-url").GetObject()
	updateJob(t, jobID, "finished_at = now() - interval '8 days'")

	require.NoError(t, runner.RunTask(t.Context(), job.TaskDeleteOld))

	tenant.Sales.Get("/jobs/" + jobID).RequireStatus(http.StatusNotFound)
	tenant.Sales.Get(link.GetString("url")).RequireStatus(http.StatusNotFound)
}

func TestRefusalFailsTheJobWithoutARetry(t *testing.T) {
	tenant := testutil.CreateTenant(t)
	var runCount atomic.Int32
	runner := startRunner(t, func(context.Context, *job.Run, string) error {
		runCount.Add(1)
		return apperror.Refused("no_rows", "The file has no rows.")
	})

	actual := tenant.Sales.WaitForJob(enqueue(t, tenant, runner, job.Request{}))

	assert.Subset(t, actual, testutil.Object{"status": "failed", "message": "The file has no rows."})
	assert.EqualValues(t, 1, runCount.Load())
}

func TestOtherErrorIsRetried(t *testing.T) {
	tenant := testutil.CreateTenant(t)
	var runCount atomic.Int32
	runner := startRunner(t, func(context.Context, *job.Run, string) error {
		if runCount.Add(1) == 1 {
			return errors.New("connection reset")
		}
		return nil
	})

	actual := tenant.Sales.WaitForJob(enqueue(t, tenant, runner, job.Request{}))

	assert.Equal(t, "done", actual["status"])
	assert.EqualValues(t, 2, runCount.Load())
}

func TestPanicOnTheLastAttemptCallsOnFailureWithoutDetail(t *testing.T) {
	tenant := testutil.CreateTenant(t)
	messages := make(chan string, 1)
	runner := start(t, createRunner(t, job.Kind[string]{
		MaxAttempts: 1,
		Run:         func(context.Context, *job.Run, string) error { panic("index out of range") },
		OnFailure: func(_ *record.Tx, _, message string) error {
			messages <- message
			return nil
		},
	}))

	tenant.Sales.WaitForJob(enqueue(t, tenant, runner, job.Request{}))

	assert.Equal(t, "Something went wrong on the server. Try again.", <-messages)
}

func TestRolledBackTransactionLeavesNoJob(t *testing.T) {
	tenant := testutil.CreateTenant(t)
	runner := startRunner(t, succeed)
	var jobID string

	err := tenant.Server.Store.Write(tenant.Sales.NewContext(), func(tx *record.Tx) error {
		created, err := runner.Enqueue(tx, job.Request{Kind: kindName})
		require.NoError(t, err)
		jobID = created.ID.String()
		return errors.New("later step failed")
	})

	require.Error(t, err)
	tenant.Sales.Get("/jobs/" + jobID).RequireStatus(http.StatusNotFound)
}
