package outgoingmail

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"entente/server/internal/api"
	"entente/server/internal/apperror"
	"entente/server/internal/document"
	"entente/server/internal/record"
	"entente/server/internal/upload"
)

// TaskDeleteOldUploads is the recurring task that deletes uploads after uploadRetention.
const TaskDeleteOldUploads = "delete-old-mail-uploads"

const (
	uploadRetention    = 30 * 24 * time.Hour
	maxAttachmentBytes = document.MaxSizeBytes
)

// storedFile is a row of mail_uploads, or the same facts about a document.
type storedFile struct {
	TenantID    uuid.UUID
	ID          uuid.UUID
	UserID      uuid.UUID
	Name        string
	MimeType    string
	SizeBytes   int64
	StoragePath string
	CreatedAt   time.Time
}

func (storedFile) TableName() string {
	return "mail_uploads"
}

// UploadMailAttachment serves POST /mail-uploads.
func (s *Service) UploadMailAttachment(ctx context.Context, request api.UploadMailAttachmentRequestObject) (api.UploadMailAttachmentResponseObject, error) {
	form, err := upload.ReadForm(request.Body, maxAttachmentBytes)
	if err != nil {
		return nil, err
	}
	scope := s.Store.Read(ctx)
	// form.Content enforces the limit, with the error that the user should see.
	file, err := s.Files.Save(ctx, scope.Principal.TenantID, form.Content, maxAttachmentBytes+1)
	if err != nil {
		return nil, err
	}
	row := storedFile{
		TenantID: scope.Principal.TenantID, ID: uuid.New(), UserID: scope.Principal.UserID,
		Name: form.FileName, MimeType: form.MimeType, SizeBytes: file.SizeBytes, StoragePath: file.Path,
	}
	if err := scope.DB().Create(&row).Error; err != nil {
		s.Files.Discard(ctx, file.Path)
		return nil, fmt.Errorf("insert mail upload: %w", err)
	}
	return api.UploadMailAttachment201JSONResponse{
		ID: row.ID, IsUpload: true, Name: row.Name, MimeType: row.MimeType, SizeBytes: row.SizeBytes,
	}, nil
}

// findFile returns the caller's upload or the document that attachment names, or nil. A deleted
// document counts once mail has been sent with it.
func findFile(scope *record.Scope, mail *OutgoingMail, attachment api.OutgoingMailAttachment) (*storedFile, error) {
	query := scope.Table("mail_uploads").Where("user_id = ?", scope.Principal.UserID)
	if !attachment.IsUpload {
		query = record.QueryWithDeleted[document.Document](scope).Select("id, file_name AS name, mime_type, size_bytes, storage_path").
			Where("storage_path <> '' AND (deleted_at IS NULL OR ?)", mail.Status == StatusSent)
	}
	var files []storedFile
	if err := query.Where("id = ?", attachment.ID).Scan(&files).Error; err != nil {
		return nil, fmt.Errorf("load attachment %s: %w", attachment.ID, err)
	}
	if len(files) == 0 {
		return nil, nil
	}
	return &files[0], nil
}

// loadFile is findFile that returns a 422 for a missing file.
func loadFile(scope *record.Scope, mail *OutgoingMail, attachment api.OutgoingMailAttachment) (*storedFile, error) {
	file, err := findFile(scope, mail, attachment)
	if err == nil && file == nil {
		return nil, apperror.InvalidField("attachments", "An attachment is no longer available. Remove it or attach it again.")
	}
	return file, err
}

func checkAttachments(tx *record.Tx, mail *OutgoingMail) error {
	var totalBytes int64
	for index := range mail.Attachments {
		attachment := &mail.Attachments[index]
		file, err := loadFile(tx.GetScope(), mail, *attachment)
		if err != nil {
			return err
		}
		attachment.Name, attachment.MimeType, attachment.SizeBytes = file.Name, file.MimeType, file.SizeBytes
		totalBytes += file.SizeBytes
	}
	if totalBytes > maxAttachmentBytes {
		return apperror.InvalidField("attachments", "The attachments are larger than 25 MB together.")
	}
	return nil
}

// deleteUploads deletes the uploads that meet an SQL condition, with their files.
func (s *Service) deleteUploads(ctx context.Context, condition string, arguments ...any) error {
	var paths []string
	err := s.Store.Read(ctx).DB().Raw("DELETE FROM mail_uploads WHERE "+condition+" RETURNING storage_path", arguments...).Scan(&paths).Error
	if err != nil {
		return fmt.Errorf("delete mail uploads where %s: %w", condition, err)
	}
	for _, path := range paths {
		s.Files.Discard(ctx, path)
	}
	return nil
}

func (s *Service) deleteOldUploads(ctx context.Context) error {
	return s.deleteUploads(ctx, "created_at < ?", time.Now().Add(-uploadRetention))
}
