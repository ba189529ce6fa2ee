package handover_test

import (
	"fmt"
	"net/http"
	"os"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"entente/server/internal/contact"
	"entente/server/internal/record"
	"entente/server/internal/testutil"
)

func requestDeactivation(caller, account, successor *testutil.Client) *testutil.Response {
	return caller.Post("/users/"+account.GetUserID()+"/deactivate", testutil.Object{"successorId": successor.GetUserID()})
}

// deactivateSalesUser hands the sales user's records to the manager, and returns the finished job.
func deactivateSalesUser(tenant *testutil.Tenant) testutil.Object {
	response := requestDeactivation(tenant.Admin, tenant.Sales, tenant.Manager).RequireStatus(http.StatusAccepted)
	return tenant.Admin.WaitForJob(response.GetObject().GetObject("job").GetID())
}

func refresh(client *testutil.Client) *testutil.Response {
	return client.Post("/auth/refresh", testutil.Object{"refreshToken": client.RefreshToken})
}

func TestDeactivatedUsersNextRequestFails(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)

	requestDeactivation(tenant.Admin, tenant.Sales, tenant.Manager).RequireStatus(http.StatusAccepted)

	tenant.Sales.Get("/contacts").RequireStatus(http.StatusUnauthorized)
	refresh(tenant.Sales).RequireError(http.StatusUnauthorized, "session_revoked")
}

func TestDeactivatedUsersSocketCloses(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	dialer := websocket.Dialer{Subprotocols: []string{"entente.v1", "bearer." + tenant.Sales.AccessToken}}
	socket, response, err := dialer.DialContext(t.Context(), strings.Replace(tenant.Server.URL, "http", "ws", 1)+"/sync/socket", nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	t.Cleanup(func() { assert.NoError(t, socket.Close()) })
	// The deadline is shorter than the heartbeat, which would also close the socket.
	require.NoError(t, socket.SetReadDeadline(time.Now().Add(20*time.Second)))

	deactivateSalesUser(tenant)

	for err == nil {
		_, _, err = socket.ReadMessage()
	}
	assert.False(t, os.IsTimeout(err), "the socket stayed open: %v", err)
}

func TestDeactivatedUserCannotSignIn(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	const password = "correct horse battery"
	tenant.Sales.Post("/auth/password", testutil.Object{"currentPassword": "", "newPassword": password}).
		RequireStatus(http.StatusNoContent)

	deactivateSalesUser(tenant)

	testutil.NewAnonymousClient(t).Post("/auth/login", testutil.Object{"email": tenant.Sales.User.Email, "password": password}).
		RequireStatus(http.StatusUnauthorized)
}

func TestSuccessorTakesOverRelationsAndOpenWork(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	customer := tenant.Sales.CreateRecord("organizations", testutil.Object{"name": "Molen"})
	recordsByEntity := map[string]testutil.Object{
		"contacts":      {"lastName": "Berg"},
		"organizations": {"name": "Kade"},
		"sales":         {"title": "Pilot", "organizationId": customer.GetID(), "amount": "100"},
		"activities":    {"type": "call", "subject": "Call", "startAt": "2027-03-01T09:00:00Z"},
	}
	for entity, fields := range recordsByEntity {
		tenant.Sales.CreateRecord(entity, fields)
	}

	deactivateSalesUser(tenant)

	for entity := range recordsByEntity {
		assert.Equal(t, tenant.Manager.GetUserID(), tenant.Admin.ListRecords(entity)[0]["ownerId"], entity)
	}
}

func TestDoneActivitiesAndClosedSalesKeepTheirOwner(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	customer := tenant.Sales.CreateRecord("organizations", testutil.Object{"name": "Molen"})
	tenant.Sales.CreateRecord("sales", testutil.Object{"title": "Pilot", "organizationId": customer.GetID(), "amount": "100", "stage": "won"})
	tenant.Sales.CreateRecord("activities", testutil.Object{"type": "call", "subject": "Call", "startAt": "2026-03-01T09:00:00Z", "done": true})

	deactivateSalesUser(tenant)

	for _, entity := range []string{"sales", "activities"} {
		assert.Equal(t, tenant.Sales.GetUserID(), tenant.Admin.ListRecords(entity)[0]["ownerId"], entity)
	}
}

func TestRecordsOfOtherUsersKeepTheirOwner(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	created := tenant.Marketing.CreateRecord("contacts", testutil.Object{"lastName": "Berg"})

	deactivateSalesUser(tenant)

	assert.Equal(t, tenant.Marketing.GetUserID(), tenant.Admin.GetRecord("contacts", created.GetID())["ownerId"])
}

func TestHandoverContinuesPastOneBatch(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	tenant.Write(func(tx *record.Tx) error {
		batch := record.NewBatch[contact.Contact](tx)
		for index := range 501 {
			owned := &contact.Contact{LastName: fmt.Sprint("Berg ", index)}
			owned.OwnerID = tenant.Sales.User.ID
			require.NoError(t, batch.Create(owned))
		}
		return batch.Flush()
	})

	actual := deactivateSalesUser(tenant)

	assert.Equal(t, "501 records now belong to Mae Manager.", actual["message"])
}

func TestSuccessorMustBeAnotherActiveUser(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	deactivateSalesUser(tenant)

	for _, successor := range []*testutil.Client{tenant.Marketing, tenant.Sales, testutil.CreateTenant(t).Admin} {
		requestDeactivation(tenant.Admin, tenant.Marketing, successor).RequireFieldError("successorId")
	}
	tenant.Marketing.Get("/contacts").RequireStatus(http.StatusOK)
}

func TestLastAdminCannotBeDeactivated(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)

	requestDeactivation(tenant.Admin, tenant.Admin, tenant.Manager).RequireError(http.StatusUnprocessableEntity, "last_admin")
}

func TestOnlyAnAdminDeactivates(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)

	requestDeactivation(tenant.Manager, tenant.Sales, tenant.Manager).RequireStatus(http.StatusForbidden)
}

func TestReactivationAllowsOnlyNewSessions(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	deactivateSalesUser(tenant)

	tenant.Admin.Post("/users/"+tenant.Sales.GetUserID()+"/reactivate", nil).RequireStatus(http.StatusOK)

	tenant.SignIn(tenant.Sales.User).Get("/contacts").RequireStatus(http.StatusOK)
	tenant.Sales.Get("/contacts").RequireStatus(http.StatusUnauthorized)
}
