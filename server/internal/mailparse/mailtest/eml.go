package mailtest

import (
	"fmt"
	"strings"
)

// BuildEML joins lines with CRLF.
func BuildEML(lines ...string) []byte {
	return []byte(strings.Join(lines, "\r\n") + "\r\n")
}

// BuildDeliveryReport returns a mail server's notice that the message originalMessageID had the
// given action and status for recipient.
func BuildDeliveryReport(originalMessageID, recipient, action, status string) []byte {
	return BuildEML(
		"From: Mail Delivery System <mailer-daemon@mx.example>",
		"To: archive@entente.example",
		"Subject: Delivery status",
		fmt.Sprintf("Message-ID: <%s.%s.%s>", status, action, originalMessageID),
		"Auto-Submitted: auto-replied",
		`Content-Type: multipart/report; report-type=delivery-status; boundary="report"`,
		"",
		"--report", "Content-Type: text/plain", "", "Your message was not delivered.",
		"--report", "Content-Type: message/delivery-status", "",
		"Reporting-MTA: dns; mx.example", "",
		"Final-Recipient: rfc822; "+recipient, "Action: "+action, "Status: "+status,
		"--report", "Content-Type: text/rfc822-headers", "",
		"Message-ID: <"+originalMessageID+">",
		"--report--",
	)
}

// BuildMixedMessage returns a mail with a text, a PDF, a second text and an attached message.
func BuildMixedMessage() []byte {
	return BuildEML(
		"From: Finn Berg <finn@kade.example>",
		"To: sam@entente.example",
		"Subject: Drawings",
		"Message-ID: <mixed@kade.example>",
		`Content-Type: multipart/mixed; boundary="part"`,
		"",
		"--part", "Content-Type: text/plain", "", "First text.",
		"--part", `Content-Type: application/pdf; name="plan.pdf"`, "Content-Disposition: inline", "", "%PDF-1.4",
		"--part", "Content-Type: text/plain", "", "Second text.",
		"--part", "Content-Type: message/rfc822", "",
		"From: ana@molen.example", "Subject: Inner", "", "Inner text.",
		"--part--",
	)
}

// BuildPlainMessage returns a dated text mail with further header lines.
func BuildPlainMessage(from, to, messageID string, headerLines ...string) []byte {
	lines := []string{"From: " + from, "To: " + to, "Message-ID: <" + messageID + ">", "Subject: Plan", "Date: Tue, 3 Mar 2026 14:30:00 +0000"}
	return BuildEML(append(append(headerLines, lines...), "", "Hello")...)
}
