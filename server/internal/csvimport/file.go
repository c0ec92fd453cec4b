package csvimport

import (
	"bytes"
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"slices"
	"strings"
	"unicode/utf8"

	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
	"golang.org/x/text/unicode/norm"

	"redcrest/server/internal/sliceutil"
)

const (
	// MaxFileSize is the size limit of a file, in bytes.
	MaxFileSize = 5 << 20
	// MaxRowCount is the limit of data rows in a file.
	MaxRowCount = 50_000

	maxTitleRowCount = 10
	maxColumnCount   = 100
)

var (
	delimiters         = []rune{',', ';', '\t'}
	whitespaceReplacer = strings.NewReplacer("\r\r\n", "\n", "\r\n", "\n", "\r", "\n", "\u00a0", " ", "\u202f", " ", "\u200b", "", "\ufeff", "")
)

// record is a row that is not blank, with trimmed cells.
type record struct {
	rowNumber int
	cells     []string
}

func decodeText(file io.Reader) (string, error) {
	data, err := io.ReadAll(io.LimitReader(file, MaxFileSize+1))
	if err != nil {
		return "", fmt.Errorf("read file: %w", err)
	}
	if len(data) > MaxFileSize {
		return "", newFileError("the file is larger than the limit of %d MB", MaxFileSize>>20)
	}
	if data, _, err = transform.Bytes(unicode.BOMOverride(transform.Nop), data); err != nil {
		return "", newFileError(`the file cannot be decoded (%v): save it as "CSV UTF-8"`, err)
	}
	lineNumber := 0
	for line := range bytes.Lines(data) {
		lineNumber++
		if !utf8.Valid(line) || slices.Contains(line, 0) {
			return "", newFileError(`line %d is not valid UTF-8 text: save the file as "CSV UTF-8"`, lineNumber)
		}
	}
	return norm.NFC.String(whitespaceReplacer.Replace(string(data))), nil
}

// parseRecords returns up to maxCount records. After a syntax error it also returns the records before it.
func parseRecords(text string, delimiter rune, maxCount int) ([]record, error) {
	reader := csv.NewReader(strings.NewReader(text))
	reader.Comma = delimiter
	reader.FieldsPerRecord = -1
	// With a tab delimiter, this option would skip empty cells.
	reader.TrimLeadingSpace = delimiter != '\t'

	var records []record
	// A spreadsheet shows a cell with line breaks as one row.
	quotedLineBreakCount := 0
	for len(records) < maxCount {
		cells, err := reader.Read()
		if syntaxError, ok := errors.AsType[*csv.ParseError](err); ok {
			return records, newFileError(`row %d has an unbalanced quotation mark: enclose the cell in " and write each " inside it as ""`,
				syntaxError.StartLine-quotedLineBreakCount)
		}
		if errors.Is(err, io.EOF) {
			break
		}
		content := strings.Join(cells, "")
		if strings.TrimSpace(content) != "" {
			lineNumber, _ := reader.FieldPos(0)
			records = append(records, record{rowNumber: lineNumber - quotedLineBreakCount, cells: sliceutil.Map(cells, strings.TrimSpace)})
		}
		quotedLineBreakCount += strings.Count(content, "\n")
	}
	return records, nil
}
