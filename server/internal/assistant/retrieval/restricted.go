package retrieval

import (
	"context"
	"crypto/sha256"
	"fmt"
	"strings"
	"time"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/news"
	"redcrest/server/internal/profile"
	"redcrest/server/internal/sliceutil"
	"redcrest/server/internal/sports"
)

const (
	maxProspectCount = 200
	maxNewsCount     = 50
	maxNewsAge       = 14 * 24 * time.Hour
)

var starCountNames = map[int]string{1: "one", 2: "two", 3: "three", 4: "four", 5: "five"}

// loadRestrictedRecords reads through the services that apply the viewer's subscription and blocks. It is never cached.
func (r *Retriever) loadRestrictedRecords(ctx context.Context, viewer profile.Profile) ([]Record, error) {
	prospects, err := r.recruiting.ListProspects(ctx, viewer, apitypes.ListProspectsParams{Limit: new(maxProspectCount)})
	if err != nil {
		return nil, err
	}
	items, err := r.news.ListPublishedSince(ctx, viewer, r.clock.Now().Add(-maxNewsAge), maxNewsCount)
	if err != nil {
		return nil, err
	}
	records := append(sliceutil.Map(prospects.Items, r.buildProspectRecord), sliceutil.Map(items, r.buildNewsRecord)...)
	for index, record := range records {
		records[index].RestrictedDigest = fmt.Sprintf("%.12x", sha256.Sum256([]byte(record.Text)))
	}
	return records, nil
}

func (r *Retriever) buildProspectRecord(prospect apitypes.Prospect) Record {
	positionName := sports.GetPositionName(prospect.SportID, prospect.Position)
	facts := []string{positionName, fmt.Sprintf("class of %d", prospect.ClassYear), prospect.School, prospect.Hometown}
	keywords := []string{"recruit prospect", string(prospect.Status), prospect.Position, positionName, getStateName(prospect.Hometown)}
	if prospect.Stars > 0 {
		facts = append(facts, fmt.Sprintf("%d-star", prospect.Stars))
		keywords = append(keywords, starCountNames[prospect.Stars], "star")
	}
	if prospect.IsTransfer {
		facts = append(facts, "transfer")
		keywords = append(keywords, "transfer portal")
	}
	status := string(prospect.Status)
	if prospect.Status == apitypes.ProspectStatusElsewhere {
		status = "chose another school"
	}
	text := fmt.Sprintf("%s is a %s recruit: %s. Status: %s.",
		prospect.Name, strings.ReplaceAll(prospect.SportID, "-", " "), joinNonEmpty(", ", facts...), status)
	if prospect.Notes != nil {
		text = joinWords(text, *prospect.Notes)
	}
	return Record{
		Text: text,
		Source: apitypes.AssistantSource{
			Kind: apitypes.AssistantSourceKindRecruiting, Label: "Recruiting board", Path: "recruiting", AsOf: r.clock.DateOf(prospect.UpdatedAt),
		},
		subject:  prospect.Name,
		keywords: joinWords(keywords...),
		details:  text,
		sportID:  prospect.SportID,
	}
}

func (r *Retriever) buildNewsRecord(item apitypes.InsiderItem) Record {
	heading := fmt.Sprintf("News from %s, “%s”:", item.PublishedAt.In(r.clock.Location()).Format("January 2"), item.Title)
	record := Record{
		Text: heading + " the rest is for Premium members.",
		Source: apitypes.AssistantSource{
			Kind: apitypes.AssistantSourceKindNews, Label: item.Title, Path: news.GetItemPath(item.ID), AsOf: r.clock.DateOf(item.PublishedAt),
		},
		keywords: joinWords("news latest", string(item.Kind), item.Tag, item.Title),
		sportID:  item.SportID,
	}
	if item.Body != nil {
		record.Text, record.details = heading+" "+*item.Body, *item.Body
	}
	return record
}
