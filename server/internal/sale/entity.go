package sale

import (
	"strings"

	"gorm.io/gorm"

	"entente/server/internal/activity"
	"entente/server/internal/apperror"
	"entente/server/internal/contact"
	"entente/server/internal/money"
	"entente/server/internal/organization"
	"entente/server/internal/principal"
	"entente/server/internal/record"
	"entente/server/internal/relation"
	"entente/server/internal/tenant"
	"entente/server/internal/textnorm"
	"entente/server/internal/user"
)

const (
	// ValidityDays is how long a proposal is valid unless it says otherwise.
	ValidityDays       = 30
	defaultDaysToClose = 30
	defaultProbability = 10
)

// Register adds the package's entities to store, and their rules on other entities.
func Register(store *record.Store) {
	record.Register(store, record.Entity[Sale]{
		Name:      "sales",
		Noun:      "sale",
		New:       func(*record.Tx) Sale { return Sale{Probability: defaultProbability} },
		Authorize: authorizeSale,
		Validate:  validateSale,
		Search:    searchSales,

		HandoverCondition: "closed_at IS NULL",
	})
	registerParticipants(store)
	registerLostReasons(store)
	registerExchangeRates(store)
	registerTargets(store)

	record.BeforeWrite(store, refuseDeletionWithOpenSales)
	record.BeforeWrite(store, func(tx *record.Tx, change record.Change[activity.Activity]) error {
		return record.CheckReference[Sale](tx, change, "saleId")
	})
}

// RequireEditor returns a 403 unless the caller may edit stored.
func RequireEditor(caller principal.Principal, stored *Sale) error {
	if caller.HasRole(principal.RoleSales) && stored.OwnerID != caller.UserID {
		return apperror.Forbidden("Only the owner, a sales lead or an administrator can change this sale.")
	}
	return caller.RequireRole(principal.RoleAdmin, principal.RoleManager, principal.RoleSales)
}

func authorizeSale(tx *record.Tx, change record.Change[Sale]) error {
	if change.Action == record.ActionCreate {
		return tx.Principal.RequireRole(principal.RoleAdmin, principal.RoleManager, principal.RoleSales)
	}
	if err := record.AuthorizeShared(tx, change); err != nil {
		return err
	}
	return RequireEditor(tx.Principal, change.Previous)
}

func validateSale(tx *record.Tx, change record.Change[Sale]) error {
	current := change.Current
	if err := applyDefaults(tx, change); err != nil {
		return err
	}
	current.Title = textnorm.CollapseSpace(current.Title)
	current.LostReason = strings.TrimSpace(current.LostReason)
	current.SortKey = textnorm.Fold(current.Title)
	current.Amount = money.Round(current.Amount, current.Currency)
	current.FractionDigits = money.GetFractionDigits(current.Currency)

	fields := apperror.Fields{}
	fields.Check(current.Title != "", "title", "Enter a title.")
	fields.Check(money.IsCurrency(current.Currency), "currency", "Choose a currency from the list.")
	fields.Check(money.IsStorable(current.Amount), "amount", "Enter an amount from 0 to 999,999,999,999.")
	fields.Check(current.Probability >= 0 && current.Probability <= 100, "probability", "Enter a whole number from 0 to 100.")
	fields.Check(current.Stage.isValid(), "stage", "Choose a stage from the list.")
	if err := fields.Err(); err != nil {
		return err
	}

	if change.Previous == nil {
		applyInitialStage(current, tx.Now)
	} else {
		applyStageChange(change.Previous, current, tx.Now)
		updateAmountHistory(change.Previous, current, tx.Now)
	}
	if err := checkSaleReferences(tx, change); err != nil {
		return err
	}
	return updateFrozenRate(tx, change)
}

func applyDefaults(tx *record.Tx, change record.Change[Sale]) error {
	current := change.Current
	if current.Stage == "" {
		current.Stage = StageLead
	}
	hasOwnValidity := current.ValidUntil != nil && change.HasChanged("validUntil")
	needsValidity := current.ProposalSentAt != nil && change.HasChanged("proposalSentAt") && !hasOwnValidity
	if current.Currency != "" && !current.ExpectedClose.IsZero() && !needsValidity {
		return nil
	}

	workspace, err := tenant.GetWorkspace(tx)
	if err != nil {
		return err
	}
	if current.Currency == "" {
		current.Currency = workspace.Currency
	}
	if current.ExpectedClose.IsZero() {
		current.ExpectedClose = workspace.GetDate(tx.Now.Time).AddDays(defaultDaysToClose)
	}
	if needsValidity {
		current.ValidUntil = new(workspace.GetDate(current.ProposalSentAt.Time).AddDays(ValidityDays))
	}
	return nil
}

func checkSaleReferences(tx *record.Tx, change record.Change[Sale]) error {
	current := change.Current
	// A closed sale may outlive its organization; an open one may not.
	isReopened := change.Previous != nil && change.Previous.Stage.IsClosed() && !current.Stage.IsClosed()
	if change.HasChanged("organizationId") || isReopened || change.Action == record.ActionRestore {
		if err := record.RequireReference[organization.Organization](tx, "organizationId", current.OrganizationID); err != nil {
			return err
		}
	}
	if err := record.CheckReference[contact.Contact](tx, change, "contactId"); err != nil {
		return err
	}
	if tx.IsPrivileged() || current.OwnerID == tx.Principal.UserID || !change.HasChanged("ownerId") {
		return nil
	}
	owner, err := record.Get[user.User](tx, current.OwnerID)
	if err == nil && owner.Role == principal.RoleMarketing {
		return apperror.InvalidField("ownerId", owner.Name+" works in marketing and can't edit sales.")
	}
	return err
}

func searchSales(query *gorm.DB, text string) *gorm.DB {
	for _, word := range strings.Fields(textnorm.Fold(text)) {
		query = query.Where("sort_key LIKE ?", relation.BuildContainsPattern(word))
	}
	return query
}

func refuseDeletionWithOpenSales(tx *record.Tx, change record.Change[organization.Organization]) error {
	if change.Action != record.ActionDelete {
		return nil
	}
	hasOpenSales, err := record.Exists[Sale](tx, "organization_id = ? AND closed_at IS NULL", change.Current.ID)
	if hasOpenSales {
		return apperror.Refused("has_open_sales", "This organization has open sales. Close or delete them first.")
	}
	return err
}
