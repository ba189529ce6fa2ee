package httpserver_test

import (
	"bytes"
	"maps"
	"net/http"
	"regexp"
	"slices"
	"strings"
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

	assertEveryProtectedRouteRefuses(t, anonymous)
	assertEveryProtectedRouteRefuses(t, anonymous.WithHeader("Authorization", "Bearer forged"))
}

func TestEveryProtectedRouteRefusesADeactivatedUser(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	tenant.Admin.Post("/users/"+tenant.Manager.GetUserID()+"/deactivate", object{"successorId": tenant.Sales.GetUserID()}).
		RequireStatus(http.StatusAccepted)

	assertEveryProtectedRouteRefuses(t, tenant.Manager)
}

func assertEveryProtectedRouteRefuses(t *testing.T, client *testutil.Client) {
	t.Helper()
	for _, each := range slices.DeleteFunc(listOperations(t), operation.isPublic) {
		path := pathParameterPattern.ReplaceAllString(each.path, uuid.NewString())
		assert.Equal(t, http.StatusUnauthorized, client.SendJSON(each.method, path, nil).Status, each.String())
	}
}

func TestEveryRouteRefusesIDsOfAnotherTenant(t *testing.T) {
	t.Parallel()
	foreign, own := createFixtures(t, confidentialMarker), createFixtures(t, "Own")
	for _, each := range listOperations(t) {
		if strings.Contains(each.path, "{id}") {
			foreign.getRecord(each.getCollection())
		}
	}
	foreign.owner.DeleteRecord("contacts", foreign.withNewRecords(t).getID("contacts"))
	foreignRows := foreign.takeSnapshot()

	own.tryInaccessibleRecords(foreign.records)

	assert.Empty(t, findChangedRows(foreignRows, foreign.takeSnapshot()), "changed rows of the other tenant")
	for _, row := range own.takeSnapshot() {
		assert.NotContains(t, row, confidentialMarker)
		// A job's payload holds the ids of a selection as they were sent.
		if !strings.HasPrefix(row, "jobs ") {
			for collection, foreignRecord := range foreign.records {
				assert.NotContains(t, row, foreignRecord.GetID(), "a reference to the other tenant's %s", collection)
			}
		}
	}
}

func TestEveryRouteHidesPrivateRecordsOfAColleagueFromAnAdmin(t *testing.T) {
	t.Parallel()
	own := createFixtures(t, "Own")
	colleague := own.withNewRecords(t)
	colleague.owner, colleague.marker = own.Sales, confidentialMarker
	colleague.records["contacts"] = own.getRecord("contacts")
	privateRecords := map[string]object{}
	for _, collection := range []string{
		"queries", "templates", "word-templates", "notifications", "preferences", "mail-signatures", "mail-uploads", "live-links", "jobs", "devices",
	} {
		privateRecords[collection] = colleague.getRecord(collection)
	}
	for _, collection := range []string{"queries", "templates", "word-templates"} {
		colleague.owner.DeleteRecord(collection, colleague.withNewRecords(t).getID(collection))
	}
	listPrivateRows := func() []string {
		return slices.DeleteFunc(own.takeSnapshot(), func(row string) bool { return !strings.Contains(row, confidentialMarker) })
	}
	privateRows := listPrivateRows()

	own.tryInaccessibleRecords(privateRecords)

	assert.Empty(t, findChangedRows(privateRows, listPrivateRows()), "changed or copied private rows")
}

// tryInaccessibleRecords sends the valid request of every route as the owner, with one id at a time
// replaced by that of a record, by collection, that the owner may not see. Neither a response
// nor the file of a job may reveal one.
func (f *fixtures) tryInaccessibleRecords(records map[string]object) {
	for _, each := range slices.DeleteFunc(listOperations(f.t), operation.isPublic) {
		f.t.Run(each.String(), func(t *testing.T) {
			check := isolationCheck{fixtures: f.withNewRecords(t), inaccessible: records}
			if each.method == http.MethodGet {
				check.records = f.records
			}
			check.valid = check.buildRequest(each)
			check.tryParameters()
			check.tryFields()
		})
	}
	for name, content := range f.readJobFiles() {
		assert.False(f.t, bytes.Contains(content, []byte(confidentialMarker)), "%s holds an inaccessible record", name)
	}
}

type isolationCheck struct {
	*fixtures
	valid        *request
	inaccessible map[string]object
}

func (c isolationCheck) tryParameters() {
	if c.valid.method == http.MethodGet {
		c.send(c.valid)
	}
	for _, reference := range c.valid.Parameters {
		switch parameter := reference.Value; parameter.Name {
		case "query", "search":
			c.send(c.valid.withParameter(parameter.Name, confidentialMarker))
		case "id":
			if target := c.inaccessible[c.valid.getCollection()]; target != nil {
				// A repeatable DELETE may report success.
				expected := []int{http.StatusNotFound, http.StatusNoContent}
				assert.Contains(c.t, expected, c.send(c.valid.withParameter("id", target.GetID())).Status, "status for the path's id")
			}
		default:
			for _, id := range c.listCandidateIDs(parameter.Name, parameter.Schema.Value.Format == "uuid" || parameter.Schema.Value.Items != nil) {
				c.send(c.valid.withParameter(parameter.Name, id))
			}
		}
	}
}

func (c isolationCheck) tryFields() {
	if c.valid.getBodySchema() == nil {
		return
	}
	for _, each := range c.listFields(c.valid.getBodySchema(), c.valid.body) {
		if c.isIDOfNewRecord(each) {
			continue
		}
		for _, id := range c.listCandidateIDs(each.name, each.schema.Format == "uuid") {
			response := c.send(c.valid.withBody(each.buildBody(id)))
			if c.valid.getEntityOperation() != "" {
				assert.Equal(c.t, http.StatusUnprocessableEntity, response.Status, "%s: %s", each.path, response.Body)
			}
		}
	}
}

// isIDOfNewRecord reports whether the client chooses the id, which is unique only within a tenant.
func (c isolationCheck) isIDOfNewRecord(candidate field) bool {
	if candidate.path == "id" {
		return c.valid.String() != "POST /word-templates/upload"
	}
	return slices.Contains([]string{"newEmployment.id", "successor.employmentId", "call.id"}, candidate.path)
}

// listCandidateIDs returns the inaccessible ids that a field or parameter could refer to: that of
// the collection in its name and that of the route's, or all if the name tells no collection.
func (c isolationCheck) listCandidateIDs(name string, isID bool) (ids []string) {
	if !isID {
		return nil
	}
	collections := []string{getReferencedCollection(name), c.valid.getCollection()}
	if name == "id" {
		collections = slices.Sorted(maps.Keys(c.inaccessible))
	}
	for _, collection := range slices.Compact(collections) {
		if target := c.inaccessible[collection]; target != nil {
			ids = append(ids, target.GetID())
		}
	}
	return ids
}

func (c isolationCheck) send(attempt *request) *testutil.Response {
	response := attempt.send(c.owner)
	assert.NotContains(c.t, string(response.Body), confidentialMarker)
	assert.NotEqual(c.t, http.StatusUnauthorized, response.Status, "an earlier request ended the session")
	assert.Less(c.t, response.Status, http.StatusInternalServerError, "%s", response.Body)
	return response
}
