package job

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"

	"entente/server/internal/api"
	"entente/server/internal/apperror"
	"entente/server/internal/database"
	"entente/server/internal/download"
	"entente/server/internal/record"
)

// Handler serves /jobs.
type Handler struct {
	store     *record.Store
	downloads *download.Service
}

// NewHandler returns a Handler.
func NewHandler(store *record.Store, downloads *download.Service) *Handler {
	return &Handler{store: store, downloads: downloads}
}

// ToResponse returns the job as the Job schema of the API.
func (j *Job) ToResponse() api.Job {
	response := api.Job{
		ID:             j.ID,
		Kind:           j.Kind,
		Title:          j.Title,
		Status:         api.JobStatus(j.Status),
		CompletedCount: j.CompletedCount,
		TotalCount:     j.TotalCount,
		Result:         j.Result,
		Message:        j.Message,
		File:           nullable.NewNullNullable[api.JobFile](),
		CreatedAt:      database.NewInstant(j.CreatedAt),
		FinishedAt:     nullable.NewNullNullable[database.Instant](),
	}
	if response.Result == nil {
		response.Result = map[string]any{}
	}
	if j.hasFile() {
		response.File.Set(api.JobFile{FileName: j.FileName, MimeType: j.FileMimeType, SizeBytes: j.FileSizeBytes})
	}
	if j.FinishedAt != nil {
		response.FinishedAt.Set(database.NewInstant(*j.FinishedAt))
	}
	return response
}

func (j *Job) hasFile() bool {
	return j.Status == StatusDone && j.FilePath != ""
}

func (h *Handler) getOwnJob(ctx context.Context, id uuid.UUID) (*Job, error) {
	scope := h.store.Read(ctx)
	var found Job
	result := scope.Table("jobs").Where("id = ? AND user_id = ?", id, scope.Principal.UserID).Find(&found)
	if result.Error != nil {
		return nil, fmt.Errorf("load job %s: %w", id, result.Error)
	}
	if result.RowsAffected == 0 {
		return nil, apperror.NotFound("task")
	}
	return &found, nil
}

// GetJob serves GET /jobs/{id}.
func (h *Handler) GetJob(ctx context.Context, request api.GetJobRequestObject) (api.GetJobResponseObject, error) {
	found, err := h.getOwnJob(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetJob200JSONResponse(found.ToResponse()), nil
}

// GetJobDownloadURL serves GET /jobs/{id}/download-url.
func (h *Handler) GetJobDownloadURL(ctx context.Context, request api.GetJobDownloadURLRequestObject) (api.GetJobDownloadURLResponseObject, error) {
	found, err := h.getOwnJob(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	if !found.hasFile() {
		return nil, apperror.NotFound("file")
	}
	link, err := h.downloads.CreateLink(ctx,
		download.File{Path: found.FilePath, Name: found.FileName, MimeType: found.FileMimeType})
	return api.GetJobDownloadURL200JSONResponse(link), err
}
