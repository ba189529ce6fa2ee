// Package vcard reads vCard 2.1, 3.0 and 4.0, and writes vCard 3.0. It has no database access.
package vcard

import (
	"bytes"
	"fmt"
	"io"
	"mime/quotedprintable"
	"slices"
	"strings"

	"entente/server/internal/textdecode"
)

// Card is the part of a vCard that a contact can hold.
type Card struct {
	UID          string
	FullName     string
	Prefix       string
	FirstName    string
	MiddleName   string
	LastName     string
	Organization string
	Units        []string
	Title        string
	Emails       []TypedValue
	Phones       []TypedValue
	URLs         []TypedValue
	Addresses    []Address
	Categories   []string
	Note         string
}

// TypedValue is an e-mail address, phone number or URL with its lower-case TYPE parameters.
type TypedValue struct {
	Value string
	Types []string
}

// Address is a postal address with its lower-case TYPE parameters.
type Address struct {
	Street, City, Region, Postcode, Country string
	Types                                   []string
}

type property struct {
	name, value, charset string
	types                []string
}

var lineEndNormalizer = strings.NewReplacer("\r\r\n", "\n", "\r\n", "\n", "\r", "\n")

// HasSignature reports whether content starts with a vCard, in UTF-8 or UTF-16.
func HasSignature(content []byte) bool {
	start := bytes.ReplaceAll(content[:min(len(content), 128)], []byte{0}, nil)
	return bytes.Contains(bytes.ToUpper(start), []byte("BEGIN:VCARD"))
}

// Parse returns the cards in text, in order. A card without END:VCARD is returned too.
func Parse(text string) ([]Card, error) {
	var cards []Card
	// An AGENT property of version 2.1 nests a card, whose properties are not the outer card's.
	isInAgent, previousName := false, ""
	for _, line := range unfoldLines(text) {
		property, err := parseProperty(line)
		if err != nil {
			return nil, fmt.Errorf("parse card %d: %w", len(cards), err)
		}
		switch {
		case property.name == "BEGIN" && previousName == "AGENT":
			isInAgent = true
		case isInAgent:
			isInAgent = property.name != "END"
		case property.name == "BEGIN":
			cards = append(cards, Card{})
		case len(cards) > 0:
			cards[len(cards)-1].setProperty(property)
		}
		previousName = property.name
	}
	return cards, nil
}

// unfoldLines joins folded lines and the soft line breaks of quoted-printable values.
func unfoldLines(text string) []string {
	var lines []string
	var current strings.Builder
	isQuotedPrintable, hasSoftBreak := false, false
	for line := range strings.SplitSeq(lineEndNormalizer.Replace(text), "\n") {
		switch {
		case hasSoftBreak && !strings.EqualFold(line, "END:VCARD"):
		case strings.HasPrefix(line, " ") || strings.HasPrefix(line, "\t"):
			line = line[1:]
		default:
			lines = append(lines, current.String())
			current.Reset()
			header, _, _ := strings.Cut(line, ":")
			isQuotedPrintable = strings.Contains(strings.ToUpper(header), "QUOTED-PRINTABLE")
		}
		if hasSoftBreak = isQuotedPrintable && strings.HasSuffix(line, "="); hasSoftBreak {
			line = strings.TrimSuffix(line, "=")
		}
		current.WriteString(line)
	}
	return append(lines, current.String())
}

func parseProperty(line string) (property, error) {
	isQuoted := false
	colonIndex := strings.IndexFunc(line, func(character rune) bool {
		isQuoted = isQuoted != (character == '"')
		return character == ':' && !isQuoted
	})
	if colonIndex < 0 {
		return property{}, nil
	}
	parameters := strings.Split(strings.ToLower(line[:colonIndex]), ";")
	// The name may carry a group, as in item1.EMAIL.
	name := parameters[0][strings.LastIndex(parameters[0], ".")+1:]
	result := property{name: strings.ToUpper(strings.TrimSpace(name)), value: line[colonIndex+1:]}

	for _, parameter := range parameters[1:] {
		switch key, value, hasValue := strings.Cut(parameter, "="); {
		case key == "charset":
			result.charset = value
		case key == "pref" || !hasValue:
			result.types = append(result.types, key)
		case key == "type" || key == "encoding":
			result.types = append(result.types, strings.Split(strings.Trim(value, `"`), ",")...)
		}
	}
	if !slices.Contains(result.types, "quoted-printable") {
		return result, nil
	}
	decoded, err := io.ReadAll(quotedprintable.NewReader(strings.NewReader(result.value)))
	if err != nil {
		return property{}, fmt.Errorf("decode quoted-printable %s: %w", result.name, err)
	}
	text, _, err := textdecode.Decode(decoded, result.charset)
	result.value = lineEndNormalizer.Replace(text)
	return result, err
}

func (card *Card) setProperty(property property) {
	text := func() string { return splitValue(property.value, "", 1)[0] }
	switch property.name {
	case "UID":
		card.UID = text()
	case "FN":
		card.FullName = text()
	case "N":
		parts := splitValue(property.value, ";", 4)
		card.LastName, card.FirstName, card.MiddleName, card.Prefix = parts[0], parts[1], parts[2], parts[3]
	case "ORG":
		if parts := splitValue(property.value, ";", 1); card.Organization == "" {
			card.Organization, card.Units = parts[0], slices.DeleteFunc(parts[1:], isEmpty)
		}
	case "TITLE":
		card.Title = text()
	case "EMAIL":
		card.Emails = append(card.Emails, TypedValue{strings.TrimPrefix(text(), "mailto:"), property.types})
	case "TEL":
		card.Phones = append(card.Phones, TypedValue{strings.TrimPrefix(text(), "tel:"), property.types})
	case "URL", "X-SOCIALPROFILE":
		card.URLs = append(card.URLs, TypedValue{text(), property.types})
	case "ADR":
		parts := splitValue(property.value, ";", 7)
		street := strings.Join(slices.DeleteFunc([]string{parts[2], parts[1], parts[0]}, isEmpty), "\n")
		card.Addresses = append(card.Addresses, Address{street, parts[3], parts[4], parts[5], parts[6], property.types})
	case "CATEGORIES":
		card.Categories = append(card.Categories, splitValue(property.value, ",", 1)...)
	case "NOTE":
		card.Note = strings.TrimSpace(card.Note + "\n" + text())
	}
}

func isEmpty(text string) bool { return text == "" }

// splitValue splits value at unescaped separators into at least minCount unescaped, trimmed parts.
func splitValue(value, separators string, minCount int) []string {
	var parts []string
	var current strings.Builder
	isEscaped := false
	for _, character := range value {
		switch {
		case isEscaped && (character == 'n' || character == 'N'):
			current.WriteByte('\n')
		case isEscaped && !strings.ContainsRune(`\,;:"`, character):
			current.WriteString(`\` + string(character))
		case !isEscaped && strings.ContainsRune(separators, character):
			parts = append(parts, strings.TrimSpace(current.String()))
			current.Reset()
		case isEscaped || character != '\\':
			current.WriteRune(character)
		}
		isEscaped = !isEscaped && character == '\\'
	}
	parts = append(parts, strings.TrimSpace(current.String()))
	return append(parts, make([]string, max(minCount-len(parts), 0))...)
}
