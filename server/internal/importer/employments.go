package importer

import (
	"cmp"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"entente/server/internal/contact"
	"entente/server/internal/database"
	"entente/server/internal/employment"
	"entente/server/internal/organization"
	"entente/server/internal/record"
)

// employmentChange is an employment as stored, or nil, and as the rows leave it.
type employmentChange struct {
	previous *employment.Employment
	current  employment.Employment
}

// employmentSet collects the employments of a batch in memory, because they can be written only
// after their contacts and organizations.
type employmentSet struct {
	*batch
	byContactID map[uuid.UUID][]*employmentChange
}

func (b *batch) loadEmployments(contactIDs []uuid.UUID) (*employmentSet, error) {
	stored, err := record.Find[employment.Employment](b.reader, "contact_id = ANY(?)", database.UUIDArray(contactIDs))
	if err != nil {
		return nil, err
	}
	set := &employmentSet{batch: b, byContactID: map[uuid.UUID][]*employmentChange{}}
	for index, each := range stored {
		set.byContactID[each.ContactID] = append(set.byContactID[each.ContactID], &employmentChange{&stored[index], each})
	}
	return set, nil
}

func (set *employmentSet) has(contactID, organizationID uuid.UUID) bool {
	return slices.ContainsFunc(set.byContactID[contactID], func(change *employmentChange) bool {
		return change.current.OrganizationID == organizationID
	})
}

// checkRow refuses a row before anything of it is queued. exported is the contact whose id it has.
func (set *employmentSet) checkRow(row *rowResult, exported *contact.Contact) error {
	startDate, endDate := parseDateValue(row, "startDate"), parseDateValue(row, "endDate")
	if isBefore(endDate, startDate) {
		return newRowError("The end date can't be before the start date.")
	}
	if exported == nil {
		return nil
	}
	// The exported version of a contact covers its employments.
	for _, change := range set.byContactID[exported.ID] {
		if err := checkVersion(row, change.current.UpdatedAt.Time); err != nil {
			return err
		}
	}
	return nil
}

func (set *employmentSet) applyRow(row *rowResult, contactID, organizationID uuid.UUID) {
	startDate, endDate := parseDateValue(row, "startDate"), parseDateValue(row, "endDate")
	change := set.findMatch(row, contactID, organizationID)
	if change == nil {
		change = &employmentChange{current: employment.Employment{ContactID: contactID, OrganizationID: organizationID, EndDate: endDate}}
		hasPrimary := slices.ContainsFunc(set.byContactID[contactID], func(other *employmentChange) bool { return other.current.IsPrimary })
		change.current.IsPrimary = !hasPrimary && !change.current.IsPastOn(set.today)
		set.byContactID[contactID] = append(set.byContactID[contactID], change)
	}
	change.current.RoleTitle = cmp.Or(row.Values["roleTitle"], change.current.RoleTitle)

	startDate, endDate = cmp.Or(startDate, change.current.StartDate), cmp.Or(endDate, change.current.EndDate)
	if isBefore(endDate, startDate) {
		row.addWarning("The employment would end before it starts, so its dates stay as they are.")
		return
	}
	change.current.StartDate, change.current.EndDate = startDate, endDate
}

// findMatch returns the employment at the organization that the row describes best, or nil when the
// row describes another period there.
func (set *employmentSet) findMatch(row *rowResult, contactID, organizationID uuid.UUID) *employmentChange {
	startDate, endDate := parseDateValue(row, "startDate"), parseDateValue(row, "endDate")
	var bestChange *employmentChange
	bestScore := 0
	for _, change := range set.byContactID[contactID] {
		candidate := &change.current
		if candidate.OrganizationID != organizationID || isBefore(endDate, candidate.StartDate) || isBefore(candidate.EndDate, startDate) {
			continue
		}
		// In rising order of weight, the properties that tell employments at one organization apart.
		score := 1
		for index, isMet := range []bool{
			candidate.IsPrimary,
			candidate.RoleTitle == row.Values["roleTitle"],
			!candidate.IsPastOn(set.today),
			startDate != nil && candidate.StartDate != nil && startDate.Equal(candidate.StartDate.Time),
		} {
			if isMet {
				score += 1 << index
			}
		}
		if score > bestScore {
			bestChange, bestScore = change, score
		}
	}
	return bestChange
}

// isBefore reports whether both dates are known and endDate precedes startDate.
func isBefore(endDate, startDate *database.Date) bool {
	return endDate != nil && startDate != nil && endDate.Before(startDate.Time)
}

func (set *employmentSet) write() error {
	if set.tx == nil {
		return nil
	}
	var organizationIDs []uuid.UUID
	for _, changes := range set.byContactID {
		for _, change := range changes {
			organizationIDs = append(organizationIDs, change.current.OrganizationID)
		}
	}
	if err := record.PreloadReferences[organization.Organization](set.tx, organizationIDs); err != nil {
		return err
	}
	writes := record.NewBatch[employment.Employment](set.tx)
	for contactID, changes := range set.byContactID {
		for _, change := range changes {
			var err error
			if change.previous == nil {
				err = writes.Create(&change.current)
			} else if change.current != *change.previous {
				err = writes.Update(change.previous, &change.current)
			}
			if err != nil {
				return fmt.Errorf("queue employment of contact %s: %w", contactID, err)
			}
		}
	}
	return writes.Flush()
}
