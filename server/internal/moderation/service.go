// Package moderation owns reports and their review, mutes, the list of blocked terms and the view of the action log.
package moderation

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"redcrest/server/internal/calendar"
	"redcrest/server/internal/fanphoto"
	"redcrest/server/internal/media"
	"redcrest/server/internal/profile"
	"redcrest/server/internal/ratelimit"
	"redcrest/server/internal/show"
	"redcrest/server/internal/sliceutil"
)

// Service takes reports from fans and serves the moderators' tools.
type Service struct {
	DB        *gorm.DB
	Clock     *calendar.Calendar
	Limiter   *ratelimit.Limiter
	Media     *media.Service
	FanPhotos *fanphoto.Service
	Shows     *show.Service
}

func (s *Service) loadUsers(db *gorm.DB, nullableIDs []*uuid.UUID) (profile.Summaries, error) {
	return profile.LoadSummaries(db, sliceutil.OmitNil(nullableIDs...), s.Clock.Now())
}
