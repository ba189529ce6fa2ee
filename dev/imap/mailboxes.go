package main

import (
	"bytes"
	"regexp"
	"strings"
	"sync"

	"github.com/emersion/go-imap/v2"
	"github.com/emersion/go-imap/v2/imapserver"
	"github.com/emersion/go-imap/v2/imapserver/imapmemserver"
)

var plusTagPattern = regexp.MustCompile(`\+[^@]*`)

// mailboxStore creates a mailbox for any address on first use.
type mailboxStore struct {
	password string
	users    sync.Map
}

func newMailboxStore(password string) *mailboxStore {
	return &mailboxStore{password: password}
}

func (store *mailboxStore) getUser(address string) *imapmemserver.User {
	username := strings.ToLower(plusTagPattern.ReplaceAllString(address, ""))
	user := imapmemserver.NewUser(username, store.password)
	for _, folder := range []string{"INBOX", "Sent", "Entente"} {
		// Creating a folder fails only if it exists, and user is new.
		_ = user.Create(folder, nil)
	}
	storedUser, _ := store.users.LoadOrStore(username, user)
	return storedUser.(*imapmemserver.User)
}

// deliver records address in Delivered-To, as a mail server does.
func (store *mailboxStore) deliver(address, folder string, content []byte) error {
	message := append([]byte("Delivered-To: "+address+"\r\n"), content...)
	_, err := store.getUser(address).Append(folder, bytes.NewReader(message), &imap.AppendOptions{})
	return err
}

type session struct {
	*imapmemserver.UserSession
	store *mailboxStore
}

func (store *mailboxStore) newSession(*imapserver.Conn) (imapserver.Session, *imapserver.GreetingData, error) {
	return &session{store: store}, nil, nil
}

func (s *session) Login(username, password string) error {
	if password != s.store.password {
		return imapserver.ErrAuthFailed
	}
	s.UserSession = imapmemserver.NewUserSession(s.store.getUser(username))
	return nil
}
