package assistant

import (
	"context"
	"fmt"
	"slices"
	"time"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/assistant/prompt"
	"redcrest/server/internal/assistant/retrieval"
	"redcrest/server/internal/profile"
)

const (
	maxResentExchangeCount = 3
	maxResentExchangeAge   = 24 * time.Hour
	maxResentTextBytes     = 400
	maxSourceCount         = 4
)

// grounding is what the model is given for one question.
type grounding struct {
	input prompt.QuestionInput
	// records holds the matches and then the background.
	records []retrieval.Record
	// restrictedDigests covers the records and the earlier answers in input.
	restrictedDigests []string
}

func (s *Service) loadGrounding(ctx context.Context, viewer profile.Profile, question string) (*grounding, error) {
	corpus, err := s.Retriever.LoadCorpus(ctx, viewer)
	if err != nil {
		return nil, err
	}
	now := s.Clock.Now()
	var recentExchanges []Exchange
	err = s.selectAnswered(ctx, viewer.ID).Where("created_at > ?", now.Add(-maxResentExchangeAge)).
		Order("created_at DESC, id DESC").Limit(maxResentExchangeCount).Find(&recentExchanges).Error
	if err != nil {
		return nil, fmt.Errorf("read conversation of user %s: %w", viewer.ID, err)
	}

	currentTime := now.In(s.Clock.Location()).Format("Monday, January 2, 2006, 3:04 PM MST")
	result := &grounding{input: prompt.QuestionInput{CurrentTime: currentTime, Question: question}}
	var previousText string
	for _, exchange := range slices.Backward(recentExchanges) {
		resent := result.addExchange(exchange, corpus)
		previousText = resent.Question + " " + resent.Answer
	}
	found, err := s.Retriever.Search(ctx, corpus, question, previousText)
	if err != nil {
		return nil, err
	}
	result.input.Records = result.addRecords(found.Matches)
	result.input.Background = result.addRecords(found.Background)
	slices.Sort(result.restrictedDigests)
	result.restrictedDigests = slices.Compact(result.restrictedDigests)
	return result, nil
}

// addExchange omits an answer that may repeat text that the viewer can no longer read.
func (g *grounding) addExchange(exchange Exchange, corpus retrieval.Corpus) prompt.Exchange {
	resent := prompt.Exchange{Question: prompt.TruncateText(exchange.Question, maxResentTextBytes)}
	if corpus.HasDigests(exchange.RestrictedDigests) {
		resent.Answer = prompt.TruncateText(exchange.Answer, maxResentTextBytes)
		g.restrictedDigests = append(g.restrictedDigests, exchange.RestrictedDigests...)
	}
	g.input.Conversation = append(g.input.Conversation, resent)
	return resent
}

func (g *grounding) addRecords(records []retrieval.Record) []prompt.Record {
	added := []prompt.Record{}
	for _, record := range records {
		added = append(added, prompt.Record{ID: formatRecordID(len(g.records)), Text: record.Text})
		g.records = append(g.records, record)
		if record.RestrictedDigest != "" {
			g.restrictedDigests = append(g.restrictedDigests, record.RestrictedDigest)
		}
	}
	return added
}

// listSources returns the sources of the cited records. Without a valid citation it returns the best record's.
func (g *grounding) listSources(citedIDs []string) []apitypes.AssistantSource {
	sources := []apitypes.AssistantSource{}
	for index, record := range g.records {
		if slices.Contains(citedIDs, formatRecordID(index)) && !slices.Contains(sources, record.Source) {
			sources = append(sources, record.Source)
		}
	}
	if len(sources) == 0 && len(g.records) > 0 {
		sources = append(sources, g.records[0].Source)
	}
	return sources[:min(len(sources), maxSourceCount)]
}

func formatRecordID(index int) string {
	return fmt.Sprintf("r%d", index+1)
}
