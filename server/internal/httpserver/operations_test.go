package httpserver_test

import (
	"cmp"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/require"

	"entente/server/internal/httpserver"
)

const formMediaType = "multipart/form-data"

// operation is one route of openapi.yaml.
type operation struct {
	*openapi3.Operation
	method, path string
}

func listOperations(t *testing.T) []operation {
	t.Helper()
	document, err := httpserver.LoadDocument()
	require.NoError(t, err)
	var operations []operation
	for path, pathItem := range document.Paths.Map() {
		for method, described := range pathItem.Operations() {
			operations = append(operations, operation{described, method, path})
		}
	}
	slices.SortFunc(operations, func(a, b operation) int { return strings.Compare(a.String(), b.String()) })
	return operations
}

// findOperation returns the operation with a name such as "GET /contacts".
func findOperation(t *testing.T, name string) operation {
	t.Helper()
	found := lookUpOperation(t, name)
	require.NotNil(t, found.Operation, "openapi.yaml lacks %s", name)
	return found
}

func hasOperation(t *testing.T, name string) bool {
	t.Helper()
	return lookUpOperation(t, name).Operation != nil
}

func lookUpOperation(t *testing.T, name string) operation {
	t.Helper()
	document, err := httpserver.LoadDocument()
	require.NoError(t, err)
	method, path, _ := strings.Cut(name, " ")
	found := operation{method: method, path: path}
	if pathItem := document.Paths.Value(path); pathItem != nil {
		found.Operation = pathItem.GetOperation(method)
	}
	return found
}

func (o operation) String() string {
	return o.method + " " + o.path
}

func (o operation) isPublic() bool {
	return o.Security != nil && len(*o.Security) == 0
}

// getEntityOperation returns "create", "update" and so on, or "" for any other operation.
func (o operation) getEntityOperation() string {
	name, _ := o.Extensions["x-entity-operation"].(string)
	return name
}

// getCollection returns the first path segment, which names what the path's id refers to.
func (o operation) getCollection() string {
	return strings.Split(o.path, "/")[1]
}

// getBodySchema returns the schema of the JSON body or of the form, or nil if there is no body.
func (o operation) getBodySchema() *openapi3.Schema {
	if o.RequestBody == nil {
		return nil
	}
	content := o.RequestBody.Value.Content
	return cmp.Or(content["application/json"], content[formMediaType]).Schema.Value
}

func (o operation) isUpload() bool {
	return o.RequestBody != nil && o.RequestBody.Value.Content[formMediaType] != nil
}
