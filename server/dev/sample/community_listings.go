package sample

import (
	"context"
	"time"

	"redcrest/server/internal/apitypes"
)

type listingInput = apitypes.TicketListingInput

type sampleListing struct {
	seller       string
	state        apitypes.TicketListingState
	input        listingInput
	conversation sampleConversation
}

// sampleListings gives the preview's fan one listing in each state.
var sampleListings = []sampleListing{
	{"WestStandsWilhelmina", "approved", listingInput{
		GameID: "football-tba", Section: "108", Quantity: 2, FaceValueNote: "$65 each",
		Details: "Row 12, on the 40, with seat backs. My niece chose a home Saturday for her wedding.",
	}, sampleConversation{5 * time.Hour, 25 * time.Minute, `
		freshman_finn: Are these in the shade? Asking for my parents.
		>WestStandsWilhelmina: From the second quarter on. They will be very comfortable.`}},
	{"roadtrip_ro", "approved", listingInput{
		GameID: "football-next", Section: "V2", Quantity: 4, FaceValueNote: "$40 each",
		Details: "In the visitors' block, next to our band. Happy to split into pairs.",
	}, sampleConversation{8 * time.Hour, time.Hour, `pick6: I'll take two if nobody wants all four.`}},
	{"LotCLarry", "approved", listingInput{
		GameID: "football-tba", Section: "221", Quantity: 3, FaceValueNote: "$35 each", Details: "Comes with my Lot C pass. Treat it well.",
	}, sampleConversation{startedAgo: 11 * time.Hour}},
	{"glassCleaner", "approved", listingInput{
		GameID: "mens-basketball-9", Section: "12", Quantity: 2, FaceValueNote: "$28 each", Details: "Behind our bench. You will learn some new words.",
	}, sampleConversation{startedAgo: 19 * time.Hour}},
	{"upperdeck_uma", "pending", listingInput{
		GameID: "football-bayou", Section: "305", Quantity: 6, FaceValueNote: "$30 each", Details: "Front row of the upper deck, all together.",
	}, sampleConversation{startedAgo: 3 * time.Hour}},
	{fanHandle, "pending", listingInput{
		GameID: "womens-basketball-9", Section: "4", Quantity: 2, FaceValueNote: "$12 each",
	}, sampleConversation{startedAgo: 40 * time.Minute}},
	{fanHandle, "approved", listingInput{
		GameID: "football-twin-rivers", Section: "117", Quantity: 2, FaceValueNote: "$55 each", Details: "Aisle seats. I can transfer them the same day.",
	}, sampleConversation{startedAgo: 23 * time.Hour}},
	{fanHandle, "rejected", listingInput{
		GameID: "football-bayou", Section: "117", Quantity: 1, FaceValueNote: "Best offer",
	}, sampleConversation{startedAgo: 30 * time.Hour}},
	{fanHandle, "sold", listingInput{
		GameID: "football-tba", Section: "117", Quantity: 1, FaceValueNote: "$55",
	}, sampleConversation{54 * time.Hour, 50 * time.Hour, `
		walkon_wes: I'll take it.
		cardinal_casey: Sent. Enjoy the game!`}},
	{fanHandle, "expired", listingInput{
		GameID: "football-next", Section: "117", Quantity: 1, FaceValueNote: "$55",
	}, sampleConversation{startedAgo: 75 * time.Hour}},
}

func (s *season) postSampleListing(ctx context.Context, listing sampleListing) error {
	s.setTime(s.now.Add(-listing.conversation.startedAgo))
	service, seller, moderatorID := s.app.Community, s.users[listing.seller], s.users[moderatorHandle].ID
	thread, err := service.CreateListing(ctx, seller, nil, listing.input)
	if err != nil || listing.state == apitypes.TicketListingStatePending {
		return err
	}
	if listing.state == apitypes.TicketListingStateRejected {
		rejection := apitypes.TicketRejectionInput{Revision: 1, Reason: "Please give the price printed on the ticket."}
		return service.RejectListing(ctx, moderatorID, thread.ID, rejection)
	}
	if err := service.ApproveListing(ctx, moderatorID, thread.ID, apitypes.TicketApprovalInput{Revision: 1}); err != nil {
		return err
	}
	if err := s.postSampleReplies(ctx, thread.ID, listing.conversation); err != nil {
		return err
	}
	switch listing.state {
	case apitypes.TicketListingStateSold:
		return service.MarkListingSold(ctx, seller, thread.ID)
	case apitypes.TicketListingStateExpired:
		// The service refuses a game that is already live, so the listing moves to it afterwards.
		return s.db.Exec("UPDATE threads SET game_id = 'football-live', title = 'Tickets for Lakeview at Cardinals' WHERE id = ?", thread.ID).Error
	default:
		return nil
	}
}
