package feed

import (
	"github.com/google/uuid"

	"entente/server/internal/record"
)

// cascadeToFeeds hides and restores the feeds that meet feedCondition, with their posts.
func cascadeToFeeds(tx *record.Tx, action record.Action, feedCondition string, id uuid.UUID) (err error) {
	switch action {
	case record.ActionDelete:
		err = record.DeleteWithParent[Feed](tx, feedCondition, id)
	case record.ActionRestore:
		err = record.RestoreWithParent[Feed](tx, feedCondition, id)
	default:
	}
	if err != nil {
		return err
	}
	return cascadeToPosts(tx, action, feedCondition, id)
}

// cascadeToPosts hides and restores the posts of the feeds that meet feedCondition.
func cascadeToPosts(tx *record.Tx, action record.Action, feedCondition string, id uuid.UUID) error {
	switch action {
	case record.ActionDelete:
		return record.DeleteWithParent[Post](tx, "feed_id IN (?)", record.QueryWithDeleted[Feed](tx).Select("id").Where(feedCondition, id))
	case record.ActionRestore:
		return record.RestoreWithParent[Post](tx, "feed_id IN (?)", record.Query[Feed](tx).Select("id").Where(feedCondition, id))
	default:
		return nil
	}
}
