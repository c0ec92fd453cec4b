package sports

import (
	"fmt"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/database"
	"redcrest/server/internal/sliceutil"
)

const (
	minTemperatureF = -80
	maxTemperatureF = 140
	maxWindMph      = 200
	maxPercent      = 100
)

// Weather is what is expected at the venue when the game starts. The JSON names are the feed's.
type Weather struct {
	Condition            apitypes.WeatherCondition `json:"condition"`
	TemperatureF         int                       `json:"temperatureF"`
	PrecipitationPercent *int                      `json:"precipitationPercent"`
	WindMph              *int                      `json:"windMph"`
	HumidityPercent      *int                      `json:"humidityPercent"`
}

func (w Weather) isValid() bool {
	isInRange := func(value *int, maximum int) bool { return value == nil || (*value >= 0 && *value <= maximum) }
	return w.Condition.Valid() && w.TemperatureF >= minTemperatureF && w.TemperatureF <= maxTemperatureF &&
		isInRange(w.PrecipitationPercent, maxPercent) && isInRange(w.WindMph, maxWindMph) && isInRange(w.HumidityPercent, maxPercent)
}

// Forecast is a row of game_forecasts.
type Forecast struct {
	GameID string `gorm:"primaryKey"`
	Weather
	UpdatedAt time.Time
}

// TableName implements GORM's Tabler.
func (Forecast) TableName() string { return "game_forecasts" }

// ToAPI converts the forecast.
func (f Forecast) ToAPI() apitypes.GameForecast {
	return apitypes.GameForecast{
		Condition:            f.Condition,
		TemperatureF:         f.TemperatureF,
		PrecipitationPercent: f.PrecipitationPercent,
		WindMph:              f.WindMph,
		HumidityPercent:      f.HumidityPercent,
		UpdatedAt:            f.UpdatedAt,
	}
}

// FindForecasts returns the forecasts of the games that have one, by game ID.
func FindForecasts(db *gorm.DB, games ...Game) (map[string]Forecast, error) {
	var forecasts []Forecast
	gameIDs := sliceutil.Map(games, func(game Game) string { return game.ID })
	if err := db.Where("game_id = ANY(?)", database.Array(gameIDs)).Find(&forecasts).Error; err != nil {
		return nil, fmt.Errorf("read forecasts of %d games: %w", len(games), err)
	}
	return sliceutil.IndexBy(forecasts, func(forecast Forecast) string { return forecast.GameID }), nil
}

// SaveForecasts inserts the forecasts, or replaces those of the same games.
func SaveForecasts(tx *gorm.DB, forecasts ...Forecast) error {
	if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).CreateInBatches(forecasts, gameDayBatchSize).Error; err != nil {
		return fmt.Errorf("save forecasts: %w", err)
	}
	return nil
}
