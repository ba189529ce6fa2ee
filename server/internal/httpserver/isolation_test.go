package httpserver_test

import (
	"cmp"
	"fmt"
	"net/http"
	"net/url"
	"regexp"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"entente/server/internal/testutil"
)

const confidentialMarker = "Confidential"

var pathParameterPattern = regexp.MustCompile(`\{\w+\}`)

func TestEveryProtectedRouteRefusesMissingAndInvalidToken(t *testing.T) {
	t.Parallel()
	anonymous := testutil.NewAnonymousClient(t)
	forged := anonymous.WithHeader("Authorization", "Bearer forged")
	for _, each := range listOperations(t) {
		if each.isPublic() {
			assert.Empty(t, each.getEntityOperation(), "%s must not be public", each)
			continue
		}
		path := pathParameterPattern.ReplaceAllString(each.path, uuid.NewString())
		assert.Equal(t, http.StatusUnauthorized, anonymous.SendJSON(each.method, path, nil).Status, each.String())
		assert.Equal(t, http.StatusUnauthorized, forged.SendJSON(each.method, path, nil).Status, each.String())
	}
}

func TestEveryRouteRefusesIDsOfAnotherTenant(t *testing.T) {
	t.Parallel()
	foreign, own := createFixtures(t, confidentialMarker), createFixtures(t, "Own")
	changeCount := foreign.countChanges(t)
	runOnEveryRoute := func(name string, try func(isolationCheck)) {
		for _, each := range listOperations(t) {
			if !each.isPublic() {
				t.Run(name+" "+each.String(), func(t *testing.T) {
					try(isolationCheck{t: t, operation: each, own: own, foreign: foreign, client: own.Admin.ForTest(t)})
				})
			}
		}
	}

	runOnEveryRoute("path", isolationCheck.tryForeignPathID)
	runOnEveryRoute("list", isolationCheck.tryList)
	// Fields come last, because an action may take a foreign id as that of a new row of its own.
	runOnEveryRoute("fields", isolationCheck.tryForeignFieldIDs)

	assert.Equal(t, changeCount, foreign.countChanges(t), "changes in the other tenant")
}

// countChanges leaves out correspondence, which the job that sends the fixture's mail may still add.
func (f *fixtures) countChanges(t *testing.T) (changeCount int64) {
	t.Helper()
	assert.NoError(t, f.Server.Store.Read(f.NewSystemContext()).Table("record_changes").
		Where("entity <> 'correspondence'").Count(&changeCount).Error)
	return changeCount
}

// getID returns the id of the collection's record, or of the contact if the collection has none.
func (f *fixtures) getID(collection string) string {
	return cmp.Or(f.records[collection].GetID(), f.records["contacts"].GetID())
}

// isolationCheck calls one operation as the admin of own, with the ids of foreign.
type isolationCheck struct {
	t            *testing.T
	operation    operation
	client       *testutil.Client
	own, foreign *fixtures
}

func (c isolationCheck) tryForeignPathID() {
	if !pathParameterPattern.MatchString(c.operation.path) {
		return
	}
	if collection := c.operation.getCollection(); c.foreign.records[collection] == nil {
		c.t.Logf("no fixture for %s, so this tries the id of a contact; see addOtherRecords", collection)
	}
	path := c.buildPath(c.foreign)
	var response *testutil.Response
	switch schema := c.operation.getBodySchema(); {
	case schema != nil:
		response = c.client.SendJSON(c.operation.method, path, c.own.buildValue("", schema))
	case c.operation.RequestBody != nil:
		response = c.client.SendForm(c.operation.method, path, c.own.buildForm(), "own.txt", []byte("Own"))
	default:
		response = c.client.SendJSON(c.operation.method, path, nil)
	}
	c.assertNoDisclosure(response)
	if c.operation.getEntityOperation() != "" {
		response.RequireStatus(http.StatusNotFound)
	} else if response.Status != http.StatusNoContent {
		// An action may check its body first, and a repeatable DELETE may report success.
		assert.Contains(c.t, []int{http.StatusNotFound, http.StatusUnprocessableEntity}, response.Status, "%s", response.Body)
	}
}

func (c isolationCheck) tryList() {
	if c.operation.method != http.MethodGet || pathParameterPattern.MatchString(c.operation.path) {
		return
	}
	response := c.client.Get(c.buildPath(c.foreign))
	c.assertNoDisclosure(response)
	if c.operation.getEntityOperation() == "list" {
		assert.NotContains(c.t, string(response.Body), c.foreign.getID(c.operation.getCollection()))
	}
}

func (c isolationCheck) tryForeignFieldIDs() {
	if c.operation.getBodySchema() == nil {
		return
	}
	collection, entityOperation := c.operation.getCollection(), c.operation.getEntityOperation()
	bodies := c.own.buildBodiesWithForeignID("", c.operation.getBodySchema(), c.foreign, c.foreign.getID(collection))
	if entityOperation == "create" {
		// The id of a new record refers to nothing.
		delete(bodies, "id")
	}
	for fieldPath, body := range bodies {
		if entityOperation == "update" && c.own.records[collection] != nil {
			body.(object)["updatedAt"] = c.client.GetRecord(collection, c.own.getID(collection))["updatedAt"]
		}
		response := c.client.SendJSON(c.operation.method, c.buildPath(c.own), body)
		c.assertNoDisclosure(response)
		// Other ids may be those of new rows, which are unique only within a tenant.
		if _, isReference := c.foreign.findReferencedID(fieldPath); isReference && entityOperation != "" {
			assert.GreaterOrEqual(c.t, response.Status, http.StatusBadRequest, "%s accepted: %s", fieldPath, response.Body)
		}
	}
}

// buildPath fills the path with an id of source, and the query with its required parameters and with
// ids of the other tenant.
func (c isolationCheck) buildPath(source *fixtures) string {
	query := url.Values{}
	for _, reference := range c.operation.Parameters {
		switch parameter := reference.Value; {
		case parameter.In != "query":
		case parameter.Name == "query":
			query.Set(parameter.Name, confidentialMarker)
		case parameter.Required || parameter.Schema.Value.Format == "uuid":
			query.Set(parameter.Name, fmt.Sprint(c.foreign.buildValue(parameter.Name, parameter.Schema.Value)))
		}
	}
	return pathParameterPattern.ReplaceAllString(c.operation.path, source.getID(c.operation.getCollection())) + "?" + query.Encode()
}

func (c isolationCheck) assertNoDisclosure(response *testutil.Response) {
	assert.NotContains(c.t, string(response.Body), confidentialMarker)
	assert.NotEqual(c.t, http.StatusUnauthorized, response.Status, "an earlier request ended the session")
	assert.Less(c.t, response.Status, http.StatusInternalServerError, "%s", response.Body)
}
