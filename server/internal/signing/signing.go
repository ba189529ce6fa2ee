// Package signing derives keys from SECRET_KEY, and signs tokens and hashes secrets with them.
package signing

import (
	"crypto/hmac"
	"crypto/sha256"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
)

// Key is an HMAC-SHA256 key for one purpose.
type Key []byte

// DeriveKey returns the key for purpose, so that a token of one kind is never valid as another.
func DeriveKey(secretKey []byte, purpose string) Key {
	return Key(secretKey).Hash("entente/" + purpose)
}

// Hash returns the keyed hash of value.
func (k Key) Hash(value string) []byte {
	mac := hmac.New(sha256.New, k)
	mac.Write([]byte(value))
	return mac.Sum(nil)
}

// SignToken returns claims as a signed JWT.
func (k Key) SignToken(claims jwt.Claims) (string, error) {
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString([]byte(k))
	if err != nil {
		return "", fmt.Errorf("sign token: %w", err)
	}
	return token, nil
}

// ParseToken fills claims from token, and fails when the token is altered or has expired at now.
func (k Key) ParseToken(token string, claims jwt.Claims, now time.Time) error {
	_, err := jwt.ParseWithClaims(token, claims,
		func(*jwt.Token) (any, error) { return []byte(k), nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}),
		jwt.WithExpirationRequired(),
		jwt.WithStrictDecoding(),
		jwt.WithTimeFunc(func() time.Time { return now }),
	)
	if err != nil {
		return fmt.Errorf("parse token: %w", err)
	}
	return nil
}
