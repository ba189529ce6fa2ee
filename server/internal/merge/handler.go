package merge

import (
	"context"
	"slices"

	"entente/server/internal/api"
	"entente/server/internal/contact"
	"entente/server/internal/organization"
	"entente/server/internal/record"
)

// Handler serves the merges and their previews.
type Handler struct {
	store         *record.Store
	contacts      merger[contact.Contact, *contact.Contact]
	organizations merger[organization.Organization, *organization.Organization]
}

// NewHandler adds the distinct-pairs entity to store, and makes every reference follow a merge.
func NewHandler(store *record.Store, lastActivity *contact.LastActivity) *Handler {
	registerDistinctPairs(store)
	for _, each := range slices.Concat(contactReferences, organizationReferences) {
		each.followMerges(store)
	}
	return &Handler{store: store, contacts: newContactMerger(lastActivity), organizations: newOrganizationMerger()}
}

// PreviewContactMerge serves GET /contacts/{id}/merge-preview.
func (h *Handler) PreviewContactMerge(ctx context.Context, request api.PreviewContactMergeRequestObject) (api.PreviewContactMergeResponseObject, error) {
	preview, err := h.contacts.preview(h.store.Read(ctx), pair{keptID: request.ID, mergedID: request.Params.MergedID})
	return api.PreviewContactMerge200JSONResponse(preview), err
}

// MergeContacts serves POST /contacts/{id}/merge.
func (h *Handler) MergeContacts(ctx context.Context, request api.MergeContactsRequestObject) (api.MergeContactsResponseObject, error) {
	changeSet, err := record.RunAction(ctx, h.store, func(tx *record.Tx) error {
		return h.contacts.merge(tx, request.ID, request.Body)
	})
	return api.MergeContacts200JSONResponse(changeSet), err
}

// PreviewOrganizationMerge serves GET /organizations/{id}/merge-preview.
func (h *Handler) PreviewOrganizationMerge(ctx context.Context, request api.PreviewOrganizationMergeRequestObject) (api.PreviewOrganizationMergeResponseObject, error) {
	preview, err := h.organizations.preview(h.store.Read(ctx), pair{keptID: request.ID, mergedID: request.Params.MergedID})
	return api.PreviewOrganizationMerge200JSONResponse(preview), err
}

// MergeOrganizations serves POST /organizations/{id}/merge.
func (h *Handler) MergeOrganizations(ctx context.Context, request api.MergeOrganizationsRequestObject) (api.MergeOrganizationsResponseObject, error) {
	changeSet, err := record.RunAction(ctx, h.store, func(tx *record.Tx) error {
		return h.organizations.merge(tx, request.ID, request.Body)
	})
	return api.MergeOrganizations200JSONResponse(changeSet), err
}
