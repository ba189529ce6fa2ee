package correspondence

import (
	"fmt"
	"net/url"
	"slices"
	"strings"
	"unicode"

	"gorm.io/gorm"

	"entente/server/internal/database"
	"entente/server/internal/textnorm"
)

const (
	// sortKeyEpochMillis lies in the year 5138, later than any item.
	sortKeyEpochMillis  = 100_000_000_000_000
	maxIndexedBodyBytes = 32 << 10
)

// splitWords returns the distinct folded words of text. A word holds no LIKE wildcard.
func splitWords(text string) []string {
	return database.Deduplicate(strings.FieldsFunc(textnorm.Fold(text), func(character rune) bool {
		return !unicode.IsLetter(character) && !unicode.IsDigit(character)
	}))
}

func buildSearchText(item *Correspondence) string {
	if item.Kind == KindBulk {
		return ""
	}
	parts := slices.Concat([]string{item.Subject, item.FromName, item.FromEmail}, item.ToEmails, item.CcEmails)
	for _, attachment := range item.Attachments {
		parts = append(parts, attachment.Name)
	}
	parts = append(parts, item.Body[:min(len(item.Body), maxIndexedBodyBytes)])
	return strings.Join(splitWords(strings.Join(parts, " ")), " ")
}

// buildSortKey counts down with time, because a search is ordered by ascending sort key.
func buildSortKey(sentAt database.Instant) string {
	return fmt.Sprintf("%015d", sortKeyEpochMillis-sentAt.UnixMilli())
}

// searchItems selects the one-to-one items that contain every word of text.
func searchItems(query *gorm.DB, text string) *gorm.DB {
	words := splitWords(text)
	if len(words) == 0 {
		return query.Where("false")
	}
	for _, word := range words {
		query = query.Where("search_text LIKE ?", "%"+word+"%")
	}
	return query.Omit(largeColumns...).Where("kind <> 'bulk' AND status <> 'dismissed'")
}

func filterList(query *gorm.DB, parameters url.Values) (*gorm.DB, error) {
	if contactID := parameters.Get("bulkContactId"); contactID != "" {
		query = query.Where("kind = 'bulk' AND contact_ids @> ?", database.List[string]{strings.ToLower(contactID)})
	}
	if parameters.Has("updatedSince") || parameters.Has("search") {
		return query.Omit(largeColumns...), nil
	}
	return query.Omit("html", "search_text"), nil
}
