package importmap

import (
	"slices"
	"strings"
)

// nameParticles start a last name, as in "van der Meer".
var nameParticles = []string{
	"van", "von", "de", "der", "den", "ten", "ter", "te", "'t", "het", "op", "in", "zu", "du", "la", "le", "di", "da", "del",
	"della", "dos", "das", "el", "al", "bin", "ibn",
}

var nameSuffixes = []string{"jr", "sr", "ii", "iii", "phd", "mba", "msc", "bsc", "md"}

// completeName derives firstName and lastName from fullName and middleName, and removes those two.
func completeName(values map[string]string) {
	firstName, middleName, lastName := values["firstName"], values["middleName"], values["lastName"]
	switch fullName := values["fullName"]; {
	case lastName != "" || fullName == "":
	case firstName != "":
		// Beside a first name, a column called "Name" is often the last name.
		lastName = strings.TrimPrefix(fullName, firstName+" ")
		if fullName == firstName {
			firstName = ""
		}
	default:
		firstName, lastName = splitFullName(fullName)
	}
	switch middleWords := strings.Fields(middleName); {
	case len(middleWords) == 0 || strings.HasPrefix(lastName, middleName+" "):
	case isNameParticle(middleWords[0]) && lastName != "":
		lastName = middleName + " " + lastName
	default:
		firstName = strings.TrimSpace(firstName + " " + middleName)
	}

	delete(values, "fullName")
	delete(values, "middleName")
	for key, value := range map[string]string{"firstName": firstName, "lastName": lastName} {
		if values[key] = value; value == "" {
			delete(values, key)
		}
	}
}

func splitFullName(fullName string) (firstName, lastName string) {
	if before, after, hasComma := strings.Cut(fullName, ","); hasComma && !slices.Contains(nameSuffixes, normalizeName(after)) {
		return strings.TrimSpace(after), strings.TrimSpace(before)
	}
	words := strings.Fields(fullName)
	for len(words) > 2 && slices.Contains(honorifics, normalizeName(words[0])) {
		words = words[1:]
	}
	lastNameIndex := len(words) - 1
	if lastNameIndex > 1 && slices.Contains(nameSuffixes, normalizeName(words[lastNameIndex])) {
		lastNameIndex--
	}
	for lastNameIndex > 1 && isNameParticle(words[lastNameIndex-1]) {
		lastNameIndex--
	}
	return strings.Join(words[:lastNameIndex], " "), strings.Join(words[lastNameIndex:], " ")
}

func isNameParticle(word string) bool {
	return slices.Contains(nameParticles, strings.ToLower(word))
}

// completeAddress uses the home address, whole, for a row without a business address.
func completeAddress(values map[string]string) {
	hasBusinessAddress := values["address"] != "" || values["postcode"] != "" || values["city"] != ""
	for _, keys := range [][2]string{
		{"address", "homeAddress"}, {"postcode", "homePostcode"}, {"city", "homeCity"}, {"region", "homeRegion"}, {"country", "homeCountry"},
	} {
		if homeValue := values[keys[1]]; !hasBusinessAddress && homeValue != "" {
			values[keys[0]] = homeValue
		}
		delete(values, keys[1])
	}
}

// completeEmails makes the first other address the main one in a row without a main address.
func completeEmails(row *Row) {
	row.setValue("email", getFirst(row.Lists["otherEmails"]))
	row.Lists["otherEmails"] = slices.DeleteFunc(row.Lists["otherEmails"], func(email string) bool { return email == row.Values["email"] })
	if len(row.Lists["otherEmails"]) == 0 {
		delete(row.Lists, "otherEmails")
	}
}
