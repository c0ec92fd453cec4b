package moderation

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/community"
	"redcrest/server/internal/fanphoto"
	"redcrest/server/internal/moderatorlog"
	"redcrest/server/internal/problem"
	"redcrest/server/internal/profile"
)

var removalActionKinds = map[apitypes.ReportTargetKind]string{
	apitypes.ReportTargetKindThread:   "removeThread",
	apitypes.ReportTargetKindListing:  "removeListing",
	apitypes.ReportTargetKindReply:    "removeReply",
	apitypes.ReportTargetKindFanPhoto: "removeFanPhoto",
}

// ApproveContent dismisses the open reports on the target, and restores a hidden thread.
func (s *Service) ApproveContent(ctx context.Context, moderatorID, targetID uuid.UUID) error {
	return s.reviewTarget(ctx, targetID, func(tx *gorm.DB, approved target) error {
		if approved.isHidden() {
			if err := community.UnhidePost(tx, *approved.post); err != nil {
				return err
			}
		}
		closedCount, err := closeReports(tx, targetID, apitypes.ReportStateDismissed)
		if err != nil {
			return err
		}
		if closedCount == 0 {
			return problem.Conflict("reports_closed", "target %s has no open reports", targetID)
		}
		return moderatorlog.RecordAction(tx, moderatorID, approved.buildAction("dismissReports"))
	})
}

// RemoveContent takes the target away from everyone, whether or not it was reported.
func (s *Service) RemoveContent(ctx context.Context, moderator profile.Profile, targetID uuid.UUID) error {
	found, err := s.getTarget(s.DB.WithContext(ctx), targetID)
	if err != nil {
		return err
	}
	if found.kind == apitypes.ReportTargetKindChatMessage {
		return s.removeChatMessage(ctx, moderator, targetID)
	}
	return s.reviewTarget(ctx, targetID, func(tx *gorm.DB, removed target) error {
		if err := removePostOrPhoto(tx, removed); err != nil {
			return err
		}
		if _, err := closeReports(tx, targetID, apitypes.ReportStateActioned); err != nil {
			return err
		}
		return moderatorlog.RecordAction(tx, moderator.ID, removed.buildAction(removalActionKinds[removed.kind]))
	})
}

// removeChatMessage leaves the transaction, the log row and the broadcast to package show.
func (s *Service) removeChatMessage(ctx context.Context, moderator profile.Profile, messageID uuid.UUID) error {
	if err := s.Shows.RemoveMessage(ctx, moderator, messageID); err != nil {
		return err
	}
	_, err := closeReports(s.DB.WithContext(ctx), messageID, apitypes.ReportStateActioned)
	return err
}

func (s *Service) reviewTarget(ctx context.Context, targetID uuid.UUID, applyReview func(tx *gorm.DB, reviewed target) error) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := lockTarget(tx, targetID); err != nil {
			return err
		}
		reviewed, err := s.getTarget(tx, targetID)
		if err != nil {
			return err
		}
		return applyReview(tx, reviewed)
	})
}

func removePostOrPhoto(tx *gorm.DB, removed target) error {
	if removed.post != nil {
		return community.RemovePost(tx, *removed.post)
	}
	return fanphoto.RemovePhoto(tx, removed.id)
}

func closeReports(db *gorm.DB, targetID uuid.UUID, state apitypes.ReportState) (closedCount int64, err error) {
	update := db.Model(&report{}).Where("target_id = ? AND state = 'open'", targetID).Update("state", state)
	if update.Error != nil {
		return 0, fmt.Errorf("set open reports on %s to %s: %w", targetID, state, update.Error)
	}
	return update.RowsAffected, nil
}
