// Package privacy exports and erases everything that is held about one person, and exports a whole
// workspace. holdings.go and mentions.go describe what is held about a person.
package privacy

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"entente/server/internal/api"
	"entente/server/internal/apperror"
	"entente/server/internal/config"
	"entente/server/internal/contact"
	"entente/server/internal/correspondence"
	"entente/server/internal/importer"
	"entente/server/internal/job"
	"entente/server/internal/principal"
	"entente/server/internal/record"
	"entente/server/internal/relation"
	"entente/server/internal/signing"
	"entente/server/internal/storage"
	"entente/server/internal/user"
)

const (
	erasureJobKind         = "erasure"
	personExportJobKind    = "person_export"
	workspaceExportJobKind = "workspace_export"

	confirmationWord = "erase"
	maxPersonCount   = 20
)

// Dependencies are the parts of the server that a Service uses.
type Dependencies struct {
	Config       config.Config
	DB           *gorm.DB
	Store        *record.Store
	Files        *storage.Store
	Jobs         *job.Runner
	Archive      *correspondence.Service
	LastActivity *contact.LastActivity
}

// Service runs the exports and erasures, and serves their routes.
type Service struct {
	Dependencies
	hashKey signing.Key
}

// personPayload holds no name, so that the job of an erasure leaves none behind.
type personPayload struct {
	ContactID uuid.UUID `json:"contactId"`
}

// NewService registers the erasures entity, its rules and the jobs.
func NewService(dependencies Dependencies) *Service {
	s := &Service{Dependencies: dependencies, hashKey: signing.DeriveKey([]byte(dependencies.Config.SecretKey), "erasure")}
	record.Register(s.Store, record.Entity[Erasure]{
		Name: "erasures", Noun: "erasure", SkipsHistory: true,
		Authorize: func(tx *record.Tx, _ record.Change[Erasure]) error {
			return tx.Principal.RequireRole(principal.RoleAdmin)
		},
	})
	record.BeforeWrite(s.Store, s.checkContact)
	record.BeforeWrite(s.Store, s.checkMail)
	record.AfterWrite(s.Store, withdrawExportsOfFormerAdmin)
	job.Register(s.Jobs, job.Kind[personPayload]{Name: erasureJobKind, Run: s.runErasure, MaxAttempts: 5})
	job.Register(s.Jobs, job.Kind[personPayload]{Name: personExportJobKind, Run: s.runPersonExport})
	job.Register(s.Jobs, job.Kind[struct{}]{Name: workspaceExportJobKind, Run: s.runWorkspaceExport})
	s.Jobs.Schedule(TaskDeleteFiles, "@every 5m", func(ctx context.Context) error {
		return s.deleteQueuedFiles(ctx, s.DB.WithContext(ctx).Table(fileDeletionsTable))
	})
	return s
}

// readAsAdmin is also called by the jobs, since a role can change while one waits.
func (s *Service) readAsAdmin(ctx context.Context) (*record.Scope, error) {
	scope := s.Store.Read(ctx)
	return scope, scope.Principal.RequireRole(principal.RoleAdmin)
}

func withdrawExportsOfFormerAdmin(tx *record.Tx, change record.Change[user.User]) error {
	if change.Previous == nil || change.Previous.Role != principal.RoleAdmin || !change.HasChanged("role") {
		return nil
	}
	paths, err := job.WithdrawFiles(tx, "user_id = ? AND kind IN ?", change.Current.ID, []string{personExportJobKind, workspaceExportJobKind})
	if err != nil {
		return err
	}
	return enqueueFileDeletions(tx, paths)
}

// SearchPeople serves GET /personal-data.
func (s *Service) SearchPeople(ctx context.Context, request api.SearchPeopleRequestObject) (api.SearchPeopleResponseObject, error) {
	scope, err := s.readAsAdmin(ctx)
	if err != nil {
		return nil, err
	}
	var contacts []contact.Contact
	err = relation.Search(record.QueryWithDeleted[contact.Contact](scope).Where("merged_into_id IS NULL"), request.Params.Search).
		Order("sort_key, id").Limit(maxPersonCount).Find(&contacts).Error
	if err != nil {
		return nil, fmt.Errorf("search people: %w", err)
	}
	people := make([]api.Person, len(contacts))
	for index := range contacts {
		people[index] = describeContact(&contacts[index])
	}
	return api.SearchPeople200JSONResponse{Items: people}, nil
}

// GetPersonalData serves GET /contacts/{id}/personal-data.
func (s *Service) GetPersonalData(ctx context.Context, request api.GetPersonalDataRequestObject) (api.GetPersonalDataResponseObject, error) {
	subject, held, err := s.loadPersonalData(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	categories := []api.PersonalDataCategory{}
	for _, set := range held.listShownSets() {
		categories = append(categories, api.PersonalDataCategory{Name: set.name, Title: set.title, Count: len(set.keys), IsErased: set.isErased()})
	}
	return api.GetPersonalData200JSONResponse{
		Person: describeContact(subject.contact), HasOptOut: subject.hasOptOut(), Categories: categories,
		Identifiers: subject.identifiers.listTexts(), SharedIdentifiers: subject.sharedIdentifiers.listTexts(),
	}, nil
}

func (s *Service) loadPersonalData(ctx context.Context, contactID uuid.UUID) (*person, *inventory, error) {
	scope, err := s.readAsAdmin(ctx)
	if err != nil {
		return nil, nil, err
	}
	subject, err := loadPerson(scope, contactID)
	if err != nil {
		return nil, nil, err
	}
	held, err := loadPersonInventory(scope, subject)
	return subject, held, err
}

// ExportPerson serves POST /contacts/{id}/export.
func (s *Service) ExportPerson(ctx context.Context, request api.ExportPersonRequestObject) (api.ExportPersonResponseObject, error) {
	jobRequest := job.Request{Kind: personExportJobKind, Payload: personPayload{request.ID}, Title: "Export of personal data"}
	response, err := s.startJob(ctx, jobRequest, func(tx *record.Tx) error {
		_, err := record.GetWithDeleted[contact.Contact](tx, request.ID)
		return err
	})
	return api.ExportPerson202JSONResponse(response), err
}

// ErasePerson serves POST /contacts/{id}/erase.
func (s *Service) ErasePerson(ctx context.Context, request api.ErasePersonRequestObject) (api.ErasePersonResponseObject, error) {
	jobRequest := job.Request{Kind: erasureJobKind, Payload: personPayload{request.ID}, Title: "Erasure of a person", IsSilent: true}
	response, err := s.startJob(ctx, jobRequest, func(tx *record.Tx) error {
		if _, err := record.GetWithDeleted[contact.Contact](tx, request.ID); err != nil {
			return err
		}
		if !strings.EqualFold(strings.TrimSpace(request.Body.Confirmation), confirmationWord) {
			return apperror.InvalidField("confirmation", "Type ERASE to confirm.")
		}
		return importer.RequireNoneRunning(tx)
	})
	return api.ErasePerson202JSONResponse(response), err
}

// ExportWorkspace serves POST /workspace-exports.
func (s *Service) ExportWorkspace(ctx context.Context, _ api.ExportWorkspaceRequestObject) (api.ExportWorkspaceResponseObject, error) {
	jobRequest := job.Request{Kind: workspaceExportJobKind, Payload: struct{}{}, Title: "Export of the workspace"}
	response, err := s.startJob(ctx, jobRequest, func(tx *record.Tx) error {
		var unfinishedCount int64
		if err := tx.Table("jobs").Where("kind = ? AND finished_at IS NULL", workspaceExportJobKind).Count(&unfinishedCount).Error; err != nil {
			return fmt.Errorf("count unfinished workspace exports: %w", err)
		}
		if unfinishedCount > 0 {
			return apperror.Refused("export_running", "The workspace is already being exported. Try again when that has finished.")
		}
		return nil
	})
	return api.ExportWorkspace202JSONResponse(response), err
}

// startJob enqueues an admin's request unless check refuses it.
func (s *Service) startJob(ctx context.Context, request job.Request, check func(tx *record.Tx) error) (api.Job, error) {
	if err := principal.FromContext(ctx).RequireRole(principal.RoleAdmin); err != nil {
		return api.Job{}, err
	}
	return record.WriteOnce(ctx, s.Store, func(tx *record.Tx) (api.Job, error) {
		if err := check(tx); err != nil {
			return api.Job{}, err
		}
		created, err := s.Jobs.Enqueue(tx, request)
		if err != nil {
			return api.Job{}, err
		}
		return created.ToResponse(), nil
	})
}
