package activity

import (
	"github.com/google/uuid"

	"entente/server/internal/contact"
	"entente/server/internal/record"
)

// latestDoneActivity takes an activity to have taken place at its start, or when it was marked done
// if that was earlier.
const latestDoneActivity = `
	SELECT max(LEAST(start_at, done_at)) FROM activities
	WHERE activities.tenant_id = contacts.tenant_id AND activities.done AND activities.deleted_at IS NULL AND `

func trackLastActivity(store *record.Store, lastActivity *contact.LastActivity) {
	// Each condition has an index of its own.
	lastActivity.AddSource(latestDoneActivity + "contact_id = contacts.id")
	lastActivity.AddSource(latestDoneActivity + "attendee_ids <> '[]' AND attendee_ids @> jsonb_build_array(contacts.id)")

	record.AfterWrite(store, func(tx *record.Tx, change record.Change[Activity]) error {
		if change.Action == record.ActionUpdate &&
			!change.HasChanged("done", "doneAt", "startAt", "contactId", "attendeeIds") {
			return nil
		}
		var contactIDs []uuid.UUID
		for _, version := range []*Activity{change.Previous, change.Current} {
			if version != nil && version.Done {
				contactIDs = append(contactIDs, version.GetContactIDs()...)
			}
		}
		return lastActivity.Recompute(tx, contactIDs)
	})
}
