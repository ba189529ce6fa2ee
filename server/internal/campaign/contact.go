package campaign

import (
	"fmt"

	"github.com/google/uuid"

	"entente/server/internal/record"
)

// MoveMembers gives the memberships of one contact to another, for a merge. Where both are members
// of a campaign, the row that got further stays: one with a response, else one that was mailed.
func MoveMembers(tx *record.Tx, fromContactID, toContactID uuid.UUID) error {
	return changeMemberships(tx, fromContactID, map[string]any{"from": fromContactID, "to": toContactID}, `
		DELETE FROM campaign_members WHERE tenant_id = @tenant AND id IN (
			SELECT id FROM (
				SELECT id, row_number() OVER (
					PARTITION BY campaign_id
					ORDER BY response IS NULL, sent_at IS NULL, delivery_status = 'skipped', contact_id = @from
				) AS rank
				FROM campaign_members WHERE tenant_id = @tenant AND contact_id IN (@from, @to)
			) AS ranked WHERE rank > 1)`,
		`UPDATE campaign_members SET contact_id = @to WHERE tenant_id = @tenant AND contact_id = @from`, `
		WITH moved AS (
			DELETE FROM campaign_exclusions WHERE tenant_id = @tenant AND contact_id = @from RETURNING campaign_id
		)
		INSERT INTO campaign_exclusions SELECT @tenant, campaign_id, @to FROM moved ON CONFLICT DO NOTHING`)
}

// EraseMembers deletes the memberships of a contact, with the addresses that they hold. It leaves
// the archived mail, which is correspondence.
func EraseMembers(tx *record.Tx, contactID uuid.UUID) error {
	return changeMemberships(tx, contactID, map[string]any{"contact": contactID},
		`DELETE FROM campaign_members WHERE tenant_id = @tenant AND contact_id = @contact`,
		`DELETE FROM campaign_exclusions WHERE tenant_id = @tenant AND contact_id = @contact`)
}

// changeMemberships runs statements with parameters and @tenant, and recounts the campaigns of
// which contactID was a member.
func changeMemberships(tx *record.Tx, contactID uuid.UUID, parameters map[string]any, statements ...string) error {
	var campaignIDs []uuid.UUID
	if err := tx.Table(membersTable).Where("contact_id = ?", contactID).Pluck("campaign_id", &campaignIDs).Error; err != nil {
		return fmt.Errorf("find campaigns of contact %s: %w", contactID, err)
	}
	parameters["tenant"] = tx.Principal.TenantID
	for _, statement := range statements {
		if err := tx.DB().Exec(statement, parameters).Error; err != nil {
			return fmt.Errorf("change memberships of contact %s: %w", contactID, err)
		}
	}
	return updateCountsByID(tx, campaignIDs...)
}
