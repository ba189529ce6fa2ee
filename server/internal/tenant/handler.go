package tenant

import (
	"context"

	"entente/server/internal/api"
	"entente/server/internal/principal"
	"entente/server/internal/record"
	"entente/server/internal/upload"
)

// Handler serves /workspace-logo.
type Handler struct {
	store *record.Store
}

// NewHandler returns a Handler.
func NewHandler(store *record.Store) *Handler {
	return &Handler{store: store}
}

// SetWorkspaceLogo serves PUT /workspace-logo.
func (h *Handler) SetWorkspaceLogo(ctx context.Context, request api.SetWorkspaceLogoRequestObject) (api.SetWorkspaceLogoResponseObject, error) {
	// The write checks the role too; this check spares decoding an image that would be refused.
	if err := principal.FromContext(ctx).RequireRole(principal.RoleAdmin); err != nil {
		return nil, err
	}
	_, content, err := upload.ReadFile(request.Body, maxLogoFileBytes)
	if err != nil {
		return nil, err
	}
	logo, err := convertToLogo(content)
	if err != nil {
		return nil, err
	}
	workspace, err := h.storeLogo(ctx, logo)
	return api.SetWorkspaceLogo200JSONResponse(record.ToJSON(workspace)), err
}

// DeleteWorkspaceLogo serves DELETE /workspace-logo.
func (h *Handler) DeleteWorkspaceLogo(ctx context.Context, _ api.DeleteWorkspaceLogoRequestObject) (api.DeleteWorkspaceLogoResponseObject, error) {
	workspace, err := h.storeLogo(ctx, "")
	return api.DeleteWorkspaceLogo200JSONResponse(record.ToJSON(workspace)), err
}

func (h *Handler) storeLogo(ctx context.Context, logo string) (workspace *Workspace, err error) {
	err = h.store.Write(ctx, func(tx *record.Tx) error {
		if workspace, err = record.Get[Workspace](tx, tx.Principal.TenantID); err != nil {
			return err
		}
		workspace.Logo = logo
		return record.Update(tx, workspace)
	})
	return workspace, err
}
