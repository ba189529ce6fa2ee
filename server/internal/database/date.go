package database

import (
	"database/sql/driver"
	"fmt"
	"time"
)

// Date is a date column, held as midnight UTC and serialized as YYYY-MM-DD.
type Date struct {
	time.Time
}

// NewDate returns the calendar date of value in value's own location.
func NewDate(value time.Time) Date {
	year, month, day := value.Date()
	return Date{time.Date(year, month, day, 0, 0, 0, 0, time.UTC)}
}

// ParseDate parses YYYY-MM-DD.
func ParseDate(text string) (Date, error) {
	value, err := time.Parse(time.DateOnly, text)
	if err != nil {
		return Date{}, fmt.Errorf("parse date %q: %w", text, err)
	}
	if value.Year() < 1 {
		return Date{}, fmt.Errorf("date %q is before the year 1", text)
	}
	return Date{value}, nil
}

// AddDays returns the date dayCount days later.
func (d Date) AddDays(dayCount int) Date {
	return Date{d.AddDate(0, 0, dayCount)}
}

func (d Date) String() string {
	return d.Format(time.DateOnly)
}

// MarshalJSON implements json.Marshaler.
func (d Date) MarshalJSON() ([]byte, error) {
	return []byte(`"` + d.String() + `"`), nil
}

// UnmarshalJSON implements json.Unmarshaler.
func (d *Date) UnmarshalJSON(data []byte) error {
	return unmarshalText(data, d, ParseDate)
}

// Scan implements sql.Scanner.
func (d *Date) Scan(source any) error {
	value, ok := source.(time.Time)
	if !ok && source != nil {
		return fmt.Errorf("scan %T into Date", source)
	}
	*d = NewDate(value)
	return nil
}

// Value implements driver.Valuer.
func (d Date) Value() (driver.Value, error) {
	return d.String(), nil
}

// GormDataType tells GORM that the struct is one column.
func (Date) GormDataType() string {
	return "date"
}
