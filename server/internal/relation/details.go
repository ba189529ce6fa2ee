// Package relation holds what contacts and organizations have in common.
package relation

import (
	"regexp"
	"strings"

	"github.com/google/uuid"
	"golang.org/x/text/language"

	"entente/server/internal/apperror"
	"entente/server/internal/database"
	"entente/server/internal/socialprofile"
	"entente/server/internal/textnorm"
)

// MessageInvalidEmail is the field error of a malformed e-mail address.
const MessageInvalidEmail = "Enter a valid e-mail address."

// MessageInvalidURL is the field error of a malformed web address.
const MessageInvalidURL = "Enter a valid web address."

var networkNamePattern = regexp.MustCompile(`^[a-z][a-z0-9_-]{0,29}$`)

// Details is embedded in the models of contacts and organizations.
type Details struct {
	// Email is stored in lower case.
	Email    string `json:"email"`
	Phone    string `json:"phone"`
	Address  string `json:"address"`
	Postcode string `json:"postcode"`
	City     string `json:"city"`
	Region   string `json:"region"`
	// Country is an ISO 3166-1 alpha-2 code.
	Country string   `json:"country"`
	Lat     *float64 `json:"lat" record:"derived"`
	Lng     *float64 `json:"lng" record:"derived"`
	// HasManualPin is true while Lat and Lng come from a user instead of from the address.
	HasManualPin bool                     `json:"hasManualPin" record:"derived"`
	SocialURLs   database.Map[string]     `json:"socialUrls" gorm:"column:social_urls"`
	Labels       database.List[uuid.UUID] `json:"labels"`
	Notes        string                   `json:"notes"`
	OwnerID      uuid.UUID                `json:"ownerId"`
	SortKey      string                   `json:"sortKey" record:"derived"`
	SearchText   string                   `json:"-"`
	// MergedIntoID is set on a deleted record that was merged into another.
	MergedIntoID *uuid.UUID `json:"-"`
}

// GetDetails implements Model for the structs that embed Details.
func (d *Details) GetDetails() *Details {
	return d
}

// Normalize brings the fields into their stored form and adds what is invalid to fields.
func (d *Details) Normalize(fields apperror.Fields) {
	d.Email = textnorm.NormalizeEmail(d.Email)
	d.Phone = textnorm.CollapseSpace(d.Phone)
	d.Address = strings.TrimSpace(d.Address)
	d.Postcode = textnorm.CollapseSpace(d.Postcode)
	d.City = textnorm.CollapseSpace(d.City)
	d.Region = textnorm.CollapseSpace(d.Region)
	d.Country = strings.ToUpper(strings.TrimSpace(d.Country))
	d.Labels = database.Deduplicate(d.Labels)
	d.SocialURLs = normalizeSocialURLs(d.SocialURLs, fields)

	fields.Check(d.Email == "" || textnorm.IsValidEmail(d.Email), "email", MessageInvalidEmail)
	fields.Check(d.Country == "" || isCountryCode(d.Country), "country", "Choose a country from the list.")
	fields.Check((d.Lat == nil) == (d.Lng == nil), "lat", "A position needs both a latitude and a longitude.")
}

func normalizeSocialURLs(urls database.Map[string], fields apperror.Fields) database.Map[string] {
	if len(urls) == 0 {
		return nil
	}
	lowerCased := map[string]string{}
	for network, text := range urls {
		network = strings.ToLower(network)
		fields.Check(networkNamePattern.MatchString(network), "socialUrls", MessageInvalidURL)
		lowerCased[network] = text
	}
	normalized, isValid := socialprofile.NormalizeAll(lowerCased)
	fields.Check(isValid, "socialUrls", MessageInvalidURL)
	return normalized
}

func isCountryCode(code string) bool {
	region, err := language.ParseRegion(code)
	return err == nil && region.IsCountry() && region.String() == code
}
