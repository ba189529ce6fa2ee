package mergefield

import (
	"golang.org/x/text/language"
	"golang.org/x/text/language/display"

	"entente/server/internal/textnorm"
)

// Address is a postal address. Country is an ISO 3166-1 alpha-2 code, or empty.
type Address struct {
	Street   string
	Postcode string
	City     string
	Region   string
	Country  string
}

// FormatAddress returns the non-empty lines of address in its country's postal order, joined by
// "\n". The country is named only when it differs from homeCountry.
func FormatAddress(address Address, homeCountry string) string {
	country := address.Country
	if country == "" {
		country = homeCountry
	}
	lines := []string{address.Street}
	switch country {
	case "GB", "IE":
		lines = append(lines, address.City, address.Postcode)
	case "US":
		lines = append(lines, textnorm.JoinNonEmpty(" ", textnorm.JoinNonEmpty(", ", address.City, address.Region), address.Postcode))
	case "CA", "AU":
		lines = append(lines, textnorm.JoinNonEmpty(" ", address.City, address.Region, address.Postcode))
	default:
		lines = append(lines, textnorm.JoinNonEmpty(" ", address.Postcode, address.City))
	}
	if country != homeCountry {
		lines = append(lines, GetCountryName(country))
	}
	return textnorm.JoinNonEmpty("\n", lines...)
}

// GetCountryName returns the English name of an ISO country code, or code itself if it is unknown.
func GetCountryName(code string) string {
	region, err := language.ParseRegion(code)
	if err != nil {
		return code
	}
	return display.English.Regions().Name(region)
}
