package importer

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"entente/server/internal/api"
	"entente/server/internal/apperror"
	"entente/server/internal/job"
	"entente/server/internal/record"
	"entente/server/internal/spreadsheet"
	"entente/server/internal/storage"
)

const (
	jobKind = "import"
	// ExpiryTaskName is the recurring task that deletes uploaded files.
	ExpiryTaskName = "expire-import-files"

	pendingRetention = 24 * time.Hour
	fileRetention    = 30 * 24 * time.Hour
)

// Service runs imports and serves /imports.
type Service struct {
	db     *gorm.DB
	store  *record.Store
	files  *storage.Store
	runner *job.Runner
}

type jobPayload struct {
	ImportID uuid.UUID `json:"importId"`
}

// NewService registers the import job and the expiry of uploaded files with runner.
func NewService(db *gorm.DB, store *record.Store, files *storage.Store, runner *job.Runner) *Service {
	service := &Service{db: db, store: store, files: files, runner: runner}
	job.Register(runner, job.Kind[jobPayload]{Name: jobKind, Run: service.runJob, OnFailure: markFailed})
	runner.Schedule(ExpiryTaskName, "@hourly", service.deleteExpiredFiles)
	return service
}

func (s *Service) loadTable(ctx context.Context, current *Import) (*spreadsheet.Table, error) {
	if current.FilePath == "" {
		return nil, apperror.Refused("file_expired", "The file of this import is no longer kept. Import it again.")
	}
	content, err := s.files.ReadFile(ctx, current.FilePath)
	if err != nil {
		return nil, err
	}
	return readTable(content, current.Options)
}

func (s *Service) loadSource(ctx context.Context, current *Import) (*source, error) {
	table, err := s.loadTable(ctx, current)
	if err != nil {
		return nil, err
	}
	return newSource(s.store.Read(ctx), current, table)
}

// runJob imports the rows after ProcessedCount. Each batch commits together with its progress, so an
// interrupted or repeated job imports no row twice.
func (s *Service) runJob(ctx context.Context, run *job.Run, payload jobPayload) error {
	current, err := getImport(s.store.Read(ctx), payload.ImportID)
	if err != nil {
		return err
	}
	file, err := s.loadSource(ctx, current)
	if err != nil {
		return err
	}
	for current.Status == api.ImportJobStatusRunning {
		startIndex := current.ProcessedCount
		rows := file.mapRows(file.table.Rows[startIndex:min(startIndex+record.BatchSize, len(file.table.Rows))])
		err := s.store.Write(ctx, func(tx *record.Tx) (err error) {
			// Another worker has taken over the job if the stored count has moved on.
			if current, err = getImport(tx, payload.ImportID); err != nil || current.ProcessedCount != startIndex {
				return err
			}
			results, err := file.processor.processRows(tx, tx, rows)
			if err != nil {
				return err
			}
			current.addResults(results)
			if current.ProcessedCount == len(file.table.Rows) {
				current.Status = api.ImportJobStatusDone
			}
			return updateImport(tx, current)
		})
		if err != nil {
			return err
		}
	}
	run.SetResult(fmt.Sprintf("%d created, %d updated, %d skipped", current.CreatedCount, current.UpdatedCount, current.SkippedCount), nil)
	return nil
}

func markFailed(tx *record.Tx, payload jobPayload, message string) error {
	tx.Announce(liveUpdateName)
	return tx.Table(tableName).Where("id = ? AND status = ?", payload.ImportID, api.ImportJobStatusRunning).
		Updates(map[string]any{"status": api.ImportJobStatusFailed, "message": message}).Error
}

// deleteExpiredFiles removes, in all tenants, uploads that were never run and the files of old imports.
func (s *Service) deleteExpiredFiles(ctx context.Context) error {
	db := s.db.WithContext(ctx)
	var expired []Import
	err := db.Select("tenant_id, id, file_path, status").
		Where("file_path <> '' AND (created_at < ? OR status = ? AND created_at < ?)",
			time.Now().Add(-fileRetention), api.ImportJobStatusPending, time.Now().Add(-pendingRetention)).
		Find(&expired).Error
	if err != nil {
		return fmt.Errorf("find expired imports: %w", err)
	}
	for _, each := range expired {
		if err := s.files.Delete(ctx, each.FilePath); err != nil {
			return err
		}
		if each.Status == api.ImportJobStatusPending {
			err = db.Delete(&each).Error
		} else {
			err = db.Model(&each).Update("file_path", "").Error
		}
		if err != nil {
			return fmt.Errorf("expire import %s: %w", each.ID, err)
		}
	}
	return nil
}
