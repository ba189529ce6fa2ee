package auth_test

import (
	"net/http"
	"regexp"
	"testing"

	"github.com/stretchr/testify/require"

	"entente/server/internal/testutil"
)

const (
	password    = "correct horse battery"
	newPassword = "another long password"
)

var codePattern = regexp.MustCompile(`(?m)^\d{6}`)

// createUserWithPassword returns the signed-in client of a new tenant's user who has a password.
func createUserWithPassword(t *testing.T) (*testutil.Tenant, *testutil.Client) {
	t.Helper()
	tenant := testutil.CreateTenant(t)
	tenant.Sales.Post("/auth/password", testutil.Object{"currentPassword": "", "newPassword": password}).
		RequireStatus(http.StatusNoContent)
	return tenant, tenant.Sales
}

func signIn(t *testing.T, email, password string) *testutil.Response {
	t.Helper()
	return testutil.NewAnonymousClient(t).Post("/auth/login", testutil.Object{"email": email, "password": password})
}

func signInWithCode(t *testing.T, email, code string) *testutil.Response {
	t.Helper()
	return testutil.NewAnonymousClient(t).Post("/auth/code", testutil.Object{"email": email, "code": code})
}

// requestCode posts email to path and returns the code that is mailed.
func requestCode(t *testing.T, path, email string) string {
	t.Helper()
	mail := testutil.GetServer(t).Mail
	earlierCount := len(mail.ListMessagesTo(email))
	testutil.NewAnonymousClient(t).Post(path, testutil.Object{"email": email}).RequireStatus(http.StatusAccepted)
	code := codePattern.FindString(mail.WaitForMessages(t, email, earlierCount+1)[earlierCount].Text)
	require.NotEmpty(t, code)
	return code
}

func refresh(t *testing.T, refreshToken string) *testutil.Response {
	t.Helper()
	return testutil.NewAnonymousClient(t).Post("/auth/refresh", testutil.Object{"refreshToken": refreshToken})
}

// rotate requires a refresh to succeed and returns the new refresh token.
func rotate(t *testing.T, refreshToken string) string {
	t.Helper()
	return refresh(t, refreshToken).RequireStatus(http.StatusOK).GetObject().GetString("refreshToken")
}

func executeSQL(t *testing.T, statement string, arguments ...any) {
	t.Helper()
	require.NoError(t, testutil.GetServer(t).DB.Exec(statement, arguments...).Error)
}
