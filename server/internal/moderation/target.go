package moderation

import (
	"cmp"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/community"
	"redcrest/server/internal/database"
	"redcrest/server/internal/moderatorlog"
	"redcrest/server/internal/problem"
	"redcrest/server/internal/profile"
	"redcrest/server/internal/show"
	"redcrest/server/internal/sliceutil"
)

const galleryName = "Fan photos"

// target is content that has been neither deleted nor removed.
type target struct {
	id        uuid.UUID
	kind      apitypes.ReportTargetKind
	authorID  *uuid.UUID
	location  string
	title     string
	body      string
	mediaIDs  []uuid.UUID
	createdAt time.Time
	// post is set for a thread, listing or reply, and showID for a chat message.
	post   *community.Post
	showID *uuid.UUID
}

func (t target) isHidden() bool {
	return t.post != nil && t.post.Hidden
}

func (t target) isVisibleTo(db *gorm.DB, viewer profile.Profile, now time.Time) (bool, error) {
	if t.post != nil {
		return community.CanReadPost(db, viewer, *t.post, now)
	}
	if t.authorID == nil {
		return true, nil
	}
	isBlocked, err := profile.HasBlocked(db, viewer.ID, *t.authorID)
	return !isBlocked, err
}

func (t target) buildAction(kind string) moderatorlog.Action {
	return moderatorlog.Action{Kind: kind, TargetID: t.id.String(), TargetUserID: t.authorID, Detail: cmp.Or(t.title, t.location)}
}

// lockTarget serializes the reports and reviews of one target.
func lockTarget(tx *gorm.DB, targetID uuid.UUID) error {
	return database.LockKey(tx, "report-target:"+targetID.String())
}

func (s *Service) getTarget(db *gorm.DB, targetID uuid.UUID) (target, error) {
	targets, err := s.findTargets(db, []uuid.UUID{targetID})
	if err != nil {
		return target{}, err
	}
	if len(targets) == 0 {
		return target{}, newTargetNotFoundError(targetID)
	}
	if post := targets[0].post; post != nil && post.Kind == community.PostKindGameThread {
		return target{}, problem.Invalid("not_reportable", "thread %s is a game thread, which has no author", targetID)
	}
	return targets[0], nil
}

func (s *Service) findTargets(db *gorm.DB, targetIDs []uuid.UUID) ([]target, error) {
	posts, err := findPostTargets(db, targetIDs)
	if err != nil {
		return nil, err
	}
	messages, err := findMessageTargets(db, targetIDs)
	if err != nil {
		return nil, err
	}
	photos, err := s.FanPhotos.FindPhotos(db, targetIDs)
	return slices.Concat(posts, messages, sliceutil.Map(photos, buildPhotoTarget)), err
}

func findPostTargets(db *gorm.DB, targetIDs []uuid.UUID) ([]target, error) {
	posts, err := community.FindPosts(db, targetIDs)
	posts = slices.DeleteFunc(posts, func(post community.Post) bool { return post.Removed })
	return sliceutil.Map(posts, buildPostTarget), err
}

func buildPostTarget(post community.Post) target {
	built := target{
		id: post.ID, kind: apitypes.ReportTargetKind(post.Kind), authorID: post.AuthorID, location: post.BoardName,
		title: post.ThreadTitle, body: post.Body, mediaIDs: post.MediaIDs, createdAt: post.CreatedAt, post: &post,
	}
	if post.Kind == community.PostKindReply {
		built.location, built.title = post.ThreadTitle, ""
	}
	return built
}

func findMessageTargets(db *gorm.DB, targetIDs []uuid.UUID) ([]target, error) {
	messages, err := show.FindMessages(db, targetIDs)
	messages = slices.DeleteFunc(messages, func(message show.Message) bool { return message.Removed })
	if err != nil || len(messages) == 0 {
		return nil, err
	}
	showIDs := sliceutil.Map(messages, func(message show.Message) uuid.UUID { return message.ShowID })
	var shows []show.Show
	if err := db.Where("id = ANY(?)", database.Array(showIDs)).Find(&shows).Error; err != nil {
		return nil, fmt.Errorf("read shows of %d chat messages: %w", len(messages), err)
	}
	showsByID := sliceutil.IndexBy(shows, func(row show.Show) uuid.UUID { return row.ID })
	return sliceutil.Map(messages, func(message show.Message) target {
		return target{
			id: message.ID, kind: apitypes.ReportTargetKindChatMessage, authorID: message.AuthorID,
			location: showsByID[message.ShowID].Title, body: message.Text, createdAt: message.CreatedAt, showID: &message.ShowID,
		}
	}), nil
}

func buildPhotoTarget(photo apitypes.FanPhoto) target {
	return target{
		id: photo.ID, kind: apitypes.ReportTargetKindFanPhoto, authorID: &photo.Author.ID, location: galleryName,
		body: photo.Caption, mediaIDs: []uuid.UUID{photo.Media.ID}, createdAt: photo.CreatedAt,
	}
}

func newTargetNotFoundError(targetID uuid.UUID) error {
	return problem.NotFound("report target %s does not exist", targetID)
}
