package pdf_test

import (
	"bytes"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"entente/server/internal/pdf"
	"entente/server/internal/pdf/pdftest"
)

func renderLabels(t *testing.T, sheetCode string, startIndex int, texts ...string) [][]pdftest.TextRun {
	t.Helper()
	labels := pdf.NewLabels("Labels", pdf.LabelSheets[sheetCode], startIndex)
	for _, text := range texts {
		labels.Add(text)
	}
	var content bytes.Buffer
	require.NoError(t, labels.Write(&content))
	return pdftest.ExtractPositions(t, content.Bytes())
}

func measureRun(run pdftest.TextRun) float64 {
	document := pdf.NewDocument(pdf.PageSizeA4)
	document.SetFontSize(run.FontSize)
	return document.GetStringWidth(run.Text)
}

func TestFirstAndLastLabelOfEachSheetAreInPosition(t *testing.T) {
	t.Parallel()
	// The baseline of one centred line is 1.16 mm below the middle of its label.
	for sheetCode, expected := range map[string]struct {
		labelCount                   int
		firstX, firstY, lastX, lastY float64
	}{
		"L7160": {21, 10.20, 35.36, 142.28, 263.96},
		"L7163": {14, 7.67, 35.36, 109.27, 263.96},
		"L7159": {24, 9.46, 31.15, 142.54, 268.17},
		"5160":  {30, 7.78, 26.56, 147.48, 255.16},
		"5163":  {10, 6.96, 39.26, 113.32, 242.46},
	} {
		pages := renderLabels(t, sheetCode, 0, strings.Fields(strings.Repeat("Berg ", expected.labelCount))...)

		require.Len(t, pages, 1, sheetCode)
		first, last := pages[0][0], pages[0][expected.labelCount-1]
		assert.InDeltaSlice(t, []float64{expected.firstX, expected.firstY, expected.lastX, expected.lastY},
			[]float64{first.X, first.Y, last.X, last.Y}, 0.05, sheetCode)
	}
}

func TestStartIndexAppliesToTheFirstSheetOnly(t *testing.T) {
	t.Parallel()
	pages := renderLabels(t, "L7160", 20, "Berg", "Smit")

	require.Len(t, pages, 2)
	assert.InDeltaSlice(t, []float64{142.28, 263.96, 10.20, 35.36},
		[]float64{pages[0][0].X, pages[0][0].Y, pages[1][0].X, pages[1][0].Y}, 0.05)
}

func TestAccentsAnEmojiAndALongCompanyStayInsideTheSmallestLabel(t *testing.T) {
	t.Parallel()
	company := "Internationale Maatschappij voor Scheepsbouw en Werktuigkunde Noord BV"
	runs := renderLabels(t, "5160", 0, company+"\nŞule Żółć 🎉\nKade 1\n3011 AA Rotterdam")[0]

	require.Len(t, runs, 5)
	assert.Equal(t, company, runs[0].Text+" "+runs[1].Text)
	assert.Equal(t, "Şule Żółć", runs[2].Text)
	assert.Equal(t, "3011 AA Rotterdam", runs[4].Text)
	for _, run := range runs {
		assert.LessOrEqual(t, run.X+measureRun(run), 4.78+66.68-3, run.Text)
		assert.InDelta(t, 25.4, run.Y, 25.4/2-3, run.Text)
	}
}

func TestSlightlyLongLineShrinksInsteadOfWrapping(t *testing.T) {
	t.Parallel()
	runs := renderLabels(t, "L7160", 0, "Burgemeester van Walsumweg 1042 bis\nRotterdam")[0]

	require.Len(t, runs, 2)
	assert.Less(t, runs[0].FontSize, 11.0)
}

func TestOverfullLabelKeepsItsFirstAndLastLines(t *testing.T) {
	t.Parallel()
	runs := renderLabels(t, "5160", 0, "Berg\n"+strings.Repeat("Department\n", 20)+"Rotterdam")[0]

	require.Len(t, runs, 7)
	assert.Equal(t, []string{"Berg", "Rotterdam"}, []string{runs[0].Text, runs[6].Text})
}
