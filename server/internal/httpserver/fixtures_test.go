package httpserver_test

import (
	"maps"
	"net/http"
	"net/netip"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"entente/server/internal/feed"
	"entente/server/internal/httpserver"
	"entente/server/internal/mailparse/mailtest"
	"entente/server/internal/record"
	"entente/server/internal/testutil"
)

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

func (o operation) getBodySchema() *openapi3.Schema {
	if o.RequestBody == nil || o.RequestBody.Value.Content["application/json"] == nil {
		return nil
	}
	return o.RequestBody.Value.Content["application/json"].Schema.Value
}

// fixtures is a tenant with one record of every collection that can be created through the API.
type fixtures struct {
	*testutil.Tenant
	// marker starts every generated text.
	marker  string
	records map[string]object
}

// createFixtures builds each record from the required fields of its schema. A field whose rule is
// stricter than its schema needs an `example` there.
func createFixtures(t *testing.T, marker string) *fixtures {
	t.Helper()
	f := &fixtures{Tenant: testutil.CreateTenant(t), marker: marker, records: map[string]object{}}
	f.records["users"] = f.Admin.GetRecord("users", f.Sales.GetUserID())
	f.records["preferences"] = f.Admin.GetRecord("preferences", f.Admin.GetUserID())
	f.records["workspaces"] = f.Admin.GetRecord("workspaces", f.ID.String())

	pending := slices.DeleteFunc(listOperations(t), func(each operation) bool { return each.getEntityOperation() != "create" })
	refusals := map[string]string{}
	// A record may refer to one that is created later in the list.
	for pendingCount := len(pending) + 1; len(pending) < pendingCount; {
		pendingCount = len(pending)
		pending = slices.DeleteFunc(pending, func(each operation) bool {
			body := f.buildValue("", each.getBodySchema()).(object)
			if each.getCollection() == "feeds" {
				// A feed needs one of two optional fields.
				body["contactId"] = f.records["contacts"].GetID()
			}
			response := f.Admin.Post(each.path, body)
			if refusals[each.String()] = string(response.Body); response.Status != http.StatusCreated {
				return false
			}
			delete(refusals, each.String())
			f.records[each.getCollection()] = response.GetObject()
			return true
		})
	}
	require.Empty(t, refusals, "give the refused fields an `example` in their schema")

	f.addOtherRecords()
	return f
}

// addOtherRecords covers the collections that have no standard create operation.
func (f *fixtures) addOtherRecords() {
	f.records["documents"] = f.Admin.Upload("/documents", f.buildForm(), f.marker+".txt", []byte(f.marker)).
		RequireStatus(http.StatusCreated).GetObject()
	f.records["invitations"] = f.Admin.Post("/invitations", object{"email": "new@" + f.Domain, "name": f.marker, "role": "sales"}).
		RequireStatus(http.StatusCreated).GetObject()
	f.records["imports"] = f.Admin.Upload("/imports", map[string]string{"entity": "contact"}, "a.csv", []byte("lastName\n"+f.marker)).
		RequireStatus(http.StatusCreated).GetObject()
	f.records["live-links"] = f.Admin.Post("/live-links", object{}).RequireStatus(http.StatusCreated).GetObject()
	f.records["word-templates"] = f.Admin.Post("/word-templates/starter", object{"kind": "letter"}).RequireStatus(http.StatusCreated).GetObject()
	bouncedEmail := "gone@" + f.Domain
	f.Admin.CreateRecord("contacts", object{"lastName": f.marker, "email": bouncedEmail})
	f.Admin.Upload("/correspondence/archive", nil, "a.eml", mailtest.BuildDeliveryReport("1@a.example", bouncedEmail, "failed", "5.1.1")).
		RequireStatus(http.StatusCreated)
	f.records["bounces"] = f.Admin.ListRecords("bounces")[0]
	f.records["devices"] = f.Admin.Get("/devices").GetObject().GetObjects("items")[0]

	f.records["jobs"] = f.Admin.Post("/exports", object{"format": "csv", "name": f.marker, "selection": object{"entity": "contact"}}).
		RequireStatus(http.StatusAccepted).GetObject()
	f.Admin.WaitUntilDone("/jobs/" + f.records["jobs"].GetID())

	f.Sales.CreateRecord("contacts", object{"lastName": f.marker, "ownerId": f.Admin.GetUserID()})
	f.records["notifications"] = f.Admin.ListRecords("notifications")[0]

	connection := object{"firstName": "", "lastName": f.marker, "profileUrl": "", "email": "", "company": f.marker, "position": ""}
	choices := []object{{"connection": connection, "contactId": f.records["contacts"].GetID()}}
	f.Admin.Post("/linkedin/import", object{"choices": choices, "emailUse": "none", "createsOrganizations": false}).RequireStatus(http.StatusOK)
	f.records["job-suggestions"] = f.Admin.ListRecords("job-suggestions")[0]
	f.Write(func(tx *record.Tx) error {
		return record.Create(tx, &feed.Post{FeedID: uuid.MustParse(f.records["feeds"].GetID()), Title: f.marker, PublishedAt: tx.Now})
	})
	f.records["posts"] = f.Admin.ListRecords("posts")[0]
}

func (f *fixtures) buildForm() map[string]string {
	return map[string]string{"title": f.marker, "linkedType": "contact", "linkedId": f.records["contacts"].GetID()}
}

// collectionsByField holds the fields whose name does not start with that of their collection.
var collectionsByField = map[string]string{
	"ownerId": "users", "parentId": "organizations", "attendeeIds": "contacts", "customTypeId": "activity-types",
	"labels": "labels", "addLabels": "labels", "removeLabels": "labels",
	"fromId": "organizations", "toId": "contacts",
}

// findReferencedID returns the id of the record that a field such as contactId refers to.
func (f *fixtures) findReferencedID(fieldName string) (string, bool) {
	collection, ok := collectionsByField[fieldName]
	if !ok {
		noun := strings.TrimSuffix(strings.TrimSuffix(fieldName, "s"), "Id")
		if stem, endsInY := strings.CutSuffix(noun, "y"); endsInY {
			noun = stem + "ie"
		}
		collection = noun + "s"
	}
	return f.records[collection].GetID(), f.records[collection] != nil
}

// buildValue returns a minimal value that satisfies schema and refers to the tenant's own records.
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
	case fieldName == "port":
		// Together with the host below, this is the test server itself.
		return netip.MustParseAddrPort(strings.TrimPrefix(f.Server.URL, "http://")).Port()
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
		if id, ok := f.findReferencedID(fieldName); ok {
			return id
		}
		return uuid.NewString()
	case schema.Format == "date":
		return "2027-03-01"
	case schema.Format == "date-time":
		return "2027-03-01T09:00:00Z"
	case strings.Contains(lowerName, "url"):
		return f.Server.URL + "/health"
	case strings.Contains(lowerName, "host"):
		return "127.0.0.1"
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

// buildBodiesWithForeignID returns, by field path, a body for each id field at any depth. That field
// holds an id of foreign, and all the others hold the tenant's own.
func (f *fixtures) buildBodiesWithForeignID(fieldName string, schema *openapi3.Schema, foreign *fixtures, fallbackID string) map[string]any {
	bodies := map[string]any{}
	switch {
	case schema.Format == "uuid":
		bodies[fieldName] = fallbackID
		if id, ok := foreign.findReferencedID(fieldName); ok {
			bodies[fieldName] = id
		}
	case schema.Type.Is("array"):
		for path, element := range f.buildBodiesWithForeignID(fieldName, schema.Items.Value, foreign, fallbackID) {
			bodies[path] = []any{element}
		}
	case schema.Type.Is("object"):
		for _, name := range slices.Sorted(maps.Keys(schema.Properties)) {
			for path, member := range f.buildBodiesWithForeignID(name, schema.Properties[name].Value, foreign, fallbackID) {
				body := f.buildValue(fieldName, schema).(object)
				body[name] = member
				bodies[strings.TrimPrefix(fieldName+"."+path, ".")] = body
			}
		}
	}
	return bodies
}
