package privacy

import (
	"fmt"
	"strings"

	"github.com/google/uuid"

	"entente/server/internal/database"
	"entente/server/internal/record"
)

// textSearch is the slow part of an erasure: reading all text of the workspace. It runs before the
// write transaction, which then looks only at its matches and at the rows written since.
type textSearch struct {
	identifiers identifiers
	// responsePattern matches the stored responses that name the person or refer to them.
	responsePattern string
	scannedAt       database.Instant
	keysByTable     map[string]database.UUIDArray
	idempotencyKeys database.List[string]
}

func buildResponsePattern(subject *person) string {
	var patterns []string
	for _, contactID := range subject.listContactIDs() {
		patterns = append(patterns, contactID.String())
	}
	if len(subject.identifiers) > 0 {
		patterns = append(patterns, subject.identifiers.buildPattern())
	}
	return strings.Join(patterns, "|")
}

func searchText(scope *record.Scope, subject *person, onProgress func(completedCount int) error) (*textSearch, error) {
	search := &textSearch{
		identifiers: subject.identifiers, responsePattern: buildResponsePattern(subject), keysByTable: map[string]database.UUIDArray{},
	}
	if err := scope.Table("tenant_clocks").Select("last_timestamp").Row().Scan(&search.scannedAt); err != nil {
		return nil, fmt.Errorf("read tenant clock: %w", err)
	}
	for index, source := range listTextSources(search.identifiers) {
		err := source.scanMentions(source.queryCandidates(scope, search.identifiers), search.identifiers, func(found mention) {
			search.keysByTable[source.table] = append(search.keysByTable[source.table], found.key)
		})
		if err != nil {
			return nil, err
		}
		if err := onProgress(index + 1); err != nil {
			return nil, err
		}
	}
	var keys []string
	if err := scope.Table("idempotency_keys").Where("response::text ~* ?", search.responsePattern).Pluck("key", &keys).Error; err != nil {
		return nil, fmt.Errorf("search stored responses: %w", err)
	}
	search.idempotencyKeys = keys
	return search, nil
}

// redact removes the identifiers from all text, and returns the keys of the changed rows by table.
func (s *textSearch) redact(tx *record.Tx) (map[string][]uuid.UUID, error) {
	changedKeys := map[string][]uuid.UUID{}
	for _, source := range listTextSources(s.identifiers) {
		keys, err := source.redactMentions(tx, s.identifiers, s.keysByTable[source.table], s.scannedAt)
		if err != nil {
			return nil, err
		}
		changedKeys[source.table] = keys
	}
	return changedKeys, s.discardResponses(tx)
}

// discardResponses keeps each idempotency key, so that a repeat of its request is refused instead of
// being carried out again. CASE keeps the pattern from being tried on every row.
func (s *textSearch) discardResponses(tx *record.Tx) error {
	err := tx.Table("idempotency_keys").
		Where(`CASE WHEN created_at > ? OR key IN (SELECT jsonb_array_elements_text(CAST(? AS jsonb)))
			THEN response::text ~* ? END`, s.scannedAt, s.idempotencyKeys, s.responsePattern).
		Updates(map[string]any{"response": nil, "request_hash": []byte{0}}).Error
	if err != nil {
		return fmt.Errorf("discard stored responses: %w", err)
	}
	return nil
}
