package pdf

import (
	"strings"
)

const bulletIndent = 5.0

// ParagraphKind tells how a paragraph is set.
type ParagraphKind int

// The values of ParagraphKind.
const (
	ParagraphPlain ParagraphKind = iota
	ParagraphHeading
	ParagraphBullet
)

// Span is a piece of text in one font.
type Span struct {
	Text   string
	IsBold bool
}

// Paragraph is text that starts on a new line. One without text is an empty line.
type Paragraph struct {
	Kind  ParagraphKind
	Spans []Span
}

// styledLine is one wrapped line.
type styledLine []Span

func (letters *Letters) drawParagraph(paragraph Paragraph) {
	page := letters.page
	x, width, reservedHeight := letterMargin, page.contentWidth, letterTextStyle.lineHeight
	switch paragraph.Kind {
	case ParagraphBullet:
		x, width = x+bulletIndent, width-bulletIndent
	case ParagraphHeading:
		// A heading stays with the text that follows it.
		reservedHeight *= 3
	default:
	}

	for index, line := range letters.wrapSpans(paragraph, width) {
		// An empty line never starts a page.
		if len(line) > 0 {
			letters.reserveHeight(reservedHeight)
		}
		if index == 0 && paragraph.Kind == ParagraphBullet {
			page.applyStyle(letterTextStyle)
			drawTextRun(page.document, "•", letterMargin, page.y, letterTextStyle.lineHeight)
		}
		spanX := x
		for _, span := range line {
			page.applyStyle(getSpanStyle(paragraph.Kind, span.IsBold))
			drawTextRun(page.document, span.Text, spanX, page.y, letterTextStyle.lineHeight)
			spanX += page.document.GetStringWidth(span.Text)
		}
		page.y += letterTextStyle.lineHeight
	}
}

func getSpanStyle(kind ParagraphKind, isBold bool) textStyle {
	style := letterTextStyle
	if isBold || kind == ParagraphHeading {
		style.fontStyle = BoldStyle
	}
	if kind == ParagraphHeading {
		style.fontSize = letterSubjectStyle.fontSize
	}
	return style
}

// styledCharacter is a character with its font and its measured width.
type styledCharacter struct {
	value  rune
	isBold bool
	width  float64
}

// wrapSpans breaks paragraph at line feeds and at the last space that fits in width. It splits a
// word that is wider than width.
func (letters *Letters) wrapSpans(paragraph Paragraph, width float64) []styledLine {
	characters := letters.measureCharacters(paragraph)
	var lines []styledLine
	startIndex, spaceIndex, lineWidth := 0, -1, 0.0
	for index := 0; index < len(characters); index++ {
		character := characters[index]
		if character.value == ' ' || character.value == '\n' {
			spaceIndex = index
		}
		lineWidth += character.width
		if character.value != '\n' && lineWidth <= width {
			continue
		}
		endIndex, nextIndex := index, index
		if spaceIndex >= startIndex {
			endIndex, nextIndex = spaceIndex, spaceIndex+1
		}
		lines = append(lines, joinCharacters(characters[startIndex:endIndex]))
		startIndex, index, lineWidth = nextIndex, nextIndex-1, 0
	}
	return append(lines, joinCharacters(characters[startIndex:]))
}

func (letters *Letters) measureCharacters(paragraph Paragraph) []styledCharacter {
	var characters []styledCharacter
	for _, span := range paragraph.Spans {
		letters.page.applyStyle(getSpanStyle(paragraph.Kind, span.IsBold))
		for _, value := range SanitizeText(span.Text) {
			characters = append(characters, styledCharacter{value, span.IsBold, letters.page.document.GetStringWidth(string(value))})
		}
	}
	return characters
}

func joinCharacters(characters []styledCharacter) styledLine {
	var line styledLine
	var text strings.Builder
	for index, character := range characters {
		text.WriteRune(character.value)
		if index == len(characters)-1 || characters[index+1].isBold != character.isBold {
			line = append(line, Span{text.String(), character.isBold})
			text.Reset()
		}
	}
	return line
}
