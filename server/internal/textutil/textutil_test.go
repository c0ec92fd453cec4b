package textutil_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"redcrest/server/internal/textutil"
)

func TestExcerptIsOneLineWithinTheMaximumLength(t *testing.T) {
	t.Parallel()
	for text, expected := range map[string]string{"\ta\n\nb\n": "a b", "Tomás": "Tomás", "Beltrán": "Belt…"} {
		assert.Equal(t, expected, textutil.BuildExcerpt(text, 5))
	}
}
