package simulation_test

import (
	"cmp"
	"maps"
	"slices"
	"time"

	"redcrest/server/internal/servertest"
)

// This file restates the arcade's rules. It uses no code or constant of the packages under test.

var coinsByKind = map[string]int{"trivia": 10, "word": 20, "poll": 5, "nameplayer": 10, "pickem": 15, "showdown": 25, "prediction": 50}

// record is what the test sent, in order of time.
type record struct {
	moves   []move
	results []result
	matches []match
}

type move struct {
	fan      *servertest.Client
	kind     string
	dayIndex int
	sentAt   time.Time
	// paysAtOnce is set for a vote, a right trivia answer and a right guess.
	paysAtOnce bool
	// contest and choice are set for a pick or a prediction.
	contest, choice string
}

// result is an outcome that was published for a contest. A tie has no winningChoice.
type result struct {
	kind, contest, winningChoice string
	dayIndex                     int
	publishedAt                  time.Time
}

// match is a showdown. Its second side is zero for a fan who got no opponent.
type match struct {
	sides                  [2]matchSide
	dayIndex               int
	lastAnswerAt, closesAt time.Time
}

type matchSide struct {
	fan                       *servertest.Client
	answerCount, correctCount int
	answerTime                time.Duration
}

type award struct {
	fan      *servertest.Client
	coins    int
	dayIndex int
	paidAt   time.Time
}

type streak struct{ length, lastDayIndex int }

type leaderboardRow struct {
	Rank   int
	UserID string
	Coins  int
}

func (s streak) getLengthOn(dayIndex int) int {
	if dayIndex > s.lastDayIndex+1 {
		return 0
	}
	return s.length
}

func (r record) computeAwards() []award {
	_, awards := r.computeStreaks()
	for _, sent := range r.moves {
		if sent.paysAtOnce {
			awards = append(awards, award{sent.fan, coinsByKind[sent.kind], sent.dayIndex, sent.sentAt})
		}
	}
	return slices.Concat(awards, r.computeContestAwards(), r.computeShowdownAwards())
}

func (r record) computeStreaks() (streaks map[*servertest.Client]streak, bonuses []award) {
	streaks = map[*servertest.Client]streak{}
	hasPicked := map[[2]string]bool{}
	for _, sent := range r.moves {
		pickKey := [2]string{sent.fan.Handle, sent.contest}
		isChangedPick := sent.contest != "" && hasPicked[pickKey]
		hasPicked[pickKey] = true
		previous, hasPlayed := streaks[sent.fan]
		if isChangedPick || (hasPlayed && previous.lastDayIndex == sent.dayIndex) {
			continue
		}
		streaks[sent.fan] = streak{length: previous.getLengthOn(sent.dayIndex) + 1, lastDayIndex: sent.dayIndex}
		if streaks[sent.fan].length%7 == 0 {
			bonuses = append(bonuses, award{sent.fan, 30, sent.dayIndex, sent.sentAt})
		}
	}
	return streaks, bonuses
}

// computeContestAwards pays each fan's last choice. A correction counts on the day of the contest's first result.
func (r record) computeContestAwards() (awards []award) {
	previousResults := map[string]result{}
	for _, current := range r.results {
		previous, isCorrection := previousResults[current.contest]
		if isCorrection {
			current.dayIndex = previous.dayIndex
		}
		previousResults[current.contest] = current
		lastChoices := map[*servertest.Client]string{}
		for _, sent := range r.moves {
			if sent.contest == current.contest {
				lastChoices[sent.fan] = sent.choice
			}
		}
		for fan, choice := range lastChoices {
			if difference := current.computeCoins(choice) - previous.computeCoins(choice); difference != 0 {
				awards = append(awards, award{fan, difference, current.dayIndex, current.publishedAt})
			}
		}
	}
	return awards
}

func (r result) computeCoins(choice string) int {
	if choice == r.winningChoice {
		return coinsByKind[r.kind]
	}
	return 0
}

func (r record) computeShowdownAwards() (awards []award) {
	for _, played := range r.matches {
		decidedAt := played.closesAt
		if played.sides[0].answerCount == questionCount && played.sides[1].answerCount == questionCount {
			decidedAt = played.lastAnswerAt
		}
		for index, side := range played.sides {
			if side.winsAgainst(played.sides[1-index]) {
				awards = append(awards, award{side.fan, coinsByKind["showdown"], played.dayIndex, decidedAt})
			}
		}
	}
	return awards
}

func (s matchSide) winsAgainst(opponent matchSide) bool {
	switch {
	case opponent.answerCount == 0:
		return s.correctCount >= 4
	case s.correctCount != opponent.correctCount:
		return s.correctCount > opponent.correctCount
	default:
		return s.correctCount > 0 && s.computeTotalTime() < opponent.computeTotalTime()
	}
}

func (s matchSide) computeTotalTime() time.Duration {
	return s.answerTime + time.Duration(questionCount-s.answerCount)*20*time.Second
}

// computeLeaderboard orders by coins, then by who reached that total first, then by user ID.
func (r record) computeLeaderboard(firstDayIndex, lastDayIndex int) []leaderboardRow {
	coins, reachedAt := map[string]int{}, map[string]int64{}
	for _, earned := range r.computeAwards() {
		if userID := earned.fan.UserID.String(); firstDayIndex <= earned.dayIndex && earned.dayIndex <= lastDayIndex {
			coins[userID] += earned.coins
			reachedAt[userID] = max(reachedAt[userID], earned.paidAt.UnixMicro())
		}
	}
	maps.DeleteFunc(coins, func(_ string, total int) bool { return total == 0 })
	userIDs := slices.SortedFunc(maps.Keys(coins), func(first, second string) int {
		return cmp.Or(cmp.Compare(coins[second], coins[first]), cmp.Compare(reachedAt[first], reachedAt[second]), cmp.Compare(first, second))
	})
	rows := make([]leaderboardRow, len(userIDs))
	for index, userID := range userIDs {
		rows[index] = leaderboardRow{Rank: index + 1, UserID: userID, Coins: coins[userID]}
	}
	return rows
}
