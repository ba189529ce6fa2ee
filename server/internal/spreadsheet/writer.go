package spreadsheet

import (
	"encoding/csv"
	"fmt"
	"io"
	"iter"
	"regexp"
	"strings"
)

// Format is a file format that Write produces.
type Format string

// The output formats.
const (
	FormatXLSX Format = "xlsx"
	FormatCSV  Format = "csv"
)

// MIMEType returns the media type of the format.
func (format Format) MIMEType() string {
	if format == FormatCSV {
		return "text/csv; charset=utf-8"
	}
	return "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
}

// CellType is the type of every cell in a column.
type CellType string

// The cell types, with the text form that Write takes for each.
const (
	TypeText     CellType = "text"
	TypeNumber   CellType = "number"   // 1250.5
	TypeMoney    CellType = "money"    // 1250.50
	TypePercent  CellType = "percent"  // 40, for 40%
	TypeDate     CellType = "date"     // 2027-03-04
	TypeDateTime CellType = "dateTime" // 2027-03-04 09:30
)

// Column describes one output column.
type Column struct {
	Header string
	Type   CellType
}

// Sheet is a table to write. Rows yields one text per column; an empty text is an empty cell.
type Sheet struct {
	Name    string
	Columns []Column
	Rows    iter.Seq2[[]string, error]
}

// formulaPrefixes are the characters with which a spreadsheet program starts a formula in CSV.
const formulaPrefixes = "=+-@\t\r"

// literalPattern matches signed numbers and phone numbers, which hold no operator or function.
var literalPattern = regexp.MustCompile(`^[+-][\d .]+$`)

// Write streams sheet to output without holding its rows in memory. Large workbooks are written one
// at a time, so output must not be a network connection.
func Write(output io.Writer, format Format, sheet Sheet) error {
	if format == FormatCSV {
		return writeCSV(output, sheet)
	}
	return writeXLSX(output, sheet)
}

// IterateRows adapts rows that are already in memory to Sheet.Rows.
func IterateRows(rows [][]string) iter.Seq2[[]string, error] {
	return func(yield func([]string, error) bool) {
		for _, row := range rows {
			if !yield(row, nil) {
				return
			}
		}
	}
}

func writeCSV(output io.Writer, sheet Sheet) error {
	// Excel reads a CSV file as UTF-8 only when it has a byte-order mark.
	if _, err := io.WriteString(output, "\uFEFF"); err != nil {
		return fmt.Errorf("write byte-order mark: %w", err)
	}
	writer := csv.NewWriter(output)
	writer.UseCRLF = true
	cells := make([]string, len(sheet.Columns))
	for index, column := range sheet.Columns {
		cells[index] = escapeFormula(column.Header)
	}
	if err := writer.Write(cells); err != nil {
		return fmt.Errorf("write CSV header: %w", err)
	}
	for row, err := range sheet.Rows {
		if err != nil {
			return err
		}
		for index := range cells {
			cells[index] = escapeFormula(row[index])
		}
		if err := writer.Write(cells); err != nil {
			return fmt.Errorf("write CSV row: %w", err)
		}
	}
	writer.Flush()
	return writer.Error()
}

func escapeFormula(text string) string {
	if text != "" && strings.IndexByte(formulaPrefixes, text[0]) >= 0 && !literalPattern.MatchString(text) {
		return "'" + text
	}
	return text
}
