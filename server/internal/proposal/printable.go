package proposal

import (
	"fmt"
	"strings"

	"entente/server/internal/apperror"
	"entente/server/internal/mergefield"
	"entente/server/internal/pdf"
)

const maxListedCharacterCount = 10

// checkPrintable returns a 422 that names the first part of content with characters that the PDF
// font cannot draw, and those characters.
func checkPrintable(content pdf.Proposal) error {
	for _, part := range listTextParts(content) {
		if characters := pdf.FindUnsupportedCharacters(part.text); len(characters) > 0 {
			return apperror.Refused("unsupported_script", fmt.Sprintf(
				"The PDF can't show %s in %s. Write it in Latin, Greek or Cyrillic letters.",
				formatCharacters(characters), part.label))
		}
	}
	return nil
}

// textPart is text that a user entered, with a label that tells them where to change it.
type textPart struct {
	label string
	text  string
}

func listTextParts(content pdf.Proposal) []textPart {
	sender, customer := content.Sender, content.Customer
	parts := []textPart{
		{"your workspace's name", sender.Name},
		{"your workspace's address", mergefield.FormatAddress(sender.Address, sender.Address.Country)},
		{"the owner's name or e-mail address", sender.ContactName + " " + sender.ContactEmail},
		{"the sale's title", content.Title},
		{"the organization's name", customer.Name},
		{"the organization's address", mergefield.FormatAddress(customer.Address, sender.Address.Country)},
		{"the contact's name", customer.ContactName},
		{"the introduction", content.Introduction},
	}
	for index, line := range content.Lines {
		parts = append(parts, textPart{fmt.Sprintf("line %d", index+1), line.Name + " " + line.Description + " " + line.Unit})
	}
	return append(parts, textPart{"the terms", content.Terms})
}

func formatCharacters(characters []rune) string {
	listed := string(characters[:min(len(characters), maxListedCharacterCount)])
	quoted := "“" + strings.Join(strings.Split(listed, ""), " ") + "”"
	if omittedCount := len(characters) - maxListedCharacterCount; omittedCount > 0 {
		return fmt.Sprintf("%s and %d more", quoted, omittedCount)
	}
	return quoted
}
