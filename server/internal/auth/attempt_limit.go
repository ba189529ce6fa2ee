package auth

import (
	"context"
	"encoding/hex"
	"fmt"
	"net/netip"
	"time"

	"github.com/go-redis/redis_rate/v10"

	"entente/server/internal/signing"
)

const ipv6NetworkBits = 64

var (
	accountFailureLimit = redis_rate.Limit{Rate: 10, Burst: 10, Period: 15 * time.Minute}
	addressFailureLimit = redis_rate.Limit{Rate: 100, Burst: 100, Period: 15 * time.Minute}
	accountMailLimit    = redis_rate.Limit{Rate: 5, Burst: 5, Period: 15 * time.Minute}
	addressMailLimit    = redis_rate.Limit{Rate: 100, Burst: 100, Period: 15 * time.Minute}
)

// attemptLimiter limits failed sign-ins and code mails, per account and per client address.
type attemptLimiter struct {
	limiter   *redis_rate.Limiter
	namespace string
	// key hashes the Redis keys, so that Redis holds no e-mail or IP address.
	key signing.Key
}

// runAttempt runs verify unless a limit is reached. Only failures count against the limits.
//
// The account is charged before verify and reset after a success, so that concurrent guesses
// cannot exceed its limit.
func (l attemptLimiter) runAttempt(ctx context.Context, account string, verify func() (bool, error)) (bool, error) {
	addressKey := l.buildKey("address-failure", getClientNetwork(ctx))
	accountKey := l.buildKey("account-failure", account)

	addressState, err := l.limiter.AllowN(ctx, addressKey, addressFailureLimit, 0)
	if err != nil {
		return false, fmt.Errorf("read address failure limit: %w", err)
	}
	if addressState.Remaining == 0 {
		return false, errTooManyAttempts
	}
	if err := l.charge(ctx, accountKey, accountFailureLimit); err != nil {
		return false, err
	}

	isValid, err := verify()
	if err != nil {
		return false, err
	}
	if isValid {
		err = l.limiter.Reset(ctx, accountKey)
	} else {
		_, err = l.limiter.Allow(ctx, addressKey, addressFailureLimit)
	}
	if err != nil {
		return false, fmt.Errorf("update failure limit: %w", err)
	}
	return isValid, nil
}

// chargeMail counts one code mail for email, and fails when a limit is reached.
func (l attemptLimiter) chargeMail(ctx context.Context, email string) error {
	if err := l.charge(ctx, l.buildKey("address-mail", getClientNetwork(ctx)), addressMailLimit); err != nil {
		return err
	}
	return l.charge(ctx, l.buildKey("account-mail", email), accountMailLimit)
}

func (l attemptLimiter) charge(ctx context.Context, key string, limit redis_rate.Limit) error {
	result, err := l.limiter.Allow(ctx, key, limit)
	if err != nil {
		return fmt.Errorf("charge rate limit: %w", err)
	}
	if result.Allowed == 0 {
		return errTooManyAttempts
	}
	return nil
}

func (l attemptLimiter) buildKey(scope, value string) string {
	return l.namespace + ":" + scope + ":" + hex.EncodeToString(l.key.Hash(value))
}

type clientIPKey struct{}

// WithClientIP returns a context whose sign-in attempts count against clientIP.
func WithClientIP(ctx context.Context, clientIP string) context.Context {
	return context.WithValue(ctx, clientIPKey{}, clientIP)
}

// getClientNetwork widens an IPv6 address to its /64, which one subscriber holds in full.
func getClientNetwork(ctx context.Context) string {
	clientIP, _ := ctx.Value(clientIPKey{}).(string)
	address, err := netip.ParseAddr(clientIP)
	if err != nil || address.Unmap().Is4() {
		return clientIP
	}
	return netip.PrefixFrom(address, ipv6NetworkBits).Masked().String()
}
