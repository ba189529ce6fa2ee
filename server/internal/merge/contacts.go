package merge

import (
	"cmp"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"entente/server/internal/acquaintance"
	"entente/server/internal/activity"
	"entente/server/internal/calendar"
	"entente/server/internal/campaign"
	"entente/server/internal/connection"
	"entente/server/internal/contact"
	"entente/server/internal/correspondence"
	"entente/server/internal/document"
	"entente/server/internal/employment"
	"entente/server/internal/favour"
	"entente/server/internal/feed"
	"entente/server/internal/jobsuggestion"
	"entente/server/internal/notification"
	"entente/server/internal/outgoingmail"
	"entente/server/internal/record"
	"entente/server/internal/sale"
)

var contactReferences = []reference{
	newReference[contact.Contact, employment.Employment]("contact_id"),
	newReference[contact.Contact, activity.Activity]("contact_id"),
	newListReference[contact.Contact, activity.Activity]("attendee_ids"),
	newReference[contact.Contact, sale.Sale]("contact_id"),
	newReference[contact.Contact, sale.Participant]("contact_id"),
	newReference[contact.Contact, favour.Favour]("contact_id"),
	newReference[contact.Contact, correspondence.Correspondence]("contact_id"),
	newListReference[contact.Contact, correspondence.Correspondence]("contact_ids"),
	newReference[contact.Contact, correspondence.Bounce]("contact_id"),
	newReference[contact.Contact, outgoingmail.OutgoingMail]("contact_id"),
	newReference[contact.Contact, acquaintance.Acquaintance]("contact_id"),
	newReference[contact.Contact, jobsuggestion.Suggestion]("contact_id"),
	newReference[contact.Contact, feed.Feed]("contact_id"),
	newTypedReference[contact.Contact, connection.Connection]("from_id", "from_type", connection.TypeContact),
	newTypedReference[contact.Contact, connection.Connection]("to_id", "to_type", connection.TypeContact),
	newTypedReference[contact.Contact, document.Document]("linked_id", "linked_type", string(document.LinkedContact)),
	newTypedReference[contact.Contact, notification.Notification]("ref_id", "ref_type", "contacts"),
	newTypedReference[contact.Contact, DistinctPair]("first_id", "record_type", connection.TypeContact),
	newTypedReference[contact.Contact, DistinctPair]("second_id", "record_type", connection.TypeContact),
}

func newContactMerger(lastActivity *contact.LastActivity) merger[contact.Contact, *contact.Contact] {
	return merger[contact.Contact, *contact.Contact]{
		noun:          "contact",
		references:    contactReferences,
		getTitle:      (*contact.Contact).GetFullName,
		combineFields: combineContacts,
		checkResult:   checkContactLimits,
		beforeMove:    dropContactDoubles,
		afterMerge: func(tx *record.Tx, kept, merged *contact.Contact) error {
			if err := moveReplacedEmail(tx, kept, merged.ID); err != nil {
				return err
			}
			if err := removeContactFromAttendees(tx, kept.ID); err != nil {
				return err
			}
			if err := calendar.MergeRecipients(tx, kept.ID, kept.Email, merged.Email); err != nil {
				return err
			}
			if err := campaign.MergeMembers(tx, kept.ID, merged.ID); err != nil {
				return err
			}
			return lastActivity.Recompute(tx, []uuid.UUID{kept.ID})
		},
	}
}

func combineContacts(reader record.Reader, fields *fieldCombiner, result, merged *contact.Contact) error {
	emails := slices.Concat(merged.OtherEmails, []string{result.Email, merged.Email})

	result.Salutation = chooseValue(fields, "salutation", result.Salutation, merged.Salutation)
	result.FirstName = chooseValue(fields, "firstName", result.FirstName, merged.FirstName)
	result.LastName = chooseValue(fields, "lastName", result.LastName, merged.LastName)
	result.MobilePhone = chooseValue(fields, "mobilePhone", result.MobilePhone, merged.MobilePhone)
	if err := combineDetails(reader, fields, &result.Details, &merged.Details); err != nil {
		return err
	}
	result.AttentionThresholdDays = chooseOptional(fields, "attentionThresholdDays", result.AttentionThresholdDays, merged.AttentionThresholdDays)

	emails = slices.DeleteFunc(emails, func(email string) bool { return email == "" || email == result.Email })
	result.OtherEmails = uniteLists(fields, "otherEmails", result.OtherEmails, emails)
	if merged.OptOut && !result.OptOut {
		fields.logAddition("optOut")
		result.OptOut, result.OptOutAt, result.OptOutSource = true, merged.OptOutAt, merged.OptOutSource
	}
	return nil
}

func checkContactLimits(_ record.Reader, _, _, result *contact.Contact) error {
	if len(result.OtherEmails) > maxOtherEmailCount {
		return newLimitError("e-mail addresses")
	}
	return nil
}

func dropContactDoubles(tx *record.Tx, ids pair) error {
	return cmp.Or(
		combineEmployments(tx, ids, "contact_id"),
		demoteSecondPrimary(tx, ids),
		dropDoubleConnections(tx, ids),
		dropDistinctPair(tx, ids),
		dropDoubles[sale.Participant](tx, ids, "contact_id", "sale_id, role"),
		dropDoubles[correspondence.Bounce](tx, ids, "contact_id", "email"),
		dropDoubles[acquaintance.Acquaintance](tx, ids, "contact_id", "user_id"),
		dropDoubles[jobsuggestion.Suggestion](tx, ids, "contact_id", `lower(company), lower("position")`),
		dropDoubles[feed.Feed](tx, ids, "contact_id", "url"),
	)
}

// moveReplacedEmail gives the merged record the address that the kept one gave up, with the opt-out.
// Imports and opt-outs look for a former address on deleted records.
func moveReplacedEmail(tx *record.Tx, kept *contact.Contact, mergedID uuid.UUID) error {
	result, err := record.Get[contact.Contact](tx, kept.ID)
	if err != nil || kept.Email == "" || kept.Email == result.Email {
		return err
	}
	values := map[string]any{"email": kept.Email, "opt_out": result.OptOut, "opt_out_at": result.OptOutAt, "opt_out_source": result.OptOutSource}
	return record.UpdateDerived[contact.Contact](tx, values, "id = ?", mergedID)
}

// removeContactFromAttendees covers a meeting that had one record as its contact and the other as an attendee.
func removeContactFromAttendees(tx *record.Tx, contactID uuid.UUID) error {
	values := map[string]any{"attendee_ids": gorm.Expr("attendee_ids - CAST(contact_id AS text)")}
	return record.UpdateDerived[activity.Activity](tx, values, "contact_id = ? AND attendee_ids @> jsonb_build_array(contact_id)", contactID)
}
