package campaign

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"entente/server/internal/activity"
	"entente/server/internal/api"
	"entente/server/internal/database"
	"entente/server/internal/principal"
	"entente/server/internal/record"
	"entente/server/internal/tenant"
)

const (
	callDurationMin = 15
	callsPerDay     = 16
)

// respondent is a member who awaits a follow-up call.
type respondent struct {
	MemberID  uuid.UUID
	ContactID uuid.UUID
	// OwnerID is the owner of the contact, or nil if that user has been deactivated.
	OwnerID *uuid.UUID
}

// PlanCampaignCalls serves POST /campaigns/{id}/follow-up-calls.
func (s *Service) PlanCampaignCalls(ctx context.Context, request api.PlanCampaignCallsRequestObject) (api.PlanCampaignCallsResponseObject, error) {
	if err := requireCampaignRole(principal.FromContext(ctx)); err != nil {
		return nil, err
	}
	changes, err := record.RunAction(ctx, s.store, func(tx *record.Tx) error {
		campaign, err := record.Get[Campaign](tx, request.ID)
		if err != nil {
			return err
		}
		if err := planCalls(tx, campaign, request.Body); err != nil {
			return err
		}
		return updateCounts(tx, campaign)
	})
	return api.PlanCampaignCalls200JSONResponse(changes), err
}

func planCalls(tx *record.Tx, campaign *Campaign, input *api.PlanCampaignCallsJSONRequestBody) error {
	workspace, err := tenant.GetWorkspace(tx)
	if err != nil {
		return err
	}
	respondents, err := findRespondents(tx, campaign.ID)
	if err != nil {
		return err
	}
	firstStartAt := input.StartAt.In(workspace.GetLocation())
	callCounts := map[uuid.UUID]int{}
	batch := record.NewBatch[activity.Activity](tx)
	for _, each := range respondents {
		ownerID := tx.Principal.UserID
		if input.OwnerID != nil {
			ownerID = *input.OwnerID
		} else if each.OwnerID != nil {
			ownerID = *each.OwnerID
		}
		call := &activity.Activity{
			Type: activity.TypeCall, Subject: input.Subject, Notes: "Responded to the campaign " + campaign.Name + ".",
			StartAt:     database.NewInstant(calculateCallStart(firstStartAt, callCounts[ownerID])),
			DurationMin: callDurationMin, OwnerID: ownerID, ContactID: &each.ContactID,
		}
		callCounts[ownerID]++
		if err := batch.Create(call); err != nil {
			return err
		}
		if _, err := updateMembers(queryMember(tx, Member{ID: each.MemberID}), map[string]any{"follow_up_activity_id": call.ID}); err != nil {
			return err
		}
	}
	return batch.Flush()
}

func findRespondents(reader record.Reader, campaignID uuid.UUID) ([]respondent, error) {
	var respondents []respondent
	err := joinContacts(queryMembers(reader, campaignID)).
		Joins("LEFT JOIN users ON users.tenant_id = contacts.tenant_id AND users.id = contacts.owner_id AND users.active").
		Where("status = ? AND follow_up_activity_id IS NULL AND contacts.deleted_at IS NULL", MemberResponded).
		Select("campaign_members.id AS member_id, contact_id, users.id AS owner_id").
		Order("responded_at, contacts.sort_key").Limit(record.BatchSize).Scan(&respondents).Error
	if err != nil {
		return nil, fmt.Errorf("find respondents of campaign %s: %w", campaignID, err)
	}
	return respondents, nil
}

// calculateCallStart puts one user's calls back to back, callsPerDay at a time, and continues on the
// next weekday.
func calculateCallStart(firstStartAt time.Time, callIndex int) time.Time {
	dayStartAt := firstStartAt
	for range callIndex / callsPerDay {
		dayStartAt = dayStartAt.AddDate(0, 0, 1)
		for dayStartAt.Weekday() == time.Saturday || dayStartAt.Weekday() == time.Sunday {
			dayStartAt = dayStartAt.AddDate(0, 0, 1)
		}
	}
	return dayStartAt.Add(time.Duration(callIndex%callsPerDay*callDurationMin) * time.Minute)
}
