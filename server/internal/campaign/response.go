package campaign

import (
	"context"

	"entente/server/internal/api"
	"entente/server/internal/apperror"
	"entente/server/internal/correspondence"
	"entente/server/internal/record"
)

// SetCampaignResponse serves PUT /campaigns/{id}/members/{contactId}/response.
func (s *Service) SetCampaignResponse(ctx context.Context, request api.SetCampaignResponseRequestObject) (api.SetCampaignResponseResponseObject, error) {
	response, err := s.changeCampaign(ctx, request.ID, func(tx *record.Tx, campaign *Campaign) error {
		if campaign.Status == StatusDraft {
			return apperror.Refused("campaign_draft", "Start the campaign before you record responses.")
		}
		members, err := loadMembers(queryMembers(tx, campaign.ID).Where("contact_id = ?", request.ContactID))
		if err != nil {
			return err
		}
		if len(members) == 0 {
			return apperror.NotFound("member")
		}
		// A response would take the member out of the queue.
		isMailingOpen := campaign.isLaunched() && campaign.MailingStatus != MailingFinished
		if isMailingOpen && (members[0].Status == MemberPending || members[0].Status == MemberSending) {
			return apperror.Refused("member_pending", "This member hasn't been e-mailed yet.")
		}
		values := map[string]any{"response": request.Body.Response, "responded_at": tx.Now}
		if request.Body.Response == api.SetCampaignResponseJSONBodyResponseNone {
			values = map[string]any{"response": nil, "responded_at": nil}
		}
		_, err = updateMembers(queryMember(tx, members[0]), values)
		return err
	})
	return api.SetCampaignResponse200JSONResponse(response), err
}

// applyArchivedAnswer marks a member as responded when their reply is archived, and as failed when a
// bounce is. It matches on the mail's Message-ID, which only its recipient knows.
func applyArchivedAnswer(tx *record.Tx, change record.Change[correspondence.Correspondence]) error {
	item := change.Current
	if change.Action != record.ActionCreate || item.Direction != correspondence.DirectionIn || len(item.AncestorMessageIDs) == 0 {
		return nil
	}
	members, err := loadMembers(tx.Table(membersTable).Where("message_id <> '' AND message_id IN ?", []string(item.AncestorMessageIDs)))
	if err != nil {
		return err
	}
	for _, member := range members {
		switch {
		case member.RespondedAt != nil:
			continue
		case item.Kind == correspondence.KindPersonal:
			_, err = updateMembers(queryMember(tx, member), map[string]any{"response": MemberResponded, "responded_at": item.SentAt})
		case item.Kind == correspondence.KindBounce:
			_, err = updateMembers(queryMember(tx, member), map[string]any{"delivery_status": MemberFailed, "status_reason": ReasonBounced})
		default:
			continue
		}
		if err != nil {
			return err
		}
		if err := UpdateCountsByID(tx, member.CampaignID); err != nil {
			return err
		}
	}
	return nil
}
