package main

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"entente/server/internal/testutil"
)

func TestMetricsDescribeRequestsJobsSocketsAndThePool(t *testing.T) {
	t.Parallel()
	system, process, client := startInstallation(t)
	process.openSocket(client)
	startImport(client, uploadContacts(client, listEmails(1)))
	waitUntil(t, "the job is done", func() bool { return system.countRows("jobs WHERE status = 'done'") == 1 })

	for series, expected := range map[string]float64{
		`entente_http_request_duration_seconds_count{method="POST",route="/imports/:id/run",status="202"}`: 1,
		`entente_job_attempt_duration_seconds_count{kind="import",outcome="success"}`:                      1,
		`entente_open_sockets`:                           1,
		`go_sql_max_open_connections{db_name="entente"}`: 4,
	} {
		assert.Equal(t, expected, process.getMetric(series), series)
	}
}

func TestMetricsTakeNoLabelFromARequest(t *testing.T) {
	t.Parallel()
	_, process, client := startInstallation(t)
	text := uuid.NewString()

	client.Get("/contacts/" + text)
	client.Get("/" + text)
	client.SendJSON(text, "/contacts", nil)

	assert.NotContains(t, process.getMetrics(), text)
}

func TestMetricsAndAPIHaveSeparateListeners(t *testing.T) {
	t.Parallel()
	process := createInstallation(t).startServer()

	testutil.NewRemoteClient(t, process.url, "").Get("/metrics").RequireStatus(http.StatusNotFound)
	testutil.NewRemoteClient(t, process.metricsURL, "").Get("/health").RequireStatus(http.StatusNotFound)
}
