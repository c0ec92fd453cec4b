// Package chat is the Socket.IO transport of show chat. Package show holds its rules and storage.
package chat

import (
	"context"
	"log/slog"
	"net/http"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/zishang520/socket.io/servers/socket/v3"
	"github.com/zishang520/socket.io/v3/pkg/types"
	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/auth"
	"redcrest/server/internal/show"
	"redcrest/server/internal/show/relay"
	"redcrest/server/internal/sliceutil"
)

const (
	maxPacketBytes = 8 << 10
	// No packet reaches this size. With a threshold set, the library reuses one encoded frame for a whole broadcast.
	compressionThresholdBytes = 1 << 20
)

// Options holds the server's collaborators.
type Options struct {
	DB     *gorm.DB
	Auth   *auth.Service
	Shows  *show.Service
	Relay  *relay.Relay
	Logger *slog.Logger
	// DecodeMessage validates the payload of a client's message event.
	DecodeMessage func(payload any) (apitypes.ChatMessageInput, error)
}

// Server holds one instance's sockets.
type Server struct {
	options Options
	sockets *socket.Server
	handler http.Handler
	viewers *viewerRegistry
	cancel  context.CancelFunc
	loops   sync.WaitGroup
	// relayStarted is closed when the first subscription has succeeded or failed.
	relayStarted chan struct{}
}

// NewServer returns a server that relays events until Close.
func NewServer(options Options) *Server {
	socketOptions := socket.DefaultServerOptions()
	socketOptions.SetTransports(types.NewSet(socket.WebSocket))
	socketOptions.SetMaxHttpBufferSize(maxPacketBytes)
	socketOptions.SetPerMessageDeflate(&types.PerMessageDeflate{Threshold: compressionThresholdBytes})

	ctx, cancel := context.WithCancel(context.Background())
	s := &Server{options: options, sockets: socket.NewServer(nil, socketOptions), viewers: newViewerRegistry(), cancel: cancel}
	s.handler = s.sockets.ServeHandler(nil)
	s.sockets.Use(s.acceptConnection)
	s.sockets.Of("/", func(arguments ...any) { arguments[0].(*socket.Socket).Data().(*connection).startListening() })

	s.relayStarted = make(chan struct{})
	s.loops.Go(func() { s.relayEvents(ctx) })
	s.loops.Go(func() { s.reportViewers(ctx) })
	return s
}

// ServeHTTP upgrades a request to a Socket.IO connection.
func (s *Server) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	<-s.relayStarted
	// maxPacketBytes counts compressed bytes, so compression is never negotiated.
	request.Header.Del("Sec-WebSocket-Extensions")
	s.handler.ServeHTTP(writer, request)
}

// Close stops relaying and closes every socket, which http.Server.Shutdown leaves open.
func (s *Server) Close() error {
	s.cancel()
	s.loops.Wait()
	s.sockets.Close(nil)
	return nil
}

func getShowRoom(showID uuid.UUID) socket.Room { return socket.Room("show:" + showID.String()) }

func getUserRoom(userID uuid.UUID) socket.Room { return socket.Room("user:" + userID.String()) }

func (s *Server) relayEvents(ctx context.Context) {
	markStarted := sync.OnceFunc(func() { close(s.relayStarted) })
	defer markStarted()
	s.options.Relay.Subscribe(ctx, func(event relay.Event) {
		s.deliverEvent(event)
		markStarted()
	})
}

// deliverEvent encodes the event once and writes it to this instance's viewers.
func (s *Server) deliverEvent(event relay.Event) {
	if event.Name == relay.EventHeartbeat {
		s.viewers.recordHeartbeat(event.Heartbeat, time.Now())
		return
	}
	recipients := s.sockets.Except(sliceutil.Map(event.ExcludedUserIDs, getUserRoom)...)
	if event.ShowID != uuid.Nil {
		recipients = recipients.To(getShowRoom(event.ShowID))
	}
	if err := recipients.Emit(event.Name, event.Payload); err != nil {
		s.options.Logger.Error("chat event not delivered", "event", event.Name, "error", err)
	}
}

// reportViewers shares this instance's viewer counts with the other instances, and the totals with its viewers.
func (s *Server) reportViewers(ctx context.Context) {
	ticker := time.NewTicker(relay.HeartbeatInterval)
	defer ticker.Stop()
	for {
		select {
		case <-ctx.Done():
			return
		case now := <-ticker.C:
			heartbeat := s.viewers.buildHeartbeat()
			s.options.Relay.PublishHeartbeat(ctx, heartbeat)
			for showID := range heartbeat.ViewerCountsByShowID {
				s.deliverEvent(relay.Event{Name: "viewers", ShowID: showID, Payload: s.viewers.countViewers(showID, now)})
			}
		}
	}
}
