-- +goose Up
CREATE TABLE boards (
    id text PRIMARY KEY,
    name text NOT NULL,
    description text NOT NULL,
    kind text NOT NULL CHECK (kind IN ('discussion', 'games', 'tickets')),
    premium boolean NOT NULL,
    sport_id text REFERENCES sports,
    sort_order integer NOT NULL
);

INSERT INTO boards (id, name, description, kind, premium, sport_id, sort_order) VALUES
    ('tailgate', 'The Tailgate', 'Game-day plans, photos and everything else', 'discussion', false, NULL, 1),
    ('game-threads', 'Game Threads', 'Every Cardinals game, as it happens', 'games', false, NULL, 2),
    ('trash-talk', 'Trash Talk', 'Rivals welcome. Keep it clever', 'discussion', false, NULL, 3),
    ('film-review', 'Film Review', 'Break down a play, a drive or a whole game', 'discussion', false, NULL, 4),
    ('ticket-exchange', 'Ticket Exchange', 'Spare seats, fan to fan', 'tickets', false, NULL, 5),
    ('football', 'Football', 'Practice notes and depth chart talk', 'discussion', true, 'football', 6),
    ('mens-basketball', 'Men''s Basketball', 'Rotations, scouting and more', 'discussion', true, 'mens-basketball', 7),
    ('womens-basketball', 'Women''s Basketball', 'Inside the program', 'discussion', true, 'womens-basketball', 8),
    ('baseball', 'Baseball', 'From fall ball to June', 'discussion', true, 'baseball', 9),
    ('recruiting', 'Recruiting & Portal', 'Visits, offers and commitments', 'discussion', true, NULL, 10);

-- A game thread and a ticket listing are threads with a game. A game thread has no author.
CREATE TABLE threads (
    id uuid PRIMARY KEY,
    board_id text NOT NULL REFERENCES boards,
    author_id uuid REFERENCES profiles ON DELETE SET NULL,
    game_id text REFERENCES games ON DELETE CASCADE,
    title text NOT NULL,
    body text NOT NULL,
    media_ids jsonb NOT NULL,
    reply_count integer NOT NULL DEFAULT 0 CHECK (reply_count >= 0),
    hidden boolean NOT NULL DEFAULT false,
    removed boolean NOT NULL DEFAULT false,
    idempotency_key text,
    created_at timestamptz NOT NULL,
    edited_at timestamptz,
    last_activity_at timestamptz NOT NULL,
    UNIQUE (author_id, idempotency_key),
    CHECK ((game_id IS NOT NULL) = (board_id IN ('game-threads', 'ticket-exchange')))
);
CREATE INDEX ON threads (board_id, last_activity_at, id);
CREATE INDEX ON threads (game_id) WHERE game_id IS NOT NULL;
CREATE UNIQUE INDEX threads_game_thread_key ON threads (game_id) WHERE board_id = 'game-threads';

-- A reply is inserted under its thread's row lock, so sequence follows commit order within a thread.
CREATE TABLE replies (
    id uuid PRIMARY KEY,
    sequence bigint GENERATED ALWAYS AS IDENTITY,
    thread_id uuid NOT NULL REFERENCES threads ON DELETE CASCADE,
    author_id uuid REFERENCES profiles ON DELETE SET NULL,
    -- No foreign key: a reply still shows that it had a quote after the quoted reply is deleted.
    quoted_reply_id uuid,
    body text NOT NULL,
    removed boolean NOT NULL DEFAULT false,
    idempotency_key text,
    created_at timestamptz NOT NULL,
    edited_at timestamptz,
    UNIQUE (author_id, idempotency_key)
);
CREATE INDEX ON replies (thread_id, sequence);
CREATE INDEX ON replies (thread_id, created_at);

CREATE TABLE reactions (
    thread_id uuid REFERENCES threads ON DELETE CASCADE,
    reply_id uuid REFERENCES replies ON DELETE CASCADE,
    target_id uuid GENERATED ALWAYS AS (coalesce(reply_id, thread_id)) STORED,
    emoji text NOT NULL CHECK (emoji IN ('thumbsUp', 'heart', 'fire', 'laugh', 'clap', 'angry')),
    user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
    PRIMARY KEY (target_id, emoji, user_id),
    CHECK (num_nonnulls(thread_id, reply_id) = 1)
);
CREATE INDEX ON reactions (thread_id) WHERE thread_id IS NOT NULL;
CREATE INDEX ON reactions (reply_id) WHERE reply_id IS NOT NULL;
CREATE INDEX ON reactions (user_id) INCLUDE (target_id);

-- The state "expired" is never stored. It is derived from the game, so it follows a changed start time.
CREATE TABLE ticket_listings (
    thread_id uuid PRIMARY KEY REFERENCES threads ON DELETE CASCADE,
    section text NOT NULL,
    quantity integer NOT NULL CHECK (quantity BETWEEN 1 AND 8),
    face_value_note text NOT NULL,
    state text NOT NULL CHECK (state IN ('pending', 'approved', 'rejected', 'sold')),
    rejection_reason text,
    revision integer NOT NULL
);
CREATE INDEX ON ticket_listings (thread_id) WHERE state = 'pending';
