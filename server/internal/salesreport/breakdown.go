package salesreport

import (
	"strconv"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"
	"github.com/shopspring/decimal"

	"entente/server/internal/api"
	"entente/server/internal/apperror"
	"entente/server/internal/money"
	"entente/server/internal/record"
	"entente/server/internal/sale"
)

type breakdownRow struct {
	ID               uuid.UUID
	OrganizationName string
	ReportCurrency   string
	Value            decimal.Decimal
}

func (r *report) calculateBreakdown(parameters api.GetSalesBreakdownParams) (api.SalesBreakdown, error) {
	offset, limit, err := parsePage(parameters)
	if err != nil {
		return api.SalesBreakdown{}, err
	}
	selectedFigure := r.narrowFigure(parameters)
	totals, err := r.sumFigure(selectedFigure)
	if err != nil {
		return api.SalesBreakdown{}, err
	}

	// The extra row tells whether another page follows.
	r.parameters["offset"], r.parameters["limit"] = offset, limit+1
	var rows []breakdownRow
	err = r.selectRows(&rows, `
		SELECT page.*, organizations.name AS organization_name
		FROM (
			SELECT id, organization_id, report_currency, `+selectedFigure.value+` AS value
			FROM reported_sales WHERE `+selectedFigure.condition+`
			ORDER BY report_currency <> @currency, report_currency, value DESC, id OFFSET @offset LIMIT @limit
		) AS page
		JOIN organizations ON organizations.tenant_id = @tenantID AND organizations.id = page.organization_id
		ORDER BY report_currency <> @currency, report_currency, value DESC, page.id`)
	if err != nil {
		return api.SalesBreakdown{}, err
	}

	nextCursor := nullable.NewNullNullable[string]()
	if len(rows) > limit {
		rows = rows[:limit]
		nextCursor.Set(strconv.Itoa(offset + limit))
	}
	items, err := r.loadBreakdownItems(rows)
	return api.SalesBreakdown{Totals: totals, Items: items, NextCursor: nextCursor}, err
}

// parsePage reads the cursor as an offset: the order is by a computed value, which no index holds.
func parsePage(parameters api.GetSalesBreakdownParams) (offset, limit int, err error) {
	limit = record.DefaultPageSize
	if parameters.Limit != nil {
		limit = *parameters.Limit
	}
	if parameters.Cursor != nil {
		if offset, err = strconv.Atoi(*parameters.Cursor); err != nil || offset < 0 {
			return 0, 0, apperror.InvalidField("cursor", "This page doesn't belong to this list.")
		}
	}
	return offset, limit, nil
}

// narrowFigure returns the requested figure, restricted by the filters that only a breakdown has.
func (r *report) narrowFigure(parameters api.GetSalesBreakdownParams) figure {
	narrowed := figures[parameters.Figure]
	if parameters.OrganizationID != nil {
		r.addCondition("organization_id = @organizationID", "organizationID", *parameters.OrganizationID)
	}
	if parameters.LostReason != nil {
		r.addCondition("lost_reason = @lostReason", "lostReason", *parameters.LostReason)
	}
	if parameters.Stage != nil && parameters.Figure == api.SalesFigureReached {
		narrowed.condition += " AND " + reachedConditions[*parameters.Stage]
	} else if parameters.Stage != nil {
		r.addCondition("stage = @stage", "stage", string(*parameters.Stage))
	}
	if parameters.Currency != nil {
		narrowed.condition += " AND report_currency = @reportCurrency"
		r.parameters["reportCurrency"] = *parameters.Currency
	}
	return narrowed
}

// sumFigure returns a total per currency, the base currency first.
func (r *report) sumFigure(selectedFigure figure) ([]api.SalesCurrencyTotal, error) {
	var rows []struct {
		ReportCurrency string
		SaleCount      int
		Amount         decimal.Decimal
	}
	err := r.selectRows(&rows, `
		SELECT report_currency, count(*) AS sale_count, sum(`+selectedFigure.value+`) AS amount
		FROM reported_sales WHERE `+selectedFigure.condition+`
		GROUP BY report_currency ORDER BY report_currency <> @currency, report_currency`)
	totals := make([]api.SalesCurrencyTotal, len(rows))
	for index, row := range rows {
		amount := money.Encode(row.Amount, row.ReportCurrency)
		totals[index] = api.SalesCurrencyTotal{Currency: row.ReportCurrency, Count: row.SaleCount, Amount: amount}
	}
	return totals, err
}

func (r *report) loadBreakdownItems(rows []breakdownRow) ([]api.SalesBreakdownItem, error) {
	ids := make([]uuid.UUID, len(rows))
	for index, row := range rows {
		ids[index] = row.ID
	}
	sales, err := record.FindByIDs[sale.Sale](r.scope, ids)
	if err != nil {
		return nil, err
	}
	salesByID := map[uuid.UUID]*sale.Sale{}
	for index := range sales {
		salesByID[sales[index].ID] = &sales[index]
	}

	items := make([]api.SalesBreakdownItem, 0, len(rows))
	for _, row := range rows {
		// A sale is missing when it was deleted between the two statements.
		if listedSale, ok := salesByID[row.ID]; ok {
			items = append(items, api.SalesBreakdownItem{
				Sale:             record.ToJSON(listedSale),
				OrganizationName: row.OrganizationName,
				Value:            money.Encode(row.Value, row.ReportCurrency),
				Currency:         row.ReportCurrency,
			})
		}
	}
	return items, nil
}
