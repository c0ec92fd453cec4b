package pickem

import (
	"context"
	"time"

	"github.com/google/uuid"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/arcade/entry"
	"redcrest/server/internal/calendar"
	"redcrest/server/internal/sliceutil"
)

func (s *Service) buildWeek(ctx context.Context, userID uuid.UUID, weekStart calendar.Date) (apitypes.PickemWeek, error) {
	matchups, picks, err := s.readSlateWithPicks(ctx, userID, weekStart)
	if err != nil {
		return apitypes.PickemWeek{}, err
	}
	var startedIDs []string
	now := s.store.Clock.Now()
	for _, m := range matchups {
		if m.hasStarted(now) {
			startedIDs = append(startedIDs, m.getID())
		}
	}
	crowds, err := s.crowd.GetRecentCountsByGame(ctx, startedIDs)
	if err != nil {
		return apitypes.PickemWeek{}, err
	}
	week := apitypes.PickemWeek{WeekStart: weekStart, EndsAt: getWeekEnd(s.store.Clock, weekStart)}
	week.Matchups = sliceutil.Map(matchups, func(m matchup) apitypes.PickemMatchup { return m.buildView(picks[m.getID()], crowds[m.getID()], now) })
	if week.Record, err = entry.SumPicks(selectWeek(s.selectPicks(ctx, userID), weekStart)); err != nil {
		return week, err
	}
	week.SeasonRecord, err = entry.SumPicks(s.selectSeasonPicks(ctx, userID))
	return week, err
}

// buildView takes empty counts for a matchup that has not started.
func (m matchup) buildView(picked entry.Entry[pick], counts entry.Counts[pick], now time.Time) apitypes.PickemMatchup {
	view := apitypes.PickemMatchup{ID: m.getID(), Game: m.game.ToAPI(), State: m.getState(now), LocksAt: m.getLockTime(), Crowd: m.buildCrowd(counts)}
	if picked.IsStored() {
		view.Pick = new(buildPick(m.stored, picked))
	}
	return view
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

func (m matchup) buildCrowd(counts entry.Counts[pick]) *apitypes.PickemCrowd {
	homeCount := counts.ByChoice[pick{TeamID: m.game.HomeTeamID}]
	pickCount := homeCount + counts.ByChoice[pick{TeamID: m.game.AwayTeamID}]
	if pickCount == 0 {
		return nil
	}
	homePercent := entry.ComputePercent(homeCount, pickCount)
	return &apitypes.PickemCrowd{PickCount: pickCount, HomePercent: homePercent, AwayPercent: 100 - homePercent}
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
