package mailer

import (
	"errors"
	"fmt"

	"github.com/wneessen/go-mail"
)

// FailureKind tells whether a message that failed may be sent again.
type FailureKind string

const (
	// FailureTemporary means that the server did not take the message; a retry is safe.
	FailureTemporary FailureKind = "temporary"
	// FailurePermanent means that the message is invalid or was refused with a 5xx reply.
	FailurePermanent FailureKind = "permanent"
	// FailureDeliveryUnknown means that the whole message was sent and no reply arrived; a retry
	// can deliver it twice.
	FailureDeliveryUnknown FailureKind = "delivery_unknown"
)

// SendError is the error of a failed Send.
type SendError struct {
	Kind FailureKind
	// ReplyCode is the SMTP reply code, or 0 when there was no reply.
	ReplyCode int
	// IsRecipientRefused is true when the server refused a recipient address.
	IsRecipientRefused bool
	// IsServerFailure is true when no session was established, so any other message would fail too.
	IsServerFailure bool
	Err             error
}

func (e *SendError) Error() string {
	return fmt.Sprintf("send mail (%s): %v", e.Kind, e.Err)
}

func (e *SendError) Unwrap() error {
	return e.Err
}

// GetFailureKind returns the kind of an error that Send returned.
func GetFailureKind(err error) FailureKind {
	if sendError, ok := errors.AsType[*SendError](err); ok {
		return sendError.Kind
	}
	return FailureTemporary
}

func classifyError(err error) *SendError {
	result := &SendError{Kind: FailureTemporary, Err: err}
	cause, ok := errors.AsType[*mail.SendError](err)
	if !ok {
		return result
	}
	result.ReplyCode = cause.ErrorCode()
	result.IsRecipientRefused = cause.Reason == mail.ErrSMTPRcptTo && result.ReplyCode != 0

	switch {
	case result.ReplyCode >= 500, cause.Reason == mail.ErrGetRcpts:
		result.Kind = FailurePermanent
	case result.ReplyCode == 0 && cause.Reason == mail.ErrSMTPDataClose:
		result.Kind = FailureDeliveryUnknown
	}
	return result
}
