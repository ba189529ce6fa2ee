package document

import (
	"cmp"
	"context"
	"errors"

	"github.com/google/uuid"

	"entente/server/internal/api"
	"entente/server/internal/apperror"
	"entente/server/internal/download"
	"entente/server/internal/record"
	"entente/server/internal/upload"
)

// Handler serves the uploads and download links of /documents.
type Handler struct {
	service   *Service
	downloads *download.Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service, downloads *download.Service) *Handler {
	return &Handler{service: service, downloads: downloads}
}

// UploadDocument serves POST /documents.
func (h *Handler) UploadDocument(ctx context.Context, request api.UploadDocumentRequestObject) (api.UploadDocumentResponseObject, error) {
	form, err := upload.ReadForm(request.Body, MaxSizeBytes)
	if err != nil {
		return nil, err
	}
	details, err := parseDetails(form)
	if err != nil {
		return nil, err
	}
	// The write checks the link again; this check spares storing a file that would be refused.
	if err := h.service.checkLink(h.service.store.Read(ctx), &details); err != nil {
		return nil, err
	}
	document, err := h.service.Store(ctx, details, form.Content)
	return api.UploadDocument201JSONResponse(record.ToJSON(document)), err
}

func parseDetails(form *upload.Form) (Document, error) {
	id, idErr := uuid.Parse(cmp.Or(form.Fields["id"], uuid.Nil.String()))
	linkedID, linkedIDErr := uuid.Parse(form.Fields["linkedId"])

	fields := apperror.Fields{}
	fields.Check(idErr == nil, "id", "This value isn't valid.")
	fields.Check(linkedIDErr == nil, "linkedId", "Choose a contact, an organization or a sale.")
	return Document{
		Base:       record.Base{ID: id},
		Title:      form.Fields["title"],
		Category:   form.Fields["category"],
		LinkedType: LinkedType(form.Fields["linkedType"]),
		LinkedID:   linkedID,
		FileName:   form.FileName,
		MimeType:   form.MimeType,
	}, fields.Err()
}

// UploadDocumentVersion serves POST /documents/{id}/versions.
func (h *Handler) UploadDocumentVersion(ctx context.Context, request api.UploadDocumentVersionRequestObject) (api.UploadDocumentVersionResponseObject, error) {
	if _, err := record.Get[Document](h.service.store.Read(ctx), request.ID); err != nil {
		return nil, err
	}
	form, err := upload.ReadForm(request.Body, MaxSizeBytes)
	if err != nil {
		return nil, err
	}
	file, err := h.service.SaveFile(ctx, form.FileName, form.MimeType, form.Content)
	if err != nil {
		return nil, err
	}
	var isAttached bool
	response, err := record.WriteRecordOnce(ctx, h.service.store, func(tx *record.Tx) (*Document, error) {
		tx.AfterCommit(func() { isAttached = true })
		return AddVersion(tx, request.ID, file)
	})
	if !isAttached && !errors.Is(err, record.ErrCommitUnknown) {
		h.service.DiscardFile(ctx, file)
	}
	return api.UploadDocumentVersion201JSONResponse(response), err
}

// GetDocumentDownloadURL serves GET /documents/{id}/download-url.
func (h *Handler) GetDocumentDownloadURL(ctx context.Context, request api.GetDocumentDownloadURLRequestObject) (api.GetDocumentDownloadURLResponseObject, error) {
	document, err := record.Get[Document](h.service.store.Read(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	version := document.Version
	if request.Params.Version != nil {
		version = *request.Params.Version
	}
	file, exists := document.findFile(version)
	if !exists {
		return nil, apperror.NotFound("version")
	}
	link, err := h.downloads.CreateLink(ctx, file)
	return api.GetDocumentDownloadURL200JSONResponse(link), err
}
