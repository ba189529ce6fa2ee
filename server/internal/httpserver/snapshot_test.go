package httpserver_test

import (
	"archive/zip"
	"bytes"
	"errors"
	"fmt"
	"io"
	"slices"
	"strings"

	"github.com/stretchr/testify/require"

	"entente/server/internal/job"
	"entente/server/internal/ziplimit"
)

// takeSnapshot waits for the tenant's jobs, and returns all its rows, each as its table's name and
// its JSON. It leaves out the clock, which a write advances even if it changes nothing, and the
// schedules and jobs of recurring tasks.
func (f *fixtures) takeSnapshot() []string {
	f.t.Helper()
	f.WaitForJobs()
	var tableNames []string
	require.NoError(f.t, f.Server.DB.Raw(`
		SELECT table_name FROM information_schema.columns
		WHERE table_schema = current_schema() AND column_name = 'tenant_id'
			AND table_name NOT IN ('tenant_clocks', 'feed_schedules', 'digest_deliveries')`).Scan(&tableNames).Error)
	statements := make([]string, len(tableNames))
	for index, name := range tableNames {
		statements[index] = fmt.Sprintf("SELECT '%[1]s ' || to_json(%[1]s) FROM %[1]s WHERE tenant_id = @tenant", name)
	}
	var rows []string
	require.NoError(f.t, f.Server.DB.Raw(strings.Join(statements, " UNION ALL "), map[string]any{"tenant": f.ID}).Scan(&rows).Error)
	rows = slices.DeleteFunc(rows, func(row string) bool {
		return strings.HasPrefix(row, "jobs ") && strings.Contains(row, `"user_id":null`)
	})
	slices.Sort(rows)
	return rows
}

// readJobFiles returns, by name, the files of the owner's jobs, with archives unpacked.
func (f *fixtures) readJobFiles() map[string][]byte {
	f.t.Helper()
	f.WaitForJobs()
	var jobs []job.Job
	require.NoError(f.t, f.Server.DB.Where("user_id = ? AND file_path <> ''", f.owner.User.ID).Find(&jobs).Error)
	require.NotEmpty(f.t, jobs)
	files := map[string][]byte{}
	for _, each := range jobs {
		content, err := f.Server.Files.ReadFile(f.t.Context(), each.FilePath)
		require.NoError(f.t, err)
		f.addUnpackedFile(files, each.Kind+" "+each.ID.String(), content)
	}
	return files
}

func (f *fixtures) addUnpackedFile(files map[string][]byte, name string, content []byte) {
	files[name] = content
	if !ziplimit.HasSignature(content) {
		return
	}
	archive, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	require.NoError(f.t, err)
	for _, entry := range archive.File {
		reader, err := entry.Open()
		require.NoError(f.t, err)
		entryContent, err := io.ReadAll(reader)
		require.NoError(f.t, errors.Join(err, reader.Close()))
		f.addUnpackedFile(files, name+"/"+entry.Name, entryContent)
	}
}

// findChangedRows returns the rows that only one of two snapshots has.
func findChangedRows(before, after []string) []string {
	return slices.DeleteFunc(slices.Concat(before, after), func(row string) bool {
		_, isInBefore := slices.BinarySearch(before, row)
		_, isInAfter := slices.BinarySearch(after, row)
		return isInBefore && isInAfter
	})
}
