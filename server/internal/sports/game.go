package sports

import (
	"fmt"
	"time"

	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/calendar"
	"redcrest/server/internal/problem"
)

// FootballID is the only sport with downs and possession.
const FootballID = "football"

// GameSchedule says who plays, when and where. Zero values mean unknown.
type GameSchedule struct {
	SportID    string
	HomeTeamID string
	AwayTeamID string
	// StartAt is noon in the home time zone while IsTimeTBA is set.
	StartAt   time.Time
	IsTimeTBA bool
	VenueName string
	VenueLat  float64
	VenueLon  float64
	Broadcast string
}

// GameState is the scoreboard. Zero values of the fields after the scores mean none.
type GameState struct {
	Status    apitypes.GameStatus
	HomeScore int
	AwayScore int
	Clock     string
	Period    string
	Down      int
	// Distance is zero for goal to go.
	Distance   int
	Possession apitypes.GameSide
}

func hasScore(status apitypes.GameStatus) bool {
	return status == apitypes.GameStatusLive || status == apitypes.GameStatusFinal
}

// Game is a row of games. Only SaveGames writes it.
type Game struct {
	ID string
	GameSchedule
	GameState
	// IsOverridden is set while staff keep the score.
	IsOverridden bool
	// ReportedAt is when the feed, an import or staff reported the state. Older feed entries are out of date.
	ReportedAt *time.Time

	// StartDate is the day of StartAt in the home time zone.
	StartDate calendar.Date
	// Revision starts at 1 and rises with every change of the schedule, state or override.
	Revision int
	// StartedAt is when the game first became live or final. A scheduled game has it only after a suspension.
	StartedAt *time.Time
	// FinalizedAt is when the game became final. It is nil in every other status.
	FinalizedAt *time.Time
	UpdatedAt   time.Time

	// Home and Away are loaded by FindGames and GetGame.
	Home Team `gorm:"-"`
	Away Team `gorm:"-"`
}

// InvolvesUniversity reports whether the university plays in the game.
func (g Game) InvolvesUniversity() bool {
	return g.Home.IsUniversity || g.Away.IsUniversity
}

// FormatMatchup returns "Lakeview at Cardinals".
func (g Game) FormatMatchup() string {
	return g.Away.Name + " at " + g.Home.Name
}

// FormatScore returns "Lakeview 17, Cardinals 24".
func (g Game) FormatScore() string {
	return fmt.Sprintf("%s %d, %s %d", g.Away.Name, g.AwayScore, g.Home.Name, g.HomeScore)
}

// GetPath returns the deep link of the game.
func (g Game) GetPath() string {
	return "games/" + g.ID
}

// ToAPI converts a game that was loaded with its teams.
func (g Game) ToAPI() apitypes.Game {
	game := apitypes.Game{
		ID:                 g.ID,
		SportID:            g.SportID,
		HomeTeam:           g.Home.Name,
		AwayTeam:           g.Away.Name,
		HomeCrestURL:       omitZeroValue(g.Home.CrestURL),
		AwayCrestURL:       omitZeroValue(g.Away.CrestURL),
		Home:               g.Home.ToAPI(),
		Away:               g.Away.ToAPI(),
		StartAt:            g.StartAt,
		StartDate:          g.StartDate,
		IsTimeTBA:          g.IsTimeTBA,
		VenueName:          omitZeroValue(g.VenueName),
		Broadcast:          omitZeroValue(g.Broadcast),
		Status:             g.Status,
		HomeScore:          g.HomeScore,
		AwayScore:          g.AwayScore,
		Clock:              omitZeroValue(g.Clock),
		Period:             omitZeroValue(g.Period),
		Possession:         omitZeroValue(g.Possession),
		InvolvesUniversity: g.InvolvesUniversity(),
		IsOverridden:       g.IsOverridden,
		Revision:           g.Revision,
		UpdatedAt:          g.UpdatedAt,
	}
	if g.Down > 0 {
		game.Down, game.Distance = &g.Down, &g.Distance
	}
	if g.VenueLat != 0 || g.VenueLon != 0 {
		game.VenueLat, game.VenueLon = &g.VenueLat, &g.VenueLon
	}
	return game
}

const universityGameCondition = `EXISTS (
	SELECT FROM teams WHERE teams.is_university AND teams.id IN (games.home_team_id, games.away_team_id))`

// InvolvingUniversity is a scope that selects the university's games.
func InvolvingUniversity(query *gorm.DB) *gorm.DB {
	return query.Where(universityGameCondition)
}

// FindGames returns the games that the query selects, with their teams, ranks and records, in two queries.
func FindGames(query *gorm.DB) ([]Game, error) {
	var games []Game
	if err := query.Find(&games).Error; err != nil {
		return nil, fmt.Errorf("read games: %w", err)
	}
	keys := make([]sportTeamKey, 0, 2*len(games))
	for _, game := range games {
		keys = append(keys, sportTeamKey{game.SportID, game.HomeTeamID}, sportTeamKey{game.SportID, game.AwayTeamID})
	}
	teams, err := findSportTeams(query, keys)
	if err != nil {
		return nil, err
	}
	for index := range games {
		game := &games[index]
		game.Home = teams[sportTeamKey{game.SportID, game.HomeTeamID}]
		game.Away = teams[sportTeamKey{game.SportID, game.AwayTeamID}]
	}
	return games, nil
}

// GetGame returns one game with its teams, or a 404 problem.
func GetGame(db *gorm.DB, gameID string) (Game, error) {
	games, err := FindGames(db.Where("games.id = ?", gameID))
	if err != nil {
		return Game{}, err
	}
	if len(games) == 0 {
		return Game{}, newGameNotFoundError(gameID)
	}
	return games[0], nil
}

func newGameNotFoundError(gameID string) error {
	return problem.NotFound("game %s does not exist", gameID)
}
