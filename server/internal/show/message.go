package show

import (
	"context"
	"fmt"
	"strconv"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/database"
	"redcrest/server/internal/moderatorlog"
	"redcrest/server/internal/pagination"
	"redcrest/server/internal/problem"
	"redcrest/server/internal/profile"
	"redcrest/server/internal/sharedpage"
	"redcrest/server/internal/show/relay"
	"redcrest/server/internal/sliceutil"
)

const maxRemovedIDCount = 200

// Message is a row of chat_messages. AuthorID is nil once the author's account is deleted.
type Message struct {
	ID             uuid.UUID
	ShowID         uuid.UUID
	Sequence       int
	AuthorID       *uuid.UUID
	Text           string
	IdempotencyKey string
	Removed        bool
	CreatedAt      time.Time
}

// TableName implements GORM's Tabler.
func (Message) TableName() string { return "chat_messages" }

func (m Message) toAPI(author *apitypes.UserSummary) apitypes.ChatMessage {
	return apitypes.ChatMessage{ID: m.ID, Sequence: m.Sequence, Author: author, Text: m.Text, IdempotencyKey: m.IdempotencyKey, CreatedAt: m.CreatedAt}
}

// FindMessages returns the messages with the given IDs, removed ones included. It skips unknown IDs.
func FindMessages(db *gorm.DB, messageIDs []uuid.UUID) ([]Message, error) {
	var messages []Message
	if err := db.Where("id = ANY(?)", database.Array(messageIDs)).Find(&messages).Error; err != nil {
		return nil, fmt.Errorf("read %d chat messages: %w", len(messageIDs), err)
	}
	return messages, nil
}

// ListMessages returns a page of the messages that the viewer may see, newest first.
func (s *Service) ListMessages(ctx context.Context, viewerID, showID uuid.UUID, page pagination.Request) (apitypes.ChatMessagePage, error) {
	rows, err := selectMessagePage(s.db, uuid.Nil, showID, page)
	if err != nil {
		return apitypes.ChatMessagePage{}, err
	}
	return s.messagePages.GetPage(ctx, viewerID, sharedpage.Query[apitypes.ChatMessagePage]{
		Key:  []any{showID, page},
		Rows: s.db.Raw("(?) UNION ALL (?)", rows.Select(sharedpage.VersionColumns), selectRemovedMessages(s.db, showID).Select(sharedpage.VersionColumns)),
		Load: func(db *gorm.DB, viewerID uuid.UUID) (apitypes.ChatMessagePage, error) {
			return s.findMessagePage(db, viewerID, showID, page)
		},
	})
}

func (s *Service) findMessagePage(db *gorm.DB, viewerID, showID uuid.UUID, page pagination.Request) (apitypes.ChatMessagePage, error) {
	if _, err := readShow(db, showID); err != nil {
		return apitypes.ChatMessagePage{}, err
	}
	messages, nextCursor, err := readMessagePage(db, viewerID, showID, page)
	if err != nil {
		return apitypes.ChatMessagePage{}, err
	}
	removedIDs := []uuid.UUID{}
	if err := selectRemovedMessages(db, showID).Pluck("id", &removedIDs).Error; err != nil {
		return apitypes.ChatMessagePage{}, fmt.Errorf("list removed messages of show %s: %w", showID, err)
	}
	authors, err := s.loadUsers(db, sliceutil.Map(messages, func(message Message) *uuid.UUID { return message.AuthorID }))
	items := sliceutil.Map(messages, func(message Message) apitypes.ChatMessage { return message.toAPI(authors.Find(message.AuthorID)) })
	return apitypes.ChatMessagePage{Items: items, NextCursor: nextCursor, RemovedMessageIDs: removedIDs}, err
}

func selectRemovedMessages(db *gorm.DB, showID uuid.UUID) *gorm.DB {
	return db.Model(&Message{}).Where("show_id = ? AND removed", showID).Order("sequence DESC").Limit(maxRemovedIDCount)
}

// selectMessagePage uses a sequence as its cursor, so that a client can page from any message that it holds.
func selectMessagePage(db *gorm.DB, viewerID, showID uuid.UUID, page pagination.Request) (*gorm.DB, error) {
	query := db.Model(&Message{}).Where("show_id = ? AND NOT removed", showID).Where(profile.NotBlockedBy(viewerID, "author_id")).
		Order("sequence DESC").Limit(page.Size() + 1)
	if page.Cursor == nil {
		return query, nil
	}
	sequence, err := strconv.Atoi(*page.Cursor)
	if err != nil {
		return nil, problem.Invalid("invalid_request", "cursor %q is not a message sequence", *page.Cursor)
	}
	return query.Where("sequence < ?", sequence), nil
}

func readMessagePage(db *gorm.DB, viewerID, showID uuid.UUID, page pagination.Request) ([]Message, *string, error) {
	query, err := selectMessagePage(db, viewerID, showID, page)
	if err != nil {
		return nil, nil, err
	}
	var messages []Message
	if err := query.Find(&messages).Error; err != nil {
		return nil, nil, fmt.Errorf("list messages of show %s: %w", showID, err)
	}
	if len(messages) <= page.Size() {
		return messages, nil, nil
	}
	return messages[:page.Size()], new(strconv.Itoa(messages[page.Size()-1].Sequence)), nil
}

// RemoveMessage hides a message from every viewer at once, as the show's host or a moderator, and records the action.
// Repeating it changes nothing.
func (s *Service) RemoveMessage(ctx context.Context, viewer profile.Profile, messageID uuid.UUID) error {
	db := s.db.WithContext(ctx)
	message, err := database.TakeRow[Message](db.Where("id = ?", messageID), "chat message", messageID)
	if err != nil {
		return err
	}
	row, err := readShow(db, message.ShowID)
	if err != nil {
		return err
	}
	if err := row.requireManager(viewer); err != nil {
		return err
	}
	err = db.Transaction(func(tx *gorm.DB) error {
		update := tx.Model(&message).Where("NOT removed").Update("removed", true)
		if update.Error != nil || update.RowsAffected == 0 {
			return update.Error
		}
		return moderatorlog.RecordAction(tx, viewer.ID, moderatorlog.Action{
			Kind: "removeChatMessage", TargetID: messageID.String(), TargetUserID: message.AuthorID, Detail: row.Title,
		})
	})
	if err != nil {
		return fmt.Errorf("remove chat message %s: %w", messageID, err)
	}
	s.relay.Publish(ctx, relay.Event{Name: relay.EventRemoved, ShowID: row.ID, Payload: map[string]any{"messageId": messageID}})
	return nil
}
