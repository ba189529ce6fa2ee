package linkedin

import (
	"regexp"
	"slices"
	"strings"
	"unicode"

	"entente/server/internal/textnorm"
)

const maxNameWordCount = 6

var (
	// decorationPattern matches what members add to a name: text in brackets, everything after a
	// comma or a bar, and emoji.
	decorationPattern = regexp.MustCompile(`\(.*?\)|[,|].*|[\p{So}\x{1F3FB}-\x{1F3FF}\x{200D}\x{FE0F}]`)
	legalForms        = strings.Fields("bv nv vof gmbh ag kg co inc incorporated llc llp ltd limited plc corp corporation sa sas sarl srl spa sl ab as asa aps oy pty")
	periodRemover     = strings.NewReplacer(".", "", "/", "", "&", " and ")
)

// cleanName turns "Berg, MBA 🚀" into "Berg", and a name without letters into "".
func cleanName(name string) string {
	name = textnorm.CollapseSpace(decorationPattern.ReplaceAllString(name, " "))
	if !strings.ContainsFunc(name, unicode.IsLetter) {
		return ""
	}
	return name
}

// listSortKeys returns the sortKey of a contact with this full name, for each way to split it into
// a first and a last name.
func listSortKeys(connection Connection) []string {
	words := strings.Fields(textnorm.Fold(connection.FirstName + " " + connection.LastName))
	if len(words) > maxNameWordCount {
		return []string{textnorm.Fold(connection.LastName + " " + connection.FirstName)}
	}
	keys := make([]string, len(words))
	for index := range words {
		keys[index] = strings.Join(slices.Concat(words[index:], words[:index]), " ")
	}
	return keys
}

// buildCompanyKey is equal for "Kade B.V." and "KADE".
func buildCompanyKey(name string) string {
	words := splitWords(name)
	for len(words) > 1 && slices.Contains(legalForms, words[len(words)-1]) {
		words = words[:len(words)-1]
	}
	return strings.Join(words, " ")
}

// buildPositionKey is equal for "Head of R&D" and "head of R and D".
func buildPositionKey(position string) string {
	return strings.Join(splitWords(position), " ")
}

func splitWords(text string) []string {
	return strings.FieldsFunc(periodRemover.Replace(textnorm.Fold(text)), func(character rune) bool {
		return !unicode.In(character, unicode.Letter, unicode.Number, unicode.Mark)
	})
}
