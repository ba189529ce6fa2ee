package query

import (
	"context"
	"fmt"

	"github.com/oapi-codegen/nullable"
	"golang.org/x/sync/errgroup"

	"entente/server/internal/api"
	"entente/server/internal/apperror"
	"entente/server/internal/contact"
	"entente/server/internal/organization"
	"entente/server/internal/record"
	"entente/server/internal/sale"
	"entente/server/internal/selection"
)

// Handler serves the results of queries.
type Handler struct {
	store *record.Store
}

// NewHandler returns a Handler.
func NewHandler(store *record.Store) *Handler {
	return &Handler{store: store}
}

// RunQuery serves POST /queries/{id}/run.
func (h *Handler) RunQuery(ctx context.Context, request api.RunQueryRequestObject) (api.RunQueryResponseObject, error) {
	page, err := h.loadResults(ctx, selection.Selection{QueryID: &request.ID}, request.Params.Cursor, request.Params.Limit)
	return api.RunQuery200JSONResponse(page), err
}

// PreviewQuery serves POST /queries/preview.
func (h *Handler) PreviewQuery(ctx context.Context, request api.PreviewQueryRequestObject) (api.PreviewQueryResponseObject, error) {
	page, err := h.loadResults(ctx, *request.Body, request.Params.Cursor, request.Params.Limit)
	return api.PreviewQuery200JSONResponse(page), err
}

func (h *Handler) loadResults(ctx context.Context, selected selection.Selection, encodedCursor *string, limit *int) (page api.QueryResultPage, err error) {
	matches, err := Resolve(h.store.Read(ctx), selected)
	if err != nil {
		return page, err
	}
	requested, err := record.ParsePageRequest(encodedCursor, limit)
	if err != nil {
		return page, err
	}

	var group errgroup.Group
	group.Go(func() (err error) {
		page.TotalCount, err = matches.Count()
		return err
	})
	group.Go(func() (err error) {
		switch matches.Entity {
		case selection.EntityContact:
			page.Items, page.NextCursor, err = loadPage(matches, requested, func(model *contact.Contact) string { return model.SortKey })
		case selection.EntityOrganization:
			page.Items, page.NextCursor, err = loadPage(matches, requested, func(model *organization.Organization) string { return model.SortKey })
		case selection.EntitySale:
			page.Items, page.NextCursor, err = loadPage(matches, requested, func(model *sale.Sale) string { return model.SortKey })
		default:
			err = apperror.InvalidField("entity", "Choose contacts, organizations or sales.")
		}
		return err
	})
	err = group.Wait()
	return page, err
}

func loadPage[T record.Model](matches *Matches, requested record.PageRequest, getSortKey func(*T) string) ([]record.JSON, nullable.Nullable[string], error) {
	var models []T
	if err := matches.NewPageQuery(requested.After, requested.Size+1).Find(&models).Error; err != nil {
		return nil, nil, fmt.Errorf("load page of matching %s: %w", matches.TableName, err)
	}
	if len(models) <= requested.Size {
		return record.ToJSONList(models), nullable.NewNullNullable[string](), nil
	}
	last := &models[requested.Size-1]
	cursor := record.Cursor{Key: getSortKey(last), ID: record.GetBase(last).ID}
	return record.ToJSONList(models[:requested.Size]), nullable.NewNullableWithValue(cursor.Encode()), nil
}
