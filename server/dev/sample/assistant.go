package sample

import "context"

func (s *season) loadAssistant(context.Context) error {
	return nil
}
