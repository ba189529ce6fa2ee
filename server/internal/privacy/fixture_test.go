package privacy_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"

	"entente/server/internal/feed"
	"entente/server/internal/mailparse/mailtest"
	"entente/server/internal/record"
	"entente/server/internal/testutil"
)

type object = testutil.Object

// fixture is a workspace with an organization and two contacts, seen by its admin. Tests erase Zoë.
type fixture struct {
	*testutil.Client
	t                   *testing.T
	tenant              *testutil.Tenant
	organization        object
	zoe, finn           object
	zoeEmail, finnEmail string
}

func createFixture(t *testing.T) *fixture {
	t.Helper()
	t.Parallel()
	tenant := testutil.CreateTenant(t)
	f := &fixture{Client: tenant.Admin, t: t, tenant: tenant, zoeEmail: "zquillon@" + tenant.Domain, finnEmail: "finn@" + tenant.Domain}
	f.organization = f.create("organizations", object{"name": "Kade"})
	f.zoe = f.create("contacts", object{
		"firstName": "Zoë", "lastName": "Quillon", "email": f.zoeEmail, "mobilePhone": "+31 6 4817 2935",
		"address": "Vlierbes 71", "city": "Delft", "socialUrls": object{"linkedin": "https://www.linkedin.com/in/zq-4817"},
	})
	f.finn = f.create("contacts", object{"firstName": "Finn", "lastName": "Berg", "email": f.finnEmail})
	return f
}

// create sends an idempotency key, as the app does, so that the response is stored.
func (f *fixture) create(entity string, fields object) object {
	f.t.Helper()
	return f.WithHeader("Idempotency-Key", uuid.NewString()).CreateRecord(entity, fields)
}

func (f *fixture) update(entity string, base, fields object) object {
	f.t.Helper()
	return f.UpdateRecord(entity, f.GetRecord(entity, base.GetID()), fields)
}

func (f *fixture) startJob(path string, body any) string {
	f.t.Helper()
	return f.Post(path, body).RequireStatus(http.StatusAccepted).GetObject().GetID()
}

func (f *fixture) runJob(path string, body any) {
	f.t.Helper()
	f.WaitUntilDone("/jobs/" + f.startJob(path, body))
}

func (f *fixture) erase(person object) {
	f.t.Helper()
	f.runJob("/contacts/"+person.GetID()+"/erase", object{"confirmation": "ERASE"})
}

func (f *fixture) getPersonalData(person object) object {
	return f.Get("/contacts/" + person.GetID() + "/personal-data").RequireStatus(http.StatusOK).GetObject()
}

func (f *fixture) createMeeting(fields object) object {
	fields["type"], fields["startAt"] = "meeting", "2031-03-04T09:00:00Z"
	return f.create("activities", fields)
}

func (f *fixture) createSale(fields object) object {
	fields["organizationId"], fields["amount"] = f.organization.GetID(), "1200"
	return f.create("sales", fields)
}

// createProposalFile returns the id of the PDF of a new, sent proposal.
func (f *fixture) createProposalFile(sale object, introduction string) string {
	lines := []object{{"name": "Sensor", "quantity": "2", "unitPrice": "600", "taxRate": "21"}}
	proposal := f.create("proposals", object{"saleId": sale.GetID(), "introduction": introduction, "lines": lines})
	f.Post("/proposals/"+proposal.GetID()+"/mark-sent", object{}).RequireStatus(http.StatusOK)
	f.tenant.WaitForJobs()
	return f.GetRecord("proposals", proposal.GetID()).GetString("documentId")
}

func (f *fixture) uploadDocument(linkedType string, owner object, fileName, content string) object {
	form := map[string]string{"title": fileName, "linkedType": linkedType, "linkedId": owner.GetID()}
	return f.Upload("/documents", form, fileName, []byte(content)).RequireStatus(http.StatusCreated).GetObject()
}

// buildMail returns a message with the attachment notes.txt.
func buildMail(from, to, text, attachmentText string) []byte {
	return mailtest.BuildEML(
		"From: "+from, "To: "+to, "Subject: Plan", "Message-ID: <"+uuid.NewString()+"@mail.example>",
		"Date: Tue, 3 Mar 2026 14:30:00 +0000", `Content-Type: multipart/mixed; boundary="part"`, "",
		"--part", "Content-Type: text/html; charset=utf-8", "", "<p>"+text+"</p>",
		"--part", "Content-Type: application/octet-stream", `Content-Disposition: attachment; filename="notes.txt"`, "", attachmentText,
		"--part--")
}

func (f *fixture) archiveMail(content []byte) object {
	f.t.Helper()
	return f.Upload("/correspondence/archive", nil, "mail.eml", content).RequireStatus(http.StatusCreated).GetObject()
}

// createFailedMail adds a Cc recipient whom the mail server refuses, so that the mail stays unsent.
func (f *fixture) createFailedMail(fields object) object {
	f.t.Helper()
	f.tenant.Server.Mail.RefuseRecipient("refused@"+f.tenant.Domain, 550)
	fields["cc"] = []string{"refused@" + f.tenant.Domain}
	mail := f.create("outgoing-mails", fields)
	f.tenant.WaitForJobs()
	return mail
}

// addOwnRecords gives person a record in every feature, none of which involves another contact.
func (f *fixture) addOwnRecords(person object) {
	id, email := person.GetID(), person.GetString("email")
	name := person.GetString("firstName") + " " + person.GetString("lastName")
	selection := object{"entity": "contact", "ids": []string{id}}

	f.create("employments", object{"contactId": id, "organizationId": f.organization.GetID(), "startDate": "2020-01-01"})
	f.create("favours", object{"contactId": id, "direction": "given", "description": "Tickets for " + name, "date": "2026-05-01"})
	f.create("connections", object{"fromType": "contact", "fromId": id, "toType": "org", "toId": f.organization.GetID(), "kind": "adviser", "note": name})
	f.create("acquaintances", object{"contactId": id})
	f.DeleteRecord("activities", f.createMeeting(object{"subject": "Cancelled lunch with " + name, "contactId": id}).GetID())
	meeting := f.createMeeting(object{"subject": "Review with " + name, "contactId": id, "ownerId": f.tenant.Sales.GetUserID()})
	f.Post("/activities/"+meeting.GetID()+"/invitation", object{"message": "Welcome, " + name}).RequireStatus(http.StatusOK)

	sale := f.createSale(object{"title": "Sensors for " + name, "contactId": id})
	f.create("sale-participants", object{"saleId": sale.GetID(), "contactId": id, "role": "champion"})
	f.createProposalFile(sale, "Dear "+name)
	document := f.uploadDocument("contact", person, name+".txt", "First CV of "+name)
	f.Upload("/documents/"+document.GetID()+"/versions", nil, "cv.txt", []byte("Second CV of "+name)).RequireStatus(http.StatusCreated)

	f.archiveMail(buildMail(name+" <"+email+">", f.User.Email, "Regards, "+name, "Attached by "+name))
	f.create("outgoing-mails", object{"to": []string{email}, "subject": "Hello " + name, "body": "<p>Hi</p>", "contactId": id})
	template := f.create("templates", object{"name": "News", "subject": "For {{lastName}}", "body": "<p>Hi {{firstName}}</p>"})
	campaignPath := "/campaigns/" + f.create("campaigns", object{"name": "Spring", "templateId": template.GetID()}).GetID()
	f.Post(campaignPath+"/members", selection).RequireStatus(http.StatusOK)
	f.Post(campaignPath+"/launch", nil).RequireStatus(http.StatusAccepted)
	draftPath := "/campaigns/" + f.create("campaigns", object{"name": "Autumn"}).GetID()
	f.Post(draftPath+"/members", selection).RequireStatus(http.StatusOK)
	f.Delete(draftPath + "/members/" + id).RequireStatus(http.StatusOK)
	f.tenant.WaitForJobs()
	f.archiveMail(mailtest.BuildDeliveryReport(uuid.NewString()+"@mail.example", email, "failed", "5.1.1"))

	letter := f.Post("/word-templates/starter", object{"kind": "letter"}).RequireStatus(http.StatusCreated).GetObject()
	f.runJob("/word-templates/"+letter.GetID()+"/merge", object{"selection": selection})
	connection := object{"firstName": "", "lastName": name, "profileUrl": "", "email": "", "company": "Molen", "position": "Buyer"}
	f.Post("/linkedin/import", object{
		"choices": []object{{"connection": connection, "contactId": id}}, "emailUse": "none", "createsOrganizations": false,
	}).RequireStatus(http.StatusOK)
	// Feeds are off in a new workspace, so nothing is fetched and the post has no route to arrive by.
	followed := f.create("feeds", object{"contactId": id, "url": "https://blog.example/" + strings.ToLower(person.GetString("lastName"))})
	f.tenant.Write(func(tx *record.Tx) error {
		return record.Create(tx, &feed.Post{FeedID: uuid.MustParse(followed.GetID()), Title: "News from " + name, PublishedAt: tx.Now})
	})
}

// addTracesOfZoe puts her name, addresses and numbers where no link leads to them.
func (f *fixture) addTracesOfZoe() {
	formerEmail := "zoe.former@" + f.tenant.Domain
	duplicate := f.create("contacts", object{"firstName": "Z.", "lastName": "Quillon-Vey", "email": formerEmail})
	duplicate = f.update("contacts", duplicate, object{"email": ""})
	f.Post("/contacts/"+f.zoe.GetID()+"/merge", object{
		"mergedId": duplicate.GetID(), "keptUpdatedAt": f.GetRecord("contacts", f.zoe.GetID())["updatedAt"], "mergedUpdatedAt": duplicate["updatedAt"],
	}).RequireStatus(http.StatusOK)
	f.archiveMail(buildMail(formerEmail, f.User.Email, "Unmatched mail", "Quillon's draft"))
	f.archiveMail(buildMail(f.User.Email, fmt.Sprintf("Zoe Quillon <%s>, ana@molen.example, %s", f.zoeEmail, f.tenant.Sales.User.Email), "Hello all", "Agenda"))
	f.archiveMail(buildMail("ana@molen.example", f.User.Email, `Ask <a href="mailto:`+f.zoeEmail+`">ZOË QUILLON</a>`, "Agenda"))

	f.update("organizations", f.organization, object{"notes": "Call Zoe\nQuillon on 06-48172935"})
	f.update("organizations", f.organization, object{"notes": "Quillon, Zoë lives at Vlierbes 71; see linkedin.com/in/zq-4817"})
	f.uploadDocument("org", f.organization, "Signed by Zoë Quillon.txt", "Contract")
	f.tenant.Sales.CreateRecord("queries", object{
		"name": "Zoë Quillon", "entity": "contact", "criteria": []object{{"field": "email", "op": "equals", "value": f.zoeEmail}},
	})
	upload := f.Upload("/mail-uploads", nil, "notes.txt", []byte("For Quillon")).RequireStatus(http.StatusCreated).GetObject()
	f.createFailedMail(object{
		"to": []string{f.zoeEmail}, "subject": "Quillon", "attachments": []object{{"id": upload.GetID(), "isUpload": true}},
	})
	f.createFailedMail(object{"to": []string{f.finnEmail}, "bcc": []string{f.zoeEmail}, "subject": "About Zoë Quillon"})

	rows := "firstName,lastName,email\nZoë,Quillon," + f.zoeEmail + "\n,,zquillon@" + f.tenant.Domain + " x\n"
	uploaded := f.Upload("/imports", map[string]string{"entity": "contact"}, "Zoë Quillon.csv", []byte(rows)).RequireStatus(http.StatusCreated).GetObject()
	f.Post("/imports/"+uploaded.GetID()+"/run", object{"mapping": uploaded["mapping"]}).RequireStatus(http.StatusAccepted)
	f.Upload("/imports", map[string]string{"entity": "contact"}, "pending.csv", []byte(rows)).RequireStatus(http.StatusCreated)
	f.runJob("/exports", object{"format": "xlsx", "name": "Zoë Quillon", "selection": object{"entity": "contact"}})
	f.runJob("/contacts/"+f.zoe.GetID()+"/export", nil)
	f.tenant.WaitForJobs()
}
