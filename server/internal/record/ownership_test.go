package record_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"entente/server/internal/record"
	"entente/server/internal/testutil"
	"entente/server/internal/user"
)

func TestOnlyOwnerOrAdminDeletes(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	expectedStatuses := map[*testutil.Client]int{
		tenant.Sales:     http.StatusNoContent,
		tenant.Admin:     http.StatusNoContent,
		tenant.Manager:   http.StatusForbidden,
		tenant.Marketing: http.StatusForbidden,
	}
	for client, expected := range expectedStatuses {
		actual := client.Delete("/activities/" + createActivity(tenant.Sales).GetID()).Status
		assert.Equal(t, expected, actual, client.User.Role)
	}
}

func TestColleagueCannotRestore(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	id := createActivity(tenant.Sales).GetID()
	tenant.Sales.DeleteRecord("activities", id)

	tenant.Manager.Post("/activities/"+id+"/restore", nil).RequireStatus(http.StatusForbidden)
}

func TestOnlyOwnerManagerOrAdminChangesOwner(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	expectedStatuses := map[*testutil.Client]int{
		tenant.Sales:     http.StatusOK,
		tenant.Manager:   http.StatusOK,
		tenant.Admin:     http.StatusOK,
		tenant.Marketing: http.StatusForbidden,
	}
	for client, expected := range expectedStatuses {
		actual := client.PatchRecord("activities", createActivity(tenant.Sales), object{"ownerId": tenant.Marketing.GetUserID()}).Status
		assert.Equal(t, expected, actual, client.User.Role)
	}
}

func TestDeactivatedUserCannotBecomeOwner(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	tenant.Write(func(tx *record.Tx) error {
		deactivated, err := record.Get[user.User](tx, tenant.Marketing.User.ID)
		require.NoError(t, err)
		deactivated.Active = false
		return record.Update(tx, deactivated)
	})

	tenant.Sales.Post("/contacts", object{"lastName": "Berg", "ownerId": tenant.Marketing.GetUserID()}).RequireFieldError("ownerId")
}

func TestReassignHandsOverEveryEntityOnce(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	createActivity(tenant.Sales)
	tenant.Sales.CreateRecord("contacts", object{"lastName": "Berg"})
	tenant.Sales.CreateRecord("contacts", object{"lastName": "Smit"})
	reassignRecords := func() int {
		recordCount, err := tenant.Server.Store.ReassignOwnedRecords(tenant.NewSystemContext(), tenant.Sales.User.ID, tenant.Manager.User.ID)
		require.NoError(t, err)
		return recordCount
	}

	assert.Equal(t, 3, reassignRecords())
	assert.Equal(t, 0, reassignRecords())
}
