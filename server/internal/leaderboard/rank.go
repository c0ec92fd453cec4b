package leaderboard

import (
	"bytes"
	"cmp"
	"context"
	"database/sql"
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"redcrest/server/internal/apitypes"
)

// spareRowCount leaves room in a snapshot for the fans who join between counting its rows and reading them.
const spareRowCount = 1000

// position is a total in the compact form that a snapshot holds.
type position struct {
	userID          uuid.UUID
	coins           int
	reachedAtMicros int64
}

// snapshot holds a whole leaderboard, because counting the rows above a fan in SQL is too slow per request.
type snapshot struct {
	byRank []position
	// rankIndexesByUserID holds indexes into byRank, sorted by user ID.
	rankIndexesByUserID []int32
}

// GetOwnEntry ranks the user's current total among a snapshot of everyone else's.
func (s *Service) GetOwnEntry(ctx context.Context, userID uuid.UUID, period apitypes.LeaderboardPeriod) (apitypes.OwnLeaderboardEntry, error) {
	windowID := getPeriodWindow(period, s.clock.Today()).id
	own := total{UserID: userID}
	err := s.db.WithContext(ctx).Raw("SELECT coins, reached_at FROM leaderboard_totals WHERE user_id = ? AND window_id = ?", userID, windowID).
		Row().Scan(&own.Coins, &own.ReachedAt)
	if err != nil && !errors.Is(err, sql.ErrNoRows) {
		return apitypes.OwnLeaderboardEntry{}, fmt.Errorf("read total of user %s in %s: %w", userID, windowID, err)
	}
	if own.Coins <= 0 {
		return apitypes.OwnLeaderboardEntry{}, nil
	}
	standings, err := s.snapshots.Get(ctx, windowID, s.loadSnapshot)
	if err != nil {
		return apitypes.OwnLeaderboardEntry{}, fmt.Errorf("load snapshot of %s: %w", windowID, err)
	}
	return standings.rankPosition(own.toPosition()), nil
}

func (s snapshot) rankPosition(own position) apitypes.OwnLeaderboardEntry {
	aboveCount, _ := slices.BinarySearchFunc(s.byRank, own, comparePositions)
	nextIndex := aboveCount - 1
	// After a negative correction, the user's own stale row lies above the current one.
	if staleIndex, found := s.findRankIndex(own.userID); found && staleIndex < aboveCount {
		aboveCount--
		if staleIndex == nextIndex {
			nextIndex--
		}
	}
	entry := apitypes.OwnLeaderboardEntry{Rank: new(aboveCount + 1), Coins: own.coins}
	if nextIndex >= 0 {
		entry.CoinsToPass = new(s.byRank[nextIndex].coins - own.coins + 1)
	}
	return entry
}

func (s snapshot) findRankIndex(userID uuid.UUID) (int, bool) {
	index, found := slices.BinarySearchFunc(s.rankIndexesByUserID, userID, s.compareUserID)
	if !found {
		return 0, false
	}
	return int(s.rankIndexesByUserID[index]), true
}

func (s snapshot) compareUserID(rankIndex int32, userID uuid.UUID) int {
	return bytes.Compare(s.byRank[rankIndex].userID[:], userID[:])
}

func (s *Service) loadSnapshot(ctx context.Context, windowID string) (snapshot, error) {
	db := s.db.WithContext(ctx)
	// Growing the slices row by row would allocate five times their final size.
	var expectedCount int64
	if err := selectRankedTotals(db, windowID).Count(&expectedCount).Error; err != nil {
		return snapshot{}, err
	}
	rows, err := selectRankedTotals(db, windowID).Select("user_id", "coins", "reached_at").Rows()
	if err != nil {
		return snapshot{}, err
	}
	defer rows.Close()

	capacity := expectedCount + spareRowCount
	loaded := snapshot{byRank: make([]position, 0, capacity), rankIndexesByUserID: make([]int32, 0, capacity)}
	var row total
	for rankIndex := int32(0); rows.Next(); rankIndex++ {
		if err := rows.Scan(&row.UserID, &row.Coins, &row.ReachedAt); err != nil {
			return snapshot{}, err
		}
		loaded.byRank = append(loaded.byRank, row.toPosition())
		loaded.rankIndexesByUserID = append(loaded.rankIndexesByUserID, rankIndex)
	}
	slices.SortFunc(loaded.byRank, comparePositions)
	slices.SortFunc(loaded.rankIndexesByUserID, func(first, second int32) int {
		return loaded.compareUserID(first, loaded.byRank[second].userID)
	})
	return loaded, rows.Err()
}

func (t total) toPosition() position {
	return position{userID: t.UserID, coins: t.Coins, reachedAtMicros: t.ReachedAt.UnixMicro()}
}

func comparePositions(first, second position) int {
	if order := cmp.Or(cmp.Compare(second.coins, first.coins), cmp.Compare(first.reachedAtMicros, second.reachedAtMicros)); order != 0 {
		return order
	}
	return bytes.Compare(first.userID[:], second.userID[:])
}
