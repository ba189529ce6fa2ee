package salesreport

import (
	"context"

	"entente/server/internal/api"
	"entente/server/internal/record"
)

// Handler serves the sales reports, which every role may read.
type Handler struct {
	store *record.Store
}

// NewHandler returns a handler that reads from store.
func NewHandler(store *record.Store) *Handler {
	return &Handler{store: store}
}

// GetSalesCockpit serves GET /reports/sales-cockpit.
func (h *Handler) GetSalesCockpit(ctx context.Context, request api.GetSalesCockpitRequestObject) (api.GetSalesCockpitResponseObject, error) {
	salesReport, err := newReport(h.store.Read(ctx), filters(request.Params))
	if err != nil {
		return nil, err
	}
	cockpit, err := salesReport.calculateCockpit()
	return api.GetSalesCockpit200JSONResponse(cockpit), err
}

// GetSalesMovement serves GET /reports/sales-movement.
func (h *Handler) GetSalesMovement(ctx context.Context, request api.GetSalesMovementRequestObject) (api.GetSalesMovementResponseObject, error) {
	salesReport, err := newReport(h.store.Read(ctx), filters(request.Params))
	if err != nil {
		return nil, err
	}
	movements, err := salesReport.calculateMovements()
	return api.GetSalesMovement200JSONResponse{Movements: movements}, err
}

// GetSalesStatistics serves GET /reports/sales-statistics.
func (h *Handler) GetSalesStatistics(ctx context.Context, request api.GetSalesStatisticsRequestObject) (api.GetSalesStatisticsResponseObject, error) {
	salesReport, err := newReport(h.store.Read(ctx), filters(request.Params))
	if err != nil {
		return nil, err
	}
	statistics, err := salesReport.calculateStatistics()
	return api.GetSalesStatistics200JSONResponse(statistics), err
}

// GetSalesBreakdown serves GET /reports/sales-breakdown.
func (h *Handler) GetSalesBreakdown(ctx context.Context, request api.GetSalesBreakdownRequestObject) (api.GetSalesBreakdownResponseObject, error) {
	parameters := request.Params
	salesReport, err := newReport(h.store.Read(ctx), filters{parameters.From, parameters.To, parameters.OwnerID, parameters.ConcernID})
	if err != nil {
		return nil, err
	}
	breakdown, err := salesReport.calculateBreakdown(parameters)
	return api.GetSalesBreakdown200JSONResponse(breakdown), err
}
