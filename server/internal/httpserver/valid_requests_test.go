package httpserver_test

import (
	"bytes"
	"fmt"
	"image"
	"image/png"
	"net/http"
	"strings"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"entente/server/internal/docx"
	"entente/server/internal/imapconn"
	"entente/server/internal/imapconn/imaptest"
	"entente/server/internal/principal"
)

var foreignCurrencies = strings.Fields("USD GBP JPY CHF SEK NOK DKK PLN CZK HUF CAD AUD NZD CNY INR BRL")

// completeRequest has a case for each operation that needs more than the required fields of its
// schema, or a record in a certain state.
func (f *fixtures) completeRequest(r *request) {
	switch r.String() {
	case "POST /contacts":
		r.setFields(object{"email": uuid.NewString() + "@" + f.Domain, "address": "Kade 1", "postcode": "2611 AB", "city": "Delft"})
	case "POST /contacts/{id}/change-job":
		r.setFields(object{"newEmployment": object{"id": uuid.NewString(), "organizationId": f.getID("organizations"), "startDate": "2027-03-01"}})
	case "POST /organizations/bulk-update", "POST /sales/reassign", "POST /notifications/mark-read":
		r.setFields(object{"ids": []any{f.getID(r.getCollection())}})
	case "POST /contacts/{id}/merge", "POST /organizations/{id}/merge":
		kept, merged := f.getRecord(r.getCollection()), f.withNewRecords(f.t).getRecord(r.getCollection())
		r.setFields(object{"mergedId": merged.GetID(), "keptUpdatedAt": kept["updatedAt"], "mergedUpdatedAt": merged["updatedAt"]})
	case "GET /contacts/{id}/merge-preview", "GET /organizations/{id}/merge-preview":
		r.query.Set("mergedId", f.withNewRecords(f.t).getID(r.getCollection()))
	case "POST /distinct-pairs":
		r.setFields(object{"recordType": "org", "secondId": f.withNewRecords(f.t).getID("organizations")})
	case "POST /contacts/{id}/erase":
		// The request lacks the confirmation word, since an erasure removes the other cases' jobs and imports.
		r.toleratedStatus = http.StatusUnprocessableEntity
	case "GET /history":
		r.query.Set("entity", "contacts")
	case "POST /activities":
		r.setFields(object{"type": "meeting", "contactId": f.getID("contacts")})
	case "DELETE /activities/{id}/invitation":
		f.perform("POST /activities/{id}/invitation")
	case "POST /feeds", "POST /correspondence":
		r.setFields(object{"contactId": f.getID("contacts")})
	case "POST /exchange-rates":
		r.setFields(object{"currency": foreignCurrencies[f.getNextNumber()%len(foreignCurrencies)]})
	case "POST /sales-targets":
		r.setFields(object{"month": fmt.Sprintf("%d-03-01", 2027+f.getNextNumber())})
	case "POST /proposals/{id}/accept":
		f.perform("POST /proposals/{id}/mark-sent")
	case "POST /campaigns":
		r.setFields(object{"templateId": f.getID("templates")})
	case "POST /campaigns/{id}/members", "POST /queries/preview":
		r.setFields(f.buildSelection())
	case "PUT /campaigns/{id}/members/{contactId}/response":
		f.owner.UpdateRecord("campaigns", f.getRecord("campaigns"), object{"status": "active"})
	case "POST /exports", "POST /printouts", "POST /printouts/check", "POST /word-templates/{id}/merge":
		r.setFields(object{"selection": f.buildSelection()})
	case "POST /reports/query-summary", "POST /reports/query-records":
		r.setFields(object{"selection": f.buildSelection(), "field": "city"})
	case "POST /linkedin/import":
		connection := object{"firstName": "", "lastName": f.marker, "profileUrl": "", "email": "", "company": uuid.NewString(), "position": ""}
		r.setFields(object{"choices": []any{object{"connection": connection, "contactId": f.getID("contacts")}}})
	case "POST /users/{id}/deactivate", "POST /users/{id}/reactivate":
		r.pathValues["id"] = f.AddUser(principal.RoleSales, f.marker).GetUserID()
	case "PUT /mailboxes/{kind}", "POST /mailboxes/{kind}/test":
		account := imaptest.Start(f.t, imapconn.SecurityTLS).Account
		r.setFields(object{
			"address": "mailbox@" + f.Domain, "host": account.Host, "port": account.Port,
			"username": account.Username, "password": account.Password,
		})

	case "POST /documents":
		r.setFields(object{"linkedType": "contact"})
	case "POST /imports":
		r.setFields(object{"entity": "contact"})
		r.fileName, r.file = f.marker+".csv", []byte("lastName\n"+f.marker)
	case "POST /correspondence/archive":
		r.setFields(object{"contactId": f.getID("contacts")})
		r.fileName = "a.eml"
		r.file = fmt.Appendf(nil, "From: a@%s\r\nMessage-ID: <%s@a.example>\r\nSubject: %s\r\n\r\nText", f.Domain, uuid.NewString(), f.marker)
	case "POST /calendar-files/read":
		r.file = []byte("BEGIN:VCALENDAR\r\nBEGIN:VEVENT\r\nUID:1\r\nDTSTART:20270301T090000Z\r\nEND:VEVENT\r\nEND:VCALENDAR\r\n")
	case "POST /linkedin/review":
		r.file = []byte("First Name,Last Name,URL,Email Address,Company,Position,Connected On\nAna,Berg,,,Kade,,01 Mar 2027\n")
	case "POST /word-templates/upload":
		content, err := docx.BuildStarter(docx.StarterLetter)
		require.NoError(f.t, err)
		r.fileName, r.file = f.marker+".docx", content
	case "PUT /workspace-logo":
		var logo bytes.Buffer
		require.NoError(f.t, png.Encode(&logo, image.NewGray(image.Rect(0, 0, 1, 1))))
		r.file = logo.Bytes()

	case "GET /sync/socket":
		// The request is no WebSocket handshake.
		r.toleratedStatus = http.StatusBadRequest
	case "POST /campaigns/{id}/retry", "DELETE /outgoing-mails/{id}", "POST /mail-signatures", "POST /feeds/{id}/refresh":
		// No mail has failed, a user has one signature, and the workspace fetches no feeds.
		r.toleratedStatus = http.StatusUnprocessableEntity
	}
}

func (f *fixtures) buildSelection() object {
	return object{"entity": "contact", "ids": []any{f.getID("contacts")}}
}
