package sample

import (
	"context"
	"strings"

	"redcrest/server/dev/testuser"
	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/profile"
)

// The handles of the preview's test logins.
const (
	fanHandle       = "cardinal_casey"
	premiumHandle   = "redzone_rae"
	insiderHandle   = "dana_reports"
	moderatorHandle = "mod_marcus"
)

const secondInsiderHandle = "portal_priya"

var featuredUsers = []testuser.Options{
	{Handle: fanHandle, FlairID: apitypes.FlairIDAlum, FavoriteSportIDs: []string{"football", "mens-basketball", "volleyball"}},
	{Handle: premiumHandle, FlairID: apitypes.FlairIDSeasonTickets, IsPremium: true, FrameID: apitypes.FrameIDGold, FavoriteSportIDs: []string{"football", "baseball"}},
	{Handle: insiderHandle, Role: apitypes.RoleInsider, FavoriteSportIDs: []string{"football"}},
	{Handle: secondInsiderHandle, Role: apitypes.RoleInsider},
	{Handle: moderatorHandle, Role: apitypes.RoleModerator, FlairID: apitypes.FlairIDLifer},
	{Handle: "sec114_sam", FlairID: apitypes.FlairIDAlum, IsPremium: true, FrameID: apitypes.FrameIDIce},
	{Handle: "BirdGang88", IsPremium: true, FrameID: apitypes.FrameIDCardinal},
	{Handle: "tailgate_ty", FlairID: apitypes.FlairIDTailgater},
	{Handle: "filmroom", IsPremium: true},
	{Handle: "hoops_hana", FlairID: apitypes.FlairIDStudent},
	{Handle: "4thAndGo"},
	{Handle: "oldcard62", FlairID: apitypes.FlairIDLifer, IsPremium: true},
	{Handle: "dugout_di", FlairID: apitypes.FlairIDParent},
	{Handle: "pick6", FlairID: apitypes.FlairIDStudent},
	{Handle: "WestStandsWilhelmina", FlairID: apitypes.FlairIDSeasonTickets},
	{Handle: "prof_okafor", FlairID: apitypes.FlairIDFaculty},
	{Handle: "roadtrip_ro", FlairID: apitypes.FlairIDRoadCrew},
	{Handle: "freshman_finn", FlairID: apitypes.FlairIDNewFan},
}

var otherFanHandles = strings.Fields(`
	libero_liv CrestCrazy nickel_nate bandgeek_bea LotCLarry pressbox_pat two_min_drill glassCleaner mvp_marisol
	upperdeck_uma redbird_jo CoachDad51 sideout_sid baseline_bo keeper_kai HashMarkHal rally_cap_ray tuba_tomas
	cardsSince94 ShotClockShea endzone_eve walkon_wes the_real_gus nest_noise`)

func (s *season) loadUsers(context.Context) error {
	allOptions := append([]testuser.Options{}, featuredUsers...)
	for _, handle := range otherFanHandles {
		allOptions = append(allOptions, testuser.Options{Handle: handle})
	}
	s.users = map[string]profile.Profile{}
	for _, options := range allOptions {
		s.setTime(s.now.AddDate(0, 0, -60-s.random.IntN(200)))
		user, err := testuser.Create(s.db, options)
		if err != nil {
			return err
		}
		s.users[options.Handle] = user
		if !user.IsStaff() {
			s.fans = append(s.fans, user)
		}
	}
	return nil
}
