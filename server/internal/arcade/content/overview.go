package content

import (
	"errors"
	"fmt"
	"slices"

	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/calendar"
	"redcrest/server/internal/problem"
)

const previewDayCount = 7

var errPreviewRollback = errors.New("roll back the draws of the preview")

func (b Bank[Content]) buildOverview(db *gorm.DB, today calendar.Date) (apitypes.BankOverview, error) {
	var counts struct{ ActiveCount, UnusedCount int }
	err := b.selectItems(db).Where("NOT retired").
		Select("count(*) AS active_count, count(*) FILTER (WHERE last_used_on IS NULL) AS unused_count").Scan(&counts).Error
	if err != nil {
		return apitypes.BankOverview{}, fmt.Errorf("count items of bank %s: %w", b.name, err)
	}
	days, err := b.previewDays(db, today)
	return apitypes.BankOverview{
		Bank: b.name, ActiveCount: counts.ActiveCount, UnusedCount: counts.UnusedCount,
		UnusedDayCount: counts.UnusedCount / (b.itemsPerGame * len(b.gameKinds)), Days: days,
	}, err
}

// previewDays runs the real draws and rolls them back, so that the preview cannot differ from the games.
func (b Bank[Content]) previewDays(db *gorm.DB, today calendar.Date) (days []apitypes.BankDay, err error) {
	err = db.Transaction(func(tx *gorm.DB) error {
		if err := b.lock(tx); err != nil {
			return err
		}
		slots, err := b.loadSchedule(tx, today)
		if err != nil {
			return err
		}
		for dayOffset := range previewDayCount {
			date := today.AddDays(dayOffset)
			items, err := b.drawDay(tx, date)
			if err != nil {
				return err
			}
			days = append(days, apitypes.BankDay{
				Date: date, IsDrawn: slots.isDrawn(date), CanSchedule: slots.requireFreeSlot(date) == nil, Items: buildViews(items, today),
			})
		}
		return errPreviewRollback
	})
	if !errors.Is(err, errPreviewRollback) {
		return nil, err
	}
	return days, nil
}

// drawDay returns the items that the day's games have taken, and draws for those that do not exist yet.
func (b Bank[Content]) drawDay(tx *gorm.DB, date calendar.Date) (items []Item[Content], err error) {
	drawnKinds, err := b.listDrawnKinds(tx, date)
	if err != nil {
		return nil, err
	}
	if len(drawnKinds) > 0 {
		if err := b.selectItems(tx).Where("last_used_on = ?", date).Order("position").Find(&items).Error; err != nil {
			return nil, fmt.Errorf("read items drawn from bank %s on %s: %w", b.name, date, err)
		}
	}
	for index, kind := range b.gameKinds {
		if slices.Contains(drawnKinds, kind) {
			continue
		}
		drawItems := b.DrawItems
		if index > 0 {
			drawItems = b.drawUnscheduledItems
		}
		drawn, err := drawItems(tx, date, b.itemsPerGame)
		if err != nil && !problem.HasCode(err, "game_unavailable") {
			return nil, err
		}
		items = append(items, drawn...)
	}
	return items, nil
}
