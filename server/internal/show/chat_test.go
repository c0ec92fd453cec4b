package show_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/profile"
	"redcrest/server/internal/servertest"
	"redcrest/server/internal/show"
	"redcrest/server/internal/sliceutil"
	"redcrest/server/internal/textfilter"
)

func (f fixture) joinAs(t *testing.T, user *servertest.Client) *testSocket {
	t.Helper()
	return joinChat(t, f.Server, user, f.show)
}

func (f fixture) listMessages(user *servertest.Client, query string) apitypes.ChatMessagePage {
	return servertest.Decode[apitypes.ChatMessagePage](user.Get(f.path + "/messages" + query))
}

func (f fixture) listTexts(user *servertest.Client) []string {
	return sliceutil.Map(f.listMessages(user, "").Items, func(message apitypes.ChatMessage) string { return message.Text })
}

func (f fixture) deleteAccount(t *testing.T, user *servertest.Client) {
	require.NoError(t, f.DB.Delete(&profile.Profile{ID: user.UserID}).Error)
}

func TestHandshakeRequiresCurrentTokenOfExistingUser(t *testing.T) {
	t.Parallel()
	f := createLiveShow(t)
	expiredToken, deletedFan := f.host.IssueAccessToken(), f.CreateFan()
	f.FakeClock.Advance(time.Hour)
	f.deleteAccount(t, deletedFan)

	for _, token := range []string{"", expiredToken, deletedFan.IssueAccessToken()} {
		assert.Contains(t, dialSocket(t, f.Server, token).waitForPacket(connectErrorPrefix), `"unauthenticated"`)
	}
}

func TestJoiningUnknownChannelIsRefused(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	client := connectSocket(t, server, server.CreateFan())

	for _, payload := range []any{nil, 7, servertest.Body{"chatChannelId": "lobby"}, servertest.Body{"chatChannelId": uuid.New()}} {
		assert.Equal(t, "not_found", client.emitEvent("join", payload).ErrorCode)
	}
}

func TestSendingAfterLeavingIsRefused(t *testing.T) {
	t.Parallel()
	f := createLiveShow(t)
	client := f.joinAs(t, f.CreateFan())

	client.emitEvent("leave", nil)

	assert.Equal(t, "invalid_request", client.sendMessage("Hello").ErrorCode)
}

func TestMalformedMessagesAreRefused(t *testing.T) {
	t.Parallel()
	f := createLiveShow(t)
	client := f.joinAs(t, f.CreateFan())

	for _, payload := range []any{nil, "text", servertest.Body{"text": "No key"}, servertest.Body{"text": 7, "idempotencyKey": "key"}} {
		assert.Equal(t, "invalid_request", client.emitEvent("message", payload).ErrorCode)
	}
	for _, text := range []string{" \n ", "a\x00b"} {
		assert.Equal(t, "invalid_request", client.sendMessage(text).ErrorCode)
	}
}

func TestMessageLengthCountsCodePointsAfterTrimming(t *testing.T) {
	t.Parallel()
	f := createLiveShow(t)
	client, longestText := f.joinAs(t, f.CreateFan()), strings.Repeat("🔥", 300)

	assert.Equal(t, longestText, client.sendMessage(" "+longestText+" ").Result.Text)
	assert.Equal(t, "invalid_request", client.sendMessage(longestText+"🔥").ErrorCode)
}

func TestResentMessageIsStoredAndBroadcastOnce(t *testing.T) {
	t.Parallel()
	f := createLiveShow(t)
	client, payload := f.joinAs(t, f.CreateFan()), servertest.Body{"text": "First", "idempotencyKey": "key-1"}

	assert.Equal(t, client.emitEvent("message", payload), client.emitEvent("message", payload))
	client.sendMessage("Second")

	assert.Equal(t, []string{"First", "Second"}, []string{client.waitForMessage().Text, client.waitForMessage().Text})
	assert.Equal(t, []string{"Second", "First"}, f.listTexts(f.host))
}

func TestMuteAppliesToOpenSocketUntilItExpires(t *testing.T) {
	t.Parallel()
	f := createLiveShow(t)
	fan := f.CreateFan()
	client := f.joinAs(t, fan)

	require.NoError(t, f.DB.Model(&profile.Profile{ID: fan.UserID}).Update("muted_until", f.Clock.Now().Add(time.Hour)).Error)

	assert.Equal(t, "muted", client.sendMessage("Hello").ErrorCode)
	f.FakeClock.Advance(time.Hour)
	assert.Empty(t, client.sendMessage("Hello").ErrorCode)
}

func TestAccountDeletionAppliesToOpenSocket(t *testing.T) {
	t.Parallel()
	f := createLiveShow(t)
	fan := f.CreateFan()
	client := f.joinAs(t, fan)

	f.deleteAccount(t, fan)

	assert.Equal(t, "unauthenticated", client.sendMessage("Hello").ErrorCode)
}

func TestShowAndMessagesOutlastTheirAuthor(t *testing.T) {
	t.Parallel()
	f := createLiveShow(t)
	f.joinAs(t, f.host).sendMessage("Welcome")

	f.deleteAccount(t, f.host)

	assert.Nil(t, f.getShowAsFan().Host)
	assert.Nil(t, f.listMessages(f.CreateFan(), "").Items[0].Author)
}

func TestChatIsOpenOnlyWhileLive(t *testing.T) {
	t.Parallel()
	f := scheduleShow(servertest.New(t), nil)
	client := f.joinAs(t, f.CreateFan())

	assert.Equal(t, "show_not_started", client.sendMessage("Early").ErrorCode)
	f.startShow()
	assert.Empty(t, client.sendMessage("On time").ErrorCode)
	f.endShow()
	assert.Equal(t, "show_ended", client.sendMessage("Late").ErrorCode)
}

func TestMessageWithBlockedTermIsRefused(t *testing.T) {
	t.Parallel()
	f := createLiveShow(t)
	require.NoError(t, f.DB.Create(&textfilter.BlockedTerm{Term: "scalper"}).Error)

	assert.Equal(t, "blocked_term", f.joinAs(t, f.CreateFan()).sendMessage("Ask a SCALPER!").ErrorCode)
}

func TestMessagesAreRateLimited(t *testing.T) {
	t.Parallel()
	f := createLiveShow(t)
	client := f.joinAs(t, f.CreateFan())

	var errorCodes []string
	for range 20 {
		errorCodes = append(errorCodes, client.sendMessage("Go Cards").ErrorCode)
	}

	assert.Equal(t, make([]string, 10), errorCodes[:10])
	assert.Contains(t, errorCodes, "rate_limited")
}

func TestBlockHidesMessagesOnOpenSocketAndInHistory(t *testing.T) {
	t.Parallel()
	f := createLiveShow(t)
	blocker, blocked := f.CreateFan(), f.CreateFan()
	blockerSocket, hostSocket := f.joinAs(t, blocker), f.joinAs(t, f.host)
	blocker.Put("/me/blocked-users/"+blocked.UserID.String(), nil).RequireSuccess()

	f.joinAs(t, blocked).sendMessage("Hidden")
	hostSocket.sendMessage("Visible")

	assert.Equal(t, "Hidden", hostSocket.waitForMessage().Text)
	assert.Equal(t, "Visible", blockerSocket.waitForMessage().Text)
	assert.Equal(t, []string{"Visible"}, f.listTexts(blocker))
}

func TestHistoryPagesConcurrentMessagesInSequence(t *testing.T) {
	t.Parallel()
	f := createLiveShow(t)
	fans := servertest.RunConcurrently(6, func(int) *servertest.Client { return f.CreateFan() })
	failures := servertest.RunConcurrently(53, func(index int) error {
		input := apitypes.ChatMessageInput{Text: "Go Cards", IdempotencyKey: fmt.Sprint(index)}
		_, err := f.Shows.SendMessage(t.Context(), fans[index%len(fans)].UserID, f.show.ID, input)
		return err
	})
	require.Equal(t, make([]error, 53), failures)

	latest := f.listMessages(f.host, "")
	older := f.listMessages(f.host, "?cursor="+*latest.NextCursor)

	assert.Len(t, latest.Items, 50)
	assert.Len(t, older.Items, 3)
	for index, message := range append(latest.Items, older.Items...) {
		assert.Equal(t, 53-index, message.Sequence)
	}
}

func TestRemovedMessageLeavesHistoryAndIsRecordedOnce(t *testing.T) {
	t.Parallel()
	f := createLiveShow(t)
	messageID := f.joinAs(t, f.CreateFan()).sendMessage("Spam").Result.ID

	f.host.Delete("/chat-messages/" + messageID.String()).RequireSuccess()
	f.CreateModerator().Delete("/chat-messages/" + messageID.String()).RequireSuccess()

	expectedPage := apitypes.ChatMessagePage{Items: []apitypes.ChatMessage{}, RemovedMessageIDs: []uuid.UUID{messageID}}
	assert.Equal(t, expectedPage, f.listMessages(f.host, ""))
	assert.Equal(t, []string{"removeChatMessage"}, f.listActionKinds(t))
}

func TestFansAndOtherInsidersCannotRemoveMessages(t *testing.T) {
	t.Parallel()
	f := createLiveShow(t)
	path := "/chat-messages/" + f.joinAs(t, f.host).sendMessage("Welcome").Result.ID.String()

	f.CreateFan().Delete(path).RequireProblem(http.StatusForbidden, "forbidden")
	f.CreateInsider().Delete(path).RequireProblem(http.StatusForbidden, "forbidden")
}

func TestFindMessagesSkipsUnknownIDs(t *testing.T) {
	t.Parallel()
	f := createLiveShow(t)
	messageID := f.joinAs(t, f.host).sendMessage("Welcome").Result.ID

	messages, err := show.FindMessages(f.DB, []uuid.UUID{messageID, uuid.New()})

	require.NoError(t, err)
	require.Len(t, messages, 1)
	assert.Equal(t, "Welcome", messages[0].Text)
}

func TestHistoryRefusesMalformedCursor(t *testing.T) {
	t.Parallel()
	f := createLiveShow(t)

	for _, cursor := range []string{"latest", "99999999999999999999"} {
		f.host.Get(f.path+"/messages?cursor="+cursor).RequireProblem(http.StatusBadRequest, "invalid_request")
	}
}
