package showdown_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"redcrest/server/dev/testuser"
	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/arcade/arcadetest"
	"redcrest/server/internal/servertest"
)

func searchOpponents(fan *servertest.Client, query string) map[string]bool {
	availabilityByHandle := map[string]bool{}
	for _, item := range servertest.Decode[apitypes.ShowdownOpponentList](fan.Get("/arcade/showdown/opponents" + query)).Items {
		availabilityByHandle[item.User.Handle] = item.IsAvailable
	}
	return availabilityByHandle
}

func TestConcurrentQuickMatchesPutEachFanInOneMatch(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	fans, fansByHandle := make([]*servertest.Client, 8), map[string]*servertest.Client{}
	for index := range fans {
		fans[index] = f.CreateFan()
		fansByHandle[fans[index].Handle] = fans[index]
	}

	responses := servertest.RunConcurrently(16, func(index int) *servertest.Response {
		return fans[index/2].Post(f.matchPath+"/quick-match", nil)
	})

	assert.Equal(t, map[int]int{http.StatusOK: 16}, servertest.CountStatuses(responses))
	for _, fan := range fans {
		assert.Equal(t, fan.Handle, f.getOpponentHandle(fansByHandle[f.getOpponentHandle(fan)]))
	}
}

func TestOnlyOneOfConcurrentAcceptsSucceeds(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	challengers := []*servertest.Client{f.opponent, f.CreateFan(), f.CreateFan()}
	for _, challenger := range challengers {
		f.postChallenge(challenger, f.fan).RequireSuccess()
	}

	responses := servertest.RunConcurrently(3, func(index int) *servertest.Response { return f.postReply(f.fan, challengers[index], "accept") })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 2}, servertest.CountStatuses(responses))
}

func TestChallengeWaitsWithoutUsingTheOtherFansMatch(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.postChallenge(f.opponent, f.fan).RequireSuccess()

	lobby := getLobby(f.fan)
	assert.Nil(t, lobby.OpenMatch)
	assert.Equal(t, f.opponent.UserID, lobby.Challengers[0].ID)
	assert.Equal(t, "1 challenge", arcadetest.GetTile(f.fan, "showdown").Detail)
}

func TestRepeatedChallengeNotifiesOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.postChallenge(f.opponent, f.fan).RequireSuccess()
	f.postChallenge(f.opponent, f.fan).RequireSuccess()

	assert.Equal(t, []string{f.opponent.Handle + " challenged you"}, f.listNotificationTitles(f.fan))
}

func TestMutualChallengesPairTheFans(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.postChallenge(f.opponent, f.fan).RequireSuccess()
	f.postChallenge(f.fan, f.opponent).RequireSuccess()

	assert.Equal(t, f.opponent.Handle, f.getOpponentHandle(f.fan))
}

func TestDeclineMovesTheChallengerToQuickMatch(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	waitingFan := f.CreateFan()
	f.joinQuickMatch(waitingFan)
	f.postChallenge(f.opponent, f.fan).RequireSuccess()

	f.postReply(f.fan, f.opponent, "decline").RequireSuccess()

	assert.Equal(t, waitingFan.Handle, f.getOpponentHandle(f.opponent))
}

func TestOnlyTheChallengedFanCanReply(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.postChallenge(f.opponent, f.CreateFan()).RequireSuccess()

	f.postReply(f.fan, f.opponent, "decline").RequireSuccess()
	f.postReply(f.fan, f.opponent, "accept").RequireProblem(http.StatusConflict, "challenge_expired")

	assert.Equal(t, apitypes.ShowdownPairingChallenging, f.getMatch(f.opponent).Summary.Pairing)
}

func TestChallengerMovesToQuickMatchWhenTheOtherFanIsPaired(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.postChallenge(f.opponent, f.fan).RequireSuccess()

	f.joinQuickMatch(f.fan, f.CreateFan())

	assert.Equal(t, apitypes.ShowdownPairingQueued, f.getMatch(f.opponent).Summary.Pairing)
}

func TestQuickMatchWithdrawsAChallenge(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.postChallenge(f.opponent, f.fan).RequireSuccess()

	f.joinQuickMatch(f.opponent)

	assert.Empty(t, getLobby(f.fan).Challengers)
}

func TestImpossibleChallengesAreRefused(t *testing.T) {
	t.Parallel()
	f := newPairedFixture(t)
	otherFan := f.CreateFan()

	f.postChallenge(f.fan, otherFan).RequireProblem(http.StatusConflict, "already_in_showdown")
	f.postChallenge(otherFan, f.fan).RequireProblem(http.StatusConflict, "opponent_unavailable")
	f.postChallenge(otherFan, otherFan).RequireProblem(http.StatusConflict, "opponent_unavailable")
	otherFan.Post(f.matchPath+"/challenges", servertest.Body{"handle": "nobody"}).RequireProblem(http.StatusNotFound, "not_found")
}

func TestBlockRefusesChallengesInBothDirections(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	blockUser(f.fan, f.opponent)

	f.postChallenge(f.fan, f.opponent).RequireProblem(http.StatusConflict, "opponent_unavailable")
	f.postChallenge(f.opponent, f.fan).RequireProblem(http.StatusConflict, "opponent_unavailable")
}

func TestQuickMatchSkipsBlocksInBothDirections(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	otherFan := f.CreateFan()
	blockUser(f.fan, f.opponent)
	blockUser(f.opponent, otherFan)
	blockUser(otherFan, f.fan)

	f.joinQuickMatch(f.fan, f.opponent, otherFan)

	assert.Empty(t, f.getOpponentHandle(f.fan))
	assert.Empty(t, f.getOpponentHandle(f.opponent))
}

func TestBlockVoidsAPendingChallenge(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.postChallenge(f.opponent, f.fan).RequireSuccess()

	blockUser(f.fan, f.opponent)

	f.postReply(f.fan, f.opponent, "accept").RequireProblem(http.StatusConflict, "challenge_expired")
	f.RunJobs()
	assert.Equal(t, apitypes.ShowdownPairingQueued, f.getMatch(f.opponent).Summary.Pairing)
}

func TestSearchShowsABlockerLikeAFanWithAMatch(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	createFan := func(handle string) *servertest.Client { return f.CreateUser(testuser.Options{Handle: handle}) }
	blockUser(createFan("red_blocker"), f.fan)
	blockUser(f.fan, createFan("red_blocked"))
	f.joinQuickMatch(createFan("red_paired"), createFan("redwood"), createFan("Red_Waiting"))

	assert.Equal(t, map[string]bool{"red_blocker": false, "red_paired": false, "Red_Waiting": true}, searchOpponents(f.fan, "?prefix=RED_"))
}

func TestSearchWithoutAPrefixListsPastOpponents(t *testing.T) {
	t.Parallel()
	f := newPairedFixture(t)

	f.SetTime(nextMidnight)

	assert.Equal(t, map[string]bool{f.opponent.Handle: true}, searchOpponents(f.fan, ""))
}

func TestOpponentsDeletionReturnsTheFanToQuickMatch(t *testing.T) {
	t.Parallel()
	f := newPairedFixture(t)
	otherFan := f.CreateFan()
	f.joinQuickMatch(otherFan)

	f.opponent.Delete("/me?deletePosts=false").RequireSuccess()
	f.RunJobs()

	assert.Equal(t, otherFan.Handle, f.getOpponentHandle(f.fan))
}

func TestChallengeNotificationIsDeletedWithTheChallenger(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.postChallenge(f.fan, f.opponent).RequireSuccess()

	f.fan.Delete("/me?deletePosts=false").RequireSuccess()

	assert.Empty(t, f.listNotificationTitles(f.opponent))
}
