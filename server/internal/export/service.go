// Package export writes selections of records and report tables as XLSX, CSV and vCard files.
package export

import (
	"context"
	"io"
	"iter"
	"slices"
	"strings"

	"entente/server/internal/api"
	"entente/server/internal/apperror"
	"entente/server/internal/job"
	"entente/server/internal/query"
	"entente/server/internal/record"
	"entente/server/internal/selection"
	"entente/server/internal/spreadsheet"
	"entente/server/internal/upload"
	"entente/server/internal/vcard"
)

const (
	jobKind = "export"
	// MaxRowCount keeps an export within the 1,048,576 rows of a worksheet.
	MaxRowCount = 1_000_000
	// silentRowCount is the size up to which an export finishes while the user waits for it.
	silentRowCount = 5000
)

var fileNameCleaner = strings.NewReplacer("/", "-", `\`, "-", ":", "-", "*", "", "?", "", `"`, "", "<", "", ">", "", "|", "-")

// Service runs exports and serves /exports.
type Service struct {
	store  *record.Store
	runner *job.Runner
}

type jobPayload struct {
	api.ExportRequest
	RowCount int `json:"rowCount"`
}

// NewService registers the export job with runner.
func NewService(store *record.Store, runner *job.Runner) *Service {
	service := &Service{store: store, runner: runner}
	job.Register(runner, job.Kind[jobPayload]{Name: jobKind, Run: service.runJob})
	return service
}

// BuildFileName returns name with extension, without the characters that a file system refuses.
func BuildFileName(name, extension string) string {
	return upload.CleanFileName(strings.TrimSpace(fileNameCleaner.Replace(name)) + "." + extension)
}

// StartExport serves POST /exports.
func (s *Service) StartExport(ctx context.Context, request api.StartExportRequestObject) (api.StartExportResponseObject, error) {
	rowCount, err := countRows(s.store.Read(ctx), request.Body)
	if err != nil {
		return nil, err
	}
	if rowCount > MaxRowCount {
		return nil, apperror.Refused("too_many_rows", "An export holds at most 1,000,000 rows. Narrow the list and try again.")
	}
	response, err := record.WriteOnce(ctx, s.store, func(tx *record.Tx) (api.Job, error) {
		created, err := s.runner.Enqueue(tx, job.Request{
			Kind:     jobKind,
			Payload:  jobPayload{ExportRequest: *request.Body, RowCount: rowCount},
			Title:    "Export of " + request.Body.Name,
			IsSilent: rowCount <= silentRowCount,
		})
		if err != nil {
			return api.Job{}, err
		}
		return created.ToResponse(), nil
	})
	return api.StartExport202JSONResponse(response), err
}

// countRows also refuses a request that the job could not complete.
func countRows(scope *record.Scope, request *api.ExportRequest) (int, error) {
	errNotContacts := apperror.InvalidField("format", "Only contacts can be shared as vCard.")
	if (request.Selection == nil) == (request.Table == nil) {
		return 0, apperror.InvalidField("selection", "Choose what to export.")
	}
	if table := request.Table; table != nil {
		if slices.ContainsFunc(table.Rows, func(row []string) bool { return len(row) != len(table.Columns) }) {
			return 0, apperror.InvalidField("table", "Every row needs one value per column.")
		}
		if request.Format == api.ExportRequestFormatVcf {
			return 0, errNotContacts
		}
		return len(table.Rows), nil
	}
	matches, err := query.Resolve(scope, *request.Selection)
	if err != nil {
		return 0, err
	}
	if request.Format == api.ExportRequestFormatVcf && matches.Entity != selection.EntityContact {
		return 0, errNotContacts
	}
	return matches.Count()
}

func (s *Service) runJob(ctx context.Context, run *job.Run, payload jobPayload) error {
	sheet, err := buildRequestedSheet(s.store.Read(ctx), payload.ExportRequest)
	if err != nil {
		return err
	}
	sheet.Rows = reportProgress(ctx, run, sheet.Rows, payload.RowCount)

	fileName := BuildFileName(payload.Name, string(payload.Format))
	run.SetResult("Ready to open or share", map[string]any{"rowCount": payload.RowCount})
	if payload.Format == api.ExportRequestFormatVcf {
		return run.SaveFile(ctx, fileName, vcard.MIMEType, func(output io.Writer) error { return writeCards(output, sheet) })
	}
	format := spreadsheet.Format(payload.Format)
	return run.SaveFile(ctx, fileName, format.MIMEType(), func(output io.Writer) error { return spreadsheet.Write(output, format, sheet) })
}

func buildRequestedSheet(scope *record.Scope, request api.ExportRequest) (spreadsheet.Sheet, error) {
	if request.Table != nil {
		sheet := spreadsheet.Sheet{Name: request.Name, Rows: spreadsheet.IterateRows(request.Table.Rows)}
		for _, each := range request.Table.Columns {
			sheet.Columns = append(sheet.Columns, spreadsheet.Column{Header: each.Header, Type: spreadsheet.CellType(each.Type)})
		}
		return sheet, nil
	}
	matches, err := query.Resolve(scope, *request.Selection)
	if err != nil {
		return spreadsheet.Sheet{}, err
	}
	return BuildSheet(scope, matches, request.Name)
}

func reportProgress(ctx context.Context, run *job.Run, rows iter.Seq2[[]string, error], totalCount int) iter.Seq2[[]string, error] {
	return func(yield func([]string, error) bool) {
		completedCount := 0
		for row, err := range rows {
			if completedCount++; err == nil {
				err = run.SetProgress(ctx, completedCount, max(totalCount, completedCount))
			}
			if !yield(row, err) {
				return
			}
		}
	}
}
