-- +goose Up
-- A match is two rows that name each other. The two unique keys keep a fan in one match a day.
-- An undecided row with neither opponent_id nor challenged_id is in the quick match queue,
-- so the deletion of the other account returns a fan to that queue.
CREATE TABLE showdown_participants (
    user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
    game_id text COLLATE "C" NOT NULL REFERENCES arcade_games,
    played_on date NOT NULL,
    opponent_id uuid REFERENCES profiles ON DELETE SET NULL CHECK (opponent_id <> user_id),
    challenged_id uuid REFERENCES profiles ON DELETE SET NULL CHECK (challenged_id <> user_id),
    result jsonb,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, game_id),
    UNIQUE (opponent_id, game_id),
    CHECK (opponent_id IS NULL OR challenged_id IS NULL)
);
CREATE INDEX ON showdown_participants (challenged_id) WHERE challenged_id IS NOT NULL;
CREATE INDEX ON showdown_participants (game_id, opponent_id) WHERE result IS NULL;
