package sample

import (
	"context"
	"strings"

	"redcrest/server/samples"
)

func (s *season) loadAssistant(ctx context.Context) error {
	s.setTime(s.app.Clock.StartOf(s.today.SeasonStart()))
	_, err := s.app.Importers.Import(ctx, "history", strings.NewReader(samples.History))
	return err
}
