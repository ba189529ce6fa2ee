package activity

import (
	"entente/server/internal/apperror"
	"entente/server/internal/principal"
	"entente/server/internal/record"
	"entente/server/internal/textnorm"
)

// CustomType is a kind of activity that a workspace defines.
type CustomType struct {
	record.Base
	Name string `json:"name"`
	// Icon is the name of a Material Design icon.
	Icon    string `json:"icon"`
	SortKey string `json:"-"`
}

// TableName implements record.Model.
func (CustomType) TableName() string {
	return "activity_types"
}

func registerCustomTypes(store *record.Store) {
	record.Register(store, record.Entity[CustomType]{
		Name:      "activity-types",
		Noun:      "activity type",
		New:       func(*record.Tx) CustomType { return CustomType{Icon: "calendar-blank-outline"} },
		Authorize: record.AuthorizeRoles[CustomType](principal.RoleAdmin),
		Validate:  validateCustomType,
	})
}

func validateCustomType(tx *record.Tx, change record.Change[CustomType]) error {
	customType := change.Current
	customType.Name = textnorm.CollapseSpace(customType.Name)
	customType.SortKey = textnorm.Fold(customType.Name)
	if customType.Name == "" {
		return apperror.InvalidField("name", "Enter a name.")
	}
	return record.RequireUnique(tx, customType, "name", "There is already an activity type with this name.", "sort_key = ?", customType.SortKey)
}
