package servertest

import (
	"net"
	"os/exec"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"redcrest/server/internal/app"
)

const (
	redisStartTimeout = 30 * time.Second
	redisPollInterval = 10 * time.Millisecond
)

// RedisServer is a redis-server process that belongs to one test, which may therefore stop it. It persists nothing.
type RedisServer struct {
	Address string

	t       testing.TB
	process *exec.Cmd
}

// StartRedis starts a server on a free loopback port. It stops when the test ends.
func StartRedis(t testing.TB) *RedisServer {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	server := &RedisServer{t: t, Address: listener.Addr().String()}
	require.NoError(t, listener.Close())
	t.Cleanup(server.Stop)
	server.Start()
	return server
}

// Configure is the Option that connects an instance to this server.
func (r *RedisServer) Configure(deps *app.Dependencies) {
	deps.RedisURL = "redis://" + r.Address
}

// Start starts the stopped server, empty and on the same port, and waits until it accepts connections.
func (r *RedisServer) Start() {
	r.t.Helper()
	host, port, err := net.SplitHostPort(r.Address)
	require.NoError(r.t, err)
	process := exec.Command("redis-server", "--bind", host, "--port", port, "--save", "", "--dir", r.t.TempDir())
	require.NoError(r.t, process.Start())
	r.process = process
	acceptsConnections := func() bool {
		connection, err := net.Dial("tcp", r.Address)
		return err == nil && connection.Close() == nil
	}
	require.Eventually(r.t, acceptsConnections, redisStartTimeout, redisPollInterval, "redis-server is not listening on %s", r.Address)
}

// Stop kills the server, if it is running.
func (r *RedisServer) Stop() {
	r.t.Helper()
	if r.process == nil {
		return
	}
	require.NoError(r.t, r.process.Process.Kill())
	_ = r.process.Wait() // Wait reports the kill signal as an error.
	r.process = nil
}
