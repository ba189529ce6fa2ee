package employment

import (
	"context"

	"entente/server/internal/api"
	"entente/server/internal/record"
)

// Handler serves the actions on employments.
type Handler struct {
	store *record.Store
}

// NewHandler returns a Handler.
func NewHandler(store *record.Store) *Handler {
	return &Handler{store: store}
}

// ChangeJob serves POST /contacts/{id}/change-job.
func (h *Handler) ChangeJob(ctx context.Context, request api.ChangeJobRequestObject) (api.ChangeJobResponseObject, error) {
	changeSet, err := record.RunAction(ctx, h.store, func(tx *record.Tx) error {
		return changeJob(tx, request.ID, request.Body)
	})
	return api.ChangeJob200JSONResponse(changeSet), err
}
