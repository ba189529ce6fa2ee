package campaign

import (
	"context"
	"strings"

	"github.com/google/uuid"

	"entente/server/internal/apperror"
	"entente/server/internal/config"
	"entente/server/internal/job"
	"entente/server/internal/mailer"
	"entente/server/internal/principal"
	"entente/server/internal/query"
	"entente/server/internal/record"
	"entente/server/internal/signing"
	"entente/server/internal/template"
	"entente/server/internal/tenant"
)

// Dependencies holds what a Service needs.
type Dependencies struct {
	Config config.Config
	Store  *record.Store
	Mailer *mailer.Mailer
	Jobs   *job.Runner
}

// Service runs mailings and serves /campaigns and /unsubscribe.
type Service struct {
	store          *record.Store
	mailer         *mailer.Mailer
	jobs           *job.Runner
	publicURL      string
	unsubscribeKey signing.Key
}

// NewService registers the campaigns entity, its rules and its jobs.
func NewService(dependencies Dependencies) *Service {
	service := &Service{
		store:          dependencies.Store,
		mailer:         dependencies.Mailer,
		jobs:           dependencies.Jobs,
		publicURL:      dependencies.Config.PublicURL,
		unsubscribeKey: signing.DeriveKey([]byte(dependencies.Config.SecretKey), "unsubscribe"),
	}
	record.Register(service.store, record.Entity[Campaign]{
		Name: "campaigns",
		Noun: "campaign",
		New: func(*record.Tx) Campaign {
			return Campaign{Status: StatusDraft, MailingStatus: MailingNone}
		},
		Authorize: authorize,
		Validate:  validate,
	})
	record.BeforeWrite(service.store, pauseWhenEnded)
	record.AfterWrite(service.store, refreshChangedAudience)
	record.AfterWrite(service.store, applyArchivedAnswer)
	record.BeforeWrite(service.store, inheritAddressOptOut)
	record.AfterWrite(service.store, liftAddressOptOut)
	job.Register(service.jobs, job.Kind[batchPayload]{
		Name: batchJobKind, Run: service.runBatch, MaxAttempts: maxBatchAttemptCount, OnFailure: service.pauseAfterError,
	})
	job.Register(service.jobs, job.Kind[exportPayload]{Name: exportJobKind, Run: service.runExport})
	return service
}

func requireCampaignRole(caller principal.Principal) error {
	if !caller.HasRole(principal.RoleAdmin, principal.RoleManager, principal.RoleMarketing) {
		return apperror.Forbidden("Only marketing, a sales lead or an administrator can run campaigns.")
	}
	return nil
}

func authorize(tx *record.Tx, change record.Change[Campaign]) error {
	if err := requireCampaignRole(tx.Principal); err != nil {
		return err
	}
	return record.AuthorizeShared(tx, change)
}

func validate(tx *record.Tx, change record.Change[Campaign]) error {
	campaign := change.Current
	campaign.Name = strings.TrimSpace(campaign.Name)
	if campaign.StartDate.IsZero() {
		workspace, err := tenant.GetWorkspace(tx)
		if err != nil {
			return err
		}
		campaign.StartDate = workspace.GetDate(tx.Now.Time)
	}

	fields := apperror.Fields{}
	fields.Check(campaign.Name != "", "name", "Enter a name.")
	fields.Check(campaign.EndDate == nil || !campaign.EndDate.Before(campaign.StartDate.Time),
		"endDate", "The end date can't be before the start date.")
	if campaign.isLaunched() {
		fields.Check(campaign.Status != StatusDraft, "status", "A launched campaign can't become a draft again.")
		fields.Check(!change.HasChanged("queryId"), "queryId", "The members were fixed at launch.")
		fields.Check(!change.HasChanged("templateId"), "templateId", "The e-mail was fixed at launch.")
	}
	if err := fields.Err(); err != nil {
		return err
	}
	if err := record.CheckReference[query.Query](tx, change, "queryId"); err != nil {
		return err
	}
	return checkTemplate(tx, change)
}

func checkTemplate(tx *record.Tx, change record.Change[Campaign]) error {
	templateID := change.Current.TemplateID
	if templateID == nil || !change.HasChanged("templateId") {
		return nil
	}
	isEmail, err := record.Exists[template.Template](tx, "id = ? AND kind = ?", *templateID, template.KindEmail)
	if err == nil && !isEmail {
		return apperror.InvalidField("templateId", "Choose an e-mail template.")
	}
	return err
}

// pauseWhenEnded stops the mailing of a campaign that is closed or deleted.
func pauseWhenEnded(_ *record.Tx, change record.Change[Campaign]) error {
	if change.Action == record.ActionDelete || change.Current.Status == StatusClosed {
		change.Current.pause(PausedByUser)
	}
	return nil
}

// changeCampaign runs a request's change of a campaign or its members, and returns the campaign
// with its new counts.
func (s *Service) changeCampaign(ctx context.Context, id uuid.UUID, change func(*record.Tx, *Campaign) error) (record.JSON, error) {
	if err := requireCampaignRole(principal.FromContext(ctx)); err != nil {
		return record.JSON{}, err
	}
	return record.WriteOnce(ctx, s.store, func(tx *record.Tx) (record.JSON, error) {
		campaign, err := record.Get[Campaign](tx, id)
		if err != nil {
			return record.JSON{}, err
		}
		if err := change(tx, campaign); err != nil {
			return record.JSON{}, err
		}
		if err := record.Update(tx, campaign); err != nil {
			return record.JSON{}, err
		}
		return record.ToJSON(campaign), updateCounts(tx, campaign)
	})
}
