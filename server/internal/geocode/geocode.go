// Package geocode finds the centre of an address's town in an embedded gazetteer.
//
// The gazetteer is derived from GeoNames (https://www.geonames.org), licensed CC BY 4.0.
package geocode

import (
	"math"
	"regexp"
	"slices"
	"strings"

	"entente/server/internal/geocode/placename"
	"entente/server/internal/mergefield"
)

const (
	unitedStates = "US"
	// maxZipDistanceDegrees is about 50 km, which covers the ZIP codes of the largest cities.
	maxZipDistanceDegrees = 0.5
)

var (
	zipCodePattern = regexp.MustCompile(`^\d{5}\b`)
	// A postcode, as in "1012 AB Amsterdam" or "D-80331 München".
	cityPrefixPattern = regexp.MustCompile(`^([A-Z]{1,2}-)?\d{4,5}( ?[A-Z]{2})?\s+`)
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
// a country, a town in defaultCountry wins over towns elsewhere, unless City names another country
// or a US state.
func Locate(address Address, defaultCountry string) (Point, bool) {
	if address.City == "" && address.Postcode == "" {
		return Point{}, false
	}
	data := loadGazetteer()
	city, qualifier, _ := strings.Cut(address.City, ",")
	towns := data.findTownsByCity(city)

	if point, ok := data.zipCodes[zipCodePattern.FindString(address.Postcode)]; ok {
		if address.Country == unitedStates {
			return point, true
		}
		if address.Country == "" && defaultCountry == unitedStates {
			if len(towns) == 0 || hasTownNear(towns, point) {
				return point, true
			}
			// Five digits far from every town of that name are a foreign postcode, as in 10115 Berlin.
			defaultCountry = ""
		}
	}

	if address.Country != "" {
		towns = filterByCountry(towns, address.Country)
	} else if qualifiedTowns := data.filterByQualifier(towns, qualifier); len(qualifiedTowns) > 0 {
		return qualifiedTowns[0].getPoint(), true
	} else if domesticTowns := filterByCountry(towns, defaultCountry); len(domesticTowns) > 0 {
		towns = domesticTowns
	}
	// Region names are known for the United States only.
	if state, ok := data.findState(address.Region, qualifier); ok && isInUnitedStates(address, towns) {
		towns = filterByState(towns, state)
	}
	if len(towns) == 0 {
		return Point{}, false
	}
	return towns[0].getPoint(), true
}

// findTownsByCity ignores a postcode or a district in city when no town has the whole name.
func (g *gazetteer) findTownsByCity(city string) []town {
	if towns := g.findTowns(city); len(towns) > 0 {
		return towns
	}
	return g.findTowns(citySuffixPattern.ReplaceAllString(cityPrefixPattern.ReplaceAllString(city, ""), ""))
}

// filterByQualifier returns the towns in the US state or the country that qualifier names.
func (g *gazetteer) filterByQualifier(towns []town, qualifier string) []town {
	if state, ok := g.findState(qualifier); ok {
		return filterByState(towns, state)
	}
	countryName := placename.Normalize(qualifier)
	if countryName == "" {
		return nil
	}
	return slices.DeleteFunc(slices.Clone(towns), func(candidate town) bool {
		return placename.Normalize(mergefield.GetCountryName(string(candidate.country[:]))) != countryName
	})
}

func hasTownNear(towns []town, point Point) bool {
	return slices.ContainsFunc(towns, func(candidate town) bool {
		centre := candidate.getPoint()
		return math.Hypot(centre.Lat-point.Lat, centre.Lng-point.Lng) < maxZipDistanceDegrees
	})
}

func filterByState(towns []town, state [2]byte) []town {
	return slices.DeleteFunc(filterByCountry(towns, unitedStates), func(candidate town) bool {
		return candidate.state != state
	})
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
