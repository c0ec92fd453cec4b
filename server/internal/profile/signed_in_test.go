package profile_test

import (
	"reflect"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"redcrest/server/dev/testuser"
	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/profile"
	"redcrest/server/internal/servertest"
)

func TestGetSignedInReadsEveryField(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	userID := server.CreateUser(testuser.Options{
		Handle: "complete", FlairID: apitypes.FlairIDAlum, FrameID: apitypes.FrameIDGold, FavoriteSportIDs: []string{"soccer"},
		IsPremium: true, Coins: 5, StreakDays: 2, LastPlayDate: "2026-10-01",
	}).UserID
	require.NoError(t, server.DB.Exec("UPDATE profiles SET longest_streak_days = 9, muted_until = '2030-01-01'").Error)
	expected, err := profile.GetByID(server.DB, userID)
	require.NoError(t, err)
	for field, value := range reflect.ValueOf(expected).Fields() {
		require.False(t, value.IsZero(), "the fixture must set %s", field.Name)
	}

	actual, err := profile.GetSignedIn(server.DB, userID)

	require.NoError(t, err)
	assert.Equal(t, expected, actual)
}

func TestConcurrentRequestsEachGetTheirOwnProfile(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	var fans []*servertest.Client
	for range 20 {
		fans = append(fans, server.CreateFan())
	}

	profiles := servertest.RunConcurrently(len(fans), func(index int) apitypes.Profile { return fans[index].GetProfile() })

	for index, fan := range fans {
		assert.Equal(t, fan.Handle, *profiles[index].Handle)
	}
}
