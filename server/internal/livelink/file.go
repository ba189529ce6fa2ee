package livelink

import (
	"context"
	"crypto/hmac"
	"encoding/base64"
	"fmt"
	"io"
	"path"
	"slices"
	"time"

	"github.com/google/uuid"

	"entente/server/internal/api"
	"entente/server/internal/apperror"
	"entente/server/internal/calendar"
	"entente/server/internal/export"
	"entente/server/internal/ics"
	"entente/server/internal/principal"
	"entente/server/internal/query"
	"entente/server/internal/record"
	"entente/server/internal/selection"
	"entente/server/internal/spreadsheet"
	"entente/server/internal/user"
)

const (
	calendarFileName = "calendar.ics"
	xlsxFileName     = "data.xlsx"
	csvFileName      = "data.csv"
	calendarMIMEType = "text/calendar; charset=utf-8"
	signatureBytes   = 20
)

var errUnknownLink = apperror.NotFound("link")

func (s *Service) buildToken(id uuid.UUID) string {
	return base64.RawURLEncoding.EncodeToString(slices.Concat(id[:], s.key.Hash(id.String())[:signatureBytes]))
}

// authenticate returns the link of token, and a scope with the current role of its user.
func (s *Service) authenticate(ctx context.Context, token string) (*LiveLink, *record.Scope, error) {
	decoded, err := base64.RawURLEncoding.DecodeString(token)
	if err != nil || len(decoded) != len(uuid.Nil)+signatureBytes {
		return nil, nil, errUnknownLink
	}
	id := uuid.UUID(decoded[:len(uuid.Nil)])
	if !hmac.Equal([]byte(token), []byte(s.buildToken(id))) {
		return nil, nil, errUnknownLink
	}
	var link LiveLink
	result := s.db.WithContext(ctx).Raw("UPDATE live_links SET last_used_at = ? WHERE id = ? RETURNING *", time.Now(), id).Scan(&link)
	if result.Error != nil {
		return nil, nil, fmt.Errorf("load live link %s: %w", id, result.Error)
	}
	if result.RowsAffected == 0 {
		return nil, nil, errUnknownLink
	}
	owner, err := record.Get[user.User](s.store.Read(principal.NewContext(ctx, principal.NewSystem(link.TenantID))), link.UserID)
	if err != nil {
		return nil, nil, err
	}
	if !owner.Active {
		return nil, nil, errUnknownLink
	}
	return &link, s.store.Read(principal.NewContext(ctx, owner.GetPrincipal())), nil
}

// GetLiveFile serves GET /live/{token}/{fileName}.
func (s *Service) GetLiveFile(ctx context.Context, request api.GetLiveFileRequestObject) (api.GetLiveFileResponseObject, error) {
	link, scope, err := s.authenticate(ctx, request.Token)
	switch {
	case err != nil:
		return nil, err
	case link.QueryID == nil && request.FileName == calendarFileName:
		return s.buildResponse(ctx, calendarMIMEType, func(output io.Writer) error { return writeCalendar(output, scope) })
	case link.QueryID != nil && (request.FileName == xlsxFileName || request.FileName == csvFileName):
		format := spreadsheet.Format(path.Ext(request.FileName)[1:])
		return s.buildResponse(ctx, format.MIMEType(), func(output io.Writer) error {
			return writeQueryResults(output, scope, *link.QueryID, format)
		})
	default:
		return nil, errUnknownLink
	}
}

func writeCalendar(output io.Writer, scope *record.Scope) error {
	events, err := calendar.ListFeedEvents(scope)
	if err != nil {
		return err
	}
	return ics.Write(output, ics.MethodPublish, "Entente", events)
}

func writeQueryResults(output io.Writer, scope *record.Scope, queryID uuid.UUID, format spreadsheet.Format) error {
	matches, err := query.Resolve(scope, selection.Selection{QueryID: &queryID})
	if err != nil {
		return err
	}
	// Excel refers to the sheet by name, so renaming the query must not rename it.
	sheet, err := export.BuildSheet(scope, matches, "Entente")
	if err != nil {
		return err
	}
	return spreadsheet.Write(output, format, sheet)
}
