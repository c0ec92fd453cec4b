package pickem

import (
	"cmp"
	"context"
	"fmt"
	"slices"

	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/arcade/entry"
	"redcrest/server/internal/calendar"
	"redcrest/server/internal/database"
	"redcrest/server/internal/sliceutil"
	"redcrest/server/internal/sports"
)

const (
	maxMatchupCount = 10
	// unrankedTeamRank puts any game between two ranked teams ahead of a game with one.
	unrankedTeamRank = 100
)

// slatePlan is a week's slate, and how it differs from the stored one.
type slatePlan struct {
	matchups []matchup
	added    []matchup
	removed  []matchup
}

// loadSlate returns a week's matchups in order of start time. It brings the current week up to date with the schedule.
func (s *Service) loadSlate(ctx context.Context, weekStart calendar.Date) (matchups []matchup, err error) {
	if weekStart == s.store.Clock.Today().WeekStart() {
		matchups, err = s.updateSlate(ctx, weekStart)
	} else {
		matchups, err = s.readMatchups(s.store.DB.WithContext(ctx), weekStart)
	}
	slices.SortFunc(matchups, compareStartTimes)
	return matchups, err
}

func (s *Service) updateSlate(ctx context.Context, weekStart calendar.Date) ([]matchup, error) {
	plan, err := s.planSlate(s.store.DB.WithContext(ctx), weekStart)
	if err != nil || len(plan.added)+len(plan.removed) == 0 {
		return plan.matchups, err
	}
	// The plan is made again under the locks, because a pick or another instance may have come first.
	return database.RunTransaction(ctx, s.store.DB, func(tx *gorm.DB) ([]matchup, error) {
		if err := database.LockKey(tx, "update-pickem-slate"); err != nil {
			return nil, err
		}
		if _, err := s.store.SelectGames(selectWeek(tx, weekStart).Clauses(entry.ForEdit)); err != nil {
			return nil, err
		}
		plan, err := s.planSlate(tx, weekStart)
		if err != nil {
			return nil, err
		}
		return plan.matchups, storeSlate(tx, plan)
	})
}

// planSlate keeps the matchups that have picks or have started, and fills the other slots with the best open games.
func (s *Service) planSlate(db *gorm.DB, weekStart calendar.Date) (slatePlan, error) {
	existing, err := s.readMatchups(db, weekStart)
	if err != nil {
		return slatePlan{}, err
	}
	hasPicks, err := entry.HasPicks(db, sliceutil.Map(existing, matchup.getID)...)
	if err != nil {
		return slatePlan{}, err
	}
	candidates, err := s.findCandidates(db, weekStart)
	if err != nil {
		return slatePlan{}, err
	}
	now := s.store.Clock.Now()
	kept := slices.DeleteFunc(slices.Clone(existing), func(m matchup) bool { return !hasPicks[m.getID()] && !m.hasStarted(now) })
	matchups := slices.Concat(kept, subtractMatchups(candidates, kept))
	matchups = matchups[:min(len(matchups), maxMatchupCount)]
	return slatePlan{matchups: matchups, added: subtractMatchups(matchups, existing), removed: subtractMatchups(existing, matchups)}, nil
}

// findCandidates returns the rest of the week's games that qualify, best first.
func (s *Service) findCandidates(db *gorm.DB, weekStart calendar.Date) ([]matchup, error) {
	clock := s.store.Clock
	games, err := sports.FindGames(db.Where("status = ? AND start_at > ? AND start_at < ?",
		apitypes.GameStatusScheduled, clock.Now(), getWeekEnd(clock, weekStart)))
	var candidates []matchup
	for _, game := range games {
		if game.InvolvesUniversity() || game.Home.Rank > 0 || game.Away.Rank > 0 {
			candidates = append(candidates, newMatchup(clock, game))
		}
	}
	slices.SortFunc(candidates, func(a, b matchup) int {
		return cmp.Or(cmp.Compare(computeSortRank(a.game), computeSortRank(b.game)), compareStartTimes(a, b))
	})
	return candidates, err
}

func (s *Service) readMatchups(db *gorm.DB, weekStart calendar.Date) ([]matchup, error) {
	storedGames, err := s.store.SelectGames(selectWeek(db, weekStart))
	if err != nil || len(storedGames) == 0 {
		return nil, err
	}
	gameIDs := sliceutil.Map(storedGames, func(stored arcadeGame) string { return stored.Payload.GameID })
	games, err := sports.FindGames(db.Where("id = ANY(?)", database.Array(gameIDs)))
	gamesByID := sliceutil.IndexBy(games, func(game sports.Game) string { return game.ID })
	return sliceutil.Map(storedGames, func(stored arcadeGame) matchup {
		return matchup{stored: stored, game: gamesByID[stored.Payload.GameID]}
	}), err
}

func storeSlate(tx *gorm.DB, plan slatePlan) error {
	for _, removed := range plan.removed {
		if err := tx.Delete(&removed.stored).Error; err != nil {
			return fmt.Errorf("delete matchup %s: %w", removed.getID(), err)
		}
	}
	for _, added := range plan.added {
		if err := tx.Create(&added.stored).Error; err != nil {
			return fmt.Errorf("create matchup %s: %w", added.getID(), err)
		}
	}
	return nil
}

func selectWeek(db *gorm.DB, weekStart calendar.Date) *gorm.DB {
	return db.Where("counts_on >= ? AND counts_on < ?", weekStart, weekStart.AddDays(daysPerWeek))
}

// computeSortRank is lowest for the university's games, and then for those of the highest-ranked teams.
func computeSortRank(game sports.Game) int {
	if game.InvolvesUniversity() {
		return 0
	}
	return cmp.Or(game.Home.Rank, unrankedTeamRank) + cmp.Or(game.Away.Rank, unrankedTeamRank)
}

func compareStartTimes(a, b matchup) int {
	return cmp.Or(a.game.StartAt.Compare(b.game.StartAt), cmp.Compare(a.game.ID, b.game.ID))
}

func subtractMatchups(matchups, excluded []matchup) []matchup {
	excludedIDs := sliceutil.Map(excluded, matchup.getID)
	return slices.DeleteFunc(slices.Clone(matchups), func(m matchup) bool { return slices.Contains(excludedIDs, m.getID()) })
}
