package mailparse

import (
	"strings"
	"testing"
	"time"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"entente/server/internal/mailparse/mailtest"
)

const exchangePath = "/O=KADE/CN=RECIPIENTS/CN=FINN"

func parseStorage(t *testing.T, storage mailtest.Storage) *Message {
	t.Helper()
	return mustParse(t, mailtest.BuildMSG(storage))
}

func embedMessage(inner mailtest.Storage) mailtest.Storage {
	return mailtest.Storage{
		Strings: map[uint16]string{tagSubject: "Outer"},
		Children: map[string]mailtest.Storage{
			mailtest.FirstAttachment: {Children: map[string]mailtest.Storage{mailtest.EmbeddedMessage: inner}},
		},
	}
}

func TestParseMSGPrefersSMTPAddressToExchangePath(t *testing.T) {
	actual := parseStorage(t, mailtest.Storage{Strings: map[uint16]string{
		tagRepresentingEmail: exchangePath, tagSenderSMTPAddress: "Finn@kade.example",
	}})
	assert.Equal(t, "finn@kade.example", actual.From.Email)
}

func TestParseMSGDoesNotTakeExchangePathAsAddress(t *testing.T) {
	actual := parseStorage(t, mailtest.Storage{Strings: map[uint16]string{tagSenderName: "Finn", tagSenderEmail: exchangePath + "@KADE"}})
	assert.Equal(t, Address{Name: "Finn"}, actual.From)
}

func TestParseMSGGroupsRecipientsByType(t *testing.T) {
	actual := parseStorage(t, mailtest.Storage{Children: map[string]mailtest.Storage{
		mailtest.FirstRecipient:  {Strings: map[uint16]string{tagEmail: "cc@kade.example"}, Integers: map[uint16]uint64{tagRecipientType: 2}},
		mailtest.SecondRecipient: {Strings: map[uint16]string{tagEmail: "to@kade.example"}, Integers: map[uint16]uint64{tagRecipientType: 1}},
	}})
	assert.Equal(t, []Address{{Email: "to@kade.example"}}, actual.To)
	assert.Equal(t, []Address{{Email: "cc@kade.example"}}, actual.Cc)
}

func TestParseMSGDecodesANSIStringsByLocale(t *testing.T) {
	actual := parseStorage(t, mailtest.Storage{
		ANSIStrings: map[uint16][]byte{tagSubject: []byte("\xc4\xe0")},
		Integers:    map[uint16]uint64{tagLocale: 0x0419, tagInternetCodePage: 65001},
	})
	assert.Equal(t, "Да", actual.Subject)
}

func TestParseMSGReadsSubmitTime(t *testing.T) {
	actual := parseStorage(t, mailtest.Storage{Integers: map[uint16]uint64{tagSubmitTime: 132_223_104_000_000_000}})
	assert.Equal(t, time.Date(2020, 1, 1, 0, 0, 0, 0, time.UTC), actual.Date)
}

func TestParseMSGConvertsEmbeddedMessageToEML(t *testing.T) {
	actual := parseStorage(t, embedMessage(mailtest.Storage{Strings: map[uint16]string{tagSubject: "Inner"}}))

	assert.Equal(t, "Outer", actual.Subject)
	require.Len(t, actual.Attachments, 1)
	assert.Equal(t, "Inner", mustParse(t, actual.Attachments[0].Content).Subject)
}

func TestParseMSGNamesTheClassOfOtherItems(t *testing.T) {
	_, err := Parse(mailtest.BuildMSG(mailtest.Storage{Strings: map[uint16]string{tagMessageClass: "IPM.Appointment"}}))
	assert.Equal(t, &ItemClassError{Class: "IPM.Appointment"}, err)
}

func TestParseMSGRefusesTruncatedFile(t *testing.T) {
	content := mailtest.BuildMSG(mailtest.Storage{Strings: map[uint16]string{tagSubject: "Plan"}})
	_, err := Parse(content[:len(content)/2])
	assert.ErrorIs(t, err, ErrMalformed)
}

func TestParseMSGRefusesDeepNesting(t *testing.T) {
	storage := mailtest.Storage{}
	for range maxNestingDepth + 1 {
		storage = embedMessage(storage)
	}
	_, err := Parse(mailtest.BuildMSG(storage))
	assert.ErrorIs(t, err, ErrTooComplex)
}

func FuzzParse(f *testing.F) {
	f.Add(mailtest.BuildMixedMessage())
	f.Add(mailtest.BuildDeliveryReport("a@kade.example", "bo@kade.example", "failed", "5.1.1"))
	f.Add(mailtest.BuildMSG(embedMessage(mailtest.Storage{
		Strings:  map[uint16]string{tagSubject: "Inner", tagTransportHeaders: "From: a@kade.example"},
		Binaries: map[uint16][]byte{tagCompressedRTF: []byte(compressedRTFExample)},
		Children: map[string]mailtest.Storage{mailtest.FirstRecipient: {Strings: map[uint16]string{tagEmail: "b@kade.example"}}},
	})))
	f.Fuzz(func(t *testing.T, content []byte) {
		message, err := Parse(content)
		if err != nil {
			return
		}
		texts := []string{message.Subject, message.Text, message.HTML, message.From.Name, message.From.Email, message.MessageID}
		for _, attachment := range message.Attachments {
			texts = append(texts, attachment.Name, attachment.ContentType)
		}
		for _, text := range texts {
			require.True(t, utf8.ValidString(text) && !strings.Contains(text, "\x00"), "%q is not storable", text)
		}
	})
}
