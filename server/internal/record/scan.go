package record

import (
	"errors"
	"reflect"

	"gorm.io/gorm"
)

func (t *table[T]) load(query *gorm.DB) (models []*T, err error) {
	err = t.scan(query, func(model *T) error {
		models = append(models, model)
		return nil
	})
	return models, err
}

// scan runs query and scans each row straight into the fields of a model. GORM's Find allocates
// and copies every value, which makes it half the cost of a full pull.
func (t *table[T]) scan(query *gorm.DB, visit func(model *T) error) (err error) {
	rows, err := query.Rows()
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, rows.Close()) }()
	columns, err := rows.Columns()
	if err != nil {
		return err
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
		if t.fields.needsGORMScanner {
			err = query.ScanRows(rows, &row)
		} else {
			err = rows.Scan(destinations...)
		}
		if err != nil {
			return err
		}
		if err := visit(new(row)); err != nil {
			return err
		}
		rowValue.SetZero()
	}
	return rows.Err()
}
