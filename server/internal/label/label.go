// Package label holds the labels that contacts and organizations refer to by id.
package label

import (
	"entente/server/internal/apperror"
	"entente/server/internal/principal"
	"entente/server/internal/record"
	"entente/server/internal/textnorm"
)

// Label is a named colour. Records keep the id of a deleted label, so restoring it labels them again.
type Label struct {
	record.Base
	Name string `json:"name"`
	// Color is a tone of the app's theme.
	Color   string `json:"color"`
	SortKey string `json:"-"`
}

// TableName implements record.Model.
func (Label) TableName() string {
	return "labels"
}

// Register adds the labels entity to store.
func Register(store *record.Store) {
	record.Register(store, record.Entity[Label]{
		Name:      "labels",
		Noun:      "label",
		New:       func(*record.Tx) Label { return Label{Color: "neutral"} },
		Authorize: record.AuthorizeRoles[Label](principal.RoleAdmin),
		Validate:  validate,
	})
}

func validate(tx *record.Tx, change record.Change[Label]) error {
	label := change.Current
	label.Name = textnorm.CollapseSpace(label.Name)
	label.SortKey = textnorm.Fold(label.Name)
	if label.Name == "" {
		return apperror.InvalidField("name", "Enter a name.")
	}
	return record.RequireUnique(tx, label, "name", "There is already a label with this name.", "sort_key = ?", label.SortKey)
}
