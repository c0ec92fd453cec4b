-- +goose Up
CREATE TABLE players (
    id text PRIMARY KEY,
    sport_id text NOT NULL REFERENCES sports,
    external_id text NOT NULL DEFAULT '',
    name text NOT NULL CHECK (name <> ''),
    number text NOT NULL DEFAULT '',
    position text NOT NULL DEFAULT '',
    class_year text NOT NULL DEFAULT '',
    height_inches integer CHECK (height_inches > 0),
    weight_pounds integer CHECK (weight_pounds > 0),
    hometown text NOT NULL DEFAULT '',
    bio text NOT NULL DEFAULT '',
    on_roster boolean NOT NULL,
    updated_at timestamptz NOT NULL
);
CREATE INDEX ON players (sport_id) WHERE on_roster;
CREATE UNIQUE INDEX ON players (sport_id, external_id) WHERE external_id <> '';

CREATE TABLE player_seasons (
    player_id text NOT NULL REFERENCES players ON DELETE CASCADE,
    season text NOT NULL CHECK (season ~ '^\d{4}(-\d{2})?$'),
    stats jsonb NOT NULL,
    updated_at timestamptz NOT NULL,
    PRIMARY KEY (player_id, season)
);

CREATE TABLE depth_chart_slots (
    sport_id text NOT NULL REFERENCES sports,
    position text NOT NULL,
    depth integer NOT NULL CHECK (depth > 0),
    player_id text NOT NULL REFERENCES players ON DELETE CASCADE,
    unit text NOT NULL,
    sort_order integer NOT NULL,
    PRIMARY KEY (sport_id, position, depth),
    UNIQUE (player_id, position)
);

CREATE TABLE prospects (
    id uuid PRIMARY KEY,
    sport_id text NOT NULL REFERENCES sports,
    name text NOT NULL,
    position text NOT NULL,
    stars integer NOT NULL CHECK (stars BETWEEN 0 AND 5),
    status text NOT NULL CHECK (status IN ('target', 'offered', 'visited', 'committed', 'signed', 'elsewhere')),
    class_year integer NOT NULL,
    is_transfer boolean NOT NULL,
    school text NOT NULL,
    hometown text NOT NULL,
    notes text NOT NULL,
    creator_id uuid REFERENCES profiles ON DELETE SET NULL,
    idempotency_key text,
    status_changed_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL,
    UNIQUE (creator_id, idempotency_key)
);
CREATE INDEX ON prospects (stars, id);
