package correspondence

import (
	"bytes"
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"entente/server/internal/database"
	"entente/server/internal/document"
	"entente/server/internal/mailparse"
	"entente/server/internal/principal"
	"entente/server/internal/record"
	"entente/server/internal/upload"
)

const documentCategory = "Correspondence"

// pendingFile is stored content whose document the archiving transaction creates.
type pendingFile struct {
	documentID uuid.UUID
	file       document.File
	// isListed is false for the mail's own file and its inline images, which no record lists.
	isListed bool
}

// saveFiles stores the mail's file and its attachments, and refers to them from item.
func (s *Service) saveFiles(ctx context.Context, item *Correspondence, arrival Arrival, content []byte) ([]pendingFile, error) {
	var files []pendingFile
	saveFile := func(name, mimeType string, content []byte, isListed bool) (uuid.UUID, error) {
		stored, err := s.files.Save(ctx, principal.FromContext(ctx).TenantID, bytes.NewReader(content), int64(len(content))+1)
		if err != nil {
			s.discardFiles(ctx, files)
			return uuid.Nil, fmt.Errorf("store file of %d bytes: %w", len(content), err)
		}
		documentID := uuid.Must(uuid.NewV7())
		files = append(files, pendingFile{documentID, document.File{File: stored, Name: upload.CleanFileName(name), MimeType: mimeType}, isListed})
		item.OwnDocumentIDs = append(item.OwnDocumentIDs, documentID)
		return documentID, nil
	}

	originalID, err := saveFile(mailparse.BuildFileName(item.Subject, content), mailparse.GetContentType(content), content, false)
	if err != nil {
		return nil, err
	}
	item.DocumentID = &originalID
	for index, part := range arrival.Message.Attachments {
		attachment := Attachment{
			DocumentID: arrival.StoredDocumentIDs[index], Name: part.Name, MimeType: part.ContentType, SizeBytes: len(part.Content),
			IsInline: arrival.Message.IsInline(part), IsMessage: part.Message != nil,
		}
		if attachment.DocumentID == uuid.Nil {
			if attachment.DocumentID, err = saveFile(part.GetFileName(), part.ContentType, part.Content, !attachment.IsInline); err != nil {
				return nil, err
			}
		}
		item.Attachments = append(item.Attachments, attachment)
	}
	return files, nil
}

func (s *Service) discardFiles(ctx context.Context, files []pendingFile) {
	for _, pending := range files {
		s.files.Discard(ctx, pending.file.Path)
	}
}

func createDocuments(tx *record.Tx, item *Correspondence, files []pendingFile) error {
	for _, pending := range files {
		created := &document.Document{
			Base: record.Base{ID: pending.documentID}, Category: documentCategory,
			LinkedType: document.LinkedCorrespondence, LinkedID: item.ID,
		}
		if pending.isListed {
			created.LinkedType, created.LinkedID = getDocumentLink(item)
		}
		if err := document.Create(tx, created, pending.file); err != nil {
			return err
		}
	}
	return nil
}

// updateDocuments makes the documents that archiving created follow their mail.
func updateDocuments(tx *record.Tx, change record.Change[Correspondence]) error {
	item := change.Current
	if len(item.OwnDocumentIDs) == 0 || change.Action == record.ActionCreate {
		return nil
	}
	if change.Action == record.ActionDelete {
		return record.DeleteWithParent[document.Document](tx, "id = ANY(?)", database.UUIDArray(item.OwnDocumentIDs))
	}
	if change.Action == record.ActionRestore {
		return record.RestoreWithParent[document.Document](tx, "id = ANY(?)", database.UUIDArray(item.OwnDocumentIDs))
	}
	var fileIDs database.UUIDArray
	for _, attachment := range item.Attachments {
		if !attachment.IsInline && slices.Contains(item.OwnDocumentIDs, attachment.DocumentID) {
			fileIDs = append(fileIDs, attachment.DocumentID)
		}
	}
	linkedType, linkedID := getDocumentLink(item)
	// A document that a user has moved elsewhere stays there.
	_, previousLinkedID := getDocumentLink(change.Previous)
	if linkedID == previousLinkedID {
		return nil
	}
	values := map[string]any{"linked_type": linkedType, "linked_id": linkedID}
	return record.UpdateDerived[document.Document](tx, values, "id = ANY(?) AND linked_id = ?", fileIDs, previousLinkedID)
}

// getDocumentLink returns the record under which the attachments of item are listed.
func getDocumentLink(item *Correspondence) (document.LinkedType, uuid.UUID) {
	switch {
	case item.Status != StatusArchived:
		return document.LinkedCorrespondence, item.ID
	case item.SaleID != nil:
		return document.LinkedSale, *item.SaleID
	case item.ContactID != nil:
		return document.LinkedContact, *item.ContactID
	default:
		return document.LinkedOrganization, *item.OrganizationID
	}
}

func (s *Service) readDocument(ctx context.Context, documentID uuid.UUID) (*document.Document, []byte, error) {
	stored, err := record.Get[document.Document](s.store.Read(ctx), documentID)
	if err != nil {
		return nil, nil, err
	}
	content, err := s.files.ReadFile(ctx, stored.StoragePath)
	return stored, content, err
}

// exportEML returns the stored .eml of item, a conversion of its .msg, or, for an item without a
// file of its own, a new one with its scan attached.
func (s *Service) exportEML(ctx context.Context, item *Correspondence) ([]byte, error) {
	message := &mailparse.Message{
		MessageID: item.MessageID, Subject: item.Subject, Date: item.SentAt.Time, Text: item.Body, HTML: item.HTML,
		From: mailparse.Address{Name: item.FromName, Email: item.FromEmail},
		To:   toAddresses(item.ToEmails), Cc: toAddresses(item.CcEmails),
	}
	documentID, err := keepIfLive[document.Document](s.store.Read(ctx), item.DocumentID)
	if err != nil {
		return nil, err
	}
	if documentID == nil {
		return mailparse.EncodeEML(message)
	}
	stored, content, err := s.readDocument(ctx, *documentID)
	switch {
	case err != nil:
		return nil, err
	case stored.LinkedType != document.LinkedCorrespondence || stored.LinkedID != item.ID:
		message.Attachments = []mailparse.Attachment{{Name: stored.FileName, ContentType: stored.MimeType, Content: content}}
	case mailparse.IsOutlookFile(content):
		if message, err = mailparse.Parse(content); err != nil {
			return nil, convertParseError(err)
		}
	default:
		return content, nil
	}
	return mailparse.EncodeEML(message)
}

func toAddresses(emails []string) []mailparse.Address {
	addresses := make([]mailparse.Address, len(emails))
	for index, email := range emails {
		addresses[index].Email = email
	}
	return addresses
}
