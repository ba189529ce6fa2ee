// Package correspondence archives mail and letters, links them to contacts, organizations and
// sales, groups them in threads, and flags addresses that bounce.
package correspondence

import (
	"regexp"

	"github.com/google/uuid"

	"entente/server/internal/database"
	"entente/server/internal/record"
)

// Direction tells whether the workspace received or sent an item.
type Direction string

// Channel is the medium of an item.
type Channel string

// Kind tells who or what wrote an item. Only KindPersonal counts as contact.
type Kind string

// Status tells whether an item is filed under a record.
type Status string

// Source is the route by which an item reached the archive.
type Source string

// The values of Direction, Channel, Kind, Status and Source.
const (
	DirectionIn  Direction = "in"
	DirectionOut Direction = "out"

	ChannelEmail  Channel = "email"
	ChannelLetter Channel = "letter"

	KindPersonal Kind = "personal"
	// KindAutomatic is an automatic reply, a receipt or a newsletter from someone else.
	KindAutomatic Kind = "automatic"
	KindBounce    Kind = "bounce"
	KindDelay     Kind = "delay"
	// KindBulk is the workspace's own mailing. It is not synced.
	KindBulk Kind = "bulk"

	StatusArchived  Status = "archived"
	StatusReview    Status = "review"
	StatusDismissed Status = "dismissed"

	SourceManual          Source = "manual"
	SourceServer          Source = "server"
	SourceFile            Source = "file"
	SourceArchiveMailbox  Source = "archive_mailbox"
	SourcePersonalMailbox Source = "personal_mailbox"
)

// SecretAddressPattern matches a user's personal archive address and captures its token. It does
// not depend on the archive mailbox, so an address of an earlier mailbox is redacted too. A
// mailto link may have its "+" and "@" percent-encoded.
var SecretAddressPattern = regexp.MustCompile(`(?i)[\w.%-]+(?:\+|%2B)(crm[a-z2-7]{20})(?:@|%40)[\w.-]*\w`)

// largeColumns are left out of queries that need only the metadata.
var largeColumns = []string{"body", "html", "search_text"}

// Correspondence is one archived mail or letter.
type Correspondence struct {
	record.Base
	Direction      Direction                `json:"direction"`
	Channel        Channel                  `json:"channel"`
	Status         Status                   `json:"status"`
	Subject        string                   `json:"subject"`
	Body           string                   `json:"body,omitempty"`
	FromEmail      string                   `json:"from"`
	ToEmails       database.List[string]    `json:"to"`
	CcEmails       database.List[string]    `json:"cc"`
	SentAt         database.Instant         `json:"sentAt"`
	ContactID      *uuid.UUID               `json:"contactId"`
	ContactIDs     database.List[uuid.UUID] `json:"contactIds" gorm:"column:contact_ids"`
	OrganizationID *uuid.UUID               `json:"organizationId"`
	SaleID         *uuid.UUID               `json:"saleId"`
	DocumentID     *uuid.UUID               `json:"documentId"`

	Kind             Kind                          `json:"kind" record:"derived"`
	Source           Source                        `json:"source" record:"derived"`
	Snippet          string                        `json:"snippet" record:"derived"`
	FromName         string                        `json:"fromName" record:"derived"`
	ReplyToEmails    database.List[string]         `json:"replyTo" record:"derived"`
	IsDateMissing    bool                          `json:"isDateMissing" record:"derived"`
	UserID           *uuid.UUID                    `json:"userId" record:"derived"`
	CampaignID       *uuid.UUID                    `json:"campaignId" record:"derived"`
	ThreadID         uuid.UUID                     `json:"threadId" record:"derived"`
	SortKey          string                        `json:"sortKey" record:"derived"`
	Attachments      database.List[Attachment]     `json:"attachments" record:"derived"`
	DeliveryStatuses database.List[DeliveryStatus] `json:"deliveryStatuses" record:"derived"`

	CountsAsContact bool                     `json:"-"`
	OwnDocumentIDs  database.List[uuid.UUID] `json:"-" gorm:"column:own_document_ids"`
	MessageID       string                   `json:"-"`
	RootMessageID   string                   `json:"-"`
	// AncestorMessageIDs is the References header: oldest first, ending with the parent.
	AncestorMessageIDs database.List[string] `json:"-" gorm:"column:ancestor_message_ids"`
	Fingerprint        string                `json:"-"`
	// BccDigests lets a delivery report on a Bcc recipient be recognized without storing the address.
	BccDigests database.List[string] `json:"-"`
	// HTML is sanitized, as mailparse.PrepareDisplayHTML returns it.
	HTML            string `json:"-"`
	HasRemoteImages bool   `json:"-"`
	SearchText      string `json:"-"`

	// IsDuplicate is not stored. Archive sets it on an item that existed before the call.
	IsDuplicate bool `json:"isDuplicate,omitempty" gorm:"-"`
}

// TableName implements record.Model.
func (Correspondence) TableName() string {
	return "correspondence"
}

func (c *Correspondence) hasLinks() bool {
	return len(c.ContactIDs) > 0 || c.OrganizationID != nil || c.SaleID != nil
}

// Attachment describes a file of a mail as it was when the mail was archived.
type Attachment struct {
	DocumentID uuid.UUID `json:"documentId"`
	Name       string    `json:"name"`
	MimeType   string    `json:"mimeType"`
	SizeBytes  int       `json:"sizeBytes"`
	IsInline   bool      `json:"isInline"`
	IsMessage  bool      `json:"isMessage"`
}

// DeliveryStatus is what a delivery report says about one recipient.
type DeliveryStatus struct {
	Recipient string `json:"recipient"`
	Action    string `json:"action"`
	Status    string `json:"status"`
}

// Links names records that a caller wants a mail filed under. Any of them may be nil.
type Links struct {
	ContactID      *uuid.UUID
	OrganizationID *uuid.UUID
	SaleID         *uuid.UUID
}
