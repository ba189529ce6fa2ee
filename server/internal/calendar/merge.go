package calendar

import (
	"fmt"
	"slices"

	"github.com/google/uuid"

	"entente/server/internal/activity"
	"entente/server/internal/contact"
	"entente/server/internal/record"
)

// MergeRecipients runs after a merge into the contact contactID. An invitation that went to one of
// formerEmails then counts as sent to the contact's address, so that the next update of the meeting
// sends that person no cancellation.
func MergeRecipients(tx *record.Tx, contactID uuid.UUID, formerEmails ...string) error {
	attendee, err := record.Get[contact.Contact](tx, contactID)
	if err != nil {
		return err
	}
	activityIDs := record.Query[activity.Activity](tx).Select("id").
		Where("(contact_id = ? OR attendee_ids <> '[]' AND attendee_ids @> jsonb_build_array(CAST(? AS uuid)))", contactID, contactID)
	var invitations []MeetingInvitation
	if err := tx.Table(invitationTableName).Where("activity_id IN (?)", activityIDs).Find(&invitations).Error; err != nil {
		return fmt.Errorf("find invitations of contact %s: %w", contactID, err)
	}
	isAttendee := func(recipient Recipient) bool { return slices.Contains(formerEmails, recipient.Email) }
	for _, invitation := range invitations {
		index := slices.IndexFunc(invitation.Recipients, isAttendee)
		if index < 0 {
			continue
		}
		recipient := invitation.Recipients[index]
		recipient.Name, recipient.Email = attendee.GetFullName(), attendee.Email
		invitation.Recipients = append(slices.DeleteFunc(invitation.Recipients, isAttendee), recipient)
		if err := saveInvitation(tx, &invitation); err != nil {
			return err
		}
	}
	return nil
}
