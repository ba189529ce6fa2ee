package record

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"entente/server/internal/apperror"
	"entente/server/internal/database"
	"entente/server/internal/principal"
)

// Scope reads one tenant's records on behalf of a principal.
type Scope struct {
	Principal    principal.Principal
	store        *Store
	db           *gorm.DB
	isPrivileged bool
}

// Reader is a *Scope or a *Tx.
type Reader interface {
	GetScope() *Scope
}

// GetScope implements Reader.
func (s *Scope) GetScope() *Scope {
	return s
}

// Context returns the context with which the scope was opened.
func (s *Scope) Context() context.Context {
	return s.db.Statement.Context
}

// DB returns the handle for plain SQL. Its statements must bind Principal.TenantID themselves, and
// must not write to the tables of entities.
func (s *Scope) DB() *gorm.DB {
	return s.db
}

// Table starts a query on the tenant's rows of a table that is not an entity.
func (s *Scope) Table(tableName string) *gorm.DB {
	tenantColumn := clause.Column{Table: tableName, Name: "tenant_id"}
	return s.db.Table(tableName).Where(clause.Eq{Column: tenantColumn, Value: s.Principal.TenantID})
}

// IsPrivileged reports whether permission rules and privacy are suspended.
func (s *Scope) IsPrivileged() bool {
	return s.isPrivileged || s.Principal.IsSystem()
}

// Query starts a query on the undeleted records that the caller may see.
func Query[T Model](reader Reader) *gorm.DB {
	var model T
	return QueryWithDeleted[T](reader).Where(model.TableName() + ".deleted_at IS NULL")
}

// QueryWithDeleted is Query without the condition on deleted_at.
func QueryWithDeleted[T Model](reader Reader) *gorm.DB {
	scope := reader.GetScope()
	source := getTable[T](scope.store)
	query := source.queryOwnRows(scope)
	if source.Visibility != nil && !scope.IsPrivileged() {
		visibility := source.Visibility(scope.Principal)
		query = query.Where("("+visibility.SQL+")", visibility.Vars...)
	}
	return query
}

// queryOwnRows selects the tenant's rows, and of a private entity only the caller's.
func (t *table[T]) queryOwnRows(scope *Scope) *gorm.DB {
	query := scope.Table(t.tableName).Model(new(T))
	if t.PrivateTo != "" && !scope.IsPrivileged() {
		query = query.Where(t.tableName+"."+t.PrivateTo+" = ?", scope.Principal.UserID)
	}
	return query
}

// Get returns an undeleted record, or a 404.
func Get[T Model](reader Reader, id uuid.UUID) (*T, error) {
	return takeByID[T](reader, Query[T](reader), id)
}

// GetWithDeleted returns a record even if it is deleted, or a 404.
func GetWithDeleted[T Model](reader Reader, id uuid.UUID) (*T, error) {
	return takeByID[T](reader, QueryWithDeleted[T](reader), id)
}

func takeByID[T Model](reader Reader, query *gorm.DB, id uuid.UUID) (*T, error) {
	source := getTable[T](reader.GetScope().store)
	models, err := source.load(query.Where("id = ?", id))
	if err != nil {
		return nil, fmt.Errorf("load %s %s: %w", source.Name, id, err)
	}
	if len(models) == 0 {
		return nil, apperror.NotFound(source.Noun)
	}
	return models[0], nil
}

// Find returns the undeleted records that meet an SQL condition, oldest first.
func Find[T Model](reader Reader, condition string, arguments ...any) ([]T, error) {
	var models []T
	err := Query[T](reader).Where(condition, arguments...).Order("created_at, id").Find(&models).Error
	if err != nil {
		return nil, fmt.Errorf("find %T where %s: %w", models, condition, err)
	}
	return models, nil
}

// FindByIDs returns the undeleted records among ids.
func FindByIDs[T Model](reader Reader, ids []uuid.UUID) ([]T, error) {
	return Find[T](reader, "id = ANY(?)", database.UUIDArray(ids))
}

// FindFirst returns one undeleted record that meets an SQL condition, or nil.
func FindFirst[T Model](reader Reader, condition string, arguments ...any) (*T, error) {
	source := getTable[T](reader.GetScope().store)
	models, err := source.load(Query[T](reader).Where(condition, arguments...).Limit(1))
	if err != nil {
		return nil, fmt.Errorf("find first of %s where %s: %w", source.Name, condition, err)
	}
	if len(models) == 0 {
		return nil, nil
	}
	return models[0], nil
}

// Exists reports whether an undeleted record meets an SQL condition.
func Exists[T Model](reader Reader, condition string, arguments ...any) (bool, error) {
	var ids []uuid.UUID
	if err := Query[T](reader).Where(condition, arguments...).Limit(1).Pluck("id", &ids).Error; err != nil {
		return false, fmt.Errorf("check for %T where %s: %w", *new(T), condition, err)
	}
	return len(ids) > 0, nil
}
