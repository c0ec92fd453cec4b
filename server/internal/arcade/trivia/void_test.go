package trivia_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/arcade/arcadetest"
	"redcrest/server/internal/servertest"
)

const recentTriviaPath = "/arcade-content/trivia"

// voidFixture is a server whose trivia for today has been drawn.
type voidFixture struct {
	*servertest.Server
	staff *servertest.Client
	game  apitypes.RecentTrivia
}

func newVoidFixture(t *testing.T) voidFixture {
	f := voidFixture{Server: servertest.New(t)}
	f.staff = f.CreateInsider()
	f.staff.Get("/arcade/trivia").RequireSuccess()
	f.game = f.listRecentGames()[0]
	return f
}

func (f voidFixture) listRecentGames() []apitypes.RecentTrivia {
	return servertest.Decode[apitypes.RecentTriviaList](f.staff.Get(recentTriviaPath)).Items
}

// answerFirstQuestion returns a new fan who chose the option at optionOffset from the right one.
func (f voidFixture) answerFirstQuestion(optionOffset int) *servertest.Client {
	fan, optionIndex := f.CreateFan(), (f.game.Questions[0].CorrectOptionIndex+optionOffset)%4
	fan.Post("/arcade/trivia/"+f.game.ID+"/answers", servertest.Body{"questionIndex": 0, "optionIndex": optionIndex}).RequireSuccess()
	return fan
}

func (f voidFixture) voidQuestion(questionIndex int) *servertest.Response {
	return f.staff.Post(recentTriviaPath+"/"+f.game.ID+"/voids", servertest.Body{"questionIndex": questionIndex})
}

func TestVoidBringsEveryAnswerToTenCoinsOnce(t *testing.T) {
	t.Parallel()
	f := newVoidFixture(t)
	rightFan, wrongFan := f.answerFirstQuestion(0), f.answerFirstQuestion(1)

	f.voidQuestion(0).RequireSuccess()
	laterFan := f.answerFirstQuestion(1)
	f.RunJobs()
	f.voidQuestion(0).RequireSuccess()
	f.RunJobs()

	for _, fan := range []*servertest.Client{rightFan, wrongFan, laterFan} {
		assert.Equal(t, []int{10}, arcadetest.ListAmounts(fan))
	}
}

func TestVoidDoesNotPayForAnUnansweredQuestion(t *testing.T) {
	t.Parallel()
	f := newVoidFixture(t)
	fan := f.answerFirstQuestion(1)

	f.voidQuestion(1).RequireSuccess()
	f.RunJobs()

	assert.Empty(t, arcadetest.ListAmounts(fan))
}

func TestVoidPaysSixDaysLater(t *testing.T) {
	t.Parallel()
	f := newVoidFixture(t)
	fan := f.answerFirstQuestion(1)
	f.SetTime("2026-10-20 23:00")

	f.voidQuestion(0).RequireSuccess()
	f.RunJobs()

	assert.Equal(t, 10, fan.GetProfile().Coins)
}

func TestVoidIsRefusedAfterAWeek(t *testing.T) {
	t.Parallel()
	f := newVoidFixture(t)

	f.SetTime("2026-10-21 00:00")

	f.voidQuestion(0).RequireProblem(http.StatusConflict, "void_window_closed")
	assert.Empty(t, f.listRecentGames())
}

func TestVoidRetiresTheQuestion(t *testing.T) {
	t.Parallel()
	f := newVoidFixture(t)

	f.voidQuestion(2).RequireSuccess()

	retired := servertest.Decode[apitypes.BankItemPage](f.staff.Get("/arcade-content/banks/questions/items?filter=retired")).Items
	require.Len(t, retired, 1)
	assert.Equal(t, f.game.Questions[2].Text, retired[0].Text)
}
