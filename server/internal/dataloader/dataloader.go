// Package dataloader merges the lookups that wait at the same time into one load.
package dataloader

import (
	"context"
	"sync"
	"time"
)

const (
	maxConcurrentLoadCount = 2
	loadTimeout            = 10 * time.Second
)

// LoadFunc returns the value of each key that has one. Keys can repeat.
type LoadFunc[Key comparable, Value any] func(ctx context.Context, keys []Key) (map[Key]Value, error)

// Loader caches nothing and has no timer: a lookup joins only a load that has not started, so its value is never stale.
type Loader[Key comparable, Value any] struct {
	load      LoadFunc[Key, Value]
	loadSlots chan struct{}

	mutex   sync.Mutex
	waiting *batch[Key, Value]
}

type batch[Key comparable, Value any] struct {
	keys []Key
	// done is closed once values and err are set.
	done   chan struct{}
	values map[Key]Value
	err    error
}

// New returns a Loader.
func New[Key comparable, Value any](load LoadFunc[Key, Value]) *Loader[Key, Value] {
	return &Loader[Key, Value]{load: load, loadSlots: make(chan struct{}, maxConcurrentLoadCount)}
}

// Find returns the value of key, if it has one.
func (l *Loader[Key, Value]) Find(ctx context.Context, key Key) (value Value, found bool, err error) {
	joined := l.joinBatch(key)
	select {
	case <-joined.done:
		value, found = joined.values[key]
		return value, found, joined.err
	case <-ctx.Done():
		return value, false, ctx.Err()
	}
}

func (l *Loader[Key, Value]) joinBatch(key Key) *batch[Key, Value] {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	if l.waiting == nil {
		l.waiting = &batch[Key, Value]{done: make(chan struct{})}
		go l.loadWaitingBatch()
	}
	l.waiting.keys = append(l.waiting.keys, key)
	return l.waiting
}

func (l *Loader[Key, Value]) loadWaitingBatch() {
	l.loadSlots <- struct{}{}
	defer func() { <-l.loadSlots }()

	l.mutex.Lock()
	current := l.waiting
	l.waiting = nil
	l.mutex.Unlock()

	// The load serves several requests, so the cancellation of one must not end it.
	ctx, cancel := context.WithTimeout(context.Background(), loadTimeout)
	defer cancel()
	current.values, current.err = l.load(ctx, current.keys)
	close(current.done)
}
