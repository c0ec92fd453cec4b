package sports

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/cache"
	"redcrest/server/internal/database"
	"redcrest/server/internal/sliceutil"
)

// RosterService reads rosters and player pages, which are the same for every fan.
type RosterService struct {
	db      *gorm.DB
	rosters *cache.Cache[string, apitypes.Roster]
	players *cache.Cache[string, apitypes.PlayerDetail]
}

// NewRosterService returns a service that reuses each result for cacheLifetime.
func NewRosterService(db *gorm.DB, cacheLifetime time.Duration) *RosterService {
	return &RosterService{
		db:      db,
		rosters: cache.New[string, apitypes.Roster](cacheLifetime),
		players: cache.New[string, apitypes.PlayerDetail](cacheLifetime),
	}
}

// GetRoster returns a sport's current players and depth chart.
func (s *RosterService) GetRoster(ctx context.Context, sportID string) (apitypes.Roster, error) {
	return s.rosters.Get(ctx, sportID, s.loadRoster)
}

// GetPlayer returns a current or former player, with statistics.
func (s *RosterService) GetPlayer(ctx context.Context, playerID string) (apitypes.PlayerDetail, error) {
	return s.players.Get(ctx, playerID, s.loadPlayer)
}

func (s *RosterService) loadRoster(ctx context.Context, sportID string) (apitypes.Roster, error) {
	db := s.db.WithContext(ctx)
	if _, err := takeSport(db, sportID); err != nil {
		return apitypes.Roster{}, err
	}
	var players []Player
	// Padding sorts the numbers as 0, 00, 1, 2, 10.
	err := db.Where("sport_id = ? AND on_roster", sportID).Order("number = '', lpad(number, 3, '0'), number, name, id").Find(&players).Error
	if err != nil {
		return apitypes.Roster{}, fmt.Errorf("list players of sport %s: %w", sportID, err)
	}
	depthChart, err := loadDepthChart(db, sportID)
	return apitypes.Roster{Players: sliceutil.Map(players, Player.ToAPI), DepthChart: depthChart}, err
}

func (s *RosterService) loadPlayer(ctx context.Context, playerID string) (apitypes.PlayerDetail, error) {
	db := s.db.WithContext(ctx)
	player, err := database.TakeRow[Player](db.Where("id = ?", playerID), "player", playerID)
	if err != nil {
		return apitypes.PlayerDetail{}, err
	}
	sport, err := takeSport(db, player.SportID)
	if err != nil {
		return apitypes.PlayerDetail{}, err
	}
	var seasons []PlayerSeason
	if err := db.Where("player_id = ?", playerID).Order("season").Find(&seasons).Error; err != nil {
		return apitypes.PlayerDetail{}, fmt.Errorf("list seasons of player %s: %w", playerID, err)
	}
	statTables := buildStatTables(player, seasons)
	return apitypes.PlayerDetail{
		Player:     player.ToAPI(),
		SportName:  sport.Name,
		Bio:        player.Bio,
		OnRoster:   player.OnRoster,
		Highlights: buildStatHighlights(statTables),
		StatTables: statTables,
	}, nil
}
