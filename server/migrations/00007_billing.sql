-- +goose Up
-- A subscription outlasts its account, so that a fan who is still billed can restore it to a new one.
CREATE TABLE subscriptions (
    id text PRIMARY KEY,
    user_id uuid REFERENCES profiles ON DELETE SET NULL,
    period text NOT NULL CHECK (period IN ('monthly', 'yearly')),
    purchased_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL,
    is_revoked boolean NOT NULL,
    transaction_signed_at timestamptz NOT NULL,
    auto_renews boolean NOT NULL,
    grace_period_ends_at timestamptz,
    renewal_signed_at timestamptz NOT NULL
);
CREATE INDEX ON subscriptions (user_id);

-- These two tables describe deleted accounts, by a keyed hash of the sign-in identity.
CREATE TABLE retained_mutes (
    subject_hash bytea PRIMARY KEY,
    muted_until timestamptz NOT NULL
);

CREATE TABLE apple_revocations (
    subject_hash bytea PRIMARY KEY,
    refresh_token text NOT NULL
);
