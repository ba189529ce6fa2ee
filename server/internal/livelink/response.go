package livelink

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net/http"
	"os"
	"strconv"

	"entente/server/internal/api"
)

const maxConcurrentFileCount = 2

// fileResponse owns a temporary file, which it deletes once it has been sent.
type fileResponse struct {
	mimeType string
	file     *os.File
}

// buildResponse writes the content to a temporary file first. A failure then yields an error status
// instead of a truncated table, and a slow client holds no slot.
func (s *Service) buildResponse(ctx context.Context, mimeType string, writeContent func(io.Writer) error) (api.GetLiveFileResponseObject, error) {
	if err := s.fileSlots.Acquire(ctx, 1); err != nil {
		return nil, fmt.Errorf("wait for a file slot: %w", err)
	}
	defer s.fileSlots.Release(1)

	file, err := os.CreateTemp("", "entente-live-link-")
	if err != nil {
		return nil, fmt.Errorf("create temporary file: %w", err)
	}
	response := fileResponse{mimeType: mimeType, file: file}
	if err := writeContent(file); err != nil {
		return nil, errors.Join(err, response.deleteFile())
	}
	return response, nil
}

// VisitGetLiveFileResponse sends the file.
func (r fileResponse) VisitGetLiveFileResponse(writer http.ResponseWriter) (err error) {
	defer func() { err = errors.Join(err, r.deleteFile()) }()
	info, err := r.file.Stat()
	if err != nil {
		return fmt.Errorf("get size of temporary file: %w", err)
	}
	writer.Header().Set("Content-Type", r.mimeType)
	writer.Header().Set("Content-Length", strconv.FormatInt(info.Size(), 10))
	writer.Header().Set("Cache-Control", "private, no-store")
	writer.Header().Set("X-Robots-Tag", "noindex")
	_, err = io.Copy(writer, io.NewSectionReader(r.file, 0, info.Size()))
	return err
}

func (r fileResponse) deleteFile() error {
	return errors.Join(r.file.Close(), os.Remove(r.file.Name()))
}
