package employment

import (
	"github.com/google/uuid"

	"entente/server/internal/apperror"
	"entente/server/internal/contact"
	"entente/server/internal/organization"
	"entente/server/internal/record"
	"entente/server/internal/tenant"
	"entente/server/internal/textnorm"
)

// hasLiveParents is the condition under which a hidden employment comes back.
const hasLiveParents = `
	EXISTS (SELECT FROM contacts WHERE contacts.tenant_id = employments.tenant_id
		AND contacts.id = employments.contact_id AND contacts.deleted_at IS NULL)
	AND EXISTS (SELECT FROM organizations WHERE organizations.tenant_id = employments.tenant_id
		AND organizations.id = employments.organization_id AND organizations.deleted_at IS NULL)`

// Register adds the employments entity to store.
func Register(store *record.Store) {
	record.Register(store, record.Entity[Employment]{
		Name:      "employments",
		Noun:      "employment",
		Authorize: record.AuthorizeShared[Employment],
		Validate:  validate,
	})
	record.AfterWrite(store, demoteOtherPrimaries)
	record.AfterWrite(store, func(tx *record.Tx, change record.Change[contact.Contact]) error {
		return cascadeToEmployments(tx, change.Action, "contact_id = ?", change.Current.ID)
	})
	record.AfterWrite(store, func(tx *record.Tx, change record.Change[organization.Organization]) error {
		return cascadeToEmployments(tx, change.Action, "organization_id = ?", change.Current.ID)
	})
}

func validate(tx *record.Tx, change record.Change[Employment]) error {
	employment := change.Current
	employment.RoleTitle = textnorm.CollapseSpace(employment.RoleTitle)
	if employment.StartDate != nil && employment.EndDate != nil && employment.EndDate.Before(employment.StartDate.Time) {
		return apperror.InvalidField("endDate", "The end date can't be before the start date.")
	}
	if change.Action == record.ActionRestore || change.HasChanged("contactId", "organizationId") {
		if err := record.RequireReference[contact.Contact](tx, "contactId", employment.ContactID); err != nil {
			return err
		}
		if err := record.RequireReference[organization.Organization](tx, "organizationId", employment.OrganizationID); err != nil {
			return err
		}
	}
	if employment.IsPrimary && employment.EndDate != nil {
		workspace, err := tenant.GetWorkspace(tx)
		if err != nil {
			return err
		}
		employment.IsPrimary = !employment.IsPastOn(workspace.GetDate(tx.Now.Time))
	}
	return nil
}

// demoteOtherPrimaries includes deleted employments, so that none comes back as a second primary.
// Whoever creates employments in a Batch makes one primary only if its contact has none.
func demoteOtherPrimaries(tx *record.Tx, change record.Change[Employment]) error {
	employment := change.Current
	isBulkCreation := change.IsBulk && change.Action == record.ActionCreate
	if !employment.IsPrimary || !change.HasChanged("isPrimary", "contactId") || isBulkCreation {
		return nil
	}
	return record.UpdateDerived[Employment](tx, map[string]any{"is_primary": false},
		"contact_id = ? AND is_primary AND id <> ?", employment.ContactID, employment.ID)
}

// cascadeToEmployments hides the employments of a deleted record, and restores them with it.
func cascadeToEmployments(tx *record.Tx, action record.Action, parentCondition string, parentID uuid.UUID) error {
	switch action {
	case record.ActionDelete:
		return record.DeleteWithParent[Employment](tx, parentCondition, parentID)
	case record.ActionRestore:
		return record.RestoreWithParent[Employment](tx, parentCondition+" AND "+hasLiveParents, parentID)
	default:
		return nil
	}
}
