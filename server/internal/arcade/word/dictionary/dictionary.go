// Package dictionary holds the five-letter words of the npm package word-list, under the LICENSE beside it.
package dictionary

import (
	_ "embed"
	"slices"
	"strings"
)

//go:embed words.txt
var wordList string

var sortedWords = slices.Sorted(strings.FieldsSeq(wordList))

// HasWord reports whether word, in any letter case, is in the dictionary.
func HasWord(word string) bool {
	_, isFound := slices.BinarySearch(sortedWords, strings.ToLower(word))
	return isFound
}
