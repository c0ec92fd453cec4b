package sample

import (
	"context"

	"github.com/google/uuid"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/sliceutil"
)

const (
	predictionsOpenedDaysAgo   = 8
	predictionsLockedDaysAgo   = 3
	predictionsResolvedDaysAgo = 2
	favoriteOptionProbability  = 0.45
)

type samplePrediction struct {
	sportID  string
	question string
	options  []string
	// lockDayOffset is relative to today.
	lockDayOffset int
	// favoriteIndex is the crowd's favorite, and the answer of the fan's test login.
	favoriteIndex int
	correctIndex  *int
}

var samplePredictions = []samplePrediction{
	{"football", "How many regular-season games will the Cardinals win?", []string{"8 or fewer", "9", "10", "11 or more"}, 3, 2, nil},
	{"football", "Where does the football season end?", []string{"In the playoff", "In a New Year's bowl", "In another bowl"}, 9, 1, nil},
	{"mens-basketball", "How far do the men go in the national tournament?", []string{"They miss it", "Opening weekend", "Regionals", "Semifinals or better"}, 16, 2, nil},
	{"baseball", "Will the Cardinals host a regional?", []string{"Yes", "No"}, 24, 0, nil},
	{"football", "Does Marcus Oyelaran reach 1,000 receiving yards?", []string{"Yes", "No"}, -predictionsLockedDaysAgo, 0, nil},
	{"womens-basketball", "Where do the women finish in the conference?", []string{"Champions", "Second or third", "Fourth or lower"}, -predictionsLockedDaysAgo, 0, nil},
	{"volleyball", "How many of their first eight matches will the Cardinals win?", []string{"4 or fewer", "5 or 6", "7 or 8"}, -predictionsLockedDaysAgo, 1, new(1)},
	{"soccer", "How many shutouts in the first seven matches?", []string{"None or one", "Two", "Three or more"}, -predictionsLockedDaysAgo, 2, new(1)},
}

func (s *season) loadPredictions(ctx context.Context) error {
	clock, staffID := s.app.Clock, s.users[insiderHandle].ID
	openedOn := s.today.AddDays(-predictionsOpenedDaysAgo)
	s.setTime(clock.StartOf(openedOn))
	gameIDs := make([]string, len(samplePredictions))
	for index, item := range samplePredictions {
		created, err := s.app.Predictions.CreatePrediction(ctx, staffID, nil, apitypes.PredictionInput{
			SportID: item.sportID, Question: item.question, LocksAt: clock.TimeOn(s.today.AddDays(item.lockDayOffset), 12, 0),
			Options: sliceutil.Map(item.options, func(label string) apitypes.PredictionLabelInput { return apitypes.PredictionLabelInput{Label: label} }),
		})
		if err != nil {
			return err
		}
		gameIDs[index] = created.ID
	}

	err := s.visitOnPlayedDays(openedOn, s.today.AddDays(-predictionsLockedDaysAgo), func(userID uuid.UUID) error {
		return s.answerPredictions(ctx, userID, gameIDs)
	})
	if err != nil {
		return err
	}

	s.setTime(clock.TimeOn(s.today.AddDays(-predictionsResolvedDaysAgo), 10, 0))
	for index, item := range samplePredictions {
		if item.correctIndex == nil {
			continue
		}
		input := apitypes.PredictionOptionInput{OptionIndex: *item.correctIndex, Revision: 1}
		if err := s.app.Predictions.ResolvePrediction(ctx, staffID, gameIDs[index], input); err != nil {
			return err
		}
	}
	return s.app.Predictions.SettlePredictions(ctx)
}

func (s *season) answerPredictions(ctx context.Context, userID uuid.UUID, gameIDs []string) error {
	isTestLogin := userID == s.users[fanHandle].ID
	for index, item := range samplePredictions {
		// The fan's test login answers only the first of the open questions.
		if isTestLogin && index > 0 && item.lockDayOffset > 0 {
			continue
		}
		input := apitypes.PredictionOptionInput{OptionIndex: item.favoriteIndex, Revision: 1}
		if !isTestLogin && s.random.Float64() > favoriteOptionProbability {
			input.OptionIndex = s.random.IntN(len(item.options))
		}
		if _, err := s.app.Predictions.SaveAnswer(ctx, userID, gameIDs[index], input); err != nil {
			return err
		}
	}
	return nil
}
