package contact

import (
	"context"

	"entente/server/internal/api"
	"entente/server/internal/record"
	"entente/server/internal/relation"
)

// Handler serves the actions on contacts.
type Handler struct {
	store *record.Store
}

// NewHandler returns a Handler.
func NewHandler(store *record.Store) *Handler {
	return &Handler{store: store}
}

// BulkUpdateContacts serves POST /contacts/bulk-update.
func (h *Handler) BulkUpdateContacts(ctx context.Context, request api.BulkUpdateContactsRequestObject) (api.BulkUpdateContactsResponseObject, error) {
	changeSet, err := relation.BulkUpdate[Contact](ctx, h.store, request.Body)
	return api.BulkUpdateContacts200JSONResponse(changeSet), err
}
