package selection

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"entente/server/internal/database"
)

func TestResolveDateRangeCountsFromToday(t *testing.T) {
	sunday, err := database.ParseDate("2027-01-17")
	require.NoError(t, err)
	for _, testCase := range []struct{ operator, value, expected string }{
		{"inLastDays", "30", "2026-12-18 2027-01-17"},
		{"inNextDays", "7", "2027-01-17 2027-01-24"},
		{"inPeriod", "thisWeek", "2027-01-11 2027-01-17"},
		{"inPeriod", "lastMonth", "2026-12-01 2026-12-31"},
		{"inPeriod", "nextMonth", "2027-02-01 2027-02-28"},
		{"inPeriod", "lastQuarter", "2026-10-01 2026-12-31"},
		{"inPeriod", "thisYear", "2027-01-01 2027-12-31"},
	} {
		first, last, err := resolveDateRange(testCase.operator, []string{testCase.value}, sunday)
		require.NoError(t, err)
		assert.Equal(t, testCase.expected, first.String()+" "+last.String(), testCase.value)
	}
}
