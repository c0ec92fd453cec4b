package show_test

import (
	"crypto/rand"
	"encoding/json"
	"fmt"
	"net/http/httptest"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/servertest"
)

const packetTimeout = 30 * time.Second

// The prefixes of Engine.IO and Socket.IO packets.
const (
	openPrefix         = "0"
	connectPrefix      = "40"
	eventPrefix        = "42"
	ackPrefix          = "43"
	connectErrorPrefix = "44"
)

// testSocket is a minimal Socket.IO client. The browser tests use the real one.
type testSocket struct {
	t             *testing.T
	connection    *websocket.Conn
	unreadPackets []string
	ackID         int
}

type viewerTotal struct{ ViewerCount int }

type acknowledgment struct {
	ErrorCode string
	Result    struct {
		apitypes.ChatMessage
		viewerTotal
	}
}

func dialSocket(t *testing.T, server *servertest.Server, accessToken string) *testSocket {
	t.Helper()
	httpServer := httptest.NewServer(server.Handler())
	t.Cleanup(httpServer.Close)
	url := "ws://" + httpServer.Listener.Addr().String() + "/socket.io/?EIO=4&transport=websocket"
	connection, response, err := (&websocket.Dialer{}).DialContext(t.Context(), url, nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	t.Cleanup(func() { _ = connection.Close() })
	client := &testSocket{t: t, connection: connection}
	client.waitForPacket(openPrefix)
	client.writePacket(connectPrefix, servertest.Body{"token": accessToken})
	return client
}

func connectSocket(t *testing.T, server *servertest.Server, user *servertest.Client) *testSocket {
	t.Helper()
	client := dialSocket(t, server, user.IssueAccessToken())
	client.waitForEvent("ready")
	return client
}

func joinChat(t *testing.T, server *servertest.Server, user *servertest.Client, show apitypes.Show) *testSocket {
	t.Helper()
	client := connectSocket(t, server, user)
	require.Empty(t, client.emitEvent("join", servertest.Body{"chatChannelId": show.ChatChannelID}).ErrorCode)
	return client
}

func decodeJSON[Value any](t *testing.T, text string) (value Value) {
	t.Helper()
	require.NoError(t, json.Unmarshal([]byte(text), &value))
	return value
}

func (s *testSocket) writePacket(prefix string, payload any) {
	s.t.Helper()
	data, err := json.Marshal(payload)
	require.NoError(s.t, err)
	require.NoError(s.t, s.connection.WriteMessage(websocket.TextMessage, append([]byte(prefix), data...)))
}

// waitForPacket consumes the oldest packet with the prefix and returns the text after it.
func (s *testSocket) waitForPacket(prefix string) string {
	s.t.Helper()
	require.NoError(s.t, s.connection.SetReadDeadline(time.Now().Add(packetTimeout)))
	for index := 0; ; index++ {
		if index == len(s.unreadPackets) {
			_, data, err := s.connection.ReadMessage()
			require.NoError(s.t, err, "no packet starts with %s among %q", prefix, s.unreadPackets)
			s.unreadPackets = append(s.unreadPackets, string(data))
		}
		if remainder, ok := strings.CutPrefix(s.unreadPackets[index], prefix); ok {
			s.unreadPackets = slices.Delete(s.unreadPackets, index, index+1)
			return remainder
		}
	}
}

// waitForEvent returns the JSON payload of the next event with the name.
func (s *testSocket) waitForEvent(name string) string {
	s.t.Helper()
	return strings.Trim(s.waitForPacket(fmt.Sprintf("%s[%q", eventPrefix, name)), ",]")
}

func (s *testSocket) waitForMessage() apitypes.ChatMessage {
	s.t.Helper()
	return decodeJSON[apitypes.ChatMessage](s.t, s.waitForEvent("message"))
}

func (s *testSocket) waitForViewerCount(expectedCount int) {
	s.t.Helper()
	for viewerCount := -1; viewerCount != expectedCount; {
		viewerCount = decodeJSON[viewerTotal](s.t, s.waitForEvent("viewers")).ViewerCount
	}
}

func (s *testSocket) emitEvent(name string, payload any) acknowledgment {
	s.t.Helper()
	s.ackID++
	s.writePacket(fmt.Sprint(eventPrefix, s.ackID), []any{name, payload})
	return decodeJSON[[]acknowledgment](s.t, s.waitForPacket(fmt.Sprint(ackPrefix, s.ackID)))[0]
}

func (s *testSocket) sendMessage(text string) acknowledgment {
	s.t.Helper()
	return s.emitEvent("message", servertest.Body{"text": text, "idempotencyKey": rand.Text()})
}
