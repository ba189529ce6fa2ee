// Package principal carries the identity on whose behalf a request or job runs.
package principal

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"entente/server/internal/apperror"
)

// Role is a user's role in their workspace.
type Role string

// The roles of the API.
const (
	RoleAdmin     Role = "admin"
	RoleManager   Role = "manager"
	RoleSales     Role = "sales"
	RoleMarketing Role = "marketing"
)

// Principal is a user, or the server itself, acting within one tenant.
type Principal struct {
	TenantID  uuid.UUID
	UserID    uuid.UUID
	SessionID uuid.UUID
	Role      Role
}

// NewSystem returns the principal of work that no user started. It passes every permission rule
// and sees private records.
func NewSystem(tenantID uuid.UUID) Principal {
	return Principal{TenantID: tenantID, Role: RoleAdmin}
}

// IsSystem reports whether the principal comes from NewSystem.
func (p Principal) IsSystem() bool {
	return p.UserID == uuid.Nil && p.TenantID != uuid.Nil
}

// HasRole reports whether the principal has one of roles.
func (p Principal) HasRole(roles ...Role) bool {
	return slices.Contains(roles, p.Role)
}

// RequireRole returns a 403 unless the principal has one of roles.
func (p Principal) RequireRole(roles ...Role) error {
	if p.HasRole(roles...) {
		return nil
	}
	if len(roles) == 1 && roles[0] == RoleAdmin {
		return apperror.Forbidden("Only an administrator can do this.")
	}
	return apperror.Forbidden("Your role doesn't allow this.")
}

type contextKey struct{}

// NewContext returns a context that carries p.
func NewContext(ctx context.Context, p Principal) context.Context {
	return context.WithValue(ctx, contextKey{}, p)
}

// FromContext returns the principal of ctx. Without one it returns the zero Principal, which has
// no role and matches no tenant.
func FromContext(ctx context.Context) Principal {
	p, _ := ctx.Value(contextKey{}).(Principal)
	return p
}
