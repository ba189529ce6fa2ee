package httpserver

import (
	"fmt"
	"net/http"
	"regexp"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"

	"entente/server"
	"entente/server/internal/apperror"
)

const (
	// These limits apply to an operation without the extension x-max-body-bytes. An upload's handler
	// enforces the limit of its own kind of file.
	defaultMaxBodyBytes   = 1 << 20
	defaultMaxUploadBytes = 26 << 20
	jsonMediaType         = "application/json"
	routeContextKey       = "route"
)

var pathParameterPattern = regexp.MustCompile(`\{(\w+)\}`)

// route is one operation of the OpenAPI document.
type route struct {
	routers.Route
	ginPath      string
	parameters   openapi3.Parameters
	isPublic     bool
	isCompressed bool
	maxBodyBytes int64
	// rateLimit is nil unless the operation is in rateLimitsByOperation.
	rateLimit *rateLimit
	// bodySchema is nil unless the operation takes JSON. Any other body is streamed to its handler.
	bodySchema *openapi3.Schema
}

// routeTable holds the routes by method and Gin path.
type routeTable map[[2]string]*route

// LoadDocument returns the parsed openapi.yaml, which callers must not modify.
var LoadDocument = sync.OnceValues(func() (*openapi3.T, error) {
	openapi3.DefineStringFormatValidator("uuid",
		openapi3.NewRegexpFormatValidator(`^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$`))
	document, err := openapi3.NewLoader().LoadFromData(server.OpenAPIDocument)
	if err != nil {
		return nil, fmt.Errorf("parse openapi.yaml: %w", err)
	}
	return document, nil
})

func buildRouteTable(document *openapi3.T) routeTable {
	routes := routeTable{}
	for path, pathItem := range document.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			current := &route{
				Route:        routers.Route{Spec: document, Path: path, PathItem: pathItem, Method: method, Operation: operation},
				ginPath:      pathParameterPattern.ReplaceAllString(path, ":$1"),
				parameters:   append(append(openapi3.Parameters{}, pathItem.Parameters...), operation.Parameters...),
				isPublic:     operation.Security != nil && len(*operation.Security) == 0,
				isCompressed: hasTextResponse(operation),
				maxBodyBytes: defaultMaxBodyBytes,
				rateLimit:    rateLimitsByOperation[method+" "+path],
			}
			if operation.RequestBody != nil {
				mediaTypes := operation.RequestBody.Value.Content
				if content := mediaTypes[jsonMediaType]; content != nil {
					current.bodySchema = content.Schema.Value
				} else if mediaTypes["multipart/form-data"] != nil {
					current.maxBodyBytes = defaultMaxUploadBytes
				}
			}
			if limit, ok := operation.Extensions["x-max-body-bytes"].(float64); ok {
				current.maxBodyBytes = int64(limit)
			}
			routes[[2]string{method, current.ginPath}] = current
		}
	}
	return routes
}

// hasTextResponse reports whether every media type of the 200 response gains from compression.
func hasTextResponse(operation *openapi3.Operation) bool {
	response := operation.Responses.Status(http.StatusOK)
	if response == nil || len(response.Value.Content) == 0 {
		return false
	}
	for mediaType := range response.Value.Content {
		if mediaType != jsonMediaType && !strings.HasPrefix(mediaType, "text/") {
			return false
		}
	}
	return true
}

// resolve refuses any request that the document does not describe.
func (routes routeTable) resolve(c *gin.Context) {
	current, ok := routes[[2]string{c.Request.Method, c.FullPath()}]
	if !ok {
		writeError(c, apperror.New(http.StatusNotFound, "route_not_found", "This server doesn't offer this function."))
		return
	}
	c.Set(routeContextKey, current)
}

func getRoute(c *gin.Context) *route {
	return c.MustGet(routeContextKey).(*route)
}
