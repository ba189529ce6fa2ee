package importer

import (
	"fmt"

	"github.com/google/uuid"

	"entente/server/internal/contact"
	"entente/server/internal/database"
	"entente/server/internal/record"
)

// findKeptIDsByEmail returns, for each of emails that a merged contact had, the id of the contact
// that was kept. Without it, importing the same file again would bring the duplicate back.
func findKeptIDsByEmail(reader record.Reader, emails database.List[string]) (map[string]uuid.UUID, error) {
	var rows []struct {
		Email        string
		MergedIntoID uuid.UUID
	}
	err := record.QueryWithDeleted[contact.Contact](reader).Select("email, merged_into_id").
		Where("merged_into_id IS NOT NULL AND email <> '' AND email = ANY(ARRAY(SELECT jsonb_array_elements_text(?::jsonb)))", emails).
		Order("deleted_at").Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("find merged contacts by %d e-mail addresses: %w", len(emails), err)
	}
	keptIDs := make(map[string]uuid.UUID, len(rows))
	for _, row := range rows {
		keptIDs[row.Email] = row.MergedIntoID
	}
	return keptIDs, nil
}
