// Package overview assembles the Arcade tab and the statistics screen.
package overview

import (
	"context"

	"github.com/google/uuid"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/arcade/entry"
	"redcrest/server/internal/leaderboard"
	"redcrest/server/internal/profile"
	"redcrest/server/internal/reward"
	"redcrest/server/internal/streak"
)

// Service reads across every kind of game.
type Service struct {
	entry.Dependencies
	tileSources []tileSource
}

// NewService returns a Service without games.
func NewService(deps entry.Dependencies) *Service {
	return &Service{Dependencies: deps}
}

// GetOverview returns the whole Arcade tab.
func (s *Service) GetOverview(ctx context.Context, user profile.Profile) (overview apitypes.ArcadeOverview, err error) {
	db, today := s.DB.WithContext(ctx), s.Clock.Today()
	overview = apitypes.ArcadeOverview{Coins: user.Coins, Streak: streak.DescribeStreak(user, today), ResetsAt: s.Clock.StartOf(today.AddDays(1))}
	if overview.Games, err = s.buildTiles(ctx, user.ID); err != nil {
		return overview, err
	}
	if overview.Announcements, err = entry.ListAnnouncements(db, user.ID); err != nil {
		return overview, err
	}
	if overview.RewardsInReachCount, err = reward.CountInReach(db, user); err != nil {
		return overview, err
	}
	ownEntry, err := s.Leaderboards.GetOwnEntry(ctx, user.ID, apitypes.LeaderboardPeriodWeekly)
	overview.WeeklyRank = ownEntry.Rank
	return overview, err
}

// GetStatistics returns the user's streak history and totals.
func (s *Service) GetStatistics(ctx context.Context, user profile.Profile) (statistics apitypes.ArcadeStatistics, err error) {
	db, today := s.DB.WithContext(ctx), s.Clock.Today()
	statistics = apitypes.ArcadeStatistics{Today: today, Streak: streak.DescribeStreak(user, today)}
	if statistics.PlayedDates, err = streak.ListPlayedDates(db, user.ID); err != nil {
		return statistics, err
	}
	if statistics.Games, err = entry.SumByKind(db, user.ID); err != nil {
		return statistics, err
	}
	statistics.BestWeeklyFinish, err = leaderboard.FindBestWeeklyFinish(db, user.ID)
	return statistics, err
}

// DismissAnnouncements records that the user has seen the settled coins of the games.
func (s *Service) DismissAnnouncements(ctx context.Context, userID uuid.UUID, gameIDs []string) error {
	return entry.DismissAnnouncements(s.DB.WithContext(ctx), userID, gameIDs)
}
