package pickem

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/arcade/entry"
	"redcrest/server/internal/calendar"
	"redcrest/server/internal/sliceutil"
)

type weekRecordRow struct {
	WeekStart calendar.Date
	apitypes.PickRecord
}

// GetHistory returns the user's record this season, in total and by week.
func (s *Service) GetHistory(ctx context.Context, userID uuid.UUID) (history apitypes.PickemHistory, err error) {
	var rows []weekRecordRow
	err = s.selectSeasonPicks(ctx, userID).Select("date_trunc('week', counts_on::timestamp)::date AS week_start, " + entry.PickRecordColumns).
		Group("week_start").Order("week_start DESC").Scan(&rows).Error
	if err != nil {
		return history, fmt.Errorf("sum weekly picks of user %s: %w", userID, err)
	}
	history.Weeks = sliceutil.Map(rows, func(row weekRecordRow) apitypes.PickemWeekSummary {
		return apitypes.PickemWeekSummary{WeekStart: row.WeekStart, Record: row.PickRecord}
	})
	history.SeasonRecord, err = entry.SumPicks(s.selectSeasonPicks(ctx, userID))
	return history, err
}

// selectPicks matches the ID prefix instead of the kind, so that it reads one range of the primary key.
func (s *Service) selectPicks(ctx context.Context, userID uuid.UUID) *gorm.DB {
	return s.store.DB.WithContext(ctx).Table("arcade_entries").Joins("JOIN arcade_games ON arcade_games.id = game_id").
		Where("user_id = ? AND game_id LIKE 'pickem-%'", userID)
}

func (s *Service) selectSeasonPicks(ctx context.Context, userID uuid.UUID) *gorm.DB {
	return s.selectPicks(ctx, userID).Where("counts_on >= ?", s.store.Clock.Today().SeasonStart())
}
