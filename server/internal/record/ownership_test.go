package record_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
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

func TestReassignHandsOverEveryEntityUpToLimit(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	createActivity(tenant.Sales)
	tenant.Sales.CreateRecord("contacts", object{"lastName": "Berg"})
	tenant.Sales.CreateRecord("contacts", object{"lastName": "Smit"})
	reassign := func(toUserID uuid.UUID) (counts map[string]int) {
		tenant.Write(func(tx *record.Tx) (err error) {
			counts, err = record.ReassignOwnedRecords(tx, tenant.Sales.User.ID, toUserID, 2)
			return err
		})
		return counts
	}

	assert.Equal(t, map[string]int{"activities": 1, "contacts": 1}, reassign(tenant.Manager.User.ID))
	assert.Equal(t, map[string]int{"contacts": 1}, reassign(tenant.Manager.User.ID))
	assert.Empty(t, reassign(tenant.Manager.User.ID))
}
