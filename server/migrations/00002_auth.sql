-- +goose Up
CREATE TABLE email_codes (
    id uuid PRIMARY KEY,
    email text NOT NULL,
    code_hash bytea NOT NULL,
    wrong_try_count integer NOT NULL,
    used boolean NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON email_codes (email, created_at);

CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
    token_hash bytea NOT NULL UNIQUE,
    previous_token_hash bytea UNIQUE,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE apple_credentials (
    user_id uuid PRIMARY KEY REFERENCES profiles ON DELETE CASCADE,
    refresh_token text NOT NULL
);
