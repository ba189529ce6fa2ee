package geocode

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestLocateFindsTown(t *testing.T) {
	cases := map[string]struct {
		address  Address
		expected Point
	}{
		"local name":                  {Address{City: "Den Haag", Country: "NL"}, Point{52.08, 4.30}},
		"English name":                {Address{City: "The Hague"}, Point{52.08, 4.30}},
		"accent":                      {Address{City: "München", Country: "DE"}, Point{48.14, 11.58}},
		"punctuation":                 {Address{City: "s Hertogenbosch"}, Point{51.70, 5.30}},
		"state in the city":           {Address{City: "Springfield, IL"}, Point{39.80, -89.64}},
		"state without a comma":       {Address{City: "Springfield IL"}, Point{39.80, -89.64}},
		"state and ZIP in the city":   {Address{City: "Springfield IL 62701"}, Point{39.80, -89.64}},
		"Canadian province":           {Address{City: "London, ON"}, Point{42.98, -81.23}},
		"province as the region":      {Address{City: "London", Region: "Ontario"}, Point{42.98, -81.23}},
		"state name":                  {Address{City: "Springfield", Region: "Oregon", Country: "US"}, Point{44.05, -123.02}},
		"ZIP+4":                       {Address{Postcode: "10001-2062", Country: "US"}, Point{40.75, -74.00}},
		"postal district":             {Address{City: "Dublin 2", Country: "IE"}, Point{53.33, -6.25}},
		"town in default country":     {Address{City: "Bergen"}, Point{52.67, 4.70}},
		"province like a state":       {Address{City: "Amsterdam", Region: "NH"}, Point{52.37, 4.89}},
		"state beats default country": {Address{City: "Amsterdam, NY"}, Point{42.94, -74.19}},
		"province in the city":        {Address{City: "Amsterdam, NH"}, Point{52.37, 4.89}},
		"country in the city":         {Address{City: "Bergen, Norway"}, Point{60.39, 5.32}},
		"postcode in the city":        {Address{City: "1012 AB Amsterdam"}, Point{52.37, 4.89}},
		"Japanese name":               {Address{City: "東京", Country: "JP"}, Point{35.69, 139.69}},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			actual, isFound := Locate(testCase.address, "NL")

			assert.True(t, isFound)
			assert.InDelta(t, testCase.expected.Lat, actual.Lat, 0.02)
			assert.InDelta(t, testCase.expected.Lng, actual.Lng, 0.02)
		})
	}
}

func TestLocateUsesZipCodeWithoutCountryOnlyNearTheCity(t *testing.T) {
	expectedByCity := map[string]Point{"New York": {40.81, -73.96}, "Berlin": {52.52, 13.41}}
	for city, expected := range expectedByCity {
		t.Run(city, func(t *testing.T) {
			actual, _ := Locate(Address{City: city, Postcode: "10115"}, "US")

			assert.InDelta(t, expected.Lat, actual.Lat, 0.02)
			assert.InDelta(t, expected.Lng, actual.Lng, 0.02)
		})
	}
}

func TestLocateFindsNothing(t *testing.T) {
	cases := map[string]Address{
		"nonsense":              {City: "Qwzxv"},
		"unknown last word":     {City: "Springfield Qwzxv"},
		"only punctuation":      {City: "?"},
		"airport code":          {City: "XRY"},
		"town of other country": {City: "Delft", Country: "FR"},
		"town of other state":   {City: "Chicago", Region: "HI", Country: "US"},
		"postcode like a ZIP":   {Postcode: "10115", Country: "DE"},
		"only a country":        {Country: "NL"},
	}
	for name, address := range cases {
		t.Run(name, func(t *testing.T) {
			_, isFound := Locate(address, "NL")

			assert.False(t, isFound)
		})
	}
}

func BenchmarkParseGazetteer(b *testing.B) {
	for b.Loop() {
		if _, err := parseGazetteer(compressedGazetteer); err != nil {
			b.Fatal(err)
		}
	}
}
