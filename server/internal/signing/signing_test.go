package signing_test

import (
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"entente/server/internal/signing"
)

var (
	secretKey = []byte("0123456789abcdef0123456789abcdef")
	issuedAt  = time.Date(2027, 1, 12, 9, 0, 0, 0, time.UTC)
	key       = signing.DeriveKey(secretKey, "first")
)

func signToken(t *testing.T) string {
	t.Helper()
	token, err := key.SignToken(jwt.RegisteredClaims{Subject: "ana", ExpiresAt: jwt.NewNumericDate(issuedAt.Add(time.Minute))})
	require.NoError(t, err)
	return token
}

func TestParseTokenReturnsTheClaims(t *testing.T) {
	var actual jwt.RegisteredClaims

	require.NoError(t, key.ParseToken(signToken(t), &actual, issuedAt))

	assert.Equal(t, "ana", actual.Subject)
}

func TestParseTokenRejectsAnExpiredToken(t *testing.T) {
	err := key.ParseToken(signToken(t), &jwt.RegisteredClaims{}, issuedAt.Add(time.Minute))

	assert.ErrorIs(t, err, jwt.ErrTokenExpired)
}

func TestParseTokenRejectsATokenForAnotherPurpose(t *testing.T) {
	err := signing.DeriveKey(secretKey, "second").ParseToken(signToken(t), &jwt.RegisteredClaims{}, issuedAt)

	assert.ErrorIs(t, err, jwt.ErrTokenSignatureInvalid)
}
