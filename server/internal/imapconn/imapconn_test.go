package imapconn_test

import (
	"crypto/tls"
	"errors"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"entente/server/internal/imapconn"
	"entente/server/internal/imapconn/imaptest"
	"entente/server/internal/safedial"
)

const (
	firstMessage  = "From: ana@kade.example\r\nMessage-ID: <1@kade.example>\r\n\r\nFirst"
	secondMessage = "From: Bo@molen.example\r\nMessage-ID: <2@molen.example>\r\n\r\nSecond"
)

func connect(t *testing.T, account imapconn.Account) (*imapconn.Connection, error) {
	t.Helper()
	connector, err := imapconn.NewConnector(imaptest.LoopbackNetworks, imaptest.GetCertificatePEM())
	require.NoError(t, err)
	return connector.Connect(t.Context(), account)
}

func startSession(t *testing.T) (*imaptest.Server, *imapconn.Connection) {
	t.Helper()
	server := imaptest.Start(t, imapconn.SecurityTLS)
	connection, err := connect(t, server.Account)
	require.NoError(t, err)
	t.Cleanup(connection.Close)
	return server, connection
}

// readInbox returns the handled messages and the last saved position.
func readInbox(t *testing.T, connection *imapconn.Connection, options imapconn.ReadOptions) ([]string, imapconn.Position) {
	t.Helper()
	var messages []string
	position := options.Position
	options.Folder, options.MaxBytes = imapconn.Inbox, 100
	options.Handle = func(content []byte) error {
		messages = append(messages, string(content))
		return nil
	}
	options.SavePosition = func(savedPosition imapconn.Position) error {
		position = savedPosition
		return nil
	}
	require.NoError(t, connection.ReadFolder(options))
	return messages, position
}

func TestConnectSupportsStartTLS(t *testing.T) {
	connection, err := connect(t, imaptest.Start(t, imapconn.SecurityStartTLS).Account)
	require.NoError(t, err)
	connection.Close()
}

func TestConnectReportsWrongPassword(t *testing.T) {
	account := imaptest.Start(t, imapconn.SecurityTLS).Account
	account.Password = "wrong"
	_, err := connect(t, account)
	assert.ErrorIs(t, err, imapconn.ErrAuthentication)
}

func TestConnectRefusesUnencryptedServer(t *testing.T) {
	account := imaptest.Start(t, imapconn.SecurityStartTLS).Account
	account.Security = imapconn.SecurityTLS
	_, err := connect(t, account)
	assert.ErrorIs(t, err, imapconn.ErrEncryption)
}

func TestConnectRefusesUntrustedCertificate(t *testing.T) {
	connector, err := imapconn.NewConnector(imaptest.LoopbackNetworks, "")
	require.NoError(t, err)
	_, err = connector.Connect(t.Context(), imaptest.Start(t, imapconn.SecurityTLS).Account)
	_, isCertificateError := errors.AsType[*tls.CertificateVerificationError](err)
	assert.True(t, isCertificateError, err)
}

func TestConnectRefusesUnlistedPrivateAddress(t *testing.T) {
	connector, err := imapconn.NewConnector(nil, imaptest.GetCertificatePEM())
	require.NoError(t, err)
	_, err = connector.Connect(t.Context(), imaptest.Start(t, imapconn.SecurityTLS).Account)
	assert.ErrorIs(t, err, safedial.ErrAddressNotAllowed)
}

func TestReadFolderResumesAfterPosition(t *testing.T) {
	server, connection := startSession(t)
	server.Deliver(imapconn.Inbox, []byte(firstMessage))
	_, position := readInbox(t, connection, imapconn.ReadOptions{})
	server.Deliver(imapconn.Inbox, []byte(secondMessage))

	actual, _ := readInbox(t, connection, imapconn.ReadOptions{Position: position})

	assert.Equal(t, []string{secondMessage}, actual)
}

func TestReadFolderHandlesNothingWithoutNewMessages(t *testing.T) {
	server, connection := startSession(t)
	server.Deliver(imapconn.Inbox, []byte(firstMessage))
	_, position := readInbox(t, connection, imapconn.ReadOptions{})

	actual, _ := readInbox(t, connection, imapconn.ReadOptions{Position: position})

	assert.Empty(t, actual)
}

func TestReadFolderStartsOverWhenUIDValidityChanges(t *testing.T) {
	server, connection := startSession(t)
	server.Deliver(imapconn.Inbox, []byte(firstMessage))
	_, position := readInbox(t, connection, imapconn.ReadOptions{})
	server.RecreateFolder(imapconn.Inbox)
	server.Deliver(imapconn.Inbox, []byte(secondMessage))

	actual, _ := readInbox(t, connection, imapconn.ReadOptions{Position: position})

	assert.Equal(t, []string{secondMessage}, actual)
}

func TestReadFolderLeavesMessagesUnread(t *testing.T) {
	server, connection := startSession(t)
	server.Deliver(imapconn.Inbox, []byte(firstMessage))

	readInbox(t, connection, imapconn.ReadOptions{})

	_, unreadCount := server.CountMessages(imapconn.Inbox)
	assert.Equal(t, 1, unreadCount)
}

func TestReadFolderFiltersByAddress(t *testing.T) {
	server, connection := startSession(t)
	server.Deliver(imapconn.Inbox, []byte(firstMessage))
	server.Deliver(imapconn.Inbox, []byte(secondMessage))

	actual, _ := readInbox(t, connection, imapconn.ReadOptions{
		Filter: func(emails []string) (bool, error) { return slices.Contains(emails, "bo@molen.example"), nil },
	})

	assert.Equal(t, []string{secondMessage}, actual)
}

func TestReadFolderContinuesAfterOversizedMessage(t *testing.T) {
	server, connection := startSession(t)
	server.Deliver(imapconn.Inbox, append([]byte(firstMessage), make([]byte, 10_000)...))
	server.Deliver(imapconn.Inbox, []byte(secondMessage))

	actual, _ := readInbox(t, connection, imapconn.ReadOptions{})

	require.Len(t, actual, 2)
	assert.Len(t, actual[0], 101)
	assert.Equal(t, secondMessage, actual[1])
}

func TestEnsureSentFolderFindsLocalizedName(t *testing.T) {
	server, connection := startSession(t)
	server.CreateFolder("INBOX/Verzonden items")

	actual, err := connection.EnsureSentFolder()

	require.NoError(t, err)
	assert.Equal(t, "INBOX/Verzonden items", actual)
}

func TestAppendOnceAddsOneCopy(t *testing.T) {
	server, connection := startSession(t)
	folder, err := connection.EnsureSentFolder()
	require.NoError(t, err)

	for range 2 {
		require.NoError(t, connection.AppendOnce(folder, "1@kade.example", []byte(firstMessage)))
	}

	messageCount, _ := server.CountMessages("Sent")
	assert.Equal(t, 1, messageCount)
}

func TestReadFolderSavesPositionWithinInterruptedBatch(t *testing.T) {
	server, connection := startSession(t)
	server.Deliver(imapconn.Inbox, []byte(firstMessage))
	server.Deliver(imapconn.Inbox, []byte(secondMessage))
	var position imapconn.Position
	require.Error(t, connection.ReadFolder(imapconn.ReadOptions{
		Folder: imapconn.Inbox, MaxBytes: 100,
		Handle: func(content []byte) error {
			if string(content) == secondMessage {
				return errors.New("timeout")
			}
			return nil
		},
		SavePosition: func(savedPosition imapconn.Position) error {
			position = savedPosition
			return nil
		},
	}))

	messages, _ := readInbox(t, connection, imapconn.ReadOptions{Position: position})

	assert.Equal(t, []string{secondMessage}, messages)
}
