package sample

import "context"

func (s *season) playShowdowns(context.Context, []arcadePlayer) error {
	return nil
}
