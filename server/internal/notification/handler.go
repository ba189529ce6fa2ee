package notification

import (
	"context"

	"entente/server/internal/api"
	"entente/server/internal/database"
	"entente/server/internal/record"
)

// Handler serves the actions on /notifications.
type Handler struct {
	store *record.Store
}

// NewHandler returns a Handler.
func NewHandler(store *record.Store) *Handler {
	return &Handler{store: store}
}

// MarkNotificationsRead serves POST /notifications/mark-read.
func (h *Handler) MarkNotificationsRead(ctx context.Context, request api.MarkNotificationsReadRequestObject) (api.MarkNotificationsReadResponseObject, error) {
	changes, err := record.RunAction(ctx, h.store, func(tx *record.Tx) error {
		return record.UpdateDerived[Notification](tx, map[string]any{"read_at": tx.Now},
			"id = ANY(?) AND user_id = ? AND read_at IS NULL", database.UUIDArray(request.Body.Ids), tx.Principal.UserID)
	})
	return api.MarkNotificationsRead200JSONResponse(changes), err
}
