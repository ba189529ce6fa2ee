package mailparse

import (
	"bytes"
	"regexp"
)

var (
	quotedPrintablePattern = regexp.MustCompile(`(?i)^Content-Transfer-Encoding:\s*quoted-printable`)
	boundaryPattern        = regexp.MustCompile(`(?i)^(?:Content-Type:.*|\s.*)boundary=(?:"([^"]+)"|([^\s;]+))`)
)

// removeSoftBreakPadding removes the white space that a relay may add after the "=" of a soft line
// break (RFC 2045, 6.7), which enmime would read as a literal "=". It changes only
// quoted-printable parts.
func removeSoftBreakPadding(content []byte) []byte {
	if !bytes.Contains(content, []byte("= ")) && !bytes.Contains(content, []byte("=\t")) {
		return content
	}
	output := make([]byte, 0, len(content))
	isDelimiter := map[string]bool{}
	isQuotedPrintable := false
	for line := range bytes.Lines(content) {
		trimmedLine := bytes.TrimRight(line, " \t\r\n")
		if match := boundaryPattern.FindSubmatch(line); match != nil && len(isDelimiter) < maxPartCount {
			isDelimiter["--"+string(match[1])+string(match[2])] = true
		}
		switch {
		case isDelimiter[string(trimmedLine)]:
			isQuotedPrintable = false
		case quotedPrintablePattern.Match(line):
			isQuotedPrintable = true
		case isQuotedPrintable && bytes.HasSuffix(trimmedLine, []byte("=")):
			output = append(output, trimmedLine...)
			line = bytes.TrimLeft(line[len(trimmedLine):], " \t")
		}
		output = append(output, line...)
	}
	return output
}
