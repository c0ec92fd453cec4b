-- +goose Up
CREATE TABLE coin_txns (
    id uuid NOT NULL,
    user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
    amount integer NOT NULL CHECK (amount <> 0),
    reason text NOT NULL,
    ref_id text NOT NULL,
    description text NOT NULL,
    earned_on date,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, reason, ref_id)
);
CREATE INDEX ON coin_txns (user_id, created_at, id);
