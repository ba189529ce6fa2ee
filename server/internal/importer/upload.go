package importer

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"mime/multipart"
	"time"

	"github.com/google/uuid"

	"entente/server/internal/api"
	"entente/server/internal/apperror"
	"entente/server/internal/database"
	"entente/server/internal/importmap"
	"entente/server/internal/principal"
	"entente/server/internal/upload"
)

const (
	// MaxFileBytes is the size limit of an imported file.
	MaxFileBytes   = 5 << 20
	maxEntityBytes = 100
)

// UploadImport serves POST /imports.
func (s *Service) UploadImport(ctx context.Context, request api.UploadImportRequestObject) (api.UploadImportResponseObject, error) {
	scope := s.store.Read(ctx)
	current := &Import{
		TenantID:  scope.Principal.TenantID,
		ID:        uuid.New(),
		UserID:    scope.Principal.UserID,
		Status:    api.ImportJobStatusPending,
		CreatedAt: database.NewInstant(time.Now()),
	}
	content, err := readUpload(request.Body, current)
	if err != nil {
		return nil, err
	}
	table, err := readTable(content, importmap.Choices{})
	if err != nil {
		return nil, err
	}
	if current.Entity == "" {
		current.Entity = importmap.SuggestEntity(table)
	}
	if err := authorizeEntity(scope.Principal, current.Entity); err != nil {
		return nil, err
	}
	file, err := newSource(scope, current, table)
	if err != nil {
		return nil, err
	}
	preview, err := file.buildPreview(scope)
	if err != nil {
		return nil, err
	}

	stored, err := s.files.Save(ctx, current.TenantID, bytes.NewReader(content), MaxFileBytes)
	if err != nil {
		return nil, err
	}
	current.FilePath = stored.Path
	if err := scope.DB().Create(current).Error; err != nil {
		return nil, errors.Join(fmt.Errorf("insert import: %w", err), s.files.Delete(context.WithoutCancel(ctx), stored.Path))
	}
	response := current.toResponse()
	response.Preview = preview
	return api.UploadImport201JSONResponse(response), nil
}

// readUpload returns the file and sets the name and the entity of current. The entity part may
// precede or follow the file.
func readUpload(body *multipart.Reader, current *Import) ([]byte, error) {
	form, content, err := upload.ReadFile(body, MaxFileBytes)
	if err != nil {
		return nil, err
	}
	current.FileName, current.Entity = form.FileName, importmap.Entity(form.Fields["entity"])
	if part, err := body.NextPart(); err == nil && part.FormName() == "entity" {
		entity, err := io.ReadAll(io.LimitReader(part, maxEntityBytes))
		if err != nil {
			return nil, apperror.BadRequest("The upload was interrupted.")
		}
		current.Entity = importmap.Entity(entity)
	}
	return content, nil
}

func authorizeEntity(caller principal.Principal, entity importmap.Entity) error {
	if importmap.GetFields(entity) == nil {
		return apperror.InvalidField("entity", "Choose contacts, organizations or sales.")
	}
	if entity == importmap.EntitySale && caller.HasRole(principal.RoleMarketing) {
		return apperror.Forbidden("Your role can't import sales.")
	}
	return nil
}
