package main

import (
	"redcrest/server/dev/fake"
	"redcrest/server/internal/app"
)

func (s *devServer) configurePush(deps *app.Dependencies) error {
	sender := &fake.PushSender{}
	deps.PushSender = sender
	s.outbox["pushNotifications"] = func() any { return sender.Messages.List() }
	return nil
}
