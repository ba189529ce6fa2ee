package vcard

import (
	"fmt"
	"io"
	"strings"
	"unicode/utf8"
)

// MIMEType is the media type of a vCard file.
const MIMEType = "text/vcard"

const maxLineBytes = 75

var valueEscaper = strings.NewReplacer(`\`, `\\`, ";", `\;`, ",", `\,`, "\r\n", `\n`, "\n", `\n`, "\r", `\n`)

// Write appends card to output as vCard 3.0, which Outlook, Google, iOS and Android all import.
func Write(output io.Writer, card Card) error {
	var text strings.Builder
	writeProperty := func(name string, types []string, parts ...string) {
		if strings.Join(parts, "") == "" {
			return
		}
		if len(types) > 0 {
			name += ";TYPE=" + strings.ToUpper(strings.Join(types, ","))
		}
		for index, part := range parts {
			parts[index] = valueEscaper.Replace(part)
		}
		writeFoldedLine(&text, name+":"+strings.Join(parts, ";"))
	}

	text.WriteString("BEGIN:VCARD\r\nVERSION:3.0\r\n")
	writeProperty("UID", nil, card.UID)
	writeProperty("N", nil, card.LastName, card.FirstName, card.MiddleName, card.Prefix, "")
	writeProperty("FN", nil, card.FullName)
	writeProperty("ORG", nil, append([]string{card.Organization}, card.Units...)...)
	writeProperty("TITLE", nil, card.Title)
	for _, email := range card.Emails {
		writeProperty("EMAIL", email.Types, email.Value)
	}
	for _, phone := range card.Phones {
		writeProperty("TEL", phone.Types, phone.Value)
	}
	for _, address := range card.Addresses {
		writeProperty("ADR", address.Types, "", "", address.Street, address.City, address.Region, address.Postcode, address.Country)
	}
	for _, url := range card.URLs {
		writeProperty("URL", url.Types, url.Value)
	}
	text.WriteString("END:VCARD\r\n")

	if _, err := io.WriteString(output, text.String()); err != nil {
		return fmt.Errorf("write card %q: %w", card.UID, err)
	}
	return nil
}

func writeFoldedLine(text *strings.Builder, line string) {
	lineBytes := 0
	for _, character := range line {
		if lineBytes+utf8.RuneLen(character) > maxLineBytes {
			text.WriteString("\r\n ")
			lineBytes = 1
		}
		text.WriteRune(character)
		lineBytes += utf8.RuneLen(character)
	}
	text.WriteString("\r\n")
}
