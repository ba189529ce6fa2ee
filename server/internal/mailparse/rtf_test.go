package mailparse

import (
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// compressedRTFExample has three dictionary references, literals and the end marker.
const compressedRTFExample = "\x2d\x00\x00\x00\x2b\x00\x00\x00LZFu\xf1\xc5\xc7\xa7\x03\x00\x0a\x00rcpg125B2\x0a\xf3 hel\x09\x00 bw\x05\xb0ld}\x0a\x80\x0f\xa0"

func TestDecompressRTF(t *testing.T) {
	actual, err := decompressRTF([]byte(compressedRTFExample))
	require.NoError(t, err)
	assert.Equal(t, `{\rtf1\ansi\ansicpg1252\pard hello world}`+"\r\n", string(actual))
}

func TestDecompressRTFRefusesTruncatedData(t *testing.T) {
	_, err := decompressRTF([]byte(compressedRTFExample[:30]))
	assert.ErrorIs(t, err, ErrMalformed)
}

func TestDecompressRTFRefusesOversizedOutput(t *testing.T) {
	_, err := decompressRTF([]byte("\x00\x00\x00\x00\xff\xff\xff\x7fLZFu\x00\x00\x00\x00"))
	assert.ErrorIs(t, err, ErrTooLarge)
}

var rtfTestCases = map[string]struct{ source, expected string }{
	"paragraphs":          {`{\rtf1{\fonttbl{\f0 Arial;}}One\par Two}`, "One\nTwo"},
	"document code page":  {`{\rtf1\ansicpg1251 \'c4\'e0}`, "Да"},
	"font charset":        {`{\rtf1\ansicpg1252{\fonttbl{\f1\fcharset128 X;}}\f1\'93\'fa}`, "日"},
	"Unicode substitutes": {`{\rtf1\uc1\u8364?5 \u-10179?\u-8704?}`, "€5 😀"},
	"hidden destinations": {`{\rtf1{\*\generator Word;}{\pict\bin1 }}Text}`, "Text"},
	"encapsulated HTML":   {`{\rtf1\fromhtml1{\*\htmltag64 <p>}\htmlrtf\par\htmlrtf0 a < b{\*\htmltag72 </p>}}`, "<p>a &lt; b</p>"},
}

func TestConvertRTF(t *testing.T) {
	for name, testCase := range rtfTestCases {
		t.Run(name, func(t *testing.T) {
			actual, _, err := convertRTF([]byte(testCase.source))
			require.NoError(t, err)
			assert.Equal(t, testCase.expected, actual)
		})
	}
}

func TestConvertRTFRefusesDeepNesting(t *testing.T) {
	_, _, err := convertRTF([]byte(strings.Repeat("{", maxRTFGroupDepth+1)))
	assert.ErrorIs(t, err, ErrTooComplex)
}

func FuzzDecompressRTF(f *testing.F) {
	f.Add([]byte(compressedRTFExample))
	f.Fuzz(func(t *testing.T, content []byte) {
		if output, err := decompressRTF(content); err == nil {
			require.LessOrEqual(t, len(output), 9*len(content))
		}
	})
}

func FuzzConvertRTF(f *testing.F) {
	for _, testCase := range rtfTestCases {
		f.Add([]byte(testCase.source))
	}
	f.Fuzz(func(t *testing.T, source []byte) {
		if output, _, err := convertRTF(source); err == nil {
			require.True(t, utf8.ValidString(output))
		}
	})
}
