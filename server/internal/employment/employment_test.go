package employment_test

import (
	"maps"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"entente/server/internal/testutil"
)

type object = testutil.Object

// fixture is a contact and two organizations, all of one account manager.
type fixture struct {
	*testutil.Client
	tenant                     *testutil.Tenant
	contactID, kadeID, molenID string
}

func createFixture(t *testing.T) fixture {
	t.Helper()
	tenant := testutil.CreateTenant(t)
	return fixture{
		Client:    tenant.Sales,
		tenant:    tenant,
		contactID: tenant.Sales.CreateRecord("contacts", object{"lastName": "Berg", "email": "bo@kade.example"}).GetID(),
		kadeID:    tenant.Sales.CreateRecord("organizations", object{"name": "Kade"}).GetID(),
		molenID:   tenant.Sales.CreateRecord("organizations", object{"name": "Molen"}).GetID(),
	}
}

func (f fixture) postEmployment(organizationID string, fields object) *testutil.Response {
	body := object{"contactId": f.contactID, "organizationId": organizationID, "startDate": "2020-01-01"}
	maps.Copy(body, fields)
	return f.Post("/employments", body)
}

func (f fixture) createEmployment(organizationID string, fields object) object {
	return f.postEmployment(organizationID, fields).RequireStatus(http.StatusCreated).GetObject()
}

func (f fixture) listEmploymentIDs() []string {
	return testutil.PluckStrings(f.ListRecords("employments"), "id")
}

func TestEndDateMustNotPrecedeStartDate(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	f.postEmployment(f.kadeID, object{"endDate": "2019-12-31"}).RequireFieldError("endDate")
	f.postEmployment(f.kadeID, object{"endDate": "2020-01-01"}).RequireStatus(http.StatusCreated)
}

func TestImpossibleDateIsRefused(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	f.postEmployment(f.kadeID, object{"startDate": "2027-02-30"}).RequireFieldError("startDate")
}

func TestEmploymentAtDeletedOrganizationIsRefused(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.DeleteRecord("organizations", f.molenID)

	actual := f.postEmployment(f.molenID, nil).RequireFieldError("organizationId")

	assert.Equal(t, "This organization no longer exists.", actual)
}

func TestPastEmploymentLeavesCurrentOnePrimary(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	current := f.createEmployment(f.kadeID, object{"isPrimary": true})

	past := f.createEmployment(f.molenID, object{"startDate": "2015-01-01", "endDate": "2018-01-01", "isPrimary": true})

	assert.Equal(t, false, past["isPrimary"])
	assert.Equal(t, current, f.GetRecord("employments", current.GetID()))
}

func TestEndingTodayClearsPrimary(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	current := f.createEmployment(f.kadeID, object{"isPrimary": true})

	actual := f.UpdateRecord("employments", current, object{"endDate": time.Now().UTC().Format(time.DateOnly)})

	assert.Equal(t, false, actual["isPrimary"])
}

func TestNewPrimaryDemotesPreviousWithoutConflict(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	previous := f.createEmployment(f.kadeID, object{"isPrimary": true})

	primary := f.createEmployment(f.molenID, object{"isPrimary": true})

	assert.Subset(t, f.GetRecord("employments", previous.GetID()), object{
		"isPrimary": false, "updatedAt": previous["updatedAt"], "syncTimestamp": primary["syncTimestamp"],
	})
}

func TestRestoredEmploymentIsNoSecondPrimary(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	hidden := f.createEmployment(f.kadeID, object{"isPrimary": true})
	f.DeleteRecord("organizations", f.kadeID)
	f.createEmployment(f.molenID, object{"isPrimary": true})

	f.RestoreRecord("organizations", f.kadeID)

	assert.Equal(t, false, f.GetRecord("employments", hidden.GetID())["isPrimary"])
}

func TestRestoringContactBringsBackOnlyHiddenEmployments(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	hidden := f.createEmployment(f.kadeID, nil)
	f.DeleteRecord("employments", f.createEmployment(f.molenID, nil).GetID())

	f.DeleteRecord("contacts", f.contactID)
	assert.Empty(t, f.listEmploymentIDs())
	f.RestoreRecord("contacts", f.contactID)
	assert.Equal(t, []string{hidden.GetID()}, f.listEmploymentIDs())
}

func TestEmploymentStaysHiddenUntilBothParentsAreRestored(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	hidden := f.createEmployment(f.kadeID, nil)
	f.DeleteRecord("contacts", f.contactID)
	f.DeleteRecord("organizations", f.kadeID)

	f.RestoreRecord("contacts", f.contactID)
	assert.Empty(t, f.listEmploymentIDs())
	f.RestoreRecord("organizations", f.kadeID)
	assert.Equal(t, []string{hidden.GetID()}, f.listEmploymentIDs())
}

func TestOnlyCreatorDeletesEmployment(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	f.tenant.Marketing.Delete("/employments/" + f.createEmployment(f.kadeID, nil).GetID()).RequireStatus(http.StatusForbidden)
}
