package mailer

import (
	"bytes"
	"cmp"
	"fmt"
	netmail "net/mail"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/wneessen/go-mail"
)

// Address is a mailbox with an optional display name.
type Address = netmail.Address

// Attachment is a file sent with a message.
type Attachment struct {
	FileName    string
	ContentType string
	Content     []byte
}

// CalendarPart is an iCalendar object that mail clients show as an invitation.
type CalendarPart struct {
	// Method repeats the METHOD property of Content, such as REQUEST or CANCEL.
	Method  string
	Content string
}

// Message is one outgoing e-mail. Its From address is always MAIL_FROM.
type Message struct {
	// FromName replaces the display name of MAIL_FROM when it is set.
	FromName string
	// EnvelopeFrom receives bounces; it defaults to MAIL_FROM.
	EnvelopeFrom string
	To           []Address
	Cc           []Address
	Bcc          []Address
	ReplyTo      []Address
	Subject      string
	TextBody     string
	// HTMLBody is sent as an alternative to TextBody when it is set.
	HTMLBody string
	// Calendar is sent as a further alternative when it is set.
	Calendar *CalendarPart
	// MessageID has no angle brackets; it defaults to a new one.
	MessageID string
	// Date defaults to the time of sending.
	Date time.Time
	// Headers holds further header fields, such as In-Reply-To and List-Unsubscribe.
	Headers     map[string]string
	Attachments []Attachment
}

// NewMessageID returns a unique Message-ID in the domain of MAIL_FROM, without angle brackets.
func (m *Mailer) NewMessageID() string {
	domain := m.from.Address[strings.LastIndex(m.from.Address, "@"):]
	return uuid.NewString() + domain
}

// Encode returns the message in RFC 5322 form, as Send transmits it; Bcc is not part of it.
func (m *Mailer) Encode(message Message) ([]byte, error) {
	encoded, err := m.buildMessage(message)
	if err != nil {
		return nil, err
	}
	var buffer bytes.Buffer
	if _, err := encoded.WriteTo(&buffer); err != nil {
		return nil, fmt.Errorf("encode message: %w", err)
	}
	return buffer.Bytes(), nil
}

func (m *Mailer) buildMessage(message Message) (*mail.Msg, error) {
	encoded := mail.NewMsg(mail.WithNoDefaultUserAgent())
	encoded.FromMailAddress(&Address{Name: toSingleLine(cmp.Or(message.FromName, m.from.Name)), Address: m.from.Address})
	if message.EnvelopeFrom != "" {
		if err := encoded.EnvelopeFrom(message.EnvelopeFrom); err != nil {
			return nil, fmt.Errorf("set envelope sender: %w", err)
		}
	}
	for header, addresses := range map[mail.AddrHeader][]Address{
		mail.HeaderTo: message.To, mail.HeaderCc: message.Cc, mail.HeaderBcc: message.Bcc,
	} {
		if len(addresses) == 0 {
			continue
		}
		if err := encoded.SetAddrHeader(header, formatAddresses(addresses)...); err != nil {
			return nil, fmt.Errorf("set %s addresses: %w", header, err)
		}
	}
	if len(message.ReplyTo) > 0 {
		// go-mail's own Reply-To setter writes only the first address.
		encoded.SetGenHeader(mail.Header(mail.HeaderReplyTo), formatAddresses(message.ReplyTo)...)
	}

	encoded.Subject(toSingleLine(message.Subject))
	encoded.SetMessageIDWithValue(toSingleLine(cmp.Or(message.MessageID, m.NewMessageID())))
	if !message.Date.IsZero() {
		encoded.SetDateWithValue(message.Date)
	}
	for name, value := range message.Headers {
		encoded.SetGenHeader(mail.Header(name), toSingleLine(value))
	}

	encoded.SetBodyString(mail.TypeTextPlain, message.TextBody)
	if message.HTMLBody != "" {
		encoded.AddAlternativeString(mail.TypeTextHTML, message.HTMLBody)
	}
	if calendar := message.Calendar; calendar != nil {
		encoded.AddAlternativeString(mail.ContentType("text/calendar; method="+toSingleLine(calendar.Method)), calendar.Content)
	}
	for _, attachment := range message.Attachments {
		contentType := mail.ContentType(toSingleLine(cmp.Or(attachment.ContentType, "application/octet-stream")))
		encoded.AttachReadSeeker(attachment.FileName, bytes.NewReader(attachment.Content), mail.WithFileContentType(contentType))
	}
	return encoded, nil
}

func formatAddresses(addresses []Address) []string {
	formatted := make([]string, len(addresses))
	for index, address := range addresses {
		formatted[index] = (&Address{Name: toSingleLine(address.Name), Address: toSingleLine(address.Address)}).String()
	}
	return formatted
}

var lineBreakReplacer = strings.NewReplacer("\r\n", " ", "\r", " ", "\n", " ")

// toSingleLine keeps a value from starting a new header field.
func toSingleLine(value string) string {
	return lineBreakReplacer.Replace(value)
}
