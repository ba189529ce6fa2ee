package importer

import (
	"fmt"

	"entente/server/internal/api"
	"entente/server/internal/apperror"
	"entente/server/internal/record"
)

// RequireNoneRunning refuses while one of the tenant's imports is running.
func RequireNoneRunning(tx *record.Tx) error {
	var runningCount int64
	if err := tx.Table(tableName).Where("status = ?", api.ImportJobStatusRunning).Count(&runningCount).Error; err != nil {
		return fmt.Errorf("count running imports: %w", err)
	}
	if runningCount > 0 {
		return apperror.Refused("import_running", "An import is running. Try again when it has finished.")
	}
	return nil
}

// WithdrawFiles makes the uploaded files of all the tenant's imports expire now, and returns their
// storage paths for the caller to delete.
func WithdrawFiles(tx *record.Tx) ([]string, error) {
	if err := RequireNoneRunning(tx); err != nil {
		return nil, err
	}
	var paths []string
	if err := tx.Table(tableName).Where("file_path <> ''").Pluck("file_path", &paths).Error; err != nil {
		return nil, fmt.Errorf("list import files: %w", err)
	}
	hasListedFile := tx.Table(tableName).Where("file_path IN ?", paths)
	if err := hasListedFile.Update("file_path", "").Error; err != nil {
		return nil, fmt.Errorf("clear import files: %w", err)
	}
	err := tx.Table(tableName).Where("file_path = '' AND status = ?", api.ImportJobStatusPending).Delete(&Import{}).Error
	if err != nil {
		return nil, fmt.Errorf("delete pending imports: %w", err)
	}
	tx.Announce(liveUpdateName)
	return paths, nil
}
