-- +goose Up
-- excerpt and word_count are derived from body, so that lists never read it.
CREATE TABLE insider_items (
    id uuid PRIMARY KEY,
    author_id uuid REFERENCES profiles ON DELETE SET NULL,
    kind text NOT NULL CHECK (kind IN ('post', 'article', 'podcast', 'video')),
    title text NOT NULL,
    body text NOT NULL,
    excerpt text NOT NULL,
    word_count integer NOT NULL,
    sport_id text NOT NULL REFERENCES sports,
    tag text NOT NULL,
    premium boolean NOT NULL,
    cover_scene text NOT NULL,
    cover_media_id uuid,
    media_url text CHECK ((media_url IS NOT NULL) = (kind IN ('podcast', 'video'))),
    duration_sec integer CHECK (duration_sec > 0),
    idempotency_key text,
    published boolean NOT NULL,
    unpublished_by_moderator boolean NOT NULL DEFAULT false,
    published_at timestamptz NOT NULL,
    edited_at timestamptz,
    UNIQUE (author_id, idempotency_key)
);
CREATE INDEX ON insider_items (published_at, id);
CREATE INDEX ON insider_items (author_id, published_at, id);
CREATE INDEX ON insider_items (kind, published_at, id) WHERE published;
CREATE INDEX ON insider_items (kind, sport_id, published_at, id) WHERE published;
CREATE INDEX ON insider_items (kind, lower(tag), published_at, id) WHERE published;
