// Package content holds the banks of questions, words and polls that daily games are drawn from.
package content

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"redcrest/server/internal/calendar"
	"redcrest/server/internal/problem"
	"redcrest/server/internal/sliceutil"
)

// Question is a trivia or showdown question with four options.
type Question struct {
	Category           string   `json:"category"`
	Text               string   `json:"text"`
	Options            []string `json:"options"`
	CorrectOptionIndex int      `json:"correctOptionIndex"`
	Explanation        string   `json:"explanation"`
}

// Word is an answer of the word game, in upper case.
type Word struct {
	Word       string `json:"word"`
	Definition string `json:"definition"`
}

// Poll is a question with two to four options.
type Poll struct {
	Question string   `json:"question"`
	Options  []string `json:"options"`
}

// Bank is a named collection of one type of content.
type Bank[Content any] struct {
	name string
	// getText returns the text by which duplicates are recognized.
	getText func(Content) string
}

// The banks.
var (
	Questions = Bank[Question]{name: "questions", getText: func(question Question) string { return question.Text }}
	Words     = Bank[Word]{name: "words", getText: func(word Word) string { return word.Word }}
	Polls     = Bank[Poll]{name: "polls", getText: func(poll Poll) string { return poll.Question }}
)

// item is a row of bank_items.
type item[Content any] struct {
	ID          uuid.UUID
	Bank        string
	ContentKey  string
	Content     Content `gorm:"serializer:json"`
	ScheduledOn *calendar.Date
	LastUsedOn  *calendar.Date
	Retired     bool
	CreatedAt   time.Time
}

func (item[Content]) TableName() string { return "bank_items" }

// Draw takes count items for the day: first those scheduled for it, then the least recently used.
// An item is drawn at most once a day.
func (b Bank[Content]) Draw(tx *gorm.DB, date calendar.Date, count int) ([]Content, error) {
	return b.drawWhere(tx, date, count, gorm.Expr("scheduled_on IS NULL OR scheduled_on <= ?", date))
}

// DrawUnscheduled is Draw for a second game on the same bank. It leaves the day's scheduled items to the first.
func (b Bank[Content]) DrawUnscheduled(tx *gorm.DB, date calendar.Date, count int) ([]Content, error) {
	return b.drawWhere(tx, date, count, gorm.Expr("scheduled_on IS NULL OR scheduled_on < ?", date))
}

func (b Bank[Content]) drawWhere(tx *gorm.DB, date calendar.Date, count int, isEligible clause.Expr) ([]Content, error) {
	var items []item[Content]
	drawOrder := clause.OrderBy{Expression: gorm.Expr("scheduled_on IS DISTINCT FROM ?, last_used_on NULLS FIRST, position", date)}
	err := tx.Where("bank = ? AND NOT retired AND last_used_on IS DISTINCT FROM ?", b.name, date).Where(isEligible).
		Order(drawOrder).Limit(count).Find(&items).Error
	if err != nil {
		return nil, fmt.Errorf("draw from bank %s: %w", b.name, err)
	}
	if len(items) < count {
		return nil, problem.Conflict("game_unavailable", "bank %s has %d of the %d items needed for %s", b.name, len(items), count, date)
	}
	if err := tx.Model(&items).Update("last_used_on", date).Error; err != nil {
		return nil, fmt.Errorf("mark items of bank %s as used: %w", b.name, err)
	}
	return sliceutil.Map(items, func(drawn item[Content]) Content { return drawn.Content }), nil
}
