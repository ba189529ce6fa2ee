package feed

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"

	"entente/server/internal/apperror"
	"entente/server/internal/feedreader"
	"entente/server/internal/job"
	"entente/server/internal/principal"
	"entente/server/internal/record"
	"entente/server/internal/socialprofile"
)

const (
	fetchInterval     = time.Hour
	firstRetryDelay   = 15 * time.Minute
	maxRetryDelay     = 24 * time.Hour
	maxFailureCount   = 10
	maxFetchesPerTask = 200
	fetchConcurrency  = 4
)

// claimSQL takes the due feeds of workspaces that allow fetching. Moving next_fetch_at keeps other
// workers off them, and makes them due again if this one dies. %s is a further condition.
const claimSQL = `
	UPDATE feed_schedules SET next_fetch_at = now() + interval '30 minutes'
	WHERE (tenant_id, feed_id) IN (
		SELECT due.tenant_id, due.feed_id FROM feed_schedules AS due
		JOIN feeds ON feeds.tenant_id = due.tenant_id AND feeds.id = due.feed_id AND feeds.deleted_at IS NULL
		JOIN workspaces ON workspaces.tenant_id = due.tenant_id AND workspaces.feeds_enabled
		WHERE due.next_fetch_at <= now() AND %s
		ORDER BY due.next_fetch_at LIMIT %d FOR UPDATE OF due SKIP LOCKED)
	RETURNING *`

func (s *Service) claimSchedules(ctx context.Context, condition string, arguments ...any) ([]schedule, error) {
	var claimed []schedule
	if err := s.db.WithContext(ctx).Raw(fmt.Sprintf(claimSQL, condition, maxFetchesPerTask), arguments...).Scan(&claimed).Error; err != nil {
		return nil, fmt.Errorf("claim due feeds: %w", err)
	}
	return claimed, nil
}

func (s *Service) fetchDueFeeds(ctx context.Context) error {
	claimed, err := s.claimSchedules(ctx, "true")
	if err != nil {
		return err
	}
	var group errgroup.Group
	group.SetLimit(fetchConcurrency)
	for _, due := range claimed {
		group.Go(func() error { return s.fetchFeed(ctx, due) })
	}
	return group.Wait()
}

func (s *Service) runFetchJob(ctx context.Context, _ *job.Run, feedID uuid.UUID) error {
	claimed, err := s.claimSchedules(ctx, "due.tenant_id = ? AND due.feed_id = ?", principal.FromContext(ctx).TenantID, feedID)
	if err != nil || len(claimed) == 0 {
		return err
	}
	return s.fetchFeed(ctx, claimed[0])
}

func (s *Service) fetchFeed(ctx context.Context, due schedule) error {
	ctx = principal.NewContext(ctx, principal.NewSystem(due.TenantID))
	followed, err := record.Get[Feed](s.store.Read(ctx), due.FeedID)
	if err != nil {
		return ignoreNotFound(err)
	}
	result, failure := s.reader.Read(ctx, getSource(followed, due))
	if err := ctx.Err(); err != nil {
		return err
	}
	return ignoreNotFound(s.store.Write(ctx, func(tx *record.Tx) error {
		followed, err := record.Get[Feed](tx, due.FeedID)
		if err != nil {
			return err
		}
		due.FetchedAt = &tx.Now.Time
		if failure != nil {
			slog.Info("fetch feed", "feedId", due.FeedID, "message", failure.Message)
			applyFailure(tx, followed, &due, failure)
		} else if err := applyResult(tx, followed, &due, result); err != nil {
			return err
		}
		if err := tx.DB().Model(&due).Select("*").Updates(&due).Error; err != nil {
			return fmt.Errorf("update schedule of feed %s: %w", due.FeedID, err)
		}
		return record.Update(tx, followed)
	}))
}

// ignoreNotFound accepts that a user unfollows a feed while it is being fetched.
func ignoreNotFound(err error) error {
	if apperror.IsNotFound(err) {
		return nil
	}
	return err
}

// getSource starts again from the followed address after a failure, since a site may move its feed.
func getSource(followed *Feed, due schedule) feedreader.Source {
	if due.FeedURL != "" && followed.Status == StatusActive {
		return feedreader.Source{URL: due.FeedURL, ETag: due.ETag, LastModified: due.LastModified}
	}
	link, _ := socialprofile.Parse(followed.URL)
	return feedreader.Source{URL: feedreader.GetFeedURL(link)}
}

func applyResult(tx *record.Tx, followed *Feed, due *schedule, result *feedreader.Result) error {
	followed.Status, followed.StatusMessage, followed.FailingSince = StatusActive, "", nil
	due.FeedURL, due.ETag, due.LastModified = result.Source.URL, result.Source.ETag, result.Source.LastModified
	due.FailureCount, due.NextFetchAt = 0, new(tx.Now.Add(fetchInterval))
	if result.IsUnchanged {
		return nil
	}
	followed.Title = result.Title
	return storePosts(tx, followed.ID, result.Items)
}

func applyFailure(tx *record.Tx, followed *Feed, due *schedule, failure *feedreader.Failure) {
	due.FailureCount++
	followed.StatusMessage = failure.Message
	if followed.FailingSince == nil {
		followed.FailingSince = new(tx.Now)
	}
	hasNeverWorked := due.FeedURL == ""
	if failure.IsPermanent || failure.IsAddressFault && hasNeverWorked || due.FailureCount >= maxFailureCount {
		followed.Status, due.NextFetchAt = StatusDead, nil
		return
	}
	retryDelay := min(max(firstRetryDelay<<(due.FailureCount-1), failure.RetryAfter), maxRetryDelay)
	followed.Status, due.NextFetchAt = StatusFailing, new(tx.Now.Add(retryDelay))
}
