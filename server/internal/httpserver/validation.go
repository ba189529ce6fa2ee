package httpserver

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"strings"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"

	"entente/server/internal/apperror"
)

var parameterOptions = &openapi3filter.Options{SkipSettingDefaults: true}

func validateRequest(c *gin.Context) {
	current := getRoute(c)
	if c.Request.ContentLength > current.maxBodyBytes {
		writeError(c, &http.MaxBytesError{Limit: current.maxBodyBytes})
		return
	}
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, current.maxBodyBytes)

	var body []byte
	err := validateParameters(c, current)
	if err == nil && current.bodySchema != nil {
		body, err = validateBody(c.Request, current)
	}
	if err == nil {
		err = attachIdempotencyKey(c, body)
	}
	if err != nil {
		writeError(c, err)
	}
}

func validateParameters(c *gin.Context, current *route) error {
	input := &openapi3filter.RequestValidationInput{
		Request:    c.Request,
		Route:      &current.Route,
		PathParams: make(map[string]string, len(c.Params)),
		Options:    parameterOptions,
	}
	for _, parameter := range c.Params {
		input.PathParams[parameter.Key] = parameter.Value
	}

	fields := apperror.Fields{}
	for name, values := range input.GetQueryParams() {
		fields.Check(isStorableText(strings.Join(values, "")), name, messageInvalidCharacter)
	}
	for _, reference := range current.parameters {
		parameter := reference.Value
		if parameter.In == openapi3.ParameterInQuery && !parameter.Required && !input.QueryParams.Has(parameter.Name) &&
			parameter.Style != openapi3.SerializationDeepObject {
			continue
		}
		err := openapi3filter.ValidateParameter(c.Request.Context(), input, parameter)
		if parameter.In == openapi3.ParameterInPath && (err != nil || !isStorableText(c.Param(parameter.Name))) {
			return apperror.NotFound("record")
		}
		if err != nil {
			fields.Check(false, parameter.Name, describeParameterError(err))
		}
	}
	return fields.Err()
}

// validateBody returns the validated body, and leaves it in the request for the handler to decode.
func validateBody(request *http.Request, current *route) ([]byte, error) {
	body, err := io.ReadAll(request.Body)
	if isBodyTooLarge(err) {
		return nil, err
	}
	if err != nil {
		return nil, apperror.New(http.StatusRequestTimeout, "incomplete_request", "The request didn't arrive whole.")
	}
	if len(body) == 0 && !current.Operation.RequestBody.Value.Required {
		return nil, nil
	}

	var value any
	if json.Unmarshal(body, &value) != nil {
		return nil, apperror.BadRequest("The request isn't valid JSON.")
	}
	fields := apperror.Fields{}
	if object, ok := value.(map[string]any); ok {
		for name, member := range object {
			fields.Check(!containsNUL(member), name, messageInvalidCharacter)
		}
		if replaceEmptyTextWithNull(object, current.bodySchema) {
			if body, err = json.Marshal(object); err != nil {
				return nil, err
			}
		}
	}
	if err := current.bodySchema.VisitJSON(value, openapi3.MultiErrors(), openapi3.VisitAsRequest()); err != nil {
		addSchemaErrors(fields, err)
	}
	request.Body = io.NopCloser(bytes.NewReader(body))
	return body, fields.Err()
}

// replaceEmptyTextWithNull lets "" clear an optional id, date or number, as null does.
func replaceEmptyTextWithNull(object map[string]any, schema *openapi3.Schema) (isModified bool) {
	for name, member := range object {
		property := schema.Properties[name]
		if member != "" || property == nil || !property.Value.Nullable {
			continue
		}
		if !property.Value.Type.Is(openapi3.TypeString) || property.Value.Format != "" || property.Value.Pattern != "" {
			object[name] = nil
			isModified = true
		}
	}
	return isModified
}

// isStorableText reports whether PostgreSQL accepts text.
func isStorableText(text string) bool {
	return utf8.ValidString(text) && !strings.ContainsRune(text, 0)
}

func containsNUL(value any) bool {
	switch typed := value.(type) {
	case string:
		return strings.ContainsRune(typed, 0)
	case []any:
		for _, element := range typed {
			if containsNUL(element) {
				return true
			}
		}
	case map[string]any:
		for name, member := range typed {
			if containsNUL(name) || containsNUL(member) {
				return true
			}
		}
	}
	return false
}
