package organization

import (
	"context"

	"entente/server/internal/api"
	"entente/server/internal/record"
	"entente/server/internal/relation"
)

// Handler serves the actions on organizations.
type Handler struct {
	store *record.Store
}

// NewHandler returns a Handler.
func NewHandler(store *record.Store) *Handler {
	return &Handler{store: store}
}

// BulkUpdateOrganizations serves POST /organizations/bulk-update.
func (h *Handler) BulkUpdateOrganizations(ctx context.Context, request api.BulkUpdateOrganizationsRequestObject) (api.BulkUpdateOrganizationsResponseObject, error) {
	changeSet, err := relation.BulkUpdate[Organization](ctx, h.store, request.Body)
	return api.BulkUpdateOrganizations200JSONResponse(changeSet), err
}
