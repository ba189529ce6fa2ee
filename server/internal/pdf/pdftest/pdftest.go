// Package pdftest reads the text back from documents that package pdf wrote.
package pdftest

import (
	"bytes"
	"compress/zlib"
	"io"
	"regexp"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"
)

var (
	// gofpdf writes each page's content stream directly after its page object.
	pageStreamPattern = regexp.MustCompile(`/Contents \d+ 0 R>>\nendobj\n\d+ 0 obj\n<</Filter /FlateDecode /Length (\d+)>>\nstream\n`)
	textPattern       = regexp.MustCompile(`(?s)Td \(((?:\\.|[^\\)])*)\) ?Tj`)
	escapeReplacer    = strings.NewReplacer(`\\`, `\`, `\(`, `(`, `\)`, `)`, `\r`, "\r")
)

// ExtractPages returns, for each page of the PDF file in content, its text runs in drawing order.
func ExtractPages(t testing.TB, content []byte) [][]string {
	t.Helper()
	var pages [][]string
	for _, stream := range extractPageStreams(t, content) {
		pages = append(pages, extractTextRuns(t, stream))
	}
	return pages
}

func extractPageStreams(t testing.TB, content []byte) [][]byte {
	t.Helper()
	var streams [][]byte
	for _, match := range pageStreamPattern.FindAllSubmatchIndex(content, -1) {
		streamLength, err := strconv.Atoi(string(content[match[2]:match[3]]))
		require.NoError(t, err)
		reader, err := zlib.NewReader(bytes.NewReader(content[match[1] : match[1]+streamLength]))
		require.NoError(t, err)
		stream, err := io.ReadAll(reader)
		require.NoError(t, err)
		streams = append(streams, stream)
	}
	return streams
}

func extractTextRuns(t testing.TB, stream []byte) []string {
	t.Helper()
	decoder := unicode.UTF16(unicode.BigEndian, unicode.IgnoreBOM).NewDecoder()
	var textRuns []string
	for _, match := range textPattern.FindAllSubmatch(stream, -1) {
		textRun, err := decoder.String(escapeReplacer.Replace(string(match[1])))
		require.NoError(t, err)
		textRuns = append(textRuns, textRun)
	}
	return textRuns
}
