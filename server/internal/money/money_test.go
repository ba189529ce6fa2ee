package money_test

import (
	"encoding/json"
	"os"
	"testing"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"entente/server/internal/money"
)

func TestCalculateTotals(t *testing.T) {
	content, err := os.ReadFile("testdata/totals.json")
	require.NoError(t, err)
	var cases []struct {
		Name, Currency, Subtotal, Total string
		Lines                           []money.Line
		Taxes                           []string
	}
	require.NoError(t, json.Unmarshal(content, &cases))

	for _, expected := range cases {
		t.Run(expected.Name, func(t *testing.T) {
			actual := money.CalculateTotals(expected.Lines, expected.Currency)

			var actualTaxes []string
			for _, tax := range actual.Taxes {
				actualTaxes = append(actualTaxes, money.Encode(tax.Amount, expected.Currency))
			}
			assert.Equal(t, expected.Subtotal, money.Encode(actual.Subtotal, expected.Currency))
			assert.Equal(t, expected.Taxes, actualTaxes)
			assert.Equal(t, expected.Total, money.Encode(actual.Total, expected.Currency))
		})
	}
}

var lineGenerator = rapid.Custom(func(t *rapid.T) money.Line {
	return money.Line{
		Quantity:        decimal.New(rapid.Int64Range(1, 1e6).Draw(t, "quantity"), -3),
		UnitPrice:       decimal.New(rapid.Int64Range(0, 1e9).Draw(t, "unitPrice"), -4),
		DiscountPercent: decimal.New(rapid.Int64Range(0, 1e4).Draw(t, "discountPercent"), -2),
		TaxRate:         decimal.New(rapid.SampledFrom([]int64{0, 55, 90, 210}).Draw(t, "taxRate"), -1),
	}
})

func TestTotalDoesNotDependOnLineOrder(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		lines := rapid.SliceOfN(lineGenerator, 1, 20).Draw(t, "lines")
		shuffledLines := rapid.Permutation(lines).Draw(t, "shuffledLines")

		expected := money.CalculateTotals(lines, "EUR").Total
		actual := money.CalculateTotals(shuffledLines, "EUR").Total

		assert.Equal(t, expected.String(), actual.String())
	})
}

func TestTaxableAmountsAddUpToSubtotal(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		totals := money.CalculateTotals(rapid.SliceOfN(lineGenerator, 1, 20).Draw(t, "lines"), "EUR")

		actual := decimal.Zero
		for _, tax := range totals.Taxes {
			actual = actual.Add(tax.TaxableAmount)
		}

		assert.Equal(t, totals.Subtotal.String(), actual.String())
	})
}

func TestFormat(t *testing.T) {
	cases := []struct{ amount, currencyCode, expected string }{
		{"1234567.5", "EUR", "€1,234,567.50"},
		{"100000", "JPY", "¥100,000"},
		{"-80", "CHF", "-CHF 80.00"},
		{"0.0125", "EUR", "€0.0125"},
	}
	for _, testCase := range cases {
		actual := money.Format(decimal.RequireFromString(testCase.amount), testCase.currencyCode)
		assert.Equal(t, testCase.expected, actual)
	}
}

func TestIsCurrency(t *testing.T) {
	for currencyCode, expected := range map[string]bool{"EUR": true, "eur": false, "ABC": false, "XXX": false} {
		assert.Equal(t, expected, money.IsCurrency(currencyCode), currencyCode)
	}
}
