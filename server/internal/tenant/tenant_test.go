package tenant_test

import (
	"bytes"
	"image"
	"image/png"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"entente/server/internal/tenant"
	"entente/server/internal/testutil"
)

func createInput(adminEmail string) tenant.CreateInput {
	return tenant.CreateInput{
		Name: "Kade", Currency: "EUR", TimeZone: "UTC",
		AdminName: "Ana", AdminEmail: adminEmail, AdminPassword: "correct horse battery",
	}
}

func TestCreateLetsTheAdminSignIn(t *testing.T) {
	t.Parallel()
	existing := testutil.CreateTenant(t)
	input := createInput("ana@" + existing.Domain)

	_, err := tenant.Create(t.Context(), existing.Server.Store, input)

	require.NoError(t, err)
	session := testutil.NewAnonymousClient(t).
		Post("/auth/login", testutil.Object{"email": input.AdminEmail, "password": input.AdminPassword}).GetObject()
	assert.Equal(t, "admin", session.GetObject("user")["role"])
}

func TestCreateRefusesAnEmailOfAnotherTenant(t *testing.T) {
	t.Parallel()
	existing := testutil.CreateTenant(t)

	_, err := tenant.Create(t.Context(), existing.Server.Store, createInput(strings.ToUpper(existing.Admin.User.Email)))

	assert.ErrorContains(t, err, "already has an account")
}

func patchWorkspace(client *testutil.Client, fields testutil.Object) *testutil.Response {
	return client.PatchRecord("workspaces", client.ListRecords("workspaces")[0], fields)
}

func TestOnlyAnAdminEditsTheWorkspace(t *testing.T) {
	t.Parallel()
	workspace := testutil.CreateTenant(t)

	patchWorkspace(workspace.Manager, testutil.Object{"city": "Delft"}).RequireStatus(http.StatusForbidden)
	patchWorkspace(workspace.Admin, testutil.Object{"city": "Delft"}).RequireStatus(http.StatusOK)
}

func TestWorkspaceRefusesInvalidValues(t *testing.T) {
	t.Parallel()
	workspace := testutil.CreateTenant(t)

	for field, value := range map[string]string{"name": " ", "country": "ZZ", "currency": "ABC", "timeZone": "Mars"} {
		patchWorkspace(workspace.Admin, testutil.Object{field: value}).RequireFieldError(field)
	}
}

func uploadLogo(t *testing.T, client *testutil.Client, width, height int) *testutil.Response {
	t.Helper()
	var content bytes.Buffer
	require.NoError(t, png.Encode(&content, image.NewGray(image.Rect(0, 0, width, height))))
	return client.SendForm(http.MethodPut, "/workspace-logo", nil, "logo.png", content.Bytes())
}

func TestLogoIsScaledDown(t *testing.T) {
	t.Parallel()
	workspace := testutil.CreateTenant(t)

	uploadLogo(t, workspace.Admin, 1200, 200).RequireStatus(http.StatusOK)

	logo, err := tenant.GetLogo(workspace.Server.Store.Read(workspace.Sales.NewContext()))
	require.NoError(t, err)
	actual, err := png.DecodeConfig(bytes.NewReader(logo))
	require.NoError(t, err)
	assert.Equal(t, []int{600, 100}, []int{actual.Width, actual.Height})
}

func TestLogoCausesNoConflictWithAnOpenForm(t *testing.T) {
	t.Parallel()
	workspace := testutil.CreateTenant(t)
	opened := workspace.Admin.ListRecords("workspaces")[0]

	uploadLogo(t, workspace.Admin, 10, 10).RequireStatus(http.StatusOK)

	workspace.Admin.PatchRecord("workspaces", opened, testutil.Object{"city": "Delft"}).RequireStatus(http.StatusOK)
}

func TestLogoWithTooManyPixelsIsRefused(t *testing.T) {
	t.Parallel()

	uploadLogo(t, testutil.CreateTenant(t).Admin, 4001, 4000).RequireFieldError("file")
}

func TestLogoThatIsNoImageIsRefused(t *testing.T) {
	t.Parallel()

	testutil.CreateTenant(t).Admin.
		SendForm(http.MethodPut, "/workspace-logo", nil, "logo.png", []byte("<svg/>")).RequireFieldError("file")
}

func TestOnlyAnAdminChangesTheLogo(t *testing.T) {
	t.Parallel()
	workspace := testutil.CreateTenant(t)
	uploadLogo(t, workspace.Admin, 10, 10).RequireStatus(http.StatusOK)

	uploadLogo(t, workspace.Manager, 10, 10).RequireStatus(http.StatusForbidden)
	workspace.Manager.Delete("/workspace-logo").RequireStatus(http.StatusForbidden)
}

func TestLogoCanBeRemoved(t *testing.T) {
	t.Parallel()
	workspace := testutil.CreateTenant(t)
	uploadLogo(t, workspace.Admin, 10, 10).RequireStatus(http.StatusOK)

	actual := workspace.Admin.Delete("/workspace-logo").RequireStatus(http.StatusOK).GetObject()

	assert.Empty(t, actual["logo"])
}
