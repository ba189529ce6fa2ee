package record

import (
	"fmt"
	"net/url"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"entente/server/internal/apperror"
	"entente/server/internal/database"
)

// DefaultPageSize applies when a request has no limit.
const DefaultPageSize = 100

// ListOptions selects one page of an entity.
type ListOptions struct {
	// UpdatedSince selects the records with a later syncTimestamp, tombstones included.
	UpdatedSince *database.Instant
	// Search, even if it points to an empty text, orders the list by name.
	Search *string
	Cursor *Cursor
	Limit  int
	// Parameters is passed to Entity.Filter.
	Parameters url.Values
}

// Page is a part of a list. Each item is a pointer to a model, or a Tombstone.
type Page struct {
	Items      []any   `json:"items"`
	NextCursor *string `json:"nextCursor"`
}

func (t *table[T]) List(scope *Scope, options ListOptions) (Page, error) {
	query, err := t.buildListQuery(scope, options)
	if err != nil {
		return Page{}, err
	}
	// The extra row tells whether another page follows.
	models, err := t.load(query.Limit(options.Limit + 1))
	if err != nil {
		return Page{}, fmt.Errorf("list %s: %w", t.Name, err)
	}

	var page Page
	if len(models) > options.Limit {
		models = models[:options.Limit]
		page.NextCursor = new(t.buildCursor(models[len(models)-1], options).Encode())
	}
	page.Items, err = t.replaceWithTombstones(scope, models)
	return page, err
}

func (t *table[T]) buildListQuery(scope *Scope, options ListOptions) (*gorm.DB, error) {
	var query *gorm.DB
	switch {
	case options.UpdatedSince == nil:
		query = Query[T](scope)
	case options.Search != nil:
		return nil, apperror.InvalidField("search", "A search can't be combined with updatedSince.")
	default:
		query = t.querySyncedRows(scope).Where("sync_timestamp > ?", *options.UpdatedSince).
			Omit("tenant_id", "search_text")
	}
	if t.Filter != nil {
		var err error
		if query, err = t.Filter(query, options.Parameters); err != nil {
			return nil, err
		}
	}
	if options.Search != nil {
		return t.orderByName(query, options), nil
	}
	return orderBySyncTimestamp(query, options.Cursor)
}

func (t *table[T]) querySyncedRows(scope *Scope) *gorm.DB {
	if t.SyncCondition == "" {
		return t.queryOwnRows(scope)
	}
	return t.queryOwnRows(scope).Where(t.SyncCondition)
}

func (t *table[T]) orderByName(query *gorm.DB, options ListOptions) *gorm.DB {
	if text := strings.TrimSpace(*options.Search); text != "" {
		query = t.Search(query, text)
	}
	if options.Cursor != nil {
		query = query.Where("(sort_key, id) > (?, ?)", options.Cursor.Key, options.Cursor.ID)
	}
	return query.Order("sort_key, id")
}

func orderBySyncTimestamp(query *gorm.DB, cursor *Cursor) (*gorm.DB, error) {
	if cursor != nil {
		syncTimestamp, err := database.ParseInstant(cursor.Key)
		if err != nil {
			return nil, NewInvalidCursorError()
		}
		query = query.Where("(sync_timestamp, id) > (?, ?)", syncTimestamp, cursor.ID)
	}
	return query.Order("sync_timestamp, id"), nil
}

func (t *table[T]) buildCursor(last *T, options ListOptions) Cursor {
	base := GetBase(last)
	if options.Search != nil {
		return Cursor{Key: t.fields.getByJSONName("sortKey").getValue(last).String(), ID: base.ID}
	}
	return Cursor{Key: base.SyncTimestamp.String(), ID: base.ID}
}

// replaceWithTombstones returns models, with a Tombstone for each that is deleted or not visible.
func (t *table[T]) replaceWithTombstones(scope *Scope, models []*T) ([]any, error) {
	isVisible, err := t.findVisibleIDs(scope, models)
	if err != nil {
		return nil, err
	}
	items := make([]any, len(models))
	for index, model := range models {
		base := GetBase(model)
		if base.DeletedAt != nil || (t.Visibility != nil && !isVisible[base.ID]) {
			items[index] = newTombstone(base, t.getMergedIntoID(model))
		} else {
			items[index] = model
		}
	}
	return items, nil
}

// findVisibleIDs matches on sync_timestamp too, so that a version which was read while the record
// was private is not sent because the record has been shared since.
func (t *table[T]) findVisibleIDs(scope *Scope, models []*T) (map[uuid.UUID]bool, error) {
	if t.Visibility == nil || len(models) == 0 {
		return nil, nil
	}
	ids := make(database.UUIDArray, len(models))
	var latestTimestamp database.Instant
	for index, model := range models {
		base := GetBase(model)
		ids[index] = base.ID
		if base.SyncTimestamp.After(latestTimestamp.Time) {
			latestTimestamp = base.SyncTimestamp
		}
	}
	var visibleIDs []uuid.UUID
	err := Query[T](scope).Where("id = ANY(?) AND sync_timestamp <= ?", ids, latestTimestamp).
		Pluck("id", &visibleIDs).Error
	if err != nil {
		return nil, fmt.Errorf("find visible %s: %w", t.Name, err)
	}
	isVisible := make(map[uuid.UUID]bool, len(visibleIDs))
	for _, id := range visibleIDs {
		isVisible[id] = true
	}
	return isVisible, nil
}

func (t *table[T]) loadSynced(scope *Scope, ids []uuid.UUID, records map[recordKey]any) error {
	if t.IsOnlineOnly {
		return nil
	}
	models, err := t.load(t.querySyncedRows(scope).Where("id = ANY(?)", database.UUIDArray(ids)))
	if err != nil {
		return fmt.Errorf("load changed %s: %w", t.Name, err)
	}
	items, err := t.replaceWithTombstones(scope, models)
	if err != nil {
		return err
	}
	for index, item := range items {
		records[recordKey{t.Name, GetBase(models[index]).ID}] = item
	}
	return nil
}

// ParseInstantParameter returns nil for an absent query parameter, and a 422 for a malformed one.
func ParseInstantParameter(parameters url.Values, name string) (*database.Instant, error) {
	if !parameters.Has(name) {
		return nil, nil
	}
	instant, err := database.ParseInstant(parameters.Get(name))
	if err != nil {
		return nil, apperror.InvalidField(name, "This value isn't valid.")
	}
	return &instant, nil
}
