-- +goose Up
-- A row without an owner is pending deletion. It outlives the account so that its files can still be found.
CREATE TABLE media (
    id uuid PRIMARY KEY,
    owner_id uuid REFERENCES profiles ON DELETE SET NULL,
    state text NOT NULL CHECK (state IN ('uploaded', 'attached', 'released')),
    kind text NOT NULL CHECK (kind IN ('photo', 'clip')),
    file_name text NOT NULL,
    width integer NOT NULL CHECK (width > 0),
    height integer NOT NULL CHECK (height > 0),
    duration_sec integer CHECK ((duration_sec IS NOT NULL) = (kind = 'clip')),
    created_at timestamptz NOT NULL
);
CREATE INDEX ON media (owner_id);
CREATE INDEX ON media (created_at) WHERE state <> 'attached';

CREATE TABLE fan_photos (
    id uuid PRIMARY KEY,
    author_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
    media_id uuid NOT NULL UNIQUE REFERENCES media ON DELETE CASCADE,
    caption text NOT NULL,
    idempotency_key text,
    created_at timestamptz NOT NULL,
    UNIQUE (author_id, idempotency_key)
);
CREATE INDEX ON fan_photos (created_at, id);
