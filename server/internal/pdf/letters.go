package pdf

import (
	"fmt"
	"io"
	"strings"

	"github.com/jung-kurt/gofpdf"

	"entente/server/internal/mergefield"
)

// Distances in millimetres.
const (
	letterMargin      = 25.0
	letterheadTop     = 18.0
	letterLogoWidth   = 50.0
	letterLogoHeight  = 20.0
	letterheadWidth   = 80.0
	rightWindowX      = 115.0
	returnLineOffset  = 6.0
	letterDateTop     = 102.0
	foldMarkX         = 4.0
	foldMarkLength    = 4.0
	letterBlockMargin = 5.0
)

const windowFontSize = 10.5

var (
	letterheadStyle    = textStyle{BoldStyle, 13, 6.5, textColor}
	returnLineStyle    = textStyle{RegularStyle, 7, 4, secondaryColor}
	letterSubjectStyle = textStyle{BoldStyle, 12, 6.5, textColor}
	letterTextStyle    = textStyle{RegularStyle, 10.5, 5.5, textColor}
)

// envelope tells where a folded page shows through the window, and where to fold it first.
type envelope struct {
	window rectangle
	foldY  float64
}

// A4 follows DIN 5008 form B, for DL and C5 envelopes. Letter is folded in three for a No. 10.
var envelopesByPageSize = map[PageSize]envelope{
	PageSizeA4:     {rectangle{letterMargin, 62.7, 80, 27.3}, 105},
	PageSizeLetter: {rectangle{letterMargin, 60, 90, 22}, 93.1},
}

// Letterhead is what every letter of a document shares. Logo is a PNG or JPEG file, or empty.
type Letterhead struct {
	Name           string
	Address        mergefield.Address
	Logo           []byte
	HasRightWindow bool
}

// Letter is the content of one letter. Address has a line feed between its lines.
type Letter struct {
	Address    string
	Date       string
	Subject    string
	Paragraphs []Paragraph
}

// Letters is a document of letters that is being filled.
type Letters struct {
	page       *layout
	letterhead Letterhead
	envelope   envelope
	// The logo's size is zero when there is none.
	logoWidth, logoHeight float64
	letterPageNumber      int
}

// NewLetters returns an empty document on the paper size of the letterhead's country.
func NewLetters(title string, letterhead Letterhead) (*Letters, error) {
	pageSize := GetPageSize(letterhead.Address.Country)
	document := NewDocument(pageSize)
	document.SetAutoPageBreak(false, 0)
	document.SetTitle(SanitizeText(title), true)
	document.SetAuthor(SanitizeText(letterhead.Name), true)
	pageWidth, pageHeight := document.GetPageSize()

	letters := &Letters{
		page:       &layout{document: document, contentWidth: pageWidth - 2*letterMargin, contentEndY: pageHeight - footerHeight},
		letterhead: letterhead,
		envelope:   envelopesByPageSize[pageSize],
	}
	if letterhead.HasRightWindow {
		letters.envelope.window.x = rightWindowX
	}
	if len(letterhead.Logo) == 0 {
		return letters, nil
	}
	content, size, err := normalizeLogo(letterhead.Logo)
	if err != nil {
		return nil, err
	}
	document.RegisterImageOptionsReader(logoImageName, gofpdf.ImageOptions{ImageType: "PNG"}, content)
	scale := min(letterLogoWidth/float64(size.X), letterLogoHeight/float64(size.Y))
	letters.logoWidth, letters.logoHeight = float64(size.X)*scale, float64(size.Y)*scale
	return letters, nil
}

// Add draws letter from a new page on.
func (letters *Letters) Add(letter Letter) {
	page := letters.page
	page.addPage()
	letters.letterPageNumber = 1
	letters.drawLetterhead()
	letters.drawWindow(letter.Address)
	page.drawRule(foldMarkX, letters.envelope.foldY, foldMarkLength, secondaryColor)

	box := textBox{letterMargin, page.contentWidth, "L"}
	page.y = page.drawText(letter.Date, letterTextStyle, box, letterDateTop) + letterBlockMargin
	if letter.Subject != "" {
		page.y = page.drawText(letter.Subject, letterSubjectStyle, box, page.y) + letterBlockMargin
	}
	for _, paragraph := range letter.Paragraphs {
		letters.drawParagraph(paragraph)
	}
}

func (letters *Letters) getSenderLines() []string {
	address := letters.letterhead.Address
	return SplitAddressLines(mergefield.FormatAddress(address, address.Country))
}

func (letters *Letters) drawLetterhead() {
	page := letters.page
	box := textBox{letterMargin, page.contentWidth, "L"}
	if letters.logoWidth > 0 {
		page.document.ImageOptions(logoImageName, letterMargin, letterheadTop, letters.logoWidth, letters.logoHeight, false, gofpdf.ImageOptions{}, 0, "")
		box = textBox{letterMargin + page.contentWidth - letterheadWidth, letterheadWidth, "R"}
	}
	page.drawFigure(letters.letterhead.Name, letterheadStyle, box, letterheadTop)
	page.drawText(strings.Join(letters.getSenderLines(), "\n"), captionStyle, box, letterheadTop+letterheadStyle.lineHeight+1)
}

func (letters *Letters) drawWindow(address string) {
	page, window := letters.page, letters.envelope.window
	returnLine := strings.Join(append([]string{letters.letterhead.Name}, letters.getSenderLines()...), " · ")
	returnLineY := window.y - returnLineOffset
	page.applyStyle(returnLineStyle)
	drawTextRun(page.document, TruncateText(page.document, returnLine, window.width), window.x, returnLineY, returnLineStyle.lineHeight)
	page.drawRule(window.x, returnLineY+returnLineStyle.lineHeight, window.width, borderColor)

	page.applyStyle(letterTextStyle)
	drawAddress(page.document, fitAddress(page.document, address, window, windowFontSize), window.x, window.y)
}

// reserveHeight continues the letter on a numbered page if height does not fit on this one.
func (letters *Letters) reserveHeight(height float64) {
	page := letters.page
	if page.hasRoom(height) {
		return
	}
	page.addPage()
	letters.letterPageNumber++
	box := textBox{letterMargin, page.contentWidth, "R"}
	page.y = page.drawText(fmt.Sprintf("Page %d", letters.letterPageNumber), captionStyle, box, letterheadTop) + letterBlockMargin
}

// GetPageCount returns the number of pages so far.
func (letters *Letters) GetPageCount() int {
	return letters.page.document.PageCount()
}

// Write finishes the document and writes it to writer.
func (letters *Letters) Write(writer io.Writer) error {
	if err := letters.page.document.Output(writer); err != nil {
		return fmt.Errorf("write %d pages of letters: %w", letters.GetPageCount(), err)
	}
	return nil
}
