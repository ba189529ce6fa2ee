package pdf

import (
	"cmp"
	"strings"

	"golang.org/x/text/language"
	"golang.org/x/text/language/display"
)

// Address is a postal address. Street may hold several lines, and Country is an ISO 3166 code.
type Address struct {
	Street   string
	Postcode string
	City     string
	Region   string
	Country  string
}

// FormatLines returns the non-empty lines of the address in the order of its country. An address
// without a country is taken to be in senderCountry; any other country is named on the last line.
func (address Address) FormatLines(senderCountry string) []string {
	candidates := strings.Split(address.Street, "\n")
	switch cmp.Or(address.Country, senderCountry) {
	case "GB", "IE":
		candidates = append(candidates, address.City, address.Postcode)
	case "US":
		candidates = append(candidates, joinParts(", ", address.City, joinParts(" ", address.Region, address.Postcode)))
	case "AU", "CA", "JP", "NZ", "SG":
		candidates = append(candidates, joinParts(" ", address.City, address.Region, address.Postcode))
	default:
		candidates = append(candidates, joinParts(" ", address.Postcode, address.City))
	}
	if address.Country != "" && address.Country != senderCountry {
		candidates = append(candidates, getCountryName(address.Country))
	}
	return removeBlankParts(candidates)
}

func getCountryName(countryCode string) string {
	region, err := language.ParseRegion(countryCode)
	if err != nil {
		return countryCode
	}
	return cmp.Or(display.English.Regions().Name(region), countryCode)
}

func joinParts(separator string, parts ...string) string {
	return strings.Join(removeBlankParts(parts), separator)
}

func removeBlankParts(parts []string) []string {
	var remainingParts []string
	for _, part := range parts {
		if trimmedPart := strings.TrimSpace(part); trimmedPart != "" {
			remainingParts = append(remainingParts, trimmedPart)
		}
	}
	return remainingParts
}
