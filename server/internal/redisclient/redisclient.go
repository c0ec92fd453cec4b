// Package redisclient is the request path's connection to Redis.
package redisclient

import (
	"context"
	"errors"
	"fmt"
	"net/url"
	"time"

	"github.com/go-redis/redis_rate/v10"
	"github.com/redis/go-redis/v9"
	"github.com/redis/go-redis/v9/logging"
)

// Client is an interface because every package that can reach go-redis's types takes five seconds longer to compile.
type Client interface {
	Ping(ctx context.Context) error
	// AllowEvent counts one event for key against a limit of count per period.
	AllowEvent(ctx context.Context, key string, count int, period time.Duration) (bool, error)
	Publish(ctx context.Context, channel string, payload []byte) error
	// ReceiveMessages blocks until ctx is canceled or the subscription fails.
	ReceiveMessages(ctx context.Context, subscription Subscription) error
	Close() error
}

// Subscription describes one Pub/Sub subscriber.
type Subscription struct {
	Channel string
	// IdleTimeout fails the subscription when nothing arrives for this long.
	IdleTimeout  time.Duration
	OnSubscribed func()
	OnMessage    func(payload []byte) error
}

type client struct {
	redis   *redis.Client
	limiter *redis_rate.Limiter
	prefix  string
}

func init() {
	// go-redis would write unstructured lines about the failures that callers already log.
	logging.Disable()
}

// Open returns a client whose keys and channels start with namespace. It connects on first use.
func Open(redisURL, namespace string) (Client, error) {
	options, err := redis.ParseURL(redisURL)
	if _, quotesURL := errors.AsType[*url.Error](err); quotesURL {
		return nil, errors.New("REDIS_URL is not a valid URL") // The cause would show the password.
	}
	if err != nil {
		return nil, fmt.Errorf("parse REDIS_URL: %w", err)
	}
	options.ContextTimeoutEnabled = true
	// Every caller can continue without Redis, so a refused connection fails at once instead of being retried.
	options.MaxRetries, options.DialerRetries = -1, 1
	connection := redis.NewClient(options)
	return client{redis: connection, limiter: redis_rate.NewLimiter(connection), prefix: namespace + ":"}, nil
}

func (c client) Ping(ctx context.Context) error {
	return c.redis.Ping(ctx).Err()
}

func (c client) AllowEvent(ctx context.Context, key string, count int, period time.Duration) (bool, error) {
	result, err := c.limiter.Allow(ctx, c.prefix+key, redis_rate.Limit{Rate: count, Burst: count, Period: period})
	return err == nil && result.Allowed > 0, err
}

func (c client) Publish(ctx context.Context, channel string, payload []byte) error {
	return c.redis.Publish(ctx, c.prefix+channel, payload).Err()
}

func (c client) ReceiveMessages(ctx context.Context, subscription Subscription) error {
	subscriber := c.redis.Subscribe(ctx, c.prefix+subscription.Channel)
	defer subscriber.Close()
	// A blocked read ignores cancellation, and returns only when its connection closes.
	stopWatching := context.AfterFunc(ctx, func() { _ = subscriber.Close() })
	defer stopWatching()

	for {
		received, err := subscriber.ReceiveTimeout(ctx, subscription.IdleTimeout)
		if err != nil {
			return err
		}
		switch message := received.(type) {
		case *redis.Subscription:
			subscription.OnSubscribed()
		case *redis.Message:
			if err := subscription.OnMessage([]byte(message.Payload)); err != nil {
				return err
			}
		}
	}
}

func (c client) Close() error {
	return c.redis.Close()
}
