package feed

import (
	"fmt"
	"slices"

	"github.com/google/uuid"

	"entente/server/internal/database"
	"entente/server/internal/feedreader"
	"entente/server/internal/record"
)

// MaxPostsPerFeed is the number of posts that a feed keeps.
const MaxPostsPerFeed = 20

// storePosts creates the newest items that the feed has never had, and expires the oldest posts.
func storePosts(tx *record.Tx, feedID uuid.UUID, items []feedreader.Item) error {
	for index, item := range items {
		// A future date would hold a post at the top of the stream.
		if item.PublishedAt.Unix() <= 0 || item.PublishedAt.After(tx.Now.Time) {
			items[index].PublishedAt = tx.Now.Time
		}
	}
	slices.SortStableFunc(items, func(a, b feedreader.Item) int { return b.PublishedAt.Compare(a.PublishedAt) })
	items = items[:min(len(items), MaxPostsPerFeed)]

	keys := make([]string, len(items))
	for index, item := range items {
		keys[index] = item.Key
	}
	var storedKeys []string
	err := record.QueryWithDeleted[Post](tx).Where("feed_id = ? AND item_key IN ?", feedID, keys).Pluck("item_key", &storedKeys).Error
	if err != nil {
		return fmt.Errorf("load item keys of feed %s: %w", feedID, err)
	}
	batch := record.NewBatch[Post](tx)
	for _, item := range items {
		if slices.Contains(storedKeys, item.Key) {
			continue
		}
		err := batch.Create(&Post{
			FeedID: feedID, ItemKey: item.Key, Title: item.Title, Text: item.Text, URL: item.URL,
			PublishedAt: database.NewInstant(item.PublishedAt),
		})
		if err != nil {
			return err
		}
	}
	if err := batch.Flush(); err != nil {
		return err
	}

	expiredIDs := record.Query[Post](tx).Select("id").Where("feed_id = ?", feedID).Order("published_at DESC, id DESC").Offset(MaxPostsPerFeed)
	return record.UpdateDerived[Post](tx, map[string]any{"deleted_at": tx.Now, "title": "", "text": "", "url": ""}, "id IN (?)", expiredIDs)
}
