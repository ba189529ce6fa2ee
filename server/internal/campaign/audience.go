package campaign

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"entente/server/internal/api"
	"entente/server/internal/apperror"
	"entente/server/internal/database"
	"entente/server/internal/query"
	"entente/server/internal/record"
	"entente/server/internal/selection"
)

// MaxMemberCount bounds the time for which a change of members holds the tenant's clock.
const MaxMemberCount = 50_000

// buildSkipReasonSQL returns an SQL expression for the Reason not to mail a row of contacts at the
// address in emailColumn. Its value is empty if the contact can be mailed.
// An opt-out also covers its address, so deleting a contact and importing it again does not lift it.
func buildSkipReasonSQL(emailColumn string) string {
	return fmt.Sprintf(`CASE
		WHEN contacts.deleted_at IS NOT NULL THEN 'contact_deleted'
		WHEN contacts.opt_out THEN 'opted_out'
		WHEN %[1]s = '' THEN 'no_email'
		WHEN EXISTS (
			SELECT FROM contacts AS opted_out
			WHERE opted_out.tenant_id = contacts.tenant_id AND opted_out.email = %[1]s AND opted_out.opt_out
		) THEN 'opted_out'
		WHEN EXISTS (
			SELECT FROM bounces
			WHERE bounces.tenant_id = contacts.tenant_id AND bounces.email = %[1]s AND bounces.deleted_at IS NULL
		) THEN 'address_bounced'
		ELSE '' END`, emailColumn)
}

// AddCampaignMembers serves POST /campaigns/{id}/members.
func (s *Service) AddCampaignMembers(ctx context.Context, request api.AddCampaignMembersRequestObject) (api.AddCampaignMembersResponseObject, error) {
	response, err := s.changeCampaign(ctx, request.ID, func(tx *record.Tx, campaign *Campaign) error {
		if err := requireEditableMembers(campaign); err != nil {
			return err
		}
		contactIDs, err := findContactIDs(tx, *request.Body)
		if err != nil {
			return err
		}
		const statement = `
			WITH included AS (
				DELETE FROM campaign_exclusions
				WHERE tenant_id = @tenant AND campaign_id = @campaign AND contact_id = ANY(@contacts)
			)
			INSERT INTO campaign_members (tenant_id, campaign_id, contact_id, is_manual)
			SELECT @tenant, @campaign, unnest(CAST(@contacts AS uuid[])), true
			ON CONFLICT (tenant_id, campaign_id, contact_id) DO UPDATE SET is_manual = true`
		if err := executeForContacts(tx, statement, campaign, contactIDs); err != nil {
			return err
		}
		return classifyMembers(tx, campaign)
	})
	return api.AddCampaignMembers200JSONResponse(response), err
}

// RemoveCampaignMember serves DELETE /campaigns/{id}/members/{contactId}.
func (s *Service) RemoveCampaignMember(ctx context.Context, request api.RemoveCampaignMemberRequestObject) (api.RemoveCampaignMemberResponseObject, error) {
	response, err := s.changeCampaign(ctx, request.ID, func(tx *record.Tx, campaign *Campaign) error {
		if err := requireEditableMembers(campaign); err != nil {
			return err
		}
		const statement = `
			WITH removed AS (
				DELETE FROM campaign_members
				WHERE tenant_id = @tenant AND campaign_id = @campaign AND contact_id = ANY(@contacts)
				RETURNING tenant_id, campaign_id, contact_id
			)
			INSERT INTO campaign_exclusions SELECT * FROM removed ON CONFLICT DO NOTHING`
		return executeForContacts(tx, statement, campaign, []uuid.UUID{request.ContactID})
	})
	return api.RemoveCampaignMember200JSONResponse(response), err
}

// RefreshCampaignMembers serves POST /campaigns/{id}/refresh-members.
func (s *Service) RefreshCampaignMembers(ctx context.Context, request api.RefreshCampaignMembersRequestObject) (api.RefreshCampaignMembersResponseObject, error) {
	response, err := s.changeCampaign(ctx, request.ID, func(tx *record.Tx, campaign *Campaign) error {
		if campaign.isLaunched() || campaign.Status == StatusClosed {
			return nil
		}
		return refreshMembers(tx, campaign)
	})
	return api.RefreshCampaignMembers200JSONResponse(response), err
}

func requireEditableMembers(campaign *Campaign) error {
	if campaign.isLaunched() {
		return apperror.Refused("campaign_launched", "This campaign has been launched, so its members are fixed.")
	}
	return requireOpen(campaign)
}

func requireOpen(campaign *Campaign) error {
	if campaign.Status == StatusClosed {
		return apperror.Refused("campaign_closed", "This campaign is closed. Reopen it first.")
	}
	return nil
}

func refreshChangedAudience(tx *record.Tx, change record.Change[Campaign]) error {
	if change.Action != record.ActionCreate && !change.HasChanged("queryId", "templateId") {
		return nil
	}
	if err := refreshMembers(tx, change.Current); err != nil {
		return err
	}
	return updateCounts(tx, change.Current)
}

// refreshMembers makes the members equal to the query's contacts plus those added by hand, less
// those removed by hand. A member with a response stays.
func refreshMembers(tx *record.Tx, campaign *Campaign) error {
	var contactIDs []uuid.UUID
	if campaign.QueryID != nil {
		var err error
		// The query may be private to the colleague who chose it for the campaign.
		contactIDs, err = findContactIDs(tx.Privileged(), selection.Selection{QueryID: campaign.QueryID})
		if apperror.IsNotFound(err) {
			// The members that a deleted query found last are kept.
			return classifyMembers(tx, campaign)
		}
		if err != nil {
			return err
		}
	}
	const statement = `
		WITH matches AS (
			SELECT unnest(CAST(@contacts AS uuid[])) AS contact_id
			EXCEPT
			SELECT contact_id FROM campaign_exclusions WHERE tenant_id = @tenant AND campaign_id = @campaign
		), unmatched AS (
			SELECT contact_id FROM campaign_members
			WHERE tenant_id = @tenant AND campaign_id = @campaign AND NOT is_manual AND response IS NULL
			EXCEPT
			SELECT contact_id FROM matches
		), removed AS (
			DELETE FROM campaign_members
			WHERE tenant_id = @tenant AND campaign_id = @campaign AND contact_id = ANY(ARRAY(TABLE unmatched))
		)
		INSERT INTO campaign_members (tenant_id, campaign_id, contact_id, is_manual)
		SELECT @tenant, @campaign, contact_id, false FROM matches
		ON CONFLICT DO NOTHING`
	if err := executeForContacts(tx, statement, campaign, contactIDs); err != nil {
		return err
	}
	return classifyMembers(tx, campaign)
}

// classifyMembers copies each contact's address, and marks who a mailing would skip. Addresses are
// unique among undeleted contacts, so no two pending members share one.
func classifyMembers(tx *record.Tx, campaign *Campaign) error {
	var memberCount int64
	if err := queryMembers(tx, campaign.ID).Count(&memberCount).Error; err != nil {
		return fmt.Errorf("count members of campaign %s: %w", campaign.ID, err)
	}
	if memberCount > MaxMemberCount {
		return newTooManyMembersError()
	}
	statement := `
		UPDATE campaign_members AS members
		SET email = contacts.email, status_reason = verdict.reason,
			delivery_status = CASE verdict.reason WHEN '' THEN 'pending' ELSE 'skipped' END
		FROM contacts, LATERAL (
			SELECT CASE WHEN ? THEN ` + buildSkipReasonSQL("contacts.email") + ` ELSE '' END AS reason
		) AS verdict
		WHERE members.tenant_id = ? AND members.campaign_id = ?
			AND contacts.tenant_id = members.tenant_id AND contacts.id = members.contact_id
			AND (members.email, members.status_reason) <> (contacts.email, verdict.reason)`
	hasMail := campaign.TemplateID != nil
	if err := tx.DB().Exec(statement, hasMail, campaign.TenantID, campaign.ID).Error; err != nil {
		return fmt.Errorf("classify members of campaign %s: %w", campaign.ID, err)
	}
	return nil
}

func findContactIDs(reader record.Reader, selected selection.Selection) ([]uuid.UUID, error) {
	matches, err := query.Resolve(reader, selected)
	if err != nil {
		return nil, err
	}
	contactIDs, err := matches.FindContactIDs()
	if len(contactIDs) > MaxMemberCount {
		return nil, newTooManyMembersError()
	}
	return contactIDs, err
}

func newTooManyMembersError() error {
	return apperror.Refused("too_many_members", "A campaign holds at most 50,000 members. Narrow the query and try again.")
}

// executeForContacts runs a statement with the parameters @tenant, @campaign and @contacts.
func executeForContacts(tx *record.Tx, statement string, campaign *Campaign, contactIDs []uuid.UUID) error {
	parameters := map[string]any{"tenant": campaign.TenantID, "campaign": campaign.ID, "contacts": database.UUIDArray(contactIDs)}
	if err := tx.DB().Exec(statement, parameters).Error; err != nil {
		return fmt.Errorf("change %d members of campaign %s: %w", len(contactIDs), campaign.ID, err)
	}
	return nil
}
