-- +goose Up
-- A device belongs to a session, so signing out removes it. An empty push_to_start_token means none.
CREATE TABLE devices (
    session_id uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
    token text NOT NULL UNIQUE,
    push_to_start_token text NOT NULL
);
CREATE INDEX ON devices (user_id);
CREATE INDEX ON devices (push_to_start_token);

CREATE TABLE disabled_topics (
    user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
    topic text NOT NULL,
    PRIMARY KEY (user_id, topic)
);

-- The alerts that APNs has not accepted yet, one row for each device.
CREATE TABLE alert_deliveries (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    session_id uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
    collapse_key text NOT NULL,
    topic text NOT NULL,
    title text NOT NULL,
    body text NOT NULL,
    path text NOT NULL,
    expires_at timestamptz NOT NULL,
    failure_count integer NOT NULL DEFAULT 0,
    next_attempt_at timestamptz NOT NULL DEFAULT '-infinity'
);
CREATE INDEX ON alert_deliveries (session_id);
CREATE INDEX ON alert_deliveries (collapse_key);
CREATE INDEX ON alert_deliveries (expires_at);

CREATE TABLE game_follows (
    user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
    game_id text NOT NULL REFERENCES games ON DELETE CASCADE,
    ended_at timestamptz,
    PRIMARY KEY (user_id, game_id)
);
CREATE INDEX ON game_follows (game_id) WHERE ended_at IS NULL;

-- The games that can cause a score alert, with the last event that was announced.
CREATE TABLE watched_games (
    game_id text PRIMARY KEY REFERENCES games ON DELETE CASCADE,
    event_key text NOT NULL
);

-- token is empty until the device reports it. Free space on each page keeps score updates out of the indexes.
CREATE TABLE live_activities (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    session_id uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
    game_id text NOT NULL REFERENCES games ON DELETE CASCADE,
    token text NOT NULL DEFAULT '',
    is_started boolean NOT NULL DEFAULT false,
    is_ending boolean NOT NULL DEFAULT false,
    sent_revision integer NOT NULL DEFAULT 0,
    sent_event_key text NOT NULL DEFAULT '',
    push_timestamp bigint NOT NULL DEFAULT 0,
    failure_count integer NOT NULL DEFAULT 0,
    next_attempt_at timestamptz NOT NULL DEFAULT '-infinity',
    created_at timestamptz NOT NULL
) WITH (fillfactor = 50);
CREATE UNIQUE INDEX ON live_activities (game_id, session_id) WHERE NOT is_ending;
CREATE INDEX ON live_activities (session_id);
