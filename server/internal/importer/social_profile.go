package importer

import (
	"fmt"
	"slices"

	"github.com/google/uuid"

	"entente/server/internal/contact"
	"entente/server/internal/database"
	"entente/server/internal/record"
	"entente/server/internal/socialprofile"
)

// listProfileKeys returns the canonical URL of each address that identifies one person.
func listProfileKeys(addresses []string) []string {
	var keys []string
	for _, address := range addresses {
		if link, _ := socialprofile.Parse(address); link.IsPersonal() {
			keys = append(keys, link.URL)
		}
	}
	return keys
}

// findContactIDsByProfile returns the contacts that have one of the social profiles in rows.
func (b *batch) findContactIDsByProfile(rows []*rowResult) ([]uuid.UUID, error) {
	var keys []string
	for _, row := range rows {
		keys = append(keys, listProfileKeys(row.Lists["socialUrls"])...)
	}
	if len(keys) > 0 && b.contactIDsByProfile == nil {
		if err := b.loadProfiles(); err != nil {
			return nil, err
		}
	}
	ids := make([]uuid.UUID, len(keys))
	for index, key := range keys {
		ids[index] = b.contactIDsByProfile[key]
	}
	return slices.DeleteFunc(ids, func(id uuid.UUID) bool { return id == uuid.Nil }), nil
}

func (b *batch) loadProfiles() error {
	var profiles []struct {
		ID         uuid.UUID
		SocialURLs database.Map[string] `gorm:"column:social_urls"`
	}
	if err := record.Query[contact.Contact](b.reader).Select("id, social_urls").Where("social_urls <> '{}'").Scan(&profiles).Error; err != nil {
		return fmt.Errorf("load social profiles of contacts: %w", err)
	}
	b.contactIDsByProfile = map[string]uuid.UUID{}
	for _, profile := range profiles {
		for _, address := range profile.SocialURLs {
			b.contactIDsByProfile[address] = profile.ID
		}
	}
	return nil
}
