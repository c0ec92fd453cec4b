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
	counts := Counts[Choice]{ByChoice: map[Choice]int{}}
	var groups []struct {
		Response []byte
		Count    int
	}
	err := t.db.WithContext(ctx).Raw("SELECT response, count(*) FROM arcade_entries WHERE game_id = ? GROUP BY response", gameID).
		Scan(&groups).Error
	if err != nil {
		return counts, fmt.Errorf("count responses of game %s: %w", gameID, err)
	}
	for _, group := range groups {
		var response Response
		if err := json.Unmarshal(group.Response, &response); err != nil {
			return counts, fmt.Errorf("decode response of game %s: %w", gameID, err)
		}
		counts.EntryCount += group.Count
		for _, choice := range t.listChoices(response) {
			counts.ByChoice[choice] += group.Count
		}
	}
	return counts, nil
}

// ComputePercent returns part as a rounded percentage of total, or 0 when total is 0.
func ComputePercent(part, total int) int {
	if total == 0 {
		return 0
	}
	return int(math.Round(100 * float64(part) / float64(total)))
}
