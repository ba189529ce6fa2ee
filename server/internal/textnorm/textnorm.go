// Package textnorm normalizes names, addresses and phone numbers for storing, sorting and matching.
package textnorm

import (
	"net/mail"
	"net/url"
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"
)

// letterReplacer folds the characters that Unicode does not decompose.
var letterReplacer = strings.NewReplacer(
	"ß", "ss", "æ", "ae", "œ", "oe", "ø", "o", "ł", "l", "đ", "d", "ð", "d", "þ", "th", "ı", "i",
	"ĳ", "ij", "ς", "σ", "’", "'",
)

// CollapseSpace trims text and replaces each run of white space with one space.
func CollapseSpace(text string) string {
	return strings.Join(strings.Fields(text), " ")
}

// Truncate returns the first maxLength characters of text.
func Truncate(text string, maxLength int) string {
	characters := []rune(text)
	return string(characters[:min(len(characters), maxLength)])
}

// JoinNonEmpty trims parts and joins those that are not empty.
func JoinNonEmpty(separator string, parts ...string) string {
	var nonEmptyParts []string
	for _, part := range parts {
		if trimmed := strings.TrimSpace(part); trimmed != "" {
			nonEmptyParts = append(nonEmptyParts, trimmed)
		}
	}
	return strings.Join(nonEmptyParts, separator)
}

// Fold returns text in lower case, without accents and with collapsed white space.
func Fold(text string) string {
	text = strings.ToLower(CollapseSpace(text))
	if !strings.ContainsFunc(text, func(character rune) bool { return character >= utf8.RuneSelf }) {
		return text
	}
	return norm.NFC.String(letterReplacer.Replace(strings.Map(dropAccent, norm.NFD.String(text))))
}

// dropAccent drops only the Combining Diacritical Marks block; other scripts need their marks.
func dropAccent(character rune) rune {
	if character >= 0x300 && character <= 0x36f {
		return -1
	}
	return character
}

// NormalizeEmail returns the form in which an e-mail address is stored and compared.
func NormalizeEmail(email string) string {
	return strings.ToLower(strings.TrimSpace(email))
}

// IsValidEmail reports whether email is one bare address whose domain has a dot.
func IsValidEmail(email string) bool {
	address, err := mail.ParseAddress(email)
	return err == nil && address.Address == email && strings.Contains(email[strings.LastIndex(email, "@"):], ".")
}

// NormalizeURL trims text and adds https:// if it has no scheme. isValid is false unless the result
// is empty or an http(s) URL with a host name.
func NormalizeURL(text string) (normalized string, isValid bool) {
	normalized = strings.TrimSpace(text)
	if normalized == "" {
		return "", true
	}
	if !strings.Contains(normalized, "://") {
		normalized = "https://" + normalized
	}
	parsed, err := url.Parse(normalized)
	return normalized, err == nil && (parsed.Scheme == "https" || parsed.Scheme == "http") &&
		parsed.Hostname() != "" && parsed.User == nil && !strings.ContainsFunc(normalized, unicode.IsSpace)
}

// ExtractDigits returns the ASCII digits of text.
func ExtractDigits(text string) string {
	return strings.Map(func(character rune) rune {
		if character < '0' || character > '9' {
			return -1
		}
		return character
	}, text)
}
