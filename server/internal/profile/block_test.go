package profile_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/servertest"
)

func TestBlockedUsersArePagedNewestFirst(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	fan, first, second := server.CreateFan(), server.CreateFan(), server.CreateFan()
	fan.Put("/me/blocked-users/"+first.UserID.String(), nil).RequireSuccess()
	fan.Put("/me/blocked-users/"+second.UserID.String(), nil).RequireSuccess()

	firstPage := servertest.Decode[apitypes.UserSummaryPage](fan.Get("/me/blocked-users?limit=1"))
	require.NotNil(t, firstPage.NextCursor)
	lastPage := servertest.Decode[apitypes.UserSummaryPage](fan.Get("/me/blocked-users?limit=1&cursor=" + *firstPage.NextCursor))

	assert.Equal(t, second.Handle, firstPage.Items[0].Handle)
	assert.Equal(t, first.Handle, lastPage.Items[0].Handle)
	assert.Nil(t, lastPage.NextCursor)
}

func TestUnblockRemovesTheUserFromTheList(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	fan, path := server.CreateFan(), "/me/blocked-users/"+server.CreateFan().UserID.String()
	fan.Put(path, nil).RequireSuccess()

	fan.Delete(path).RequireSuccess()

	assert.Empty(t, servertest.Decode[apitypes.UserSummaryPage](fan.Get("/me/blocked-users")).Items)
}

func TestBlockingOwnAccountIsRefused(t *testing.T) {
	t.Parallel()
	fan := servertest.New(t).CreateFan()

	fan.Put("/me/blocked-users/"+fan.UserID.String(), nil).RequireProblem(http.StatusBadRequest, "invalid_request")
}
