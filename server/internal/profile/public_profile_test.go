package profile_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"redcrest/server/dev/testuser"
	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/servertest"
)

func TestPublicProfileHasOnlyPublicFields(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	userID := server.CreateUser(testuser.Options{
		Handle: "sam", IsPremium: true, FrameID: apitypes.FrameIDIce, Coins: 40, StreakDays: 3, LastPlayDate: "2026-10-01",
	}).UserID.String()

	assert.JSONEq(t, `{
		"user": {"id": "`+userID+`", "handle": "sam", "role": "fan", "frameId": "ice"},
		"streakDays": 0, "longestStreakDays": 3, "favoriteSportIds": [], "createdAt": "2026-10-14T16:00:00Z", "isBlocked": false
	}`, server.CreateFan().Get("/users/"+userID).Body.String())
}

func TestPublicProfileShowsABlockOnlyToTheBlocker(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	blocker, blocked := server.CreateFan(), server.CreateFan()

	blocker.Put("/me/blocked-users/"+blocked.UserID.String(), nil).RequireSuccess()

	assert.True(t, servertest.Decode[apitypes.PublicProfile](blocker.Get("/users/"+blocked.UserID.String())).IsBlocked)
	assert.False(t, servertest.Decode[apitypes.PublicProfile](blocked.Get("/users/"+blocker.UserID.String())).IsBlocked)
}

func TestUnknownUserHasNoPublicProfile(t *testing.T) {
	t.Parallel()

	servertest.New(t).CreateFan().Get("/users/"+uuid.NewString()).RequireProblem(http.StatusNotFound, "not_found")
}
