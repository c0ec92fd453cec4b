package history_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/assistant/history"
	"redcrest/server/internal/servertest"
	"redcrest/server/samples"
)

func importNotes(t *testing.T, server *servertest.Server, file string) error {
	t.Helper()
	_, err := server.Importers.Import(t.Context(), "history", strings.NewReader(file))
	return err
}

func findNotes(t *testing.T, server *servertest.Server, text string) []history.Note {
	t.Helper()
	notes, err := history.FindClosestNotes(server.DB, text, 1)
	require.NoError(t, err)
	return notes
}

func TestImportReplacesNoteWithSameTitle(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	require.NoError(t, importNotes(t, server, "title,text\nThe bell,Cast in 1925"))
	noteID := findNotes(t, server, "bell")[0].ID

	require.NoError(t, importNotes(t, server, "title,text,as_of\nThe Bell,Cast in 1926,2026-08-01"))

	note := servertest.Decode[apitypes.HistoryNote](server.CreateFan().Get("/history-notes/" + noteID.String()))
	assert.Equal(t, apitypes.HistoryNote{ID: noteID, Title: "The Bell", Text: "Cast in 1926", AsOf: "2026-08-01"}, note)
}

func TestImportRemovesMarkedNote(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	require.NoError(t, importNotes(t, server, "title,text\nThe bell,Cast in 1925"))
	noteID := findNotes(t, server, "bell")[0].ID

	require.NoError(t, importNotes(t, server, "title,text,remove\nThe bell,Cast in 1925,yes"))

	server.CreateFan().Get("/history-notes/"+noteID.String()).RequireProblem(http.StatusNotFound, "not_found")
}

func TestInvalidFileImportsNothing(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	for _, row := range []string{"Other,,,", "Other,Text,curling,", "Other,Text,,soon", "VALID,Text,,", "Other," + strings.Repeat("x", 1201) + ",,"} {
		require.Error(t, importNotes(t, server, "title,text,sport,as_of\nValid,Text,,\n"+row), row)
	}

	assert.Empty(t, findNotes(t, server, "valid"))
}

func TestSearchFindsNoteAmongThousands(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	var file strings.Builder
	file.WriteString(samples.History)
	for index := range 2000 {
		fmt.Fprintf(&file, "Cardinals game %d,The Cardinals won the game and the Cardinals celebrated the game.,,\n", index)
	}
	require.NoError(t, importNotes(t, server, file.String()))

	for question, expectedTitle := range map[string]string{
		"What was Vandermeer's best game for the Cardinals?": "All-time rushing record",
		"the lakeveiw rivalery":                              "The Lakeview rivalry",
	} {
		assert.Equal(t, expectedTitle, findNotes(t, server, question)[0].Title, question)
	}
}
