package relation

import (
	"regexp"
	"strings"

	"github.com/nyaruka/phonenumbers"
	"gorm.io/gorm"

	"entente/server/internal/textnorm"
)

const (
	maxSearchWordCount = 8
	minPhoneDigitCount = 3
)

var (
	phonePattern = regexp.MustCompile(`^\+?[\d ()./-]+$`)
	likeEscaper  = strings.NewReplacer(`\`, `\\`, `%`, `\%`, `_`, `\_`)
)

// BuildSearchText returns the value of search_text: the folded texts, then the digits of each phone
// number.
func BuildSearchText(texts []string, phoneNumbers ...string) string {
	searchText := strings.Join(texts, " ")
	for _, phoneNumber := range phoneNumbers {
		searchText += " " + extractPhoneDigits(phoneNumber)
	}
	return textnorm.Fold(searchText)
}

// Search restricts query to the rows whose search_text contains every word of text, or the phone
// number that text spells.
func Search(query *gorm.DB, text string) *gorm.DB {
	text = textnorm.Fold(text)
	if phonePattern.MatchString(text) {
		if digits := GetSignificantDigits(text); len(digits) >= minPhoneDigitCount {
			return query.Where("search_text LIKE ? OR search_text LIKE ?",
				BuildContainsPattern(digits), BuildContainsPattern(text))
		}
	}
	words := strings.Fields(text)
	for _, word := range words[:min(len(words), maxSearchWordCount)] {
		query = query.Where("search_text LIKE ?", BuildContainsPattern(word))
	}
	return query
}

// BuildContainsPattern returns the LIKE pattern that matches any value containing text.
func BuildContainsPattern(text string) string {
	return "%" + likeEscaper.Replace(text) + "%"
}

// extractPhoneDigits drops the trunk prefix that some write after the country code: +31 (0)20.
func extractPhoneDigits(phoneNumber string) string {
	return textnorm.ExtractDigits(strings.ReplaceAll(phoneNumber, "(0)", ""))
}

// GetSignificantDigits drops the country code and the trunk prefix. What remains is contained in the
// digits of both the national and the international spelling.
func GetSignificantDigits(phoneNumber string) string {
	digits := extractPhoneDigits(phoneNumber)
	if strings.HasPrefix(phoneNumber, "+") || strings.HasPrefix(phoneNumber, "00") {
		if parsed, err := phonenumbers.Parse("+"+strings.TrimLeft(digits, "0"), ""); err == nil {
			digits = phonenumbers.GetNationalSignificantNumber(parsed)
		}
	}
	return strings.TrimLeft(digits, "0")
}
