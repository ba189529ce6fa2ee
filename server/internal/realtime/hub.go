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

const (
	publishTimeout    = time.Second
	publishRetryDelay = time.Second
	// maxQueuedEvents bounds the memory that events take while Redis is down.
	maxQueuedEvents = 4096
)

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
	outgoing     chan event
	closed       chan struct{}
	workers      sync.WaitGroup

	mutex           sync.Mutex
	clientsByTenant map[uuid.UUID]map[*client]bool
}

// NewHub subscribes to the events of namespace. Call Close to release it.
func NewHub(ctx context.Context, redisClient *redis.Client, namespace string) (*Hub, error) {
	hub := &Hub{
		redis:           redisClient,
		channel:         namespace + ":events",
		outgoing:        make(chan event, maxQueuedEvents),
		closed:          make(chan struct{}),
		clientsByTenant: map[uuid.UUID]map[*client]bool{},
	}
	hub.subscription = redisClient.Subscribe(ctx, hub.channel)
	if _, err := hub.subscription.Receive(ctx); err != nil {
		return nil, fmt.Errorf("subscribe to Redis channel %s: %w", hub.channel, err)
	}
	hub.workers.Go(hub.sendEvents)
	hub.workers.Go(hub.receiveEvents)
	return hub, nil
}

// Close ends the subscription and closes every socket.
func (h *Hub) Close() error {
	close(h.closed)
	err := h.subscription.Close()
	h.workers.Wait()
	h.closeAllClients()
	return err
}

// Publish queues entityNames for the tenant's sockets on every instance. An event that finds the queue
// full is only logged: the write has committed, and clients pull whenever they connect.
func (h *Hub) Publish(ctx context.Context, tenantID uuid.UUID, entityNames []string) {
	select {
	case h.outgoing <- event{TenantID: tenantID, Entities: entityNames}:
	default:
		slog.WarnContext(ctx, "event queue is full", "tenantId", tenantID)
	}
}

// sendEvents keeps the round trip to Redis out of the requests.
func (h *Hub) sendEvents() {
	for {
		select {
		case <-h.closed:
			return
		case queued := <-h.outgoing:
			h.sendUntilAccepted(queued)
		}
	}
}

// sendUntilAccepted retries, because the sockets of an instance that did not lose Redis stay open,
// and nothing else would make their clients pull.
func (h *Hub) sendUntilAccepted(queued event) {
	for {
		err := h.sendEvent(queued)
		if err == nil {
			return
		}
		slog.Warn("publish event", "tenantId", queued.TenantID, "error", err)
		select {
		case <-h.closed:
			return
		case <-time.After(publishRetryDelay):
		}
	}
}

func (h *Hub) sendEvent(queued event) error {
	payload, err := json.Marshal(queued)
	if err != nil {
		return err
	}
	ctx, cancel := context.WithTimeout(context.Background(), publishTimeout)
	defer cancel()
	return h.redis.Publish(ctx, h.channel, payload).Err()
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
