// Package money rounds, totals and formats exact decimal amounts. src/utils/money.js applies the
// same rules on the phone; testdata/totals.json holds the cases that both must pass.
package money

import (
	"strings"

	"github.com/shopspring/decimal"
	"golang.org/x/text/currency"
)

// fractionDigitsByCurrency lists the ISO 4217 currencies whose minor unit is not a hundredth.
var fractionDigitsByCurrency = map[string]int32{
	"BIF": 0, "CLP": 0, "DJF": 0, "GNF": 0, "ISK": 0, "JPY": 0, "KMF": 0, "KRW": 0,
	"PYG": 0, "RWF": 0, "UGX": 0, "VND": 0, "VUV": 0, "XAF": 0, "XOF": 0, "XPF": 0,
	"BHD": 3, "IQD": 3, "JOD": 3, "KWD": 3, "LYD": 3, "OMR": 3, "TND": 3,
}

var symbolsByCurrency = map[string]string{"EUR": "€", "GBP": "£", "JPY": "¥", "USD": "US$"}

// IsCurrency reports whether currencyCode is an upper-case ISO 4217 code.
func IsCurrency(currencyCode string) bool {
	unit, err := currency.ParseISO(currencyCode)
	return err == nil && unit != currency.XXX && unit.String() == currencyCode
}

// IsStorable reports whether amount is zero or more and has at most the API's twelve integer digits.
func IsStorable(amount decimal.Decimal) bool {
	return !amount.IsNegative() && amount.LessThan(decimal.New(1, 12))
}

// GetFractionDigits returns the number of decimals in the minor unit of currencyCode.
func GetFractionDigits(currencyCode string) int32 {
	if fractionDigits, ok := fractionDigitsByCurrency[currencyCode]; ok {
		return fractionDigits
	}
	return 2
}

// Round rounds amount half away from zero to the minor unit of currencyCode.
func Round(amount decimal.Decimal, currencyCode string) decimal.Decimal {
	return amount.Round(GetFractionDigits(currencyCode))
}

// Encode returns amount as the API's decimal string, with the decimals of currencyCode.
func Encode(amount decimal.Decimal, currencyCode string) string {
	return amount.StringFixed(GetFractionDigits(currencyCode))
}

// Format returns amount for an English document, such as "€1,250.75" or "CHF 80.00". Decimals
// beyond the minor unit, which a unit price may have, are kept.
func Format(amount decimal.Decimal, currencyCode string) string {
	digits := Encode(amount.Abs(), currencyCode)
	if !Round(amount, currencyCode).Equal(amount) {
		digits = amount.Abs().String()
	}
	symbol, ok := symbolsByCurrency[currencyCode]
	if !ok {
		symbol = currencyCode + " "
	}
	if amount.IsNegative() {
		symbol = "-" + symbol
	}
	return symbol + groupThousands(digits)
}

func groupThousands(digits string) string {
	integerLength := strings.IndexByte(digits, '.')
	if integerLength < 0 {
		integerLength = len(digits)
	}
	for index := integerLength - 3; index > 0; index -= 3 {
		digits = digits[:index] + "," + digits[index:]
	}
	return digits
}
