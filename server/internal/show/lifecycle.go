package show

import (
	"cmp"
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/database"
	"redcrest/server/internal/moderatorlog"
	"redcrest/server/internal/notification"
	"redcrest/server/internal/problem"
	"redcrest/server/internal/profile"
	"redcrest/server/internal/ratelimit"
	"redcrest/server/internal/show/relay"
	"redcrest/server/internal/textfilter"
)

// pastStartAllowance accepts a start time that passed while the host filled in the form.
const pastStartAllowance = 15 * time.Minute

var scheduleRule = ratelimit.Rule{Name: "show-schedule", Count: 60, Period: time.Hour}

// ScheduleShow creates a show hosted by the viewer. A repeated idempotencyKey returns the first show, or a 409 problem if input differs.
func (s *Service) ScheduleShow(ctx context.Context, viewer profile.Profile, input apitypes.ShowInput, idempotencyKey *string) (apitypes.Show, error) {
	if err := s.limiter.CountEvent(ctx, scheduleRule, viewer.ID.String()); err != nil {
		return apitypes.Show{}, err
	}
	db := s.db.WithContext(ctx)
	row := Show{ID: database.NewID(), HostID: &viewer.ID, State: apitypes.ShowStateScheduled, StartAt: s.clock.Now(), IdempotencyKey: idempotencyKey}
	err := s.applyInput(db, viewer, &row, input)
	if err != nil {
		return apitypes.Show{}, err
	}
	insertion := db.Clauses(database.IgnoreConflict).Create(&row)
	if insertion.Error != nil {
		return apitypes.Show{}, fmt.Errorf("create show: %w", insertion.Error)
	}
	if insertion.RowsAffected == 0 {
		query := db.Where("host_id = ? AND idempotency_key = ?", viewer.ID, idempotencyKey)
		if row, err = database.TakeRow[Show](query, "show of host", viewer.ID); err != nil {
			return apitypes.Show{}, err
		}
		if !row.matchesInput(input) {
			return apitypes.Show{}, problem.AlreadyCreated("show", row.ID)
		}
	}
	return s.GetShow(ctx, viewer, row.ID)
}

// UpdateShow edits a show. Its start time can change only until it goes live.
func (s *Service) UpdateShow(ctx context.Context, viewer profile.Profile, showID uuid.UUID, input apitypes.ShowInput) error {
	return s.changeShow(ctx, viewer, showID, "editShow", relay.EventResync, func(tx *gorm.DB, row Show) error {
		if err := s.applyInput(tx, viewer, &row, input); err != nil {
			return err
		}
		return tx.Save(&row).Error
	})
}

// CancelShow deletes a show that has not gone live.
func (s *Service) CancelShow(ctx context.Context, viewer profile.Profile, showID uuid.UUID) error {
	return s.changeShow(ctx, viewer, showID, "cancelShow", relay.EventResync, func(tx *gorm.DB, row Show) error {
		if row.State != apitypes.ShowStateScheduled {
			return problem.Conflict("show_started", "show %s is %s", row.ID, row.State)
		}
		return tx.Delete(&row).Error
	})
}

// StartShow makes a scheduled show live and notifies every fan. Repeating it changes nothing.
func (s *Service) StartShow(ctx context.Context, viewer profile.Profile, showID uuid.UUID) error {
	return s.changeShow(ctx, viewer, showID, "startShow", relay.EventResync, func(tx *gorm.DB, row Show) error {
		if row.State != apitypes.ShowStateScheduled {
			return row.requireLive()
		}
		if err := viewer.RequireUnmuted(s.clock.Now()); err != nil {
			return err
		}
		row.State, row.StartAt = apitypes.ShowStateLive, s.clock.Now()
		if err := tx.Save(&row).Error; err != nil {
			return err
		}
		return notification.Enqueue(tx, notification.Notification{
			EventKey: "show-live:" + row.ID.String(),
			AuthorID: row.HostID,
			Topic:    apitypes.NotificationTopicShows,
			Title:    "Live now: " + row.Title,
			Body:     cmp.Or(row.Description, "Watch and join the chat."),
			Path:     GetShowPath(row.ID),
		})
	})
}

// EndShow ends a live show, which makes its chat read-only. Repeating it changes nothing.
func (s *Service) EndShow(ctx context.Context, viewer profile.Profile, showID uuid.UUID) error {
	return s.changeShow(ctx, viewer, showID, "endShow", relay.EventEnded, func(tx *gorm.DB, row Show) error {
		if row.State == apitypes.ShowStateScheduled {
			return row.requireLive()
		}
		return tx.Model(&row).Update("state", apitypes.ShowStateEnded).Error
	})
}

// SetReplay attaches a replay to an ended show, or takes it down when replayURL is nil.
func (s *Service) SetReplay(ctx context.Context, viewer profile.Profile, showID uuid.UUID, replayURL *string) error {
	return s.changeShow(ctx, viewer, showID, "setShowReplay", relay.EventResync, func(tx *gorm.DB, row Show) error {
		if row.State != apitypes.ShowStateEnded {
			return problem.Conflict("show_not_ended", "show %s is %s", row.ID, row.State)
		}
		return tx.Model(&row).Update("replay_url", replayURL).Error
	})
}

// changeShow runs applyChange on the locked show as its host or a moderator, then sends eventName to its viewers.
func (s *Service) changeShow(
	ctx context.Context, viewer profile.Profile, showID uuid.UUID, actionKind, eventName string, applyChange func(*gorm.DB, Show) error,
) error {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		row, err := readShow(tx.Clauses(database.ForUpdate), showID)
		if err != nil {
			return err
		}
		if err := row.requireManager(viewer); err != nil {
			return err
		}
		if err := applyChange(tx, row); err != nil || row.isHostedBy(viewer) {
			return err
		}
		return moderatorlog.RecordAction(tx, viewer.ID, moderatorlog.Action{
			Kind: actionKind, TargetID: showID.String(), TargetUserID: row.HostID, Detail: row.Title,
		})
	})
	if err != nil {
		return fmt.Errorf("%s %s: %w", actionKind, showID, err)
	}
	s.relay.Publish(ctx, relay.Event{Name: eventName, ShowID: showID})
	return nil
}

func (s *Service) applyInput(db *gorm.DB, viewer profile.Profile, row *Show, input apitypes.ShowInput) error {
	now := s.clock.Now()
	if err := viewer.RequireUnmuted(now); err != nil {
		return err
	}
	if row.State == apitypes.ShowStateScheduled && !input.StartAt.Equal(row.StartAt) {
		if input.StartAt.Before(now.Add(-pastStartAllowance)) || input.StartAt.After(now.AddDate(1, 0, 0)) {
			return problem.Invalid("show_time_invalid", "startAt %s is not within the next year", input.StartAt.Format(time.RFC3339))
		}
		row.StartAt = input.StartAt
	}
	row.Title, row.Description, row.StreamURL = input.Title, input.Description, input.StreamURL
	return textfilter.CheckText(db, input.Title, input.Description)
}

func (row Show) matchesInput(input apitypes.ShowInput) bool {
	return row.Title == input.Title && row.Description == input.Description && row.StreamURL == input.StreamURL &&
		row.StartAt.Equal(input.StartAt.Truncate(time.Microsecond))
}
