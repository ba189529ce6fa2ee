// Package trash lists the records that users deleted. Each entity's own route restores them.
package trash

import (
	"context"
	"strings"

	"entente/server/internal/api"
	"entente/server/internal/apperror"
	"entente/server/internal/database"
	"entente/server/internal/record"
	"entente/server/internal/textnorm"
)

const (
	defaultPageSize    = 50
	maxSearchWordCount = 8
)

// Handler serves the trash.
type Handler struct {
	store *record.Store
}

// NewHandler returns a Handler.
func NewHandler(store *record.Store) *Handler {
	return &Handler{store: store}
}

type page struct {
	Items      []item   `json:"items"`
	NextCursor *string  `json:"nextCursor"`
	Entities   []string `json:"entities"`
}

// ListTrash serves GET /trash.
func (h *Handler) ListTrash(ctx context.Context, request api.ListTrashRequestObject) (api.ListTrashResponseObject, error) {
	selected, err := parseFilter(request.Params)
	if err != nil {
		return nil, err
	}
	limit := defaultPageSize
	if request.Params.Limit != nil {
		limit = *request.Params.Limit
	}

	source := reader{store: h.store, scope: h.store.Read(ctx)}
	// The extra key tells whether another page follows.
	keys, err := source.listKeys(selected, limit+1)
	if err != nil {
		return nil, err
	}
	result := page{Entities: []string{}}
	if len(keys) > limit {
		keys = keys[:limit]
		last := keys[limit-1]
		result.NextCursor = new(record.Cursor{Key: last.DeletedAt.String(), ID: last.ID}.Encode())
	}
	if result.Items, err = source.loadItems(keys); err != nil {
		return nil, err
	}
	if selected.after == nil {
		if result.Entities, err = source.listEntities(); err != nil {
			return nil, err
		}
	}
	return api.ListTrash200JSONResponse(record.ToJSON(result)), nil
}

func parseFilter(parameters api.ListTrashParams) (filter, error) {
	selected := filter{kinds: kinds, recordID: parameters.RecordID}
	if parameters.Entity != nil {
		found, isKnown := findKind(*parameters.Entity)
		if !isKnown {
			return filter{}, apperror.InvalidField("entity", "The trash doesn't keep this kind of record.")
		}
		selected.kinds = []kind{found}
	}
	if parameters.Search != nil {
		words := strings.Fields(textnorm.Fold(*parameters.Search))
		selected.words = words[:min(len(words), maxSearchWordCount)]
	}
	if parameters.Cursor != nil && *parameters.Cursor != "" {
		cursor, err := record.DecodeCursor(*parameters.Cursor)
		if err != nil {
			return filter{}, err
		}
		deletedAt, err := database.ParseInstant(cursor.Key)
		if err != nil {
			return filter{}, record.NewInvalidCursorError()
		}
		selected.after = &key{ID: cursor.ID, DeletedAt: deletedAt}
	}
	return selected, nil
}
