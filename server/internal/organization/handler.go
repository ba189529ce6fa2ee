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

// BulkUpdateOrganizations implements POST /organizations/bulk-update.
func (h *Handler) BulkUpdateOrganizations(ctx context.Context, request api.BulkUpdateOrganizationsRequestObject) (api.BulkUpdateOrganizationsResponseObject, error) {
	changeSet, err := record.RunAction(ctx, h.store, func(tx *record.Tx) error {
		return relation.BulkUpdate[Organization](tx, request.Body)
	})
	return api.BulkUpdateOrganizations200JSONResponse(changeSet), err
}
