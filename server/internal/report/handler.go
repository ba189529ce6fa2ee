// Package report counts activities, relations, employments, favours and the matches of a query, and
// lists the records behind each count. Package salesreport does the same for sales.
package report

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"entente/server/internal/api"
	"entente/server/internal/apperror"
	"entente/server/internal/database"
	"entente/server/internal/record"
	"entente/server/internal/tenant"
)

const maxCellCount = 1000

// Handler serves the reports, which every role may read.
type Handler struct {
	store *record.Store
}

// NewHandler returns a handler that reads from store.
func NewHandler(store *record.Store) *Handler {
	return &Handler{store: store}
}

// filters narrow the rows of a subject. A nil pointer keeps all.
type filters struct {
	from, to      database.Date
	ownerID       *uuid.UUID
	group, series *string
}

func bindParameters(scope *record.Scope, reportFilters filters) (map[string]any, error) {
	from, to := reportFilters.from, reportFilters.to
	if to.Before(from.Time) {
		return nil, apperror.InvalidField("to", "The end date can't be before the start date.")
	}
	workspace, err := tenant.GetWorkspace(scope)
	if err != nil {
		return nil, err
	}
	location := workspace.GetLocation()
	return map[string]any{
		"tenantID": scope.Principal.TenantID,
		"timeZone": location.String(),
		"from":     from,
		"to":       to,
		"startAt":  time.Date(from.Year(), from.Month(), from.Day(), 0, 0, 0, 0, location),
		"endAt":    time.Date(to.Year(), to.Month(), to.Day()+1, 0, 0, 0, 0, location),
		"ownerID":  dereference(reportFilters.ownerID),
		"group":    dereference(reportFilters.group),
		"series":   dereference(reportFilters.series),
	}, nil
}

// dereference returns the value of pointer, or an untyped nil, which is bound as NULL.
func dereference[T any](pointer *T) any {
	if pointer == nil {
		return nil
	}
	return *pointer
}

// GetReportSummary serves GET /reports/summary.
func (h *Handler) GetReportSummary(ctx context.Context, request api.GetReportSummaryRequestObject) (api.GetReportSummaryResponseObject, error) {
	scope, requested := h.store.Read(ctx), request.Params
	parameters, err := bindParameters(scope, filters{from: requested.From, to: requested.To, ownerID: requested.OwnerID})
	if err != nil {
		return nil, err
	}
	parameters["limit"] = maxCellCount
	var rows []struct {
		GroupKey, Series, Amount     string
		Count, CellCount, TotalCount int
	}
	err = scope.DB().Raw(`
		SELECT group_key, series, count(*) AS count, sum(amount)::text AS amount,
			count(*) OVER () AS cell_count, (sum(count(*)) OVER ())::bigint AS total_count
		FROM (`+subjects[requested.Subject].statement+`) AS facts
		GROUP BY group_key, series ORDER BY count DESC, group_key, series LIMIT @limit`, parameters).Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("count %s from %s to %s: %w", requested.Subject, requested.From, requested.To, err)
	}

	summary := api.ReportSummary{Cells: make([]api.ReportCell, len(rows))}
	for index, row := range rows {
		summary.Cells[index] = api.ReportCell{Group: row.GroupKey, Series: row.Series, Count: row.Count, Amount: row.Amount}
		summary.CellCount, summary.TotalCount = row.CellCount, row.TotalCount
	}
	return api.GetReportSummary200JSONResponse(summary), nil
}

// ListReportRecords serves GET /reports/records.
func (h *Handler) ListReportRecords(ctx context.Context, request api.ListReportRecordsRequestObject) (api.ListReportRecordsResponseObject, error) {
	scope, requested := h.store.Read(ctx), request.Params
	parameters, err := bindParameters(scope, filters{requested.From, requested.To, requested.OwnerID, requested.Group, requested.Series})
	if err != nil {
		return nil, err
	}
	page, err := record.ParsePageRequest(requested.Cursor, requested.Limit)
	if err != nil {
		return nil, err
	}
	source := subjects[requested.Subject]
	direction, comparison := "ASC", ">"
	if source.isNewestFirst {
		direction, comparison = "DESC", "<"
	}
	cursorCondition := "true"
	if page.After != nil {
		cursorCondition = `(sort_key COLLATE "C", id) ` + comparison + ` (@afterKey, @afterID)`
		parameters["afterKey"], parameters["afterID"] = page.After.Key, page.After.ID
	}
	parameters["limit"] = page.Size + 1

	var rows []recordRow
	err = scope.DB().Raw(`
		SELECT id, entity, record_id, series, title, subtitle, coalesce(to_char(date, 'YYYY-MM-DD'), '') AS date, sort_key
		FROM (`+source.statement+`) AS facts
		WHERE (CAST(@group AS text) IS NULL OR group_key = @group) AND (CAST(@series AS text) IS NULL OR series = @series)
			AND `+cursorCondition+`
		ORDER BY sort_key COLLATE "C" `+direction+`, id `+direction+` LIMIT @limit`, parameters).Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("list %s from %s to %s: %w", requested.Subject, requested.From, requested.To, err)
	}
	return api.ListReportRecords200JSONResponse(buildPage(rows, page.Size)), nil
}
