package httpserver

import (
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"strings"
	"time"

	"github.com/gin-contrib/gzip"
	"github.com/gin-gonic/gin"
	"github.com/gorilla/websocket"

	"entente/server/internal/apperror"
	"entente/server/internal/auth"
	"entente/server/internal/principal"
)

// minCompressedBytes keeps single records, which fit in a few packets, out of the compressor.
const minCompressedBytes = 4096

// logRequest logs the route's pattern, because a URL can hold a token or a search text.
func logRequest(c *gin.Context) {
	startTime := time.Now()
	c.Next()

	ctx := c.Request.Context()
	level := slog.LevelInfo
	attributes := []slog.Attr{
		slog.String("method", c.Request.Method),
		slog.String("route", c.FullPath()),
		slog.Int("status", c.Writer.Status()),
		slog.Float64("durationMs", float64(time.Since(startTime).Microseconds())/1000),
	}
	if caller := principal.FromContext(ctx); caller.Role != "" {
		attributes = append(attributes, slog.String("tenantId", caller.TenantID.String()),
			slog.String("userId", caller.UserID.String()))
	}
	if lastError := c.Errors.Last(); lastError != nil {
		level = slog.LevelError
		attributes = append(attributes, slog.String("error", lastError.Error()))
	}
	slog.LogAttrs(ctx, level, "request", attributes...)
}

func recoverFromPanic(c *gin.Context) {
	defer func() {
		if recovered := recover(); recovered != nil {
			writeError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
		}
	}()
	c.Next()
}

func setSecurityHeaders(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
	c.Header("X-Content-Type-Options", "nosniff")
	c.Header("Referrer-Policy", "no-referrer")
}

// authenticate requires an access token on every route that is not declared with `security: []`.
func authenticate(authService *auth.Service) gin.HandlerFunc {
	return func(c *gin.Context) {
		ctx := auth.WithClientIP(c.Request.Context(), c.ClientIP())
		if !getRoute(c).isPublic {
			accessToken := findAccessToken(c.Request)
			if accessToken == "" {
				writeError(c, apperror.Unauthorized("unauthorized", "Sign in to continue."))
				return
			}
			caller, err := authService.Authenticate(ctx, accessToken)
			if err != nil {
				writeError(c, err)
				return
			}
			ctx = principal.NewContext(ctx, caller)
		}
		c.Request = c.Request.WithContext(ctx)
	}
}

// findAccessToken also reads the subprotocols, because a WebSocket client cannot set headers.
func findAccessToken(request *http.Request) string {
	if scheme, token, _ := strings.Cut(request.Header.Get("Authorization"), " "); strings.EqualFold(scheme, "Bearer") {
		return token
	}
	for _, subprotocol := range websocket.Subprotocols(request) {
		if token, ok := strings.CutPrefix(subprotocol, "bearer."); ok {
			return token
		}
	}
	return ""
}

func compressResponse() gin.HandlerFunc {
	compress := gzip.Gzip(gzip.BestSpeed, gzip.WithMinLength(minCompressedBytes))
	return func(c *gin.Context) {
		if getRoute(c).isCompressed {
			compress(c)
		}
	}
}
