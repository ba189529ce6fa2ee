// Package imapconn reads and appends mail over IMAP. It opens folders read-only, so it never
// deletes a message or marks one as read, and it does no database access.
package imapconn

import (
	"context"
	"crypto/tls"
	"crypto/x509"
	"errors"
	"fmt"
	"net"
	"net/netip"
	"strconv"

	"github.com/emersion/go-imap/v2"
	"github.com/emersion/go-imap/v2/imapclient"

	"entente/server/internal/safedial"
)

// Security is the way in which a connection is encrypted. There is no unencrypted option.
type Security string

// The values of Security.
const (
	SecurityTLS      Security = "tls"
	SecurityStartTLS Security = "starttls"
)

// The stage at which Connect failed.
var (
	ErrUnreachable    = errors.New("IMAP server is unreachable")
	ErrEncryption     = errors.New("TLS negotiation failed")
	ErrAuthentication = errors.New("IMAP server refused the credentials")
)

// Account is what a user enters to connect a mailbox.
type Account struct {
	Host     string
	Port     int
	Security Security
	Username string
	Password string
}

// Connector opens connections through the SSRF-safe dialer.
type Connector struct {
	dialer  *net.Dialer
	rootCAs *x509.CertPool
}

// NewConnector trusts the system's certificate authorities and those in extraCertificatesPEM.
func NewConnector(allowedPrivateNetworks []netip.Prefix, extraCertificatesPEM string) (*Connector, error) {
	rootCAs, err := x509.SystemCertPool()
	if err != nil {
		return nil, fmt.Errorf("load system certificates: %w", err)
	}
	if extraCertificatesPEM != "" && !rootCAs.AppendCertsFromPEM([]byte(extraCertificatesPEM)) {
		return nil, errors.New("IMAP_CA_FILE holds no PEM certificate")
	}
	return &Connector{dialer: safedial.NewDialer(allowedPrivateNetworks), rootCAs: rootCAs}, nil
}

// Connection is an authenticated session. It is not safe for concurrent use.
type Connection struct {
	client       *imapclient.Client
	stopWatching func() bool
}

// Connect signs in to account. The connection is closed when ctx ends, which interrupts any command.
func (c *Connector) Connect(ctx context.Context, account Account) (*Connection, error) {
	socket, err := c.dialer.DialContext(ctx, "tcp", net.JoinHostPort(account.Host, strconv.Itoa(account.Port)))
	if err != nil {
		return nil, fmt.Errorf("%w: %w", ErrUnreachable, err)
	}
	closeSocket := func() { _ = socket.Close() }
	stopWatching := context.AfterFunc(ctx, closeSocket)
	client, err := c.startSession(ctx, socket, account)
	if err != nil {
		stopWatching()
		closeSocket()
		return nil, err
	}
	return &Connection{client: client, stopWatching: stopWatching}, nil
}

func (c *Connector) startSession(ctx context.Context, socket net.Conn, account Account) (*imapclient.Client, error) {
	client, err := c.negotiateTLS(ctx, socket, account)
	if err != nil {
		return nil, fmt.Errorf("%w: %w", ErrEncryption, err)
	}
	err = client.Login(account.Username, account.Password).Wait()
	if refusal, isRefusal := errors.AsType[*imap.Error](err); isRefusal && refusal.Code != imap.ResponseCodeUnavailable {
		return nil, fmt.Errorf("%w: %w", ErrAuthentication, err)
	}
	if err != nil {
		return nil, fmt.Errorf("%w: %w", ErrUnreachable, err)
	}
	return client, nil
}

func (c *Connector) negotiateTLS(ctx context.Context, socket net.Conn, account Account) (*imapclient.Client, error) {
	tlsConfig := &tls.Config{ServerName: account.Host, RootCAs: c.rootCAs, MinVersion: tls.VersionTLS12}
	if account.Security == SecurityStartTLS {
		client, err := imapclient.NewStartTLS(socket, &imapclient.Options{TLSConfig: tlsConfig})
		if err != nil {
			return nil, err
		}
		// The handshake happens with the first command after STARTTLS.
		return client, client.Noop().Wait()
	}
	encryptedSocket := tls.Client(socket, tlsConfig)
	if err := encryptedSocket.HandshakeContext(ctx); err != nil {
		return nil, err
	}
	return imapclient.New(encryptedSocket, nil), nil
}

// Close signs out. Errors are ignored, since every earlier command has been answered.
func (c *Connection) Close() {
	_ = c.client.Logout().Wait()
	_ = c.client.Close()
	c.stopWatching()
}
