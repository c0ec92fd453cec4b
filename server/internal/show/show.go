// Package show owns live shows and their chat messages.
package show

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/cache"
	"redcrest/server/internal/calendar"
	"redcrest/server/internal/database"
	"redcrest/server/internal/problem"
	"redcrest/server/internal/profile"
	"redcrest/server/internal/ratelimit"
	"redcrest/server/internal/sharedpage"
	"redcrest/server/internal/show/relay"
	"redcrest/server/internal/sliceutil"
)

// Show is a row of shows. HostID is nil once the host's account is deleted.
type Show struct {
	ID             uuid.UUID
	HostID         *uuid.UUID
	Title          string
	Description    string
	StartAt        time.Time
	State          apitypes.ShowState
	StreamURL      string
	ReplayURL      *string
	IdempotencyKey *string
	CreatedAt      time.Time
}

// Service reads and changes shows and their chat.
type Service struct {
	db           *gorm.DB
	clock        *calendar.Calendar
	limiter      *ratelimit.Limiter
	relay        *relay.Relay
	listingCache *cache.Cache[struct{}, apitypes.ShowListing]
	messagePages *sharedpage.Cache[apitypes.ChatMessagePage]
}

// NewService returns a service that announces changes through chatRelay.
func NewService(db *gorm.DB, clock *calendar.Calendar, limiter *ratelimit.Limiter, chatRelay *relay.Relay, cacheLifetime time.Duration) *Service {
	return &Service{
		db: db, clock: clock, limiter: limiter, relay: chatRelay,
		listingCache: cache.New[struct{}, apitypes.ShowListing](cacheLifetime),
		messagePages: sharedpage.NewCache[apitypes.ChatMessagePage](db, cacheLifetime),
	}
}

// GetShowPath returns the deep link of a show's screen.
func GetShowPath(showID uuid.UUID) string {
	return "shows/" + showID.String()
}

// GetShow returns one show. It is never cached, because viewers read it right after a change is announced.
func (s *Service) GetShow(ctx context.Context, viewer profile.Profile, showID uuid.UUID) (apitypes.Show, error) {
	db := s.db.WithContext(ctx)
	row, err := readShow(db, showID)
	if err != nil {
		return apitypes.Show{}, err
	}
	hosts, err := s.loadHosts(db, []Show{row})
	return row.toAPI(hosts, row.isManagedBy(viewer)), err
}

func readShow(db *gorm.DB, showID uuid.UUID) (Show, error) {
	return database.TakeRow[Show](db.Where("id = ?", showID), "show", showID)
}

func (s *Service) loadHosts(db *gorm.DB, rows []Show) (profile.Summaries, error) {
	return s.loadUsers(db, sliceutil.Map(rows, func(row Show) *uuid.UUID { return row.HostID }))
}

func (s *Service) loadUsers(db *gorm.DB, nullableIDs []*uuid.UUID) (profile.Summaries, error) {
	return profile.LoadSummaries(db, sliceutil.OmitNil(nullableIDs...), s.clock.Now())
}

func (row Show) isHostedBy(user profile.Profile) bool {
	return row.HostID != nil && *row.HostID == user.ID
}

func (row Show) isManagedBy(user profile.Profile) bool {
	return user.Role == apitypes.RoleModerator || (user.IsStaff() && row.isHostedBy(user))
}

func (row Show) requireManager(user profile.Profile) error {
	if !row.isManagedBy(user) {
		return problem.Forbidden("forbidden", "user %s is neither the host of show %s nor a moderator", user.ID, row.ID)
	}
	return nil
}

func (row Show) requireLive() error {
	switch row.State {
	case apitypes.ShowStateScheduled:
		return problem.Conflict("show_not_started", "show %s has not started", row.ID)
	case apitypes.ShowStateEnded:
		return problem.Conflict("show_ended", "show %s has ended", row.ID)
	default:
		return nil
	}
}

// toAPI gives fans the stream only while the show is live, so that a rehearsal on the same URL stays private.
func (row Show) toAPI(hosts profile.Summaries, isForManager bool) apitypes.Show {
	result := apitypes.Show{
		ID:            row.ID,
		Title:         row.Title,
		Description:   row.Description,
		Host:          hosts.Find(row.HostID),
		StartAt:       row.StartAt,
		State:         row.State,
		ReplayURL:     row.ReplayURL,
		ChatChannelID: row.ID.String(),
	}
	if isForManager || row.State == apitypes.ShowStateLive {
		result.StreamURL = &row.StreamURL
	}
	return result
}
