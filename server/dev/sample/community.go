package sample

import (
	"context"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/notification"
)

// sampleConversation is a period and the replies that are spread evenly over it.
type sampleConversation struct {
	startedAgo, lastReplyAgo time.Duration
	// replies has one "handle: text" per line. A leading ">" quotes the previous line.
	replies string
}

type sampleThread struct {
	boardID, author, title, body string
	photoNames                   []string
	hasClip                      bool
	conversation                 sampleConversation
}

// sampleReactionsStatement derives reactions from hashes of the text, so that every load gives the same counts.
const sampleReactionsStatement = `
	INSERT INTO reactions (thread_id, reply_id, emoji, user_id)
	SELECT thread_id, reply_id, emoji, profiles.id
	FROM (
		SELECT id AS thread_id, NULL::uuid AS reply_id, board_id, title AS text, 80 AS max_percent, 3 AS emoji_count
		FROM threads WHERE reply_count > 0
		UNION ALL
		SELECT NULL, replies.id, board_id, replies.body, 40, 1 + length(replies.body) % 3 / 2
		FROM replies JOIN threads ON threads.id = thread_id
	) AS posts,
	LATERAL (
		SELECT emoji FROM unnest(ARRAY['thumbsUp', 'fire', 'clap', CASE board_id WHEN 'trash-talk' THEN 'laugh' ELSE 'heart' END]) AS emoji
		ORDER BY emoji = 'laugh' DESC, hashtext(text || emoji) LIMIT emoji_count
	) AS emojis,
	profiles
	WHERE board_id <> 'ticket-exchange' AND abs(hashtext(handle || text || emoji) % 100) < 5 + abs(hashtext(emoji || text) % max_percent)`

func (s *season) loadCommunity(ctx context.Context) error {
	for _, thread := range slices.Concat(sampleFreeThreads, samplePremiumThreads) {
		if err := s.postSampleThread(ctx, thread); err != nil {
			return fmt.Errorf("post thread %q: %w", thread.title, err)
		}
	}
	if err := s.loadGameThreads(ctx); err != nil {
		return err
	}
	for _, listing := range sampleListings {
		if err := s.postSampleListing(ctx, listing); err != nil {
			return fmt.Errorf("post listing of %s for %s: %w", listing.seller, listing.input.GameID, err)
		}
	}
	if err := s.db.Exec(sampleReactionsStatement).Error; err != nil {
		return fmt.Errorf("add sample reactions: %w", err)
	}
	// The sample replies are history, so they must not be pushed when the server starts.
	return s.db.Delete(&notification.Notification{}, "topic = ?", apitypes.NotificationTopicReplies).Error
}

func (s *season) postSampleThread(ctx context.Context, thread sampleThread) error {
	s.setTime(s.now.Add(-thread.conversation.startedAgo))
	author, mediaIDs := s.users[thread.author], []uuid.UUID{}
	for _, photoName := range thread.photoNames {
		mediaID, err := s.uploadSamplePhoto(ctx, author, photoName)
		if err != nil {
			return err
		}
		mediaIDs = append(mediaIDs, mediaID)
	}
	if thread.hasClip {
		mediaID, err := s.uploadSampleClip(ctx, author)
		if err != nil {
			return err
		}
		mediaIDs = append(mediaIDs, mediaID)
	}
	input := apitypes.ThreadInput{Title: thread.title, Body: thread.body, MediaIDs: &mediaIDs}
	created, err := s.app.Community.CreateThread(ctx, author, thread.boardID, nil, input)
	if err != nil {
		return err
	}
	return s.postSampleReplies(ctx, created.ID, thread.conversation)
}

func (s *season) loadGameThreads(ctx context.Context) error {
	s.setTime(s.now.Add(-time.Hour))
	if err := s.app.Community.CreateGameThreads(ctx); err != nil {
		return err
	}
	for gameID, conversation := range sampleGameConversations {
		thread, err := s.app.Community.GetGameThread(ctx, s.users[fanHandle], gameID)
		if err != nil {
			return err
		}
		if err := s.postSampleReplies(ctx, *thread.ThreadID, conversation); err != nil {
			return fmt.Errorf("post thread of game %s: %w", gameID, err)
		}
	}
	return nil
}

func (s *season) postSampleReplies(ctx context.Context, threadID uuid.UUID, conversation sampleConversation) error {
	lines := strings.FieldsFunc(conversation.replies, func(character rune) bool { return character == '\n' })
	var previous apitypes.Reply
	for index, line := range lines {
		interval := (conversation.startedAgo - conversation.lastReplyAgo) / time.Duration(len(lines))
		s.setTime(s.now.Add(time.Duration(index+1)*interval - conversation.startedAgo))
		line, isQuoting := strings.CutPrefix(strings.TrimSpace(line), ">")
		handle, text, _ := strings.Cut(line, ": ")
		input := apitypes.ReplyInput{Body: text}
		if isQuoting {
			input.QuotedReplyID = new(previous.ID)
		}
		var err error
		if previous, err = s.app.Community.CreateReply(ctx, s.users[handle], threadID, nil, input); err != nil {
			return fmt.Errorf("post reply of %s: %w", handle, err)
		}
	}
	return nil
}
