package mailparse

import (
	"cmp"
	"encoding/hex"
	"html"
	"strconv"
	"strings"
	"unicode/utf16"
)

const maxRTFGroupDepth = 256

var rtfSymbols = map[string]string{
	"par": "\n", "line": "\n", "row": "\n", "sect": "\n", "page": "\n", "tab": "\t", "cell": "\t",
	"emdash": "—", "endash": "–", "bullet": "•", "lquote": "‘", "rquote": "’", "ldblquote": "“", "rdblquote": "”",
}

// rtfHiddenDestinations hold no body text, although writers do not mark them with \*.
var rtfHiddenDestinations = map[string]bool{
	"fonttbl": true, "colortbl": true, "stylesheet": true, "info": true, "pict": true, "object": true,
	"header": true, "footer": true, "fldinst": true, "listtable": true, "listoverridetable": true,
}

// rtfGroup is the state that an opening brace saves and a closing brace restores.
type rtfGroup struct {
	isHidden    bool
	isOptional  bool // After \*: the next control word names a destination that may be skipped.
	isHTMLTag   bool
	isRTFOnly   bool // Between \htmlrtf and \htmlrtf0: not part of the encapsulated HTML.
	font        int
	unicodeSkip int
}

type rtfReader struct {
	source          []byte
	offset          int
	group           rtfGroup
	parentGroups    []rtfGroup
	isHTML          bool
	defaultCodePage int
	fontCodePages   map[int]int
	pendingBytes    []byte // Undecoded text, kept together because a character can span two bytes.
	skipCount       int    // Characters still to skip: the ANSI substitute of the last \u.
	highSurrogate   rune
	output          strings.Builder
}

// convertRTF returns the HTML that source encapsulates (MS-OXRTFEX), or else its plain text.
func convertRTF(source []byte) (content string, isHTML bool, err error) {
	reader := &rtfReader{source: source, group: rtfGroup{unicodeSkip: 1}, fontCodePages: map[int]int{}}
	for reader.offset < len(source) && reader.output.Len() < maxBodyBytes {
		character := source[reader.offset]
		reader.offset++
		switch character {
		case '{':
			if len(reader.parentGroups) == maxRTFGroupDepth {
				return "", false, ErrTooComplex
			}
			reader.flushBytes()
			reader.parentGroups = append(reader.parentGroups, reader.group)
		case '}':
			reader.closeGroup()
		case '\\':
			reader.readControl()
		case '\r', '\n', 0:
		default:
			reader.appendByte(character)
		}
	}
	reader.flushBytes()
	return reader.output.String(), reader.isHTML, nil
}

func (reader *rtfReader) closeGroup() {
	reader.flushBytes()
	reader.skipCount = 0
	if lastIndex := len(reader.parentGroups) - 1; lastIndex >= 0 {
		reader.group, reader.parentGroups = reader.parentGroups[lastIndex], reader.parentGroups[:lastIndex]
	}
}

// readWhile consumes and returns the bytes from offset that satisfy predicate.
func (reader *rtfReader) readWhile(predicate func(byte) bool) string {
	start := reader.offset
	for reader.offset < len(reader.source) && predicate(reader.source[reader.offset]) {
		reader.offset++
	}
	return string(reader.source[start:reader.offset])
}

func (reader *rtfReader) skipByte(expected byte) bool {
	isPresent := reader.offset < len(reader.source) && reader.source[reader.offset] == expected
	if isPresent {
		reader.offset++
	}
	return isPresent
}

func (reader *rtfReader) readControl() {
	word := reader.readWhile(func(value byte) bool { return value >= 'a' && value <= 'z' || value >= 'A' && value <= 'Z' })
	if word == "" {
		reader.readControlSymbol()
		return
	}
	isNegative := reader.skipByte('-')
	argument, err := strconv.Atoi(reader.readWhile(func(value byte) bool { return value >= '0' && value <= '9' }))
	if err != nil {
		// A toggle without an argument switches on.
		argument = 1
	}
	if isNegative {
		argument = -argument
	}
	reader.skipByte(' ')
	reader.flushBytes()
	reader.applyControlWord(word, argument)
}

func (reader *rtfReader) readControlSymbol() {
	if reader.offset == len(reader.source) {
		return
	}
	symbol := reader.source[reader.offset]
	reader.offset++
	switch symbol {
	case '\'':
		digits := reader.source[reader.offset:min(reader.offset+2, len(reader.source))]
		if decoded, err := hex.DecodeString(string(digits)); err == nil && len(decoded) == 1 {
			reader.offset += len(digits)
			reader.appendByte(decoded[0])
		}
	case '\\', '{', '}':
		reader.appendByte(symbol)
	case '*':
		reader.group.isOptional = true
	case '~':
		reader.appendByte(' ')
	case '_':
		reader.appendByte('-')
	case '\r', '\n':
		reader.appendByte('\n')
	}
}

func (reader *rtfReader) applyControlWord(word string, argument int) {
	group := &reader.group
	if group.isOptional && word != "htmltag" || rtfHiddenDestinations[word] {
		group.isHidden = true
	}
	group.isOptional = false
	switch word {
	case "ansicpg":
		reader.defaultCodePage = argument
	case "fromhtml":
		reader.isHTML = true
	case "htmltag":
		group.isHTMLTag, group.isRTFOnly = true, false
	case "htmlrtf":
		group.isRTFOnly = argument != 0
	case "f", "deff":
		group.font = argument
	case "fcharset":
		reader.fontCodePages[group.font] = codePagesByCharset[argument]
	case "uc":
		group.unicodeSkip = argument
	case "u":
		reader.appendCodeUnit(rune(argument & 0xFFFF))
		reader.skipCount = group.unicodeSkip
	case "bin":
		reader.offset += min(max(argument, 0), len(reader.source)-reader.offset)
	default:
		reader.appendText(rtfSymbols[word])
	}
}

func (reader *rtfReader) appendCodeUnit(codeUnit rune) {
	switch {
	case !utf16.IsSurrogate(codeUnit):
		reader.appendText(string(codeUnit))
	case reader.highSurrogate == 0:
		reader.highSurrogate = codeUnit
	default:
		reader.appendText(string(utf16.DecodeRune(reader.highSurrogate, codeUnit)))
		reader.highSurrogate = 0
	}
}

func (reader *rtfReader) appendByte(value byte) {
	if reader.skipCount > 0 {
		reader.skipCount--
	} else if !reader.group.isHidden {
		reader.pendingBytes = append(reader.pendingBytes, value)
	}
}

func (reader *rtfReader) flushBytes() {
	if len(reader.pendingBytes) == 0 {
		return
	}
	codePage := reader.defaultCodePage
	if !reader.group.isHTMLTag {
		codePage = cmp.Or(reader.fontCodePages[reader.group.font], codePage)
	}
	reader.appendText(decodeCodePage(reader.pendingBytes, codePage))
	reader.pendingBytes = reader.pendingBytes[:0]
}

func (reader *rtfReader) appendText(text string) {
	if reader.group.isHidden || reader.isHTML && reader.group.isRTFOnly {
		return
	}
	if reader.isHTML && !reader.group.isHTMLTag {
		text = html.EscapeString(text)
	}
	reader.output.WriteString(text)
}
