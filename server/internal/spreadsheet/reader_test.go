package spreadsheet_test

import (
	"archive/zip"
	"bytes"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"entente/server/internal/spreadsheet"
)

var readOptions = spreadsheet.ReadOptions{
	MaxRowCount: 100,
	IsKnownHeader: func(text string) bool {
		return slices.Contains([]string{"email", "lastname", "city"}, strings.ToLower(text))
	},
}

func readTable(t require.TestingT, content string) *spreadsheet.Table {
	table, err := spreadsheet.Read([]byte(content), readOptions)
	require.NoError(t, err)
	return table
}

func TestReadGivesTheSameCellsForEveryCSVDialect(t *testing.T) {
	for name, content := range map[string]string{
		"byte-order mark and semicolons": "\uFEFFemail;lastName\nzoe@kade.example;Brûlé",
		"Windows-1252":                   "email;lastName\nzoe@kade.example;Br\xfbl\xe9",
		"tabs and CR":                    "email\tlastName\rzoe@kade.example\tBrûlé\r",
		"separator hint":                 "sep=;\r\nemail;lastName\r\nzoe@kade.example;Brûlé\r\n",
		"title and empty rows":           "Customers, 2027\n\nemail,lastName\n,\nzoe@kade.example, \"Brûlé\"\n\n",
		"repeated header":                "email,lastName\nemail,lastName\nzoe@kade.example,Brûlé",
		"decomposed accents":             "email,lastName\nzoe@kade.example,Bru\u0302le\u0301",
	} {
		t.Run(name, func(t *testing.T) {
			table := readTable(t, content)
			assert.Equal(t, []string{"email", "lastName"}, table.Headers)
			require.Len(t, table.Rows, 1)
			assert.Equal(t, []string{"zoe@kade.example", "Brûlé"}, table.Rows[0].Cells)
		})
	}
}

func TestReadUsesTheChosenEncoding(t *testing.T) {
	options := readOptions
	options.Encoding = "windows-1250"
	table, err := spreadsheet.Read([]byte("lastName\n\xaf\xf3\xb3\xe6"), options)
	require.NoError(t, err)
	assert.Equal(t, "Żółć", table.Rows[0].Cell(0))
}

func TestReadNumbersRowsAsASpreadsheetProgramDoes(t *testing.T) {
	table := readTable(t, "lastName,city\n\"Berg\nvan den\",Delft\n\nVos,Gouda")
	assert.Equal(t, 4, table.Rows[1].Number)
}

func TestReadSeparatesAReportFooter(t *testing.T) {
	table := readTable(t, "lastName,email,city\nBerg,,Delft\nVos\n\nConfidential\nCopyright")
	assert.Len(t, table.Rows, 2)
	assert.Len(t, table.FooterRows, 2)
}

func TestReadMakesHeadersUnique(t *testing.T) {
	table := readTable(t, "email,,email,city\na,b,c,d")
	assert.Equal(t, []string{"email", "Column 2", "email (2)", "city"}, table.Headers)
}

func TestReadRefusesAFileWithAMessageThatNamesTheCause(t *testing.T) {
	for expectedMessage, content := range map[string]string{
		"more than 100 rows": "lastName\n" + strings.Repeat("Berg\n", 101),
		"Line 3":             "lastName,city\nBerg,Delft\n\"Vos,Gouda\nSmit,Ede\n",
		"no rows":            "lastName,city\n",
		"old .xls format":    "\xD0\xCF\x11\xE0\xA1\xB1",
		"damaged":            "PK\x03\x04broken",
		"isn't a CSV":        "GIF89a\x00\x00",
	} {
		t.Run(expectedMessage, func(t *testing.T) {
			_, err := spreadsheet.Read([]byte(content), readOptions)
			var fileError *spreadsheet.FileError
			require.ErrorAs(t, err, &fileError)
			assert.Contains(t, fileError.Message, expectedMessage)
		})
	}
}

func TestReadRefusesAWorkbookThatExpandsPastTheLimit(t *testing.T) {
	var content bytes.Buffer
	archive := zip.NewWriter(&content)
	_, err := archive.CreateRaw(&zip.FileHeader{Name: "xl/worksheets/sheet1.xml", UncompressedSize64: spreadsheet.MaxExpandedBytes + 1})
	require.NoError(t, err)
	require.NoError(t, archive.Close())

	_, err = spreadsheet.Read(content.Bytes(), readOptions)
	assert.ErrorContains(t, err, "unpacks to more than 64 MB")
}

func readWorkbookRow(t *testing.T, values ...any) *spreadsheet.Table {
	t.Helper()
	workbook := excelize.NewFile()
	require.NoError(t, workbook.SetCellValue("Sheet1", "A1", "Instructions"))
	_, err := workbook.NewSheet("People")
	require.NoError(t, err)
	require.NoError(t, workbook.SetSheetRow("People", "A1", &[]string{"email", "city"}))
	require.NoError(t, workbook.SetSheetRow("People", "A2", &values))
	content, err := workbook.WriteToBuffer()
	require.NoError(t, err)
	return readTable(t, content.String())
}

func TestReadSelectsTheSheetWithKnownHeaders(t *testing.T) {
	assert.Equal(t, "People", readWorkbookRow(t, "a").SheetName)
}

func TestReadKeepsEveryDigitOfALongNumericCell(t *testing.T) {
	assert.Equal(t, "4935155501020", readWorkbookRow(t, 4935155501020).Rows[0].Cell(0))
}

func TestOnlyATextCellOfAWorkbookIsAnAmbiguousNumber(t *testing.T) {
	table := readWorkbookRow(t, 1.255, "1.255")
	_, numericCellValue := table.DetectDecimalSeparator(0)
	_, textCellValue := table.DetectDecimalSeparator(1)
	assert.Empty(t, numericCellValue)
	assert.Equal(t, "1.255", textCellValue)
}

func TestParseDateReadsADateCell(t *testing.T) {
	expected := time.Date(2027, 3, 4, 0, 0, 0, 0, time.UTC)
	table := readWorkbookRow(t, expected)
	actual, err := table.ParseDate(table.Rows[0], 0, spreadsheet.DayFirst)
	require.NoError(t, err)
	assert.Equal(t, expected, actual)
}

func TestReadKeepsTheDisplayedZerosOfNumbersBetweenTextAndEmptyRows(t *testing.T) {
	workbook := excelize.NewFile()
	styleID, err := workbook.NewStyle(&excelize.Style{CustomNumFmt: new("00000")})
	require.NoError(t, err)
	require.NoError(t, workbook.SetColStyle("Sheet1", "A", styleID))
	for cellName, value := range map[string]any{"A2": "city", "A3": 1067, "A5": "Ede", "A8": 2134, "A9": 501, "A11": "Urk", "A12": 7} {
		require.NoError(t, workbook.SetCellValue("Sheet1", cellName, value))
	}
	content, err := workbook.WriteToBuffer()
	require.NoError(t, err)

	actual := map[int]string{}
	for _, row := range readTable(t, content.String()).Rows {
		actual[row.Number] = row.Cell(0)
	}

	assert.Equal(t, map[int]string{3: "01067", 5: "Ede", 8: "02134", 9: "00501", 11: "Urk", 12: "00007"}, actual)
}
