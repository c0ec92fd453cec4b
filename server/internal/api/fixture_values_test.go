package api_test

import (
	"path"
	"strings"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"redcrest/server/dev/fake"
	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/billing"
	"redcrest/server/internal/media/mediatest"
	"redcrest/server/internal/sports/sportstest"
)

var banksByBodyPath = map[string]string{"body.question": "questions", "body.word": "words", "body.poll": "polls"}

// createFixtureValue returns a valid value for the named input, or nil when its schema suffices to make one.
func (s *scenario) createFixtureValue(name string) any {
	for _, createValue := range []func(string) any{s.createAccountValue, s.createArcadeValue, s.createCommunityValue, s.createCoverageValue} {
		if value := createValue(name); value != nil {
			return value
		}
	}
	return nil
}

func (s *scenario) createAccountValue(name string) any {
	switch name {
	case "email":
		return s.generateText() + "@example.com"
	case "code":
		s.runOperation("requestEmailCode", s.caller)
		emails := s.server.Mailer.Emails.List()
		return emails[len(emails)-1].Subject[:6]
	case "refreshToken":
		return s.server.CreateFan().RefreshToken
	case "userId":
		return s.server.CreateFan().UserID
	case "handle":
		return s.server.CreateFan().Handle
	case "signedTransaction":
		purchase := fake.BuildStoreTransaction(billing.MonthlyProductID, s.owner.UserID, s.server.Clock.Now())
		return s.appStore.SignPayload(purchase)
	case "signedPayload":
		return s.appStore.SignNotification(billing.Notification{SignedDate: billing.NewTimestamp(s.server.Clock.Now())})
	default:
		return nil
	}
}

func (s *scenario) createArcadeValue(name string) any {
	switch name {
	case "arcadeGameId":
		if strings.Contains(s.operation.path, "predictions") {
			return s.runOperation("createPrediction", s.host)["id"]
		}
		return s.queryText("SELECT id FROM arcade_games WHERE kind = ?", strings.Split(s.operation.path, "/")[2])
	case "guess":
		return "about"
	case "word.text":
		return strings.Map(func(digit rune) rune { return digit - '0' + 'a' }, s.generateText()[1:])
	case "bank":
		for bodyPath, bank := range banksByBodyPath {
			if isWithinPath(s.replacedPath, bodyPath) {
				return bank
			}
		}
		return "questions"
	case "teamId":
		return "cardinals"
	case "weekStart":
		return s.server.Clock.Today().WeekStart()
	case "rewardId":
		return s.runOperation("createReward", s.server.CreateModerator())["id"]
	case "stock":
		return 1
	case "redemptionId":
		if s.operation.id == "getOwnRedemption" || s.operation.id == "cancelRedemption" {
			return s.runOperation("redeemReward", s.owner)["id"]
		}
		return s.runOperation("redeemReward", s.server.CreateUser(userOptionsByRole[fan]))["id"]
	default:
		return nil
	}
}

func (s *scenario) createCommunityValue(name string) any {
	switch name {
	case "boardId":
		return s.boardID
	case "threadId", "postId":
		if strings.HasPrefix(s.operation.path, "/ticket-listings") {
			return s.runOperation("createTicketListing", s.owner)["id"]
		}
		return s.runOperation("createThread", s.owner)["id"]
	case "replyId":
		return s.runOperation("createReply", s.owner)["id"]
	case "targetId":
		return s.runOperation("createThread", s.server.CreatePremiumFan())["id"]
	case "fanPhotoId":
		return s.runOperation("addFanPhoto", s.owner)["id"]
	case "mediaId":
		if s.operation.id == "downloadMedia" {
			return s.photo.ID
		}
		return mediatest.UploadPhoto(s.owner).ID
	case "fileName":
		return path.Base(s.photoURL.Path)
	case "expires", "signature":
		return s.photoURL.Query().Get(name)
	default:
		return nil
	}
}

func (s *scenario) createCoverageValue(name string) any {
	switch name {
	case "sportId":
		return "football"
	case "gameId":
		// A game of next week stays off the pick'em slate.
		game := sportstest.CreateGame(s.t, s.server, sportstest.GameOptions{StartAt: s.server.Clock.Now().AddDate(0, 0, 7)})
		if s.operation.id == "followGame" {
			sportstest.StartGame(s.t, s.server, game.ID)
		}
		return game.ID
	case "playerId":
		return s.queryText("SELECT id FROM players ORDER BY id LIMIT 1")
	case "noteId":
		return s.queryText("SELECT id FROM history_notes LIMIT 1")
	case "prospectId":
		return s.runOperation("createProspect", s.host)["id"]
	case "itemId":
		if strings.HasPrefix(s.operation.path, "/arcade-content") {
			return s.runOperation("createBankItem", s.host)["id"]
		}
		return s.runOperation("createInsiderItem", s.host)["id"]
	case "streamUrl":
		return "https://example.com/show.m3u8"
	case "showId":
		return s.runOperation("scheduleShow", s.host)["id"]
	case "messageId":
		s.runOperation("startShow", s.host)
		showID, input := uuid.MustParse(s.getFixtureValue("showId").(string)), apitypes.ChatMessageInput{Text: "Go Cards", IdempotencyKey: "key"}
		message, err := s.server.Shows.SendMessage(s.t.Context(), s.server.CreateFan().UserID, showID, input)
		require.NoError(s.t, err)
		return message.ID
	default:
		return nil
	}
}
