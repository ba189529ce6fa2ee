package campaign

import (
	"bytes"
	"context"
	"crypto/hmac"
	_ "embed"
	"encoding/base64"
	"fmt"
	"html/template"
	"net/http"
	"slices"

	"github.com/google/uuid"

	"entente/server/internal/api"
	"entente/server/internal/contact"
	"entente/server/internal/principal"
	"entente/server/internal/record"
	"entente/server/internal/tenant"
)

// OptOutSourceUnsubscribe is the OptOutSource of a contact who used an unsubscribe link.
const OptOutSourceUnsubscribe = "unsubscribe"

const (
	unsubscribePath = "/unsubscribe/"
	// previewToken is the token in previews and test mails.
	previewToken = "preview"
	// A token is a tenant id, a member id and their signature. It does not expire.
	idLength        = 16
	signatureLength = 16
)

//go:embed unsubscribe.html
var pageSource string

var pageTemplate = template.Must(template.New("unsubscribe").Parse(pageSource))

// unsubscribePage is the data of unsubscribe.html, and the response of both of its routes.
type unsubscribePage struct {
	// State is "confirm", "done", "preview" or "invalid".
	State         string
	WorkspaceName string
	Email         string
}

// subscription is the recipient that a token stands for.
type subscription struct {
	TenantID   uuid.UUID
	ID         uuid.UUID
	CampaignID uuid.UUID
	ContactID  uuid.UUID
	Email      string
}

// ShowUnsubscribePage serves GET /unsubscribe/{token}. Link scanners request it, so it only reads.
func (s *Service) ShowUnsubscribePage(ctx context.Context, request api.ShowUnsubscribePageRequestObject) (api.ShowUnsubscribePageResponseObject, error) {
	found, err := s.findSubscription(ctx, request.Token)
	if err != nil || found == nil {
		return buildFallbackPage(request.Token), err
	}
	return s.buildUnsubscribePage(ctx, found)
}

// Unsubscribe serves POST /unsubscribe/{token}.
func (s *Service) Unsubscribe(ctx context.Context, request api.UnsubscribeRequestObject) (api.UnsubscribeResponseObject, error) {
	found, err := s.findSubscription(ctx, request.Token)
	if err != nil || found == nil {
		return buildFallbackPage(request.Token), err
	}
	systemContext := principal.NewContext(ctx, principal.NewSystem(found.TenantID))
	if err := s.store.Write(systemContext, func(tx *record.Tx) error { return optOut(tx, found) }); err != nil {
		return nil, err
	}
	return s.buildUnsubscribePage(ctx, found)
}

func (s *Service) buildUnsubscribeURL(tenantID, memberID uuid.UUID) string {
	ids := slices.Concat(tenantID[:], memberID[:])
	return s.publicURL + unsubscribePath + base64.RawURLEncoding.EncodeToString(slices.Concat(ids, s.signIDs(ids)))
}

func (s *Service) signIDs(ids []byte) []byte {
	return s.unsubscribeKey.Hash(string(ids))[:signatureLength]
}

// findSubscription returns nil for a token that is altered, or whose member does not exist.
func (s *Service) findSubscription(ctx context.Context, token string) (*subscription, error) {
	decoded, decodeErr := base64.RawURLEncoding.DecodeString(token)
	isSigned := decodeErr == nil && len(decoded) == 2*idLength+signatureLength &&
		hmac.Equal(decoded[2*idLength:], s.signIDs(decoded[:2*idLength]))
	if !isSigned {
		return nil, nil
	}
	tenantID, memberID := uuid.UUID(decoded[:idLength]), uuid.UUID(decoded[idLength:2*idLength])
	const statement = `
		SELECT tenant_id, id, campaign_id, contact_id, email FROM campaign_members WHERE tenant_id = @tenant AND id = @member
		UNION ALL
		SELECT members.tenant_id, members.id, campaign_id, contact_id, aliases.email
		FROM campaign_member_aliases AS aliases
		JOIN campaign_members AS members ON members.tenant_id = aliases.tenant_id AND members.id = aliases.member_id
		WHERE aliases.tenant_id = @tenant AND aliases.id = @member`
	parameters := map[string]any{"tenant": tenantID, "member": memberID}
	var found []subscription
	if err := s.store.Read(ctx).DB().Raw(statement, parameters).Scan(&found).Error; err != nil {
		return nil, fmt.Errorf("find member %s: %w", memberID, err)
	}
	if len(found) == 0 {
		return nil, nil
	}
	return &found[0], nil
}

// subscribedCondition selects the member's contact, and any contact that has taken over the address.
const subscribedCondition = "NOT opt_out AND (id = ? OR deleted_at IS NULL AND email <> '' AND email = ?)"

func optOut(tx *record.Tx, found *subscription) error {
	contacts, err := record.Find[contact.Contact](tx, subscribedCondition, found.ContactID, found.Email)
	if err != nil {
		return err
	}
	for _, each := range contacts {
		each.OptOut, each.OptOutSource = true, OptOutSourceUnsubscribe
		if err := record.Update(tx, &each); err != nil {
			return err
		}
	}
	// A deleted contact is opted out too, since it can be restored, and so are those merged into the
	// contact, whose opt-out covers their former address.
	values := map[string]any{"opt_out": true, "opt_out_at": tx.Now, "opt_out_source": OptOutSourceUnsubscribe}
	if err := record.UpdateDerived[contact.Contact](tx, values, "(id = ? OR merged_into_id = ?) AND NOT opt_out", found.ContactID, found.ContactID); err != nil {
		return err
	}
	changedCount, err := updateMembers(queryMember(tx, Member{ID: found.ID}).Where("unsubscribed_at IS NULL"),
		map[string]any{"unsubscribed_at": tx.Now})
	if err != nil || changedCount == 0 {
		return err
	}
	return UpdateCountsByID(tx, found.CampaignID)
}

// liftAddressOptOut clears the opt-out of the deleted contacts that had the address of a contact
// whom a user opts in again.
func liftAddressOptOut(tx *record.Tx, change record.Change[contact.Contact]) error {
	current := change.Current
	if change.Action != record.ActionUpdate || !change.HasChanged("optOut") || current.OptOut || current.Email == "" {
		return nil
	}
	values := map[string]any{"opt_out": false, "opt_out_at": nil, "opt_out_source": ""}
	return record.UpdateDerived[contact.Contact](tx, values, "opt_out AND email = ? AND deleted_at IS NOT NULL", current.Email)
}

func (s *Service) buildUnsubscribePage(ctx context.Context, found *subscription) (unsubscribePage, error) {
	scope := s.store.Read(principal.NewContext(ctx, principal.NewSystem(found.TenantID)))
	workspace, err := tenant.GetWorkspace(scope)
	if err != nil {
		return unsubscribePage{}, err
	}
	var subscribedCount int64
	err = record.QueryWithDeleted[contact.Contact](scope).Where(subscribedCondition, found.ContactID, found.Email).Count(&subscribedCount).Error
	if err != nil {
		return unsubscribePage{}, fmt.Errorf("read opt-out of contact %s: %w", found.ContactID, err)
	}
	page := unsubscribePage{State: "confirm", WorkspaceName: workspace.Name, Email: found.Email}
	if subscribedCount == 0 {
		page.State = "done"
	}
	return page, nil
}

func buildFallbackPage(token string) unsubscribePage {
	if token == previewToken {
		return unsubscribePage{State: "preview"}
	}
	return unsubscribePage{State: "invalid"}
}

// VisitShowUnsubscribePageResponse implements api.ShowUnsubscribePageResponseObject.
func (p unsubscribePage) VisitShowUnsubscribePageResponse(writer http.ResponseWriter) error {
	return p.write(writer)
}

// VisitUnsubscribeResponse implements api.UnsubscribeResponseObject.
func (p unsubscribePage) VisitUnsubscribeResponse(writer http.ResponseWriter) error {
	return p.write(writer)
}

func (p unsubscribePage) write(writer http.ResponseWriter) error {
	var content bytes.Buffer
	if err := pageTemplate.Execute(&content, p); err != nil {
		return fmt.Errorf("render unsubscribe page: %w", err)
	}
	writer.Header().Set("Content-Type", "text/html; charset=utf-8")
	writer.Header().Set("Content-Security-Policy", "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'")
	// Under no-referrer a browser posts the form with "Origin: null", which the CORS check refuses.
	writer.Header().Set("Referrer-Policy", "same-origin")
	if p.State == "invalid" {
		writer.WriteHeader(http.StatusNotFound)
	}
	_, err := content.WriteTo(writer)
	return err
}
