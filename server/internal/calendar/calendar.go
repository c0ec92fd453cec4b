// Package calendar provides the current time and calendar days in the university's home time zone.
package calendar

import (
	"time"
	_ "time/tzdata" // The home time zone must load on hosts without a zone database.
)

// Clock is the source of the current time.
type Clock interface {
	Now() time.Time
}

// Calendar converts between instants and days in the home time zone.
type Calendar struct {
	clock    Clock
	location *time.Location
}

// New returns a calendar for the given home time zone.
func New(clock Clock, location *time.Location) *Calendar {
	return &Calendar{clock: clock, location: location}
}

// Now returns the current time in UTC, at PostgreSQL's precision.
func (c *Calendar) Now() time.Time {
	return c.clock.Now().UTC().Truncate(time.Microsecond)
}

// Location returns the home time zone.
func (c *Calendar) Location() *time.Location {
	return c.location
}

// Today returns the current day.
func (c *Calendar) Today() Date {
	return c.DateOf(c.Now())
}

// DateOf returns the day that contains the instant.
func (c *Calendar) DateOf(instant time.Time) Date {
	return formatDate(instant.In(c.location))
}

// StartOf returns the midnight that begins the day.
func (c *Calendar) StartOf(date Date) time.Time {
	return c.TimeOn(date, 0, 0)
}

// TimeOn returns the instant at which the home time zone's clocks show hour:minute on the day.
func (c *Calendar) TimeOn(date Date, hour, minute int) time.Time {
	year, month, day := date.toUTC().Date()
	return time.Date(year, month, day, hour, minute, 0, 0, c.location).UTC()
}
