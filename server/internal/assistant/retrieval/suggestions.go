package retrieval

import (
	"context"
	"fmt"

	"redcrest/server/internal/calendar"
	"redcrest/server/internal/sports"
)

var evergreenQuestions = []string{
	"Who leads us in receiving?",
	"Who do we play next?",
	"Where are we in the standings?",
	"Which recruits have committed?",
}

// ListSuggestedQuestions starts with the current opponent, if there is one. The result is shared and read-only.
func (r *Retriever) ListSuggestedQuestions(ctx context.Context) ([]string, error) {
	return r.suggestions.Get(ctx, r.clock.Today(), func(ctx context.Context, today calendar.Date) ([]string, error) {
		games, err := sports.FindGames(r.db.WithContext(ctx).Scopes(sports.InvolvingUniversity).
			Where("status = 'live' OR (status = 'scheduled' AND start_at BETWEEN ? AND ?)", r.clock.StartOf(today), r.clock.Now().Add(currentGameRange)).
			Order("start_at, id").Limit(1))
		if err != nil || len(games) == 0 {
			return evergreenQuestions, err
		}
		opponentQuestion := fmt.Sprintf("What should I know about %s?", describeOpponents(games[0]))
		return append([]string{opponentQuestion, "Will it rain at the game?"}, evergreenQuestions...), nil
	})
}
