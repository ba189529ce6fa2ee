// Package search finds records of several entities by one text.
package search

import (
	"context"
	"strings"

	"entente/server/internal/api"
	"entente/server/internal/apperror"
	"entente/server/internal/record"
)

const defaultResultCount = 20

// Handler serves the global search.
type Handler struct {
	store *record.Store
}

// NewHandler returns a Handler.
func NewHandler(store *record.Store) *Handler {
	return &Handler{store: store}
}

// Search serves GET /search. The response has one list for each entity that has a Search rule.
func (h *Handler) Search(ctx context.Context, request api.SearchRequestObject) (api.SearchResponseObject, error) {
	options := record.ListOptions{Search: new(strings.TrimSpace(request.Params.Query)), Limit: defaultResultCount}
	if *options.Search == "" {
		return nil, apperror.InvalidField("query", "Enter something to search for.")
	}
	if request.Params.Limit != nil {
		options.Limit = *request.Params.Limit
	}

	scope := h.store.Read(ctx)
	results := api.Search200JSONResponse{}
	for name, resource := range h.store.GetSearchableResources() {
		page, err := resource.List(scope, options)
		if err != nil {
			return nil, err
		}
		results[name] = page.Items
	}
	return results, nil
}
