package show

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/database"
	"redcrest/server/internal/problem"
	"redcrest/server/internal/profile"
	"redcrest/server/internal/ratelimit"
	"redcrest/server/internal/show/relay"
	"redcrest/server/internal/textfilter"
)

var (
	joinRule    = ratelimit.Rule{Name: "chat-join", Count: 60, Period: time.Minute}
	messageRule = ratelimit.Rule{Name: "chat-message", Count: 10, Period: 30 * time.Second}
)

// AuthorizeJoin returns the ID of the show whose chat channel the user asks to join.
func (s *Service) AuthorizeJoin(ctx context.Context, userID uuid.UUID, chatChannelID string) (uuid.UUID, error) {
	showID, err := uuid.Parse(chatChannelID)
	if err != nil {
		return uuid.Nil, problem.NotFound("chat channel %q does not exist", chatChannelID)
	}
	if _, err := s.authorizeEvent(ctx, joinRule, userID); err != nil {
		return uuid.Nil, err
	}
	row, err := readShow(s.db.WithContext(ctx), showID)
	return row.ID, err
}

// SendMessage stores a message and broadcasts it to the viewers who have not blocked its author.
// A repeated idempotency key returns the stored message, even after a mute or the show's end.
func (s *Service) SendMessage(ctx context.Context, authorID, showID uuid.UUID, input apitypes.ChatMessageInput) (apitypes.ChatMessage, error) {
	author, err := s.authorizeEvent(ctx, messageRule, authorID)
	if err != nil {
		return apitypes.ChatMessage{}, err
	}
	blockerIDs, err := profile.ListBlockerIDs(s.db.WithContext(ctx), authorID)
	if err != nil {
		return apitypes.ChatMessage{}, err
	}
	submitted := Message{ID: database.NewID(), ShowID: showID, AuthorID: &authorID, Text: input.Text, IdempotencyKey: input.IdempotencyKey}
	stored, err := database.RunTransaction(ctx, s.db, func(tx *gorm.DB) (Message, error) { return s.storeMessage(tx, author, submitted) })
	if err != nil {
		return apitypes.ChatMessage{}, fmt.Errorf("store message in show %s: %w", showID, err)
	}
	result := stored.toAPI(new(author.ToSummary(s.clock.Now())))
	if stored.ID == submitted.ID {
		s.relay.Publish(ctx, relay.Event{Name: relay.EventMessage, ShowID: showID, ExcludedUserIDs: blockerIDs, Payload: result})
	}
	return result, nil
}

// authorizeEvent reads the profile for each event, so that a mute or a deletion applies to an open socket.
func (s *Service) authorizeEvent(ctx context.Context, rule ratelimit.Rule, userID uuid.UUID) (profile.Profile, error) {
	if err := s.limiter.CountEvent(ctx, rule, userID.String()); err != nil {
		return profile.Profile{}, err
	}
	return profile.GetSignedIn(s.db.WithContext(ctx), userID)
}

func (s *Service) storeMessage(tx *gorm.DB, author profile.Profile, message Message) (Message, error) {
	// The lock makes messages commit in sequence order, and serializes them with EndShow.
	row, err := readShow(tx.Clauses(database.ForUpdate), message.ShowID)
	if err != nil {
		return message, err
	}
	var previous Message
	lookup := tx.Where("author_id = ? AND show_id = ? AND idempotency_key = ?", author.ID, row.ID, message.IdempotencyKey).Find(&previous)
	if lookup.Error != nil || lookup.RowsAffected > 0 {
		return previous, lookup.Error
	}
	if err := row.requireLive(); err != nil {
		return message, err
	}
	if err := author.RequireUnmuted(s.clock.Now()); err != nil {
		return message, err
	}
	if err := textfilter.CheckText(tx, message.Text); err != nil {
		return message, err
	}
	err = tx.Model(&Message{}).Where("show_id = ?", row.ID).Select("coalesce(max(sequence), 0) + 1").Scan(&message.Sequence).Error
	if err != nil {
		return message, err
	}
	err = tx.Create(&message).Error
	return message, err
}
