package importmap

import (
	"fmt"
	"strconv"
	"strings"
	"time"
)

// VersionPrefix precedes the Unix milliseconds of updatedAt in an export. It keeps a spreadsheet
// program from rounding the number.
const VersionPrefix = "v"

// ParseVersion returns the updatedAt that a cell under VersionHeader holds.
func ParseVersion(text string) (time.Time, error) {
	milliseconds, err := strconv.ParseInt(strings.TrimPrefix(strings.ToLower(text), VersionPrefix), 10, 64)
	if err != nil {
		return time.Time{}, fmt.Errorf("parse version %q: %w", text, err)
	}
	return time.UnixMilli(milliseconds), nil
}
