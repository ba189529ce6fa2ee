package invitation_test

import (
	"net/http"
	"regexp"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"entente/server/internal/testutil"
)

var codePattern = regexp.MustCompile(`\w{4}(-\w{4}){3}`)

type fixture struct {
	*testutil.Tenant
	email string
	id    string
	code  string
}

func invite(t *testing.T) fixture {
	t.Helper()
	invited := fixture{Tenant: testutil.CreateTenant(t)}
	invited.email = "noor@" + invited.Domain
	fields := testutil.Object{"email": invited.email, "name": "Noor", "role": "manager"}
	invited.id = invited.Admin.CreateRecord("invitations", fields).GetID()
	invited.code = invited.getLatestCode()
	return invited
}

func (f fixture) getLatestCode() string {
	messages := f.Server.Mail.ListMessagesTo(f.email)
	return codePattern.FindString(messages[len(messages)-1].Text)
}

func (f fixture) listInvitations() []testutil.Object {
	return f.Admin.Get("/invitations").RequireStatus(http.StatusOK).GetObject().GetObjects("items")
}

func accept(t *testing.T, code string) *testutil.Response {
	t.Helper()
	return testutil.NewAnonymousClient(t).Post("/auth/invitation/accept",
		testutil.Object{"code": code, "name": "Noor Berg", "password": "correct horse battery"})
}

func TestAcceptCreatesTheUserWithTheInvitedRole(t *testing.T) {
	t.Parallel()
	invited := invite(t)

	session := accept(t, invited.code).RequireStatus(http.StatusOK).GetObject()

	actual := invited.Admin.GetRecord("users", session.GetObject("user").GetID())
	assert.Subset(t, actual, testutil.Object{"email": invited.email, "name": "Noor Berg", "role": "manager", "active": true})
}

func TestAcceptUsesTheInvitationUp(t *testing.T) {
	t.Parallel()
	invited := invite(t)

	accept(t, invited.code).RequireStatus(http.StatusOK)

	accept(t, invited.code).RequireFieldError("code")
	assert.Empty(t, invited.listInvitations())
}

func TestCodeCanBeTypedInLowerCaseWithoutHyphens(t *testing.T) {
	t.Parallel()

	accept(t, strings.ToLower(strings.ReplaceAll(invite(t).code, "-", ""))).RequireStatus(http.StatusOK)
}

func TestPreviewNamesTheWorkspace(t *testing.T) {
	t.Parallel()
	invited := invite(t)

	actual := testutil.NewAnonymousClient(t).Post("/auth/invitation", testutil.Object{"code": invited.code}).GetObject()

	expected := testutil.Object{"email": invited.email, "name": "Noor", "role": "manager", "workspaceName": "Test Workspace"}
	assert.Equal(t, expected, actual)
}

func TestMailLinksToTheApp(t *testing.T) {
	t.Parallel()
	invited := invite(t)

	actual := invited.Server.Mail.ListMessagesTo(invited.email)[0].HTML

	assert.Contains(t, actual, `href="entente://invitation?code=`+invited.code+`&amp;server=http%3A%2F%2F127.0.0.1`)
}

func TestExpiredInvitationIsRefused(t *testing.T) {
	t.Parallel()
	invited := invite(t)
	require.NoError(t, invited.Server.DB.
		Exec("UPDATE invitations SET expires_at = expires_at - interval '7 days' WHERE id = ?", invited.id).Error)

	accept(t, invited.code).RequireFieldError("code")
}

func TestRevokedInvitationIsRefused(t *testing.T) {
	t.Parallel()
	invited := invite(t)

	invited.Admin.DeleteRecord("invitations", invited.id)

	accept(t, invited.code).RequireFieldError("code")
}

func TestResendReplacesTheCode(t *testing.T) {
	t.Parallel()
	invited := invite(t)

	resent := invited.Admin.Post("/invitations/"+invited.id+"/resend", nil).RequireStatus(http.StatusOK).GetObject()

	assert.Equal(t, invited.id, resent.GetID())
	accept(t, invited.code).RequireFieldError("code")
	accept(t, invited.getLatestCode()).RequireStatus(http.StatusOK)
}

func TestFailedResendKeepsTheEarlierCode(t *testing.T) {
	t.Parallel()
	invited := invite(t)
	invited.Server.Mail.RefuseRecipient(invited.email, 451)

	invited.Admin.Post("/invitations/"+invited.id+"/resend", nil).
		RequireError(http.StatusUnprocessableEntity, "mail_unavailable")

	accept(t, invited.code).RequireStatus(http.StatusOK)
}

func TestExistingUserCannotBeInvited(t *testing.T) {
	t.Parallel()
	tenant := testutil.CreateTenant(t)

	tenant.Admin.Post("/invitations", testutil.Object{"email": tenant.Sales.User.Email, "role": "sales"}).
		RequireFieldError("email")
}

func TestOnlyAnAdminManagesInvitations(t *testing.T) {
	t.Parallel()
	invited := invite(t)
	manager := invited.Manager

	manager.Get("/invitations").RequireStatus(http.StatusForbidden)
	manager.Post("/invitations", testutil.Object{"email": invited.email, "role": "admin"}).RequireStatus(http.StatusForbidden)
	manager.Post("/invitations/"+invited.id+"/resend", nil).RequireStatus(http.StatusForbidden)
	manager.Delete("/invitations/" + invited.id).RequireStatus(http.StatusForbidden)
}

func TestAnotherTenantCannotRevokeAnInvitation(t *testing.T) {
	t.Parallel()

	testutil.CreateTenant(t).Admin.Delete("/invitations/" + invite(t).id).RequireStatus(http.StatusNotFound)
}

func TestInvitationFromADeactivatedAdminIsRefused(t *testing.T) {
	t.Parallel()
	invited := invite(t)
	managerID := invited.Manager.GetUserID()
	invited.Admin.UpdateRecord("users", invited.Admin.GetRecord("users", managerID), testutil.Object{"role": "admin"})

	invited.Manager.Post("/users/"+invited.Admin.GetUserID()+"/deactivate", testutil.Object{"successorId": managerID}).
		RequireStatus(http.StatusAccepted)

	accept(t, invited.code).RequireFieldError("code")
}
