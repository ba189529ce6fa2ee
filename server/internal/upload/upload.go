// Package upload reads a multipart request of text fields followed by one file, without buffering.
package upload

import (
	"errors"
	"fmt"
	"io"
	"mime"
	"mime/multipart"
	"net/http"
	"path"
	"strings"
	"unicode"
	"unicode/utf8"

	"entente/server/internal/apperror"
)

const (
	filePartName      = "file"
	maxFieldCount     = 20
	maxFieldBytes     = 4096
	maxFileNameLength = 200
	maxMimeTypeLength = 200
	defaultMimeType   = "application/octet-stream"
	bytesPerMegabyte  = 1 << 20
)

// Form is a request whose file has not been read yet.
type Form struct {
	Fields   map[string]string
	FileName string
	MimeType string
	// Content fails with a 413 once it has yielded the size limit, and with a 400 when the request
	// breaks off.
	Content io.Reader
}

// ReadForm reads the fields of body up to the part named "file", which may have maxBytes.
func ReadForm(body *multipart.Reader, maxBytes int64) (*Form, error) {
	form := &Form{Fields: map[string]string{}}
	for range maxFieldCount {
		part, err := body.NextPart()
		if errors.Is(err, io.EOF) {
			break
		}
		if err != nil {
			return nil, convertReadError(err, maxBytes)
		}
		if part.FormName() == filePartName {
			form.FileName = CleanFileName(part.FileName())
			form.MimeType = getMimeType(part.Header.Get("Content-Type"), form.FileName)
			form.Content = &limitedContent{reader: http.MaxBytesReader(nil, part, maxBytes), maxBytes: maxBytes}
			return form, nil
		}
		value, err := io.ReadAll(io.LimitReader(part, maxFieldBytes+1))
		if err != nil {
			return nil, convertReadError(err, maxBytes)
		}
		if len(value) > maxFieldBytes || !utf8.Valid(value) || strings.ContainsRune(string(value), 0) {
			return nil, apperror.InvalidField(part.FormName(), "This value isn't valid.")
		}
		form.Fields[part.FormName()] = string(value)
	}
	return nil, apperror.InvalidField(filePartName, "Choose a file.")
}

// ReadFile is ReadForm for a file that is needed in memory as a whole.
func ReadFile(body *multipart.Reader, maxBytes int64) (*Form, []byte, error) {
	form, err := ReadForm(body, maxBytes)
	if err != nil {
		return nil, nil, err
	}
	content, err := io.ReadAll(form.Content)
	return form, content, err
}

type limitedContent struct {
	reader   io.Reader
	maxBytes int64
}

func (c *limitedContent) Read(buffer []byte) (int, error) {
	byteCount, err := c.reader.Read(buffer)
	if err != nil && !errors.Is(err, io.EOF) {
		err = convertReadError(err, c.maxBytes)
	}
	return byteCount, err
}

func convertReadError(err error, maxBytes int64) error {
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return NewTooLargeError(maxBytes)
	}
	return apperror.BadRequest("The upload was interrupted. Try again.")
}

// NewTooLargeError returns the 413 for a file of more than maxBytes.
func NewTooLargeError(maxBytes int64) error {
	return apperror.New(http.StatusRequestEntityTooLarge, "too_large",
		fmt.Sprintf("This file is larger than %d MB.", maxBytes/bytesPerMegabyte))
}

// CleanFileName returns the last element of name without control characters, keeping its extension
// when it has to be shortened.
func CleanFileName(name string) string {
	name = strings.Map(func(character rune) rune {
		if unicode.IsControl(character) || unicode.Is(unicode.Bidi_Control, character) {
			return -1
		}
		return character
	}, name)
	name = strings.Trim(name[strings.LastIndexAny(name, `/\`)+1:], ". ")
	if name == "" {
		return "file"
	}
	if characters := []rune(name); len(characters) > maxFileNameLength {
		const keptSuffixLength = 20
		return string(characters[:maxFileNameLength-keptSuffixLength]) + string(characters[len(characters)-keptSuffixLength:])
	}
	return name
}

// getMimeType prefers the declared type, and falls back to that of the extension.
func getMimeType(declaredType, fileName string) string {
	for _, candidate := range []string{declaredType, mime.TypeByExtension(path.Ext(fileName))} {
		mimeType, _, err := mime.ParseMediaType(candidate)
		if err == nil && mimeType != defaultMimeType && strings.Contains(mimeType, "/") && len(mimeType) <= maxMimeTypeLength {
			return mimeType
		}
	}
	return defaultMimeType
}
