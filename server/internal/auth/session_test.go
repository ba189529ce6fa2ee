package auth_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"entente/server/internal/testutil"
)

func TestRefreshReturnsAWorkingAccessToken(t *testing.T) {
	t.Parallel()
	account := testutil.CreateTenant(t).Sales

	account.AccessToken = refresh(t, account.RefreshToken).GetObject().GetString("accessToken")

	account.Get("/users").RequireStatus(http.StatusOK)
}

func TestRefreshCanBeRetriedAfterALostResponse(t *testing.T) {
	t.Parallel()
	first := testutil.CreateTenant(t).Sales.RefreshToken
	rotate(t, first)

	successor := rotate(t, first)

	refresh(t, successor).RequireStatus(http.StatusOK)
}

func TestRefreshRetryReplacesTheUnusedSuccessor(t *testing.T) {
	t.Parallel()
	first := testutil.CreateTenant(t).Sales.RefreshToken
	lostSuccessor := rotate(t, first)

	rotate(t, first)

	refresh(t, lostSuccessor).RequireError(http.StatusUnauthorized, "session_expired")
}

func TestReuseAfterTheSuccessorWasUsedEndsTheSession(t *testing.T) {
	t.Parallel()
	account := testutil.CreateTenant(t).Sales
	newest := rotate(t, rotate(t, account.RefreshToken))

	refresh(t, account.RefreshToken).RequireError(http.StatusUnauthorized, "session_expired")

	refresh(t, newest).RequireError(http.StatusUnauthorized, "session_expired")
	account.Get("/users").RequireStatus(http.StatusUnauthorized)
}

func TestIdleSessionExpires(t *testing.T) {
	t.Parallel()
	account := testutil.CreateTenant(t).Sales
	executeSQL(t, "UPDATE sessions SET expires_at = expires_at - interval '60 days' WHERE user_id = ?", account.User.ID)

	refresh(t, account.RefreshToken).RequireError(http.StatusUnauthorized, "session_expired")
}

func TestSignOutEndsTheSession(t *testing.T) {
	t.Parallel()
	account := testutil.CreateTenant(t).Sales

	account.Post("/auth/logout", testutil.Object{"refreshToken": account.RefreshToken}).RequireStatus(http.StatusNoContent)

	account.Get("/users").RequireStatus(http.StatusUnauthorized)
	refresh(t, account.RefreshToken).RequireStatus(http.StatusUnauthorized)
}

func TestRefreshTokenIsNotAnAccessToken(t *testing.T) {
	t.Parallel()
	account := testutil.CreateTenant(t).Sales

	account.AccessToken = account.RefreshToken

	account.Get("/users").RequireStatus(http.StatusUnauthorized)
}

func listDevices(client *testutil.Client) []testutil.Object {
	return client.Get("/devices").RequireStatus(http.StatusOK).GetObject().GetObjects("items")
}

func TestDevicesListsOwnSessionsWithTheCurrentOneFirst(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	tenant.SignIn(tenant.Sales.User)

	actual := listDevices(tenant.Sales)

	require.Len(t, actual, 2)
	assert.Equal(t, []any{true, false}, []any{actual[0]["isCurrent"], actual[1]["isCurrent"]})
}

func TestRevokedDeviceLearnsThatItIsRevoked(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	lostPhone := tenant.SignIn(tenant.Sales.User)

	tenant.Sales.DeleteRecord("devices", listDevices(lostPhone)[0].GetID())

	lostPhone.Get("/users").RequireStatus(http.StatusUnauthorized)
	refresh(t, lostPhone.RefreshToken).RequireError(http.StatusUnauthorized, "session_revoked")
}

func TestDeviceCanBeRevokedAfterAPasswordChange(t *testing.T) {
	t.Parallel()
	tenant, account := createUserWithPassword(t)
	lostPhone := tenant.SignIn(account.User)
	changePassword(account, password, newPassword).RequireStatus(http.StatusNoContent)

	account.DeleteRecord("devices", listDevices(account)[1].GetID())

	refresh(t, lostPhone.RefreshToken).RequireError(http.StatusUnauthorized, "session_revoked")
}

func TestSignedOutDeviceIsNotListed(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	otherPhone := tenant.SignIn(tenant.Sales.User)

	otherPhone.Post("/auth/logout", testutil.Object{"refreshToken": otherPhone.RefreshToken}).RequireStatus(http.StatusNoContent)

	assert.Len(t, listDevices(tenant.Sales), 1)
}

func TestDeviceOfAColleagueCannotBeRevoked(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)

	tenant.Admin.Delete("/devices/" + listDevices(tenant.Sales)[0].GetID()).RequireStatus(http.StatusNotFound)
}

func TestDeleteEndedSessionsKeepsRunningOnes(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	executeSQL(t, "UPDATE sessions SET expires_at = now() - interval '2 years' WHERE user_id = ?", tenant.Sales.User.ID)

	require.NoError(t, tenant.Server.Auth.DeleteEndedSessions(t.Context()))

	var sessionCount int64
	require.NoError(t, tenant.Server.DB.Table("sessions").Where("tenant_id = ?", tenant.ID).Count(&sessionCount).Error)
	assert.EqualValues(t, 3, sessionCount)
}
