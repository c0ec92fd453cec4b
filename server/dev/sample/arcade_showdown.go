package sample

import (
	"context"
	"errors"
	"slices"
	"time"

	"redcrest/server/internal/apitypes"
)

const (
	showdownMatchesPerDay    = 3
	showdownChallengerHandle = "tailgate_ty"
	showdownQueuedHandle     = "hoops_hana"
)

// playShowdowns plays the matches of the day that the clock is set to.
func (s *season) playShowdowns(ctx context.Context, players []arcadePlayer) error {
	lobby, err := s.app.Showdown.GetLobby(ctx, s.users[fanHandle].ID)
	if err != nil {
		return err
	}
	if lobby.Date == s.today {
		return errors.Join(s.openTodaysShowdowns(ctx, lobby.GameID), s.dismissShowdownAlerts())
	}
	for _, player := range s.pickShowdownPlayers(players) {
		if err := s.playQuickMatch(ctx, player, lobby.GameID); err != nil {
			return err
		}
	}
	return nil
}

// pickShowdownPlayers returns players in pairs. The test logins meet each other only when nobody else plays.
func (s *season) pickShowdownPlayers(players []arcadePlayer) []arcadePlayer {
	var testLogins, picked []arcadePlayer
	for _, player := range players {
		if s.hasFullHistory(player) {
			testLogins = append(testLogins, player)
		} else {
			picked = slices.Insert(picked, player.random.IntN(len(picked)+1), player)
		}
	}
	for index, player := range testLogins {
		picked = slices.Insert(picked, min(2*index, len(picked)), player)
	}
	return picked[:2*min(showdownMatchesPerDay, len(picked)/2)]
}

// openTodaysShowdowns leaves a challenge for the fan login and an opponent in quick match. Both have played.
func (s *season) openTodaysShowdowns(ctx context.Context, gameID string) error {
	challenger := arcadePlayer{userID: s.users[showdownChallengerHandle].ID, random: s.random, accuracy: 0.6}
	queued := arcadePlayer{userID: s.users[showdownQueuedHandle].ID, random: s.random, accuracy: 0.6}
	if _, err := s.app.Showdown.SendChallenge(ctx, challenger.userID, gameID, fanHandle); err != nil {
		return err
	}
	return errors.Join(s.answerShowdown(ctx, challenger, gameID), s.playQuickMatch(ctx, queued, gameID))
}

func (s *season) playQuickMatch(ctx context.Context, player arcadePlayer, gameID string) error {
	if _, err := s.app.Showdown.JoinQuickMatch(ctx, player.userID, gameID); err != nil {
		return err
	}
	return s.answerShowdown(ctx, player, gameID)
}

func (s *season) answerShowdown(ctx context.Context, player arcadePlayer, gameID string) error {
	correctIndexes, err := s.readCorrectIndexes(gameID)
	if err != nil {
		return err
	}
	for questionIndex, correctIndex := range correctIndexes {
		if _, err := s.app.Showdown.StartQuestion(ctx, player.userID, gameID, questionIndex); err != nil {
			return err
		}
		s.setTime(s.app.Clock.Now().Add(time.Duration(3000+player.random.IntN(7000)) * time.Millisecond))
		answer := apitypes.ShowdownAnswerInput{QuestionIndex: questionIndex, OptionIndex: new(player.chooseOption(correctIndex))}
		if _, err := s.app.Showdown.AnswerQuestion(ctx, player.userID, gameID, answer); err != nil {
			return err
		}
	}
	return nil
}

// dismissShowdownAlerts keeps the sample's matches from being announced or pushed as if they were new.
func (s *season) dismissShowdownAlerts() error {
	return errors.Join(
		s.db.Exec("UPDATE arcade_entries SET unannounced_coins = 0 WHERE kind = 'showdown'").Error,
		s.db.Exec("DELETE FROM notifications WHERE path = 'arcade/showdown'").Error,
	)
}
