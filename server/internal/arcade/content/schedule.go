package content

import (
	"fmt"
	"slices"

	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/calendar"
	"redcrest/server/internal/problem"
)

// schedule tracks the slots that are taken on each day of one bank. Reserving one needs the bank's lock.
type schedule struct {
	today calendar.Date
	// drawnKinds lists those of the bank's games that exist for today.
	drawnKinds   []apitypes.ArcadeGameKind
	isTodayDrawn bool
	slotsPerDay  int
	takenCounts  map[calendar.Date]int
}

func (b Bank[Content]) loadSchedule(tx *gorm.DB, today calendar.Date) (*schedule, error) {
	drawnKinds, err := b.listDrawnKinds(tx, today)
	if err != nil {
		return nil, err
	}
	var dates []calendar.Date
	if err := b.selectItems(tx).Where("scheduled_on >= ?", today).Pluck("scheduled_on", &dates).Error; err != nil {
		return nil, fmt.Errorf("read schedule of bank %s: %w", b.name, err)
	}
	loaded := &schedule{
		today: today, drawnKinds: drawnKinds, isTodayDrawn: slices.Contains(drawnKinds, b.gameKinds[0]),
		slotsPerDay: b.itemsPerGame, takenCounts: map[calendar.Date]int{},
	}
	for _, date := range dates {
		loaded.takenCounts[date]++
	}
	return loaded, nil
}

// listDrawnKinds returns those of the bank's games that exist for the day.
func (b Bank[Content]) listDrawnKinds(db *gorm.DB, date calendar.Date) (kinds []apitypes.ArcadeGameKind, err error) {
	if err := db.Table("arcade_games").Where("kind IN ? AND counts_on = ?", b.gameKinds, date).Pluck("kind", &kinds).Error; err != nil {
		return nil, fmt.Errorf("list games drawn from bank %s on %s: %w", b.name, date, err)
	}
	return kinds, nil
}

func (s *schedule) isDrawn(date calendar.Date) bool {
	return date == s.today && s.isTodayDrawn
}

func (s *schedule) requireFreeSlot(date calendar.Date) error {
	switch {
	case date < s.today:
		return problem.Invalid("day_in_past", "%s is before today, %s", date, s.today)
	case s.isDrawn(date):
		return problem.Conflict("day_already_drawn", "the game of %s has already been drawn", date)
	case s.takenCounts[date] >= s.slotsPerDay:
		return problem.Conflict("day_full", "%s is full: the limit is %d a day", date, s.slotsPerDay)
	}
	return nil
}

func (s *schedule) reserveSlot(date calendar.Date) error {
	if err := s.requireFreeSlot(date); err != nil {
		return err
	}
	s.takenCounts[date]++
	return nil
}

func (s *schedule) releaseSlot(date *calendar.Date) {
	if date != nil {
		s.takenCounts[*date]--
	}
}
