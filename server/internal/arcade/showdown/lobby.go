package showdown

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/arcade/entry"
	"redcrest/server/internal/pagination"
	"redcrest/server/internal/profile"
	"redcrest/server/internal/sliceutil"
)

const (
	lobbyResultCount     = 4
	lobbyChallengerCount = 20
)

var outcomeLabels = map[apitypes.ShowdownOutcome]string{
	apitypes.ShowdownOutcomeWon: "Won", apitypes.ShowdownOutcomeLost: "Lost", apitypes.ShowdownOutcomeTied: "Tied",
}

// GetLobby returns the user's open match, incoming challenges, latest results and record.
func (s *Service) GetLobby(ctx context.Context, userID uuid.UUID) (lobby apitypes.ShowdownLobby, err error) {
	game, err := s.store.GetDailyGame(ctx, drawQuestions)
	if err != nil {
		return lobby, err
	}
	db, now := s.store.DB.WithContext(ctx), s.store.Clock.Now()
	own, challengerIDs, err := findWithChallengers(db, userID, game.ID)
	if err != nil {
		return lobby, err
	}
	if own, err = s.settleOwnMatch(db, game, own); err != nil {
		return lobby, err
	}
	results, _, err := findResults(db, userID, pagination.Request{Limit: new(lobbyResultCount)})
	if err != nil {
		return lobby, err
	}
	challengerIDs = challengerIDs[:min(len(challengerIDs), lobbyChallengerCount)]
	users, err := profile.LoadSummaries(db, slices.Concat(challengerIDs, listShownUserIDs(own), listShownUserIDs(results...)), now)
	if err != nil {
		return lobby, err
	}
	lobby = apitypes.ShowdownLobby{
		GameID: game.ID, Date: game.CountsOn, LocksAt: game.LocksAt, Challengers: []apitypes.UserSummary{},
		RecentResults: sliceutil.Map(results, func(decided participant) apitypes.ShowdownSummary { return buildSummary(decided, users, now) }),
	}
	for _, challengerID := range challengerIDs {
		if challenger, exists := users[challengerID]; exists {
			lobby.Challengers = append(lobby.Challengers, challenger)
		}
	}
	if own.hasJoined() && own.Result == nil {
		lobby.OpenMatch = new(buildSummary(own, users, now))
	}
	lobby.Record, err = countOutcomes(db, userID)
	return lobby, err
}

// ListResults returns a page of the user's decided matches, newest first.
func (s *Service) ListResults(ctx context.Context, userID uuid.UUID, page pagination.Request) (apitypes.ShowdownSummaryPage, error) {
	db, now := s.store.DB.WithContext(ctx), s.store.Clock.Now()
	results, nextCursor, err := findResults(db, userID, page)
	if err != nil {
		return apitypes.ShowdownSummaryPage{}, err
	}
	users, err := profile.LoadSummaries(db, listShownUserIDs(results...), now)
	items := sliceutil.Map(results, func(decided participant) apitypes.ShowdownSummary { return buildSummary(decided, users, now) })
	return apitypes.ShowdownSummaryPage{Items: items, NextCursor: nextCursor}, err
}

// BuildTile implements entry.TileFunc.
func (s *Service) BuildTile(ctx context.Context, userID uuid.UUID, today entry.Progress) (apitypes.ArcadeTile, error) {
	game, err := s.store.GetDailyGame(ctx, drawQuestions)
	if err != nil {
		return apitypes.ArcadeTile{}, err
	}
	own, challengerIDs, err := findWithChallengers(s.store.DB.WithContext(ctx), userID, game.ID)
	summary := buildSummary(own, nil, s.store.Clock.Now())
	// The last question can time out without a move that would finish the entry.
	today.Finished = summary.CompletedCount == questionCount && len(challengerIDs) == 0
	return game.BuildTile(today, describeProgress(summary, own.hasJoined(), len(challengerIDs))), err
}

func describeProgress(summary apitypes.ShowdownSummary, hasJoined bool, challengerCount int) string {
	switch {
	case summary.OpponentScore != nil:
		return fmt.Sprintf("%s %d–%d", outcomeLabels[*summary.Outcome], summary.OwnScore.CorrectCount, summary.OpponentScore.CorrectCount)
	case summary.Outcome != nil:
		return fmt.Sprintf("%s with %d of %d", outcomeLabels[*summary.Outcome], summary.OwnScore.CorrectCount, questionCount)
	case challengerCount == 1:
		return "1 challenge"
	case challengerCount > 1:
		return fmt.Sprintf("%d challenges", challengerCount)
	case summary.CompletedCount == questionCount:
		return "Awaiting result"
	case hasJoined:
		return "Your turn"
	default:
		return "Head to head"
	}
}

func findResults(db *gorm.DB, userID uuid.UUID, page pagination.Request) ([]participant, *string, error) {
	order := pagination.Order{TimeColumn: "created_at", IDColumn: "user_id"}
	return pagination.FindPage(db.Where("user_id = ? AND result IS NOT NULL", userID), page, order, func(decided participant) pagination.TimeKey {
		return pagination.TimeKey{Time: decided.CreatedAt, ID: decided.UserID}
	})
}

func countOutcomes(db *gorm.DB, userID uuid.UUID) (record apitypes.ShowdownRecord, err error) {
	err = db.Raw(`
		SELECT count(*) FILTER (WHERE result->>'outcome' = 'won') AS won_count,
			count(*) FILTER (WHERE result->>'outcome' = 'lost') AS lost_count,
			count(*) FILTER (WHERE result->>'outcome' = 'tied') AS tied_count
		FROM showdown_participants WHERE user_id = ?`, userID).Scan(&record).Error
	if err != nil {
		return record, fmt.Errorf("count outcomes of user %s: %w", userID, err)
	}
	return record, nil
}
