package showdown

import (
	"fmt"

	"github.com/google/uuid"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/notification"
	"redcrest/server/internal/profile"
)

const lobbyPath = "arcade/showdown"

var resultTitles = map[apitypes.ShowdownOutcome]string{
	apitypes.ShowdownOutcomeWon:  fmt.Sprintf("You won your Showdown: +%d coins", coinsPerWin),
	apitypes.ShowdownOutcomeLost: "You lost your Showdown",
	apitypes.ShowdownOutcomeTied: "Your Showdown ended in a tie",
}

func buildChallengeNotification(gameID string, challenger profile.Profile, challengedID uuid.UUID) notification.Notification {
	return notification.Notification{
		EventKey: fmt.Sprintf("%s/challenge/%s", gameID, challenger.ID), UserID: &challengedID, AuthorID: &challenger.ID,
		Topic: apitypes.NotificationTopicArcade, Path: lobbyPath,
		Title: *challenger.Handle + " challenged you", Body: "Five questions, 20 seconds each. Play your Showdown before midnight.",
	}
}

func buildResultNotification(decided participant) notification.Notification {
	result := decided.Result
	body := fmt.Sprintf("You got %d right. With no opponent playing, it takes %d to win.", result.OwnScore.CorrectCount, soloWinCorrectCount)
	if result.OpponentAnswers != nil {
		body = fmt.Sprintf("It finished %d–%d. See how each question went.", result.OwnScore.CorrectCount, computeScore(result.OpponentAnswers).CorrectCount)
	}
	return notification.Notification{
		EventKey: decided.GameID + "/result", UserID: &decided.UserID, Topic: apitypes.NotificationTopicArcade, Path: lobbyPath,
		Title: resultTitles[result.Outcome], Body: body,
	}
}
