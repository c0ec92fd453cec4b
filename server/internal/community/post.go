package community

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"redcrest/server/internal/database"
	"redcrest/server/internal/media"
	"redcrest/server/internal/problem"
	"redcrest/server/internal/profile"
)

// PostKind says what a post's ID refers to.
type PostKind string

// The kinds of post.
const (
	PostKindThread  PostKind = "thread"
	PostKindListing PostKind = "listing"
	PostKindReply   PostKind = "reply"
	// PostKindGameThread has no author, and cannot be reported, hidden or removed.
	PostKindGameThread PostKind = "gameThread"
)

// Post is a thread or a reply, whoever may read it. Check CanReadPost before showing it to a fan.
type Post struct {
	ID   uuid.UUID
	Kind PostKind
	// AuthorID is nil for a deleted user and for a game thread.
	AuthorID *uuid.UUID
	// ThreadID equals ID unless the post is a reply.
	ThreadID    uuid.UUID
	ThreadTitle string
	BoardName   string
	// Body of a listing starts with its section and face-value note.
	Body      string
	MediaIDs  []uuid.UUID `gorm:"column:media_ids;serializer:json"`
	Hidden    bool
	Removed   bool
	CreatedAt time.Time
}

const postsQuery = `
	SELECT threads.id,
		CASE boards.kind WHEN 'games' THEN 'gameThread' WHEN 'tickets' THEN 'listing' ELSE 'thread' END AS kind,
		author_id, threads.id AS thread_id, title AS thread_title, boards.name AS board_name,
		concat_ws(E'\n', section, face_value_note, nullif(body, '')) AS body, media_ids, hidden, removed, created_at
	FROM threads JOIN boards ON boards.id = board_id LEFT JOIN ticket_listings ON thread_id = threads.id
	WHERE threads.id = ANY(?)
	UNION ALL
	SELECT replies.id, 'reply', replies.author_id, thread_id, title, boards.name,
		replies.body, '[]', false, replies.removed, replies.created_at
	FROM replies JOIN threads ON threads.id = thread_id JOIN boards ON boards.id = board_id
	WHERE replies.id = ANY(?)`

// FindPosts reads the posts in one query. A post that its author deleted is absent from the result.
func FindPosts(db *gorm.DB, postIDs []uuid.UUID) ([]Post, error) {
	var posts []Post
	if err := db.Raw(postsQuery, database.Array(postIDs), database.Array(postIDs)).Find(&posts).Error; err != nil {
		return nil, fmt.Errorf("read %d posts: %w", len(postIDs), err)
	}
	return posts, nil
}

// GetPost returns the thread or reply with the ID, or a 404 problem.
func GetPost(db *gorm.DB, postID uuid.UUID) (Post, error) {
	posts, err := FindPosts(db, []uuid.UUID{postID})
	if err != nil {
		return Post{}, err
	}
	if len(posts) == 0 {
		return Post{}, newPostNotFoundError(postID)
	}
	return posts[0], nil
}

// CanReadPost reports whether a direct link would show the post to the viewer.
func CanReadPost(db *gorm.DB, viewer profile.Profile, post Post, now time.Time) (bool, error) {
	if post.Kind == PostKindReply {
		if visible, err := findRow[reply](selectVisibleReplies(db, viewer.ID).Where("id = ?", post.ID)); visible == nil {
			return false, err
		}
	}
	return canReadThread(db, viewer, post.ThreadID, now)
}

// HidePost hides a thread or a listing from everyone but moderators. It leaves any other kind of post as it is.
func HidePost(tx *gorm.DB, post Post) error {
	return updateModeratedThread(tx, post, map[string]any{"hidden": true})
}

// UnhidePost undoes HidePost.
func UnhidePost(tx *gorm.DB, post Post) error {
	return updateModeratedThread(tx, post, map[string]any{"hidden": false})
}

// RemovePost takes the post away from everyone. Its attachments are deleted, so that their signed URLs stop working.
func RemovePost(tx *gorm.DB, post Post) error {
	if post.Kind == PostKindReply {
		return markReplyRemoved(tx, reply{ID: post.ID, ThreadID: post.ThreadID})
	}
	// The author may have changed the attachments since post was read.
	current, err := lockThread(tx, post.ID)
	if err != nil {
		return err
	}
	if err := media.Release(tx, current.MediaIDs); err != nil {
		return err
	}
	return updateModeratedThread(tx, post, map[string]any{"removed": true, "media_ids": "[]"})
}

func updateModeratedThread(tx *gorm.DB, post Post, columns map[string]any) error {
	if err := tx.Table("threads").Where("id = ? AND board_id <> ?", post.ID, gameBoardID).Updates(columns).Error; err != nil {
		return fmt.Errorf("set %v on thread %s: %w", columns, post.ID, err)
	}
	return nil
}

func newPostNotFoundError(postID uuid.UUID) error {
	return problem.NotFound("post %s does not exist", postID)
}
