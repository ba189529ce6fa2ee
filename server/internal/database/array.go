package database

import (
	"database/sql/driver"
	"strings"

	"github.com/google/uuid"
)

// UUIDArray binds ids as one parameter, as in `id = ANY(?)`. GORM expands a plain slice to one
// parameter per element, which makes a new prepared statement for every length.
type UUIDArray []uuid.UUID

// Value implements driver.Valuer.
func (a UUIDArray) Value() (driver.Value, error) {
	texts := make([]string, len(a))
	for index, id := range a {
		texts[index] = id.String()
	}
	return "{" + strings.Join(texts, ",") + "}", nil
}
