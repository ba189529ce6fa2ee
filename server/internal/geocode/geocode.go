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
	// maxQualifierWordCount covers "Prince Edward Island".
	maxQualifierWordCount = 3
)

// canadianProvinces holds normalized codes and names. It omits NL, which more often is the Netherlands.
var canadianProvinces = strings.Fields(`ab alberta bc britishcolumbia mb manitoba nb newbrunswick newfoundland
	newfoundlandandlabrador ns novascotia nt northwestterritories nu nunavut on ontario pe princeedwardisland
	qc quebec sk saskatchewan yt yukon`)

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
// a country, a town in defaultCountry wins over towns elsewhere, unless City names another country,
// a US state or a Canadian province.
func Locate(address Address, defaultCountry string) (Point, bool) {
	if address.City == "" && address.Postcode == "" {
		return Point{}, false
	}
	data := loadGazetteer()
	towns, qualifier := data.parseCity(address.City)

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
	} else if provincialTowns := filterByProvince(towns, address.Region); len(provincialTowns) > 0 {
		towns = provincialTowns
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

// parseCity returns the towns that text names, and the region or country that follows the name.
// Without a comma, the last words count as that qualifier only if such a town lies there.
func (g *gazetteer) parseCity(text string) (towns []town, qualifier string) {
	city, qualifier, hasComma := strings.Cut(text, ",")
	if towns = g.findTownsByCity(city); len(towns) > 0 || hasComma {
		return towns, qualifier
	}
	words := strings.Fields(citySuffixPattern.ReplaceAllString(city, ""))
	for index := len(words) - 1; index >= max(1, len(words)-maxQualifierWordCount); index-- {
		towns, qualifier = g.findTownsByCity(strings.Join(words[:index], " ")), strings.Join(words[index:], " ")
		if len(g.filterByQualifier(towns, qualifier)) > 0 {
			return towns, qualifier
		}
	}
	return nil, ""
}

// findTownsByCity ignores a postcode or a district in city when no town has the whole name.
func (g *gazetteer) findTownsByCity(city string) []town {
	if towns := g.findTowns(city); len(towns) > 0 {
		return towns
	}
	return g.findTowns(citySuffixPattern.ReplaceAllString(cityPrefixPattern.ReplaceAllString(city, ""), ""))
}

// filterByQualifier returns the towns in the US state, the Canadian province or the country that qualifier names.
func (g *gazetteer) filterByQualifier(towns []town, qualifier string) []town {
	if state, ok := g.findState(qualifier); ok {
		return filterByState(towns, state)
	}
	if provincialTowns := filterByProvince(towns, qualifier); len(provincialTowns) > 0 {
		return provincialTowns
	}
	countryName := placename.Normalize(qualifier)
	if countryName == "" {
		return nil
	}
	return slices.DeleteFunc(slices.Clone(towns), func(candidate town) bool {
		return placename.Normalize(mergefield.GetCountryName(string(candidate.country[:]))) != countryName
	})
}

// filterByProvince returns the Canadian towns if region is a province. The gazetteer does not tell
// in which province a town lies.
func filterByProvince(towns []town, region string) []town {
	if !slices.Contains(canadianProvinces, placename.Normalize(region)) {
		return nil
	}
	return filterByCountry(towns, "CA")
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
