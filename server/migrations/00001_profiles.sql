-- +goose Up
CREATE TABLE sports (
    id text PRIMARY KEY,
    name text NOT NULL,
    season text NOT NULL,
    sort_order integer NOT NULL
);

INSERT INTO sports (id, name, season, sort_order) VALUES
    ('football', 'Football', 'Fall', 1),
    ('mens-basketball', 'Men''s Basketball', 'Winter', 2),
    ('womens-basketball', 'Women''s Basketball', 'Winter', 3),
    ('baseball', 'Baseball', 'Spring', 4),
    ('volleyball', 'Volleyball', 'Fall', 5),
    ('soccer', 'Soccer', 'Fall', 6);

-- Free space on each page keeps balance and streak updates out of the indexes.
CREATE TABLE profiles (
    id uuid PRIMARY KEY,
    auth_subject text NOT NULL UNIQUE,
    handle text CHECK (handle ~ '^[A-Za-z0-9_]{3,20}$'),
    role text NOT NULL DEFAULT 'fan' CHECK (role IN ('fan', 'insider', 'moderator')),
    flair_id text,
    frame_id text,
    theme_id text NOT NULL DEFAULT 'blackout',
    icon_id text NOT NULL DEFAULT 'classic',
    favorite_sport_ids jsonb NOT NULL DEFAULT '[]',
    premium_until timestamptz,
    coins integer NOT NULL DEFAULT 0,
    streak_days integer NOT NULL DEFAULT 0,
    longest_streak_days integer NOT NULL DEFAULT 0,
    last_play_date date,
    muted_until timestamptz,
    created_at timestamptz NOT NULL
) WITH (fillfactor = 80);
CREATE UNIQUE INDEX profiles_handle_key ON profiles (lower(handle) text_pattern_ops);

CREATE TABLE user_blocks (
    blocker_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
    blocked_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (blocker_id, blocked_id),
    CHECK (blocker_id <> blocked_id)
);
CREATE INDEX ON user_blocks (blocked_id);

CREATE TABLE blocked_terms (
    term text PRIMARY KEY CHECK (term <> ''),
    created_at timestamptz NOT NULL
);

CREATE TABLE moderator_actions (
    id uuid PRIMARY KEY,
    moderator_id uuid REFERENCES profiles ON DELETE SET NULL,
    kind text NOT NULL,
    target_id text NOT NULL,
    target_user_id uuid REFERENCES profiles ON DELETE SET NULL,
    detail text NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON moderator_actions (created_at, id);

CREATE TABLE notifications (
    id uuid PRIMARY KEY,
    event_key text NOT NULL,
    user_id uuid REFERENCES profiles ON DELETE CASCADE,
    author_id uuid REFERENCES profiles ON DELETE CASCADE,
    topic text NOT NULL CHECK (topic IN ('scores', 'insider', 'shows', 'replies', 'arcade', 'rewards')),
    title text NOT NULL,
    body text NOT NULL,
    path text NOT NULL,
    created_at timestamptz NOT NULL,
    dispatched_at timestamptz,
    UNIQUE NULLS NOT DISTINCT (user_id, event_key)
);
CREATE INDEX ON notifications (created_at);
CREATE INDEX ON notifications (created_at) WHERE dispatched_at IS NULL;
CREATE INDEX ON notifications (author_id) WHERE author_id IS NOT NULL;
