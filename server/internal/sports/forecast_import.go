package sports

import (
	"fmt"

	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/csvimport"
	"redcrest/server/internal/sliceutil"
)

var weatherColumns = csvimport.Columns{
	Required: []string{"game_id", "condition", "temperature_f"},
	Optional: []string{"precipitation_percent", "wind_mph", "humidity_percent"},
}

var weatherConditions = []apitypes.WeatherCondition{
	apitypes.WeatherConditionSunny, apitypes.WeatherConditionClear, apitypes.WeatherConditionPartlyCloudy,
	apitypes.WeatherConditionCloudy, apitypes.WeatherConditionFog, apitypes.WeatherConditionWindy,
	apitypes.WeatherConditionRain, apitypes.WeatherConditionStorms, apitypes.WeatherConditionSnow,
}

func importWeather(tx *gorm.DB, table *csvimport.Table) error {
	var gameIDs []string
	if err := tx.Model(&Game{}).Pluck("id", &gameIDs).Error; err != nil {
		return fmt.Errorf("read game IDs: %w", err)
	}
	knownGameIDs := sliceutil.IndexBy(gameIDs, func(gameID string) string { return gameID })
	forecasts := sliceutil.Map(table.Rows, func(row *csvimport.Row) Forecast {
		gameID, exists := knownGameIDs[row.Get("game_id")]
		if !exists {
			row.Reject("game_id", "%.40q is not the id of a game on the schedule", row.Get("game_id"))
		}
		row.RequireUnique("game_id", gameID)
		return Forecast{GameID: gameID, Weather: Weather{
			Condition:            csvimport.ReadEnum(row, "condition", weatherConditions...),
			TemperatureF:         row.ReadInteger("temperature_f", minTemperatureF, maxTemperatureF),
			PrecipitationPercent: row.ReadOptionalInteger("precipitation_percent", 0, maxPercent),
			WindMph:              row.ReadOptionalInteger("wind_mph", 0, maxWindMph),
			HumidityPercent:      row.ReadOptionalInteger("humidity_percent", 0, maxPercent),
		}}
	})
	if err := table.Err(); err != nil {
		return err
	}
	return SaveForecasts(tx, forecasts...)
}
