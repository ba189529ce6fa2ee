package mailparse

import (
	"regexp"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"entente/server/internal/mailparse/mailtest"
)

func TestSanitizeHTML(t *testing.T) {
	for source, expected := range map[string]string{
		`<p onclick="run()">Hi<script>run()</script></p>`:                     `<p>Hi</p>`,
		`<a href="javascript:run()">Hi</a>`:                                   `Hi`,
		`<form action="https://kade.example"><input></form><iframe></iframe>`: ``,
		`<p style="color: red; background: url(https://kade.example)">Hi</p>`: `<p style="color: red">Hi</p>`,
		`<td background="https://kade.example/a.png" colspan="2">Hi</td>`:     `<td colspan="2">Hi</td>`,
	} {
		assert.Equal(t, expected, SanitizeHTML(source))
	}
}

func TestPrepareDisplayHTMLBlocksRemoteImages(t *testing.T) {
	actual := PrepareDisplayHTML(&Message{HTML: `<IMG SRC='HTTPS://kade.example/a.gif'>`})
	assert.Equal(t, DisplayHTML{`<img data-remote-src="https://kade.example/a.gif">`, true}, actual)
}

func TestPrepareDisplayHTMLEmbedsAttachedImages(t *testing.T) {
	actual := PrepareDisplayHTML(&Message{
		HTML:        `<img src="cid:logo@kade">`,
		Attachments: []Attachment{{ContentID: "logo@kade", ContentType: "image/png", Content: []byte("png")}},
	})
	assert.Equal(t, DisplayHTML{Source: `<img src="data:image/png;base64,cG5n">`}, actual)
}

func TestConvertHTMLToText(t *testing.T) {
	actual := ConvertHTMLToText(`<p>See <a href="https://kade.example/a">the plan</a></p><br><ul><li>One</li></ul><blockquote>Old<br>text</blockquote>`)
	assert.Equal(t, "See the plan <https://kade.example/a>\n\n• One\n> Old\n> text", actual)
}

func TestBuildSnippetOmitsQuotedText(t *testing.T) {
	assert.Equal(t, "Agreed. Finn", BuildSnippet("Agreed.\nFinn\n\nOn 3 March 2026, Sam wrote:\n> Shall we?"))
}

func TestSplitQuotedTextKeepsInlineAnswers(t *testing.T) {
	_, quotedText := SplitQuotedText("Answers below.\n> When?\nTuesday.\n> Where?\nDelft.")
	assert.Empty(t, quotedText)
}

var secretPattern = regexp.MustCompile(`(?i)archive\+\w+@entente\.example`)

func redactFile(t *testing.T, content []byte) []byte {
	t.Helper()
	redacted, err := Redact(mustParse(t, content), content, secretPattern)
	require.NoError(t, err)
	return redacted
}

func TestRedactKeepsFileWithoutSecrets(t *testing.T) {
	assert.Equal(t, mailtest.BuildMixedMessage(), redactFile(t, mailtest.BuildMixedMessage()))
}

func TestRedactRemovesOnlyRevealingHeaderFields(t *testing.T) {
	actual := redactFile(t, mailtest.BuildEML("Received: by mx.example", " for <archive+abc@entente.example>",
		"From: sam@entente.example", "Bcc: boss@entente.example,", " bo@kade.example", "Subject: Plan", "", "Hi"))
	assert.Equal(t, mailtest.BuildEML("From: sam@entente.example", "Subject: Plan", "", "Hi"), actual)
}

func TestRedactRemovesSecretAddressFromRecipientsAndText(t *testing.T) {
	actual := mustParse(t, redactFile(t, mailtest.BuildEML("Cc: bo@kade.example, archive+abc@entente.example", "", "Cc: archive+abc@entente.example")))
	assert.Equal(t, []string{"bo@kade.example"}, ListEmails(actual.Cc))
	assert.Equal(t, "Cc: [archive address]", actual.Text)
}

func TestRedactConvertsOutlookFileWithBcc(t *testing.T) {
	actual := redactFile(t, mailtest.BuildMSG(mailtest.Storage{Children: map[string]mailtest.Storage{
		mailtest.FirstRecipient: {Strings: map[uint16]string{tagEmail: "boss@kade.example"}, Integers: map[uint16]uint64{tagRecipientType: 3}},
	}}))
	assert.Empty(t, mustParse(t, actual).Bcc)
}

func TestRedactRemovesSecretAddressThatMarkupSplits(t *testing.T) {
	actual := redactFile(t, mailtest.BuildEML("From: a@kade.example", "Content-Type: text/html", "", "archive+a<wbr>bc@entente.example"))
	assert.NotContains(t, string(actual), "bc@entente.example")
}

func TestRedactRemovesSecretAddressFromDeliveryReport(t *testing.T) {
	content := mailtest.BuildDeliveryReport("1@entente", "archive+abc@entente.example", "failed", "5.2.2")
	message := mustParse(t, content)

	actual, err := Redact(message, content, secretPattern)

	require.NoError(t, err)
	assert.NotContains(t, string(actual), "archive+abc")
	assert.Empty(t, message.Report.Recipients)
}
