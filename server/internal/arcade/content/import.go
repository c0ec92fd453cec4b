package content

import (
	"fmt"
	"strings"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"redcrest/server/internal/calendar"
	"redcrest/server/internal/csvimport"
	"redcrest/server/internal/database"
	"redcrest/server/internal/sliceutil"
)

const (
	dateColumn      = "date"
	importBatchSize = 1000
)

var updateOnConflict = clause.OnConflict{
	Columns:   []clause.Column{{Name: "id"}},
	DoUpdates: clause.AssignmentColumns([]string{"content_key", "content", "scheduled_on"}),
}

// BuildImporters returns the CSV importer of each bank. A row updates the item with the same text, or adds one.
func BuildImporters(clock *calendar.Calendar) []csvimport.Importer {
	return []csvimport.Importer{Questions.buildImporter(clock), Words.buildImporter(clock), Polls.buildImporter(clock)}
}

func (b Bank[Content]) buildImporter(clock *calendar.Calendar) csvimport.Importer {
	return csvimport.Importer{Kind: string(b.name), Columns: b.columns, Import: func(tx *gorm.DB, table *csvimport.Table) error {
		return b.importTable(tx, table, clock.Today())
	}}
}

// readItems returns a new item for each row, in the same order.
func (b Bank[Content]) readItems(table *csvimport.Table) ([]Item[Content], error) {
	items := sliceutil.Map(table.Rows, func(row *csvimport.Row) Item[Content] {
		parsed := b.readRow(row)
		item := Item[Content]{ID: database.NewID(), Bank: b.name, ContentKey: buildContentKey(parsed), Content: parsed}
		if row.Has(dateColumn) {
			item.ScheduledOn = new(row.ReadDate(dateColumn))
		}
		if err := validateContent(parsed); err != nil && row.IsValid() {
			row.Reject("", "%v", err)
		}
		row.RequireUnique("text", item.ContentKey)
		return item
	})
	return items, table.Err()
}

func (b Bank[Content]) importTable(tx *gorm.DB, table *csvimport.Table, today calendar.Date) error {
	items, err := b.readItems(table)
	if err != nil {
		return err
	}
	if err := b.lock(tx); err != nil {
		return err
	}
	slots, err := b.loadSchedule(tx, today)
	if err != nil {
		return err
	}
	getKey := func(item Item[Content]) string { return item.ContentKey }
	var storedItems []Item[Content]
	if err := b.selectItems(tx).Where("content_key = ANY(?)", database.Array(sliceutil.Map(items, getKey))).Find(&storedItems).Error; err != nil {
		return fmt.Errorf("match %d rows against bank %s: %w", len(items), b.name, err)
	}
	mergeItems(table, items, sliceutil.IndexBy(storedItems, getKey), slots)
	if err := table.Err(); err != nil {
		return err
	}
	table.AddNote("New: %d. Already in the bank: %d.", len(items)-len(storedItems), len(storedItems))
	addDateOrderNote(table)
	if err := tx.Clauses(updateOnConflict).CreateInBatches(items, importBatchSize).Error; err != nil {
		return fmt.Errorf("store %d items of bank %s: %w", len(items), b.name, err)
	}
	return nil
}

// mergeItems gives items the IDs of their stored matches, and rejects the rows whose new date has no slot.
// All slots are released before any is reserved, so that two rows can exchange their dates.
func mergeItems[Content Material](table *csvimport.Table, items []Item[Content], storedByKey map[string]Item[Content], slots *schedule) {
	var rescheduledIndexes []int
	for index, item := range items {
		stored, isStored := storedByKey[item.ContentKey]
		if isStored {
			items[index].ID = stored.ID
		}
		if stored.Retired {
			table.AddNote("Row %d matches a retired item, which stays retired and unscheduled.", table.Rows[index].Number)
		}
		if date := item.ScheduledOn; date == nil || stored.Retired || isDate(stored.ScheduledOn, *date) || isDate(stored.LastUsedOn, *date) {
			items[index].ScheduledOn = stored.ScheduledOn
			continue
		}
		slots.releaseSlot(stored.ScheduledOn)
		rescheduledIndexes = append(rescheduledIndexes, index)
	}
	for _, index := range rescheduledIndexes {
		if err := slots.reserveSlot(*items[index].ScheduledOn); err != nil {
			table.Rows[index].Reject(dateColumn, "%v", err)
		}
	}
}

// addDateOrderNote shows how the first date with slashes was read, because its author may have put the day first.
func addDateOrderNote(table *csvimport.Table) {
	for _, row := range table.Rows {
		if text := row.Get(dateColumn); strings.Contains(text, "/") {
			table.AddNote("The month is read before the day: %q in row %d is %s.", text, row.Number, row.ReadDate(dateColumn))
			return
		}
	}
}
