package show_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"redcrest/server/internal/app"
)

func TestCachedHistoryReportsARemovalOnAnOlderPage(t *testing.T) {
	t.Parallel()
	f := createLiveShow(t, func(deps *app.Dependencies) { deps.CacheLifetime = time.Hour })
	socket := f.joinAs(t, f.CreateFan())
	messageID := socket.sendMessage("Spam").Result.ID
	socket.sendMessage("Second")
	socket.sendMessage("Third")
	f.listMessages(f.host, "?limit=1")

	f.host.Delete("/chat-messages/" + messageID.String()).RequireSuccess()

	assert.Equal(t, []uuid.UUID{messageID}, f.listMessages(f.host, "?limit=1").RemovedMessageIDs)
}
