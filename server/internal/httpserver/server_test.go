package httpserver_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"entente/server/internal/testutil"
)

type object = testutil.Object

func TestHealthNeedsNoToken(t *testing.T) {
	t.Parallel()
	testutil.NewAnonymousClient(t).Get("/health").RequireStatus(http.StatusOK)
}

func TestUnknownRouteAnswers404(t *testing.T) {
	t.Parallel()
	testutil.CreateTenant(t).Admin.Get("/unknown").RequireError(http.StatusNotFound, "route_not_found")
}

func TestMalformedIDAnswers404(t *testing.T) {
	t.Parallel()
	testutil.CreateTenant(t).Admin.Get("/contacts/42").RequireError(http.StatusNotFound, "not_found")
}

func TestMalformedJSONAnswers400(t *testing.T) {
	t.Parallel()
	testutil.CreateTenant(t).Admin.Send(http.MethodPost, "/contacts", "application/json", []byte(`{"lastName":`)).
		RequireError(http.StatusBadRequest, "bad_request")
}

func TestBodyThatIsNoObjectIsRefused(t *testing.T) {
	t.Parallel()
	admin := testutil.CreateTenant(t).Admin
	for _, body := range []string{`null`, `[]`, `"Berg"`} {
		admin.Send(http.MethodPost, "/contacts", "application/json", []byte(body)).RequireFieldError("body")
	}
}

func TestValidationReportsEveryField(t *testing.T) {
	t.Parallel()
	refusal := testutil.CreateTenant(t).Admin.Post("/contacts", object{
		"firstName": strings.Repeat("a", 201), "city": "a\x00b", "optOut": "yes", "attentionThresholdDays": 3, "tenantId": "x",
	}).RequireError(http.StatusUnprocessableEntity, "validation_failed")

	assert.Equal(t, object{
		"lastName":               "This field is required.",
		"firstName":              "Use at most 200 characters.",
		"city":                   "This text contains a character that can't be saved.",
		"optOut":                 "This value isn't valid.",
		"attentionThresholdDays": "Enter 7 or more.",
		"tenantId":               "This field can't be set.",
	}, refusal.GetObject("fieldErrors"))
}

func TestInvalidListParameterIsRefused(t *testing.T) {
	t.Parallel()
	admin := testutil.CreateTenant(t).Admin
	for _, parameter := range []string{
		"limit=0", "limit=2001", "limit=many", "limit=", "updatedSince=yesterday", "cursor=abc", "search=%00", "search=%ff",
	} {
		name, _, _ := strings.Cut(parameter, "=")
		admin.Get("/contacts?" + parameter).RequireFieldError(name)
	}
}

func TestUndeclaredSearchParameterIsIgnored(t *testing.T) {
	t.Parallel()
	testutil.CreateTenant(t).Admin.Get("/employments?search=berg").RequireStatus(http.StatusOK)
}

func TestOversizedBodyAnswers413(t *testing.T) {
	t.Parallel()
	testutil.CreateTenant(t).Admin.Post("/contacts", object{"lastName": "Berg", "notes": strings.Repeat("a", 1<<20)}).
		RequireError(http.StatusRequestEntityTooLarge, "too_large")
}

func TestOnlyLargeResponseIsCompressed(t *testing.T) {
	t.Parallel()
	admin := testutil.CreateTenant(t).Admin
	// With an explicit Accept-Encoding, Go's client leaves the body compressed.
	gzipClient := admin.WithHeader("Accept-Encoding", "gzip")

	assert.Empty(t, gzipClient.Get("/contacts").Header.Get("Content-Encoding"))
	admin.CreateRecord("contacts", object{"lastName": "Berg", "notes": strings.Repeat("a", 10000)})
	assert.Equal(t, "gzip", gzipClient.Get("/contacts").Header.Get("Content-Encoding"))
}

func TestPreflightSucceedsOnlyForAllowedOrigin(t *testing.T) {
	t.Parallel()
	sendPreflight := func(origin string) *testutil.Response {
		return testutil.NewAnonymousClient(t).WithHeader("Origin", origin).Send(http.MethodOptions, "/contacts", "", nil)
	}

	allowed := sendPreflight(testutil.AllowedOrigin).RequireStatus(http.StatusNoContent)
	sendPreflight("https://other.example").RequireStatus(http.StatusForbidden)

	assert.Contains(t, allowed.Header.Get("Access-Control-Allow-Headers"), "Idempotency-Key")
}
