package retrieval

import (
	"cmp"
	"context"
	"fmt"
	"math"
	"slices"

	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/assistant/history"
	"redcrest/server/internal/assistant/prompt"
	"redcrest/server/internal/database"
	"redcrest/server/internal/sliceutil"
	"redcrest/server/internal/sports"
)

const (
	// MaxContextBytes bounds the text of the records that are sent with one question.
	MaxContextBytes    = maxMatchBytes + maxBackgroundBytes + maxSummaryBytes + maxNoteBytes
	maxMatchBytes      = 4000
	maxBackgroundBytes = 2000
	maxSummaryBytes    = 5000
	maxNoteBytes       = 3000
	maxRecordBytes     = 1500

	maxCandidateCount   = 25
	noteCandidateCount  = 40
	followUpRecordCount = 2
	repeatedKindFactor  = 0.95
)

// Result is the context of one question.
type Result struct {
	// Matches share words with the question, best first.
	Matches []Record
	// Background holds this week's games and standings, and what the previous exchange was about. It continues with
	// summaries and history notes, in which the model can recognize a paraphrase that shares no word with its record.
	Background []Record
}

// Each word is matched to the most similar word of the corpus, which corrects typos. It scores by that
// similarity, the word's inverse document frequency and the weight of the field that holds it.
// The previous exchange raises a score by up to half, so it resolves "he" but cannot outvote a new topic.
const scoreQuery = `
WITH documents AS (
	SELECT * FROM unnest(?::text[], ?::text[], ?::text[]) WITH ORDINALITY AS fields (subject, keywords, details, ordinal)
), postings AS (
	SELECT ordinal, lexeme, max(weight) AS weight
	FROM documents, LATERAL (VALUES (subject, 3), (keywords, 2), (details, 1)) AS fields (content, weight),
		unnest(tsvector_to_array(to_tsvector('english', content))) AS lexeme
	GROUP BY ordinal, lexeme
), vocabulary AS MATERIALIZED (
	SELECT lexeme, ln(1 + (SELECT count(*) FROM documents)::float8 / count(*)) AS inverse_frequency FROM postings GROUP BY lexeme
), terms AS MATERIALIZED (
	SELECT is_question, closest.*
	FROM (VALUES (?::text, true), (?::text, false)) AS texts (content, is_question),
		unnest(tsvector_to_array(to_tsvector('english', content))) AS term,
		LATERAL (
			SELECT lexeme, similarity(lexeme, term) * inverse_frequency AS score FROM vocabulary
			WHERE lexeme = term OR (is_question AND term ~ '^\D{4}' AND left(lexeme, 1) = left(term, 1) AND similarity(lexeme, term) >= 0.35)
			ORDER BY similarity(lexeme, term) DESC, lexeme LIMIT 1
		) AS closest
), scores AS (
	SELECT ordinal - 1 AS record_index,
		coalesce(sum(score * weight) FILTER (WHERE is_question), 0) AS question_score,
		coalesce(sum(score * weight) FILTER (WHERE NOT is_question), 0) AS previous_score
	FROM terms JOIN postings USING (lexeme) GROUP BY ordinal
)
SELECT record_index, previous_score,
	round(1000 * question_score * (1 + 0.5 * previous_score / (1 + max(previous_score) OVER ()))) AS match_score
FROM scores ORDER BY match_score DESC, record_index`

type recordScore struct {
	RecordIndex   int
	MatchScore    float64
	PreviousScore float64
}

// Search selects the context of a question. previousExchange is the text of the exchange before it, or empty.
func (r *Retriever) Search(ctx context.Context, corpus Corpus, question, previousExchange string) (Result, error) {
	db := r.db.WithContext(ctx)
	notes, err := history.FindClosestNotes(db, normalizeQuestion(question), noteCandidateCount)
	if err != nil {
		return Result{}, err
	}
	if previousExchange != "" {
		previousNotes, err := history.FindClosestNotes(db, previousExchange, followUpRecordCount)
		if err != nil {
			return Result{}, err
		}
		notes = append(notes, previousNotes...)
	}
	records := slices.Concat([]Record(corpus), sliceutil.Map(notes, buildNoteRecord))
	scores, err := scoreRecords(db, records, question, previousExchange)
	if err != nil {
		return Result{}, err
	}

	matches := selectWithinBudget(listMatches(records, scores), nil, maxMatchBytes)
	var background []Record
	addBackground := func(candidates []Record, maxBytes int) {
		background = append(background, selectWithinBudget(candidates, slices.Concat(matches, background), maxBytes)...)
	}
	addBackground(listBackground(records, scores), maxBackgroundBytes)
	// scores omits the records that share no word, so all records follow. selectWithinBudget skips the repeats.
	rankedRecords := append(sliceutil.Map(scores, func(score recordScore) Record { return records[score.RecordIndex] }), records...)
	addBackground(listSummaries(rankedRecords), maxSummaryBytes)
	addBackground(listNotes(rankedRecords), maxNoteBytes)
	return Result{Matches: matches, Background: background}, nil
}

// listMatches discounts each further record of a kind, so that an opponent's games leave room for its history.
func listMatches(records []Record, scores []recordScore) []Record {
	var discounted []recordScore
	countsByKind := map[apitypes.AssistantSourceKind]float64{}
	for _, score := range scores {
		if kind := records[score.RecordIndex].Source.Kind; score.MatchScore > 0 {
			score.MatchScore *= math.Pow(repeatedKindFactor, countsByKind[kind])
			countsByKind[kind]++
			discounted = append(discounted, score)
		}
	}
	slices.SortStableFunc(discounted, func(left, right recordScore) int { return cmp.Compare(right.MatchScore, left.MatchScore) })
	return sliceutil.Map(discounted[:min(len(discounted), maxCandidateCount)], func(score recordScore) Record { return records[score.RecordIndex] })
}

func listBackground(records []Record, scores []recordScore) []Record {
	var followUps, pinned []Record
	scores = slices.SortedStableFunc(slices.Values(scores), func(left, right recordScore) int { return cmp.Compare(right.PreviousScore, left.PreviousScore) })
	for _, score := range scores[:min(len(scores), followUpRecordCount)] {
		if score.PreviousScore > 0 {
			followUps = append(followUps, records[score.RecordIndex])
		}
	}
	for _, record := range records {
		if record.isPinned {
			pinned = append(pinned, record)
		}
	}
	// The first pinned record is the current opponent's game, which long follow-up records must not displace.
	return slices.Insert(pinned, min(len(pinned), 1), followUps...)
}

// listSummaries returns the summaries of one sport: that of the best record that has a sport.
func listSummaries(rankedRecords []Record) []Record {
	var sportID string
	var summaries []Record
	for _, record := range rankedRecords {
		sportID = cmp.Or(sportID, record.sportID)
		if record.isSummary && record.sportID == sportID {
			summaries = append(summaries, record)
		}
	}
	return summaries
}

func listNotes(records []Record) []Record {
	return slices.DeleteFunc(slices.Clone(records), func(record Record) bool { return record.Source.Kind != apitypes.AssistantSourceKindHistory })
}

func scoreRecords(db *gorm.DB, records []Record, question, previousExchange string) ([]recordScore, error) {
	var subjects, keywords, details []string
	for _, record := range records {
		subjects = append(subjects, sports.NormalizeName(joinWords(record.subject, record.sportID)))
		keywords = append(keywords, sports.NormalizeName(record.keywords))
		details = append(details, sports.NormalizeName(record.details))
	}
	var scores []recordScore
	err := db.Raw(scoreQuery, database.Array(subjects), database.Array(keywords), database.Array(details),
		normalizeQuestion(question), normalizeQuestion(previousExchange)).Scan(&scores).Error
	if err != nil {
		return nil, fmt.Errorf("score %d records: %w", len(records), err)
	}
	return scores, nil
}

// selectWithinBudget takes candidates in order, skipping repeats, excluded records and those that no longer fit.
func selectWithinBudget(candidates, excluded []Record, remainingBytes int) []Record {
	var selected []Record
	for _, record := range candidates {
		record.Text = prompt.TruncateText(record.Text, maxRecordBytes)
		if len(record.Text) <= remainingBytes && !slices.Contains(selected, record) && !slices.Contains(excluded, record) {
			selected = append(selected, record)
			remainingBytes -= len(record.Text)
		}
	}
	return selected
}

func buildNoteRecord(note history.Note) Record {
	record := Record{
		Text:     note.Title + ": " + note.Text,
		Source:   apitypes.AssistantSource{Kind: apitypes.AssistantSourceKindHistory, Label: note.Title, Path: "history/" + note.ID.String(), AsOf: note.AsOf},
		subject:  note.Title,
		keywords: "history ever " + note.Text,
	}
	if note.SportID != nil {
		record.sportID = *note.SportID
	}
	return record
}
