package csvimport_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"

	"redcrest/server/internal/csvimport"
	"redcrest/server/internal/sliceutil"
)

const cleanFile = "name,class_year\n\"Núñez, Jr.\",Senior\nLee,\n"

var testColumns = csvimport.Columns{Required: []string{"name"}, Optional: []string{"class_year"}, Aliases: map[string]string{"yr": "class_year"}}

func readRows(text string) ([][]string, error) {
	table, err := csvimport.ReadTable(strings.NewReader(text), testColumns)
	if err != nil {
		return nil, err
	}
	return sliceutil.Map(table.Rows, func(row *csvimport.Row) []string { return []string{row.Get("name"), row.Get("class_year")} }), table.Err()
}

func TestSpreadsheetFilesReadLikeCleanOnes(t *testing.T) {
	t.Parallel()
	utf16File, err := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String(cleanFile)
	require.NoError(t, err)
	for name, text := range map[string]string{
		"byte order mark":    "\ufeff" + cleanFile,
		"UTF-16":             utf16File,
		"CRLF":               strings.ReplaceAll(cleanFile, "\n", "\r\n"),
		"CR":                 strings.ReplaceAll(cleanFile, "\n", "\r"),
		"blank rows":         strings.ReplaceAll(cleanFile, "\n", "\n\n,\n"),
		"title rows":         "Cardinals roster,\nName list; fall\n\n" + cleanFile,
		"decomposed accents": strings.ReplaceAll(cleanFile, "úñ", "u\u0301n\u0303"),
		"semicolons":         "sep=;\nname;class_year\nNúñez, Jr.;Senior\nLee;\n",
		"tabs":               "class_year\tname\nSenior\tNúñez, Jr.\n\tLee\n",
		"header spelling":    strings.Replace(cleanFile, "name,class_year", " NAME , Class Year", 1),
		"header alias":       strings.Replace(cleanFile, "class_year", "Yr.", 1),
		"ragged rows":        "name,class_year,,\n\"Núñez, Jr.\",Senior\u00a0,,\nLee",
	} {
		t.Run(name, func(t *testing.T) {
			rows, err := readRows(text)

			require.NoError(t, err)
			assert.Equal(t, [][]string{{"Núñez, Jr.", "Senior"}, {"Lee", ""}}, rows)
		})
	}
}

func TestIgnoredColumnIsSkipped(t *testing.T) {
	t.Parallel()
	columns := testColumns
	columns.Ignored = []string{"high_school"}

	table, err := csvimport.ReadTable(strings.NewReader("name,High School,yr\nLee,Central,Senior\nKim\n"), columns)

	require.NoError(t, err)
	require.NoError(t, table.Err())
	assert.Equal(t, "Senior", table.Rows[0].Get("class_year"))
}

func TestInvalidFilesNameTheCause(t *testing.T) {
	t.Parallel()
	for expectedMessage, text := range map[string]string{
		"the file is empty":                         "\n,\n",
		"a header but no rows":                      "name\n",
		"line 3 is not valid UTF-8":                 "name\nLee\nN\xfa\xf1ez\n",
		"line 1 is not valid UTF-8":                 "n\x00a\x00m\x00e\x00",
		`row 1: duplicate column "name"`:            "name,Name\nLee,Kim\n",
		`row 2: unknown column "klass year"`:        "Roster\nname,klass year\nLee,Senior\n",
		`missing column "name"`:                     "class_year\nSenior\n",
		"expected a header":                         "Lee,Senior\n",
		"row 4: duplicate of row 2":                 "name\nLee\nKim\nLee\n",
		`row 2: cell 3 ("Senior") has no column`:    "name,class_year\nSmith, Jr.,Senior\n",
		"row 2 has an unbalanced quotation mark":    "name\n\"Lee\nKim\n",
		`row 4, column "name": a value is required`: "name,class_year\n\"Two\nlines\",\n\n,Senior\n",
		"and 9 more":                                "name\n" + strings.Repeat("Lee\n", 30),
		"limit of 50000 rows":                       "name\n" + strings.Repeat("Lee\n", csvimport.MaxRowCount+1),
		"limit of 5 MB":                             strings.Repeat("a", csvimport.MaxFileSize+1),
	} {
		t.Run(expectedMessage, func(t *testing.T) {
			_, err := readRows(text)

			assert.ErrorContains(t, err, expectedMessage)
		})
	}
}
