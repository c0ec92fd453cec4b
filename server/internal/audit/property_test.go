package audit_test

import (
	"errors"
	"flag"
	"log"
	"testing"

	"pgregory.net/rapid"

	"redcrest/server/internal/servertest"
)

type actionKind string

const (
	actionVote    actionKind = "vote"
	actionAnswer  actionKind = "answer"
	actionRedeem  actionKind = "redeem"
	actionCancel  actionKind = "cancel"
	actionReject  actionKind = "reject"
	actionApprove actionKind = "approve"
)

type action struct {
	Kind     actionKind
	FanIndex int
	// TargetIndex selects the question, the reward or one of the latest redemptions.
	TargetIndex int
	IsCorrect   bool
}

var actionGenerator = rapid.Custom(func(t *rapid.T) action {
	kinds := []actionKind{actionAnswer, actionRedeem, actionVote, actionCancel, actionReject, actionApprove}
	return action{
		Kind:        rapid.SampledFrom(kinds).Draw(t, "kind"),
		FanIndex:    rapid.IntRange(0, fanCount-1).Draw(t, "fanIndex"),
		TargetIndex: rapid.IntRange(0, questionCount-1).Draw(t, "targetIndex"),
		IsCorrect:   rapid.Bool().Draw(t, "isCorrect"),
	}
})

// TestMain sets defaults that -rapid.seed and -rapid.checks override.
func TestMain(m *testing.M) {
	err := errors.Join(flag.Set("rapid.seed", "20261014"), flag.Set("rapid.checks", "15"), flag.Set("rapid.nofailfile", "true"))
	if err != nil {
		log.Fatal(err)
	}
	m.Run()
}

func TestRandomActionsKeepBalancesAndStockExact(t *testing.T) {
	t.Parallel()
	checkRandomBatches(t, func(economy *economyModel, batch []action) {
		for _, next := range batch {
			economy.recordResponse(next, economy.sendAction(next))
		}
	})
}

func TestConcurrentRandomActionsKeepBalancesAndStockExact(t *testing.T) {
	t.Parallel()
	checkRandomBatches(t, func(economy *economyModel, batch []action) {
		// Every action is sent twice, so that it also races with itself.
		responses := servertest.RunConcurrently(2*len(batch), func(index int) *servertest.Response {
			return economy.sendAction(batch[index/2])
		})
		for index, response := range responses {
			economy.recordResponse(batch[index/2], response)
		}
	})
}

func checkRandomBatches(t *testing.T, runBatch func(*economyModel, []action)) {
	server := servertest.New(t)
	rapid.Check(t, func(check *rapid.T) {
		economy := newEconomyModel(t, server)
		for _, batch := range rapid.SliceOfN(rapid.SliceOfN(actionGenerator, 4, 10), 3, 6).Draw(check, "batches") {
			runBatch(economy, batch)
			economy.requireServerMatches(check)
			economy.prepareBatch(rapid.IntRange(0, 2).Draw(check, "dayCount"))
		}
		requireNoMismatch(check, server)
	})
}
