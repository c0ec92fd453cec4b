package sample

import "context"

func (s *season) playPuzzles(context.Context, arcadePlayer) error {
	return nil
}
