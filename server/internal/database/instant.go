package database

import (
	"database/sql/driver"
	"fmt"
	"time"
)

// instantLayout has a fixed width, so that the app can compare and sort instants as text.
const instantLayout = "2006-01-02T15:04:05.000Z"

// Instant is a timestamptz column in UTC with millisecond precision.
type Instant struct {
	time.Time
}

// NewInstant converts value to UTC and truncates it to milliseconds.
func NewInstant(value time.Time) Instant {
	return Instant{value.UTC().Truncate(time.Millisecond)}
}

// ParseInstant parses an RFC 3339 timestamp.
func ParseInstant(text string) (Instant, error) {
	value, err := time.Parse(time.RFC3339, text)
	if err != nil {
		return Instant{}, fmt.Errorf("parse instant %q: %w", text, err)
	}
	if year := value.UTC().Year(); year < 1 || year > 9999 {
		return Instant{}, fmt.Errorf("instant %q is outside the years 1 to 9999", text)
	}
	return NewInstant(value), nil
}

func (i Instant) String() string {
	return i.UTC().Format(instantLayout)
}

// MarshalJSON implements json.Marshaler. It builds instantLayout from time.RFC3339, the only layout
// that package time formats without parsing it.
func (i Instant) MarshalJSON() ([]byte, error) {
	encoded := i.UTC().AppendFormat(append(make([]byte, 0, len(instantLayout)+2), '"'), time.RFC3339)
	withoutZone := encoded[:len(encoded)-len("Z")]
	milliseconds := i.Nanosecond() / int(time.Millisecond)
	return append(withoutZone, '.',
		byte('0'+milliseconds/100), byte('0'+milliseconds/10%10), byte('0'+milliseconds%10), 'Z', '"'), nil
}

// UnmarshalJSON implements json.Unmarshaler.
func (i *Instant) UnmarshalJSON(data []byte) error {
	return unmarshalText(data, i, ParseInstant)
}

// Scan implements sql.Scanner.
func (i *Instant) Scan(source any) error {
	value, ok := source.(time.Time)
	if !ok && source != nil {
		return fmt.Errorf("scan %T into Instant", source)
	}
	*i = NewInstant(value)
	return nil
}

// Value implements driver.Valuer.
func (i Instant) Value() (driver.Value, error) {
	return i.Time, nil
}

// GormDataType tells GORM that the struct is one column.
func (Instant) GormDataType() string {
	return "timestamptz"
}
