package mailparse

import (
	"crypto/sha256"
	"fmt"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"entente/server/internal/mailparse/mailtest"
	"entente/server/internal/textnorm"
)

func TestParseReadsSamples(t *testing.T) {
	for fileName, expected := range mailtest.LoadSamples(t) {
		if expected.MessageClass == "IPM.Contact" {
			continue
		}
		t.Run(fileName, func(t *testing.T) {
			actual, err := Parse(expected.Content)
			require.NoError(t, err)

			assert.Equal(t, Address{Name: expected.FromName, Email: strings.ToLower(expected.From)}, actual.From)
			assert.Equal(t, strings.ToLower(strings.Join(expected.To, " ")), strings.Join(ListEmails(actual.To), " "))
			assert.Equal(t, strings.ToLower(strings.Join(expected.Cc, " ")), strings.Join(ListEmails(actual.Cc), " "))
			assert.Equal(t, expected.Subject, actual.Subject)
			assert.Equal(t, expected.Date == "", actual.Date.IsZero())
			if expected.Date != "" {
				assert.Equal(t, expected.Date, actual.Date.UTC().Format(time.RFC3339))
			}
			assert.True(t, strings.HasPrefix(textnorm.CollapseSpace(actual.Text), expected.BodyStartsWith), "text is %.100q", actual.Text)

			require.Len(t, actual.Attachments, len(expected.Attachments))
			for index, attachment := range expected.Attachments {
				assert.Equal(t, attachment.Name, actual.Attachments[index].Name)
				if attachment.EmbeddedSubject != "" {
					assert.Equal(t, attachment.EmbeddedSubject, mustParse(t, actual.Attachments[index].Content).Subject)
				} else {
					assert.Equal(t, attachment.SHA256, fmt.Sprintf("%x", sha256.Sum256(actual.Attachments[index].Content)))
				}
			}
			require.Equal(t, expected.DeliveryStatus != nil, actual.Report != nil)
			for index, status := range expected.DeliveryStatus {
				assert.Equal(t, DeliveryStatus{status.Recipient, status.Action, status.Status}, actual.Report.Recipients[index])
			}
		})
	}
}

func TestDecompressRTFReadsSamples(t *testing.T) {
	for fileName, expected := range mailtest.LoadSamples(t) {
		if expected.RTF == nil {
			continue
		}
		t.Run(fileName, func(t *testing.T) {
			root, err := readCompoundFile(expected.Content)
			require.NoError(t, err)
			source, err := decompressRTF(readProperties(root, rootHeaderBytes, westernCodePage).getBinary(tagCompressedRTF))
			require.NoError(t, err)
			assert.Equal(t, expected.RTF.SHA256, fmt.Sprintf("%x", sha256.Sum256(source)))

			text, isHTML, err := convertRTF(source)
			require.NoError(t, err)
			assert.Equal(t, expected.RTF.Kind == "fromhtml", isHTML)
			if isHTML {
				text = ConvertHTMLToText(text)
			}
			assert.True(t, strings.HasPrefix(textnorm.CollapseSpace(text), expected.BodyStartsWith), "text is %.100q", text)
		})
	}
}
