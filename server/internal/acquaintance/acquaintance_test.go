package acquaintance_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"entente/server/internal/testutil"
)

type object = testutil.Object

func createAcquaintance(client *testutil.Client) object {
	person := client.CreateRecord("contacts", object{"lastName": "Berg"})
	return client.CreateRecord("acquaintances", object{"contactId": person.GetID(), "since": "2021-03-27"})
}

func TestUserDefaultsToTheCaller(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)

	actual := createAcquaintance(tenant.Sales)

	assert.Subset(t, actual, object{"userId": tenant.Sales.GetUserID(), "since": "2021-03-27", "source": "manual"})
}

func TestColleagueIsListedOncePerContact(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	first := createAcquaintance(tenant.Sales)

	tenant.Admin.Post("/acquaintances", object{"contactId": first["contactId"], "userId": first["userId"]}).RequireFieldError("userId")
}

func TestAnotherColleagueCannotChangeAnAcquaintance(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	created := createAcquaintance(tenant.Sales)

	tenant.Marketing.PatchRecord("acquaintances", created, object{"since": nil}).RequireStatus(http.StatusForbidden)
}

func TestAcquaintanceIsHiddenAndRestoredWithItsContact(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	contactID := createAcquaintance(tenant.Sales).GetString("contactId")

	tenant.Sales.DeleteRecord("contacts", contactID)
	assert.Empty(t, tenant.Sales.ListRecords("acquaintances"))

	tenant.Sales.RestoreRecord("contacts", contactID)
	assert.Len(t, tenant.Sales.ListRecords("acquaintances"), 1)
}
