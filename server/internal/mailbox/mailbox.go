// Package mailbox connects IMAP accounts and archives their mail: one archive mailbox per
// workspace, and one personal mailbox per user.
package mailbox

import (
	"crypto/aes"
	"crypto/cipher"
	"fmt"
	"time"

	"github.com/go-redis/redis_rate/v10"
	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"entente/server/internal/config"
	"entente/server/internal/correspondence"
	"entente/server/internal/database"
	"entente/server/internal/imapconn"
	"entente/server/internal/job"
	"entente/server/internal/record"
	"entente/server/internal/signing"
)

// liveUpdateName is announced when a mailbox's settings or status change.
const liveUpdateName = "mailboxes"

// Mailbox is a row of the mailboxes table. It is not synced and has no change history.
type Mailbox struct {
	ID       uuid.UUID
	TenantID uuid.UUID
	// UserID is nil for the workspace's archive mailbox.
	UserID            *uuid.UUID
	Address           string
	Host              string
	Port              int
	Security          imapconn.Security
	Username          string
	EncryptedPassword []byte
	// KnownContactsSince, if set, is the day from which mail with a contact is archived by itself.
	KnownContactsSince *time.Time

	// Positions is keyed by folder name.
	Positions    database.Map[imapconn.Position]
	LastSyncAt   *time.Time
	LastError    string
	SkippedCount int
	NextPollAt   time.Time
}

// Dependencies is what NewService needs.
type Dependencies struct {
	Config  config.Config
	DB      *gorm.DB
	Redis   *redis.Client
	Store   *record.Store
	Jobs    *job.Runner
	Archive *correspondence.Service
}

// Service stores and polls mailboxes.
type Service struct {
	Dependencies
	connector *imapconn.Connector
	cipher    cipher.AEAD
	limiter   *redis_rate.Limiter
}

// NewService registers the polling task and job.
func NewService(dependencies Dependencies) (*Service, error) {
	connector, err := imapconn.NewConnector(dependencies.Config.AllowedPrivateNetworks, dependencies.Config.IMAPCACertificates)
	if err != nil {
		return nil, err
	}
	block, err := aes.NewCipher(signing.DeriveKey([]byte(dependencies.Config.SecretKey), "mailbox password"))
	if err != nil {
		return nil, fmt.Errorf("create AES cipher: %w", err)
	}
	aead, err := cipher.NewGCMWithRandomNonce(block)
	if err != nil {
		return nil, fmt.Errorf("create GCM cipher: %w", err)
	}
	service := &Service{Dependencies: dependencies, connector: connector, cipher: aead, limiter: redis_rate.NewLimiter(dependencies.Redis)}
	service.registerPolling()
	return service, nil
}

// encryptPassword binds the ciphertext to the mailbox's id, so that it is useless in another row.
func (s *Service) encryptPassword(mailbox *Mailbox, password string) {
	mailbox.EncryptedPassword = s.cipher.Seal(nil, nil, []byte(password), mailbox.ID[:])
}

func (s *Service) decryptAccount(mailbox *Mailbox) (imapconn.Account, error) {
	password, err := s.cipher.Open(nil, nil, mailbox.EncryptedPassword, mailbox.ID[:])
	if err != nil {
		// SECRET_KEY has changed; the user has to enter the password again.
		return imapconn.Account{}, fmt.Errorf("%w: decrypt password of mailbox %s: %w", imapconn.ErrAuthentication, mailbox.ID, err)
	}
	return imapconn.Account{
		Host: mailbox.Host, Port: mailbox.Port, Security: mailbox.Security, Username: mailbox.Username, Password: string(password),
	}, nil
}

// queryMailbox selects the mailbox of userID, or the archive mailbox for nil.
func queryMailbox(reader record.Reader, userID *uuid.UUID) *gorm.DB {
	return reader.GetScope().Table("mailboxes").Where("user_id IS NOT DISTINCT FROM ?", userID)
}

// findMailbox returns nil if the mailbox is not connected.
func findMailbox(reader record.Reader, userID *uuid.UUID) (*Mailbox, error) {
	var mailboxes []Mailbox
	if err := queryMailbox(reader, userID).Find(&mailboxes).Error; err != nil {
		return nil, fmt.Errorf("load mailbox of user %v: %w", userID, err)
	}
	if len(mailboxes) == 0 {
		return nil, nil
	}
	return &mailboxes[0], nil
}
