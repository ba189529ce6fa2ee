package testutil

import (
	"context"
	"fmt"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"entente/server/internal/principal"
	"entente/server/internal/record"
	"entente/server/internal/tenant"
	"entente/server/internal/user"
)

// Tenant is a new workspace, in EUR and UTC, with a signed-in user of each role.
type Tenant struct {
	ID     uuid.UUID
	Server *Server
	// Domain is unique to the tenant. Its users have addresses there, and so should the recipients
	// of any mail that a test reads from Server.Mail.
	Domain string

	Admin     *Client
	Manager   *Client
	Sales     *Client
	Marketing *Client

	t         testing.TB
	userCount int
}

// CreateTenant creates a tenant for one test.
func CreateTenant(t testing.TB) *Tenant {
	t.Helper()
	server := GetServer(t)
	domain := strings.ReplaceAll(uuid.NewString(), "-", "")[:12] + ".example"
	admin, err := tenant.Create(t.Context(), server.Store, tenant.CreateInput{
		Name:       "Test Workspace",
		Currency:   "EUR",
		TimeZone:   "UTC",
		AdminName:  "Ada Admin",
		AdminEmail: "admin@" + domain,
	})
	require.NoError(t, err)

	created := &Tenant{ID: admin.TenantID, Server: server, Domain: domain, t: t}
	created.Admin = created.SignIn(admin)
	created.Manager = created.AddUser(principal.RoleManager, "Mae Manager")
	created.Sales = created.AddUser(principal.RoleSales, "Sam Sales")
	created.Marketing = created.AddUser(principal.RoleMarketing, "Max Marketing")
	return created
}

// AddUser creates a user without a password and returns their signed-in client.
func (tn *Tenant) AddUser(role principal.Role, name string) *Client {
	tn.t.Helper()
	tn.userCount++
	added := &user.User{Name: name, Role: role, Email: fmt.Sprintf("%s%d@%s", role, tn.userCount, tn.Domain)}
	tn.Write(func(tx *record.Tx) error { return user.Create(tx, added, "UTC") })
	return tn.SignIn(added)
}

// SignIn starts a new session of account and returns its client.
func (tn *Tenant) SignIn(account *user.User) *Client {
	tn.t.Helper()
	session, err := tn.Server.Auth.StartSession(tn.t.Context(), account, "Test phone")
	require.NoError(tn.t, err)
	client := NewAnonymousClient(tn.t)
	client.User, client.AccessToken, client.RefreshToken = account, session.AccessToken, session.RefreshToken
	return client
}

// NewSystemContext returns a context in which the server itself acts in the tenant.
func (tn *Tenant) NewSystemContext() context.Context {
	return principal.NewContext(tn.t.Context(), principal.NewSystem(tn.ID))
}

// Write runs write as the system principal and requires it to succeed.
func (tn *Tenant) Write(write func(tx *record.Tx) error) {
	tn.t.Helper()
	require.NoError(tn.t, tn.Server.Store.Write(tn.NewSystemContext(), write))
}
