package sample

import (
	"context"
	"errors"
	"fmt"
	"os"
	"slices"
	"time"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/notification"
)

// sampleStory is one insider item. In its text, ${football QB 7} stands for that player's name.
type sampleStory struct {
	kind                 apitypes.InsiderItemKind
	age                  time.Duration
	author, sportID, tag string
	scene                apitypes.CoverScene
	isPremium            bool
	title, body          string
	// photoName names a sample photo, and fileName a file in assets/news.
	photoName, fileName string
	durationSec         int
}

func (s *season) loadNews(ctx context.Context) error {
	for _, story := range slices.Concat(sampleInsiderPosts, sampleArticles, sampleRecordings) {
		s.setTime(s.now.Add(-story.age))
		if err := s.publishStory(ctx, story); err != nil {
			return fmt.Errorf("publish %q: %w", story.title, err)
		}
	}
	// The stories are in the past, so their notifications must not be sent now.
	return s.db.Delete(&notification.Notification{}, "topic = ?", apitypes.NotificationTopicInsider).Error
}

func (s *season) publishStory(ctx context.Context, story sampleStory) error {
	author := s.users[story.author]
	body, err := s.expandPlayerNames(story.body)
	if err != nil {
		return err
	}
	input := apitypes.InsiderItemInput{
		Kind: &story.kind, Title: story.title, Body: body, SportID: story.sportID, Tag: story.tag,
		Premium: story.isPremium, CoverScene: &story.scene,
	}
	if story.fileName != "" {
		input.MediaURL, input.DurationSec = new("/dev/assets/news/"+story.fileName), &story.durationSec
	}
	if story.photoName != "" {
		photoID, err := s.uploadSamplePhoto(ctx, author, story.photoName)
		if err != nil {
			return err
		}
		input.CoverMediaID = &photoID
	}
	_, err = s.app.News.CreateItem(ctx, author, input, nil)
	return err
}

func (s *season) expandPlayerNames(text string) (string, error) {
	var failures []error
	expanded := os.Expand(text, func(key string) (name string) {
		row := s.db.Raw("SELECT name FROM players WHERE concat_ws(' ', sport_id, position, number) = ?", key).Row()
		if err := row.Scan(&name); err != nil {
			failures = append(failures, fmt.Errorf("read player %q: %w", key, err))
		}
		return name
	})
	return expanded, errors.Join(failures...)
}
