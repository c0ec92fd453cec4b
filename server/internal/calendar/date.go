package calendar

import (
	"fmt"
	"time"

	"github.com/jackc/pgx/v5/pgtype"
)

const daysPerWeek = 7

// Date is a calendar day in the form 2006-01-02. Dates compare correctly as strings.
type Date string

// ParseDate validates text as a Date.
func ParseDate(text string) (Date, error) {
	parsed, err := time.Parse(time.DateOnly, text)
	if err != nil || parsed.Year() < 1800 || parsed.Year() > 2999 {
		return "", fmt.Errorf("%q is not a date in the form 2006-01-02", text)
	}
	return Date(text), nil
}

// AddDays returns the date dayCount days later, or earlier when dayCount is negative.
func (d Date) AddDays(dayCount int) Date {
	return formatDate(d.toUTC().AddDate(0, 0, dayCount))
}

// WeekStart returns the Monday on or before the date.
func (d Date) WeekStart() Date {
	daysSinceMonday := (int(d.toUTC().Weekday()-time.Monday) + daysPerWeek) % daysPerWeek
	return d.AddDays(-daysSinceMonday)
}

// SeasonStart returns the August 1 on or before the date.
func (d Date) SeasonStart() Date {
	year, month, _ := d.toUTC().Date()
	if month < time.August {
		year--
	}
	return formatDate(time.Date(year, time.August, 1, 0, 0, 0, 0, time.UTC))
}

// Scan implements sql.Scanner for date columns.
func (d *Date) Scan(value any) error {
	moment, ok := value.(time.Time)
	if !ok {
		return fmt.Errorf("scan date: unsupported type %T", value)
	}
	*d = formatDate(moment)
	return nil
}

// DateValue implements pgtype.DateValuer. Without it, pgx encodes a date parameter only after a failed attempt.
func (d Date) DateValue() (pgtype.Date, error) {
	moment, err := time.Parse(time.DateOnly, string(d))
	return pgtype.Date{Time: moment, Valid: true}, err
}

func (d Date) toUTC() time.Time {
	// Every Date comes from ParseDate or formatDate, so parsing cannot fail.
	moment, _ := time.Parse(time.DateOnly, string(d))
	return moment
}

func formatDate(moment time.Time) Date {
	return Date(moment.Format(time.DateOnly))
}
