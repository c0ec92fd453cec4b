package community

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"redcrest/server/internal/media"
)

const lockAuthorThreadsStatement = `
	SELECT FROM threads
	WHERE id IN (SELECT id FROM threads WHERE author_id = ? UNION SELECT thread_id FROM replies WHERE author_id = ?)
	ORDER BY id FOR NO KEY UPDATE`

const deleteAuthorRepliesStatement = `
	WITH deleted AS (DELETE FROM replies WHERE author_id = ? RETURNING thread_id, removed)
	UPDATE threads SET reply_count = reply_count - deleted_count
	FROM (SELECT thread_id, count(*) AS deleted_count FROM deleted WHERE NOT removed GROUP BY thread_id) AS counts
	WHERE threads.id = counts.thread_id`

// DeletePostsOf deletes the user's threads, listings and replies. Call it before deleting the profile.
func DeletePostsOf(tx *gorm.DB, userID uuid.UUID) error {
	if err := tx.Exec(lockAuthorThreadsStatement, userID, userID).Error; err != nil {
		return fmt.Errorf("lock threads with posts of user %s: %w", userID, err)
	}
	if err := tx.Exec(deleteAuthorRepliesStatement, userID).Error; err != nil {
		return fmt.Errorf("delete replies of user %s: %w", userID, err)
	}
	var threads []thread
	if err := tx.Clauses(clause.Returning{}).Where("author_id = ?", userID).Delete(&threads).Error; err != nil {
		return fmt.Errorf("delete threads of user %s: %w", userID, err)
	}
	var mediaIDs []uuid.UUID
	for _, deleted := range threads {
		mediaIDs = append(mediaIDs, deleted.MediaIDs...)
	}
	return media.Release(tx, mediaIDs)
}
