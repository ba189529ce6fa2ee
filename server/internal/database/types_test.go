package database_test

import (
	"encoding/json"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"entente/server/internal/database"
)

func TestInstantIsSerializedInUTCWithThreeDecimals(t *testing.T) {
	expectedByInput := map[string]string{
		`"2027-03-01T09:00:00Z"`:           `"2027-03-01T09:00:00.000Z"`,
		`"2027-03-01T09:00:00.05Z"`:        `"2027-03-01T09:00:00.050Z"`,
		`"2027-03-01T00:30:00.1239+01:00"`: `"2027-02-28T23:30:00.123Z"`,
	}
	for input, expected := range expectedByInput {
		var instant database.Instant
		require.NoError(t, json.Unmarshal([]byte(input), &instant))

		actual, err := json.Marshal(instant)

		require.NoError(t, err)
		assert.Equal(t, expected, string(actual))
	}
}

func TestParseInstantRefusesYearThatLeavesFourDigits(t *testing.T) {
	_, err := database.ParseInstant("9999-12-31T23:30:00-01:00")

	assert.ErrorContains(t, err, "outside the years 1 to 9999")
}

func TestNilListAndMapAreSerializedAsEmpty(t *testing.T) {
	actual, err := json.Marshal([]any{database.List[string](nil), database.Map[string](nil)})

	require.NoError(t, err)
	assert.Equal(t, `[[],{}]`, string(actual))
}
