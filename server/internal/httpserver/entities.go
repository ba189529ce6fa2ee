package httpserver

import (
	"encoding/json"
	"fmt"
	"net/http"
	"net/url"
	"strconv"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"entente/server/internal/apperror"
	"entente/server/internal/record"
)

// entityHandler serves the standard operations of one entity.
type entityHandler struct {
	store    *record.Store
	resource record.Resource
}

// mountEntities serves every operation that the x-entities of the document expand to.
func mountEntities(engine *gin.Engine, routes routeTable, store *record.Store) error {
	for _, current := range routes {
		entityName, ok := current.Operation.Extensions["x-entity"].(string)
		if !ok {
			continue
		}
		resource, ok := store.FindResource(entityName)
		if !ok {
			return fmt.Errorf("openapi.yaml declares the entity %q, which is not registered", entityName)
		}
		handler := entityHandler{store: store, resource: resource}
		operationName, _ := current.Operation.Extensions["x-entity-operation"].(string)
		operation := map[string]func(*gin.Context) error{
			"list":    handler.list,
			"get":     handler.get,
			"create":  handler.create,
			"update":  handler.update,
			"delete":  handler.delete,
			"restore": handler.restore,
		}[operationName]
		engine.Handle(current.Method, current.ginPath, func(c *gin.Context) {
			if err := operation(c); err != nil {
				writeError(c, err)
			}
		})
	}
	return nil
}

func (h entityHandler) list(c *gin.Context) error {
	options, err := parseListOptions(selectDeclaredParameters(c))
	if err != nil {
		return err
	}
	page, err := h.resource.List(h.store.Read(c.Request.Context()), options)
	if err != nil {
		return err
	}
	return writePage(c, page)
}

func (h entityHandler) get(c *gin.Context) error {
	found, err := h.resource.Get(h.store.Read(c.Request.Context()), getPathID(c))
	if err != nil {
		return err
	}
	c.JSON(http.StatusOK, found)
	return nil
}

func (h entityHandler) create(c *gin.Context) error {
	values, err := decodeFieldValues(c)
	if err != nil {
		return err
	}
	return h.respondWithWrite(c, http.StatusCreated, func(tx *record.Tx) (record.JSON, error) {
		return h.resource.Create(tx, values)
	})
}

func (h entityHandler) update(c *gin.Context) error {
	values, err := decodeFieldValues(c)
	if err != nil {
		return err
	}
	return h.respondWithWrite(c, http.StatusOK, func(tx *record.Tx) (record.JSON, error) {
		return h.resource.Patch(tx, getPathID(c), values)
	})
}

func (h entityHandler) delete(c *gin.Context) error {
	updatedAt, err := record.ParseInstantParameter(c.Request.URL.Query(), "updatedAt")
	if err != nil {
		return err
	}
	return h.respondWithWrite(c, http.StatusNoContent, func(tx *record.Tx) (record.JSON, error) {
		return record.JSON{}, h.resource.Delete(tx, getPathID(c), updatedAt)
	})
}

func (h entityHandler) restore(c *gin.Context) error {
	return h.respondWithWrite(c, http.StatusOK, func(tx *record.Tx) (record.JSON, error) {
		return h.resource.Restore(tx, getPathID(c))
	})
}

func (h entityHandler) respondWithWrite(c *gin.Context, status int, write func(*record.Tx) (record.JSON, error)) error {
	result, err := record.WriteOnce(c.Request.Context(), h.store, write)
	if err != nil {
		return err
	}
	c.JSON(status, result)
	return nil
}

// getPathID relies on validateRequest, which has checked the format.
func getPathID(c *gin.Context) uuid.UUID {
	return uuid.MustParse(c.Param("id"))
}

func decodeFieldValues(c *gin.Context) (record.FieldValues, error) {
	var values record.FieldValues
	if err := json.NewDecoder(c.Request.Body).Decode(&values); err != nil {
		return nil, fmt.Errorf("decode validated body: %w", err)
	}
	return values, nil
}

// selectDeclaredParameters drops the query parameters that the route does not declare, since nothing
// has validated them.
func selectDeclaredParameters(c *gin.Context) url.Values {
	parameters := c.Request.URL.Query()
	for name := range parameters {
		if getRoute(c).parameters.GetByInAndName("query", name) == nil {
			parameters.Del(name)
		}
	}
	return parameters
}

func parseListOptions(parameters url.Values) (options record.ListOptions, err error) {
	options = record.ListOptions{Limit: record.DefaultPageSize, Parameters: parameters}
	if parameters.Has("limit") {
		if options.Limit, err = strconv.Atoi(parameters.Get("limit")); err != nil {
			return options, apperror.InvalidField("limit", messageInvalid)
		}
	}
	if parameters.Has("search") {
		options.Search = new(parameters.Get("search"))
	}
	if encoded := parameters.Get("cursor"); encoded != "" {
		cursor, err := record.DecodeCursor(encoded)
		if err != nil {
			return options, err
		}
		options.Cursor = &cursor
	}
	options.UpdatedSince, err = record.ParseInstantParameter(parameters, "updatedSince")
	return options, err
}
