package privacy_test

import (
	"context"
	"io"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"entente/server/internal/job"
	"entente/server/internal/privacy"
	"entente/server/internal/record"
	"entente/server/internal/testutil"
)

const zoePattern = `quillon|zoe\.former|4817 ?2935|vlierbes|zq-4817`

func TestErasureLeavesNoTraceInAnyColumnOrFile(t *testing.T) {
	f := createFixture(t)
	f.addOwnRecords(f.zoe)
	f.addTracesOfZoe()
	require.Subset(t, f.findTraces(zoePattern), []string{
		"activities.subject", "bounces.email", "campaign_members.email", "correspondence.html", "correspondence.search_text",
		"idempotency_keys.response", "imports.file_name", "jobs.payload", "meeting_invitations.recipients", "notifications.body",
		"outgoing_mails.bcc_emails", "posts.title", "proposals.introduction", "queries.criteria", "record_changes.fields",
	})

	f.erase(f.zoe)

	assert.Empty(t, f.findTraces(zoePattern))
}

func TestErasureLeavesAnotherPersonsDataUnchanged(t *testing.T) {
	f := createFixture(t)
	f.addOwnRecords(f.zoe)
	f.addOwnRecords(f.finn)
	expected := f.exportPerson(f.finn)

	f.erase(f.zoe)

	actual := f.exportPerson(f.finn)
	assert.Equal(t, decodeObject(t, expected["data.json"])["records"], decodeObject(t, actual["data.json"])["records"])
	assert.Equal(t, listEntryNames(expected), listEntryNames(actual))
}

func TestSaleKeepsItsFiguresWithoutThePerson(t *testing.T) {
	f := createFixture(t)
	sale := f.createSale(object{"title": "Sensors for Zoë Quillon", "contactId": f.zoe.GetID()})

	f.erase(f.zoe)

	pulled := f.tenant.Sales.PullRecords("sales", sale.GetString("syncTimestamp"))
	require.Len(t, pulled, 1)
	assert.Subset(t, pulled[0], object{"title": "Sensors for [erased]", "contactId": nil, "amount": sale["amount"]})
}

func TestOnlyTheProposalFileAddressedToThePersonIsErased(t *testing.T) {
	f := createFixture(t)
	sale := f.createSale(object{"title": "Sensors", "contactId": f.zoe.GetID()})
	f.createProposalFile(sale, "")
	f.update("sales", sale, object{"contactId": f.finn.GetID()})
	finnsFileID := f.createProposalFile(sale, "")

	f.erase(f.zoe)

	assert.Equal(t, []string{finnsFileID}, testutil.PluckStrings(f.ListRecords("documents"), "id"))
	assert.ElementsMatch(t, []string{"", finnsFileID}, testutil.PluckStrings(f.ListRecords("proposals"), "documentId"))
}

func TestSharedMeetingStaysForTheOtherAttendee(t *testing.T) {
	f := createFixture(t)
	meeting := f.createMeeting(object{"subject": "Review", "contactId": f.zoe.GetID(), "attendeeIds": []string{f.finn.GetID()}})
	f.Post("/activities/"+meeting.GetID()+"/invitation", object{}).RequireStatus(http.StatusOK)
	f.tenant.WaitForJobs()

	f.erase(f.zoe)

	assert.Subset(t, f.GetRecord("activities", meeting.GetID()), object{"contactId": nil, "attendeeIds": []any{f.finn.GetID()}})
	assert.Contains(t, f.findTraces(f.finnEmail), "meeting_invitations.recipients")
	assert.Empty(t, f.findTraces(zoePattern))
}

func TestSharedMailStaysWithItsAttachmentUnderTheOtherContact(t *testing.T) {
	f := createFixture(t)
	mail := f.archiveMail(buildMail(f.User.Email, f.zoeEmail+", "+f.finnEmail, "Dear Zoë Quillon and Finn", "Agenda"))

	f.erase(f.zoe)

	assert.Subset(t, f.GetRecord("correspondence", mail.GetID()), object{
		"to": []any{f.finnEmail}, "contactId": f.finn.GetID(), "snippet": "Dear [erased] and Finn", "documentId": nil,
	})
	documents := f.ListRecords("documents")
	require.Len(t, documents, 1)
	assert.Subset(t, documents[0], object{"fileName": "notes.txt", "linkedId": f.finn.GetID()})
}

func TestMailThatThePersonWroteIsErasedForItsRecipientsToo(t *testing.T) {
	f := createFixture(t)
	f.archiveMail(buildMail(f.zoeEmail, f.finnEmail, "Hello", "Agenda"))

	f.erase(f.zoe)

	assert.Empty(t, f.ListRecords("correspondence"))
	assert.Nil(t, f.GetRecord("contacts", f.finn.GetID())["lastActivityAt"])
}

func TestUnsentMailStaysForItsOtherRecipient(t *testing.T) {
	f := createFixture(t)
	mail := f.createFailedMail(object{"to": []string{f.zoeEmail, f.finnEmail}, "subject": "Plan", "contactId": f.zoe.GetID()})

	f.erase(f.zoe)

	assert.Subset(t, f.GetRecord("outgoing-mails", mail.GetID()), object{"to": []any{f.finnEmail}, "contactId": nil, "subject": "Plan"})
}

func TestMailOfTheFormerHolderOfAnAddressStays(t *testing.T) {
	f := createFixture(t)
	mail := f.archiveMail(buildMail(f.finnEmail, f.User.Email, "Hello", "Agenda"))
	f.update("contacts", f.finn, object{"email": "finn@molen.example"})
	f.update("contacts", f.zoe, object{"email": f.finnEmail})

	f.erase(f.zoe)

	assert.Equal(t, mail, f.GetRecord("correspondence", mail.GetID()))
}

func TestMailFromAUsersMailboxStaysWhenAContactHasItsAddress(t *testing.T) {
	f := createFixture(t)
	require.NoError(t, f.tenant.Server.DB.Exec(`
		INSERT INTO mailboxes (id, tenant_id, user_id, address, host, port, security, username, encrypted_password,
			positions, last_error, skipped_count, next_poll_at)
		VALUES (gen_random_uuid(), ?, ?, ?, '', 993, 'tls', '', '', '{}', '', 0, '2999-01-01')`,
		f.tenant.ID, f.GetUserID(), "office@"+f.tenant.Domain).Error)
	mail := f.archiveMail(buildMail("office@"+f.tenant.Domain, f.finnEmail, "Hello", "Agenda"))

	f.erase(f.create("contacts", object{"lastName": "Office", "email": "office@" + f.tenant.Domain}))

	assert.Equal(t, mail, f.GetRecord("correspondence", mail.GetID()))
}

func TestErasedMailCannotBeArchivedAgain(t *testing.T) {
	f := createFixture(t)
	content := buildMail(f.zoeEmail, f.User.Email, "Hello", "Agenda")
	f.archiveMail(content)
	f.erase(f.zoe)

	f.Upload("/correspondence/archive", nil, "mail.eml", content).RequireError(http.StatusUnprocessableEntity, "erased")

	assert.Empty(t, f.listStoredFiles())
}

func TestNameOfANamesakeStaysInText(t *testing.T) {
	f := createFixture(t)
	f.create("contacts", object{"firstName": "Zoe", "lastName": "Quillon"})
	f.update("organizations", f.organization, object{"notes": "Zoe Quillon, " + f.zoeEmail})
	assert.Equal(t, []any{"Zoë Quillon"}, f.getPersonalData(f.zoe)["sharedIdentifiers"])

	f.erase(f.zoe)

	assert.Equal(t, "Zoe Quillon, [erased]", f.GetRecord("organizations", f.organization.GetID())["notes"])
}

func TestPersonWithOnlyALastNameIsErasedWithoutRedactingIt(t *testing.T) {
	f := createFixture(t)
	person := f.create("contacts", object{"lastName": "Kade"})
	f.update("organizations", f.organization, object{"notes": "Kade"})

	f.erase(person)

	f.Get("/contacts/" + person.GetID()).RequireStatus(http.StatusNotFound)
	assert.Equal(t, "Kade", f.GetRecord("organizations", f.organization.GetID())["notes"])
}

func TestDeletedContactIsErasedAndCannotBeRestored(t *testing.T) {
	f := createFixture(t)
	f.DeleteRecord("contacts", f.zoe.GetID())

	f.erase(f.zoe)

	f.Post("/contacts/"+f.zoe.GetID()+"/restore", nil).RequireStatus(http.StatusNotFound)
}

func TestDeletedContactWithTheSameNameAndAddressIsErasedToo(t *testing.T) {
	f := createFixture(t)
	f.DeleteRecord("contacts", f.zoe.GetID())

	f.erase(f.create("contacts", object{"firstName": "Zoe", "lastName": "Quillon", "email": f.zoeEmail}))

	assert.Empty(t, f.findTraces(zoePattern))
}

func TestReplayedCreateDoesNotBringThePersonBack(t *testing.T) {
	f := createFixture(t)
	phone, fields := f.WithHeader("Idempotency-Key", uuid.NewString()), object{"lastName": "Vey"}
	f.erase(phone.CreateRecord("contacts", fields))

	phone.Post("/contacts", fields).RequireError(http.StatusUnprocessableEntity, "erased")
}

func TestErasedIDCannotBeCreatedAgain(t *testing.T) {
	f := createFixture(t)
	f.erase(f.zoe)

	f.Post("/contacts", object{"id": f.zoe.GetID(), "lastName": "Quillon"}).RequireError(http.StatusUnprocessableEntity, "erased")
}

func TestEditOfTheTextBeforeItsRedactionConflicts(t *testing.T) {
	f := createFixture(t)
	opened := f.update("organizations", f.organization, object{"notes": "Zoë Quillon"})
	f.erase(f.zoe)

	f.PatchRecord("organizations", opened, object{"notes": "Zoë Quillon called"}).RequireStatus(http.StatusConflict)
}

func TestEveryUserPullsWhoErasedWhichRecords(t *testing.T) {
	f := createFixture(t)
	meeting := f.createMeeting(object{"subject": "Review", "contactId": f.zoe.GetID()})

	f.erase(f.zoe)

	erasures := f.tenant.Marketing.PullRecords("erasures", testutil.Epoch)
	require.Len(t, erasures, 1)
	assert.Equal(t, f.GetUserID(), erasures[0]["createdBy"])
	assert.Equal(t, object{"contacts": []any{f.zoe.GetID()}, "activities": []any{meeting.GetID()}}, erasures[0].GetObject("recordIds"))
}

func TestCampaignIsRecountedWithoutThePerson(t *testing.T) {
	f := createFixture(t)
	campaign := f.create("campaigns", object{"name": "Spring"})
	f.Post("/campaigns/"+campaign.GetID()+"/members", object{"entity": "contact"}).RequireStatus(http.StatusOK)

	f.erase(f.zoe)

	assert.InDelta(t, 1, f.GetRecord("campaigns", campaign.GetID()).GetObject("counts")["pending"], 0)
}

func TestOptOutAppliesToALaterContactWithTheAddress(t *testing.T) {
	f := createFixture(t)
	f.erase(f.update("contacts", f.zoe, object{"optOut": true}))
	require.Empty(t, f.findTraces(zoePattern))

	rows := "lastName,email,optOut\nNew," + strings.ToUpper(f.zoeEmail) + ",false\n"
	uploaded := f.Upload("/imports", map[string]string{"entity": "contact"}, "a.csv", []byte(rows)).GetObject()
	f.Post("/imports/"+uploaded.GetID()+"/run", object{"mapping": uploaded["mapping"]}).RequireStatus(http.StatusAccepted)
	f.WaitUntilDone("/imports/" + uploaded.GetID())

	assert.Subset(t, f.ListRecords("contacts")[1], object{"lastName": "New", "optOut": true, "optOutSource": "erasure"})
}

func TestOptingInLiftsAnErasedOptOut(t *testing.T) {
	f := createFixture(t)
	f.erase(f.update("contacts", f.zoe, object{"optOut": true}))
	fields := object{"lastName": "New", "email": f.zoeEmail}

	f.DeleteRecord("contacts", f.update("contacts", f.create("contacts", fields), object{"optOut": false}).GetID())

	assert.Equal(t, false, f.create("contacts", fields)["optOut"])
}

func TestAddressWithoutAnOptOutIsNotSuppressed(t *testing.T) {
	f := createFixture(t)
	f.erase(f.zoe)

	assert.Equal(t, false, f.create("contacts", object{"lastName": "New", "email": f.zoeEmail})["optOut"])
}

func TestRecurringTaskDeletesFilesThatACrashLeftQueued(t *testing.T) {
	f := createFixture(t)
	server := f.tenant.Server
	file, err := server.Files.Save(t.Context(), f.tenant.ID, strings.NewReader("CV"), 10)
	require.NoError(t, err)
	require.NoError(t, server.DB.Exec("INSERT INTO file_deletions (tenant_id, storage_path) VALUES (?, ?)", f.tenant.ID, file.Path).Error)

	require.NoError(t, server.Jobs.RunTask(t.Context(), privacy.TaskDeleteFiles))

	assert.Empty(t, f.listStoredFiles())
}

// pausedJob is a job that waits between its start and the saving of its file.
type pausedJob struct {
	kind              string
	started, released chan struct{}
	saveErrors        chan error
}

// registerPausedJob must precede t.Parallel, because a kind cannot be added while other jobs start.
func registerPausedJob(t *testing.T) *pausedJob {
	paused := &pausedJob{kind: t.Name(), started: make(chan struct{}), released: make(chan struct{}), saveErrors: make(chan error, 1)}
	job.Register(testutil.GetServer(t).Jobs, job.Kind[string]{Name: paused.kind, Run: func(ctx context.Context, run *job.Run, _ string) error {
		close(paused.started)
		<-paused.released
		paused.saveErrors <- run.SaveFile(ctx, "contacts.csv", "text/csv", func(output io.Writer) error {
			_, err := io.WriteString(output, "Zoë Quillon")
			return err
		})
		return nil
	}})
	return paused
}

func (p *pausedJob) start(f *fixture, payload string) {
	f.tenant.Write(func(tx *record.Tx) error {
		_, err := f.tenant.Server.Jobs.Enqueue(tx, job.Request{Kind: p.kind, Payload: payload})
		return err
	})
	<-p.started
}

func TestRunningJobCannotSaveWhatItReadBeforeTheErasure(t *testing.T) {
	paused := registerPausedJob(t)
	f := createFixture(t)
	paused.start(f, "everyone")

	f.erase(f.zoe)
	close(paused.released)

	require.Error(t, <-paused.saveErrors)
	assert.Empty(t, f.listStoredFiles())
}

func TestErasureWaitsForARunningJobAboutThePerson(t *testing.T) {
	paused := registerPausedJob(t)
	f := createFixture(t)
	paused.start(f, f.zoe.GetID())
	defer close(paused.released)

	jobID := f.startJob("/contacts/"+f.zoe.GetID()+"/erase", object{"confirmation": "erase"})

	require.Eventually(t, func() bool {
		var deferredCount int64
		err := f.tenant.Server.DB.Table("jobs").Where("id = ? AND status = 'pending' AND attempt_count > 0", jobID).Count(&deferredCount).Error
		return err == nil && deferredCount == 1
	}, time.Minute, 25*time.Millisecond, "the erasure is deferred")
	f.GetRecord("contacts", f.zoe.GetID())
}

func TestErasureIsRefusedWhileAnImportRuns(t *testing.T) {
	f := createFixture(t)
	uploaded := f.Upload("/imports", map[string]string{"entity": "contact"}, "a.csv", []byte("lastName\nVey")).GetObject()
	require.NoError(t, f.tenant.Server.DB.Exec("UPDATE imports SET status = 'running' WHERE id = ?", uploaded.GetID()).Error)

	f.Post("/contacts/"+f.zoe.GetID()+"/erase", object{"confirmation": "erase"}).RequireError(http.StatusUnprocessableEntity, "import_running")
}

func TestErasureNeedsTheConfirmationWord(t *testing.T) {
	f := createFixture(t)

	f.Post("/contacts/"+f.zoe.GetID()+"/erase", object{"confirmation": "yes"}).RequireFieldError("confirmation")
}

func TestOnlyAdminsMayUseThePrivacyRoutes(t *testing.T) {
	f := createFixture(t)
	contactPath := "/contacts/" + f.zoe.GetID()
	for _, client := range []*testutil.Client{f.tenant.Manager, f.tenant.Sales, f.tenant.Marketing} {
		client.Get("/personal-data?search=zoe").RequireStatus(http.StatusForbidden)
		client.Get(contactPath + "/personal-data").RequireStatus(http.StatusForbidden)
		client.Post(contactPath+"/export", nil).RequireStatus(http.StatusForbidden)
		client.Post(contactPath+"/erase", object{"confirmation": "erase"}).RequireStatus(http.StatusForbidden)
		client.Post("/workspace-exports", nil).RequireStatus(http.StatusForbidden)
	}
}
