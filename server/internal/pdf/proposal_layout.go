package pdf

import (
	"image/color"

	"github.com/jung-kurt/gofpdf"
)

// Distances in millimetres.
const (
	pageMargin   = 20.0
	footerHeight = 24.0
)

var (
	textColor       = color.RGBA{R: 0x14, G: 0x12, B: 0x1C}
	secondaryColor  = color.RGBA{R: 0x55, G: 0x50, B: 0x68}
	accentColor     = color.RGBA{R: 0x64, G: 0x30, B: 0xD8}
	backgroundColor = color.RGBA{R: 0xF4, G: 0xF1, B: 0xFB}
	borderColor     = color.RGBA{R: 0xDD, G: 0xD8, B: 0xEA}
)

type textStyle struct {
	fontStyle  string
	fontSize   float64
	lineHeight float64
	color      color.RGBA
}

var (
	titleStyle     = textStyle{BoldStyle, 20, 9, textColor}
	headingStyle   = textStyle{BoldStyle, 11, 7, textColor}
	bodyStyle      = textStyle{RegularStyle, 9.5, 5, textColor}
	strongStyle    = textStyle{BoldStyle, 9.5, 5, textColor}
	captionStyle   = textStyle{RegularStyle, 8.5, 4.4, secondaryColor}
	labelStyle     = textStyle{BoldStyle, 8, 5, secondaryColor}
	highlightStyle = textStyle{BoldStyle, 11, 6, accentColor}
)

// layout draws blocks from the top of the page down and starts pages as they fill.
type layout struct {
	document *gofpdf.Fpdf
	// y is the top of the next block.
	y            float64
	contentWidth float64
	contentEndY  float64
}

func newLayout(pageSize PageSize) *layout {
	document := NewDocument(pageSize)
	document.SetAutoPageBreak(false, 0)
	pageWidth, pageHeight := document.GetPageSize()
	page := &layout{document: document, contentWidth: pageWidth - 2*pageMargin, contentEndY: pageHeight - footerHeight}
	page.addPage()
	return page
}

func (page *layout) addPage() {
	page.document.AddPage()
	page.y = pageMargin
}

func (page *layout) hasRoom(height float64) bool {
	return page.y+height <= page.contentEndY
}

func (page *layout) reserveHeight(height float64) {
	if !page.hasRoom(height) {
		page.addPage()
	}
}

func (page *layout) applyStyle(style textStyle) {
	page.document.SetFont(FontFamily, style.fontStyle, style.fontSize)
	page.document.SetTextColor(int(style.color.R), int(style.color.G), int(style.color.B))
}

func (page *layout) wrapText(text string, style textStyle, width float64) []string {
	page.applyStyle(style)
	return WrapText(page.document, text, width)
}

// textBox is a column on the page. alignment is "L" or "R".
type textBox struct {
	x, width  float64
	alignment string
}

func (page *layout) getContentBox(alignment string) textBox {
	return textBox{pageMargin, page.contentWidth, alignment}
}

// drawText draws text wrapped in box from y down, without a page break, and returns its bottom.
func (page *layout) drawText(text string, style textStyle, box textBox, y float64) float64 {
	for _, line := range page.wrapText(text, style, box.width) {
		page.document.SetXY(box.x, y)
		page.document.CellFormat(box.width, style.lineHeight, line, "", 0, box.alignment, false, 0, "")
		y += style.lineHeight
	}
	return y
}

// drawFigure draws text on one line, in a smaller font if it is wider than box.
func (page *layout) drawFigure(text string, style textStyle, box textBox, y float64) {
	page.applyStyle(style)
	if textWidth := page.document.GetStringWidth(SanitizeText(text)); textWidth > box.width {
		style.fontSize *= 0.98 * box.width / textWidth
	}
	page.drawText(text, style, box, y)
}

// drawParagraphs draws text across the content width and continues on new pages.
func (page *layout) drawParagraphs(text string, style textStyle) {
	for _, line := range page.wrapText(text, style, page.contentWidth) {
		page.reserveHeight(style.lineHeight)
		page.drawText(line, style, page.getContentBox("L"), page.y)
		page.y += style.lineHeight
	}
}

func (page *layout) drawRule(x, y, width float64, ruleColor color.RGBA) {
	page.document.SetDrawColor(int(ruleColor.R), int(ruleColor.G), int(ruleColor.B))
	page.document.SetLineWidth(0.2)
	page.document.Line(x, y, x+width, y)
}

func (page *layout) fillRectangle(x, y, width, height float64, fillColor color.RGBA) {
	page.document.SetFillColor(int(fillColor.R), int(fillColor.G), int(fillColor.B))
	page.document.Rect(x, y, width, height, "F")
}
