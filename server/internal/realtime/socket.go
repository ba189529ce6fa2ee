package realtime

import (
	"context"
	"errors"
	"log/slog"
	"net/http"
	"slices"
	"sync"
	"time"

	"github.com/gorilla/websocket"

	"entente/server/internal/auth"
	"entente/server/internal/principal"
)

const (
	heartbeatInterval = 25 * time.Second
	writeTimeout      = 10 * time.Second
	maxIncomingBytes  = 512
)

var upgrader = websocket.Upgrader{
	Subprotocols: []string{"entente.v1"},
	// The socket is authenticated by a token and not by a cookie, so the origin grants nothing.
	CheckOrigin: func(*http.Request) bool { return true },
}

type socketMessage struct {
	Entities []string `json:"entities"`
}

// client is one socket. Names that arrive while it is writing are merged into one message, so a slow
// client never blocks the hub.
type client struct {
	caller principal.Principal
	close  context.CancelFunc
	wakeUp chan struct{}

	mutex        sync.Mutex
	pendingNames []string
}

// SocketHandler upgrades authenticated requests.
type SocketHandler struct {
	hub  *Hub
	auth *auth.Service
}

// NewSocketHandler returns a handler whose sockets receive the events of hub.
func NewSocketHandler(hub *Hub, authService *auth.Service) *SocketHandler {
	return &SocketHandler{hub: hub, auth: authService}
}

// ServeHTTP serves one socket until either side closes it or its session ends.
func (h *SocketHandler) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	ctx, cancel := context.WithCancel(request.Context())
	defer cancel()
	// The client is added first, so that it misses no event after its handshake.
	connected := &client{caller: principal.FromContext(ctx), close: cancel, wakeUp: make(chan struct{}, 1)}
	h.hub.addClient(connected)
	defer h.hub.removeClient(connected)

	connection, err := upgrader.Upgrade(writer, request, nil)
	if err != nil {
		// Upgrade has answered with an HTTP error.
		return
	}
	go connected.readUntilClosed(connection)
	err = h.writeUntilClosed(ctx, connected, connection)
	closeMessage := websocket.FormatCloseMessage(websocket.CloseGoingAway, "")
	closeErr := connection.WriteControl(websocket.CloseMessage, closeMessage, time.Now().Add(writeTimeout))
	slog.DebugContext(ctx, "socket closed", "userId", connected.caller.UserID,
		"error", errors.Join(err, closeErr, connection.Close()))
}

// readUntilClosed discards what the client sends; reading is what processes control frames.
func (c *client) readUntilClosed(connection *websocket.Conn) {
	defer c.close()
	connection.SetReadLimit(maxIncomingBytes)
	for {
		if _, _, err := connection.ReadMessage(); err != nil {
			return
		}
	}
}

func (h *SocketHandler) writeUntilClosed(ctx context.Context, connected *client, connection *websocket.Conn) error {
	heartbeat := time.NewTicker(heartbeatInterval)
	defer heartbeat.Stop()
	for {
		isHeartbeat := false
		select {
		case <-ctx.Done():
			return nil
		case <-connected.wakeUp:
		case <-heartbeat.C:
			isHeartbeat = true
		}
		names := connected.takePendingNames()
		// A deactivation announces "users" and a revocation "sessions". The heartbeat covers expiry.
		if isHeartbeat || slices.Contains(names, "users") || slices.Contains(names, "sessions") {
			if _, err := h.auth.CheckSession(ctx, connected.caller); err != nil {
				return err
			}
		}
		if err := connection.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
			return err
		}
		if err := connection.WriteJSON(socketMessage{Entities: names}); err != nil {
			return err
		}
	}
}

func (c *client) enqueue(names []string) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	for _, name := range names {
		if !slices.Contains(c.pendingNames, name) {
			c.pendingNames = append(c.pendingNames, name)
		}
	}
	select {
	case c.wakeUp <- struct{}{}:
	default:
	}
}

func (c *client) takePendingNames() []string {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	names := append([]string{}, c.pendingNames...)
	c.pendingNames = nil
	return names
}
