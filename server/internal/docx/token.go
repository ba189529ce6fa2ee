package docx

import (
	"regexp"
	"slices"
	"strings"

	"github.com/beevik/etree"

	"entente/server/internal/mergefield"
)

// placeholderTag is the element that stands for a field between Parse and the merge.
const placeholderTag = "entente:field"

// singleBracePattern matches the {field} tokens of templates made for other merge tools.
var singleBracePattern = regexp.MustCompile(`\{(\p{L}[\p{L}\d_.]*)\}`)

// newPlaceholder returns a placeholder for the field name. source is its text in the template.
func newPlaceholder(name, source string) *etree.Element {
	placeholder := etree.NewElement(placeholderTag)
	placeholder.CreateAttr("name", name)
	placeholder.CreateAttr("source", source)
	return placeholder
}

// convertTokens replaces each token with a placeholder in the run where the token starts. Word
// splits text into runs at arbitrary positions, so tokens are found in the text of a paragraph.
func convertTokens(root *etree.Element) {
	for _, paragraph := range findElements(root, "w:p") {
		// A text box nests paragraphs of its own.
		textElements := slices.DeleteFunc(findElements(paragraph, "w:t"), func(element *etree.Element) bool {
			return findAncestor(element, "w:p") != paragraph
		})
		var text strings.Builder
		for _, element := range textElements {
			text.WriteString(element.Text())
		}
		if tokens := findTokens(text.String()); len(tokens) > 0 {
			replaceTokens(textElements, text.String(), tokens)
		}
	}
}

func findTokens(text string) []mergefield.Token {
	tokens := slices.DeleteFunc(mergefield.FindTokens(text), func(token mergefield.Token) bool { return token.Name == "" })
	for _, match := range singleBracePattern.FindAllStringSubmatchIndex(text, -1) {
		overlaps := func(token mergefield.Token) bool { return token.Start < match[1] && match[0] < token.End }
		if !slices.ContainsFunc(tokens, overlaps) {
			tokens = append(tokens, mergefield.Token{Start: match[0], End: match[1], Name: text[match[2]:match[3]]})
		}
	}
	slices.SortFunc(tokens, func(first, second mergefield.Token) int { return first.Start - second.Start })
	return tokens
}

func replaceTokens(textElements []*etree.Element, text string, tokens []mergefield.Token) {
	// position is the offset in text up to which content has been emitted.
	position, elementEnd := 0, 0
	for _, element := range textElements {
		elementEnd += len(element.Text())
		for len(tokens) > 0 && tokens[0].Start < elementEnd {
			token := tokens[0]
			if position < token.Start {
				insertBefore(element, newTextElement("w:t", text[position:token.Start]))
			}
			placeholder := newPlaceholder(token.Name, text[token.Start:token.End])
			placeholder.CreateAttr("fallback", token.Fallback)
			insertBefore(element, placeholder)
			position, tokens = token.End, tokens[1:]
		}
		if position < elementEnd {
			insertBefore(element, newTextElement("w:t", text[position:elementEnd]))
			position = elementEnd
		}
		removeElement(element)
	}
}
