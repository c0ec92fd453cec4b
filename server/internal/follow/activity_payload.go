package follow

import (
	"time"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/push"
	"redcrest/server/internal/sports"
)

const (
	attributesTypeName = "GameActivityAttributes"
	// staleTimeout outlasts a halftime. After it, the device shows that it is waiting for updates.
	staleTimeout = 30 * time.Minute
	// endPushLifetime covers the longest life of an activity, so that a device that was offline still ends it.
	endPushLifetime = 8 * time.Hour
	// maxCrestURLLength keeps a start push within the 4 KB limit. A team with a longer URL shows its monogram.
	maxCrestURLLength = 500
)

// activityAttributes, activityTeam and contentState mirror ios/Shared/GameActivityAttributes.swift.
// APNs accepts a payload that the device cannot decode, so scripts/ios compares them.
type activityAttributes struct {
	GameID   string       `json:"gameId"`
	HomeTeam activityTeam `json:"homeTeam"`
	AwayTeam activityTeam `json:"awayTeam"`
}

type activityTeam struct {
	Name         string `json:"name"`
	Abbreviation string `json:"abbreviation"`
	Color        string `json:"color"`
	CrestURL     string `json:"crestUrl,omitempty"`
	IsUniversity bool   `json:"isUniversity"`
}

type contentState struct {
	Status     apitypes.GameStatus `json:"status"`
	HomeScore  int                 `json:"homeScore"`
	AwayScore  int                 `json:"awayScore"`
	Period     string              `json:"period,omitempty"`
	Clock      string              `json:"clock,omitempty"`
	Down       *int                `json:"down,omitempty"`
	Distance   *int                `json:"distance,omitempty"`
	Possession apitypes.GameSide   `json:"possession,omitempty"`
	Broadcast  string              `json:"broadcast,omitempty"`
}

type activityPayload struct {
	APS activityAPS `json:"aps"`
}

// activityAPS has its times in Unix seconds.
type activityAPS struct {
	Timestamp      int64               `json:"timestamp"`
	Event          string              `json:"event"`
	ContentState   contentState        `json:"content-state"`
	StaleDate      int64               `json:"stale-date,omitempty"`
	DismissalDate  int64               `json:"dismissal-date,omitempty"`
	AttributesType string              `json:"attributes-type,omitempty"`
	Attributes     *activityAttributes `json:"attributes,omitempty"`
	Alert          *push.AlertText     `json:"alert,omitempty"`
	InputPushToken int                 `json:"input-push-token,omitempty"`
}

// buildMessage returns the activity's next push: its start, an update or its end.
func (a liveActivity) buildMessage(game sports.Game, now time.Time) push.Message {
	staleAt := now.Add(staleTimeout)
	message := push.Message{Token: a.Token, Type: push.TypeLiveActivity, Priority: push.PriorityImmediate, ExpiresAt: staleAt}
	aps := activityAPS{Timestamp: a.PushTimestamp, Event: "update", ContentState: buildContentState(game)}
	if game.Status == apitypes.GameStatusLive {
		aps.StaleDate = staleAt.Unix()
	}
	switch {
	case a.IsEnding:
		aps.Event, aps.DismissalDate = "end", getDismissalTime(game, now).Unix()
		message.ExpiresAt = now.Add(endPushLifetime)
	case a.Token == "":
		message.Token = a.PushToStartToken
		aps.Event, aps.AttributesType, aps.InputPushToken = "start", attributesTypeName, 1
		aps.Attributes = &activityAttributes{GameID: game.ID, HomeTeam: buildTeam(game.Home), AwayTeam: buildTeam(game.Away)}
		aps.Alert = new(describeGame(game))
	case a.SentEventKey == getEventKey(game):
		message.Priority = push.PriorityDeferrable
	}
	message.Payload = activityPayload{APS: aps}
	return message
}

// getDismissalTime leaves a postponement or cancellation on screen. A final score has had its time there already.
func getDismissalTime(game sports.Game, now time.Time) time.Time {
	if game.Status == apitypes.GameStatusPostponed || game.Status == apitypes.GameStatusCanceled {
		return now.Add(resultDisplayDuration)
	}
	return now
}

func buildContentState(game sports.Game) contentState {
	state := contentState{
		Status:     game.Status,
		HomeScore:  game.HomeScore,
		AwayScore:  game.AwayScore,
		Period:     game.Period,
		Clock:      game.Clock,
		Possession: game.Possession,
		Broadcast:  game.Broadcast,
	}
	if game.Down > 0 {
		state.Down, state.Distance = new(game.Down), new(game.Distance)
	}
	return state
}

func buildTeam(team sports.Team) activityTeam {
	if len(team.CrestURL) > maxCrestURLLength {
		team.CrestURL = ""
	}
	return activityTeam{
		Name: team.Name, Abbreviation: team.Abbreviation, Color: team.Color, CrestURL: team.CrestURL, IsUniversity: team.IsUniversity,
	}
}
