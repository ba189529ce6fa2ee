package document

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"io"
	"strings"
	"unicode/utf8"

	"github.com/google/uuid"

	"entente/server/internal/apperror"
	"entente/server/internal/principal"
	"entente/server/internal/record"
	"entente/server/internal/storage"
	"entente/server/internal/textnorm"
	"entente/server/internal/upload"
)

const (
	maxTitleLength    = 200
	maxCategoryLength = 100
	maxVersionCount   = 100
)

// File is stored content that can become a document or a version of one.
type File struct {
	storage.File
	Name     string
	MimeType string
}

// Service stores documents. Files are stored before a transaction, and attached within it.
type Service struct {
	store *record.Store
	files *storage.Store
}

// NewService adds the documents entity to store.
func NewService(store *record.Store, files *storage.Store) *Service {
	service := &Service{store: store, files: files}
	record.Register(store, record.Entity[Document]{
		Name:      "documents",
		Noun:      "document",
		Authorize: record.AuthorizeShared[Document],
		Validate:  service.validate,
	})
	return service
}

func (s *Service) validate(tx *record.Tx, change record.Change[Document]) error {
	document, previous := change.Current, change.Previous
	if err := normalizeDetails(document); err != nil {
		return err
	}
	if previous != nil && previous.LinkedType == document.LinkedType && previous.LinkedID == document.LinkedID {
		return nil
	}
	return s.checkLink(tx, document)
}

func normalizeDetails(document *Document) error {
	document.Title = textnorm.CollapseSpace(document.Title)
	document.Category = textnorm.CollapseSpace(document.Category)

	fields := apperror.Fields{}
	fields.Check(document.Title != "", "title", "Enter a title.")
	fields.Check(utf8.RuneCountInString(document.Title) <= maxTitleLength, "title", "Use a shorter title.")
	fields.Check(utf8.RuneCountInString(document.Category) <= maxCategoryLength, "category", "Use a shorter category.")
	return fields.Err()
}

func (s *Service) checkLink(reader record.Reader, document *Document) error {
	if document.LinkedType == LinkedCorrespondence && reader.GetScope().IsPrivileged() {
		return nil
	}
	resource, isKnown := s.store.FindResource(entityNamesByLinkedType[document.LinkedType])
	if !isKnown {
		return apperror.InvalidField("linkedType", "Choose a contact, an organization or a sale.")
	}
	_, err := resource.Get(reader.GetScope(), document.LinkedID)
	if apperror.IsNotFound(err) {
		return apperror.InvalidField("linkedId", "The record for this document no longer exists.")
	}
	return err
}

// SaveFile streams content into storage for the tenant in ctx. Pass the result to Create or
// AddVersion, and to DiscardFile if that transaction fails other than with record.ErrCommitUnknown.
func (s *Service) SaveFile(ctx context.Context, fileName, mimeType string, content io.Reader) (File, error) {
	stored, err := s.files.Save(ctx, principal.FromContext(ctx).TenantID, content, MaxSizeBytes)
	if errors.Is(err, storage.ErrTooLarge) {
		return File{}, upload.NewTooLargeError(MaxSizeBytes)
	}
	if err != nil {
		return File{}, err
	}
	file := File{File: stored, Name: upload.CleanFileName(fileName), MimeType: mimeType}
	if file.SizeBytes == 0 {
		s.DiscardFile(ctx, file)
		return File{}, apperror.InvalidField("file", "This file is empty.")
	}
	return file, nil
}

// DiscardFile deletes a file that no document refers to.
func (s *Service) DiscardFile(ctx context.Context, file File) {
	s.files.Discard(ctx, file.Path)
}

// Create stores document, of which the caller sets the link and optionally ID, Title and Category.
func Create(tx *record.Tx, document *Document, file File) error {
	document.Title = cmp.Or(strings.TrimSpace(document.Title), file.Name)
	document.setFile(tx, file)
	return record.Create(tx, document)
}

// AddVersion makes file the newest version of a document.
func AddVersion(tx *record.Tx, documentID uuid.UUID, file File) (*Document, error) {
	document, err := record.Get[Document](tx, documentID)
	if err != nil {
		return nil, err
	}
	if document.Version >= maxVersionCount {
		return nil, apperror.Refused("too_many_versions",
			fmt.Sprintf("A document holds up to %d versions. Add this file as a new document.", maxVersionCount))
	}
	document.setFile(tx, file)
	return document, record.Update(tx, document)
}

// Store saves content as a new document, which details describes with its link, FileName and
// MimeType. If details.ID names a document that the caller stored before, that one is returned, so
// a job or an upload can be repeated.
func (s *Service) Store(ctx context.Context, details Document, content io.Reader) (*Document, error) {
	file, err := s.SaveFile(ctx, details.FileName, details.MimeType, content)
	if err != nil {
		return nil, err
	}
	document := &details
	err = s.store.Write(ctx, func(tx *record.Tx) error {
		existing, err := record.FindFirst[Document](tx, "id = ?", details.ID)
		if err != nil {
			return err
		}
		if existing != nil && (tx.Principal.IsSystem() || record.IsOwnedBy(existing, tx.Principal.UserID)) {
			document = existing
			return nil
		}
		return Create(tx, document, file)
	})
	if errors.Is(err, record.ErrCommitUnknown) {
		return nil, err
	}
	if err != nil || document.StoragePath != file.Path {
		s.DiscardFile(ctx, file)
	}
	return document, err
}

// ReadContent returns the content of a document's newest version.
func (s *Service) ReadContent(ctx context.Context, document *Document) ([]byte, error) {
	return s.files.ReadFile(ctx, document.StoragePath)
}
