// Package catchup tracks visits and summarizes what happened since the previous one.
package catchup

import (
	"cmp"
	"context"
	"fmt"
	"log/slog"
	"slices"
	"time"

	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/assistant/prompt"
	"redcrest/server/internal/calendar"
	"redcrest/server/internal/community"
	"redcrest/server/internal/news"
	"redcrest/server/internal/profile"
	"redcrest/server/internal/ratelimit"
	"redcrest/server/internal/recruiting"
	"redcrest/server/internal/show"
	"redcrest/server/internal/sliceutil"
)

const (
	// summaryTimeout leaves time to send headlines before the app's request times out.
	summaryTimeout = 12 * time.Second
	maxDetailBytes = 400
)

var summaryRule = ratelimit.Rule{Name: "catch-up-summary", Count: 6, Period: time.Hour}

// Service builds recaps.
type Service struct {
	DB      *gorm.DB
	Clock   *calendar.Calendar
	Limiter *ratelimit.Limiter
	Logger  *slog.Logger
	// Model is nil when none is configured.
	Model prompt.Model

	News       *news.Service
	Community  *community.Service
	Recruiting *recruiting.Service
	Shows      *show.Service
}

// BuildRecap returns the model's summary of the top events, or their headlines when there is no usable summary.
func (s *Service) BuildRecap(ctx context.Context, viewer profile.Profile) (apitypes.CatchUp, error) {
	since, err := s.RecordActivity(ctx, viewer.ID)
	if err != nil {
		return apitypes.CatchUp{}, err
	}
	events, err := s.listTopEvents(ctx, viewer, since)
	if err != nil {
		return apitypes.CatchUp{}, err
	}
	if len(events) > 0 && s.Model != nil && s.Limiter.CountEvent(ctx, summaryRule, viewer.ID.String()) == nil {
		if bullets := s.summarizeEvents(ctx, events); len(bullets) > 0 {
			return apitypes.CatchUp{Since: since, IsSummarized: true, Bullets: bullets}, nil
		}
	}
	return apitypes.CatchUp{Since: since, Bullets: sliceutil.Map(events, func(e event) apitypes.CatchUpBullet { return e.buildBullet(e.headline) })}, nil
}

// summarizeEvents returns a bullet for each event that the model cites, in the order of events.
func (s *Service) summarizeEvents(ctx context.Context, events []event) []apitypes.CatchUpBullet {
	ctx, cancel := context.WithTimeout(ctx, summaryTimeout)
	defer cancel()

	// The order of events reveals the fan's favorite sports, so the model gets them alphabetically.
	sortedEvents := slices.SortedFunc(slices.Values(events), func(left, right event) int { return cmp.Compare(left.headline, right.headline) })
	getItemID := func(e event) string { return fmt.Sprintf("s%d", slices.Index(sortedEvents, e)+1) }
	items := sliceutil.Map(sortedEvents, func(e event) prompt.RecapItem {
		return prompt.RecapItem{ID: getItemID(e), Kind: string(e.kind), Headline: e.headline, Detail: prompt.TruncateText(e.detail, maxDetailBytes)}
	})
	textsByItemID, err := prompt.RequestRecap(ctx, s.Model, prompt.RecapInput{Items: items})
	if err != nil {
		s.Logger.WarnContext(ctx, "catch-up summary failed", "error", err)
		return nil
	}
	var bullets []apitypes.CatchUpBullet
	for _, e := range events {
		if text := textsByItemID[getItemID(e)]; text != "" {
			bullets = append(bullets, e.buildBullet(text))
		}
	}
	return bullets
}
