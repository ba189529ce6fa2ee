package importmap

import (
	"fmt"
	"regexp"
	"strings"
	"sync"

	"golang.org/x/text/currency"
	"golang.org/x/text/language"
	"golang.org/x/text/language/display"
)

var booleansByWord = map[string]string{
	"true": "true", "yes": "true", "y": "true", "1": "true", "x": "true", "ja": "true", "j": "true", "waar": "true", "wahr": "true",
	"false": "false", "no": "false", "n": "false", "0": "false", "nee": "false", "nein": "false", "onwaar": "false", "falsch": "false",
}

// stagePatterns cover the default stages of HubSpot, Pipedrive and Salesforce.
var stagePatterns = []struct {
	stage   string
	pattern *regexp.Regexp
}{
	{"lost", regexp.MustCompile(`lost|verloren`)},
	{"won", regexp.MustCompile(`won`)},
	{"negotiation", regexp.MustCompile(`negotiat|contract|onderhandel|verhandl|boughtin`)},
	{"proposal", regexp.MustCompile(`proposal|quote|offer|angebot|voorstel`)},
	{"lead", regexp.MustCompile(`lead|open|new|prospect|qualif|contact|appointment|presentation|demo|analysis|proposition|decisionmakers`)},
}

var (
	currencyCodePattern = regexp.MustCompile(`[A-Z]{3}`)
	currenciesBySymbol  = []struct{ symbol, code string }{
		{"€", "EUR"}, {"£", "GBP"}, {"¥", "JPY"}, {"₹", "INR"}, {"US$", "USD"}, {"CA$", "CAD"}, {"A$", "AUD"}, {"NZ$", "NZD"}, {"R$", "BRL"},
	}
)

// getCountryCodes returns the ISO code for each normalized country name and code.
var getCountryCodes = sync.OnceValue(func() map[string]string {
	codes := map[string]string{}
	languages := []language.Tag{language.Spanish, language.French, language.German, language.Dutch, language.English}
	for _, region := range language.Supported.Regions() {
		if !region.IsCountry() || region.Canonicalize() != region || display.English.Regions().Name(region) == "" {
			continue
		}
		for _, tag := range languages {
			codes[normalizeName(display.Regions(tag).Name(region))] = region.String()
		}
		codes[normalizeName(region.String())] = region.String()
		codes[normalizeName(region.ISO3())] = region.String()
	}
	for name, code := range map[string]string{
		"The Netherlands": "NL", "Holland": "NL", "United States of America": "US", "UK": "GB", "Great Britain": "GB",
		"England": "GB", "Scotland": "GB", "Wales": "GB", "Northern Ireland": "GB", "Czech Republic": "CZ", "Türkiye": "TR",
		"Korea": "KR", "Republic of Korea": "KR", "Russian Federation": "RU", "UAE": "AE", "Hong Kong": "HK", "Viet Nam": "VN",
		"North Macedonia": "MK", "Eswatini": "SZ", "Ivory Coast": "CI", "Bosnia and Herzegovina": "BA", "Myanmar": "MM",
	} {
		codes[normalizeName(name)] = code
	}
	delete(codes, "")
	return codes
})

func findCountryCode(name string) string {
	return getCountryCodes()[normalizeName(name)]
}

// findCurrencyCode returns the currency that text names by code or symbol, or nothing.
func findCurrencyCode(text, baseCurrency string) string {
	if unit, err := currency.ParseISO(currencyCodePattern.FindString(text)); err == nil {
		return unit.String()
	}
	for _, entry := range currenciesBySymbol {
		if strings.Contains(text, entry.symbol) {
			return entry.code
		}
	}
	if !strings.Contains(text, "$") {
		return ""
	}
	// A bare dollar sign is the workspace's own dollar, where it has one.
	if unit, err := currency.ParseISO(baseCurrency); err == nil && fmt.Sprint(currency.NarrowSymbol(unit)) == "$" {
		return baseCurrency
	}
	return "USD"
}

// convertStage lets a closed status override an open stage, since Pipedrive exports both.
func convertStage(row *Row, text string) {
	name := normalizeName(text)
	for _, entry := range stagePatterns {
		if !entry.pattern.MatchString(name) {
			continue
		}
		if current := row.Values["stage"]; current == "" || current == "lead" || entry.stage == "won" || entry.stage == "lost" {
			row.Values["stage"] = entry.stage
		}
		return
	}
	row.Warnings = append(row.Warnings, fmt.Sprintf("“%s” isn't a stage we know, so it is left out. New sales start as a lead.", text))
}
