package profile

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/calendar"
	"redcrest/server/internal/database"
	"redcrest/server/internal/problem"
	"redcrest/server/internal/textfilter"
)

// Service edits profiles and blocks.
type Service struct {
	db    *gorm.DB
	clock *calendar.Calendar
}

// NewService returns a Service.
func NewService(db *gorm.DB, clock *calendar.Calendar) *Service {
	return &Service{db: db, clock: clock}
}

// UpdateProfile writes the fields that are present in input.
func (s *Service) UpdateProfile(ctx context.Context, user Profile, input apitypes.ProfileInput) (apitypes.Profile, error) {
	db := s.db.WithContext(ctx)
	columns, err := user.applyAppearance(input, s.clock.Now())
	if err != nil {
		return apitypes.Profile{}, err
	}
	if input.Handle != nil {
		if err := textfilter.CheckHandle(db, *input.Handle); err != nil {
			return apitypes.Profile{}, err
		}
		user.Handle, columns = input.Handle, append(columns, "handle")
	}
	if input.FlairID.IsSpecified() {
		user.FlairID, columns = nil, append(columns, "flair_id")
		if !input.FlairID.IsNull() {
			user.FlairID = new(input.FlairID.MustGet())
		}
	}
	if input.FavoriteSportIDs != nil {
		if err := requireKnownSports(db, *input.FavoriteSportIDs); err != nil {
			return apitypes.Profile{}, err
		}
		user.FavoriteSportIDs, columns = *input.FavoriteSportIDs, append(columns, "favorite_sport_ids")
	}
	if len(columns) == 0 {
		return user.ToAPI(s.clock), nil
	}

	err = db.Select(columns).Updates(&user).Error
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return apitypes.Profile{}, problem.Conflict("handle_taken", "handle %q belongs to another user", *user.Handle)
	}
	if err != nil {
		return apitypes.Profile{}, fmt.Errorf("update profile %s: %w", user.ID, err)
	}
	return user.ToAPI(s.clock), nil
}

// GetPublicProfile returns what the viewer sees on a user's page.
func (s *Service) GetPublicProfile(ctx context.Context, viewerID, userID uuid.UUID) (apitypes.PublicProfile, error) {
	db := s.db.WithContext(ctx)
	user, err := GetByID(db, userID)
	if err != nil {
		return apitypes.PublicProfile{}, err
	}
	isBlocked, err := HasBlocked(db, viewerID, userID)
	return apitypes.PublicProfile{
		User:              user.ToSummary(s.clock.Now()),
		StreakDays:        user.CurrentStreakDays(s.clock.Today()),
		LongestStreakDays: user.LongestStreakDays,
		FavoriteSportIDs:  user.FavoriteSportIDs,
		CreatedAt:         user.CreatedAt,
		IsBlocked:         isBlocked,
	}, err
}

// IsHandleAvailable reports whether the user could take the handle.
func (s *Service) IsHandleAvailable(ctx context.Context, userID uuid.UUID, handle string) (bool, error) {
	db := s.db.WithContext(ctx)
	if err := textfilter.CheckHandle(db, handle); problem.HasCode(err, "blocked_term") {
		return false, nil
	} else if err != nil {
		return false, err
	}
	owner, err := GetByHandle(db, handle)
	if problem.HasCode(err, "not_found") {
		return true, nil
	}
	return owner.ID == userID, err
}

// GrantRole sets the role of the user with the handle.
func (s *Service) GrantRole(ctx context.Context, handle string, role apitypes.Role) error {
	if !role.Valid() {
		return fmt.Errorf("role %q is not one of fan, insider, moderator", role)
	}
	db := s.db.WithContext(ctx)
	user, err := GetByHandle(db, handle)
	if err != nil {
		return err
	}
	if err := db.Model(&user).Update("role", role).Error; err != nil {
		return fmt.Errorf("grant role %s to %s: %w", role, handle, err)
	}
	return nil
}

// requireKnownSports stands in for the foreign key that a JSON column cannot have.
func requireKnownSports(db *gorm.DB, sportIDs []string) error {
	var knownCount int64
	if err := db.Table("sports").Where("id = ANY(?)", database.Array(sportIDs)).Count(&knownCount).Error; err != nil {
		return fmt.Errorf("count sports: %w", err)
	}
	if int(knownCount) != len(sportIDs) {
		return problem.Invalid("invalid_request", "favoriteSportIds %q contains an unknown sport", sportIDs)
	}
	return nil
}
