package sports

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"log/slog"
	"slices"
	"sync"

	"gorm.io/gorm"

	"redcrest/server/internal/calendar"
	"redcrest/server/internal/database"
	"redcrest/server/internal/problem"
)

// FeedPoller applies the feed to the stored games.
type FeedPoller struct {
	db     *gorm.DB
	clock  *calendar.Calendar
	feed   GameFeed
	logger *slog.Logger
	// pollMutex serializes the jobs that poll. Overlapping polls could apply their responses out of order.
	pollMutex sync.Mutex
}

// NewFeedPoller returns a poller.
func NewFeedPoller(db *gorm.DB, clock *calendar.Calendar, feed GameFeed, logger *slog.Logger) *FeedPoller {
	return &FeedPoller{db: db, clock: clock, feed: feed, logger: logger}
}

// PollFeedIfActive polls only while a game is live or due to start.
func (p *FeedPoller) PollFeedIfActive(ctx context.Context) error {
	var activeCount int64
	if err := selectActiveGames(p.db.WithContext(ctx), p.clock).Model(&Game{}).Count(&activeCount).Error; err != nil {
		return fmt.Errorf("count active games: %w", err)
	}
	if activeCount == 0 {
		return nil
	}
	return p.PollFeed(ctx)
}

// PollFeed fetches the feed and applies it in one transaction. A response that fails as a whole changes nothing.
// It skips and logs the entries that are invalid, out of date or name an unknown game or team.
func (p *FeedPoller) PollFeed(ctx context.Context) error {
	p.pollMutex.Lock()
	defer p.pollMutex.Unlock()
	entries, err := p.feed.FetchGames(ctx)
	if err != nil {
		return fmt.Errorf("fetch game feed: %w", err)
	}
	// Every writer of several games locks them in ID order.
	slices.SortFunc(entries, func(first, second FeedGame) int { return cmp.Compare(first.ID, second.ID) })

	skipReasons := map[string]string{}
	err = p.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := database.LockKey(tx, "game-feed"); err != nil {
			return err
		}
		for _, entry := range entries {
			switch err := p.applyEntry(tx, entry); {
			case isEntryError(err):
				skipReasons[entry.ID] = err.Error()
			case err != nil && !errors.Is(err, errGameOverridden):
				return fmt.Errorf("apply game feed entry %.120q: %w", entry.ID, err)
			}
		}
		return nil
	})
	if len(skipReasons) > 0 {
		p.logger.WarnContext(ctx, "game feed entries skipped", "reasons", skipReasons)
	}
	return err
}

// isEntryError reports whether err comes from the content of one entry, and so leaves the transaction usable.
func isEntryError(err error) bool {
	return errors.Is(err, errOutOfDateEntry) || errors.Is(err, errUnknownFeedGame) ||
		errors.Is(err, errInvalidEntry) || errors.Is(err, errInvalidWeather) || problem.HasCode(err, "invalid_request")
}

func (p *FeedPoller) applyEntry(tx *gorm.DB, entry FeedGame) error {
	if err := entry.validateFields(p.clock.Now()); err != nil {
		return fmt.Errorf("%w: %w", errInvalidEntry, err)
	}
	err := SaveGame(tx, p.clock, entry.ID, func(game *Game) error {
		if err := entry.applyToGame(game, p.clock); err != nil || game.Revision > 0 {
			return err
		}
		return requireSportAndTeams(tx, game.GameSchedule)
	})
	if err != nil || entry.Weather == nil {
		return err
	}
	weather, err := decodeWeather(*entry.Weather)
	if err != nil {
		return fmt.Errorf("%w: %w", errInvalidWeather, err)
	}
	return SaveForecasts(tx, Forecast{GameID: entry.ID, Weather: weather})
}

// requireSportAndTeams checks before the insert, because a foreign key violation would abort the transaction.
func requireSportAndTeams(tx *gorm.DB, schedule GameSchedule) error {
	var exists bool
	err := tx.Raw("SELECT EXISTS (SELECT FROM sports, teams AS home, teams AS away WHERE (sports.id, home.id, away.id) = (?, ?, ?))",
		schedule.SportID, schedule.HomeTeamID, schedule.AwayTeamID).Scan(&exists).Error
	if err != nil || exists {
		return err
	}
	return fmt.Errorf("%w, and sport %q, team %q or team %q does not exist", errUnknownFeedGame, schedule.SportID, schedule.HomeTeamID, schedule.AwayTeamID)
}
