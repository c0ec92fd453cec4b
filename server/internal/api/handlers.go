package api

// Handlers implements StrictServerInterface.
type Handlers struct {
	AccountHandler
	ArcadeHandler
	AssistantHandler
	AuthHandler
	BillingHandler
	CoinsHandler
	CommunityHandler
	ContentHandler
	FollowsHandler
	GamesHandler
	HealthHandler
	HomeHandler
	LeaderboardsHandler
	MediaHandler
	ModerationHandler
	NamePlayerHandler
	NewsHandler
	NotificationsHandler
	PickemHandler
	PollHandler
	PredictionsHandler
	ProfileHandler
	RecruitingHandler
	RewardsHandler
	ShowdownHandler
	ShowsHandler
	SportsHandler
	TeamsHandler
	TicketsHandler
	TriviaHandler
	WordHandler
}
