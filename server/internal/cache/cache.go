// Package cache shares the result of a read between the requests of one server instance.
package cache

import (
	"context"
	"time"

	"redcrest/server/internal/sliceutil"
)

// Cache holds read-only values for a lifetime measured in real time. Clone a value before changing it.
type Cache[Key comparable, Value any] struct {
	store store
}

// New returns a cache. With a lifetime of zero, every Get calls its load function.
func New[Key comparable, Value any](lifetime time.Duration) *Cache[Key, Value] {
	return &Cache[Key, Value]{store: newStore(lifetime, 0)}
}

// NewRefreshing returns a cache for values that are slow to load. After three lifetimes a value is
// reloaded in the background, and after five it is no longer served.
func NewRefreshing[Key comparable, Value any](lifetime time.Duration) *Cache[Key, Value] {
	return &Cache[Key, Value]{store: newStore(5*lifetime, 3*lifetime)}
}

// Get returns the value for key. Concurrent misses share one call of load.
func (c *Cache[Key, Value]) Get(ctx context.Context, key Key, load func(context.Context, Key) (Value, error)) (Value, error) {
	stored, err := c.store.getValue(ctx, key, func(ctx context.Context) (any, error) { return load(ctx, key) })
	value, _ := stored.(Value) // stored can be nil after an error.
	return value, err
}

// GetAll is Get for several keys. One call of load gets all the missing keys, and must return a value for each.
func (c *Cache[Key, Value]) GetAll(ctx context.Context, keys []Key, load func(context.Context, []Key) (map[Key]Value, error)) (map[Key]Value, error) {
	values := make(map[Key]Value, len(keys))
	if len(keys) == 0 {
		return values, nil
	}
	stored, err := c.store.getValues(ctx, sliceutil.Map(keys, func(key Key) any { return key }), func(ctx context.Context, missingKeys []any) (map[any]any, error) {
		loaded, err := load(ctx, sliceutil.Map(missingKeys, func(key any) Key { return key.(Key) }))
		untyped := make(map[any]any, len(loaded))
		for key, value := range loaded {
			untyped[key] = value
		}
		return untyped, err
	})
	for key, value := range stored {
		values[key.(Key)] = value.(Value)
	}
	return values, err
}

// Find returns the value for key if the cache holds one. Unlike Get, it never waits for another request.
func (c *Cache[Key, Value]) Find(key Key) (value Value, found bool) {
	value, found = c.store.findValue(key).(Value)
	return value, found
}

// Set replaces the value for key.
func (c *Cache[Key, Value]) Set(key Key, value Value) {
	c.store.setValue(key, value)
}
