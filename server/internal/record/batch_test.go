package record_test

import (
	"errors"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"entente/server/internal/apperror"
	"entente/server/internal/contact"
	"entente/server/internal/record"
	"entente/server/internal/relation"
	"entente/server/internal/testutil"
)

func TestBatchStoresWhatCreateStores(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	model := contact.Contact{
		LastName:    `Brûlé "B" \ ?`,
		OtherEmails: []string{"z@kade.example"},
		OptOut:      true,
		Details:     relation.Details{Lat: new(52.01), Lng: new(4.36), SocialURLs: map[string]string{"x": "https://x.example/z"}},
	}
	single, batched := model, model

	require.NoError(t, tenant.Server.Store.Write(tenant.Sales.NewContext(), func(tx *record.Tx) error {
		batch := record.NewBatch[contact.Contact](tx)
		return errors.Join(record.Create(tx, &single), batch.Create(&batched), batch.Flush())
	}))

	expected := tenant.Sales.GetRecord("contacts", single.ID.String())
	expected["id"] = batched.ID.String()
	assert.Equal(t, expected, tenant.Sales.GetRecord("contacts", batched.ID.String()))
}

func TestBatchContinuesAfterARefusedRecord(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)

	require.NoError(t, tenant.Server.Store.Write(tenant.Sales.NewContext(), func(tx *record.Tx) error {
		batch := record.NewBatch[contact.Contact](tx)
		var refusal *apperror.Error
		require.ErrorAs(t, batch.Create(&contact.Contact{FirstName: "Bo"}), &refusal)
		return errors.Join(batch.Create(&contact.Contact{LastName: "Berg"}), batch.Flush())
	}))

	assert.Equal(t, []string{"Berg"}, testutil.PluckStrings(tenant.Sales.ListRecords("contacts"), "lastName"))
}

func TestBatchUpdateWritesHistory(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	id := tenant.Sales.CreateRecord("contacts", object{"lastName": "Berg"}).GetID()

	require.NoError(t, tenant.Server.Store.Write(tenant.Manager.NewContext(), func(tx *record.Tx) error {
		previous, err := record.Get[contact.Contact](tx, uuid.MustParse(id))
		require.NoError(t, err)
		current := *previous
		current.City = "Delft"
		batch := record.NewBatch[contact.Contact](tx)
		return errors.Join(batch.Update(previous, &current), batch.Flush())
	}))

	assert.Equal(t, []historyRow{
		{"create", tenant.Sales.GetUserID(), `{}`},
		{"update", tenant.Manager.GetUserID(), `{"city": {"new": "Delft", "old": ""}}`},
	}, loadHistory(t, tenant, id))
}

func TestFailedTransactionWritesNothingAndSkipsAfterCommit(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	expected := errors.New("failure after the write")

	actual := tenant.Server.Store.Write(tenant.Sales.NewContext(), func(tx *record.Tx) error {
		tx.AfterCommit(func() { t.Error("AfterCommit ran after a rollback") })
		require.NoError(t, record.Create(tx, &contact.Contact{LastName: "Berg"}))
		return expected
	})

	assert.ErrorIs(t, actual, expected)
	assert.Empty(t, tenant.Sales.ListRecords("contacts"))
}
