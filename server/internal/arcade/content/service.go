package content

import (
	"context"
	"database/sql"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/calendar"
	"redcrest/server/internal/moderatorlog"
	"redcrest/server/internal/sharedpage"
)

// editableBank is a Bank without its content type. Its writes need the bank's lock.
type editableBank interface {
	lock(tx *gorm.DB) error
	buildOverview(db *gorm.DB, today calendar.Date) (apitypes.BankOverview, error)
	buildPageQuery(db *gorm.DB, params apitypes.ListBankItemsParams, today calendar.Date) (sharedpage.Query[apitypes.BankItemPage], error)
	getItemView(db *gorm.DB, itemID uuid.UUID, today calendar.Date) (apitypes.BankItem, error)
	createItem(tx *gorm.DB, input apitypes.BankItemInput, today calendar.Date) (apitypes.BankItem, error)
	updateItem(tx *gorm.DB, itemID uuid.UUID, input apitypes.BankItemInput, today calendar.Date) (apitypes.BankItem, error)
	SetRetired(tx *gorm.DB, itemID uuid.UUID, isRetired bool) error
}

var banksByName = map[apitypes.BankName]editableBank{Questions.name: Questions, Words.name: Words, Polls.name: Polls}

// Service lets staff browse, edit and schedule the banks.
type Service struct {
	db        *gorm.DB
	clock     *calendar.Calendar
	overviews *sharedpage.Cache[apitypes.ArcadeContentOverview]
	itemPages *sharedpage.Cache[apitypes.BankItemPage]
}

// NewService returns a Service.
func NewService(db *gorm.DB, clock *calendar.Calendar, cacheLifetime time.Duration) *Service {
	return &Service{
		db: db, clock: clock,
		overviews: sharedpage.NewCache[apitypes.ArcadeContentOverview](db, cacheLifetime),
		itemPages: sharedpage.NewCache[apitypes.BankItemPage](db, cacheLifetime),
	}
}

// GetOverview returns the supply of each bank and what it draws on the coming days.
// It is shared until an item changes, which a draw also causes.
func (s *Service) GetOverview(ctx context.Context) (apitypes.ArcadeContentOverview, error) {
	today := s.clock.Today()
	return s.overviews.GetPage(ctx, uuid.Nil, sharedpage.Query[apitypes.ArcadeContentOverview]{
		Key:  today,
		Rows: s.db.Table("bank_items").Select(sharedpage.VersionColumns),
		Load: func(db *gorm.DB, _ uuid.UUID) (apitypes.ArcadeContentOverview, error) { return loadOverview(db, today) },
	})
}

// loadOverview reads one snapshot, so that a concurrent draw shows wholly or not at all.
func loadOverview(db *gorm.DB, today calendar.Date) (overview apitypes.ArcadeContentOverview, err error) {
	err = db.Transaction(func(tx *gorm.DB) error {
		for _, bank := range []editableBank{Questions, Words, Polls} {
			bankOverview, err := bank.buildOverview(tx, today)
			if err != nil {
				return err
			}
			overview.Banks = append(overview.Banks, bankOverview)
		}
		return nil
	}, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
	return overview, err
}

// ListItems returns a page of the bank's matching items, newest first.
func (s *Service) ListItems(ctx context.Context, name apitypes.BankName, params apitypes.ListBankItemsParams) (apitypes.BankItemPage, error) {
	query, err := banksByName[name].buildPageQuery(s.db, params, s.clock.Today())
	if err != nil {
		return apitypes.BankItemPage{}, err
	}
	return s.itemPages.GetPage(ctx, uuid.Nil, query)
}

// CreateItem adds an item to the bank.
func (s *Service) CreateItem(ctx context.Context, staffID uuid.UUID, name apitypes.BankName, input apitypes.BankItemInput) (item apitypes.BankItem, err error) {
	err = s.editBank(ctx, name, func(tx *gorm.DB, bank editableBank) error {
		if item, err = bank.createItem(tx, input, s.clock.Today()); err != nil {
			return err
		}
		return recordEdit(tx, staffID, "createBankItem", item)
	})
	return item, err
}

// UpdateItem replaces the content and the scheduled day of an item.
func (s *Service) UpdateItem(
	ctx context.Context, staffID uuid.UUID, name apitypes.BankName, itemID uuid.UUID, input apitypes.BankItemInput,
) (item apitypes.BankItem, err error) {
	err = s.editBank(ctx, name, func(tx *gorm.DB, bank editableBank) error {
		if item, err = bank.updateItem(tx, itemID, input, s.clock.Today()); err != nil {
			return err
		}
		return recordEdit(tx, staffID, "editBankItem", item)
	})
	return item, err
}

// SetRetired retires or restores an item. Repeating it changes nothing.
func (s *Service) SetRetired(ctx context.Context, staffID uuid.UUID, name apitypes.BankName, itemID uuid.UUID, isRetired bool) error {
	return s.editBank(ctx, name, func(tx *gorm.DB, bank editableBank) error {
		item, err := bank.getItemView(tx, itemID, s.clock.Today())
		if err != nil || item.IsRetired == isRetired {
			return err
		}
		if err := bank.SetRetired(tx, itemID, isRetired); err != nil {
			return err
		}
		if isRetired {
			return recordEdit(tx, staffID, "retireBankItem", item)
		}
		return recordEdit(tx, staffID, "restoreBankItem", item)
	})
}

func (s *Service) editBank(ctx context.Context, name apitypes.BankName, applyEdit func(tx *gorm.DB, bank editableBank) error) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := banksByName[name].lock(tx); err != nil {
			return err
		}
		return applyEdit(tx, banksByName[name])
	})
}

func recordEdit(tx *gorm.DB, staffID uuid.UUID, actionKind string, item apitypes.BankItem) error {
	return moderatorlog.RecordAction(tx, staffID, moderatorlog.Action{Kind: actionKind, TargetID: item.ID.String(), Detail: item.Text})
}
