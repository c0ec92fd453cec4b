package api_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"redcrest/server/internal/app"
	"redcrest/server/internal/servertest"
)

func enableCache(deps *app.Dependencies) { deps.CacheLifetime = time.Hour }

// staffListChanges holds writes that staff must see at once. Each prepares its rows, and returns the write.
var staffListChanges = []struct {
	name, listOperationID string
	prepareWrite          func(s *scenario) (write func())
}{
	{"retired item in the preview", "getArcadeContent", prepareOperation("setBankItemRetirement", "createBankItem", "itemId")},
	{"edited bank item", "listBankItems", prepareOperation("updateBankItem", "createBankItem", "itemId")},
	{"edited insider item", "listInsiderDeskItems", prepareOperation("updateInsiderItem", "createInsiderItem", "itemId")},
	{"first answer to a prediction", "listManagedPredictions", prepareOperation("answerPrediction", "createPrediction", "arcadeGameId")},
	{"edited listing", "listPendingTicketListings", prepareOperation("updateTicketListing", "createTicketListing", "threadId")},
	{"logged action", "listModeratorActions", func(s *scenario) func() {
		return func() { s.runOperation("addBlockedTerm", s.caller) }
	}},
	{"voided question", "listRecentTrivia", func(s *scenario) func() {
		return func() { s.runOperation("voidTriviaQuestion", s.caller) }
	}},
	{"second report", "listReportedContent", func(s *scenario) func() {
		s.runOperation("createReport", s.server.CreateFan())
		return func() { s.runOperation("createReport", s.server.CreateFan()) }
	}},
	{"edit of a reported reply", "listReportedContent", func(s *scenario) func() {
		s.runWithInputs("createReport", s.server.CreateFan(), servertest.Body{"targetId": s.getFixtureValue("replyId")})
		return func() { s.runOperation("updateReply", s.owner) }
	}},
	{"mute of a reported author", "listReportedContent", func(s *scenario) func() {
		s.owner = s.server.CreateFan()
		s.runWithInputs("createReport", s.server.CreateFan(), servertest.Body{"targetId": s.getFixtureValue("threadId")})
		return func() { s.runWithInputs("muteUser", s.caller, servertest.Body{"userId": s.owner.UserID}) }
	}},
	{"approved redemption", "listRedemptionQueue", func(s *scenario) func() {
		s.getFixtureValue("redemptionId")
		return func() { s.runOperation("approveRedemption", s.caller) }
	}},
	{"requester's balance", "listRedemptionQueue", func(s *scenario) func() {
		s.runOperation("redeemReward", s.owner)
		return func() { s.runOperation("castPollVote", s.owner) }
	}},
}

// prepareOperation has an insider create a row, whose ID the write takes as idName.
func prepareOperation(writeOperationID, createOperationID, idName string) func(*scenario) func() {
	return func(s *scenario) func() {
		inputs := servertest.Body{idName: s.runOperation(createOperationID, s.host)["id"]}
		return func() { s.runWithInputs(writeOperationID, s.host, inputs) }
	}
}

func TestCachedStaffListShowsAWriteOnAnotherInstanceAtOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	cachingServer := f.server.StartInstance(enableCache)

	for _, change := range staffListChanges {
		s := f.newScenario(operation{}, moderator)
		write, reader := change.prepareWrite(s), s.caller.WithServer(cachingServer)
		listBefore := s.runOperation(change.listOperationID, reader)

		write()

		listAfter := s.runOperation(change.listOperationID, reader)
		assert.NotEqual(t, listBefore, listAfter, change.name)
		assert.Equal(t, s.runOperation(change.listOperationID, s.caller), listAfter, change.name)
	}
}
