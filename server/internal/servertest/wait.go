package servertest

import (
	"net"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

const (
	// WaitTimeout only ends a test that has failed, so it allows for a heavily loaded machine.
	WaitTimeout = 2 * time.Minute
	// PollInterval is the pause between two checks of a condition.
	PollInterval = 25 * time.Millisecond
)

// WaitUntil polls isMet on the test's goroutine, and fails the test after WaitTimeout.
func WaitUntil(t testing.TB, condition string, isMet func() bool) {
	t.Helper()
	for deadline := time.Now().Add(WaitTimeout); !isMet(); time.Sleep(PollInterval) {
		require.True(t, time.Now().Before(deadline), "timed out waiting until %s", condition)
	}
}

func findFreeAddress(t testing.TB) string {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	require.NoError(t, listener.Close())
	return listener.Addr().String()
}
