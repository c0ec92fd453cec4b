package catchup

import (
	"context"
	"slices"
	"time"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/profile"
)

// event is something that happened in the window, as the viewer may read it.
type event struct {
	kind        apitypes.CatchUpBulletKind
	headline    string
	detail      string
	sourceLabel string
	path        string
	// sportID is empty for threads and shows.
	sportID  string
	isLocked bool
}

func (e event) buildBullet(text string) apitypes.CatchUpBullet {
	bullet := apitypes.CatchUpBullet{Kind: e.kind, Text: text, SourceLabel: e.sourceLabel, Path: e.path, Locked: e.isLocked}
	if e.sportID != "" {
		bullet.SportID = &e.sportID
	}
	return bullet
}

// listTopEvents limits each kind, so that a busy one cannot crowd out the others.
func (s *Service) listTopEvents(ctx context.Context, viewer profile.Profile, since time.Time) ([]event, error) {
	sources := []struct {
		listEvents func(context.Context, profile.Profile, time.Time) ([]event, error)
		maxCount   int
	}{{s.listGames, 3}, {s.listNews, 3}, {s.listCommitments, 1}, {s.listThreads, 1}, {s.listShows, 1}}

	var topEvents []event
	for _, source := range sources {
		events, err := source.listEvents(ctx, viewer, since)
		if err != nil {
			return nil, err
		}
		topEvents = append(topEvents, orderFavoritesFirst(events, viewer)[:min(len(events), source.maxCount)]...)
	}
	return orderFavoritesFirst(topEvents, viewer), nil
}

func orderFavoritesFirst(events []event, viewer profile.Profile) []event {
	var favorites, others []event
	for _, e := range events {
		if slices.Contains(viewer.FavoriteSportIDs, e.sportID) {
			favorites = append(favorites, e)
		} else {
			others = append(others, e)
		}
	}
	return append(favorites, others...)
}
