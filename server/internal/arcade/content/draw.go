package content

import (
	"cmp"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"redcrest/server/internal/calendar"
	"redcrest/server/internal/database"
	"redcrest/server/internal/problem"
	"redcrest/server/internal/sliceutil"
)

// candidate holds the columns of an item that decide when it is drawn. An empty date means none.
type candidate struct {
	ID          uuid.UUID
	ScheduledOn calendar.Date
	LastUsedOn  calendar.Date
	Retired     bool
}

func (c candidate) getID() uuid.UUID { return c.ID }

func (c candidate) isEligible(date calendar.Date, takesScheduled bool) bool {
	return !c.Retired && c.LastUsedOn != date && (c.ScheduledOn < date || (takesScheduled && c.ScheduledOn == date))
}

// takeCandidates is the draw rule of both the games and their preview. It marks count candidates as used on date,
// and returns them as they were before. When fewer are eligible, it takes none.
func takeCandidates(candidates []candidate, date calendar.Date, count int, takesScheduled bool) []candidate {
	var scheduled, unscheduled []*candidate
	for index, current := range candidates {
		switch {
		case !current.isEligible(date, takesScheduled):
		case current.ScheduledOn == date:
			scheduled = append(scheduled, &candidates[index])
		default:
			unscheduled = append(unscheduled, &candidates[index])
		}
	}
	compareLastUse := func(first, second *candidate) int { return cmp.Compare(first.LastUsedOn, second.LastUsedOn) }
	slices.SortStableFunc(scheduled, compareLastUse)
	slices.SortStableFunc(unscheduled, compareLastUse)
	queue := slices.Concat(scheduled, unscheduled)
	if len(queue) < count {
		return nil
	}
	taken := make([]candidate, count)
	for index, next := range queue[:count] {
		taken[index], next.LastUsedOn = *next, date
	}
	return taken
}

// DrawItems takes count items for the day: first those scheduled for it, then the least recently used.
// An item is drawn at most once a day.
func (b Bank[Content]) DrawItems(tx *gorm.DB, date calendar.Date, count int) ([]Item[Content], error) {
	return b.drawItems(tx, date, count, true)
}

// Draw is DrawItems for a game that needs only the content.
func (b Bank[Content]) Draw(tx *gorm.DB, date calendar.Date, count int) ([]Content, error) {
	items, err := b.DrawItems(tx, date, count)
	return listContents(items), err
}

// DrawUnscheduled is Draw for a second game on the same bank. It leaves the day's scheduled items to the first.
func (b Bank[Content]) DrawUnscheduled(tx *gorm.DB, date calendar.Date, count int) ([]Content, error) {
	items, err := b.drawItems(tx, date, count, false)
	return listContents(items), err
}

// drawItems returns the items as they were before the draw.
func (b Bank[Content]) drawItems(tx *gorm.DB, date calendar.Date, count int, takesScheduled bool) ([]Item[Content], error) {
	if err := b.lock(tx); err != nil {
		return nil, err
	}
	candidates, err := b.listCandidates(tx)
	if err != nil {
		return nil, err
	}
	taken := takeCandidates(candidates, date, count, takesScheduled)
	if len(taken) < count {
		return nil, problem.Conflict("game_unavailable", "bank %s has fewer than the %d items needed for %s", b.name, count, date)
	}
	items, err := b.loadItems(tx, taken)
	if err != nil {
		return nil, err
	}
	if err := b.selectItems(tx).Where("id = ANY(?)", database.MapArray(taken, candidate.getID)).Update("last_used_on", date).Error; err != nil {
		return nil, fmt.Errorf("mark items of bank %s as used: %w", b.name, err)
	}
	return items, nil
}

// listCandidates returns every item of the bank in the order of position, which breaks ties in a draw.
func (b Bank[Content]) listCandidates(db *gorm.DB) (candidates []candidate, err error) {
	if err := b.selectItems(db).Order("position").Find(&candidates).Error; err != nil {
		return nil, fmt.Errorf("list candidates of bank %s: %w", b.name, err)
	}
	return candidates, nil
}

// loadItems returns the item of each candidate, with the candidate's LastUsedOn.
func (b Bank[Content]) loadItems(db *gorm.DB, candidates []candidate) ([]Item[Content], error) {
	var items []Item[Content]
	if err := b.selectItems(db).Where("id = ANY(?)", database.MapArray(candidates, candidate.getID)).Find(&items).Error; err != nil {
		return nil, fmt.Errorf("read %d items of bank %s: %w", len(candidates), b.name, err)
	}
	itemsByID := sliceutil.IndexBy(items, func(item Item[Content]) uuid.UUID { return item.ID })
	return sliceutil.Map(candidates, func(taken candidate) Item[Content] {
		item := itemsByID[taken.ID]
		if taken.LastUsedOn != "" {
			item.LastUsedOn = &taken.LastUsedOn
		}
		return item
	}), nil
}

func listContents[Content Material](items []Item[Content]) []Content {
	return sliceutil.Map(items, func(item Item[Content]) Content { return item.Content })
}
