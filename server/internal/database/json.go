package database

import (
	"database/sql/driver"
	"encoding/json"
	"fmt"
)

// List is a jsonb array column. A nil List is stored and serialized as [].
type List[T any] []T

// Deduplicate returns a new list with the first occurrence of each element of list.
func Deduplicate[S ~[]T, T comparable](list S) S {
	var unique S
	isSeen := map[T]bool{}
	for _, element := range list {
		if !isSeen[element] {
			isSeen[element] = true
			unique = append(unique, element)
		}
	}
	return unique
}

// MarshalJSON implements json.Marshaler.
func (l List[T]) MarshalJSON() ([]byte, error) {
	if len(l) == 0 {
		return []byte("[]"), nil
	}
	return json.Marshal([]T(l))
}

// Scan implements sql.Scanner.
func (l *List[T]) Scan(source any) error {
	*l = nil
	return scanJSON(source, l)
}

// Value implements driver.Valuer.
func (l List[T]) Value() (driver.Value, error) {
	encoded, err := l.MarshalJSON()
	return string(encoded), err
}

// GormDataType tells GORM that the slice is one column.
func (List[T]) GormDataType() string {
	return "jsonb"
}

// Map is a jsonb object column. A nil Map is stored and serialized as {}.
type Map[T any] map[string]T

// MarshalJSON implements json.Marshaler.
func (m Map[T]) MarshalJSON() ([]byte, error) {
	if len(m) == 0 {
		return []byte("{}"), nil
	}
	return json.Marshal(map[string]T(m))
}

// Scan implements sql.Scanner.
func (m *Map[T]) Scan(source any) error {
	*m = nil
	return scanJSON(source, m)
}

// Value implements driver.Valuer.
func (m Map[T]) Value() (driver.Value, error) {
	encoded, err := m.MarshalJSON()
	return string(encoded), err
}

// GormDataType tells GORM that the map is one column.
func (Map[T]) GormDataType() string {
	return "jsonb"
}

func scanJSON(source, target any) error {
	var encoded []byte
	switch value := source.(type) {
	case nil:
		return nil
	case []byte:
		encoded = value
	case string:
		encoded = []byte(value)
	default:
		return fmt.Errorf("scan %T into %T", source, target)
	}
	if text := string(encoded); text == "[]" || text == "{}" {
		return nil
	}
	return json.Unmarshal(encoded, target)
}

func unmarshalText[T any](data []byte, target *T, parse func(string) (T, error)) error {
	if string(data) == "null" {
		return nil
	}
	var text string
	if err := json.Unmarshal(data, &text); err != nil {
		return err
	}
	value, err := parse(text)
	if err != nil {
		return err
	}
	*target = value
	return nil
}
