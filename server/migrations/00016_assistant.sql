-- +goose Up
CREATE EXTENSION IF NOT EXISTS pg_trgm;

-- A row without answered_at reserves one of the day's questions while the model is called.
CREATE TABLE assistant_exchanges (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
    idempotency_key text,
    question text NOT NULL,
    answer_id uuid NOT NULL,
    answer text NOT NULL,
    sources jsonb NOT NULL,
    restricted_digests jsonb NOT NULL,
    created_at timestamptz NOT NULL,
    answered_at timestamptz,
    UNIQUE (user_id, idempotency_key),
    CHECK ((answered_at IS NULL) = (answer = ''))
);
CREATE INDEX ON assistant_exchanges (user_id, created_at, id);

CREATE TABLE visits (
    user_id uuid PRIMARY KEY REFERENCES profiles ON DELETE CASCADE,
    last_active_at timestamptz NOT NULL,
    previous_ended_at timestamptz
);

CREATE TABLE history_notes (
    id uuid PRIMARY KEY,
    sport_id text REFERENCES sports,
    title text NOT NULL,
    text text NOT NULL,
    as_of date NOT NULL,
    search_text text NOT NULL,
    search_vector tsvector GENERATED ALWAYS AS (to_tsvector('english', search_text)) STORED
);
CREATE INDEX ON history_notes USING gin (search_vector);
