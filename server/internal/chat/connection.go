package chat

import (
	"context"
	"errors"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/zishang520/socket.io/servers/socket/v3"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/problem"
	"redcrest/server/internal/profile"
)

const (
	eventTimeout = 5 * time.Second
	// maxConnectionAge bounds how long a socket outlives its session: reconnecting needs a current access token.
	maxConnectionAge = time.Hour
)

// acknowledgment answers a client's event with either a result or the code of a problem.
type acknowledgment struct {
	Result    any                  `json:"result,omitempty"`
	ErrorCode apitypes.ProblemCode `json:"errorCode,omitempty"`
}

// connection is one authenticated socket, which is in at most one show's room.
type connection struct {
	server *Server
	socket *socket.Socket
	userID uuid.UUID

	// mutex serializes the client's events with its disconnection.
	mutex    sync.Mutex
	showID   uuid.UUID
	isClosed bool
}

// acceptConnection is the handshake middleware. The message of its rejection is a problem code.
func (s *Server) acceptConnection(client *socket.Socket, next func(*socket.ExtendedError)) {
	token, _ := client.Handshake().Auth["token"].(string)
	userID, err := s.authenticateUser(token)
	if err != nil {
		next(&socket.ExtendedError{Message: string(s.reportError(err))})
		return
	}
	client.SetData(&connection{server: s, socket: client, userID: userID})
	next(nil)
}

func (s *Server) authenticateUser(accessToken string) (uuid.UUID, error) {
	identity, err := s.options.Auth.VerifyAccessToken(accessToken)
	if err != nil {
		return uuid.Nil, err
	}
	ctx, cancel := context.WithTimeout(context.Background(), eventTimeout)
	defer cancel()
	user, err := profile.GetSignedIn(s.options.DB.WithContext(ctx), identity.UserID)
	if err != nil {
		return uuid.Nil, err
	}
	return user.ID, user.RequireHandle()
}

// reportError returns the code that the client receives, and logs an error that is not a problem.
func (s *Server) reportError(err error) apitypes.ProblemCode {
	if refusal, ok := errors.AsType[*problem.Error](err); ok {
		return refusal.Code
	}
	s.options.Logger.Error("chat event failed", "error", err)
	return "internal_error"
}

func (c *connection) startListening() {
	expiry := time.AfterFunc(maxConnectionAge, func() { c.socket.Conn().Close(false) })
	c.socket.Join(getUserRoom(c.userID))
	err := errors.Join(
		c.socket.On("join", c.buildListener(c.joinChannel)),
		c.socket.On("message", c.buildListener(c.sendMessage)),
		c.socket.On("leave", c.buildListener(func(context.Context, any) (any, error) {
			c.leaveChannel()
			return nil, nil
		})),
		c.socket.On("disconnect", func(...any) {
			expiry.Stop()
			c.mutex.Lock()
			defer c.mutex.Unlock()
			c.isClosed = true
			c.leaveChannel()
		}),
		// A client that emits before the listeners exist can be dropped, so it waits for this event.
		c.socket.Emit("ready"),
	)
	if err != nil {
		c.server.reportError(err)
	}
}

// buildListener adapts an event handler to Socket.IO, whose optional last argument is the acknowledgment callback.
func (c *connection) buildListener(handleEvent func(ctx context.Context, payload any) (any, error)) func(...any) {
	return func(arguments ...any) {
		var payload any
		var acknowledge socket.Ack
		if len(arguments) > 0 {
			payload = arguments[0]
			acknowledge, _ = arguments[len(arguments)-1].(socket.Ack)
		}
		reply := c.runHandler(handleEvent, payload)
		if acknowledge != nil {
			acknowledge([]any{reply}, nil)
		}
	}
}

func (c *connection) runHandler(handleEvent func(context.Context, any) (any, error), payload any) acknowledgment {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if c.isClosed {
		return acknowledgment{}
	}
	ctx, cancel := context.WithTimeout(context.Background(), eventTimeout)
	defer cancel()
	result, err := handleEvent(ctx, payload)
	if err != nil {
		return acknowledgment{ErrorCode: c.server.reportError(err)}
	}
	return acknowledgment{Result: result}
}

func (c *connection) joinChannel(ctx context.Context, payload any) (any, error) {
	fields, _ := payload.(map[string]any)
	chatChannelID, _ := fields["chatChannelId"].(string)
	showID, err := c.server.options.Shows.AuthorizeJoin(ctx, c.userID, chatChannelID)
	if err != nil {
		return nil, err
	}
	c.leaveChannel()
	c.showID = showID
	c.socket.Join(getShowRoom(showID))
	c.server.viewers.adjustLocalCount(showID, 1)
	return c.server.viewers.countViewers(showID, time.Now()), nil
}

func (c *connection) leaveChannel() {
	if c.showID == uuid.Nil {
		return
	}
	c.socket.Leave(getShowRoom(c.showID))
	c.server.viewers.adjustLocalCount(c.showID, -1)
	c.showID = uuid.Nil
}

func (c *connection) sendMessage(ctx context.Context, payload any) (any, error) {
	if c.showID == uuid.Nil {
		return nil, problem.Invalid("invalid_request", "socket %s has not joined a channel", c.socket.Id())
	}
	input, err := c.server.options.DecodeMessage(payload)
	if err != nil {
		return nil, err
	}
	return c.server.options.Shows.SendMessage(ctx, c.userID, c.showID, input)
}
