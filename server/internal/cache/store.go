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

type loadFunc func(context.Context) (any, error)

// store is untyped on purpose: Go would otherwise compile otter again for each value type in each importing package.
type store interface {
	getValue(ctx context.Context, key any, load loadFunc) (any, error)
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

func (readThroughStore) findValue(any) any { return nil }

func (readThroughStore) setValue(_, _ any) {}

type otterStore struct {
	entries *otter.Cache[any, any]
}

func (s otterStore) getValue(ctx context.Context, key any, load loadFunc) (any, error) {
	return s.entries.Get(ctx, key, otter.LoaderFunc[any, any](func(ctx context.Context, _ any) (any, error) {
		// Other requests wait for this load, so the first request's cancellation must not end it.
		ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), loadTimeout)
		defer cancel()
		return load(ctx)
	}))
}

func (s otterStore) findValue(key any) any {
	value, _ := s.entries.GetIfPresent(key)
	return value
}

func (s otterStore) setValue(key, value any) {
	s.entries.Set(key, value)
}
