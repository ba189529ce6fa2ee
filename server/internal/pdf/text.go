package pdf

import (
	"fmt"
	"slices"
	"strings"
	"sync"
	"unicode"

	"github.com/jung-kurt/gofpdf"
	"golang.org/x/image/font/sfnt"
	"golang.org/x/text/unicode/norm"

	"entente/server/internal/textnorm"
)

// maximumRune is the last code point that gofpdf accepts; a higher one fails the whole document.
const maximumRune = 0xFFFF

var getParsedFont = sync.OnceValue(func() *sfnt.Font {
	font, err := sfnt.Parse(regularFont)
	if err != nil {
		panic(fmt.Errorf("parse embedded font: %w", err))
	}
	return font
})

func hasGlyph(character rune) bool {
	if character > maximumRune || unicode.Is(unicode.C, character) {
		return false
	}
	if character <= unicode.MaxASCII {
		return true
	}
	// The font has Devanagari glyphs, but gofpdf does no shaping and would misspell the words.
	if unicode.Is(unicode.Devanagari, character) {
		return false
	}
	glyphIndex, err := getParsedFont().GlyphIndex(nil, character)
	return err == nil && glyphIndex != 0
}

// isSignificant reports whether removing character can change the meaning of a text, as it does in
// "≤ 5 days". Emoji and other pictographs are not significant.
func isSignificant(character rune) bool {
	return unicode.In(character, unicode.Letter, unicode.Number, unicode.Punct, unicode.Sm, unicode.Sc)
}

// FindUnsupportedCharacters returns the distinct letters, digits, punctuation marks and mathematical or
// currency signs of text that FontFamily cannot draw.
func FindUnsupportedCharacters(text string) []rune {
	var characters []rune
	for _, character := range norm.NFC.String(text) {
		if isSignificant(character) && !hasGlyph(character) && !slices.Contains(characters, character) {
			characters = append(characters, character)
		}
	}
	return characters
}

// SanitizeText returns text with only line feeds and characters that FontFamily can draw. One that
// FindUnsupportedCharacters reports becomes "?", so callers check first; any other, such as an emoji,
// is removed.
func SanitizeText(text string) string {
	return strings.Map(func(character rune) rune {
		switch {
		case character == '\n' || hasGlyph(character):
			return character
		case character == '\t' || unicode.Is(unicode.Zs, character):
			return ' '
		case isSignificant(character):
			return '?'
		default:
			return -1
		}
	}, norm.NFC.String(text))
}

// WrapText sanitizes text and splits it into lines no wider than width in the document's current
// font. Line feeds are kept, and a word wider than width is split. Empty text has no lines.
func WrapText(document *gofpdf.Fpdf, text string, width float64) []string {
	var lines []string
	for paragraph := range strings.Lines(strings.TrimSpace(SanitizeText(text))) {
		lines = append(lines, wrapParagraph(document, paragraph, width)...)
	}
	return lines
}

func wrapParagraph(document *gofpdf.Fpdf, paragraph string, width float64) []string {
	var lines []string
	line := ""
	for _, word := range strings.Fields(paragraph) {
		if line != "" && document.GetStringWidth(line+" "+word) <= width {
			line += " " + word
			continue
		}
		if line != "" {
			lines = append(lines, line)
		}
		line = ""
		for _, character := range word {
			if line != "" && document.GetStringWidth(line+string(character)) > width {
				lines = append(lines, line)
				line = ""
			}
			line += string(character)
		}
	}
	return append(lines, line)
}

// TruncateText sanitizes text and shortens it to one line no wider than width in the document's
// current font, ending in an ellipsis when characters were removed.
func TruncateText(document *gofpdf.Fpdf, text string, width float64) string {
	line := textnorm.CollapseSpace(SanitizeText(text))
	if document.GetStringWidth(line) <= width {
		return line
	}
	characters := []rune(line)
	for len(characters) > 0 && document.GetStringWidth(string(characters)+"…") > width {
		characters = characters[:len(characters)-1]
	}
	return strings.TrimSpace(string(characters)) + "…"
}
