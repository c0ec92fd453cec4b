package sample

import (
	"context"
	"errors"
	"strconv"
	"time"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/database"
	"redcrest/server/internal/show"
)

const (
	showVideoPath       = "/dev/assets/shows/walkthrough.mp4"
	chatMessageInterval = 25 * time.Second
)

type chatLine struct{ handle, text string }

var liveChatLines = []chatLine{
	{insiderHandle, "We're on. Drop your Lakeview questions here and I'll take as many as I can."},
	{"tailgate_ty", "Watching from Lot C. The smoker has been going since five."},
	{"LotCLarry", "Can confirm, I smell it from three rows over."},
	{"freshman_finn", "First Lakeview week. Is it always this loud on campus?"},
	{"cardsSince94", "This is the quiet part."},
	{"filmroom", "Their left guard tips the pull. Watch his stance on second and short."},
	{"filmroom", "Did it nine times last week."},
	{insiderHandle, "Good eye. The defensive staff had the same clips up on Tuesday."},
	{premiumHandle, "Is the left tackle a full go?"},
	{insiderHandle, "Took every first-team rep this week."},
	{"4thAndGo", "Best news I've heard all day."},
	{"bandgeek_bea", "New halftime set this week. Stay in your seats!"},
	{moderatorHandle, "Friendly reminder: tickets go on the Ticket Exchange board, not in chat."},
	{"WestStandsWilhelmina", "Thirty-one years in the same seat and I still can't sleep the night before this one."},
	{"sec114_sam", "114 is wearing red. Pass it on."},
	{"prof_okafor", "Office hours are canceled for entirely unrelated reasons."},
	{"pick6", "Who starts at nickel?"},
	{insiderHandle, "Getting to that right after the break."},
	{"BirdGang88", "Any word on the visitors this weekend?"},
	{"oldcard62", "Run the ball and we win by ten."},
	{fanHandle, "31–20 Cards. Book it."},
}

var replayChatLines = []chatLine{
	{"roadtrip_ro", "Listening on the drive home. Keep them coming."},
	{"hoops_hana", "That last segment deserves its own episode."},
	{"CoachDad51", "Finally someone gives the scout team some credit."},
	{"dugout_di", "Will there be a replay? I missed the first ten minutes."},
	{insiderHandle, "It goes up right after we sign off. Thanks for watching, everyone."},
}

// otherShows are replays when dayOffset is negative, and upcoming otherwise.
var otherShows = []struct {
	title, description, hostHandle string
	dayOffset, hour                int
}{
	{"The Fifth Quarter", "Grades, game balls and your calls after Lakeview.", insiderHandle, 1, 19},
	{"Portal Watch", "Who visited, who's next and which spots are still open.", secondInsiderHandle, 3, 20},
	{"Hoops Preview Night", "Rotations, newcomers and predictions for both teams.", insiderHandle, 5, 19},
	{"Film Room: How Mesa Was Won", "Six snaps that turned a close game into 38–20.", insiderHandle, -2, 19},
	{"Recruiting Mailbag", "Your questions on the class, answered.", secondInsiderHandle, -4, 20},
	{"Above the Net", "Inside volleyball's run to first place.", insiderHandle, -8, 18},
	{"Midseason Report Card", "Every position group, graded.", insiderHandle, -11, 19},
}

func (s *season) loadShows(context.Context) error {
	liveShow := show.Show{
		ID:          database.NewID(),
		HostID:      new(s.users[insiderHandle].ID),
		Title:       s.now.In(s.app.Clock.Location()).Weekday().String() + " Walkthrough",
		Description: "Three keys to beating Lakeview, the injury report and your questions.",
		StartAt:     s.now.Add(-10 * time.Minute),
		State:       apitypes.ShowStateLive,
		StreamURL:   showVideoPath,
	}
	shows, messages := []show.Show{liveShow}, s.buildChatMessages(liveShow, liveChatLines)
	for _, entry := range otherShows {
		row := show.Show{
			ID:          database.NewID(),
			HostID:      new(s.users[entry.hostHandle].ID),
			Title:       entry.title,
			Description: entry.description,
			StartAt:     s.app.Clock.TimeOn(s.today.AddDays(entry.dayOffset), entry.hour, 0),
			State:       apitypes.ShowStateScheduled,
			StreamURL:   showVideoPath,
		}
		if entry.dayOffset < 0 {
			row.State, row.ReplayURL = apitypes.ShowStateEnded, new(showVideoPath)
			messages = append(messages, s.buildChatMessages(row, replayChatLines)...)
		}
		shows = append(shows, row)
	}
	return errors.Join(s.db.Create(&shows).Error, s.db.Create(&messages).Error)
}

func (s *season) buildChatMessages(row show.Show, lines []chatLine) []show.Message {
	messages := make([]show.Message, len(lines))
	for index, line := range lines {
		messages[index] = show.Message{
			ID:             database.NewID(),
			ShowID:         row.ID,
			Sequence:       index + 1,
			AuthorID:       new(s.users[line.handle].ID),
			Text:           line.text,
			IdempotencyKey: strconv.Itoa(index),
			CreatedAt:      row.StartAt.Add(time.Duration(index) * chatMessageInterval),
		}
	}
	return messages
}
