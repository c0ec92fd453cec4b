package show_test

import (
	"testing"

	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"redcrest/server/internal/servertest"
)

func TestEventsReachViewerOnAnotherInstance(t *testing.T) {
	t.Parallel()
	f := createLiveShow(t)
	viewer := joinChat(t, f.StartInstance(), f.CreateFan(), f.show)

	message := f.joinAs(t, f.CreateFan()).sendMessage("Go Cards").Result.ChatMessage
	f.host.Delete("/chat-messages/" + message.ID.String()).RequireSuccess()
	f.endShow()

	assert.Equal(t, message, viewer.waitForMessage())
	assert.JSONEq(t, `{"messageId": "`+message.ID.String()+`"}`, viewer.waitForEvent("removed"))
	viewer.waitForEvent("ended")
}

func TestMessageStaysInItsShow(t *testing.T) {
	t.Parallel()
	f := createLiveShow(t)
	otherShow := scheduleShow(f.Server, nil).startShow()
	viewer := f.joinAs(t, f.CreateFan())

	otherShow.joinAs(t, otherShow.host).sendMessage("Other show")
	viewer.sendMessage("This show")

	assert.Equal(t, "This show", viewer.waitForMessage().Text)
}

func TestViewerCountSpansInstances(t *testing.T) {
	t.Parallel()
	f := createLiveShow(t)
	viewer, remoteViewer := f.joinAs(t, f.host), joinChat(t, f.StartInstance(), f.CreateFan(), f.show)

	viewer.waitForViewerCount(2)
	require.NoError(t, remoteViewer.connection.Close())
	viewer.waitForViewerCount(1)
}

func TestChatGapWithNoDisconnect(t *testing.T) {
	t.Parallel()
	redisServer := servertest.StartRedis(t)
	f := createLiveShow(t, redisServer.Configure)
	instances := []*servertest.Server{f.Server, f.StartInstance()}
	fan := f.CreateFan()
	viewers := []*testSocket{joinChat(t, instances[0], fan, f.show), joinChat(t, instances[1], fan, f.show)}
	redisServer.Stop()
	for _, viewer := range viewers {
		viewer.waitForEvent("interrupted")
		viewer.unreadPackets = nil
	}

	require.Empty(t, viewers[0].sendMessage("Sent during the outage").ErrorCode)
	redisServer.Start()

	for index, viewer := range viewers {
		viewer.waitForEvent("resync")
		assert.Equal(t, []string{"Sent during the outage"}, f.listTexts(fan.WithServer(instances[index])))
	}
}

func TestFailedPublishResyncsViewersWhoStayedSubscribed(t *testing.T) {
	t.Parallel()
	redisServer := servertest.StartRedis(t)
	redisClient := redis.NewClient(&redis.Options{Addr: redisServer.Address})
	defer redisClient.Close()
	f := createLiveShow(t, redisServer.Configure)
	sender, viewer := f.joinAs(t, f.host), joinChat(t, f.StartInstance(), f.CreateFan(), f.show)
	sender.sendMessage("Published")
	viewer.waitForMessage()
	viewer.unreadPackets = nil

	require.NoError(t, redisClient.ACLSetUser(t.Context(), "default", "-publish").Err())
	sender.sendMessage("Not published")
	require.NoError(t, redisClient.ACLSetUser(t.Context(), "default", "+publish").Err())

	viewer.waitForEvent("resync")
}
