package mailparse

import (
	"regexp"
	"strings"

	"golang.org/x/net/html"

	"entente/server/internal/textnorm"
)

const (
	maxQuoteDepth   = 8
	maxSnippetRunes = 160
)

// lineBreakCounts is the number of line breaks that separate a block element from its neighbours.
var lineBreakCounts = map[string]int{
	"div": 1, "p": 1, "tr": 1, "li": 1, "dt": 1, "dd": 1, "pre": 1, "table": 1, "ul": 1, "ol": 1,
	"blockquote": 1, "hr": 2, "h1": 2, "h2": 2, "h3": 2, "h4": 2, "h5": 2, "h6": 2,
}

var (
	whiteSpacePattern = regexp.MustCompile(`[ \t\r\n]+`)
	extraLinesPattern = regexp.MustCompile(`\n{3,}`)
	// quoteStartPattern finds the line with which a mail program introduces the quoted message.
	quoteStartPattern = regexp.MustCompile(`(?im)^(?:>|(?:On|Op|Am|Le) .{5,200}(?:\n.{0,100})?(?:wrote|schreef.*|schrieb.*|a écrit ?): *$|` +
		`-{2,} ?(?:Original Message|Oorspronkelijk bericht|Ursprüngliche Nachricht)|_{10,}|(?:From|Van|Von|De ?): .+\n(?:Sent|Verzonden|Gesendet|Envoyé) ?: )`)
)

// ConvertTextToHTML returns text as an escaped HTML block.
func ConvertTextToHTML(text string) string {
	return "<div>" + strings.ReplaceAll(html.EscapeString(text), "\n", "<br>") + "</div>"
}

// ConvertHTMLToText returns the visible text of source, with list markers, "> " before quoted
// lines, and each link's address after its text.
func ConvertHTMLToText(source string) string {
	writer := &textWriter{}
	tokenizer := html.NewTokenizer(strings.NewReader(source))
	for tokenizer.Next() != html.ErrorToken {
		switch token := tokenizer.Token(); token.Type {
		case html.TextToken:
			writer.writeText(token.Data)
		case html.StartTagToken, html.SelfClosingTagToken:
			writer.openElement(token)
		case html.EndTagToken:
			writer.closeElement(token.Data)
		default:
		}
	}
	var text strings.Builder
	for line := range strings.Lines(writer.output.String()) {
		text.WriteString(strings.TrimSpace(line) + "\n")
	}
	return strings.TrimSpace(extraLinesPattern.ReplaceAllString(text.String(), "\n\n"))
}

type textWriter struct {
	output            strings.Builder
	trailingLineCount int
	quoteDepth        int
	isHidden          bool
	isPreformatted    bool
	linkAddress       string
	linkTextOffset    int
}

func (writer *textWriter) writeText(text string) {
	if !writer.isPreformatted {
		text = whiteSpacePattern.ReplaceAllString(text, " ")
	}
	if writer.isHidden || text == " " && writer.trailingLineCount > 0 {
		return
	}
	if writer.trailingLineCount > 0 {
		writer.output.WriteString(strings.Repeat("> ", min(writer.quoteDepth, maxQuoteDepth)))
	}
	writer.output.WriteString(text)
	writer.trailingLineCount = 0
}

func (writer *textWriter) ensureLineBreaks(count int) {
	for ; writer.trailingLineCount < count; writer.trailingLineCount++ {
		writer.output.WriteByte('\n')
	}
}

func (writer *textWriter) openElement(token html.Token) {
	writer.ensureLineBreaks(lineBreakCounts[token.Data])
	switch token.Data {
	case "br":
		writer.ensureLineBreaks(writer.trailingLineCount + 1)
	case "li":
		writer.writeText("• ")
	case "td", "th":
		writer.writeText(" ")
	case "blockquote":
		writer.quoteDepth++
	case "pre":
		writer.isPreformatted = true
	case "style", "script", "title":
		writer.isHidden = true
	case "a":
		for _, attribute := range token.Attr {
			if attribute.Key == "href" && strings.HasPrefix(attribute.Val, "http") {
				writer.linkAddress, writer.linkTextOffset = attribute.Val, writer.output.Len()
			}
		}
	}
}

func (writer *textWriter) closeElement(name string) {
	switch name {
	case "blockquote":
		writer.quoteDepth = max(writer.quoteDepth-1, 0)
	case "pre":
		writer.isPreformatted = false
	case "style", "script", "title":
		writer.isHidden = false
	case "a":
		linkText := strings.TrimSpace(writer.output.String()[writer.linkTextOffset:])
		if writer.linkAddress != "" && !strings.Contains(writer.linkAddress, linkText) {
			writer.writeText(" <" + writer.linkAddress + ">")
		}
		writer.linkAddress = ""
	}
	writer.ensureLineBreaks(lineBreakCounts[name])
}

// SplitQuotedText returns what the author wrote and the earlier messages quoted after it. A text
// that starts with a quotation, or answers between quoted lines, is returned whole.
func SplitQuotedText(text string) (authoredText, quotedText string) {
	location := quoteStartPattern.FindStringIndex(text)
	if location == nil || strings.TrimSpace(text[:location[0]]) == "" || hasInlineAnswer(text[location[0]:]) {
		return text, ""
	}
	return strings.TrimSpace(text[:location[0]]), text[location[0]:]
}

// hasInlineAnswer reports whether an unquoted line lies between two quoted lines.
func hasInlineAnswer(text string) bool {
	hasQuote, hasAnswer := false, false
	for line := range strings.Lines(text) {
		isQuoted := strings.HasPrefix(line, ">")
		if isQuoted && hasAnswer {
			return true
		}
		hasAnswer = hasAnswer || hasQuote && !isQuoted && strings.TrimSpace(line) != ""
		hasQuote = hasQuote || isQuoted
	}
	return false
}

// BuildSnippet returns the start of what the author of text wrote, on one line.
func BuildSnippet(text string) string {
	authoredText, _ := SplitQuotedText(cleanText(text, 16*maxSnippetRunes))
	runes := []rune(textnorm.CollapseSpace(authoredText))
	return string(runes[:min(len(runes), maxSnippetRunes)])
}
