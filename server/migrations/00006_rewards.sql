-- +goose Up
CREATE TABLE rewards (
    id uuid PRIMARY KEY,
    name text NOT NULL,
    description text NOT NULL,
    instructions text NOT NULL,
    art_id text NOT NULL,
    cost_coins integer NOT NULL CHECK (cost_coins > 0),
    stock integer NOT NULL CHECK (stock >= 0),
    supply integer NOT NULL,
    per_fan_limit integer CHECK (per_fan_limit > 0),
    is_retired boolean NOT NULL,
    created_at timestamptz NOT NULL
);

CREATE TABLE redemptions (
    id uuid PRIMARY KEY,
    user_id uuid REFERENCES profiles ON DELETE SET NULL,
    reward_id uuid NOT NULL REFERENCES rewards,
    reward_name text NOT NULL,
    cost_coins integer NOT NULL CHECK (cost_coins > 0),
    state text NOT NULL CHECK (state IN ('requested', 'approved', 'fulfilled', 'rejected', 'canceled')),
    claim_code text,
    moderator_note text NOT NULL,
    idempotency_key text,
    created_at timestamptz NOT NULL,
    approved_at timestamptz,
    closed_at timestamptz,
    UNIQUE (user_id, reward_id, idempotency_key)
);
CREATE UNIQUE INDEX ON redemptions (claim_code text_pattern_ops);
CREATE INDEX ON redemptions (user_id, created_at, id);
CREATE INDEX ON redemptions (state, created_at, id);
