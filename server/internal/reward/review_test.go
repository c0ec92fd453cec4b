package reward_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"redcrest/server/dev/testuser"
	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/moderatorlog"
	"redcrest/server/internal/notification"
	"redcrest/server/internal/reward"
	"redcrest/server/internal/servertest"
)

func TestApprovalShowsTheFanAClaimCodeAndTheNote(t *testing.T) {
	t.Parallel()
	f := newFixture(t, nil)
	path := f.createRedemption(f.fan)
	require.Nil(t, servertest.Decode[apitypes.Redemption](f.fan.Get(path)).ClaimCode)

	f.approveRedemption(path)

	redemption := servertest.Decode[apitypes.Redemption](f.fan.Get(path))
	assert.Regexp(t, `^[A-Z2-7]{4}-[A-Z2-7]{4}$`, *redemption.ClaimCode)
	assert.Equal(t, "Ask for Marcus.", redemption.ModeratorNote)
}

func TestModeratorCannotApproveTheirOwnRequest(t *testing.T) {
	t.Parallel()
	f := newFixture(t, nil)
	moderator := f.server.CreateUser(testuser.Options{Role: apitypes.RoleModerator, Coins: costCoins})

	moderator.Post(f.createRedemption(moderator)+"/approve", servertest.Body{}).RequireProblem(http.StatusForbidden, "own_redemption")
}

func TestApprovalIsRefusedWhileTheBalanceIsNegative(t *testing.T) {
	t.Parallel()
	f := newFixture(t, nil)
	path := f.createRedemption(f.fan)
	f.appendAward(-71)

	f.moderator.Post(path+"/approve", servertest.Body{}).RequireProblem(http.StatusConflict, "balance_negative")
}

func TestApprovalIsRefusedAfterCancellation(t *testing.T) {
	t.Parallel()
	f := newFixture(t, nil)
	path := f.createRedemption(f.fan)
	f.fan.Post(path+"/cancel", nil).RequireSuccess()

	f.moderator.Post(path+"/approve", servertest.Body{}).RequireProblem(http.StatusConflict, "redemption_state_changed")
}

func TestRejectionShowsTheFanTheReason(t *testing.T) {
	t.Parallel()
	f := newFixture(t, nil)
	path := f.createRedemption(f.fan)

	f.rejectRedemption(path).RequireSuccess()

	assert.Equal(t, "Misprinted.", servertest.Decode[apitypes.Redemption](f.fan.Get(path)).ModeratorNote)
}

func TestRejectionAfterApprovalRefunds(t *testing.T) {
	t.Parallel()
	f := newFixture(t, nil)
	path := f.createRedemption(f.fan)
	f.approveRedemption(path)

	f.rejectRedemption(path).RequireSuccess()

	f.requireBalanceAndStock(120, 3)
}

func TestConcurrentRejectionsAndCancellationsRefundOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t, nil)
	path := f.createRedemption(f.fan)

	responses := servertest.RunConcurrently(4, func(index int) *servertest.Response {
		if index%2 == 0 {
			return f.rejectRedemption(path)
		}
		return f.fan.Post(path+"/cancel", nil)
	})

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 3}, servertest.CountStatuses(responses))
	f.requireBalanceAndStock(120, 3)
}

func TestFulfillmentRequiresApproval(t *testing.T) {
	t.Parallel()
	f := newFixture(t, nil)

	f.moderator.Post(f.createRedemption(f.fan)+"/fulfill", nil).RequireProblem(http.StatusConflict, "redemption_state_changed")
}

func TestFulfillmentIsFinal(t *testing.T) {
	t.Parallel()
	f := newFixture(t, nil)
	path := f.createRedemption(f.fan)
	f.approveRedemption(path)

	f.moderator.Post(path+"/fulfill", nil).RequireSuccess()

	f.moderator.Post(path+"/fulfill", nil).RequireProblem(http.StatusConflict, "redemption_state_changed")
	f.rejectRedemption(path).RequireProblem(http.StatusConflict, "redemption_state_changed")
	f.requireBalanceAndStock(70, 2)
}

func TestEachReviewNotifiesTheFanWithADeepLink(t *testing.T) {
	t.Parallel()
	f := newFixture(t, nil)
	path := f.createRedemption(f.fan)

	f.approveRedemption(path)
	f.rejectRedemption(path).RequireSuccess()

	var titles []string
	filter := notification.Notification{UserID: &f.fan.UserID, Topic: apitypes.NotificationTopicRewards, Path: strings.TrimPrefix(path, "/")}
	require.NoError(t, f.server.DB.Model(&filter).Where(&filter).Order("id").Pluck("title", &titles).Error)
	assert.Equal(t, []string{"Reward approved", "Reward request rejected"}, titles)
}

func TestModeratorActionsAreRecorded(t *testing.T) {
	t.Parallel()
	f := newFixture(t, nil)

	f.approveRedemption(f.createRedemption(f.fan))
	f.updateReward(nil).RequireSuccess()

	var kinds []string
	require.NoError(t, f.server.DB.Model(&moderatorlog.Action{}).Order("id").Pluck("kind", &kinds).Error)
	assert.Equal(t, []string{"createReward", "approveRedemption", "updateReward"}, kinds)
}

func TestQueueDescribesTheRequester(t *testing.T) {
	t.Parallel()
	f := newFixture(t, nil)
	accountCreatedAt := f.server.Clock.Now()
	f.server.FakeClock.Advance(8 * 24 * time.Hour)
	f.appendAward(15)
	f.fan.Post(f.createRedemption(f.fan)+"/cancel", nil).RequireSuccess()
	f.createRedemption(f.fan)

	items := f.listQueue("state=requested")

	require.Len(t, items, 1)
	assert.Equal(t, &apitypes.RedemptionRequester{
		User:              apitypes.UserSummary{ID: f.fan.UserID, Handle: f.fan.Handle, Role: apitypes.RoleFan},
		AccountCreatedAt:  accountCreatedAt,
		Coins:             85,
		RecentEarnedCoins: 15,
	}, items[0].Requester)
}

func TestClaimCodeIsFoundHoweverItIsTyped(t *testing.T) {
	t.Parallel()
	f := newFixture(t, nil)
	f.approveRedemption(f.createRedemption(f.fan))
	approved := f.approveRedemption(f.createRedemption(f.fan))
	code := *approved.ClaimCode

	for _, text := range []string{code, strings.ToLower(code), code[:4] + code[5:], " " + code[:4] + " – " + code[5:], code[:7]} {
		items := f.listQueue("claimCode=" + url.QueryEscape(text))

		require.Len(t, items, 1, text)
		assert.Equal(t, approved.ID, items[0].Redemption.ID, text)
	}
}

func TestClaimCodeSearchIgnoresWildcards(t *testing.T) {
	t.Parallel()
	f := newFixture(t, nil)
	f.approveRedemption(f.createRedemption(f.fan))

	for _, text := range []string{"%", "____"} {
		assert.Empty(t, f.listQueue("claimCode="+url.QueryEscape(text)), "%q", text)
	}
}

func TestClaimCodeWithANULCharacterIsRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t, nil)

	f.moderator.Get("/moderation/redemptions?claimCode=%00").RequireProblem(http.StatusBadRequest, "invalid_request")
}

func TestCountPendingExcludesApprovedRedemptions(t *testing.T) {
	t.Parallel()
	f := newFixture(t, nil)
	f.createRedemption(f.fan)
	f.approveRedemption(f.createRedemption(f.fan))

	count, err := reward.CountPending(f.server.DB)

	require.NoError(t, err)
	assert.Equal(t, 1, count)
}
