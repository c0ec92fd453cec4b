// Package poll is the daily poll: one final vote, with the results shown afterward.
package poll

import (
	"context"

	"github.com/google/uuid"
	"golang.org/x/text/language"
	"golang.org/x/text/message"
	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/arcade/content"
	"redcrest/server/internal/arcade/entry"
	"redcrest/server/internal/calendar"
	"redcrest/server/internal/problem"
)

const coinsPerVote = 5

type (
	noAnswer struct{}
	vote     struct {
		OptionIndex int `json:"optionIndex"`
	}
	gameState = entry.State[content.Poll, noAnswer, vote]
)

// Service runs the daily poll.
type Service struct {
	store *entry.Store[content.Poll, noAnswer, vote]
	votes *entry.Tally[vote, int]
}

// NewService returns a Service.
func NewService(deps entry.Dependencies) *Service {
	return &Service{
		store: entry.NewStore[content.Poll, noAnswer, vote](deps, apitypes.ArcadeGameKindPoll),
		votes: entry.NewTally(deps, func(cast vote) []int { return []int{cast.OptionIndex} }),
	}
}

// GetGame returns today's poll as the user may see it.
func (s *Service) GetGame(ctx context.Context, userID uuid.UUID) (apitypes.PollGame, error) {
	state, err := s.store.GetDailyState(ctx, userID, drawPoll)
	if err != nil {
		return apitypes.PollGame{}, err
	}
	return s.buildView(ctx, state)
}

// CastVote records the user's vote.
func (s *Service) CastVote(ctx context.Context, userID uuid.UUID, gameID string, optionIndex int) (apitypes.PollMove, error) {
	state, receipt, err := s.store.RecordMove(ctx, userID, gameID, func(_ *gorm.DB, state *gameState) (entry.Outcome, error) {
		return applyVote(state, optionIndex)
	})
	if err != nil {
		return apitypes.PollMove{}, err
	}
	view, err := s.buildView(ctx, state)
	return apitypes.PollMove{Game: view, Receipt: receipt}, err
}

// BuildTile implements entry.TileFunc.
func (s *Service) BuildTile(ctx context.Context, _ uuid.UUID, today entry.Progress) (apitypes.ArcadeTile, error) {
	game, err := s.store.GetDailyGame(ctx, drawPoll)
	if err != nil {
		return apitypes.ArcadeTile{}, err
	}
	counts, err := s.votes.GetRecentCounts(ctx, game.ID)
	switch voteCount := max(counts.EntryCount, today.PlayCount); voteCount {
	case 0:
		return game.BuildTile(today, "Cast the first vote"), err
	case 1:
		return game.BuildTile(today, "1 vote"), err
	default:
		return game.BuildTile(today, message.NewPrinter(language.English).Sprintf("%d votes", voteCount)), err
	}
}

func drawPoll(tx *gorm.DB, date calendar.Date) (content.Poll, noAnswer, error) {
	polls, err := content.Polls.Draw(tx, date, 1)
	if err != nil {
		return content.Poll{}, noAnswer{}, err
	}
	return polls[0], noAnswer{}, nil
}

func applyVote(state *gameState, optionIndex int) (entry.Outcome, error) {
	if optionCount := len(state.Game.Payload.Options); optionIndex >= optionCount {
		return entry.Outcome{}, problem.Invalid("invalid_request", "optionIndex %d is outside the poll's %d options", optionIndex, optionCount)
	}
	if !state.Entry.Finished {
		state.Entry.Response, state.Entry.Finished = vote{OptionIndex: optionIndex}, true
		return entry.Outcome{Effect: entry.Play, Coins: coinsPerVote}, nil
	}
	if storedIndex := state.Entry.Response.OptionIndex; storedIndex != optionIndex {
		return entry.Outcome{}, problem.Conflict("already_answered", "the stored vote is for option %d", storedIndex)
	}
	return entry.Outcome{Effect: entry.Repeat}, nil
}

func (s *Service) buildView(ctx context.Context, state gameState) (apitypes.PollGame, error) {
	game := state.Game
	view := apitypes.PollGame{ID: game.ID, Date: game.CountsOn, LocksAt: game.LocksAt, Question: game.Payload.Question, Options: game.Payload.Options}
	if !state.Entry.Finished {
		return view, nil
	}
	counts, err := s.votes.GetCounts(ctx, game.ID)
	view.Result = &apitypes.PollResult{
		OptionIndex: state.Entry.Response.OptionIndex, VoteCount: counts.EntryCount, CoinsAwarded: state.Entry.CoinsAwarded,
	}
	for optionIndex := range view.Options {
		view.Result.Percents = append(view.Result.Percents, entry.ComputePercent(counts.ByChoice[optionIndex], counts.EntryCount))
	}
	return view, err
}
