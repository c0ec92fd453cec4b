package catchup

import (
	"context"
	"fmt"
	"slices"
	"time"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/community"
	"redcrest/server/internal/news"
	"redcrest/server/internal/pagination"
	"redcrest/server/internal/profile"
	"redcrest/server/internal/show"
	"redcrest/server/internal/sliceutil"
	"redcrest/server/internal/sports"
)

const (
	candidateCount  = 50
	maxGameDuration = 24 * time.Hour
)

var newsLabels = map[apitypes.InsiderItemKind]string{
	apitypes.InsiderItemKindPost:    "Insider",
	apitypes.InsiderItemKindArticle: "Article",
	apitypes.InsiderItemKindPodcast: "Podcast",
	apitypes.InsiderItemKindVideo:   "Video",
}

func (s *Service) listGames(ctx context.Context, _ profile.Profile, since time.Time) ([]event, error) {
	db := s.DB.WithContext(ctx)
	allSports, err := sports.ListSports(db)
	if err != nil {
		return nil, err
	}
	sportsByID := sliceutil.IndexBy(allSports, func(sport apitypes.Sport) string { return sport.ID })
	// An import finalizes old games too, which the bound on start_at leaves out.
	games, err := sports.FindGames(db.Scopes(sports.InvolvingUniversity).
		Where("start_at > ?", s.Clock.Now().Add(-maxWindow-maxGameDuration)).
		Where("finalized_at > ? OR (status = 'live' AND updated_at > ?)", since, since).
		Order("start_at DESC, id").Limit(candidateCount))
	return sliceutil.Map(games, func(game sports.Game) event { return buildGameEvent(game, sportsByID[game.SportID].Name) }), err
}

func buildGameEvent(game sports.Game, sportName string) event {
	opponent, ownScore, opponentScore := game.Away, game.HomeScore, game.AwayScore
	if game.Away.IsUniversity {
		opponent, ownScore, opponentScore = game.Home, game.AwayScore, game.HomeScore
	}
	label, aheadVerb, behindVerb, verb := "Final score", "beat", "lost to", "tied"
	if game.Status == apitypes.GameStatusLive {
		label, aheadVerb, behindVerb, verb = "Live now", "leads", "trails", "is tied with"
	}
	if ownScore > opponentScore {
		verb = aheadVerb
	} else if ownScore < opponentScore {
		verb = behindVerb
	}
	return event{
		kind: apitypes.CatchUpBulletKindGame, sourceLabel: label, path: game.GetPath(), sportID: game.SportID,
		headline: fmt.Sprintf("%s %s %s %d–%d", sportName, verb, opponent.Name, max(ownScore, opponentScore), min(ownScore, opponentScore)),
	}
}

func (s *Service) listNews(ctx context.Context, viewer profile.Profile, since time.Time) ([]event, error) {
	items, err := s.News.ListPublishedSince(ctx, viewer, since, candidateCount)
	return sliceutil.Map(items, func(item apitypes.InsiderItem) event {
		result := event{
			kind: apitypes.CatchUpBulletKindNews, sourceLabel: newsLabels[item.Kind], path: news.GetItemPath(item.ID), sportID: item.SportID,
			headline: item.Title, isLocked: item.Locked,
		}
		if item.Body != nil {
			result.detail = *item.Body
		}
		return result
	}), err
}

func (s *Service) listCommitments(ctx context.Context, viewer profile.Profile, since time.Time) ([]event, error) {
	prospects, err := s.Recruiting.ListCommitmentsSince(ctx, viewer, since, candidateCount)
	phrases := map[apitypes.ProspectStatus]string{apitypes.ProspectStatusCommitted: "is committed to", apitypes.ProspectStatusSigned: "has signed with"}
	return sliceutil.Map(prospects, func(prospect apitypes.Prospect) event {
		return event{
			kind: apitypes.CatchUpBulletKindRecruiting, sourceLabel: "Recruiting board", path: "recruiting", sportID: prospect.SportID,
			headline: fmt.Sprintf("%s (%s) %s the Cardinals", prospect.Name, prospect.Position, phrases[prospect.Status]),
		}
	}), err
}

func (s *Service) listThreads(ctx context.Context, viewer profile.Profile, since time.Time) ([]event, error) {
	threads, err := s.Community.ListActiveThreads(ctx, viewer, since, candidateCount)
	// The body of a thread is left out, because fans write about themselves in it.
	return sliceutil.Map(threads, func(thread community.ActiveThread) event {
		return event{
			kind: apitypes.CatchUpBulletKindThread, sourceLabel: thread.BoardName, path: community.GetThreadPath(thread.ID),
			headline: thread.Title, detail: fmt.Sprintf("A discussion among fans. New replies: %d.", thread.NewReplyCount),
		}
	}), err
}

func (s *Service) listShows(ctx context.Context, viewer profile.Profile, since time.Time) ([]event, error) {
	blockedIDs, err := profile.ListBlockedIDs(s.DB.WithContext(ctx), viewer.ID)
	if err != nil {
		return nil, err
	}
	listing, err := s.Shows.ListShows(ctx, pagination.Request{})
	var events []event
	for _, listed := range slices.Concat(listing.LiveShows, listing.Items) {
		if !listed.StartAt.After(since) || (listed.Host != nil && slices.Contains(blockedIDs, listed.Host.ID)) {
			continue
		}
		label := "Show replay"
		if listed.State == apitypes.ShowStateLive {
			label = "Live show"
		}
		events = append(events, event{
			kind: apitypes.CatchUpBulletKindShow, sourceLabel: label, path: show.GetShowPath(listed.ID),
			headline: listed.Title, detail: label,
		})
	}
	return events, err
}
