package record_test

import (
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm/clause"

	"entente/server/internal/contact"
	"entente/server/internal/label"
	"entente/server/internal/principal"
	"entente/server/internal/record"
	"entente/server/internal/testutil"
)

func TestPullReturnsOnlyLaterChanges(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	earlier := tenant.Sales.CreateRecord("contacts", object{"lastName": "Berg"})
	later := tenant.Sales.CreateRecord("contacts", object{"lastName": "Smit"})

	assert.Equal(t, []object{later}, tenant.Sales.PullRecords("contacts", earlier.GetString("syncTimestamp")))
}

func TestPullReturnsDeletedRecordAsTombstone(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	id := tenant.Sales.CreateRecord("contacts", object{"lastName": "Berg"}).GetID()
	tenant.Sales.DeleteRecord("contacts", id)

	actual := tenant.Sales.PullRecords("contacts", testutil.Epoch)

	require.Len(t, actual, 1)
	deletedAt := actual[0]["syncTimestamp"]
	assert.Equal(t, object{"id": id, "syncTimestamp": deletedAt, "deletedAt": deletedAt}, actual[0])
	assert.Empty(t, tenant.Sales.ListRecords("contacts"))
}

func TestPagesSplitRecordsWithEqualTimestamps(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	expected := []string{"A", "B", "C", "D", "E"}
	tenant.Write(func(tx *record.Tx) (err error) {
		for _, name := range expected {
			err = errors.Join(err, record.Create(tx, &label.Label{Name: name, Color: "info"}))
		}
		return err
	})

	actual := tenant.Sales.ListAllPages("labels", url.Values{"updatedSince": {testutil.Epoch}, "limit": {"2"}})

	assert.ElementsMatch(t, expected, testutil.PluckStrings(actual, "name"))
}

func TestLargePageHoldsEveryRecordInOrder(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	expected := make([]string, 1100)
	require.NoError(t, tenant.Server.Store.Write(tenant.Sales.NewContext(), func(tx *record.Tx) error {
		batch := record.NewBatch[contact.Contact](tx)
		for index := range expected {
			expected[index] = fmt.Sprintf("%04d", index)
			require.NoError(t, batch.Create(&contact.Contact{LastName: expected[index]}))
		}
		return batch.Flush()
	}))

	actual := tenant.Sales.ListAllPages("contacts", url.Values{"search": {""}, "limit": {"1050"}})

	assert.Equal(t, expected, testutil.PluckStrings(actual, "lastName"))
}

func TestPollingReaderMissesNoConcurrentWrite(t *testing.T) {
	t.Parallel()
	const writerCount, writesPerWriter = 12, 15
	tenant := testutil.CreateTenant(t)
	var writers sync.WaitGroup
	for range writerCount {
		writers.Go(func() {
			for range writesPerWriter {
				assert.NoError(t, tenant.Server.Store.Write(tenant.Sales.NewContext(), func(tx *record.Tx) error {
					// The random delay is what makes a timestamp that ignores commit order lose rows.
					return errors.Join(record.Create(tx, &contact.Contact{LastName: "Berg"}),
						tx.DB().Exec("SELECT pg_sleep(random() / 200)").Error)
				}))
			}
		})
	}
	writersDone := make(chan struct{})
	go func() {
		writers.Wait()
		close(writersDone)
	}()

	seenIDs, position := map[string]bool{}, testutil.Epoch
	for isLastPull := false; !isLastPull; {
		select {
		case <-writersDone:
			isLastPull = true
		default:
		}
		for _, pulled := range tenant.Manager.PullRecords("contacts", position) {
			seenIDs[pulled.GetID()], position = true, pulled.GetString("syncTimestamp")
		}
	}

	assert.Len(t, seenIDs, writerCount*writesPerWriter)
}

func TestClockNeverRunsBackwards(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	require.NoError(t, tenant.Server.DB.Exec(
		"UPDATE tenant_clocks SET last_timestamp = '2999-01-01Z' WHERE tenant_id = ?", tenant.ID).Error)

	assert.Equal(t, "2999-01-01T00:00:00.001Z", createActivity(tenant.Sales)["syncTimestamp"])
}

func TestSyncStatusReportsLatestTimestampPerEntity(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	createActivity(tenant.Sales)
	latest := createActivity(tenant.Sales)

	actual := tenant.Sales.Get("/sync/status").RequireStatus(http.StatusOK).GetObject()

	assert.Subset(t, actual.GetObject("entities"), object{"activities": latest["syncTimestamp"], "contacts": nil})
}

func TestSyncEpochChangesOnlyWhenReset(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	getEpoch := func() string { return tenant.Sales.Get("/sync/status").GetObject().GetString("syncEpoch") }
	firstEpoch := getEpoch()

	createActivity(tenant.Sales)
	assert.Equal(t, firstEpoch, getEpoch())
	require.NoError(t, tenant.Server.Store.ResetSyncEpochs(t.Context()))
	assert.NotEqual(t, firstEpoch, getEpoch())
}

func TestPrivateEntityListsOnlyOwnRecords(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)

	actual := tenant.Admin.PullRecords("preferences", testutil.Epoch)

	assert.Equal(t, []string{tenant.Admin.GetUserID()}, testutil.PluckStrings(actual, "id"))
}

func TestInvisibleRecordIsPulledAsTombstone(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	tenant.Admin.CreateRecord("labels", object{"name": "Visible", "color": "info"})
	tenant.Admin.CreateRecord("labels", object{"name": "Invisible", "color": "danger"})
	store := record.NewStore(tenant.Server.DB, nil)
	record.Register(store, record.Entity[label.Label]{
		Name: "labels", Noun: "label", Authorize: record.AuthorizeShared[label.Label],
		Visibility: func(caller principal.Principal) clause.Expr {
			return clause.Expr{SQL: "color = 'info' OR created_by = ?", Vars: []any{caller.UserID}}
		},
	})
	resource, _ := store.FindResource("labels")
	updatedSince, err := record.ParseInstantParameter(url.Values{"updatedSince": {testutil.Epoch}}, "updatedSince")
	require.NoError(t, err)

	page, err := resource.List(store.Read(tenant.Sales.NewContext()), record.ListOptions{UpdatedSince: updatedSince, Limit: 10})

	require.NoError(t, err)
	require.Len(t, page.Items, 2)
	assert.IsType(t, &label.Label{}, page.Items[0])
	assert.IsType(t, record.Tombstone{}, page.Items[1])
}
