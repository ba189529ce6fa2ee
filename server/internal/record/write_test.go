package record_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"entente/server/internal/testutil"
)

type object = testutil.Object

func createActivity(client *testutil.Client) object {
	return client.CreateRecord("activities", object{"type": "call", "subject": "Intake", "startAt": "2027-03-01T09:00:00Z"})
}

func TestCreateKeepsTheClientsID(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	id := uuid.NewString()

	actual := tenant.Sales.CreateRecord("contacts", object{"id": id, "lastName": "Berg"})

	assert.Equal(t, id, actual.GetID())
}

func TestCreateRefusesAnIDInUse(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	existing := tenant.Sales.CreateRecord("contacts", object{"lastName": "Berg"})

	tenant.Sales.Post("/contacts", object{"id": existing.GetID(), "lastName": "Smit"}).
		RequireError(http.StatusUnprocessableEntity, "duplicate_id")

	assert.Equal(t, existing, tenant.Sales.GetRecord("contacts", existing.GetID()))
}

func TestEqualIDsInTwoTenantsAreSeparateRecords(t *testing.T) {
	t.Parallel()
	first, second := testutil.CreateTenant(t), testutil.CreateTenant(t)
	expected := first.Sales.CreateRecord("contacts", object{"lastName": "Berg"})

	namesake := second.Sales.CreateRecord("contacts", object{"id": expected.GetID(), "lastName": "Smit"})
	second.Sales.UpdateRecord("contacts", namesake, object{"city": "Delft"})
	second.Sales.DeleteRecord("contacts", namesake.GetID())

	assert.Equal(t, expected, first.Sales.GetRecord("contacts", expected.GetID()))
}

func TestConsecutiveEditsBothApply(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)

	renamed := tenant.Sales.UpdateRecord("activities", createActivity(tenant.Sales), object{"subject": "Review"})
	actual := tenant.Sales.UpdateRecord("activities", renamed, object{"durationMin": 0})

	assert.Subset(t, tenant.Sales.GetRecord("activities", actual.GetID()), object{"subject": "Review", "durationMin": 0.0})
	assert.Greater(t, actual.GetString("updatedAt"), renamed.GetString("updatedAt"))
}

func TestStaleUpdateReturns409WithCurrentRecord(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	base := createActivity(tenant.Sales)
	expected := tenant.Manager.UpdateRecord("activities", base, object{"durationMin": 15})

	conflict := tenant.Sales.PatchRecord("activities", base, object{"durationMin": 45}).RequireError(http.StatusConflict, "conflict")

	assert.Equal(t, expected, conflict.GetObject("currentRecord"))
	assert.Equal(t, expected, tenant.Sales.GetRecord("activities", base.GetID()))
}

func TestStaleDeleteReturns409(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	base := createActivity(tenant.Sales)
	tenant.Manager.UpdateRecord("activities", base, object{"durationMin": 15})

	tenant.Sales.Delete("/activities/"+base.GetID()+"?updatedAt="+base.GetString("updatedAt")).
		RequireError(http.StatusConflict, "conflict")
}

func TestUpdateWithoutChangeMovesNoTimestamp(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	expected := tenant.Sales.CreateRecord("contacts", object{"lastName": "Berg"})

	actual := tenant.Manager.UpdateRecord("contacts", expected, object{"lastName": " Berg", "labels": []string{}})

	assert.Equal(t, expected, actual)
}

func TestNullAndEmptyTextBothClearAField(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	for _, emptyValue := range []any{nil, ""} {
		created := tenant.Sales.CreateRecord("contacts", object{
			"lastName": "Berg", "city": "Delft", "attentionThresholdDays": 30, "otherEmails": []string{"b@kade.example"},
		})

		actual := tenant.Sales.UpdateRecord("contacts", created, object{
			"city": emptyValue, "attentionThresholdDays": emptyValue, "otherEmails": emptyValue,
		})

		assert.Subset(t, actual, object{"city": "", "attentionThresholdDays": nil, "otherEmails": []any{}})
	}
}

func TestDeletedRecordAnswers404(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	deleted := createActivity(tenant.Sales)
	tenant.Sales.DeleteRecord("activities", deleted.GetID())

	tenant.Sales.Get("/activities/" + deleted.GetID()).RequireStatus(http.StatusNotFound)
	tenant.Sales.PatchRecord("activities", deleted, object{"subject": "Review"}).RequireStatus(http.StatusNotFound)
}

func TestDeleteAndRestoreCanBeRepeated(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	created := createActivity(tenant.Sales)

	tenant.Sales.DeleteRecord("activities", created.GetID())
	tenant.Sales.DeleteRecord("activities", created.GetID())
	restored := tenant.Sales.RestoreRecord("activities", created.GetID())

	assert.Equal(t, restored, tenant.Sales.RestoreRecord("activities", created.GetID()))
	assert.Equal(t, created["updatedAt"], restored["updatedAt"])
}

func TestHistoryRecordsWhoChangedWhichField(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	created := tenant.Sales.CreateRecord("contacts", object{"lastName": "Berg"})
	tenant.Manager.UpdateRecord("contacts", created, object{"lastName": "Smit", "lat": 52.0, "lng": 4.3})
	tenant.Admin.DeleteRecord("contacts", created.GetID())

	assert.Equal(t, []historyRow{
		{"create", tenant.Sales.GetUserID(), `{}`},
		{"update", tenant.Manager.GetUserID(), `{"lastName": {"new": "Smit", "old": "Berg"}}`},
		{"delete", tenant.Admin.GetUserID(), `{}`},
	}, loadHistory(t, tenant, created.GetID()))
}

type historyRow struct {
	Action    string
	ChangedBy string
	Fields    string
}

func loadHistory(t *testing.T, tenant *testutil.Tenant, recordID string) []historyRow {
	t.Helper()
	var rows []historyRow
	assert.NoError(t, tenant.Server.Store.Read(tenant.NewSystemContext()).Table("record_changes").
		Where("record_id = ?", recordID).Order("id").Find(&rows).Error)
	return rows
}
