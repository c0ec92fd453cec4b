package recruiting

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/calendar"
	"redcrest/server/internal/database"
	"redcrest/server/internal/pagination"
	"redcrest/server/internal/profile"
	"redcrest/server/internal/sliceutil"
	"redcrest/server/internal/visibility"
)

// Service reads and edits the board.
type Service struct {
	db    *gorm.DB
	clock *calendar.Calendar
}

type sortKey struct {
	Stars int       `json:"stars"`
	ID    uuid.UUID `json:"id"`
}

// NewService returns the recruiting service.
func NewService(db *gorm.DB, clock *calendar.Calendar) *Service {
	return &Service{db: db, clock: clock}
}

// ListProspects returns one page of the board, by stars and then most recently added.
func (s *Service) ListProspects(ctx context.Context, viewer profile.Profile, params apitypes.ListProspectsParams) (apitypes.ProspectPage, error) {
	prospects, nextCursor, err := s.findPage(ctx, params)
	if err != nil {
		return apitypes.ProspectPage{}, err
	}
	page := apitypes.ProspectPage{
		Items:      sliceutil.Map(prospects, func(prospect Prospect) apitypes.Prospect { return s.presentProspect(viewer, prospect) }),
		NextCursor: nextCursor,
	}
	err = s.selectSport(ctx, params.SportID).Select(`
		count(*) FILTER (WHERE status IN ('committed', 'signed')) AS commit_count,
		count(*) FILTER (WHERE status IN ('target', 'offered', 'visited')) AS open_count,
		avg(stars::float8) FILTER (WHERE status IN ('committed', 'signed') AND stars > 0) AS average_commit_stars`,
	).Scan(&page.Summary).Error
	if err != nil {
		return apitypes.ProspectPage{}, fmt.Errorf("summarize prospects: %w", err)
	}
	return page, nil
}

// ListCommitmentsSince returns the prospects who committed or signed after since, by stars.
func (s *Service) ListCommitmentsSince(ctx context.Context, viewer profile.Profile, since time.Time, limit int) ([]apitypes.Prospect, error) {
	var prospects []Prospect
	err := s.db.WithContext(ctx).Where("status IN ('committed', 'signed') AND status_changed_at > ?", since).
		Order("stars DESC, id DESC").Limit(limit).Find(&prospects).Error
	if err != nil {
		return nil, fmt.Errorf("list commitments since %s: %w", since, err)
	}
	return sliceutil.Map(prospects, func(prospect Prospect) apitypes.Prospect { return s.presentProspect(viewer, prospect) }), nil
}

// GetProspect returns one prospect.
func (s *Service) GetProspect(ctx context.Context, viewer profile.Profile, prospectID uuid.UUID) (apitypes.Prospect, error) {
	prospect, err := database.TakeRow[Prospect](s.db.WithContext(ctx).Where("id = ?", prospectID), "prospect", prospectID)
	return s.presentProspect(viewer, prospect), err
}

func (s *Service) findPage(ctx context.Context, params apitypes.ListProspectsParams) ([]Prospect, *string, error) {
	request := pagination.Request{Cursor: params.Cursor, Limit: params.Limit}
	lastKey, err := pagination.DecodeCursor[sortKey](request)
	if err != nil {
		return nil, nil, err
	}
	query := s.selectSport(ctx, params.SportID)
	if params.Status != nil {
		query = query.Where("status = ?", *params.Status)
	}
	if lastKey != nil {
		query = query.Where("(stars, id) < (?::bigint, ?)", lastKey.Stars, lastKey.ID)
	}
	var prospects []Prospect
	if err := query.Order("stars DESC, id DESC").Limit(request.Size() + 1).Find(&prospects).Error; err != nil {
		return nil, nil, fmt.Errorf("list prospects: %w", err)
	}
	return pagination.TrimPage(prospects, request, func(prospect Prospect) sortKey { return sortKey{Stars: prospect.Stars, ID: prospect.ID} })
}

// selectSport selects the prospects of one sport, or of every sport when sportID is nil.
func (s *Service) selectSport(ctx context.Context, sportID *string) *gorm.DB {
	query := s.db.WithContext(ctx).Model(&Prospect{})
	if sportID != nil {
		query = query.Where("sport_id = ?", *sportID)
	}
	return query
}

func (s *Service) presentProspect(viewer profile.Profile, prospect Prospect) apitypes.Prospect {
	return prospect.toAPI(visibility.CanReadPremium(viewer, s.clock.Now()))
}
