package sports

import (
	"cmp"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"strings"
	"time"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/calendar"
)

const (
	// A timestamp further in the future would make every correct entry after it look out of date.
	maxFeedClockSkew = 5 * time.Minute
	// An entry that changes nothing is stored this often, so that live data stays fresh and ETags stay useful.
	feedHeartbeatInterval = time.Minute
	maxBroadcastLength    = 40
)

// GameFeed fetches the current state of games.
type GameFeed interface {
	FetchGames(ctx context.Context) ([]FeedGame, error)
}

// FeedGame is one entry of the feed, as docs/data-formats.md describes it.
type FeedGame struct {
	ID         string              `json:"id"`
	UpdatedAt  time.Time           `json:"updatedAt"`
	Status     apitypes.GameStatus `json:"status"`
	HomeScore  *int                `json:"homeScore,omitempty"`
	AwayScore  *int                `json:"awayScore,omitempty"`
	Clock      string              `json:"clock,omitempty"`
	Period     string              `json:"period,omitempty"`
	Down       int                 `json:"down,omitempty"`
	Distance   int                 `json:"distance,omitempty"`
	Possession apitypes.GameSide   `json:"possession,omitempty"`

	// These replace the stored values only when present.
	StartAt   time.Time `json:"startAt,omitzero"`
	Broadcast string    `json:"broadcast,omitempty"`
	// Weather is decoded separately, so that a value of the wrong type does not invalidate the entry.
	Weather *json.RawMessage `json:"weather,omitempty"`

	// With StartAt, these add a game that is not on the schedule.
	SportID    string `json:"sportId,omitempty"`
	HomeTeamID string `json:"homeTeamId,omitempty"`
	AwayTeamID string `json:"awayTeamId,omitempty"`

	// DecodeError is set when the entry could not be decoded. The other fields are then incomplete.
	DecodeError error `json:"-"`
}

var (
	errGameOverridden  = errors.New("staff keep the score")
	errOutOfDateEntry  = errors.New("the entry is out of date")
	errUnknownFeedGame = errors.New("the game is not on the schedule")
	errInvalidEntry    = errors.New("the entry is invalid")
	errInvalidWeather  = errors.New("only the weather is skipped")
)

// validateFields checks what SaveGame cannot.
func (f FeedGame) validateFields(now time.Time) error {
	switch {
	case f.DecodeError != nil:
		return f.DecodeError
	case f.ID == "" || f.UpdatedAt.IsZero():
		return errors.New("id and updatedAt are required")
	case strings.ContainsRune(f.ID+f.Clock+f.Period+f.Broadcast+f.SportID+f.HomeTeamID+f.AwayTeamID, 0):
		return errors.New("a text field contains a NUL character")
	case f.UpdatedAt.After(now.Add(maxFeedClockSkew)):
		return fmt.Errorf("updatedAt %s is in the future", f.UpdatedAt.Format(time.RFC3339))
	case hasScore(f.Status) && (f.HomeScore == nil || f.AwayScore == nil):
		return fmt.Errorf("homeScore and awayScore are required with status %s", f.Status)
	case len([]rune(f.Broadcast)) > maxBroadcastLength:
		return fmt.Errorf("broadcast has more than %d characters", maxBroadcastLength)
	}
	return nil
}

func (f FeedGame) applyToGame(game *Game, clock *calendar.Calendar) error {
	switch {
	case game.IsOverridden:
		return errGameOverridden
	case game.ReportedAt != nil && f.UpdatedAt.Before(*game.ReportedAt):
		return errOutOfDateEntry
	case game.Revision == 0 && (f.SportID == "" || f.HomeTeamID == "" || f.AwayTeamID == "" || f.StartAt.IsZero()):
		return errUnknownFeedGame
	case game.Revision == 0:
		game.SportID, game.HomeTeamID, game.AwayTeamID = f.SportID, f.HomeTeamID, f.AwayTeamID
	case !f.matchesSchedule(game.GameSchedule):
		// Scores are stored by side, so swapped teams would reverse the result.
		return fmt.Errorf("%w: the schedule has sportId %q, homeTeamId %q and awayTeamId %q", errInvalidEntry, game.SportID, game.HomeTeamID, game.AwayTeamID)
	}
	previous := *game
	if !f.StartAt.IsZero() {
		game.StartAt, game.IsTimeTBA = f.StartAt, isPlaceholderStart(f.StartAt, clock)
	}
	game.Broadcast = cmp.Or(f.Broadcast, game.Broadcast)
	game.GameState = GameState{
		Status: f.Status, HomeScore: *cmp.Or(f.HomeScore, &game.HomeScore), AwayScore: *cmp.Or(f.AwayScore, &game.AwayScore),
		Clock: f.Clock, Period: f.Period, Down: f.Down, Distance: f.Distance, Possession: f.Possession,
	}
	game.deriveFields(clock)
	if *game != previous || f.UpdatedAt.Sub(getValueOrZero(game.ReportedAt)) >= feedHeartbeatInterval {
		game.ReportedAt = &f.UpdatedAt
	}
	return nil
}

// matchesSchedule reports whether each sport or team ID that the entry has equals the stored one.
func (f FeedGame) matchesSchedule(stored GameSchedule) bool {
	return (f.SportID == "" || f.SportID == stored.SportID) &&
		(f.HomeTeamID == "" || f.HomeTeamID == stored.HomeTeamID) &&
		(f.AwayTeamID == "" || f.AwayTeamID == stored.AwayTeamID)
}

func decodeWeather(encoded json.RawMessage) (Weather, error) {
	var decoded struct {
		Weather
		// A missing temperature differs from 0 °F.
		TemperatureF *int `json:"temperatureF"`
	}
	if err := json.Unmarshal(encoded, &decoded); err != nil {
		return Weather{}, err
	}
	decoded.Weather.TemperatureF = getValueOrZero(decoded.TemperatureF)
	if decoded.TemperatureF == nil || !decoded.isValid() {
		return Weather{}, errors.New("weather has no temperatureF, an unknown condition or a number out of range")
	}
	return decoded.Weather, nil
}

// isPlaceholderStart reports whether startAt is midnight in the home time zone, which sources write for "time TBA".
func isPlaceholderStart(startAt time.Time, clock *calendar.Calendar) bool {
	return startAt.Equal(clock.StartOf(clock.DateOf(startAt)))
}
