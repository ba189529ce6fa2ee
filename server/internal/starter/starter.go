// Package starter gives a new workspace labels and templates to start with. They are ordinary
// records, which users edit and delete like their own.
package starter

import (
	"context"
	"fmt"

	"entente/server/internal/label"
	"entente/server/internal/record"
)

var labels = []label.Label{
	{Name: "Customer", Color: "success"},
	{Name: "Prospect", Color: "primary"},
	{Name: "Partner", Color: "warning"},
	{Name: "Supplier", Color: "neutral"},
	{Name: "Decision maker", Color: "info"},
	{Name: "Newsletter", Color: "neutral"},
}

// CreateRecords stores the labels and the shared templates. The principal of ctx must be an admin,
// and becomes their author.
func CreateRecords(ctx context.Context, store *record.Store) error {
	return store.Write(ctx, func(tx *record.Tx) error {
		for _, starterLabel := range labels {
			if err := record.Create(tx, &starterLabel); err != nil {
				return fmt.Errorf("create label %q: %w", starterLabel.Name, err)
			}
		}
		for _, starterTemplate := range templates {
			starterTemplate.Shared = true
			if err := record.Create(tx, &starterTemplate); err != nil {
				return fmt.Errorf("create template %q: %w", starterTemplate.Name, err)
			}
		}
		return nil
	})
}
