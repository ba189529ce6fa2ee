// Package spreadsheet reads and writes CSV and XLSX tables. It has no database access.
package spreadsheet

import (
	"bytes"
	"fmt"
	"slices"
	"strings"

	"golang.org/x/text/language"
	"golang.org/x/text/message"
	"golang.org/x/text/unicode/norm"

	"entente/server/internal/textnorm"
	"entente/server/internal/ziplimit"
)

const (
	// MaxColumnCount is the largest number of columns that a table may have.
	MaxColumnCount = 256
	// headerSearchRowCount is the number of leading non-empty rows that can be the header.
	headerSearchRowCount = 20
	maxFooterRowCount    = 10
)

// compoundFileSignature starts an .xls file and a password-protected .xlsx file.
var compoundFileSignature = []byte{0xD0, 0xCF, 0x11, 0xE0}

// FileError reports a file that cannot be read as a table. Message is written for the user.
type FileError struct {
	Message string
}

func (fileError *FileError) Error() string { return fileError.Message }

// Row is one non-empty row of a table.
type Row struct {
	// Number is the one-based row number that a spreadsheet program shows.
	Number int
	// Cells holds the trimmed text of each cell, without trailing empty cells.
	Cells []string
	// StoredNumbers holds, by column index, the stored value of numeric XLSX cells.
	StoredNumbers map[int]string
}

// Cell returns the text at columnIndex, which is empty past the end of the row.
func (row Row) Cell(columnIndex int) string {
	if columnIndex >= len(row.Cells) {
		return ""
	}
	return row.Cells[columnIndex]
}

// Table is the header and the data rows of a file.
type Table struct {
	// Headers are non-empty and unique.
	Headers         []string
	HeaderRowNumber int
	Rows            []Row
	// FooterRows are the trailing notes of a report, which are not part of Rows.
	FooterRows []Row
	// Encoding is the text encoding of a CSV file.
	Encoding string
	// SheetName is the XLSX sheet that was read, and SheetNames are all visible sheets.
	SheetName  string
	SheetNames []string

	uses1904Dates bool
}

// ReadOptions controls Read.
type ReadOptions struct {
	// MaxRowCount is the largest accepted number of data rows.
	MaxRowCount int
	// IsKnownHeader recognises column names, which locates the header under title rows.
	IsKnownHeader func(text string) bool
	// Encoding overrides the detected encoding of a CSV file.
	Encoding string
	// SheetName selects an XLSX sheet. The default is the sheet with the most known headers.
	SheetName string
}

// Read parses content as XLSX or CSV, by its signature. A fault of the file is a *FileError.
func Read(content []byte, options ReadOptions) (*Table, error) {
	switch {
	case ziplimit.HasSignature(content):
		return readXLSX(content, options)
	case bytes.HasPrefix(content, compoundFileSignature):
		return nil, &FileError{"This workbook has a password or the old .xls format. Save it as .xlsx without a password and try again."}
	default:
		return readCSV(content, options)
	}
}

// NewRowLimitError returns the error for a file with more than maxRowCount rows.
func NewRowLimitError(maxRowCount int) *FileError {
	printer := message.NewPrinter(language.English)
	return &FileError{printer.Sprintf("This file has more than %d rows. Split it and import each part.", maxRowCount)}
}

// getReadLimit returns the row count at which a reader can stop, because the table is too long.
func (options ReadOptions) getReadLimit() int {
	return options.MaxRowCount + headerSearchRowCount + maxFooterRowCount + 1
}

func newRow(number int, cells []string) Row {
	cellCount := 0
	for index, cell := range cells {
		cells[index] = norm.NFC.String(strings.TrimSpace(strings.ReplaceAll(cell, "\x00", "")))
		if cells[index] != "" {
			cellCount = index + 1
		}
	}
	return Row{Number: number, Cells: slices.Clone(cells[:cellCount])}
}

func buildTable(rows []Row, options ReadOptions) (*Table, error) {
	if len(rows) < 2 {
		return nil, &FileError{"This file has no rows to import. It needs a row of column names with the data under it."}
	}
	headerIndex, _ := findHeader(rows, options.IsKnownHeader)
	header := rows[headerIndex]
	if len(header.Cells) > MaxColumnCount {
		return nil, &FileError{fmt.Sprintf("This file has more than %d columns. Remove the ones you don't need.", MaxColumnCount)}
	}
	// Paginated reports and concatenated exports repeat their header.
	dataRows := slices.DeleteFunc(rows[headerIndex+1:], func(row Row) bool { return slices.Equal(row.Cells, header.Cells) })
	footerIndex := findFooter(dataRows, len(header.Cells))
	if footerIndex > options.MaxRowCount {
		return nil, NewRowLimitError(options.MaxRowCount)
	}
	return &Table{
		Headers:         buildHeaders(header.Cells),
		HeaderRowNumber: header.Number,
		Rows:            dataRows[:footerIndex],
		FooterRows:      dataRows[footerIndex:],
	}, nil
}

// findHeader returns the index of the leading row with the most known headers, and that count.
// Without any known header it is the first row that fills more than half of the widest row.
func findHeader(rows []Row, isKnownHeader func(string) bool) (headerIndex, knownCount int) {
	candidates := rows[:min(len(rows), headerSearchRowCount)]
	maxFilledCount := 0
	for index, row := range candidates {
		maxFilledCount = max(maxFilledCount, countCells(row, isFilled))
		if count := countCells(row, isKnownHeader); count > knownCount {
			headerIndex, knownCount = index, count
		}
	}
	if knownCount > 1 {
		return headerIndex, knownCount
	}
	// A single known word can be a title ("Contact") or a value, so the width decides.
	return slices.IndexFunc(candidates, func(row Row) bool { return 2*countCells(row, isFilled) > maxFilledCount }), knownCount
}

// findFooter returns the index of the first footer row: one of the trailing single-cell rows that
// an empty row separates from the data. It returns len(rows) when there is no footer.
func findFooter(rows []Row, columnCount int) int {
	footerIndex := len(rows)
	if columnCount < 3 {
		return footerIndex
	}
	for index := len(rows) - 1; index > 0 && len(rows)-index <= maxFooterRowCount && len(rows[index].Cells) == 1; index-- {
		if rows[index].Number > rows[index-1].Number+1 {
			footerIndex = index
		}
	}
	return footerIndex
}

func buildHeaders(cells []string) []string {
	headers := make([]string, 0, len(cells))
	for index, cell := range cells {
		baseName := textnorm.CollapseSpace(cell)
		if baseName == "" {
			baseName = fmt.Sprintf("Column %d", index+1)
		}
		header := baseName
		for occurrence := 2; slices.Contains(headers, header); occurrence++ {
			header = fmt.Sprintf("%s (%d)", baseName, occurrence)
		}
		headers = append(headers, header)
	}
	return headers
}

func isFilled(cell string) bool { return cell != "" }

func countCells(row Row, matches func(string) bool) int {
	count := 0
	for _, cell := range row.Cells {
		if cell != "" && matches(cell) {
			count++
		}
	}
	return count
}
