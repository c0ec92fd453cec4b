package csvimport

import (
	"fmt"
	"regexp"
	"slices"
	"strings"
	"unicode"

	"redcrest/server/internal/sliceutil"
)

// Columns declares the header of a file. Header cells match ignoring case, spaces and punctuation.
type Columns struct {
	// Required columns must be in the header and have a value in every row.
	Required []string
	// Optional columns may be absent or blank.
	Optional []string
	// Aliases maps other accepted header names to their columns.
	Aliases map[string]string
	// CustomPattern, when set, accepts each other header cell that it matches as a column of that name.
	CustomPattern *regexp.Regexp
	// Ignored names the header cells whose columns are not read.
	Ignored []string

	defaults map[string]string
}

// NormalizeKey keeps only letters and digits, in lower case, so that "Class Year" equals "class_year".
func NormalizeKey(text string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsLetter(character) || unicode.IsDigit(character) {
			return unicode.ToLower(character)
		}
		return -1
	}, text)
}

func (c Columns) listNames() []string {
	return slices.Concat(c.Required, c.Optional)
}

// matchName returns the column that a header cell names.
func (c Columns) matchName(cell string) (string, bool) {
	key := NormalizeKey(cell)
	for _, column := range c.listNames() {
		if NormalizeKey(column) == key {
			return column, true
		}
	}
	for alias, column := range c.Aliases {
		if alias == cell || (key != "" && NormalizeKey(alias) == key) {
			return column, true
		}
	}
	if c.CustomPattern != nil && c.CustomPattern.MatchString(cell) {
		return cell, true
	}
	return "", false
}

// findHeader returns the delimiter and the index of the first record that names the most columns.
func (c Columns) findHeader(text string) (bestDelimiter rune, headerIndex int) {
	bestDelimiter = delimiters[0]
	bestMatchCount := 0
	for _, delimiter := range delimiters {
		// A wrong delimiter can cause a syntax error. ReadTable reports those of the right one.
		records, _ := parseRecords(text, delimiter, maxTitleRowCount+1)
		for index, candidate := range records {
			if matchCount := c.countMatches(candidate); matchCount > bestMatchCount {
				bestDelimiter, headerIndex, bestMatchCount = delimiter, index, matchCount
			}
		}
	}
	return bestDelimiter, headerIndex
}

func (c Columns) countMatches(candidate record) (matchCount int) {
	for _, cell := range candidate.cells[:min(len(candidate.cells), maxColumnCount)] {
		if _, isKnown := c.matchName(cell); isKnown {
			matchCount++
		}
	}
	return matchCount
}

// clearIgnoredCells blanks the ignored columns in records, whose first is the header.
func (c Columns) clearIgnoredCells(records []record) {
	ignoredKeys := sliceutil.Map(c.Ignored, NormalizeKey)
	for index, cell := range records[0].cells {
		if cell == "" || !slices.Contains(ignoredKeys, NormalizeKey(cell)) {
			continue
		}
		for _, current := range records {
			if index < len(current.cells) {
				current.cells[index] = ""
			}
		}
	}
}

// indexHeader returns the cell index of each column in the header.
func (c Columns) indexHeader(header record) (map[string]int, error) {
	cellIndexes := map[string]int{}
	var faults []string
	for index, cell := range header.cells[:min(len(header.cells), maxColumnCount)] {
		column, isKnown := c.matchName(cell)
		_, isDuplicate := cellIndexes[column]
		switch {
		case isDuplicate:
			faults = append(faults, fmt.Sprintf("duplicate column %q", column))
		case isKnown:
			cellIndexes[column] = index
		case cell != "":
			faults = append(faults, fmt.Sprintf("unknown column %.40q (rename it or pass --ignore-column)", cell))
		}
	}
	if len(cellIndexes) == 0 {
		faults = []string{"expected a header separated by commas, semicolons or tabs"}
	}
	for _, column := range c.Required {
		if _, isPresent := cellIndexes[column]; !isPresent && c.defaults[column] == "" && len(cellIndexes) > 0 {
			faults = append(faults, fmt.Sprintf("missing column %q", column))
		}
	}
	if len(faults) > 0 {
		return nil, newFileError("row %d: %s; the columns are %s", header.rowNumber, strings.Join(faults, ", "), strings.Join(c.listNames(), ", "))
	}
	return cellIndexes, nil
}
