package record

import (
	"context"
	"errors"
	"fmt"
	"reflect"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"entente/server/internal/principal"
)

// ErrCommitUnknown marks a write whose COMMIT got no confirmation. PostgreSQL may have committed it,
// so the caller must keep the files that the write refers to.
var ErrCommitUnknown = errors.New("commit outcome is unknown")

// PublishFunc tells a tenant's connected clients which entities changed.
type PublishFunc func(ctx context.Context, tenantID uuid.UUID, entityNames []string)

// Store holds the registered entities and opens scopes and transactions on them.
type Store struct {
	db               *gorm.DB
	publish          PublishFunc
	tables           map[reflect.Type]any
	resources        map[string]Resource
	ownerChangeRules []func(tx *Tx, changes []OwnerChange) error
}

// NewStore returns a store without entities. publish may be nil where no client can be connected.
func NewStore(db *gorm.DB, publish PublishFunc) *Store {
	return &Store{
		db:        db,
		publish:   publish,
		tables:    map[reflect.Type]any{},
		resources: map[string]Resource{},
	}
}

// Announce publishes names at once, for data that is not written through a Tx.
func (s *Store) Announce(ctx context.Context, tenantID uuid.UUID, names ...string) {
	if s.publish != nil && len(names) > 0 {
		s.publish(context.WithoutCancel(ctx), tenantID, names)
	}
}

// Read returns the scope of the principal in ctx, outside any transaction. Inside a transaction,
// read through the Tx instead.
func (s *Store) Read(ctx context.Context) *Scope {
	return &Scope{Principal: principal.FromContext(ctx), store: s, db: s.db.WithContext(ctx)}
}

// Write runs write in a transaction of the principal in ctx. The transaction holds the tenant's
// clock, so it excludes every other write of that tenant: keep mail, files and rendering out of it.
func (s *Store) Write(ctx context.Context, write func(tx *Tx) error) error {
	return s.runTransaction(ctx, nil, write)
}

// CreateTenant starts the clock of a new tenant and runs write, which must insert the tenant's row,
// as the system principal.
func (s *Store) CreateTenant(ctx context.Context, tenantID uuid.UUID, write func(tx *Tx) error) error {
	insertClock := func(db *gorm.DB) error {
		return db.Exec("INSERT INTO tenant_clocks (tenant_id) VALUES (?)", tenantID).Error
	}
	return s.runTransaction(principal.NewContext(ctx, principal.NewSystem(tenantID)), insertClock, write)
}

// RunAction runs an action on several records as WriteOnce does, and returns every changed record.
func RunAction(ctx context.Context, store *Store, action func(tx *Tx) error) (ChangeSet, error) {
	return WriteOnce(ctx, store, func(tx *Tx) (ChangeSet, error) {
		if err := action(tx); err != nil {
			return ChangeSet{}, err
		}
		return tx.LoadChangeSet()
	})
}

func (s *Store) runTransaction(ctx context.Context, prepare func(db *gorm.DB) error, write func(tx *Tx) error) error {
	tx := &Tx{Scope: *s.Read(ctx), state: newTransactionState()}
	isCommitting := false
	err := tx.db.Transaction(func(db *gorm.DB) error {
		tx.db = db
		if prepare != nil {
			if err := prepare(db); err != nil {
				return fmt.Errorf("prepare transaction: %w", err)
			}
		}
		if err := tx.advanceClock(); err != nil {
			return err
		}
		if err := write(tx); err != nil {
			return err
		}
		if err := tx.runOwnerChangeRules(); err != nil {
			return err
		}
		if err := tx.flushHistory(); err != nil {
			return err
		}
		isCommitting = true
		return nil
	})
	if !isCommitting {
		return err
	}
	s.Announce(ctx, tx.Principal.TenantID, tx.state.announcedNames...)
	if err != nil {
		return fmt.Errorf("%w: %w", ErrCommitUnknown, err)
	}
	for _, callback := range tx.state.afterCommit {
		callback()
	}
	return nil
}
