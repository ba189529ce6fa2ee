package pdf

import (
	"slices"
	"strings"

	"github.com/jung-kurt/gofpdf"
)

// Font sizes in points.
const (
	// A long line first shrinks its address to wrappingFontSize, and only then wraps.
	wrappingFontSize = 8.5
	minimumFontSize  = 6.0
	fontSizeStep     = 0.5
)

const (
	millimetresPerPoint = 25.4 / 72
	addressLineSpacing  = 1.25
)

// rectangle is an area of a page, in millimetres from its top left corner.
type rectangle struct {
	x, y, width, height float64
}

// fittedAddress holds sanitized lines that fit their rectangle at fontSize.
type fittedAddress struct {
	lines    []string
	fontSize float64
}

func (address fittedAddress) getLineHeight() float64 {
	return address.fontSize * millimetresPerPoint * addressLineSpacing
}

func (address fittedAddress) getHeight() float64 {
	return float64(len(address.lines)) * address.getLineHeight()
}

// SplitAddressLines returns the lines of text that have something to draw.
func SplitAddressLines(text string) []string {
	var lines []string
	for line := range strings.Lines(SanitizeText(text)) {
		if words := strings.Fields(line); len(words) > 0 {
			lines = append(lines, strings.Join(words, " "))
		}
	}
	return lines
}

// fitAddress returns text at the largest size, up to maximumFontSize, at which it fits in area.
func fitAddress(document *gofpdf.Fpdf, text string, area rectangle, maximumFontSize float64) fittedAddress {
	lines := SplitAddressLines(text)
	for fontSize := maximumFontSize; fontSize >= minimumFontSize; fontSize -= fontSizeStep {
		document.SetFontSize(fontSize)
		address := fittedAddress{fontSize: fontSize}
		for _, line := range lines {
			address.lines = append(address.lines, wrapParagraph(document, line, area.width)...)
		}
		isWrapped := len(address.lines) > len(lines)
		if address.getHeight() <= area.height && (!isWrapped || fontSize <= wrappingFontSize) {
			return address
		}
	}
	return truncateAddress(document, lines, area)
}

// truncateAddress shortens each line and removes those after the first until the rest fit, because
// the last lines are the ones that the post needs.
func truncateAddress(document *gofpdf.Fpdf, lines []string, area rectangle) fittedAddress {
	document.SetFontSize(minimumFontSize)
	address := fittedAddress{fontSize: minimumFontSize}
	if excessCount := len(lines) - int(area.height/address.getLineHeight()); excessCount > 0 {
		lines = slices.Delete(lines, 1, 1+excessCount)
	}
	for _, line := range lines {
		address.lines = append(address.lines, TruncateText(document, line, area.width))
	}
	return address
}

// drawAddress draws address with its top left corner at (x, y).
func drawAddress(document *gofpdf.Fpdf, address fittedAddress, x, y float64) {
	document.SetFontSize(address.fontSize)
	for _, line := range address.lines {
		drawTextRun(document, line, x, y, address.getLineHeight())
		y += address.getLineHeight()
	}
}

// drawTextRun draws sanitized text, centred vertically in a line whose top left corner is (x, y).
func drawTextRun(document *gofpdf.Fpdf, text string, x, y, lineHeight float64) {
	document.SetXY(x, y)
	document.CellFormat(0, lineHeight, text, "", 0, "L", false, 0, "")
}
