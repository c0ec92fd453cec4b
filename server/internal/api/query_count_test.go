package api_test

import (
	"errors"
	"fmt"
	"net/http"
	"slices"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/arcade/arcadetest"
	"redcrest/server/internal/media/mediatest"
	"redcrest/server/internal/servertest"
	"redcrest/server/internal/sports/sportstest"
)

// addedDayCount keeps the clock in the week that it starts in.
const addedDayCount = 3

// fixedLengthLists holds the list operations whose first page addDayOfRows cannot lengthen.
var fixedLengthLists = []string{"listBankItems", "listBoards", "listSports"}

type readCost struct {
	queryCount int64
	itemCount  int
}

// The test server's caches are off, so each read runs all of its queries.
func TestQueryCountOfEveryReadIsIndependentOfItsRowCount(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	s, queryCount := f.newScenario(operation{}, moderator), countQueries(t, f.server.DB)
	s.fixtureValues["arcadeGameId"] = s.getShowdownID()
	s.runOperation("registerDevice", s.caller)
	s.runOperation("startShow", s.host)
	s.addDayOfRows()
	// The first pass creates the rows that the requests' paths name.
	s.measureReads(queryCount)
	initialCosts := s.measureReads(queryCount)

	for range addedDayCount {
		s.addDayOfRows()
	}

	for operationID, cost := range s.measureReads(queryCount) {
		assert.LessOrEqual(t, cost.queryCount, initialCosts[operationID].queryCount, "queries of %s", operationID)
		if strings.HasPrefix(operationID, "list") && !slices.Contains(fixedLengthLists, operationID) {
			assert.Greater(t, cost.itemCount, initialCosts[operationID].itemCount, "add rows of %s to addDayOfRows", operationID)
		}
	}
}

func countQueries(t *testing.T, db *gorm.DB) *atomic.Int64 {
	var queryCount atomic.Int64
	countQuery := func(query *gorm.DB) {
		// GORM builds a subquery in a dry run.
		if !query.DryRun {
			queryCount.Add(1)
		}
	}
	callbacks := db.Callback()
	require.NoError(t, errors.Join(
		callbacks.Query().Register("count", countQuery), callbacks.Row().Register("count", countQuery), callbacks.Raw().Register("count", countQuery)))
	return &queryCount
}

// measureReads sends every GET request that needs a user, and returns the costs by operation ID.
func (s *scenario) measureReads(queryCount *atomic.Int64) map[string]readCost {
	costs := map[string]readCost{}
	for _, operationID := range listSortedKeys(s.operations) {
		if s.operations[operationID].method == http.MethodGet && !slices.Contains(expectedAccess[operationID], anonymous) {
			queryCount.Store(0)
			response := s.runOperation(operationID, s.caller)
			costs[operationID] = readCost{queryCount: queryCount.Load(), itemCount: countItems(response)}
		}
	}
	return costs
}

func countItems(response servertest.Body) (itemCount int) {
	for _, value := range response {
		items, _ := value.([]any)
		itemCount += len(items)
	}
	return itemCount
}

// addDayOfRows adds rows of every kind by a new author to what the caller reads, and then moves the clock by a day.
func (s *scenario) addDayOfRows() {
	author := s.server.CreateUser(userOptionsByRole[insider])
	s.addArcadeRows(author)
	s.addCoverageRows(author)
	s.addPosts(author)
	s.runWithInputs("muteUser", s.caller, servertest.Body{"durationHours": 168})
	for _, operationID := range []string{"addBlockedTerm", "blockUser"} {
		s.runWithInputs(operationID, s.caller, servertest.Body{})
	}
	s.server.FakeClock.Advance(24 * time.Hour)
	s.server.RunJobs()
	s.caller.Get("/arcade").RequireSuccess()
}

func (s *scenario) addArcadeRows(author *servertest.Client) {
	arcadetest.VoteInPoll(author)
	arcadetest.VoteInPoll(s.caller)
	s.runWithInputs("createBankItem", author, servertest.Body{})

	matchID := s.getShowdownID()
	s.runWithInputs("sendShowdownChallenge", author, servertest.Body{"arcadeGameId": matchID, "handle": s.caller.Handle})
	s.runWithInputs("acceptShowdownChallenge", s.caller, servertest.Body{"arcadeGameId": matchID, "userId": author.UserID})

	// It has locked by the next day.
	prediction := s.runWithInputs("createPrediction", author, servertest.Body{})
	s.runWithInputs("answerPrediction", s.caller, servertest.Body{"arcadeGameId": prediction["id"]})

	reward := s.runWithInputs("createReward", s.caller, servertest.Body{"stock": 2})
	for _, requester := range []*servertest.Client{author, s.caller} {
		s.runWithInputs("redeemReward", requester, servertest.Body{"rewardId": reward["id"]})
	}
}

func (s *scenario) getShowdownID() string {
	return "showdown-" + string(s.server.Clock.Today())
}

func (s *scenario) addCoverageRows(author *servertest.Client) {
	opponent := "Team " + s.generateText()
	game := sportstest.CreateGame(s.t, s.server, sportstest.GameOptions{Away: opponent, StartAt: s.server.ParseTime("2026-10-18 20:00")})
	s.runWithInputs("followGame", s.caller, servertest.Body{"gameId": game.ID})
	for _, matchup := range servertest.Decode[apitypes.PickemWeek](s.caller.Get("/arcade/pickem")).Matchups {
		if matchup.Game.ID == game.ID {
			s.runWithInputs("savePick", s.caller, servertest.Body{"arcadeGameId": matchup.ID})
		}
	}

	started := sportstest.CreateGame(s.t, s.server, sportstest.GameOptions{Home: opponent, Away: sportstest.UniversityName})
	s.caller.Get("/arcade/pickem").RequireSuccess()
	sportstest.StartGame(s.t, s.server, started.ID)

	listing := servertest.Body{"gameId": game.ID}
	s.runWithInputs("createTicketListing", s.caller, listing)
	s.runWithInputs("approveTicketListing", s.caller, servertest.Body{"threadId": s.runWithInputs("createTicketListing", author, listing)["id"]})

	author.Post("/insider-items", servertest.Body{
		"title": "Practice notes", "body": "Pads on.", "sportId": "football", "tag": s.generateText(), "premium": false,
		"coverMediaId": mediatest.UploadPhoto(author).ID,
	}).RequireSuccess()
	s.runWithInputs("createProspect", author, servertest.Body{})
	s.runWithInputs("scheduleShow", author, servertest.Body{"startAt": s.server.Clock.Now().AddDate(0, 0, 7)})
	s.runWithInputs("askAssistant", s.caller, servertest.Body{"text": "When do we play " + opponent + "?"})
}

// addPosts adds a post of each kind that can be reported, and reports it.
func (s *scenario) addPosts(author *servertest.Client) {
	thread := servertest.Decode[apitypes.Thread](author.Post("/boards/tailgate/threads", servertest.Body{
		"title": "Lot C", "body": "Bring chairs.", "mediaIds": []uuid.UUID{mediatest.UploadPhoto(author).ID},
	}))
	quoted := s.runOperation("createReply", author)
	reply := servertest.Decode[apitypes.Reply](author.Post(fmt.Sprintf("/threads/%s/replies", s.getFixtureValue("threadId")),
		servertest.Body{"body": "Agreed.", "quotedReplyId": quoted["id"]}))
	for _, postID := range []uuid.UUID{thread.ID, reply.ID} {
		s.runWithInputs("addReaction", author, servertest.Body{"postId": postID})
	}
	photo := s.runWithInputs("addFanPhoto", author, servertest.Body{"mediaId": mediatest.UploadPhoto(author).ID})
	showID := uuid.MustParse(s.getFixtureValue("showId").(string))
	message, err := s.server.Shows.SendMessage(s.t.Context(), author.UserID, showID, apitypes.ChatMessageInput{Text: "Go Cards", IdempotencyKey: "key"})
	require.NoError(s.t, err)

	reporter := s.server.CreateFan()
	for _, targetID := range []any{thread.ID, reply.ID, photo["id"], message.ID} {
		s.runWithInputs("createReport", reporter, servertest.Body{"targetId": targetID})
	}
}

// runWithInputs is runOperation with the given inputs, and with new rows for the inputs that are not given.
func (s *scenario) runWithInputs(operationID string, client *servertest.Client, inputs servertest.Body) servertest.Body {
	step := *s
	step.fixtureValues = inputs
	return step.runOperation(operationID, client)
}
