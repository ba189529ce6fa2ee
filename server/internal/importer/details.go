package importer

import (
	"maps"
	"slices"
	"strings"

	"github.com/google/uuid"

	"entente/server/internal/database"
	"entente/server/internal/importmap"
	"entente/server/internal/principal"
	"entente/server/internal/relation"
	"entente/server/internal/socialprofile"
	"entente/server/internal/textnorm"
	"entente/server/internal/user"
)

const (
	maxEmailLength = 254
	maxNotesLength = 20000
)

// setFields copies each value that the row has to the field of that key.
func setFields(row *rowResult, fields map[string]*string) {
	for key, field := range fields {
		if value := row.Values[key]; value != "" {
			*field = value
		}
	}
}

// applyDetails sets the fields that contacts and organizations share, except for the e-mail address.
// isExported tells that the row is an edited export of this record.
func (b *batch) applyDetails(row *rowResult, details *relation.Details, isExported bool) error {
	setFields(row, map[string]*string{
		"phone": &details.Phone, "address": &details.Address, "postcode": &details.Postcode,
		"city": &details.City, "region": &details.Region, "country": &details.Country,
	})
	// Notes from another system are added to the stored ones, which that system has never seen.
	if notes := row.Values["notes"]; isExported && notes != "" {
		details.Notes = notes
	} else if !strings.Contains(details.Notes, notes) {
		details.Notes = strings.TrimSpace(details.Notes + "\n\n" + notes)
	}
	if len([]rune(details.Notes)) > maxNotesLength {
		return newRowError("Together with the stored notes, the notes are too long.")
	}
	applySocialURLs(row, details)
	b.applyOwner(row, &details.OwnerID)
	return b.applyLabels(row, details)
}

func applySocialURLs(row *rowResult, details *relation.Details) {
	for _, text := range row.Lists["socialUrls"] {
		link, isValid := socialprofile.Parse(text)
		if !isValid {
			row.addWarning("“%s” isn't a web address, so it is left out.", text)
			continue
		}
		socialURLs := database.Map[string]{}
		maps.Copy(socialURLs, details.SocialURLs)
		socialprofile.Add(socialURLs, link)
		details.SocialURLs = socialURLs
	}
}

// applyOwner leaves ownerID unchanged, with a warning, where the row's owner cannot be set. A zero
// ownerID belongs to a new record.
func (b *batch) applyOwner(row *rowResult, ownerID *uuid.UUID) {
	name := row.Values["owner"]
	candidates := b.usersByName[textnorm.Fold(name)]
	mayHandOver := *ownerID == uuid.Nil || *ownerID == b.caller.UserID || b.caller.HasRole(principal.RoleAdmin, principal.RoleManager)
	switch {
	case name == "" || slices.ContainsFunc(candidates, func(candidate *user.User) bool { return candidate.ID == *ownerID }):
	case len(candidates) == 0:
		row.addWarning("“%s” isn't an active colleague, so that owner is left out.", name)
	case len(candidates) > 1:
		row.addWarning("Several colleagues are called “%s”, so that owner is left out. Use their e-mail address.", name)
	case !mayHandOver:
		row.addWarning("Only the owner, a sales lead or an administrator can change an owner, so it stays as it is.")
	case b.entity == importmap.EntitySale && candidates[0].Role == principal.RoleMarketing:
		row.addWarning("%s works in marketing and can't own sales, so that owner is left out.", candidates[0].Name)
	default:
		*ownerID = candidates[0].ID
	}
}

func checkEmails(row *rowResult) error {
	for _, email := range append([]string{row.Values["email"]}, row.Lists["otherEmails"]...) {
		if email != "" && (!textnorm.IsValidEmail(email) || len(email) > maxEmailLength) {
			return newRowError("“%s” isn't a valid e-mail address.", email)
		}
	}
	return nil
}

func parseDateValue(row *rowResult, key string) *database.Date {
	date, err := database.ParseDate(row.Values[key])
	if err != nil {
		// The mapper has validated every date, so the row has none for key.
		return nil
	}
	return &date
}
