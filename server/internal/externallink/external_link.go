// Package externallink holds the templates of links to back-office, intranet and internet systems.
// The app fills their tokens, so that a link opens without a request to this server.
package externallink

import (
	"regexp"
	"slices"
	"strings"

	"entente/server/internal/apperror"
	"entente/server/internal/principal"
	"entente/server/internal/record"
	"entente/server/internal/textnorm"
)

var (
	// The scheme and the host take no token, so that a record's value cannot choose the site.
	urlPattern   = regexp.MustCompile(`^(?i:https?)://[^/?#{}@\\\s]+([/?#]\S*)?$`)
	tokenPattern = regexp.MustCompile(`\{\{(\w+)\}\}`)
)

// fieldNames lists the tokens per value of AppliesTo, as src/features/externalLinks/linkFields.js does.
var fieldNames = map[string][]string{
	"org":     {"id", "name", "regNo", "email", "phone", "website", "address", "postcode", "city", "country"},
	"contact": {"id", "firstName", "lastName", "email", "phone", "mobilePhone", "postcode", "city", "organization", "regNo"},
	"sale":    {"id", "title", "amount", "organization", "regNo"},
}

// ExternalLink is a button on every record of one type.
type ExternalLink struct {
	record.Base
	Name        string `json:"name"`
	URLTemplate string `json:"urlTemplate"`
	AppliesTo   string `json:"appliesTo"`
}

// TableName implements record.Model.
func (ExternalLink) TableName() string {
	return "external_links"
}

// Register adds the external-links entity to store.
func Register(store *record.Store) {
	record.Register(store, record.Entity[ExternalLink]{
		Name:      "external-links",
		Noun:      "link",
		Authorize: record.AuthorizeRoles[ExternalLink](principal.RoleAdmin),
		Validate:  validate,
	})
}

func validate(_ *record.Tx, change record.Change[ExternalLink]) error {
	link := change.Current
	link.Name = textnorm.CollapseSpace(link.Name)
	link.URLTemplate = strings.TrimSpace(link.URLTemplate)

	fields := apperror.Fields{}
	fields.Check(link.Name != "", "name", "Enter a name.")
	fields.Check(urlPattern.MatchString(link.URLTemplate), "urlTemplate",
		"Start with https:// or http:// and the site's name, and use no spaces.")
	fields.Check(!strings.Contains(tokenPattern.ReplaceAllString(link.URLTemplate, ""), "{{"), "urlTemplate",
		"Write a field as {{name}}.")
	for _, match := range tokenPattern.FindAllStringSubmatch(link.URLTemplate, -1) {
		fields.Check(slices.Contains(fieldNames[link.AppliesTo], match[1]), "urlTemplate",
			"These records have no field "+match[0]+".")
	}
	return fields.Err()
}
