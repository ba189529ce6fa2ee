// Package placename defines the key under which the gazetteer stores and finds a name.
package placename

import (
	"strings"
	"unicode"

	"entente/server/internal/textnorm"
)

// Normalize folds name and drops everything but letters and digits, so that "'s-Hertogenbosch" and
// "s Hertogenbosch" are one key. "St." and "Saint" are one word.
func Normalize(name string) string {
	words := strings.FieldsFunc(textnorm.Fold(name), func(character rune) bool {
		return !unicode.IsLetter(character) && !unicode.IsDigit(character)
	})
	if len(words) > 1 && words[0] == "saint" {
		words[0] = "st"
	}
	return strings.Join(words, "")
}
