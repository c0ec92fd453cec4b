// Package relay carries chat events between server instances over Redis Pub/Sub.
//
// Pub/Sub stores nothing, so an event can be lost at either end. Both cases lead to a resync event,
// on which viewers reload from PostgreSQL.
package relay

import (
	"context"
	"encoding/json"
	"log/slog"
	"sync/atomic"
	"time"

	"github.com/google/uuid"

	"redcrest/server/internal/redisclient"
)

// HeartbeatInterval is how often a subscriber must call PublishHeartbeat.
const HeartbeatInterval = 2 * time.Second

const (
	channelName      = "chat"
	publishTimeout   = 500 * time.Millisecond
	receiveTimeout   = 5 * HeartbeatInterval
	resubscribeDelay = 500 * time.Millisecond
)

// The event names. All but EventHeartbeat are also the names that Socket.IO clients receive.
const (
	EventMessage     = "message"
	EventRemoved     = "removed"
	EventEnded       = "ended"
	EventInterrupted = "interrupted"
	EventResync      = "resync"
	EventHeartbeat   = "heartbeat"
)

// Event is one broadcast.
type Event struct {
	Name string
	// ShowID is uuid.Nil for an event that concerns the viewers of every show.
	ShowID          uuid.UUID
	ExcludedUserIDs []uuid.UUID
	// Payload is what the viewers receive.
	Payload   any
	Heartbeat Heartbeat `json:",omitzero"`
}

// Heartbeat reports one instance's viewers.
type Heartbeat struct {
	InstanceID           uuid.UUID
	ViewerCountsByShowID map[uuid.UUID]int
}

// Relay is one instance's end of the channel.
type Relay struct {
	client       redisclient.Client
	logger       *slog.Logger
	hasLostEvent atomic.Bool
}

// New returns a Relay.
func New(client redisclient.Client, logger *slog.Logger) *Relay {
	return &Relay{client: client, logger: logger}
}

// Publish sends an event about a committed change to every instance. A failure becomes a later resync event.
func (r *Relay) Publish(ctx context.Context, event Event) {
	if err := r.sendEvent(context.WithoutCancel(ctx), event); err != nil {
		r.hasLostEvent.Store(true)
		r.logger.WarnContext(ctx, "chat event not published", "event", event.Name, "error", err)
	}
}

// PublishHeartbeat sends the heartbeat, followed by a resync event when an earlier Publish has failed.
func (r *Relay) PublishHeartbeat(ctx context.Context, heartbeat Heartbeat) {
	err := r.sendEvent(ctx, Event{Name: EventHeartbeat, Heartbeat: heartbeat})
	if err == nil && r.hasLostEvent.Swap(false) {
		r.Publish(ctx, Event{Name: EventResync})
	}
}

// Subscribe passes every event to handleEvent until ctx is canceled. It adds an interrupted event
// after each failed subscription, and a resync event after each successful one.
func (r *Relay) Subscribe(ctx context.Context, handleEvent func(Event)) {
	for {
		err := r.receiveEvents(ctx, handleEvent)
		if ctx.Err() != nil {
			return
		}
		r.logger.WarnContext(ctx, "chat subscription failed", "error", err)
		handleEvent(Event{Name: EventInterrupted})
		select {
		case <-ctx.Done():
			return
		case <-time.After(resubscribeDelay):
		}
	}
}

func (r *Relay) sendEvent(ctx context.Context, event Event) error {
	data, err := json.Marshal(event)
	if err != nil {
		return err
	}
	ctx, cancel := context.WithTimeout(ctx, publishTimeout)
	defer cancel()
	return r.client.Publish(ctx, channelName, data)
}

func (r *Relay) receiveEvents(ctx context.Context, handleEvent func(Event)) error {
	return r.client.ReceiveMessages(ctx, redisclient.Subscription{
		Channel: channelName,
		// The instance receives its own heartbeats, so a timeout means a dead connection.
		IdleTimeout:  receiveTimeout,
		OnSubscribed: func() { handleEvent(Event{Name: EventResync}) },
		OnMessage: func(payload []byte) error {
			var event Event
			if err := json.Unmarshal(payload, &event); err != nil {
				return err
			}
			handleEvent(event)
			return nil
		},
	})
}
