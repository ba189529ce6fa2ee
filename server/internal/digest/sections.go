package digest

import (
	"fmt"
	"time"

	"gorm.io/gorm"

	"entente/server/internal/activity"
	"entente/server/internal/database"
	"entente/server/internal/mailer"
	"entente/server/internal/notification"
	"entente/server/internal/record"
	"entente/server/internal/sale"
)

const maxItemCount = 10

// localDay is one calendar date in a user's time zone.
type localDay struct {
	date  database.Date
	start time.Time
	end   time.Time
}

func newLocalDay(date database.Date, location *time.Location) localDay {
	start := time.Date(date.Year(), date.Month(), date.Day(), 0, 0, 0, 0, location)
	return localDay{date: date, start: start, end: start.AddDate(0, 0, 1)}
}

// loadSections returns the sections of the scope's user that have an item.
func loadSections(scope *record.Scope, day localDay) ([]mailer.NoticeSection, error) {
	var sections []mailer.NoticeSection
	for _, load := range []func(*record.Scope, localDay) (mailer.NoticeSection, error){
		loadPlanned, loadOverdue, loadFollowUps, loadUnread,
	} {
		section, err := load(scope, day)
		if err != nil {
			return nil, err
		}
		if len(section.Items) > 0 {
			sections = append(sections, section)
		}
	}
	return sections, nil
}

func queryOpenActivities(scope *record.Scope) *gorm.DB {
	return record.Query[activity.Activity](scope).Where("owner_id = ? AND NOT done", scope.Principal.UserID)
}

func loadPlanned(scope *record.Scope, day localDay) (mailer.NoticeSection, error) {
	query := queryOpenActivities(scope).Where("start_at >= ? AND start_at < ?", day.start, day.end)
	return loadSection("Today", query, "start_at", func(planned activity.Activity) string {
		return planned.StartAt.In(day.start.Location()).Format("15:04") + " · " + planned.Subject
	})
}

func loadOverdue(scope *record.Scope, day localDay) (mailer.NoticeSection, error) {
	query := queryOpenActivities(scope).Where("start_at < ?", day.start)
	return loadSection("Overdue", query, "start_at DESC", func(overdue activity.Activity) string {
		return overdue.StartAt.In(day.start.Location()).Format("2 Jan") + " · " + overdue.Subject
	})
}

func loadFollowUps(scope *record.Scope, day localDay) (mailer.NoticeSection, error) {
	query := record.Query[sale.Sale](scope).
		Where("owner_id = ? AND stage IN ? AND follow_up_date <= ?", scope.Principal.UserID, sale.OpenStages, day.date)
	return loadSection("Sales to follow up", query, "follow_up_date", func(due sale.Sale) string {
		return due.FollowUpDate.Format("2 Jan") + " · " + due.Title
	})
}

func loadUnread(scope *record.Scope, day localDay) (mailer.NoticeSection, error) {
	query := record.Query[notification.Notification](scope).
		Where("read_at IS NULL AND created_at >= ?", day.start.AddDate(0, 0, -1))
	return loadSection("Since yesterday", query, "created_at DESC", func(unread notification.Notification) string {
		if unread.Body == "" {
			return unread.Title
		}
		return unread.Title + ": " + unread.Body
	})
}

// loadSection lists the first rows of query in the given order, and counts the rest.
func loadSection[T any](title string, query *gorm.DB, order string, describe func(T) string) (mailer.NoticeSection, error) {
	section := mailer.NoticeSection{Title: title}
	var rows []T
	var totalCount int64
	if err := query.Count(&totalCount).Order(order).Limit(maxItemCount).Find(&rows).Error; err != nil {
		return section, fmt.Errorf("load digest section %q: %w", title, err)
	}
	for _, row := range rows {
		section.Items = append(section.Items, describe(row))
	}
	if remainingCount := int(totalCount) - len(rows); remainingCount > 0 {
		section.Items = append(section.Items, fmt.Sprintf("and %d more", remainingCount))
	}
	return section, nil
}
