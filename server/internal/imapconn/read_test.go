package imapconn

import (
	"io"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestReadLiteralRefusesContentShorterThanAnnounced(t *testing.T) {
	const announcedSize = 100
	literal := io.NewSectionReader(strings.NewReader("Subject: Plan\r\n\r\nThe pri"), 0, announcedSize)

	_, err := readLiteral(literal, 1000)

	assert.ErrorIs(t, err, io.ErrUnexpectedEOF)
}
