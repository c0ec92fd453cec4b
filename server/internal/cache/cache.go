// Package cache shares the result of a read between the requests of one server instance.
package cache

import (
	"context"
	"time"

	"github.com/maypok86/otter/v2"
)

const (
	maxEntryCount = 1000
	loadTimeout   = 10 * time.Second
)

// Cache holds read-only values for a lifetime measured in real time. Clone a value before changing it.
type Cache[Key comparable, Value any] struct {
	entries *otter.Cache[Key, Value]
}

// New returns a cache. With a lifetime of zero, every Get calls its load function.
func New[Key comparable, Value any](lifetime time.Duration) *Cache[Key, Value] {
	if lifetime == 0 {
		return &Cache[Key, Value]{}
	}
	return &Cache[Key, Value]{entries: otter.Must(&otter.Options[Key, Value]{
		MaximumSize:      maxEntryCount,
		ExpiryCalculator: otter.ExpiryWriting[Key, Value](lifetime),
	})}
}

// Get returns the value for key. Concurrent misses share one call of load.
func (c *Cache[Key, Value]) Get(ctx context.Context, key Key, load func(context.Context, Key) (Value, error)) (Value, error) {
	if c.entries == nil {
		return load(ctx, key)
	}
	return c.entries.Get(ctx, key, otter.LoaderFunc[Key, Value](func(ctx context.Context, key Key) (Value, error) {
		// Other requests wait for this load, so the first request's cancellation must not end it.
		ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), loadTimeout)
		defer cancel()
		return load(ctx, key)
	}))
}
