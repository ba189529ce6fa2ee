package feedreader

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"strconv"
	"time"

	"entente/server/internal/safedial"
)

// Failure describes why a feed could not be read.
type Failure struct {
	// Message is written for the user.
	Message string
	Cause   error
	// IsPermanent reports that a retry cannot succeed.
	IsPermanent bool
	// IsAddressFault reports that the site answered without a feed. That is permanent for an address
	// that has never had one.
	IsAddressFault bool
	// RetryAfter is the delay for which the site asked, or zero.
	RetryAfter time.Duration
}

func newTransportFailure(err error) *Failure {
	switch {
	case errors.Is(err, safedial.ErrAddressNotAllowed):
		return &Failure{Message: "This address leads to a private network, which the server doesn't contact.", Cause: err, IsAddressFault: true}
	case errors.Is(err, errTooManyRedirects):
		return &Failure{Message: "The site redirects too many times.", Cause: err}
	case errors.Is(err, context.DeadlineExceeded):
		return &Failure{Message: "The site took too long to answer.", Cause: err}
	default:
		return &Failure{Message: "The site couldn't be reached.", Cause: err}
	}
}

func newStatusFailure(response *http.Response) *Failure {
	failure := &Failure{Cause: fmt.Errorf("response has status %d", response.StatusCode)}
	switch response.StatusCode {
	case http.StatusGone:
		failure.Message, failure.IsPermanent = "The site has removed this feed.", true
	case http.StatusNotFound:
		failure.Message, failure.IsAddressFault = "The site has no page at this address.", true
	case http.StatusUnauthorized, http.StatusForbidden:
		failure.Message, failure.IsAddressFault = "The site doesn't let Entente read this feed.", true
	default:
		failure.Message = "The site is busy or has a problem."
		failure.RetryAfter = parseRetryAfter(response.Header.Get("Retry-After"))
	}
	return failure
}

func parseRetryAfter(header string) time.Duration {
	if seconds, err := strconv.ParseUint(header, 10, 32); err == nil {
		return time.Duration(seconds) * time.Second
	}
	if instant, err := http.ParseTime(header); err == nil {
		return max(time.Until(instant), 0)
	}
	return 0
}
