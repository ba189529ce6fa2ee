package mailparse

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestExtractInlineForward(t *testing.T) {
	texts := map[string]string{
		"Gmail": "FYI\n\n---------- Forwarded message ---------\nFrom: Finn Berg <finn@kade.example>\n" +
			"Date: Tue, Mar 3, 2026 at 2:30\u202fPM\nSubject: Plan\nTo: <sam@entente.example>\n\n\nHello Sam",
		"Outlook": "________________________________\nFrom: Finn Berg [mailto:finn@kade.example]\n" +
			"Sent: Tuesday, March 3, 2026 2:30 PM\nTo: Sam <sam@entente.example<mailto:sam@entente.example>>\nSubject: Plan\n\nHello Sam",
		"Dutch Outlook": "Van: Finn Berg <finn@kade.example>\nVerzonden: dinsdag 3 maart 2026 14:30\n" +
			"Aan: sam@entente.example\nOnderwerp: Plan\n\nHello Sam",
		"Thunderbird": "-------- Forwarded Message --------\nSubject: \tPlan\nDate: \tTue, 3 Mar 2026 14:30:00 +0000\n" +
			"From: \tFinn Berg <finn@kade.example>\nTo: \tsam@entente.example\n\n\n\nHello Sam",
		"Apple Mail": "> Begin forwarded message:\n> \n> From: Finn Berg <finn@kade.example>\n> Subject: Plan\n" +
			"> Date: 3 March 2026 at 14:30:00 GMT\n> To: sam@entente.example\n> \n> Hello Sam",
	}
	for program, text := range texts {
		t.Run(program, func(t *testing.T) {
			actual := ExtractInlineForward(&Message{Subject: "Fwd: Plan", Text: text, InReplyTo: "plan@kade.example"})

			require.NotNil(t, actual)
			assert.Equal(t, Address{"Finn Berg", "finn@kade.example"}, actual.From)
			assert.Equal(t, []string{"sam@entente.example"}, ListEmails(actual.To))
			assert.Equal(t, time.Date(2026, 3, 3, 14, 30, 0, 0, time.UTC), actual.Date)
			assert.Equal(t, []string{"Plan", "Hello Sam", "plan@kade.example"}, []string{actual.Subject, actual.Text, actual.MessageID})
		})
	}
}

func TestExtractInlineForwardKeepsForwardDateForNumericDate(t *testing.T) {
	expected := time.Date(2026, 5, 1, 9, 0, 0, 0, time.UTC)
	actual := ExtractInlineForward(&Message{Date: expected, Text: "From: finn@kade.example\nSent: 03/04/2026\n\nHi"})
	assert.Equal(t, expected, actual.Date)
}

func TestExtractInlineForwardIgnoresOrdinaryText(t *testing.T) {
	assert.Nil(t, ExtractInlineForward(&Message{Text: "From: Delft\nTo: Leeds\n\nThe route."}))
}

func TestExtractInlineForwardRecognizesAutomaticReply(t *testing.T) {
	actual := ExtractInlineForward(&Message{Text: "From: finn@kade.example\nSubject: Automatic reply: Plan\n\nAway"})
	assert.True(t, actual.IsAutoReply)
}
