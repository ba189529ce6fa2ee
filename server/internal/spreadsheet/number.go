package spreadsheet

import (
	"fmt"
	"regexp"
	"strings"

	"github.com/shopspring/decimal"
)

// DecimalSeparator is the character that precedes the fraction of a number.
type DecimalSeparator string

// The decimal separators.
const (
	DecimalPoint DecimalSeparator = "point"
	DecimalComma DecimalSeparator = "comma"
)

var (
	// ambiguousNumberPattern matches 1.250 and 1,250, which are valid with either separator.
	ambiguousNumberPattern = regexp.MustCompile(`^-?[1-9]\d{0,2}[.,]\d{3}$`)
	numberPatterns         = map[DecimalSeparator]*regexp.Regexp{
		DecimalPoint: regexp.MustCompile(`^-?(\d*|[1-9]\d{0,2}(,\d{2,3})*,\d{3})(\.\d+)?([eE][-+]?\d{1,2})?$`),
		DecimalComma: regexp.MustCompile(`^-?(\d*|[1-9]\d{0,2}(\.\d{3})+)(,\d+)?([eE][-+]?\d{1,2})?$`),
	}
	// unitPattern matches a currency symbol, a currency code, a percent sign and the ",-" suffix.
	unitPattern           = regexp.MustCompile(`[A-Z]{0,2}\p{Sc}|%|^[A-Z]{3}|[A-Z]{3}$|[.,]-{1,2}$`)
	numberSpellingCleaner = strings.NewReplacer(" ", "", "\u00a0", "", "\u202f", "", "'", "", "’", "", "−", "-")
)

// DetectDecimalSeparator returns the separator that the values of a column settle. Otherwise it
// returns a value whose meaning depends on the separator, or nothing if no value does.
func (table *Table) DetectDecimalSeparator(columnIndex int) (separator DecimalSeparator, ambiguousValue string) {
	hasPointValue, hasCommaValue := false, false
	for _, row := range table.Rows {
		if _, isNumeric := row.StoredNumbers[columnIndex]; isNumeric {
			continue
		}
		text := stripNumberUnits(row.Cell(columnIndex))
		isPoint, isComma := numberPatterns[DecimalPoint].MatchString(text), numberPatterns[DecimalComma].MatchString(text)
		hasPointValue = hasPointValue || isPoint && !isComma
		hasCommaValue = hasCommaValue || isComma && !isPoint
		if ambiguousValue == "" && ambiguousNumberPattern.MatchString(text) {
			ambiguousValue = row.Cell(columnIndex)
		}
	}
	switch {
	case hasPointValue == hasCommaValue:
		return "", ambiguousValue
	case hasPointValue:
		return DecimalPoint, ""
	default:
		return DecimalComma, ""
	}
}

// ParseNumber returns the number in a cell. separator decides only values that are valid with
// either separator. A cell that displays 40% yields 40.
func (table *Table) ParseNumber(row Row, columnIndex int, separator DecimalSeparator) (decimal.Decimal, error) {
	if stored, isNumeric := row.StoredNumbers[columnIndex]; isNumeric {
		number, err := decimal.NewFromString(stored)
		if strings.HasSuffix(row.Cell(columnIndex), "%") {
			number = number.Shift(2)
		}
		// Rounding removes the binary floating-point error of a stored value.
		return number.Round(8), err
	}
	text := stripNumberUnits(row.Cell(columnIndex))
	isPoint, isComma := numberPatterns[DecimalPoint].MatchString(text), numberPatterns[DecimalComma].MatchString(text)
	switch {
	case isComma && (!isPoint || separator == DecimalComma):
		return decimal.NewFromString(strings.NewReplacer(".", "", ",", ".").Replace(text))
	case isPoint:
		return decimal.NewFromString(strings.ReplaceAll(text, ",", ""))
	default:
		return decimal.Zero, fmt.Errorf("parse number %q: unknown spelling", row.Cell(columnIndex))
	}
}

func stripNumberUnits(text string) string {
	text = numberSpellingCleaner.Replace(text)
	if strings.HasPrefix(text, "(") && strings.HasSuffix(text, ")") {
		text = "-" + text[1:len(text)-1]
	}
	return strings.TrimPrefix(unitPattern.ReplaceAllString(text, ""), "+")
}
