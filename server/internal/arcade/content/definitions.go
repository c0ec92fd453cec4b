package content

import (
	"regexp"
	"slices"
	"strings"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/csvimport"
	"redcrest/server/internal/problem"
	"redcrest/server/internal/sliceutil"
	"redcrest/server/internal/textfilter"
)

// QuestionsPerGame is the number of questions in a day's trivia, and in its showdown.
const QuestionsPerGame = 5

// The length limits of imported text equal those in openapi/content.yaml.
const (
	maxCategoryLength = 24
	maxTextLength     = 160
	maxOptionLength   = 60
	maxNoteLength     = 200
)

var (
	optionColumns = []string{"option_a", "option_b", "option_c", "option_d"}
	optionLetters = []string{"A", "B", "C", "D"}
	wordPattern   = regexp.MustCompile(`^[A-Za-z]{5}$`)
)

// Question is a trivia or showdown question with four options.
type Question struct {
	Category           string   `json:"category"`
	Text               string   `json:"text"`
	Options            []string `json:"options"`
	CorrectOptionIndex int      `json:"correctOptionIndex"`
	Explanation        string   `json:"explanation"`
}

// Word is an answer of the word game, in upper case.
type Word struct {
	Word       string `json:"word"`
	Definition string `json:"definition"`
}

// Poll is a question with two to four options.
type Poll struct {
	Question string   `json:"question"`
	Options  []string `json:"options"`
}

// The banks.
var (
	Questions = Bank[Question]{
		name:         apitypes.BankNameQuestions,
		gameKinds:    []apitypes.ArcadeGameKind{apitypes.ArcadeGameKindTrivia, apitypes.ArcadeGameKindShowdown},
		itemsPerGame: QuestionsPerGame,
		columns: csvimport.Columns{
			Required: slices.Concat([]string{"category", "question"}, optionColumns, []string{"answer", "explanation"}),
			Optional: []string{dateColumn},
		},
		readRow:   readQuestionRow,
		readInput: readQuestionInput,
	}
	Words = Bank[Word]{
		name:         apitypes.BankNameWords,
		gameKinds:    []apitypes.ArcadeGameKind{apitypes.ArcadeGameKindWord},
		itemsPerGame: 1,
		columns:      csvimport.Columns{Required: []string{"word", "definition"}, Optional: []string{dateColumn}},
		readRow:      readWordRow,
		readInput:    readWordInput,
	}
	Polls = Bank[Poll]{
		name:         apitypes.BankNamePolls,
		gameKinds:    []apitypes.ArcadeGameKind{apitypes.ArcadeGameKindPoll},
		itemsPerGame: 1,
		columns:      csvimport.Columns{Required: []string{"question", "option_a", "option_b"}, Optional: []string{"option_c", "option_d", dateColumn}},
		readRow:      readPollRow,
		readInput:    readPollInput,
	}
)

func (q Question) describe() apitypes.BankItem {
	return apitypes.BankItem{Text: q.Text, Category: &q.Category, Options: q.Options, CorrectOptionIndex: &q.CorrectOptionIndex, Note: &q.Explanation}
}

func (w Word) describe() apitypes.BankItem {
	return apitypes.BankItem{Text: w.Word, Options: []string{}, Note: &w.Definition}
}

func (p Poll) describe() apitypes.BankItem {
	return apitypes.BankItem{Text: p.Question, Options: p.Options}
}

func readQuestionRow(row *csvimport.Row) Question {
	return Question{
		Category:           readLine(row, "category", maxCategoryLength),
		Text:               readLine(row, "question", maxTextLength),
		Options:            readOptions(row),
		CorrectOptionIndex: slices.Index(optionLetters, csvimport.ReadEnum(row, "answer", optionLetters...)),
		Explanation:        readLine(row, "explanation", maxNoteLength),
	}
}

func readWordRow(row *csvimport.Row) Word {
	if !wordPattern.MatchString(row.Get("word")) {
		row.Reject("word", "%.40q is not five letters from A to Z", row.Get("word"))
	}
	return Word{Word: strings.ToUpper(row.Get("word")), Definition: readLine(row, "definition", maxNoteLength)}
}

func readPollRow(row *csvimport.Row) Poll {
	return Poll{Question: readLine(row, "question", maxTextLength), Options: omitBlanks(readOptions(row))}
}

func readOptions(row *csvimport.Row) []string {
	return sliceutil.Map(optionColumns, func(column string) string { return readLine(row, column, maxOptionLength) })
}

// readLine joins the lines of a wrapped cell.
func readLine(row *csvimport.Row, column string, maxLength int) string {
	return strings.Join(strings.Fields(row.ReadText(column, maxLength)), " ")
}

func readQuestionInput(input apitypes.BankItemInput) *Question {
	fields := input.Question
	if fields == nil {
		return nil
	}
	return &Question{
		Category: fields.Category, Text: fields.Text, Options: []string{fields.OptionA, fields.OptionB, fields.OptionC, fields.OptionD},
		CorrectOptionIndex: fields.CorrectOptionIndex, Explanation: fields.Explanation,
	}
}

func readWordInput(input apitypes.BankItemInput) *Word {
	if input.Word == nil {
		return nil
	}
	return &Word{Word: strings.ToUpper(input.Word.Text), Definition: input.Word.Definition}
}

func readPollInput(input apitypes.BankItemInput) *Poll {
	fields := input.Poll
	if fields == nil {
		return nil
	}
	return &Poll{Question: fields.Text, Options: omitBlanks([]string{fields.OptionA, fields.OptionB, fields.OptionC, fields.OptionD})}
}

func omitBlanks(options []string) []string {
	return slices.DeleteFunc(options, func(option string) bool { return option == "" })
}

func buildContentKey(material Material) string {
	return textfilter.NormalizeText(material.describe().Text)
}

// validateContent applies the rules that neither a schema nor a single cell can express.
func validateContent(material Material) error {
	view := material.describe()
	if buildContentKey(material) == "" {
		return problem.Invalid("invalid_request", "text %q has no letter or digit", view.Text)
	}
	for index, option := range view.Options {
		if slices.ContainsFunc(view.Options[:index], func(earlier string) bool { return strings.EqualFold(earlier, option) }) {
			return problem.Invalid("options_duplicate", "option %q appears twice", option)
		}
	}
	return nil
}
