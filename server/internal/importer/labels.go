package importer

import (
	"slices"
	"strings"

	"github.com/google/uuid"

	"entente/server/internal/database"
	"entente/server/internal/label"
	"entente/server/internal/principal"
	"entente/server/internal/record"
	"entente/server/internal/relation"
	"entente/server/internal/textnorm"
)

const (
	maxLabelNameLength = 50
	maxLabelCount      = 100
	// maxLabelPartCount is the most parts into which separators can split one label name.
	maxLabelPartCount = maxLabelNameLength / 2
)

// buildLabelKey folds name, and ignores how the separators in it are spelled.
func buildLabelKey(name string) string {
	parts := strings.Split(strings.ReplaceAll(name, ";", ","), ",")
	for index, part := range parts {
		parts[index] = textnorm.Fold(strings.TrimSpace(part))
	}
	return strings.Join(parts, ",")
}

// joinLabelNames joins adjacent parts of a cell that together name a stored label, such as "Oil, gas".
func (b *batch) joinLabelNames(parts []string) []string {
	var names []string
	for len(parts) > 0 {
		partCount := min(len(parts), maxLabelPartCount)
		for partCount > 1 && b.labelIDsByName[buildLabelKey(strings.Join(parts[:partCount], ","))] == uuid.Nil {
			partCount--
		}
		names, parts = append(names, strings.Join(parts[:partCount], ",")), parts[partCount:]
	}
	return names
}

func (b *batch) loadLabels() error {
	labels, err := record.Find[label.Label](b.reader, "true")
	if err != nil {
		return err
	}
	b.labelIDsByName = map[string]uuid.UUID{}
	for _, stored := range labels {
		b.labelIDsByName[buildLabelKey(stored.Name)] = stored.ID
	}
	return nil
}

func (b *batch) applyLabels(row *rowResult, details *relation.Details) error {
	labelIDs := slices.Clone(details.Labels)
	for _, name := range b.joinLabelNames(row.Lists["labels"]) {
		labelID, err := b.findOrCreateLabel(name)
		if err != nil {
			return err
		}
		if labelID == uuid.Nil {
			row.addWarning("There is no label “%s”, so it is left out. An administrator can add it.", name)
			continue
		}
		labelIDs = append(labelIDs, labelID)
	}
	if b.labelID != nil {
		labelIDs = append(labelIDs, *b.labelID)
	}
	if details.Labels = database.Deduplicate(labelIDs); len(details.Labels) > maxLabelCount {
		return newRowError("It would have more than %d labels.", maxLabelCount)
	}
	return nil
}

// findOrCreateLabel returns uuid.Nil for a label that is missing and that the caller cannot create.
func (b *batch) findOrCreateLabel(name string) (uuid.UUID, error) {
	key := buildLabelKey(name)
	labelID, exists := b.labelIDsByName[key]
	if exists || !b.caller.HasRole(principal.RoleAdmin) || len([]rune(name)) > maxLabelNameLength {
		return labelID, nil
	}
	created := label.Label{Base: record.Base{ID: uuid.New()}, Name: name, Color: "neutral"}
	if b.tx != nil {
		if err := record.Create(b.tx, &created); err != nil {
			return uuid.Nil, err
		}
	}
	b.labelIDsByName[key] = created.ID
	return created.ID, nil
}
