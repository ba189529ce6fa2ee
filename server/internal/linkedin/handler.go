package linkedin

import (
	"context"
	"errors"
	"slices"
	"strings"

	"github.com/google/uuid"

	"entente/server/internal/api"
	"entente/server/internal/apperror"
	"entente/server/internal/record"
	"entente/server/internal/spreadsheet"
	"entente/server/internal/textnorm"
	"entente/server/internal/upload"
)

// Handler serves the review and the import. The server keeps nothing between the two, so it never
// stores a person whom the user did not choose.
type Handler struct {
	store *record.Store
}

// NewHandler returns a Handler.
func NewHandler(store *record.Store) *Handler {
	return &Handler{store: store}
}

// ReviewLinkedInExport serves POST /linkedin/review.
func (h *Handler) ReviewLinkedInExport(ctx context.Context, request api.ReviewLinkedInExportRequestObject) (api.ReviewLinkedInExportResponseObject, error) {
	_, content, err := upload.ReadFile(request.Body, MaxFileBytes)
	if err != nil {
		return nil, err
	}
	export, err := ReadExport(content)
	if fileError, isFileError := errors.AsType[*spreadsheet.FileError](err); isFileError {
		return nil, apperror.InvalidField("file", fileError.Message)
	}
	if err != nil {
		return nil, err
	}
	contacts, err := loadDirectory(h.store.Read(ctx), export.Connections, nil)
	if err != nil {
		return nil, err
	}
	return api.ReviewLinkedInExport200JSONResponse{
		People:       buildPeople(contacts, export.Connections),
		UnnamedCount: export.UnnamedCount,
		Warnings:     export.Warnings,
	}, nil
}

// ImportLinkedInConnections serves POST /linkedin/import.
func (h *Handler) ImportLinkedInConnections(ctx context.Context, request api.ImportLinkedInConnectionsRequestObject) (api.ImportLinkedInConnectionsResponseObject, error) {
	result, err := record.WriteOnce(ctx, h.store, func(tx *record.Tx) (api.LinkedInImportResult, error) {
		return importChoices(tx, request.Body)
	})
	return api.ImportLinkedInConnections200JSONResponse(result), err
}

func buildPeople(contacts *directory, connections []Connection) []api.LinkedInPerson {
	slices.SortStableFunc(connections, func(a, b Connection) int {
		return strings.Compare(textnorm.Fold(a.LastName), textnorm.Fold(b.LastName))
	})
	people := make([]api.LinkedInPerson, len(connections))
	matchCounts := map[uuid.UUID]int{}
	for index, connection := range connections {
		match, candidates := contacts.findMatch(connection)
		people[index] = api.LinkedInPerson{Connection: connection, Match: match, Candidates: []api.LinkedInCandidate{}}
		for _, candidate := range candidates {
			people[index].Candidates = append(people[index].Candidates, describeCandidate(candidate, connection))
		}
		if isCertain(match) {
			matchCounts[candidates[0].contact.ID]++
		}
	}
	// Two namesakes at one company cannot both be the contact.
	for index, person := range people {
		if person.Match == matchNameAndCompany && matchCounts[person.Candidates[0].ContactID] > 1 {
			people[index].Match = matchName
		}
	}
	return people
}

func describeCandidate(candidate *entry, connection Connection) api.LinkedInCandidate {
	described := api.LinkedInCandidate{
		ContactID:    candidate.contact.ID,
		Name:         candidate.contact.GetFullName(),
		IsKnown:      candidate.acquaintance != nil,
		HasJobChange: candidate.needsSuggestion(connection),
	}
	if index := slices.IndexFunc(candidate.jobs, func(each job) bool { return each.IsCurrent }); index >= 0 {
		described.RoleTitle, described.OrganizationName = candidate.jobs[index].RoleTitle, candidate.jobs[index].OrganizationName
	}
	return described
}
