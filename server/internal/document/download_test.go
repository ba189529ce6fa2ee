package document_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"entente/server/internal/download"
	"entente/server/internal/principal"
	"entente/server/internal/testutil"
)

func TestLinkServesAnAttachment(t *testing.T) {
	t.Parallel()
	tenant := createFixture(t)
	created := tenant.createDocument("Überblick.html", "<p>text</p>")

	actual := fetchURL(t, getDownloadURL(tenant.Marketing, created, "")).RequireStatus(http.StatusOK)

	assert.Equal(t, "<p>text</p>", string(actual.Body))
	assert.Equal(t, "attachment; filename*=utf-8''%C3%9Cberblick.html", actual.Header.Get("Content-Disposition"))
	assert.Equal(t, "nosniff", actual.Header.Get("X-Content-Type-Options"))
}

// signLink returns a link to the one stored file of owner, signed for the session of client.
func signLink(t *testing.T, owner fixture, client *testutil.Client, expiresAt time.Time) string {
	t.Helper()
	caller, err := owner.Server.Auth.Authenticate(t.Context(), client.AccessToken)
	require.NoError(t, err)
	file := download.File{Path: owner.ID.String() + "/" + owner.listStoredFileNames(t)[0], Name: "notes.txt", MimeType: "text/plain"}
	link, err := owner.Server.Downloads.CreateLinkUntil(principal.NewContext(t.Context(), caller), file, expiresAt)
	require.NoError(t, err)
	return link.URL
}

func TestLinkWorksOnlyUntilItExpires(t *testing.T) {
	t.Parallel()
	tenant := createFixture(t)
	tenant.createDocument("notes.txt", "text")

	fetchURL(t, signLink(t, tenant, tenant.Sales, time.Now().Add(time.Hour))).RequireStatus(http.StatusOK)
	fetchURL(t, signLink(t, tenant, tenant.Sales, time.Now().Add(-time.Second))).RequireStatus(http.StatusForbidden)
}

func TestAlteredLinkFails(t *testing.T) {
	t.Parallel()
	tenant := createFixture(t)
	firstURL := getDownloadURL(tenant.Sales, tenant.createDocument("first.txt", "first"), "")
	secondURL := getDownloadURL(tenant.Sales, tenant.createDocument("second.txt", "second"), "")

	secondClaims := secondURL[:strings.LastIndex(secondURL, ".")]
	firstSignature := firstURL[strings.LastIndex(firstURL, "."):]

	fetchURL(t, secondClaims+firstSignature).RequireStatus(http.StatusForbidden)
}

func TestAnotherTenantGetsNoLink(t *testing.T) {
	t.Parallel()
	created := createFixture(t).createDocument("notes.txt", "text")

	testutil.CreateTenant(t).Admin.Get("/documents/" + created.GetID() + "/download-url").RequireStatus(http.StatusNotFound)
}

func TestLinkOfAnotherTenantsSessionFails(t *testing.T) {
	t.Parallel()
	tenant := createFixture(t)
	tenant.createDocument("notes.txt", "text")

	url := signLink(t, tenant, testutil.CreateTenant(t).Admin, time.Now().Add(time.Hour))

	fetchURL(t, url).RequireStatus(http.StatusForbidden)
}

func TestLinkFailsOnceItsSessionHasEnded(t *testing.T) {
	t.Parallel()
	tenant := createFixture(t)
	url := getDownloadURL(tenant.Sales, tenant.createDocument("notes.txt", "text"), "")

	tenant.Sales.Post("/auth/logout", testutil.Object{"refreshToken": tenant.Sales.RefreshToken}).RequireStatus(http.StatusNoContent)

	fetchURL(t, url).RequireStatus(http.StatusForbidden)
}

func TestAccessTokenIsNotALink(t *testing.T) {
	t.Parallel()

	fetchURL(t, "/downloads?token="+testutil.CreateTenant(t).Admin.AccessToken).RequireStatus(http.StatusForbidden)
}

func TestDeletedDocumentGetsNoLink(t *testing.T) {
	t.Parallel()
	tenant := createFixture(t)
	id := tenant.createDocument("notes.txt", "text").GetID()

	tenant.Sales.DeleteRecord("documents", id)

	tenant.Sales.Get("/documents/" + id + "/download-url").RequireStatus(http.StatusNotFound)
}

func TestUnknownVersionGetsNoLink(t *testing.T) {
	t.Parallel()
	tenant := createFixture(t)
	id := tenant.createDocument("notes.txt", "text").GetID()

	tenant.Sales.Get("/documents/" + id + "/download-url?version=2").RequireStatus(http.StatusNotFound)
}
