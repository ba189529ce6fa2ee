package importmap

import (
	"slices"
	"strings"
	"sync"
	"unicode"

	"golang.org/x/text/unicode/norm"

	"entente/server/internal/spreadsheet"
)

// Mapping assigns a field key to each imported column, by header.
type Mapping map[string]string

// multiColumnKinds receive every column that they know; other kinds receive the best one.
var multiColumnKinds = []Kind{KindMultiline, KindPhone, KindEmailList, KindURLList, KindLabelList, KindStage}

var honorifics = []string{"mr", "mrs", "ms", "miss", "mx", "dr", "prof", "dhr", "mevr", "mw", "herr", "frau", "ir", "drs"}

// getKnownHeaders returns the normalized headers of each field key, best first.
var getKnownHeaders = sync.OnceValue(func() map[string][]string {
	knownHeaders := map[string][]string{}
	for _, fields := range fieldsByEntity {
		for _, field := range fields {
			names := append([]string{field.Label, field.Key}, headersByField[field.Key]...)
			// Other systems' exports have id and version columns of their own.
			if field.Key == "id" || field.Key == "version" {
				names = names[:1]
			}
			knownHeaders[field.Key] = nil
			for _, name := range names {
				knownHeaders[field.Key] = append(knownHeaders[field.Key], normalizeName(name))
			}
		}
	}
	return knownHeaders
})

// normalizeName returns the letters and digits of name in lower case, without accents.
func normalizeName(name string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsLetter(character) || unicode.IsDigit(character) {
			return character
		}
		return -1
	}, strings.ReplaceAll(norm.NFD.String(strings.ToLower(name)), "ß", "ss"))
}

// IsKnownHeader reports whether text is a column name of any entity.
func IsKnownHeader(text string) bool {
	name := normalizeName(text)
	for _, names := range getKnownHeaders() {
		if slices.Contains(names, name) {
			return true
		}
	}
	return false
}

// SuggestMapping maps the columns whose headers are known.
func SuggestMapping(table *spreadsheet.Table, entity Entity) Mapping {
	names := make([]string, len(table.Headers))
	for index, header := range table.Headers {
		names[index] = normalizeName(header)
	}
	mapping := Mapping{}
	for _, field := range GetFields(entity) {
		for _, knownName := range getKnownHeaders()[field.Key] {
			index := slices.Index(names, knownName)
			if index < 0 || mapping[table.Headers[index]] != "" {
				continue
			}
			// "Title" is the honorific in Outlook and the role in Salesforce.
			if field.Key == "roleTitle" && knownName == "title" && hasOnlyHonorifics(table, index) {
				continue
			}
			mapping[table.Headers[index]] = field.Key
			if !slices.Contains(multiColumnKinds, field.Kind) {
				break
			}
		}
	}
	return mapping
}

// SuggestEntity returns the entity that the headers of table describe.
func SuggestEntity(table *spreadsheet.Table) Entity {
	hasField := func(entity Entity, keys ...string) bool {
		for _, key := range SuggestMapping(table, entity) {
			if slices.Contains(keys, key) {
				return true
			}
		}
		return false
	}
	switch {
	case hasField(EntitySale, "amount") && hasField(EntitySale, "title"):
		return EntitySale
	case hasField(EntityContact, "firstName", "lastName"):
		return EntityContact
	case hasField(EntityContact, "fullName") && (hasField(EntityContact, "organization") || !hasField(EntityOrganization, "regNo", "website")):
		return EntityContact
	case hasField(EntityOrganization, "name"):
		return EntityOrganization
	default:
		return EntityContact
	}
}

func hasOnlyHonorifics(table *spreadsheet.Table, columnIndex int) bool {
	return !slices.ContainsFunc(table.Rows, func(row spreadsheet.Row) bool {
		words := strings.Fields(row.Cell(columnIndex))
		return len(words) > 0 && !slices.Contains(honorifics, normalizeName(words[0]))
	})
}
