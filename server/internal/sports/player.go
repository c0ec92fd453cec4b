package sports

import (
	"strings"
	"time"
	"unicode"

	"golang.org/x/text/unicode/norm"

	"redcrest/server/internal/apitypes"
)

// Player is a row of players. A player who leaves keeps the row, with OnRoster false.
type Player struct {
	ID      string
	SportID string
	// ExternalID is the id column of the roster file, or empty.
	ExternalID string
	Name       string
	// Number is text, because "00" differs from "0". It is not unique.
	Number       string
	Position     string
	ClassYear    string
	HeightInches *int
	WeightPounds *int
	Hometown     string
	Bio          string
	OnRoster     bool
	UpdatedAt    time.Time
}

// ToAPI returns the player as a roster lists them.
func (p Player) ToAPI() apitypes.RosterPlayer {
	return apitypes.RosterPlayer{
		ID:           p.ID,
		Name:         p.Name,
		Number:       p.Number,
		Position:     p.Position,
		PositionName: GetPositionName(p.SportID, p.Position),
		ClassYear:    p.ClassYear,
		HeightInches: p.HeightInches,
		WeightPounds: p.WeightPounds,
		Hometown:     p.Hometown,
	}
}

// NormalizeName removes case, accents and punctuation, so that "D.J. O’Núñez-Lee" becomes "dj onunez lee".
func NormalizeName(name string) string {
	simplified := strings.Map(func(character rune) rune {
		switch {
		case unicode.IsLetter(character) || unicode.IsDigit(character):
			return unicode.ToLower(character)
		case unicode.IsSpace(character) || unicode.Is(unicode.Dash, character):
			return ' '
		default:
			return -1
		}
	}, norm.NFD.String(name))
	return strings.Join(strings.Fields(simplified), " ")
}
