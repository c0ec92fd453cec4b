package content_test

import (
	"os"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/arcade/content"
)

const (
	pollHeader     = "question,option_a,option_b,date\n"
	questionHeader = "category,question,option_a,option_b,option_c,option_d,answer,explanation\n"
)

func (f fixture) importText(bank apitypes.BankName, text string) error {
	_, err := f.Importers.Import(f.t.Context(), string(bank), strings.NewReader(text))
	return err
}

func TestSampleFilesImportRepeatably(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	for _, bank := range []apitypes.BankName{"questions", "words", "polls"} {
		data, err := os.ReadFile("../../../samples/" + string(bank) + ".csv")
		require.NoError(t, err)
		countBefore := f.getOverview(bank).ActiveCount

		require.NoError(t, f.importText(bank, string(data)))
		require.NoError(t, f.importText(bank, string(data)))

		assert.Equal(t, countBefore+3, f.getOverview(bank).ActiveCount, bank)
	}
}

func TestImportUpdatesTheItemWithTheSameText(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	require.NoError(t, f.importText("questions", questionHeader+"Campus,Which gate opens first?,1,2,3,4,A,It does."))

	require.NoError(t, f.importText("questions", questionHeader+"Campus,Which gate opens first?,1,2,3,4,d,It does."))

	items := f.listItems("questions", "filter=active&search=gate+opens")
	require.Len(t, items, 1)
	assert.Equal(t, new(3), items[0].CorrectOptionIndex)
}

func TestFaultNamesItsRowAndImportsNothing(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	validPoll := pollHeader + "Zebra?,Yes,No," + tomorrow + "\n"
	cases := []struct {
		bank                  apitypes.BankName
		text, expectedMessage string
	}{
		{"questions", questionHeader + "Campus,Zebra?,1,2,3,4,3,Because.", `row 2, column "answer"`},
		{"words", "word,definition\nZEBRA,An official.\nREF,An official.", `row 3, column "word"`},
		{"polls", validPoll + "Other?,Yes,yes,", `row 3: option "yes" appears twice`},
		{"polls", validPoll + "ZEBRA,Up,Down,", "row 3: duplicate of row 2"},
		{"polls", validPoll + "Other?,Yes,No," + tomorrow, `row 3, column "date": 2026-10-15 is full`},
		{"polls", validPoll + "Other?,Yes,No,2026-10-13", `row 3, column "date": 2026-10-13 is before today`},
	}

	for _, testCase := range cases {
		countBefore := f.getOverview(testCase.bank).ActiveCount
		require.ErrorContains(t, f.importText(testCase.bank, testCase.text), testCase.expectedMessage)
		assert.Equal(t, countBefore, f.getOverview(testCase.bank).ActiveCount)
	}
}

func TestImportCanBeRepeatedAfterItsDateHasPassed(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	text := pollHeader + "Best dish?,Ribs,Wings," + tomorrow
	require.NoError(t, f.importText("polls", text))

	f.SetTime("2026-10-20 12:00")

	require.NoError(t, f.importText("polls", text))
}

func TestImportReportsHowItReadAnAmbiguousDate(t *testing.T) {
	t.Parallel()

	result, err := newFixture(t).Importers.Import(t.Context(), "polls", strings.NewReader(pollHeader+"Best dish?,Ribs,Wings,11/12/2026"))

	require.NoError(t, err)
	assert.Contains(t, result.Notes, `The month is read before the day: "11/12/2026" in row 2 is 2026-11-12.`)
}

func TestImportCanExchangeTwoDates(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createPoll("First?", today)
	f.createPoll("Second?", tomorrow)

	require.NoError(t, f.importText("polls", pollHeader+"First?,Yes,No,"+tomorrow+"\nSecond?,Yes,No,"+today))

	assert.Equal(t, "Second?", f.getPollOn(today))
}

func TestRowWithoutADateKeepsTheSchedule(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createPoll("Best dish?", tomorrow)

	require.NoError(t, f.importText("polls", pollHeader+"Best dish?,Ribs,Wings,"))

	assert.Equal(t, []string{"Best dish?"}, listTexts(f.listItems("polls", "filter=scheduled")))
}

func TestImportLeavesARetiredItemRetired(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.setRetired(f.createPoll("Best dish?", ""), true)

	require.NoError(t, f.importText("polls", pollHeader+"Best dish?,Ribs,Wings,"+tomorrow))

	assert.Equal(t, []string{"Best dish?"}, listTexts(f.listItems("polls", "filter=retired")))
}

func TestShippedBanksMeetTheMinimumCounts(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	for bank, minimumCount := range map[apitypes.BankName]int{"questions": 300, "words": 180, "polls": 60} {
		assert.GreaterOrEqual(t, f.getOverview(bank).ActiveCount, minimumCount, bank)
	}
}

func TestShippedAnswersAreSpreadEvenly(t *testing.T) {
	t.Parallel()
	var items []content.Item[content.Question]
	require.NoError(t, newFixture(t).DB.Where("bank = 'questions'").Find(&items).Error)

	shares := make([]float64, 4)
	for _, item := range items {
		shares[item.Content.CorrectOptionIndex] += 1 / float64(len(items))
	}

	assert.InDeltaSlice(t, []float64{0.25, 0.25, 0.25, 0.25}, shares, 0.02)
}

func TestRewordedShippedItemIsNotLoadedAgain(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	overview := f.getOverview("polls")
	f.staff.Put(getItemPath(overview.Days[0].Items[0]), buildPollInput("Reworded?", "")).RequireSuccess()

	require.NoError(t, content.LoadShippedBanks(f.DB))

	assert.Equal(t, overview.ActiveCount, f.getOverview("polls").ActiveCount)
}
