// Package download signs short-lived links to stored files and serves them.
package download

import (
	"context"
	"errors"
	"io"
	"mime"
	"net/http"
	"strconv"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"entente/server/internal/api"
	"entente/server/internal/apperror"
	"entente/server/internal/auth"
	"entente/server/internal/config"
	"entente/server/internal/database"
	"entente/server/internal/principal"
	"entente/server/internal/signing"
	"entente/server/internal/storage"
)

const linkLifetime = 5 * time.Minute

var errInvalidLink = apperror.Forbidden("This link has expired. Open the file from the app again.")

// File is a stored file with the name and type under which it is served.
type File struct {
	Path     string `json:"path"`
	Name     string `json:"name"`
	MimeType string `json:"type"`
}

type linkClaims struct {
	jwt.RegisteredClaims
	SessionID uuid.UUID `json:"sid"`
	File      File      `json:"file"`
}

// Service signs links and serves GET /downloads.
type Service struct {
	files       *storage.Store
	authService *auth.Service
	key         signing.Key
	publicURL   string
}

// NewService returns a Service whose links start with PUBLIC_URL.
func NewService(settings config.Config, files *storage.Store, authService *auth.Service) *Service {
	return &Service{
		files:       files,
		authService: authService,
		key:         signing.DeriveKey([]byte(settings.SecretKey), "download"),
		publicURL:   settings.PublicURL,
	}
}

// CreateLink returns a link to a file that the principal in ctx may read. The link works for five
// minutes, and only while that principal's session lasts.
func (s *Service) CreateLink(ctx context.Context, file File) (api.DownloadLink, error) {
	return s.CreateLinkUntil(ctx, file, time.Now().Add(linkLifetime))
}

// CreateLinkUntil is CreateLink with another expiry.
func (s *Service) CreateLinkUntil(ctx context.Context, file File, expiresAt time.Time) (api.DownloadLink, error) {
	token, err := s.key.SignToken(linkClaims{
		RegisteredClaims: jwt.RegisteredClaims{ExpiresAt: jwt.NewNumericDate(expiresAt)},
		SessionID:        principal.FromContext(ctx).SessionID,
		File:             file,
	})
	return api.DownloadLink{
		URL:       s.publicURL + "/downloads?token=" + token,
		ExpiresAt: database.NewInstant(expiresAt),
		FileName:  file.Name,
		MimeType:  file.MimeType,
	}, err
}

// DownloadFile serves GET /downloads.
func (s *Service) DownloadFile(ctx context.Context, request api.DownloadFileRequestObject) (api.DownloadFileResponseObject, error) {
	var claims linkClaims
	if err := s.key.ParseToken(request.Params.Token, &claims, time.Now()); err != nil {
		return nil, errInvalidLink
	}
	caller, err := s.authService.CheckSession(ctx, principal.Principal{SessionID: claims.SessionID})
	if _, hasEnded := errors.AsType[*apperror.Error](err); hasEnded {
		return nil, errInvalidLink
	}
	if err != nil {
		return nil, err
	}
	if !storage.BelongsToTenant(claims.File.Path, caller.TenantID) {
		return nil, errInvalidLink
	}

	content, err := s.files.OpenFile(ctx, claims.File.Path)
	if errors.Is(err, storage.ErrNotFound) {
		return nil, apperror.NotFound("file")
	}
	if err != nil {
		return nil, err
	}
	return attachmentResponse{file: claims.File, content: content, sizeBytes: content.Size()}, nil
}

type attachmentResponse struct {
	file      File
	content   io.ReadCloser
	sizeBytes int64
}

// VisitDownloadFileResponse writes headers that keep a browser from rendering an uploaded file.
func (r attachmentResponse) VisitDownloadFileResponse(writer http.ResponseWriter) error {
	header := writer.Header()
	header.Set("Content-Type", r.file.MimeType)
	header.Set("Content-Length", strconv.FormatInt(r.sizeBytes, 10))
	header.Set("Content-Disposition", mime.FormatMediaType("attachment", map[string]string{"filename": r.file.Name}))
	header.Set("Content-Security-Policy", "sandbox; default-src 'none'")
	header.Set("X-Content-Type-Options", "nosniff")
	header.Set("Cache-Control", "private, no-store")
	writer.WriteHeader(http.StatusOK)
	_, err := io.Copy(writer, r.content)
	return errors.Join(err, r.content.Close())
}
