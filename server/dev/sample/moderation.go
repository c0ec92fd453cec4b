package sample

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"redcrest/server/dev/testuser"
	"redcrest/server/internal/apitypes"
)

const (
	spammerHandle = "jersey_deals_24"
	rivalHandle   = "LakeviewLoudmouth"
)

var sampleBlockedTerms = []string{"wire transfer", "crypto giveaway", "free followers", "guaranteed lock", "illegal stream", "gift cards only"}

func (s *season) loadModeration(ctx context.Context) error {
	s.setTime(s.now.AddDate(0, 0, -9))
	for _, handle := range []string{spammerHandle, rivalHandle} {
		user, err := testuser.Create(s.db, testuser.Options{Handle: handle})
		if err != nil {
			return err
		}
		s.users[handle] = user
	}
	for _, term := range sampleBlockedTerms {
		if err := s.app.Moderation.AddBlockedTerm(ctx, s.users[moderatorHandle].ID, term); err != nil {
			return err
		}
	}
	for _, loadStep := range []func(context.Context) error{s.loadRivalThread, s.loadSpamThread, s.loadReportedPhoto} {
		if err := loadStep(ctx); err != nil {
			return err
		}
	}
	return nil
}

// loadRivalThread adds a dismissed report, a removed reply with a mute for its author, and a reply that awaits review.
func (s *season) loadRivalThread(ctx context.Context) error {
	s.setTime(s.now.Add(-7 * time.Hour))
	moderation, moderator, rival := s.app.Moderation, s.users[moderatorHandle], s.users[rivalHandle]
	thread, err := s.app.Community.CreateThread(ctx, rival, "trash-talk", nil, apitypes.ThreadInput{
		Title: "Lakeview fan here, ask me anything", Body: "Happy to explain what a trophy case is for.",
	})
	if err != nil {
		return err
	}
	var replyIDs []uuid.UUID
	for _, body := range []string{
		"Somebody post your kicker's phone number so we can wish him luck.",
		"No questions? Figures. Nobody on this board could pass a third-grade spelling test.",
	} {
		reply, err := s.app.Community.CreateReply(ctx, rival, thread.ID, nil, apitypes.ReplyInput{Body: body})
		if err != nil {
			return err
		}
		replyIDs = append(replyIDs, reply.ID)
		if err := s.sendSampleReports(ctx, reply.ID, "oldcard62: Harassment or bullying", "dugout_di: This stopped being banter a while ago."); err != nil {
			return err
		}
	}
	if err := s.sendSampleReports(ctx, thread.ID, "BirdGang88: He is a Lakeview fan."); err != nil {
		return err
	}
	s.setTime(s.now.Add(-50 * time.Minute))
	if err := moderation.ApproveContent(ctx, moderator.ID, thread.ID); err != nil {
		return err
	}
	if err := moderation.RemoveContent(ctx, moderator, replyIDs[0]); err != nil {
		return err
	}
	return moderation.MuteUser(ctx, moderator.ID, rival.ID, 72)
}

// loadSpamThread adds a thread that its reports have hidden.
func (s *season) loadSpamThread(ctx context.Context) error {
	s.setTime(s.now.Add(-8 * time.Hour))
	thread, err := s.app.Community.CreateThread(ctx, s.users[spammerHandle], "tailgate", nil, apitypes.ThreadInput{
		Title: "OFFICIAL jerseys 80% off, today only", Body: "All sizes, all numbers. Message me your card details and they ship tonight.",
	})
	if err != nil {
		return err
	}
	return s.sendSampleReports(ctx, thread.ID, "tailgate_ty: Spam or scam", "hoops_hana: Spam or scam", "prof_okafor: Asks for card numbers.")
}

func (s *season) loadReportedPhoto(ctx context.Context) error {
	s.setTime(s.now.AddDate(0, 0, -8))
	author := s.users[spammerHandle]
	mediaID, err := s.uploadSamplePhoto(ctx, author, "tailgate")
	if err != nil {
		return err
	}
	photo, err := s.app.FanPhotos.AddPhoto(ctx, author.ID, apitypes.FanPhotoInput{MediaID: mediaID, Caption: "Find my tent for cheap jerseys, cash only"}, nil)
	if err != nil {
		return err
	}
	s.setTime(s.now.Add(-20 * time.Minute))
	return s.sendSampleReports(ctx, photo.ID, "LotCLarry: Spam or scam")
}

// sendSampleReports takes lines in the form "handle: reason".
func (s *season) sendSampleReports(ctx context.Context, targetID uuid.UUID, lines ...string) error {
	for _, line := range lines {
		handle, reason, _ := strings.Cut(line, ": ")
		if _, err := s.app.Moderation.CreateReport(ctx, s.users[handle], apitypes.ReportInput{TargetID: targetID, Reason: reason}); err != nil {
			return fmt.Errorf("report %s as %s: %w", targetID, handle, err)
		}
	}
	return nil
}
