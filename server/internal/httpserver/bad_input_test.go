package httpserver_test

import (
	"encoding/json"
	"fmt"
	"maps"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"

	"entente/server/internal/testutil"
)

// No value here is a host name or a port number, so no route connects anywhere because of one.
var badJSONValues = map[string]json.RawMessage{
	"null":           json.RawMessage(`null`),
	"blank text":     json.RawMessage(`" "`),
	"NUL":            json.RawMessage(`"a\u0000 b"`),
	"lone surrogate": json.RawMessage(`"a \ud800"`),
	"long text":      json.RawMessage(`"` + strings.Repeat("a ", 15_000) + `"`),
	"year zero":      json.RawMessage(`"0000-01-01T00:00:00+14:00"`),
	"negative":       json.RawMessage(`-1`),
	"huge number":    json.RawMessage(`99999999999999999999`),
	"list of null":   json.RawMessage(`[null]`),
	"deep nesting":   json.RawMessage(strings.Repeat("[", 2000) + strings.Repeat("]", 2000)),
}

var badParameterValues = []string{"", "a\x00 b", "\xff\xfe", "-1", "99999999999999999999", "0000-00-00", strings.Repeat("a ", 2000)}

func TestNoBadInputCausesAServerError(t *testing.T) {
	t.Parallel()
	own := createFixtures(t, "Own")

	for _, each := range listOperations(t) {
		t.Run(each.String(), func(t *testing.T) {
			check := isolationCheck{t: t, operation: each, own: own, foreign: own, client: own.Admin.ForTest(t)}
			check.tryBadParameters()
			check.tryBadBodies()
		})
	}
}

func (c isolationCheck) tryBadParameters() {
	for _, reference := range c.operation.Parameters {
		if reference.Value.In != "query" {
			continue
		}
		for _, value := range badParameterValues {
			path, encodedQuery, _ := strings.Cut(c.buildPath(c.own), "?")
			query, err := url.ParseQuery(encodedQuery)
			assert.NoError(c.t, err)
			query.Set(reference.Value.Name, value)
			response := c.client.SendJSON(c.operation.method, path+"?"+query.Encode(), nil)
			c.assertNoServerError(response, fmt.Sprintf("%s=%.20q", reference.Value.Name, value))
		}
	}
}

func (c isolationCheck) tryBadBodies() {
	schema := c.operation.getBodySchema()
	// An update is validated as a create is, and needs a current updatedAt to get any further.
	if schema == nil || c.operation.getEntityOperation() == "update" {
		return
	}
	for valueName, value := range badJSONValues {
		for fieldPath, body := range c.own.buildBodiesWithValue("", schema, value) {
			response := c.client.SendJSON(c.operation.method, c.buildPath(c.own), body)
			c.assertNoServerError(response, fieldPath+" = "+valueName)
		}
	}
}

func (c isolationCheck) assertNoServerError(response *testutil.Response, input string) {
	assert.Less(c.t, response.Status, http.StatusInternalServerError, input)
}

// buildBodiesWithValue returns, by field path, a valid body in which one field at any depth is value.
func (f *fixtures) buildBodiesWithValue(fieldName string, schema *openapi3.Schema, value any) map[string]any {
	bodies := map[string]any{fieldName: value}
	if schema.Type.Is("array") {
		for path, element := range f.buildBodiesWithValue(fieldName+"[]", schema.Items.Value, value) {
			bodies[path] = []any{element}
		}
	}
	for _, name := range slices.Sorted(maps.Keys(schema.Properties)) {
		for path, member := range f.buildBodiesWithValue(name, schema.Properties[name].Value, value) {
			if body, isObject := f.buildValue(fieldName, schema).(object); isObject {
				body[name] = member
				bodies[fieldName+"."+path] = body
			}
		}
	}
	return bodies
}
