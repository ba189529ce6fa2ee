package organization

import (
	"entente/server/internal/apperror"
	"entente/server/internal/label"
	"entente/server/internal/principal"
	"entente/server/internal/record"
	"entente/server/internal/relation"
	"entente/server/internal/textnorm"
)

// Register adds the organizations entity to store.
func Register(store *record.Store) {
	record.Register(store, record.Entity[Organization]{
		Name:      "organizations",
		Noun:      "organization",
		Authorize: authorize,
		Validate:  validate,
		Search:    relation.Search,
		Filter:    relation.FilterOrganizations,
	})
	record.BeforeWrite(store, refuseDeletingParent)
}

func authorize(tx *record.Tx, change record.Change[Organization]) error {
	changesParent := change.HasChanged("parentId") && (change.Previous != nil || change.Current.ParentID != nil)
	if changesParent && !tx.Principal.HasRole(principal.RoleAdmin) {
		return apperror.Forbidden("Only an administrator can change the concern structure.")
	}
	return record.AuthorizeShared(tx, change)
}

func validate(tx *record.Tx, change record.Change[Organization]) error {
	if err := normalize(change.Current); err != nil {
		return err
	}
	if err := record.CheckReference[label.Label](tx, change, "labels"); err != nil {
		return err
	}
	return validateParent(tx, change)
}

func normalize(organization *Organization) error {
	fields := apperror.Fields{}
	organization.Normalize(fields)
	organization.Name = textnorm.CollapseSpace(organization.Name)
	organization.RegNo = textnorm.CollapseSpace(organization.RegNo)
	website, isValidWebsite := textnorm.NormalizeURL(organization.Website)
	organization.Website = website
	fields.Check(organization.Name != "", "name", "Enter a name.")
	fields.Check(isValidWebsite, "website", relation.MessageInvalidURL)

	organization.SortKey = textnorm.Fold(organization.Name)
	searchedTexts := []string{organization.Name, organization.City, organization.Email, organization.RegNo}
	organization.SearchText = relation.BuildSearchText(searchedTexts, organization.Phone)
	return fields.Err()
}
