package importer

import (
	"fmt"
	"net/url"
	"slices"
	"strings"

	"github.com/google/uuid"

	"entente/server/internal/contact"
	"entente/server/internal/database"
	"entente/server/internal/record"
	"entente/server/internal/textnorm"
)

// otherNetwork is the key in socialUrls of an address that is on no known network.
const otherNetwork = "website"

var networksByDomain = map[string]string{
	"linkedin.com": "linkedin", "x.com": "x", "twitter.com": "x", "facebook.com": "facebook", "instagram.com": "instagram",
	"bsky.app": "bluesky", "youtube.com": "youtube", "github.com": "github", "xing.com": "xing",
}

// identifyProfile returns the network of address, and a key that is equal for every spelling of one
// person's profile. The key is empty for a page that several people can share.
func identifyProfile(address string) (network, profileKey string) {
	normalized, _ := textnorm.NormalizeURL(address)
	parsed, err := url.Parse(strings.ToLower(normalized))
	if err != nil {
		return otherNetwork, ""
	}
	hostLabels := strings.Split(parsed.Hostname(), ".")
	network = networksByDomain[strings.Join(hostLabels[max(len(hostLabels)-2, 0):], ".")]
	path := strings.Trim(parsed.Path, "/")
	switch {
	case network == "" && strings.HasPrefix(path, "@"):
		return "mastodon", parsed.Hostname() + "/" + path
	case network == "":
		return otherNetwork, ""
	case path == "" || network == "linkedin" && !strings.HasPrefix(path, "in/"):
		return network, ""
	default:
		// Facebook identifies a profile without a user name by this parameter.
		return network, network + "/" + path + "?" + parsed.Query().Get("id")
	}
}

func listProfileKeys(addresses []string) []string {
	var keys []string
	for _, address := range addresses {
		if _, key := identifyProfile(address); key != "" {
			keys = append(keys, key)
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
			_, key := identifyProfile(address)
			b.contactIDsByProfile[key] = profile.ID
		}
	}
	return nil
}
