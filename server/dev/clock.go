package main

import (
	"context"
	"errors"
	"fmt"
	"sync/atomic"
	"time"

	"github.com/gin-gonic/gin"
)

// offsetClock runs at real speed from a time that can be moved.
type offsetClock struct {
	offset atomic.Int64
}

func (c *offsetClock) Now() time.Time {
	return time.Now().Add(time.Duration(c.offset.Load()))
}

func (c *offsetClock) setTime(currentTime time.Time) {
	c.offset.Store(int64(time.Until(currentTime)))
}

type clockBody struct {
	CurrentTime time.Time `json:"currentTime"`
}

func (s *devServer) getClock(*gin.Context) (any, error) {
	return clockBody{CurrentTime: s.app.Clock.Now()}, nil
}

func (s *devServer) putClock(c *gin.Context) (any, error) {
	var body clockBody
	if err := c.ShouldBindJSON(&body); err != nil {
		return nil, err
	}
	if body.CurrentTime.IsZero() {
		return nil, errors.New("currentTime is required")
	}
	s.clock.setTime(body.CurrentTime)
	return body, s.app.DB.WithContext(c.Request.Context()).Exec("UPDATE dev_clock SET offset_ns = ?", s.clock.offset.Load()).Error
}

// restoreClock keeps a moved clock across restarts, so that stored plays never lie in the future.
func (s *devServer) restoreClock(ctx context.Context) error {
	db := s.app.DB.WithContext(ctx)
	if err := db.Exec("CREATE TABLE IF NOT EXISTS dev_clock AS SELECT 0::bigint AS offset_ns").Error; err != nil {
		return fmt.Errorf("create dev_clock: %w", err)
	}
	var offset int64
	if err := db.Raw("SELECT offset_ns FROM dev_clock").Scan(&offset).Error; err != nil {
		return fmt.Errorf("read dev_clock: %w", err)
	}
	s.clock.offset.Store(offset)
	if !s.settings.StartTime.IsZero() {
		s.clock.setTime(s.settings.StartTime)
	}
	return nil
}
