package printout

import (
	"regexp"
	"strings"

	"entente/server/internal/mergefield"
	"entente/server/internal/pdf"
)

// boldPattern also matches tokens, so that asterisks in a fallback do not start bold text.
var boldPattern = regexp.MustCompile(`\{\{[^{}]*\}\}|\*\*((?:\{\{[^{}]*\}\}|.)+?)\*\*`)

// parseMarkup splits the body of a letter template into one paragraph per line. "# " starts a
// heading, "- " starts a bullet, and "**" surrounds bold text. It runs before the fields are
// filled, so that a value is never read as markup.
func parseMarkup(body string) []pdf.Paragraph {
	var paragraphs []pdf.Paragraph
	for line := range strings.Lines(strings.TrimSpace(body)) {
		line = strings.TrimRight(line, "\r\n")
		kind := pdf.ParagraphPlain
		if rest, isHeading := strings.CutPrefix(line, "# "); isHeading {
			kind, line = pdf.ParagraphHeading, rest
		} else if rest, isBullet := strings.CutPrefix(line, "- "); isBullet {
			kind, line = pdf.ParagraphBullet, rest
		}
		paragraphs = append(paragraphs, pdf.Paragraph{Kind: kind, Spans: parseSpans(line)})
	}
	return paragraphs
}

func parseSpans(line string) []pdf.Span {
	var spans []pdf.Span
	offset := 0
	for _, match := range boldPattern.FindAllStringSubmatchIndex(line, -1) {
		if isBold := match[2] >= 0; isBold {
			spans = append(spans, pdf.Span{Text: line[offset:match[0]]}, pdf.Span{Text: line[match[2]:match[3]], IsBold: true})
			offset = match[1]
		}
	}
	return append(spans, pdf.Span{Text: line[offset:]})
}

func fillParagraphs(paragraphs []pdf.Paragraph, values mergefield.Values) []pdf.Paragraph {
	filled := make([]pdf.Paragraph, len(paragraphs))
	for index, paragraph := range paragraphs {
		filled[index].Kind = paragraph.Kind
		for _, span := range paragraph.Spans {
			span.Text = mergefield.FillText(span.Text, values)
			filled[index].Spans = append(filled[index].Spans, span)
		}
	}
	return filled
}

// formatPlainText returns paragraphs as the archive shows them.
func formatPlainText(paragraphs []pdf.Paragraph) string {
	var text strings.Builder
	for _, paragraph := range paragraphs {
		if paragraph.Kind == pdf.ParagraphBullet {
			text.WriteString("• ")
		}
		for _, span := range paragraph.Spans {
			text.WriteString(span.Text)
		}
		text.WriteByte('\n')
	}
	return strings.TrimSpace(text.String())
}
