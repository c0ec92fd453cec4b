package fake

import (
	"context"

	"redcrest/server/internal/push"
)

// PushSender records pushes instead of sending them.
type PushSender struct {
	Messages Recorder[push.Message]
}

// SendPush implements push.Sender.
func (s *PushSender) SendPush(_ context.Context, message push.Message) error {
	s.Messages.Add(message)
	return nil
}
