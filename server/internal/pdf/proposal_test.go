package pdf_test

import (
	"bytes"
	"image"
	"image/png"
	"slices"
	"testing"
	"time"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"entente/server/internal/mergefield"
	"entente/server/internal/money"
	"entente/server/internal/pdf"
	"entente/server/internal/pdf/pdftest"
)

func createProposal(lineCount int) pdf.Proposal {
	line := pdf.ProposalLine{
		Name:        "Hull sensor",
		Description: "Installed and calibrated",
		Line: money.Line{
			Quantity:  decimal.RequireFromString("2.5"),
			UnitPrice: decimal.RequireFromString("10.01"),
			TaxRate:   decimal.NewFromInt(21),
		},
	}
	return pdf.Proposal{
		Number:     "2027-0042",
		Version:    1,
		Title:      "Fleet sensors",
		IssuedOn:   time.Date(2027, 1, 12, 0, 0, 0, 0, time.UTC),
		ValidUntil: time.Date(2027, 2, 11, 0, 0, 0, 0, time.UTC),
		Sender:     pdf.Party{Name: "Kade Systems", Address: mergefield.Address{Country: "NL"}},
		Customer:   pdf.Party{Name: "O'Dell & Zn", Address: mergefield.Address{Postcode: "2611 AA", City: "Delft"}},
		Terms:      "Payment within 30 days.",
		Currency:   "EUR",
		Lines:      slices.Repeat([]pdf.ProposalLine{line}, lineCount),
	}
}

func renderProposal(t *testing.T, proposal pdf.Proposal) []byte {
	t.Helper()
	var buffer bytes.Buffer
	require.NoError(t, pdf.WriteProposal(&buffer, proposal))
	return buffer.Bytes()
}

func TestShortProposalHasEverythingOnOnePage(t *testing.T) {
	pages := pdftest.ExtractPages(t, renderProposal(t, createProposal(1)))

	require.Len(t, pages, 1)
	assert.Subset(t, pages[0], []string{
		"Proposal 2027-0042", "O'Dell & Zn", "2611 AA Delft", "11 February 2027",
		"€25.03", "€5.26", "€30.29", "Payment within 30 days.", "Page 1 of 1",
	})
}

func TestLongProposalRepeatsTableHeaderOnEachPage(t *testing.T) {
	pages := pdftest.ExtractPages(t, renderProposal(t, createProposal(36)))

	require.Len(t, pages, 3)
	for _, page := range pages {
		assert.Contains(t, page, "UNIT PRICE")
	}
}

func TestTotalsShareTheirPageWithALine(t *testing.T) {
	for lineCount := 8; lineCount <= 13; lineCount++ {
		pages := pdftest.ExtractPages(t, renderProposal(t, createProposal(lineCount)))

		index := slices.IndexFunc(pages, func(page []string) bool { return slices.Contains(page, "Total") })
		assert.Contains(t, pages[index], "Hull sensor", "lineCount %d", lineCount)
	}
}

func TestShortTermsShareTheirPageWithTheSignature(t *testing.T) {
	for lineCount := 5; lineCount <= 10; lineCount++ {
		pages := pdftest.ExtractPages(t, renderProposal(t, createProposal(lineCount)))

		assert.Subset(t, pages[len(pages)-1], []string{"Terms", "Signature"}, "lineCount %d", lineCount)
	}
}

func TestRevisionNamesItsVersion(t *testing.T) {
	proposal := createProposal(1)
	proposal.Version = 2

	assert.Contains(t, pdftest.ExtractPages(t, renderProposal(t, proposal))[0], "Proposal 2027-0042, version 2")
}

func TestEmojiDoesNotFailTheProposal(t *testing.T) {
	proposal := createProposal(1)
	proposal.Title = "Żółć 🚀"

	assert.Contains(t, pdftest.ExtractPages(t, renderProposal(t, proposal))[0], "Żółć")
}

func TestSixteenBitLogoIsEmbedded(t *testing.T) {
	var logo bytes.Buffer
	require.NoError(t, png.Encode(&logo, image.NewNRGBA64(image.Rect(0, 0, 40, 10))))
	proposal := createProposal(1)
	proposal.Logo = logo.Bytes()

	assert.Contains(t, string(renderProposal(t, proposal)), "/Subtype /Image")
}
