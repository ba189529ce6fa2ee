package pdf_test

import (
	"bytes"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"entente/server/internal/mergefield"
	"entente/server/internal/pdf"
	"entente/server/internal/pdf/pdftest"
)

func renderLetters(t *testing.T, letterhead pdf.Letterhead, contents ...pdf.Letter) [][]pdftest.TextRun {
	t.Helper()
	letters, err := pdf.NewLetters("Letters", letterhead)
	require.NoError(t, err)
	for _, letter := range contents {
		letters.Add(letter)
	}
	var content bytes.Buffer
	require.NoError(t, letters.Write(&content))
	return pdftest.ExtractPositions(t, content.Bytes())
}

func findRun(t *testing.T, runs []pdftest.TextRun, text string) pdftest.TextRun {
	t.Helper()
	index := slices.IndexFunc(runs, func(run pdftest.TextRun) bool { return run.Text == text })
	require.NotEqual(t, -1, index, "no text run %q in %v", text, runs)
	return runs[index]
}

func buildLetter(spans ...pdf.Span) pdf.Letter {
	return pdf.Letter{Address: "Anna Berg\nKade 1", Paragraphs: []pdf.Paragraph{{Spans: spans}}}
}

func TestLetterAddressIsInTheEnvelopeWindow(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		letterhead pdf.Letterhead
		expected   []float64
	}{
		"A4, left":  {pdf.Letterhead{}, []float64{25, 66.13}},
		"A4, right": {pdf.Letterhead{HasRightWindow: true}, []float64{115, 66.13}},
		"Letter":    {pdf.Letterhead{Address: mergefield.Address{Country: "US"}}, []float64{25, 63.43}},
	} {
		actual := findRun(t, renderLetters(t, testCase.letterhead, buildLetter())[0], "Anna Berg")
		assert.InDeltaSlice(t, testCase.expected, []float64{actual.X, actual.Y}, 0.05, name)
	}
}

func TestLongLetterContinuesOnANumberedPageBeforeTheNextLetter(t *testing.T) {
	t.Parallel()
	pages := renderLetters(t, pdf.Letterhead{Name: "Kade BV"}, buildLetter(pdf.Span{Text: strings.Repeat("Line\n", 40)}), buildLetter())

	require.Len(t, pages, 3)
	assert.Equal(t, []string{"Page 2", "Kade BV"}, []string{pages[1][0].Text, pages[2][0].Text})
}

func TestLetterTextWrapsInsideTheMarginsAndLosesNothing(t *testing.T) {
	t.Parallel()
	text := strings.Repeat("word ", 60) + strings.Repeat("x", 200)
	var actual string
	for _, run := range renderLetters(t, pdf.Letterhead{}, buildLetter(pdf.Span{Text: text}))[0] {
		if run.Y > 100 {
			assert.LessOrEqual(t, run.X+measureRun(run), 185.01)
			actual += run.Text
		}
	}
	assert.Equal(t, strings.ReplaceAll(text, " ", ""), strings.ReplaceAll(actual, " ", ""))
}

func TestBoldSpanContinuesItsLine(t *testing.T) {
	t.Parallel()
	runs := renderLetters(t, pdf.Letterhead{}, buildLetter(pdf.Span{Text: "Come on "}, pdf.Span{Text: "3 May", IsBold: true}))[0]

	plain, bold := findRun(t, runs, "Come on "), findRun(t, runs, "3 May")
	assert.InDeltaSlice(t, []float64{plain.X + measureRun(plain), plain.Y}, []float64{bold.X, bold.Y}, 0.05)
}
