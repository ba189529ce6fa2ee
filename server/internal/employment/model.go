// Package employment records who works and worked where.
package employment

import (
	"github.com/google/uuid"

	"entente/server/internal/database"
	"entente/server/internal/record"
)

// Employment is a contact's role at an organization over a period.
type Employment struct {
	record.Base
	ContactID      uuid.UUID `json:"contactId"`
	OrganizationID uuid.UUID `json:"organizationId"`
	RoleTitle      string    `json:"roleTitle"`
	// StartDate is nil when an import did not know it.
	StartDate *database.Date `json:"startDate"`
	EndDate   *database.Date `json:"endDate"`
	IsPrimary bool           `json:"isPrimary"`
}

// TableName implements record.Model.
func (Employment) TableName() string {
	return "employments"
}

// IsPastOn reports whether the employment shows as past on date, which it does from its end date on.
func (e *Employment) IsPastOn(date database.Date) bool {
	return e.EndDate != nil && !e.EndDate.After(date.Time)
}
