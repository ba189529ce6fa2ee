// Package livelink serves a user's calendar and the results of their queries at secret addresses,
// which calendar and spreadsheet programs fetch without signing in.
package livelink

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"
	"golang.org/x/sync/semaphore"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"entente/server/internal/api"
	"entente/server/internal/config"
	"entente/server/internal/database"
	"entente/server/internal/query"
	"entente/server/internal/record"
	"entente/server/internal/signing"
	"entente/server/internal/user"
)

const (
	tableName = "live_links"
	// liveUpdateName is announced when a link is created or revoked.
	liveUpdateName = "live-links"
)

// LiveLink is a row of the live_links table. QueryID is nil for a calendar feed.
type LiveLink struct {
	ID         uuid.UUID
	TenantID   uuid.UUID
	UserID     uuid.UUID
	QueryID    *uuid.UUID
	CreatedAt  database.Instant `gorm:"autoCreateTime:false"`
	LastUsedAt *database.Instant
}

// Service serves /live-links and /live.
type Service struct {
	db        *gorm.DB
	store     *record.Store
	key       signing.Key
	publicURL string
	// fileSlots bounds the files that are generated at the same time.
	fileSlots *semaphore.Weighted
}

// NewService adds to store the rules that revoke a link when its user loses access.
func NewService(settings config.Config, db *gorm.DB, store *record.Store) *Service {
	record.AfterWrite(store, func(tx *record.Tx, change record.Change[user.User]) error {
		if change.Current.Active {
			return nil
		}
		return deleteLinks(tx, "user_id = ?", change.Current.ID)
	})
	record.AfterWrite(store, func(tx *record.Tx, change record.Change[query.Query]) error {
		if change.Current.Shared {
			return nil
		}
		return deleteLinks(tx, "query_id = ? AND user_id <> ?", change.Current.ID, change.Current.OwnerID)
	})
	return &Service{
		db:        db,
		store:     store,
		key:       signing.DeriveKey([]byte(settings.SecretKey), "live-link"),
		publicURL: settings.PublicURL,
		fileSlots: semaphore.NewWeighted(maxConcurrentFileCount),
	}
}

func deleteLinks(tx *record.Tx, condition string, arguments ...any) error {
	result := tx.Table(tableName).Where(condition, arguments...).Delete(&LiveLink{})
	if result.Error != nil {
		return fmt.Errorf("delete live links where %s: %w", condition, result.Error)
	}
	if result.RowsAffected > 0 {
		tx.Announce(liveUpdateName)
	}
	return nil
}

// ListLiveLinks serves GET /live-links.
func (s *Service) ListLiveLinks(ctx context.Context, _ api.ListLiveLinksRequestObject) (api.ListLiveLinksResponseObject, error) {
	scope := s.store.Read(ctx)
	var links []LiveLink
	err := scope.Table(tableName).Where("user_id = ?", scope.Principal.UserID).
		Where("query_id IS NULL OR query_id IN (?)", record.Query[query.Query](scope).Select("id")).Order("created_at").Find(&links).Error
	if err != nil {
		return nil, fmt.Errorf("list live links: %w", err)
	}
	items := make([]api.LiveLink, len(links))
	for index, link := range links {
		items[index] = s.toResponse(link)
	}
	return api.ListLiveLinks200JSONResponse{Items: items}, nil
}

// CreateLiveLink serves POST /live-links. It does not use WriteOnce, which would store the secret URL.
func (s *Service) CreateLiveLink(ctx context.Context, request api.CreateLiveLinkRequestObject) (api.CreateLiveLinkResponseObject, error) {
	var link LiveLink
	err := s.store.Write(ctx, func(tx *record.Tx) error {
		queryID := request.Body.QueryID
		if queryID != nil {
			if err := record.RequireReference[query.Query](tx, "queryId", *queryID); err != nil {
				return err
			}
		}
		created := LiveLink{ID: uuid.New(), TenantID: tx.Principal.TenantID, UserID: tx.Principal.UserID, QueryID: queryID, CreatedAt: tx.Now}
		if err := tx.DB().Clauses(clause.OnConflict{DoNothing: true}).Create(&created).Error; err != nil {
			return fmt.Errorf("insert live link: %w", err)
		}
		tx.Announce(liveUpdateName)
		return tx.Table(tableName).Where("user_id = ? AND query_id IS NOT DISTINCT FROM ?", tx.Principal.UserID, queryID).Take(&link).Error
	})
	return api.CreateLiveLink201JSONResponse(s.toResponse(link)), err
}

// RevokeLiveLink serves DELETE /live-links/{id}.
func (s *Service) RevokeLiveLink(ctx context.Context, request api.RevokeLiveLinkRequestObject) (api.RevokeLiveLinkResponseObject, error) {
	return api.RevokeLiveLink204Response{}, s.store.Write(ctx, func(tx *record.Tx) error {
		return deleteLinks(tx, "id = ? AND user_id = ?", request.ID, tx.Principal.UserID)
	})
}

func (s *Service) toResponse(link LiveLink) api.LiveLink {
	response := api.LiveLink{
		ID:         link.ID,
		QueryID:    nullable.NewNullNullable[uuid.UUID](),
		URL:        s.publicURL + "/live/" + s.buildToken(link.ID) + "/" + calendarFileName,
		CreatedAt:  link.CreatedAt,
		LastUsedAt: nullable.NewNullNullable[database.Instant](),
	}
	if link.QueryID != nil {
		response.QueryID.Set(*link.QueryID)
		response.URL = s.publicURL + "/live/" + s.buildToken(link.ID) + "/" + xlsxFileName
	}
	if link.LastUsedAt != nil {
		response.LastUsedAt.Set(*link.LastUsedAt)
	}
	return response
}
