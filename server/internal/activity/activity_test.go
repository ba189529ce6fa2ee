package activity_test

import (
	"maps"
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"

	"entente/server/internal/testutil"
)

type object = testutil.Object

const (
	inMarch = "2026-03-01T09:00:00.000Z"
	inApril = "2026-04-01T09:00:00.000Z"
)

func createCall(client *testutil.Client, fields object) object {
	body := object{"type": "call", "subject": "Intake", "startAt": inMarch}
	maps.Copy(body, fields)
	return client.CreateRecord("activities", body)
}

func createContact(t *testing.T) (client *testutil.Client, contactID string) {
	t.Helper()
	client = testutil.CreateTenant(t).Sales
	return client, client.CreateRecord("contacts", object{"lastName": "Berg"}).GetID()
}

func getLastActivityAt(client *testutil.Client, contactID string) any {
	return client.GetRecord("contacts", contactID)["lastActivityAt"]
}

func TestSubjectIsRequired(t *testing.T) {
	t.Parallel()
	testutil.CreateTenant(t).Sales.Post("/activities", object{"type": "call", "subject": " ", "startAt": inMarch}).
		RequireFieldError("subject")
}

func TestDoneAtFollowsDone(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales

	done := client.UpdateRecord("activities", createCall(client, nil), object{"done": true})
	undone := client.UpdateRecord("activities", done, object{"done": false})

	assert.Equal(t, done["updatedAt"], done["doneAt"])
	assert.Nil(t, undone["doneAt"])
}

func TestDoneAtOfTheClientIsKept(t *testing.T) {
	t.Parallel()
	actual := createCall(testutil.CreateTenant(t).Sales, object{"done": true, "doneAt": inApril})

	assert.Equal(t, inApril, actual["doneAt"])
}

func TestPlannedActivityIsNoLastActivity(t *testing.T) {
	t.Parallel()
	client, contactID := createContact(t)

	createCall(client, object{"contactId": contactID})

	assert.Nil(t, getLastActivityAt(client, contactID))
}

func TestLastActivityIsTheLatestStart(t *testing.T) {
	t.Parallel()
	client, contactID := createContact(t)

	createCall(client, object{"contactId": contactID, "done": true, "startAt": inApril})
	createCall(client, object{"contactId": contactID, "done": true, "startAt": inMarch})

	assert.Equal(t, inApril, getLastActivityAt(client, contactID))
}

func TestActivityDoneEarlyCountsFromDoneAt(t *testing.T) {
	t.Parallel()
	client, contactID := createContact(t)

	createCall(client, object{"contactId": contactID, "done": true, "startAt": inApril, "doneAt": inMarch})

	assert.Equal(t, inMarch, getLastActivityAt(client, contactID))
}

func TestAttendeeGetsLastActivity(t *testing.T) {
	t.Parallel()
	client, contactID := createContact(t)

	createCall(client, object{"attendeeIds": []string{contactID}, "done": true})

	assert.Equal(t, inMarch, getLastActivityAt(client, contactID))
}

func TestLastActivityFallsBack(t *testing.T) {
	t.Parallel()
	withdrawals := map[string]func(client *testutil.Client, latest object){
		"when undone": func(client *testutil.Client, latest object) {
			client.UpdateRecord("activities", latest, object{"done": false})
		},
		"when unlinked": func(client *testutil.Client, latest object) {
			client.UpdateRecord("activities", latest, object{"contactId": nil})
		},
		"when deleted": func(client *testutil.Client, latest object) {
			client.DeleteRecord("activities", latest.GetID())
		},
	}
	for name, withdraw := range withdrawals {
		t.Run(name, func(t *testing.T) {
			client, contactID := createContact(t)
			createCall(client, object{"contactId": contactID, "done": true})

			withdraw(client, createCall(client, object{"contactId": contactID, "done": true, "startAt": inApril}))

			assert.Equal(t, inMarch, getLastActivityAt(client, contactID))
		})
	}
}

func TestColleaguesCallDoesNotConflictWithContactEdit(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	base := tenant.Sales.CreateRecord("contacts", object{"lastName": "Berg"})
	createCall(tenant.Manager, object{"contactId": base.GetID(), "done": true})

	actual := tenant.Sales.UpdateRecord("contacts", base, object{"city": "Delft"})

	assert.Subset(t, actual, object{"city": "Delft", "lastActivityAt": inMarch})
}

func TestActivityOfDeletedContactStaysEditable(t *testing.T) {
	t.Parallel()
	client, contactID := createContact(t)
	call := createCall(client, object{"contactId": contactID})
	client.DeleteRecord("contacts", contactID)

	assert.Equal(t, true, client.UpdateRecord("activities", call, object{"done": true})["done"])
}

func TestListFiltersByStart(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	createCall(client, object{"startAt": "2026-02-01T09:00:00Z"})
	expected := createCall(client, object{"startAt": inMarch})
	createCall(client, object{"startAt": inApril})

	assert.Equal(t, []object{expected}, client.ListAllPages("activities", url.Values{"startFrom": {inMarch}, "startTo": {inApril}}))
}

func TestOnlyAdminDefinesCustomType(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)

	tenant.Manager.Post("/activity-types", object{"name": "Site visit"}).RequireStatus(http.StatusForbidden)
	typeID := tenant.Admin.CreateRecord("activity-types", object{"name": "Site visit", "icon": "factory"}).GetID()

	assert.Equal(t, typeID, createCall(tenant.Sales, object{"customTypeId": typeID})["customTypeId"])
}
