package mailparse

import (
	"bytes"
	"cmp"
	"encoding/binary"
	"fmt"
	"io"
	"maps"
	"slices"
	"strings"
	"time"

	"github.com/richardlehane/mscfb"
)

const (
	propertiesStream = "__properties_version1.0"

	// The lengths of the header that precedes the fixed-size properties (MS-OXMSG 2.4.1).
	rootHeaderBytes     = 32
	embeddedHeaderBytes = 24
	childHeaderBytes    = 8

	// maxDirectoryReadCount bounds the reads that load the directory, and with them its size.
	maxDirectoryReadCount = 20_000
	// An attached message adds two storage levels, and its recipients one more.
	maxStorageDepth = 2*maxNestingDepth + 1

	fileTimeUnixEpochSeconds = 11_644_473_600
)

// storage is a directory of a compound file: a message, a recipient or an attachment.
type storage struct {
	streams  map[string][]byte
	children map[string]*storage
}

func newStorage() *storage {
	return &storage{streams: map[string][]byte{}, children: map[string]*storage{}}
}

// readCompoundFile loads every stream of content into a tree.
func readCompoundFile(content []byte) (*storage, error) {
	source := &countingReader{reader: bytes.NewReader(content), remainingReadCount: maxDirectoryReadCount}
	file, err := mscfb.New(source)
	if source.remainingReadCount < 0 {
		return nil, ErrTooComplex
	}
	if err != nil {
		return nil, fmt.Errorf("%w: %w", ErrMalformed, err)
	}
	source.remainingReadCount = len(content)

	root := newStorage()
	// Streams cannot overlap, so their declared sizes must fit in the file.
	remainingBytes := int64(len(content))
	for _, entry := range file.File[1:] {
		if len(entry.Path) > maxStorageDepth {
			return nil, ErrTooComplex
		}
		if entry.FileInfo().IsDir() {
			continue
		}
		if entry.Size > remainingBytes {
			return nil, fmt.Errorf("%w: stream %q is larger than the file", ErrMalformed, entry.Name)
		}
		remainingBytes -= entry.Size
		stream := make([]byte, entry.Size)
		if _, err := io.ReadFull(entry, stream); err != nil {
			return nil, fmt.Errorf("%w: read stream %q: %w", ErrMalformed, entry.Name, err)
		}
		root.ensurePath(entry.Path).streams[entry.Name] = stream
	}
	return root, nil
}

// countingReader fails after remainingReadCount reads, since mscfb has no limit of its own on the
// number of directory entries.
type countingReader struct {
	reader             io.ReaderAt
	remainingReadCount int
}

func (source *countingReader) ReadAt(buffer []byte, offset int64) (int, error) {
	source.remainingReadCount--
	if source.remainingReadCount < 0 {
		return 0, ErrTooComplex
	}
	return source.reader.ReadAt(buffer, offset)
}

func (s *storage) ensurePath(path []string) *storage {
	for _, name := range path {
		if s.children[name] == nil {
			s.children[name] = newStorage()
		}
		s = s.children[name]
	}
	return s
}

// listChildren returns the storages whose name starts with prefix, in index order.
func (s *storage) listChildren(prefix string) []*storage {
	var children []*storage
	for _, name := range slices.Sorted(maps.Keys(s.children)) {
		if strings.HasPrefix(name, prefix) {
			children = append(children, s.children[name])
		}
	}
	return children
}

// propertySet reads the MAPI properties of one storage.
type propertySet struct {
	*storage
	fixedValues map[uint16]uint64
	codePage    int
}

// readProperties decodes the fixed-size properties of s. ANSI strings use the storage's own code
// page, else its locale's, else parentCodePage.
func readProperties(s *storage, headerBytes, parentCodePage int) propertySet {
	properties := propertySet{storage: s, fixedValues: map[uint16]uint64{}}
	stream := s.streams[propertiesStream]
	for offset := headerBytes; offset+16 <= len(stream); offset += 16 {
		properties.fixedValues[binary.LittleEndian.Uint16(stream[offset+2:])] = binary.LittleEndian.Uint64(stream[offset+8:])
	}
	locale := properties.getInteger(tagLocale)
	properties.codePage = cmp.Or(
		properties.getInteger(tagMessageCodePage), codePagesByLocale[locale], codePagesByLanguage[locale&0x3FF], parentCodePage,
	)
	return properties
}

func (properties propertySet) getStream(tag, valueType uint16) []byte {
	return properties.streams[fmt.Sprintf("__substg1.0_%04X%04X", tag, valueType)]
}

func (properties propertySet) getBinary(tag uint16) []byte {
	return properties.getStream(tag, 0x0102)
}

func (properties propertySet) getString(tag uint16) string {
	if stream := properties.getStream(tag, 0x001F); stream != nil {
		return strings.TrimRight(decodeCodePage(stream, utf16CodePage), "\x00")
	}
	return strings.TrimRight(decodeCodePage(properties.getStream(tag, 0x001E), properties.codePage), "\x00")
}

func (properties propertySet) getInteger(tag uint16) int {
	return int(properties.fixedValues[tag] & 0x7FFFFFFF)
}

// getTime converts a FILETIME, which counts 100 ns intervals from 1601, to whole seconds.
func (properties propertySet) getTime(tag uint16) time.Time {
	seconds := int64(properties.fixedValues[tag]/10_000_000) - fileTimeUnixEpochSeconds //nolint:gosec // The quotient is below 2^41.
	if seconds <= 0 {
		return time.Time{}
	}
	return time.Unix(seconds, 0).UTC()
}
