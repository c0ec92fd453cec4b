// Package retrieval describes what the server holds as short records, and selects those that a question needs.
package retrieval

import (
	"context"
	"fmt"
	"slices"
	"strings"
	"time"

	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/cache"
	"redcrest/server/internal/calendar"
	"redcrest/server/internal/news"
	"redcrest/server/internal/profile"
	"redcrest/server/internal/recruiting"
	"redcrest/server/internal/sports"
)

// Record is one fact and its source.
type Record struct {
	Text   string
	Source apitypes.AssistantSource
	// RestrictedDigest identifies text that not every fan may read. It is empty for a public record.
	RestrictedDigest string

	// subject, keywords and details are searched, with descending weight. Text is not.
	subject, keywords, details string
	sportID                    string
	// isPinned marks the records that are sent with every question.
	isPinned bool
	// isSummary marks the records that are sent with every question about their sport.
	isSummary bool
}

// Retriever builds records from the other domains.
type Retriever struct {
	db            *gorm.DB
	clock         *calendar.Calendar
	news          *news.Service
	recruiting    *recruiting.Service
	publicRecords *cache.Cache[calendar.Date, []Record]
	suggestions   *cache.Cache[calendar.Date, []string]
}

// NewRetriever returns a Retriever.
func NewRetriever(db *gorm.DB, clock *calendar.Calendar, newsService *news.Service, recruitingService *recruiting.Service, cacheLifetime time.Duration) *Retriever {
	return &Retriever{
		db: db, clock: clock, news: newsService, recruiting: recruitingService,
		publicRecords: cache.New[calendar.Date, []Record](cacheLifetime),
		suggestions:   cache.New[calendar.Date, []string](cacheLifetime),
	}
}

// Corpus holds the records that one viewer may read, except history notes, which Search adds.
type Corpus []Record

// HasDigests reports whether every one of the restricted records is still readable and unchanged.
func (c Corpus) HasDigests(digests []string) bool {
	for _, digest := range digests {
		if !slices.ContainsFunc(c, func(record Record) bool { return record.RestrictedDigest == digest }) {
			return false
		}
	}
	return true
}

// LoadCorpus returns the records that the viewer may read now.
func (r *Retriever) LoadCorpus(ctx context.Context, viewer profile.Profile) (Corpus, error) {
	publicRecords, err := r.publicRecords.Get(ctx, r.clock.Today(), r.loadPublicRecords)
	if err != nil {
		return nil, err
	}
	restrictedRecords, err := r.loadRestrictedRecords(ctx, viewer)
	return slices.Concat(publicRecords, restrictedRecords), err
}

// loadPublicRecords lists sports in display order, which breaks ties in the ranking.
func (r *Retriever) loadPublicRecords(ctx context.Context, _ calendar.Date) ([]Record, error) {
	db := r.db.WithContext(ctx)
	allSports, err := sports.ListSports(db)
	if err != nil {
		return nil, err
	}
	var records []Record
	for _, sport := range allSports {
		builder := &sportRecordBuilder{db: db, clock: r.clock, sport: sport}
		for _, addRecords := range []func() error{builder.addGames, builder.addStandings, builder.addRankings, builder.addRoster} {
			if err := addRecords(); err != nil {
				return nil, fmt.Errorf("build records of sport %s: %w", sport.ID, err)
			}
		}
		records = append(records, builder.records...)
	}
	return records, nil
}

// sportRecordBuilder collects the public records of one sport.
type sportRecordBuilder struct {
	db      *gorm.DB
	clock   *calendar.Calendar
	sport   apitypes.Sport
	records []Record
	// nearestGame is the university's game that starts closest to now. addGames sets it.
	nearestGame *sports.Game
}

func (b *sportRecordBuilder) addRecord(record Record) {
	record.sportID = b.sport.ID
	b.records = append(b.records, record)
}

func (b *sportRecordBuilder) buildSource(kind apitypes.AssistantSourceKind, label, path string, updatedAt time.Time) apitypes.AssistantSource {
	return apitypes.AssistantSource{Kind: kind, Label: label, Path: path, AsOf: b.clock.DateOf(updatedAt)}
}

func joinNonEmpty(separator string, parts ...string) string {
	return strings.Join(slices.DeleteFunc(parts, func(part string) bool { return part == "" }), separator)
}

func joinWords(parts ...string) string {
	return joinNonEmpty(" ", parts...)
}

// groupBy returns the items that share each key, in the order of first appearance.
func groupBy[Item any](items []Item, getKey func(Item) string) [][]Item {
	var groups [][]Item
	indexesByKey := map[string]int{}
	for _, item := range items {
		key := getKey(item)
		if _, exists := indexesByKey[key]; !exists {
			indexesByKey[key] = len(groups)
			groups = append(groups, nil)
		}
		groups[indexesByKey[key]] = append(groups[indexesByKey[key]], item)
	}
	return groups
}
