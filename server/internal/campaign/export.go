package campaign

import (
	"context"
	"io"
	"iter"
	"time"

	"github.com/google/uuid"

	"entente/server/internal/api"
	"entente/server/internal/database"
	"entente/server/internal/export"
	"entente/server/internal/job"
	"entente/server/internal/record"
	"entente/server/internal/spreadsheet"
	"entente/server/internal/tenant"
)

const (
	exportJobKind  = "export-campaign"
	exportPageSize = 2000
)

var (
	exportColumns = []spreadsheet.Column{
		{Header: "Name", Type: spreadsheet.TypeText},
		{Header: "E-mail", Type: spreadsheet.TypeText},
		{Header: "Status", Type: spreadsheet.TypeText},
		{Header: "Reason", Type: spreadsheet.TypeText},
		{Header: "Sent", Type: spreadsheet.TypeDateTime},
		{Header: "Answered", Type: spreadsheet.TypeDateTime},
		{Header: "Unsubscribed", Type: spreadsheet.TypeDateTime},
	}
	statusLabels = map[MemberStatus]string{
		MemberPending: "Waiting", MemberSending: "Sending", MemberSent: "Sent", MemberFailed: "Failed",
		MemberSkipped: "Skipped", MemberResponded: "Responded", MemberDeclined: "Declined",
	}
	reasonLabels = map[Reason]string{
		ReasonOptedOut: "Opted out", ReasonNoEmail: "No e-mail address", ReasonAddressBounced: "Address bounced before",
		ReasonContactDeleted: "Contact deleted", ReasonDeferred: "Refused for now", ReasonAddressRefused: "Address refused",
		ReasonMessageRefused: "E-mail refused", ReasonBounced: "Bounced", ReasonDeliveryUnknown: "Delivery unknown",
	}
)

type exportPayload struct {
	CampaignID uuid.UUID          `json:"campaignId"`
	Format     spreadsheet.Format `json:"format"`
}

// ExportCampaignMembers serves POST /campaigns/{id}/export.
func (s *Service) ExportCampaignMembers(ctx context.Context, request api.ExportCampaignMembersRequestObject) (api.ExportCampaignMembersResponseObject, error) {
	response, err := record.WriteOnce(ctx, s.store, func(tx *record.Tx) (api.Job, error) {
		campaign, err := record.Get[Campaign](tx, request.ID)
		if err != nil {
			return api.Job{}, err
		}
		created, err := s.jobs.Enqueue(tx, job.Request{
			Kind:     exportJobKind,
			Payload:  exportPayload{CampaignID: campaign.ID, Format: spreadsheet.Format(request.Body.Format)},
			Title:    "Export of " + campaign.Name,
			IsSilent: true,
		})
		if err != nil {
			return api.Job{}, err
		}
		return created.ToResponse(), nil
	})
	return api.ExportCampaignMembers202JSONResponse(response), err
}

func (s *Service) runExport(ctx context.Context, run *job.Run, payload exportPayload) error {
	scope := s.store.Read(ctx)
	campaign, err := record.Get[Campaign](scope, payload.CampaignID)
	if err != nil {
		return err
	}
	workspace, err := tenant.GetWorkspace(scope)
	if err != nil {
		return err
	}
	sheet := spreadsheet.Sheet{Name: campaign.Name, Columns: exportColumns, Rows: iterateExportRows(scope, campaign.ID, workspace.GetLocation())}
	fileName := export.BuildFileName(campaign.Name, string(payload.Format))
	run.SetResult(fileName+" is ready to share.", nil)
	return run.SaveFile(ctx, fileName, payload.Format.MIMEType(), func(output io.Writer) error {
		return spreadsheet.Write(output, payload.Format, sheet)
	})
}

func iterateExportRows(scope *record.Scope, campaignID uuid.UUID, location *time.Location) iter.Seq2[[]string, error] {
	return func(yield func([]string, error) bool) {
		var last Member
		for {
			members, err := loadMembers(orderByName(queryMembers(scope, campaignID)).
				Where("(contacts.sort_key, contacts.id) > (?, ?)", last.SortKey, last.ContactID).Limit(exportPageSize))
			if err != nil {
				yield(nil, err)
				return
			}
			for _, last = range members {
				if !yield(buildExportRow(last, location), nil) {
					return
				}
			}
			if len(members) < exportPageSize {
				return
			}
		}
	}
}

func buildExportRow(member Member, location *time.Location) []string {
	formatInstant := func(instant *database.Instant) string {
		if instant == nil {
			return ""
		}
		return instant.In(location).Format("2006-01-02 15:04")
	}
	return []string{
		member.Name, member.Email, statusLabels[member.Status], reasonLabels[member.StatusReason],
		formatInstant(member.SentAt), formatInstant(member.RespondedAt), formatInstant(member.UnsubscribedAt),
	}
}
