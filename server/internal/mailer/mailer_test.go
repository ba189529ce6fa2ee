package mailer_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"entente/server/internal/mailer"
	"entente/server/internal/mailer/mailertest"
)

const senderAddress = "Entente <crm@kade.example>"

func createMailer(t *testing.T) (*mailer.Mailer, *mailertest.Server) {
	t.Helper()
	server := mailertest.Start(t)
	sender, err := mailer.New(server.URL, senderAddress)
	require.NoError(t, err)
	return sender, server
}

func createMessage(recipient string) mailer.Message {
	return mailer.Message{To: []mailer.Address{{Address: recipient}}, Subject: "Offer", TextBody: "Hello"}
}

func TestNewRejectsUnsupportedURLs(t *testing.T) {
	for _, smtpURL := range []string{"", "http://127.0.0.1", "smtps://127.0.0.1?tls=none", "smtp://127.0.0.1?tls=maybe", "smtp://"} {
		_, err := mailer.New(smtpURL, senderAddress)
		assert.Error(t, err, smtpURL)
	}
}

func TestNewKeepsThePasswordOutOfErrors(t *testing.T) {
	_, err := mailer.New("smtp://user:secret-value@127.0.0.1:port", senderAddress)

	require.Error(t, err)
	assert.NotContains(t, err.Error(), "secret-value")
}

func TestSendRequiresSTARTTLSByDefault(t *testing.T) {
	server := mailertest.Start(t)
	sender, err := mailer.New(strings.TrimSuffix(server.URL, "?tls=none"), senderAddress)
	require.NoError(t, err)

	err = sender.Send(t.Context(), createMessage("ana@kade.example"))

	assert.ErrorContains(t, err, "STARTTLS")
	assert.Empty(t, server.ListMessages())
}

func TestSendWritesSenderAndReplyAddresses(t *testing.T) {
	sender, server := createMailer(t)
	message := createMessage("ana@kade.example")
	message.FromName = "Zoë O'Dell"
	message.EnvelopeFrom = "archive@kade.example"
	message.ReplyTo = []mailer.Address{{Name: "Zoë", Address: "zoe@kade.example"}, {Address: "archive@kade.example"}}

	require.NoError(t, sender.Send(t.Context(), message))

	actual := server.ListMessages()[0]
	assert.Equal(t, "archive@kade.example", actual.EnvelopeFrom)
	from, err := actual.AddressList("From")
	require.NoError(t, err)
	assert.Equal(t, []*mailer.Address{{Name: "Zoë O'Dell", Address: "crm@kade.example"}}, from)
	replyTo, err := actual.AddressList("Reply-To")
	require.NoError(t, err)
	assert.Equal(t, []*mailer.Address{{Name: "Zoë", Address: "zoe@kade.example"}, {Address: "archive@kade.example"}}, replyTo)
}

func TestSendKeepsBccOutOfTheHeader(t *testing.T) {
	sender, server := createMailer(t)
	message := createMessage("ana@kade.example")
	message.Bcc = []mailer.Address{{Address: "bo@kade.example"}}

	require.NoError(t, sender.Send(t.Context(), message))

	assert.NotContains(t, string(server.ListMessagesTo("bo@kade.example")[0].Raw), "bo@kade.example")
}

func TestSendAddsNoHeaderForALineBreakInTheSubject(t *testing.T) {
	sender, server := createMailer(t)
	message := createMessage("ana@kade.example")
	message.Subject = "Offer\r\nX-Extra: yes"

	require.NoError(t, sender.Send(t.Context(), message))

	assert.Equal(t, "Offer X-Extra: yes", server.ListMessages()[0].GetHeader("Subject"))
}

func TestSendTransmitsAttachments(t *testing.T) {
	sender, server := createMailer(t)
	message := createMessage("ana@kade.example")
	message.Attachments = []mailer.Attachment{{FileName: "Offer.pdf", ContentType: "application/pdf", Content: []byte("%PDF")}}

	require.NoError(t, sender.Send(t.Context(), message))

	actual := server.ListMessages()[0].Attachments[0]
	assert.Equal(t, "Offer.pdf", actual.FileName)
	assert.Equal(t, []byte("%PDF"), actual.Content)
}

func TestSendClassifiesFailures(t *testing.T) {
	sender, server := createMailer(t)
	server.RefuseRecipient("full@kade.example", 452)
	server.RefuseRecipient("unknown@kade.example", 550)
	server.DropConnectionAfterData("dropped@kade.example")

	for recipient, expected := range map[string]mailer.FailureKind{
		"full@kade.example":    mailer.FailureTemporary,
		"unknown@kade.example": mailer.FailurePermanent,
		"not an address":       mailer.FailurePermanent,
		"dropped@kade.example": mailer.FailureDeliveryUnknown,
	} {
		err := sender.Send(t.Context(), createMessage(recipient))

		require.Error(t, err, recipient)
		assert.Equal(t, expected, mailer.GetFailureKind(err), recipient)
	}
}

func TestBatchUsesOneConnection(t *testing.T) {
	sender, server := createMailer(t)
	batch := sender.NewBatch()
	defer batch.Close()

	require.NoError(t, batch.Send(t.Context(), createMessage("ana@kade.example")))
	require.NoError(t, batch.Send(t.Context(), createMessage("bo@kade.example")))

	assert.Equal(t, 1, server.CountConnections())
}

func TestBatchDialsAgainAfterALostConnection(t *testing.T) {
	sender, server := createMailer(t)
	server.DropConnectionAfterData("ana@kade.example")
	batch := sender.NewBatch()
	defer batch.Close()
	require.Error(t, batch.Send(t.Context(), createMessage("ana@kade.example")))

	require.NoError(t, batch.Send(t.Context(), createMessage("bo@kade.example")))

	assert.Len(t, server.ListMessagesTo("bo@kade.example"), 1)
}

func TestBuildNoticeEscapesOnlyTheHTMLBody(t *testing.T) {
	actual, err := mailer.BuildNotice(mailer.Notice{Heading: "Berg & <Co>"})

	require.NoError(t, err)
	assert.Contains(t, actual.HTMLBody, "Berg &amp; &lt;Co&gt;")
	assert.Contains(t, actual.TextBody, "Berg & <Co>")
}
