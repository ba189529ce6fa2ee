package job

import (
	"fmt"

	"gorm.io/gorm"

	"entente/server/internal/record"
)

// WithdrawFiles takes the files away from the tenant's jobs that meet an SQL condition, and returns
// their storage paths for the caller to delete. A finished job with a file is deleted. A running job
// can no longer save what it has read, so it starts again.
func WithdrawFiles(tx *record.Tx, condition string, arguments ...any) ([]string, error) {
	// This update waits for a concurrent SaveFile, so the statements below see its path.
	err := tx.Table("jobs").Where(condition, arguments...).Where("status = ?", StatusRunning).Update("stale_lease_id", gorm.Expr("lease_id")).Error
	if err != nil {
		return nil, fmt.Errorf("mark running jobs as stale: %w", err)
	}
	var paths []string
	if err := tx.Table("jobs").Where(condition, arguments...).Where("file_path <> ''").Pluck("file_path", &paths).Error; err != nil {
		return nil, fmt.Errorf("list job files: %w", err)
	}
	err = tx.Table("jobs").Where(condition, arguments...).Where("file_path <> '' AND finished_at IS NOT NULL").Delete(&Job{}).Error
	if err != nil {
		return nil, fmt.Errorf("delete finished jobs with a file: %w", err)
	}
	err = tx.Table("jobs").Where(condition, arguments...).Where("file_path <> ''").
		Updates(map[string]any{"file_path": "", "file_name": ""}).Error
	if err != nil {
		return nil, fmt.Errorf("clear files of unfinished jobs: %w", err)
	}
	tx.Announce(liveUpdateName)
	return paths, nil
}
