package merge_test

import (
	"maps"
	"net/http"
	"testing"

	"entente/server/internal/testutil"
)

type object = testutil.Object

// fixture is two records of one entity, seen by the admin.
type fixture struct {
	*testutil.Client
	tenant       *testutil.Tenant
	entity       string
	kept, merged object
}

func createFixture(t *testing.T, entity, nameField string, keptFields, mergedFields object) *fixture {
	t.Helper()
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	f := &fixture{Client: tenant.Admin, tenant: tenant, entity: entity}
	f.kept = f.CreateRecord(entity, mergeObjects(object{nameField: "Kept"}, keptFields))
	f.merged = f.CreateRecord(entity, mergeObjects(object{nameField: "Merged"}, mergedFields))
	return f
}

func createContacts(t *testing.T, keptFields, mergedFields object) *fixture {
	t.Helper()
	return createFixture(t, "contacts", "lastName", keptFields, mergedFields)
}

func createOrganizations(t *testing.T) *fixture {
	t.Helper()
	return createFixture(t, "organizations", "name", nil, nil)
}

func mergeObjects(defaults, fields object) object {
	maps.Copy(defaults, fields)
	return defaults
}

func (f *fixture) sendMerge(client *testutil.Client, takenFields ...string) *testutil.Response {
	return client.Post("/"+f.entity+"/"+f.kept.GetID()+"/merge", object{
		"mergedId": f.merged.GetID(), "keptUpdatedAt": f.kept["updatedAt"], "mergedUpdatedAt": f.merged["updatedAt"],
		"takenFields": append([]string{}, takenFields...),
	})
}

// merge returns the kept record.
func (f *fixture) merge(takenFields ...string) object {
	f.sendMerge(f.Client, takenFields...).RequireStatus(http.StatusOK)
	return f.GetRecord(f.entity, f.kept.GetID())
}

func (f *fixture) getPreview(client *testutil.Client) *testutil.Response {
	return client.Get("/" + f.entity + "/" + f.kept.GetID() + "/merge-preview?mergedId=" + f.merged.GetID())
}

func (f *fixture) createOrganization(name string) object {
	return f.CreateRecord("organizations", object{"name": name})
}

func (f *fixture) createEmployment(person, employer, fields object) object {
	return f.CreateRecord("employments", mergeObjects(
		object{"contactId": person.GetID(), "organizationId": employer.GetID(), "startDate": "2023-01-01"}, fields))
}

func (f *fixture) createActivity(fields object) object {
	return f.CreateRecord("activities", mergeObjects(object{"type": "meeting", "subject": "Review", "startAt": "2025-03-01T09:00:00Z"}, fields))
}

func (f *fixture) connect(from, to, fields object) {
	f.CreateRecord("connections", mergeObjects(
		object{"fromType": "contact", "fromId": from.GetID(), "toType": "contact", "toId": to.GetID(), "kind": "friend"}, fields))
}

func (f *fixture) listValues(entity, fieldName string) []string {
	return testutil.PluckStrings(f.ListRecords(entity), fieldName)
}
