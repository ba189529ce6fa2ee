package correspondence

import (
	"bytes"
	"cmp"
	"context"
	"errors"
	"io"
	"slices"
	"strings"

	"github.com/google/uuid"

	"entente/server/internal/api"
	"entente/server/internal/apperror"
	"entente/server/internal/contact"
	"entente/server/internal/mailparse"
	"entente/server/internal/organization"
	"entente/server/internal/record"
	"entente/server/internal/sale"
	"entente/server/internal/upload"
)

// Handler serves the operations of /correspondence that are not standard.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

// ArchiveCorrespondence serves POST /correspondence/archive.
func (h *Handler) ArchiveCorrespondence(ctx context.Context, request api.ArchiveCorrespondenceRequestObject) (api.ArchiveCorrespondenceResponseObject, error) {
	form, err := upload.ReadForm(request.Body, mailparse.MaxFileBytes)
	if err != nil {
		return nil, err
	}
	links, err := parseLinks(h.service.store.Read(ctx), form)
	if err != nil {
		return nil, err
	}
	content, err := io.ReadAll(form.Content)
	if err != nil {
		return nil, err
	}
	message, err := mailparse.Parse(content)
	if err != nil {
		return nil, convertParseError(err)
	}
	item, err := h.service.Archive(ctx, Arrival{Message: message, Content: content, Source: SourceFile, Links: links})
	if err != nil {
		return nil, err
	}
	if item.IsDuplicate {
		return api.ArchiveCorrespondence200JSONResponse(record.ToJSON(item)), nil
	}
	return api.ArchiveCorrespondence201JSONResponse(record.ToJSON(item)), nil
}

func parseLinks(scope *record.Scope, form *upload.Form) (Links, error) {
	contactID, contactErr := parseLink[contact.Contact](scope, form, "contactId")
	organizationID, organizationErr := parseLink[organization.Organization](scope, form, "organizationId")
	saleID, saleErr := parseLink[sale.Sale](scope, form, "saleId")
	return Links{contactID, organizationID, saleID}, cmp.Or(contactErr, organizationErr, saleErr)
}

func parseLink[T record.Model](scope *record.Scope, form *upload.Form, fieldName string) (*uuid.UUID, error) {
	if form.Fields[fieldName] == "" {
		return nil, nil
	}
	id, err := uuid.Parse(form.Fields[fieldName])
	if err != nil {
		return nil, apperror.InvalidField(fieldName, "This value isn't valid.")
	}
	liveID, err := keepIfLive[T](scope, &id)
	if err == nil && liveID == nil {
		return nil, apperror.InvalidField(fieldName, "This record no longer exists.")
	}
	return liveID, err
}

var outlookItemNouns = map[string]string{
	"contact": "an Outlook contact", "distlist": "an Outlook contact group", "appointment": "an Outlook appointment",
	"task": "an Outlook task", "stickynote": "an Outlook note",
}

// convertParseError returns the refusal that a user sees for an error of mailparse.Parse.
func convertParseError(err error) error {
	if classError, isOtherItem := errors.AsType[*mailparse.ItemClassError](err); isOtherItem {
		className, _, _ := strings.Cut(strings.TrimPrefix(strings.ToLower(classError.Class), "ipm."), ".")
		noun := cmp.Or(outlookItemNouns[className], "another kind of Outlook item")
		return apperror.Refused("not_a_mail", "This file is "+noun+", not an e-mail.")
	}
	switch {
	case errors.Is(err, mailparse.ErrNotMail):
		return apperror.Refused("not_a_mail", "This file isn't an e-mail. Choose an .eml or .msg file.")
	case errors.Is(err, mailparse.ErrTooLarge):
		return apperror.Refused("too_large", "This e-mail is too large to archive.")
	case errors.Is(err, mailparse.ErrTooComplex):
		return apperror.Refused("too_complex", "This e-mail has too many attachments, or too many e-mails inside each other.")
	default:
		return apperror.Refused("damaged_file", "This file is incomplete or damaged. Save the e-mail again and retry.")
	}
}

// GetCorrespondenceContent serves GET /correspondence/{id}/content.
func (h *Handler) GetCorrespondenceContent(ctx context.Context, request api.GetCorrespondenceContentRequestObject) (api.GetCorrespondenceContentResponseObject, error) {
	item, err := record.Get[Correspondence](h.service.store.Read(ctx), request.ID)
	if err == nil && request.Params.AttachmentID != nil {
		item, err = h.readAttachedMessage(ctx, item, *request.Params.AttachmentID)
	}
	if err != nil {
		return nil, err
	}
	text, quotedText := mailparse.SplitQuotedText(item.Body)
	return api.GetCorrespondenceContent200JSONResponse{
		Subject: item.Subject, From: cmp.Or(item.FromName, item.FromEmail),
		Text: text, QuotedText: quotedText, HTML: item.HTML, HasRemoteImages: item.HasRemoteImages,
	}, nil
}

// readAttachedMessage returns an attachment of parent as an item that is not stored.
func (h *Handler) readAttachedMessage(ctx context.Context, parent *Correspondence, documentID uuid.UUID) (*Correspondence, error) {
	if !slices.ContainsFunc(parent.Attachments, func(attachment Attachment) bool { return attachment.DocumentID == documentID }) {
		return nil, apperror.NotFound("attachment")
	}
	_, content, err := h.service.readDocument(ctx, documentID)
	if err != nil {
		return nil, err
	}
	message, err := mailparse.Parse(content)
	if err != nil {
		return nil, convertParseError(err)
	}
	return buildItem(Arrival{Message: message}), nil
}

// DownloadCorrespondence serves GET /correspondence/{id}/eml.
func (h *Handler) DownloadCorrespondence(ctx context.Context, request api.DownloadCorrespondenceRequestObject) (api.DownloadCorrespondenceResponseObject, error) {
	item, err := record.Get[Correspondence](h.service.store.Read(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	content, err := h.service.exportEML(ctx, item)
	return api.DownloadCorrespondence200MessageRfc822Response{Body: bytes.NewReader(content), ContentLength: int64(len(content))}, err
}
