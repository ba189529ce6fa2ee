package mailparse

import (
	"net/mail"
	"net/textproto"
	"regexp"
	"slices"
	"strings"

	"github.com/jhillyerd/enmime/v2"

	"entente/server/internal/textnorm"
)

const (
	maxLineBytes      = 998
	maxEmailBytes     = 254
	maxAddressCount   = 500
	maxReferenceCount = 50
)

var (
	messageIDPattern = regexp.MustCompile(`<([^<>\s\x00-\x1f]{1,250})>`)
	emailPattern     = regexp.MustCompile(`[\pL\pN._%+'=-]+@[\pL\pN-]+(?:\.[\pL\pN-]+)+`)
	receivedPattern  = regexp.MustCompile(`(?i)\bfor\s+<?([^\s<>;]+@[^\s<>;]+)`)

	autoReplySubjectPattern = regexp.MustCompile(`(?i)^(automatic reply|auto[- ]?reply|out of (the )?office( autoreply)?|` +
		`automatisch antwoord|automatische antwort|réponse automatique)\s*:`)
)

// readHeader returns a Message with the fields that RFC 5322 headers supply.
func readHeader(header textproto.MIMEHeader) *Message {
	message := &Message{
		MessageID:  parseMessageID(header.Get("Message-Id")),
		InReplyTo:  parseMessageID(header.Get("In-Reply-To")),
		References: parseMessageIDs(header.Get("References")),
		To:         parseAddresses(header.Values("To")),
		Cc:         parseAddresses(header.Values("Cc")),
		Bcc:        parseAddresses(header.Values("Bcc")),
		ReplyTo:    parseAddresses(header.Values("Reply-To")),
		Subject:    cleanLine(enmime.DecodeRFC2047(header.Get("Subject"))),

		EnvelopeRecipients: readEnvelopeRecipients(header),
		IsAutoReply:        hasAutoReplyHeader(header),
		IsBulk:             hasBulkHeader(header),
	}
	if senders := parseAddresses(header.Values("From")); len(senders) > 0 {
		message.From = senders[0]
	}
	if date, err := mail.ParseDate(header.Get("Date")); err == nil {
		message.Date = date
	}
	message.IsAutoReply = message.IsAutoReply || autoReplySubjectPattern.MatchString(message.Subject)
	return message
}

func hasAutoReplyHeader(header textproto.MIMEHeader) bool {
	autoSubmitted := strings.ToLower(header.Get("Auto-Submitted"))
	return strings.HasPrefix(autoSubmitted, "auto-") ||
		header.Get("X-Autoreply") != "" || header.Get("X-Autorespond") != "" ||
		strings.EqualFold(header.Get("Precedence"), "auto_reply") ||
		strings.Contains(strings.ToLower(header.Get("Content-Type")), "disposition-notification")
}

func hasBulkHeader(header textproto.MIMEHeader) bool {
	return header.Get("List-Unsubscribe") != "" || header.Get("List-Id") != "" ||
		slices.Contains([]string{"bulk", "list", "junk"}, strings.ToLower(header.Get("Precedence")))
}

func readEnvelopeRecipients(header textproto.MIMEHeader) []string {
	var recipients []string
	for _, name := range []string{"Delivered-To", "X-Original-To", "Envelope-To", "X-Delivered-To"} {
		recipients = append(recipients, ListEmails(parseAddresses(header.Values(name)))...)
	}
	for _, value := range header.Values("Received") {
		if match := receivedPattern.FindStringSubmatch(value); match != nil {
			recipients = append(recipients, normalizeEmail(match[1]))
		}
	}
	return recipients
}

func parseMessageIDs(value string) []string {
	var messageIDs []string
	for _, match := range messageIDPattern.FindAllStringSubmatch(value, -1) {
		messageIDs = append(messageIDs, cleanLine(match[1]))
	}
	// The first reference is the thread's root and the last ones are the nearest ancestors.
	if excessCount := len(messageIDs) - maxReferenceCount; excessCount > 0 {
		messageIDs = slices.Delete(messageIDs, 1, 1+excessCount)
	}
	return messageIDs
}

func parseMessageID(value string) string {
	if !strings.Contains(value, "<") {
		value = "<" + strings.TrimSpace(value) + ">"
	}
	if messageIDs := parseMessageIDs(value); len(messageIDs) > 0 {
		return messageIDs[0]
	}
	return ""
}

func parseAddresses(values []string) []Address {
	var addresses []Address
	for _, value := range values {
		mailboxes, err := enmime.ParseAddressList(value)
		if err != nil {
			addresses = append(addresses, scanAddresses(value)...)
		}
		for _, mailbox := range mailboxes {
			// net/mail takes a trailing comment for the display name.
			if strings.HasSuffix(value, "("+mailbox.Name+")") {
				mailbox.Name = ""
			}
			addresses = append(addresses, Address{Name: cleanLine(mailbox.Name), Email: normalizeEmail(mailbox.Address)})
		}
	}
	return addresses[:min(len(addresses), maxAddressCount)]
}

// scanAddresses reads a list that is not valid RFC 5322, as in the header block of a forward:
// `Berg, Ana <ana@kade.example>; Bo [mailto:bo@kade.example]`.
func scanAddresses(value string) []Address {
	var addresses []Address
	offset := 0
	for _, match := range emailPattern.FindAllStringIndex(value, maxAddressCount) {
		name := strings.TrimSuffix(value[offset:match[0]], "mailto:")
		address := Address{
			Name:  cleanLine(strings.Trim(name, " \t<>[]()\"';,*")),
			Email: normalizeEmail(value[match[0]:match[1]]),
		}
		offset = match[1]
		if len(addresses) == 0 || addresses[len(addresses)-1].Email != address.Email {
			addresses = append(addresses, address)
		}
	}
	return addresses
}

// normalizeEmail returns value in lower case, or "" if it is not an SMTP address. An Exchange path
// can contain "@", so its leading slash is what rules it out.
func normalizeEmail(value string) string {
	email := strings.ToLower(strings.Trim(cleanLine(value), "<>'"))
	if !strings.Contains(email, "@") || strings.HasPrefix(email, "/") || len(email) > maxEmailBytes {
		return ""
	}
	return email
}

var controlReplacer = strings.NewReplacer("\x00", "", "\r\n", "\n", "\r", "\n")

// cleanText returns at most maxBytes of text as valid UTF-8 without NUL, which PostgreSQL refuses.
func cleanText(text string, maxBytes int) string {
	return controlReplacer.Replace(strings.ToValidUTF8(text[:min(len(text), maxBytes)], "\uFFFD"))
}

func cleanLine(text string) string {
	return textnorm.CollapseSpace(cleanText(text, maxLineBytes))
}

// parseHeaderBlock reads the transport headers of a .msg. It skips lines that are not fields,
// such as the title line that Exchange adds, where net/textproto would stop.
func parseHeaderBlock(text string) textproto.MIMEHeader {
	header := textproto.MIMEHeader{}
	block, _, _ := strings.Cut(strings.TrimSpace(cleanText(text, maxHeaderBytes)), "\n\n")
	for line := range strings.Lines(strings.NewReplacer("\n ", " ", "\n\t", " ").Replace(block)) {
		if name, value, isField := strings.Cut(line, ":"); isField {
			header.Add(name, strings.TrimSpace(value))
		}
	}
	return header
}
