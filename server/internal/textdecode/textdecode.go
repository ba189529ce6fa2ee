// Package textdecode converts the bytes of an uploaded text file to a string.
package textdecode

import (
	"fmt"
	"slices"
	"strings"
	"unicode/utf8"

	"golang.org/x/net/html/charset"
)

const byteOrderMark = "\uFEFF"

// Decode returns content as UTF-8 text and the name of the encoding that it was read in.
// encodingName is the encoding that the user or the file declared, or empty.
func Decode(content []byte, encodingName string) (text, usedEncodingName string, err error) {
	// DetermineEncoding inspects 1,024 bytes and ignores a final non-ASCII character, so the
	// sample starts at the first non-ASCII byte and ends in a newline.
	sampleStart := slices.IndexFunc(content, func(value byte) bool { return value >= utf8.RuneSelf })
	sample := append(slices.Clone(content[max(sampleStart, 0):]), '\n')
	encoding, usedEncodingName, _ := charset.DetermineEncoding(sample, "text/plain; charset="+encodingName)

	decoded, err := encoding.NewDecoder().Bytes(content)
	if err != nil {
		return "", "", fmt.Errorf("decode content as %s: %w", usedEncodingName, err)
	}
	return strings.TrimPrefix(string(decoded), byteOrderMark), usedEncodingName, nil
}
