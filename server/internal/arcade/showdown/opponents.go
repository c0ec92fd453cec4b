package showdown

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/problem"
	"redcrest/server/internal/profile"
	"redcrest/server/internal/sliceutil"
)

const maxOpponentCount = 20

type candidate struct {
	profile.Profile
	IsAvailable bool
}

// selectCandidates selects the fans that the user may see. A fan who has blocked the user looks like one who has a match.
func selectCandidates(db *gorm.DB, userID uuid.UUID, gameID string) *gorm.DB {
	// With NOT EXISTS, PostgreSQL would read all of the day's participants instead of one for each fan.
	hasNoMatch := gorm.Expr(`coalesce((
		SELECT opponent_id IS NULL AND result IS NULL FROM showdown_participants WHERE user_id = profiles.id AND game_id = ?), true)`, gameID)
	return db.Table("profiles").
		Select("id, handle, role, flair_id, frame_id, premium_until, ? AND ? AS is_available", hasNoMatch, profile.NotBlocking(userID, "id")).
		Where("id <> ?", userID).Where(profile.NotBlockedBy(userID, "id"))
}

func requireAvailable(tx *gorm.DB, userID, challengedID uuid.UUID, gameID string) error {
	var challenged candidate
	if err := selectCandidates(tx, userID, gameID).Where("id = ?", challengedID).Find(&challenged).Error; err != nil {
		return fmt.Errorf("read availability of user %s: %w", challengedID, err)
	}
	if !challenged.IsAvailable {
		return problem.Conflict("opponent_unavailable", "user %s cannot be challenged in game %s", challengedID, gameID)
	}
	return nil
}

// SearchOpponents returns the fans whose handle starts with prefix, or the user's latest opponents when it is nil.
func (s *Service) SearchOpponents(ctx context.Context, userID uuid.UUID, prefix *string) (apitypes.ShowdownOpponentList, error) {
	game, err := s.store.GetDailyGame(ctx, drawQuestions)
	if err != nil {
		return apitypes.ShowdownOpponentList{}, err
	}
	query := selectCandidates(s.store.DB.WithContext(ctx), userID, game.ID)
	if prefix == nil {
		query = query.Joins(`JOIN (
			SELECT opponent_id, max(played_on) AS last_played_on FROM showdown_participants WHERE user_id = ? GROUP BY opponent_id
		) past ON past.opponent_id = profiles.id`, userID).Order("last_played_on DESC")
	} else {
		// Unlike LIKE, a range needs no new plan for each prefix. The tilde sorts after every character of a handle.
		lowerPrefix := strings.ToLower(*prefix)
		query = query.Where("lower(handle) ~>=~ (SELECT ?) AND lower(handle) ~<~ (SELECT ?)", lowerPrefix, lowerPrefix+"~")
		// ~<~ is the order of the handle index, so the scan stops at the limit.
		query = query.Order("lower(handle) USING ~<~")
	}
	var candidates []candidate
	if err := query.Limit(maxOpponentCount).Find(&candidates).Error; err != nil {
		return apitypes.ShowdownOpponentList{}, fmt.Errorf("search opponents of user %s: %w", userID, err)
	}
	items := sliceutil.Map(candidates, func(found candidate) apitypes.ShowdownOpponent {
		return apitypes.ShowdownOpponent{User: found.ToSummary(s.store.Clock.Now()), IsAvailable: found.IsAvailable}
	})
	return apitypes.ShowdownOpponentList{GameID: game.ID, Items: items}, nil
}
