package privacy

import (
	"context"
	"fmt"
	"io"
	"maps"
	"slices"
	"strings"
	"time"

	"gorm.io/gorm"

	"entente/server"
	"entente/server/internal/document"
	"entente/server/internal/export"
	"entente/server/internal/job"
	"entente/server/internal/query"
	"entente/server/internal/record"
	"entente/server/internal/selection"
	"entente/server/internal/spreadsheet"
	"entente/server/internal/tenant"
	"entente/server/internal/wordmerge"
)

// sheets are the spreadsheets that the export adds, in the columns of the app's own exports.
var sheets = map[string]selection.Entity{
	"contacts":      selection.EntityContact,
	"organizations": selection.EntityOrganization,
	"sales":         selection.EntitySale,
	"activities":    selection.EntityActivity,
}

// tablesWithFiles are read a second time, to copy their files.
var tablesWithFiles = []string{"documents", "word_templates"}

// manifest is manifest.json.
type manifest struct {
	Format       string         `json:"format"`
	Version      int            `json:"version"`
	ExportedAt   time.Time      `json:"exportedAt"`
	RecordCounts map[string]int `json:"recordCounts"`
	MissingFiles []string       `json:"missingFiles"`
}

// workspaceExport is one attempt at an export. Its scope is a snapshot.
type workspaceExport struct {
	*zipWriter
	scope          *record.Scope
	run            *job.Run
	entityNames    []string
	recordCounts   map[string]int
	completedCount int
	totalCount     int
}

func (s *Service) runWorkspaceExport(ctx context.Context, run *job.Run, _ struct{}) error {
	if _, err := s.readAsAdmin(ctx); err != nil {
		return err
	}
	return s.Store.ReadSnapshot(ctx, func(scope *record.Scope) error {
		workspace, err := tenant.GetWorkspace(scope)
		if err != nil {
			return err
		}
		fileName := export.BuildFileName(workspace.Name+" "+workspace.GetDate(time.Now()).String(), "zip")
		run.SetResult("Ready to save or share", nil)
		return s.saveZip(ctx, run, fileName, func(writer *zipWriter) error {
			current := &workspaceExport{
				zipWriter: writer, scope: scope, run: run, entityNames: s.Store.ListEntityNames(), recordCounts: map[string]int{},
			}
			return current.writeEntries(ctx)
		})
	})
}

func (e *workspaceExport) writeEntries(ctx context.Context) error {
	tableNames := slices.Sorted(maps.Keys(plainTables))
	for _, entityName := range e.entityNames {
		tableNames = append(tableNames, strings.ReplaceAll(entityName, "-", "_"))
	}
	if err := e.countRows(tableNames); err != nil {
		return err
	}
	for _, tableName := range tableNames {
		if err := e.writeRecords(ctx, tableName); err != nil {
			return fmt.Errorf("export %s: %w", tableName, err)
		}
	}
	for _, name := range slices.Sorted(maps.Keys(sheets)) {
		if err := e.writeSheet(ctx, name); err != nil {
			return fmt.Errorf("export sheet of %s: %w", name, err)
		}
	}
	for _, tableName := range tablesWithFiles {
		if err := e.writeFiles(ctx, tableName); err != nil {
			return fmt.Errorf("export files of %s: %w", tableName, err)
		}
	}
	if err := e.writeBytes("openapi.yaml", server.OpenAPIDocument); err != nil {
		return err
	}
	return e.writeJSON("manifest.json", manifest{
		Format: "entente-workspace", Version: formatVersion, ExportedAt: e.createdAt, RecordCounts: e.recordCounts, MissingFiles: e.missingFiles,
	})
}

// queryExportedRows leaves out the history of entities that can be private to another user.
func (e *workspaceExport) queryExportedRows(tableName string) *gorm.DB {
	rows := queryRows(e.scope, tableName)
	if tableName != "record_changes" {
		return rows
	}
	sharedNames := slices.DeleteFunc(slices.Clone(e.entityNames), func(name string) bool {
		entity, _ := e.scope.FindTable(name)
		return !entity.IsShared()
	})
	return rows.Where("entity IN ?", sharedNames)
}

func (e *workspaceExport) countRows(tableNames []string) error {
	for _, tableName := range tableNames {
		var rowCount int64
		if err := e.queryExportedRows(tableName).Count(&rowCount).Error; err != nil {
			return fmt.Errorf("count %s: %w", tableName, err)
		}
		e.recordCounts[getEntityName(tableName)] = int(rowCount)
		e.totalCount += int(rowCount)
		if _, hasSheet := sheets[tableName]; hasSheet || slices.Contains(tablesWithFiles, tableName) {
			e.totalCount += int(rowCount)
		}
	}
	return nil
}

func (e *workspaceExport) advanceProgress(ctx context.Context) error {
	e.completedCount++
	return e.run.SetProgress(ctx, e.completedCount, e.totalCount)
}

func (e *workspaceExport) writeRecords(ctx context.Context, tableName string) error {
	return e.writeEntry("data/"+getEntityName(tableName)+".jsonl", func(output io.Writer) error {
		encoder := newJSONEncoder(output)
		return scanRows(e.scope, tableName, e.queryExportedRows(tableName), func(row any) error {
			if err := encoder.Encode(row); err != nil {
				return err
			}
			return e.advanceProgress(ctx)
		})
	})
}

func (e *workspaceExport) writeSheet(ctx context.Context, name string) error {
	matches, err := query.Resolve(e.scope, selection.Selection{Entity: sheets[name]})
	if err != nil {
		return err
	}
	sheet, err := export.BuildSheet(e.scope, matches, name)
	if err != nil {
		return err
	}
	rows := sheet.Rows
	sheet.Rows = func(yield func([]string, error) bool) {
		for row, err := range rows {
			if err == nil {
				err = e.advanceProgress(ctx)
			}
			if !yield(row, err) {
				return
			}
		}
	}
	return e.writeEntry("spreadsheets/"+name+".csv", func(output io.Writer) error {
		return spreadsheet.Write(output, spreadsheet.FormatCSV, sheet)
	})
}

func (e *workspaceExport) writeFiles(ctx context.Context, tableName string) error {
	return scanRows(e.scope, tableName, e.queryExportedRows(tableName), func(row any) (err error) {
		switch model := row.(type) {
		case *document.Document:
			_, err = e.copyDocument(ctx, model)
		case *wordmerge.WordTemplate:
			_, err = e.copyFile(ctx, "files/word-templates/"+model.ID.String(), model.FileName, model.StoragePath)
		}
		if err != nil {
			return err
		}
		return e.advanceProgress(ctx)
	})
}
