package csvimport

import (
	"errors"
	"math"
	"regexp"
	"strconv"
	"strings"
)

var (
	decimalPointPattern = regexp.MustCompile(`^[+-]?(\d*|[1-9]\d{0,2}(,\d{3})+)(\.\d+)?([eE][+-]?\d{1,2})?$`)
	decimalCommaPattern = regexp.MustCompile(`^[+-]?(\d+|[1-9]\d{0,2}(\.\d{3})+),\d+$`)
	// 2.000 is two in one locale and two thousand in another.
	groupedByPointPattern = regexp.MustCompile(`^[+-]?[1-9]\d{0,2}\.000$`)

	errNotNumber       = errors.New("is not a number")
	errAmbiguousNumber = errors.New("is ambiguous in a file separated by semicolons: write 1234 or 1.234, not 1,234")
)

// ReadDecimal returns a number from minimum to maximum. It accepts 1234.5, 1,234.5 and 1234,5.
func (r *Row) ReadDecimal(column string, minimum, maximum float64) float64 {
	return r.readNumber(column, "", minimum, maximum)
}

// ReadPercentage returns a number from 0 to 100. It accepts 63.8 and 63.8%.
func (r *Row) ReadPercentage(column string) float64 {
	return r.readNumber(column, "%", 0, 100)
}

func (r *Row) readNumber(column, optionalSuffix string, minimum, maximum float64) float64 {
	if !r.Has(column) {
		return 0
	}
	value, err := parseNumber(strings.TrimSpace(strings.TrimSuffix(r.Get(column), optionalSuffix)), r.table.delimiter)
	if err != nil {
		r.Reject(column, "%.40q %v", r.Get(column), err)
		return 0
	}
	if value < minimum || value > maximum {
		r.Reject(column, "%.40q is outside the range %.12g to %.12g", r.Get(column), minimum, maximum)
		return 0
	}
	return value
}

// ReadInteger returns a whole number from minimum to maximum. It accepts 1234, 1,234 and 1234.0.
func (r *Row) ReadInteger(column string, minimum, maximum int) int {
	value := r.ReadDecimal(column, float64(minimum), float64(maximum))
	if value != math.Trunc(value) || groupedByPointPattern.MatchString(r.Get(column)) {
		r.Reject(column, "%.40q is not a whole number such as 1234 or 1,234", r.Get(column))
		return 0
	}
	return int(value)
}

// ReadOptionalInteger is ReadInteger with nil for a blank cell.
func (r *Row) ReadOptionalInteger(column string, minimum, maximum int) *int {
	if !r.Has(column) {
		return nil
	}
	return new(r.ReadInteger(column, minimum, maximum))
}

func parseNumber(text string, delimiter rune) (float64, error) {
	text = strings.Replace(text, "\u2212", "-", 1)
	hasDecimalPoint, hasDecimalComma := decimalPointPattern.MatchString(text), decimalCommaPattern.MatchString(text)
	switch {
	// Spreadsheets separate by semicolons in the locales whose decimal separator is a comma.
	case hasDecimalPoint && hasDecimalComma && delimiter == ';':
		return 0, errAmbiguousNumber
	case hasDecimalPoint:
		text = strings.ReplaceAll(text, ",", "")
	case hasDecimalComma:
		text = strings.Replace(strings.ReplaceAll(text, ".", ""), ",", ".", 1)
	default:
		return 0, errNotNumber
	}
	value, err := strconv.ParseFloat(text, 64)
	if err != nil {
		return 0, errNotNumber
	}
	return value, nil
}
