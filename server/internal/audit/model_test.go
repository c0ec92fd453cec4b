package audit_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"redcrest/server/dev/testuser"
	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/arcade/arcadetest"
	"redcrest/server/internal/servertest"
)

const (
	fanCount          = 3
	questionCount     = 5
	openingBalance    = 20
	openingStreakDays = 6
)

type triviaSolution struct{ CorrectOptionIndex int }

type fanModel struct {
	client           *servertest.Client
	balance          int
	streakDays       int
	lastPlayDayIndex int
	paidAwards       map[string]bool
}

type redemptionModel struct {
	path       string
	owner      *fanModel
	reward     *apitypes.Reward
	isRefunded bool
}

// economyModel derives balances and stock from the accepted requests, counting each award and refund once.
type economyModel struct {
	t           *testing.T
	server      *servertest.Server
	moderator   *servertest.Client
	fans        []*fanModel
	rewards     []apitypes.Reward
	redemptions []*redemptionModel
	// targetCount is the number of redemptions that existed before the current batch.
	targetCount int
	dayIndex    int
	solutions   []triviaSolution
}

func newEconomyModel(t *testing.T, server *servertest.Server) *economyModel {
	m := &economyModel{t: t, server: server, moderator: server.CreateModerator()}
	m.rewards = []apitypes.Reward{createReward(m.moderator, 15, 2), createReward(m.moderator, 40, 4)}
	options := testuser.Options{Coins: openingBalance, StreakDays: openingStreakDays, LastPlayDate: server.Clock.Today().AddDays(-1)}
	for range fanCount {
		m.fans = append(m.fans, &fanModel{
			client: server.CreateUser(options), balance: openingBalance, streakDays: openingStreakDays, lastPlayDayIndex: -1, paidAwards: map[string]bool{},
		})
	}
	m.prepareBatch(0)
	return m
}

// prepareBatch moves the clock by dayCount days and loads what the next actions refer to.
func (m *economyModel) prepareBatch(dayCount int) {
	m.dayIndex += dayCount
	m.targetCount = len(m.redemptions)
	m.server.FakeClock.Advance(time.Duration(dayCount) * 24 * time.Hour)
	m.moderator.Get("/arcade/poll").RequireSuccess()
	trivia := servertest.Decode[apitypes.TriviaGame](m.moderator.Get("/arcade/trivia"))
	m.solutions = arcadetest.ReadAnswer[[]triviaSolution](m.t, m.server, trivia.ID)
}

func (m *economyModel) getReward(next action) *apitypes.Reward {
	return &m.rewards[next.TargetIndex%len(m.rewards)]
}

func (m *economyModel) getRedemption(next action) *redemptionModel {
	return m.redemptions[m.targetCount-1-next.TargetIndex%m.targetCount]
}

// sendAction leaves the model unchanged. It returns nil when the action needs a redemption and there is none.
func (m *economyModel) sendAction(next action) *servertest.Response {
	fan, today := m.fans[next.FanIndex].client, m.server.Clock.Today()
	switch {
	case next.Kind == actionVote:
		return fan.Post(fmt.Sprintf("/arcade/poll/poll-%s/votes", today), servertest.Body{"optionIndex": next.TargetIndex % 2})
	case next.Kind == actionAnswer:
		optionIndex := m.solutions[next.TargetIndex].CorrectOptionIndex
		if !next.IsCorrect {
			optionIndex = (optionIndex + 1) % 4
		}
		body := servertest.Body{"questionIndex": next.TargetIndex, "optionIndex": optionIndex}
		return fan.Post(fmt.Sprintf("/arcade/trivia/trivia-%s/answers", today), body)
	case next.Kind == actionRedeem:
		return redeemReward(fan, *m.getReward(next))
	case m.targetCount == 0:
		return nil
	case next.Kind == actionCancel:
		return m.getRedemption(next).owner.client.Post(m.getRedemption(next).path+"/cancel", nil)
	case next.Kind == actionReject:
		return m.moderator.Post(m.getRedemption(next).path+"/reject", servertest.Body{"reason": "Misprinted."})
	default:
		return m.moderator.Post(m.getRedemption(next).path+"/approve", servertest.Body{})
	}
}

func (m *economyModel) recordResponse(sent action, response *servertest.Response) {
	if response == nil || response.Code == http.StatusConflict {
		return
	}
	response.RequireSuccess()
	fan := m.fans[sent.FanIndex]
	switch sent.Kind {
	case actionVote:
		fan.recordPlay(m.dayIndex, "poll", 5)
	case actionAnswer:
		coins := 0
		if sent.IsCorrect {
			coins = 10
		}
		fan.recordPlay(m.dayIndex, fmt.Sprint("question ", sent.TargetIndex), coins)
	case actionRedeem:
		reward, path := m.getReward(sent), "/redemptions/"+servertest.Decode[apitypes.Redemption](response).ID.String()
		m.redemptions = append(m.redemptions, &redemptionModel{path: path, owner: fan, reward: reward})
		fan.balance -= reward.CostCoins
		reward.Stock--
	case actionCancel, actionReject:
		if redemption := m.getRedemption(sent); !redemption.isRefunded {
			redemption.isRefunded = true
			redemption.owner.balance += redemption.reward.CostCoins
			redemption.reward.Stock++
		}
	}
}

func (f *fanModel) recordPlay(dayIndex int, awardName string, coins int) {
	if key := fmt.Sprint(dayIndex, "/", awardName); !f.paidAwards[key] {
		f.paidAwards[key] = true
		f.balance += coins
	}
	if dayIndex == f.lastPlayDayIndex {
		return
	}
	if dayIndex > f.lastPlayDayIndex+1 {
		f.streakDays = 0
	}
	f.streakDays, f.lastPlayDayIndex = f.streakDays+1, dayIndex
	if f.streakDays%7 == 0 {
		f.balance += 30
	}
}

func (m *economyModel) requireServerMatches(t require.TestingT) {
	readInteger := func(query string, id any) (value int) {
		require.NoError(t, m.server.DB.Raw(query, id).Scan(&value).Error)
		return value
	}
	for index, fan := range m.fans {
		require.GreaterOrEqual(t, fan.balance, 0, "balance of fan %d", index)
		require.Equal(t, fan.balance, fan.client.GetProfile().Coins, "balance of fan %d", index)
		ledgerSum := readInteger("SELECT sum(amount) FROM coin_txns WHERE user_id = ?", fan.client.UserID)
		require.Equal(t, fan.balance, ledgerSum, "ledger sum of fan %d", index)
	}
	for index, reward := range m.rewards {
		require.GreaterOrEqual(t, reward.Stock, 0, "stock of reward %d", index)
		require.Equal(t, reward.Stock, readInteger("SELECT stock FROM rewards WHERE id = ?", reward.ID), "stock of reward %d", index)
	}
}
