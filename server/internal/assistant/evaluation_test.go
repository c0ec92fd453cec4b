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
	"redcrest/server/internal/app"
	"redcrest/server/internal/assistant/assistanttest"
	"redcrest/server/internal/assistant/retrieval"
	"redcrest/server/internal/media/mediatest"
	"redcrest/server/internal/servertest"
	"redcrest/server/internal/sports"
)

const minRetrievedShare = 0.9

type evaluationCase struct {
	question string
	// recordPattern matches the text of the record that answers the question.
	recordPattern string
}

// nameFinder returns the name of a sample player. Sample names hold no regexp metacharacters but ".".
type nameFinder func(sportID, position, number string) string

func getSurname(name string) string {
	return name[strings.LastIndex(name, " ")+1:]
}

// The cases of every set are model-labelled. Do not reword one to make it pass.

// listKeywordCases returns the questions that the search keywords were written for.
func listKeywordCases(findName nameFinder) []evaluationCase {
	quarterback := findName("football", "QB", "7")
	backupQuarterback := findName("football", "QB", "12")
	runningBack := findName("football", "RB", "22")
	kicker := findName("football", "K", "39")
	tightEnd := findName("football", "TE", "87")
	setter := findName("volleyball", "S", "4")
	goalkeeper := findName("soccer", "GK", "1")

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
		{getSurname(runningBack) + " stats", runningBack + ` is.*rushing yards`},
		{"How tall is " + getSurname(setter) + "?", setter + ` is.* ft `},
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

// listSlangCases returns the questions whose misses led to the phrase expansions.
func listSlangCases(findName nameFinder) []evaluationCase {
	return []evaluationCase{
		{"what time do the lady cards tip off", `Next women.s basketball game`},
		{"whos our best pass rusher", `leaders in sacks`},
		{"do i need a poncho for the granite tech game", `Forecast for the football game.*Granite Tech`},
		{"who beat us this year in football", `Cardinals 24, Ironwood 27`},
		{"how bad did we smoke millbrook", `Millbrook 10, Cardinals 45`},
		{"where do the coaches have us", `Football Coaches Poll`},
		{"are we in first place?", `Football standings`},
		{"whos #1 in the country", `1\. Ironwood`},
		{"how tall is oyelaran", `Marcus Oyelaran.*6 ft 2`},
		{"how many tds does marcus o have", `Marcus Oyelaran is.*touchdowns|touchdowns, .*Marcus Oyelaran`},
		{"who wears 55", findName("football", "OL", "55") + ` is`},
		{"whos our punter", findName("football", "P", "37")},
		{"is our LT playing today or still hurt", `left tackle is cleared`},
		{"who plays shortstop for us", `depth chart.*` + findName("baseball", "INF", "2")},
		{"who's hit the most dingers", `leaders in home runs`},
		{"who runs the point for mbb", `depth chart.*` + findName("mens-basketball", "G", "0")},
		{"hows vball doing this season", `Volleyball (standings|recent results)`},
		{"any transfers coming in?", `Deshawn Pickering`},
		{"did we lose that OT from idaho", `Brody Vanterpool`},
		{"who have we signed for baseball", `Cal Rasmussen`},
		{"whats the deal with the kettle", `Copper Kettle`},
		{"last time we won the conference?", `six Heartland titles`},
		{"have we ever gone unbeaten in football", `1987 team went 12–0`},
		{"how long has hartigan been here", `head coach since 2019`},
		{"ever made a final four?", `national semifinal in 1996`},
		{"why are we called the cardinals", `nickname in 1912`},
		{"has anyone thrown a no hitter here", `only perfect game`},
		{"what happened to the east sound game", `East Sound.*canceled`},
		{"when's the last home game of the year", `(?i)football game: Bayou|Football upcoming schedule`},
		{"is granite tech any good", `Granite Tech.*4.2`},
	}
}

// listParaphraseCases returns the questions whose misses led to sending summaries and notes as background.
func listParaphraseCases(findName nameFinder) []evaluationCase {
	return []evaluationCase{
		{"we up rn?", `Lakeview 17, Cardinals 24`},
		{"can i get the soccer match on tv", `Next soccer game.* on \w+`},
		{"when do we go to granite", `Next football game.*Granite Tech`},
		{"was the northport football game close", `Northport 13, Cardinals 27`},
		{"did volleyball get the W last time out", `Latest volleyball game`},
		{"how'd we open the football season", `Sagebrush 14, Cardinals 34`},
		{"pine st game got moved??", `Pine State.*postponed`},
		{"shorts or hoodie for the baseball game", `Forecast for the baseball game`},
		{"who do we have thanksgiving week", `(?i)football game: Bayou|Football upcoming schedule`},
		{"is ironwood still unbeaten", `Ironwood.*6.0`},
		{"who's ahead of us in the AP", `Football AP Top 25`},
		{"where's wbb sitting in the heartland", `Women.s Basketball standings`},
		{"whats oyelaran majoring in", `mechanical engineering`},
		{"is 22 on the football team a senior", findName("football", "RB", "22") + ` is`},
		{"how big is " + getSurname(findName("football", "OL", "72")), findName("football", "OL", "72") + ` is.* lb`},
		{"who snaps on punts", `depth chart.*` + findName("football", "LS", "57")},
		{"who's the big man in the middle for mens hoops", findName("mens-basketball", "C", "00")},
		{"who's been wrecking people on defense, most tackles", `leaders in tackles,`},
		{"which pitcher gives up the fewest runs", `leaders in earned run average`},
		{"who finds the back of the net the most", `Soccer leaders in goals,`},
		{"whats our kickers long", `longest field goal`},
		{"any word on the aussie punter", `Lachlan Pryce`},
		{"are we getting that 5 star qb", `Jaylen Thornquist`},
		{"anything new from practice", `Practice notes`},
		{"winningest coach we've had", `program-record 158 games`},
		{"how do we usually do in the postseason", `11–8 in bowl games`},
		{"what do the seniors do after we win", `Victory Bell`},
		{"whose number is in the rafters", `jersey hangs in the arena`},
		{"how old is the nest", `opened in 1931`},
		{"wasnt there a 4OT game once", `four-overtime game`},
	}
}

// listIdiomCases returns the questions whose misses led to more phrases that imply a sport.
func listIdiomCases(findName nameFinder) []evaluationCase {
	return []evaluationCase{
		{"how much time is left", `Lakeview 17, Cardinals 24, Q3 8:42`},
		{"noon game next saturday?", `Next football game.*12:00 PM`},
		{"anything going on tomorrow night", `Next volleyball game`},
		{"is there a football game on halloween", `(?i)football game: Harbor|Oct 31, Harbor`},
		{"what did we hang on larkspur", `Larkspur 21, Cardinals 31`},
		{"did the guys win their last basketball game", `Latest men.s basketball game`},
		{"has soccer had any draws", `Soccer (standings|recent results)`},
		{"gonna be gusty at the ballpark?", `Forecast for the baseball game`},
		{"who's dead last in our league", `Football standings.*Millbrook`},
		{"is bayou above us or below us nationally", `Football (AP Top 25|Coaches Poll)`},
		{"who's the captain", `Marcus Oyelaran is.*team captain`},
		{"oyelaran last yr vs this yr", `Marcus Oyelaran is.*receiving yards 741`},
		{"whos that number 9 blowing up plays", findName("football", "DL", "9") + ` is`},
		{"what grade is " + getSurname(findName("soccer", "GK", "1")) + " in", findName("soccer", "GK", "1") + ` is`},
		{"who protects the blind side", `depth chart at Left Tackle`},
		{"who's behind the plate", `depth chart at Catcher`},
		{"who wears the different color jersey in volleyball", `depth chart at Libero`},
		{"how accurate has our qb been", `completion percentage`},
		{"who gets the most touches out of the backfield", `leaders in carries`},
		{"best shooter on the womens team", `Women.s Basketball leaders in (field goal percentage|points per game)`},
		{"who stuffs the most shots at the net", `Volleyball leaders in blocks`},
		{"did the kid from duluth make it official", `Kwame Lindgren`},
		{"are we after any receivers for next year", `Miles Everhart`},
		{"whats holding up pickering", `Deshawn Pickering`},
		{"how's the ankle", `left tackle is cleared`},
		{"biggest crowd we ever drew", `57,916`},
		{"who's the bird", `mascot, Rusty`},
		{"who hit that half courter in the 90s", `Desmond Achterberg`},
		{"do we own granite tech or do they own us", `series 11–10`},
		{"what song does the band play", `Raise the Crest`},
	}
}

// listHeldOutCases returns questions that were written after the search. Once it is changed to suit one, write a new set.
func listHeldOutCases(findName nameFinder) []evaluationCase {
	return []evaluationCase{
		{"what quarter is it", `Lakeview 17, Cardinals 24, Q3`},
		{"have they set a time for harbor yet", `(?i)football game: Harbor.*to be announced`},
		{"is twin rivers football home or away", `Twin Rivers.* at Cardinals`},
		{"mens bball this wknd?", `Next men.s basketball game`},
		{"how many did we give up to mesa", `Cardinals 38, Mesa 20`},
		{"are the womens hoopers on a streak", `Women.s Basketball recent results`},
		{"did baseball get shut out recently", `Baseball recent results`},
		{"will it be nice out for the soccer game friday", `Forecast for the soccer game`},
		{"who's tied with lakeview in the league", `Football standings`},
		{"did we crack the top 15", `Football (AP Top 25|Coaches Poll)`},
		{"what's pine states record", `Pine State.*5.1`},
		{"did oyelaran run track", `state title in the 200 meters`},
		{"whats " + getSurname(findName("football", "QB", "7")) + "s hometown", findName("football", "QB", "7") + ` is.* from `},
		{"double zero on the basketball team", findName("mens-basketball", "C", "00") + ` is`},
		{"rb2?", `depth chart at Running Back`},
		{"who lines up at nickel", `depth chart at Nickelback`},
		{"whos at third for the baseball team", `depth chart at Third Baseman`},
		{"who's our ball hawk", `leaders in interceptions,`},
		{"anybody close to 1000 yds rushing", `leaders in rushing yards`},
		{"who puts the most balls away in volleyball", `Volleyball leaders in kills`},
		{"how many saves does the keeper have", `leaders in saves|` + findName("soccer", "GK", "1") + ` is.*saves`},
		{"is the edge from laredo locked in", `Tomás Arriaga`},
		{"update on the canadian volleyball girl", `Noémie Lavoie`},
		{"looking at any portal guards?", `Tyrese Okonjo-Bell`},
		{"hows the tailgate scene in lot c", `Sunrise in Lot C`},
		{"who was brannigan", `Walt Brannigan`},
		{"best rb to ever play here", `5,214 career yards`},
		{"did we beat lakeview last yr", `last year's meeting 27–24`},
		{"how many rings does volleyball have", `first national title in 2014`},
		{"longest soccer run w/o losing", `31 matches without a loss`},
	}
}

func TestRetrievalOnSampleSeason(t *testing.T) {
	t.Parallel()
	server, model := assistanttest.NewServer(t, mediatest.WithStore(t))
	setTime := func(instant time.Time) { server.FakeClock.Advance(server.FakeClock.Until(instant)) }
	require.NoError(t, sample.LoadSeasonOnce(t.Context(), servertest.GetApp(server), setTime))
	// The season no longer changes, so the questions share one read of its records.
	server = server.StartInstance(func(deps *app.Dependencies) { deps.CacheLifetime = time.Hour })
	findName := func(sportID, position, number string) string {
		var player sports.Player
		require.NoError(t, server.DB.Where(&sports.Player{SportID: sportID, Position: position, Number: number}).Take(&player).Error)
		return player.Name
	}
	casesBySetName := map[string][]evaluationCase{
		"keyword":    listKeywordCases(findName),
		"slang":      listSlangCases(findName),
		"paraphrase": listParaphraseCases(findName),
		"idiom":      listIdiomCases(findName),
		"held-out":   listHeldOutCases(findName),
	}

	for setName, cases := range casesBySetName {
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
		t.Logf("%s set: retrieved the expected record for %d of %d questions", setName, retrievedCount, len(cases))
		assert.GreaterOrEqual(t, float64(retrievedCount)/float64(len(cases)), minRetrievedShare, "%s set", setName)
	}
}
