package pdf

import (
	"fmt"
	"slices"

	"entente/server/internal/money"
)

// Distances in millimetres.
const (
	cellPadding     = 2.0
	quantityWidth   = 19.0
	unitPriceWidth  = 25.0
	headerRowHeight = 8.0
	totalsWidth     = 84.0
	totalsRowHeight = 6.0
	grandTotalPad   = 2.0
)

type figureColumn struct {
	heading     string
	width       float64
	formatValue func(line ProposalLine) string
}

type priceTable struct {
	page    *layout
	itemBox textBox
	columns []figureColumn
}

func newPriceTable(page *layout, proposal Proposal) priceTable {
	columns := []figureColumn{
		{"QUANTITY", quantityWidth, func(line ProposalLine) string { return line.Quantity.String() }},
		{"UNIT PRICE", unitPriceWidth, func(line ProposalLine) string { return money.Format(line.UnitPrice, proposal.Currency) }},
	}
	if slices.ContainsFunc(proposal.Lines, func(line ProposalLine) bool { return !line.DiscountPercent.IsZero() }) {
		columns = append(columns, figureColumn{"DISCOUNT", 20, formatDiscount})
	}
	columns = append(columns,
		figureColumn{"TAX", 13, func(line ProposalLine) string { return line.TaxRate.String() + "%" }},
		figureColumn{"AMOUNT", 26, func(line ProposalLine) string {
			return money.Format(money.CalculateLineTotal(line.Line, proposal.Currency), proposal.Currency)
		}},
	)

	itemWidth := page.contentWidth - 2*cellPadding
	for _, column := range columns {
		itemWidth -= column.width
	}
	return priceTable{page: page, itemBox: textBox{pageMargin + cellPadding, itemWidth, "L"}, columns: columns}
}

func formatDiscount(line ProposalLine) string {
	if line.DiscountPercent.IsZero() {
		return ""
	}
	return line.DiscountPercent.String() + "%"
}

func drawPriceTable(page *layout, proposal Proposal) {
	table := newPriceTable(page, proposal)
	figures := make([]money.Line, len(proposal.Lines))
	for index, line := range proposal.Lines {
		figures[index] = line.Line
	}
	totals := money.CalculateTotals(figures, proposal.Currency)

	for index, line := range proposal.Lines {
		requiredHeight := table.measureRow(line)
		// The last row moves with the totals, so that they never stand alone on a page.
		if index == len(proposal.Lines)-1 {
			requiredHeight += measureTotals(totals)
		}
		if index == 0 || !page.hasRoom(requiredHeight) {
			page.reserveHeight(headerRowHeight + requiredHeight)
			table.drawHeader()
		}
		table.drawRow(line)
	}
	drawTotals(page, totals, proposal.Currency)
}

func (table priceTable) drawHeader() {
	page := table.page
	page.fillRectangle(pageMargin, page.y, page.contentWidth, headerRowHeight, backgroundColor)
	textY := page.y + (headerRowHeight-labelStyle.lineHeight)/2
	page.drawText("ITEM", labelStyle, table.itemBox, textY)
	table.drawFigures(labelStyle, textY, func(column figureColumn) string { return column.heading })
	page.y += headerRowHeight
}

func (table priceTable) measureRow(line ProposalLine) float64 {
	nameLines := table.page.wrapText(line.Name, strongStyle, table.itemBox.width)
	descriptionLines := table.page.wrapText(line.Description, captionStyle, table.itemBox.width)
	height := float64(max(1, len(nameLines)))*strongStyle.lineHeight + float64(len(descriptionLines))*captionStyle.lineHeight
	if line.Unit != "" {
		height = max(height, bodyStyle.lineHeight+captionStyle.lineHeight)
	}
	return height + 2*cellPadding
}

func (table priceTable) drawRow(line ProposalLine) {
	page := table.page
	textY := page.y + cellPadding
	descriptionY := page.drawText(line.Name, strongStyle, table.itemBox, textY)
	page.drawText(line.Description, captionStyle, table.itemBox, descriptionY)
	table.drawFigures(bodyStyle, textY, func(column figureColumn) string { return column.formatValue(line) })
	if line.Unit != "" {
		unitBox := textBox{table.itemBox.x + table.itemBox.width, quantityWidth + unitPriceWidth, "R"}
		page.drawFigure("per "+line.Unit, captionStyle, unitBox, textY+bodyStyle.lineHeight)
	}
	page.y += table.measureRow(line)
	page.drawRule(pageMargin, page.y, page.contentWidth, borderColor)
}

func (table priceTable) drawFigures(style textStyle, y float64, getText func(figureColumn) string) {
	x := table.itemBox.x + table.itemBox.width
	for _, column := range table.columns {
		table.page.drawFigure(getText(column), style, textBox{x + cellPadding, column.width - cellPadding, "R"}, y)
		x += column.width
	}
}

func measureTotals(totals money.Totals) float64 {
	return float64(len(totals.Taxes)+3)*totalsRowHeight + 2*grandTotalPad
}

func drawTotals(page *layout, totals money.Totals, currencyCode string) {
	x := pageMargin + page.contentWidth - totalsWidth
	drawRow := func(label, amount string, style textStyle) {
		page.drawFigure(label, style, textBox{x + cellPadding, 46, "L"}, page.y)
		page.drawFigure(amount, style, textBox{x + 50, totalsWidth - 50 - cellPadding, "R"}, page.y)
		page.y += totalsRowHeight
	}

	page.y += 3
	drawRow("Total before tax", money.Format(totals.Subtotal, currencyCode), bodyStyle)
	for _, tax := range totals.Taxes {
		label := fmt.Sprintf("Tax %s%% on %s", tax.Rate, money.Format(tax.TaxableAmount, currencyCode))
		drawRow(label, money.Format(tax.Amount, currencyCode), bodyStyle)
	}
	page.y++
	page.fillRectangle(x, page.y, totalsWidth, totalsRowHeight+2*grandTotalPad, backgroundColor)
	page.y += grandTotalPad
	drawRow("Total", money.Format(totals.Total, currencyCode), highlightStyle)
	page.y += grandTotalPad + 4
}
