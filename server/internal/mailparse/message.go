// Package mailparse reads .eml and Outlook .msg files into one Message type, recognizes delivery
// reports, automatic replies and forwards, and sanitizes HTML. It does no database access.
package mailparse

import (
	"bytes"
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"fmt"
	"slices"
	"strings"
	"time"

	"entente/server/internal/textnorm"
)

const (
	// MaxFileBytes admits a 25 MB attachment after base64 encoding.
	MaxFileBytes = 35 << 20

	maxNestingDepth = 8
	maxPartCount    = 300
	maxBodyBytes    = 2 << 20

	// MessageContentType is the media type of an .eml file.
	MessageContentType = "message/rfc822"
	// OutlookContentType is the media type of a .msg file.
	OutlookContentType = "application/vnd.ms-outlook"
)

// The reasons for which Parse refuses a file.
var (
	ErrTooLarge   = errors.New("file or body exceeds the size limit")
	ErrTooComplex = errors.New("message exceeds the nesting depth or part count limit")
	ErrMalformed  = errors.New("file is truncated or corrupt")
	ErrNotMail    = errors.New("file has no mail headers")
)

// ItemClassError reports an Outlook item that is not a mail, such as IPM.Contact.
type ItemClassError struct {
	Class string
}

func (err *ItemClassError) Error() string {
	return fmt.Sprintf("Outlook item of class %q is not a mail", err.Class)
}

// Address is a mailbox. Email is lower case, and empty when the file names only a person.
type Address struct {
	Name  string
	Email string
}

// Attachment is a file in a message. An attached message has Message set, and its Content is a
// complete .eml or .msg file.
type Attachment struct {
	Name        string
	ContentType string
	ContentID   string
	Content     []byte
	Message     *Message
}

// Message is a parsed mail. Message ids have no angle brackets, Date is zero when absent, and HTML
// is not sanitized.
type Message struct {
	MessageID  string
	InReplyTo  string
	References []string
	From       Address
	To         []Address
	Cc         []Address
	Bcc        []Address
	ReplyTo    []Address
	// EnvelopeRecipients are the addresses that mail servers recorded on delivery.
	EnvelopeRecipients []string
	Subject            string
	Date               time.Time
	Text               string
	HTML               string
	Attachments        []Attachment
	IsAutoReply        bool
	IsBulk             bool
	// Report is set when the message is a delivery status notification.
	Report *DeliveryReport
}

var compoundFileSignature = []byte{0xD0, 0xCF, 0x11, 0xE0, 0xA1, 0xB1, 0x1A, 0xE1}

// IsOutlookFile reports whether content starts with the compound file signature of a .msg.
func IsOutlookFile(content []byte) bool {
	return bytes.HasPrefix(content, compoundFileSignature)
}

// Parse reads an .eml or .msg file. A refusal wraps one of this package's errors.
func Parse(content []byte) (*Message, error) {
	if len(content) > MaxFileBytes {
		return nil, ErrTooLarge
	}
	return (&parser{}).parseFile(content, 0)
}

// parser counts parts across attached messages, so that nesting does not multiply the limit.
type parser struct {
	partCount int
}

func (p *parser) countPart(depth int) error {
	p.partCount++
	if p.partCount > maxPartCount || depth > maxNestingDepth {
		return ErrTooComplex
	}
	return nil
}

func (p *parser) parseFile(content []byte, depth int) (*Message, error) {
	if IsOutlookFile(content) {
		return p.parseMSG(content, depth)
	}
	return p.parseEML(content, depth)
}

// normalizeBodies makes the bodies storable and derives the text of an HTML-only message.
func (message *Message) normalizeBodies() {
	message.HTML = cleanText(message.HTML, maxBodyBytes)
	if strings.TrimSpace(message.Text) == "" {
		message.Text = ConvertHTMLToText(message.HTML)
	}
	message.Text = strings.TrimSpace(cleanText(message.Text, maxBodyBytes))
}

// ListRecipients returns To, Cc and Bcc in that order.
func (message *Message) ListRecipients() []Address {
	return slices.Concat(message.To, message.Cc, message.Bcc)
}

// ListEmails returns the non-empty Email of each address.
func ListEmails(addresses []Address) []string {
	emails := []string{}
	for _, address := range addresses {
		if address.Email != "" {
			emails = append(emails, address.Email)
		}
	}
	return emails
}

// CalculateFingerprint identifies a message across files and mailboxes: by its Message-ID, or
// without one by content that transport does not change.
func (message *Message) CalculateFingerprint() string {
	fields := []string{"id", message.MessageID}
	if message.MessageID == "" {
		fields = []string{
			"content", message.From.Email, strings.Join(ListEmails(message.To), ","), message.Subject,
			message.Date.UTC().Format(time.RFC3339), textnorm.CollapseSpace(message.Text),
		}
		for _, attachment := range message.Attachments {
			fields = append(fields, attachment.Name)
		}
	}
	digest := sha256.Sum256([]byte(strings.Join(fields, "\x00")))
	return hex.EncodeToString(digest[:])
}
