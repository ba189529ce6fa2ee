package salesreport

import (
	"fmt"
	"maps"
	"slices"
	"strings"

	"github.com/shopspring/decimal"

	"entente/server/internal/api"
)

var movementFigures = []api.SalesFigure{
	api.SalesFigureOpening, api.SalesFigureNew, api.SalesFigureChanged,
	api.SalesFigureWon, api.SalesFigureLost, api.SalesFigureClosing,
}

// buildMovementSQL totals each figure from its own definition. It is one statement, so that all
// figures see the same rows.
func buildMovementSQL() string {
	selects := make([]string, len(movementFigures))
	for index, name := range movementFigures {
		selects[index] = fmt.Sprintf(`
			SELECT '%s' AS figure, report_currency, count(*) AS sale_count, sum(%s) AS amount
			FROM reported_sales WHERE %s GROUP BY 2`, name, figures[name].value, figures[name].condition)
	}
	return strings.Join(selects, " UNION ALL ")
}

func (r *report) calculateMovements() ([]api.SalesMovement, error) {
	var rows []struct {
		Figure         api.SalesFigure
		ReportCurrency string
		SaleCount      int
		Amount         decimal.Decimal
	}
	if err := r.selectRows(&rows, buildMovementSQL()); err != nil {
		return nil, err
	}

	totalsByCurrency := map[string]map[api.SalesFigure]total{}
	for _, row := range rows {
		if totalsByCurrency[row.ReportCurrency] == nil {
			totalsByCurrency[row.ReportCurrency] = map[api.SalesFigure]total{}
		}
		totalsByCurrency[row.ReportCurrency][row.Figure] = total{row.SaleCount, row.Amount}
	}

	movements := []api.SalesMovement{encodeMovement(totalsByCurrency[r.currency], r.currency)}
	for _, currencyCode := range slices.Sorted(maps.Keys(totalsByCurrency)) {
		if currencyCode != r.currency {
			movements = append(movements, encodeMovement(totalsByCurrency[currencyCode], currencyCode))
		}
	}
	return movements, nil
}

func encodeMovement(totals map[api.SalesFigure]total, currencyCode string) api.SalesMovement {
	return api.SalesMovement{
		Currency: currencyCode,
		Opening:  totals[api.SalesFigureOpening].encode(currencyCode),
		New:      totals[api.SalesFigureNew].encode(currencyCode),
		Changed:  totals[api.SalesFigureChanged].encode(currencyCode),
		Won:      totals[api.SalesFigureWon].encode(currencyCode),
		Lost:     totals[api.SalesFigureLost].encode(currencyCode),
		Closing:  totals[api.SalesFigureClosing].encode(currencyCode),
	}
}
