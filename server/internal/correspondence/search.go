package correspondence

import (
	"fmt"
	"slices"
	"strings"
	"unicode"

	"github.com/google/uuid"

	"entente/server/internal/database"
	"entente/server/internal/record"
	"entente/server/internal/textnorm"
)

const (
	maxSearchResultCount = 100
	maxIndexedBodyBytes  = 32 << 10
)

// splitWords returns the distinct folded words of text. A word holds no LIKE wildcard.
func splitWords(text string) []string {
	return removeDuplicates(strings.FieldsFunc(textnorm.Fold(text), func(character rune) bool {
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

// searchOptions restricts a search; the zero value lists the newest one-to-one items.
type searchOptions struct {
	text      string
	contactID *uuid.UUID
	isBulk    bool
}

func searchItems(scope *record.Scope, options searchOptions) ([]Correspondence, error) {
	query := record.Query[Correspondence](scope).Omit(largeColumns...).Where("status <> ?", StatusDismissed)
	if options.isBulk {
		query = query.Where("kind = 'bulk'")
	} else {
		query = query.Where("kind <> 'bulk'")
	}
	if options.contactID != nil {
		query = query.Where("contact_ids @> ?", database.List[uuid.UUID]{*options.contactID})
	}
	for _, word := range splitWords(options.text) {
		query = query.Where("search_text LIKE ?", "%"+word+"%")
	}
	var items []Correspondence
	if err := query.Order("sent_at DESC, id DESC").Limit(maxSearchResultCount).Find(&items).Error; err != nil {
		return nil, fmt.Errorf("search correspondence: %w", err)
	}
	return items, nil
}
