package correspondence

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"entente/server/internal/mailparse"
	"entente/server/internal/record"
)

// ExportEML returns item as an .eml file.
func (s *Service) ExportEML(ctx context.Context, item *Correspondence) ([]byte, error) {
	return s.exportEML(ctx, item)
}

// KeepTextOnly is for an item whose addresses or text have been redacted. It rebuilds what derives
// from them, and drops the HTML version and the reference to the mail's own file.
func KeepTextOnly(tx *record.Tx, id uuid.UUID) error {
	item, err := record.GetWithDeleted[Correspondence](tx, id)
	if err != nil {
		return err
	}
	values := map[string]any{
		"snippet": mailparse.BuildSnippet(item.Body), "search_text": buildSearchText(item),
		"html": "", "has_remote_images": false,
	}
	if item.DocumentID != nil && slices.Contains(item.OwnDocumentIDs, *item.DocumentID) {
		values["document_id"] = nil
	}
	return record.UpdateDerived[Correspondence](tx, values, "id = ?", id)
}
