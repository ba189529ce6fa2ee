package importmap

import (
	"fmt"
	"regexp"
	"slices"
	"strings"
	"time"

	"github.com/shopspring/decimal"

	"entente/server/internal/spreadsheet"
	"entente/server/internal/textnorm"
)

// googleSeparator joins several values in one cell of a Google export.
const googleSeparator = ":::"

var (
	emailPattern         = regexp.MustCompile(`[^\s<>,;:()"\[\]]+@[^\s<>,;:()"\[\]@.]+(\.[^\s<>,;:()"\[\]@.]+)+`)
	listSeparatorPattern = regexp.MustCompile(`:::|[;,\n]`)
	// missingValuePattern matches what people and databases write in a cell that has no value.
	missingValuePattern = regexp.MustCompile(`^(?i:n/a|#n/a|n\.a\.|n\.v\.t\.|\(null\)|\(blank\)|\\N|[-–—?]+)$|^NULL$`)
	// Android and Google put every contact in these groups.
	systemLabelPattern = regexp.MustCompile(`^\*|^(?i:my ?contacts|starred)$`)
)

// convertCell adds one non-empty cell to row, and returns the reason to skip the row, if any.
func (mapper *Mapper) convertCell(row *Row, source spreadsheet.Row, column column) (skipReason string) {
	text, key := source.Cell(column.index), column.field.Key
	if len(text) < 8 && missingValuePattern.MatchString(text) {
		return ""
	}
	switch column.field.Kind {
	case KindText:
		row.setValue(key, collapseFirstValue(text))
	case KindMultiline:
		if key != "notes" {
			text, _, _ = strings.Cut(text, googleSeparator)
		}
		row.Values[key] = strings.TrimSpace(row.Values[key] + "\n" + text)
	case KindPhone:
		mapper.convertPhone(row, source, column)
	case KindEmail, KindEmailList:
		return convertEmails(row, column.field, text)
	case KindURLList:
		row.appendValues(key, strings.Fields(strings.NewReplacer(googleSeparator, " ", "; ", " ", ", ", " ").Replace(text))...)
	case KindLabelList:
		for _, name := range listSeparatorPattern.Split(text, -1) {
			if name = strings.TrimSpace(name); !systemLabelPattern.MatchString(name) {
				row.appendValues(key, name)
			}
		}
	case KindCountry:
		code := findCountryCode(collapseFirstValue(text))
		if row.setValue(key, code); code == "" {
			row.Warnings = append(row.Warnings, fmt.Sprintf("“%s” isn't a country we know, so it is left out.", text))
		}
	case KindBoolean:
		value := booleansByWord[normalizeName(text)]
		if row.setValue(key, value); value == "" {
			return fmt.Sprintf("%s must be yes or no, not “%s”.", column.field.Label, text)
		}
	case KindDate:
		date, err := mapper.table.ParseDate(source, column.index, column.dateOrder)
		if err != nil {
			return fmt.Sprintf("%s must be a date, not “%s”.", column.field.Label, text)
		}
		if !date.IsZero() {
			row.setValue(key, date.Format(time.DateOnly))
		}
	case KindAmount, KindPercent:
		return mapper.convertNumber(row, source, column)
	case KindCurrency:
		if row.Values[key] = findCurrencyCode(strings.ToUpper(text), mapper.options.BaseCurrency); row.Values[key] == "" {
			return fmt.Sprintf("“%s” isn't a currency we know. Use a code such as EUR.", text)
		}
	case KindStage:
		convertStage(row, text)
	}
	return ""
}

func (mapper *Mapper) convertPhone(row *Row, source spreadsheet.Row, column column) {
	key := column.field.Key
	if column.typeIndex >= 0 {
		switch phoneType := strings.ToLower(source.Cell(column.typeIndex)); {
		case strings.Contains(phoneType, "fax"):
			return
		case strings.Contains(phoneType, "mobil") && mapper.entity == EntityContact:
			key = "mobilePhone"
		}
	}
	row.setValue(key, collapseFirstValue(source.Cell(column.index)))
}

func convertEmails(row *Row, field Field, text string) (skipReason string) {
	addresses := emailPattern.FindAllString(strings.ToLower(text), -1)
	// A space before the address is a typing error unless a display name precedes it in brackets.
	hasStrayText := len(addresses) == 1 && !strings.ContainsAny(text, "<(:;,") && !strings.EqualFold(addresses[0], text)
	switch {
	case (len(addresses) == 0 || hasStrayText) && field.Kind == KindEmail:
		return fmt.Sprintf("“%s” isn't a valid e-mail address.", text)
	case len(addresses) == 0 || hasStrayText:
		row.Warnings = append(row.Warnings, fmt.Sprintf("“%s” isn't a valid e-mail address, so it is left out.", text))
	case field.Kind == KindEmail:
		row.setValue(field.Key, addresses[0])
		fallthrough
	default:
		row.appendValues("otherEmails", addresses...)
	}
	return ""
}

func (mapper *Mapper) convertNumber(row *Row, source spreadsheet.Row, column column) (skipReason string) {
	text := source.Cell(column.index)
	number, err := mapper.table.ParseNumber(source, column.index, column.decimalSeparator)
	if err != nil {
		return fmt.Sprintf("%s must be a number, not “%s”.", column.field.Label, text)
	}
	if column.holdsFractions {
		number = number.Shift(2)
	}
	row.setValue(column.field.Key, number.String())
	switch {
	case column.field.Kind == KindAmount:
		row.setValue("currency", findCurrencyCode(text, mapper.options.BaseCurrency))
	case !number.IsInteger() || number.IsNegative() || number.GreaterThan(decimal.NewFromInt(100)):
		return fmt.Sprintf("%s must be a whole number from 0 to 100, not “%s”.", column.field.Label, text)
	}
	return ""
}

// holdsFractions reports whether a column has no percent sign, no value above 1 and a fraction.
func holdsFractions(table *spreadsheet.Table, column column) bool {
	hasFraction := false
	for _, row := range table.Rows {
		number, err := table.ParseNumber(row, column.index, column.decimalSeparator)
		if err != nil {
			continue
		}
		if number.GreaterThan(decimal.NewFromInt(1)) || strings.Contains(row.Cell(column.index), "%") {
			return false
		}
		hasFraction = hasFraction || !number.IsInteger()
	}
	return hasFraction
}

func collapseFirstValue(text string) string {
	firstValue, _, _ := strings.Cut(text, googleSeparator)
	return textnorm.CollapseSpace(firstValue)
}

// setValue stores value unless it is empty or an earlier column has filled the field.
func (row *Row) setValue(key, value string) {
	if value != "" && row.Values[key] == "" {
		row.Values[key] = value
	}
}

func (row *Row) appendValues(key string, values ...string) {
	for _, value := range values {
		if value != "" && !slices.Contains(row.Lists[key], value) {
			row.Lists[key] = append(row.Lists[key], value)
		}
	}
}
