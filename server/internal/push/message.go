package push

import (
	"context"
	"errors"
	"time"

	"redcrest/server/internal/problem"
)

// Type is the value of the apns-push-type header.
type Type string

// The push types.
const (
	TypeAlert        Type = "alert"
	TypeLiveActivity Type = "liveactivity"
)

// The values of the apns-priority header. Immediate Live Activity updates use up an hourly budget.
const (
	PriorityImmediate  = 10
	PriorityDeferrable = 5
)

var (
	// ErrInvalidToken means that no push to the message's token will succeed.
	ErrInvalidToken = errors.New("push token is invalid")
	// ErrRejected means that a retry of the same message would fail too.
	ErrRejected = errors.New("push was rejected")
)

// Message is one push to one token.
type Message struct {
	Token    string `json:"token"`
	Type     Type   `json:"pushType"`
	Priority int    `json:"priority"`
	// CollapseKey makes the device replace an earlier alert that has the same key.
	CollapseKey string `json:"collapseKey,omitempty"`
	// ExpiresAt is when APNs stops trying to reach an offline device.
	ExpiresAt time.Time `json:"expiresAt"`
	Payload   any       `json:"payload"`
}

// AlertText is the alert dictionary of a payload.
type AlertText struct {
	Title string `json:"title"`
	Body  string `json:"body"`
}

// Sender delivers pushes. Any error other than ErrInvalidToken and ErrRejected is temporary.
type Sender interface {
	SendPush(ctx context.Context, message Message) error
}

// RequireSender returns a 503 problem when sender is nil.
func RequireSender(sender Sender) error {
	if sender == nil {
		return problem.Unavailable("service_unavailable", "push delivery", errors.New("APNs is not configured"))
	}
	return nil
}
