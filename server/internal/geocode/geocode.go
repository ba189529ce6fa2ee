// Package geocode finds the centre of an address's town in an embedded gazetteer.
//
// The gazetteer is derived from GeoNames (https://www.geonames.org), licensed CC BY 4.0.
package geocode

import (
	"regexp"
	"slices"
	"strings"

	"entente/server/internal/geocode/placename"
)

const unitedStates = "US"

var (
	zipCodePattern = regexp.MustCompile(`^\d{5}\b`)
	// A postal district or a qualifier, as in "Dublin 2", "Paris Cedex 08" or "Frankfurt (Oder)".
	citySuffixPattern = regexp.MustCompile(`(?i)\s*(\(.*\)|\s(cedex\b|\d).*)$`)
)

// Address holds the fields that locate a town. Country is an ISO 3166-1 alpha-2 code.
type Address struct {
	City     string
	Region   string
	Postcode string
	Country  string
}

// Point is a position in degrees.
type Point struct {
	Lat float64
	Lng float64
}

// Locate returns the centre of the most populous town that matches address. For an address without
// a country, a town in defaultCountry wins over towns elsewhere.
func Locate(address Address, defaultCountry string) (Point, bool) {
	if address.City == "" && address.Postcode == "" {
		return Point{}, false
	}
	data := loadGazetteer()
	if address.Country == unitedStates || (address.Country == "" && defaultCountry == unitedStates) {
		if point, ok := data.zipCodes[zipCodePattern.FindString(address.Postcode)]; ok {
			return point, true
		}
	}

	city, regionInCity, _ := strings.Cut(address.City, ",")
	towns := data.findTowns(city)
	if len(towns) == 0 {
		towns = data.findTowns(citySuffixPattern.ReplaceAllString(city, ""))
	}
	if address.Country != "" {
		towns = filterByCountry(towns, address.Country)
	} else if domesticTowns := filterByCountry(towns, defaultCountry); len(domesticTowns) > 0 {
		towns = domesticTowns
	}
	// Region names are known for the United States only.
	if state, ok := data.findState(address.Region, regionInCity); ok && isInUnitedStates(address, towns) {
		towns = slices.DeleteFunc(filterByCountry(towns, unitedStates), func(candidate town) bool {
			return candidate.state != state
		})
	}
	if len(towns) == 0 {
		return Point{}, false
	}
	return towns[0].getPoint(), true
}

// isInUnitedStates tells a state from a region elsewhere with the same abbreviation, such as NH.
func isInUnitedStates(address Address, towns []town) bool {
	return address.Country == unitedStates || len(filterByCountry(towns, unitedStates)) > 0
}

func filterByCountry(towns []town, country string) []town {
	return slices.DeleteFunc(slices.Clone(towns), func(candidate town) bool {
		return string(candidate.country[:]) != country
	})
}

func (g *gazetteer) findState(regions ...string) ([2]byte, bool) {
	for _, region := range regions {
		if state, ok := g.states[placename.Normalize(region)]; ok {
			return state, true
		}
	}
	return [2]byte{}, false
}
