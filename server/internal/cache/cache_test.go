package cache_test

import (
	"context"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"redcrest/server/internal/cache"
)

func TestGetAllLoadsOnlyTheMissingKeys(t *testing.T) {
	values := cache.New[string, int](time.Hour)
	values.Set("cached", 1)

	result, err := values.GetAll(t.Context(), []string{"cached", "missing"}, func(_ context.Context, keys []string) (map[string]int, error) {
		assert.Equal(t, []string{"missing"}, keys)
		return map[string]int{"missing": 2}, nil
	})

	require.NoError(t, err)
	assert.Equal(t, map[string]int{"cached": 1, "missing": 2}, result)
}
