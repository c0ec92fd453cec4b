package news_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"redcrest/server/internal/app"
	"redcrest/server/internal/servertest"
)

func enableCache(deps *app.Dependencies) { deps.CacheLifetime = time.Hour }

func TestCachedFeedAppliesPremiumForEachViewer(t *testing.T) {
	t.Parallel()
	server := servertest.New(t, enableCache)
	publishItem(server.CreateInsider(), servertest.Body{"premium": true})

	assert.NotNil(t, readPage(server.CreatePremiumFan(), "/insider-items").Items[0].Body)
	assert.Nil(t, readPage(server.CreateFan(), "/insider-items").Items[0].Body)
	assert.NotNil(t, readPage(server.CreatePremiumFan(), "/insider-items").Items[0].Body)
}

func TestCachedFeedLocksAnItemThatBecomesPremium(t *testing.T) {
	t.Parallel()
	server := servertest.New(t, enableCache)
	insider, fan := server.CreateInsider(), server.CreateFan()
	item := publishItem(insider, servertest.Body{"premium": false})
	require.NotNil(t, readPage(fan, "/insider-items").Items[0].Body)

	insider.Put(getItemURL(item), buildInput(servertest.Body{"premium": true})).RequireSuccess()

	assert.Nil(t, readPage(fan, "/insider-items").Items[0].Body)
}

func TestCachedDeskShowsEachInsiderOnlyTheirOwnItems(t *testing.T) {
	t.Parallel()
	server := servertest.New(t, enableCache)
	author := server.CreateInsider()
	publishItem(author, servertest.Body{})
	require.Len(t, readPage(author, "/insider-desk").Items, 1)

	assert.Empty(t, readPage(server.CreateInsider(), "/insider-desk").Items)
}
