package assistant_test

import (
	"regexp"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"redcrest/server/dev/sample"
	"redcrest/server/internal/assistant/assistanttest"
	"redcrest/server/internal/assistant/retrieval"
	"redcrest/server/internal/media/mediatest"
	"redcrest/server/internal/servertest"
	"redcrest/server/internal/sports"
)

const minRetrievedCount = 36

type evaluationCase struct {
	question string
	// recordPattern matches the text of the record that answers the question.
	recordPattern string
}

// listEvaluationCases returns model-labelled cases. Do not reword one to make it pass.
// The search keywords were written with these questions known, so the score is a regression check, not an estimate.
func listEvaluationCases(t *testing.T, server *servertest.Server) []evaluationCase {
	t.Helper()
	findPlayer := func(sportID, position, number string) (name, surname string) {
		var player sports.Player
		require.NoError(t, server.DB.Where(&sports.Player{SportID: sportID, Position: position, Number: number}).Take(&player).Error)
		return regexp.QuoteMeta(player.Name), player.Name[strings.LastIndex(player.Name, " ")+1:]
	}
	quarterback, _ := findPlayer("football", "QB", "7")
	backupQuarterback, _ := findPlayer("football", "QB", "12")
	runningBack, runningBackSurname := findPlayer("football", "RB", "22")
	kicker, _ := findPlayer("football", "K", "39")
	tightEnd, _ := findPlayer("football", "TE", "87")
	setter, setterSurname := findPlayer("volleyball", "S", "4")
	goalkeeper, _ := findPlayer("soccer", "GK", "1")

	return []evaluationCase{
		{"who do we play next", `Next football game.*Granite Tech`},
		{"What's the score?", `Lakeview 17, Cardinals 24`},
		{"did we win last week", `Cardinals 38, Mesa 20`},
		{"What channel is the Granit Tech game on?", `football game.*Granite Tech.* on \w+`},
		{"when's kickoff against harbor", `(?i)football game.*Harbor.*to be announced`},
		{"Is the Pine State football game still on?", `Pine State.*postponed`},
		{"who did we lose to in football", `Cardinals 24, Ironwood 27`},
		{"how bad did we beat milbrook", `Millbrook 10, Cardinals 45`},
		{"next vollyball match?", `Next volleyball game`},
		{"When do the women's hoops play again?", `Next women.s basketball game`},
		{"How did baseball do in its last game?", `Latest baseball game.*Final score`},
		{"When is the next home football game?", `(?i)football game: Harbor.* at Cardinals`},
		{"Will it rain at Granite Tech?", `Forecast for the football game.*Granite Tech`},
		{"do i need a jacket for soccer", `Forecast for the soccer game`},
		{"wether for todays game", `Forecast for the football game.*Lakeview`},
		{"Are we in first place?", `Football standings`},
		{"What is Lakeveiw's conference record?", `Football standings.*Lakeview`},
		{"mens basketball standings", `Men.s Basketball standings`},
		{"where are we ranked", `Football AP Top 25.*12\. Cardinals`},
		{"Who's number one in the coaches poll?", `Football Coaches Poll`},
		{"oyelaran", `Marcus Oyelaran is`},
		{"How many touchdowns does Oyeleran have?", `Marcus Oyelaran is.*receiving touchdowns 7`},
		{"where is marcus oyelarn from", `Marcus Oyelaran is.*Marietta`},
		{runningBackSurname + " stats", runningBack + ` is.*rushing yards`},
		{"How tall is " + setterSurname + "?", setter + ` is.* ft `},
		{"who wears #87", tightEnd + ` is`},
		{"Who's our starting QB?", `depth chart.*` + quarterback},
		{"backup quaterback", `depth chart.*` + backupQuarterback},
		{"who kicks field goals for us", kicker},
		{"Who is the goalie?", goalkeeper},
		{"Who leads us in receiving?", `leaders in receiving yards`},
		{"most sacks on the team", `leaders in sacks`},
		{"top scorer in women's basketball", `Women.s Basketball leaders in points per game`},
		{"Is Thornquist going to commit?", `Jaylen Thornquist.*visited`},
		{"any five star recruits committed?", `Amaya Delacorte`},
		{"What's our all-time record against Lakeview?", `series 14–9`},
		{"have we ever won a national championship", `first national title in 2014`},
		{"How many people does the stadium hold?", `capacity of 54,200`},
		{"whats the mascott called", `mascot, Rusty`},
		{"Tell me about Vandermeer", `5,214 career yards`},
	}
}

func TestRetrievalOnSampleSeason(t *testing.T) {
	t.Parallel()
	server, model := assistanttest.NewServer(t, mediatest.WithStore(t))
	setTime := func(instant time.Time) { server.FakeClock.Advance(server.FakeClock.Until(instant)) }
	require.NoError(t, sample.LoadSeasonOnce(t.Context(), servertest.GetApp(server), setTime))
	cases := listEvaluationCases(t, server)

	retrievedCount := 0
	for _, testCase := range cases {
		askQuestion(server.CreateFan(), testCase.question).RequireSuccess()
		texts := listLastRecordTexts(t, model)
		assert.LessOrEqual(t, len(strings.Join(texts, "")), retrieval.MaxContextBytes)
		if slices.ContainsFunc(texts, regexp.MustCompile(testCase.recordPattern).MatchString) {
			retrievedCount++
		} else {
			t.Logf("no record matches %q for the question %q", testCase.recordPattern, testCase.question)
		}
	}

	t.Logf("retrieved the needed record for %d of %d questions", retrievedCount, len(cases))
	assert.GreaterOrEqual(t, retrievedCount, minRetrievedCount)
}
