package upload_test

import (
	"io"
	"mime/multipart"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"entente/server/internal/upload"
)

const (
	filePartHeader = "--b\r\nContent-Disposition: form-data; name=\"file\"; filename=\"a.pdf\"\r\n\r\n"
	closingLine    = "\r\n--b--\r\n"
	maxBytes       = 1 << 20
)

func readForm(body io.Reader) (*upload.Form, error) {
	return upload.ReadForm(multipart.NewReader(body, "b"), maxBytes)
}

func TestCleanFileName(t *testing.T) {
	for name, expected := range map[string]string{
		`C:\Users\ana\Offer.pdf`:          "Offer.pdf",
		"line\r\nbreak.txt":               "linebreak.txt",
		"photo\u202egnp.exe":              "photognp.exe",
		"..":                              "file",
		strings.Repeat("é", 300) + ".pdf": strings.Repeat("é", 196) + ".pdf",
	} {
		assert.Equal(t, expected, upload.CleanFileName(name))
	}
}

func TestReadFormTakesAMissingTypeFromTheExtension(t *testing.T) {
	form, err := readForm(strings.NewReader(filePartHeader + "text" + closingLine))

	require.NoError(t, err)
	assert.Equal(t, "application/pdf", form.MimeType)
}

func TestReadFormRequiresAFile(t *testing.T) {
	_, err := readForm(strings.NewReader("--b\r\nContent-Disposition: form-data; name=\"title\"\r\n\r\nOffer" + closingLine))

	assert.ErrorContains(t, err, "Choose a file.")
}

func TestContentStopsReadingAtTheLimit(t *testing.T) {
	body := strings.NewReader(filePartHeader + strings.Repeat("x", 4*maxBytes) + closingLine)
	form, err := readForm(body)
	require.NoError(t, err)

	_, err = io.Copy(io.Discard, form.Content)

	require.ErrorContains(t, err, "This file is larger than 1 MB.")
	assert.Greater(t, body.Len(), 2*maxBytes, "unread bytes of the request")
}

func TestContentFailsWhenTheRequestBreaksOff(t *testing.T) {
	form, err := readForm(strings.NewReader(filePartHeader + "half of the"))
	require.NoError(t, err)

	_, err = io.Copy(io.Discard, form.Content)

	assert.ErrorContains(t, err, "The upload was interrupted.")
}
