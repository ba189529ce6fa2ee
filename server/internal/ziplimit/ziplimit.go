// Package ziplimit opens ZIP containers, such as XLSX and DOCX files, within a size limit.
package ziplimit

import (
	"archive/zip"
	"bytes"
	"errors"
	"fmt"
)

// MaxEntryCount is the largest number of entries that an archive may have.
const MaxEntryCount = 2000

// ErrTooLarge reports an archive that expands past its limit or has too many entries.
var ErrTooLarge = errors.New("archive exceeds its expansion limit")

// HasSignature reports whether content starts like a ZIP archive.
func HasSignature(content []byte) bool {
	return bytes.HasPrefix(content, []byte("PK\x03\x04"))
}

// Open reads the directory of the archive and inflates nothing. The declared sizes are sufficient
// because archive/zip fails a read that passes the declared size of its entry.
func Open(content []byte, maxExpandedBytes uint64) (*zip.Reader, error) {
	archive, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	if err != nil {
		return nil, fmt.Errorf("read ZIP directory: %w", err)
	}
	if len(archive.File) > MaxEntryCount {
		return nil, ErrTooLarge
	}
	remainingBytes := maxExpandedBytes
	for _, entry := range archive.File {
		if entry.UncompressedSize64 > remainingBytes {
			return nil, ErrTooLarge
		}
		remainingBytes -= entry.UncompressedSize64
	}
	return archive, nil
}
