package httpserver

import (
	"errors"
	"io"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// fetchFromHandler serves one request with handler behind the error middleware.
func fetchFromHandler(t *testing.T, handler gin.HandlerFunc) (status int, body string, readErr error) {
	t.Helper()
	gin.SetMode(gin.ReleaseMode)
	engine := gin.New()
	engine.GET("/", abortTruncatedResponse, recoverFromPanic, handler)
	server := httptest.NewServer(engine)
	defer server.Close()

	response, err := server.Client().Get(server.URL)
	require.NoError(t, err)
	defer response.Body.Close()
	content, readErr := io.ReadAll(response.Body)
	return response.StatusCode, string(content), readErr
}

func TestPanicAnswers500WithoutDetail(t *testing.T) {
	status, body, err := fetchFromHandler(t, func(*gin.Context) { panic("secret detail") })

	require.NoError(t, err)
	assert.Equal(t, http.StatusInternalServerError, status)
	assert.JSONEq(t, `{"code": "internal_error", "message": "Something went wrong on the server. Try again."}`, body)
}

func TestLockTimeoutAnswers503(t *testing.T) {
	status, _, err := fetchFromHandler(t, func(c *gin.Context) { writeError(c, &pgconn.PgError{Code: "55P03"}) })

	require.NoError(t, err)
	assert.Equal(t, http.StatusServiceUnavailable, status)
}

func TestFailureDuringStreamDropsTheConnection(t *testing.T) {
	_, _, err := fetchFromHandler(t, func(c *gin.Context) {
		c.String(http.StatusOK, "first row")
		c.Writer.Flush()
		writeError(c, errors.New("read second row"))
	})

	assert.ErrorIs(t, err, io.ErrUnexpectedEOF)
}
