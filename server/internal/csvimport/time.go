package csvimport

import (
	"strings"
	"time"

	"redcrest/server/internal/calendar"
)

var (
	dateLayouts = []string{
		"2006-1-2", "2006/1/2", "1/2/2006", "1/2/06", "Jan 2, 2006", "January 2, 2006",
		"Monday, January 2, 2006", "2-Jan-2006", "2-Jan-06", "2 Jan 2006", "2 January 2006",
	}
	// A spreadsheet appends midnight to a date whose cell is formatted as a date and time.
	midnightSuffixes = []string{" 00:00:00", "T00:00:00", " 0:00:00", " 00:00", " 0:00", " 12:00:00 AM", " 12:00 AM"}
	timeLayouts      = []string{"15:04", "15:04:05", "3:04PM", "3:04:05PM", "3PM"}
	meridiemReplacer = strings.NewReplacer(" ", "", "A.M.", "AM", "P.M.", "PM")
)

// ReadDate accepts 2026-09-05, 9/5/2026, 9/5/26 and Sep 5, 2026. The month comes before the day.
func (r *Row) ReadDate(column string) calendar.Date {
	text := r.Get(column)
	if text == "" {
		return ""
	}
	for _, suffix := range midnightSuffixes {
		text = strings.TrimSuffix(text, suffix)
	}
	if parsed, ok := parseTime(text, dateLayouts); ok {
		if date, err := calendar.ParseDate(parsed.Format(time.DateOnly)); err == nil {
			return date
		}
	}
	r.Reject(column, "%.40q is not a date such as 2026-09-05 or 9/5/2026 (month first)", r.Get(column))
	return ""
}

// ReadTimeOfDay accepts 15:30, 3:30 PM and 3 p.m., and drops seconds.
func (r *Row) ReadTimeOfDay(column string) (hour, minute int) {
	if !r.Has(column) {
		return 0, 0
	}
	parsed, ok := parseTime(meridiemReplacer.Replace(strings.ToUpper(r.Get(column))), timeLayouts)
	if !ok {
		r.Reject(column, "%.40q is not a time such as 15:30 or 3:30 PM", r.Get(column))
	}
	return parsed.Hour(), parsed.Minute()
}

func parseTime(text string, layouts []string) (time.Time, bool) {
	for _, layout := range layouts {
		if parsed, err := time.Parse(layout, text); err == nil {
			return parsed, true
		}
	}
	return time.Time{}, false
}
