package profile_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"redcrest/server/dev/testuser"
	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/servertest"
)

var premiumAppearance = servertest.Body{"themeId": "midnight", "frameId": "ice", "iconId": "turf"}

func TestPremiumFanSetsThemeFrameAndIcon(t *testing.T) {
	t.Parallel()
	fan := servertest.New(t).CreatePremiumFan()

	fan.Patch("/me", premiumAppearance).RequireSuccess()

	updated := fan.GetProfile()
	assert.Equal(t, apitypes.ThemeIDMidnight, updated.ThemeID)
	assert.Equal(t, new(apitypes.FrameIDIce), updated.FrameID)
	assert.Equal(t, apitypes.IconIDTurf, updated.IconID)
}

func TestNullClearsTheFrame(t *testing.T) {
	t.Parallel()
	fan := servertest.New(t).CreateUser(testuser.Options{IsPremium: true, FrameID: apitypes.FrameIDGold})

	fan.Patch("/me", servertest.Body{"frameId": nil}).RequireSuccess()

	assert.Nil(t, fan.GetProfile().FrameID)
}

func TestLapsedFanSetsAFreeIcon(t *testing.T) {
	t.Parallel()
	fan := servertest.New(t).CreateUser(testuser.Options{ThemeID: apitypes.ThemeIDVintage})

	for _, iconID := range []apitypes.IconID{apitypes.IconIDGarnet, apitypes.IconIDHomeWhite, apitypes.IconIDClassic} {
		fan.Patch("/me", servertest.Body{"iconId": iconID}).RequireSuccess()
		assert.Equal(t, iconID, fan.GetProfile().IconID)
	}
}

func TestFreeFanCannotSetAPremiumAppearance(t *testing.T) {
	t.Parallel()
	fan := servertest.New(t).CreateFan()
	valuesByField := map[string][]string{
		"themeId": {"whiteout", "midnight", "vintage"}, "frameId": {"gold", "cardinal", "ice"}, "iconId": {"gold", "nightGame", "turf"},
	}
	for field, values := range valuesByField {
		for _, value := range values {
			fan.Patch("/me", servertest.Body{field: value}).RequireProblem(http.StatusForbidden, "premium_required")
		}
	}
}

func TestFanCannotSetRoleBalanceOrPremium(t *testing.T) {
	t.Parallel()
	fan := servertest.New(t).CreateFan()
	expected := fan.GetProfile()

	for field, value := range (servertest.Body{"role": "moderator", "coins": 999, "isPremium": true, "premiumUntil": "2099-01-01T00:00:00Z"}) {
		fan.Patch("/me", servertest.Body{field: value}).RequireProblem(http.StatusBadRequest, "invalid_request")
	}

	assert.Equal(t, expected, fan.GetProfile())
}

func TestAppearanceRevertsWhenPremiumLapses(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	fan := server.CreatePremiumFan()
	fan.Patch("/me", premiumAppearance).RequireSuccess()

	server.SetTime("2028-01-01 00:00")

	lapsed := fan.GetProfile()
	assert.Equal(t, apitypes.ThemeIDBlackout, lapsed.ThemeID)
	assert.Equal(t, apitypes.IconIDClassic, lapsed.IconID)
	assert.Nil(t, lapsed.FrameID)
}
