package record

import (
	"bytes"
	"context"
	"database/sql"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"entente/server/internal/apperror"
)

const idempotencyRetention = 90 * 24 * time.Hour

// IdempotentRequest identifies a request that a client may send more than once.
type IdempotentRequest struct {
	Key  string
	Hash []byte
}

type idempotentRequestKey struct{}

// WithIdempotentRequest returns a context under which WriteOnce stores and replays its result.
func WithIdempotentRequest(ctx context.Context, request IdempotentRequest) context.Context {
	return context.WithValue(ctx, idempotentRequestKey{}, request)
}

// WriteOnce is Store.Write for the one write that answers a request. If the request has an
// Idempotency-Key, the result is stored as JSON in the same transaction, and a repeated request gets
// that result while write is not called. The result must therefore hold no secret.
func WriteOnce[R any](ctx context.Context, store *Store, write func(tx *Tx) (R, error)) (R, error) {
	request, hasKey := ctx.Value(idempotentRequestKey{}).(IdempotentRequest)
	var result R
	err := store.Write(ctx, func(tx *Tx) (err error) {
		if !hasKey || tx.Principal.IsSystem() {
			result, err = write(tx)
			return err
		}
		// The tenant's clock is locked, so a concurrent repeat waits and then finds the result.
		if isRepeat, err := loadStoredResult(tx, request, &result); isRepeat || err != nil {
			return err
		}
		if result, err = write(tx); err != nil {
			return err
		}
		return storeResult(tx, request, result)
	})
	return result, err
}

func loadStoredResult(tx *Tx, request IdempotentRequest, result any) (bool, error) {
	const statement = `
		SELECT request_hash, response FROM idempotency_keys
		WHERE tenant_id = ? AND user_id = ? AND key = ?`
	var storedHash, response []byte
	err := tx.db.Raw(statement, tx.Principal.TenantID, tx.Principal.UserID, request.Key).
		Row().Scan(&storedHash, &response)
	if errors.Is(err, sql.ErrNoRows) {
		return false, nil
	}
	if err != nil {
		return false, fmt.Errorf("load idempotency key: %w", err)
	}
	if response == nil {
		return false, apperror.Refused("erased", "This change was saved earlier, and a person in it has been erased since. Discard it.")
	}
	if !bytes.Equal(storedHash, request.Hash) {
		return false, apperror.Refused("idempotency_key_reused",
			"This change was already sent with other content. Save it again.")
	}
	if err := json.Unmarshal(response, result); err != nil {
		return false, fmt.Errorf("decode stored response into %T: %w", result, err)
	}
	return true, nil
}

func storeResult(tx *Tx, request IdempotentRequest, result any) error {
	response, err := json.Marshal(result)
	if err != nil {
		return fmt.Errorf("encode response %T: %w", result, err)
	}
	const statement = `
		INSERT INTO idempotency_keys (tenant_id, user_id, key, request_hash, response, created_at)
		VALUES (?, ?, ?, ?, ?, ?)`
	err = tx.db.Exec(statement, tx.Principal.TenantID, tx.Principal.UserID, request.Key,
		request.Hash, string(response), tx.Now).Error
	if err != nil {
		return fmt.Errorf("store idempotency key: %w", err)
	}
	return nil
}

// DeleteExpiredIdempotencyKeys deletes the stored responses of all tenants after 90 days.
func (s *Store) DeleteExpiredIdempotencyKeys(ctx context.Context) error {
	cutoff := time.Now().Add(-idempotencyRetention)
	if err := s.db.WithContext(ctx).Exec("DELETE FROM idempotency_keys WHERE created_at < ?", cutoff).Error; err != nil {
		return fmt.Errorf("delete idempotency keys before %s: %w", cutoff, err)
	}
	return nil
}
