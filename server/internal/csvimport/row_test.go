package csvimport_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"redcrest/server/internal/csvimport"
)

var cellReaders = map[string]func(*csvimport.Row) any{
	"text":       func(row *csvimport.Row) any { return row.ReadText("value", 3) },
	"integer":    func(row *csvimport.Row) any { return row.ReadInteger("value", -10, 9999) },
	"decimal":    func(row *csvimport.Row) any { return row.ReadDecimal("value", -10, 9999) },
	"percentage": func(row *csvimport.Row) any { return row.ReadPercentage("value") },
	"boolean":    func(row *csvimport.Row) any { return row.ReadBoolean("value") },
	"enum":       func(row *csvimport.Row) any { return csvimport.ReadEnum(row, "value", "clear", "partlyCloudy") },
	"date":       func(row *csvimport.Row) any { return row.ReadDate("value") },
	"time":       func(row *csvimport.Row) any { return fmt.Sprint(row.ReadTimeOfDay("value")) },
	"url":        func(row *csvimport.Row) any { return row.ReadURL("value") },
}

func readCell(t *testing.T, cellType, cell, delimiter string) (string, error) {
	t.Helper()
	text := fmt.Sprintf("key%[1]svalue\na%[1]s\"%[2]s\"\n", delimiter, cell)
	table, err := csvimport.ReadTable(strings.NewReader(text), csvimport.Columns{Optional: []string{"key", "value"}})
	require.NoError(t, err)
	return fmt.Sprint(cellReaders[cellType](table.Rows[0])), table.Err()
}

func TestValidCellsAreRead(t *testing.T) {
	t.Parallel()
	for _, testCase := range []struct{ cellType, cell, expected string }{
		{"text", "00", "00"}, {"text", "🔥🔥🔥", "🔥🔥🔥"},
		{"integer", "1,234", "1234"}, {"integer", "12.0", "12"}, {"integer", "\u22127", "-7"}, {"integer", "", "0"},
		{"decimal", ".312", "0.312"}, {"decimal", "0,312", "0.312"}, {"decimal", "1,234.5", "1234.5"}, {"decimal", "1.234,5", "1234.5"},
		{"integer", "2.12E+02", "212"}, {"percentage", "67.2%", "67.2"}, {"percentage", "67.2", "67.2"},
		{"boolean", "TRUE", "true"}, {"boolean", "No", "false"},
		{"enum", "Partly cloudy", "partlyCloudy"},
		{"date", "9/5/2026", "2026-09-05"}, {"date", "09/05/26", "2026-09-05"},
		{"date", "Sep 5, 2026", "2026-09-05"}, {"date", "2026-09-05 00:00:00", "2026-09-05"},
		{"time", "3:30 PM", "15 30"}, {"time", "3:30:00\u202fPM", "15 30"}, {"time", "12 a.m.", "0 0"}, {"time", "19:05", "19 5"},
		{"url", "https://example.com/crest.png", "https://example.com/crest.png"},
	} {
		t.Run(testCase.cellType+" "+testCase.cell, func(t *testing.T) {
			value, err := readCell(t, testCase.cellType, testCase.cell, ",")

			require.NoError(t, err)
			assert.Equal(t, testCase.expected, value)
		})
	}
}

func TestInvalidCellsNameTheirRowAndColumn(t *testing.T) {
	t.Parallel()
	for cellType, cells := range map[string][]string{
		"text":    {"four", "\x1b[m"},
		"integer": {"1.5", "2.000", "10000", "twelve", "99999999999999999999"},
		"decimal": {"NaN", "Inf", "-", "1,2,3", "31%"},
		"boolean": {"maybe"},
		"enum":    {"hail"},
		"date":    {"25/12/2026", "2/30/2026", "46270", "0001-01-01"},
		"time":    {"25:00", "0.65"},
		"url":     {"crest.png", "http://example.com/crest.png"},
	} {
		for _, cell := range cells {
			t.Run(cellType+" "+cell, func(t *testing.T) {
				_, err := readCell(t, cellType, cell, ",")

				assert.ErrorContains(t, err, `row 2, column "value": `)
			})
		}
	}
}

func TestThousandsCommaIsAmbiguousBetweenSemicolons(t *testing.T) {
	t.Parallel()

	_, err := readCell(t, "decimal", "1,234", ";")

	assert.ErrorContains(t, err, `"1,234" is ambiguous`)
}
