package realtime_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"entente/server/internal/realtime"
	"entente/server/internal/record"
	"entente/server/internal/testutil"
	"entente/server/internal/user"
)

const readTimeout = 20 * time.Second

func dial(t *testing.T, accessToken string) (*websocket.Conn, int) {
	t.Helper()
	dialer := websocket.Dialer{Subprotocols: []string{"entente.v1", "bearer." + accessToken}}
	socketURL := strings.Replace(testutil.GetServer(t).URL, "http", "ws", 1) + "/sync/socket"
	connection, response, err := dialer.Dial(socketURL, http.Header{"Origin": {"https://phone.example"}})
	require.NotNil(t, response, err)
	require.NoError(t, response.Body.Close())
	if connection != nil {
		t.Cleanup(func() { assert.NoError(t, connection.Close()) })
		require.NoError(t, connection.SetReadDeadline(time.Now().Add(readTimeout)))
	}
	return connection, response.StatusCode
}

func openSocket(t *testing.T, client *testutil.Client) *websocket.Conn {
	t.Helper()
	connection, status := dial(t, client.AccessToken)
	require.Equal(t, http.StatusSwitchingProtocols, status)
	require.Equal(t, "entente.v1", connection.Subprotocol())
	return connection
}

// readUntil returns every name that arrives up to expectedName. Events of the tenant's set-up can
// still be under way when a socket opens.
func readUntil(t *testing.T, connection *websocket.Conn, expectedName string) []string {
	t.Helper()
	var names []string
	for {
		var message map[string][]string
		require.NoError(t, connection.ReadJSON(&message), "waiting for %s after %v", expectedName, names)
		for _, name := range message["entities"] {
			if names = append(names, name); name == expectedName {
				return names
			}
		}
	}
}

func requireClosedByServer(t *testing.T, connection *websocket.Conn) {
	t.Helper()
	var err error
	for err == nil {
		_, _, err = connection.ReadMessage()
	}
	require.True(t, websocket.IsCloseError(err, websocket.CloseGoingAway), "read error: %v", err)
}

func TestSocketRefusesInvalidToken(t *testing.T) {
	t.Parallel()
	_, actual := dial(t, "invalid")

	assert.Equal(t, http.StatusUnauthorized, actual)
}

func TestSocketNamesOnlyEntitiesOfItsTenant(t *testing.T) {
	t.Parallel()
	tenant, otherTenant := testutil.CreateTenant(t), testutil.CreateTenant(t)
	connection := openSocket(t, tenant.Manager)

	otherTenant.Sales.CreateRecord("organizations", testutil.Object{"name": "Kade"})
	tenant.Sales.CreateRecord("contacts", testutil.Object{"lastName": "Berg"})

	assert.NotContains(t, readUntil(t, connection, "contacts"), "organizations")
}

func TestSocketReceivesEventOfAnotherInstance(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	connection := openSocket(t, tenant.Manager)
	otherHub, err := realtime.NewHub(t.Context(), tenant.Server.Redis, tenant.Server.Config.RedisNamespace)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, otherHub.Close()) })

	otherHub.Publish(t.Context(), tenant.ID, []string{"activities"})

	assert.Contains(t, readUntil(t, connection, "activities"), "activities")
}

func TestDeactivationClosesOnlyThatUsersSocket(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	deactivatedConnection, otherConnection := openSocket(t, tenant.Sales), openSocket(t, tenant.Manager)

	tenant.Write(func(tx *record.Tx) error {
		deactivated, err := record.Get[user.User](tx, tenant.Sales.User.ID)
		require.NoError(t, err)
		deactivated.Active = false
		return record.Update(tx, deactivated)
	})
	tenant.Admin.CreateRecord("labels", testutil.Object{"name": "Customer"})

	requireClosedByServer(t, deactivatedConnection)
	readUntil(t, otherConnection, "labels")
}

func TestSignOutClosesSocket(t *testing.T) {
	t.Parallel()
	client := testutil.CreateTenant(t).Sales
	connection := openSocket(t, client)

	client.Post("/auth/logout", testutil.Object{"refreshToken": client.RefreshToken}).RequireStatus(http.StatusNoContent)

	requireClosedByServer(t, connection)
}
