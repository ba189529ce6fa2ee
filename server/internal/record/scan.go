package record

import (
	"errors"
	"reflect"

	"gorm.io/gorm"
)

// load runs query and scans each row straight into the fields of a model. GORM's Find allocates
// and copies every value, which makes it half the cost of a full pull.
func (t *table[T]) load(query *gorm.DB) (models []*T, err error) {
	if t.fields.needsGORMScanner {
		err = query.Find(&models).Error
		return models, err
	}
	rows, err := query.Rows()
	if err != nil {
		return nil, err
	}
	defer func() { err = errors.Join(err, rows.Close()) }()
	columns, err := rows.Columns()
	if err != nil {
		return nil, err
	}

	var row T
	rowValue := reflect.ValueOf(&row).Elem()
	destinations := make([]any, len(columns))
	for index, column := range columns {
		if target, ok := t.fields.byColumn[column]; ok {
			destinations[index] = rowValue.FieldByIndex(target.index).Addr().Interface()
		} else {
			destinations[index] = new(any)
		}
	}
	for rows.Next() {
		if err := rows.Scan(destinations...); err != nil {
			return nil, err
		}
		models = append(models, new(row))
		rowValue.SetZero()
	}
	return models, rows.Err()
}
