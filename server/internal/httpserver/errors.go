package httpserver

import (
	"context"
	"errors"
	"net/http"

	"github.com/gin-gonic/gin"

	"entente/server/internal/apperror"
	"entente/server/internal/database"
)

const (
	// statusClientClosedRequest marks, in the log, a request whose client has disconnected.
	statusClientClosedRequest = 499
	truncatedContextKey       = "truncated"
)

// abortTruncatedResponse drops the connection when a handler failed after its first byte, so that
// the client does not take a part of a streamed file for the whole.
func abortTruncatedResponse(c *gin.Context) {
	c.Next()
	if c.GetBool(truncatedContextKey) {
		panic(http.ErrAbortHandler)
	}
}

// writeError is the one mapping from an error to a response.
func writeError(c *gin.Context, err error) {
	appError, isExpected := mapError(c.Request.Context(), err)
	if !isExpected {
		c.Errors = append(c.Errors, &gin.Error{Err: err, Type: gin.ErrorTypePrivate})
	}
	if c.Writer.Written() {
		c.Set(truncatedContextKey, true)
		c.Abort()
		return
	}
	c.Header("Content-Type", "")
	c.Header("Content-Length", "")
	c.Header("Content-Disposition", "")
	c.AbortWithStatusJSON(appError.Status, appError)
}

// mapError reports as unexpected the errors that the log must show.
func mapError(ctx context.Context, err error) (appError *apperror.Error, isExpected bool) {
	if refusal, ok := errors.AsType[*apperror.Error](err); ok {
		return refusal, true
	}
	switch {
	case isBodyTooLarge(err):
		return apperror.New(http.StatusRequestEntityTooLarge, "too_large", "This is too large to send."), true
	case ctx.Err() != nil:
		return apperror.New(statusClientClosedRequest, "canceled", "The request was cancelled."), true
	case database.IsUnavailable(err):
		return apperror.Unavailable(), false
	case database.IsInvalidValue(err):
		return apperror.Refused("invalid_value", "One of the values can't be saved."), false
	default:
		return apperror.New(http.StatusInternalServerError, "internal_error",
			"Something went wrong on the server. Try again."), false
	}
}

func isBodyTooLarge(err error) bool {
	_, ok := errors.AsType[*http.MaxBytesError](err)
	return ok
}
