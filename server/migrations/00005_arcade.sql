-- +goose Up
CREATE TABLE play_days (
    user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
    played_on date NOT NULL,
    PRIMARY KEY (user_id, played_on)
);

CREATE TABLE leaderboard_totals (
    window_id text COLLATE "C" NOT NULL,
    user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
    coins integer NOT NULL,
    reached_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, window_id)
);
-- Negated coins give all columns one direction, so that a cursor is a single row comparison.
CREATE INDEX leaderboard_totals_rank_idx ON leaderboard_totals (window_id, (-coins), reached_at, user_id);

CREATE TABLE ranked_weeks (
    week_start date PRIMARY KEY
);

CREATE TABLE weekly_finishes (
    user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
    week_start date NOT NULL,
    rank integer NOT NULL CHECK (rank > 0),
    coins integer NOT NULL,
    PRIMARY KEY (user_id, week_start)
);

CREATE TABLE arcade_games (
    id text COLLATE "C" PRIMARY KEY,
    kind text NOT NULL,
    title text NOT NULL,
    counts_on date NOT NULL,
    opens_at timestamptz NOT NULL,
    locks_at timestamptz NOT NULL,
    payload jsonb NOT NULL,
    answer jsonb NOT NULL,
    result_revision integer NOT NULL,
    unsettled_since timestamptz
);
CREATE INDEX ON arcade_games (kind, counts_on);

CREATE TABLE arcade_entries (
    id uuid NOT NULL,
    user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
    game_id text COLLATE "C" NOT NULL REFERENCES arcade_games,
    kind text NOT NULL,
    response jsonb NOT NULL,
    play_count integer NOT NULL,
    score integer NOT NULL,
    finished boolean NOT NULL,
    coins_awarded integer NOT NULL CHECK (coins_awarded >= 0),
    unannounced_coins integer NOT NULL,
    settled_revision integer NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, game_id)
);
CREATE INDEX ON arcade_entries (game_id);
CREATE INDEX ON arcade_entries (user_id) WHERE unannounced_coins <> 0;

CREATE TABLE bank_items (
    id uuid PRIMARY KEY,
    bank text NOT NULL CHECK (bank IN ('questions', 'words', 'polls')),
    content_key text NOT NULL,
    content jsonb NOT NULL,
    position bigint GENERATED ALWAYS AS IDENTITY,
    scheduled_on date,
    last_used_on date,
    retired boolean NOT NULL,
    created_at timestamptz NOT NULL,
    UNIQUE (bank, content_key)
);
