// Package smtptest runs a local SMTP server that records what it receives.
package smtptest

import (
	"io"
	"net"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"redcrest/server/dev/fake"
)

// Message is one received email.
type Message struct {
	Recipient string
	Data      string
}

// Server listens on a loopback port, without TLS or authentication.
type Server struct {
	Port     int
	Messages fake.Recorder[Message]
}

// Start runs a server until the test ends.
func Start(t testing.TB) *Server {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	recorder := &Server{Port: listener.Addr().(*net.TCPAddr).Port}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return &session{server: recorder}, nil }))
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { _ = listener.Close() })
	return recorder
}

type session struct {
	server    *Server
	recipient string
}

func (*session) Mail(string, *smtp.MailOptions) error { return nil }
func (*session) Reset()                               {}
func (*session) Logout() error                        { return nil }

func (s *session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.recipient = recipient
	return nil
}

func (s *session) Data(reader io.Reader) error {
	data, err := io.ReadAll(reader)
	s.server.Messages.Add(Message{Recipient: s.recipient, Data: string(data)})
	return err
}
