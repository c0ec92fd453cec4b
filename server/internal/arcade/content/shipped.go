package content

import (
	"bytes"
	"embed"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"redcrest/server/internal/csvimport"
	"redcrest/server/internal/database"
)

// ShippedFiles holds the content that every installation starts with.
//
//go:embed banks/*.csv
var ShippedFiles embed.FS

// LoadShippedBanks adds the shipped items that the database lacks. Staff edits and retirements stay.
func LoadShippedBanks(db *gorm.DB) error {
	return errors.Join(Questions.loadShipped(db), Words.loadShipped(db), Polls.loadShipped(db))
}

func (b Bank[Content]) loadShipped(db *gorm.DB) error {
	items, err := b.readShipped()
	if err != nil {
		return fmt.Errorf("read shipped %s: %w", b.name, err)
	}
	for index, item := range items {
		// The ID derives from the shipped text, so an item that staff have reworded is not added again.
		items[index].ID = uuid.NewSHA1(uuid.Nil, []byte(string(b.name)+":"+item.ContentKey))
	}
	if err := db.Clauses(database.IgnoreConflict).Create(items).Error; err != nil {
		return fmt.Errorf("store shipped %s: %w", b.name, err)
	}
	return nil
}

func (b Bank[Content]) readShipped() ([]Item[Content], error) {
	data, err := ShippedFiles.ReadFile("banks/" + string(b.name) + ".csv")
	if err != nil {
		return nil, err
	}
	table, err := csvimport.ReadTable(bytes.NewReader(data), b.columns)
	if err != nil {
		return nil, err
	}
	return b.readItems(table)
}
