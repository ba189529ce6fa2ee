package privacy

import (
	"archive/zip"
	"compress/flate"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"time"

	"entente/server/internal/document"
	"entente/server/internal/job"
	"entente/server/internal/storage"
	"entente/server/internal/upload"
)

const (
	zipMimeType = "application/zip"
	// formatVersion changes when a reader of an earlier export would misread a new one.
	formatVersion = 1
)

// zipWriter streams the entries of an export.
type zipWriter struct {
	archive   *zip.Writer
	files     *storage.Store
	createdAt time.Time
	// missingFiles lists the entries that were left out because the storage lacks their file.
	missingFiles []string
}

// saveZip stores what writeEntries writes as the file of the job.
func (s *Service) saveZip(ctx context.Context, run *job.Run, fileName string, writeEntries func(writer *zipWriter) error) error {
	compressor, err := flate.NewWriter(nil, flate.BestSpeed)
	if err != nil {
		return fmt.Errorf("create compressor: %w", err)
	}
	return run.SaveFile(ctx, fileName, zipMimeType, func(output io.Writer) error {
		writer := &zipWriter{archive: zip.NewWriter(output), files: s.Files, createdAt: time.Now().UTC().Truncate(time.Second), missingFiles: []string{}}
		writer.archive.RegisterCompressor(zip.Deflate, func(entry io.Writer) (io.WriteCloser, error) {
			compressor.Reset(entry)
			return compressor, nil
		})
		if err := writeEntries(writer); err != nil {
			return err
		}
		return writer.archive.Close()
	})
}

func (w *zipWriter) writeEntry(name string, writeContent func(output io.Writer) error) error {
	entry, err := w.archive.CreateHeader(&zip.FileHeader{Name: name, Method: zip.Deflate, Modified: w.createdAt})
	if err == nil {
		err = writeContent(entry)
	}
	return err
}

func (w *zipWriter) writeBytes(name string, content []byte) error {
	return w.writeEntry(name, func(output io.Writer) error {
		_, err := output.Write(content)
		return err
	})
}

func (w *zipWriter) writeJSON(name string, value any) error {
	return w.writeEntry(name, func(output io.Writer) error {
		encoder := newJSONEncoder(output)
		encoder.SetIndent("", "  ")
		return encoder.Encode(value)
	})
}

func newJSONEncoder(output io.Writer) *json.Encoder {
	encoder := json.NewEncoder(output)
	encoder.SetEscapeHTML(false)
	return encoder
}

// copyFile writes a stored file into directory, and returns the name of its entry.
func (w *zipWriter) copyFile(ctx context.Context, directory, fileName, storagePath string) (string, error) {
	name := directory + "/" + upload.CleanFileName(fileName)
	content, err := w.files.OpenFile(ctx, storagePath)
	if errors.Is(err, storage.ErrNotFound) {
		w.missingFiles = append(w.missingFiles, name)
		return name, nil
	}
	if err != nil {
		return "", err
	}
	err = w.writeEntry(name, func(output io.Writer) error {
		_, err := io.Copy(output, content)
		return err
	})
	return name, errors.Join(err, content.Close())
}

// copyDocument writes every version of source, and returns the names of the entries.
func (w *zipWriter) copyDocument(ctx context.Context, source *document.Document) ([]string, error) {
	var names []string
	for index, storagePath := range source.ListStoragePaths() {
		fileName := source.FileName
		if index < len(source.PreviousVersions) {
			fileName = source.PreviousVersions[index].FileName
		}
		name, err := w.copyFile(ctx, fmt.Sprintf("files/documents/%s/%d", source.ID, index+1), fileName, storagePath)
		if err != nil {
			return nil, err
		}
		names = append(names, name)
	}
	return names, nil
}
