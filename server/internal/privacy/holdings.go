package privacy

// holding is a set of rows that are held about a person. The list below is the one description from
// which the summary, the export and the erasure are made.
type holding struct {
	// name is the key in data.json. Later conditions get the ids of the rows as @name.
	name string
	// title is the users' word for the rows. Without it they are erased but not shown or exported,
	// as for one user's private records and for bookkeeping.
	title string
	table string
	// keyColumn defaults to id.
	keyColumn string
	// condition selects the rows, deleted or not. It may use @tenant, @contacts, @emails (the
	// addresses that only the person has), and @erased (the ids of all erased rows so far).
	condition string
	// unlink is the SET clause that takes the person out of rows that stay. Without it they are deleted.
	unlink string
	// storagePaths is an SQL expression for the JSON array of a row's files.
	storagePaths string
}

const (
	ofContact     = "contact_id = ANY(@contacts)"
	contactArrays = "ANY(ARRAY(SELECT jsonb_build_array(unnest(CAST(@contacts AS uuid[])))))"
	contactsJSON  = "to_jsonb(CAST(@contacts AS uuid[]))"
	contactTexts  = "CAST(@contacts AS text[])"
	emailTexts    = "ARRAY(SELECT jsonb_array_elements_text(CAST(@emails AS jsonb)))"

	attendsActivity = "(" + ofContact + " OR attendee_ids <> '[]' AND attendee_ids @> " + contactArrays + ")"
	isLinkedToMail  = "contact_ids @> " + contactArrays
	isInReport      = `delivery_statuses @> ANY(ARRAY(
		SELECT jsonb_build_array(jsonb_build_object('recipient', jsonb_array_elements_text(CAST(@emails AS jsonb))))))`
	isInOutgoingMail = "(" + ofContact + " OR jsonb_exists_any(to_emails || cc_emails || bcc_emails, " + emailTexts + "))"

	unlinkContact    = "contact_id = CASE WHEN " + ofContact + " THEN NULL ELSE contact_id END"
	unlinkRecipients = "to_emails = to_emails - " + emailTexts + ", cc_emails = cc_emails - " + emailTexts

	// selectOwnDocuments is continued by a condition on correspondence.
	selectOwnDocuments = `SELECT CAST(jsonb_array_elements_text(own_document_ids) AS uuid)
		FROM correspondence WHERE tenant_id = @tenant AND `
	documentPaths = "previous_storage_paths || to_jsonb(storage_path)"
)

// holdings lists a row after those that it refers to, since rows are deleted in the reverse order.
var holdings = []holding{
	{name: "contacts", title: "Contact details", table: "contacts", condition: "id = ANY(@contacts)"},
	{name: "employments", title: "Employments", table: "employments", condition: ofContact},
	{
		name: "activities", title: "Activities", table: "activities",
		condition: attendsActivity + " AND (contact_id IS NULL OR " + ofContact + ") AND attendee_ids <@ " + contactsJSON,
	},
	{
		name: "sharedActivities", title: "Activities with other contacts", table: "activities",
		condition: attendsActivity + " AND id <> ALL(@activities)",
		unlink:    unlinkContact + ", attendee_ids = attendee_ids - " + contactTexts,
	},
	{
		name: "invitations", title: "Meeting invitations", table: "meeting_invitations", keyColumn: "activity_id",
		condition: "activity_id = ANY(@activities)",
	},
	{
		name: "sharedInvitations", table: "meeting_invitations", keyColumn: "activity_id",
		condition: `activity_id <> ALL(@activities) AND EXISTS (
			SELECT FROM jsonb_array_elements(recipients) AS recipient WHERE recipient ->> 'email' = ANY(` + emailTexts + "))",
		unlink: `recipients = (
			SELECT coalesce(jsonb_agg(recipient), '[]') FROM jsonb_array_elements(recipients) AS recipient
			WHERE recipient ->> 'email' <> ALL(` + emailTexts + "))",
	},
	{
		// What the person wrote, and what concerns no other contact and is filed under them or sent only to them.
		name: "mail", title: "Mail and letters", table: "correspondence",
		condition: "from_email = ANY(" + emailTexts + ") OR contact_ids <@ " + contactsJSON + ` AND (
			contact_ids <> '[]' OR to_emails <> '[]' AND (to_emails || cc_emails) <@ CAST(@emails AS jsonb) OR ` + isInReport + ")",
	},
	{
		name: "sharedMail", title: "Mail with other recipients", table: "correspondence",
		condition: "id <> ALL(@mail) AND (" + isLinkedToMail + " OR " + isInReport +
			" OR jsonb_exists_any(to_emails || cc_emails || reply_to_emails, " + emailTexts + "))",
		unlink: "contact_ids = contact_ids - " + contactTexts + ", contact_id = CAST((contact_ids - " + contactTexts + ") ->> 0 AS uuid)" +
			", " + unlinkRecipients + ", reply_to_emails = reply_to_emails - " + emailTexts,
	},
	{
		name: "outgoingMails", table: "outgoing_mails",
		condition: isInOutgoingMail + " AND (to_emails <@ CAST(@emails AS jsonb) OR " + ofContact + " AND jsonb_array_length(to_emails) = 1)",
	},
	{
		name: "sharedOutgoingMails", table: "outgoing_mails", condition: isInOutgoingMail + " AND id <> ALL(@outgoingMails)",
		unlink: unlinkContact + ", " + unlinkRecipients + ", bcc_emails = bcc_emails - " + emailTexts,
	},
	{
		name: "forwards", table: "outgoing_mails", condition: "parent_id = ANY(@mail) AND id <> ALL(@outgoingMails)",
		unlink: "parent_id = NULL, is_forward = false",
	},
	{
		name: "mailUploads", table: "mail_uploads", storagePaths: "jsonb_build_array(storage_path)",
		condition: `id IN (
			SELECT CAST(jsonb_array_elements(attachments) ->> 'id' AS uuid) FROM outgoing_mails
			WHERE tenant_id = @tenant AND id = ANY(@outgoingMails))`,
	},
	{name: "bounces", title: "Bounced addresses", table: "bounces", condition: ofContact + " OR email = ANY(" + emailTexts + ")"},
	{
		name: "documents", title: "Documents and attachments", table: "documents", storagePaths: documentPaths,
		condition: `linked_type = 'contact' AND linked_id = ANY(@contacts)
				AND id <> ALL(ARRAY(` + selectOwnDocuments + "id = ANY(@sharedMail) AND NOT contact_ids <@ " + contactsJSON + `))
			OR id = ANY(ARRAY(` + selectOwnDocuments + `id = ANY(@mail)))
			OR id = ANY(ARRAY(SELECT document_id FROM correspondence WHERE tenant_id = @tenant AND id = ANY(@mail)))`,
	},
	{
		// Mail that stays takes its attachments along to the contact under whom it is filed now.
		name: "sharedAttachments", table: "documents",
		condition: "linked_type = 'contact' AND linked_id = ANY(@contacts) AND id <> ALL(@documents)",
		unlink: `linked_id = (
			SELECT contact_id FROM correspondence
			WHERE tenant_id = @tenant AND id = ANY(@sharedMail) AND own_document_ids @> jsonb_build_array(documents.id))`,
	},
	{name: "sales", title: "Sales", table: "sales", condition: ofContact, unlink: "contact_id = NULL"},
	{name: "saleRoles", title: "Roles in sales", table: "sale_participants", condition: ofContact},
	{
		// A PDF names whoever was the sale's contact then: the old value of the next change, or the current one.
		name: "proposalFiles", title: "Proposal PDFs", table: "documents", storagePaths: documentPaths,
		condition: `linked_type = 'sale' AND created_by IS NULL AND id <> ALL(@documents)
			AND (category = 'Proposal' OR id IN (SELECT document_id FROM proposals WHERE tenant_id = @tenant))
			AND coalesce(
				(SELECT fields -> 'contactId' -> 'old' FROM record_changes
					WHERE tenant_id = @tenant AND record_id = documents.linked_id AND entity = 'sales'
						AND jsonb_exists(fields, 'contactId') AND changed_at > documents.created_at
					ORDER BY id LIMIT 1),
				(SELECT to_jsonb(contact_id) FROM sales WHERE tenant_id = @tenant AND id = documents.linked_id)
			) <@ ` + contactsJSON,
	},
	{
		name: "proposals", title: "Proposals", table: "proposals",
		condition: "sale_id = ANY(@sales) OR document_id = ANY(@erased)",
		unlink:    "document_id = CASE WHEN document_id = ANY(@erased) THEN NULL ELSE document_id END",
	},
	{name: "favours", title: "Favours", table: "favours", condition: ofContact},
	{
		name: "connections", title: "Connections", table: "connections",
		condition: "from_type = 'contact' AND from_id = ANY(@contacts) OR to_type = 'contact' AND to_id = ANY(@contacts)",
	},
	{name: "acquaintances", title: "Colleagues who know them", table: "acquaintances", condition: ofContact},
	{name: "jobSuggestions", title: "Suggested job changes", table: "job_suggestions", condition: ofContact},
	{name: "feeds", title: "Followed feeds", table: "feeds", condition: ofContact},
	{name: "posts", title: "Posts", table: "posts", condition: "feed_id = ANY(@feeds)"},
	{name: "campaignMembers", title: "Campaign memberships", table: "campaign_members", condition: ofContact},
	{name: "campaignExclusions", title: "Campaign exclusions", table: "campaign_exclusions", keyColumn: "contact_id", condition: ofContact},
	{
		name: "distinctPairs", table: "distinct_pairs",
		condition: "record_type = 'contact' AND (first_id = ANY(@contacts) OR second_id = ANY(@contacts))",
	},
	{name: "notifications", table: "notifications", condition: "ref_id = ANY(@erased)"},
	changeHistory,
}

var changeHistory = holding{
	name: "changes", title: "Change history", table: "record_changes", keyColumn: "record_id", condition: "record_id = ANY(@erased)",
}

// redactedMailFiles are the files of the mail in @redactedMail that hold its text and addresses as
// they were: the mail's own file and its attached messages.
var redactedMailFiles = []holding{
	{
		name: "originals", table: "documents", storagePaths: documentPaths,
		condition: `id = ANY(ARRAY(
			SELECT CAST(own_id AS uuid) FROM correspondence, jsonb_array_elements_text(own_document_ids) AS own_id
			WHERE tenant_id = @tenant AND id = ANY(@redactedMail)
				AND NOT attachments @> jsonb_build_array(jsonb_build_object('documentId', own_id, 'isMessage', false))))`,
	},
	changeHistory,
}
