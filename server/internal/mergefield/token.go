package mergefield

import (
	"html"
	"regexp"
	"strings"

	"entente/server/internal/textnorm"
)

var tokenPattern = regexp.MustCompile(`\{\{([^{}|]*)(?:\|([^{}]*))?\}\}`)

// Token is one occurrence of a field in a text. Start and End are byte offsets; End is exclusive.
type Token struct {
	Start    int
	End      int
	Name     string
	Fallback string
}

// FindTokens returns the tokens of text in order, known or not.
func FindTokens(text string) []Token {
	var tokens []Token
	for _, match := range tokenPattern.FindAllStringSubmatchIndex(text, -1) {
		token := Token{Start: match[0], End: match[1], Name: strings.TrimSpace(text[match[2]:match[3]])}
		if match[4] >= 0 {
			token.Fallback = strings.TrimSpace(text[match[4]:match[5]])
		}
		tokens = append(tokens, token)
	}
	return tokens
}

// Resolve returns the token's value, or its fallback when the value is blank.
func (token Token) Resolve(values Values) string {
	if token.hasValue(values) {
		return values[token.Name]
	}
	return token.Fallback
}

func (token Token) hasValue(values Values) bool {
	return strings.TrimSpace(values[token.Name]) != ""
}

// FindUnknownNames returns the distinct token names of text that are not in Fields.
func FindUnknownNames(text string) []string {
	return findNames(text, func(token Token) bool { return !IsKnown(token.Name) })
}

// FindEmptyNames returns the distinct token names of text that have neither a value nor a fallback.
func FindEmptyNames(text string, values Values) []string {
	return findNames(text, func(token Token) bool { return token.Resolve(values) == "" })
}

func findNames(text string, predicate func(Token) bool) []string {
	var names []string
	seen := map[string]bool{}
	for _, token := range FindTokens(text) {
		if !seen[token.Name] && predicate(token) {
			seen[token.Name] = true
			names = append(names, token.Name)
		}
	}
	return names
}

// FillText substitutes the tokens of a plain text. Line breaks in values are kept.
func FillText(text string, values Values) string {
	return replaceTokens(text, func(token Token) string { return token.Resolve(values) })
}

// FillLine substitutes the tokens of a subject or file name and collapses all white space, so that
// a value with a line break cannot start a new mail header.
func FillLine(text string, values Values) string {
	return textnorm.CollapseSpace(FillText(text, values))
}

var lineBreakReplacer = strings.NewReplacer("\r\n", "<br>", "\n", "<br>", "\r", "<br>")

// FillHTML substitutes the tokens of an HTML text and escapes the values. A fallback is part of
// the HTML source, so it is already escaped.
func FillHTML(source string, values Values) string {
	return replaceTokens(source, func(token Token) string {
		if !token.hasValue(values) {
			return token.Fallback
		}
		return lineBreakReplacer.Replace(html.EscapeString(values[token.Name]))
	})
}

// replaceTokens makes one pass over text, so a value that looks like a token stays literal.
func replaceTokens(text string, format func(Token) string) string {
	var output strings.Builder
	offset := 0
	for _, token := range FindTokens(text) {
		output.WriteString(text[offset:token.Start])
		output.WriteString(format(token))
		offset = token.End
	}
	output.WriteString(text[offset:])
	return output.String()
}
