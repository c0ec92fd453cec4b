package moderation

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/community"
	"redcrest/server/internal/database"
	"redcrest/server/internal/problem"
	"redcrest/server/internal/profile"
	"redcrest/server/internal/ratelimit"
)

// hideThreshold is the number of users whose open reports hide a thread.
const hideThreshold = 3

var reportRule = ratelimit.Rule{Name: "report", Count: 30, Period: time.Hour}

// report is a row of reports. The database derives TargetID from the one foreign key that is set.
type report struct {
	ID            uuid.UUID
	ThreadID      *uuid.UUID
	ReplyID       *uuid.UUID
	ChatMessageID *uuid.UUID
	FanPhotoID    *uuid.UUID
	TargetID      uuid.UUID `gorm:"->"`
	ReporterID    *uuid.UUID
	Reason        string
	State         apitypes.ReportState
	CreatedAt     time.Time
}

// CreateReport reports content that the reporter can see. Repeating an open report returns it.
func (s *Service) CreateReport(ctx context.Context, reporter profile.Profile, input apitypes.ReportInput) (apitypes.Report, error) {
	if err := s.Limiter.CountEvent(ctx, reportRule, reporter.ID.String()); err != nil {
		return apitypes.Report{}, err
	}
	stored, err := database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) (earlier report, err error) {
		if err := lockTarget(tx, input.TargetID); err != nil {
			return earlier, err
		}
		if err := tx.Where("target_id = ? AND reporter_id = ?", input.TargetID, reporter.ID).Find(&earlier).Error; err != nil {
			return earlier, fmt.Errorf("read report of user %s on %s: %w", reporter.ID, input.TargetID, err)
		}
		if earlier.ID == uuid.Nil {
			return s.storeReport(tx, reporter, input)
		}
		if earlier.State != apitypes.ReportStateOpen {
			return earlier, problem.Conflict("already_reported", "the report of user %s on %s was %s", reporter.ID, input.TargetID, earlier.State)
		}
		return earlier, nil
	})
	return apitypes.Report{ID: stored.ID, TargetID: input.TargetID, ReporterID: reporter.ID, Reason: stored.Reason, State: stored.State}, err
}

func (s *Service) storeReport(tx *gorm.DB, reporter profile.Profile, input apitypes.ReportInput) (report, error) {
	reported, err := s.getReportableTarget(tx, reporter, input.TargetID)
	if err != nil {
		return report{}, err
	}
	// Hiding comes first: after the insert's foreign key lock, it could deadlock with the author's delete.
	if err := hideAtThreshold(tx, reported); err != nil {
		return report{}, err
	}
	created := buildReport(reported, reporter.ID, input.Reason)
	err = tx.Create(&created).Error
	if errors.Is(err, gorm.ErrForeignKeyViolated) {
		return report{}, newTargetNotFoundError(input.TargetID)
	}
	if err != nil {
		return report{}, fmt.Errorf("create report on %s: %w", input.TargetID, err)
	}
	return created, saveSnapshot(tx, created.ID, reported)
}

func (s *Service) getReportableTarget(db *gorm.DB, reporter profile.Profile, targetID uuid.UUID) (target, error) {
	found, err := s.getTarget(db, targetID)
	if err != nil {
		return found, err
	}
	if found.authorID != nil && *found.authorID == reporter.ID {
		return found, problem.Invalid("not_reportable", "user %s is the author of %s", reporter.ID, targetID)
	}
	isVisible, err := found.isVisibleTo(db, reporter, s.Clock.Now())
	if err == nil && !isVisible {
		err = newTargetNotFoundError(targetID)
	}
	return found, err
}

// hideAtThreshold hides a thread when the report that is about to be stored reaches hideThreshold.
// Deleted accounts do not count, so that one person cannot hide a thread by signing up three times.
func hideAtThreshold(tx *gorm.DB, reported target) error {
	if reported.post == nil {
		return nil
	}
	var reporterCount int64
	if err := selectOpenReports(tx).Where("target_id = ? AND reporter_id IS NOT NULL", reported.id).Count(&reporterCount).Error; err != nil {
		return fmt.Errorf("count open reports on %s: %w", reported.id, err)
	}
	if reporterCount+1 < hideThreshold {
		return nil
	}
	return community.HidePost(tx, *reported.post)
}

func buildReport(reported target, reporterID uuid.UUID, reason string) report {
	built := report{ID: database.NewID(), ReporterID: &reporterID, Reason: reason, State: apitypes.ReportStateOpen}
	switch reported.kind {
	case apitypes.ReportTargetKindThread, apitypes.ReportTargetKindListing:
		built.ThreadID = &reported.id
	case apitypes.ReportTargetKindReply:
		built.ReplyID = &reported.id
	case apitypes.ReportTargetKindChatMessage:
		built.ChatMessageID = &reported.id
	case apitypes.ReportTargetKindFanPhoto:
		built.FanPhotoID = &reported.id
	}
	return built
}

// selectOpenReports omits the reports on content that was removed without a review of its own:
// a chat message by its host or author, and a reply together with its thread.
func selectOpenReports(db *gorm.DB) *gorm.DB {
	return db.Model(&report{}).Where("state = 'open'").
		Where("NOT EXISTS (SELECT FROM chat_messages WHERE chat_messages.id = reports.chat_message_id AND removed)").
		Where(`NOT EXISTS (SELECT FROM replies JOIN threads ON threads.id = replies.thread_id
			WHERE replies.id = reports.reply_id AND threads.removed)`)
}
