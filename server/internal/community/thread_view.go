package community

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/database"
	"redcrest/server/internal/pagination"
	"redcrest/server/internal/profile"
	"redcrest/server/internal/sharedpage"
	"redcrest/server/internal/sliceutil"
	"redcrest/server/internal/sports"
	"redcrest/server/internal/textutil"
)

const maxExcerptLength = 160

func (s *Service) getThreadView(db *gorm.DB, viewer profile.Profile, threadID uuid.UUID) (apitypes.Thread, error) {
	found, err := getReadableThread(db, viewer, threadID, s.clock.Now())
	if err != nil {
		return apitypes.Thread{}, err
	}
	views, err := s.buildThreadViews(db, viewer.ID, []thread{found})
	if err != nil {
		return apitypes.Thread{}, err
	}
	return views[0], nil
}

// getSharedThreadPage is findThreadPage for a list that differs between viewers only by their blocks and reactions.
func (s *Service) getSharedThreadPage(ctx context.Context, viewerID uuid.UUID, listKey any, page pagination.Request,
	filterThreads func(query *gorm.DB, viewerID uuid.UUID) *gorm.DB,
) (apitypes.ThreadPage, error) {
	return s.threadPages.GetKeysetPage(ctx, viewerID, page, latestActivityFirst, sharedpage.Query[apitypes.ThreadPage]{
		Key:        listKey,
		Rows:       filterThreads(selectThreadVersions(s.db), uuid.Nil),
		IsPersonal: hasReactedToRows(viewerID),
		Load: func(db *gorm.DB, viewerID uuid.UUID) (apitypes.ThreadPage, error) {
			return s.findThreadPage(db, viewerID, filterThreads(selectThreads(db), viewerID), page)
		},
	})
}

// findThreadPage returns a page of the query's threads by latest activity, with excerpts for bodies.
func (s *Service) findThreadPage(db *gorm.DB, viewerID uuid.UUID, query *gorm.DB, page pagination.Request) (apitypes.ThreadPage, error) {
	threads, nextCursor, err := pagination.FindPage(query, page, latestActivityFirst, func(row thread) pagination.TimeKey {
		return pagination.TimeKey{Time: row.LastActivityAt, ID: row.ID}
	})
	if err != nil {
		return apitypes.ThreadPage{}, err
	}
	for index := range threads {
		threads[index].Body = textutil.BuildExcerpt(threads[index].Body, maxExcerptLength)
	}
	views, err := s.buildThreadViews(db, viewerID, threads)
	return apitypes.ThreadPage{Items: views, NextCursor: nextCursor}, err
}

// buildThreadViews converts threads that the viewer may read, in a constant number of queries.
func (s *Service) buildThreadViews(db *gorm.DB, viewerID uuid.UUID, threads []thread) ([]apitypes.Thread, error) {
	var threadIDs, listingThreadIDs, mediaIDs []uuid.UUID
	for _, row := range threads {
		threadIDs, mediaIDs = append(threadIDs, row.ID), append(mediaIDs, row.MediaIDs...)
		if row.BoardID == ticketBoardID {
			listingThreadIDs = append(listingThreadIDs, row.ID)
		}
	}
	now := s.clock.Now()
	authors, err := profile.LoadSummaries(db, sliceutil.OmitNil(sliceutil.Map(threads, func(row thread) *uuid.UUID { return row.AuthorID })...), now)
	if err != nil {
		return nil, err
	}
	reactions, err := loadReactionCounts(db, viewerID, threadIDs)
	if err != nil {
		return nil, err
	}
	attachments, err := s.media.LoadViews(db, mediaIDs)
	if err != nil {
		return nil, err
	}
	games, err := loadGameViews(db, sliceutil.OmitNil(sliceutil.Map(threads, func(row thread) *string { return row.GameID })...))
	if err != nil {
		return nil, err
	}
	listings, err := loadListingViews(db, listingThreadIDs, now)
	if err != nil {
		return nil, err
	}
	return sliceutil.Map(threads, func(row thread) apitypes.Thread {
		view := apitypes.Thread{
			ID:             row.ID,
			BoardID:        row.BoardID,
			BoardName:      row.BoardName,
			Kind:           row.BoardKind,
			Author:         authors.Find(row.AuthorID),
			Title:          row.Title,
			Body:           row.Body,
			Media:          attachments.List(row.MediaIDs),
			Reactions:      reactions.list(row.ID),
			ReplyCount:     row.ReplyCount,
			Hidden:         row.Hidden,
			Listing:        listings[row.ID],
			CreatedAt:      row.CreatedAt,
			EditedAt:       row.EditedAt,
			LastActivityAt: row.LastActivityAt,
		}
		if row.GameID != nil {
			view.Game = games[*row.GameID]
		}
		return view
	}), nil
}

func loadGameViews(db *gorm.DB, gameIDs []string) (map[string]*apitypes.Game, error) {
	views := make(map[string]*apitypes.Game, len(gameIDs))
	if len(gameIDs) == 0 {
		return views, nil
	}
	games, err := sports.FindGames(db.Where("games.id = ANY(?)", database.Array(gameIDs)))
	for _, game := range games {
		views[game.ID] = new(game.ToAPI())
	}
	return views, err
}
