// Package textutil holds the text functions that several features share.
package textutil

import "strings"

// BuildExcerpt returns the start of text on one line, in at most maxLength characters.
func BuildExcerpt(text string, maxLength int) string {
	characters := []rune(strings.Join(strings.Fields(text), " "))
	if len(characters) <= maxLength {
		return string(characters)
	}
	return string(characters[:maxLength-1]) + "…"
}
