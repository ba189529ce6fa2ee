package spreadsheet_test

import (
	"bytes"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"
	"pgregory.net/rapid"

	"entente/server/internal/spreadsheet"
)

func writeRow(t require.TestingT, format spreadsheet.Format, cellType spreadsheet.CellType, row ...string) *bytes.Buffer {
	var output bytes.Buffer
	require.NoError(t, spreadsheet.Write(&output, format, spreadsheet.Sheet{
		Name:    "Q1/Q2",
		Columns: []spreadsheet.Column{{Header: "email", Type: cellType}, {Header: "lastName", Type: cellType}, {Header: "city", Type: cellType}}[:len(row)],
		Rows:    spreadsheet.IterateRows([][]string{row}),
	}))
	return &output
}

func openWorkbook(t *testing.T, content *bytes.Buffer) *excelize.File {
	t.Helper()
	workbook, err := excelize.OpenReader(content)
	require.NoError(t, err)
	return workbook
}

func TestWriteXLSXKeepsTextCellsUnchanged(t *testing.T) {
	workbook := openWorkbook(t, writeRow(t, spreadsheet.FormatXLSX, spreadsheet.TypeText, "01067", "+31201234567", "=1+1"))
	rows, err := workbook.GetRows("Q1 Q2")
	require.NoError(t, err)
	assert.Equal(t, []string{"01067", "+31201234567", "=1+1"}, rows[1])
	formula, err := workbook.GetCellFormula("Q1 Q2", "C2")
	require.NoError(t, err)
	assert.Empty(t, formula)
}

func TestWriteXLSXStoresTypedValues(t *testing.T) {
	for _, testCase := range []struct {
		cellType       spreadsheet.CellType
		text, expected string
	}{
		{spreadsheet.TypeMoney, "1250.75", "1250.75"},
		{spreadsheet.TypePercent, "40", "0.4"},
		{spreadsheet.TypeDate, "2027-03-24", "46470"},
		{spreadsheet.TypeDateTime, "2027-03-24 12:00", "46470.5"},
	} {
		workbook := openWorkbook(t, writeRow(t, spreadsheet.FormatXLSX, testCase.cellType, testCase.text))
		actual, err := workbook.GetCellValue("Q1 Q2", "A2", excelize.Options{RawCellValue: true})
		require.NoError(t, err)
		assert.Equal(t, testCase.expected, actual)
	}
}

func TestWriteXLSXFreezesTheHeader(t *testing.T) {
	panes, err := openWorkbook(t, writeRow(t, spreadsheet.FormatXLSX, spreadsheet.TypeText, "a")).GetPanes("Q1 Q2")
	require.NoError(t, err)
	assert.True(t, panes.Freeze)
	assert.Equal(t, 1, panes.YSplit)
}

func TestWriteCSVEscapesFormulas(t *testing.T) {
	actual := writeRow(t, spreadsheet.FormatCSV, spreadsheet.TypeText, "01067", "+31201234567", "=1+1").String()
	assert.Equal(t, "\uFEFFemail,lastName,city\r\n01067,+31201234567,'=1+1\r\n", actual)
}

func TestReadReturnsTheTextThatWasWritten(t *testing.T) {
	textGenerator := rapid.StringMatching(`[=+@a-zŻ0-9-][a-z0-9é,;"<&|\n ]{0,12}[a-z0-9]`)
	rapid.Check(t, func(t *rapid.T) {
		format := rapid.SampledFrom([]spreadsheet.Format{spreadsheet.FormatCSV, spreadsheet.FormatXLSX}).Draw(t, "format")
		expected := rapid.SliceOfN(textGenerator, 3, 3).Draw(t, "cells")
		table := readTable(t, writeRow(t, format, spreadsheet.TypeText, expected...).String())
		assert.Equal(t, expected, table.Rows[0].Cells)
	})
}
