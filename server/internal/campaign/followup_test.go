package campaign

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
)

func TestSeventeenthCallOfAFridayStartsOnMonday(t *testing.T) {
	friday := time.Date(2027, time.March, 5, 9, 0, 0, 0, time.UTC)

	assert.Equal(t, time.Date(2027, time.March, 8, 9, 0, 0, 0, time.UTC), calculateCallStart(friday, 16))
}
