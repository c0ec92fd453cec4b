-- +goose Up
CREATE TABLE teams (
    id text PRIMARY KEY,
    name text NOT NULL,
    abbreviation text NOT NULL,
    color text NOT NULL CHECK (color ~ '^#[0-9A-F]{6}$'),
    crest_url text NOT NULL,
    is_university boolean NOT NULL,
    updated_at timestamptz NOT NULL
);

CREATE TABLE games (
    id text PRIMARY KEY,
    sport_id text NOT NULL REFERENCES sports,
    home_team_id text NOT NULL REFERENCES teams,
    away_team_id text NOT NULL REFERENCES teams,
    start_at timestamptz NOT NULL,
    start_date date NOT NULL,
    is_time_tba boolean NOT NULL,
    venue_name text NOT NULL,
    venue_lat double precision NOT NULL,
    venue_lon double precision NOT NULL,
    broadcast text NOT NULL,
    status text NOT NULL CHECK (status IN ('scheduled', 'live', 'final', 'postponed', 'canceled')),
    home_score integer NOT NULL CHECK (home_score >= 0),
    away_score integer NOT NULL CHECK (away_score >= 0),
    clock text NOT NULL,
    period text NOT NULL,
    down integer NOT NULL CHECK (down BETWEEN 0 AND 4),
    distance integer NOT NULL CHECK (distance >= 0),
    possession text NOT NULL CHECK (possession IN ('', 'home', 'away')),
    is_overridden boolean NOT NULL,
    reported_at timestamptz,
    revision integer NOT NULL,
    started_at timestamptz,
    finalized_at timestamptz,
    updated_at timestamptz NOT NULL,
    CHECK (home_team_id <> away_team_id)
);
CREATE INDEX ON games (start_at, id);
CREATE INDEX ON games (sport_id, start_at, id);
CREATE INDEX ON games (status, start_at, id);
CREATE INDEX ON games (updated_at);

CREATE TABLE game_forecasts (
    game_id text PRIMARY KEY REFERENCES games ON DELETE CASCADE,
    condition text NOT NULL,
    temperature_f integer NOT NULL,
    precipitation_percent integer CHECK (precipitation_percent BETWEEN 0 AND 100),
    wind_mph integer CHECK (wind_mph >= 0),
    humidity_percent integer CHECK (humidity_percent BETWEEN 0 AND 100),
    updated_at timestamptz NOT NULL
);

CREATE TABLE standings (
    sport_id text NOT NULL REFERENCES sports,
    team_id text NOT NULL REFERENCES teams,
    conference text NOT NULL,
    wins integer NOT NULL CHECK (wins >= 0),
    losses integer NOT NULL CHECK (losses >= 0),
    ties integer NOT NULL CHECK (ties >= 0),
    conf_wins integer NOT NULL CHECK (conf_wins >= 0),
    conf_losses integer NOT NULL CHECK (conf_losses >= 0),
    conf_ties integer NOT NULL CHECK (conf_ties >= 0),
    updated_at timestamptz NOT NULL,
    PRIMARY KEY (sport_id, team_id)
);

-- Rank is not part of the key, because teams can tie.
CREATE TABLE rankings (
    sport_id text NOT NULL REFERENCES sports,
    poll text NOT NULL CHECK (poll IN ('ap', 'coaches')),
    season integer NOT NULL,
    week integer NOT NULL CHECK (week >= 0),
    team_id text NOT NULL REFERENCES teams,
    rank integer NOT NULL CHECK (rank BETWEEN 1 AND 25),
    record text NOT NULL,
    updated_at timestamptz NOT NULL,
    PRIMARY KEY (sport_id, poll, season, week, team_id)
);

-- The latest week of each sport's polls.
CREATE VIEW current_rankings AS
SELECT * FROM rankings
WHERE (season, week) = (
    SELECT season, week FROM rankings AS latest
    WHERE latest.sport_id = rankings.sport_id AND latest.poll = rankings.poll
    ORDER BY season DESC, week DESC LIMIT 1
);
