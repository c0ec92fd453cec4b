package community_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/community"
	"redcrest/server/internal/servertest"
	"redcrest/server/internal/sports"
	"redcrest/server/internal/sports/sportstest"
)

// listingFixture holds one pending listing for a game that starts in 24 hours.
type listingFixture struct {
	server                   *servertest.Server
	seller, buyer, moderator *servertest.Client
	game                     sports.Game
	thread                   apitypes.Thread
	path                     string
}

func buildListingBody(gameID string, quantity int) servertest.Body {
	return servertest.Body{"gameId": gameID, "section": "114", "quantity": quantity, "faceValueNote": "$45 each"}
}

func createPendingListing(t *testing.T) listingFixture {
	t.Helper()
	server := servertest.New(t)
	f := listingFixture{server: server, seller: server.CreateFan(), buyer: server.CreateFan(), moderator: server.CreateModerator()}
	f.game = sportstest.CreateGame(t, server, sportstest.GameOptions{})
	f.thread = servertest.Decode[apitypes.Thread](f.postWithFirstKey(2))
	f.path = "/ticket-listings/" + f.thread.ID.String()
	return f
}

func createApprovedListing(t *testing.T) listingFixture {
	t.Helper()
	f := createPendingListing(t)
	f.moderator.Post(f.path+"/approval", servertest.Body{"revision": 1}).RequireSuccess()
	return f
}

func (f listingFixture) postWithFirstKey(quantity int) *servertest.Response {
	return f.seller.WithHeader("Idempotency-Key", "draft-1").Post("/ticket-listings", buildListingBody(f.game.ID, quantity))
}

// assertState checks the state that the seller sees, and that the exchange shows an approved listing only.
func (f listingFixture) assertState(t *testing.T, expectedState apitypes.TicketListingState) {
	t.Helper()
	expectedCount := 0
	if expectedState == "approved" {
		expectedCount = 1
	}
	assert.Equal(t, expectedState, listThreads(f.seller, "/me/ticket-listings")[0].Listing.State)
	assert.Len(t, listThreads(f.buyer, "/ticket-listings"), expectedCount)
	assert.Equal(t, &expectedCount, getBoard(f.buyer, "ticket-exchange").ListingCount)
}

func TestAPendingListingIsAbsentForOtherFans(t *testing.T) {
	t.Parallel()
	f := createPendingListing(t)

	f.assertState(t, "pending")
	assertThreadIsAbsent(t, f.server, f.buyer, f.thread, http.StatusNotFound)
}

func TestApprovalPublishesTheListingAndIsLogged(t *testing.T) {
	t.Parallel()
	f := createApprovedListing(t)

	f.assertState(t, "approved")
	var kinds []string
	require.NoError(t, f.server.DB.Table("moderator_actions").Pluck("kind", &kinds).Error)
	assert.Equal(t, []string{"approveListing"}, kinds)
}

func TestTheSellerSeesTheRejectionReason(t *testing.T) {
	t.Parallel()
	f := createPendingListing(t)

	f.moderator.Post(f.path+"/rejection", servertest.Body{"revision": 1, "reason": "Above face value"}).RequireSuccess()

	f.assertState(t, "rejected")
	assert.Equal(t, new("Above face value"), getThread(f.seller, f.thread).Listing.RejectionReason)
}

func TestOnlyModeratorsReviewListings(t *testing.T) {
	t.Parallel()
	f := createPendingListing(t)

	f.seller.Get("/pending-ticket-listings").RequireProblem(http.StatusForbidden, "forbidden")
	f.seller.Post(f.path+"/approval", servertest.Body{"revision": 1}).RequireProblem(http.StatusForbidden, "forbidden")
	f.seller.Post(f.path+"/rejection", servertest.Body{"revision": 1, "reason": "No"}).RequireProblem(http.StatusForbidden, "forbidden")
}

func TestTheReviewQueuePagesOldestFirstWithATotal(t *testing.T) {
	t.Parallel()
	f := createPendingListing(t)
	newer := servertest.Decode[apitypes.Thread](f.buyer.Post("/ticket-listings", buildListingBody(f.game.ID, 1)))

	firstPage := servertest.Decode[apitypes.PendingTicketListingPage](f.moderator.Get("/pending-ticket-listings?limit=1"))

	assert.Equal(t, 2, firstPage.TotalCount)
	assert.Equal(t, f.thread.ID, firstPage.Items[0].ID)
	assert.Equal(t, newer.ID, listThreads(f.moderator, "/pending-ticket-listings?cursor="+*firstPage.NextCursor)[0].ID)
}

func TestAnEditedListingNeedsApprovalOfItsNewRevision(t *testing.T) {
	t.Parallel()
	f := createApprovedListing(t)

	f.seller.Put(f.path, buildListingBody(f.game.ID, 4)).RequireSuccess()

	f.assertState(t, "pending")
	f.moderator.Post(f.path+"/approval", servertest.Body{"revision": 1}).RequireProblem(http.StatusConflict, "listing_changed")
	f.moderator.Post(f.path+"/approval", servertest.Body{"revision": 2}).RequireSuccess()
}

func TestASellerCannotPublishTextWithoutReview(t *testing.T) {
	t.Parallel()
	f := createPendingListing(t)

	f.seller.Post(f.path+"/sale", nil).RequireProblem(http.StatusConflict, "listing_changed")
	f.seller.Put(buildThreadPath(f.thread), servertest.Body{"title": "Now $500", "body": ""}).RequireProblem(http.StatusBadRequest, "invalid_request")
}

func TestASoldListingLeavesTheExchangeButKeepsItsThread(t *testing.T) {
	t.Parallel()
	f := createApprovedListing(t)

	f.seller.Post(f.path+"/sale", nil).RequireSuccess()

	f.assertState(t, "sold")
	assert.Equal(t, apitypes.TicketListingStateSold, getThread(f.buyer, f.thread).Listing.State)
	f.seller.Put(f.path, buildListingBody(f.game.ID, 4)).RequireProblem(http.StatusConflict, "listing_sold")
}

func TestOnlyTheSellerChangesAListing(t *testing.T) {
	t.Parallel()
	f := createApprovedListing(t)

	f.buyer.Post(f.path+"/sale", nil).RequireProblem(http.StatusForbidden, "forbidden")
	f.buyer.Put(f.path, buildListingBody(f.game.ID, 4)).RequireProblem(http.StatusForbidden, "forbidden")
}

func TestExpiryFollowsTheGamesCurrentStart(t *testing.T) {
	t.Parallel()
	f := createApprovedListing(t)

	f.server.FakeClock.Advance(24 * time.Hour)
	f.assertState(t, "expired")
	assertThreadIsAbsent(t, f.server, f.buyer, f.thread, http.StatusNotFound)

	sportstest.UpdateGame(t, f.server, f.game.ID, func(game *sports.Game) { game.StartAt = game.StartAt.Add(time.Hour) })
	f.assertState(t, "approved")

	sportstest.StartGame(t, f.server, f.game.ID)
	f.assertState(t, "expired")
}

func TestTheExchangeOmitsBlockedHiddenAndOwnerlessListings(t *testing.T) {
	t.Parallel()
	f := createApprovedListing(t)

	blockUser(f.buyer, f.seller)
	assert.Empty(t, listThreads(f.buyer, "/ticket-listings"))

	moderatePost(t, f.server, f.thread.ID, community.HidePost)
	assert.Empty(t, listThreads(f.moderator, "/ticket-listings"))

	moderatePost(t, f.server, f.thread.ID, community.UnhidePost)
	deleteProfile(t, f.server, f.seller)
	assert.Empty(t, listThreads(f.moderator, "/ticket-listings"))
}

func TestListingsAreFilteredAndCountedByGame(t *testing.T) {
	t.Parallel()
	f := createApprovedListing(t)
	laterGame := sportstest.CreateGame(t, f.server, sportstest.GameOptions{StartAt: f.game.StartAt.AddDate(0, 0, 7)})

	games := servertest.Decode[apitypes.TicketGameList](f.buyer.Get("/ticket-games")).Items

	assert.Equal(t, []apitypes.TicketGame{{Game: f.game.ToAPI(), ListingCount: 1}, {Game: laterGame.ToAPI()}}, games)
	assert.Len(t, listThreads(f.buyer, "/ticket-listings?gameId="+f.game.ID), 1)
	assert.Empty(t, listThreads(f.buyer, "/ticket-listings?gameId="+laterGame.ID))
}

func TestInvalidListingsAreRefused(t *testing.T) {
	t.Parallel()
	f := createPendingListing(t)
	otherSchoolsGame := sportstest.CreateGame(t, f.server, sportstest.GameOptions{Home: "Mesa"})
	pastGame := sportstest.CreateGame(t, f.server, sportstest.GameOptions{StartAt: f.server.Clock.Now()})

	for _, quantity := range []int{0, 9} {
		f.seller.Post("/ticket-listings", buildListingBody(f.game.ID, quantity)).RequireProblem(http.StatusBadRequest, "invalid_request")
	}
	for _, gameID := range []string{"unknown", otherSchoolsGame.ID, pastGame.ID} {
		f.seller.Post("/ticket-listings", buildListingBody(gameID, 2)).RequireProblem(http.StatusConflict, "listing_game_unavailable")
	}
}

func TestARetryReturnsTheSameListing(t *testing.T) {
	t.Parallel()
	f := createPendingListing(t)

	assert.Equal(t, f.thread, servertest.Decode[apitypes.Thread](f.postWithFirstKey(2)))
	f.postWithFirstKey(3).RequireProblem(http.StatusConflict, "already_posted")
}

func TestAListingForAGameWithoutATimeExpiresAtMidnight(t *testing.T) {
	t.Parallel()
	f := createApprovedListing(t)
	sportstest.UpdateGame(t, f.server, f.game.ID, func(game *sports.Game) { game.IsTimeTBA = true })

	f.server.SetTime("2026-10-15 23:59")
	f.assertState(t, "approved")

	f.server.SetTime("2026-10-16 00:00")
	f.assertState(t, "expired")
}
