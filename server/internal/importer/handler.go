package importer

import (
	"bytes"
	"context"
	"fmt"
	"slices"

	"entente/server/internal/api"
	"entente/server/internal/apperror"
	"entente/server/internal/importmap"
	"entente/server/internal/job"
	"entente/server/internal/label"
	"entente/server/internal/record"
	"entente/server/internal/spreadsheet"
)

const historyLength = 100

// ListImports serves GET /imports.
func (s *Service) ListImports(ctx context.Context, _ api.ListImportsRequestObject) (api.ListImportsResponseObject, error) {
	var imports []Import
	err := queryVisibleImports(s.store.Read(ctx)).Omit("errors", "warnings").
		Where("status <> ?", api.ImportJobStatusPending).Order("created_at DESC").Limit(historyLength).Find(&imports).Error
	if err != nil {
		return nil, fmt.Errorf("list imports: %w", err)
	}
	items := make([]api.ImportJob, len(imports))
	for index := range imports {
		items[index] = imports[index].toResponse()
	}
	return api.ListImports200JSONResponse{Items: items}, nil
}

// GetImport serves GET /imports/{id}.
func (s *Service) GetImport(ctx context.Context, request api.GetImportRequestObject) (api.GetImportResponseObject, error) {
	current, err := getImport(s.store.Read(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetImport200JSONResponse(current.toResponse()), nil
}

// PreviewImport serves POST /imports/{id}/preview.
func (s *Service) PreviewImport(ctx context.Context, request api.PreviewImportRequestObject) (api.PreviewImportResponseObject, error) {
	scope := s.store.Read(ctx)
	current, err := getImport(scope, request.ID)
	if err != nil {
		return nil, err
	}
	file, err := s.applySettings(ctx, current, request.Body)
	if err != nil {
		return nil, err
	}
	response := current.toResponse()
	if response.Preview, err = file.buildPreview(scope); err != nil {
		return nil, err
	}
	return api.PreviewImport200JSONResponse(response), nil
}

// applySettings sets settings on current, in memory, and reads the file with them. Without a
// mapping, the suggested one applies.
func (s *Service) applySettings(ctx context.Context, current *Import, settings *api.ImportSettings) (*source, error) {
	if settings.Entity != nil {
		current.Entity = importmap.Entity(*settings.Entity)
	}
	if settings.Options != nil {
		current.Options = *settings.Options
	}
	current.Mapping = nil
	if settings.Mapping != nil {
		current.Mapping = map[string]string(*settings.Mapping)
	}
	if err := authorizeEntity(s.store.Read(ctx).Principal, current.Entity); err != nil {
		return nil, err
	}
	return s.loadSource(ctx, current)
}

// RunImport serves POST /imports/{id}/run. Repeating it for a running or finished import starts nothing.
func (s *Service) RunImport(ctx context.Context, request api.RunImportRequestObject) (api.RunImportResponseObject, error) {
	requested, err := getImport(s.store.Read(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	if requested.Status == api.ImportJobStatusPending {
		file, err := s.applySettings(ctx, requested, request.Body)
		if err != nil {
			return nil, err
		}
		if err := checkRunnable(requested, file); err != nil {
			return nil, err
		}
	}
	response, err := record.WriteOnce(ctx, s.store, func(tx *record.Tx) (api.ImportJob, error) {
		return s.startImport(tx, requested)
	})
	return api.RunImport202JSONResponse(response), err
}

func checkRunnable(requested *Import, file *source) error {
	if !slices.ContainsFunc(file.table.Headers, func(header string) bool { return requested.Mapping[header] != "" }) {
		return apperror.InvalidField("mapping", "Match at least one column to a field.")
	}
	if question, isOpen := file.mapper.FindUnansweredQuestion(); isOpen {
		return apperror.InvalidField(question.Option,
			fmt.Sprintf("“%s” in the column %s can be read in two ways. Choose which one is meant.", question.Value, question.Header))
	}
	return nil
}

func (s *Service) startImport(tx *record.Tx, requested *Import) (api.ImportJob, error) {
	current, err := getImport(tx, requested.ID)
	if err != nil {
		return api.ImportJob{}, err
	}
	switch current.Status {
	case api.ImportJobStatusPending:
		current = requested
	case api.ImportJobStatusFailed:
	default:
		return current.toResponse(), nil
	}
	if labelID := current.Options.LabelID; labelID != nil {
		if err := record.RequireReference[label.Label](tx, "labelId", *labelID); err != nil {
			return api.ImportJob{}, err
		}
	}
	current.Status, current.Message = api.ImportJobStatusRunning, ""
	if err := updateImport(tx, current); err != nil {
		return api.ImportJob{}, err
	}
	_, err = s.runner.Enqueue(tx, job.Request{
		Kind:     jobKind,
		Payload:  jobPayload{ImportID: current.ID},
		Title:    "Import of " + current.FileName,
		RefType:  liveUpdateName,
		RefID:    &current.ID,
		IsSilent: current.RowCount <= record.BatchSize,
	})
	return current.toResponse(), err
}

// GetImportSkippedRows serves GET /imports/{id}/skipped-rows.
func (s *Service) GetImportSkippedRows(ctx context.Context, request api.GetImportSkippedRowsRequestObject) (api.GetImportSkippedRowsResponseObject, error) {
	current, err := getImport(s.store.Read(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	table, err := s.loadTable(ctx, current)
	if err != nil {
		return nil, err
	}
	var content bytes.Buffer
	if err := spreadsheet.Write(&content, spreadsheet.FormatXLSX, buildSkippedRowSheet(table, current.Errors)); err != nil {
		return nil, err
	}
	return api.GetImportSkippedRows200ApplicationOctetStreamResponse{Body: &content, ContentLength: int64(content.Len())}, nil
}

func buildSkippedRowSheet(table *spreadsheet.Table, rowErrors []api.ImportRowError) spreadsheet.Sheet {
	reasonsByRowNumber := map[int]string{}
	for _, rowError := range rowErrors {
		reasonsByRowNumber[rowError.Row] = rowError.Reason
	}
	var rows [][]string
	columnCount := len(table.Headers)
	for _, row := range table.Rows {
		if reason, isSkipped := reasonsByRowNumber[row.Number]; isSkipped {
			rows = append(rows, append([]string{fmt.Sprintf("Row %d: %s", row.Number, reason)}, row.Cells...))
			columnCount = min(max(columnCount, len(row.Cells)), spreadsheet.MaxColumnCount)
		}
	}
	// A row can have more cells than the header, or fewer.
	headers := append([]string{"Why it was skipped"}, table.Headers...)
	columns := make([]spreadsheet.Column, columnCount+1)
	for index, header := range headers {
		columns[index] = spreadsheet.Column{Header: header, Type: spreadsheet.TypeText}
	}
	for index, row := range rows {
		rows[index] = append(row, make([]string, max(len(columns)-len(row), 0))...)
	}
	return spreadsheet.Sheet{Name: "Skipped rows", Columns: columns, Rows: spreadsheet.IterateRows(rows)}
}
