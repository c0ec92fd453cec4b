package content

import (
	"slices"

	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/calendar"
)

const previewDayCount = 7

func (b Bank[Content]) buildOverview(db *gorm.DB, today calendar.Date) (apitypes.BankOverview, error) {
	overview := apitypes.BankOverview{Bank: b.name}
	candidates, err := b.listCandidates(db)
	if err != nil {
		return overview, err
	}
	for _, current := range candidates {
		if !current.Retired {
			overview.ActiveCount++
			if current.LastUsedOn == "" {
				overview.UnusedCount++
			}
		}
	}
	overview.UnusedDayCount = overview.UnusedCount / (b.itemsPerGame * len(b.gameKinds))
	overview.Days, err = b.previewDays(db, candidates, today)
	return overview, err
}

// previewDays runs the draws of the coming days on candidates, in memory.
func (b Bank[Content]) previewDays(db *gorm.DB, candidates []candidate, today calendar.Date) ([]apitypes.BankDay, error) {
	slots, err := b.loadSchedule(db, today)
	if err != nil {
		return nil, err
	}
	takenByDay := [][]candidate{b.previewDay(candidates, today, slots.drawnKinds)}
	for dayOffset := 1; dayOffset < previewDayCount; dayOffset++ {
		takenByDay = append(takenByDay, b.previewDay(candidates, today.AddDays(dayOffset), nil))
	}
	items, err := b.loadItems(db, slices.Concat(takenByDay...))
	if err != nil {
		return nil, err
	}
	days := make([]apitypes.BankDay, previewDayCount)
	for dayOffset, taken := range takenByDay {
		date := today.AddDays(dayOffset)
		days[dayOffset] = apitypes.BankDay{
			Date: date, IsDrawn: slots.isDrawn(date), CanSchedule: slots.requireFreeSlot(date) == nil, Items: buildViews(items[:len(taken)], today),
		}
		items = items[len(taken):]
	}
	return days, nil
}

// previewDay returns the candidates that the games of drawnKinds have taken, and draws for the day's other games.
func (b Bank[Content]) previewDay(candidates []candidate, date calendar.Date, drawnKinds []apitypes.ArcadeGameKind) (taken []candidate) {
	for _, current := range candidates {
		if current.LastUsedOn == date {
			taken = append(taken, current)
		}
	}
	for index, kind := range b.gameKinds {
		if !slices.Contains(drawnKinds, kind) {
			taken = append(taken, takeCandidates(candidates, date, b.itemsPerGame, index == 0)...)
		}
	}
	return taken
}
