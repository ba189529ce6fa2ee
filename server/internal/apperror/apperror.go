// Package apperror defines the one error type whose message is safe to show to users.
// Any other error reaches the client as a 500 without detail.
package apperror

import (
	"errors"
	"maps"
	"net/http"
	"slices"

	"github.com/google/uuid"
)

// Error is a refused request. It is serialized as the Error schema of the API.
type Error struct {
	Status           int               `json:"-"`
	Code             string            `json:"code"`
	Message          string            `json:"message"`
	FieldErrors      map[string]string `json:"fieldErrors,omitempty"`
	CurrentRecord    any               `json:"currentRecord,omitempty"`
	ExistingRecordID *uuid.UUID        `json:"existingRecordId,omitempty"`
}

func (e *Error) Error() string {
	return e.Code + ": " + e.Message
}

// New returns an error with any status. Prefer the constructors below.
func New(status int, code, message string) *Error {
	return &Error{Status: status, Code: code, Message: message}
}

// BadRequest returns a 400 for a request that the app never sends.
func BadRequest(message string) *Error {
	return New(http.StatusBadRequest, "bad_request", message)
}

// Unauthorized returns a 401.
func Unauthorized(code, message string) *Error {
	return New(http.StatusUnauthorized, code, message)
}

// Forbidden returns a 403.
func Forbidden(message string) *Error {
	return New(http.StatusForbidden, "forbidden", message)
}

// NotFound returns a 404. noun is the users' word for the record, such as "contact".
func NotFound(noun string) *Error {
	return New(http.StatusNotFound, "not_found", "This "+noun+" no longer exists.")
}

// Conflict returns the 409 for a stale updatedAt.
func Conflict(currentRecord any) *Error {
	err := New(http.StatusConflict, "conflict", "Someone else changed this in the meantime.")
	err.CurrentRecord = currentRecord
	return err
}

// Refused returns a 422 for a business rule that concerns no single field.
func Refused(code, message string) *Error {
	return New(http.StatusUnprocessableEntity, code, message)
}

// InvalidField returns a 422 for one field, named as in JSON.
func InvalidField(field, message string) *Error {
	err := Refused("validation_failed", message)
	err.FieldErrors = map[string]string{field: message}
	return err
}

// TooManyRequests returns a 429.
func TooManyRequests(message string) *Error {
	return New(http.StatusTooManyRequests, "too_many_requests", message)
}

// Unavailable returns a 503, after which the app keeps an edit queued.
func Unavailable() *Error {
	return New(http.StatusServiceUnavailable, "unavailable", "The server is busy. Try again in a moment.")
}

// IsNotFound reports whether err is or wraps a 404.
func IsNotFound(err error) bool {
	appError, ok := errors.AsType[*Error](err)
	return ok && appError.Status == http.StatusNotFound
}

// Fields collects messages by JSON field name.
type Fields map[string]string

// Check records message for field unless isValid. The first message of a field is kept.
func (f Fields) Check(isValid bool, field, message string) {
	if _, exists := f[field]; !isValid && !exists {
		f[field] = message
	}
}

// Err returns a 422 with the collected messages, or nil when there are none.
func (f Fields) Err() error {
	if len(f) == 0 {
		return nil
	}
	firstField := slices.Min(slices.Collect(maps.Keys(f)))
	err := InvalidField(firstField, f[firstField])
	err.FieldErrors = f
	return err
}
