package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/hibiken/asynq"
	"gorm.io/gorm"
)

const (
	taskCheckInterval = 100 * time.Millisecond
	taskRetention     = time.Minute
	shutdownTimeout   = 3 * time.Second
)

// Options configures a Runner.
type Options struct {
	RedisURL    string
	QueueName   string
	WorkerCount int
	Logger      *slog.Logger
	// ObserveRun receives the result of every scheduled run.
	ObserveRun func(jobName string, err error)
}

// Runner enqueues and processes the registered jobs. Any number of instances can share one queue.
type Runner struct {
	db      *gorm.DB
	options Options
	jobs    []Job
}

// NewRunner returns a runner without jobs.
func NewRunner(db *gorm.DB, options Options) *Runner {
	return &Runner{db: db, options: options}
}

// Register adds a job. Call it before Run.
func (r *Runner) Register(job Job) {
	r.jobs = append(r.jobs, job)
}

// Run schedules and processes jobs until ctx is canceled.
func (r *Runner) Run(ctx context.Context) error {
	connection, err := asynq.ParseRedisURI(r.options.RedisURL)
	if err != nil {
		return fmt.Errorf("parse Redis URL: %w", err)
	}
	mux := asynq.NewServeMux()
	for _, job := range r.jobs {
		mux.HandleFunc(job.Name, func(ctx context.Context, _ *asynq.Task) error { return r.runExclusively(ctx, job) })
	}
	server := asynq.NewServer(connection, asynq.Config{
		Concurrency:       r.options.WorkerCount,
		Queues:            map[string]int{r.options.QueueName: 1},
		BaseContext:       func() context.Context { return ctx },
		TaskCheckInterval: taskCheckInterval,
		LogLevel:          asynq.FatalLevel,
		ErrorHandler: asynq.ErrorHandlerFunc(func(_ context.Context, task *asynq.Task, err error) {
			r.logFailure(ctx, "job failed", task.Type(), err)
		}),
	})
	if err := server.Start(mux); err != nil {
		return fmt.Errorf("start job server: %w", err)
	}
	defer stopServer(server)

	client := asynq.NewClient(connection)
	var schedulers sync.WaitGroup
	for _, job := range r.jobs {
		schedulers.Go(func() { scheduleJob(ctx, r, client, job) })
	}
	schedulers.Wait()
	return client.Close()
}

// scheduleJob enqueues the job at startup and on every tick. The next tick is the retry of a failed run.
// Instances derive the same task ID within an interval, so only one of them enqueues it.
// It is not a method, because go-redis would become reachable from Runner and slow every importer's build.
func scheduleJob(ctx context.Context, r *Runner, client *asynq.Client, job Job) {
	ticker := time.NewTicker(job.Interval)
	defer ticker.Stop()
	for {
		taskID := fmt.Sprintf("%s:%d", job.Name, time.Now().Truncate(job.Interval).UnixMilli())
		_, err := client.EnqueueContext(ctx, asynq.NewTask(job.Name, nil),
			asynq.Queue(r.options.QueueName), asynq.TaskID(taskID), asynq.Retention(taskRetention), asynq.MaxRetry(0))
		if err != nil && !errors.Is(err, asynq.ErrTaskIDConflict) {
			r.logFailure(ctx, "job not enqueued", job.Name, err)
		}
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
		}
	}
}

// logFailure ignores the failures that shutdown causes.
func (r *Runner) logFailure(ctx context.Context, message, jobName string, err error) {
	if ctx.Err() == nil {
		r.options.Logger.ErrorContext(ctx, message, "job", jobName, "error", err)
	}
}

// stopServer bounds asynq's shutdown, which takes 30 seconds when Redis hangs.
func stopServer(server *asynq.Server) {
	stopped := make(chan struct{})
	go func() {
		server.Shutdown()
		close(stopped)
	}()
	select {
	case <-stopped:
	case <-time.After(shutdownTimeout):
	}
}
