// Package contact holds the people with whom a workspace keeps in touch.
package contact

import (
	"strings"

	"entente/server/internal/database"
	"entente/server/internal/record"
	"entente/server/internal/relation"
)

// OptOutSourceManual is the OptOutSource of an opt-out for which the writer named none.
const OptOutSourceManual = "manual"

// Contact is a person.
type Contact struct {
	record.Base
	relation.Details
	Salutation  string `json:"salutation"`
	FirstName   string `json:"firstName"`
	LastName    string `json:"lastName"`
	MobilePhone string `json:"mobilePhone"`
	// OtherEmails are stored in lower case. They match archived mail and get no mailings.
	OtherEmails            database.List[string] `json:"otherEmails"`
	AttentionThresholdDays *int                  `json:"attentionThresholdDays"`
	OptOut                 bool                  `json:"optOut"`
	OptOutAt               *database.Instant     `json:"optOutAt" record:"derived"`
	OptOutSource           string                `json:"optOutSource" record:"derived"`
	LastActivityAt         *database.Instant     `json:"lastActivityAt" record:"derived"`
}

// TableName implements record.Model.
func (Contact) TableName() string {
	return "contacts"
}

// GetFullName returns the first and last name.
func (c *Contact) GetFullName() string {
	return strings.TrimSpace(c.FirstName + " " + c.LastName)
}
