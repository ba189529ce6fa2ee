package pdf_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"entente/server/internal/pdf"
)

func TestSanitizeText(t *testing.T) {
	cases := map[string]struct{ text, expected string }{
		"keeps Latin, Greek and Cyrillic": {"Şule Żółć Ωμέγα Иван", "Şule Żółć Ωμέγα Иван"},
		"removes emoji":                   {"Launch🚀❤️", "Launch"},
		"marks letters without a glyph":   {"Kade 東京", "Kade ??"},
		"keeps an ideographic space":      {"Kade\u3000Systems", "Kade Systems"},
		"composes accents":                {"Bru\u0302le\u0301", "Brûlé"},
		"keeps only the line feed":        {"one\r\ntwo\tthree", "one\ntwo three"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, pdf.SanitizeText(testCase.text))
		})
	}
}

func TestFindUnsupportedCharactersListsEachOnce(t *testing.T) {
	assert.Equal(t, []rune("東京"), pdf.FindUnsupportedCharacters("Żółć 東京 東 🚀"))
}

func TestSignsWithoutAGlyphAreUnsupported(t *testing.T) {
	assert.Equal(t, []rune("≤฿٥"), pdf.FindUnsupportedCharacters("≤ 5 × €2 ± ½ – “฿” ٥ ✔️"))
}

func TestScriptThatNeedsShapingIsUnsupported(t *testing.T) {
	assert.Equal(t, []rune("कमल"), pdf.FindUnsupportedCharacters("कमल"))
}

func TestWrapTextKeepsBlankLines(t *testing.T) {
	actual := pdf.WrapText(pdf.NewDocument(pdf.PageSizeA4), "one\n\ntwo", 100)

	assert.Equal(t, []string{"one", "", "two"}, actual)
}

func TestWrappedLinesFitTheWidth(t *testing.T) {
	document := pdf.NewDocument(pdf.PageSizeA4)
	rapid.Check(t, func(t *rapid.T) {
		for _, line := range pdf.WrapText(document, rapid.StringN(0, 200, -1).Draw(t, "text"), 20) {
			assert.LessOrEqual(t, document.GetStringWidth(line), 20.0)
		}
	})
}

func TestTruncateTextEndsInEllipsis(t *testing.T) {
	actual := pdf.TruncateText(pdf.NewDocument(pdf.PageSizeA4), strings.Repeat("W", 70), 20)

	assert.Equal(t, "WWWWW…", actual)
}
