// Package storage keeps files in a local directory or an S3-compatible bucket.
package storage

import (
	"context"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"net/url"
	"regexp"
	"strings"
	"time"

	"github.com/google/uuid"
	"gocloud.dev/blob"
	"gocloud.dev/blob/fileblob"
	_ "gocloud.dev/blob/s3blob" // Registers the s3 scheme.
	"gocloud.dev/gcerrors"
)

// listPageSize is large because the file driver walks the whole directory for each page.
const listPageSize = 100_000

// generatedPathPattern matches the paths of Write, and those of the file driver's temporary files.
var generatedPathPattern = regexp.MustCompile(`^[0-9a-f-]{36}/[0-9a-f-]{36}(?:\.[0-9a-f]+\.tmp)?$`)

// ErrTooLarge is returned by Save when the content exceeds maxBytes.
var ErrTooLarge = errors.New("content exceeds the size limit")

// ErrNotFound is returned when no file has the given path.
var ErrNotFound = errors.New("file not found")

// Store is a bucket of files under generated paths. It is safe for concurrent use.
type Store struct {
	bucket *blob.Bucket
}

// File describes stored content.
type File struct {
	Path      string
	SizeBytes int64
}

// Open opens the bucket at storageURL, which is file:///directory or s3://bucket.
func Open(ctx context.Context, storageURL string) (*Store, error) {
	parsedURL, err := url.Parse(storageURL)
	if err != nil {
		return nil, fmt.Errorf("parse STORAGE_URL: %w", err)
	}
	if parsedURL.Scheme == fileblob.Scheme {
		query := parsedURL.Query()
		query.Set("create_dir", "true")
		query.Set("dir_file_mode", "448") // 0700; the driver reads the value as decimal.
		query.Set("metadata", "skip")
		// A temporary file beside the target can be renamed when /tmp is another file system.
		query.Set("no_tmp_dir", "true")
		parsedURL.RawQuery = query.Encode()
	}
	bucket, err := blob.OpenBucket(ctx, parsedURL.String())
	if err != nil {
		return nil, fmt.Errorf("open STORAGE_URL: %w", err)
	}
	return &Store{bucket: bucket}, nil
}

// Close releases the bucket.
func (s *Store) Close() error {
	return s.bucket.Close()
}

// Save streams content to a new file of the tenant. Nothing is stored when it fails.
func (s *Store) Save(ctx context.Context, tenantID uuid.UUID, content io.Reader, maxBytes int64) (File, error) {
	return s.Write(ctx, tenantID, func(writer io.Writer) error {
		sizeBytes, err := io.Copy(writer, io.LimitReader(content, maxBytes+1))
		if err == nil && sizeBytes > maxBytes {
			return ErrTooLarge
		}
		return err
	})
}

// Write stores what writeContent writes as a new file of the tenant. Nothing is stored when it fails.
func (s *Store) Write(ctx context.Context, tenantID uuid.UUID, writeContent func(io.Writer) error) (File, error) {
	path := tenantID.String() + "/" + uuid.NewString()
	writeContext, abortWrite := context.WithCancel(ctx)
	defer abortWrite()
	writer, err := s.bucket.NewWriter(writeContext, path, &blob.WriterOptions{ContentType: "application/octet-stream"})
	if err != nil {
		return File{}, fmt.Errorf("create file %q: %w", path, err)
	}

	counter := &countingWriter{writer: writer}
	if err := writeContent(counter); err != nil {
		abortWrite()
		_ = writer.Close() // After the abort, Close discards the content and reports the cancellation.
		return File{}, fmt.Errorf("write file %q: %w", path, err)
	}
	if err := writer.Close(); err != nil {
		return File{}, fmt.Errorf("commit file %q: %w", path, err)
	}
	return File{Path: path, SizeBytes: counter.byteCount}, nil
}

// BelongsToTenant reports whether path was generated for a file of the tenant.
func BelongsToTenant(path string, tenantID uuid.UUID) bool {
	return strings.HasPrefix(path, tenantID.String()+"/")
}

// ListPathsBefore returns the tenant's files that were last written before cutoff. They include the
// temporary files of writes that a crash interrupted, but no file that another program put there.
func (s *Store) ListPathsBefore(ctx context.Context, tenantID uuid.UUID, cutoff time.Time) ([]string, error) {
	var paths []string
	options := &blob.ListOptions{Prefix: tenantID.String() + "/"}
	for pageToken := blob.FirstPageToken; len(pageToken) > 0; {
		objects, nextPageToken, err := s.bucket.ListPage(ctx, pageToken, listPageSize, options)
		if err != nil {
			return nil, fmt.Errorf("list files of tenant %s: %w", tenantID, err)
		}
		for _, object := range objects {
			if object.ModTime.Before(cutoff) && generatedPathPattern.MatchString(object.Key) {
				paths = append(paths, object.Key)
			}
		}
		pageToken = nextPageToken
	}
	return paths, nil
}

// Discard deletes a file to which no row refers. A failure only wastes space, so it is logged.
func (s *Store) Discard(ctx context.Context, path string) {
	if err := s.Delete(context.WithoutCancel(ctx), path); err != nil {
		slog.ErrorContext(ctx, "discard file", "error", err)
	}
}

// OpenFile returns a reader of the file at path. The caller must close it.
func (s *Store) OpenFile(ctx context.Context, path string) (*blob.Reader, error) {
	reader, err := s.bucket.NewReader(ctx, path, nil)
	if err != nil {
		return nil, wrapError("open", path, err)
	}
	return reader, nil
}

// ReadFile returns the whole content of the file at path.
func (s *Store) ReadFile(ctx context.Context, path string) ([]byte, error) {
	content, err := s.bucket.ReadAll(ctx, path)
	if err != nil {
		return nil, wrapError("read", path, err)
	}
	return content, nil
}

// Delete removes the file at path. A missing file is not an error.
func (s *Store) Delete(ctx context.Context, path string) error {
	if err := s.bucket.Delete(ctx, path); err != nil && gcerrors.Code(err) != gcerrors.NotFound {
		return wrapError("delete", path, err)
	}
	return nil
}

func wrapError(operation, path string, err error) error {
	if gcerrors.Code(err) == gcerrors.NotFound {
		err = ErrNotFound
	}
	return fmt.Errorf("%s file %q: %w", operation, path, err)
}

type countingWriter struct {
	writer    io.Writer
	byteCount int64
}

func (w *countingWriter) Write(content []byte) (int, error) {
	byteCount, err := w.writer.Write(content)
	w.byteCount += int64(byteCount)
	return byteCount, err
}
