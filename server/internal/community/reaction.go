package community

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/database"
	"redcrest/server/internal/profile"
)

// reaction has either a ThreadID or a ReplyID.
type reaction struct {
	ThreadID *uuid.UUID
	ReplyID  *uuid.UUID
	Emoji    apitypes.ReactionEmoji
	UserID   uuid.UUID
}

// AddReaction records the viewer's reaction to a post that they can read. Repeating it changes nothing.
func (s *Service) AddReaction(ctx context.Context, viewer profile.Profile, postID uuid.UUID, emoji apitypes.ReactionEmoji) error {
	db, now := s.db.WithContext(ctx), s.clock.Now()
	if err := viewer.RequireUnmuted(now); err != nil {
		return err
	}
	if err := s.limiter.CountEvent(ctx, reactionRateLimit, viewer.ID.String()); err != nil {
		return err
	}
	post, err := GetPost(db, postID)
	if err != nil {
		return err
	}
	canRead, err := CanReadPost(db, viewer, post, now)
	if err != nil {
		return err
	}
	if !canRead {
		return newPostNotFoundError(postID)
	}
	added := reaction{Emoji: emoji, UserID: viewer.ID}
	if post.Kind == PostKindReply {
		added.ReplyID = &postID
	} else {
		added.ThreadID = &postID
	}
	err = db.Clauses(database.IgnoreConflict).Create(&added).Error
	if errors.Is(err, gorm.ErrForeignKeyViolated) {
		return newPostNotFoundError(postID)
	}
	if err != nil {
		return fmt.Errorf("add reaction %s to post %s: %w", emoji, postID, err)
	}
	return nil
}

// DeleteReaction removes the viewer's reaction, if there is one.
func (s *Service) DeleteReaction(ctx context.Context, viewerID, postID uuid.UUID, emoji apitypes.ReactionEmoji) error {
	db := s.db.WithContext(ctx)
	deletion := db.Delete(&reaction{}, "target_id = ? AND emoji = ? AND user_id = ?", postID, emoji, viewerID)
	if deletion.Error != nil {
		return fmt.Errorf("delete reaction %s from post %s: %w", emoji, postID, deletion.Error)
	}
	if deletion.RowsAffected == 0 {
		return nil
	}
	// The viewer may now get the shared page, which must not count the reaction any more.
	return touchThread(db, postID)
}

// hasReactedToRows is the IsPersonal condition of a page that marks the viewer's own reactions.
func hasReactedToRows(viewerID uuid.UUID) clause.Expr {
	return gorm.Expr("EXISTS (SELECT FROM reactions WHERE user_id = ? AND target_id = ANY(row_ids))", viewerID)
}

// reactionCounts holds the reactions by post ID.
type reactionCounts map[uuid.UUID][]apitypes.ReactionCount

func (c reactionCounts) list(postID uuid.UUID) []apitypes.ReactionCount {
	return append([]apitypes.ReactionCount{}, c[postID]...)
}

func loadReactionCounts(db *gorm.DB, viewerID uuid.UUID, postIDs []uuid.UUID) (reactionCounts, error) {
	var rows []struct {
		apitypes.ReactionCount
		TargetID uuid.UUID
	}
	err := db.Table("reactions").Select("target_id, emoji, count(*), bool_or(user_id = ?) AS reacted", viewerID).
		Where("target_id = ANY(?)", database.Array(postIDs)).Group("target_id, emoji").Order("target_id, emoji").Find(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("count reactions of %d posts: %w", len(postIDs), err)
	}
	counts := reactionCounts{}
	for _, row := range rows {
		counts[row.TargetID] = append(counts[row.TargetID], row.ReactionCount)
	}
	return counts, nil
}
