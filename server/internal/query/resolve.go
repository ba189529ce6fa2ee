package query

import (
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"entente/server/internal/database"
	"entente/server/internal/record"
	"entente/server/internal/selection"
	"entente/server/internal/tenant"
)

// Matches stands for the records of a selection. Each of its methods reads them anew.
type Matches struct {
	selection.Filter
	scope *record.Scope
	now   time.Time
}

// Group is the number of matches that share one value of a field.
type Group struct {
	// Key is empty for the records without a value. selection.BuildGroupJoin describes its form.
	Key   string
	Count int
}

// Resolve compiles selected for the caller. A saved query that the caller cannot see is a 404, and
// an invalid criterion is a 422.
func Resolve(reader record.Reader, selected selection.Selection) (*Matches, error) {
	if selected.QueryID != nil {
		saved, err := record.Get[Query](reader, *selected.QueryID)
		if err != nil {
			return nil, err
		}
		selected.Entity = saved.Entity
		selected.Criteria = slices.Concat([]selection.Criterion(saved.Criteria), selected.Criteria)
	}
	workspace, err := tenant.GetWorkspace(reader)
	if err != nil {
		return nil, err
	}
	now := time.Now().In(workspace.GetLocation())
	filter, err := selection.Compile(selected.Entity, selected.Criteria, selected.IDs, selection.Environment{TenantID: workspace.TenantID, Now: now})
	if err != nil {
		return nil, err
	}
	return &Matches{Filter: filter, scope: reader.GetScope(), now: now}, nil
}

// NewQuery starts a query on the matching rows of TableName.
func (m *Matches) NewQuery() *gorm.DB {
	return m.scope.Table(m.TableName).Where(m.TableName+".deleted_at IS NULL").Where(m.SQL, m.Arguments...)
}

// GetSortColumn returns the qualified column by which, with the id, the matches are ordered.
func (m *Matches) GetSortColumn() string {
	if m.Entity == selection.EntityActivity {
		return "activities.start_at"
	}
	return m.TableName + ".sort_key"
}

// NewPageQuery starts an ordered query on up to limit matches that follow after, which may be nil.
func (m *Matches) NewPageQuery(after *record.Cursor, limit int) *gorm.DB {
	orderColumns := m.GetSortColumn() + ", " + m.TableName + ".id"
	pageQuery := m.NewQuery().Order(orderColumns).Limit(limit)
	if after != nil {
		pageQuery = pageQuery.Where("("+orderColumns+") > (?, ?)", after.Key, after.ID.String())
	}
	return pageQuery
}

// Count returns the number of matches.
func (m *Matches) Count() (int, error) {
	var count int64
	if err := m.NewQuery().Count(&count).Error; err != nil {
		return 0, fmt.Errorf("count matching %s: %w", m.TableName, err)
	}
	return int(count), nil
}

// FindIDs returns the id of every match, by name.
func (m *Matches) FindIDs() ([]uuid.UUID, error) {
	var ids []uuid.UUID
	if err := m.NewPageQuery(nil, -1).Pluck(m.TableName+".id", &ids).Error; err != nil {
		return nil, fmt.Errorf("find ids of matching %s: %w", m.TableName, err)
	}
	return ids, nil
}

// FindContactIDs returns, once each and by name, the people behind the matches: the contacts
// themselves, the current employees of organizations, or the contacts of sales and activities.
func (m *Matches) FindContactIDs() ([]uuid.UUID, error) {
	var contactIDQuery *gorm.DB
	switch m.Entity {
	case selection.EntityContact:
		return m.FindIDs()
	case selection.EntityOrganization:
		today := database.NewDate(m.now)
		contactIDQuery = m.scope.Table("employments").Select("employments.contact_id").
			Where("employments.deleted_at IS NULL AND employments.organization_id IN (?)", m.NewQuery().Select("organizations.id")).
			Where("(employments.start_date IS NULL OR employments.start_date <= ?)", today).
			Where("(employments.end_date IS NULL OR employments.end_date > ?)", today)
	default:
		contactIDQuery = m.NewQuery().Select(m.TableName + ".contact_id")
	}
	var ids []uuid.UUID
	err := m.scope.Table("contacts").Where("deleted_at IS NULL AND id IN (?)", contactIDQuery).Order("sort_key, id").Pluck("id", &ids).Error
	if err != nil {
		return nil, fmt.Errorf("find contacts of matching %s: %w", m.TableName, err)
	}
	return ids, nil
}

// NewGroupQuery is NewQuery with the column grouped.key, for aggregates other than a count.
func (m *Matches) NewGroupQuery(fieldName string) (*gorm.DB, error) {
	join, err := selection.BuildGroupJoin(m.Entity, fieldName, m.now)
	if err != nil {
		return nil, err
	}
	return m.NewQuery().Joins(join.SQL, join.Arguments...), nil
}

// CountByField counts the matches per value of a criteria field. It returns the largest groups, at most
// limit, and the number of all groups. A record with several labels or employments counts in each.
func (m *Matches) CountByField(fieldName string, limit int) (groups []Group, groupCount int, err error) {
	groupQuery, err := m.NewGroupQuery(fieldName)
	if err != nil {
		return nil, 0, err
	}
	var rows []struct {
		Group
		GroupCount int
	}
	err = groupQuery.Select("coalesce(grouped.key, '') AS key, count(*) AS count, count(*) OVER () AS group_count").
		Group("coalesce(grouped.key, '')").Order("2 DESC, 1").Limit(limit).Scan(&rows).Error
	if err != nil {
		return nil, 0, fmt.Errorf("count matching %s by %s: %w", m.TableName, fieldName, err)
	}
	for _, row := range rows {
		groups, groupCount = append(groups, row.Group), row.GroupCount
	}
	return groups, groupCount, nil
}
