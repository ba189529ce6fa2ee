// Package httpserver routes, authenticates and validates requests as openapi.yaml describes them,
// and maps errors to responses.
package httpserver

import (
	"fmt"
	"net/http"
	"time"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"
	"github.com/go-redis/redis_rate/v10"
	"github.com/redis/go-redis/v9"

	"entente/server/internal/api"
	"entente/server/internal/apperror"
	"entente/server/internal/auth"
	"entente/server/internal/config"
	"entente/server/internal/record"
)

const socketPath = "/sync/socket"

// Dependencies holds what the router serves.
type Dependencies struct {
	Config config.Config
	Store  *record.Store
	Auth   *auth.Service
	Redis  *redis.Client
	// Handlers implements every operation that is not a standard operation of an entity.
	Handlers api.StrictServerInterface
	Socket   http.Handler
}

// New returns the handler of the whole API.
func New(dependencies Dependencies) (http.Handler, error) {
	document, err := LoadDocument()
	if err != nil {
		return nil, err
	}
	routes := buildRouteTable(document)

	gin.SetMode(gin.ReleaseMode)
	engine := gin.New()
	engine.ContextWithFallback = true
	engine.RedirectTrailingSlash = false
	if err := engine.SetTrustedProxies(dependencies.Config.TrustedProxies); err != nil {
		return nil, fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
	}

	engine.Use(abortTruncatedResponse, logRequest, measureRequest, recoverFromPanic, setSecurityHeaders)
	if origins := dependencies.Config.CORSAllowedOrigins; len(origins) > 0 {
		corsConfig := newCORSConfig(origins)
		if err := corsConfig.Validate(); err != nil {
			return nil, fmt.Errorf("parse CORS_ALLOWED_ORIGINS: %w", err)
		}
		engine.Use(skipForSocket(cors.New(corsConfig)))
	}
	engine.Use(routes.resolve, authenticate(dependencies.Auth), validateRequest,
		limitRate(redis_rate.NewLimiter(dependencies.Redis), dependencies.Config.RedisNamespace), compressResponse())

	if err := mountEntities(engine, routes, dependencies.Store); err != nil {
		return nil, err
	}
	mountHandlers(engine, dependencies.Handlers)
	engine.GET(socketPath, gin.WrapH(dependencies.Socket))
	return engine, nil
}

func mountHandlers(engine *gin.Engine, handlers api.StrictServerInterface) {
	refuseMalformed := func(c *gin.Context, err error) {
		if !isBodyTooLarge(err) {
			err = apperror.BadRequest("The request is malformed.")
		}
		writeError(c, err)
	}
	strictHandler := api.NewStrictHandlerWithOptions(handlers, []api.StrictMiddlewareFunc{copyContext},
		api.StrictGinServerOptions{
			RequestErrorHandlerFunc:  refuseMalformed,
			HandlerErrorFunc:         writeError,
			ResponseErrorHandlerFunc: writeError,
		})
	api.RegisterHandlersWithOptions(engine, strictHandler, api.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { refuseMalformed(c, err) },
	})
}

// copyContext hands a handler a copy of the pooled *gin.Context, which is reused for another request
// while database/sql may still be reading it.
func copyContext(handler api.StrictHandlerFunc, _ string) api.StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) {
		return handler(c.Copy(), request)
	}
}

func newCORSConfig(origins []string) cors.Config {
	return cors.Config{
		AllowOrigins:  origins,
		AllowMethods:  []string{"GET", "POST", "PUT", "PATCH", "DELETE"},
		AllowHeaders:  []string{"Authorization", "Content-Type", idempotencyKeyHeader},
		ExposeHeaders: []string{"Content-Disposition", "Retry-After"},
		MaxAge:        2 * time.Hour,
	}
}

// skipForSocket exempts the WebSocket, for which phones send an Origin of their own choosing.
func skipForSocket(middleware gin.HandlerFunc) gin.HandlerFunc {
	return func(c *gin.Context) {
		if c.FullPath() != socketPath {
			middleware(c)
		}
	}
}
