// Package realtime tells connected clients which entities changed. Redis carries each event to every
// instance, and each instance serves its own WebSockets. An event holds no record data.
package realtime

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
)

// publishTimeout bounds the delay of a committed write while Redis is down.
const publishTimeout = time.Second

// event is a message between instances.
type event struct {
	TenantID uuid.UUID `json:"tenantId"`
	Entities []string  `json:"entities"`
}

// Hub publishes events and delivers them to this instance's sockets.
type Hub struct {
	redis        *redis.Client
	channel      string
	subscription *redis.PubSub
	receiver     sync.WaitGroup

	mutex           sync.Mutex
	clientsByTenant map[uuid.UUID]map[*client]bool
}

// NewHub subscribes to the events of namespace. Call Close to release it.
func NewHub(ctx context.Context, redisClient *redis.Client, namespace string) (*Hub, error) {
	hub := &Hub{
		redis:           redisClient,
		channel:         namespace + ":events",
		clientsByTenant: map[uuid.UUID]map[*client]bool{},
	}
	hub.subscription = redisClient.Subscribe(ctx, hub.channel)
	if _, err := hub.subscription.Receive(ctx); err != nil {
		return nil, fmt.Errorf("subscribe to Redis channel %s: %w", hub.channel, err)
	}
	hub.receiver.Go(hub.receiveEvents)
	return hub, nil
}

// Close ends the subscription and closes every socket.
func (h *Hub) Close() error {
	err := h.subscription.Close()
	h.receiver.Wait()
	h.closeAllClients()
	return err
}

// Publish sends entityNames to the tenant's sockets on every instance. It only logs a failure: the
// write has committed, and clients also poll.
func (h *Hub) Publish(ctx context.Context, tenantID uuid.UUID, entityNames []string) {
	ctx, cancel := context.WithTimeout(ctx, publishTimeout)
	defer cancel()
	payload, err := json.Marshal(event{TenantID: tenantID, Entities: entityNames})
	if err == nil {
		err = h.redis.Publish(ctx, h.channel, payload).Err()
	}
	if err != nil {
		slog.WarnContext(ctx, "publish event", "tenantId", tenantID, "error", err)
	}
}

func (h *Hub) receiveEvents() {
	for received := range h.subscription.ChannelWithSubscriptions() {
		message, ok := received.(*redis.Message)
		if !ok {
			// The subscription was renewed after an outage, so events may be lost. A client that
			// reconnects authenticates and pulls again.
			h.closeAllClients()
			continue
		}
		var delivered event
		if err := json.Unmarshal([]byte(message.Payload), &delivered); err != nil {
			slog.Warn("decode event", "error", err)
			continue
		}
		h.deliver(delivered)
	}
}

func (h *Hub) deliver(delivered event) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for recipient := range h.clientsByTenant[delivered.TenantID] {
		recipient.enqueue(delivered.Entities)
	}
}

func (h *Hub) closeAllClients() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, clients := range h.clientsByTenant {
		for connected := range clients {
			connected.close()
		}
	}
}

func (h *Hub) addClient(added *client) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	tenantID := added.caller.TenantID
	if h.clientsByTenant[tenantID] == nil {
		h.clientsByTenant[tenantID] = map[*client]bool{}
	}
	h.clientsByTenant[tenantID][added] = true
}

func (h *Hub) removeClient(removed *client) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	tenantID := removed.caller.TenantID
	delete(h.clientsByTenant[tenantID], removed)
	if len(h.clientsByTenant[tenantID]) == 0 {
		delete(h.clientsByTenant, tenantID)
	}
}
