// Package jobs runs periodic background work through asynq.
package jobs

import (
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"
)

// Job is periodic work. Run finds its work in PostgreSQL and is idempotent, so a lost tick loses nothing.
type Job struct {
	Name     string
	Interval time.Duration
	Run      func(ctx context.Context) error
}

// RunAllOnce runs every job in the order of registration, without going through Redis.
func (r *Runner) RunAllOnce(ctx context.Context) error {
	var failures []error
	for _, job := range r.jobs {
		if err := job.Run(ctx); err != nil {
			failures = append(failures, fmt.Errorf("run job %s: %w", job.Name, err))
		}
	}
	return errors.Join(failures...)
}

// runExclusively skips the job while an earlier run, on any instance, is still in progress.
func (r *Runner) runExclusively(ctx context.Context, job Job) error {
	// The transaction only holds the lock. The job uses its own connections.
	return r.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var acquired bool
		err := tx.Raw("SELECT pg_try_advisory_xact_lock(hashtextextended(?, 0))", "job:"+job.Name).Scan(&acquired).Error
		if err != nil || !acquired {
			return err
		}
		err = job.Run(ctx)
		r.options.ObserveRun(job.Name, err)
		return err
	})
}
