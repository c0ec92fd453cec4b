package servertest

import (
	"bufio"
	"net"
	"os/exec"
	"testing"

	"github.com/stretchr/testify/require"

	"redcrest/server/internal/app"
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
	server := &RedisServer{t: t, Address: findFreeAddress(t)}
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
	WaitUntil(r.t, "redis-server accepts connections", func() bool {
		connection, err := net.Dial("tcp", r.Address)
		return err == nil && connection.Close() == nil
	})
}

// Flush deletes every key of the running server.
func (r *RedisServer) Flush() {
	r.t.Helper()
	connection, err := net.Dial("tcp", r.Address)
	require.NoError(r.t, err)
	defer connection.Close()
	_, err = connection.Write([]byte("FLUSHALL\r\n"))
	require.NoError(r.t, err)
	reply, err := bufio.NewReader(connection).ReadString('\n')
	require.NoError(r.t, err)
	require.Equal(r.t, "+OK\r\n", reply)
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
