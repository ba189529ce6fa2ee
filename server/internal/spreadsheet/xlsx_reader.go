package spreadsheet

import (
	"bytes"
	"errors"
	"fmt"
	"regexp"
	"slices"
	"strings"

	"github.com/xuri/excelize/v2"

	"entente/server/internal/ziplimit"
)

// MaxExpandedBytes is the largest size to which an XLSX file may expand.
const MaxExpandedBytes = 64 << 20

var (
	errUnreadableWorkbook = &FileError{"This file isn't an Excel workbook, or it is damaged. Save it as .xlsx or .csv and try again."}
	storedNumberPattern   = regexp.MustCompile(`^-?\d+(\.\d+)?([eE][-+]?\d{1,2})?$`)
)

func readXLSX(content []byte, options ReadOptions) (table *Table, err error) {
	if _, err := ziplimit.Open(content, MaxExpandedBytes); errors.Is(err, ziplimit.ErrTooLarge) {
		return nil, &FileError{fmt.Sprintf("This workbook unpacks to more than %d MB. Save only the rows you need and try again.", MaxExpandedBytes>>20)}
	}
	workbook, err := excelize.OpenReader(bytes.NewReader(content), excelize.Options{
		UnzipSizeLimit:   MaxExpandedBytes,
		ShortDatePattern: "yyyy-mm-dd",
	})
	if err != nil {
		return nil, errUnreadableWorkbook
	}
	defer func() { err = errors.Join(err, workbook.Close()) }()

	sheetNames := slices.DeleteFunc(workbook.GetSheetList(), func(name string) bool {
		isVisible, err := workbook.GetSheetVisible(name)
		return err != nil || !isVisible
	})
	sheetName := options.SheetName
	if !slices.Contains(sheetNames, sheetName) {
		sheetName = selectSheet(workbook, sheetNames, options.IsKnownHeader)
	}
	rows, err := readSheet(workbook, sheetName, options.getReadLimit())
	if err != nil {
		return nil, errUnreadableWorkbook
	}
	properties, err := workbook.GetWorkbookProps()
	if err != nil {
		return nil, errUnreadableWorkbook
	}
	if table, err = buildTable(rows, options); err != nil {
		return nil, err
	}
	table.SheetName, table.SheetNames = sheetName, sheetNames
	table.uses1904Dates = properties.Date1904 != nil && *properties.Date1904
	return table, nil
}

// selectSheet returns the first non-empty sheet with the most known headers.
func selectSheet(workbook *excelize.File, sheetNames []string, isKnownHeader func(string) bool) string {
	if len(sheetNames) == 0 {
		return ""
	}
	bestName, bestCount := sheetNames[0], -1
	for _, name := range sheetNames {
		rows, err := readSheet(workbook, name, headerSearchRowCount)
		// A chart sheet has no rows to read.
		if err != nil || len(rows) == 0 {
			continue
		}
		if _, knownCount := findHeader(rows, isKnownHeader); knownCount > bestCount {
			bestName, bestCount = name, knownCount
		}
	}
	return bestName
}

// readSheet iterates the sheet twice in step: the displayed text keeps the leading zeros of a
// formatted postcode, and the stored value keeps the precision of an amount or a date.
func readSheet(workbook *excelize.File, sheetName string, maxRowCount int) (rows []Row, err error) {
	displayedRows, err := workbook.Rows(sheetName)
	if err != nil {
		return nil, fmt.Errorf("open sheet %q: %w", sheetName, err)
	}
	defer func() { err = errors.Join(err, displayedRows.Close()) }()
	storedRows, err := workbook.Rows(sheetName)
	if err != nil {
		return nil, fmt.Errorf("open sheet %q: %w", sheetName, err)
	}
	defer func() { err = errors.Join(err, storedRows.Close()) }()

	for rowNumber := 1; len(rows) < maxRowCount && displayedRows.Next() && storedRows.Next(); rowNumber++ {
		storedCells, err := storedRows.Columns(excelize.Options{RawCellValue: true})
		displayedCells := slices.Clone(storedCells)
		// Only numbers are displayed differently, and decoding a row is most of the time of a read.
		if err == nil && slices.ContainsFunc(storedCells, storedNumberPattern.MatchString) {
			displayedCells, err = displayedRows.Columns()
		}
		if err != nil {
			return nil, fmt.Errorf("read row %d of sheet %q: %w", rowNumber, sheetName, err)
		}
		row := newRow(rowNumber, displayedCells[:min(len(displayedCells), MaxColumnCount+1)])
		if len(row.Cells) == 0 {
			continue
		}
		for index, stored := range storedCells[:min(len(storedCells), len(row.Cells))] {
			if !isNumericCell(workbook, sheetName, row, index, stored) {
				continue
			}
			if row.StoredNumbers == nil {
				row.StoredNumbers = map[int]string{}
			}
			row.StoredNumbers[index] = stored
			// The General format shows a long number, such as a phone number, with an exponent.
			if strings.Contains(row.Cells[index], "E+") {
				row.Cells[index] = stored
			}
		}
		rows = append(rows, row)
	}
	return rows, storedRows.Error()
}

func isNumericCell(workbook *excelize.File, sheetName string, row Row, columnIndex int, stored string) bool {
	if !storedNumberPattern.MatchString(stored) {
		return false
	}
	if stored != row.Cells[columnIndex] || !ambiguousNumberPattern.MatchString(stored) {
		return true
	}
	// GetCellType loads the whole sheet, so it is called only for values such as 1.250, which
	// differ as a number and as text.
	cellName, err := excelize.CoordinatesToCellName(columnIndex+1, row.Number)
	if err != nil {
		return false
	}
	cellType, err := workbook.GetCellType(sheetName, cellName)
	return err == nil && (cellType == excelize.CellTypeNumber || cellType == excelize.CellTypeUnset)
}
