package spreadsheet

import (
	"archive/zip"
	"errors"
	"fmt"
	"io"
	"iter"
	"strconv"
	"strings"
	"time"
	"unicode/utf16"
	"unicode/utf8"

	"github.com/shopspring/decimal"
	"github.com/xuri/excelize/v2"

	"entente/server/internal/memorygate"
	"entente/server/internal/textnorm"
)

const (
	// widthSampleRowCount rows are buffered, because column widths precede the rows in the file.
	widthSampleRowCount = 200
	minColumnWidth      = 10
	maxColumnWidth      = 48
	// columnPadding leaves room for the filter button and for digit grouping.
	columnPadding  = 4
	dateTimeLayout = "2006-01-02 15:04"
	// LargeSheetRowCount is the row count from which a workbook holds the memory gate: excelize
	// buffers the first 16 MiB of a sheet before it switches to a temporary file.
	LargeSheetRowCount = 2000
)

// builtInNumberFormats are the ECMA-376 format ids, which follow the locale of the reader.
var builtInNumberFormats = map[CellType]int{
	TypeText: 49, TypeNumber: 0, TypeMoney: 4, TypePercent: 9, TypeDate: 14, TypeDateTime: 22,
}

var sheetNameCleaner = strings.NewReplacer(":", " ", `\`, " ", "/", " ", "?", " ", "*", " ", "[", "(", "]", ")", "'", "’")

// writeXLSX releases the memory gate once the workbook is unreachable, so that its buffer is freed.
func writeXLSX(output io.Writer, sheet Sheet) error {
	release := func() {}
	defer func() { release() }()
	return writeWorkbook(output, sheet, func() { release = memorygate.Acquire() })
}

func writeWorkbook(output io.Writer, sheet Sheet, onLargeSheet func()) (err error) {
	workbook := excelize.NewFile()
	defer func() { err = errors.Join(err, workbook.Close()) }()

	nextRow, stopRows := iter.Pull2(sheet.Rows)
	defer stopRows()
	var sampleRows [][]string
	for len(sampleRows) < widthSampleRowCount {
		row, err, hasRow := nextRow()
		if err != nil {
			return err
		}
		if !hasRow {
			break
		}
		sampleRows = append(sampleRows, append([]string(nil), row...))
	}

	stream, styleIDs, err := startSheet(workbook, sheet, sampleRows)
	if err != nil {
		return fmt.Errorf("start sheet %q: %w", sheet.Name, err)
	}
	rowNumber := 1
	cells := make([]any, len(sheet.Columns))
	writeRow := func(row []string) error {
		for index, column := range sheet.Columns {
			cells[index] = nil
			if row[index] != "" {
				cells[index] = excelize.Cell{StyleID: styleIDs[index], Value: convertCell(row[index], column.Type)}
			}
		}
		rowNumber++
		return stream.SetRow("A"+strconv.Itoa(rowNumber), cells)
	}
	for _, row := range sampleRows {
		if err := writeRow(row); err != nil {
			return fmt.Errorf("write row %d: %w", rowNumber, err)
		}
	}
	for row, err, hasRow := nextRow(); hasRow; row, err, hasRow = nextRow() {
		if err != nil {
			return err
		}
		if rowNumber == LargeSheetRowCount {
			onLargeSheet()
		}
		if err := writeRow(row); err != nil {
			return fmt.Errorf("write row %d: %w", rowNumber, err)
		}
	}
	if err := stream.Flush(); err != nil {
		return fmt.Errorf("flush sheet %q: %w", sheet.Name, err)
	}
	// The default ZIP writer collects the whole archive in memory before it writes to output.
	workbook.SetZipWriter(func(io.Writer) excelize.ZipWriter { return zip.NewWriter(output) })
	return workbook.Write(io.Discard)
}

// startSheet writes everything above the first data row and returns the style id of each column.
func startSheet(workbook *excelize.File, sheet Sheet, sampleRows [][]string) (*excelize.StreamWriter, []int, error) {
	sheetName := buildSheetName(sheet.Name)
	if err := workbook.SetSheetName("Sheet1", sheetName); err != nil {
		return nil, nil, err
	}
	lastHeaderCell, err := excelize.CoordinatesToCellName(len(sheet.Columns), 1)
	if err != nil {
		return nil, nil, err
	}
	if err := workbook.AutoFilter(sheetName, "A1:"+lastHeaderCell, nil); err != nil {
		return nil, nil, err
	}
	stream, err := workbook.NewStreamWriter(sheetName)
	if err != nil {
		return nil, nil, err
	}
	headerStyleID, err := workbook.NewStyle(&excelize.Style{
		Font:      &excelize.Font{Family: "Calibri", Size: 11, Bold: true, Color: "FFFFFF"},
		Fill:      excelize.Fill{Type: "pattern", Pattern: 1, Color: []string{"6430D8"}},
		Alignment: &excelize.Alignment{Vertical: "center"},
	})
	if err != nil {
		return nil, nil, err
	}

	styleIDs := make([]int, len(sheet.Columns))
	headerCells := make([]any, len(sheet.Columns))
	for index, column := range sheet.Columns {
		if styleIDs[index], err = workbook.NewStyle(&excelize.Style{NumFmt: builtInNumberFormats[column.Type]}); err != nil {
			return nil, nil, err
		}
		// The column style keeps a postcode that is typed into an empty cell as text.
		styleErr := stream.SetColStyle(index+1, index+1, styleIDs[index])
		widthErr := stream.SetColWidth(index+1, index+1, calculateColumnWidth(column.Header, sampleRows, index))
		if err := errors.Join(styleErr, widthErr); err != nil {
			return nil, nil, err
		}
		headerCells[index] = excelize.Cell{StyleID: headerStyleID, Value: column.Header}
	}
	if err := stream.SetPanes(&excelize.Panes{Freeze: true, YSplit: 1, TopLeftCell: "A2", ActivePane: "bottomLeft"}); err != nil {
		return nil, nil, err
	}
	return stream, styleIDs, stream.SetRow("A1", headerCells, excelize.RowOpts{Height: 22})
}

func buildSheetName(name string) string {
	characters := []rune(textnorm.CollapseSpace(sheetNameCleaner.Replace(name)))
	if len(characters) == 0 {
		return "Export"
	}
	// The limit counts UTF-16 code units, of which a character can take two.
	for length := min(len(characters), excelize.MaxSheetNameLength); ; length-- {
		if len(utf16.Encode(characters[:length])) <= excelize.MaxSheetNameLength {
			return string(characters[:length])
		}
	}
}

func calculateColumnWidth(header string, sampleRows [][]string, columnIndex int) float64 {
	width := utf8.RuneCountInString(header)
	for _, row := range sampleRows {
		width = max(width, utf8.RuneCountInString(row[columnIndex]))
	}
	return float64(min(max(width+columnPadding, minColumnWidth), maxColumnWidth))
}

// convertCell returns the typed value of text. Text that is not of cellType stays text, as the
// word "Total" does in a date column of a report.
func convertCell(text string, cellType CellType) any {
	switch cellType {
	case TypeNumber, TypeMoney, TypePercent:
		if number, err := decimal.NewFromString(text); err == nil {
			if cellType == TypePercent {
				number = number.Shift(-2)
			}
			return number.InexactFloat64()
		}
	case TypeDate:
		if date, err := time.Parse(time.DateOnly, text); err == nil {
			return date
		}
	case TypeDateTime:
		if instant, err := time.Parse(dateTimeLayout, text); err == nil {
			return instant
		}
	case TypeText:
	}
	return text
}
