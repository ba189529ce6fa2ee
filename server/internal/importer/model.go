// Package importer imports contacts, organizations and sales from uploaded files.
package importer

import (
	"fmt"
	"maps"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"entente/server/internal/api"
	"entente/server/internal/apperror"
	"entente/server/internal/database"
	"entente/server/internal/importmap"
	"entente/server/internal/principal"
	"entente/server/internal/record"
)

const (
	tableName = "imports"
	// liveUpdateName is announced when an import's status or progress changes.
	liveUpdateName  = "imports"
	maxWarningCount = 50
)

// Import is a row of the imports table.
type Import struct {
	TenantID uuid.UUID `gorm:"primaryKey"`
	ID       uuid.UUID `gorm:"primaryKey"`
	UserID   uuid.UUID
	Entity   importmap.Entity
	FileName string
	FilePath string
	Mapping  database.Map[string]
	Options  importmap.Choices `gorm:"serializer:json"`
	Status   api.ImportJobStatus
	Message  string
	RowCount int
	Progress
	CreatedAt database.Instant `gorm:"autoCreateTime:false"`
}

// Progress is what has become of the rows that were processed.
type Progress struct {
	ProcessedCount int
	CreatedCount   int
	UpdatedCount   int
	SkippedCount   int
	Errors         database.List[api.ImportRowError]
	Warnings       database.List[api.ImportWarning]
}

func (progress *Progress) addResults(results []*rowResult) {
	for _, result := range results {
		progress.ProcessedCount++
		switch result.getOutcome() {
		case api.ImportPreviewRowOutcomeSkipped:
			progress.SkippedCount++
			progress.Errors = append(progress.Errors, api.ImportRowError{Row: result.Number, Reason: result.SkipReason})
			continue
		case api.ImportPreviewRowOutcomeUpdated:
			progress.UpdatedCount++
		default:
			progress.CreatedCount++
		}
		for _, message := range result.Warnings {
			progress.addWarning(message, result.Number)
		}
	}
}

func (progress *Progress) addWarning(message string, rowNumber int) {
	index := slices.IndexFunc(progress.Warnings, func(warning api.ImportWarning) bool { return warning.Message == message })
	if index >= 0 {
		progress.Warnings[index].RowCount++
	} else if len(progress.Warnings) < maxWarningCount {
		progress.Warnings = append(progress.Warnings, api.ImportWarning{Message: message, FirstRow: rowNumber, RowCount: 1})
	}
}

// queryVisibleImports selects the caller's imports, or for an admin everyone's.
func queryVisibleImports(reader record.Reader) *gorm.DB {
	scope := reader.GetScope()
	if scope.Principal.HasRole(principal.RoleAdmin) {
		return scope.Table(tableName)
	}
	return scope.Table(tableName).Where("user_id = ?", scope.Principal.UserID)
}

func getImport(reader record.Reader, id uuid.UUID) (*Import, error) {
	var found Import
	result := queryVisibleImports(reader).Where("id = ?", id).Find(&found)
	if result.Error != nil {
		return nil, fmt.Errorf("load import %s: %w", id, result.Error)
	}
	if result.RowsAffected == 0 {
		return nil, apperror.NotFound("import")
	}
	return &found, nil
}

func updateImport(tx *record.Tx, changed *Import) error {
	if err := tx.Table(tableName).Where("id = ?", changed.ID).Select("*").Updates(changed).Error; err != nil {
		return fmt.Errorf("update import %s: %w", changed.ID, err)
	}
	tx.Announce(liveUpdateName)
	return nil
}

func (i *Import) toResponse() api.ImportJob {
	mapping := api.ImportMapping{}
	maps.Copy(mapping, i.Mapping)
	return api.ImportJob{
		ID:        i.ID,
		UserID:    i.UserID,
		Entity:    api.ImportEntity(i.Entity),
		FileName:  i.FileName,
		HasFile:   i.FilePath != "",
		Mapping:   mapping,
		Options:   i.Options,
		Status:    i.Status,
		Message:   i.Message,
		RowCount:  i.RowCount,
		Created:   i.CreatedCount,
		Updated:   i.UpdatedCount,
		Skipped:   i.SkippedCount,
		Errors:    append([]api.ImportRowError{}, i.Errors...),
		Warnings:  append([]api.ImportWarning{}, i.Warnings...),
		CreatedAt: i.CreatedAt,
	}
}
