package money

import (
	"slices"

	"github.com/shopspring/decimal"
)

// Line holds the figures of one priced line. DiscountPercent and TaxRate are percentages.
type Line struct {
	Quantity        decimal.Decimal `json:"quantity"`
	UnitPrice       decimal.Decimal `json:"unitPrice"`
	DiscountPercent decimal.Decimal `json:"discountPercent"`
	TaxRate         decimal.Decimal `json:"taxRate"`
}

// Tax is the tax due on all lines that share Rate.
type Tax struct {
	Rate          decimal.Decimal
	TaxableAmount decimal.Decimal
	Amount        decimal.Decimal
}

// Totals is the sum of a list of lines. Taxes is ordered by ascending rate.
type Totals struct {
	Subtotal decimal.Decimal
	Taxes    []Tax
	Total    decimal.Decimal
}

// CalculateLineTotal returns the discounted amount of line before tax, rounded once.
func CalculateLineTotal(line Line, currencyCode string) decimal.Decimal {
	grossAmount := line.Quantity.Mul(line.UnitPrice)
	return Round(grossAmount.Sub(calculatePercentage(grossAmount, line.DiscountPercent)), currencyCode)
}

// CalculateTotals sums lines, rounding once per line and once per tax rate.
func CalculateTotals(lines []Line, currencyCode string) Totals {
	var totals Totals
	for _, line := range lines {
		lineTotal := CalculateLineTotal(line, currencyCode)
		totals.Subtotal = totals.Subtotal.Add(lineTotal)

		index, found := slices.BinarySearchFunc(totals.Taxes, line.TaxRate, compareTaxRate)
		if !found {
			totals.Taxes = slices.Insert(totals.Taxes, index, Tax{Rate: line.TaxRate})
		}
		totals.Taxes[index].TaxableAmount = totals.Taxes[index].TaxableAmount.Add(lineTotal)
	}

	totals.Total = totals.Subtotal
	for index := range totals.Taxes {
		tax := &totals.Taxes[index]
		tax.Amount = Round(calculatePercentage(tax.TaxableAmount, tax.Rate), currencyCode)
		totals.Total = totals.Total.Add(tax.Amount)
	}
	return totals
}

func compareTaxRate(tax Tax, rate decimal.Decimal) int {
	return tax.Rate.Cmp(rate)
}

func calculatePercentage(amount, percent decimal.Decimal) decimal.Decimal {
	return amount.Mul(percent).Shift(-2)
}
