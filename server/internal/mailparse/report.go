package mailparse

import (
	"regexp"
	"strings"

	"github.com/jhillyerd/enmime/v2"
)

// DeliveryReport is a mail server's notice about a message that it could not deliver at once.
type DeliveryReport struct {
	// OriginalMessageID is empty when the report does not quote the message's headers.
	OriginalMessageID string
	Recipients        []DeliveryStatus
}

// DeliveryStatus is the outcome for one recipient, with the Action and Status of RFC 3464.
type DeliveryStatus struct {
	Email  string
	Action string
	Status string
}

// IsFailure reports whether the server gave up on the message.
func (status DeliveryStatus) IsFailure() bool {
	return status.Action == "failed"
}

// IsHardBounce reports whether the address itself is unusable. A temporary status (4.x.x), a full
// mailbox (5.2.2), an oversized message (5.2.3, 5.3.4) and a policy refusal (5.7.x) concern the
// message, so they are not hard bounces.
func (status DeliveryStatus) IsHardBounce() bool {
	if !status.IsFailure() || !strings.HasPrefix(status.Status, "5.") || strings.HasPrefix(status.Status, "5.7.") {
		return false
	}
	return status.Status != "5.2.2" && status.Status != "5.2.3" && status.Status != "5.3.4"
}

var (
	statusCodePattern      = regexp.MustCompile(`\b[245]\.\d{1,3}\.\d{1,3}\b`)
	blankLinePattern       = regexp.MustCompile(`\n[ \t]*\n`)
	quotedMessageIDPattern = regexp.MustCompile(`(?im)^Message-ID:\s*(<[^<>]+>)`)
)

// readDeliveryReport returns nil unless root is a delivery report. A report that is only attached
// to a message does not count, because enmime does not descend into attached messages.
func readDeliveryReport(root *enmime.Part, message *Message) *DeliveryReport {
	report := &DeliveryReport{OriginalMessageID: message.InReplyTo}
	statusPart := root.DepthMatchFirst(func(part *enmime.Part) bool {
		return part.ContentType == "message/delivery-status" || part.ContentType == "message/global-delivery-status"
	})
	if statusPart != nil {
		report.Recipients = parseStatusFields(cleanText(string(statusPart.Content), maxBodyBytes))
	} else {
		// Exim reports failures in plain text and lists the recipients in this header.
		for _, email := range ListEmails(parseAddresses(root.Header.Values("X-Failed-Recipients"))) {
			status := DeliveryStatus{Email: email, Action: "failed", Status: "5.0.0"}
			if code := statusCodePattern.FindString(message.Text); code != "" {
				status.Status = code
			}
			report.Recipients = append(report.Recipients, status)
		}
	}
	if len(report.Recipients) == 0 {
		return nil
	}
	for _, part := range root.DepthMatchAll(func(*enmime.Part) bool { return true }) {
		if match := quotedMessageIDPattern.FindSubmatch(part.Content); match != nil {
			report.OriginalMessageID = parseMessageID(string(match[1]))
		}
	}
	return report
}

func parseStatusFields(text string) []DeliveryStatus {
	var statuses []DeliveryStatus
	for _, block := range blankLinePattern.Split(text, maxAddressCount) {
		var status DeliveryStatus
		for line := range strings.Lines(block) {
			name, value, _ := strings.Cut(line, ":")
			switch strings.ToLower(name) {
			case "final-recipient":
				status.Email = normalizeEmail(emailPattern.FindString(value))
			case "action":
				status.Action = strings.ToLower(cleanLine(value))
			case "status":
				status.Status = statusCodePattern.FindString(value)
			}
		}
		if status.Email != "" {
			statuses = append(statuses, status)
		}
	}
	return statuses
}
