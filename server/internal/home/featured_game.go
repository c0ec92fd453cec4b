package home

import (
	"context"
	"slices"
	"time"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/calendar"
	"redcrest/server/internal/sliceutil"
	"redcrest/server/internal/sports"
)

const (
	// A favorite sport's game passes an earlier one only when it starts within this time.
	favoriteGameHorizon = 7 * 24 * time.Hour
	// A game that is still scheduled this long after its start time has no one keeping its score.
	lateStartAllowance = 4 * time.Hour
)

// The ranks of a candidate, best first.
const (
	rankLiveFavorite = iota
	rankLive
	rankUpcomingFavorite
	rankUpcoming
	rankFinal
)

type gameCandidate struct {
	game     apitypes.Game
	forecast *apitypes.GameForecast
}

// loadGameCandidates returns the university's live games, each sport's next game and the last result, by start time.
func (s *Service) loadGameCandidates(ctx context.Context, today calendar.Date) ([]gameCandidate, error) {
	db := s.db.WithContext(ctx)
	live := sports.InvolvingUniversity(db.Table("games")).Select("id").Where("status = 'live'")
	next := sports.InvolvingUniversity(db.Table("games")).Select("DISTINCT ON (sport_id) id").Order("sport_id, start_at").
		Where("status = 'scheduled' AND (start_at > ? OR (is_time_tba AND start_date = ?))", s.clock.Now().Add(-lateStartAllowance), today)
	last := sports.InvolvingUniversity(db.Table("games")).Select("id").Where("status = 'final'").Order("start_at DESC").Limit(1)
	games, err := sports.FindGames(db.Where("id IN ((?) UNION (?) UNION (?))", live, next, last).Order("start_at, id"))
	if err != nil {
		return nil, err
	}

	forecastsByGameID, err := sports.FindForecasts(db, games...)
	if err != nil {
		return nil, err
	}
	return sliceutil.Map(games, func(game sports.Game) gameCandidate {
		candidate := gameCandidate{game: game.ToAPI()}
		if forecast, ok := forecastsByGameID[game.ID]; ok {
			candidate.forecast = new(forecast.ToAPI())
		}
		return candidate
	}), nil
}

// pickFeaturedGame returns the first candidate of the best rank. candidates must not be empty.
func pickFeaturedGame(candidates []gameCandidate, favoriteSportIDs []string, now time.Time) gameCandidate {
	getRank := func(game apitypes.Game) int {
		isFavorite := slices.Contains(favoriteSportIDs, game.SportID)
		switch {
		case game.Status == apitypes.GameStatusLive && isFavorite:
			return rankLiveFavorite
		case game.Status == apitypes.GameStatusLive:
			return rankLive
		case game.Status == apitypes.GameStatusFinal:
			return rankFinal
		case isFavorite && game.StartAt.Before(now.Add(favoriteGameHorizon)):
			return rankUpcomingFavorite
		default:
			return rankUpcoming
		}
	}
	return slices.MinFunc(candidates, func(first, second gameCandidate) int { return getRank(first.game) - getRank(second.game) })
}
