package orphanfile_test

import (
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"entente/server/internal/orphanfile"
	"entente/server/internal/testutil"
)

type object = testutil.Object

func listFiles(t *testing.T, tenantID uuid.UUID) []string {
	t.Helper()
	directory := strings.TrimPrefix(testutil.GetServer(t).Config.StorageURL, "file://")
	paths, err := filepath.Glob(filepath.Join(directory, tenantID.String(), "*"))
	require.NoError(t, err)
	return paths
}

func backdateFiles(t *testing.T, tenantID uuid.UUID) {
	t.Helper()
	for _, path := range listFiles(t, tenantID) {
		require.NoError(t, os.Chtimes(path, time.Time{}, time.Now().Add(-25*time.Hour)))
	}
}

func saveOrphanFile(t *testing.T, tenantID uuid.UUID) {
	t.Helper()
	_, err := testutil.GetServer(t).Files.Save(t.Context(), tenantID, strings.NewReader("orphan"), 100)
	require.NoError(t, err)
}

func runTask(t *testing.T) {
	t.Helper()
	require.NoError(t, testutil.GetServer(t).Jobs.RunTask(t.Context(), orphanfile.TaskDelete))
}

func TestOldOrphanFileIsDeleted(t *testing.T) {
	tenant := testutil.CreateTenant(t)
	saveOrphanFile(t, tenant.ID)
	backdateFiles(t, tenant.ID)

	runTask(t)

	assert.Empty(t, listFiles(t, tenant.ID))
}

func TestRecentFileWithoutARowIsKept(t *testing.T) {
	tenant := testutil.CreateTenant(t)
	saveOrphanFile(t, tenant.ID)

	runTask(t)

	assert.Len(t, listFiles(t, tenant.ID), 1)
}

func TestFileOfAnUnknownTenantIsKept(t *testing.T) {
	tenantID := uuid.New()
	saveOrphanFile(t, tenantID)
	backdateFiles(t, tenantID)

	runTask(t)

	assert.Len(t, listFiles(t, tenantID), 1)
}

func TestFileThatTheServerDidNotNameIsKept(t *testing.T) {
	tenant := testutil.CreateTenant(t)
	saveOrphanFile(t, tenant.ID)
	foreignPath := listFiles(t, tenant.ID)[0] + ".backup"
	require.NoError(t, os.WriteFile(foreignPath, []byte("copy"), 0o600))
	backdateFiles(t, tenant.ID)

	runTask(t)

	assert.Equal(t, []string{foreignPath}, listFiles(t, tenant.ID))
}

func TestReferencedFilesAreKept(t *testing.T) {
	tenant := testutil.CreateTenant(t)
	client := tenant.Admin
	upload := func(path string, fields map[string]string, fileName string, content []byte) string {
		return client.Upload(path, fields, fileName, content).RequireStatus(http.StatusCreated).GetObject().GetID()
	}
	link := map[string]string{"linkedType": "contact", "linkedId": client.CreateRecord("contacts", object{"lastName": "Berg"}).GetID()}
	documentID := upload("/documents", link, "plan.txt", []byte("first"))
	upload("/documents/"+documentID+"/versions", nil, "plan.txt", []byte("second"))
	client.DeleteRecord("documents", documentID)
	upload("/imports", map[string]string{"entity": "contact"}, "people.csv", []byte("lastName\nBos\n"))
	upload("/mail-uploads", nil, "photo.jpg", []byte("jpeg"))
	client.Post("/word-templates/starter", object{"kind": "letter"}).RequireStatus(http.StatusCreated)
	export := client.Post("/exports", object{"format": "csv", "name": "All", "selection": object{"entity": "contact"}})
	client.WaitUntilDone("/jobs/" + export.RequireStatus(http.StatusAccepted).GetObject().GetID())
	backdateFiles(t, tenant.ID)

	runTask(t)

	assert.Len(t, listFiles(t, tenant.ID), 6)
}

func TestEveryPathColumnIsKnown(t *testing.T) {
	var actual []string
	require.NoError(t, testutil.GetServer(t).DB.Raw(`
		SELECT table_name || '.' || column_name FROM information_schema.columns
		WHERE table_schema = 'public' AND column_name LIKE '%path%'`).Scan(&actual).Error)

	expected := []string{
		"documents.storage_path", "documents.previous_storage_paths", "imports.file_path",
		"jobs.file_path", "mail_uploads.storage_path", "word_templates.storage_path",
		// These files are to be deleted anyway.
		"file_deletions.storage_path",
	}
	assert.ElementsMatch(t, expected, actual, "add a new column to referencedPathsSQL, or its files are deleted")
}
