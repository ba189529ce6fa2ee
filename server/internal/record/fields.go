package record

import (
	"bytes"
	"encoding/json"
	"fmt"
	"reflect"
	"strings"
	"sync"
	"time"

	"gorm.io/gorm/schema"

	"entente/server/internal/apperror"
)

// field is one column of a model.
type field struct {
	column string
	// jsonName is empty for a field that is never sent to a client.
	jsonName  string
	index     []int
	isBase    bool
	isDerived bool
}

// fieldSet is the columns of one model type.
type fieldSet struct {
	all        []*field
	byJSONName map[string]*field
	byColumn   map[string]*field
	// needsGORMScanner is true for a model with a serializer or a read-only column.
	needsGORMScanner bool
}

var (
	gormSchemaCache sync.Map
	fieldSetCache   sync.Map
)

// getFields returns the columns of T. It panics on an invalid model, which Register reveals during
// start-up.
func getFields[T Model]() *fieldSet {
	modelType := reflect.TypeFor[T]()
	if cached, ok := fieldSetCache.Load(modelType); ok {
		return cached.(*fieldSet)
	}
	parsed, err := schema.Parse(new(T), &gormSchemaCache, schema.NamingStrategy{})
	if err != nil {
		panic(fmt.Sprintf("parse model %v: %v", modelType, err))
	}
	fields := &fieldSet{byJSONName: map[string]*field{}, byColumn: map[string]*field{}}
	for _, gormField := range parsed.Fields {
		if gormField.DBName == "" {
			continue
		}
		if gormField.Serializer != nil || !gormField.Creatable {
			fields.needsGORMScanner = true
		}
		if !gormField.Creatable {
			continue
		}
		column := newField(modelType, gormField)
		fields.all = append(fields.all, column)
		fields.byColumn[column.column] = column
		if column.jsonName != "" {
			fields.byJSONName[column.jsonName] = column
		}
	}
	fieldSetCache.Store(modelType, fields)
	return fields
}

func newField(modelType reflect.Type, gormField *schema.Field) *field {
	jsonName, _, _ := strings.Cut(gormField.Tag.Get("json"), ",")
	switch {
	case jsonName == "-":
		jsonName = ""
	case jsonName == "":
		panic(fmt.Sprintf("field %v.%s has no json tag", modelType, gormField.Name))
	case gormField.IndirectFieldType == reflect.TypeFor[time.Time]():
		panic(fmt.Sprintf("field %v.%s must be a database.Instant or Date", modelType, gormField.Name))
	}
	return &field{
		column:    gormField.DBName,
		jsonName:  jsonName,
		index:     gormField.StructField.Index,
		isBase:    gormField.BindNames[0] == "Base",
		isDerived: jsonName == "" || gormField.Tag.Get("record") == "derived",
	}
}

func (s *fieldSet) getByJSONName(jsonName string) *field {
	found, ok := s.byJSONName[jsonName]
	if !ok {
		panic(fmt.Sprintf("model has no field with the JSON name %q", jsonName))
	}
	return found
}

// getValue returns the addressable value of the field in model, a pointer to a struct.
func (f *field) getValue(model any) reflect.Value {
	return reflect.ValueOf(model).Elem().FieldByIndex(f.index)
}

// differs compares serialized values, so that a nil list equals an empty one and 1.50 equals 1.5.
func (f *field) differs(previous, current any) bool {
	previousValue, currentValue := f.getValue(previous).Interface(), f.getValue(current).Interface()
	if reflect.DeepEqual(previousValue, currentValue) {
		return false
	}
	previousJSON, previousErr := json.Marshal(previousValue)
	currentJSON, currentErr := json.Marshal(currentValue)
	return previousErr != nil || currentErr != nil || !bytes.Equal(previousJSON, currentJSON)
}

// findChanged returns the fields outside Base that differ.
func (s *fieldSet) findChanged(previous, current any) []*field {
	var changed []*field
	for _, candidate := range s.all {
		if !candidate.isBase && candidate.differs(previous, current) {
			changed = append(changed, candidate)
		}
	}
	return changed
}

// apply replaces each field of model that values names; null sets the zero value. Of Base, only the
// id can be set.
func (s *fieldSet) apply(model any, values map[string]json.RawMessage) error {
	for jsonName, encoded := range values {
		target, ok := s.byJSONName[jsonName]
		if !ok || (target.isBase && jsonName != "id") {
			return apperror.InvalidField(jsonName, "This field can't be set.")
		}
		value := target.getValue(model)
		value.SetZero()
		if json.Unmarshal(encoded, value.Addr().Interface()) != nil {
			return apperror.InvalidField(jsonName, "This value isn't valid.")
		}
	}
	return nil
}

// HasChanged reports whether the record is new or any of the fields, named as in JSON, differs.
func (c Change[T]) HasChanged(jsonNames ...string) bool {
	if c.Previous == nil {
		return true
	}
	fields := getFields[T]()
	for _, jsonName := range jsonNames {
		if fields.getByJSONName(jsonName).differs(c.Previous, c.Current) {
			return true
		}
	}
	return false
}
