package moderation

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/database"
	"redcrest/server/internal/pagination"
	"redcrest/server/internal/profile"
	"redcrest/server/internal/reward"
	"redcrest/server/internal/sharedpage"
	"redcrest/server/internal/sliceutil"
)

const (
	queuePageSize        = 10
	maxListedReportCount = 5
)

// groupVersionColumns changes with a group's reports, with its target, and with the profile that holds the author's mute.
const groupVersionColumns = `target_id AS id, concat_ws(' ', report_count, first_reported_at, (
	SELECT concat_ws(' ', targets.version, (SELECT xmin FROM profiles WHERE id = author_id))
	FROM (
		SELECT id, author_id, xmin AS version FROM replies
		UNION ALL SELECT id, author_id, xmin FROM threads
		UNION ALL SELECT id, author_id, xmin FROM chat_messages
		UNION ALL SELECT id, author_id, xmin FROM fan_photos
	) AS targets
	WHERE id = target_id LIMIT 1)) AS version`

var longestWaitingFirst = pagination.Order{TimeColumn: "first_reported_at", IDColumn: "target_id", Ascending: true}

// reportGroup sums up the open reports on one target.
type reportGroup struct {
	TargetID        uuid.UUID
	ReportCount     int
	FirstReportedAt time.Time
}

// GetCounts returns the number of reported targets and of redemptions that await review.
func (s *Service) GetCounts(ctx context.Context) (apitypes.ModerationCounts, error) {
	db := s.DB.WithContext(ctx)
	var targetCount int64
	if err := selectReportGroups(db).Count(&targetCount).Error; err != nil {
		return apitypes.ModerationCounts{}, fmt.Errorf("count reported targets: %w", err)
	}
	redemptionCount, err := reward.CountPending(db)
	return apitypes.ModerationCounts{ReportedContentCount: int(targetCount), RedemptionCount: redemptionCount}, err
}

// ListReportedContent returns a page of the queue, longest waiting first. It ignores blocks, so every moderator has the same queue.
func (s *Service) ListReportedContent(ctx context.Context, page pagination.Request) (apitypes.ReportedContentPage, error) {
	page = page.WithDefaultSize(queuePageSize)
	return s.queuePages.GetKeysetPage(ctx, uuid.Nil, page, longestWaitingFirst, sharedpage.Query[apitypes.ReportedContentPage]{
		Rows: selectReportGroups(s.DB).Select(groupVersionColumns),
		Load: func(db *gorm.DB, _ uuid.UUID) (apitypes.ReportedContentPage, error) { return s.findQueuePage(db, page) },
	})
}

func (s *Service) findQueuePage(db *gorm.DB, page pagination.Request) (result apitypes.ReportedContentPage, err error) {
	groups, nextCursor, err := pagination.FindPage(selectReportGroups(db), page, longestWaitingFirst, func(group reportGroup) pagination.TimeKey {
		return pagination.TimeKey{Time: group.FirstReportedAt, ID: group.TargetID}
	})
	if err != nil {
		return result, err
	}
	targetIDs := sliceutil.Map(groups, func(group reportGroup) uuid.UUID { return group.TargetID })
	views, err := s.loadContentViews(db, targetIDs)
	if err != nil {
		return result, err
	}
	summaries, err := s.loadReportSummaries(db, targetIDs)
	result = apitypes.ReportedContentPage{Items: []apitypes.ReportedContent{}, NextCursor: nextCursor}
	for _, group := range groups {
		// A target can be deleted or reviewed between the queries.
		if view, exists := views[group.TargetID]; exists && len(summaries[group.TargetID]) > 0 {
			view.ReportCount, view.Reports = group.ReportCount, summaries[group.TargetID]
			result.Items = append(result.Items, view)
		}
	}
	return result, err
}

func selectReportGroups(db *gorm.DB) *gorm.DB {
	groups := selectOpenReports(db).Select("target_id, count(*) AS report_count, min(created_at) AS first_reported_at").Group("target_id")
	return db.Table("(?) AS report_groups", groups)
}

func (s *Service) loadContentViews(db *gorm.DB, targetIDs []uuid.UUID) (map[uuid.UUID]apitypes.ReportedContent, error) {
	targets, err := s.findTargets(db, targetIDs)
	if err != nil {
		return nil, err
	}
	authorIDs := sliceutil.Map(targets, func(found target) *uuid.UUID { return found.authorID })
	var authors []profile.Profile
	if err := db.Where("id = ANY(?)", database.Array(sliceutil.OmitNil(authorIDs...))).Find(&authors).Error; err != nil {
		return nil, fmt.Errorf("read authors of %d targets: %w", len(targets), err)
	}
	authorsByID := sliceutil.IndexBy(authors, func(author profile.Profile) uuid.UUID { return author.ID })
	uploads, err := s.Media.LoadViews(db, slices.Concat(sliceutil.Map(targets, func(found target) []uuid.UUID { return found.mediaIDs })...))
	if err != nil {
		return nil, err
	}
	snapshots, err := loadSnapshots(db, targetIDs)
	if err != nil {
		return nil, err
	}

	views, now := make(map[uuid.UUID]apitypes.ReportedContent, len(targets)), s.Clock.Now()
	for _, found := range targets {
		title, body := formatReportedText(snapshots[found.id], found)
		view := apitypes.ReportedContent{
			TargetID: found.id, Kind: found.kind, Location: found.location, ShowID: found.showID, Title: title,
			Body: body, Media: uploads.List(found.mediaIDs), IsHidden: found.isHidden(), CreatedAt: found.createdAt,
		}
		if found.post != nil {
			view.ThreadID = &found.post.ThreadID
		}
		if found.authorID != nil {
			author := authorsByID[*found.authorID]
			view.Author, view.AuthorMutedUntil = new(author.ToSummary(now)), getMuteEnd(author, now)
		}
		views[found.id] = view
	}
	return views, nil
}

func (s *Service) loadReportSummaries(db *gorm.DB, targetIDs []uuid.UUID) (map[uuid.UUID][]apitypes.ReportSummary, error) {
	numbered := selectOpenReports(db).Where("target_id = ANY(?)", database.Array(targetIDs)).
		Select("*, row_number() OVER (PARTITION BY target_id ORDER BY created_at, id) AS report_number")
	var reports []report
	err := db.Table("(?) AS reports", numbered).Where("report_number <= ?", maxListedReportCount).Order("report_number").Find(&reports).Error
	if err != nil {
		return nil, fmt.Errorf("read reports on %d targets: %w", len(targetIDs), err)
	}
	reporters, err := s.loadUsers(db, sliceutil.Map(reports, func(row report) *uuid.UUID { return row.ReporterID }))
	summaries := map[uuid.UUID][]apitypes.ReportSummary{}
	for _, row := range reports {
		summary := apitypes.ReportSummary{ID: row.ID, Reporter: reporters.Find(row.ReporterID), Reason: row.Reason}
		summaries[row.TargetID] = append(summaries[row.TargetID], summary)
	}
	return summaries, err
}
