// Package mailer sends e-mail through the operator's SMTP server.
package mailer

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	netmail "net/mail"
	"net/url"
	"strconv"
	"time"

	"github.com/wneessen/go-mail"
	"github.com/wneessen/go-mail/smtp"
)

const (
	submissionPort  = 587
	implicitTLSPort = 465
	// commandTimeout bounds the dial and the transfer of one message, attachments included.
	commandTimeout = 60 * time.Second
)

// Mailer holds the SMTP settings and the sender address. It is safe for concurrent use.
type Mailer struct {
	client *mail.Client
	from   netmail.Address
}

// New returns a Mailer for smtpURL that sends from the address in from. It does not dial.
//
// The scheme smtp requires STARTTLS, smtps is implicit TLS, and the query tls=none turns
// encryption off for a local sink.
func New(smtpURL, from string) (*Mailer, error) {
	fromAddress, err := netmail.ParseAddress(from)
	if err != nil {
		return nil, fmt.Errorf("parse MAIL_FROM %q: %w", from, err)
	}
	parsedURL, err := url.Parse(smtpURL)
	if err != nil {
		// The error of url.Parse repeats the URL, which can hold a password.
		return nil, errors.New("parse SMTP_URL: not a valid URL")
	}
	options, err := buildClientOptions(parsedURL)
	if err != nil {
		return nil, fmt.Errorf("parse SMTP_URL: %w", err)
	}
	client, err := mail.NewClient(parsedURL.Hostname(), options...)
	if err != nil {
		return nil, fmt.Errorf("create SMTP client: %w", err)
	}
	return &Mailer{client: client, from: *fromAddress}, nil
}

func buildClientOptions(smtpURL *url.URL) ([]mail.Option, error) {
	options := []mail.Option{mail.WithTimeout(commandTimeout)}
	port := submissionPort
	authType := mail.SMTPAuthAutoDiscover

	switch tlsMode := smtpURL.Query().Get("tls"); {
	case smtpURL.Scheme == "smtps" && tlsMode == "":
		port = implicitTLSPort
		options = append(options, mail.WithSSL())
	case smtpURL.Scheme == "smtp" && tlsMode == "":
		options = append(options, mail.WithTLSPolicy(mail.TLSMandatory))
	case smtpURL.Scheme == "smtp" && tlsMode == "none":
		authType = mail.SMTPAuthPlainNoEnc
		options = append(options, mail.WithTLSPolicy(mail.NoTLS))
	default:
		return nil, fmt.Errorf("scheme %q with tls=%q is not supported", smtpURL.Scheme, tlsMode)
	}

	if smtpURL.Port() != "" {
		var err error
		if port, err = strconv.Atoi(smtpURL.Port()); err != nil {
			return nil, fmt.Errorf("port %q: %w", smtpURL.Port(), err)
		}
	}
	options = append(options, mail.WithPort(port))

	if smtpURL.User != nil {
		password, _ := smtpURL.User.Password()
		options = append(options,
			mail.WithSMTPAuth(authType), mail.WithUsername(smtpURL.User.Username()), mail.WithPassword(password))
	}
	return options, nil
}

// FromAddress returns the bare address of MAIL_FROM.
func (m *Mailer) FromAddress() string {
	return m.from.Address
}

// Send delivers one message on a connection of its own. Every error is a *SendError.
func (m *Mailer) Send(ctx context.Context, message Message) error {
	batch := m.NewBatch()
	defer batch.Close()
	return batch.Send(ctx, message)
}

// Batch sends several messages on one connection. It is not safe for concurrent use.
type Batch struct {
	mailer     *Mailer
	connection *smtp.Client
}

// NewBatch returns a Batch, which dials on its first Send. The caller must Close it.
func (m *Mailer) NewBatch() *Batch {
	return &Batch{mailer: m}
}

// Send delivers one message. Every error is a *SendError, and the next Send dials again.
func (b *Batch) Send(ctx context.Context, message Message) error {
	encoded, err := b.mailer.buildMessage(message)
	if err != nil {
		return &SendError{Kind: FailurePermanent, Err: err}
	}
	if err := ctx.Err(); err != nil {
		return &SendError{Kind: FailureTemporary, IsServerFailure: true, Err: err}
	}
	if b.connection == nil {
		if b.connection, err = b.mailer.client.DialToSMTPClientWithContext(ctx); err != nil {
			return &SendError{Kind: FailureTemporary, IsServerFailure: true, Err: fmt.Errorf("dial SMTP server: %w", err)}
		}
	}

	err = b.mailer.client.SendWithSMTPClient(b.connection, encoded)
	if err == nil {
		return nil
	}
	// The state of the session is unknown after an error, so it is dropped without a QUIT.
	if closeErr := b.connection.Close(); closeErr != nil {
		slog.DebugContext(ctx, "close SMTP connection", "error", closeErr)
	}
	b.connection = nil
	if encoded.IsDelivered() {
		return nil
	}
	return classifyError(err)
}

// Close ends the SMTP session. A failure is only logged, since it affects no sent message.
func (b *Batch) Close() {
	if b.connection == nil {
		return
	}
	if err := b.mailer.client.CloseWithSMTPClient(b.connection); err != nil {
		slog.Debug("quit SMTP session", "error", errors.Join(err, b.connection.Close()))
	}
	b.connection = nil
}
