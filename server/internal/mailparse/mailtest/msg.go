// Package mailtest builds mail files for tests.
package mailtest

import (
	"encoding/binary"
	"fmt"
	"maps"
	"slices"
	"unicode/utf16"
)

const (
	sectorBytes     = 512
	miniSectorBytes = 64
	endOfChain      = 0xFFFFFFFE
	noEntry         = 0xFFFFFFFF
	fatSectorMarker = 0xFFFFFFFD
)

// Storage is a message, recipient or attachment of a .msg file. Its maps are keyed by MAPI
// property id, and Children by storage name. Each value must be shorter than 4,096 bytes.
type Storage struct {
	Strings     map[uint16]string
	ANSIStrings map[uint16][]byte
	Binaries    map[uint16][]byte
	Integers    map[uint16]uint64
	Children    map[string]Storage
}

// Names of child storages.
const (
	FirstRecipient  = "__recip_version1.0_#00000000"
	SecondRecipient = "__recip_version1.0_#00000001"
	FirstAttachment = "__attach_version1.0_#00000000"
	EmbeddedMessage = "__substg1.0_3701000D"
)

func encodeUTF16(text string) []byte {
	encoded := []byte{}
	for _, codeUnit := range utf16.Encode([]rune(text)) {
		encoded = binary.LittleEndian.AppendUint16(encoded, codeUnit)
	}
	return encoded
}

func (storage Storage) listStreams(headerBytes int) map[string][]byte {
	streams := map[string][]byte{}
	for tag, value := range storage.Strings {
		streams[fmt.Sprintf("__substg1.0_%04X001F", tag)] = encodeUTF16(value)
	}
	for tag, value := range storage.ANSIStrings {
		streams[fmt.Sprintf("__substg1.0_%04X001E", tag)] = value
	}
	for tag, value := range storage.Binaries {
		streams[fmt.Sprintf("__substg1.0_%04X0102", tag)] = value
	}
	properties := make([]byte, headerBytes)
	for tag, value := range storage.Integers {
		properties = binary.LittleEndian.AppendUint64(properties, uint64(tag)<<16|0x0003)
		properties = binary.LittleEndian.AppendUint64(properties, value)
	}
	streams["__properties_version1.0"] = properties
	return streams
}

type directoryEntry struct {
	name                                string
	objectType                          byte
	sibling, child, firstSector, length int
}

// compoundWriter keeps every stream in the mini stream and chains siblings to the right.
type compoundWriter struct {
	entries    []directoryEntry
	miniStream []byte
	miniFAT    []int
}

// appendChain appends the allocation chain of sectorCount sectors to table.
func appendChain(table []int, sectorCount int) []int {
	for index := 1; index < sectorCount; index++ {
		table = append(table, len(table)+1)
	}
	return append(table, endOfChain)
}

func pad(content []byte, blockBytes int) []byte {
	return append(content, make([]byte, (blockBytes-len(content)%blockBytes)%blockBytes)...)
}

func (writer *compoundWriter) addEntry(parentIndex int, entry directoryEntry) int {
	entry.sibling, entry.child = writer.entries[parentIndex].child, noEntry
	writer.entries = append(writer.entries, entry)
	writer.entries[parentIndex].child = len(writer.entries) - 1
	return len(writer.entries) - 1
}

func (writer *compoundWriter) addStorage(index int, storage Storage, headerBytes int) {
	streams := storage.listStreams(headerBytes)
	for _, name := range slices.Sorted(maps.Keys(streams)) {
		writer.addEntry(index, directoryEntry{name: name, objectType: 2, firstSector: len(writer.miniFAT), length: len(streams[name])})
		padded := pad(append(slices.Clone(streams[name]), 0), miniSectorBytes)
		writer.miniStream = append(writer.miniStream, padded...)
		writer.miniFAT = appendChain(writer.miniFAT, len(padded)/miniSectorBytes)
	}
	for name, child := range storage.Children {
		childHeaderBytes := 8
		if name == EmbeddedMessage {
			childHeaderBytes = 24
		}
		writer.addStorage(writer.addEntry(index, directoryEntry{name: name, objectType: 1}), child, childHeaderBytes)
	}
}

func encodeIntegers(values ...int) []byte {
	var encoded []byte
	for _, value := range values {
		encoded = binary.LittleEndian.AppendUint32(encoded, uint32(value)) //nolint:gosec // Sector numbers and markers fit in 32 bits.
	}
	return encoded
}

func (entry directoryEntry) encode() []byte {
	encoded := make([]byte, 128)
	encoded[64] = byte(copy(encoded, encodeUTF16(entry.name)) + 2) //nolint:gosec // A name has at most 62 bytes.
	encoded[66] = entry.objectType
	copy(encoded[68:], encodeIntegers(noEntry, entry.sibling, entry.child))
	copy(encoded[116:], encodeIntegers(entry.firstSector, entry.length))
	return encoded
}

// BuildMSG returns message as a compound file (MS-CFB, version 3) of at most 64 KiB: one FAT
// sector, then the mini stream, the mini FAT and the directory.
func BuildMSG(message Storage) []byte {
	writer := &compoundWriter{entries: []directoryEntry{{name: "Root Entry", objectType: 5, sibling: noEntry, child: noEntry, firstSector: 1}}}
	writer.addStorage(0, message, 32)
	writer.entries[0].length = len(writer.miniStream)

	var directory []byte
	for _, entry := range writer.entries {
		directory = append(directory, entry.encode()...)
	}
	miniStream, miniFAT := pad(writer.miniStream, sectorBytes), pad(encodeIntegers(writer.miniFAT...), sectorBytes)
	directory = pad(directory, sectorBytes)

	fat := appendChain([]int{fatSectorMarker}, len(miniStream)/sectorBytes)
	miniFATSector := len(fat)
	fat = appendChain(fat, len(miniFAT)/sectorBytes)
	directorySector := len(fat)
	fat = appendChain(fat, len(directory)/sectorBytes)

	header := make([]byte, sectorBytes)
	copy(header, "\xD0\xCF\x11\xE0\xA1\xB1\x1A\xE1")
	copy(header[24:], "\x3E\x00\x03\x00\xFE\xFF\x09\x00\x06\x00")
	copy(header[44:], encodeIntegers(1, directorySector, 0, 4096, miniFATSector, len(miniFAT)/sectorBytes, endOfChain, 0))
	return slices.Concat(header, pad(encodeIntegers(fat...), sectorBytes), miniStream, miniFAT, directory)
}
