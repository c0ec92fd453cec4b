// Package pickem is the weekly pick'em: fans pick the winners of up to ten games from the schedule.
package pickem

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/arcade/entry"
	"redcrest/server/internal/cache"
	"redcrest/server/internal/calendar"
	"redcrest/server/internal/database"
	"redcrest/server/internal/problem"
	"redcrest/server/internal/sliceutil"
	"redcrest/server/internal/sports"
)

// Service runs pick'em.
type Service struct {
	store  *entry.Store[gameReference, answer, pick]
	crowd  *entry.Tally[pick, pick]
	slates *cache.Cache[calendar.Date, []matchup]
}

// NewService returns a Service.
func NewService(deps entry.Dependencies) *Service {
	return &Service{
		store:  entry.NewStore[gameReference, answer, pick](deps, apitypes.ArcadeGameKindPickem),
		crowd:  entry.NewLockedTally[pick](deps),
		slates: cache.New[calendar.Date, []matchup](deps.CacheLifetime),
	}
}

// GetCurrentWeek returns this week's slate as the user may see it.
func (s *Service) GetCurrentWeek(ctx context.Context, userID uuid.UUID) (apitypes.PickemWeek, error) {
	return s.buildWeek(ctx, userID, s.store.Clock.Today().WeekStart())
}

// GetWeek returns the slate of a week that has begun.
func (s *Service) GetWeek(ctx context.Context, userID uuid.UUID, weekStartText string) (apitypes.PickemWeek, error) {
	weekStart, err := calendar.ParseDate(weekStartText)
	if err != nil || weekStart != weekStart.WeekStart() || weekStart > s.store.Clock.Today() {
		return apitypes.PickemWeek{}, problem.NotFound("weekStart %q is not a Monday on or before today", weekStartText)
	}
	return s.buildWeek(ctx, userID, weekStart)
}

// SavePick records or changes the user's pick.
func (s *Service) SavePick(ctx context.Context, userID uuid.UUID, matchupID, teamID string) (apitypes.PickemMove, error) {
	state, receipt, err := s.store.RecordMove(ctx, userID, matchupID, func(tx *gorm.DB, state *gameState) (entry.Outcome, error) {
		outcome := entry.ApplyPick(&state.Entry, pick{TeamID: teamID})
		if outcome.Effect == entry.Repeat {
			return outcome, nil
		}
		return outcome, s.validatePick(tx, matchupID, teamID)
	})
	return apitypes.PickemMove{Pick: buildPick(state.Game, state.Entry), Receipt: receipt}, err
}

// ListTileGameIDs implements overview.PickGame.
func (s *Service) ListTileGameIDs(ctx context.Context) ([]string, error) {
	matchups, err := s.slates.Get(ctx, s.store.Clock.Today().WeekStart(), s.loadSlate)
	return sliceutil.Map(matchups, matchup.getID), err
}

// BuildTile implements overview.PickGame.
func (s *Service) BuildTile(ctx context.Context, progress map[string]entry.Progress) (apitypes.ArcadeTile, error) {
	matchups, err := s.slates.Get(ctx, s.store.Clock.Today().WeekStart(), s.loadSlate)
	tile := apitypes.ArcadeTile{ID: string(apitypes.ArcadeGameKindPickem), Kind: apitypes.ArcadeGameKindPickem, State: apitypes.ArcadeTileStateDone}
	pickCount, now := 0, s.store.Clock.Now()
	for _, m := range matchups {
		if picked, isPicked := progress[m.getID()]; isPicked {
			pickCount++
			tile.CoinsEarned += picked.CoinsAwarded
		} else if m.isOpen(now) {
			tile.State = apitypes.ArcadeTileStatePlayable
		}
	}
	tile.Detail = fmt.Sprintf("%d of %d picked", pickCount, len(matchups))
	if tile.State == apitypes.ArcadeTileStateDone && pickCount == 0 {
		tile.State, tile.Detail = apitypes.ArcadeTileStateUnavailable, "No games to pick"
	}
	return tile, err
}

// validatePick reads the sports game in tx, because a cached one may not show that it has started.
func (s *Service) validatePick(tx *gorm.DB, matchupID, teamID string) (err error) {
	var m matchup
	if m.stored, err = s.store.GetGame(tx.Clauses(entry.ForPick), matchupID); err != nil {
		return err
	}
	gameID := m.stored.Payload.GameID
	if m.game, err = database.TakeRow[sports.Game](tx.Where("id = ?", gameID), "game", gameID); err != nil {
		return err
	}
	if !m.hasTeam(teamID) {
		return problem.Invalid("invalid_request", "team %q does not play in game %s", teamID, gameID)
	}
	if !m.isOpen(s.store.Clock.Now()) {
		return problem.Conflict("game_locked", "game %s has started or is no longer scheduled in the week of matchup %s", gameID, matchupID)
	}
	return nil
}

// readSlateWithPicks returns the read-only slate and the user's picks by matchup ID.
func (s *Service) readSlateWithPicks(ctx context.Context, userID uuid.UUID, weekStart calendar.Date) ([]matchup, map[string]entry.Entry[pick], error) {
	matchups, err := s.slates.Get(ctx, weekStart, s.loadSlate)
	if err != nil {
		return nil, nil, err
	}
	picks, err := s.store.FindPicks(s.store.DB.WithContext(ctx), userID, sliceutil.Map(matchups, matchup.getID))
	now := s.store.Clock.Now()
	for _, m := range matchups {
		// The user is asked again when the schedule has replaced the picked team.
		if m.isOpen(now) && !m.hasTeam(picks[m.getID()].Response.TeamID) {
			delete(picks, m.getID())
		}
	}
	return matchups, picks, err
}
