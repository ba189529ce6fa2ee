package wordmerge

import (
	"bytes"
	"cmp"
	"context"
	"errors"
	"path"
	"strings"

	"github.com/google/uuid"

	"entente/server/internal/api"
	"entente/server/internal/apperror"
	"entente/server/internal/document"
	"entente/server/internal/docx"
	"entente/server/internal/download"
	"entente/server/internal/job"
	"entente/server/internal/principal"
	"entente/server/internal/record"
	"entente/server/internal/storage"
	"entente/server/internal/template"
	"entente/server/internal/upload"
)

// MaxFileBytes is the size limit of a template. Every merged document is a copy of it.
const MaxFileBytes = 5 << 20

var starterFileNames = map[docx.Starter]string{docx.StarterLetter: "Letter.docx", docx.StarterProposal: "Proposal.docx"}

// Dependencies holds what a Service needs.
type Dependencies struct {
	Store     *record.Store
	Files     *storage.Store
	Jobs      *job.Runner
	Documents *document.Service
	Downloads *download.Service
}

// Service serves the uploads and merges of Word templates.
type Service struct {
	store     *record.Store
	files     *storage.Store
	runner    *job.Runner
	documents *document.Service
	downloads *download.Service
}

// NewService registers the word-templates entity and the merge job.
func NewService(dependencies Dependencies) *Service {
	service := &Service{
		store:     dependencies.Store,
		files:     dependencies.Files,
		runner:    dependencies.Jobs,
		documents: dependencies.Documents,
		downloads: dependencies.Downloads,
	}
	registerTemplates(service.store)
	job.Register(service.runner, job.Kind[jobPayload]{Name: jobKind, Run: service.runMerge})
	return service
}

// UploadWordTemplate serves POST /word-templates/upload.
func (s *Service) UploadWordTemplate(ctx context.Context, request api.UploadWordTemplateRequestObject) (api.UploadWordTemplateResponseObject, error) {
	form, content, err := upload.ReadFile(request.Body, MaxFileBytes)
	if err != nil {
		return nil, err
	}
	replacedID, err := uuid.Parse(cmp.Or(form.Fields["id"], uuid.Nil.String()))
	if err != nil {
		return nil, apperror.NotFound("Word template")
	}
	current, err := s.saveTemplate(ctx, replacedID, form.FileName, content)
	return api.UploadWordTemplate201JSONResponse(current), err
}

// CreateStarterWordTemplate serves POST /word-templates/starter.
func (s *Service) CreateStarterWordTemplate(ctx context.Context, request api.CreateStarterWordTemplateRequestObject) (api.CreateStarterWordTemplateResponseObject, error) {
	starter := docx.Starter(request.Body.Kind)
	content, err := docx.BuildStarter(starter)
	if err != nil {
		return nil, err
	}
	current, err := s.saveTemplate(ctx, uuid.Nil, starterFileNames[starter], content)
	return api.CreateStarterWordTemplate201JSONResponse(current), err
}

// saveTemplate creates a template, or replaces the file of replacedID unless that is uuid.Nil.
func (s *Service) saveTemplate(ctx context.Context, replacedID uuid.UUID, fileName string, content []byte) (record.JSON, error) {
	parsed, err := parseFile(content)
	if err != nil {
		return record.JSON{}, err
	}
	stored, err := s.files.Save(ctx, principal.FromContext(ctx).TenantID, bytes.NewReader(content), MaxFileBytes)
	if err != nil {
		return record.JSON{}, err
	}
	// A refused or repeated request leaves the new file unused, and a replacement the old one.
	unusedPath := stored.Path
	response, err := record.WriteOnce(ctx, s.store, func(tx *record.Tx) (response record.JSON, err error) {
		current := &WordTemplate{
			Name:   cmp.Or(strings.TrimSuffix(fileName, path.Ext(fileName)), fileName),
			Shared: template.MayShare(tx.Principal),
		}
		write := record.Create[WordTemplate]
		if replacedID != uuid.Nil {
			if current, err = record.Get[WordTemplate](tx, replacedID); err != nil {
				return response, err
			}
			write = record.Update[WordTemplate]
		}
		previousPath := current.StoragePath
		tx.AfterCommit(func() { unusedPath = previousPath })
		current.FileName, current.SizeBytes, current.StoragePath = fileName, stored.SizeBytes, stored.Path
		current.FieldNames = parsed.FieldNames()
		current.Version++
		return record.ToJSON(current), write(tx, current)
	})
	if unusedPath != "" && !errors.Is(err, record.ErrCommitUnknown) {
		s.files.Discard(ctx, unusedPath)
	}
	return response, err
}

// GetWordTemplateDownloadURL serves GET /word-templates/{id}/download-url.
func (s *Service) GetWordTemplateDownloadURL(ctx context.Context, request api.GetWordTemplateDownloadURLRequestObject) (api.GetWordTemplateDownloadURLResponseObject, error) {
	current, err := record.Get[WordTemplate](s.store.Read(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	link, err := s.downloads.CreateLink(ctx, download.File{Path: current.StoragePath, Name: current.FileName, MimeType: docx.MIMEType})
	return api.GetWordTemplateDownloadURL200JSONResponse(link), err
}

// ListWordFields serves GET /word-fields.
func (s *Service) ListWordFields(context.Context, api.ListWordFieldsRequestObject) (api.ListWordFieldsResponseObject, error) {
	items := make([]api.WordField, len(fields))
	for index, field := range fields {
		items[index] = api.WordField{Name: field.Name, Label: field.Label, Group: field.Group}
	}
	return api.ListWordFields200JSONResponse{Items: items}, nil
}
