package mailparse

import (
	"bytes"
	"fmt"
	"net/mail"
	"strings"
	"time"

	"github.com/jhillyerd/enmime/v2"
)

// EncodeEML writes message as an .eml file, without Bcc. Unlike a mail to be sent, it may lack a
// sender or recipients.
func EncodeEML(message *Message) ([]byte, error) {
	root := newTextPart("text/plain", message.Text)
	if message.HTML != "" {
		root = newMultipart("multipart/alternative", root, newTextPart("text/html", message.HTML))
	}
	var inlineParts, fileParts []*enmime.Part
	for _, attachment := range message.Attachments {
		part := enmime.NewPart(attachment.ContentType)
		part.Content, part.FileName, part.ContentID = attachment.Content, attachment.GetFileName(), attachment.ContentID
		if message.IsInline(attachment) {
			part.Disposition = "inline"
			inlineParts = append(inlineParts, part)
		} else {
			part.Disposition = "attachment"
			fileParts = append(fileParts, part)
		}
	}
	root = newMultipart("multipart/mixed", newMultipart("multipart/related", root, inlineParts...), fileParts...)

	root.Header.Set("MIME-Version", "1.0")
	root.Header.Set("Subject", message.Subject)
	for name, value := range map[string]string{
		"From":        formatAddresses([]Address{message.From}),
		"To":          formatAddresses(message.To),
		"Cc":          formatAddresses(message.Cc),
		"Reply-To":    formatAddresses(message.ReplyTo),
		"Message-Id":  FormatMessageIDs(message.MessageID),
		"In-Reply-To": FormatMessageIDs(message.InReplyTo),
		"References":  FormatMessageIDs(message.References...),
	} {
		if value != "" {
			root.Header.Set(name, value)
		}
	}
	if !message.Date.IsZero() {
		root.Header.Set("Date", message.Date.Format(time.RFC1123Z))
	}
	var output bytes.Buffer
	if err := root.Encode(&output); err != nil {
		return nil, fmt.Errorf("encode MIME parts: %w", err)
	}
	return output.Bytes(), nil
}

func newTextPart(contentType, content string) *enmime.Part {
	part := enmime.NewPart(contentType)
	part.Charset = "utf-8"
	part.Content = []byte(strings.ReplaceAll(content, "\n", "\r\n"))
	return part
}

// newMultipart returns firstPart itself when there are no otherParts.
func newMultipart(contentType string, firstPart *enmime.Part, otherParts ...*enmime.Part) *enmime.Part {
	if len(otherParts) == 0 {
		return firstPart
	}
	parent := enmime.NewPart(contentType)
	parent.AddChild(firstPart)
	for _, part := range otherParts {
		parent.AddChild(part)
	}
	return parent
}

func formatAddresses(addresses []Address) string {
	var mailboxes []string
	for _, address := range addresses {
		if address.Email != "" {
			mailboxes = append(mailboxes, (&mail.Address{Name: address.Name, Address: address.Email}).String())
		}
	}
	return strings.Join(mailboxes, ", ")
}

// FormatMessageIDs returns the value of a Message-ID, In-Reply-To or References header.
func FormatMessageIDs(messageIDs ...string) string {
	var bracketedIDs []string
	for _, messageID := range messageIDs {
		if messageID != "" {
			bracketedIDs = append(bracketedIDs, "<"+messageID+">")
		}
	}
	return strings.Join(bracketedIDs, " ")
}
