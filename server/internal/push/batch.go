package push

import (
	"cmp"
	"context"
	"errors"
	"log/slog"
	"time"

	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"
)

const (
	// BatchSize is the number of rows that a job claims and sends at a time.
	BatchSize = 1000
	// LeaseDuration is how long claimed rows stay hidden from other runs. It outlasts the sending of a batch.
	LeaseDuration = batchTimeout + 10*time.Second

	batchTimeout       = 20 * time.Second
	maxConcurrentSends = 200
	maxBackoffExponent = 6
)

// BatchResult groups the items of a batch by outcome.
type BatchResult[Item any] struct {
	// Completed items were accepted, or rejected permanently.
	Completed    []Item
	Retryable    []Item
	InvalidToken []Item
}

// SendBatch sends one message per item with bounded concurrency, and returns when every request has ended.
func SendBatch[Item any](
	ctx context.Context, sender Sender, logger *slog.Logger, items []Item, buildMessage func(Item) Message,
) BatchResult[Item] {
	ctx, cancel := context.WithTimeout(ctx, batchTimeout)
	defer cancel()
	failures := make([]error, len(items))
	var group errgroup.Group
	group.SetLimit(maxConcurrentSends)
	for index, item := range items {
		group.Go(func() error {
			failures[index] = sender.SendPush(ctx, buildMessage(item))
			return failures[index]
		})
	}
	firstFailure := group.Wait()

	var result BatchResult[Item]
	var temporaryFailure error
	for index, item := range items {
		switch err := failures[index]; {
		case err == nil || errors.Is(err, ErrRejected):
			result.Completed = append(result.Completed, item)
		case errors.Is(err, ErrInvalidToken):
			result.InvalidToken = append(result.InvalidToken, item)
		default:
			result.Retryable, temporaryFailure = append(result.Retryable, item), err
		}
	}
	if firstFailure != nil {
		logger.WarnContext(ctx, "pushes failed", "batchSize", len(items), "retryCount", len(result.Retryable),
			"invalidTokenCount", len(result.InvalidToken), "error", cmp.Or(temporaryFailure, firstFailure))
	}
	return result
}

// ScheduleRetries delays the rows that the query selects by 1, 2, 4 and up to 64 seconds, by their failure_count.
func ScheduleRetries(query *gorm.DB, now time.Time) error {
	return query.Updates(map[string]any{
		"failure_count":   gorm.Expr("failure_count + 1"),
		"next_attempt_at": gorm.Expr("?::timestamptz + interval '1 second' * power(2, least(failure_count, ?))", now, maxBackoffExponent),
	}).Error
}
