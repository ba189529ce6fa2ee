package httpserver_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"entente/server/internal/testutil"
)

func TestEveryTextListAndMapOfARequestHasAMaximumSize(t *testing.T) {
	t.Parallel()
	for _, each := range listOperations(t) {
		for _, parameter := range each.Parameters {
			assertBounded(t, each.String()+" "+parameter.Value.Name, parameter.Value.Schema.Value)
		}
		if schema := each.getBodySchema(); schema != nil {
			assertBounded(t, each.String()+" body", schema)
		}
	}
}

func assertBounded(t *testing.T, path string, schema *openapi3.Schema) {
	t.Helper()
	if schema.Type.Is("string") {
		hasFixedFormat := slices.Contains([]string{"uuid", "date", "date-time", "binary"}, schema.Format)
		hasBoundedPattern := schema.Pattern != "" && !strings.ContainsAny(schema.Pattern, "*+")
		assert.True(t, schema.MaxLength != nil || len(schema.Enum) > 0 || hasFixedFormat || hasBoundedPattern, "%s needs maxLength", path)
	}
	if schema.Items != nil {
		assert.NotNil(t, schema.MaxItems, "%s needs maxItems", path)
		assertBounded(t, path+"[]", schema.Items.Value)
	}
	if values := schema.AdditionalProperties.Schema; values != nil {
		assert.NotNil(t, schema.MaxProps, "%s needs maxProperties", path)
		assertBounded(t, path+".*", values.Value)
	}
	for _, part := range schema.AllOf {
		assertBounded(t, path, part.Value)
	}
	for name, property := range schema.Properties {
		assertBounded(t, path+"."+name, property.Value)
	}
}

func TestMailOfOneUserIsRateLimited(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	// The campaign does not exist, so the requests count and send nothing.
	path := "/campaigns/" + uuid.NewString() + "/test-mail"
	for range 200 {
		tenant.Admin.Post(path, object{}).RequireStatus(http.StatusNotFound)
	}

	// The bucket regains a token every 18 seconds.
	statuses := make([]int, 20)
	for index := range statuses {
		statuses[index] = tenant.Admin.Post(path, object{}).Status
	}

	assert.Contains(t, statuses, http.StatusTooManyRequests)
	tenant.Manager.Post(path, object{}).RequireStatus(http.StatusNotFound)
}
