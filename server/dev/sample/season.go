// Package sample loads a fictional season, dated relative to today, into a development database.
package sample

import (
	"context"
	"embed"
	"errors"
	"fmt"
	"math/rand/v2"
	"time"

	"gorm.io/gorm"

	"redcrest/server/internal/app"
	"redcrest/server/internal/calendar"
	"redcrest/server/internal/profile"
)

// Assets holds the sample media under assets/.
//
//go:embed assets
var Assets embed.FS

// season is the state that the loading steps share.
type season struct {
	app *app.App
	db  *gorm.DB
	// now and today are fixed when loading starts.
	now   time.Time
	today calendar.Date
	// setTime moves the server's clock, so that a step can call a service in the past. It is reset after each step.
	setTime func(time.Time)
	// random restarts from the same seed for each step.
	random *rand.Rand
	// users holds every sample user by handle, and fans those without a staff role.
	users map[string]profile.Profile
	fans  []profile.Profile
}

// LoadSeasonOnce loads the season into a database without users.
func LoadSeasonOnce(ctx context.Context, instance *app.App, setTime func(time.Time)) error {
	s := &season{app: instance, db: instance.DB.WithContext(ctx), now: instance.Clock.Now(), today: instance.Clock.Today(), setTime: setTime}
	if s.db.Migrator().HasTable("dev_season_loading") {
		return errors.New("the sample season was only partly loaded: drop the development database and start again")
	}
	var userCount int64
	if err := s.db.Model(&profile.Profile{}).Count(&userCount).Error; err != nil || userCount > 0 {
		return err
	}
	if err := s.db.Exec("CREATE TABLE dev_season_loading ()").Error; err != nil {
		return err
	}
	steps := []func(context.Context) error{
		s.loadUsers,
		s.loadTeams,
		s.loadGameDay,
		s.loadArcade,
		s.loadRewards,
		s.loadPhotos,
		s.loadCommunity,
		s.loadNews,
		s.loadShows,
		s.loadModeration,
		s.loadAssistant,
	}
	for _, loadStep := range steps {
		s.random = rand.New(rand.NewPCG(1, 2))
		if err := loadStep(ctx); err != nil {
			return fmt.Errorf("load sample season: %w", err)
		}
		setTime(s.now)
	}
	return s.db.Exec("DROP TABLE dev_season_loading").Error
}
