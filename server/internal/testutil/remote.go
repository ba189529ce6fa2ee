package testutil

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"
)

// NewRemoteClient returns a client of a server in another process. accessToken may be empty.
func NewRemoteClient(t testing.TB, serverURL, accessToken string) *Client {
	t.Helper()
	router, err := loadRouterOnce()
	require.NoError(t, err)
	return &Client{AccessToken: accessToken, t: t, server: &Server{URL: serverURL, router: router}, header: http.Header{}}
}
