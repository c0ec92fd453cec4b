package app

import (
	"time"

	"redcrest/server/internal/api"
	"redcrest/server/internal/follow"
	"redcrest/server/internal/jobs"
	"redcrest/server/internal/push"
)

const streakReminderInterval = 5 * time.Minute

// PushDependencies configures push delivery.
type PushDependencies struct {
	// PushSender is nil when APNs is not configured.
	PushSender push.Sender
}

func (a *App) wirePush() {
	alerts := push.NewService(a.DB, a.Clock, a.deps.PushSender, a.deps.Logger)
	follows := follow.NewService(a.DB, a.Clock, a.deps.PushSender, a.deps.Logger)
	a.handlers.NotificationsHandler = api.NotificationsHandler{Push: alerts}
	a.handlers.FollowsHandler = api.FollowsHandler{Follows: follows}
	a.Jobs.Register(jobs.Job{Name: "prune-notifications", Interval: time.Hour, Run: alerts.PruneNotifications})
	a.Jobs.Register(jobs.Job{Name: "prune-follows", Interval: time.Hour, Run: follows.PruneFollows})
	if a.deps.PushSender == nil {
		return
	}
	a.Jobs.Register(jobs.Job{Name: "enqueue-streak-reminders", Interval: streakReminderInterval, Run: alerts.EnqueueStreakReminders})
	a.Jobs.Register(jobs.Job{Name: "push-game-changes", Interval: time.Second, Run: follows.PushGameChanges})
	a.Jobs.Register(jobs.Job{Name: "deliver-alerts", Interval: time.Second, Run: alerts.DeliverAlerts})
}
