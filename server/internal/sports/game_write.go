package sports

import (
	"errors"
	"fmt"
	"regexp"
	"slices"
	"time"
	"unicode/utf8"

	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/calendar"
	"redcrest/server/internal/database"
	"redcrest/server/internal/problem"
	"redcrest/server/internal/sliceutil"
)

const (
	placeholderStartHour = 12
	maxScore             = 999
	maxDown              = 4
	maxDistance          = 99
	maxGameLabelLength   = 12
)

// Game IDs appear in URLs and deep links.
var gameIDPattern = regexp.MustCompile(`^[A-Za-z0-9_-]{1,120}$`)

// SaveGame is SaveGames for one game.
func SaveGame(tx *gorm.DB, clock *calendar.Calendar, gameID string, change func(*Game) error) error {
	return SaveGames(tx, clock, []string{gameID}, change)
}

// SaveGames is the one write path for games: the feed, imports and staff edits all use it. gameIDs must be distinct.
// It locks the rows in ID order until tx ends, applies change to each game and stores those that differ.
// For a game that does not exist yet, change receives a scheduled game with revision 0.
func SaveGames(tx *gorm.DB, clock *calendar.Calendar, gameIDs []string, change func(*Game) error) error {
	var storedGames, createdGames []Game
	err := tx.Clauses(database.ForUpdate).Where("id = ANY(?)", database.Array(gameIDs)).Order(`id COLLATE "C"`).Find(&storedGames).Error
	if err != nil {
		return fmt.Errorf("lock %d games: %w", len(gameIDs), err)
	}
	storedByID := sliceutil.IndexBy(storedGames, func(game Game) string { return game.ID })
	for _, gameID := range slices.Sorted(slices.Values(gameIDs)) {
		stored, exists := storedByID[gameID]
		if !exists {
			stored = Game{ID: gameID, GameState: GameState{Status: apitypes.GameStatusScheduled}}
		}
		game, err := applyChange(stored, clock, change)
		switch {
		case err != nil:
			return err
		case game == stored:
		case !exists:
			createdGames = append(createdGames, game)
		default:
			if err := tx.Save(&game).Error; err != nil {
				return fmt.Errorf("save game %s: %w", gameID, err)
			}
		}
	}
	if err := tx.CreateInBatches(createdGames, gameDayBatchSize).Error; err != nil {
		return fmt.Errorf("create %d games: %w", len(createdGames), err)
	}
	return nil
}

// applyChange returns the changed game with its derived fields and revision.
func applyChange(stored Game, clock *calendar.Calendar, change func(*Game) error) (Game, error) {
	game := stored
	if err := change(&game); err != nil {
		return game, err
	}
	// This undoes a start by mistake. A game that was suspended and rescheduled keeps StartedAt, and so its pick lock.
	if game.Status == apitypes.GameStatusScheduled && hasScore(stored.Status) {
		game.StartedAt = nil
	}
	game.deriveFields(clock)
	if err := game.validateFields(); err != nil {
		return game, problem.Invalid("invalid_request", "game %s: %v", game.ID, err)
	}
	if game.GameSchedule != stored.GameSchedule || game.GameState != stored.GameState || game.IsOverridden != stored.IsOverridden {
		game.Revision++
	}
	return game, nil
}

// deriveFields sets the fields that follow from the others, and clears those that the status or sport rules out.
func (g *Game) deriveFields(clock *calendar.Calendar) {
	g.StartAt = g.StartAt.UTC().Truncate(time.Microsecond)
	g.StartDate = clock.DateOf(g.StartAt)
	if g.IsTimeTBA {
		g.StartAt = clock.TimeOn(g.StartDate, placeholderStartHour, 0)
	}

	isLive, isFinal := g.Status == apitypes.GameStatusLive, g.Status == apitypes.GameStatusFinal
	if g.Status == apitypes.GameStatusScheduled {
		g.GameState = GameState{Status: g.Status}
	}
	if !isLive {
		g.Clock = ""
	}
	if !isLive || g.SportID != FootballID {
		g.Down, g.Possession = 0, ""
	}
	if g.Down == 0 {
		g.Distance = 0
	}
	if g.StartedAt == nil && (isLive || isFinal) {
		g.StartedAt = new(clock.Now())
	}
	if !isFinal {
		g.FinalizedAt = nil
	} else if g.FinalizedAt == nil {
		g.FinalizedAt = new(clock.Now())
	}
}

func (g *Game) validateFields() error {
	switch {
	case !gameIDPattern.MatchString(g.ID):
		return errors.New("the ID must be 1 to 120 letters, digits, hyphens or underscores")
	case g.HomeTeamID == g.AwayTeamID:
		return fmt.Errorf("the home and away teams are both %q", g.HomeTeamID)
	case !g.Status.Valid():
		return fmt.Errorf("status %q is not scheduled, live, final, postponed or canceled", g.Status)
	case min(g.HomeScore, g.AwayScore) < 0 || max(g.HomeScore, g.AwayScore) > maxScore:
		return fmt.Errorf("scores %d and %d must be from 0 to %d", g.HomeScore, g.AwayScore, maxScore)
	case g.Down < 0 || g.Down > maxDown || g.Distance < 0 || g.Distance > maxDistance:
		return fmt.Errorf("down %d must be from 1 to %d, and distance %d from 0 to %d", g.Down, maxDown, g.Distance, maxDistance)
	case g.Possession != "" && !g.Possession.Valid():
		return fmt.Errorf("possession %q is not home or away", g.Possession)
	case max(utf8.RuneCountInString(g.Clock), utf8.RuneCountInString(g.Period)) > maxGameLabelLength:
		return fmt.Errorf("clock and period must have at most %d characters", maxGameLabelLength)
	}
	_, err := calendar.ParseDate(string(g.StartDate))
	return err
}
