package sample

import (
	"context"
	"errors"
	"math/rand/v2"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/profile"
)

const (
	// Only the test logins play before the last recentDayCount days, which keeps loading short.
	historyDayCount = 18
	recentDayCount  = 8
	// The fan with history missed this many days ago and has not played today, so her next play pays a streak bonus.
	fanMissedDaysAgo  = 7
	concurrentPlayers = 4
)

// arcadePlayer is one fan on one day.
type arcadePlayer struct {
	userID uuid.UUID
	random *rand.Rand
	// accuracy is the probability of a right answer.
	accuracy float64
}

// loadArcade plays the past days through the real services, so every coin on the leaderboards is a ledger row.
func (s *season) loadArcade(ctx context.Context) error {
	for daysAgo := historyDayCount; daysAgo >= 0; daysAgo-- {
		playTime := s.app.Clock.TimeOn(s.today.AddDays(-daysAgo), 8+s.random.IntN(12), s.random.IntN(60))
		if daysAgo == 0 {
			playTime = s.now.Add(-s.now.Sub(s.app.Clock.StartOf(s.today)) / 2)
		}
		if err := s.playArcadeDay(ctx, playTime, s.pickArcadePlayers(daysAgo)); err != nil {
			return err
		}
	}
	s.setTime(s.now)
	return errors.Join(s.loadPickem(ctx), s.app.Arcade.Leaderboards.RankEndedWeeks(ctx))
}

func (s *season) pickArcadePlayers(daysAgo int) (players []arcadePlayer) {
	for index, fan := range s.fans {
		// Fans earlier in the list play more often and better.
		activityLevel := 1 - float64(index)/float64(len(s.fans))
		if s.shouldPlay(fan, daysAgo, 0.25+0.7*activityLevel*activityLevel) {
			random := rand.New(rand.NewPCG(s.random.Uint64(), 0))
			players = append(players, arcadePlayer{userID: fan.ID, random: random, accuracy: 0.5 + 0.3*activityLevel})
		}
	}
	return players
}

func (s *season) shouldPlay(fan profile.Profile, daysAgo int, probability float64) bool {
	switch *fan.Handle {
	case fanHandle:
		return daysAgo != 0 && daysAgo != fanMissedDaysAgo
	case premiumHandle:
		return true
	default:
		return daysAgo <= recentDayCount && s.random.Float64() < probability
	}
}

// hasFullHistory reports whether the player is one of the two test logins that play every game.
func (s *season) hasFullHistory(player arcadePlayer) bool {
	return player.userID == s.users[fanHandle].ID || player.userID == s.users[premiumHandle].ID
}

func (s *season) playArcadeDay(ctx context.Context, playTime time.Time, players []arcadePlayer) error {
	s.setTime(playTime)
	var group errgroup.Group
	group.SetLimit(concurrentPlayers)
	for _, player := range players {
		group.Go(func() error {
			return errors.Join(s.playTrivia(ctx, player), s.playPoll(ctx, player), s.playPuzzles(ctx, player))
		})
	}
	if err := group.Wait(); err != nil {
		return err
	}
	return s.playShowdowns(ctx, players)
}

func (s *season) playTrivia(ctx context.Context, player arcadePlayer) error {
	game, err := s.app.Trivia.GetGame(ctx, player.userID)
	if err != nil {
		return err
	}
	correctIndexes, err := s.readCorrectIndexes(game.ID)
	if err != nil {
		return err
	}
	for questionIndex, correctIndex := range correctIndexes {
		answer := apitypes.TriviaAnswerInput{QuestionIndex: questionIndex, OptionIndex: player.chooseOption(correctIndex)}
		if _, err := s.app.Trivia.AnswerQuestion(ctx, player.userID, game.ID, answer); err != nil {
			return err
		}
	}
	return nil
}

func (s *season) readCorrectIndexes(gameID string) (correctIndexes []int, err error) {
	query := s.db.Raw("SELECT jsonb_path_query(answer, '$[*].correctOptionIndex')::int FROM arcade_games WHERE id = ?", gameID)
	err = query.Scan(&correctIndexes).Error
	return correctIndexes, err
}

func (s *season) playPoll(ctx context.Context, player arcadePlayer) error {
	game, err := s.app.Poll.GetGame(ctx, player.userID)
	if err != nil {
		return err
	}
	_, err = s.app.Poll.CastVote(ctx, player.userID, game.ID, player.random.IntN(len(game.Options)))
	return err
}

// chooseOption answers a question with four options.
func (p arcadePlayer) chooseOption(correctIndex int) int {
	if p.random.Float64() < p.accuracy {
		return correctIndex
	}
	return (correctIndex + 1 + p.random.IntN(3)) % 4
}
