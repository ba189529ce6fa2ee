package privacy

import (
	"regexp"
	"strings"
	"unicode"
	"unicode/utf8"

	"entente/server/internal/relation"
	"entente/server/internal/socialprofile"
	"entente/server/internal/textnorm"
)

// redactionMarker replaces an identifier in text that stays.
const redactionMarker = "[erased]"

const (
	// minPhoneDigitCount and minStreetLength leave out values that occur in any text by chance.
	minPhoneDigitCount = 7
	minStreetLength    = 8

	// spacePattern also matches white space as JSON, HTML and file names write it.
	spacePattern    = `(?:\s|_|\\[nrt]|&nbsp;|` + "\u00a0" + `)+`
	phoneGapPattern = `[ ().-]{0,2}`
	// phonePrefixPattern matches a country code or a trunk prefix.
	phonePrefixPattern = `(?:(?:\+|00)[0-9]{1,3}[ .-]?(?:\(0\))?[ (]?|\(?0)?`
)

var (
	urlPrefixPattern = regexp.MustCompile(`^https?://(?:www\.)?`)
	// These match a capitalized word directly before and after a match.
	precedingNamePattern = regexp.MustCompile(`\p{Lu}\p{Ll}+ $`)
	followingNamePattern = regexp.MustCompile(`^ \p{Lu}\p{Ll}`)
)

// identifier is a value by which free text can refer to a person.
type identifier struct {
	// text is the value as the contact holds it.
	text string
	// pattern is valid in Go and in PostgreSQL, is meant to ignore case, and checks no word boundary.
	pattern string
	matcher *regexp.Regexp
	// A joiner between a match and a letter or digit makes the match part of a longer value.
	prefixJoiners, suffixJoiners string
	isEmail, isName              bool
}

func newIdentifier(text, pattern string) identifier {
	return identifier{text: text, pattern: pattern, matcher: regexp.MustCompile("(?i)" + pattern)}
}

// newNameIdentifier matches "Zoë Brûlé", "Brûlé, Zoë", and both without accents.
// It needs both names, and a placeholder such as "-" is none.
func newNameIdentifier(firstName, lastName string) (created identifier, isDistinctive bool) {
	name, reversedName := firstName+" "+lastName, lastName+", "+firstName
	var patterns []string
	for _, variant := range []string{name, reversedName, textnorm.Fold(name), textnorm.Fold(reversedName)} {
		patterns = append(patterns, quoteText(variant))
	}
	hasBothNames := strings.ContainsFunc(firstName, unicode.IsLetter) && strings.ContainsFunc(lastName, unicode.IsLetter)
	created = newIdentifier(name, strings.Join(patterns, "|"))
	created.isName = true
	return created, hasBothNames
}

func newEmailIdentifier(email string) identifier {
	created := newIdentifier(email, quoteText(email))
	created.prefixJoiners, created.suffixJoiners, created.isEmail = "._+-", "._+-", true
	return created
}

// newURLIdentifier takes only a person's own profile. A website or company page is their colleagues'
// too, and its domain is part of their e-mail addresses.
func newURLIdentifier(url string) (created identifier, isDistinctive bool) {
	location := strings.TrimSuffix(urlPrefixPattern.ReplaceAllString(url, ""), "/")
	created = newIdentifier(url, `(?:https?://)?(?:www\.)?`+quoteText(location))
	created.prefixJoiners, created.suffixJoiners = "_-", "._-"
	link, _ := socialprofile.Parse(url)
	return created, link.IsPersonal()
}

// newPhoneIdentifier matches the number with any separators, in national or international form.
func newPhoneIdentifier(phoneNumber string) (created identifier, isDistinctive bool) {
	digits := relation.GetSignificantDigits(phoneNumber)
	pattern := phonePrefixPattern + strings.Join(strings.Split(digits, ""), phoneGapPattern)
	return newIdentifier(phoneNumber, pattern), len(digits) >= minPhoneDigitCount
}

func newStreetIdentifier(address string) (created identifier, isDistinctive bool) {
	street := textnorm.CollapseSpace(address)
	return newIdentifier(street, quoteText(street)), len(street) >= minStreetLength && strings.ContainsAny(street, "0123456789")
}

// quoteText returns the pattern of text. PostgreSQL folds the case of other letters than ASCII only
// in some locales, so both cases of those are spelled out.
func quoteText(text string) string {
	var pattern strings.Builder
	for _, character := range text {
		lower, upper := unicode.ToLower(character), unicode.ToUpper(character)
		switch {
		case character == ' ':
			pattern.WriteString(spacePattern)
		case character == '\'' || character == '’':
			pattern.WriteString(`(?:'|’|&#39;)`)
		case character > unicode.MaxASCII && lower != upper:
			pattern.WriteString("(?:" + string(character) + "|" + string(lower) + "|" + string(upper) + ")")
		default:
			pattern.WriteString(regexp.QuoteMeta(string(character)))
		}
	}
	return pattern.String()
}

// findMatches returns the start and end index of each occurrence that is not part of a longer word.
func (i identifier) findMatches(text string) [][]int {
	var matches [][]int
	for _, match := range i.matcher.FindAllStringIndex(text, -1) {
		if !i.continuesBefore(text[:match[0]]) && !i.continuesAfter(text[match[1]:]) && !i.spansTwoNames(text, match) {
			matches = append(matches, match)
		}
	}
	return matches
}

// spansTwoNames is true for "Berg, Finn" in "Anna Berg, Finn Smit".
func (i identifier) spansTwoNames(text string, match []int) bool {
	return i.isName && strings.Contains(text[match[0]:match[1]], ",") &&
		followingNamePattern.MatchString(text[match[1]:]) && precedingNamePattern.MatchString(text[:match[0]])
}

func (i identifier) continuesBefore(prefix string) bool {
	character, size := utf8.DecodeLastRuneInString(prefix)
	if strings.ContainsRune(i.prefixJoiners, character) {
		character, _ = utf8.DecodeLastRuneInString(prefix[:len(prefix)-size])
	}
	return isWordCharacter(character)
}

func (i identifier) continuesAfter(suffix string) bool {
	character, size := utf8.DecodeRuneInString(suffix)
	if strings.ContainsRune(i.suffixJoiners, character) {
		character, _ = utf8.DecodeRuneInString(suffix[size:])
	}
	return isWordCharacter(character)
}

// isWordCharacter is false for scripts that put no space between words.
func isWordCharacter(character rune) bool {
	return (unicode.IsLetter(character) || unicode.IsDigit(character)) &&
		!unicode.In(character, unicode.Han, unicode.Hiragana, unicode.Katakana, unicode.Thai)
}

type identifiers []identifier

// buildPattern returns a pattern that matches every text in which redact finds something, and more.
func (list identifiers) buildPattern() string {
	patterns := make([]string, len(list))
	for index, each := range list {
		patterns[index] = each.pattern
	}
	return strings.Join(patterns, "|")
}

func (list identifiers) listTexts() []string {
	texts := make([]string, len(list))
	for index, each := range list {
		texts[index] = each.text
	}
	return texts
}

// redact replaces each identifier in text with redactionMarker.
func (list identifiers) redact(text string) string {
	for _, each := range list {
		var redacted strings.Builder
		startIndex := 0
		for _, match := range each.findMatches(text) {
			redacted.WriteString(text[startIndex:match[0]] + redactionMarker)
			startIndex = match[1]
		}
		text = redacted.String() + text[startIndex:]
	}
	return text
}
