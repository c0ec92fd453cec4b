package api_test

import (
	"bytes"
	"fmt"
	"net/url"
	"os"
	"testing"

	"github.com/stretchr/testify/require"

	"redcrest/server/dev/fake"
	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/app"
	"redcrest/server/internal/media/mediatest"
	"redcrest/server/internal/servertest"
	"redcrest/server/internal/sports/sportstest"
)

// prerequisiteOperations holds, by operation, the requests that the scenario's owner must have sent first.
var prerequisiteOperations = map[string][]string{
	"getShowdownMatch":       {"joinShowdownQuickMatch"},
	"startShowdownQuestion":  {"joinShowdownQuickMatch"},
	"answerShowdownQuestion": {"joinShowdownQuickMatch", "startShowdownQuestion"},
	"setActivityToken":       {"registerDevice", "followGame"},
}

// fixture is a server with every optional service and today's arcade games.
type fixture struct {
	t            *testing.T
	server       *servertest.Server
	operations   map[string]operation
	appStore     *fake.AppStore
	otherInsider *servertest.Client
	photo        apitypes.Media
	photoURL     *url.URL
	textCount    int
}

func newFixture(t *testing.T) *fixture {
	t.Helper()
	f := &fixture{t: t, operations: loadOperations(t), appStore: fake.NewAppStore()}
	f.server = servertest.New(t, mediatest.WithStore(t), func(deps *app.Dependencies) {
		deps.AppStoreVerifier = f.appStore.NewVerifier()
		deps.LanguageModel = &fake.LanguageModel{}
		deps.PushSender = &fake.PushSender{}
	})
	f.otherInsider = f.server.CreateInsider()
	for _, kind := range []string{"roster", "history"} {
		file, err := os.ReadFile("../../samples/" + kind + ".csv")
		require.NoError(t, err)
		_, err = f.server.Importers.Import(t.Context(), kind, bytes.NewReader(file))
		require.NoError(t, err)
	}
	sportstest.CreateGame(t, f.server, sportstest.GameOptions{})
	f.otherInsider.Get("/arcade").RequireSuccess()
	f.photo = mediatest.UploadPhoto(f.otherInsider)
	var err error
	f.photoURL, err = url.Parse(f.photo.URL)
	require.NoError(t, err)
	return f
}

// generateText returns unique text that is also a valid handle and a valid hexadecimal token.
func (f *fixture) generateText() string {
	f.textCount++
	return fmt.Sprintf("a%05d", f.textCount)
}

func (f *fixture) queryText(query string, arguments ...any) (text string) {
	require.NoError(f.t, f.server.DB.Raw(query, arguments...).Scan(&text).Error)
	require.NotEmpty(f.t, text, "%s %v", query, arguments)
	return text
}
