package pagination_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"redcrest/server/internal/pagination"
)

func TestDefaultSizeAppliesOnlyWithoutALimit(t *testing.T) {
	assert.Equal(t, 10, pagination.Request{}.WithDefaultSize(10).Size())
	assert.Equal(t, 30, pagination.Request{Limit: new(30)}.WithDefaultSize(10).Size())
}
