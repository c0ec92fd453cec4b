// Package moderation owns reports and their review, mutes, the list of blocked terms and the view of the action log.
package moderation

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/calendar"
	"redcrest/server/internal/fanphoto"
	"redcrest/server/internal/media"
	"redcrest/server/internal/profile"
	"redcrest/server/internal/ratelimit"
	"redcrest/server/internal/sharedpage"
	"redcrest/server/internal/show"
	"redcrest/server/internal/sliceutil"
)

// Dependencies is what a Service is built from.
type Dependencies struct {
	DB        *gorm.DB
	Clock     *calendar.Calendar
	Limiter   *ratelimit.Limiter
	Media     *media.Service
	FanPhotos *fanphoto.Service
	Shows     *show.Service
}

// Service takes reports from fans and serves the moderators' tools.
type Service struct {
	Dependencies
	queuePages  *sharedpage.Cache[apitypes.ReportedContentPage]
	actionPages *sharedpage.Cache[apitypes.ModeratorActionPage]
}

// NewService returns a Service.
func NewService(deps Dependencies, cacheLifetime time.Duration) *Service {
	return &Service{
		Dependencies: deps,
		queuePages:   sharedpage.NewCache[apitypes.ReportedContentPage](deps.DB, cacheLifetime),
		actionPages:  sharedpage.NewCache[apitypes.ModeratorActionPage](deps.DB, cacheLifetime),
	}
}

func (s *Service) loadUsers(db *gorm.DB, nullableIDs []*uuid.UUID) (profile.Summaries, error) {
	return profile.LoadSummaries(db, sliceutil.OmitNil(nullableIDs...), s.Clock.Now())
}
