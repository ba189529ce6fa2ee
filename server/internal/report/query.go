package report

import (
	"context"
	"fmt"

	"entente/server/internal/api"
	"entente/server/internal/apperror"
	"entente/server/internal/query"
	"entente/server/internal/record"
	"entente/server/internal/selection"
)

var nameColumnsByEntity = map[selection.Entity]string{
	selection.EntityContact:      contactNameSQL + " AS title, contacts.city AS subtitle",
	selection.EntityOrganization: "organizations.name AS title, organizations.city AS subtitle",
	selection.EntitySale: `sales.title,
		(SELECT name FROM organizations WHERE tenant_id = sales.tenant_id AND id = sales.organization_id) AS subtitle`,
}

func (h *Handler) resolveSelection(ctx context.Context, selected selection.Selection) (*query.Matches, error) {
	matches, err := query.Resolve(h.store.Read(ctx), selected)
	if err == nil && nameColumnsByEntity[matches.Entity] == "" {
		return nil, apperror.InvalidField("selection", "Choose contacts, organizations or sales.")
	}
	return matches, err
}

// GetQueryReportSummary serves POST /reports/query-summary. A record can count in several groups,
// so the total is that of the matches and not the sum of the cells.
func (h *Handler) GetQueryReportSummary(ctx context.Context, request api.GetQueryReportSummaryRequestObject) (api.GetQueryReportSummaryResponseObject, error) {
	matches, err := h.resolveSelection(ctx, request.Body.Selection)
	if err != nil {
		return nil, err
	}
	groups, groupCount, err := matches.CountByField(request.Body.Field, maxCellCount)
	if err != nil {
		return nil, err
	}
	summary := api.ReportSummary{Cells: []api.ReportCell{}, CellCount: groupCount}
	for _, group := range groups {
		summary.Cells = append(summary.Cells, api.ReportCell{Group: group.Key, Count: group.Count, Amount: "0"})
	}
	summary.TotalCount, err = matches.Count()
	return api.GetQueryReportSummary200JSONResponse(summary), err
}

// ListQueryReportRecords serves POST /reports/query-records.
func (h *Handler) ListQueryReportRecords(ctx context.Context, request api.ListQueryReportRecordsRequestObject) (api.ListQueryReportRecordsResponseObject, error) {
	matches, err := h.resolveSelection(ctx, request.Body.Selection)
	if err != nil {
		return nil, err
	}
	page, err := record.ParsePageRequest(request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	groupQuery, err := matches.NewGroupQuery(request.Body.Field)
	if err != nil {
		return nil, err
	}
	idColumn := matches.TableName + ".id"
	orderColumns := matches.GetSortColumn() + ", " + idColumn
	if page.After != nil {
		groupQuery = groupQuery.Where("("+orderColumns+") > (?, ?)", page.After.Key, page.After.ID)
	}

	var rows []recordRow
	err = groupQuery.
		Select(orderColumns+", "+idColumn+" AS record_id, CAST(? AS text) AS entity, "+nameColumnsByEntity[matches.Entity], string(matches.Entity)).
		Where("coalesce(grouped.key, '') = ?", request.Body.Group).
		Order(orderColumns).Limit(page.Size + 1).Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("list matching %s of one %s: %w", matches.TableName, request.Body.Field, err)
	}
	return api.ListQueryReportRecords200JSONResponse(buildPage(rows, page.Size)), nil
}
