// Package content holds the banks of questions, words and polls that daily games are drawn from.
package content

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/calendar"
	"redcrest/server/internal/csvimport"
	"redcrest/server/internal/database"
)

// Material is the type of content that a bank holds.
type Material interface {
	// describe fills the fields of a BankItem that come from the content.
	describe() apitypes.BankItem
}

// Bank is a named collection of one type of content.
type Bank[Content Material] struct {
	name apitypes.BankName
	// gameKinds lists the games that draw from the bank each day. Only the first takes scheduled items.
	gameKinds    []apitypes.ArcadeGameKind
	itemsPerGame int
	columns      csvimport.Columns
	readRow      func(*csvimport.Row) Content
	// readInput returns nil when the input lacks this bank's content.
	readInput func(apitypes.BankItemInput) *Content
}

// Item is a row of bank_items.
type Item[Content Material] struct {
	ID   uuid.UUID
	Bank apitypes.BankName
	// ContentKey is the normalized text, by which duplicates are recognized.
	ContentKey  string
	Content     Content `gorm:"serializer:json"`
	Position    int64   `gorm:"->"`
	ScheduledOn *calendar.Date
	LastUsedOn  *calendar.Date
	Retired     bool
	CreatedAt   time.Time
}

// TableName implements GORM's Tabler.
func (Item[Content]) TableName() string { return "bank_items" }

func (i Item[Content]) toAPI(today calendar.Date) apitypes.BankItem {
	view := i.Content.describe()
	view.ID, view.Bank, view.LastUsedOn, view.IsRetired = i.ID, i.Bank, i.LastUsedOn, i.Retired
	if i.ScheduledOn != nil && *i.ScheduledOn >= today && !isDate(i.LastUsedOn, *i.ScheduledOn) {
		view.ScheduledOn = i.ScheduledOn
	}
	return view
}

// SetRetired takes an item out of future draws or returns it to them. It changes nothing when the item is in that state.
func (b Bank[Content]) SetRetired(tx *gorm.DB, itemID uuid.UUID, isRetired bool) error {
	if err := b.lock(tx); err != nil {
		return err
	}
	columns := map[string]any{"retired": isRetired, "scheduled_on": nil}
	if err := b.selectItems(tx).Where("id = ? AND retired <> ?", itemID, isRetired).Updates(columns).Error; err != nil {
		return fmt.Errorf("set retired of bank item %s to %t: %w", itemID, isRetired, err)
	}
	return nil
}

// lock serializes draws and edits, so that nothing is scheduled for a day while that day is being drawn.
func (b Bank[Content]) lock(tx *gorm.DB) error {
	return database.LockKey(tx, "bank:"+string(b.name))
}

func (b Bank[Content]) selectItems(db *gorm.DB) *gorm.DB {
	return db.Model(&Item[Content]{}).Where("bank = ?", b.name)
}

func isDate(nullableDate *calendar.Date, date calendar.Date) bool {
	return nullableDate != nil && *nullableDate == date
}
