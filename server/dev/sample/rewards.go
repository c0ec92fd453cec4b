package sample

import (
	"context"
	"time"

	"github.com/google/uuid"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/problem"
	"redcrest/server/internal/reward"
)

const (
	fanTableInstructions  = "Show this code at the fan table by Gate 4 on any home game day."
	teamStoreInstructions = "Show this code at the team store in the Field House, weekdays 10 to 6."
	redemptionReviewDelay = 13*time.Hour + 9*time.Minute
)

var sampleRewards = []struct {
	artID                           apitypes.RewardArtID
	costCoins, stock                int
	perFanLimit                     *int
	name, description, instructions string
}{
	{"poster", 25, 240, new(1), "Schedule poster", "This season's schedule on an 18 by 24 inch poster.", fanTableInstructions},
	{"popcorn", 50, 150, nil, "Stadium popcorn", "One regular popcorn at any home game.", "Show this code at the concession stand behind section 114."},
	{"sticker", 300, 86, nil, "Sticker pack", "Six weatherproof stickers for your laptop, cooler or bumper.", fanTableInstructions},
	{"pennant", 450, 30, new(2), "Felt pennant", "A stitched wool pennant in the 1962 style.", fanTableInstructions},
	{"microphone", 750, 4, new(1), "Show shout-out", "The hosts read your message on the next live show.", "Bring this code and your message to the show desk by Gate 4."},
	{"cap", 1250, 12, new(1), "Sideline cap", "The cap the coaches wear. One size, adjustable.", teamStoreInstructions},
	{"ticket", 2500, 6, new(1), "Pregame field pass", "Watch warmups from the sideline with one guest.", "Show this code at will call two hours before kickoff."},
	{"hoodie", 4000, 0, new(1), "Redcrest hoodie", "Heavyweight black fleece with the crest on the chest.", teamStoreInstructions},
}

type sampleRedemption struct {
	handle     string
	rewardName string
	ageHours   int
	state      apitypes.RedemptionState
	note       string
}

var sampleRedemptions = []sampleRedemption{
	{fanHandle, "Schedule poster", 220, "fulfilled", ""},
	{"oldcard62", "Felt pennant", 200, "fulfilled", ""},
	{fanHandle, "Sticker pack", 150, "rejected", "That batch arrived misprinted. A new one is in, so please ask again!"},
	{premiumHandle, "Stadium popcorn", 120, "canceled", ""},
	{"tailgate_ty", "Sticker pack", 70, "approved", ""},
	{fanHandle, "Stadium popcorn", 43, "approved", "The line is shortest before kickoff. Enjoy the game!"},
	{"sec114_sam", "Show shout-out", 20, "requested", ""},
	{"hoops_hana", "Sticker pack", 7, "requested", ""},
	{"WestStandsWilhelmina", "Stadium popcorn", 3, "requested", ""},
	{premiumHandle, "Schedule poster", 1, "requested", ""},
}

func (s *season) loadRewards(ctx context.Context) error {
	s.setTime(s.now.AddDate(0, 0, -30))
	rewardsByName := map[string]apitypes.Reward{}
	for _, item := range sampleRewards {
		created, err := s.app.Rewards.CreateReward(ctx, s.users[moderatorHandle].ID, apitypes.RewardInput{
			Name: item.name, Description: item.description, Instructions: item.instructions,
			ArtID: &item.artID, CostCoins: item.costCoins, Stock: item.stock, PerFanLimit: item.perFanLimit,
		})
		if err != nil {
			return err
		}
		rewardsByName[item.name] = created
	}
	for _, item := range sampleRedemptions {
		s.setTime(s.now.Add(-time.Duration(item.ageHours*60+s.random.IntN(60)) * time.Minute))
		requested := rewardsByName[item.rewardName]
		redemption, err := s.app.Rewards.RedeemReward(ctx, reward.Request{
			UserID: s.users[item.handle].ID, RewardID: requested.ID, ExpectedCostCoins: requested.CostCoins,
		})
		// Balances come from the arcade's sample history, which varies with the date.
		if problem.HasCode(err, "insufficient_coins") {
			continue
		}
		if err != nil {
			return err
		}
		if err := s.advanceRedemption(ctx, redemption.ID, item); err != nil {
			return err
		}
	}
	return nil
}

// advanceRedemption moves a new request to the sample's state.
func (s *season) advanceRedemption(ctx context.Context, redemptionID uuid.UUID, item sampleRedemption) (err error) {
	moderatorID := s.users[moderatorHandle].ID
	s.setTime(s.app.Clock.Now().Add(redemptionReviewDelay))
	switch item.state {
	case apitypes.RedemptionStateCanceled:
		_, err = s.app.Rewards.CancelRedemption(ctx, s.users[item.handle].ID, redemptionID)
	case apitypes.RedemptionStateRejected:
		_, err = s.app.Rewards.RejectRedemption(ctx, moderatorID, redemptionID, item.note)
	case apitypes.RedemptionStateApproved, apitypes.RedemptionStateFulfilled:
		_, err = s.app.Rewards.ApproveRedemption(ctx, moderatorID, redemptionID, item.note)
	}
	if err == nil && item.state == apitypes.RedemptionStateFulfilled {
		s.setTime(s.app.Clock.Now().AddDate(0, 0, 2))
		_, err = s.app.Rewards.FulfillRedemption(ctx, moderatorID, redemptionID)
	}
	return err
}
