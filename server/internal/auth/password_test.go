package auth_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"entente/server/internal/testutil"
)

func TestSignInReturnsAWorkingAccessToken(t *testing.T) {
	t.Parallel()
	_, account := createUserWithPassword(t)

	session := signIn(t, account.User.Email, password).RequireStatus(http.StatusOK).GetObject()

	client := testutil.NewAnonymousClient(t)
	client.AccessToken = session.GetString("accessToken")
	assert.Equal(t, "Sam Sales", client.GetRecord("users", session.GetObject("user").GetID())["name"])
}

func TestSignInIgnoresCaseAndSpaceInTheEmail(t *testing.T) {
	t.Parallel()
	_, account := createUserWithPassword(t)

	signIn(t, " "+strings.ToUpper(account.User.Email)+" ", password).RequireStatus(http.StatusOK)
}

func TestSignInAnswersAlikeForAWrongPasswordAndAnUnknownEmail(t *testing.T) {
	t.Parallel()
	tenant, account := createUserWithPassword(t)

	expected := signIn(t, account.User.Email, "wrong").RequireError(http.StatusUnauthorized, "invalid_credentials")
	actual := signIn(t, "unknown@"+tenant.Domain, "wrong").RequireStatus(http.StatusUnauthorized).GetObject()

	assert.Equal(t, expected, actual)
}

func TestSignInRefusesAnEmptyPasswordForAUserWithoutOne(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)

	signIn(t, tenant.Sales.User.Email, "").RequireStatus(http.StatusUnauthorized)
}

func TestSignInIsLimitedAfterTenFailuresOfOneAccount(t *testing.T) {
	t.Parallel()
	_, account := createUserWithPassword(t)
	for range 10 {
		signIn(t, account.User.Email, "wrong").RequireStatus(http.StatusUnauthorized)
	}

	signIn(t, account.User.Email, password).RequireStatus(http.StatusTooManyRequests)
}

func TestSignInIsLimitedAfterManyFailuresFromOneAddress(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	client := testutil.NewAnonymousClient(t)

	// The limit of 100 refills while the loop runs, so the exact count is not fixed.
	status, failureCount := http.StatusUnauthorized, 0
	for ; status == http.StatusUnauthorized && failureCount < 200; failureCount++ {
		email := fmt.Sprintf("user%d@%s", failureCount, tenant.Domain)
		status = client.Post("/auth/code", testutil.Object{"email": email, "code": "000000"}).Status
	}

	assert.Equal(t, http.StatusTooManyRequests, status)
	assert.GreaterOrEqual(t, failureCount, 100)
}

func TestSuccessfulSignInsDoNotCountAgainstTheLimit(t *testing.T) {
	t.Parallel()
	_, account := createUserWithPassword(t)

	for range 11 {
		signIn(t, account.User.Email, password).RequireStatus(http.StatusOK)
	}
}

func changePassword(client *testutil.Client, currentPassword, newPassword string) *testutil.Response {
	return client.Post("/auth/password", testutil.Object{"currentPassword": currentPassword, "newPassword": newPassword})
}

func TestChangePasswordReplacesTheOldOne(t *testing.T) {
	t.Parallel()
	_, account := createUserWithPassword(t)

	changePassword(account, password, newPassword).RequireStatus(http.StatusNoContent)

	signIn(t, account.User.Email, password).RequireStatus(http.StatusUnauthorized)
	signIn(t, account.User.Email, newPassword).RequireStatus(http.StatusOK)
}

func TestChangePasswordRequiresTheCurrentOne(t *testing.T) {
	t.Parallel()
	_, account := createUserWithPassword(t)

	changePassword(account, "wrong", newPassword).RequireFieldError("currentPassword")
}

func TestChangePasswordRefusesALengthOutsideTheLimits(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)

	changePassword(tenant.Sales, "", "123456789").RequireFieldError("newPassword")
	changePassword(tenant.Sales, "", strings.Repeat("é", 37)).RequireFieldError("newPassword")
}

func TestChangePasswordExpiresOnlyTheOtherSessions(t *testing.T) {
	t.Parallel()
	tenant, account := createUserWithPassword(t)
	otherDevice := tenant.SignIn(account.User)

	changePassword(account, password, newPassword).RequireStatus(http.StatusNoContent)

	refresh(t, otherDevice.RefreshToken).RequireError(http.StatusUnauthorized, "session_expired")
	refresh(t, account.RefreshToken).RequireStatus(http.StatusOK)
}

func TestPasswordStatusTellsWhetherThereIsOne(t *testing.T) {
	t.Parallel()
	tenant, account := createUserWithPassword(t)

	assert.Equal(t, true, account.Get("/auth/password").GetObject()["hasPassword"])
	assert.Equal(t, false, tenant.Manager.Get("/auth/password").GetObject()["hasPassword"])
}
