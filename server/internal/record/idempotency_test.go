package record_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"entente/server/internal/testutil"
)

func withNewKey(client *testutil.Client) *testutil.Client {
	return client.WithHeader("Idempotency-Key", uuid.NewString())
}

func TestRetryAfterLostResponseCreatesOneRecord(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	client := withNewKey(tenant.Sales)

	expected := createActivity(client)

	assert.Equal(t, expected, createActivity(client))
	assert.Len(t, client.ListRecords("activities"), 1)
}

func TestConcurrentRepeatsCreateOneRecord(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	client := withNewKey(tenant.Sales)

	var requests sync.WaitGroup
	for range 6 {
		requests.Go(func() { createActivity(client) })
	}
	requests.Wait()

	assert.Len(t, client.ListRecords("activities"), 1)
}

func TestRepeatIsAnsweredBeforeTheConflictCheck(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	base := createActivity(tenant.Sales)
	client := withNewKey(tenant.Sales)
	expected := client.UpdateRecord("activities", base, object{"subject": "Review"})
	tenant.Manager.UpdateRecord("activities", expected, object{"durationMin": 45})

	assert.Equal(t, expected, client.UpdateRecord("activities", base, object{"subject": "Review"}))
}

func TestRepeatedActionReturnsItsChangeSet(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	created := tenant.Sales.CreateRecord("contacts", object{"lastName": "Berg"})
	client := withNewKey(tenant.Sales)
	body := object{"ids": []string{created.GetID()}, "ownerId": tenant.Manager.GetUserID()}

	expected := client.Post("/contacts/bulk-update", body).RequireStatus(http.StatusOK).GetObject()

	assert.Equal(t, expected, client.Post("/contacts/bulk-update", body).GetObject())
	assert.Equal(t, created["updatedAt"], expected.GetObjects("changes")[0]["previousUpdatedAt"])
}

func TestKeyWithAnotherBodyIsRefused(t *testing.T) {
	t.Parallel()
	client := withNewKey(testutil.CreateTenant(t).Sales)
	client.CreateRecord("contacts", object{"lastName": "Berg"})

	client.Post("/contacts", object{"lastName": "Smit"}).RequireError(http.StatusUnprocessableEntity, "idempotency_key_reused")
}

func TestKeyBelongsToOneUser(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)

	createActivity(tenant.Sales.WithHeader("Idempotency-Key", "same"))
	createActivity(tenant.Manager.WithHeader("Idempotency-Key", "same"))

	assert.Len(t, tenant.Sales.ListRecords("activities"), 2)
}

func TestRefusalIsNotStored(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	fields := object{"lastName": "Berg", "email": "bo@kade.example"}
	blocking := tenant.Sales.CreateRecord("contacts", fields)
	client := withNewKey(tenant.Sales)
	client.Post("/contacts", fields).RequireStatus(http.StatusUnprocessableEntity)
	tenant.Sales.DeleteRecord("contacts", blocking.GetID())

	client.Post("/contacts", fields).RequireStatus(http.StatusCreated)
}

func TestKeysExpireAfter90Days(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	scope := tenant.Server.Store.Read(tenant.NewSystemContext())
	for _, age := range []string{"89 days", "91 days"} {
		createActivity(tenant.Sales.WithHeader("Idempotency-Key", age))
	}
	require.NoError(t, scope.DB().Exec(
		"UPDATE idempotency_keys SET created_at = now() - key::interval WHERE tenant_id = ?", tenant.ID).Error)

	require.NoError(t, tenant.Server.Store.DeleteExpiredIdempotencyKeys(t.Context()))

	var actual []string
	require.NoError(t, scope.Table("idempotency_keys").Pluck("key", &actual).Error)
	assert.Equal(t, []string{"89 days"}, actual)
}
