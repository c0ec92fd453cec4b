package showdown

import (
	"cmp"
	"time"

	"github.com/google/uuid"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/profile"
)

// listShownUserIDs returns the users whose summaries buildSummary needs.
func listShownUserIDs(participants ...participant) []uuid.UUID {
	userIDs := listMatchUserIDs(participants...)
	for _, listed := range participants {
		if listed.ChallengedID != nil {
			userIDs = append(userIDs, *listed.ChallengedID)
		}
	}
	return userIDs
}

// buildSummary reads the opponent's play only from the stored result, so it cannot reveal it early.
func buildSummary(own participant, users profile.Summaries, now time.Time) apitypes.ShowdownSummary {
	answers := own.Attempts.listAnswers(now)
	summary := apitypes.ShowdownSummary{
		GameID: own.GameID, Date: own.PlayedOn, Pairing: getPairing(own), Opponent: users.Find(cmp.Or(own.OpponentID, own.ChallengedID)),
		QuestionCount: questionCount, CompletedCount: len(answers), OwnScore: computeScore(answers),
	}
	if result := own.Result; result != nil {
		summary.CompletedCount, summary.OwnScore = questionCount, result.OwnScore
		summary.Outcome, summary.CoinsAwarded = &result.Outcome, result.computeCoins()
		if result.OpponentAnswers != nil {
			summary.OpponentScore = new(computeScore(result.OpponentAnswers))
		}
	}
	return summary
}

func getPairing(own participant) apitypes.ShowdownPairing {
	switch {
	case own.OpponentID != nil || (own.Result != nil && own.Result.WasPaired):
		return apitypes.ShowdownPairingPaired
	case own.ChallengedID != nil:
		return apitypes.ShowdownPairingChallenging
	default:
		return apitypes.ShowdownPairingQueued
	}
}

// buildMatch reveals a question once it has started, and its solution once it has ended.
func buildMatch(game dailyGame, own participant, users profile.Summaries, now time.Time) apitypes.ShowdownMatch {
	answers, revealedCount := own.Attempts.listAnswers(now), len(own.Attempts)
	var opponentAnswers []apitypes.ShowdownAnswer
	if own.Result != nil {
		answers, revealedCount, opponentAnswers = own.Attempts.listFinalAnswers(), questionCount, own.Result.OpponentAnswers
	}
	questions := make([]apitypes.ShowdownQuestion, revealedCount)
	for index, question := range game.Answer[:revealedCount] {
		questions[index] = apitypes.ShowdownQuestion{Category: question.Category, Text: question.Text, Options: question.Options}
		if index == len(answers) {
			questions[index].RemainingMs = new(timeLimitMs - own.Attempts[index].computeElapsedMs(now))
			continue
		}
		questions[index].Result = &apitypes.ShowdownQuestionResult{
			CorrectOptionIndex: question.CorrectOptionIndex, Explanation: question.Explanation, OwnAnswer: answers[index],
		}
		if opponentAnswers != nil {
			questions[index].Result.OpponentAnswer = &opponentAnswers[index]
		}
	}
	return apitypes.ShowdownMatch{
		Summary: buildSummary(own, users, now), LocksAt: game.LocksAt, TimeLimitMs: timeLimitMs, SoloWinCorrectCount: soloWinCorrectCount,
		Questions: questions, HasUnannouncedCoins: own.UnannouncedCoins != 0,
	}
}
