package httpserver

import (
	"errors"
	"fmt"
	"regexp"
	"strconv"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"

	"entente/server/internal/apperror"
)

const (
	messageInvalid          = "This value isn't valid."
	messageRequired         = "This field is required."
	messageInvalidCharacter = "This text contains a character that can't be saved."
)

// unsupportedPropertyPattern reads the name, which the validator reports only in its reason.
var unsupportedPropertyPattern = regexp.MustCompile(`^property "(.*)" is unsupported$`)

// addSchemaErrors adds each violation in err under its dotted path, such as "call.subject".
func addSchemaErrors(fields apperror.Fields, err error) {
	if multiError, ok := err.(openapi3.MultiError); ok { //nolint:errorlint // errors.As would skip all but one.
		for _, each := range multiError {
			addSchemaErrors(fields, each)
		}
		return
	}
	schemaError, ok := errors.AsType[*openapi3.SchemaError](err)
	if !ok {
		fields.Check(false, "body", messageInvalid)
		return
	}
	path, message := schemaError.JSONPointer(), describeSchemaError(schemaError)
	if match := unsupportedPropertyPattern.FindStringSubmatch(schemaError.Reason); match != nil {
		path, message = append(path, match[1]), "This field can't be set."
	}
	if len(path) == 0 {
		path = []string{"body"}
	}
	fields.Check(false, strings.Join(path, "."), message)
}

func describeParameterError(err error) string {
	if schemaError, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		return describeSchemaError(schemaError)
	}
	if errors.Is(err, openapi3filter.ErrInvalidRequired) {
		return messageRequired
	}
	return messageInvalid
}

func describeSchemaError(err *openapi3.SchemaError) string {
	schema := err.Schema
	switch err.SchemaField {
	case "required", "nullable":
		return messageRequired
	case "minLength":
		if schema.MinLength == 1 {
			return messageRequired
		}
		return fmt.Sprintf("Use at least %d characters.", schema.MinLength)
	case "maxLength":
		return fmt.Sprintf("Use at most %d characters.", *schema.MaxLength)
	case "minItems":
		return fmt.Sprintf("Choose at least %d.", schema.MinItems)
	case "maxItems":
		return fmt.Sprintf("Choose at most %d.", *schema.MaxItems)
	case "minimum":
		return "Enter " + strconv.FormatFloat(*schema.Min, 'f', -1, 64) + " or more."
	case "maximum":
		return "Enter " + strconv.FormatFloat(*schema.Max, 'f', -1, 64) + " or less."
	case "enum":
		return "Choose one of the options."
	default:
		return messageInvalid
	}
}
