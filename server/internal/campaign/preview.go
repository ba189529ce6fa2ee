package campaign

import (
	"cmp"
	"context"
	"log/slog"
	"time"

	"github.com/google/uuid"

	"entente/server/internal/api"
	"entente/server/internal/apperror"
	"entente/server/internal/mailer"
	"entente/server/internal/mergefield"
	"entente/server/internal/principal"
	"entente/server/internal/record"
	"entente/server/internal/user"
)

// testMailTimeout ends the dial before the app's own request timeout does.
const testMailTimeout = 10 * time.Second

// preview is a member's mail with an unsubscribe link that opts no one out.
type preview struct {
	member      Member
	message     mailer.Message
	sender      *user.User
	emptyFields []string
}

// PreviewCampaignMail serves GET /campaigns/{id}/preview.
func (s *Service) PreviewCampaignMail(ctx context.Context, request api.PreviewCampaignMailRequestObject) (api.PreviewCampaignMailResponseObject, error) {
	campaign, err := record.Get[Campaign](s.store.Read(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	senderID := cmp.Or(campaign.SenderID, new(principal.FromContext(ctx).UserID))
	built, err := s.buildPreview(ctx, campaign, *senderID, request.Params.ContactID)
	if err != nil {
		return nil, err
	}
	return api.PreviewCampaignMail200JSONResponse{
		ContactID: built.member.ContactID, Name: built.member.Name, Email: built.member.Email,
		Subject: built.message.Subject, HTML: built.message.HTMLBody, EmptyFields: append([]string{}, built.emptyFields...),
	}, nil
}

// SendCampaignTestMail serves POST /campaigns/{id}/test-mail.
func (s *Service) SendCampaignTestMail(ctx context.Context, request api.SendCampaignTestMailRequestObject) (api.SendCampaignTestMailResponseObject, error) {
	scope := s.store.Read(ctx)
	if err := requireCampaignRole(scope.Principal); err != nil {
		return nil, err
	}
	campaign, err := record.Get[Campaign](scope, request.ID)
	if err != nil {
		return nil, err
	}
	built, err := s.buildPreview(ctx, campaign, scope.Principal.UserID, request.Body.ContactID)
	if err != nil {
		return nil, err
	}
	message := built.message
	message.To = []mailer.Address{{Name: built.sender.Name, Address: built.sender.Email}}
	message.Subject, message.MessageID = "[Test] "+message.Subject, ""

	ctx, cancel := context.WithTimeout(ctx, testMailTimeout)
	defer cancel()
	if err := s.mailer.Send(ctx, message); err != nil {
		slog.WarnContext(ctx, "send test mail", "campaignId", campaign.ID, "error", err)
		return nil, apperror.Refused("mail_not_sent", "The mail server didn't take the test e-mail. Try again in a few minutes.")
	}
	return api.SendCampaignTestMail204Response{}, nil
}

func (s *Service) buildPreview(ctx context.Context, campaign *Campaign, senderID uuid.UUID, contactID *uuid.UUID) (*preview, error) {
	sender, err := record.Get[user.User](s.store.Read(ctx), senderID)
	if err != nil {
		return nil, err
	}
	// The sender's merge fields are those of the scope's user.
	scope := s.store.Read(principal.NewContext(ctx, sender.GetPrincipal()))
	content, err := loadContent(scope, campaign)
	if err != nil {
		return nil, err
	}
	matches := queryMembers(scope, campaign.ID).Where("contacts.deleted_at IS NULL")
	if contactID != nil {
		matches = matches.Where("contact_id = ?", *contactID)
	}
	mails, err := composeForMembers(scope, campaign, orderByName(matches.Order("delivery_status = 'skipped'")).Limit(1))
	switch {
	case err != nil:
		return nil, err
	case len(mails) == 0 && contactID != nil:
		return nil, apperror.NotFound("member")
	case len(mails) == 0:
		return nil, newNoMembersError()
	}
	envelope, err := loadEnvelope(scope, sender)
	if err != nil {
		return nil, err
	}
	return &preview{
		member:      mails[0].member,
		message:     envelope.buildMessage(mails[0], s.publicURL+unsubscribePath+previewToken),
		sender:      sender,
		emptyFields: mergefield.FindEmptyNames(content.Subject+"\n"+content.Body, mails[0].values),
	}, nil
}
