package pdftest

import (
	"regexp"
	"strconv"
	"testing"

	"github.com/stretchr/testify/require"
)

const millimetresPerPoint = 25.4 / 72

var (
	mediaBoxPattern = regexp.MustCompile(`/MediaBox \[0 0 [\d.]+ ([\d.]+)\]`)
	runPattern      = regexp.MustCompile(`(?s)([\d.]+) Tf|BT ([\d.]+) ([\d.]+) (Td \((?:\\.|[^\\)])*\) ?Tj)`)
)

// TextRun is a piece of text with the start of its baseline, in millimetres from the top left
// corner of the page. FontSize is in points.
type TextRun struct {
	Text     string
	X, Y     float64
	FontSize float64
}

// ExtractPositions is ExtractPages with the position and size of each text run.
func ExtractPositions(t testing.TB, content []byte) [][]TextRun {
	t.Helper()
	parseNumber := func(text []byte) float64 {
		number, err := strconv.ParseFloat(string(text), 64)
		require.NoError(t, err)
		return number
	}
	pageHeight := parseNumber(mediaBoxPattern.FindSubmatch(content)[1])

	var pages [][]TextRun
	for _, stream := range extractPageStreams(t, content) {
		var runs []TextRun
		var fontSize float64
		for _, match := range runPattern.FindAllSubmatch(stream, -1) {
			if match[1] != nil {
				fontSize = parseNumber(match[1])
				continue
			}
			runs = append(runs, TextRun{
				Text:     extractTextRuns(t, match[4])[0],
				X:        parseNumber(match[2]) * millimetresPerPoint,
				Y:        (pageHeight - parseNumber(match[3])) * millimetresPerPoint,
				FontSize: fontSize,
			})
		}
		pages = append(pages, runs)
	}
	return pages
}
