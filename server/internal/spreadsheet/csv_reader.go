package spreadsheet

import (
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"strings"

	"entente/server/internal/textdecode"
)

var (
	delimiters        = []rune{',', ';', '\t', '|'}
	lineEndNormalizer = strings.NewReplacer("\r\n", "\n", "\r", "\n")
)

func readCSV(content []byte, options ReadOptions) (*Table, error) {
	text, encoding, err := textdecode.Decode(content, options.Encoding)
	if err != nil {
		return nil, err
	}
	if strings.ContainsRune(text, 0) || strings.HasPrefix(text, "%PDF") {
		return nil, &FileError{"This isn't a CSV, Excel or vCard file."}
	}
	text = lineEndNormalizer.Replace(text)
	delimiter := detectDelimiter(text, options.IsKnownHeader)

	rows, err := parseCSV(text, delimiter, false, options.getReadLimit())
	// A quote inside an unquoted value is harmless. An unclosed quote would absorb the rows after
	// it, so only the first kind of error permits lazy quotes.
	if errors.Is(err, csv.ErrBareQuote) {
		rows, err = parseCSV(text, delimiter, true, options.getReadLimit())
	}
	if parseError, isParseError := errors.AsType[*csv.ParseError](err); isParseError {
		return nil, &FileError{fmt.Sprintf("Line %d has a quotation mark that isn't closed. Correct it and try again.", parseError.StartLine)}
	}
	if err != nil {
		return nil, err
	}
	table, err := buildTable(rows, options)
	if err != nil {
		return nil, err
	}
	table.Encoding = encoding
	return table, nil
}

// detectDelimiter returns the delimiter whose header has the most known names, then the most cells.
func detectDelimiter(text string, isKnownHeader func(string) bool) rune {
	bestDelimiter, bestScore := delimiters[0], 0
	for _, delimiter := range delimiters {
		rows, err := parseCSV(text, delimiter, true, headerSearchRowCount)
		if err != nil || len(rows) == 0 {
			continue
		}
		headerIndex, knownCount := findHeader(rows, isKnownHeader)
		if score := knownCount*MaxColumnCount + len(rows[headerIndex].Cells); score > bestScore {
			bestDelimiter, bestScore = delimiter, score
		}
	}
	return bestDelimiter
}

func parseCSV(text string, delimiter rune, allowsLazyQuotes bool, maxRowCount int) ([]Row, error) {
	reader := csv.NewReader(strings.NewReader(text))
	reader.Comma = delimiter
	reader.FieldsPerRecord = -1
	reader.LazyQuotes = allowsLazyQuotes
	reader.TrimLeadingSpace = delimiter != '\t'
	reader.ReuseRecord = true

	var rows []Row
	// Line breaks inside quoted cells advance the line number but not the row number.
	embeddedLineCount := 0
	for len(rows) < maxRowCount {
		cells, err := reader.Read()
		if errors.Is(err, io.EOF) {
			break
		}
		if err != nil {
			return nil, fmt.Errorf("parse CSV with delimiter %q: %w", delimiter, err)
		}
		lineNumber, _ := reader.FieldPos(0)
		rowNumber := lineNumber - embeddedLineCount
		for index, cell := range cells {
			embeddedLineCount += strings.Count(cell, "\n")
			cells[index] = unescapeFormula(cell)
		}
		if row := newRow(rowNumber, cells); len(row.Cells) > 0 {
			rows = append(rows, row)
		}
	}
	return rows, nil
}

// unescapeFormula reverses escapeFormula, and unwraps the ="01067" form that protects text in Excel.
func unescapeFormula(cell string) string {
	if len(cell) > 1 && cell[0] == '\'' && strings.IndexByte(formulaPrefixes, cell[1]) >= 0 {
		return cell[1:]
	}
	if len(cell) > 2 && strings.HasPrefix(cell, `="`) && strings.HasSuffix(cell, `"`) {
		return cell[2 : len(cell)-1]
	}
	return cell
}
