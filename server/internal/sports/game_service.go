package sports

import (
	"context"
	"time"

	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/calendar"
	"redcrest/server/internal/database"
	"redcrest/server/internal/pagination"
	"redcrest/server/internal/problem"
	"redcrest/server/internal/sliceutil"
)

const (
	// A scheduled game is due from shortly before its start until a long delay after it.
	dueLeadTime   = 15 * time.Minute
	maxStartDelay = 12 * time.Hour
	// A final game stays current for this long, so that polls deliver its last state.
	finalGameRetention = 15 * time.Minute
	// Recent results stay on the schedule when a new season starts.
	recentResultDayCount = 60
	otherGameDayCount    = 7
)

// GameService serves schedules, games and staff scorekeeping.
type GameService struct {
	db    *gorm.DB
	clock *calendar.Calendar
}

// NewGameService returns the service.
func NewGameService(db *gorm.DB, clock *calendar.Calendar) *GameService {
	return &GameService{db: db, clock: clock}
}

// GetGame returns one game.
func (s *GameService) GetGame(ctx context.Context, gameID string) (apitypes.Game, error) {
	game, err := GetGame(s.db.WithContext(ctx), gameID)
	return game.ToAPI(), err
}

// GetGameDay returns the Game Day tab of a sport.
func (s *GameService) GetGameDay(ctx context.Context, sportID string) (apitypes.GameDay, error) {
	db, today := s.db.WithContext(ctx), s.clock.Today()
	firstDate := min(today.SeasonStart(), today.AddDays(-recentResultDayCount))
	isListed := db.Where(universityGameCondition).Or("status = 'live'").
		Or("start_date BETWEEN ? AND ?", today.AddDays(-1), today.AddDays(otherGameDayCount))
	games, err := FindGames(db.Where("sport_id = ? AND start_at >= ?", sportID, s.clock.StartOf(firstDate)).Where(isListed).Order("start_at, id"))
	if err != nil {
		return apitypes.GameDay{}, err
	}
	polls, err := listCurrentPolls(db, sportID)
	return apitypes.GameDay{Games: sliceutil.Map(games, Game.ToAPI), Polls: polls}, err
}

type gameSortKey struct {
	StartAt time.Time `json:"startAt"`
	ID      string    `json:"id"`
}

// ListGames returns one page of games.
func (s *GameService) ListGames(ctx context.Context, params apitypes.ListGamesParams) (apitypes.GamePage, error) {
	request := pagination.Request{Cursor: params.Cursor, Limit: params.Limit}
	lastKey, err := pagination.DecodeCursor[gameSortKey](request)
	if err != nil || (lastKey != nil && !gameIDPattern.MatchString(lastKey.ID)) {
		return apitypes.GamePage{}, problem.Invalid("invalid_request", "cursor %q is not a cursor of the game list", *params.Cursor)
	}
	query, condition, order := s.filterGames(ctx, params), "(start_at, id) > (?, ?)", "start_at, id"
	if getValueOrZero(params.Status) == apitypes.GameStatusFinal {
		condition, order = "(start_at, id) < (?, ?)", "start_at DESC, id DESC"
	}
	if lastKey != nil {
		query = query.Where(condition, lastKey.StartAt, lastKey.ID)
	}
	games, err := FindGames(query.Order(order).Limit(request.Size() + 1))
	if err != nil {
		return apitypes.GamePage{}, err
	}
	games, nextCursor, err := pagination.TrimPage(games, request, func(game Game) gameSortKey { return gameSortKey{game.StartAt, game.ID} })
	return apitypes.GamePage{Items: sliceutil.Map(games, Game.ToAPI), NextCursor: nextCursor}, err
}

func (s *GameService) filterGames(ctx context.Context, params apitypes.ListGamesParams) *gorm.DB {
	query := s.db.WithContext(ctx)
	if params.SportID != nil {
		query = query.Where("sport_id = ?", *params.SportID)
	}
	if params.Status != nil {
		query = query.Where("status = ?", *params.Status)
	}
	if getValueOrZero(params.Current) {
		query = query.Where(selectActiveGames(s.db, s.clock).Or("finalized_at > ?", s.clock.Now().Add(-finalGameRetention)))
	}
	return query
}

// selectActiveGames selects the games that are live or due to start. One without a time is due all day.
func selectActiveGames(db *gorm.DB, clock *calendar.Calendar) *gorm.DB {
	now := clock.Now()
	return db.Where("status = 'live' OR (status = 'scheduled' AND (start_at BETWEEN ? AND ? OR (is_time_tba AND start_date = ?)))",
		now.Add(-maxStartDelay), now.Add(dueLeadTime), clock.Today())
}

// GetPreview returns the standings of both teams' conferences and the forecast.
func (s *GameService) GetPreview(ctx context.Context, gameID string) (apitypes.GamePreview, error) {
	db := s.db.WithContext(ctx)
	game, err := database.TakeRow[Game](db.Where("id = ?", gameID), "game", gameID)
	if err != nil {
		return apitypes.GamePreview{}, err
	}
	conferences := db.Model(&Standing{}).Select("conference").
		Where("sport_id = ? AND team_id IN (?, ?)", game.SportID, game.HomeTeamID, game.AwayTeamID)
	standings, err := FindStandings(db.Where("sport_id = ? AND conference IN (?)", game.SportID, conferences))
	if err != nil {
		return apitypes.GamePreview{}, err
	}
	forecastsByGameID, err := FindForecasts(db, game)
	if err != nil {
		return apitypes.GamePreview{}, err
	}
	preview := apitypes.GamePreview{Standings: sliceutil.Map(standings, Standing.ToAPI)}
	if forecast, exists := forecastsByGameID[gameID]; exists {
		preview.Forecast = new(forecast.ToAPI())
	}
	return preview, nil
}
