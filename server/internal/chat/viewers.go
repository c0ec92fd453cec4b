package chat

import (
	"maps"
	"sync"
	"time"

	"github.com/google/uuid"

	"redcrest/server/internal/show/relay"
)

// heartbeatLifetime is how long the viewers of an instance that stopped reporting still count.
const heartbeatLifetime = 4 * relay.HeartbeatInterval

type viewerTotal struct {
	ViewerCount int `json:"viewerCount"`
}

type receivedHeartbeat struct {
	relay.Heartbeat
	expiresAt time.Time
}

// viewerRegistry counts the joined sockets of each show across instances.
type viewerRegistry struct {
	instanceID uuid.UUID

	mutex                  sync.Mutex
	localCountsByShowID    map[uuid.UUID]int
	heartbeatsByInstanceID map[uuid.UUID]receivedHeartbeat
}

func newViewerRegistry() *viewerRegistry {
	return &viewerRegistry{
		instanceID:             uuid.New(),
		localCountsByShowID:    map[uuid.UUID]int{},
		heartbeatsByInstanceID: map[uuid.UUID]receivedHeartbeat{},
	}
}

func (r *viewerRegistry) adjustLocalCount(showID uuid.UUID, delta int) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.localCountsByShowID[showID] += delta
	if r.localCountsByShowID[showID] == 0 {
		delete(r.localCountsByShowID, showID)
	}
}

func (r *viewerRegistry) buildHeartbeat() relay.Heartbeat {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return relay.Heartbeat{InstanceID: r.instanceID, ViewerCountsByShowID: maps.Clone(r.localCountsByShowID)}
}

func (r *viewerRegistry) recordHeartbeat(heartbeat relay.Heartbeat, now time.Time) {
	if heartbeat.InstanceID == r.instanceID {
		return
	}
	r.mutex.Lock()
	defer r.mutex.Unlock()
	maps.DeleteFunc(r.heartbeatsByInstanceID, func(_ uuid.UUID, previous receivedHeartbeat) bool { return now.After(previous.expiresAt) })
	r.heartbeatsByInstanceID[heartbeat.InstanceID] = receivedHeartbeat{Heartbeat: heartbeat, expiresAt: now.Add(heartbeatLifetime)}
}

func (r *viewerRegistry) countViewers(showID uuid.UUID, now time.Time) viewerTotal {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	total := viewerTotal{ViewerCount: r.localCountsByShowID[showID]}
	for _, heartbeat := range r.heartbeatsByInstanceID {
		if !now.After(heartbeat.expiresAt) {
			total.ViewerCount += heartbeat.ViewerCountsByShowID[showID]
		}
	}
	return total
}
