// Package calendar connects activities to calendar programs: a feed, mailed invitations and the
// reading of .ics files.
package calendar

import (
	"fmt"
	"time"

	"github.com/google/uuid"

	"entente/server/internal/activity"
	"entente/server/internal/contact"
	"entente/server/internal/ics"
	"entente/server/internal/organization"
	"entente/server/internal/record"
	"entente/server/internal/textnorm"
)

const (
	feedPastDays      = 90
	maxFeedEventCount = 5000
)

// buildUID returns the UID of an activity, which never changes.
func buildUID(activityID uuid.UUID) string {
	return activityID.String() + "@entente"
}

// ListFeedEvents returns the caller's activities from feedPastDays ago on.
func ListFeedEvents(scope *record.Scope) ([]ics.Event, error) {
	var activities []activity.Activity
	err := record.Query[activity.Activity](scope).
		Where("owner_id = ? AND start_at >= ?", scope.Principal.UserID, time.Now().AddDate(0, 0, -feedPastDays)).
		Order("start_at DESC").Limit(maxFeedEventCount).Find(&activities).Error
	if err != nil {
		return nil, fmt.Errorf("load activities of user %s: %w", scope.Principal.UserID, err)
	}
	descriptionsByID, err := describeRelations(scope, activities)
	if err != nil {
		return nil, err
	}

	events := make([]ics.Event, len(activities))
	for index, each := range activities {
		var lines []string
		for _, id := range listRelationIDs(&each) {
			lines = append(lines, descriptionsByID[id])
		}
		events[index] = ics.Event{
			UID:         buildUID(each.ID),
			ModifiedAt:  each.UpdatedAt.Time,
			Summary:     each.Subject,
			Description: textnorm.JoinNonEmpty("\n\n", textnorm.JoinNonEmpty("\n", lines...), each.Notes),
			URL:         "entente://activities/" + each.ID.String(),
			Start:       each.StartAt.Time,
			Duration:    time.Duration(each.DurationMin) * time.Minute,
		}
		if each.Done {
			events[index].Summary = "✓ " + each.Subject
		}
	}
	return events, nil
}

func listRelationIDs(source *activity.Activity) []uuid.UUID {
	ids := source.GetContactIDs()
	if source.OrganizationID != nil {
		ids = append(ids, *source.OrganizationID)
	}
	return ids
}

// describeRelations returns one line for each contact and organization of activities.
func describeRelations(scope *record.Scope, activities []activity.Activity) (map[uuid.UUID]string, error) {
	var ids []uuid.UUID
	for index := range activities {
		ids = append(ids, listRelationIDs(&activities[index])...)
	}
	contacts, err := record.FindByIDs[contact.Contact](scope, ids)
	if err != nil {
		return nil, err
	}
	organizations, err := record.FindByIDs[organization.Organization](scope, ids)
	if err != nil {
		return nil, err
	}
	descriptionsByID := map[uuid.UUID]string{}
	for _, each := range contacts {
		descriptionsByID[each.ID] = textnorm.JoinNonEmpty(", ", each.GetFullName(), each.MobilePhone, each.Phone)
	}
	for _, each := range organizations {
		descriptionsByID[each.ID] = textnorm.JoinNonEmpty(", ", each.Name, each.Address, each.City)
	}
	return descriptionsByID, nil
}
