package content

import (
	"embed"
	"encoding/csv"
	"errors"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"redcrest/server/internal/database"
	"redcrest/server/internal/sliceutil"
	"redcrest/server/internal/textfilter"
)

// ShippedFiles holds the content that every installation starts with.
//
//go:embed banks/*.csv
var ShippedFiles embed.FS

// LoadShippedBanks adds the shipped items that the database lacks. Staff edits and retirements stay.
func LoadShippedBanks(db *gorm.DB) error {
	return errors.Join(
		Questions.loadShipped(db, func(cells []string) Question {
			correctOptionIndex := strings.Index("ABCD", cells[6])
			return Question{Category: cells[0], Text: cells[1], Options: cells[2:6], CorrectOptionIndex: correctOptionIndex, Explanation: cells[7]}
		}),
		Words.loadShipped(db, func(cells []string) Word { return Word{Word: cells[0], Definition: cells[1]} }),
		Polls.loadShipped(db, func(cells []string) Poll {
			return Poll{Question: cells[0], Options: slices.DeleteFunc(cells[1:], func(option string) bool { return option == "" })}
		}),
	)
}

func (b Bank[Content]) loadShipped(db *gorm.DB, parseRow func(cells []string) Content) error {
	file, err := ShippedFiles.Open("banks/" + b.name + ".csv")
	if err != nil {
		return err
	}
	rows, err := csv.NewReader(file).ReadAll()
	if err != nil {
		return fmt.Errorf("read shipped %s: %w", b.name, err)
	}
	items := sliceutil.Map(rows[1:], func(cells []string) item[Content] {
		parsed := parseRow(cells)
		key := textfilter.NormalizeText(b.getText(parsed))
		// The ID derives from the shipped text, so an item that staff have reworded is not added again.
		return item[Content]{ID: uuid.NewSHA1(uuid.Nil, []byte(b.name+":"+key)), Bank: b.name, ContentKey: key, Content: parsed}
	})
	if err := db.Clauses(database.IgnoreConflict).Create(items).Error; err != nil {
		return fmt.Errorf("store shipped %s: %w", b.name, err)
	}
	return nil
}
