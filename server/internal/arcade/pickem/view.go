package pickem

import (
	"context"
	"time"

	"github.com/google/uuid"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/arcade/entry"
	"redcrest/server/internal/calendar"
)

func (s *Service) buildWeek(ctx context.Context, userID uuid.UUID, weekStart calendar.Date) (apitypes.PickemWeek, error) {
	matchups, picks, err := s.readSlateWithPicks(ctx, userID, weekStart)
	if err != nil {
		return apitypes.PickemWeek{}, err
	}
	week := apitypes.PickemWeek{
		WeekStart: weekStart, EndsAt: getWeekEnd(s.store.Clock, weekStart), Matchups: make([]apitypes.PickemMatchup, len(matchups)),
	}
	for index, m := range matchups {
		if week.Matchups[index], err = s.buildMatchup(ctx, m, picks[m.getID()]); err != nil {
			return week, err
		}
	}
	if week.Record, err = entry.SumPicks(selectWeek(s.selectPicks(ctx, userID), weekStart)); err != nil {
		return week, err
	}
	week.SeasonRecord, err = entry.SumPicks(s.selectSeasonPicks(ctx, userID))
	return week, err
}

func (s *Service) buildMatchup(ctx context.Context, m matchup, picked entry.Entry[pick]) (view apitypes.PickemMatchup, err error) {
	now := s.store.Clock.Now()
	view = apitypes.PickemMatchup{ID: m.getID(), Game: m.game.ToAPI(), State: m.getState(now), LocksAt: m.getLockTime()}
	if picked.IsStored() {
		view.Pick = new(buildPick(m.stored, picked))
	}
	if m.hasStarted(now) {
		view.Crowd, err = s.buildCrowd(ctx, m)
	}
	return view, err
}

func (m matchup) getState(now time.Time) apitypes.PickemMatchupState {
	switch {
	case m.isOpen(now):
		return apitypes.PickemMatchupStateOpen
	case m.stored.Answer.Result.IsVoid:
		return apitypes.PickemMatchupStateVoid
	case m.stored.Answer.Result.isDecided():
		return apitypes.PickemMatchupStateDecided
	default:
		return apitypes.PickemMatchupStateLocked
	}
}

func (s *Service) buildCrowd(ctx context.Context, m matchup) (*apitypes.PickemCrowd, error) {
	counts, err := s.crowd.GetRecentCounts(ctx, m.getID())
	homeCount := counts.ByChoice[pick{TeamID: m.game.HomeTeamID}]
	pickCount := homeCount + counts.ByChoice[pick{TeamID: m.game.AwayTeamID}]
	if err != nil || pickCount == 0 {
		return nil, err
	}
	homePercent := entry.ComputePercent(homeCount, pickCount)
	return &apitypes.PickemCrowd{PickCount: pickCount, HomePercent: homePercent, AwayPercent: 100 - homePercent}, nil
}

// buildPick takes the outcome from the settled entry, so that it always agrees with the coins paid.
func buildPick(stored arcadeGame, picked entry.Entry[pick]) apitypes.PickemPick {
	view := apitypes.PickemPick{TeamID: picked.Response.TeamID, Outcome: apitypes.PickOutcomePending, CoinsAwarded: picked.CoinsAwarded}
	switch {
	case picked.Score == entry.ScoreCorrectPick:
		view.Outcome = apitypes.PickOutcomeCorrect
	case picked.Score == entry.ScoreWrongPick:
		view.Outcome = apitypes.PickOutcomeWrong
	case stored.Answer.Result != result{} && picked.SettledRevision == stored.ResultRevision:
		view.Outcome = apitypes.PickOutcomeVoid
	}
	return view
}
