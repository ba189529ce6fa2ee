package spreadsheet_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"entente/server/internal/spreadsheet"
)

func buildColumn(values ...string) *spreadsheet.Table {
	table := &spreadsheet.Table{}
	for _, value := range values {
		table.Rows = append(table.Rows, spreadsheet.Row{Cells: []string{value}})
	}
	return table
}

func TestParseNumberReadsEverySpelling(t *testing.T) {
	for text, expected := range map[string]string{
		"1.250,75": "1250.75", "1,250.75": "1250.75", "1 250,75": "1250.75", "1'250.75": "1250.75",
		"€ 1.250,-": "1250", "USD 12": "12", "US$12.5": "12.5", "40 %": "40", "(3.50)": "-3.5",
		"1,25,000.50": "125000.5", "1.5E+3": "1500", "0,125": "0.125",
	} {
		table := buildColumn(text)
		actual, err := table.ParseNumber(table.Rows[0], 0, spreadsheet.DecimalComma)
		require.NoError(t, err, text)
		assert.Equal(t, expected, actual.String(), text)
	}
}

func TestParseNumberRefusesOtherText(t *testing.T) {
	for _, text := range []string{"many", "12k", "1.2.3", "€", "TBD"} {
		table := buildColumn(text)
		_, err := table.ParseNumber(table.Rows[0], 0, spreadsheet.DecimalPoint)
		assert.Error(t, err, text)
	}
}

func TestDetectDecimalSeparatorUsesTheOtherValuesOfTheColumn(t *testing.T) {
	separator, _ := buildColumn("1.250", "3,5").DetectDecimalSeparator(0)
	assert.Equal(t, spreadsheet.DecimalComma, separator)
}

func TestDetectDecimalSeparatorNamesAnAmbiguousValue(t *testing.T) {
	_, ambiguousValue := buildColumn("12", "1.250").DetectDecimalSeparator(0)
	assert.Equal(t, "1.250", ambiguousValue)
}

func TestParseDateReadsEverySpelling(t *testing.T) {
	for _, text := range []string{
		"2027-03-24", "24/03/2027", "3/24/27", "24.3.2027", "24 Mar 2027", "March 24th, 2027", "24-mrt-27",
		"Mittwoch, 24. März 2027", "2027-03-24T10:00:00Z", "3/24/2027 9:15 AM", "20270324", "46470",
	} {
		table := buildColumn(text)
		actual, err := table.ParseDate(table.Rows[0], 0, "")
		require.NoError(t, err, text)
		assert.Equal(t, "2027-03-24", actual.Format(time.DateOnly), text)
	}
}

func TestParseDateTreatsTheOutlookPlaceholderAsEmpty(t *testing.T) {
	table := buildColumn("0/0/00")
	actual, err := table.ParseDate(table.Rows[0], 0, "")
	require.NoError(t, err)
	assert.True(t, actual.IsZero())
}

func TestParseDateRefusesADayThatDoesNotExist(t *testing.T) {
	table := buildColumn("31/02/2027")
	_, err := table.ParseDate(table.Rows[0], 0, spreadsheet.DayFirst)
	assert.Error(t, err)
}

func TestDetectDateOrderUsesTheOtherValuesOfTheColumn(t *testing.T) {
	order, _ := buildColumn("03/04/2027", "04/25/2027").DetectDateOrder(0)
	assert.Equal(t, spreadsheet.MonthFirst, order)
}

func TestDetectDateOrderNamesAnAmbiguousValue(t *testing.T) {
	_, ambiguousValue := buildColumn("05/05/2027", "03/04/2027").DetectDateOrder(0)
	assert.Equal(t, "03/04/2027", ambiguousValue)
}
