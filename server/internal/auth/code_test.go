package auth_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"entente/server/internal/testutil"
)

const (
	signInCodePath = "/auth/code/request"
	resetCodePath  = "/auth/password-reset/request"
)

func TestCodeSignsInOnce(t *testing.T) {
	t.Parallel()
	email := testutil.CreateTenant(t).Sales.User.Email
	code := requestCode(t, signInCodePath, email)

	signInWithCode(t, email, code).RequireStatus(http.StatusOK)

	signInWithCode(t, email, code).RequireError(http.StatusUnauthorized, "invalid_code")
}

func TestCodeWorksOnTheFifthAttempt(t *testing.T) {
	t.Parallel()
	email := testutil.CreateTenant(t).Sales.User.Email
	code := requestCode(t, signInCodePath, email)
	for range 4 {
		signInWithCode(t, email, "wrong").RequireStatus(http.StatusUnauthorized)
	}

	signInWithCode(t, email, code).RequireStatus(http.StatusOK)
}

func TestCodeIsRefusedAfterFiveWrongAttempts(t *testing.T) {
	t.Parallel()
	email := testutil.CreateTenant(t).Sales.User.Email
	code := requestCode(t, signInCodePath, email)
	for range 5 {
		signInWithCode(t, email, "wrong").RequireStatus(http.StatusUnauthorized)
	}

	signInWithCode(t, email, code).RequireStatus(http.StatusUnauthorized)
}

func TestExpiredCodeIsRefused(t *testing.T) {
	t.Parallel()
	account := testutil.CreateTenant(t).Sales.User
	code := requestCode(t, signInCodePath, account.Email)
	executeSQL(t, "UPDATE one_time_codes SET expires_at = expires_at - interval '10 minutes' WHERE user_id = ?", account.ID)

	signInWithCode(t, account.Email, code).RequireStatus(http.StatusUnauthorized)
}

func TestCodeOfAnotherUserIsRefused(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	code := requestCode(t, signInCodePath, tenant.Sales.User.Email)

	signInWithCode(t, tenant.Admin.User.Email, code).RequireStatus(http.StatusUnauthorized)
}

// Wait must not overlap with another test's request for a code, so this test is not parallel.
func TestCodeRequestForAnUnknownEmailIsAcceptedAndSendsNothing(t *testing.T) {
	tenant := testutil.CreateTenant(t)
	email := "unknown@" + tenant.Domain

	testutil.NewAnonymousClient(t).Post(signInCodePath, testutil.Object{"email": email}).RequireStatus(http.StatusAccepted)

	tenant.Server.Auth.Wait()
	assert.Empty(t, tenant.Server.Mail.ListMessagesTo(email))
}

func TestCodeRequestsAreLimitedToFivePerAccount(t *testing.T) {
	t.Parallel()
	body := testutil.Object{"email": "unknown@" + testutil.CreateTenant(t).Domain}
	for range 5 {
		testutil.NewAnonymousClient(t).Post(signInCodePath, body).RequireStatus(http.StatusAccepted)
	}

	testutil.NewAnonymousClient(t).Post(signInCodePath, body).RequireStatus(http.StatusTooManyRequests)
}

func resetPassword(t *testing.T, email, code, password string) *testutil.Response {
	t.Helper()
	return testutil.NewAnonymousClient(t).
		Post("/auth/password-reset", testutil.Object{"email": email, "code": code, "newPassword": password})
}

func TestPasswordResetSetsThePassword(t *testing.T) {
	t.Parallel()
	email := testutil.CreateTenant(t).Sales.User.Email

	resetPassword(t, email, requestCode(t, resetCodePath, email), newPassword).RequireStatus(http.StatusOK)

	signIn(t, email, newPassword).RequireStatus(http.StatusOK)
}

func TestPasswordResetEndsEarlierSessions(t *testing.T) {
	t.Parallel()
	account := testutil.CreateTenant(t).Sales
	email := account.User.Email

	resetPassword(t, email, requestCode(t, resetCodePath, email), newPassword).RequireStatus(http.StatusOK)

	account.Get("/users").RequireStatus(http.StatusUnauthorized)
}

func TestPasswordResetKeepsTheCodeWhenThePasswordIsRefused(t *testing.T) {
	t.Parallel()
	email := testutil.CreateTenant(t).Sales.User.Email
	code := requestCode(t, resetCodePath, email)
	resetPassword(t, email, code, "short").RequireFieldError("newPassword")

	resetPassword(t, email, code, newPassword).RequireStatus(http.StatusOK)
}

func TestSignInCodeDoesNotResetAPassword(t *testing.T) {
	t.Parallel()
	email := testutil.CreateTenant(t).Sales.User.Email

	resetPassword(t, email, requestCode(t, signInCodePath, email), newPassword).RequireStatus(http.StatusUnauthorized)
}
