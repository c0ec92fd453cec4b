package sample

import (
	"context"
	"slices"
	"time"

	"redcrest/server/internal/apitypes"
)

// sampleProspects starts with the most recently updated.
var sampleProspects = []apitypes.ProspectInput{
	{SportID: "football", Name: "Jaylen Thornquist", Position: "QB", Stars: 5, Status: "visited", School: "Ridgeway High", Hometown: "Franklin, TN",
		Notes: "Stayed an extra day on his official visit. It is down to the Cardinals and Lakeview, with a decision expected within two weeks."},
	{SportID: "womens-basketball", Name: "Amaya Delacorte", Position: "G", Stars: 5, Status: "committed", School: "Holloway Academy", Hometown: "Dayton, OH",
		Notes: "The highest-rated commit in program history. She is already recruiting her club teammates."},
	{SportID: "football", Name: "Tomás Arriaga", Position: "EDGE", Stars: 4, Status: "committed", School: "Mesquite Flats High", Hometown: "Laredo, TX",
		Notes: "Has shut down his recruitment and plans to enroll early."},
	{SportID: "football", Name: "Deshawn Pickering", Position: "CB", Stars: 4, Status: "offered", IsTransfer: true, School: "Pine State", Hometown: "Mobile, AL",
		Notes: "Two years of eligibility left. The staff sees a starter from the first day."},
	{SportID: "mens-basketball", Name: "Kwame Lindgren", Position: "F", Stars: 4, Status: "signed", School: "North Shore Prep", Hometown: "Duluth, MN",
		Notes: "The paperwork is in. He has grown an inch since the summer and now stands 6-9."},
	{SportID: "football", Name: "Brody Vanterpool", Position: "OT", Stars: 4, Status: "elsewhere", School: "Elk Creek High", Hometown: "Boise, ID",
		Notes: "Chose Granite Tech to stay near home. The staff will keep calling until signing day."},
	{SportID: "volleyball", Name: "Noémie Lavoie", Position: "OH", Stars: 4, Status: "visited", School: "Collège Bellerive", Hometown: "Laval, QC",
		Notes: "Loved the crowd at the last home match. One more visit to go."},
	{SportID: "mens-basketball", Name: "Tyrese Okonjo-Bell", Position: "PG", Stars: 4, Status: "target", IsTransfer: true, School: "Harbor", Hometown: "Newark, NJ"},
	{SportID: "baseball", Name: "Cal Rasmussen", Position: "LHP", Stars: 4, Status: "signed", School: "Prairie View High", Hometown: "Ankeny, IA",
		Notes: "Touched 94 mph at his last showcase. The draft is the only threat."},
	{SportID: "football", Name: "Isaac Fonoti", Position: "DT", Stars: 3, Status: "committed", School: "Bayside High", Hometown: "Oceanside, CA",
		Notes: "Underrated. Expect a fourth star after his senior film goes around."},
	{SportID: "football", Name: "Miles Everhart", Position: "WR", Stars: 3, Status: "offered", School: "Stonebridge High", Hometown: "Macon, GA",
		Notes: "Earned the offer with a 4.42 at camp. Visits for the next home game."},
	{SportID: "soccer", Name: "Priscila Andrade", Position: "M", Stars: 3, Status: "committed", School: "Coral Ridge High", Hometown: "Tampa, FL"},
	{SportID: "baseball", Name: "Eduardo Beltrán", Position: "SS", Stars: 3, Status: "offered", School: "Academia del Mar", Hometown: "Ponce, PR",
		Notes: "The best glove on the board. Bayou is the main competition."},
	{SportID: "football", Name: "Grant Sobczak", Position: "TE", Stars: 2, Status: "target", School: "Millbrook High", Hometown: "Erie, PA"},
	{SportID: "football", Name: "Lachlan Pryce", Position: "P", Status: "target", School: "Southern Cross College", Hometown: "Geelong, Australia",
		Notes: "Unrated, and kicks with either foot. A video call is set for next week."},
}

func (s *season) loadProspects(ctx context.Context) error {
	nextClassYear := s.app.Clock.StartOf(s.today.SeasonStart()).Year() + 1
	for index, input := range slices.Backward(sampleProspects) {
		s.setTime(s.now.Add(-time.Duration(2+index*index*3) * time.Hour))
		input.ClassYear = nextClassYear
		if _, err := s.app.Recruiting.CreateProspect(ctx, s.users[insiderHandle], input, nil); err != nil {
			return err
		}
	}
	return nil
}
