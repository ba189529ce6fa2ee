package proposal

import (
	"cmp"

	"github.com/google/uuid"

	"entente/server/internal/apperror"
	"entente/server/internal/database"
	"entente/server/internal/document"
	"entente/server/internal/job"
	"entente/server/internal/record"
	"entente/server/internal/sale"
	"entente/server/internal/tenant"
)

const defaultFollowUpDays = 7

// Service sends, accepts and renders proposals.
type Service struct {
	store     *record.Store
	runner    *job.Runner
	documents *document.Service
}

// NewService adds the package's entities to store and its jobs to runner.
func NewService(store *record.Store, runner *job.Runner, documents *document.Service) *Service {
	service := &Service{store: store, runner: runner, documents: documents}
	registerProducts(store)
	registerProposals(store)
	service.registerJobs()
	return service
}

// sendOptions overrides the dates that freezeDraft sets; each is optional.
type sendOptions struct {
	SentAt       *database.Instant
	ValidUntil   *database.Date
	FollowUpDate *database.Date
}

// markSent freezes the draft id and starts the job that stores its PDF. A version that is already
// frozen stays as it is.
func (s *Service) markSent(tx *record.Tx, id uuid.UUID, options sendOptions) error {
	draft, proposedSale, err := loadForEditor(tx, id)
	if err != nil || draft.Status != StatusDraft {
		return err
	}
	if err := discardDocument(tx, draft); err != nil {
		return err
	}
	if err := freezeDraft(tx, draft, proposedSale, options); err != nil {
		return err
	}
	_, err = s.enqueueStorage(tx, draft)
	return err
}

// MarkSentByDocument freezes the draft whose PDF is the document documentID, which has been mailed.
// It does nothing for any other document, or when the draft cannot be sent: the mail has already
// left, so a refusal would help no one.
func MarkSentByDocument(tx *record.Tx, documentID uuid.UUID) error {
	draft, err := record.FindFirst[Proposal](tx, "document_id = ? AND status = ?", documentID, StatusDraft)
	if err != nil || draft == nil {
		return err
	}
	proposedSale, err := record.FindFirst[sale.Sale](tx, "id = ? AND closed_at IS NULL", draft.SaleID)
	if err != nil || proposedSale == nil {
		return err
	}
	mailed, err := record.GetWithDeleted[document.Document](tx, documentID)
	if err != nil {
		return err
	}
	workspace, err := tenant.GetWorkspace(tx)
	if err != nil {
		return err
	}

	// The validity is the one that the PDF shows.
	validUntil := cmp.Or(draft.ValidUntil, new(workspace.GetDate(mailed.CreatedAt.Time).AddDays(sale.ValidityDays)))
	isEditor := sale.RequireEditor(tx.Principal, proposedSale) == nil
	if !isEditor || validUntil.Before(workspace.GetDate(tx.Now.Time).Time) {
		return nil
	}
	return freezeDraft(tx, draft, proposedSale, sendOptions{ValidUntil: validUntil})
}

// refuseExpiredDraft keeps a draft that MarkSentByDocument would not freeze from being mailed.
func refuseExpiredDraft(tx *record.Tx, version *Proposal) error {
	if version.Status != StatusDraft || version.ValidUntil == nil {
		return nil
	}
	workspace, err := tenant.GetWorkspace(tx)
	if err == nil && version.ValidUntil.Before(workspace.GetDate(tx.Now.Time).Time) {
		return newExpiredError()
	}
	return err
}

func newExpiredError() error {
	return apperror.Refused("proposal_expired", "This proposal would already have expired. Choose a later date.")
}

// freezeDraft supersedes earlier versions, moves a lead to the proposal stage and plans the follow-up.
func freezeDraft(tx *record.Tx, draft *Proposal, proposedSale *sale.Sale, options sendOptions) error {
	workspace, err := tenant.GetWorkspace(tx)
	if err != nil {
		return err
	}
	sentAt := cmp.Or(options.SentAt, new(tx.Now))
	sentOn := workspace.GetDate(sentAt.Time)
	validUntil := cmp.Or(options.ValidUntil, draft.ValidUntil, new(sentOn.AddDays(sale.ValidityDays)))
	if validUntil.Before(sentOn.Time) {
		return newExpiredError()
	}

	if err := supersedeVersions(tx, draft.SaleID); err != nil {
		return err
	}
	draft.Status, draft.SentAt, draft.ValidUntil = StatusSent, sentAt, validUntil
	if err := record.Update(tx, draft); err != nil {
		return err
	}

	proposedSale.Amount, proposedSale.Currency = draft.Subtotal, draft.Currency
	proposedSale.ProposalSentAt, proposedSale.ValidUntil = sentAt, validUntil
	proposedSale.FollowUpDate = cmp.Or(options.FollowUpDate, new(sentOn.AddDays(defaultFollowUpDays)))
	proposedSale.AdvanceToProposal(*sentAt)
	return record.Update(tx, proposedSale)
}

func supersedeVersions(tx *record.Tx, saleID uuid.UUID) error {
	versions, err := record.Find[Proposal](tx, "sale_id = ? AND status IN (?, ?)", saleID, StatusSent, StatusAccepted)
	if err != nil {
		return err
	}
	for _, version := range versions {
		version.Status = StatusSuperseded
		if err := record.Update(tx, &version); err != nil {
			return err
		}
	}
	return nil
}

// accept marks the sent version id as accepted, and its sale as won for that version's subtotal.
// It never changes the result of a closed sale, which a request from an offline phone may find.
func accept(tx *record.Tx, id uuid.UUID, closedAt *database.Instant) error {
	version, proposedSale, err := loadForEditor(tx, id)
	if err != nil {
		return err
	}
	if version.Status == StatusDraft || version.Status == StatusSuperseded {
		return apperror.Refused("proposal_not_sent", "Only the version that was sent last can be accepted.")
	}
	if version.Status == StatusAccepted && proposedSale.Stage == sale.StageWon {
		return nil
	}
	if proposedSale.Stage.IsClosed() {
		return newSaleClosedError()
	}
	version.Status = StatusAccepted
	if err := record.Update(tx, version); err != nil {
		return err
	}
	proposedSale.Amount, proposedSale.Currency = version.Subtotal, version.Currency
	proposedSale.Stage, proposedSale.ClosedAt = sale.StageWon, cmp.Or(closedAt, new(tx.Now))
	return record.Update(tx, proposedSale)
}

func loadForEditor(tx *record.Tx, id uuid.UUID) (*Proposal, *sale.Sale, error) {
	version, err := record.Get[Proposal](tx, id)
	if err != nil {
		return nil, nil, err
	}
	proposedSale, err := record.Get[sale.Sale](tx, version.SaleID)
	if err != nil {
		return nil, nil, err
	}
	return version, proposedSale, sale.RequireEditor(tx.Principal, proposedSale)
}
