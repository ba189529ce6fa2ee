package httpserver_test

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"entente/server/internal/httpserver"
	"entente/server/internal/testutil"
)

func TestMetricsCountRequestsByRoutePattern(t *testing.T) {
	t.Parallel()
	testutil.NewAnonymousClient(t).Get("/contacts/" + uuid.NewString())
	recorder := httptest.NewRecorder()

	httpserver.NewMetricsHandler().ServeHTTP(recorder, httptest.NewRequestWithContext(t.Context(), http.MethodGet, "/metrics", nil))

	assert.Contains(t, recorder.Body.String(),
		`entente_http_request_duration_seconds_count{method="GET",route="/contacts/:id",status="401"}`)
}

func TestPublicListenerHasNoMetrics(t *testing.T) {
	t.Parallel()

	testutil.NewAnonymousClient(t).Get("/metrics").RequireStatus(http.StatusNotFound)
}
