package correspondence_test

import (
	"crypto/sha256"
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"entente/server/internal/mailparse/mailtest"
)

// Each sample gets its own tenant, because some share a Message-ID.
func TestArchiveReadsSamples(t *testing.T) {
	for fileName, expected := range mailtest.LoadSamples(t) {
		t.Run(fileName, func(t *testing.T) {
			f := createFixture(t)
			if expected.MessageClass == "IPM.Contact" {
				f.uploadMail(expected.Content).RequireError(http.StatusUnprocessableEntity, "not_a_mail")
				return
			}
			actual := f.archiveMail(expected.Content)

			assert.Equal(t, strings.ToLower(expected.From), actual["from"])
			assert.Equal(t, expected.FromName, actual["fromName"])
			assert.Equal(t, strings.ToLower(fmt.Sprint(expected.To, expected.Cc)), fmt.Sprint(actual["to"], actual["cc"]))
			assert.Equal(t, expected.Subject, actual["subject"])
			assert.Equal(t, expected.Date == "", actual["isDateMissing"])
			assert.True(t, strings.HasPrefix(actual.GetString("sentAt"), strings.TrimSuffix(expected.Date, "Z")), actual["sentAt"])
			assert.True(t, strings.HasPrefix(strings.Join(strings.Fields(actual.GetString("body")), " "), expected.BodyStartsWith))

			attachments := actual.GetObjects("attachments")
			require.Len(t, attachments, len(expected.Attachments))
			for index, attachment := range expected.Attachments {
				assert.Equal(t, attachment.Name, attachments[index]["name"])
				documentID := attachments[index].GetString("documentId")
				if attachment.EmbeddedSubject != "" {
					assert.Equal(t, attachment.EmbeddedSubject, f.getContent(actual, "?attachmentId="+documentID)["subject"])
				} else {
					assert.Equal(t, attachment.SHA256, fmt.Sprintf("%x", sha256.Sum256(f.downloadDocument(documentID))))
				}
			}
			statuses := actual.GetObjects("deliveryStatuses")
			require.Len(t, statuses, len(expected.DeliveryStatus))
			for index, status := range expected.DeliveryStatus {
				assert.Equal(t, object{"recipient": status.Recipient, "action": status.Action, "status": status.Status}, statuses[index])
			}
		})
	}
}
