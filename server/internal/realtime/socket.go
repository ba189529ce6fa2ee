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

	"entente/server/internal/principal"
)

const (
	heartbeatInterval = 25 * time.Second
	writeTimeout      = 10 * time.Second
	// maxSocketLifetime makes a client authenticate again, in case the event that ended its session
	// was lost.
	maxSocketLifetime = time.Hour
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

// ServeHTTP upgrades an authenticated request and serves it until either side closes.
func (h *Hub) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	ctx, cancel := context.WithTimeout(request.Context(), maxSocketLifetime)
	defer cancel()
	// The client is added first, so that it misses no event after its handshake.
	connected := &client{caller: principal.FromContext(ctx), close: cancel, wakeUp: make(chan struct{}, 1)}
	h.addClient(connected)
	defer h.removeClient(connected)

	connection, err := upgrader.Upgrade(writer, request, nil)
	if err != nil {
		// Upgrade has answered with an HTTP error.
		return
	}
	go connected.readUntilClosed(connection)
	if err := errors.Join(connected.writeUntilClosed(ctx, connection), connection.Close()); err != nil {
		slog.DebugContext(ctx, "socket closed", "userId", connected.caller.UserID, "error", err)
	}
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

func (c *client) writeUntilClosed(ctx context.Context, connection *websocket.Conn) error {
	heartbeat := time.NewTicker(heartbeatInterval)
	defer heartbeat.Stop()
	for {
		select {
		case <-ctx.Done():
			closeMessage := websocket.FormatCloseMessage(websocket.CloseGoingAway, "")
			return connection.WriteControl(websocket.CloseMessage, closeMessage, time.Now().Add(writeTimeout))
		case <-c.wakeUp:
		case <-heartbeat.C:
		}
		if err := connection.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
			return err
		}
		if err := connection.WriteJSON(socketMessage{Entities: c.takePendingNames()}); err != nil {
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
