package entry

import (
	"context"
	"encoding/json"
	"fmt"
	"math"

	"gorm.io/gorm"

	"redcrest/server/internal/cache"
)

// Below this many entries, a cached count would visibly omit the fan's own choice.
const minCachedEntryCount = 1000

// Counts is how the fans in one game chose. It is read-only.
type Counts[Choice comparable] struct {
	EntryCount int
	ByChoice   map[Choice]int
}

// Tally counts the choices in a kind's responses.
type Tally[Response any, Choice comparable] struct {
	db          *gorm.DB
	listChoices func(Response) []Choice
	counts      *cache.Cache[string, Counts[Choice]]
}

// NewTally returns a tally of the choices that listChoices finds in each response.
func NewTally[Response any, Choice comparable](deps Dependencies, listChoices func(Response) []Choice) *Tally[Response, Choice] {
	counts := cache.NewRefreshing[string, Counts[Choice]](deps.CacheLifetime)
	return &Tally[Response, Choice]{db: deps.DB, listChoices: listChoices, counts: counts}
}

// GetRecentCounts returns counts that are up to a few seconds old.
func (t *Tally[Response, Choice]) GetRecentCounts(ctx context.Context, gameID string) (Counts[Choice], error) {
	return t.counts.Get(ctx, gameID, t.loadCounts)
}

// GetRecentCountsByGame is GetRecentCounts for several games, in at most one query.
func (t *Tally[Response, Choice]) GetRecentCountsByGame(ctx context.Context, gameIDs []string) (map[string]Counts[Choice], error) {
	return t.counts.GetAll(ctx, gameIDs, t.loadCountsByGame)
}

// GetCounts is GetRecentCounts, except that small counts are exact.
func (t *Tally[Response, Choice]) GetCounts(ctx context.Context, gameID string) (Counts[Choice], error) {
	counts, err := t.GetRecentCounts(ctx, gameID)
	if err != nil || counts.EntryCount >= minCachedEntryCount {
		return counts, err
	}
	counts, err = t.loadCounts(ctx, gameID)
	if err == nil {
		t.counts.Set(gameID, counts)
	}
	return counts, err
}

func (t *Tally[Response, Choice]) loadCounts(ctx context.Context, gameID string) (Counts[Choice], error) {
	countsByGameID, err := t.loadCountsByGame(ctx, []string{gameID})
	return countsByGameID[gameID], err
}

func (t *Tally[Response, Choice]) loadCountsByGame(ctx context.Context, gameIDs []string) (map[string]Counts[Choice], error) {
	var groups []struct {
		GameID   string
		Response []byte
		Count    int
	}
	err := t.db.WithContext(ctx).Raw("SELECT game_id, response, count(*) FROM arcade_entries WHERE game_id IN ? GROUP BY game_id, response", gameIDs).
		Scan(&groups).Error
	if err != nil {
		return nil, fmt.Errorf("count responses of games %v: %w", gameIDs, err)
	}
	countsByGameID := make(map[string]Counts[Choice], len(gameIDs))
	for _, gameID := range gameIDs {
		countsByGameID[gameID] = Counts[Choice]{ByChoice: map[Choice]int{}}
	}
	for _, group := range groups {
		var response Response
		if err := json.Unmarshal(group.Response, &response); err != nil {
			return nil, fmt.Errorf("decode response of game %s: %w", group.GameID, err)
		}
		counts := countsByGameID[group.GameID]
		counts.EntryCount += group.Count
		for _, choice := range t.listChoices(response) {
			counts.ByChoice[choice] += group.Count
		}
		countsByGameID[group.GameID] = counts
	}
	return countsByGameID, nil
}

// ComputePercent returns part as a rounded percentage of total, or 0 when total is 0.
func ComputePercent(part, total int) int {
	if total == 0 {
		return 0
	}
	return int(math.Round(100 * float64(part) / float64(total)))
}
