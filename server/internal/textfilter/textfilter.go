// Package textfilter matches user text against the moderators' blocked terms, by whole word.
package textfilter

import (
	"fmt"
	"regexp"
	"strings"
	"time"
	"unicode"

	"gorm.io/gorm"

	"redcrest/server/internal/problem"
	"redcrest/server/internal/sliceutil"
)

var handleWordPattern = regexp.MustCompile(`[A-Z]?[a-z]+|[A-Z]+|[0-9]+`)

// BlockedTerm is a row of blocked_terms. Term is in the form that NormalizeText returns.
type BlockedTerm struct {
	Term      string `gorm:"primaryKey"`
	CreatedAt time.Time
}

// NormalizeText returns the words of text in lower case, separated by single spaces.
func NormalizeText(text string) string {
	isSeparator := func(character rune) bool { return !unicode.IsLetter(character) && !unicode.IsNumber(character) }
	return strings.Join(strings.FieldsFunc(strings.ToLower(text), isSeparator), " ")
}

// CheckText returns a 400 problem when any of the texts contains a blocked term.
func CheckText(db *gorm.DB, texts ...string) error {
	// The bar keeps a term of several words from matching across two texts.
	words := " " + strings.Join(sliceutil.Map(texts, NormalizeText), " | ") + " "
	var terms []string
	err := db.Model(&BlockedTerm{}).Where("strpos(?, ' ' || term || ' ') > 0", words).Limit(1).Pluck("term", &terms).Error
	if err != nil {
		return fmt.Errorf("match blocked terms: %w", err)
	}
	if len(terms) > 0 {
		return problem.Invalid("blocked_term", "text contains the blocked term %q", terms[0])
	}
	return nil
}

// CheckHandle is CheckText for a handle, whose words are also separated by capitals and digits.
func CheckHandle(db *gorm.DB, handle string) error {
	return CheckText(db, handle, strings.Join(handleWordPattern.FindAllString(handle, -1), " "))
}
