// Package document stores files, with their versions, on contacts, organizations and sales.
package document

import (
	"slices"

	"github.com/google/uuid"

	"entente/server/internal/database"
	"entente/server/internal/download"
	"entente/server/internal/record"
)

// MaxSizeBytes is the size limit of one version.
const MaxSizeBytes = 25 << 20

// LinkedType is the kind of record to which a document belongs.
type LinkedType string

// The values of LinkedType.
const (
	LinkedOrganization LinkedType = "org"
	LinkedContact      LinkedType = "contact"
	LinkedSale         LinkedType = "sale"
	// LinkedCorrespondence is for the files of archived mail. It needs a privileged transaction, whose
	// caller answers for LinkedID.
	LinkedCorrespondence LinkedType = "correspondence"
)

var entityNamesByLinkedType = map[LinkedType]string{
	LinkedOrganization: "organizations",
	LinkedContact:      "contacts",
	LinkedSale:         "sales",
}

// Document describes its newest version. A new version moves no updatedAt, so that it does not
// conflict with a rename.
type Document struct {
	record.Base
	Title      string     `json:"title"`
	Category   string     `json:"category"`
	LinkedType LinkedType `json:"linkedType"`
	LinkedID   uuid.UUID  `json:"linkedId"`

	Version     int              `json:"version" record:"derived"`
	FileName    string           `json:"fileName" record:"derived"`
	MimeType    string           `json:"mimeType" record:"derived"`
	SizeBytes   int64            `json:"sizeBytes" record:"derived"`
	UploadedBy  *uuid.UUID       `json:"uploadedBy" record:"derived"`
	UploadedAt  database.Instant `json:"uploadedAt" record:"derived"`
	StoragePath string           `json:"-"`

	// PreviousVersions and PreviousStoragePaths hold version n at index n-1.
	PreviousVersions     database.List[Version] `json:"previousVersions" record:"derived"`
	PreviousStoragePaths database.List[string]  `json:"-"`
}

// Version is a replaced version of a document.
type Version struct {
	Version    int              `json:"version"`
	FileName   string           `json:"fileName"`
	MimeType   string           `json:"mimeType"`
	SizeBytes  int64            `json:"sizeBytes"`
	UploadedBy *uuid.UUID       `json:"uploadedBy"`
	UploadedAt database.Instant `json:"uploadedAt"`
}

// TableName implements record.Model.
func (Document) TableName() string {
	return "documents"
}

// ListStoragePaths returns the files of all versions.
func (d *Document) ListStoragePaths() []string {
	return append(slices.Clone(d.PreviousStoragePaths), d.StoragePath)
}

// setFile makes file the newest version.
func (d *Document) setFile(tx *record.Tx, file File) {
	if d.Version > 0 {
		d.PreviousVersions = append(d.PreviousVersions, Version{
			Version:    d.Version,
			FileName:   d.FileName,
			MimeType:   d.MimeType,
			SizeBytes:  d.SizeBytes,
			UploadedBy: d.UploadedBy,
			UploadedAt: d.UploadedAt,
		})
		d.PreviousStoragePaths = append(d.PreviousStoragePaths, d.StoragePath)
	}
	d.Version++
	d.FileName, d.MimeType, d.SizeBytes, d.StoragePath = file.Name, file.MimeType, file.SizeBytes, file.Path
	d.UploadedBy, d.UploadedAt = nil, tx.Now
	if !tx.Principal.IsSystem() {
		d.UploadedBy = new(tx.Principal.UserID)
	}
}

// findFile returns the file of one version.
func (d *Document) findFile(version int) (download.File, bool) {
	if version == d.Version {
		return download.File{Path: d.StoragePath, Name: d.FileName, MimeType: d.MimeType}, true
	}
	if version < 1 || version > len(d.PreviousVersions) {
		return download.File{}, false
	}
	previous := d.PreviousVersions[version-1]
	return download.File{Path: d.PreviousStoragePaths[version-1], Name: previous.FileName, MimeType: previous.MimeType}, true
}
