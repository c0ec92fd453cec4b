// Package prediction is season predictions: multiple-choice questions that staff write and later resolve.
package prediction

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/arcade/entry"
	"redcrest/server/internal/cache"
	"redcrest/server/internal/calendar"
	"redcrest/server/internal/ledger"
	"redcrest/server/internal/sliceutil"
)

// Path is the deep link of the predictions screen.
const Path = "arcade/predictions"

const resolvedListedDayCount = 365

// Service runs season predictions.
type Service struct {
	store        *entry.Store[question, resolution, choice]
	crowd        *entry.Tally[choice, choice]
	listedGames  *cache.Cache[calendar.Date, []arcadeGame]
	answerCounts *cache.Cache[calendar.Date, map[string]int]
}

// NewService returns a Service.
func NewService(deps entry.Dependencies) *Service {
	return &Service{
		store:        entry.NewStore[question, resolution, choice](deps, apitypes.ArcadeGameKindPrediction),
		crowd:        entry.NewLockedTally[choice](deps),
		listedGames:  cache.New[calendar.Date, []arcadeGame](deps.CacheLifetime),
		answerCounts: cache.NewRefreshing[calendar.Date, map[string]int](deps.CacheLifetime),
	}
}

// ListPredictions returns the predictions as the user may see them.
func (s *Service) ListPredictions(ctx context.Context, userID uuid.UUID) (list apitypes.PredictionList, err error) {
	games, err := s.getListedGames(ctx)
	if err != nil {
		return list, err
	}
	answers, err := s.store.FindPicks(s.store.DB.WithContext(ctx), userID, sliceutil.Map(games, getGameID))
	if err != nil {
		return list, err
	}
	var lockedIDs []string
	now := s.store.Clock.Now()
	for _, game := range games {
		if getState(game, now) != apitypes.PredictionStateOpen {
			lockedIDs = append(lockedIDs, game.ID)
		}
	}
	crowds, err := s.crowd.GetRecentCountsByGame(ctx, lockedIDs)
	if err != nil {
		return list, err
	}
	list.Items = sliceutil.Map(games, func(game arcadeGame) apitypes.Prediction {
		return buildFanView(game, answers[game.ID], crowds[game.ID], now)
	})
	list.Record, err = s.sumAnswers(ctx, userID)
	return list, err
}

// SaveAnswer records or changes the user's answer.
func (s *Service) SaveAnswer(ctx context.Context, userID uuid.UUID, gameID string, input apitypes.PredictionOptionInput) (apitypes.PredictionMove, error) {
	state, receipt, err := s.store.RecordMove(ctx, userID, gameID, func(tx *gorm.DB, state *gameState) (_ entry.Outcome, err error) {
		if state.Game, err = s.store.GetGame(tx.Clauses(entry.ForPick), gameID); err != nil {
			return entry.Outcome{}, err
		}
		return entry.ApplyPick(&state.Entry, choice{OptionIndex: input.OptionIndex}), state.Game.Payload.validateOption(input)
	})
	if err != nil {
		return apitypes.PredictionMove{}, err
	}
	record, err := s.sumAnswers(ctx, userID)
	return apitypes.PredictionMove{Answer: buildAnswer(state.Entry), Record: record, Receipt: receipt}, err
}

// ListTileGameIDs implements overview.PickGame.
func (s *Service) ListTileGameIDs(ctx context.Context) ([]string, error) {
	games, err := s.getListedGames(ctx)
	return sliceutil.Map(games, getGameID), err
}

// BuildTile implements overview.PickGame.
func (s *Service) BuildTile(ctx context.Context, progress map[string]entry.Progress) (apitypes.ArcadeTile, error) {
	games, err := s.getListedGames(ctx)
	gameCounts, answerCounts := map[apitypes.PredictionState]int{}, map[apitypes.PredictionState]int{}
	now := s.store.Clock.Now()
	for _, game := range games {
		state := getState(game, now)
		gameCounts[state]++
		if _, isAnswered := progress[game.ID]; isAnswered {
			answerCounts[state]++
		}
	}
	openCount, answeredCount := gameCounts[apitypes.PredictionStateOpen], answerCounts[apitypes.PredictionStateOpen]
	tile := apitypes.ArcadeTile{
		ID: string(apitypes.ArcadeGameKindPrediction), Kind: apitypes.ArcadeGameKindPrediction,
		State: apitypes.ArcadeTileStateDone, Detail: fmt.Sprintf("%d of %d called", answeredCount, openCount),
	}
	switch {
	case answeredCount < openCount:
		tile.State = apitypes.ArcadeTileStatePlayable
	case openCount == 0 && answerCounts[apitypes.PredictionStateLocked] > 0:
		tile.Detail = "Your calls are locked in"
	case openCount == 0:
		tile.State, tile.Detail = apitypes.ArcadeTileStateUnavailable, "No open questions"
	}
	return tile, err
}

// SettlePredictions pays or corrects the answers to resolved predictions. It is idempotent.
func (s *Service) SettlePredictions(ctx context.Context) error {
	return s.store.SettleRevisedGames(ctx, entry.Settlement[question, resolution, choice]{
		Judge: judgeAnswer,
		AfterPayment: func(tx *gorm.DB, _ arcadeGame, payments []ledger.Txn) error {
			return entry.NotifyPickPayments(tx, Path, payments)
		},
	})
}

// buildFanView takes empty counts for a prediction that is open.
func buildFanView(game arcadeGame, answered entry.Entry[choice], counts entry.Counts[choice], now time.Time) apitypes.Prediction {
	view := buildView(game, now)
	if answered.IsStored() {
		view.Answer = new(buildAnswer(answered))
	}
	if counts.EntryCount == 0 {
		return view
	}
	view.Crowd = &apitypes.PredictionCrowd{AnswerCount: counts.EntryCount, Percents: make([]int, len(view.Options))}
	for index := range view.Options {
		view.Crowd.Percents[index] = entry.ComputePercent(counts.ByChoice[choice{OptionIndex: index}], counts.EntryCount)
	}
	return view
}

// getListedGames returns the shared, read-only list.
func (s *Service) getListedGames(ctx context.Context) ([]arcadeGame, error) {
	return s.listedGames.Get(ctx, s.store.Clock.Today(), s.loadListedGames)
}

func (s *Service) loadListedGames(ctx context.Context, today calendar.Date) ([]arcadeGame, error) {
	query := s.store.DB.WithContext(ctx).Where("(result_revision = 0 OR counts_on >= ?)", today.AddDays(-resolvedListedDayCount))
	return s.store.SelectGames(query.Order("locks_at, opens_at, id"))
}

func (s *Service) sumAnswers(ctx context.Context, userID uuid.UUID) (apitypes.PickRecord, error) {
	return entry.SumPicks(s.store.DB.WithContext(ctx).Table("arcade_entries").Where("user_id = ? AND game_id LIKE '"+idPrefix+"%'", userID))
}
