// Package news owns insider posts, articles, podcasts and videos.
package news

import (
	"reflect"
	"regexp"
	"strings"
	"time"

	"github.com/google/uuid"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/problem"
	"redcrest/server/internal/profile"
	"redcrest/server/internal/textutil"
)

const (
	maxExcerptLength = 280
	wordsPerMinute   = 200
)

var lineMarkerPattern = regexp.MustCompile(`(?m)^\s*(##|>|-) +`)

// insiderItem is a row of insider_items.
type insiderItem struct {
	ID             uuid.UUID
	AuthorID       *uuid.UUID
	Kind           apitypes.InsiderItemKind
	Title          string
	Body           string
	Excerpt        string
	WordCount      int
	SportID        string
	Tag            string
	Premium        bool
	CoverScene     apitypes.CoverScene
	CoverMediaID   *uuid.UUID
	MediaURL       *string
	DurationSec    *int
	IdempotencyKey *string
	Published      bool
	PublishedAt    time.Time
	EditedAt       *time.Time
	// UnpublishedByModerator keeps the author from republishing.
	UnpublishedByModerator bool
}

// GetItemPath returns the deep link of an item.
func GetItemPath(itemID uuid.UUID) string {
	return "news/" + itemID.String()
}

// applyInput replaces the item's content. The kind and cover scene keep their values when input omits them.
func (i *insiderItem) applyInput(input apitypes.InsiderItemInput) error {
	if input.Kind != nil {
		i.Kind = *input.Kind
	}
	if input.CoverScene != nil {
		i.CoverScene = *input.CoverScene
	}
	isPlayable := i.Kind == apitypes.InsiderItemKindPodcast || i.Kind == apitypes.InsiderItemKindVideo
	if isPlayable && input.MediaURL == nil {
		return problem.Invalid("invalid_request", "kind %s requires mediaUrl", i.Kind)
	}
	if !isPlayable && (input.MediaURL != nil || input.DurationSec != nil) {
		return problem.Invalid("invalid_request", "kind %s takes no mediaUrl or durationSec", i.Kind)
	}
	plainText := lineMarkerPattern.ReplaceAllString(input.Body, "")
	i.Title, i.Body = input.Title, input.Body
	i.Excerpt, i.WordCount = textutil.BuildExcerpt(plainText, maxExcerptLength), len(strings.Fields(plainText))
	i.SportID, i.Tag, i.Premium = input.SportID, input.Tag, input.Premium
	i.CoverMediaID, i.MediaURL, i.DurationSec = input.CoverMediaID, input.MediaURL, input.DurationSec
	return nil
}

func (i *insiderItem) matchesInput(input apitypes.InsiderItemInput) bool {
	repeated := *i
	return repeated.applyInput(input) == nil && reflect.DeepEqual(&repeated, i)
}

func (i *insiderItem) isAuthor(user profile.Profile) bool {
	return i.AuthorID != nil && *i.AuthorID == user.ID
}

func (i *insiderItem) isManagedBy(user profile.Profile) bool {
	return i.isAuthor(user) || user.Role == apitypes.RoleModerator
}

// toAPI returns the unlocked list form, without the author and the cover photo.
func (i *insiderItem) toAPI() apitypes.InsiderItem {
	item := apitypes.InsiderItem{
		ID:          i.ID,
		Kind:        i.Kind,
		Title:       i.Title,
		SportID:     i.SportID,
		Tag:         i.Tag,
		Premium:     i.Premium,
		Published:   i.Published,
		PublishedAt: i.PublishedAt,
		CoverScene:  i.CoverScene,
		Body:        &i.Excerpt,
		MediaURL:    i.MediaURL,
		DurationSec: i.DurationSec,
		EditedAt:    i.EditedAt,
	}
	if i.Kind == apitypes.InsiderItemKindArticle {
		item.ReadingMinutes = new((i.WordCount + wordsPerMinute - 1) / wordsPerMinute)
	}
	return item
}

// buildTeaser copies the public fields, so that a field that is added later is withheld by default.
func buildTeaser(item apitypes.InsiderItem) apitypes.InsiderItem {
	return apitypes.InsiderItem{
		ID: item.ID, Kind: item.Kind, Title: item.Title, Author: item.Author, SportID: item.SportID, Tag: item.Tag,
		Published: item.Published, PublishedAt: item.PublishedAt, CoverScene: item.CoverScene,
		Premium: true, Locked: true,
	}
}
