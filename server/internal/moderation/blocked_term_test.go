package moderation_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/servertest"
)

const blockedTermsPath = "/moderation/blocked-terms"

func (f fixture) addBlockedTerm(term string) *servertest.Response {
	return f.moderator.Post(blockedTermsPath, servertest.Body{"term": term})
}

func TestBlockedTermMatchesWholeWords(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.addBlockedTerm("Promo-Code").RequireSuccess()

	f.postThread("My PROMO code!").RequireProblem(http.StatusBadRequest, "blocked_term")
	f.postThread("Promo codes explained").RequireSuccess()
}

func TestRemovedTermIsAllowedAgain(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.addBlockedTerm("promo code").RequireSuccess()

	f.moderator.Delete(blockedTermsPath + "/promo%20code").RequireSuccess()

	f.postThread("My promo code").RequireSuccess()
}

func TestRepeatedTermIsStoredAndLoggedOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.addBlockedTerm("scalper").RequireSuccess()
	f.addBlockedTerm("SCALPER").RequireSuccess()

	assert.Equal(t, []string{"scalper"}, servertest.Decode[apitypes.BlockedTermList](f.moderator.Get(blockedTermsPath)).Items)
	assert.Equal(t, []string{"addBlockedTerm: scalper"}, f.listLogLines())
}

func TestTermWithoutALetterOrDigitIsRefused(t *testing.T) {
	t.Parallel()

	newFixture(t).addBlockedTerm("$$$").RequireProblem(http.StatusBadRequest, "invalid_request")
}
