package content

import (
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/calendar"
	"redcrest/server/internal/database"
	"redcrest/server/internal/pagination"
	"redcrest/server/internal/problem"
	"redcrest/server/internal/sharedpage"
	"redcrest/server/internal/sliceutil"
	"redcrest/server/internal/textfilter"
)

const searchCondition = "(strpos(content_key, ?) > 0 OR EXISTS (SELECT FROM jsonb_each_text(content) WHERE strpos(lower(value), lower(?)) > 0))"

func (b Bank[Content]) buildPageQuery(db *gorm.DB, params apitypes.ListBankItemsParams, today calendar.Date) (sharedpage.Query[apitypes.BankItemPage], error) {
	page := pagination.Request{Cursor: params.Cursor, Limit: params.Limit}
	lastPosition, err := pagination.DecodeCursor[int64](page)
	selectPage := func(db *gorm.DB) *gorm.DB {
		query := filterItems(b.selectItems(db), params, today)
		if lastPosition != nil {
			query = query.Where("position < ?", *lastPosition)
		}
		return query.Order("position DESC").Limit(page.Size() + 1)
	}
	return sharedpage.Query[apitypes.BankItemPage]{
		Key:  []any{b.name, params, today},
		Rows: selectPage(db).Select(sharedpage.VersionColumns),
		Load: func(db *gorm.DB, _ uuid.UUID) (apitypes.BankItemPage, error) {
			return b.findPage(selectPage(db), page, today)
		},
	}, err
}

func (b Bank[Content]) findPage(query *gorm.DB, page pagination.Request, today calendar.Date) (apitypes.BankItemPage, error) {
	var items []Item[Content]
	if err := query.Find(&items).Error; err != nil {
		return apitypes.BankItemPage{}, fmt.Errorf("list items of bank %s: %w", b.name, err)
	}
	items, nextCursor, err := pagination.TrimPage(items, page, func(item Item[Content]) int64 { return item.Position })
	return apitypes.BankItemPage{Items: buildViews(items, today), NextCursor: nextCursor}, err
}

func filterItems(query *gorm.DB, params apitypes.ListBankItemsParams, today calendar.Date) *gorm.DB {
	query = query.Where("retired = ?", params.Filter == apitypes.BankFilterRetired)
	if params.Filter == apitypes.BankFilterUnused {
		query = query.Where("last_used_on IS NULL")
	}
	if params.Filter == apitypes.BankFilterScheduled {
		query = query.Where("scheduled_on >= ? AND last_used_on IS DISTINCT FROM scheduled_on", today)
	}
	if params.Search != nil {
		query = query.Where(searchCondition, textfilter.NormalizeText(*params.Search), *params.Search)
	}
	return query
}

func (b Bank[Content]) createItem(tx *gorm.DB, input apitypes.BankItemInput, today calendar.Date) (apitypes.BankItem, error) {
	return b.saveItem(tx, Item[Content]{ID: database.NewID(), Bank: b.name}, input, today)
}

func (b Bank[Content]) updateItem(tx *gorm.DB, itemID uuid.UUID, input apitypes.BankItemInput, today calendar.Date) (apitypes.BankItem, error) {
	item, err := b.getItem(tx, itemID)
	if err != nil {
		return apitypes.BankItem{}, err
	}
	return b.saveItem(tx, item, input, today)
}

func (b Bank[Content]) getItemView(db *gorm.DB, itemID uuid.UUID, today calendar.Date) (apitypes.BankItem, error) {
	item, err := b.getItem(db, itemID)
	return item.toAPI(today), err
}

func (b Bank[Content]) getItem(db *gorm.DB, itemID uuid.UUID) (Item[Content], error) {
	return database.TakeRow[Item[Content]](b.selectItems(db).Where("id = ?", itemID), "bank item", itemID)
}

func (b Bank[Content]) saveItem(tx *gorm.DB, item Item[Content], input apitypes.BankItemInput, today calendar.Date) (apitypes.BankItem, error) {
	parsed := b.readInput(input)
	if parsed == nil {
		return apitypes.BankItem{}, problem.Invalid("invalid_request", "the body has no content for bank %s", b.name)
	}
	if err := validateContent(*parsed); err != nil {
		return apitypes.BankItem{}, err
	}
	if err := b.checkScheduledDate(tx, item, input.ScheduledOn, today); err != nil {
		return apitypes.BankItem{}, err
	}
	item.Content, item.ContentKey, item.ScheduledOn = *parsed, buildContentKey(*parsed), input.ScheduledOn
	err := tx.Clauses(updateOnConflict).Create(&item).Error
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return apitypes.BankItem{}, problem.Conflict("content_duplicate", "bank %s already has %q", b.name, item.ContentKey)
	}
	if err != nil {
		return apitypes.BankItem{}, fmt.Errorf("store bank item %s: %w", item.ID, err)
	}
	return item.toAPI(today), nil
}

func (b Bank[Content]) checkScheduledDate(tx *gorm.DB, item Item[Content], date *calendar.Date, today calendar.Date) error {
	if date == nil || isDate(item.ScheduledOn, *date) {
		return nil
	}
	if item.Retired {
		return problem.Invalid("invalid_request", "bank item %s is retired and cannot be scheduled", item.ID)
	}
	slots, err := b.loadSchedule(tx, today)
	if err != nil {
		return err
	}
	if err := slots.requireFreeSlot(*date); err != nil {
		return err
	}
	if isDate(item.LastUsedOn, *date) {
		return problem.Conflict("day_already_drawn", "another game has already drawn bank item %s on %s", item.ID, *date)
	}
	return nil
}

func buildViews[Content Material](items []Item[Content], today calendar.Date) []apitypes.BankItem {
	return sliceutil.Map(items, func(item Item[Content]) apitypes.BankItem { return item.toAPI(today) })
}
