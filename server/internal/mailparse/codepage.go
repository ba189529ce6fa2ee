package mailparse

import (
	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/charmap"
	"golang.org/x/text/encoding/japanese"
	"golang.org/x/text/encoding/korean"
	"golang.org/x/text/encoding/simplifiedchinese"
	"golang.org/x/text/encoding/traditionalchinese"
	"golang.org/x/text/encoding/unicode"
)

const (
	westernCodePage = 1252
	utf16CodePage   = 1200
)

var encodingsByCodePage = map[int]encoding.Encoding{
	866: charmap.CodePage866, 874: charmap.Windows874,
	932: japanese.ShiftJIS, 936: simplifiedchinese.GBK, 949: korean.EUCKR, 950: traditionalchinese.Big5,
	1200: unicode.UTF16(unicode.LittleEndian, unicode.IgnoreBOM),
	1250: charmap.Windows1250, 1251: charmap.Windows1251, 1253: charmap.Windows1253,
	1254: charmap.Windows1254, 1255: charmap.Windows1255, 1256: charmap.Windows1256,
	1257: charmap.Windows1257, 1258: charmap.Windows1258,
	10000: charmap.Macintosh, 20866: charmap.KOI8R, 21866: charmap.KOI8U,
	28592: charmap.ISO8859_2, 28595: charmap.ISO8859_5, 28596: charmap.ISO8859_6,
	28597: charmap.ISO8859_7, 28598: charmap.ISO8859_8, 28599: charmap.ISO8859_9, 28605: charmap.ISO8859_15,
	50220: japanese.ISO2022JP, 50221: japanese.ISO2022JP, 50222: japanese.ISO2022JP,
	51932: japanese.EUCJP, 51949: korean.EUCKR, 54936: simplifiedchinese.GB18030, 65001: unicode.UTF8,
}

// codePagesByLocale lists the Windows locales whose ANSI code page differs from their language's.
var codePagesByLocale = map[int]int{0x0404: 950, 0x0C04: 950, 0x1404: 950, 0x0C1A: 1251, 0x281A: 1251}

// codePagesByLanguage is keyed by the primary language, the low 10 bits of a Windows locale id.
var codePagesByLanguage = map[int]int{
	0x01: 1256, 0x02: 1251, 0x04: 936, 0x05: 1250, 0x08: 1253, 0x0D: 1255, 0x0E: 1250, 0x11: 932,
	0x12: 949, 0x15: 1250, 0x18: 1250, 0x19: 1251, 0x1A: 1250, 0x1B: 1250, 0x1C: 1250, 0x1E: 874,
	0x1F: 1254, 0x20: 1256, 0x22: 1251, 0x23: 1251, 0x24: 1250, 0x25: 1257, 0x26: 1257, 0x27: 1257,
	0x29: 1256, 0x2A: 1258, 0x2F: 1251, 0x3F: 1251,
}

// codePagesByCharset is keyed by the argument of RTF's \fcharset.
var codePagesByCharset = map[int]int{
	0: westernCodePage, 77: 10000, 128: 932, 129: 949, 134: 936, 136: 950, 161: 1253, 162: 1254,
	163: 1258, 177: 1255, 178: 1256, 186: 1257, 204: 1251, 222: 874, 238: 1250,
}

// decodeCodePage converts content to UTF-8. Windows-1252 serves every unlisted code page, which
// includes US-ASCII and ISO-8859-1.
func decodeCodePage(content []byte, codePage int) string {
	sourceEncoding, isListed := encodingsByCodePage[codePage]
	if !isListed {
		sourceEncoding = charmap.Windows1252
	}
	// These decoders substitute U+FFFD for invalid input and return no error.
	decoded, _ := sourceEncoding.NewDecoder().Bytes(content)
	return string(decoded)
}
