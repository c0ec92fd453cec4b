package pickem

import (
	"time"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/arcade/entry"
	"redcrest/server/internal/calendar"
	"redcrest/server/internal/sports"
)

const (
	coinsPerCorrectPick = 15
	daysPerWeek         = 7
)

type (
	gameReference struct {
		GameID string `json:"gameId"`
		// GameRevision is the revision of the sports game that the result was derived from.
		GameRevision int `json:"gameRevision"`
	}
	// result is zero while the game is undecided.
	result struct {
		WinnerTeamID string `json:"winnerTeamId"`
		LoserTeamID  string `json:"loserTeamId"`
		IsVoid       bool   `json:"isVoid"`
	}
	answer struct {
		Result result `json:"result"`
		// WasDecided fixes CountsOn, so that a correction reaches the same leaderboards as its award.
		WasDecided bool `json:"wasDecided"`
	}
	// pick names a team instead of a side, because the schedule can swap home and away.
	pick struct {
		TeamID string `json:"teamId"`
	}
	arcadeGame = entry.Game[gameReference, answer]
	gameState  = entry.State[gameReference, answer, pick]
)

func (r result) isDecided() bool { return r.WinnerTeamID != "" }

// matchup is one sports game on one week's slate. The stored LocksAt is the end of that week,
// and CountsOn is always a day of it. The actual lock follows the sports game.
type matchup struct {
	stored arcadeGame
	game   sports.Game
}

func newMatchup(clock *calendar.Calendar, game sports.Game) matchup {
	weekStart := game.StartDate.WeekStart()
	return matchup{game: game, stored: arcadeGame{
		ID:       entry.BuildDailyGameID(apitypes.ArcadeGameKindPickem, weekStart) + "-" + game.ID,
		Kind:     apitypes.ArcadeGameKindPickem,
		Title:    game.FormatMatchup(),
		CountsOn: game.StartDate,
		OpensAt:  clock.StartOf(weekStart),
		LocksAt:  getWeekEnd(clock, weekStart),
		Payload:  gameReference{GameID: game.ID, GameRevision: game.Revision},
	}}
}

func getWeekEnd(clock *calendar.Calendar, weekStart calendar.Date) time.Time {
	return clock.StartOf(weekStart.AddDays(daysPerWeek))
}

func (m matchup) getID() string { return m.stored.ID }

func (m matchup) hasTeam(teamID string) bool {
	return teamID == m.game.HomeTeamID || teamID == m.game.AwayTeamID
}

func (m matchup) isInWeek() bool {
	return m.game.StartDate.WeekStart() == m.stored.CountsOn.WeekStart()
}

// getLockTime returns the scheduled or the actual start, whichever is earlier.
func (m matchup) getLockTime() time.Time {
	if startedAt := m.game.StartedAt; startedAt != nil && startedAt.Before(m.game.StartAt) {
		return *startedAt
	}
	return m.game.StartAt
}

func (m matchup) isOpen(now time.Time) bool {
	return m.isInWeek() && m.game.Status == apitypes.GameStatusScheduled && now.Before(m.getLockTime())
}

// hasStarted is false for a game that was called off or moved before it began, which can open again.
func (m matchup) hasStarted(now time.Time) bool {
	isDue := m.game.Status == apitypes.GameStatusScheduled && !now.Before(m.game.StartAt)
	return m.isInWeek() && (isDue || m.game.StartedAt != nil)
}

func (m matchup) deriveResult(now time.Time) result {
	game := m.game
	switch {
	case !m.isInWeek() || game.Status == apitypes.GameStatusCanceled:
		return result{IsVoid: true}
	case game.Status == apitypes.GameStatusPostponed:
		return result{IsVoid: !now.Before(m.stored.LocksAt)}
	case game.Status != apitypes.GameStatusFinal:
		return result{}
	case game.HomeScore > game.AwayScore:
		return result{WinnerTeamID: game.HomeTeamID, LoserTeamID: game.AwayTeamID}
	case game.HomeScore < game.AwayScore:
		return result{WinnerTeamID: game.AwayTeamID, LoserTeamID: game.HomeTeamID}
	default:
		return result{IsVoid: true}
	}
}

// judgePick scores zero for a team that the schedule has since replaced.
func judgePick(stored arcadeGame, picked entry.Entry[pick]) entry.Verdict {
	switch picked.Response.TeamID {
	case stored.Answer.Result.WinnerTeamID:
		return entry.Verdict{Score: entry.ScoreCorrectPick, Coins: coinsPerCorrectPick}
	case stored.Answer.Result.LoserTeamID:
		return entry.Verdict{Score: entry.ScoreWrongPick}
	default:
		return entry.Verdict{}
	}
}
