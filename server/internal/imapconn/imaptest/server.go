// Package imaptest runs an in-memory IMAP server on loopback for tests.
package imaptest

import (
	"bytes"
	"crypto/tls"
	"encoding/pem"
	"io"
	"log"
	"net"
	"net/http/httptest"
	"net/netip"
	"sync"
	"testing"

	"github.com/emersion/go-imap/v2"
	"github.com/emersion/go-imap/v2/imapserver"
	"github.com/emersion/go-imap/v2/imapserver/imapmemserver"
	"github.com/stretchr/testify/require"

	"entente/server/internal/imapconn"
)

// LoopbackNetworks lets the safe dialer reach a Server.
var LoopbackNetworks = []netip.Prefix{netip.MustParsePrefix("127.0.0.1/32")}

// loadCertificate returns the self-signed certificate for 127.0.0.1 that package httptest ships.
var loadCertificate = sync.OnceValue(func() tls.Certificate {
	server := httptest.NewTLSServer(nil)
	defer server.Close()
	return server.TLS.Certificates[0]
})

// GetCertificatePEM returns the certificate that a client must trust.
func GetCertificatePEM() string {
	return string(pem.EncodeToMemory(&pem.Block{Type: "CERTIFICATE", Bytes: loadCertificate().Certificate[0]}))
}

// Server has one account, with an empty inbox.
type Server struct {
	Account imapconn.Account
	t       testing.TB
	user    *imapmemserver.User
}

// Start returns a server that stops with the test.
func Start(t testing.TB, security imapconn.Security) *Server {
	t.Helper()
	listener, err := (&net.ListenConfig{}).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	account := imapconn.Account{
		Host: "127.0.0.1", Port: listener.Addr().(*net.TCPAddr).Port, Security: security,
		Username: "mailbox", Password: "mailbox-password",
	}
	user := imapmemserver.NewUser(account.Username, account.Password)
	require.NoError(t, user.Create(imapconn.Inbox, nil))
	backend := imapmemserver.New()
	backend.AddUser(user)

	tlsConfig := &tls.Config{Certificates: []tls.Certificate{loadCertificate()}, MinVersion: tls.VersionTLS12}
	server := imapserver.New(&imapserver.Options{
		NewSession: func(*imapserver.Conn) (imapserver.Session, *imapserver.GreetingData, error) {
			return backend.NewSession(), nil, nil
		},
		TLSConfig: tlsConfig,
		Logger:    log.New(io.Discard, "", 0),
	})
	if security == imapconn.SecurityTLS {
		listener = tls.NewListener(listener, tlsConfig)
	}
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { _ = server.Close() })
	return &Server{Account: account, t: t, user: user}
}

// CreateFolder adds an empty folder.
func (s *Server) CreateFolder(folder string) {
	s.t.Helper()
	require.NoError(s.t, s.user.Create(folder, nil))
}

// RecreateFolder empties folder and gives it a new UIDVALIDITY.
func (s *Server) RecreateFolder(folder string) {
	s.t.Helper()
	require.NoError(s.t, s.user.Delete(folder))
	s.CreateFolder(folder)
}

// Deliver adds an unread message to folder.
func (s *Server) Deliver(folder string, content []byte) {
	s.t.Helper()
	_, err := s.user.Append(folder, bytes.NewReader(content), &imap.AppendOptions{})
	require.NoError(s.t, err)
}

// CountMessages returns how many messages folder holds and how many of them are unread. A missing
// folder holds none.
func (s *Server) CountMessages(folder string) (messageCount, unreadCount int) {
	status, err := s.user.Status(folder, &imap.StatusOptions{NumMessages: true, NumUnseen: true})
	if err != nil {
		return 0, 0
	}
	return int(*status.NumMessages), int(*status.NumUnseen)
}
