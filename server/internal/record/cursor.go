package record

import (
	"encoding/base64"
	"strings"

	"github.com/google/uuid"

	"entente/server/internal/apperror"
)

// Cursor is the position after a row in a list that is ordered by (key, id).
type Cursor struct {
	Key string
	ID  uuid.UUID
}

// Encode returns the opaque form that clients pass back.
func (c Cursor) Encode() string {
	return base64.RawURLEncoding.EncodeToString([]byte(c.ID.String() + " " + c.Key))
}

// DecodeCursor parses the result of Encode, or returns a 422.
func DecodeCursor(encoded string) (Cursor, error) {
	decoded, decodeErr := base64.RawURLEncoding.DecodeString(encoded)
	idText, key, _ := strings.Cut(string(decoded), " ")
	id, parseErr := uuid.Parse(idText)
	if decodeErr != nil || parseErr != nil {
		return Cursor{}, NewInvalidCursorError()
	}
	return Cursor{Key: key, ID: id}, nil
}

// PageRequest asks for up to Size rows that follow After, which is nil for the first page.
type PageRequest struct {
	After *Cursor
	Size  int
}

// ParsePageRequest reads the optional parameters cursor and limit.
func ParsePageRequest(encodedCursor *string, limit *int) (PageRequest, error) {
	page := PageRequest{Size: DefaultPageSize}
	if limit != nil {
		page.Size = *limit
	}
	if encodedCursor == nil || *encodedCursor == "" {
		return page, nil
	}
	cursor, err := DecodeCursor(*encodedCursor)
	page.After = &cursor
	return page, err
}

// NewInvalidCursorError returns the 422 for a cursor that the list did not issue.
func NewInvalidCursorError() error {
	return apperror.InvalidField("cursor", "This page doesn't belong to this list.")
}
