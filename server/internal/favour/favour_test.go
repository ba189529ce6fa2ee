package favour_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"entente/server/internal/testutil"
)

type object = testutil.Object

func buildFavour(tenant *testutil.Tenant) object {
	contactID := tenant.Sales.CreateRecord("contacts", object{"lastName": "Berg"}).GetID()
	return object{"contactId": contactID, "direction": "given", "description": "Concert tickets", "date": "2027-01-05"}
}

func TestValueIsExactAndCanBeCleared(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	fields := buildFavour(tenant)
	fields["value"] = "80.15"

	created := tenant.Sales.CreateRecord("favours", fields)
	cleared := tenant.Sales.UpdateRecord("favours", created, object{"value": nil})

	assert.Equal(t, "80.15", created["value"])
	assert.Nil(t, cleared["value"])
}

func TestInvalidFieldIsRefused(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)

	for name, value := range map[string]string{"description": " ", "value": "-1", "direction": "owed"} {
		fields := buildFavour(tenant)
		fields[name] = value
		tenant.Sales.Post("/favours", fields).RequireFieldError(name)
	}
}

func TestFavourIsHiddenAndRestoredWithItsContact(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	fields := buildFavour(tenant)
	path := "/favours/" + tenant.Sales.CreateRecord("favours", fields).GetID()
	contactID := fields["contactId"].(string)

	tenant.Sales.DeleteRecord("contacts", contactID)
	tenant.Sales.Get(path).RequireStatus(http.StatusNotFound)

	tenant.Sales.Post("/contacts/"+contactID+"/restore", nil).RequireStatus(http.StatusOK)
	tenant.Sales.Get(path).RequireStatus(http.StatusOK)
}
