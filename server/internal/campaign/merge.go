package campaign

import (
	"fmt"

	"github.com/google/uuid"

	"entente/server/internal/database"
	"entente/server/internal/record"
)

// lockMembers keeps a running batch from claiming a member while the two are compared.
const lockMembers = `
	SELECT campaign_id FROM campaign_members
	WHERE tenant_id = @tenant AND contact_id IN (@kept, @merged) FOR UPDATE`

// combineMembers leaves one member in each campaign that has both contacts: the one whose mail got
// further, so that no second mail goes out. It takes the other's response and unsubscribe link.
const combineMembers = `
	WITH ranked AS (
		SELECT *, first_value(id) OVER (
			PARTITION BY campaign_id
			ORDER BY array_position(ARRAY['sent', 'sending', 'failed', 'pending', 'skipped'], delivery_status), contact_id = @merged
		) AS winner_id
		FROM campaign_members WHERE tenant_id = @tenant AND contact_id IN (@kept, @merged)
	), losers AS (
		SELECT * FROM ranked WHERE id <> winner_id
	), updated AS (
		UPDATE campaign_members AS winners SET
			is_manual = winners.is_manual OR losers.is_manual,
			response = coalesce(winners.response, losers.response),
			responded_at = coalesce(winners.responded_at, losers.responded_at),
			unsubscribed_at = coalesce(winners.unsubscribed_at, losers.unsubscribed_at),
			follow_up_activity_id = coalesce(winners.follow_up_activity_id, losers.follow_up_activity_id)
		FROM losers WHERE winners.tenant_id = @tenant AND winners.id = losers.winner_id
	), moved_aliases AS (
		UPDATE campaign_member_aliases AS aliases SET member_id = losers.winner_id
		FROM losers WHERE aliases.tenant_id = @tenant AND aliases.member_id = losers.id
	), added_aliases AS (
		INSERT INTO campaign_member_aliases (tenant_id, id, member_id, email)
		SELECT tenant_id, id, winner_id, email FROM losers WHERE message_id <> ''
	)
	DELETE FROM campaign_members WHERE tenant_id = @tenant AND id IN (SELECT id FROM losers)`

const moveMembers = `UPDATE campaign_members SET contact_id = @kept WHERE tenant_id = @tenant AND contact_id = @merged`

const moveExclusions = `
	WITH removed AS (
		DELETE FROM campaign_exclusions WHERE tenant_id = @tenant AND contact_id = @merged RETURNING campaign_id
	)
	INSERT INTO campaign_exclusions (tenant_id, campaign_id, contact_id)
	SELECT @tenant, campaign_id, @kept FROM removed ON CONFLICT DO NOTHING`

// MergeMembers gives the contact keptID the memberships and exclusions of mergedID. It runs after
// the kept contact has its final address and opt-out.
func MergeMembers(tx *record.Tx, keptID, mergedID uuid.UUID) error {
	parameters := map[string]any{"tenant": tx.Principal.TenantID, "kept": keptID, "merged": mergedID}
	var campaignIDs []uuid.UUID
	if err := tx.DB().Raw(lockMembers, parameters).Scan(&campaignIDs).Error; err != nil {
		return fmt.Errorf("lock members of contacts %s and %s: %w", keptID, mergedID, err)
	}
	for _, statement := range []string{combineMembers, moveMembers, moveExclusions} {
		if err := tx.DB().Exec(statement, parameters).Error; err != nil {
			return fmt.Errorf("merge members of contact %s into %s: %w", mergedID, keptID, err)
		}
	}
	for _, campaignID := range database.Deduplicate(campaignIDs) {
		campaign, err := record.GetWithDeleted[Campaign](tx, campaignID)
		if err != nil {
			return err
		}
		if requireEditableMembers(campaign) == nil {
			if err := classifyMembers(tx, campaign); err != nil {
				return err
			}
		}
		if err := updateCounts(tx, campaign); err != nil {
			return err
		}
	}
	return nil
}
