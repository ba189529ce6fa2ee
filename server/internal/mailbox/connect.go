package mailbox

import (
	"context"
	"crypto/tls"
	"errors"
	"fmt"
	"net"
	"strings"
	"time"

	"github.com/go-redis/redis_rate/v10"
	"github.com/google/uuid"

	"entente/server/internal/api"
	"entente/server/internal/apperror"
	"entente/server/internal/imapconn"
	"entente/server/internal/principal"
	"entente/server/internal/record"
	"entente/server/internal/safedial"
	"entente/server/internal/textnorm"
)

const (
	// testTimeout is below the app's request timeout, so that the user sees the reason.
	testTimeout           = 12 * time.Second
	maxTestsPerMinute     = 10
	knownContactsLookback = 30 * 24 * time.Hour
)

// resolveAccount validates input and completes it with the stored password. That password is used
// only for the server and user name for which it was entered.
func (s *Service) resolveAccount(input *api.MailboxAccount, stored *Mailbox, isArchive bool) (imapconn.Account, error) {
	input.Address = textnorm.NormalizeEmail(input.Address)
	account := imapconn.Account{
		Host: strings.ToLower(strings.TrimSpace(input.Host)), Port: input.Port, Security: imapconn.Security(input.Security),
		Username: strings.TrimSpace(input.Username), Password: input.Password,
	}
	if account.Password == "" && isSameAccount(stored, account) {
		if storedAccount, err := s.decryptAccount(stored); err == nil {
			account.Password = storedAccount.Password
		}
	}
	fields := apperror.Fields{}
	fields.Check(textnorm.IsValidEmail(input.Address), "address", "Enter a valid e-mail address.")
	fields.Check(!isArchive || !strings.Contains(input.Address, "+"), "address", "Use an address without a plus sign.")
	fields.Check(account.Host != "", "host", "Enter the server's name.")
	fields.Check(account.Username != "", "username", "Enter the user name.")
	fields.Check(account.Password != "", "password", "Enter the password.")
	return account, fields.Err()
}

func isSameAccount(stored *Mailbox, account imapconn.Account) bool {
	return stored != nil && stored.Host == account.Host && stored.Port == account.Port && stored.Username == account.Username
}

// testAccount signs in once. It is rate-limited, because it tries a password on another server.
func (s *Service) testAccount(ctx context.Context, account imapconn.Account) error {
	key := s.Config.RedisNamespace + ":mailbox-test:" + principal.FromContext(ctx).UserID.String()
	result, err := s.limiter.Allow(ctx, key, redis_rate.PerMinute(maxTestsPerMinute))
	if err != nil {
		return fmt.Errorf("apply mailbox test rate limit: %w", err)
	}
	if result.Allowed == 0 {
		return apperror.Refused("too_many_tests", "Too many attempts. Wait a minute and try again.")
	}
	ctx, cancel := context.WithTimeout(ctx, testTimeout)
	defer cancel()
	connection, err := s.connector.Connect(ctx, account)
	if err != nil {
		return apperror.InvalidField(describeFailure(err))
	}
	connection.Close()
	return nil
}

// describeFailure returns the field to correct and a message. It never repeats what the other
// server said, so the test cannot be used to read from a host that is not an IMAP server.
func describeFailure(err error) (fieldName, message string) {
	_, isUnknownHost := errors.AsType[*net.DNSError](err)
	_, isUntrusted := errors.AsType[*tls.CertificateVerificationError](err)
	switch {
	case errors.Is(err, imapconn.ErrAuthentication):
		return "password", "The server refused the user name or password. Many providers require an app password."
	case errors.Is(err, safedial.ErrAddressNotAllowed):
		return "host", "This server is on a private network. Ask whoever runs Entente to allow it."
	case isUnknownHost:
		return "host", "No server with this name was found."
	case isUntrusted:
		return "host", "The server's certificate isn't trusted, or is for another name."
	case errors.Is(err, imapconn.ErrEncryption):
		return "port", "No encrypted connection could be made. Check the port and the security setting."
	case errors.Is(err, imapconn.ErrUnreachable):
		return "host", "The server didn't answer. Check its name and port."
	default:
		return "host", "Reading the mailbox was interrupted. Entente will try again."
	}
}

// saveMailbox replaces the row, so that a poll that is still running on the previous settings
// cannot overwrite the new one. The same account keeps its positions.
func (s *Service) saveMailbox(ctx context.Context, userID *uuid.UUID, input *api.MailboxAccount, account imapconn.Account) error {
	return s.Store.Write(ctx, func(tx *record.Tx) error {
		stored, err := findMailbox(tx, userID)
		if err != nil {
			return err
		}
		mailbox := &Mailbox{
			ID: uuid.New(), TenantID: tx.Principal.TenantID, UserID: userID, Address: input.Address,
			Host: account.Host, Port: account.Port, Security: account.Security, Username: account.Username,
		}
		s.encryptPassword(mailbox, account.Password)
		if input.ArchivesKnownContacts && userID != nil {
			mailbox.KnownContactsSince = new(tx.Now.Add(-knownContactsLookback))
		}
		if isSameAccount(stored, account) {
			mailbox.LastSyncAt = stored.LastSyncAt
			// Switching the option on starts over, since mail in the meantime was not looked at.
			if mailbox.KnownContactsSince == nil || stored.KnownContactsSince != nil {
				mailbox.Positions, mailbox.SkippedCount = stored.Positions, stored.SkippedCount
			}
		}
		if err := deleteMailbox(tx, userID); err != nil {
			return err
		}
		if err := tx.DB().Create(mailbox).Error; err != nil {
			return fmt.Errorf("insert mailbox: %w", err)
		}
		return s.enqueuePoll(tx, mailbox.ID)
	})
}

func deleteMailbox(tx *record.Tx, userID *uuid.UUID) error {
	if err := queryMailbox(tx, userID).Delete(&Mailbox{}).Error; err != nil {
		return fmt.Errorf("delete mailbox of user %v: %w", userID, err)
	}
	tx.Announce(liveUpdateName)
	return nil
}
