// Package organization holds companies and the concern structure between them.
package organization

import (
	"github.com/google/uuid"

	"entente/server/internal/record"
	"entente/server/internal/relation"
)

// Organization is a company or another body.
type Organization struct {
	record.Base
	relation.Details
	Name    string `json:"name"`
	RegNo   string `json:"regNo"`
	Website string `json:"website"`
	// ParentID is the organization above this one in its concern.
	ParentID *uuid.UUID `json:"parentId"`
}

// TableName implements record.Model.
func (Organization) TableName() string {
	return "organizations"
}
