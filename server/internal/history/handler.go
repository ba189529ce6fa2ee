// Package history reads the changes that package record keeps in record_changes.
package history

import (
	"context"
	"fmt"
	"strconv"

	"entente/server/internal/api"
	"entente/server/internal/record"
)

const defaultPageSize = 50

// Handler serves the history of a record.
type Handler struct {
	store *record.Store
}

// NewHandler returns a Handler.
func NewHandler(store *record.Store) *Handler {
	return &Handler{store: store}
}

type page struct {
	Items      []entry `json:"items"`
	NextCursor *string `json:"nextCursor"`
}

// ListHistory serves GET /history. The schema allows only entities that are never private.
func (h *Handler) ListHistory(ctx context.Context, request api.ListHistoryRequestObject) (api.ListHistoryResponseObject, error) {
	parameters := request.Params
	scope := h.store.Read(ctx)
	resource, err := h.getResource(parameters.Entity)
	if err != nil {
		return nil, err
	}
	if _, err := resource.Get(scope, parameters.RecordID); err != nil {
		return nil, err
	}
	beforeID, err := parseCursor(parameters.Cursor)
	if err != nil {
		return nil, err
	}
	limit := defaultPageSize
	if parameters.Limit != nil {
		limit = *parameters.Limit
	}

	// The extra change tells whether another page follows.
	changes, err := listChanges(scope, parameters.Entity, parameters.RecordID, beforeID, limit+1)
	if err != nil {
		return nil, err
	}
	var result page
	if len(changes) > limit {
		changes = changes[:limit]
		lastID := strconv.FormatInt(changes[limit-1].ID, 10)
		result.NextCursor = new(record.Cursor{Key: lastID, ID: parameters.RecordID}.Encode())
	}
	if result.Items, err = h.buildEntries(scope, changes); err != nil {
		return nil, err
	}
	return api.ListHistory200JSONResponse(record.ToJSON(result)), nil
}

func (h *Handler) getResource(entity string) (record.Resource, error) {
	resource, isRegistered := h.store.FindResource(entity)
	if !isRegistered {
		return nil, fmt.Errorf("entity %q is not registered", entity)
	}
	return resource, nil
}

// parseCursor returns the id of the previous page's last change, or nil for the first page.
func parseCursor(encoded *string) (*int64, error) {
	if encoded == nil || *encoded == "" {
		return nil, nil
	}
	cursor, err := record.DecodeCursor(*encoded)
	if err != nil {
		return nil, err
	}
	id, err := strconv.ParseInt(cursor.Key, 10, 64)
	if err != nil {
		return nil, record.NewInvalidCursorError()
	}
	return &id, nil
}
