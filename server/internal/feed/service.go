package feed

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"entente/server/internal/api"
	"entente/server/internal/apperror"
	"entente/server/internal/contact"
	"entente/server/internal/feedreader"
	"entente/server/internal/job"
	"entente/server/internal/organization"
	"entente/server/internal/record"
	"entente/server/internal/relation"
	"entente/server/internal/socialprofile"
	"entente/server/internal/tenant"
)

const (
	// TaskFetch is the recurring task that fetches the feeds that are due.
	TaskFetch = "fetch-feeds"
	// MaxFeedsPerRelation is the number of feeds that one contact or organization can have.
	MaxFeedsPerRelation = 10

	jobFetch           = "fetch-feed"
	minRefreshInterval = time.Minute
)

// Service registers the feeds and posts entities and fetches the feeds.
type Service struct {
	db     *gorm.DB
	store  *record.Store
	jobs   *job.Runner
	reader *feedreader.Reader
}

// NewService adds the entities to store, and the fetch job and task to jobs.
func NewService(db *gorm.DB, store *record.Store, jobs *job.Runner, reader *feedreader.Reader) *Service {
	service := &Service{db: db, store: store, jobs: jobs, reader: reader}
	record.Register(store, record.Entity[Feed]{
		Name:      "feeds",
		Noun:      "feed",
		New:       func(*record.Tx) Feed { return Feed{Status: StatusPending} },
		Authorize: record.AuthorizeShared[Feed],
		Validate:  validate,
	})
	record.Register(store, record.Entity[Post]{
		Name: "posts", Noun: "post", Authorize: record.AuthorizeRoles[Post](), SkipsHistory: true,
	})
	record.AfterWrite(store, service.afterFeedWrite)
	record.AfterWrite(store, func(tx *record.Tx, change record.Change[contact.Contact]) error {
		return cascadeToFeeds(tx, change.Action, "contact_id = ?", change.Current.ID)
	})
	record.AfterWrite(store, func(tx *record.Tx, change record.Change[organization.Organization]) error {
		return cascadeToFeeds(tx, change.Action, "organization_id = ?", change.Current.ID)
	})
	job.Register(jobs, job.Kind[uuid.UUID]{Name: jobFetch, Run: service.runFetchJob})
	jobs.Schedule(TaskFetch, "@every 1m", service.fetchDueFeeds)
	return service
}

// RefreshFeed serves POST /feeds/{id}/refresh.
func (s *Service) RefreshFeed(ctx context.Context, request api.RefreshFeedRequestObject) (api.RefreshFeedResponseObject, error) {
	response, err := record.WriteRecordOnce(ctx, s.store, func(tx *record.Tx) (*Feed, error) {
		followed, err := record.Get[Feed](tx, request.ID)
		if err != nil {
			return nil, err
		}
		workspace, err := tenant.GetWorkspace(tx)
		if err != nil {
			return nil, err
		}
		if !workspace.FeedsEnabled {
			return nil, apperror.Refused("feeds_disabled", "An administrator has switched off news and posts.")
		}
		result := tx.Table("feed_schedules").
			Where("feed_id = ? AND (fetched_at IS NULL OR fetched_at < ?)", followed.ID, time.Now().Add(-minRefreshInterval)).
			UpdateColumns(map[string]any{"next_fetch_at": gorm.Expr("now()"), "failure_count": 0})
		if result.Error != nil {
			return nil, fmt.Errorf("reschedule feed %s: %w", followed.ID, result.Error)
		}
		if result.RowsAffected == 0 {
			return nil, apperror.TooManyRequests("This feed was checked just now. Try again in a minute.")
		}
		followed.Status = StatusPending
		if err := record.Update(tx, followed); err != nil {
			return nil, err
		}
		return followed, s.enqueueFetch(tx, followed.ID)
	})
	return api.RefreshFeed200JSONResponse(response), err
}

func validate(tx *record.Tx, change record.Change[Feed]) error {
	current := change.Current
	if change.Action == record.ActionUpdate {
		return nil
	}
	link, isValid := socialprofile.Parse(current.URL)
	if !isValid {
		return apperror.InvalidField("url", relation.MessageInvalidURL)
	}
	if !feedreader.PublishesFeeds(link.Network) {
		return apperror.InvalidField("url", "This network doesn't publish a feed.")
	}
	current.URL, current.Network = link.URL, link.Network
	if err := requireOneRelation(tx, current); err != nil {
		return err
	}

	siblings, err := record.Find[Feed](tx, "contact_id = ? OR organization_id = ?", current.ContactID, current.OrganizationID)
	if err != nil {
		return err
	}
	fields := apperror.Fields{}
	for _, sibling := range siblings {
		fields.Check(sibling.URL != current.URL, "url", "This address is already followed.")
	}
	fields.Check(len(siblings) < MaxFeedsPerRelation, "url", fmt.Sprintf("A relation can have %d feeds at most.", MaxFeedsPerRelation))
	return fields.Err()
}

func requireOneRelation(tx *record.Tx, current *Feed) error {
	switch {
	case (current.ContactID == nil) == (current.OrganizationID == nil):
		return apperror.InvalidField("contactId", "Choose either a contact or an organization.")
	case current.ContactID != nil:
		return record.RequireReference[contact.Contact](tx, "contactId", *current.ContactID)
	default:
		return record.RequireReference[organization.Organization](tx, "organizationId", *current.OrganizationID)
	}
}

func (s *Service) afterFeedWrite(tx *record.Tx, change record.Change[Feed]) error {
	feedID := change.Current.ID
	if change.Action != record.ActionCreate {
		return cascadeToPosts(tx, change.Action, "id = ?", feedID)
	}
	err := tx.DB().Exec("INSERT INTO feed_schedules (tenant_id, feed_id, next_fetch_at) VALUES (?, ?, now())", tx.Principal.TenantID, feedID).Error
	if err != nil {
		return fmt.Errorf("schedule feed %s: %w", feedID, err)
	}
	return s.enqueueFetch(tx, feedID)
}

func (s *Service) enqueueFetch(tx *record.Tx, feedID uuid.UUID) error {
	_, err := s.jobs.Enqueue(tx, job.Request{Kind: jobFetch, Payload: feedID})
	return err
}
