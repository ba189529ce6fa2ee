package mailparse

import (
	"bytes"
	"regexp"
	"slices"
	"strings"
)

const redactedText = "[archive address]"

// Redact removes the Bcc recipients and every address that secretPattern matches from message, and
// returns the file to store for it. That is content itself where it reveals neither, content
// without the revealing header fields where that suffices, and otherwise a newly encoded .eml.
// content is nil for a message that has no file of its own.
func Redact(message *Message, content []byte, secretPattern *regexp.Regexp) ([]byte, error) {
	hasBcc := len(message.Bcc) > 0
	hasEnvelopeSecret := slices.ContainsFunc(message.EnvelopeRecipients, secretPattern.MatchString)
	message.Bcc, message.EnvelopeRecipients = nil, nil
	hasContentSecret, err := redactContent(message, secretPattern)
	if err != nil {
		return nil, err
	}
	if message.Report != nil {
		message.Report.Recipients = slices.DeleteFunc(message.Report.Recipients, func(status DeliveryStatus) bool {
			return secretPattern.MatchString(status.Email)
		})
		// The status and the returned message are in the file, although they are not displayed.
		_, reportBody := splitHeader(normalizeFile(content))
		hasContentSecret = hasContentSecret || secretPattern.Match(reportBody)
	}
	isOutlookFile := IsOutlookFile(content)
	switch {
	case content == nil || hasContentSecret || isOutlookFile && (hasBcc || hasEnvelopeSecret):
		return EncodeEML(message)
	case isOutlookFile:
		return content, nil
	default:
		return removeHeaderFields(content, secretPattern), nil
	}
}

// redactContent reports whether it found a secret address in what a reader of message sees.
func redactContent(message *Message, secretPattern *regexp.Regexp) (bool, error) {
	hasSecret := false
	for _, addresses := range []*[]Address{&message.To, &message.Cc, &message.ReplyTo} {
		originalCount := len(*addresses)
		*addresses = slices.DeleteFunc(*addresses, func(address Address) bool { return secretPattern.MatchString(address.Email) })
		hasSecret = hasSecret || len(*addresses) < originalCount
	}
	for _, text := range []*string{&message.Subject, &message.Text, &message.HTML} {
		if secretPattern.MatchString(*text) {
			*text, hasSecret = secretPattern.ReplaceAllString(*text, redactedText), true
		}
	}
	// Markup such as <wbr> or a character reference can split an address. The text remains.
	if secretPattern.MatchString(ConvertHTMLToText(message.HTML)) {
		message.HTML, hasSecret = "", true
	}
	for index := range message.Attachments {
		attachment := &message.Attachments[index]
		if attachment.Message == nil {
			continue
		}
		content, err := Redact(attachment.Message, attachment.Content, secretPattern)
		if err != nil {
			return false, err
		}
		hasSecret = hasSecret || !bytes.Equal(content, attachment.Content)
		attachment.Content, attachment.ContentType = content, GetContentType(content)
	}
	return hasSecret, nil
}

var (
	headerFieldPattern = regexp.MustCompile(`(?m)^\S.*\n?(?:[ \t].*\n?)*`)
	blindHeaderNames   = []string{"bcc", "resent-bcc"}
)

func removeHeaderFields(content []byte, secretPattern *regexp.Regexp) []byte {
	header, remainder := splitHeader(normalizeFile(content))
	redactedHeader := headerFieldPattern.ReplaceAllFunc(header, func(field []byte) []byte {
		name, _, _ := strings.Cut(string(field), ":")
		if slices.Contains(blindHeaderNames, strings.ToLower(name)) || secretPattern.Match(field) {
			return nil
		}
		return field
	})
	if len(redactedHeader) == len(header) {
		return content
	}
	return append(redactedHeader, remainder...)
}
