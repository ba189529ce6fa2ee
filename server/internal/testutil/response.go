package testutil

import (
	"encoding/json"
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

// Response is a completely read HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
	t      testing.TB
}

// RequireStatus stops the test, showing the body, unless the response has the expected status.
func (r *Response) RequireStatus(expected int) *Response {
	r.t.Helper()
	require.Equal(r.t, expected, r.Status, "response body: %.2000s", r.Body)
	return r
}

// RequireError requires an error response with the expected status and code, and returns its body.
func (r *Response) RequireError(expectedStatus int, expectedCode string) Object {
	r.t.Helper()
	body := r.RequireStatus(expectedStatus).GetObject()
	require.Equal(r.t, expectedCode, body["code"], "response body: %s", r.Body)
	return body
}

// RequireFieldError requires a 422 about field, and returns its message.
func (r *Response) RequireFieldError(field string) string {
	r.t.Helper()
	fieldErrors := r.RequireStatus(http.StatusUnprocessableEntity).GetObject().GetObject("fieldErrors")
	require.Contains(r.t, fieldErrors, field, "response body: %s", r.Body)
	return fieldErrors.GetString(field)
}

// Decode unmarshals the body into target.
func (r *Response) Decode(target any) {
	r.t.Helper()
	require.NoError(r.t, json.Unmarshal(r.Body, target), "response body: %.2000s", r.Body)
}

// GetObject returns the body as a JSON object.
func (r *Response) GetObject() Object {
	r.t.Helper()
	var object Object
	r.Decode(&object)
	return object
}

// Object is a JSON object. Its numbers are float64.
type Object map[string]any

// GetID returns the member "id".
func (o Object) GetID() string {
	return o.GetString("id")
}

// GetString returns a text member, or "" if there is none.
func (o Object) GetString(name string) string {
	text, _ := o[name].(string)
	return text
}

// GetObject returns an object member, or nil if there is none.
func (o Object) GetObject(name string) Object {
	member, _ := o[name].(map[string]any)
	return member
}

// GetObjects returns a member that is a list of objects.
func (o Object) GetObjects(name string) []Object {
	elements, _ := o[name].([]any)
	objects := make([]Object, len(elements))
	for index, element := range elements {
		objects[index], _ = element.(map[string]any)
	}
	return objects
}

// GetChangedRecords returns the records of one entity in a ChangeSet.
func (o Object) GetChangedRecords(entity string) []Object {
	var records []Object
	for _, change := range o.GetObjects("changes") {
		if change["entity"] == entity {
			records = append(records, change.GetObject("record"))
		}
	}
	return records
}

// PluckStrings returns the text member name of each of objects.
func PluckStrings(objects []Object, name string) []string {
	texts := make([]string, len(objects))
	for index, object := range objects {
		texts[index] = object.GetString(name)
	}
	return texts
}

// validateResponse keeps the models, which are serialized directly, in agreement with their schemas.
func (s *Server) validateResponse(request *http.Request, response *Response) error {
	route, _, routeErr := s.router.FindRoute(request)
	isPlainJSON := strings.HasPrefix(response.Header.Get("Content-Type"), "application/json") &&
		response.Header.Get("Content-Encoding") == ""
	if routeErr != nil || !isPlainJSON {
		return nil //nolint:nilerr // A test may call a path that the document lacks.
	}
	declared := route.Operation.Responses.Status(response.Status)
	if declared == nil && response.Status < http.StatusBadRequest {
		return fmt.Errorf("status %d is not declared", response.Status)
	}
	if declared == nil || declared.Value.Content["application/json"] == nil {
		return nil
	}
	var body any
	if err := json.Unmarshal(response.Body, &body); err != nil {
		return err
	}
	return declared.Value.Content["application/json"].Schema.Value.VisitJSON(body)
}
