package mailparse

import (
	"bytes"
	"fmt"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"entente/server/internal/mailparse/mailtest"
)

func mustParse(t *testing.T, content []byte) *Message {
	t.Helper()
	message, err := Parse(content)
	require.NoError(t, err)
	return message
}

func parseLines(t *testing.T, lines ...string) *Message {
	t.Helper()
	return mustParse(t, mailtest.BuildEML(lines...))
}

func TestParseKeepsEveryPartOfMixedMessage(t *testing.T) {
	actual := mustParse(t, mailtest.BuildMixedMessage())

	assert.Equal(t, "First text.\n\nSecond text.", actual.Text)
	require.Len(t, actual.Attachments, 2)
	assert.Equal(t, "plan.pdf", actual.Attachments[0].GetFileName())
	assert.Equal(t, "Inner.eml", actual.Attachments[1].GetFileName())
	assert.Equal(t, "Inner text.", mustParse(t, actual.Attachments[1].Content).Text)
}

func TestParseKeepsBytesOfTextAttachment(t *testing.T) {
	actual := parseLines(t, "From: a@kade.example", `Content-Type: multipart/mixed; boundary="b"`, "",
		"--b", `Content-Type: text/csv; charset=windows-1252; name="list.csv"`, "", "Br\xfbl\xe9", "--b--")

	assert.Equal(t, []Attachment{{Name: "list.csv", ContentType: "text/csv", Content: []byte("Br\xfbl\xe9")}}, actual.Attachments)
}

func TestParseDerivesTextFromHTML(t *testing.T) {
	actual := parseLines(t, "From: a@kade.example", "Content-Type: text/html", "", "<style>p{}</style><p>One</p><p>Two</p>")
	assert.Equal(t, "One\nTwo", actual.Text)
}

func TestParseSkipsByteOrderMark(t *testing.T) {
	assert.Equal(t, "a@kade.example", parseLines(t, "\uFEFFFrom: A@Kade.example", "", "Hi").From.Email)
}

func TestParseReadsBareCarriageReturns(t *testing.T) {
	assert.Equal(t, "Hi", mustParse(t, []byte("From: a@kade.example\rSubject: Plan\r\rHi\r")).Text)
}

func TestParseReadsRecipientsSeparatedBySemicolons(t *testing.T) {
	actual := parseLines(t, "To: Berg, Ana <ana@kade.example>; Bo <bo@kade.example>", "", "Hi")
	assert.Equal(t, []string{"ana@kade.example", "bo@kade.example"}, ListEmails(actual.To))
}

func TestParseRemovesNULCharacters(t *testing.T) {
	actual := parseLines(t, "Subject: =?utf-8?q?a=00b?=", "", "c\x00d")
	assert.Equal(t, []string{"ab", "cd"}, []string{actual.Subject, actual.Text})
}

func TestParseRecognizesAutoReplies(t *testing.T) {
	for _, header := range []string{"Auto-Submitted: auto-replied", "X-Autoreply: yes", "Subject: Automatisch antwoord: Offerte"} {
		assert.True(t, parseLines(t, "From: a@kade.example", header, "", "Away").IsAutoReply, header)
	}
}

func TestParseTreatsAutoSubmittedNoAsPersonal(t *testing.T) {
	assert.False(t, parseLines(t, "From: a@kade.example", "Auto-Submitted: no", "", "Hi").IsAutoReply)
}

func TestParseReadsDeliveryReport(t *testing.T) {
	actual := mustParse(t, mailtest.BuildDeliveryReport("sent@entente.example", "Bo@kade.example", "failed", "5.1.1"))

	expected := &DeliveryReport{"sent@entente.example", []DeliveryStatus{{"bo@kade.example", "failed", "5.1.1"}}}
	assert.Equal(t, expected, actual.Report)
}

func TestParseReadsPlainTextDeliveryReport(t *testing.T) {
	actual := parseLines(t, "From: mailer-daemon@mx.example", "X-Failed-Recipients: bo@kade.example", "",
		"550 5.1.1 No such user", "", "Message-ID: <sent@entente.example>")

	expected := &DeliveryReport{"sent@entente.example", []DeliveryStatus{{"bo@kade.example", "failed", "5.1.1"}}}
	assert.Equal(t, expected, actual.Report)
}

func TestIsHardBounce(t *testing.T) {
	for status, expected := range map[DeliveryStatus]bool{
		{Action: "failed", Status: "5.1.1"}:  true,
		{Action: "delayed", Status: "4.2.2"}: false,
		{Action: "failed", Status: "4.4.7"}:  false,
		{Action: "failed", Status: "5.2.2"}:  false,
		{Action: "failed", Status: "5.7.1"}:  false,
	} {
		assert.Equal(t, expected, status.IsHardBounce(), status)
	}
}

func TestFingerprintWithoutMessageIDIgnoresTransportHeaders(t *testing.T) {
	fromFile := parseLines(t, "From: a@kade.example", "Subject: Plan", "", "Hi")
	fromMailbox := mustParse(t, []byte("Received: by mx.example\nFrom: a@kade.example\nSubject: Plan\n\nHi\n"))
	assert.Equal(t, fromFile.CalculateFingerprint(), fromMailbox.CalculateFingerprint())
}

func TestFingerprintWithoutMessageIDDependsOnText(t *testing.T) {
	first := parseLines(t, "From: a@kade.example", "Subject: Plan", "", "Yes")
	second := parseLines(t, "From: a@kade.example", "Subject: Plan", "", "No")
	assert.NotEqual(t, first.CalculateFingerprint(), second.CalculateFingerprint())
}

func buildNestedMultipart(depth int) []byte {
	var opening, closing []string
	for index := range depth {
		opening = append(opening, fmt.Sprintf("Content-Type: multipart/mixed; boundary=b%dx", index), "", fmt.Sprintf("--b%dx", index))
		closing = slices.Insert(closing, 0, fmt.Sprintf("--b%dx--", index))
	}
	return mailtest.BuildEML(slices.Concat([]string{"From: a@kade.example"}, opening, []string{"", "Hi"}, closing)...)
}

func TestParseRefusesInvalidFiles(t *testing.T) {
	mixedMessage := mailtest.BuildMixedMessage()
	manyParts := []byte("From: a@kade.example\nContent-Type: multipart/mixed; boundary=b\n\n" + strings.Repeat("--b\n\nHi\n", 400) + "--b--\n")
	testCases := map[string]struct {
		content  []byte
		expected error
	}{
		"empty":             {nil, ErrNotMail},
		"not a mail":        {[]byte("%PDF-1.4\n1 0 obj"), ErrNotMail},
		"oversized":         {make([]byte, MaxFileBytes+1), ErrTooLarge},
		"truncated":         {mixedMessage[:len(mixedMessage)-60], ErrMalformed},
		"nested messages":   {bytes.Repeat([]byte("From: a@kade.example\nContent-Type: message/rfc822\n\n"), 20), ErrTooComplex},
		"nested multiparts": {buildNestedMultipart(30), ErrTooComplex},
		"too many parts":    {manyParts, ErrTooComplex},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			_, err := Parse(testCase.content)
			assert.ErrorIs(t, err, testCase.expected)
		})
	}
}

func TestEncodeEMLRoundTrips(t *testing.T) {
	expected := &Message{
		MessageID: "b@kade.example", InReplyTo: "a@kade.example", References: []string{"a@kade.example"},
		From: Address{"Żółć, Şule", "sule@kade.example"}, To: []Address{{"", "bo@kade.example"}},
		Subject: "Größe", Text: "Hé\nBo", HTML: "<p>Hé</p>",
		Attachments: []Attachment{{Name: "plan é.pdf", ContentType: "application/pdf", Content: []byte("%PDF\x00")}},
	}
	content, err := EncodeEML(expected)
	require.NoError(t, err)
	assert.Equal(t, expected, mustParse(t, content))
}
