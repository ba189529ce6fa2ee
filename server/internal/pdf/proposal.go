package pdf

import (
	"cmp"
	"fmt"
	"io"
	"time"

	"entente/server/internal/mergefield"
	"entente/server/internal/money"
)

const (
	dateLayout = "2 January 2006"
	// signatureHeight is in millimetres.
	signatureHeight = 26.0
	// shortTermsLineCount is the length up to which terms stay on the page of the signature fields.
	shortTermsLineCount = 20
)

// Party is the sender or the recipient of a document.
type Party struct {
	Name         string
	Address      mergefield.Address
	ContactName  string
	ContactEmail string
}

// ProposalLine is one row of a proposal's price table.
type ProposalLine struct {
	money.Line
	Name        string
	Description string
	Unit        string
}

// Proposal is the content of a proposal document. Logo is a PNG or JPEG file, or empty.
type Proposal struct {
	Number       string
	Version      int
	Title        string
	IssuedOn     time.Time
	ValidUntil   time.Time
	Logo         []byte
	Sender       Party
	Customer     Party
	Introduction string
	Terms        string
	Currency     string
	Lines        []ProposalLine
}

// WriteProposal renders proposal to writer, on the paper size of the sender's country.
func WriteProposal(writer io.Writer, proposal Proposal) error {
	page := newLayout(GetPageSize(proposal.Sender.Address.Country))
	page.document.SetTitle(SanitizeText(proposal.formatReference()+": "+proposal.Title), true)
	page.document.SetAuthor(SanitizeText(proposal.Sender.Name), true)

	if err := drawLetterhead(page, proposal); err != nil {
		return err
	}
	drawProposalTitle(page, proposal)
	drawCustomerAndDates(page, proposal)
	if proposal.Introduction != "" {
		page.drawParagraphs(proposal.Introduction, bodyStyle)
		page.y += 5
	}
	drawPriceTable(page, proposal)
	drawTerms(page, proposal.Terms)
	drawSignatureFields(page, proposal)
	drawFooters(page, proposal)

	if err := page.document.Output(writer); err != nil {
		return fmt.Errorf("write proposal %q: %w", proposal.Number, err)
	}
	return nil
}

func (proposal Proposal) formatReference() string {
	if proposal.Version > 1 {
		return fmt.Sprintf("Proposal %s, version %d", proposal.Number, proposal.Version)
	}
	return "Proposal " + proposal.Number
}

func drawLetterhead(page *layout, proposal Proposal) error {
	const logoHeight = 16.0
	halfWidth := page.contentWidth / 2
	senderBox := textBox{pageMargin + halfWidth, halfWidth, "R"}
	brandEndY, senderY := page.y+logoHeight, page.y

	if len(proposal.Logo) > 0 {
		if err := DrawLogo(page.document, proposal.Logo, pageMargin, page.y, 60, logoHeight); err != nil {
			return err
		}
		senderY = page.drawText(proposal.Sender.Name, strongStyle, senderBox, senderY)
	} else {
		nameStyle := textStyle{BoldStyle, 15, 7, accentColor}
		brandEndY = page.drawText(proposal.Sender.Name, nameStyle, textBox{pageMargin, halfWidth, "L"}, page.y)
	}
	customerCountry := cmp.Or(proposal.Customer.Address.Country, proposal.Sender.Address.Country)
	senderY = page.drawText(mergefield.FormatAddress(proposal.Sender.Address, customerCountry), captionStyle, senderBox, senderY)
	page.y = max(brandEndY, senderY) + 7
	return nil
}

func drawProposalTitle(page *layout, proposal Proposal) {
	page.drawParagraphs(proposal.formatReference(), highlightStyle)
	page.drawParagraphs(proposal.Title, titleStyle)
	page.y += 4
	page.drawRule(pageMargin, page.y, page.contentWidth, borderColor)
	page.y += 5
}

func drawCustomerAndDates(page *layout, proposal Proposal) {
	customerBox := textBox{pageMargin, 66, "L"}
	customerY := page.drawText("PREPARED FOR", labelStyle, customerBox, page.y)
	customerY = page.drawText(proposal.Customer.Name, strongStyle, customerBox, customerY)
	if proposal.Customer.ContactName != "" {
		customerY = page.drawText("Attn. "+proposal.Customer.ContactName, bodyStyle, customerBox, customerY)
	}
	customerAddress := mergefield.FormatAddress(proposal.Customer.Address, proposal.Sender.Address.Country)
	customerY = page.drawText(customerAddress, bodyStyle, customerBox, customerY)

	authorBox := textBox{pageMargin + 72, 58, "L"}
	authorY := page.drawText("YOUR CONTACT", labelStyle, authorBox, page.y)
	authorY = page.drawText(proposal.Sender.ContactName, strongStyle, authorBox, authorY)
	authorY = page.drawText(proposal.Sender.ContactEmail, bodyStyle, authorBox, authorY)

	dateBox := textBox{pageMargin + page.contentWidth - 36, 36, "R"}
	dateY := page.drawText("DATE", labelStyle, dateBox, page.y)
	dateY = page.drawText(proposal.IssuedOn.Format(dateLayout), bodyStyle, dateBox, dateY)
	dateY = page.drawText("VALID UNTIL", labelStyle, dateBox, dateY+2)
	dateY = page.drawText(proposal.ValidUntil.Format(dateLayout), strongStyle, dateBox, dateY)

	page.y = max(customerY, authorY, dateY) + 6
}

func drawTerms(page *layout, terms string) {
	if terms == "" {
		return
	}
	const gap = 5.0
	requiredHeight := headingStyle.lineHeight + 3*captionStyle.lineHeight
	if lineCount := len(page.wrapText(terms, captionStyle, page.contentWidth)); lineCount <= shortTermsLineCount {
		requiredHeight = headingStyle.lineHeight + float64(lineCount)*captionStyle.lineHeight + gap + signatureHeight
	}
	page.reserveHeight(requiredHeight)
	page.drawParagraphs("Terms", headingStyle)
	page.drawParagraphs(terms, captionStyle)
	page.y += gap
}

func drawSignatureFields(page *layout, proposal Proposal) {
	const fieldGap = 8.0
	page.reserveHeight(signatureHeight)
	page.applyStyle(headingStyle)
	page.drawParagraphs(TruncateText(page.document, "Accepted for "+proposal.Customer.Name, page.contentWidth), headingStyle)

	ruleY := page.y + 13
	fieldWidth := (page.contentWidth - 2*fieldGap) / 3
	for index, label := range []string{"Name", "Date", "Signature"} {
		x := pageMargin + float64(index)*(fieldWidth+fieldGap)
		page.drawRule(x, ruleY, fieldWidth, secondaryColor)
		page.drawText(label, captionStyle, textBox{x, fieldWidth, "L"}, ruleY+1)
	}
}

// drawFooters runs last, when the page count is known.
func drawFooters(page *layout, proposal Proposal) {
	pageCount := page.document.PageCount()
	ruleY := page.contentEndY + 7
	for pageNumber := 1; pageNumber <= pageCount; pageNumber++ {
		page.document.SetPage(pageNumber)
		page.fillRectangle(0, 0, page.contentWidth+2*pageMargin, 3, accentColor)
		page.drawRule(pageMargin, ruleY, page.contentWidth, borderColor)
		page.applyStyle(captionStyle)
		reference := TruncateText(page.document, proposal.formatReference()+"  ·  "+proposal.Sender.Name, page.contentWidth-30)
		page.drawText(reference, captionStyle, page.getContentBox("L"), ruleY+2)
		page.drawText(fmt.Sprintf("Page %d of %d", pageNumber, pageCount), captionStyle, page.getContentBox("R"), ruleY+2)
	}
}
