package csvimport

import (
	"cmp"
	"fmt"
	"io"
	"maps"
	"slices"
	"strings"
)

const maxReportedFaultCount = 20

// Table holds the data rows of a file and the faults found in them.
type Table struct {
	Rows []*Row

	delimiter   rune
	cellIndexes map[string]int
	defaults    map[string]string
	// firstRowNumbers holds the row in which each unique key first appeared.
	firstRowNumbers map[string]int
	notes           []string
}

// ReadTable parses a file and checks its header. Faults in the rows are collected for Err.
func ReadTable(file io.Reader, columns Columns) (*Table, error) {
	text, err := decodeText(file)
	if err != nil {
		return nil, err
	}
	delimiter, headerIndex := columns.findHeader(text)
	maxRecordCount := headerIndex + 1 + MaxRowCount
	records, err := parseRecords(text, delimiter, maxRecordCount+1)
	switch {
	case err != nil:
		return nil, err
	case len(records) == 0:
		return nil, newFileError("the file is empty")
	case len(records) > maxRecordCount:
		return nil, newFileError("the file has more than the limit of %d rows", MaxRowCount)
	}

	columns.clearIgnoredCells(records[headerIndex:])
	table := &Table{delimiter: delimiter, defaults: columns.defaults, firstRowNumbers: map[string]int{}}
	if table.cellIndexes, err = columns.indexHeader(records[headerIndex]); err != nil {
		return nil, err
	}
	for _, dataRecord := range records[headerIndex+1:] {
		table.addRow(dataRecord, columns.Required)
	}
	if len(table.Rows) == 0 {
		return nil, newFileError("the file has a header but no rows")
	}
	return table, nil
}

// HasColumn reports whether the header has the column.
func (t *Table) HasColumn(column string) bool {
	_, isPresent := t.cellIndexes[column]
	return isPresent
}

// ListColumns returns the header's columns in alphabetical order.
func (t *Table) ListColumns() []string {
	return slices.Sorted(maps.Keys(t.cellIndexes))
}

// AddNote adds a sentence to the result of the import.
func (t *Table) AddNote(format string, args ...any) {
	t.notes = append(t.notes, fmt.Sprintf(format, args...))
}

// Err returns a 400 problem with one line for each fault recorded so far, or nil.
func (t *Table) Err() error {
	var lines []string
	for _, row := range t.Rows {
		for _, found := range row.faults {
			lines = append(lines, found.message)
		}
	}
	if len(lines) == 0 {
		return nil
	}
	if omittedCount := len(lines) - maxReportedFaultCount; omittedCount > 0 {
		lines = append(lines[:maxReportedFaultCount], fmt.Sprintf("and %d more", omittedCount))
	}
	return newFileError("%s", strings.Join(lines, "\n"))
}

func (t *Table) addRow(dataRecord record, requiredColumns []string) {
	row := &Row{Number: dataRecord.rowNumber, cells: dataRecord.cells, table: t}
	t.Rows = append(t.Rows, row)
	namedIndexes := slices.Collect(maps.Values(t.cellIndexes))
	for index, cell := range row.cells {
		if cell != "" && !slices.Contains(namedIndexes, index) {
			row.Reject("", "cell %d (%.40q) has no column in the header; quote a value that contains %q", index+1, cell, t.delimiter)
		}
	}
	for _, column := range requiredColumns {
		if !row.Has(column) {
			row.Reject(column, "a value is required")
		}
	}
	row.RequireUnique("values", strings.TrimRight(strings.Join(row.cells, "\x00"), "\x00"))
}

// recordKey returns the number of the first row that has the key.
func (t *Table) recordKey(key string, rowNumber int) int {
	t.firstRowNumbers[key] = cmp.Or(t.firstRowNumbers[key], rowNumber)
	return t.firstRowNumbers[key]
}
