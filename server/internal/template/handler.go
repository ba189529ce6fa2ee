package template

import (
	"context"

	"entente/server/internal/api"
	"entente/server/internal/apperror"
	"entente/server/internal/mergefield"
	"entente/server/internal/record"
)

// Handler serves POST /templates/merge.
type Handler struct {
	store *record.Store
}

// NewHandler returns a Handler.
func NewHandler(store *record.Store) *Handler {
	return &Handler{store: store}
}

// MergeTemplate serves POST /templates/merge.
func (h *Handler) MergeTemplate(ctx context.Context, request api.MergeTemplateRequestObject) (api.MergeTemplateResponseObject, error) {
	input := request.Body
	fields := apperror.Fields{}
	CheckTokens(fields, "subject", input.Subject)
	CheckTokens(fields, "body", input.Body)
	if err := fields.Err(); err != nil {
		return nil, err
	}
	target := Target{ContactID: input.ContactID, OrganizationID: input.OrganizationID, SaleID: input.SaleID}
	recipients, err := LoadValues(h.store.Read(ctx), []Target{target})
	if err != nil {
		return nil, err
	}
	if recipients[0].IsMissing {
		return nil, apperror.Refused("record_missing", "The contact, organization or sale no longer exists, or hasn't been synced yet.")
	}
	values := recipients[0].Values
	subject, body := (&Template{Kind: Kind(input.Kind), Subject: input.Subject, Body: input.Body}).Fill(values)
	emptyFields := append([]string{}, mergefield.FindEmptyNames(input.Subject+"\n"+input.Body, values)...)
	return api.MergeTemplate200JSONResponse{Subject: subject, Body: body, EmptyFields: emptyFields}, nil
}
