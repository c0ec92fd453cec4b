package csvimport

import (
	"fmt"
	"net/url"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"redcrest/server/internal/sliceutil"
)

const maxURLLength = 2000

// Row is one data row. Its Read methods return the zero value for a blank cell. For an invalid cell they
// also record a fault, so that one run reports every fault in the file.
type Row struct {
	// Number is the row number that a spreadsheet shows.
	Number int

	cells  []string
	faults []fault
	table  *Table
}

type fault struct {
	column  string
	message string
}

// Get returns the trimmed cell without validation. A blank or absent cell yields the column's default, if any.
func (r *Row) Get(column string) string {
	index, isPresent := r.table.cellIndexes[column]
	if !isPresent || index >= len(r.cells) || r.cells[index] == "" {
		return r.table.defaults[column]
	}
	return r.cells[index]
}

// Has reports whether the cell has a value.
func (r *Row) Has(column string) bool {
	return r.Get(column) != ""
}

// IsValid reports whether no fault has been recorded for the row.
func (r *Row) IsValid() bool {
	return len(r.faults) == 0
}

// Reject records a fault in a cell, or in the whole row when column is "". Only a cell's first fault is kept.
func (r *Row) Reject(column, format string, args ...any) {
	if slices.ContainsFunc(r.faults, func(found fault) bool { return found.column == column }) {
		return
	}
	location := fmt.Sprintf("row %d", r.Number)
	if column != "" {
		location += fmt.Sprintf(", column %q", column)
	}
	r.faults = append(r.faults, fault{column: column, message: location + ": " + fmt.Sprintf(format, args...)})
}

// RequireUnique rejects the row when an earlier one has the same key. keyName describes the key, as in
// "sport and name". A row that already has a fault is skipped, because its key may be incomplete.
func (r *Row) RequireUnique(keyName string, keyParts ...any) {
	if !r.IsValid() {
		return
	}
	parts := sliceutil.Map(keyParts, func(part any) string { return fmt.Sprint(part) })
	if firstRowNumber := r.table.recordKey(keyName+"\x00"+strings.Join(parts, "\x00"), r.Number); firstRowNumber != r.Number {
		r.Reject("", "duplicate of row %d (same %s)", firstRowNumber, keyName)
	}
}

// ReadText returns text of at most maxLength code points.
func (r *Row) ReadText(column string, maxLength int) string {
	text := r.Get(column)
	if length := utf8.RuneCountInString(text); length > maxLength {
		r.Reject(column, "the text has %d characters, and the limit is %d", length, maxLength)
		return ""
	}
	if strings.ContainsFunc(text, func(character rune) bool { return unicode.IsControl(character) && !unicode.IsSpace(character) }) {
		r.Reject(column, "%.40q contains a control character", text)
		return ""
	}
	return text
}

// ReadBoolean accepts true, yes, y, x and 1, and false, no, n and 0, in any letter case.
func (r *Row) ReadBoolean(column string) bool {
	switch strings.ToLower(r.Get(column)) {
	case "true", "yes", "y", "x", "1":
		return true
	case "false", "no", "n", "0", "":
		return false
	}
	r.Reject(column, "%.40q is not yes or no", r.Get(column))
	return false
}

// ReadURL returns an absolute HTTPS URL. iOS refuses to load plain HTTP.
func (r *Row) ReadURL(column string) string {
	text := r.ReadText(column, maxURLLength)
	if text == "" {
		return ""
	}
	parsed, err := url.Parse(text)
	if err != nil || parsed.Scheme != "https" || parsed.Hostname() == "" {
		r.Reject(column, "%.40q is not a URL that starts with https://", text)
		return ""
	}
	return parsed.String()
}

// ReadEnum returns the value that the cell matches, ignoring case, spaces and punctuation.
func ReadEnum[Value ~string](row *Row, column string, values ...Value) Value {
	if !row.Has(column) {
		return ""
	}
	for _, value := range values {
		if NormalizeKey(string(value)) == NormalizeKey(row.Get(column)) {
			return value
		}
	}
	names := sliceutil.Map(values, func(value Value) string { return string(value) })
	row.Reject(column, "%.40q is not one of %s", row.Get(column), strings.Join(names, ", "))
	return ""
}
