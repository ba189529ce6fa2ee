// Package pdf renders the server's PDF documents. It has no database access.
package pdf

import (
	"bytes"
	_ "embed" // Embeds the font files.

	"github.com/jung-kurt/gofpdf"
)

// FontFamily is the embedded Noto Sans, which covers Latin, Greek and Cyrillic. Its styles are
// RegularStyle and BoldStyle.
const FontFamily = "NotoSans"

// Styles of FontFamily, as gofpdf names them.
const (
	RegularStyle = ""
	BoldStyle    = "B"
)

// PageSize is a paper size, as gofpdf names it.
type PageSize string

// The supported paper sizes.
const (
	PageSizeA4     PageSize = "A4"
	PageSizeLetter PageSize = "Letter"
)

var (
	//go:embed fonts/NotoSans-Regular.ttf
	regularFont []byte
	//go:embed fonts/NotoSans-SemiBold.ttf
	boldFont []byte
)

// GetPageSize returns the office paper size of the country with ISO code countryCode.
func GetPageSize(countryCode string) PageSize {
	switch countryCode {
	case "US", "CA", "MX":
		return PageSizeLetter
	default:
		return PageSizeA4
	}
}

// NewDocument returns a portrait document without pages, measured in millimetres, with FontFamily
// selected at 10 points. Pass all text through SanitizeText or WrapText before drawing it.
func NewDocument(pageSize PageSize) *gofpdf.Fpdf {
	document := gofpdf.New("P", "mm", string(pageSize), "")
	// gofpdf writes into the font's bytes while it builds a subset, so each document gets a copy.
	document.AddUTF8FontFromBytes(FontFamily, RegularStyle, bytes.Clone(regularFont))
	document.AddUTF8FontFromBytes(FontFamily, BoldStyle, bytes.Clone(boldFont))
	document.SetFont(FontFamily, RegularStyle, 10)
	document.SetCreator("Entente", true)
	document.SetCellMargin(0)
	return document
}
