package document_test

import (
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"entente/server/internal/testutil"
)

type fixture struct {
	*testutil.Tenant
	// fields link an upload to a contact of the tenant.
	fields map[string]string
}

func createFixture(t *testing.T) fixture {
	t.Helper()
	tenant := testutil.CreateTenant(t)
	contact := tenant.Sales.CreateRecord("contacts", testutil.Object{"lastName": "Berg"})
	return fixture{tenant, map[string]string{
		"title": "Contract", "category": "Legal", "linkedType": "contact", "linkedId": contact.GetID(),
	}}
}

func (f fixture) upload(fileName, content string) *testutil.Response {
	return f.Sales.Upload("/documents", f.fields, fileName, []byte(content))
}

func (f fixture) createDocument(fileName, content string) testutil.Object {
	return f.upload(fileName, content).RequireStatus(http.StatusCreated).GetObject()
}

func (f fixture) listStoredFileNames(t *testing.T) []string {
	t.Helper()
	entries, err := os.ReadDir(filepath.Join(strings.TrimPrefix(f.Server.Config.StorageURL, "file://"), f.ID.String()))
	if !os.IsNotExist(err) {
		require.NoError(t, err)
	}
	var names []string
	for _, entry := range entries {
		names = append(names, entry.Name())
	}
	return names
}

func getDownloadURL(client *testutil.Client, document testutil.Object, query string) string {
	return client.Get("/documents/" + document.GetID() + "/download-url" + query).
		RequireStatus(http.StatusOK).GetObject().GetString("url")
}

func fetchURL(t *testing.T, url string) *testutil.Response {
	t.Helper()
	return testutil.NewAnonymousClient(t).Get(url)
}
