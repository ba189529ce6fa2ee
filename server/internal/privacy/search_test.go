package privacy_test

import (
	"archive/zip"
	"bytes"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
	"regexp"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"entente/server/internal/pdf/pdftest"
)

// findTraces returns each column and stored file of the tenant that matches pattern. It takes the
// tables from the schema, so it also searches those that are added later.
func (f *fixture) findTraces(pattern string) []string {
	f.t.Helper()
	db := f.tenant.Server.DB
	var columns []struct{ TableName, ColumnName string }
	require.NoError(f.t, db.Raw(`
		SELECT table_name, column_name FROM information_schema.columns
		WHERE table_schema = 'public' AND data_type IN ('text', 'character varying', 'json', 'jsonb', 'ARRAY')
			AND table_name IN (SELECT table_name FROM information_schema.columns WHERE column_name = 'tenant_id')
		ORDER BY 1, 2`).Scan(&columns).Error)

	var traces []string
	for _, column := range columns {
		var matchCount int64
		require.NoError(f.t, db.Table(column.TableName).
			Where(fmt.Sprintf("tenant_id = ? AND %q::text ~* ?", column.ColumnName), f.tenant.ID, pattern).Count(&matchCount).Error)
		if matchCount > 0 {
			traces = append(traces, column.TableName+"."+column.ColumnName)
		}
	}
	matcher := regexp.MustCompile("(?i)" + pattern)
	for _, path := range f.listStoredFiles() {
		content, err := os.ReadFile(path)
		require.NoError(f.t, err)
		if text := extractText(f.t, content); matcher.MatchString(text) {
			traces = append(traces, fmt.Sprintf("file %.60q", text))
		}
	}
	return traces
}

func (f *fixture) listStoredFiles() []string {
	directory := strings.TrimPrefix(f.tenant.Server.Config.StorageURL, "file://")
	paths, err := filepath.Glob(filepath.Join(directory, f.tenant.ID.String(), "*"))
	require.NoError(f.t, err)
	return paths
}

// extractText looks inside PDF files and ZIP files, which Word and Excel files are.
func extractText(t *testing.T, content []byte) string {
	switch {
	case bytes.HasPrefix(content, []byte("%PDF")):
		return fmt.Sprint(pdftest.ExtractPages(t, content))
	case bytes.HasPrefix(content, []byte("PK")):
		return fmt.Sprint(readZip(t, content))
	default:
		return string(content)
	}
}

// readZip returns the content of each entry by name.
func readZip(t *testing.T, content []byte) map[string]string {
	t.Helper()
	archive, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	require.NoError(t, err)
	entries := map[string]string{}
	for _, entry := range archive.File {
		if !entry.FileInfo().IsDir() {
			entryContent, err := fs.ReadFile(archive, entry.Name)
			require.NoError(t, err)
			entries[entry.Name] = string(entryContent)
		}
	}
	return entries
}
