package testutil

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"maps"
	"math/rand/v2"
	"mime/multipart"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"entente/server/internal/principal"
	"entente/server/internal/user"
)

// Client calls the API as one user, and checks every JSON response against openapi.yaml.
type Client struct {
	// User is nil for an anonymous client.
	User         *user.User
	AccessToken  string
	RefreshToken string

	t      testing.TB
	server *Server
	header http.Header
}

// NewAnonymousClient returns a client without a token. Every client has an IP address of its own,
// so that tests do not share a rate limit.
func NewAnonymousClient(t testing.TB) *Client {
	t.Helper()
	address := fmt.Sprintf("2001:db8:%x:%x::1", rand.N(1<<16), rand.N(1<<16))
	return &Client{t: t, server: GetServer(t), header: http.Header{"X-Forwarded-For": {address}}}
}

// WithHeader returns a copy of the client that sends one more header, such as Idempotency-Key.
func (c *Client) WithHeader(name, value string) *Client {
	copied := *c
	copied.header = c.header.Clone()
	copied.header.Set(name, value)
	return &copied
}

// ForTest returns a copy of the client that reports failures to the subtest t.
func (c *Client) ForTest(t testing.TB) *Client {
	copied := *c
	copied.t = t
	return &copied
}

// GetUserID returns the user's id as JSON holds it.
func (c *Client) GetUserID() string {
	return c.User.ID.String()
}

// NewContext returns a context in which the client's user acts, for calling Go code directly.
func (c *Client) NewContext() context.Context {
	return principal.NewContext(c.t.Context(), c.User.GetPrincipal())
}

// Get sends a GET to a path or to an absolute URL of the server.
func (c *Client) Get(path string) *Response {
	c.t.Helper()
	return c.SendJSON(http.MethodGet, path, nil)
}

// Post sends body as JSON; nil sends no body.
func (c *Client) Post(path string, body any) *Response {
	c.t.Helper()
	return c.SendJSON(http.MethodPost, path, body)
}

// Put sends body as JSON.
func (c *Client) Put(path string, body any) *Response {
	c.t.Helper()
	return c.SendJSON(http.MethodPut, path, body)
}

// Patch sends body as JSON.
func (c *Client) Patch(path string, body any) *Response {
	c.t.Helper()
	return c.SendJSON(http.MethodPatch, path, body)
}

// Delete sends a DELETE.
func (c *Client) Delete(path string) *Response {
	c.t.Helper()
	return c.SendJSON(http.MethodDelete, path, nil)
}

// Upload posts a multipart form: fields, then the part "file".
func (c *Client) Upload(path string, fields map[string]string, fileName string, content []byte) *Response {
	c.t.Helper()
	return c.SendForm(http.MethodPost, path, fields, fileName, content)
}

// SendForm is Upload with any method.
func (c *Client) SendForm(method, path string, fields map[string]string, fileName string, content []byte) *Response {
	c.t.Helper()
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	for _, name := range slices.Sorted(maps.Keys(fields)) {
		require.NoError(c.t, form.WriteField(name, fields[name]))
	}
	file, err := form.CreateFormFile("file", fileName)
	require.NoError(c.t, err)
	_, err = file.Write(content)
	require.NoError(c.t, err)
	require.NoError(c.t, form.Close())
	return c.Send(method, path, form.FormDataContentType(), body.Bytes())
}

// SendJSON sends body as JSON; nil sends no body.
func (c *Client) SendJSON(method, path string, body any) *Response {
	c.t.Helper()
	if body == nil {
		return c.Send(method, path, "", nil)
	}
	encoded, err := json.Marshal(body)
	require.NoError(c.t, err)
	return c.Send(method, path, "application/json", encoded)
}

// Send sends body as it is.
func (c *Client) Send(method, path, contentType string, body []byte) *Response {
	c.t.Helper()
	requestURL := c.server.URL + strings.TrimPrefix(path, c.server.URL)
	request, err := http.NewRequestWithContext(c.t.Context(), method, requestURL, bytes.NewReader(body))
	require.NoError(c.t, err)
	request.Header = c.header.Clone()
	if contentType != "" {
		request.Header.Set("Content-Type", contentType)
	}
	if c.AccessToken != "" {
		request.Header.Set("Authorization", "Bearer "+c.AccessToken)
	}

	httpResponse, err := http.DefaultClient.Do(request)
	require.NoError(c.t, err)
	responseBody, err := io.ReadAll(httpResponse.Body)
	require.NoError(c.t, err)
	require.NoError(c.t, httpResponse.Body.Close())

	response := &Response{Status: httpResponse.StatusCode, Header: httpResponse.Header, Body: responseBody, t: c.t}
	require.NoError(c.t, c.server.validateResponse(request, response), "%s %s breaks openapi.yaml", method, path)
	return response
}
