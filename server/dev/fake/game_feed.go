package fake

import (
	"fmt"
	"maps"
	"slices"
	"sync"

	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/calendar"
	"redcrest/server/internal/sports"
)

const unscriptedFeedGameCount = 5

// scriptStep holds the points that each side scores before the given period and clock.
type scriptStep struct {
	period, clock          string
	homePoints, awayPoints int
	down, distance         int
	possession             apitypes.GameSide
}

var gameScripts = map[string][]scriptStep{
	sports.FootballID: {
		{period: "Q1", clock: "15:00", down: 1, distance: 10, possession: "home"},
		{period: "Q2", clock: "11:05", homePoints: 7, down: 3, distance: 4, possession: "away"},
		{period: "Q3", clock: "8:42", awayPoints: 3, down: 2, distance: 6, possession: "home"},
		{period: "Q4", clock: "2:10", homePoints: 7, down: 1, distance: 10, possession: "away"},
	},
	"mens-basketball":   {{period: "H1", clock: "20:00"}, {period: "Half", homePoints: 38, awayPoints: 35}, {period: "H2", clock: "1:12", homePoints: 36, awayPoints: 33}},
	"womens-basketball": {{period: "Q1", clock: "10:00"}, {period: "Half", homePoints: 34, awayPoints: 36}, {period: "Q4", clock: "0:48", homePoints: 37, awayPoints: 29}},
	"baseball":          {{period: "Top 1"}, {period: "Bot 5", homePoints: 3, awayPoints: 1}, {period: "Top 9", homePoints: 2, awayPoints: 2}},
	"volleyball":        {{period: "Set 1"}, {period: "Set 3", homePoints: 1, awayPoints: 1}, {period: "Set 4", homePoints: 2}},
	"soccer":            {{period: "H1", clock: "0:00"}, {period: "Half", homePoints: 1}, {period: "H2", clock: "84:00", homePoints: 1, awayPoints: 1}},
}

// GameFeed is a scripted feed. Its games change only when AdvanceGame is called.
type GameFeed struct {
	mutex  sync.Mutex
	states map[string]sports.GameState
}

// NewGameFeed returns a feed in which no game has been advanced.
func NewGameFeed() *GameFeed {
	return &GameFeed{states: map[string]sports.GameState{}}
}

// AdvanceGame plays the step that follows the game's stored state: the start, each score, then the final.
func (f *GameFeed) AdvanceGame(game sports.Game) error {
	if game.IsOverridden {
		return fmt.Errorf("staff keep the score of game %s: release it to the feed first", game.ID)
	}
	f.mutex.Lock()
	defer f.mutex.Unlock()
	f.states[game.ID] = getNextState(gameScripts[game.SportID], game.GameState)
	return nil
}

func getNextState(script []scriptStep, state sports.GameState) sports.GameState {
	nextIndex := slices.IndexFunc(script, func(step scriptStep) bool { return step.period == state.Period }) + 1
	if state.Status == apitypes.GameStatusFinal || nextIndex == len(script) {
		return sports.GameState{Status: apitypes.GameStatusFinal, HomeScore: state.HomeScore, AwayScore: state.AwayScore}
	}
	step := script[nextIndex]
	return sports.GameState{
		Status: apitypes.GameStatusLive, HomeScore: state.HomeScore + step.homePoints, AwayScore: state.AwayScore + step.awayPoints,
		Period: step.period, Clock: step.clock, Down: step.down, Distance: step.distance, Possession: step.possession,
	}
}

// ListEntries returns the advanced games, and the live and next games as they are stored.
func (f *GameFeed) ListEntries(db *gorm.DB, clock *calendar.Calendar) ([]sports.FeedGame, error) {
	// The timestamp is read under the lock, so that a later timestamp never has an earlier state.
	f.mutex.Lock()
	states, now := maps.Clone(f.states), clock.Now()
	f.mutex.Unlock()

	var games []sports.Game
	query := db.Where("status IN ('live', 'scheduled')").Order("status = 'live' DESC, start_at").Limit(unscriptedFeedGameCount)
	if err := query.Find(&games).Error; err != nil {
		return nil, fmt.Errorf("read live and next games: %w", err)
	}
	for _, game := range games {
		if _, isAdvanced := states[game.ID]; !isAdvanced {
			states[game.ID] = game.GameState
		}
	}
	entries := make([]sports.FeedGame, 0, len(states))
	for gameID, state := range states {
		entries = append(entries, sports.FeedGame{
			ID: gameID, UpdatedAt: now, Status: state.Status, HomeScore: &state.HomeScore, AwayScore: &state.AwayScore,
			Clock: state.Clock, Period: state.Period, Down: state.Down, Distance: state.Distance, Possession: state.Possession,
		})
	}
	return entries, nil
}
