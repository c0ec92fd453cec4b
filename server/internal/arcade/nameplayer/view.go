package nameplayer

import (
	"context"
	"slices"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/arcade/guessing"
	"redcrest/server/internal/sliceutil"
)

// buildView unlocks one clue for each wrong guess, and reveals the player only when the entry is finished.
func (s *Service) buildView(ctx context.Context, state gameState) (apitypes.NamePlayerGame, error) {
	game := state.Game
	unlockedCount := initialClueCount + len(state.Entry.Response)
	if state.Entry.Finished {
		unlockedCount = clueCount
	}
	view := apitypes.NamePlayerGame{
		ID:            game.ID,
		Date:          game.CountsOn,
		LocksAt:       game.LocksAt,
		Clues:         buildClueViews(game.Answer.Clues, unlockedCount),
		Candidates:    listGuessableCandidates(state),
		WrongGuesses:  listWrongGuesses(state),
		MaxGuessCount: rules.MaxGuessCount,
	}
	if unlockedCount == clueCount {
		view.JerseyNumber = &game.Answer.JerseyNumber
	}
	if !state.Entry.Finished {
		return view, nil
	}
	scores, err := s.store.CountScores(s.store.DB.WithContext(ctx), state.Entry.UserID)
	view.Result = &apitypes.NamePlayerResult{
		Solved:       guessing.IsSolved(state.Entry.Progress),
		Player:       apitypes.NamePlayerCandidate(game.Answer.Player),
		CoinsAwarded: state.Entry.CoinsAwarded,
		Statistics:   rules.BuildStatistics(scores),
	}
	return view, err
}

func buildClueViews(clues []clue, unlockedCount int) []apitypes.NamePlayerClue {
	views := make([]apitypes.NamePlayerClue, len(clues))
	for index, stored := range clues {
		views[index].Label = stored.Label
		if index < unlockedCount {
			views[index].Value = &stored.Value
		}
	}
	return views
}

func listGuessableCandidates(state gameState) []apitypes.NamePlayerCandidate {
	candidates := []apitypes.NamePlayerCandidate{}
	for _, player := range state.Game.Payload {
		if !state.Entry.Finished && !slices.Contains(state.Entry.Response, player.ID) {
			candidates = append(candidates, apitypes.NamePlayerCandidate(player))
		}
	}
	return candidates
}

func listWrongGuesses(state gameState) []apitypes.NamePlayerCandidate {
	playerIDs := state.Entry.Response
	if guessing.IsSolved(state.Entry.Progress) {
		playerIDs = playerIDs[:len(playerIDs)-1]
	}
	return sliceutil.Map(playerIDs, func(playerID string) apitypes.NamePlayerCandidate {
		index := slices.IndexFunc(state.Game.Payload, func(player candidate) bool { return player.ID == playerID })
		return apitypes.NamePlayerCandidate(state.Game.Payload[index])
	})
}
