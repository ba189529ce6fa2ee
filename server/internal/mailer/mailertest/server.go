// Package mailertest provides an SMTP server on loopback that records what tests send.
package mailertest

import (
	"bytes"
	"errors"
	"io"
	"net"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/emersion/go-smtp"
	"github.com/jhillyerd/enmime/v2"
	"github.com/stretchr/testify/require"
)

const waitTimeout = 20 * time.Second

// Message is a message that the server received.
type Message struct {
	*enmime.Envelope
	EnvelopeFrom string
	Recipients   []string
	Raw          []byte
}

// Server is a recording SMTP server.
type Server struct {
	// URL is the value for SMTP_URL.
	URL string

	mutex           sync.Mutex
	messages        []Message
	replyCodes      map[string]int
	dropsConnection map[string]bool
	connectionCount int
}

// Start starts a server that stops when the test ends.
func Start(t testing.TB) *Server {
	t.Helper()
	server, stop, err := Listen()
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, stop()) })
	return server
}

// Listen starts a server that outlives a single test, and returns the function that stops it.
func Listen() (*Server, func() error, error) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return nil, nil, err
	}
	server := &Server{
		URL:             "smtp://" + listener.Addr().String() + "?tls=none",
		replyCodes:      map[string]int{},
		dropsConnection: map[string]bool{},
	}
	smtpServer := smtp.NewServer(smtp.BackendFunc(server.createSession))
	serveResult := make(chan error, 1)
	go func() { serveResult <- smtpServer.Serve(listener) }()
	stop := func() error {
		if err := listener.Close(); err != nil {
			return err
		}
		if err := <-serveResult; !errors.Is(err, net.ErrClosed) {
			return err
		}
		return nil
	}
	return server, stop, nil
}

// RefuseRecipient answers RCPT for address with replyCode; 0 accepts the address again.
func (s *Server) RefuseRecipient(address string, replyCode int) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.replyCodes[address] = replyCode
}

// DropConnectionAfterData records the next message to address, then disconnects without a reply.
func (s *Server) DropConnectionAfterData(address string) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.dropsConnection[address] = true
}

// CountConnections returns the number of SMTP sessions so far.
func (s *Server) CountConnections() int {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.connectionCount
}

// ListMessages returns every message so far, oldest first.
func (s *Server) ListMessages() []Message {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.messages)
}

// ListMessagesTo returns the messages for address so far, oldest first.
func (s *Server) ListMessagesTo(address string) []Message {
	return slices.DeleteFunc(s.ListMessages(), func(message Message) bool {
		return !slices.Contains(message.Recipients, address)
	})
}

// WaitForMessages waits until address has at least count messages, and returns them oldest first.
func (s *Server) WaitForMessages(t testing.TB, address string, count int) []Message {
	t.Helper()
	require.Eventually(t, func() bool { return len(s.ListMessagesTo(address)) >= count },
		waitTimeout, 10*time.Millisecond, "expected %d messages to %s", count, address)
	return s.ListMessagesTo(address)
}

func (s *Server) createSession(connection *smtp.Conn) (smtp.Session, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.connectionCount++
	return &session{server: s, connection: connection}, nil
}

type session struct {
	server     *Server
	connection *smtp.Conn
	from       string
	recipients []string
}

func (s *session) Mail(from string, _ *smtp.MailOptions) error {
	s.from = from
	return nil
}

func (s *session) Rcpt(address string, _ *smtp.RcptOptions) error {
	s.server.mutex.Lock()
	defer s.server.mutex.Unlock()
	if replyCode := s.server.replyCodes[address]; replyCode != 0 {
		return &smtp.SMTPError{Code: replyCode, Message: "recipient refused"}
	}
	s.recipients = append(s.recipients, address)
	return nil
}

func (s *session) Data(reader io.Reader) error {
	raw, err := io.ReadAll(reader)
	if err != nil {
		return err
	}
	envelope, err := enmime.ReadEnvelope(bytes.NewReader(raw))
	if err != nil {
		return err
	}

	s.server.mutex.Lock()
	defer s.server.mutex.Unlock()
	s.server.messages = append(s.server.messages,
		Message{Envelope: envelope, EnvelopeFrom: s.from, Recipients: s.recipients, Raw: raw})
	for _, address := range s.recipients {
		if s.server.dropsConnection[address] {
			delete(s.server.dropsConnection, address)
			return s.connection.Conn().Close()
		}
	}
	return nil
}

func (s *session) Reset() {
	s.from, s.recipients = "", nil
}

func (s *session) Logout() error {
	return nil
}
