package community

import (
	"context"
	"fmt"
	"slices"
	"strconv"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/database"
	"redcrest/server/internal/pagination"
	"redcrest/server/internal/problem"
	"redcrest/server/internal/profile"
	"redcrest/server/internal/sharedpage"
	"redcrest/server/internal/sliceutil"
	"redcrest/server/internal/textutil"
)

// formatCursor returns the cursor of the point just before the reply. Both paging directions take the same cursors.
func (r reply) formatCursor() string {
	return strconv.FormatInt(r.Sequence, 10)
}

// ListReplies returns the replies after the cursor or, with isBackward, before it. Every page is one index range scan.
func (s *Service) ListReplies(ctx context.Context, viewer profile.Profile, threadID uuid.UUID, page pagination.Request, isBackward bool) (apitypes.ReplyPage, error) {
	if _, err := getReadableThread(s.db.WithContext(ctx), viewer, threadID, s.clock.Now()); err != nil {
		return apitypes.ReplyPage{}, err
	}
	return s.getSharedReplyPage(ctx, viewer.ID, threadID, page, isBackward)
}

// getSharedReplyPage uses the thread's row version, which changes with any of its replies, and so also with a quoted one.
func (s *Service) getSharedReplyPage(ctx context.Context, viewerID, threadID uuid.UUID, page pagination.Request, isBackward bool) (apitypes.ReplyPage, error) {
	versions := selectVisibleReplies(s.db, uuid.Nil).Select("id, (SELECT xmin FROM threads WHERE id = ?) AS version", threadID)
	rows, err := filterReplyPage(versions, threadID, page, isBackward)
	if err != nil {
		return apitypes.ReplyPage{}, err
	}
	return s.replyPages.GetPage(ctx, viewerID, sharedpage.Query[apitypes.ReplyPage]{
		Key:        []any{threadID, page, isBackward},
		Rows:       rows,
		IsPersonal: hasReactedToRows(viewerID),
		Load: func(db *gorm.DB, viewerID uuid.UUID) (apitypes.ReplyPage, error) {
			return s.findReplyPage(db, viewerID, threadID, page, isBackward)
		},
	})
}

// filterReplyPage keeps the replies of a page and the first one beyond it. The result takes no further clauses.
func filterReplyPage(query *gorm.DB, threadID uuid.UUID, page pagination.Request, isBackward bool) (*gorm.DB, error) {
	condition, order := "sequence >= ?", "sequence"
	if isBackward {
		condition, order = "sequence < ?", "sequence DESC"
	}
	query = query.Where("thread_id = ?", threadID).Order(order)
	if page.Cursor != nil {
		sequence, err := strconv.ParseInt(*page.Cursor, 10, 64)
		if err != nil {
			return nil, problem.Invalid("invalid_request", "cursor %q is not a cursor of replies", *page.Cursor)
		}
		query = query.Where(condition, sequence)
	}
	// The limit is a parameter. With a literal, PostgreSQL's generic plan expects the average thread to fit on the page,
	// and sorts all replies of a long one instead of reading the index in order.
	return query.Session(&gorm.Session{NewDB: true}).Raw("? LIMIT ?", query, page.Size()+1), nil
}

func (s *Service) findReplyPage(db *gorm.DB, viewerID, threadID uuid.UUID, page pagination.Request, isBackward bool) (result apitypes.ReplyPage, err error) {
	query, err := filterReplyPage(selectVisibleReplies(db, viewerID), threadID, page, isBackward)
	if err != nil {
		return result, err
	}
	var rows []reply
	if err := query.Find(&rows).Error; err != nil {
		return result, fmt.Errorf("read replies of thread %s: %w", threadID, err)
	}

	hasMore := len(rows) > page.Size()
	replies := rows[:min(len(rows), page.Size())]
	if isBackward {
		slices.Reverse(replies)
		result.NextCursor = page.Cursor
		if hasMore {
			result.PreviousCursor = new(replies[0].formatCursor())
		}
	} else {
		result.PreviousCursor = page.Cursor
		if hasMore {
			result.NextCursor = new(rows[page.Size()].formatCursor())
		}
	}
	result.Items, err = s.buildReplyViews(db, viewerID, threadID, replies)
	return result, err
}

func (s *Service) buildReplyView(ctx context.Context, viewer profile.Profile, row reply) (apitypes.Reply, error) {
	views, err := s.buildReplyViews(s.db.WithContext(ctx), viewer.ID, row.ThreadID, []reply{row})
	if err != nil {
		return apitypes.Reply{}, err
	}
	return views[0], nil
}

// buildReplyViews reads each quote from the quoted reply, so a quote follows edits, removals and blocks.
func (s *Service) buildReplyViews(db *gorm.DB, viewerID, threadID uuid.UUID, replies []reply) ([]apitypes.Reply, error) {
	var quotedReplies []reply
	if quotedIDs := sliceutil.OmitNil(sliceutil.Map(replies, func(row reply) *uuid.UUID { return row.QuotedReplyID })...); len(quotedIDs) > 0 {
		err := selectVisibleReplies(db, viewerID).Where("id = ANY(?)", database.Array(quotedIDs)).Find(&quotedReplies).Error
		if err != nil {
			return nil, fmt.Errorf("read quoted replies of thread %s: %w", threadID, err)
		}
	}
	authorIDs := sliceutil.OmitNil(sliceutil.Map(slices.Concat(replies, quotedReplies), func(row reply) *uuid.UUID { return row.AuthorID })...)
	authors, err := profile.LoadSummaries(db, authorIDs, s.clock.Now())
	if err != nil {
		return nil, err
	}
	getID := func(row reply) uuid.UUID { return row.ID }
	reactions, err := loadReactionCounts(db, viewerID, sliceutil.Map(replies, getID))
	if err != nil {
		return nil, err
	}
	quotedByID := sliceutil.IndexBy(quotedReplies, getID)
	return sliceutil.Map(replies, func(row reply) apitypes.Reply {
		view := apitypes.Reply{
			ID:        row.ID,
			ThreadID:  row.ThreadID,
			Cursor:    row.formatCursor(),
			Author:    authors.Find(row.AuthorID),
			Body:      row.Body,
			Reactions: reactions.list(row.ID),
			CreatedAt: row.CreatedAt,
			EditedAt:  row.EditedAt,
		}
		if row.QuotedReplyID != nil {
			view.Quote = &apitypes.ReplyQuote{ReplyID: *row.QuotedReplyID}
			if quoted, isVisible := quotedByID[*row.QuotedReplyID]; isVisible {
				view.Quote.Author, view.Quote.Excerpt = authors.Find(quoted.AuthorID), new(textutil.BuildExcerpt(quoted.Body, maxExcerptLength))
			}
		}
		return view
	}), nil
}
