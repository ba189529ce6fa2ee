package main

import (
	"fmt"
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"entente/server/internal/testutil"
)

func listEmails(count int) []string {
	emails := make([]string, count)
	for index := range emails {
		emails[index] = fmt.Sprintf("person%d@molen.example", index)
	}
	return emails
}

// uploadContacts returns a pending import of a contact per address.
func uploadContacts(client *testutil.Client, emails []string) object {
	content := "lastName,email\nBerg," + strings.Join(emails, "\nBerg,")
	return client.Upload("/imports", map[string]string{"entity": "contact"}, "people.csv", []byte(content)).
		RequireStatus(http.StatusCreated).GetObject()
}

// startImport returns the path of the running import.
func startImport(client *testutil.Client, uploaded object) string {
	path := "/imports/" + uploaded.GetID()
	client.Post(path+"/run", object{"mapping": uploaded["mapping"]}).RequireStatus(http.StatusAccepted)
	return path
}

// createCampaign returns the path of a draft campaign with a member per address.
func createCampaign(client *testutil.Client, emails []string) string {
	client.WaitUntilDone(startImport(client, uploadContacts(client, emails)))
	created := client.CreateRecord("campaigns", object{
		"name":       "Spring",
		"queryId":    client.CreateRecord("queries", object{"name": "Everyone", "entity": "contact"}).GetID(),
		"templateId": client.CreateRecord("templates", object{"name": "News", "subject": "News", "body": "<p>Hi</p>"}).GetID(),
	})
	return "/campaigns/" + created.GetID()
}

func launchCampaign(client *testutil.Client, path string) {
	client.Post(path+"/launch", nil).RequireStatus(http.StatusAccepted)
}

func waitForMailingStatus(t *testing.T, client *testutil.Client, path, expected string) (campaign object) {
	t.Helper()
	waitUntil(t, "mailingStatus is "+expected, func() bool {
		campaign = client.Get(path).GetObject()
		return campaign["mailingStatus"] == expected
	})
	return campaign
}

// queueMailDuringOutage stops SMTP, and returns the id of a mail whose first attempt has failed.
func (i *installation) queueMailDuringOutage(client *testutil.Client, recipient string) string {
	i.t.Helper()
	i.smtp.isDown.Store(true)
	mailID := client.CreateRecord("outgoing-mails", object{"to": []string{recipient}, "subject": "Hello"}).GetID()
	waitUntil(i.t, "an attempt has failed", func() bool {
		return i.countRows("jobs WHERE kind = 'send-mail' AND status = 'pending' AND attempt_count > 0") == 1
	})
	return mailID
}

// sendInBackground returns a function that waits for the response of send.
func sendInBackground(t *testing.T, send func() *testutil.Response) (waitForResponse func() *testutil.Response) {
	responses := make(chan *testutil.Response, 1)
	go func() {
		defer close(responses)
		responses <- send()
	}()
	return func() *testutil.Response {
		response, isReceived := <-responses
		if !isReceived {
			t.Fatal("the request got no response")
		}
		return response
	}
}

// downloadDocument sends the link to the client's server, since PUBLIC_URL cannot name a random port.
func downloadDocument(t *testing.T, client *testutil.Client, documentID string) []byte {
	t.Helper()
	response := client.Get("/documents/" + documentID + "/download-url").RequireStatus(http.StatusOK)
	link, err := url.Parse(response.GetObject().GetString("url"))
	require.NoError(t, err)
	return client.Get(link.RequestURI()).RequireStatus(http.StatusOK).Body
}
