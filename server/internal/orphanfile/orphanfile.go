// Package orphanfile deletes stored files to which no row refers. A crash or a lost connection
// between storing a file and committing its row leaves one behind.
package orphanfile

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"entente/server/internal/storage"
)

// TaskDelete is the name under which Delete is scheduled.
const TaskDelete = "delete-orphan-files"

// minAge is far longer than the time between storing a file and committing its row.
const minAge = 24 * time.Hour

// referencedPathsSQL must name every column that holds a storage path. It is one statement, so that
// a path that moves between rows is seen in one of them.
const referencedPathsSQL = `
	SELECT storage_path FROM documents WHERE tenant_id = @tenant
	UNION ALL SELECT jsonb_array_elements_text(previous_storage_paths) FROM documents WHERE tenant_id = @tenant
	UNION ALL SELECT file_path FROM imports WHERE tenant_id = @tenant
	UNION ALL SELECT file_path FROM jobs WHERE tenant_id = @tenant
	UNION ALL SELECT storage_path FROM mail_uploads WHERE tenant_id = @tenant
	UNION ALL SELECT storage_path FROM word_templates WHERE tenant_id = @tenant`

// Delete removes the orphan files of every tenant. It leaves the files of a tenant that db lacks, so
// a server that starts on an empty or wrong database deletes nothing.
func Delete(ctx context.Context, db *gorm.DB, files *storage.Store) error {
	var tenantIDs []uuid.UUID
	if err := db.WithContext(ctx).Table("tenants").Pluck("id", &tenantIDs).Error; err != nil {
		return fmt.Errorf("list tenants: %w", err)
	}
	var errs []error
	for _, tenantID := range tenantIDs {
		errs = append(errs, deleteForTenant(ctx, db, files, tenantID))
	}
	return errors.Join(errs...)
}

func deleteForTenant(ctx context.Context, db *gorm.DB, files *storage.Store, tenantID uuid.UUID) error {
	storedPaths, err := files.ListPathsBefore(ctx, tenantID, time.Now().Add(-minAge))
	if err != nil || len(storedPaths) == 0 {
		return err
	}
	var referencedPaths []string
	if err := db.WithContext(ctx).Raw(referencedPathsSQL, sql.Named("tenant", tenantID)).Scan(&referencedPaths).Error; err != nil {
		return fmt.Errorf("list referenced files of tenant %s: %w", tenantID, err)
	}
	isReferenced := make(map[string]bool, len(referencedPaths))
	for _, path := range referencedPaths {
		isReferenced[path] = true
	}
	for _, path := range storedPaths {
		if isReferenced[path] {
			continue
		}
		if err := files.Delete(ctx, path); err != nil {
			return err
		}
		slog.InfoContext(ctx, "deleted orphan file", "path", path)
	}
	return nil
}
