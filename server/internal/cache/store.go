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

type (
	loadFunc     func(context.Context) (any, error)
	bulkLoadFunc func(ctx context.Context, keys []any) (map[any]any, error)
)

// store is untyped on purpose: Go would otherwise compile otter again for each value type in each importing package.
type store interface {
	getValue(ctx context.Context, key any, load loadFunc) (any, error)
	getValues(ctx context.Context, keys []any, load bulkLoadFunc) (map[any]any, error)
	findValue(key any) any
	setValue(key, value any)
}

func newStore(expireAfter, refreshAfter time.Duration) store {
	if expireAfter == 0 {
		return readThroughStore{}
	}
	options := &otter.Options[any, any]{MaximumSize: maxEntryCount, ExpiryCalculator: otter.ExpiryWriting[any, any](expireAfter)}
	if refreshAfter > 0 {
		options.RefreshCalculator = otter.RefreshWriting[any, any](refreshAfter)
	}
	return otterStore{entries: otter.Must(options)}
}

type readThroughStore struct{}

func (readThroughStore) getValue(ctx context.Context, _ any, load loadFunc) (any, error) {
	return load(ctx)
}

func (readThroughStore) getValues(ctx context.Context, keys []any, load bulkLoadFunc) (map[any]any, error) {
	return load(ctx, keys)
}

func (readThroughStore) findValue(any) any { return nil }

func (readThroughStore) setValue(_, _ any) {}

type otterStore struct {
	entries *otter.Cache[any, any]
}

func (s otterStore) getValue(ctx context.Context, key any, load loadFunc) (any, error) {
	return s.entries.Get(ctx, key, otter.LoaderFunc[any, any](func(ctx context.Context, _ any) (any, error) {
		ctx, cancel := detachContext(ctx)
		defer cancel()
		return load(ctx)
	}))
}

func (s otterStore) getValues(ctx context.Context, keys []any, load bulkLoadFunc) (map[any]any, error) {
	return s.entries.BulkGet(ctx, keys, otter.BulkLoaderFunc[any, any](func(ctx context.Context, missingKeys []any) (map[any]any, error) {
		ctx, cancel := detachContext(ctx)
		defer cancel()
		return load(ctx, missingKeys)
	}))
}

// detachContext keeps the first request's cancellation from ending a load that other requests wait for.
func detachContext(ctx context.Context) (context.Context, context.CancelFunc) {
	return context.WithTimeout(context.WithoutCancel(ctx), loadTimeout)
}

func (s otterStore) findValue(key any) any {
	value, _ := s.entries.GetIfPresent(key)
	return value
}

func (s otterStore) setValue(key, value any) {
	s.entries.Set(key, value)
}
