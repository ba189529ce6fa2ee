package main

import (
	"io"
	"net"
	"slices"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"
)

// faultySMTPServer records recipients, and can refuse sessions or leave one message unanswered.
type faultySMTPServer struct {
	url    string
	isDown atomic.Bool
	// The message with the number stallAtCount gets no reply until resumed is closed.
	stallAtCount atomic.Int64
	resumed      chan struct{}
	testEnded    <-chan struct{}

	mutex      sync.Mutex
	recipients []string
}

func startFaultySMTPServer(t *testing.T) *faultySMTPServer {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	server := &faultySMTPServer{
		url: "smtp://" + listener.Addr().String() + "?tls=none", resumed: make(chan struct{}), testEnded: t.Context().Done(),
	}
	smtpServer := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		if server.isDown.Load() {
			return nil, &smtp.SMTPError{Code: 421, Message: "service not available"}
		}
		return &smtpSession{server: server}, nil
	}))
	serveResult := make(chan error, 1)
	go func() { serveResult <- smtpServer.Serve(listener) }()
	t.Cleanup(func() {
		require.NoError(t, listener.Close())
		require.ErrorIs(t, <-serveResult, net.ErrClosed)
	})
	return server
}

func (s *faultySMTPServer) listRecipients() []string {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.recipients)
}

func (s *faultySMTPServer) waitUntilStalled(t *testing.T) {
	t.Helper()
	waitUntil(t, "the SMTP server stalls", func() bool { return int64(len(s.listRecipients())) == s.stallAtCount.Load() })
}

type smtpSession struct {
	server    *faultySMTPServer
	recipient string
}

func (s *smtpSession) Mail(string, *smtp.MailOptions) error { return nil }
func (s *smtpSession) Reset()                               {}
func (s *smtpSession) Logout() error                        { return nil }

func (s *smtpSession) Rcpt(address string, _ *smtp.RcptOptions) error {
	s.recipient = address
	return nil
}

func (s *smtpSession) Data(reader io.Reader) error {
	if _, err := io.Copy(io.Discard, reader); err != nil {
		return err
	}
	s.server.mutex.Lock()
	s.server.recipients = append(s.server.recipients, s.recipient)
	messageCount := len(s.server.recipients)
	s.server.mutex.Unlock()
	if int64(messageCount) == s.server.stallAtCount.Load() {
		select {
		case <-s.server.resumed:
		case <-s.server.testEnded:
		}
	}
	return nil
}
