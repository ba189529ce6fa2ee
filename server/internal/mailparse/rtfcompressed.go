package mailparse

import (
	"encoding/binary"
	"fmt"
)

const (
	maxRTFBytes        = 16 << 20
	rtfHeaderBytes     = 16
	rtfDictionaryBytes = 4096
)

// rtfInitialDictionary is the text that every dictionary starts with (MS-OXRTFCP 2.1.2.1).
const rtfInitialDictionary = `{\rtf1\ansi\mac\deff0\deftab720{\fonttbl;}{\f0\fnil \froman \fswiss \fmodern \fscript ` +
	`\fdecor MS Sans SerifSymbolArialTimes New RomanCourier{\colortbl\red0\green0\blue0` + "\r\n" +
	`\par \pard\plain\f0\fs20\b\i\u\tab\tx`

// decompressRTF expands a compressed RTF property (MS-OXRTFCP).
func decompressRTF(content []byte) ([]byte, error) {
	if len(content) < rtfHeaderBytes {
		return nil, fmt.Errorf("%w: header has %d bytes", ErrMalformed, len(content))
	}
	rawSize := int(binary.LittleEndian.Uint32(content[4:]))
	if rawSize > maxRTFBytes {
		return nil, ErrTooLarge
	}
	payload := content[rtfHeaderBytes:]
	switch compressionType := string(content[8:12]); compressionType {
	case "MELA":
		return payload[:min(rawSize, len(payload))], nil
	case "LZFu":
		return expandLZFu(payload, rawSize)
	default:
		return nil, fmt.Errorf("%w: unknown compression type %q", ErrMalformed, compressionType)
	}
}

// expandLZFu decodes runs of one control byte and eight tokens. A token whose bit is clear is a
// literal; otherwise it is a 12-bit dictionary offset and a 4-bit length.
func expandLZFu(payload []byte, rawSize int) ([]byte, error) {
	var dictionary [rtfDictionaryBytes]byte
	writeOffset := copy(dictionary[:], rtfInitialDictionary)
	var output []byte
	appendByte := func(value byte) {
		output = append(output, value)
		dictionary[writeOffset] = value
		writeOffset = (writeOffset + 1) % rtfDictionaryBytes
	}

	var control byte
	for tokenIndex := 0; len(output) < rawSize; tokenIndex++ {
		if tokenIndex%8 == 0 && len(payload) > 0 {
			control, payload = payload[0], payload[1:]
		}
		isReference := control>>(tokenIndex%8)&1 == 1
		if len(payload) == 0 || isReference && len(payload) == 1 {
			return nil, fmt.Errorf("%w: data ends after %d of %d bytes", ErrMalformed, len(output), rawSize)
		}
		if !isReference {
			appendByte(payload[0])
			payload = payload[1:]
			continue
		}
		reference := int(binary.BigEndian.Uint16(payload))
		payload = payload[2:]
		offset, length := reference>>4, reference&0x0F+2
		if offset == writeOffset {
			break
		}
		for index := range length {
			appendByte(dictionary[(offset+index)%rtfDictionaryBytes])
		}
	}
	return output[:min(len(output), rawSize)], nil
}
