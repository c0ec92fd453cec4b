package dataloader

import (
	"context"
	"errors"
	"testing"
	"testing/synctest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// blockedLoader reports the keys of each load on startedLoads, and finishes none until the test ends.
type blockedLoader struct {
	*Loader[int, int]
	startedLoads chan []int
	finishLoad   chan struct{}
}

func newBlockedLoader(t *testing.T) blockedLoader {
	blocked := blockedLoader{startedLoads: make(chan []int, 10), finishLoad: make(chan struct{})}
	t.Cleanup(func() { close(blocked.finishLoad) })
	blocked.Loader = New(func(_ context.Context, keys []int) (map[int]int, error) {
		blocked.startedLoads <- keys
		<-blocked.finishLoad
		return map[int]int{}, nil
	})
	return blocked
}

func (b blockedLoader) startLookups(ctx context.Context, keys ...int) {
	for _, key := range keys {
		go func() { _, _, _ = b.Find(ctx, key) }()
		synctest.Wait()
	}
}

func TestLookupReturnsTheValueOfItsKey(t *testing.T) {
	loader := New(func(context.Context, []int) (map[int]string, error) { return map[int]string{1: "one", 2: "two"}, nil })

	value, found, err := loader.Find(t.Context(), 2)

	require.NoError(t, err)
	assert.True(t, found)
	assert.Equal(t, "two", value)
}

func TestLookupReturnsTheErrorOfItsLoad(t *testing.T) {
	expectedError := errors.New("load failed")
	loader := New(func(context.Context, []int) (map[int]int, error) { return nil, expectedError })

	_, _, err := loader.Find(t.Context(), 1)

	assert.ErrorIs(t, err, expectedError)
}

func TestLookupNeverJoinsAStartedLoad(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		loader := newBlockedLoader(t)

		loader.startLookups(t.Context(), 1, 1)

		assert.Len(t, loader.startedLoads, 2)
	})
}

func TestWaitingLookupsShareOneLoad(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		loader := newBlockedLoader(t)
		loader.startLookups(t.Context(), 1, 2, 3, 4)

		loader.finishLoad <- struct{}{}

		assert.Equal(t, [][]int{{1}, {2}, {3, 4}}, [][]int{<-loader.startedLoads, <-loader.startedLoads, <-loader.startedLoads})
	})
}

func TestCanceledLookupReturnsBeforeItsLoad(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	_, _, err := newBlockedLoader(t).Find(ctx, 1)

	assert.ErrorIs(t, err, context.Canceled)
}
