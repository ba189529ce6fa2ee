package position_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"entente/server/internal/position"
	"entente/server/internal/testutil"
)

type object = testutil.Object

func assertPosition(t *testing.T, expectedLat, expectedLng float64, actual object) {
	t.Helper()
	assert.InDelta(t, expectedLat, actual["lat"], 0.1)
	assert.InDelta(t, expectedLng, actual["lng"], 0.1)
}

func createPinnedContact(tenant *testutil.Tenant) object {
	created := tenant.Sales.CreateRecord("contacts", object{"lastName": "Berg", "city": "Delft"})
	return tenant.Sales.UpdateRecord("contacts", created, object{"lat": 10.0, "lng": 20.0})
}

func TestCreateGeocodesTheAddress(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	cases := []struct {
		city     string
		lat, lng float64
	}{
		{"Den Haag", 52.08, 4.30},
		{"The Hague", 52.08, 4.30},
		{"München", 48.14, 11.58},
		{"Springfield, IL", 39.80, -89.64},
	}
	for _, testCase := range cases {
		t.Run(testCase.city, func(t *testing.T) {
			created := tenant.Sales.ForTest(t).CreateRecord("organizations", object{"name": "Kade", "city": testCase.city})
			assertPosition(t, testCase.lat, testCase.lng, created)
			assert.Equal(t, false, created["hasManualPin"])
		})
	}
}

func TestUnknownAddressClearsThePosition(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	created := tenant.Sales.CreateRecord("contacts", object{"lastName": "Berg", "city": "Delft"})

	assert.Nil(t, tenant.Sales.UpdateRecord("contacts", created, object{"city": "Xqzzy Wvvk"})["lat"])
}

func TestAddressWithoutCountryPrefersThatOfTheWorkspace(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	tenant.Admin.UpdateRecord("workspaces", tenant.Admin.GetRecord("workspaces", tenant.ID.String()), object{"country": "CA"})

	assertPosition(t, 42.98, -81.23, tenant.Sales.CreateRecord("contacts", object{"lastName": "Berg", "city": "London"}))
}

func TestManualPinSurvivesOtherEdits(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)

	updated := tenant.Sales.UpdateRecord("contacts", createPinnedContact(tenant), object{"lastName": "Smit"})

	assertPosition(t, 10, 20, updated)
	assert.Equal(t, true, updated["hasManualPin"])
}

func TestManualPinEndsWhenTheAddressChanges(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)

	updated := tenant.Sales.UpdateRecord("contacts", createPinnedContact(tenant), object{"address": "Markt 1"})

	assertPosition(t, 52.01, 4.36, updated)
	assert.Equal(t, false, updated["hasManualPin"])
}

func TestManualPinCanBeReset(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)

	assertPosition(t, 52.01, 4.36, tenant.Sales.UpdateRecord("contacts", createPinnedContact(tenant), object{"hasManualPin": false}))
}

func TestImportGeocodesRows(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	upload := tenant.Sales.Upload("/imports", map[string]string{"entity": "contact"}, "a.csv", []byte("lastName,city\nBerg,Delft\n")).
		RequireStatus(http.StatusCreated).GetObject()

	tenant.Sales.Post("/imports/"+upload.GetID()+"/run", object{"mapping": upload["mapping"]}).RequireStatus(http.StatusAccepted)
	tenant.Sales.WaitUntilDone("/imports/" + upload.GetID())

	assertPosition(t, 52.01, 4.36, tenant.Sales.ListRecords("contacts")[0])
}

func TestBackfillLocatesStoredRecordsWithoutConflict(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	created := tenant.Sales.CreateRecord("organizations", object{"name": "Kade"})
	require.NoError(t, tenant.Server.DB.Exec("UPDATE organizations SET city = 'Delft' WHERE id = ?", created.GetID()).Error)

	require.NoError(t, tenant.Server.Jobs.RunTask(t.Context(), position.BackfillTask))

	located := tenant.Sales.GetRecord("organizations", created.GetID())
	assertPosition(t, 52.01, 4.36, located)
	assert.Equal(t, created["updatedAt"], located["updatedAt"])
}
