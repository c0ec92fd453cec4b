package content

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/calendar"
	"redcrest/server/internal/moderatorlog"
)

// editableBank is a Bank without its content type. Its writes need the bank's lock.
type editableBank interface {
	lock(tx *gorm.DB) error
	buildOverview(db *gorm.DB, today calendar.Date) (apitypes.BankOverview, error)
	listItems(db *gorm.DB, params apitypes.ListBankItemsParams, today calendar.Date) (apitypes.BankItemPage, error)
	getItemView(db *gorm.DB, itemID uuid.UUID, today calendar.Date) (apitypes.BankItem, error)
	createItem(tx *gorm.DB, input apitypes.BankItemInput, today calendar.Date) (apitypes.BankItem, error)
	updateItem(tx *gorm.DB, itemID uuid.UUID, input apitypes.BankItemInput, today calendar.Date) (apitypes.BankItem, error)
	SetRetired(tx *gorm.DB, itemID uuid.UUID, isRetired bool) error
}

var banksByName = map[apitypes.BankName]editableBank{Questions.name: Questions, Words.name: Words, Polls.name: Polls}

// Service lets staff browse, edit and schedule the banks.
type Service struct {
	db    *gorm.DB
	clock *calendar.Calendar
}

// NewService returns a Service.
func NewService(db *gorm.DB, clock *calendar.Calendar) *Service {
	return &Service{db: db, clock: clock}
}

// GetOverview returns the supply of each bank and what it draws on the coming days.
func (s *Service) GetOverview(ctx context.Context) (overview apitypes.ArcadeContentOverview, err error) {
	today := s.clock.Today()
	for _, bank := range []editableBank{Questions, Words, Polls} {
		bankOverview, err := bank.buildOverview(s.db.WithContext(ctx), today)
		if err != nil {
			return overview, err
		}
		overview.Banks = append(overview.Banks, bankOverview)
	}
	return overview, nil
}

// ListItems returns a page of the bank's matching items, newest first.
func (s *Service) ListItems(ctx context.Context, name apitypes.BankName, params apitypes.ListBankItemsParams) (apitypes.BankItemPage, error) {
	return banksByName[name].listItems(s.db.WithContext(ctx), params, s.clock.Today())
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
