-- +goose Up
CREATE TABLE shows (
    id uuid PRIMARY KEY,
    host_id uuid REFERENCES profiles ON DELETE SET NULL,
    title text NOT NULL,
    description text NOT NULL,
    start_at timestamptz NOT NULL,
    state text NOT NULL CHECK (state IN ('scheduled', 'live', 'ended')),
    stream_url text NOT NULL,
    replay_url text CHECK (replay_url IS NULL OR state = 'ended'),
    idempotency_key text,
    created_at timestamptz NOT NULL,
    UNIQUE (host_id, idempotency_key)
);
CREATE INDEX ON shows (state, start_at, id);

CREATE TABLE chat_messages (
    id uuid PRIMARY KEY,
    show_id uuid NOT NULL REFERENCES shows ON DELETE CASCADE,
    sequence bigint NOT NULL CHECK (sequence > 0),
    author_id uuid REFERENCES profiles ON DELETE SET NULL,
    text text NOT NULL,
    idempotency_key text NOT NULL,
    removed boolean NOT NULL,
    created_at timestamptz NOT NULL,
    UNIQUE (show_id, sequence),
    UNIQUE (author_id, show_id, idempotency_key)
);
CREATE INDEX ON chat_messages (show_id, sequence) WHERE removed;
