package content_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/servertest"
	"redcrest/server/internal/sliceutil"
)

const (
	today    = "2026-10-14"
	tomorrow = "2026-10-15"
)

type fixture struct {
	*servertest.Server
	t     *testing.T
	staff *servertest.Client
}

func newFixture(t *testing.T) fixture {
	server := servertest.New(t)
	return fixture{Server: server, t: t, staff: server.CreateInsider()}
}

func getBankPath(bank apitypes.BankName) string {
	return "/arcade-content/banks/" + string(bank) + "/items"
}

func getItemPath(item apitypes.BankItem) string {
	return getBankPath(item.Bank) + "/" + item.ID.String()
}

func listTexts(items []apitypes.BankItem) []string {
	return sliceutil.Map(items, func(item apitypes.BankItem) string { return item.Text })
}

// buildPollInput leaves the poll unscheduled when date is empty.
func buildPollInput(text, date string) servertest.Body {
	input := servertest.Body{"poll": servertest.Body{"text": text, "optionA": "Brisket", "optionB": "Zucchini"}}
	if date != "" {
		input["scheduledOn"] = date
	}
	return input
}

func (f fixture) postPoll(text, date string) *servertest.Response {
	return f.staff.Post(getBankPath("polls"), buildPollInput(text, date))
}

func (f fixture) createPoll(text, date string) apitypes.BankItem {
	return servertest.Decode[apitypes.BankItem](f.postPoll(text, date))
}

func (f fixture) setRetired(item apitypes.BankItem, isRetired bool) {
	f.staff.Put(getItemPath(item)+"/retirement", servertest.Body{"isRetired": isRetired}).RequireSuccess()
}

func (f fixture) listItems(bank apitypes.BankName, query string) []apitypes.BankItem {
	return servertest.Decode[apitypes.BankItemPage](f.staff.Get(getBankPath(bank) + "?" + query)).Items
}

func (f fixture) getOverview(bank apitypes.BankName) apitypes.BankOverview {
	banks := servertest.Decode[apitypes.ArcadeContentOverview](f.staff.Get("/arcade-content")).Banks
	return sliceutil.IndexBy(banks, func(overview apitypes.BankOverview) apitypes.BankName { return overview.Bank })[bank]
}

func (f fixture) getPollOn(date string) string {
	f.SetTime(date + " 12:00")
	return servertest.Decode[apitypes.PollGame](f.staff.Get("/arcade/poll")).Question
}

func TestScheduledItemIsDrawnOnItsDayOnly(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.createPoll("Best dish in Lot C?", tomorrow)

	assert.NotEqual(t, "Best dish in Lot C?", f.getPollOn(today))
	assert.Equal(t, "Best dish in Lot C?", f.getPollOn(tomorrow))
}

func TestPastDayIsRefused(t *testing.T) {
	t.Parallel()

	newFixture(t).postPoll("Too late?", "2026-10-13").RequireProblem(http.StatusBadRequest, "day_in_past")
}

func TestDrawnDayIsRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.getPollOn(today)

	f.postPoll("Too late?", today).RequireProblem(http.StatusConflict, "day_already_drawn")
}

func TestDayTakesFiveQuestionsUnderConcurrency(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	responses := servertest.RunConcurrently(8, func(index int) *servertest.Response {
		return f.staff.Post(getBankPath("questions"), servertest.Body{"scheduledOn": tomorrow, "question": servertest.Body{
			"category": "Campus", "text": fmt.Sprintf("Question %d?", index), "correctOptionIndex": 2, "explanation": "Because.",
			"optionA": "1", "optionB": "2", "optionC": "3", "optionD": "4",
		}})
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 5, http.StatusConflict: 3}, servertest.CountStatuses(responses))
}

func TestEditKeepsTheItemsSlotOnAFullDay(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	item := f.createPoll("Best dish?", tomorrow)

	f.staff.Put(getItemPath(item), buildPollInput("Best side dish?", tomorrow)).RequireSuccess()

	assert.Equal(t, "Best side dish?", f.getPollOn(tomorrow))
}

func TestRetiringAnItemFreesItsDay(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	item := f.createPoll("Best dish?", tomorrow)
	f.postPoll("Best side dish?", tomorrow).RequireProblem(http.StatusConflict, "day_full")

	f.setRetired(item, true)

	f.postPoll("Best side dish?", tomorrow).RequireSuccess()
}

func TestRetiredItemIsDrawnOnlyAfterItIsRestored(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	item := f.getOverview("polls").Days[0].Items[0]

	f.setRetired(item, true)
	assert.NotEqual(t, item.Text, f.getPollOn(today))

	f.setRetired(item, false)
	assert.Equal(t, item.Text, f.getPollOn(tomorrow))
}

func TestInvalidItemsAreRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createPoll("Best dish?", "")
	equalOptions := servertest.Body{"poll": servertest.Body{"text": "Yes?", "optionA": "Yes", "optionB": "YES"}}

	f.postPoll("best  DISH", "").RequireProblem(http.StatusConflict, "content_duplicate")
	f.postPoll("???", "").RequireProblem(http.StatusBadRequest, "invalid_request")
	f.staff.Post(getBankPath("polls"), equalOptions).RequireProblem(http.StatusBadRequest, "options_duplicate")
	f.staff.Post(getBankPath("words"), buildPollInput("Wrong bank?", "")).RequireProblem(http.StatusBadRequest, "invalid_request")
	f.staff.Post(getBankPath("riddles"), buildPollInput("Unknown bank?", "")).RequireProblem(http.StatusBadRequest, "invalid_request")
}

func TestSearchMatchesTextAndOptions(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createPoll("What's cooking in Lot C?", "")

	for _, search := range []string{"what%E2%80%99s+cooking", "ZUCCH"} {
		assert.Equal(t, []string{"What's cooking in Lot C?"}, listTexts(f.listItems("polls", "filter=active&search="+search)))
	}
}

func TestBankIsPagedNewestFirst(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createPoll("Older?", "")
	f.createPoll("Newer?", "")

	first := servertest.Decode[apitypes.BankItemPage](f.staff.Get(getBankPath("polls") + "?filter=active&limit=1"))

	assert.Equal(t, []string{"Newer?"}, listTexts(first.Items))
	assert.Equal(t, []string{"Older?"}, listTexts(f.listItems("polls", "filter=active&limit=1&cursor="+*first.NextCursor)))
}

func TestPreviewEqualsWhatEachDayDraws(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.getPollOn(today)
	f.createPoll("Best dish?", "2026-10-17")

	days := f.getOverview("polls").Days

	require.Len(t, days, 7)
	for _, day := range days {
		assert.Equal(t, []string{f.getPollOn(string(day.Date))}, listTexts(day.Items))
	}
}

func TestPreviewUsesNoItems(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.getOverview("questions")

	overview := f.getOverview("questions")

	assert.Equal(t, overview.ActiveCount, overview.UnusedCount)
}

func TestQuestionsAreUsedTenADay(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.staff.Get("/arcade/trivia").RequireSuccess()

	overview := f.getOverview("questions")

	assert.Len(t, overview.Days[0].Items, 10)
	assert.Len(t, overview.Days[1].Items, 10)
	assert.Equal(t, (overview.ActiveCount-5)/10, overview.UnusedDayCount)
}

func TestFansCannotReadOrEditContent(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	fan, itemPath := f.CreateFan(), getItemPath(f.createPoll("Best dish?", ""))
	pathsByMethod := map[string][]string{
		http.MethodGet:  {"/arcade-content", "/arcade-content/trivia", getBankPath("words") + "?filter=active"},
		http.MethodPost: {getBankPath("polls"), "/arcade-content/trivia/trivia-" + today + "/voids"},
		http.MethodPut:  {itemPath, itemPath + "/retirement"},
	}

	for method, paths := range pathsByMethod {
		for _, path := range paths {
			fan.Send(method, path, nil).RequireProblem(http.StatusForbidden, "forbidden")
		}
	}
}
