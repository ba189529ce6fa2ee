package campaign

import (
	"context"
	"fmt"
	"maps"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"
	"gorm.io/gorm"

	"entente/server/internal/api"
	"entente/server/internal/contact"
	"entente/server/internal/database"
	"entente/server/internal/record"
	"entente/server/internal/relation"
)

const (
	maxContactCampaignCount = 200

	countTotal            = "total"
	countMailed           = "mailed"
	countUnsubscribed     = "unsubscribed"
	countAwaitingFollowUp = "awaitingFollowUp"
)

// ListCampaignMembers serves GET /campaigns/{id}/members.
func (s *Service) ListCampaignMembers(ctx context.Context, request api.ListCampaignMembersRequestObject) (api.ListCampaignMembersResponseObject, error) {
	scope, parameters := s.store.Read(ctx), request.Params
	if _, err := record.Get[Campaign](scope, request.ID); err != nil {
		return nil, err
	}
	matches := queryMembers(scope, request.ID)
	if parameters.Status != nil {
		matches = matches.Where("status = ?", *parameters.Status)
	}
	if parameters.Search != nil {
		matches = relation.Search(matches, *parameters.Search)
	}
	requested, err := record.ParsePageRequest(parameters.Cursor, parameters.Limit)
	if err != nil {
		return nil, err
	}
	if requested.After != nil {
		matches = matches.Where("(contacts.sort_key, contacts.id) > (?, ?)", requested.After.Key, requested.After.ID)
	}
	members, err := loadMembers(orderByName(matches).Limit(requested.Size + 1))
	if err != nil {
		return nil, err
	}
	page := buildPage(members[:min(len(members), requested.Size)])
	if len(members) > requested.Size {
		last := members[requested.Size-1]
		page.NextCursor.Set(record.Cursor{Key: last.SortKey, ID: last.ContactID}.Encode())
	}
	return api.ListCampaignMembers200JSONResponse(page), nil
}

// ListContactCampaigns serves GET /contacts/{id}/campaigns.
func (s *Service) ListContactCampaigns(ctx context.Context, request api.ListContactCampaignsRequestObject) (api.ListContactCampaignsResponseObject, error) {
	scope := s.store.Read(ctx)
	if _, err := record.Get[contact.Contact](scope, request.ID); err != nil {
		return nil, err
	}
	members, err := loadMembers(scope.Table(membersTable).
		Joins("JOIN campaigns ON campaigns.tenant_id = campaign_members.tenant_id AND campaigns.id = campaign_id").
		Where("contact_id = ? AND campaigns.deleted_at IS NULL", request.ID).
		Order("campaigns.start_date DESC, campaigns.created_at DESC").Limit(maxContactCampaignCount))
	return api.ListContactCampaigns200JSONResponse(buildPage(members)), err
}

func buildPage(members []Member) api.CampaignMemberPage {
	return api.CampaignMemberPage{Items: record.ToJSONList(members), NextCursor: nullable.NewNullNullable[string]()}
}

func queryMembers(reader record.Reader, campaignID uuid.UUID) *gorm.DB {
	return reader.GetScope().Table(membersTable).Where("campaign_id = ?", campaignID)
}

func orderByName(matches *gorm.DB) *gorm.DB {
	return matches.Order("contacts.sort_key, contacts.id")
}

// joinContacts includes deleted contacts, whose results still count.
func joinContacts(matches *gorm.DB) *gorm.DB {
	return matches.Joins("JOIN contacts ON contacts.tenant_id = campaign_members.tenant_id AND contacts.id = contact_id")
}

func loadMembers(matches *gorm.DB) ([]Member, error) {
	var members []Member
	err := joinContacts(matches).
		Select("campaign_members.*, trim(contacts.first_name || ' ' || contacts.last_name) AS name, contacts.sort_key").
		Scan(&members).Error
	if err != nil {
		return nil, fmt.Errorf("load campaign members: %w", err)
	}
	return members, nil
}

// updateMembers sets values on the rows that matches selects, and returns their number.
func updateMembers(matches *gorm.DB, values map[string]any) (int64, error) {
	result := matches.Updates(values)
	if result.Error != nil {
		return 0, fmt.Errorf("update campaign members: %w", result.Error)
	}
	return result.RowsAffected, nil
}

// updateCounts stores the member counts on the campaign, through which they reach every phone.
func updateCounts(tx *record.Tx, campaign *Campaign) error {
	counts, skipCounts, err := countMembers(tx, campaign.ID)
	if err != nil {
		return err
	}
	tx.Announce(membersUpdateName)
	if maps.Equal(counts, campaign.Counts) && maps.Equal(skipCounts, campaign.SkipCounts) {
		return nil
	}
	campaign.Counts, campaign.SkipCounts, campaign.SyncTimestamp = counts, skipCounts, tx.Now
	return record.UpdateDerived[Campaign](tx, map[string]any{"counts": counts, "skip_counts": skipCounts}, "id = ?", campaign.ID)
}

// UpdateCountsByID recounts the members of campaigns.
func UpdateCountsByID(tx *record.Tx, campaignIDs ...uuid.UUID) error {
	for _, campaignID := range campaignIDs {
		campaign, err := record.GetWithDeleted[Campaign](tx, campaignID)
		if err != nil {
			return err
		}
		if err := updateCounts(tx, campaign); err != nil {
			return err
		}
	}
	return nil
}

func countMembers(reader record.Reader, campaignID uuid.UUID) (counts, skipCounts database.Map[int], err error) {
	var groups []struct {
		Status                                                     MemberStatus
		StatusReason                                               string
		MemberCount, MailedCount, UnsubscribedCount, FollowUpCount int
	}
	err = queryMembers(reader, campaignID).Select(`
		status, status_reason, count(*) AS member_count, count(*) FILTER (WHERE delivery_status = 'sent') AS mailed_count,
		count(unsubscribed_at) AS unsubscribed_count, count(follow_up_activity_id) AS follow_up_count`).
		Group("status, status_reason").Scan(&groups).Error
	if err != nil {
		return nil, nil, fmt.Errorf("count members of campaign %s: %w", campaignID, err)
	}

	counts = database.Map[int]{countTotal: 0, countMailed: 0, countUnsubscribed: 0, countAwaitingFollowUp: 0}
	for _, status := range []MemberStatus{MemberPending, MemberSent, MemberFailed, MemberSkipped, MemberResponded, MemberDeclined} {
		counts[string(status)] = 0
	}
	skipCounts = database.Map[int]{}
	for _, group := range groups {
		switch group.Status {
		case MemberSending:
			group.Status = MemberPending
		case MemberSkipped:
			skipCounts[group.StatusReason] += group.MemberCount
		case MemberResponded:
			counts[countAwaitingFollowUp] += group.MemberCount - group.FollowUpCount
		default:
		}
		counts[string(group.Status)] += group.MemberCount
		counts[countTotal] += group.MemberCount
		counts[countMailed] += group.MailedCount
		counts[countUnsubscribed] += group.UnsubscribedCount
	}
	return counts, skipCounts, nil
}
