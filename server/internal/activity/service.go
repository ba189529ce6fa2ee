package activity

import (
	"net/url"

	"gorm.io/gorm"

	"entente/server/internal/apperror"
	"entente/server/internal/contact"
	"entente/server/internal/database"
	"entente/server/internal/organization"
	"entente/server/internal/record"
	"entente/server/internal/textnorm"
)

const defaultDurationMin = 30

// Register adds the activities and activity-types entities to store, and makes done activities a
// source of lastActivity.
func Register(store *record.Store, lastActivity *contact.LastActivity) {
	registerCustomTypes(store)
	record.Register(store, record.Entity[Activity]{
		Name:      "activities",
		Noun:      "activity",
		New:       func(*record.Tx) Activity { return Activity{DurationMin: defaultDurationMin} },
		Authorize: record.AuthorizeShared[Activity],
		Validate:  validate,
		Filter:    filterByStart,

		HandoverCondition: "NOT done",
	})
	trackLastActivity(store, lastActivity)
}

func validate(tx *record.Tx, change record.Change[Activity]) error {
	activity := change.Current
	activity.Subject = textnorm.CollapseSpace(activity.Subject)
	activity.AttendeeIDs = database.Deduplicate(activity.AttendeeIDs)
	if activity.Subject == "" {
		return apperror.InvalidField("subject", "Enter a subject.")
	}
	if !activity.Done {
		activity.DoneAt = nil
	} else if activity.DoneAt == nil {
		activity.DoneAt = new(tx.Now)
	}

	if err := record.CheckReference[contact.Contact](tx, change, "contactId"); err != nil {
		return err
	}
	if err := record.CheckReference[contact.Contact](tx, change, "attendeeIds"); err != nil {
		return err
	}
	if err := record.CheckReference[organization.Organization](tx, change, "organizationId"); err != nil {
		return err
	}
	return record.CheckReference[CustomType](tx, change, "customTypeId")
}

func filterByStart(query *gorm.DB, parameters url.Values) (*gorm.DB, error) {
	startFrom, err := record.ParseInstantParameter(parameters, "startFrom")
	if err != nil {
		return nil, err
	}
	startTo, err := record.ParseInstantParameter(parameters, "startTo")
	if err != nil {
		return nil, err
	}
	if startFrom != nil {
		query = query.Where("start_at >= ?", *startFrom)
	}
	if startTo != nil {
		query = query.Where("start_at < ?", *startTo)
	}
	return query, nil
}
