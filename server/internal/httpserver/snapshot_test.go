package httpserver_test

import (
	"fmt"
	"slices"
	"strings"

	"github.com/stretchr/testify/require"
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

// findChangedRows returns the rows that only one of two snapshots has.
func findChangedRows(before, after []string) []string {
	return slices.DeleteFunc(slices.Concat(before, after), func(row string) bool {
		_, isInBefore := slices.BinarySearch(before, row)
		_, isInAfter := slices.BinarySearch(after, row)
		return isInBefore && isInAfter
	})
}
