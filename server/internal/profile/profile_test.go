package profile_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"redcrest/server/dev/testuser"
	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/servertest"
	"redcrest/server/internal/textfilter"
)

func TestUpdateStoresHandleFlairAndSports(t *testing.T) {
	t.Parallel()
	fan := servertest.New(t).CreateFan()

	fan.Patch("/me", servertest.Body{"handle": "card_fan1", "flairId": "alum", "favoriteSportIds": []string{"soccer"}}).RequireSuccess()

	updated := fan.GetProfile()
	assert.Equal(t, new("card_fan1"), updated.Handle)
	assert.Equal(t, new(apitypes.FlairIDAlum), updated.FlairID)
	assert.Equal(t, []string{"soccer"}, updated.FavoriteSportIDs)
}

func TestUpdateClearsFlairAndSports(t *testing.T) {
	t.Parallel()
	fan := servertest.New(t).CreateUser(testuser.Options{FlairID: apitypes.FlairIDAlum, FavoriteSportIDs: []string{"soccer"}})

	fan.Patch("/me", servertest.Body{"flairId": nil, "favoriteSportIds": []string{}}).RequireSuccess()

	assert.Nil(t, fan.GetProfile().FlairID)
	assert.Empty(t, fan.GetProfile().FavoriteSportIDs)
}

func TestUnknownFavoriteSportIsRefused(t *testing.T) {
	t.Parallel()
	fan := servertest.New(t).CreateFan()

	fan.Patch("/me", servertest.Body{"favoriteSportIds": []string{"curling"}}).RequireProblem(http.StatusBadRequest, "invalid_request")
}

func TestHandleIsUniqueIgnoringCase(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	server.CreateUser(testuser.Options{Handle: "card_fan1"})

	server.CreateFan().Patch("/me", servertest.Body{"handle": "CARD_Fan1"}).RequireProblem(http.StatusConflict, "handle_taken")
}

func TestHandleAvailability(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	server.CreateUser(testuser.Options{Handle: "taken"})
	fan := server.CreateUser(testuser.Options{Handle: "own_handle"})
	require.NoError(t, server.DB.Create(&textfilter.BlockedTerm{Term: "ref"}).Error)

	expectedByHandle := map[string]bool{"unused": true, "OWN_HANDLE": true, "referee": true, "Taken": false, "bad_ref": false, "BadRef9": false}
	for handle, expected := range expectedByHandle {
		assert.Equal(t, expected, servertest.Decode[apitypes.HandleAvailability](fan.Get("/handles/"+handle)).Available, handle)
	}
}

func TestStreakShowsZeroAfterAMissedDay(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	fan := server.CreateUser(testuser.Options{StreakDays: 4, LastPlayDate: "2026-10-19"})

	server.SetTime("2026-10-20 23:59")
	assert.Equal(t, 4, fan.GetProfile().StreakDays)
	server.SetTime("2026-10-21 00:00")
	assert.Zero(t, fan.GetProfile().StreakDays)
}

func TestGrantedRoleAppliesToTheNextRequest(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	fan := server.CreateFan()

	require.NoError(t, server.Profiles.GrantRole(t.Context(), fan.Handle, apitypes.RoleModerator))

	assert.Equal(t, apitypes.RoleModerator, fan.GetProfile().Role)
}
