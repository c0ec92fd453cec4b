package community

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/notification"
	"redcrest/server/internal/profile"
	"redcrest/server/internal/textutil"
)

// enqueueReplyNotifications notifies the authors of the thread and of the quoted reply, if they can read the reply.
func enqueueReplyNotifications(tx *gorm.DB, author profile.Profile, parent thread, created reply, quotedAuthorID *uuid.UUID) error {
	var recipients []profile.Profile
	// A recipient who is being deleted waits for the thread that tx has locked, so waiting for them would deadlock.
	err := tx.Clauses(clause.Locking{Strength: "KEY SHARE", Options: clause.LockingOptionsSkipLocked}).
		Where("id IN (?, ?) AND id <> ?", parent.AuthorID, quotedAuthorID, author.ID).
		Where(profile.NotBlocking(author.ID, "profiles.id")).Find(&recipients).Error
	if err != nil {
		return fmt.Errorf("read recipients of reply %s: %w", created.ID, err)
	}
	body := textutil.BuildExcerpt(created.Body, maxExcerptLength)
	if parent.BoardPremium {
		// A subscription can lapse before delivery, so no premium text enters the outbox.
		body = fmt.Sprintf("Read it in the %s room.", parent.BoardName)
	}
	var notifications []notification.Notification
	for _, recipient := range recipients {
		canRead, err := canReadThread(tx, recipient, parent.ID, created.CreatedAt)
		if err != nil {
			return err
		}
		if canRead {
			notifications = append(notifications, notification.Notification{
				EventKey: "reply:" + created.ID.String(),
				UserID:   &recipient.ID,
				AuthorID: &author.ID,
				Topic:    apitypes.NotificationTopicReplies,
				Title:    *author.Handle + " replied to you",
				Body:     body,
				Path:     GetThreadPath(parent.ID) + "?cursor=" + created.formatCursor(),
			})
		}
	}
	return notification.Enqueue(tx, notifications...)
}
