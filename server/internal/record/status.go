package record

import (
	"context"
	"fmt"
	"maps"
	"slices"
	"strings"

	"entente/server/internal/database"
)

// SyncStatus tells a client which entities have changed since its last pull.
type SyncStatus struct {
	SyncEpoch string `json:"syncEpoch"`
	// Entities holds the latest syncTimestamp by entity name, or nil for an entity without rows.
	Entities map[string]*database.Instant `json:"entities"`
}

// LoadSyncStatus returns the status of the principal in ctx, from one snapshot.
func (s *Store) LoadSyncStatus(ctx context.Context) (SyncStatus, error) {
	scope := s.Read(ctx)
	var names []string
	var subqueries []any
	for _, name := range slices.Sorted(maps.Keys(s.resources)) {
		if subquery, isSynced := s.resources[name].buildLatestTimestampQuery(scope); isSynced {
			names = append(names, name)
			subqueries = append(subqueries, subquery)
		}
	}

	status := SyncStatus{Entities: make(map[string]*database.Instant, len(names))}
	timestamps := make([]*database.Instant, len(names))
	destinations := []any{&status.SyncEpoch}
	for index := range timestamps {
		destinations = append(destinations, &timestamps[index])
	}
	// pg_restore gives the table a new OID, so restoring a dump changes the epoch by itself.
	statement := "SELECT md5(sync_epoch::text || tableoid::text)" + strings.Repeat(", (?)", len(names)) +
		" FROM tenant_clocks WHERE tenant_id = ?"
	err := scope.db.Raw(statement, append(subqueries, scope.Principal.TenantID)...).Row().Scan(destinations...)
	if err != nil {
		return SyncStatus{}, fmt.Errorf("load sync status: %w", err)
	}
	for index, name := range names {
		status.Entities[name] = timestamps[index]
	}
	return status, nil
}

// ResetSyncEpochs makes every client of every tenant clear its cache and pull again.
func (s *Store) ResetSyncEpochs(ctx context.Context) error {
	if err := s.db.WithContext(ctx).Exec("UPDATE tenant_clocks SET sync_epoch = gen_random_uuid()").Error; err != nil {
		return fmt.Errorf("reset sync epochs: %w", err)
	}
	return nil
}

func (t *table[T]) buildLatestTimestampQuery(scope *Scope) (query any, isSynced bool) {
	return t.querySyncedRows(scope).Select("max(sync_timestamp)"), !t.IsOnlineOnly
}
