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

// BulkUpdateContacts implements POST /contacts/bulk-update.
func (h *Handler) BulkUpdateContacts(ctx context.Context, request api.BulkUpdateContactsRequestObject) (api.BulkUpdateContactsResponseObject, error) {
	changeSet, err := record.RunAction(ctx, h.store, func(tx *record.Tx) error {
		return relation.BulkUpdate[Contact](tx, request.Body)
	})
	return api.BulkUpdateContacts200JSONResponse(changeSet), err
}
