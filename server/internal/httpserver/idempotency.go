package httpserver

import (
	"crypto/sha256"

	"github.com/gin-gonic/gin"

	"entente/server/internal/apperror"
	"entente/server/internal/record"
)

const (
	idempotencyKeyHeader    = "Idempotency-Key"
	maxIdempotencyKeyLength = 200
)

// attachIdempotencyKey hashes no upload, whose multipart boundary differs on every attempt.
func attachIdempotencyKey(c *gin.Context, jsonBody []byte) error {
	key := c.GetHeader(idempotencyKeyHeader)
	if key == "" {
		return nil
	}
	if len(key) > maxIdempotencyKeyLength || !isStorableText(key) {
		return apperror.BadRequest("The Idempotency-Key header must be text of at most 200 bytes.")
	}
	hash := sha256.Sum256(append([]byte(c.Request.Method+" "+c.Request.URL.RequestURI()+"\n"), jsonBody...))
	ctx := record.WithIdempotentRequest(c.Request.Context(), record.IdempotentRequest{Key: key, Hash: hash[:]})
	c.Request = c.Request.WithContext(ctx)
	return nil
}
