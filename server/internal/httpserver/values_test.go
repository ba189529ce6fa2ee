package httpserver_test

import (
	"maps"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
)

// collectionsByField holds the fields whose name does not start with that of their collection.
var collectionsByField = map[string]string{
	"ownerId": "users", "successorId": "users", "parentId": "organizations", "concernId": "organizations",
	"attendeeIds": "contacts", "bulkContactId": "contacts", "linkedId": "contacts", "ids": "contacts",
	"customTypeId": "activity-types", "suggestionId": "job-suggestions", "attachmentId": "documents",
	"labels": "labels", "addLabels": "labels", "removeLabels": "labels", "fromId": "organizations", "toId": "contacts",
	"firstId": "organizations", "secondId": "organizations", "recordId": "contacts",
}

// getReferencedCollection returns the collection that a field such as contactId refers to.
func getReferencedCollection(fieldName string) string {
	if collection, ok := collectionsByField[fieldName]; ok {
		return collection
	}
	noun := strings.TrimSuffix(strings.TrimSuffix(fieldName, "s"), "Id")
	if stem, endsInY := strings.CutSuffix(noun, "y"); endsInY {
		noun = stem + "ie"
	}
	return noun + "s"
}

// buildValue returns a minimal value that satisfies schema and refers to the fixtures' records.
// A field whose rule is stricter than its schema needs an `example` there.
func (f *fixtures) buildValue(fieldName string, schema *openapi3.Schema) any {
	switch {
	case schema.Example != nil:
		return schema.Example
	case len(schema.Enum) > 0:
		return schema.Enum[0]
	case len(schema.AllOf) > 0:
		return f.buildValue(fieldName, schema.AllOf[0].Value)
	case schema.Type.Is("object"):
		value := object{}
		for _, name := range schema.Required {
			value[name] = f.buildValue(name, schema.Properties[name].Value)
		}
		return value
	case schema.Type.Is("array"):
		elementCount := schema.MinItems
		if elementCount == 0 && schema.Items.Value.Type.Is("string") {
			elementCount = 1
		}
		values := make([]any, elementCount)
		for index := range values {
			values[index] = f.buildValue(fieldName, schema.Items.Value)
		}
		return values
	case schema.Type.Is("boolean"):
		return false
	case schema.Type.Is("string"):
		return f.buildText(fieldName, schema)
	case schema.Min != nil:
		return *schema.Min
	default:
		return 1
	}
}

func (f *fixtures) buildText(fieldName string, schema *openapi3.Schema) string {
	lowerName := strings.ToLower(fieldName)
	switch {
	case schema.Format == "uuid":
		return f.getID(getReferencedCollection(fieldName))
	case schema.Format == "date":
		return "2027-03-01"
	case schema.Format == "date-time":
		return "2027-03-01T09:00:00Z"
	case strings.Contains(lowerName, "url"):
		return f.Server.URL + "/health"
	case strings.Contains(lowerName, "email") || fieldName == "to":
		return uuid.NewString() + "@" + f.Domain
	case strings.Contains(lowerName, "currency"):
		return "USD"
	case schema.Pattern != "":
		// Nearly every pattern is that of a decimal.
		return "1"
	default:
		return f.marker + " " + uuid.NewString()[:8]
	}
}

// field is a member of a body at any depth.
type field struct {
	// path is a name such as "selection.ids[]", and name is its last member without brackets.
	path, name string
	schema     *openapi3.Schema
	// buildBody returns a copy of the valid body in which the field holds value.
	buildBody func(value any) any
}

// listFields returns the body itself and every field in it, optional ones included.
func (f *fixtures) listFields(schema *openapi3.Schema, validBody any) []field {
	return f.expandField(field{schema: schema, buildBody: func(value any) any { return value }}, validBody)
}

func (f *fixtures) expandField(parent field, validValue any) []field {
	if len(parent.schema.AllOf) > 0 {
		parent.schema = parent.schema.AllOf[0].Value
	}
	fields := []field{parent}
	if items := parent.schema.Items; items != nil {
		element := field{parent.path + "[]", parent.name, items.Value, func(value any) any { return parent.buildBody([]any{value}) }}
		return append(fields, f.expandField(element, nil)...)
	}
	if len(parent.schema.Properties) == 0 {
		return fields
	}
	validObject, isObject := validValue.(object)
	if !isObject {
		validObject, _ = f.buildValue(parent.name, parent.schema).(object)
	}
	for _, name := range slices.Sorted(maps.Keys(parent.schema.Properties)) {
		member := field{strings.TrimPrefix(parent.path+"."+name, "."), name, parent.schema.Properties[name].Value, func(value any) any {
			return parent.buildBody(merge(validObject, object{name: value}))
		}}
		fields = append(fields, f.expandField(member, validObject[name])...)
	}
	return fields
}

// merge returns a copy of base with the members of overrides.
func merge(base, overrides object) object {
	merged := object{}
	maps.Copy(merged, base)
	maps.Copy(merged, overrides)
	return merged
}
