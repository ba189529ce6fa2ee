package privacy

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"entente/server/internal/database"
	"entente/server/internal/record"
)

// TaskDeleteFiles is the recurring task that deletes the files that an erasure's job has not.
const TaskDeleteFiles = "delete-erased-files"

const fileDeletionsTable = "file_deletions"

// enqueueFileDeletions commits the paths together with the removal of their rows, so that a crash
// after the commit leaves no file behind.
func enqueueFileDeletions(tx *record.Tx, paths database.List[string]) error {
	const statement = `
		INSERT INTO file_deletions (tenant_id, storage_path)
		SELECT ?, jsonb_array_elements_text(CAST(? AS jsonb)) ON CONFLICT DO NOTHING`
	if err := tx.DB().Exec(statement, tx.Principal.TenantID, paths).Error; err != nil {
		return fmt.Errorf("queue deletion of %d files: %w", len(paths), err)
	}
	return nil
}

// deleteQueuedFiles deletes the files of the rows of file_deletions that query selects.
func (s *Service) deleteQueuedFiles(ctx context.Context, query *gorm.DB) error {
	var paths []string
	if err := query.Pluck("storage_path", &paths).Error; err != nil {
		return fmt.Errorf("list queued file deletions: %w", err)
	}
	for _, path := range paths {
		if err := s.Files.Delete(ctx, path); err != nil {
			return err
		}
		if err := s.DB.WithContext(ctx).Exec("DELETE FROM file_deletions WHERE storage_path = ?", path).Error; err != nil {
			return fmt.Errorf("dequeue deletion of file %q: %w", path, err)
		}
	}
	return nil
}
