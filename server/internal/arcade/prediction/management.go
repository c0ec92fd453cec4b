package prediction

import (
	"context"
	"fmt"
	"reflect"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/arcade/entry"
	"redcrest/server/internal/calendar"
	"redcrest/server/internal/database"
	"redcrest/server/internal/moderatorlog"
	"redcrest/server/internal/problem"
	"redcrest/server/internal/profile"
	"redcrest/server/internal/sliceutil"
	"redcrest/server/internal/sports"
)

const maxOpenYearCount = 2

// ListManagedPredictions returns the listed predictions for staff. Only their answer counts can be a few seconds old.
func (s *Service) ListManagedPredictions(ctx context.Context) (list apitypes.ManagedPredictionList, err error) {
	today, now := s.store.Clock.Today(), s.store.Clock.Now()
	games, err := s.loadListedGames(ctx, today)
	if err != nil {
		return list, err
	}
	hasAnswers, err := entry.HasPicks(s.store.DB.WithContext(ctx), sliceutil.Map(games, getGameID)...)
	if err != nil {
		return list, err
	}
	answerCounts, err := s.answerCounts.Get(ctx, today, s.loadAnswerCounts)
	list.Items = sliceutil.Map(games, func(game arcadeGame) apitypes.ManagedPrediction {
		item := apitypes.ManagedPrediction{Prediction: buildView(game, now), IsEditable: isEditable(game, hasAnswers[game.ID])}
		if hasAnswers[game.ID] {
			item.AnswerCount = max(1, answerCounts[game.ID])
		}
		return item
	})
	return list, err
}

// loadAnswerCounts returns the number of answers to each listed prediction by its ID.
func (s *Service) loadAnswerCounts(ctx context.Context, today calendar.Date) (map[string]int, error) {
	games, err := s.loadListedGames(ctx, today)
	if err != nil {
		return nil, err
	}
	var rows []struct {
		GameID string
		Count  int
	}
	err = s.store.DB.WithContext(ctx).
		Raw("SELECT game_id, count(*) FROM arcade_entries WHERE game_id IN ? GROUP BY game_id", sliceutil.Map(games, getGameID)).Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("count answers to predictions: %w", err)
	}
	counts := make(map[string]int, len(rows))
	for _, row := range rows {
		counts[row.GameID] = row.Count
	}
	return counts, nil
}

// CreatePrediction opens a prediction. A repeated idempotency key returns the first one, or a 409 problem if input differs.
func (s *Service) CreatePrediction(ctx context.Context, staffID uuid.UUID, idempotencyKey *string, input apitypes.PredictionInput) (apitypes.Prediction, error) {
	id := database.NewID()
	if idempotencyKey != nil {
		id = uuid.NewSHA1(staffID, []byte(*idempotencyKey))
	}
	gameID, now := idPrefix+id.String(), s.store.Clock.Now()
	created, err := database.RunTransaction(ctx, s.store.DB, func(tx *gorm.DB) (arcadeGame, error) {
		if err := database.LockKey(tx, gameID); err != nil {
			return arcadeGame{}, err
		}
		if existing, err := s.store.GetGame(tx, gameID); !problem.HasCode(err, "not_found") {
			if err != nil {
				return existing, err
			}
			return existing, requireSameInput(tx, existing, input)
		}
		game := arcadeGame{ID: gameID, Kind: apitypes.ArcadeGameKindPrediction, CountsOn: s.store.Clock.DateOf(now), OpensAt: now}
		if err := applyInput(tx, &game, input, now); err != nil {
			return game, err
		}
		if err := tx.Create(&game).Error; err != nil {
			return game, fmt.Errorf("create prediction %s: %w", gameID, err)
		}
		return game, moderatorlog.RecordAction(tx, staffID, moderatorlog.Action{Kind: "createPrediction", TargetID: gameID, Detail: game.Title})
	})
	return buildView(created, now), err
}

// UpdatePrediction replaces a prediction that has no answers and no result.
func (s *Service) UpdatePrediction(ctx context.Context, staffID uuid.UUID, gameID string, input apitypes.PredictionInput) error {
	return s.store.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		game, err := s.lockEditableGame(tx, gameID)
		if err != nil {
			return err
		}
		if err := applyInput(tx, &game, input, s.store.Clock.Now()); err != nil {
			return err
		}
		if err := tx.Select("title", "payload", "locks_at").Updates(&game).Error; err != nil {
			return fmt.Errorf("update prediction %s: %w", gameID, err)
		}
		return moderatorlog.RecordAction(tx, staffID, moderatorlog.Action{Kind: "editPrediction", TargetID: gameID, Detail: game.Title})
	})
}

// DeletePrediction deletes a prediction that has no answers and no result.
func (s *Service) DeletePrediction(ctx context.Context, staffID uuid.UUID, gameID string) error {
	return s.store.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		game, err := s.lockEditableGame(tx, gameID)
		if err != nil {
			return err
		}
		if err := tx.Delete(&game).Error; err != nil {
			return fmt.Errorf("delete prediction %s: %w", gameID, err)
		}
		return moderatorlog.RecordAction(tx, staffID, moderatorlog.Action{Kind: "deletePrediction", TargetID: gameID, Detail: game.Title})
	})
}

// ResolvePrediction sets or corrects the result, and locks a prediction that is still open.
// Awards and corrections count on the day of the first resolution.
func (s *Service) ResolvePrediction(ctx context.Context, staffID uuid.UUID, gameID string, input apitypes.PredictionOptionInput) error {
	return s.store.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := requireNoOwnAnswer(tx, staffID, gameID); err != nil {
			return err
		}
		return s.store.ReviseAnswer(tx, gameID, func(game *arcadeGame) (bool, error) {
			if err := game.Payload.validateOption(input); err != nil || game.Answer.isCorrect(input.OptionIndex) {
				return false, err
			}
			now := s.store.Clock.Now()
			if !game.Answer.isResolved() {
				game.CountsOn = s.store.Clock.DateOf(now)
			}
			if now.Before(game.LocksAt) {
				game.LocksAt = now
			}
			game.Answer.CorrectOptionIndex = &input.OptionIndex
			detail := game.Title + " " + game.Payload.Options[input.OptionIndex]
			return true, moderatorlog.RecordAction(tx, staffID, moderatorlog.Action{Kind: "resolvePrediction", TargetID: gameID, Detail: detail})
		})
	})
}

// requireNoOwnAnswer keeps staff from paying themselves. The profile lock serializes it with their moves.
func requireNoOwnAnswer(tx *gorm.DB, staffID uuid.UUID, gameID string) error {
	if _, err := profile.LockSignedIn(tx, staffID); err != nil {
		return err
	}
	var answerCount int64
	if err := tx.Table("arcade_entries").Where("game_id = ? AND user_id = ?", gameID, staffID).Count(&answerCount).Error; err != nil {
		return fmt.Errorf("read answer of user %s to prediction %s: %w", staffID, gameID, err)
	}
	if answerCount > 0 {
		return problem.Forbidden("own_prediction", "user %s answered prediction %s", staffID, gameID)
	}
	return nil
}

func (s *Service) lockEditableGame(tx *gorm.DB, gameID string) (arcadeGame, error) {
	game, err := s.store.GetGame(tx.Clauses(entry.ForEdit), gameID)
	if err != nil {
		return game, err
	}
	hasAnswers, err := entry.HasPicks(tx, gameID)
	if err == nil && !isEditable(game, hasAnswers[gameID]) {
		return game, problem.Conflict("prediction_not_editable", "prediction %s has answers or a result", gameID)
	}
	return game, err
}

func requireSameInput(tx *gorm.DB, stored arcadeGame, input apitypes.PredictionInput) error {
	var repeated arcadeGame
	if err := applyInput(tx, &repeated, input, stored.OpensAt); err != nil {
		return err
	}
	if !reflect.DeepEqual(repeated.Payload, stored.Payload) || !stored.LocksAt.Equal(repeated.LocksAt.Truncate(time.Microsecond)) {
		return problem.AlreadyCreated("prediction", stored.ID)
	}
	return nil
}

// applyInput validates input and makes it the game's next revision.
func applyInput(tx *gorm.DB, game *arcadeGame, input apitypes.PredictionInput, now time.Time) error {
	if !input.LocksAt.After(now) || input.LocksAt.After(now.AddDate(maxOpenYearCount, 0, 0)) {
		return problem.Invalid("invalid_request", "locksAt %s must be within the next %d years", input.LocksAt.Format(time.RFC3339), maxOpenYearCount)
	}
	labels := sliceutil.Map(input.Options, func(option apitypes.PredictionLabelInput) string { return option.Label })
	for index, label := range labels {
		if slices.ContainsFunc(labels[:index], func(earlier string) bool { return strings.EqualFold(earlier, label) }) {
			return problem.Invalid("invalid_request", "options has the label %q twice", label)
		}
	}
	resolver, err := sports.LoadSportResolver(tx)
	if err != nil {
		return err
	}
	sportID, exists := resolver.FindSportID(input.SportID)
	if !exists {
		return problem.Invalid("invalid_request", "sport %q does not exist", input.SportID)
	}
	game.Title, game.LocksAt = input.Question, input.LocksAt.UTC()
	game.Payload = question{SportID: sportID, Text: input.Question, Options: labels, Revision: game.Payload.Revision + 1}
	return nil
}
