package proposal

import (
	"cmp"
	"fmt"
	"strings"

	"entente/server/internal/apperror"
	"entente/server/internal/document"
	"entente/server/internal/money"
	"entente/server/internal/record"
	"entente/server/internal/sale"
	"entente/server/internal/tenant"
	"entente/server/internal/textnorm"
)

func registerProposals(store *record.Store) {
	record.Register(store, record.Entity[Proposal]{
		Name: "proposals",
		Noun: "proposal",
		Authorize: func(tx *record.Tx, change record.Change[Proposal]) error {
			return sale.AuthorizePart(tx, change.Current.SaleID)
		},
		Validate: validateProposal,
	})
	record.BeforeWrite(store, guardContent)
	record.BeforeWrite(store, refuseDocumentReplacement)
	record.AfterWrite(store, copySubtotalToSale)
}

func validateProposal(tx *record.Tx, change record.Change[Proposal]) error {
	current := change.Current
	if change.Previous != nil && change.Previous.Status != StatusDraft {
		return nil
	}
	proposedSale, err := record.Get[sale.Sale](tx, current.SaleID)
	if err != nil {
		return err
	}
	if proposedSale.Stage.IsClosed() {
		return newSaleClosedError()
	}

	current.Status = cmp.Or(current.Status, StatusDraft)
	current.Currency = cmp.Or(current.Currency, proposedSale.Currency)
	if err := validateContent(current); err != nil {
		return err
	}
	if change.Action == record.ActionUpdate {
		return nil
	}
	return assignVersion(tx, current)
}

func newSaleClosedError() error {
	return apperror.Refused("sale_closed", "This sale is closed. Reopen it to work on its proposal.")
}

func validateContent(current *Proposal) error {
	current.Introduction = strings.TrimSpace(current.Introduction)
	current.Terms = strings.TrimSpace(current.Terms)
	fields := apperror.Fields{}
	for index := range current.Lines {
		line := &current.Lines[index]
		line.Name = textnorm.CollapseSpace(line.Name)
		line.Description = textnorm.CollapseSpace(line.Description)
		fields.Check(line.Name != "", "lines", fmt.Sprintf("Line %d needs a name.", index+1))
		fields.Check(line.Quantity.IsPositive(), "lines", fmt.Sprintf("Line %d needs a quantity above 0.", index+1))
	}

	totals := current.CalculateTotals()
	current.Subtotal, current.Total = totals.Subtotal, totals.Total
	fields.Check(money.IsStorable(totals.Total), "lines", "The total is too large.")
	fields.Check(money.IsCurrency(current.Currency), "currency", "Choose a currency from the list.")
	return fields.Err()
}

// assignVersion makes a new or restored draft the next version for its sale.
func assignVersion(tx *record.Tx, draft *Proposal) error {
	versions, err := record.Find[Proposal](tx, "sale_id = ?", draft.SaleID)
	if err != nil {
		return err
	}
	draft.Version = 1
	for _, earlier := range versions {
		if earlier.Status == StatusDraft {
			return apperror.Refused("draft_exists", "This sale already has a draft proposal. Edit that one instead.")
		}
		draft.Number, draft.Version = earlier.Number, max(draft.Version, earlier.Version+1)
	}
	if draft.Number == "" {
		draft.Number, err = allocateNumber(tx)
	}
	return err
}

// allocateNumber returns the year's next number, such as "2027-0042". Deleted drafts keep theirs,
// since their PDF may have been shared. The tenant's clock lock makes the result unique.
func allocateNumber(tx *record.Tx) (string, error) {
	workspace, err := tenant.GetWorkspace(tx)
	if err != nil {
		return "", err
	}
	prefix := fmt.Sprintf("%d-", workspace.GetDate(tx.Now.Time).Year())
	var lastSequence int
	err = record.QueryWithDeleted[Proposal](tx).Where("number LIKE ?", prefix+"%").
		Select("coalesce(max(CAST(split_part(number, '-', 2) AS integer)), 0)").Scan(&lastSequence).Error
	if err != nil {
		return "", fmt.Errorf("find the last proposal number with prefix %q: %w", prefix, err)
	}
	return fmt.Sprintf("%s%04d", prefix, lastSequence+1), nil
}

// guardContent refuses to edit or delete a frozen version, and discards the outdated PDF of a draft.
func guardContent(tx *record.Tx, change record.Change[Proposal]) error {
	isContentChanged := change.Action == record.ActionDelete ||
		change.HasChanged("currency", "introduction", "terms", "validUntil", "lines")
	switch {
	case change.Previous == nil || !isContentChanged:
		return nil
	case change.Previous.Status != StatusDraft:
		return apperror.Refused("proposal_frozen", "This proposal has been sent and can't change. Make a new version instead.")
	case change.Current.Status == StatusDraft:
		return discardDocument(tx, change.Current)
	default:
		return nil
	}
}

// refuseDocumentReplacement keeps an upload from becoming the PDF that a proposal opens and mails.
func refuseDocumentReplacement(tx *record.Tx, change record.Change[document.Document]) error {
	if change.Previous == nil || change.Previous.Version == change.Current.Version {
		return nil
	}
	isProposal, err := record.Exists[Proposal](tx, "document_id = ?", change.Current.ID)
	if isProposal {
		return apperror.Refused("proposal_frozen", "The PDF of a proposal can't be replaced. Add this file as a new document.")
	}
	return err
}

// copySubtotalToSale gives an open sale the subtotal of its draft or, once the draft is deleted, of
// the version that was sent last.
func copySubtotalToSale(tx *record.Tx, change record.Change[Proposal]) error {
	source := change.Current
	if source.Status != StatusDraft {
		return nil
	}
	proposedSale, err := record.Get[sale.Sale](tx, source.SaleID)
	if err != nil || proposedSale.Stage.IsClosed() {
		return err
	}
	if change.Action == record.ActionDelete {
		source, err = record.FindFirst[Proposal](tx, "sale_id = ? AND status = ?", source.SaleID, StatusSent)
		if err != nil || source == nil {
			return err
		}
	}
	proposedSale.Amount, proposedSale.Currency = source.Subtotal, source.Currency
	return record.Update(tx, proposedSale)
}
